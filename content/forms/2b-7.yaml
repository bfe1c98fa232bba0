- glyph: 舞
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
  oracle: lexicon
- glyph: 集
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
  bronze: lexicon 並
  seal: lexicon 並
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
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
