- glyph: 寻
  oracle: lexicon 尋
  seal: lexicon 尋
- glyph: 死
  bronze: lexicon
- glyph: 且
  oracle: lexicon
  bronze: lexicon
- glyph: 重
  bronze: lexicon
  seal: lexicon
- glyph: 以
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
