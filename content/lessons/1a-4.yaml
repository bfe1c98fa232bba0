- id: 1a-12
  textbook: 汉语拼音10
  characters: 白菜西瓜果
  sentence: 爸爸/抱来/一个/大/西瓜/。
  pinyin: bà ba bào lái yí gè dà xī guā
- id: 1a-13
  textbook: 汉语拼音11
  characters: 小桥流柳
  sentence: 小鸭子/从/桥下/游过/。
  pinyin: xiǎo yā zi cóng qiáo xià yóu guò
- id: 1a-14
  textbook: 汉语拼音12
  characters: 开雪夜色美
  sentence: 白色/的/雪花/真/美/！
  pinyin: bái sè de xuě huā zhēn měi
- id: 1a-15
  textbook: 汉语拼音13、汉语拼音14
  characters: 蓝云草原冰自行车
  sentence: 小马/在/草原/上/看/白云/。
  pinyin: xiǎo mǎ zài cǎo yuán shàng kàn bái yún
- id: 1a-16
  textbook: 语文园地四
  characters: 晚昨今明个这去年
  sentence: 昨晚/下/大雪/，/今天/打雪仗/！
  pinyin: zuó wǎn xià dà xuě jīn tiān dǎ xuě zhàng
  orders: [昨晚/打雪仗/，/今天/下/大雪/！]
