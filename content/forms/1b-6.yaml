- glyph: 首
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 泉
  oracle: lexicon
  seal: lexicon
- glyph: 角
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 亮
  seal: lexicon
- glyph: 朵
  seal: lexicon
- glyph: 要
  bronze: lexicon
  seal: lexicon
- glyph: 面
  oracle: lexicon
  seal: lexicon
- glyph: 息
  oracle: lexicon
  seal: lexicon
- glyph: 豆
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 斗
  bronze: lexicon
