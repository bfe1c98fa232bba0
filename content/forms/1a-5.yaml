- glyph: 秋
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 气
  seal: lexicon
- glyph: 了
  seal: lexicon
- glyph: 黄
  oracle: lexicon 黃
  bronze: lexicon 黃
- glyph: 从
  seal: lexicon
- glyph: 来
  oracle: lexicon 來
  bronze: lexicon 來
  seal: lexicon 來
- glyph: 飞
  seal: lexicon 飛
- glyph: 南
  oracle: lexicon
  bronze: lexicon
- glyph: 可
  bronze: lexicon
- glyph: 采
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 东
  oracle: lexicon 東
  bronze: lexicon 東
  seal: lexicon 東
- glyph: 北
  oracle: lexicon
- glyph: 家
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 鸡
  oracle: lexicon 雞
  seal: lexicon 雞
- glyph: 牙
  bronze: lexicon
  seal: lexicon
- glyph: 用
  bronze: lexicon
  seal: lexicon
- glyph: 步
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 没
  seal: lexicon 沒
- glyph: 参
  bronze: lexicon 參
  seal: lexicon 參
- glyph: 鸟
  picture: bird
  oracle: lexicon 鳥
  bronze: lexicon 鳥
  seal: lexicon 鳥
- glyph: 夏
  bronze: lexicon
- glyph: 皮
  bronze: lexicon
  seal: lexicon
- glyph: 女
  oracle: lexicon
  bronze: lexicon
- glyph: 正
  oracle: lexicon
  bronze: lexicon
- glyph: 反
  bronze: lexicon
- glyph: 先
  oracle: lexicon
  bronze: lexicon
- glyph: 外
  bronze: lexicon
