- id: 1a-08
  textbook: 汉语拼音5、汉语拼音6
  characters: 哥弟画花打棋积木
  sentence: 弟弟/画了/一只/大花猫/。
  pinyin: dì di huà le yì zhī dà huā māo
- id: 1a-09
  textbook: 汉语拼音7、汉语拼音8
  characters: 字词句子桌纸读书
  sentence: 桌子/上/有/一本/图画书/。
  pinyin: zhuō zi shàng yǒu yì běn tú huà shū
- id: 1a-10
  textbook: 汉语拼音9
  characters: 鱼鸭乌鸦
  sentence: 鸭子/下水/捉/大鱼/。
  pinyin: yā zi xià shuǐ zhuō dà yú
- id: 1a-11
  textbook: 语文园地三
  characters: 午星期语文数写会
  sentence: 星期六/下午/，/我/学会了/写字/。
  pinyin: xīng qī liù xià wǔ wǒ xué huì le xiě zì
  orders: [我/星期六/下午/，/学会了/写字/。]
