- glyph: 甫
  oracle: lexicon
- glyph: 寺
  bronze: lexicon
  seal: lexicon
- glyph: 毕
  bronze: lexicon 畢
- glyph: 永
  bronze: lexicon
  seal: lexicon
- glyph: 必
  bronze: lexicon
- glyph: 须
  oracle: lexicon 須
  bronze: lexicon 須
- glyph: 使
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
