- glyph: 大
  oracle: lexicon
  bronze: lexicon
- glyph: 马
  picture: horse
  oracle: lexicon 馬
  bronze: lexicon 馬
  seal: lexicon 馬
- glyph: 土
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 本
  seal: lexicon
- glyph: 学
  oracle: lexicon 學
  bronze: lexicon 學
  seal: lexicon 學
- glyph: 王
  oracle: lexicon
  bronze: lexicon
