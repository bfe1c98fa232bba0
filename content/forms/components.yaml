- glyph: 戈
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 犬
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 糸
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 卩
  oracle: lexicon
- glyph: 邑
  oracle: lexicon
  seal: lexicon
- glyph: 宀
  oracle: lexicon
- glyph: 豕
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 矢
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 隹
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 尸
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 歹
  oracle: lexicon
- glyph: 欠
  oracle: lexicon
  seal: lexicon
- glyph: 廾
  oracle: lexicon
- glyph: 示
  oracle: lexicon
  seal: lexicon
- glyph: 殳
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 酉
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 曰
  oracle: lexicon
- glyph: 皿
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 缶
  oracle: lexicon
  seal: lexicon
- glyph: 聿
  bronze: lexicon
  seal: lexicon
- glyph: 幺
  bronze: lexicon
- glyph: 疒
  seal: lexicon
- glyph: 艸
  seal: lexicon
- glyph: 阜
  seal: lexicon
- glyph: 瓦
  seal: lexicon
- glyph: 耒
  seal: lexicon
- glyph: 㫃
  bronze: lexicon
  seal: lexicon
- glyph: 匕
  bronze: lexicon
  seal: lexicon
- glyph: 臼
  seal: lexicon
- glyph: 鬼
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 舛
  seal: lexicon
- glyph: 廴
  seal: lexicon
- glyph: 囟
  seal: lexicon
- glyph: 豸
  oracle: lexicon
  seal: lexicon
