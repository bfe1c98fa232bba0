- id: 2b-01
  textbook: 阅读1 古诗二首、阅读2 找春天
  characters: 贺妆丝剪脱遮探眉吐芽
  sentence: 姐姐/剪下/一条/红丝带/。
  pinyin: jiě jie jiǎn xià yì tiáo hóng sī dài
- id: 2b-02
  textbook: 阅读2 找春天、阅读3 开满鲜花的小路
  characters: 符解触裹颈寄粒破
  sentence: 长颈鹿/的/围巾/破了/。
  pinyin: cháng jǐng lù de wéi jīn pò le
  readings: [啊 啊 à]
- id: 2b-03
  textbook: 阅读3 开满鲜花的小路、阅读4 邓小平爷爷植树
  characters: 漏巧狐狸籽礼邓坛
  sentence: 小狐狸/收到了/一份/生日/礼物/。
  pinyin: xiǎo hú li shōu dào le yí fèn shēng rì lǐ wù
- id: 2b-04
  textbook: 阅读4 邓小平爷爷植树
  characters: 龄格挖额汗仍肯移挥扶
  sentence: 哥哥/挖土/挖得/满头大汗/。
  pinyin: gē ge wā tǔ wā de mǎn tóu dà hàn
- id: 2b-05
  textbook: 语文园地一
  characters: 亭剧塔餐厅厕
  sentence: 请问/，/餐厅/的/厕所/在/哪里/？
  pinyin: qǐng wèn cān tīng de cè suǒ zài nǎ lǐ
