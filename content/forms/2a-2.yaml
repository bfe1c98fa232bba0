- glyph: 垂
  seal: lexicon
- glyph: 化
  oracle: lexicon
  bronze: lexicon
- glyph: 世
  bronze: lexicon
  seal: lexicon
- glyph: 农
  bronze: lexicon 農
- glyph: 戴
  seal: lexicon
- glyph: 辛
  bronze: lexicon
  seal: lexicon
- glyph: 制
  seal: lexicon
