- id: 1a-33
  textbook: 阅读5 小小的船
  characters: 船弯儿两头在里看见闪
  sentence: 我/坐在/船头/看/星星/。
  pinyin: wǒ zuò zài chuán tóu kàn xīng xing
- id: 1a-34
  textbook: 阅读6 影子
  characters: 影前常黑狗
  sentence: 小黑狗/常常/坐在/大门/前/。
  pinyin: xiǎo hēi gǒu cháng cháng zuò zài dà mén qián
- id: 1a-35
  textbook: 阅读6 影子
  characters: 左右它好朋友
  sentence: 左手/和/右手/是/一对/好朋友/。
  pinyin: zuǒ shǒu hé yòu shǒu shì yí duì hǎo péng you
  orders: [右手/和/左手/是/一对/好朋友/。]
- id: 1a-36
  textbook: 阅读7 两件宝
  characters: 件有和做也办到又才能
  sentence: 哥哥/能/做到/，/我/也/能/！
  pinyin: gē ge néng zuò dào wǒ yě néng
  orders: [我/能/做到/，/哥哥/也/能/！, 哥哥/能/，/我/也/能/做到/！, 我/能/，/哥哥/也/能/做到/！]
- id: 1a-37
  textbook: 语文园地七
  characters: 爷奶叔姐妹
  sentence: 爷爷/和/奶奶/在/院子/里/下棋/。
  pinyin: yé ye hé nǎi nai zài yuàn zi lǐ xià qí
  orders: [奶奶/和/爷爷/在/院子/里/下棋/。]
