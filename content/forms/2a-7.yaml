- glyph: 绝
  bronze: lexicon 絕
  seal: lexicon 絕
- glyph: 舟
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 至
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 闭
  seal: lexicon 閉
