- id: 2a-35
  textbook: 阅读18 古诗二首
  characters: 绝踪灭舟钓笼盖
  sentence: 小舟/上/的/爷爷/正在/钓鱼/。
  pinyin: xiǎo zhōu shàng de yé ye zhèng zài diào yú
  readings: [似 相似 xiāng sì]
- id: 2a-36
  textbook: 阅读19 雾在哪里
  characters: 论暗岸街梁至切躲该
  sentence: 该/你/躲/起来/啦/！
  pinyin: gāi nǐ duǒ qǐ lái la
  orders: [你/该/躲/起来/啦/！]
- id: 2a-37
  textbook: 阅读19 雾在哪里、阅读20 雪孩子
  characters: 悠闲散失堆累添柴烧
  sentence: 添了/柴/，/火/越烧/越大/。
  pinyin: tiān le chái huǒ yuè shāo yuè dà
- id: 2a-38
  textbook: 阅读20 雪孩子
  characters: 闭哎旁冲哇终淋晒
  sentence: 小猫/闭着/眼睛/晒/太阳/。
  pinyin: xiǎo māo bì zhe yǎn jing shài tài yáng
- id: 2a-39
  textbook: 语文园地七
  characters: 漱饿宁杠杆库羔
  sentence: 小羊羔/饿得/直/叫/。
  pinyin: xiǎo yáng gāo è de zhí jiào
