- glyph: 思
  seal: lexicon
- glyph: 疑
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 望
  oracle: lexicon
  seal: lexicon
- glyph: 乱
  bronze: lexicon 亂
  seal: lexicon 亂
- glyph: 再
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 米
  oracle: lexicon
- glyph: 枣
  seal: lexicon 棗
- glyph: 肉
  seal: lexicon
- glyph: 册
  oracle: lexicon 冊
  bronze: lexicon 冊
- glyph: 支
  seal: lexicon
- glyph: 衣
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
