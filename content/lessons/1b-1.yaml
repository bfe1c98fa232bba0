- id: 1b-01
  textbook: 识字1 春夏秋冬
  characters: 霜吹落降飘游池入
  sentence: 风/一/吹/，/树叶/飘落/到/水池/里/。
  pinyin: fēng yì chuī shù yè piāo luò dào shuǐ chí lǐ
- id: 1b-02
  textbook: 识字2 姓氏歌
  characters: 氏什李张弓古胡吴言孙
  sentence: 李爷爷/的/胡子/又/白/又/长/。
  pinyin: lǐ yé ye de hú zi yòu bái yòu cháng
  orders: [李爷爷/的/胡子/又/长/又/白/。]
- id: 1b-03
  textbook: 识字3 小青蛙
  characters: 河晴眼睛保护苗吃
  sentence: 小河/里/的/青蛙/有/一双/大眼睛/。
  pinyin: xiǎo hé lǐ de qīng wā yǒu yì shuāng dà yǎn jing
- id: 1b-04
  textbook: 识字3 小青蛙、识字4 猜字谜
  characters: 事情请让猜边凉
  sentence: 请/你/猜猜/谁/在/门/后边/。
  pinyin: qǐng nǐ cāi cai shuí zài mén hòu bian
- id: 1b-05
  textbook: 识字4 猜字谜
  characters: 喜欢时怕攻令感动万无
  sentence: 小狗/开心/时/喜欢/摇/尾巴/。
  pinyin: xiǎo gǒu kāi xīn shí xǐ huan yáo wěi ba
  orders: [开心/时/小狗/喜欢/摇/尾巴/。]
- id: 1b-06
  textbook: 语文园地一
  characters: 识组计算减式
  sentence: 小白兔/一边/吃/白菜/，/一边/算/减法/。
  pinyin: xiǎo bái tù yì biān chī bái cài yì biān suàn jiǎn fǎ
  orders: [小白兔/一边/算/减法/，/一边/吃/白菜/。]
- id: 1b-07
  textbook: 语文园地一
  characters: 图形卡合唱团
  sentence: 青蛙/合唱团/在/池边/唱歌/。
  pinyin: qīng wā hé chàng tuán zài chí biān chàng gē
