- glyph: 章
  seal:
    after: 说文小篆 章
    lines:
      - M36 6 L64 6
      - M24 16 L76 16
      - M36 16 Q36 29 50 29 Q64 29 64 16
      - M26 38 L74 38
      - M50 29 L50 38
      - M50 46 L40 46 Q32 46 32 54 L32 60 Q32 68 40 68 L60 68 Q68 68 68 60 L68 54 Q68 46 60 46 L50 46 Z
      - M32 57 L68 57
      - M22 79 L78 79
      - M50 68 L50 95
- glyph: 利
  picture: reaping-millet
  oracle:
    after: 甲骨文 利
    lines:
      - M16 22 Q20 5 30 8 C36 10 33 18 34 24 Q38 58 32 92
      - M14 32 L33 52
      - M52 32 L33 52
      - M33 62 L14 86
      - M33 62 L52 86
      - M78 12 Q72 21 73 30 C74 39 84 44 84 54 Q84 74 68 90
      - M78 42 L58 64
  seal:
    after: 说文小篆 利
    lines:
      - M16 12 L24 10 Q32 8 32 16 L32 92
      - M15 22 L15 25 Q15 42 32 42 Q49 42 49 25 L49 22
      - M15 88 L15 71 Q15 54 32 54 Q49 54 49 71 L49 88
      - M86 14 Q72 12 66 20 C64 23 64 27 66 30 Q71 36 82 34
      - M82 34 Q84 47 83 60 Q82 76 76 92
      - M70 35 Q70 62 58 86
- glyph: 同
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 志
  seal:
    after: 说文小篆 志
    lines:
      - M50 6 L50 42
      - M30 12 Q30 28 47 28 L53 28 Q70 28 70 12
      - M24 42 L76 42
      - M44 50 Q38 57 40 64 Q42 70 50 72
      - M56 50 Q62 57 60 64 Q58 70 50 72
      - M30 52 Q22 59 24 66 C26 72 32 75 38 78 C43 81 49 77 54 81 Q60 85 60 94
      - M70 50 Q77 56 76 64 C75 70 71 73 66 76 Q61 80 54 81
- glyph: 民
  bronze: lexicon
- glyph: 周
  picture: planted-field
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 龙
  picture: dragon
  oracle: lexicon 龍
  bronze: lexicon 龍
  seal: lexicon 龍
- glyph: 串
  picture: two-on-a-skewer
  bronze: lexicon
- glyph: 祝
  picture: kneeling-to-wish
  oracle:
    after: 甲骨文 祝
    lines:
      - M38 8 L38 22 Q38 30 46 30 L58 30 Q66 30 66 22 L66 8
      - M38 16 L66 16
      - M54 30 Q57 37 56 44 C55 52 45 56 46 64 Q47 72 58 76
      - M58 76 L48 92 L70 82 L72 94
      - M54 38 L24 56
      - M34 50 L34 64
  seal:
    after: 说文小篆 祝
    lines:
      - M27 14 L45 14
      - M23 24 L48 24
      - M37 24 L37 92
      - M29 32 Q30 62 27 79
      - M45 32 L45 79
      - M57 12 L57 27 Q57 33 66 33 Q76 33 76 27 L76 12
      - M57 19 L76 19
      - M67 33 Q67 42 59 50 Q54 66 54 92
      - M66 42 Q80 48 72 62 Q64 76 77 88
- glyph: 由
  oracle:
    after: 甲骨文 由
    lines:
      - M50 8 Q40 17 40 28 Q40 39 50 48
      - M50 8 Q60 17 60 28 Q60 39 50 48
      - M24 50 L24 73 Q24 90 41 90 L59 90 Q76 90 76 73 L76 50
      - M24 60 L76 60
      - M50 48 L50 60
- glyph: 于
  bronze: lexicon
  seal: lexicon
- glyph: 卖
  seal: lexicon 賣
- glyph: 员
  picture: ring-over-cauldron
  oracle: lexicon 員
  bronze: lexicon 員
  seal: lexicon 員
- glyph: 买
  oracle: lexicon 買
  bronze: lexicon 買
  seal: lexicon 買
- glyph: 岁
  oracle:
    after: 甲骨文 歲
    lines:
      - M66 10 L66 90
      - M56 10 L78 12
      - M54 90 L78 90
      - M20 40 L84 38
      - M42 14 L20 14 L20 64 L42 64
  seal:
    after: 说文小篆 歲
    lines:
      - M40 13 L40 34
      - M28 18 L28 34
      - M40 25 Q51 26 51 15
      - M25 90 Q30 60 27 34 L73 33
      - M59 12 Q56 70 74 88
      - M71 47 Q69 56 62 61
      - M34 48 L53 48
      - M44 48 L44 72
      - M35 55 Q34 63 44 63
      - M52 54 L52 71
      - M33 74 L55 71
- glyph: 争
  picture: two-hands-tugging
  seal: lexicon 爭
