- glyph: 天
  oracle: lexicon
  bronze: lexicon
- glyph: 人
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 我
  oracle: lexicon
  seal: lexicon
- glyph: 五
  bronze: lexicon
- glyph: 上
  oracle: lexicon
  bronze: lexicon
- glyph: 下
  oracle: lexicon
  bronze: lexicon
- glyph: 口
  picture: mouth
  oracle: lexicon
  bronze: lexicon
- glyph: 耳
  picture: ear
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 目
  picture: eye
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 手
  picture: hand-with-fingers-splayed
  bronze: lexicon
  seal: lexicon
- glyph: 足
  oracle: lexicon
  seal: lexicon
- glyph: 坐
  seal: lexicon
- glyph: 日
  picture: sun
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 月
  picture: crescent-moon
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 山
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 川
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 火
  picture: fire
  oracle: lexicon
  seal: lexicon
- glyph: 禾
  oracle: lexicon
  bronze: lexicon
- glyph: 六
  bronze: lexicon
- glyph: 七
  bronze: lexicon
- glyph: 八
  bronze: lexicon
- glyph: 九
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 十
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
