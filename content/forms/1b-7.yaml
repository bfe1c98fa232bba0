- glyph: 具
  bronze: lexicon
  seal: lexicon
- glyph: 平
  bronze: lexicon
- glyph: 此
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 经
  seal: lexicon 經
- glyph: 虎
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 熊
  seal: lexicon
- glyph: 为
  bronze: lexicon 為
  seal: lexicon 為
- glyph: 因
  bronze: lexicon
  seal: lexicon
- glyph: 舌
  oracle: lexicon
  seal: lexicon
- glyph: 兴
  bronze: lexicon 興
  seal: lexicon 興
- glyph: 往
  bronze: lexicon
- glyph: 巾
  bronze: lexicon
