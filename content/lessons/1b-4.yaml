- id: 1b-20
  textbook: 阅读7 静夜思
  characters: 静思床疑举望低故
  sentence: 我/静静地/坐在/床上/听/故事/。
  pinyin: wǒ jìng jìng de zuò zài chuáng shàng tīng gù shi
  orders: [我/坐在/床上/静静地/听/故事/。]
- id: 1b-21
  textbook: 阅读8 夜色
  characters: 胆敢勇讲窗乱拉样
  sentence: 妹妹/勇敢地/站起来/讲/故事/。
  pinyin: mèi mei yǒng gǎn de zhàn qǐ lái jiǎng gù shi
  orders: [妹妹/站起来/勇敢地/讲/故事/。]
- id: 1b-22
  textbook: 阅读8 夜色、阅读9 端午粽
  characters: 笑再睡觉端粽节总
  sentence: 端午节/的/粽子/最/好吃/！
  pinyin: duān wǔ jié de zòng zi zuì hǎo chī
- id: 1b-23
  textbook: 阅读9 端午粽
  characters: 煮盼米枣甜分鲜肉
  sentence: 奶奶/煮/的/红枣/粽子/可/甜/了/！
  pinyin: nǎi nai zhǔ de hóng zǎo zòng zi kě tián le
  readings: [了 了不起 liǎo bu qǐ]
- id: 1b-24
  textbook: 语文园地四
  characters: 册支台电视部机衣裤被
  sentence: 我/的/上衣/和/裤子/被/风/吹走了/。
  pinyin: wǒ de shàng yī hé kù zi bèi fēng chuī zǒu le
  orders: [我/的/裤子/和/上衣/被/风/吹走了/。]
