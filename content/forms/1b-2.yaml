- glyph: 爱
  seal: lexicon 愛
- glyph: 共
  bronze: lexicon
  seal: lexicon
- glyph: 光
  oracle: lexicon
  seal: lexicon
- glyph: 幸
  seal: lexicon
- glyph: 井
  oracle: lexicon
- glyph: 毛
  bronze: lexicon
- glyph: 主
  seal: lexicon
- glyph: 乡
  bronze: lexicon 鄉
  seal: lexicon 鄉
- glyph: 士
  bronze: lexicon
  seal: lexicon
- glyph: 告
  oracle: lexicon
  seal: lexicon
- glyph: 走
  bronze: lexicon
  seal: lexicon
- glyph: 京
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 非
  seal: lexicon
- glyph: 丽
  bronze: lexicon 麗
