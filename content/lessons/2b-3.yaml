- id: 2b-11
  textbook: 识字1 神州谣
  characters: 州谣华涌隔与陆各谊浓
  sentence: 隔壁/的/奶奶/会/唱/各种/童谣/。
  pinyin: gé bì de nǎi nai huì chàng gè zhǒng tóng yáo
- id: 2b-12
  textbook: 识字1 神州谣、识字2 传统节日
  characters: 齐奋传统贴宵潮扫
  sentence: 窗花/贴得/真/整齐/！
  pinyin: chuāng huā tiē de zhēn zhěng qí
- id: 2b-13
  textbook: 识字2 传统节日、识字3 “贝”的故事
  characters: 艾堂郎饼赏菊甲骨
  sentence: 我们/一边/赏月/，/一边/吃/月饼/。
  pinyin: wǒ men yì biān shǎng yuè yì biān chī yuè bing
  orders: [我们/一边/吃/月饼/，/一边/赏月/。]
  readings: [漂 漂亮 piào liang]
- id: 2b-14
  textbook: 识字3 “贝”的故事
  characters: 贵饰品易钱币财赚赔购
  sentence: 小熊/卖/蜂蜜/，/赚了/五个/金币/。
  pinyin: xiǎo xióng mài fēng mì zhuàn le wǔ gè jīn bì
- id: 2b-15
  textbook: 识字4 中国美食
  characters: 拌菠煎腐茄烤葱炖
  sentence: 撒了/葱花/的/烤茄子/真香/！
  pinyin: sǎ le cōng huā de kǎo qié zi zhēn xiāng
  readings: [炸 油炸 yóu zhá]
- id: 2b-16
  textbook: 识字4 中国美食
  characters: 蘑菇蒸饺酱粥蛋
  sentence: 奶奶/用/蘑菇/和/鸡蛋/包饺子/。
  pinyin: nǎi nai yòng mó gu hé jī dàn bāo jiǎo zi
  orders: [奶奶/用/鸡蛋/和/蘑菇/包饺子/。, 奶奶/包饺子/用/蘑菇/和/鸡蛋/。, 奶奶/包饺子/用/鸡蛋/和/蘑菇/。]
- id: 2b-17
  textbook: 语文园地三
  characters: 酸溜辣乎喷绵脆
  sentence: 热乎乎的/酸辣汤/真/好喝/！
  pinyin: rè hū hū de suān là tāng zhēn hǎo hē
