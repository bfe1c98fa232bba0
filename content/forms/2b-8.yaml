- glyph: 射
  bronze: lexicon
  seal: lexicon
- glyph: 帝
  oracle: lexicon
- glyph: 其
  seal: lexicon
- glyph: 段
  bronze: lexicon
- glyph: 互
  seal: lexicon
- glyph: 善
  bronze: lexicon
  seal: lexicon
