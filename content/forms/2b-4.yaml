- glyph: 梦
  oracle: lexicon 夢
  seal: lexicon 夢
- glyph: 异
  bronze: lexicon 異
- glyph: 求
  seal: lexicon
- glyph: 克
  seal: lexicon
