- id: 2b-06
  textbook: 阅读5 雷锋叔叔，你在哪里
  characters: 迹冒蒙瞧窝顺瓣需献
  sentence: 瞧/，/鸟窝/里/冒出/一个/小脑袋/！
  pinyin: qiáo niǎo wō lǐ mào chū yí gè xiǎo nǎo dai
  orders: [瞧/，/一个/鸟窝/里/冒出/小脑袋/！]
- id: 2b-07
  textbook: 阅读6 千人糕
  characters: 糕尝磨粉糖料甘蔗汁
  sentence: 我/想/尝尝/甜甜的/甘蔗汁/。
  pinyin: wǒ xiǎng cháng chang tián tián de gān zhe zhī
- id: 2b-08
  textbook: 阅读6 千人糕、阅读7 我不是最弱小的
  characters: 售确应弱末亚拥随
  sentence: 我/得了/亚军/，/妈妈/跑来/拥抱/我/。
  pinyin: wǒ dé le yà jūn mā ma pǎo lái yōng bào wǒ
  readings: [的 的确 dí què]
- id: 2b-09
  textbook: 阅读7 我不是最弱小的
  characters: 芬芳突紧递摸显
  sentence: 妹妹/递来/一朵/芬芳/的/小花/。
  pinyin: mèi mei dì lái yì duǒ fēn fāng de xiǎo huā
- id: 2b-10
  textbook: 语文园地二
  characters: 程魔术建筑演营务判养
  sentence: 叔叔/表演/的/魔术/真/神奇/！
  pinyin: shū shu biǎo yǎn de mó shù zhēn shén qí
  orders: [叔叔/的/魔术/表演/真/神奇/！]
  readings: [发 理发 lǐ fà]
