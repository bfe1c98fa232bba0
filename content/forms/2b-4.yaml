- glyph: 梦
  partPictures: false
  oracle: lexicon 夢
  seal: lexicon 夢
- glyph: 匹
  seal:
    after: 说文小篆 匹
    lines:
      - M74 14 L34 14 Q26 14 26 22 L26 54 Q26 62 34 63 L60 65 Q68 66 70 74 L76 92
      - M44 14 Q44 36 28 42
      - M58 14 L58 30 Q58 38 66 39 L74 40
- glyph: 异
  picture: wearing-a-mask
  bronze: lexicon 異
- glyph: 舍
  picture: lodge-on-base
  seal:
    after: 说文小篆 舍
    lines:
      - M50 6 Q38 26 20 40
      - M50 6 Q62 26 80 40
      - M36 30 L64 30
      - M50 30 L50 66
      - M31 42 Q31 54 48 54 L52 54 Q69 54 69 42
      - M33 64 L33 76 Q33 93 50 93 Q67 93 67 76 L67 64
      - M33 73 L67 73
- glyph: 求
  seal: lexicon
- glyph: 冈
  seal:
    after: 说文小篆 岡
    lines:
      - M22 92 L22 27 Q22 10 39 10 L61 10 Q78 10 78 27 L78 92
      - M30 17 L46 37
      - M70 17 L54 37
      - M46 17 L30 37
      - M54 17 L70 37
      - M50 42 L50 62
      - M34 48 L34 70 Q34 78 42 78 L58 78 Q66 78 66 70 L66 48
      - M50 62 Q47 72 38 77
      - M50 62 Q53 72 62 77
- glyph: 克
  seal: lexicon
