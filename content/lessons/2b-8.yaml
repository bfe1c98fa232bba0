- id: 2b-37
  textbook: 阅读22 羿射九日
  characters: 射桑值类箭翻跨搭裂炎
  sentence: 火箭/就要/发射/啦/！
  pinyin: huǒ jiàn jiù yào fā shè la
- id: 2b-38
  textbook: 阅读22 羿射九日、阅读23 黄帝的传说
  characters: 润腾帝创帽启召按设材
  sentence: 这顶/帽子/是/我/设计的/。
  pinyin: zhè dǐng mào zi shì wǒ shè jì de
  orders: [我/设计的/是/这顶/帽子/。, 这顶/是/我/设计的/帽子/。, 我/设计的/帽子/是/这顶/。]
- id: 2b-39
  textbook: 阅读23 黄帝的传说、阅读24 大禹治水
  characters: 断替其段互供善洪毁
  sentence: 善良的/人/总是/互相/帮助/。
  pinyin: shàn liáng de rén zǒng shì hù xiāng bāng zhù
  readings: [待 待着 dāi zhe]
- id: 2b-40
  textbook: 阅读24 大禹治水
  characters: 毒伤继续败训努恢功绩
  sentence: 只要/继续/努力/，/就/会/成功/。
  pinyin: zhǐ yào jì xù nǔ lì jiù huì chéng gōng
  readings: [难 灾难 zāi nàn]
- id: 2b-41
  textbook: 语文园地八
  characters: 钩铲橙柿源涨炬灿
  sentence: 树上/挂满了/金灿灿的/柿子/。
  pinyin: shù shàng guà mǎn le jīn càn càn de shì zi
