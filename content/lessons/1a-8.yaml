- id: 1a-38
  textbook: 阅读8 比尾巴
  characters: 比尾巴谁长短
  sentence: 小金鱼/有/一条/长长的/红尾巴/。
  pinyin: xiǎo jīn yú yǒu yì tiáo cháng cháng de hóng wěi ba
  orders: [小金鱼/有/长长的/一条/红尾巴/。]
- id: 1a-39
  textbook: 阅读8 比尾巴
  characters: 把伞兔最公
  sentence: 小白兔/用/莲叶/做了/一把/伞/。
  pinyin: xiǎo bái tù yòng lián yè zuò le yì bǎ sǎn
- id: 1a-40
  textbook: 阅读9 乌鸦喝水
  characters: 喝只处找许石
  sentence: 一只/小狗/到处/找/它/的/皮球/。
  pinyin: yì zhī xiǎo gǒu dào chù zhǎo tā de pí qiú
  readings: [着 睡着 shuì zháo]
- id: 1a-41
  textbook: 阅读9 乌鸦喝水
  characters: 出法放进高
  sentence: 我们/把/小鱼/放进了/江里/。
  pinyin: wǒ men bǎ xiǎo yú fàng jìn le jiāng lǐ
- id: 1a-42
  textbook: 阅读10 雨点儿
  characters: 点彩半空问回答方久更
  sentence: 我/问了/好久/，/小狗/也/不/回答/。
  pinyin: wǒ wèn le hǎo jiǔ xiǎo gǒu yě bù huí dá
  readings: [数 数一数 shǔ yi shǔ, 长 长大 zhǎng dà]
- id: 1a-43
  textbook: 语文园地八
  characters: 牛羊爪元拼音
  sentence: 小牛/和/小羊/一起/学/拼音/。
  pinyin: xiǎo niú hé xiǎo yáng yì qǐ xué pīn yīn
  orders: [小羊/和/小牛/一起/学/拼音/。]
