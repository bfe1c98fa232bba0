- id: 1a-01
  textbook: 识字1 天地人
  characters: 天地人你我他
  sentence: 你/和/我/都是/地球人/。
  pinyin: nǐ hé wǒ dōu shì dì qiú rén
  orders: [我/和/你/都是/地球人/。]
- id: 1a-02
  textbook: 识字2 金木水火土
  characters: 一二三四五上下
  sentence: 树上/飞下/三只/小鸟/。
  pinyin: shù shàng fēi xià sān zhī xiǎo niǎo
- id: 1a-03
  textbook: 识字3 口耳目手足
  characters: 口耳目手足站坐
  sentence: 我/坐下/拍拍/手/。
  pinyin: wǒ zuò xià pāi pai shǒu
  orders: [我/拍拍/手/坐下/。]
- id: 1a-04
  textbook: 识字4 日月山川
  characters: 日月山川水火田禾
  sentence: 山下/有/一片/水田/。
  pinyin: shān xià yǒu yí piàn shuǐ tián
- id: 1a-05
  textbook: 语文园地一
  characters: 六七八九十
  sentence: 山上/有/七八只/小猴子/。
  pinyin: shān shàng yǒu qī bā zhī xiǎo hóu zi
