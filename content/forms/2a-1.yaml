- glyph: 龟
  oracle: lexicon 龜
  bronze: lexicon 龜
  seal: lexicon 龜
- glyph: 鼓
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
- glyph: 发
  oracle: lexicon 發
  seal: lexicon 發
- glyph: 带
  oracle: lexicon 帶
  seal: lexicon 帶
- glyph: 如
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
      - M18 10 Q13 23 18 34 C20 39 24 41 28 44 Q35 48 44 48
      - M18 24 Q32 16 42 22 C46 24 48 29 48 34 C49 45 38 51 38 62 Q38 78 48 92
      - M32 24 Q24 38 20 54 Q16 70 16 86
      - M60 24 L60 47 Q60 64 73 64 Q86 64 86 47 L86 24
      - M60 36 L86 36
- glyph: 旅
  bronze: lexicon
  seal: lexicon
- glyph: 备
  oracle: lexicon 備
  bronze: lexicon 備
- glyph: 送
  seal: lexicon
- glyph: 暴
  seal: lexicon
- glyph: 雷
  oracle:
    after: 甲骨文 雷
    lines:
      - M36 10 Q28 21 32 30 C35 37 42 41 50 42 C56 43 60 35 66 36 Q72 37 76 42
      - M50 42 Q47 49 50 54 C54 60 64 57 68 64 Q75 76 66 92
      - M50 54 Q39 54 32 60 Q25 66 22 76
      - M58 10 C54 10 51 14 51 18 C51 22 54 26 58 26 C62 26 65 22 65 18 C65 14 62 10 58 10 Z
      - M44 72 C40 72 37 76 37 80 C37 84 40 88 44 88 C48 88 51 84 51 80 C51 76 48 72 44 72 Z
- glyph: 夹
  bronze: lexicon 夾
