- glyph: 射
  picture: bow-and-arrow
  flip: true
  turn: -45
  bronze: lexicon
  seal: lexicon
- glyph: 桑
  picture: mulberry-tree
  oracle:
    after: 甲骨文 桑
    lines:
      - M50 46 L50 94
      - M50 72 L32 90
      - M50 72 L68 90
      - M50 48 L18 20
      - M50 48 L82 20
      - M26 27 L10 32
      - M74 27 L90 32
      - M26 27 L28 10
      - M74 27 L72 10
      - M42 40 L54 12
      - M50 22 L42 10
      - M50 22 L64 18
  seal:
    after: 说文小篆 桑
    lines:
      - M36 13 Q57 11 57 19 Q57 27 36 29
      - M36 21 L57 20 Q68 22 74 31
      - M30 35 Q46 34 46 41 Q46 48 29 49
      - M26 42 L44 42 L50 49
      - M56 35 Q70 34 70 41 Q70 48 56 48
      - M53 42 L68 42 L75 52
      - M51 52 L51 92
      - M40 55 Q40 63 51 63 Q62 63 62 55
      - M39 88 L39 79 Q39 70 51 70 Q63 70 63 79 L63 88
- glyph: 炎
  picture: flame-on-flame
  oracle:
    after: 甲骨文 炎
    lines:
      - M50 8 Q48 34 30 42
      - M50 8 Q52 34 70 42
      - M30 42 L70 42
      - M28 18 L31 28
      - M72 18 L69 28
      - M50 54 Q48 82 26 90
      - M50 54 Q52 82 74 90
      - M26 90 L74 90
      - M26 64 L29 74
      - M74 64 L71 74
  seal:
    after: 说文小篆 炎
    lines:
      - M50 6 L50 24
      - M50 24 Q42 40 22 48
      - M50 24 Q58 40 78 48
      - M28 14 L34 26
      - M72 14 L66 26
      - M50 46 L50 66
      - M50 66 Q42 84 22 93
      - M50 66 Q58 84 78 93
      - M28 57 L34 68
      - M72 57 L66 68
- glyph: 帝
  oracle: lexicon
  seal:
    after: 说文小篆 帝
    lines:
      - M34 15 L66 15
      - M25 24 L75 24
      - M43 24 L50 37 L57 24
      - M50 37 L50 92
      - M30 32 Q32 62 25 78
      - M69 32 Q68 62 76 78
      - M31 38 L69 38
      - M38 88 L39 62 Q40 51 50 51 Q60 51 61 62 L62 88
- glyph: 启
  oracle:
    after: 甲骨文 啓
    lines:
      - M16 8 L16 72
      - M16 18 L40 18 L40 56 L16 56
      - M16 37 L40 37
      - M62 10 Q73 18 78 30 Q85 45 84 62
      - M82 10 Q83 22 76 30 Q70 38 58 40
      - M40 66 L40 75 Q40 92 56 92 Q72 92 72 75 L72 66
      - M40 74 L72 74
- glyph: 召
  oracle:
    after: 甲骨文 召
    lines:
      - M58 8 Q48 12 48 20 C48 29 62 31 62 40 Q63 50 52 58
      - M52 28 L32 46
      - M28 60 L28 75 Q28 92 45 92 L55 92 Q72 92 72 75 L72 60
      - M28 70 L72 70
  seal:
    after: 说文小篆 召
    lines:
      - M50 8 Q52 13 56 16 C61 19 68 14 72 18 Q82 29 72 48
      - M56 17 Q51 31 42 42 Q34 51 24 58
      - M38 56 L38 73 Q38 90 55 90 Q72 90 72 73 L72 56
      - M38 66 L72 66
- glyph: 材
  seal:
    after: 说文小篆 材
    lines:
      - M30 8 L30 92
      - M15 14 L15 21 Q15 38 30 38 Q45 38 45 21 L45 14
      - M15 88 L15 67 Q15 50 30 50 Q45 50 45 67 L45 88
      - M54 30 L88 28
      - M72 8 L72 93
      - M56 56 L86 48
- glyph: 其
  picture: winnowing-basket
  oracle:
    after: 甲骨文 其
    lines:
      - M20 18 L20 78 Q20 86 28 86 L50 86
      - M80 18 L80 78 Q80 86 72 86 L50 86
      - M10 18 L30 18
      - M90 18 L70 18
      - M20 36 L76 82
      - M80 36 L24 82
  seal: lexicon
- glyph: 段
  picture: hammering-at-cliff
  bronze: lexicon
- glyph: 互
  picture: rope-winder
  seal: lexicon
- glyph: 善
  bronze: lexicon
  seal: lexicon
- glyph: 毒
  seal:
    after: 说文小篆 毒
    lines:
      - M53 12 L53 44
      - M38 14 Q38 22 53 22 Q68 22 68 13
      - M37 32 L70 32
      - M35 44 L72 44
      - M50 45 Q38 56 46 66 Q56 72 66 62
      - M58 45 Q62 56 74 62
      - M36 55 L66 55
      - M35 57 L27 70
      - M44 67 L34 82
      - M66 62 Q70 72 58 78 Q56 84 68 93
- glyph: 败
  oracle:
    after: 甲骨文 敗
    lines:
      - M16 14 Q7 26 8 40 Q9 55 20 68
      - M48 14 Q57 26 56 40 Q55 55 44 68
      - M16 14 L28 26
      - M48 14 L36 26
      - M20 68 L27 54
      - M44 68 L37 54
      - M10 44 L24 38
      - M54 44 L40 38
      - M74 10 L68 56
      - M70 40 Q75 50 82 48 Q91 46 92 32
      - M76 32 Q81 45 84 58 Q87 74 88 90
  seal:
    after: 说文小篆 敗
    lines:
      - M36 13 Q27 13 27 20 L27 44 Q27 51 36 51 Q45 51 45 44 L45 20 Q45 13 36 13 Z
      - M27 26 L45 26
      - M27 38 L45 38
      - M31 51 Q32 76 28 91
      - M41 51 L42 92
      - M60 10 L60 41
      - M60 26 L72 26
      - M52 42 Q72 39 72 50 Q72 68 50 73
      - M49 56 Q60 52 62 64 Q64 82 74 93
