- glyph: 害
  bronze: lexicon
  seal: lexicon
- glyph: 别
  seal: lexicon 別
- glyph: 鹿
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 象
  bronze: lexicon
  seal: lexicon
- glyph: 户
  oracle: lexicon 戶
  seal: lexicon 戶
- glyph: 交
  bronze: lexicon
  seal: lexicon
- glyph: 父
  bronze: lexicon
  seal: lexicon
