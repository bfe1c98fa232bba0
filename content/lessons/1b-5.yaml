- id: 1b-25
  textbook: 识字5 动物儿歌
  characters: 物捉迷藏造蚂蚁运
  sentence: 小蚂蚁/在/树叶/下/捉迷藏/。
  pinyin: xiǎo mǎ yǐ zài shù yè xià zhuō mí cáng
- id: 1b-26
  textbook: 识字5 动物儿歌、识字6 古对今
  characters: 食粮房结网圆严寒
  sentence: 严寒/的/冬天/，/小河/结冰/了/。
  pinyin: yán hán de dōng tiān xiǎo hé jié bīng le
- id: 1b-27
  textbook: 识字6 古对今
  characters: 酷暑暖晨细朝霞夕杨香
  sentence: 清晨/的/风/吹来了/花香/。
  pinyin: qīng chén de fēng chuī lái le huā xiāng
  orders: [风/吹来了/清晨/的/花香/。]
- id: 1b-28
  textbook: 识字7 操场上
  characters: 操拔拍跑踢铃真闹
  sentence: 我们/跑到/操场/上/踢/足球/。
  pinyin: wǒ men pǎo dào cāo chǎng shàng tī zú qiú
- id: 1b-29
  textbook: 识字7 操场上、识字8 人之初
  characters: 丢沙身体之初相近
  sentence: 我/把/沙包/丢到了/爸爸/身后/。
  pinyin: wǒ bǎ shā bāo diū dào le bà ba shēn hòu
  orders: [爸爸/把/沙包/丢到了/我/身后/。]
- id: 1b-30
  textbook: 识字8 人之初
  characters: 习远教道专幼玉知义
  sentence: 小鸟/想/知道/天边/有/多/远/。
  pinyin: xiǎo niǎo xiǎng zhī dào tiān biān yǒu duō yuǎn
- id: 1b-31
  textbook: 语文园地五
  characters: 饭饱茶泡轻穿袍鞭炮
  sentence: 妹妹/轻轻地/吹出/一个/大泡泡/。
  pinyin: mèi mei qīng qīng de chuī chū yí gè dà pào pao
