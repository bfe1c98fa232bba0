- glyph: 食
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 网
  oracle: lexicon
- glyph: 夕
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 真
  seal: lexicon
- glyph: 身
  bronze: lexicon
  seal: lexicon
- glyph: 之
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 专
  seal: lexicon 專
- glyph: 玉
  oracle: lexicon
  bronze: lexicon
