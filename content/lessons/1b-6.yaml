- id: 1b-32
  textbook: 阅读10 古诗二首
  characters: 诗首偷浮萍泉惜照
  sentence: 小鱼/偷偷地/藏在/浮萍/下边/。
  pinyin: xiǎo yú tōu tōu de cáng zài fú píng xià bian
- id: 1b-33
  textbook: 阅读10 古诗二首、阅读11 浪花
  characters: 柔荷露角浪迈悄泪
  sentence: 池子/里/的/荷花/悄悄地/开/了/。
  pinyin: chí zi lǐ de hé huā qiāo qiāo de kāi le
- id: 1b-34
  textbook: 阅读11 浪花
  characters: 次给壳虾装像淘娃
  sentence: 淘气/的/小虾/藏进了/贝壳/里/。
  pinyin: táo qì de xiǎo xiā cáng jìn le bèi ké lǐ
- id: 1b-35
  textbook: 阅读12 荷叶圆圆
  characters: 珠摇篮亮晶停坪展
  sentence: 草坪/上/的/露珠/亮晶晶/的/。
  pinyin: cǎo píng shàng de lù zhū liàng jīng jīng de
- id: 1b-36
  textbook: 阅读12 荷叶圆圆、阅读13 要下雨了
  characters: 透翅膀朵要腰阴沉
  sentence: 我/想要/一双/透明/的/翅膀/。
  pinyin: wǒ xiǎng yào yì shuāng tòu míng de chì bǎng
- id: 1b-37
  textbook: 阅读13 要下雨了
  characters: 呀忙呢吗面闷吧消息
  sentence: 小蚂蚁/，/你/在/忙/什么/呢/？
  pinyin: xiǎo mǎ yǐ nǐ zài máng shén me ne
  orders: [你/在/忙/什么/呢/，/小蚂蚁/？]
  readings: [空 有空 yǒu kòng]
- id: 1b-38
  textbook: 语文园地六
  characters: 棍豆汤蚊扇椅牵织斗
  sentence: 奶奶/坐在/椅子/上/喝/绿豆汤/。
  pinyin: nǎi nai zuò zài yǐ zi shàng hē lǜ dòu tāng
