- glyph: 降
  oracle: lexicon
- glyph: 入
  oracle: lexicon
  bronze: lexicon
- glyph: 氏
  oracle: lexicon
  bronze: lexicon
- glyph: 弓
  bronze: lexicon
  seal: lexicon
- glyph: 古
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 吴
  bronze: lexicon 吳
- glyph: 言
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 保
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 事
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 令
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 万
  bronze: lexicon 萬
  seal: lexicon 萬
- glyph: 无
  bronze: lexicon 無
  seal: lexicon 無
- glyph: 图
  bronze: lexicon 圖
- glyph: 合
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
