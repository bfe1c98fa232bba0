- id: 2a-18
  textbook: 阅读7 古诗二首
  characters: 登唐依尽穷层瀑布炉紫
  sentence: 登上/山顶/就/能/看见/瀑布/。
  pinyin: dēng shàng shān dǐng jiù néng kàn jiàn pù bù
- id: 2a-19
  textbook: 阅读7 古诗二首、阅读8 黄山奇石
  characters: 烟遥闻景区省秀神仙
  sentence: 神仙/住在/遥远/的/天边/。
  pinyin: shén xiān zhù zài yáo yuǎn de tiān biān
  readings: [都 首都 shǒu dū]
- id: 2a-20
  textbook: 阅读8 黄山奇石
  characters: 盘指巨伸抢状岩
  sentence: 巨人/伸出了/粗粗的/手指/。
  pinyin: jù rén shēn chū le cū cū de shǒu zhǐ
- id: 2a-21
  textbook: 阅读9 日月潭
  characters: 盛胜央岛约倒映整
  sentence: 小鱼/游进了/小岛/的/倒影/里/。
  pinyin: xiǎo yú yóu jìn le xiǎo dǎo de dào yǐng lǐ
  orders: [小岛/的/倒影/里/游进了/小鱼/。]
- id: 2a-22
  textbook: 阅读9 日月潭、阅读10 葡萄沟
  characters: 童吸引客葡萄沟坡密
  sentence: 甜甜的/葡萄/引来了/小鸟/。
  pinyin: tián tián de pú táo yǐn lái le xiǎo niǎo
  readings: [好 好客 hào kè]
- id: 2a-23
  textbook: 阅读10 葡萄沟
  characters: 枝淡族够收市钉颜味
  sentence: 树枝/上/飘来/淡淡的/香味/。
  pinyin: shù zhī shàng piāo lái dàn dàn de xiāng wèi
  readings: [干 饼干 bǐng gān, 分 水分 shuǐ fèn]
- id: 2a-24
  textbook: 语文园地四
  characters: 订丰付卧铺改退码
  sentence: 爸爸/订好了/两张/卧铺票/。
  pinyin: bà ba dìng hǎo le liǎng zhāng wò pù piào
  readings: [更 更换 gēng huàn]
