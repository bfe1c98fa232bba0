- id: 1b-39
  textbook: 阅读14 文具的家
  characters: 具铅新平盒些此仔
  sentence: 这些/新铅笔/都/住进了/文具盒/。
  pinyin: zhè xiē xīn qiān bǐ dōu zhù jìn le wén jù hé
- id: 1b-40
  textbook: 阅读14 文具的家、阅读15 一分钟
  characters: 检查所伙伴钟迟灯
  sentence: 小伙伴们/一起/去/看/花灯/。
  pinyin: xiǎo huǒ bàn men yì qǐ qù kàn huā dēng
  orders: [小伙伴们/一起/看/花灯/去/。]
  readings: [背 背书包 bēi shū bāo]
- id: 1b-41
  textbook: 阅读15 一分钟
  characters: 等啊决定已经位表
  sentence: 小狗/已经/在/门口/等了/很久/。
  pinyin: xiǎo gǒu yǐ jīng zài mén kǒu děng le hěn jiǔ
  orders: [小狗/在/门口/已经/等了/很久/。]
- id: 1b-42
  textbook: 阅读16 动物王国开大会
  characters: 虎熊通注意遍百为因
  sentence: 小熊/把/这首/歌/唱了/一百/遍/！
  pinyin: xiǎo xióng bǎ zhè shǒu gē chàng le yì bǎi biàn
- id: 1b-43
  textbook: 阅读16 动物王国开大会、阅读17 小猴子下山
  characters: 舌理忘第猴块兴掰
  sentence: 小猴子/跑了/第一/，/高兴得/直/跳/。
  pinyin: xiǎo hóu zi pǎo le dì yī gāo xìng de zhí tiào
  orders: [跑了/第一/，/小猴子/高兴得/直/跳/。]
  readings: [呀 哎呀 āi yā, 结 结果子 jiē guǒ zi]
- id: 1b-44
  textbook: 阅读17 小猴子下山
  characters: 扛往棵满扔摘捧追
  sentence: 小熊/摘了/满满/一篮/红枣/。
  pinyin: xiǎo xióng zhāi le mǎn mǎn yì lán hóng zǎo
  orders: [小熊/满满/摘了/一篮/红枣/。]
- id: 1b-45
  textbook: 语文园地七
  characters: 刷梳巾皂洗澡脸盆
  sentence: 小鸭子/跳进/脸盆/里/洗澡/。
  pinyin: xiǎo yā zi tiào jìn liǎn pén lǐ xǐ zǎo
