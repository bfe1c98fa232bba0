- glyph: 比
  bronze: lexicon
  seal: lexicon
- glyph: 尾
  seal: lexicon
- glyph: 巴
  seal: lexicon
- glyph: 长
  bronze: lexicon 長
  seal: lexicon 長
- glyph: 公
  bronze: lexicon
  seal: lexicon
- glyph: 石
  oracle: lexicon
- glyph: 出
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 高
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 半
  seal: lexicon
- glyph: 回
  bronze: lexicon
- glyph: 方
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 更
  seal: lexicon
- glyph: 牛
  oracle: lexicon
  bronze: lexicon
- glyph: 羊
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 爪
  bronze: lexicon
  seal: lexicon
- glyph: 元
  oracle: lexicon
  bronze: lexicon
- glyph: 音
  seal: lexicon
