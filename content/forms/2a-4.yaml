- glyph: 尽
  oracle: lexicon 盡
  seal: lexicon 盡
- glyph: 布
  bronze: lexicon
- glyph: 巨
  bronze: lexicon
  seal: lexicon
- glyph: 央
  oracle: lexicon
  seal: lexicon
- glyph: 丰
  bronze: lexicon 豐
  seal: lexicon 豐
- glyph: 昌
  seal: lexicon
- glyph: 退
  seal: lexicon
