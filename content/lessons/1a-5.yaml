- id: 1a-17
  textbook: 阅读1 秋天
  characters: 秋气了树叶
  sentence: 秋天/的/树叶/像/小船/。
  pinyin: qiū tiān de shù yè xiàng xiǎo chuán
  orders: [小船/像/秋天/的/树叶/。]
- id: 1a-18
  textbook: 阅读1 秋天
  characters: 黄片从来飞
  sentence: 一片/黄叶/从/树上/飞/下来/。
  pinyin: yí piàn huáng yè cóng shù shàng fēi xià lái
  orders: [从/树上/飞/下来/一片/黄叶/。]
- id: 1a-19
  textbook: 阅读2 江南
  characters: 江南可采莲戏间东北
  sentence: 秋天/来了/，/可以/采/莲子/了/！
  pinyin: qiū tiān lái le kě yǐ cǎi lián zǐ le
  orders: [可以/采/莲子/了/，/秋天/来了/！]
- id: 1a-20
  textbook: 阅读3 雪地里的小画家
  characters: 的家鸡竹牙用
  sentence: 我家/的/小鸡/飞上了/桌子/。
  pinyin: wǒ jiā de xiǎo jī fēi shàng le zhuō zi
  orders: [小鸡/飞上了/我家/的/桌子/。]
- id: 1a-21
  textbook: 阅读3 雪地里的小画家
  characters: 几步没参加
  sentence: 小鸡/没/参加/水上/游戏/。
  pinyin: xiǎo jī méi cān jiā shuǐ shàng yóu xì
  orders: [水上/游戏/小鸡/没/参加/。]
- id: 1a-22
  textbook: 阅读4 四季
  characters: 鸟说是春青蛙
  sentence: 小青蛙/说/：/春天/来/了/！
  pinyin: xiǎo qīng wā shuō chūn tiān lái le
- id: 1a-23
  textbook: 阅读4 四季
  characters: 夏着皮就冬
  sentence: 夏天/一/来/，/莲花/就/开/了/。
  pinyin: xià tiān yì lái lián huā jiù kāi le
  orders: [莲花/一/开/，/夏天/就/来/了/。]
  readings: [地 慢慢地 màn màn de]
- id: 1a-24
  textbook: 语文园地五
  characters: 男女关正反先后内外
  sentence: 弟弟/的/外衣/穿反/了/。
  pinyin: dì di de wài yī chuān fǎn le
