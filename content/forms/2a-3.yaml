- glyph: 系
  bronze: lexicon
  seal: lexicon
- glyph: 候
  seal: lexicon
- glyph: 或
  oracle: lexicon
  bronze: lexicon
- glyph: 曲
  seal: lexicon
- glyph: 服
  bronze: lexicon
  seal: lexicon
