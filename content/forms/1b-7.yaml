- glyph: 具
  bronze: lexicon
  seal: lexicon
- glyph: 新
  oracle:
    after: 甲骨文 新
    lines:
      - M12 12 L48 12 L30 36 L12 12 Z
      - M30 36 L30 90
      - M16 52 L30 68
      - M44 52 L30 68
      - M56 24 Q70 4 82 12 C88 17 79 26 80 34 C81 44 87 50 86 60 Q84 77 70 90
      - M64 10 L56 24 L70 30
- glyph: 平
  bronze: lexicon
- glyph: 此
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 经
  seal: lexicon 經
- glyph: 虎
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 熊
  seal: lexicon
- glyph: 百
  oracle:
    after: 甲骨文 百
    lines:
      - M22 12 L78 12
      - M50 14 Q36 22 28 36 C22 46 19 56 20 68 C21 75 22 82 28 86 Q37 92 50 88
      - M50 14 Q64 22 72 36 C78 46 81 56 80 68 C79 75 78 82 72 86 Q63 92 50 88
      - M21 62 L79 62
      - M50 38 L36 62
      - M50 38 L64 62
  seal:
    after: 说文小篆 百
    lines:
      - M18 14 L82 14
      - M50 14 L50 34
      - M50 34 L36 34 Q28 34 28 42 L28 82 Q28 90 36 90 L64 90 Q72 90 72 82 L72 42 Q72 34 64 34 L50 34 Z
      - M28 54 L72 54
      - M28 71 L72 71
- glyph: 为
  bronze: lexicon 為
  seal: lexicon 為
- glyph: 因
  bronze: lexicon
  seal: lexicon
- glyph: 舌
  oracle: lexicon
  seal: lexicon
- glyph: 兴
  bronze: lexicon 興
  seal: lexicon 興
- glyph: 往
  bronze: lexicon
- glyph: 追
  oracle:
    after: 甲骨文 追
    lines:
      - M28 12 Q12 28 12 48 Q12 70 28 88
      - M28 12 Q35 16 36 22 C38 32 27 38 27 48 C27 58 39 64 38 74 Q37 83 28 88
      - M52 44 Q40 69 54 78 C59 81 65 76 68 72 Q78 58 72 38
      - M52 60 Q68 60 78 50 Q91 37 90 16
- glyph: 巾
  bronze: lexicon
  seal:
    after: 说文小篆 巾
    lines:
      - M50 8 L50 94
      - M28 82 L28 45 Q28 28 45 28 L55 28 Q72 28 72 45 L72 82
