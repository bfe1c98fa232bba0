- glyph: 亡
  bronze: lexicon
  seal: lexicon
- glyph: 牢
  picture: ox-in-pen
  oracle:
    after: 甲骨文 牢
    lines:
      - M50 10 L14 10 L14 52 L26 54 L26 90
      - M50 10 L86 10 L86 52 L74 54 L74 90
      - M50 22 L50 90
      - M33 26 L33 35 Q33 52 50 52 Q67 52 67 35 L67 26
      - M37 66 L50 80
      - M63 66 L50 80
- glyph: 室
  oracle:
    after: 甲骨文 室
    lines:
      - M50 8 L16 32 L16 90
      - M50 8 L84 32 L84 90
      - M40 26 Q55 32 57 44 Q59 53 50 62
      - M60 26 Q45 32 43 44 Q41 53 50 62
      - M50 62 L50 86
      - M38 70 L50 84
      - M62 70 L50 84
      - M32 88 L68 88
  seal:
    after: 说文小篆 室
    lines:
      - M50 5 L50 14
      - M20 92 L20 31 Q20 14 37 14 L63 14 Q80 14 80 31 L80 92
      - M34 27 L66 27
      - M50 27 Q40 31 40 39 Q40 47 50 52
      - M50 27 Q60 31 60 39 Q60 47 50 52
      - M50 52 L50 88
      - M32 46 Q32 63 49 63 L51 63 Q68 63 68 46
      - M36 75 L64 75
      - M30 88 L70 88
- glyph: 而
  picture: long-beard
  oracle: lexicon
  bronze: lexicon
- glyph: 伯
  seal:
    after: 说文小篆 伯
    lines:
      - M14 12 L30 13 Q38 14 37 22 L35 42 Q34 50 34 58 L36 93
      - M23 13 Q24 34 21 54 Q19 70 14 86
      - M68 10 L68 28
      - M68 28 L60 28 Q52 28 52 36 L52 60 Q52 68 60 68 L76 68 Q84 68 84 60 L84 36 Q84 28 76 28 L68 28 Z
      - M52 48 L84 48
- glyph: 刚
  oracle:
    after: 甲骨文 剛
    lines:
      - M12 16 L48 16 L48 86 L12 86 L12 16 Z
      - M12 18 L48 50 L12 84
      - M48 18 L12 50 L48 84
      - M80 12 Q74 19 74 28 C74 38 85 44 85 54 Q85 73 70 88
      - M79 42 L60 66
  seal:
    after: 说文小篆 剛
    lines:
      - M22 91 L23 20 Q23 12 32 12 L48 12 Q56 12 56 20 L57 91
      - M27 17 L38 34
      - M38 17 L27 34
      - M41 17 L52 34
      - M52 17 L41 34
      - M40 42 L40 62 L33 72
      - M40 62 L47 72
      - M31 46 L31 68 Q31 74 40 74 Q50 74 50 68 L50 46
      - M76 14 Q70 28 78 40 Q86 60 65 82
      - M73 34 Q72 44 64 48
- glyph: 既
  oracle:
    after: 甲骨文 既
    lines:
      - M28 10 L16 32
      - M28 10 L40 32
      - M28 32 L18 32 Q10 32 10 40 L10 54 Q10 62 18 62 L38 62 Q46 62 46 54 L46 40 Q46 32 38 32 L28 32 Z
      - M22 47 L34 47
      - M20 62 L14 86
      - M36 62 L42 86
      - M10 86 L46 86
      - M84 12 L58 12 L58 28 L84 28
      - M70 12 Q68 22 72 30 C75 36 84 37 84 44 Q84 57 66 62
      - M66 62 L62 90 L86 74 L88 90
- glyph: 商
  bronze: lexicon
- glyph: 穴
  picture: cave-mouth
  seal: lexicon
