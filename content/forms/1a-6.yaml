- glyph: 对
  oracle: lexicon 對
  bronze: lexicon 對
  seal: lexicon 對
- glyph: 雨
  picture: cloud-with-rain
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 风
  oracle: lexicon 風
  seal: lexicon 風
- glyph: 虫
  seal: lexicon
- glyph: 力
  bronze: lexicon
  seal: lexicon
- glyph: 不
  oracle: lexicon
  seal: lexicon
- glyph: 心
  bronze: lexicon
  seal: lexicon
- glyph: 金
  bronze: lexicon
- glyph: 包
  seal: lexicon
- glyph: 尺
  bronze: lexicon
  seal: lexicon
- glyph: 业
  bronze: lexicon 業
  seal: lexicon 業
- glyph: 刀
  oracle: lexicon
  seal: lexicon
- glyph: 宝
  bronze: lexicon 寶
- glyph: 贝
  bronze: lexicon 貝
- glyph: 少
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 升
  bronze: lexicon
  seal: lexicon
- glyph: 多
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 向
  seal: lexicon
- glyph: 立
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 老
  bronze: lexicon
  seal: lexicon
- glyph: 工
  oracle: lexicon
  bronze: lexicon
- glyph: 生
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 门
  oracle: lexicon 門
  bronze: lexicon 門
  seal: lexicon 門
- glyph: 卫
  oracle: lexicon 衛
  bronze: lexicon 衛
  seal: lexicon 衛
