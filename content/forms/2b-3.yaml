- glyph: 州
  bronze: lexicon
- glyph: 华
  bronze: lexicon 華
  seal: lexicon 華
- glyph: 各
  oracle: lexicon
  bronze: lexicon
- glyph: 齐
  oracle: lexicon 齊
  bronze: lexicon 齊
  seal: lexicon 齊
- glyph: 堂
  bronze: lexicon
  seal: lexicon
- glyph: 甲
  bronze: lexicon
- glyph: 骨
  seal: lexicon
- glyph: 贵
  seal: lexicon 貴
- glyph: 乎
  bronze: lexicon
