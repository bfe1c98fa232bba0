- glyph: 则
  bronze: lexicon 則
- glyph: 亡
  bronze: lexicon
  seal: lexicon
- glyph: 而
  oracle: lexicon
  bronze: lexicon
- glyph: 商
  bronze: lexicon
- glyph: 穴
  seal: lexicon
