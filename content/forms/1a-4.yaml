- glyph: 白
  oracle: lexicon
- glyph: 西
  oracle: lexicon
  bronze: lexicon
- glyph: 瓜
  bronze: lexicon
- glyph: 果
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 小
  oracle: lexicon
  bronze: lexicon
- glyph: 开
  seal: lexicon 開
- glyph: 色
  seal: lexicon
- glyph: 美
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 云
  oracle: lexicon
- glyph: 冰
  bronze: lexicon
- glyph: 自
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 行
  bronze: lexicon
  seal: lexicon
- glyph: 车
  oracle: lexicon 車
  bronze: lexicon 車
  seal: lexicon 車
- glyph: 今
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 明
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 去
  oracle: lexicon
  seal: lexicon
- glyph: 年
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
