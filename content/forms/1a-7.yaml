- glyph: 儿
  oracle: lexicon 兒
  bronze: lexicon 兒
  seal: lexicon 兒
- glyph: 在
  bronze: lexicon
  seal: lexicon
- glyph: 见
  oracle: lexicon 見
  bronze: lexicon 見
  seal: lexicon 見
- glyph: 前
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 黑
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 左
  bronze: lexicon
  seal: lexicon
- glyph: 右
  bronze: lexicon
  seal: lexicon
- glyph: 它
  oracle: lexicon
  bronze: lexicon
- glyph: 朋
  bronze: lexicon
- glyph: 友
  bronze: lexicon
  seal: lexicon
- glyph: 有
  bronze: lexicon
  seal: lexicon
- glyph: 也
  bronze: lexicon
  seal: lexicon
- glyph: 又
  oracle: lexicon
  bronze: lexicon
- glyph: 才
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 能
  seal: lexicon
