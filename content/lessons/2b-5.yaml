- id: 2b-22
  textbook: 阅读11 寓言二则
  characters: 寓亡补牢修堵悔实
  sentence: 小熊/把/漏雨/的/屋顶/修补好了/。
  pinyin: xiǎo xióng bǎ lòu yǔ de wū dǐng xiū bǔ hǎo le
  readings: [圈 羊圈 yáng juàn]
- id: 2b-23
  textbook: 阅读11 寓言二则、阅读12 画杨桃
  characters: 焦喘费室而幅哈嘻
  sentence: 这幅/画/让/大家/哈哈/大笑/。
  pinyin: zhè fú huà ràng dà jiā hā hā dà xiào
- id: 2b-24
  textbook: 阅读13 小马过河
  characters: 棚挡伯浅刚淹叹蹄既
  sentence: 浅浅的/河水/刚/淹过/马蹄/。
  pinyin: qiǎn qiǎn de hé shuǐ gāng yān guò mǎ tí
  orders: [河水/浅浅的/刚/淹过/马蹄/。]
- id: 2b-25
  textbook: 语文园地五
  characters: 厨柜厢商厦洞穴窄
  sentence: 窄窄的/洞/里/住着/一只/小老鼠/。
  pinyin: zhǎi zhǎi de dòng lǐ zhù zhe yì zhī xiǎo lǎo shǔ
