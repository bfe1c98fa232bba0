- glyph: 得
  bronze: lexicon
  seal: lexicon
- glyph: 直
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 单
  oracle: lexicon 單
  bronze: lexicon 單
  seal: lexicon 單
- glyph: 每
  oracle: lexicon
  bronze: lexicon
- glyph: 乐
  bronze: lexicon 樂
  seal: lexicon 樂
- glyph: 羽
  seal: lexicon
- glyph: 母
  oracle: lexicon
  bronze: lexicon
- glyph: 页
  oracle: lexicon 頁
  bronze: lexicon 頁
  seal: lexicon 頁
- glyph: 止
  oracle: lexicon
  seal: lexicon
- glyph: 斤
  oracle: lexicon
  bronze: lexicon
- glyph: 寸
  seal: lexicon
- glyph: 丁
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
