- id: 1b-46
  textbook: 阅读18 棉花姑娘
  characters: 棉姑娘病她治燕帮
  sentence: 小姑娘/帮/燕子/治好了/翅膀/。
  pinyin: xiǎo gū niang bāng yàn zi zhì hǎo le chì bǎng
- id: 1b-47
  textbook: 阅读18 棉花姑娘、阅读19 咕咚
  characters: 害别干惊奇咕咚熟
  sentence: 别/害怕/，/是/小鸟/在/咕咕/叫/。
  pinyin: bié hài pà shì xiǎo niǎo zài gū gū jiào
  orders: [是/小鸟/在/咕咕/叫/，/别/害怕/。]
- id: 1b-48
  textbook: 阅读19 咕咚
  characters: 掉湖吓啦鹿象野拦
  sentence: 小象/的/皮球/掉进/湖里/啦/！
  pinyin: xiǎo xiàng de pí qiú diào jìn hú lǐ la
- id: 1b-49
  textbook: 阅读19 咕咚、阅读20 小壁虎借尾巴
  characters: 哪那领壁借咬难
  sentence: 那只/小壁虎/要/去/哪里/？
  pinyin: nà zhī xiǎo bì hǔ yào qù nǎ lǐ
  readings: [哪 天哪 tiān na]
- id: 1b-50
  textbook: 阅读20 小壁虎借尾巴
  characters: 爬您拨赶摆过孩转
  sentence: 孩子们/爬过了/一座/高高的/山/。
  pinyin: hái zi men pá guò le yí zuò gāo gāo de shān
  orders: [孩子们/爬过了/高高的/一座/山/。]
- id: 1b-51
  textbook: 语文园地八
  characters: 吵现顶胖票户交父
  sentence: 小胖熊/头上/顶着/一个/大西瓜/。
  pinyin: xiǎo pàng xióng tóu shàng dǐng zhe yí gè dà xī guā
