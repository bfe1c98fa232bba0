- glyph: 弟
  bronze: lexicon
- glyph: 画
  oracle: lexicon 畫
  bronze: lexicon 畫
  seal: lexicon 畫
- glyph: 木
  picture: deciduous-tree
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 子
  bronze: lexicon
  seal: lexicon
- glyph: 鱼
  picture: fish
  turn: 90
  oracle: lexicon 魚
  bronze: lexicon 魚
  seal: lexicon 魚
- glyph: 乌
  bronze: lexicon 烏
  seal: lexicon 烏
- glyph: 午
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 文
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 会
  bronze: lexicon 會
  seal: lexicon 會
