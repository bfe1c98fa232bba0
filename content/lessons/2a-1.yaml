- id: 2a-01
  textbook: 阅读1 小蝌蚪找妈妈
  characters: 蝌蚪脑袋灰甩活腿迎嘴
  sentence: 小蝌蚪/的/脑袋/圆圆的/。
  pinyin: xiǎo kē dǒu de nǎo dai yuán yuán de
  readings: [教 教书 jiāo shū]
- id: 2a-02
  textbook: 阅读1 小蝌蚪找妈妈、阅读2 我是什么
  characters: 龟披蹲肚鼓汽越温滴
  sentence: 乌龟/的/肚子/吃得/鼓鼓的/。
  pinyin: wū guī de dù zi chī de gǔ gǔ de
- id: 2a-03
  textbook: 阅读2 我是什么
  characters: 奔海洋发坏庄稼屋带
  sentence: 爸爸/要/带/我/去/看/大海/啦/！
  pinyin: bà ba yào dài wǒ qù kàn dà hǎi la
  orders: [爸爸/要/带/我/看/大海/去/啦/！, 我/要/带/爸爸/去/看/大海/啦/！, 我/要/带/爸爸/看/大海/去/啦/！]
  readings: [没 淹没 yān mò]
- id: 2a-04
  textbook: 阅读2 我是什么、阅读3 植物妈妈有办法
  characters: 灾管植如脚旅准备
  sentence: 我们/准备/坐/火车/去/旅行/。
  pinyin: wǒ men zhǔn bèi zuò huǒ chē qù lǚ xíng
  orders: [我们/准备/去/坐/火车/旅行/。, 我们/准备/坐/火车/旅行/去/。]
  readings: [种 种子 zhǒng zi]
- id: 2a-05
  textbook: 阅读3 植物妈妈有办法
  characters: 送挂挺钻底炸离粗
  sentence: 小狗/钻到了/桌子/底下/。
  pinyin: xiǎo gǒu zuān dào le zhuō zi dǐ xia
  readings: [得 得到 dé dào]
- id: 2a-06
  textbook: 语文园地一
  characters: 朗雾暴雷阵冻夹
  sentence: 一阵/雷声/过后/，/暴雨/来了/。
  pinyin: yí zhèn léi shēng guò hòu bào yǔ lái le
  orders: [雷声/过后/，/一阵/暴雨/来了/。, 雷声/过后/，/来了/一阵/暴雨/。]
