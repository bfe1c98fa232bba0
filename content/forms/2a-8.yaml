- glyph: 鼠
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 乘
  oracle: lexicon
  bronze: lexicon
- glyph: 受
  bronze: lexicon
  seal: lexicon
- glyph: 取
  oracle: lexicon
  bronze: lexicon
