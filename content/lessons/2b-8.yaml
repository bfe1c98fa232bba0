- id: 2b-37
  textbook: 阅读22 羿射九日
  characters: 射桑值类箭翻跨搭裂炎
  sentence: 火箭/就要/发射/啦/！
  pinyin: huǒ jiàn jiù yào fā shè la
- id: 2b-38
  textbook: 阅读22 羿射九日、阅读23 黄帝的传说
  characters: 润腾帝创帽启召按设材
  sentence: 这顶/帽子/是/我/设计/的/。
  pinyin: zhè dǐng mào zi shì wǒ shè jì de
  orders: [我/设计/的/是/这顶/帽子/。, 这顶/是/我/设计/的/帽子/。, 我/设计/的/帽子/是/这顶/。]
- id: 2b-39
  textbook: 阅读23 黄帝的传说、阅读24 大禹治水
  characters: 断替其段互供善洪毁
  sentence: 风筝线/断了/，/小鸟/替/我/去/追/。
  pinyin: fēng zheng xiàn duàn le xiǎo niǎo tì wǒ qù zhuī
  orders: [风筝线/断了/，/我/替/小鸟/去/追/。, 风筝线/断了/，/小鸟/去/替/我/追/。]
  readings: [待 待着 dāi zhe]
- id: 2b-40
  textbook: 阅读24 大禹治水
  characters: 毒伤继续败训努恢功绩
  sentence: 小乌龟/翻过/身/，/继续/努力/往前/爬/。
  pinyin: xiǎo wū guī fān guò shēn jì xù nǔ lì wǎng qián pá
  orders: [小乌龟/努力/翻过/身/，/继续/往前/爬/。, 翻过/身/，/小乌龟/继续/努力/往前/爬/。]
  readings: [难 灾难 zāi nàn]
- id: 2b-41
  textbook: 语文园地八
  characters: 钩铲橙柿源涨炬灿
  sentence: 树上/挂满了/金灿灿的/柿子/。
  pinyin: shù shàng guà mǎn le jīn càn càn de shì zi
