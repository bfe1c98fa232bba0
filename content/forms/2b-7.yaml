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
- glyph: 并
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
- glyph: 何
  oracle:
    after: 甲骨文 何
    lines:
      - M58 8 Q48 6 44 12 C42 16 44 20 46 24 C49 31 56 34 58 42 C60 51 56 58 54 66 Q50 79 44 92
      - M18 46 L82 16
      - M52 34 Q50 48 40 54 Q34 57 26 54
      - M26 36 L28 54
- glyph: 帚
  picture: broom
  turn: 135
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
