- glyph: 哥
  seal:
    after: 说文小篆 哥
    lines:
      - M27 7 L73 7
      - M63 7 Q68 18 65 28 C63 33 58 34 56 38 Q55 41 55 44
      - M32 17 Q32 34 42 34 Q52 34 52 17
      - M32 22 L52 22
      - M26 45 L74 45
      - M63 45 Q70 57 66 68 C64 74 56 74 53 79 Q49 86 52 95
      - M32 55 L32 56 Q32 73 42 73 Q52 73 52 56 L52 55
      - M32 60 L52 60
- glyph: 弟
  picture: cord-round-stake
  bronze: lexicon
  seal:
    after: 说文小篆 弟
    lines:
      - M32 10 Q36 17 42 18 Q53 20 62 10
      - M30 26 L64 24 Q72 24 72 32 L72 34 Q72 42 64 42 L40 44 Q32 44 32 52 Q32 60 40 60 L66 58 Q74 58 74 66 L74 70 Q74 78 71 85 L68 92
      - M52 16 L52 92
      - M50 62 Q40 78 24 86
- glyph: 画
  picture: hand-with-brush
  oracle: lexicon 畫
  bronze: lexicon 畫
  seal: lexicon 畫
- glyph: 木
  picture: tree-with-roots
  oracle:
    after: 甲骨文 木
    lines:
      - M50 8 L50 92
      - M26 16 L50 42
      - M74 16 L50 42
      - M50 58 L26 86
      - M50 58 L74 86
  bronze: lexicon
  seal: lexicon
- glyph: 字
  picture: baby-at-home
  seal:
    after: 说文小篆 字
    lines:
      - M50 6 L50 14
      - M22 92 L22 31 Q22 14 39 14 L61 14 Q78 14 78 31 L78 92
      - M50 26 C43 26 38 31 38 36 C38 42 43 46 50 46 C57 46 62 42 62 36 C62 31 57 26 50 26 Z
      - M50 46 Q54 61 51 76 Q49 85 44 92
      - M34 52 Q34 66 50 66 Q66 66 66 52
- glyph: 句
  seal:
    after: 说文小篆 句
    lines:
      - M31 6 L31 7 Q31 15 39 15 L58 15 Q66 15 66 21 Q66 26 58 26 L40 28 Q32 28 32 35 Q32 42 40 42 L58 42
      - M42 34 L62 34 Q70 34 70 42 L70 62 Q70 70 62 72 L50 74 Q42 76 42 84 L42 94
      - M33 48 L33 49 Q33 66 45 66 Q56 66 56 49 L56 48
      - M33 54 L56 54
- glyph: 子
  picture: swaddled-baby
  bronze: lexicon
  seal: lexicon
  clerical:
    after: 曹全碑 子
    lines:
      - M38 25 Q50 19 62 22 L49 33
      - M47 32 Q60 50 48 66 Q33 81 6 74
    flared: M26 43 Q56 39 73 45 Q84 48 94 44
- glyph: 书
  picture: hand-with-brush
  seal:
    after: 说文小篆 書
    lines:
      - M30 12 L62 12 Q70 12 70 20 L70 22 Q70 30 62 30 L30 30
      - M18 21 L82 21
      - M50 5 L50 54
      - M26 40 L74 40
      - M22 60 Q34 54 46 52 Q61 49 76 50
      - M30 48 Q40 56 52 60 Q64 64 78 64
      - M38 62 Q30 76 20 84
      - M53 70 L46 70 Q38 70 38 78 L38 86 Q38 94 46 94 L60 94 Q68 94 68 86 L68 78 Q68 70 60 70 L53 70 Z
      - M38 82 L68 82
- glyph: 鱼
  picture: scaly-fish
  turn: 90
  oracle: lexicon 魚
  bronze: lexicon 魚
  seal: lexicon 魚
- glyph: 乌
  picture: blackbird
  flip: true
  bronze: lexicon 烏
  seal: lexicon 烏
- glyph: 午
  picture: wooden-pestle
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 星
  picture: stars-by-sprout
  oracle:
    after: 甲骨文 星
    lines:
      - M50 10 L50 88
      - M30 24 L50 46
      - M70 24 L50 46
      - M18 88 L82 88
      - M18 54 L36 54 L36 72 L18 72 L18 54 Z
      - M82 54 L64 54 L64 72 L82 72 L82 54 Z
  seal:
    after: 说文小篆 星
    lines:
      - M50 8 L40 8 Q32 8 32 16 L32 30 Q32 38 40 38 L60 38 Q68 38 68 30 L68 16 Q68 8 60 8 L50 8 Z
      - M32 23 L68 23
      - M50 38 L50 90
      - M26 44 Q26 58 43 58 L57 58 Q74 58 74 44
      - M30 73 L70 73
      - M22 90 L78 90
- glyph: 文
  picture: painted-chest
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
  clerical:
    after: 曹全碑 文
    lines:
      - M42 24 L44 33
      - M12 37 L77 34
      - M55 38 Q40 67 6 69
    flared: M29 41 Q53 61 70 71 Q81 76 94 72
- glyph: 写
  picture: roof-and-walls
  seal:
    after: 说文小篆 寫
    lines:
      - M51 10 L51 17
      - M26 92 L26 27 Q26 17 36 17 L66 17 Q76 17 76 27 L76 92
      - M46 24 Q36 26 36 34 Q36 44 44 44 L58 44 Q66 44 66 34 Q66 25 56 25
      - M36 34 L46 34
      - M56 34 L66 34
      - M46 44 Q35 48 35 58 L35 90
      - M35 56 L62 55 Q68 55 68 62 L68 90
      - M35 66 L53 66 Q59 66 59 72 L59 92
      - M50 73 L50 90
      - M42 73 L42 90
- glyph: 会
  picture: lid-over-pot
  bronze: lexicon 會
  seal: lexicon 會
