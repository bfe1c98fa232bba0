- glyph: 舞
  picture: dancer-with-tassels
  oracle:
    after: 甲骨文 舞
    lines:
      - M50 7 C47 7 44 10 44 14 C44 18 47 21 50 21 C53 21 56 18 56 14 C56 10 53 7 50 7 Z
      - M50 21 L50 54
      - M50 54 Q38 66 36 92
      - M50 54 Q62 66 64 92
      - M50 28 L20 34
      - M50 28 L80 34
      - M22 26 L20 68
      - M78 26 L80 68
      - M8 58 L21 44 L33 58
      - M92 58 L79 44 L67 58
  seal:
    after: 说文小篆 舞
    lines:
      - M50 12 L50 22
      - M28 22 Q40 24 50 18 Q60 24 73 22
      - M32 30 L68 30
      - M32 38 L68 38
      - M41 23 L41 38
      - M59 23 L59 38
      - M38 38 L38 62
      - M62 38 L62 62
      - M31 42 Q38 51 45 42
      - M55 42 Q62 51 69 42
      - M30 62 Q30 52 38 52 Q46 52 46 62
      - M54 62 Q54 52 62 52 Q70 52 70 62
      - M29 69 L45 68 Q47 80 28 81
      - M37 69 L37 88
      - M73 69 L55 68 Q53 80 73 81
      - M63 69 L63 84 L72 92
- glyph: 夫
  picture: man-with-hairpin
  oracle: lexicon
  seal:
    after: 说文小篆 夫
    lines:
      - M24 22 L76 22
      - M50 8 L50 56
      - M27 62 L27 55 Q27 38 44 38 L56 38 Q73 38 73 55 L73 62
      - M50 56 Q34 68 29 92
      - M50 56 Q66 68 71 92
- glyph: 完
  seal:
    after: 说文小篆 完
    lines:
      - M50 6 L50 16
      - M20 92 L20 33 Q20 16 37 16 L63 16 Q80 16 80 33 L80 92
      - M38 30 L62 30
      - M32 43 L68 43
      - M47 43 Q48 53 44 62 C42 67 37 69 35 74 Q32 82 33 92
      - M46 54 Q54 51 58 56 C62 62 54 69 56 76 Q58 85 66 92
- glyph: 集
  picture: bird-on-tree
  oracle: lexicon
  seal:
    after: 说文小篆 集
    lines:
      - M51 9 Q46 18 37 22
      - M42 19 L42 44 L64 44
      - M50 13 L61 20
      - M52 19 L52 44
      - M42 25 L63 25
      - M42 31 L63 31
      - M42 37 L63 37
      - M50 46 L50 92
      - M39 50 Q39 58 50 58 Q61 58 61 50
      - M37 90 Q37 66 50 66 Q63 66 63 90
- glyph: 并
  picture: shoulder-to-shoulder
  oracle:
    after: 甲骨文 并
    lines:
      - M38 10 Q37 17 37 24 C37 33 41 39 41 48 Q41 70 32 92
      - M37 24 L20 44
      - M68 10 Q67 17 67 24 C68 33 72 39 72 48 Q72 70 64 92
      - M67 24 L52 44
      - M16 72 L84 72
- glyph: 任
  oracle:
    after: 甲骨文 任
    lines:
      - M32 10 Q31 18 32 26 C33 34 37 40 38 48 Q39 69 32 90
      - M32 24 L12 46
      - M54 22 L84 22
      - M69 22 L69 80
      - M52 80 L86 80
  seal:
    after: 说文小篆 任
    lines:
      - M20 13 L32 13 Q37 13 37 20 L37 92
      - M26 13 L25 87
      - M46 17 Q64 17 78 13
      - M61 16 L61 53
      - M45 34 L78 33
      - M45 54 L79 53
- glyph: 何
  picture: load-on-shoulder
  oracle:
    after: 甲骨文 何
    lines:
      - M58 8 Q48 6 44 12 C42 16 44 20 46 24 C49 31 56 34 58 42 C60 51 56 58 54 66 Q50 79 44 92
      - M18 46 L82 16
      - M52 34 Q50 48 40 54 Q34 57 26 54
      - M26 36 L28 54
  seal:
    after: 说文小篆 何
    lines:
      - M23 13 L35 13 Q40 13 40 20 L40 86
      - M29 13 L28 85
      - M46 13 L77 13
      - M72 13 L72 40 Q72 48 64 54 Q56 62 61 72 L73 91
      - M48 21 L48 38 Q48 44 55 44 Q63 44 63 38 L63 21
      - M48 28 L63 28
- glyph: 帚
  picture: broom
  turn: 135
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
