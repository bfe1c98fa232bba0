- glyph: 曾
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 冒
  bronze: lexicon
  seal: lexicon
- glyph: 需
  bronze: lexicon
  seal: lexicon
- glyph: 献
  oracle: lexicon 獻
  bronze: lexicon 獻
- glyph: 甘
  oracle: lexicon
- glyph: 末
  seal: lexicon
- glyph: 亚
  bronze: lexicon 亞
