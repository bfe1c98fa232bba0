- glyph: 夫
  oracle: lexicon
- glyph: 集
  oracle: lexicon
- glyph: 并
  bronze: lexicon 並
  seal: lexicon 並
- glyph: 帚
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
