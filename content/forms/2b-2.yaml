- glyph: 冒
  bronze: lexicon
  seal: lexicon
- glyph: 需
  bronze: lexicon
  seal: lexicon
- glyph: 献
  oracle: lexicon 獻
  bronze: lexicon 獻
- glyph: 甘
  picture: sweet-in-mouth
  oracle: lexicon
  seal:
    after: 说文小篆 甘
    lines:
      - M24 16 L24 69 Q24 86 41 86 L59 86 Q76 86 76 69 L76 16
      - M24 36 L76 36
      - M38 60 L62 60
- glyph: 弱
  seal:
    after: 说文小篆 弱
    lines:
      - M20 10 L36 10 Q44 10 44 18 Q44 26 36 27 L30 27 Q22 28 22 35 Q22 42 30 43 L38 43 Q46 44 46 52 L46 62 Q46 70 43 77 L36 93
      - M38 48 Q30 60 16 64
      - M42 62 Q32 76 18 80
      - M56 10 L72 10 Q80 10 80 18 Q80 26 72 27 L66 27 Q58 28 58 35 Q58 42 66 43 L74 43 Q82 44 82 52 L82 62 Q82 70 79 77 L72 93
      - M74 48 Q66 60 54 64
      - M78 62 Q68 76 55 80
- glyph: 末
  picture: marked-treetop
  seal: lexicon
- glyph: 亚
  picture: hall-with-four-ways
  bronze: lexicon 亞
- glyph: 突
  seal:
    after: 说文小篆 突
    lines:
      - M50 6 L50 14
      - M20 92 L20 31 Q20 14 37 14 L63 14 Q80 14 80 31 L80 92
      - M42 15 Q42 30 30 36
      - M58 15 Q58 30 70 36
      - M50 34 Q47 44 50 54 C52 59 57 61 58 66 C59 71 54 75 56 80 Q59 88 68 92
      - M35 44 Q40 50 46 50 Q57 51 66 42
      - M50 54 Q42 60 38 68 Q33 78 33 90
- glyph: 营
  seal:
    after: 说文小篆 營
    lines:
      - M37 13 L37 26 L31 40
      - M37 26 L45 40
      - M29 16 L31 26
      - M45 16 L43 26
      - M63 13 L63 26 L56 40
      - M63 26 L71 40
      - M55 16 L57 26
      - M71 16 L69 26
      - M26 90 L29 52 Q29 45 36 45 L66 45 Q73 45 73 52 L74 92
      - M42 53 L60 53 L60 65 L42 65 Z
      - M51 65 L51 74
      - M51 74 Q40 73 40 82 Q40 89 51 89 Q62 89 62 82 Q62 73 51 74 Z
- glyph: 养
  seal:
    after: 说文小篆 養
    lines:
      - M41 7 L49 15 L57 6
      - M30 14 L71 12
      - M32 24 L69 22
      - M31 32 L70 31
      - M49 15 L49 34
      - M25 55 L49 33 L75 48
      - M50 40 L50 48
      - M42 49 L59 49 L58 66 L42 66 Z
      - M42 58 L58 57
      - M51 66 Q51 74 42 76 L45 93
      - M51 75 Q58 82 59 94
- glyph: 术
  seal:
    after: 说文小篆 術
    lines:
      - M23 6 Q33 18 21 30
      - M31 31 Q32 43 22 48 L21 61
      - M24 49 Q34 65 30 94
      - M78 6 Q64 18 79 30
      - M68 31 Q68 42 78 47 L79 61
      - M76 49 Q67 62 73 94
      - M37 8 Q61 6 60 17 Q59 28 37 32
      - M40 16 L55 15
      - M52 26 L51 92
      - M42 41 Q44 65 39 86
      - M60 40 Q58 65 64 85
