- glyph: 龟
  oracle: lexicon 龜
  bronze: lexicon 龜
  seal: lexicon 龜
- glyph: 发
  oracle: lexicon 發
  seal: lexicon 發
- glyph: 带
  oracle: lexicon 帶
  seal: lexicon 帶
- glyph: 旅
  bronze: lexicon
  seal: lexicon
- glyph: 备
  oracle: lexicon 備
  bronze: lexicon 備
- glyph: 送
  seal: lexicon
- glyph: 暴
  seal: lexicon
- glyph: 夹
  bronze: lexicon 夾
