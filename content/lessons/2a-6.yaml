- id: 2a-29
  textbook: 阅读14 八角楼上
  characters: 楼代军薄章握油命利
  sentence: 军人/叔叔/握住了/我/的/手/。
  pinyin: jūn rén shū shu wò zhù le wǒ de shǒu
  orders: [我/握住了/军人/叔叔/的/手/。]
  readings: [斗 战斗 zhàn dòu, 觉 感觉 gǎn jué]
- id: 2a-30
  textbook: 阅读15 朱德的扁担
  characters: 扁担同志敌根抽鞋疼敬
  sentence: 鞋子/太小/，/弄得/我/脚/疼/。
  pinyin: xié zi tài xiǎo nòng de wǒ jiǎo téng
  orders: [我/鞋子/太小/，/弄得/脚/疼/。]
- id: 2a-31
  textbook: 阅读16 难忘的泼水节
  characters: 泼民度特周敲龙串容
  sentence: 龙船/上/的/人/敲起了/大鼓/。
  pinyin: lóng chuán shàng de rén qiāo qǐ le dà gǔ
  readings: [铺 铺床 pū chuáng]
- id: 2a-32
  textbook: 阅读16 难忘的泼水节、阅读17 刘胡兰
  characters: 踩始碗祝兰由于卖
  sentence: 这只/画着/兰花/的/碗/真/好看/！
  pinyin: zhè zhī huà zhe lán huā de wǎn zhēn hǎo kàn
  orders: [画着/兰花/的/这只/碗/真/好看/！]
  readings: [盛 盛饭 chéng fàn]
- id: 2a-33
  textbook: 阅读17 刘胡兰
  characters: 员捕买似荣岁题
  sentence: 这/是/我/六岁/时/买/的/书/。
  pinyin: zhè shì wǒ liù suì shí mǎi de shū
  orders: [这/书/是/我/六岁/时/买/的/。, 这/是/六岁/时/我/买/的/书/。, 这/书/是/六岁/时/我/买/的/。]
- id: 2a-34
  textbook: 语文园地六
  characters: 锋蜜峰蜂爆争抄炒幕
  sentence: 小蜜蜂/争着/去/采/花蜜/。
  pinyin: xiǎo mì fēng zhēng zhe qù cǎi huā mì
  orders: [小蜜蜂/争着/采/花蜜/去/。]
