- glyph: 革
  bronze: lexicon
  seal: lexicon
- glyph: 朱
  bronze: lexicon
  seal: lexicon
- glyph: 德
  bronze: lexicon
  seal: lexicon
- glyph: 同
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 民
  bronze: lexicon
  seal: lexicon
- glyph: 周
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 龙
  oracle: lexicon 龍
  bronze: lexicon 龍
  seal: lexicon 龍
- glyph: 串
  bronze: lexicon
- glyph: 寿
  bronze: lexicon 壽
  seal: lexicon 壽
- glyph: 派
  seal: lexicon
- glyph: 于
  bronze: lexicon
  seal: lexicon
- glyph: 卖
  seal: lexicon 賣
- glyph: 员
  oracle: lexicon 員
  bronze: lexicon 員
  seal: lexicon 員
- glyph: 买
  oracle: lexicon 買
  bronze: lexicon 買
  seal: lexicon 買
- glyph: 争
  seal: lexicon 爭
