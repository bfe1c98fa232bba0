- id: 1a-25
  textbook: 识字5 对韵歌
  characters: 对歌雨风虫清绿桃红
  sentence: 小青虫/对着/红桃子/流/口水/。
  pinyin: xiǎo qīng chóng duì zhe hóng táo zi liú kǒu shuǐ
- id: 1a-26
  textbook: 识字6 日月明
  characters: 力尖尘众双林
  sentence: 小鸟/用力/飞上了/山尖/。
  pinyin: xiǎo niǎo yòng lì fēi shàng le shān jiān
- id: 1a-27
  textbook: 识字6 日月明
  characters: 森不条心金
  sentence: 这条/小金鱼/可/开心/了/！
  pinyin: zhè tiáo xiǎo jīn yú kě kāi xīn le
- id: 1a-28
  textbook: 识字7 小书包
  characters: 包尺作业笔刀
  sentence: 哥哥/用/我/的/笔/写/作业/。
  pinyin: gē ge yòng wǒ de bǐ xiě zuò yè
  orders: [我/用/哥哥/的/笔/写/作业/。]
- id: 1a-29
  textbook: 识字7 小书包
  characters: 宝贝少课早
  sentence: 小宝贝/一早/就/去/上课/了/。
  pinyin: xiǎo bǎo bèi yì zǎo jiù qù shàng kè le
  orders: [一早/小宝贝/就/去/上课/了/。, 小宝贝/一早/就/上课/去/了/。, 一早/小宝贝/就/上课/去/了/。]
- id: 1a-30
  textbook: 识字8 升国旗
  characters: 升国旗中们
  sentence: 今天/早上/，/我们/去/升/国旗/。
  pinyin: jīn tiān zǎo shang wǒ men qù shēng guó qí
  orders: [我们/今天/早上/，/去/升/国旗/。, 今天/早上/，/我们/升/国旗/去/。]
- id: 1a-31
  textbook: 识字8 升国旗
  characters: 声起多么向立
  sentence: 小鸟/的/歌声/多么/美/！
  pinyin: xiǎo niǎo de gē shēng duō me měi
- id: 1a-32
  textbook: 语文园地六
  characters: 老师工厂医院生门卫
  sentence: 森林/医院/的/医生/是/啄木鸟/。
  pinyin: sēn lín yī yuàn de yī shēng shì zhuó mù niǎo
  orders: [啄木鸟/是/森林/医院/的/医生/。]
