- glyph: 灰
  seal:
    after: 说文小篆 灰
    lines:
      - M28 12 L56 12 Q64 12 64 20 L64 30 Q64 38 56 38 L26 40
      - M26 25 Q47 16 62 26 C70 31 71 41 73 50 Q78 71 76 93
      - M44 48 L44 70
      - M44 70 Q38 84 24 92
      - M44 70 Q50 84 64 92
      - M28 54 L32 68
      - M60 54 L56 68
- glyph: 龟
  picture: turtle
  turn: 90
  oracle: lexicon 龜
  bronze: lexicon 龜
  seal: lexicon 龜
- glyph: 鼓
  picture: drum-and-beater
  oracle:
    after: 甲骨文 鼓
    lines:
      - M32 6 L32 38
      - M18 12 L32 26
      - M46 12 L32 26
      - M14 32 L50 32
      - M32 42 L24 42 Q16 42 16 50 L16 58 Q16 66 24 66 L40 66 Q48 66 48 58 L48 50 Q48 42 40 42 L32 42 Z
      - M28 54 L36 54
      - M24 66 L22 88
      - M40 66 L42 88
      - M12 88 L52 88
      - M68 12 C65 12 62 17 62 22 C62 28 65 32 68 32 C71 32 74 28 74 22 C74 17 71 12 68 12 Z
      - M68 32 L66 72
      - M67 48 Q74 54 80 52 Q89 49 90 36
      - M76 38 Q81 48 84 58 Q87 70 88 82
  seal:
    after: 说文小篆 鼓
    lines:
      - M39 14 L39 44
      - M30 19 Q29 34 39 34 Q48 34 48 19
      - M38 44 Q26 43 26 54 Q26 64 38 64 Q46 64 46 54 Q46 44 38 44 Z
      - M32 54 L40 54
      - M31 64 L31 82
      - M41 64 L41 82
      - M23 82 L47 82
      - M63 14 L63 49
      - M52 39 L63 23 L77 39
      - M52 50 Q73 47 73 58 Q72 72 52 75
      - M52 62 Q62 60 65 70 L73 92
- glyph: 发
  oracle: lexicon 發
  seal: lexicon 發
- glyph: 屋
  seal:
    after: 说文小篆 屋
    lines:
      - M28 8 L64 8 Q72 8 72 16 Q72 24 64 24 L38 24 Q30 24 28 32 L24 42 Q22 50 22 58 L20 92
      - M38 34 L80 34
      - M59 34 Q49 38 49 46 Q49 54 59 58
      - M59 34 Q69 38 69 46 Q69 54 59 58
      - M59 58 L59 90
      - M40 52 Q40 69 57 69 L61 69 Q78 69 78 52
      - M44 80 L74 80
      - M37 90 L81 90
- glyph: 带
  picture: sash-with-tails
  oracle: lexicon 帶
  seal: lexicon 帶
- glyph: 如
  mirrored: [oracle]
  oracle:
    after: 甲骨文 如
    lines:
      - M10 24 L10 33 Q10 50 23 50 Q36 50 36 33 L36 24
      - M10 32 L36 32
      - M65 8 Q65 24 62 40 C60 50 50 58 52 68 Q54 75 62 78
      - M62 78 L58 90 L78 80 L79 92
      - M64 28 Q54 31 48 38 Q42 45 42 56
      - M64 28 Q80 23 84 32 C87 39 80 46 74 50 Q61 60 42 56
  seal:
    after: 说文小篆 如
    lines:
      - M32 8 Q28 26 33 42 C35 47 41 49 42 55 C43 63 35 68 36 76 Q37 86 46 93
      - M49 20 Q36 16 26 22 C21 25 17 29 17 35 Q17 46 28 54
      - M46 21 Q47 29 43 35 C38 42 27 41 22 48 Q11 64 14 86
      - M60 24 L60 47 Q60 64 73 64 Q86 64 86 47 L86 24
      - M60 36 L86 36
- glyph: 旅
  picture: marching-under-flag
  bronze: lexicon
  seal: lexicon
- glyph: 准
  seal:
    after: 说文小篆 準
    lines:
      - M35 18 Q40 34 33 50 Q26 70 33 90
      - M28 13 Q32 26 26 36
      - M26 48 Q22 70 27 86
      - M43 16 L43 36
      - M40 50 Q37 70 43 86
      - M64 12 Q60 24 50 28
      - M53 27 L53 62 L75 61
      - M63 16 L77 28
      - M64 28 L64 92
      - M53 36 L75 35
      - M53 44 L75 44
      - M53 53 L75 52
      - M48 74 L78 74
- glyph: 备
  picture: arrows-in-quiver
  oracle: lexicon 備
  bronze: lexicon 備
- glyph: 送
  seal: lexicon
- glyph: 离
  seal: lexicon
- glyph: 暴
  seal: lexicon
- glyph: 雷
  picture: high-voltage
  oracle:
    after: 甲骨文 雷
    lines:
      - M36 10 Q28 21 32 30 C35 37 42 41 50 42 C56 43 60 35 66 36 Q72 37 76 42
      - M50 42 Q47 49 50 54 C54 60 64 57 68 64 Q75 76 66 92
      - M50 54 Q39 54 32 60 Q25 66 22 76
      - M58 10 C54 10 51 14 51 18 C51 22 54 26 58 26 C62 26 65 22 65 18 C65 14 62 10 58 10 Z
      - M44 72 C40 72 37 76 37 80 C37 84 40 88 44 88 C48 88 51 84 51 80 C51 76 48 72 44 72 Z
- glyph: 夹
  picture: held-between-two
  bronze: lexicon 夾
- glyph: 庄
  seal:
    after: 说文小篆 莊
    lines:
      - M25 10 Q25 22 35 22 Q44 22 44 9
      - M35 8 L35 31
      - M54 9 Q53 21 63 21 Q73 21 73 8
      - M63 6 L63 31
      - M28 34 L28 45 L37 45
      - M38 33 L36 94
      - M37 55 L28 55 Q29 73 24 81
      - M46 43 L76 43
      - M62 35 L62 64
      - M48 65 L75 64
