- glyph: 登
  oracle:
    after: 甲骨文 登
    lines:
      - M20 10 Q20 22 26 30 Q31 36 40 38
      - M80 10 Q80 22 74 30 Q69 36 60 38
      - M34 8 L34 34
      - M66 8 L66 34
      - M22 22 L45 20
      - M78 22 L55 20
      - M50 40 L40 40 Q32 40 32 48 L32 56 Q32 64 40 64 L60 64 Q68 64 68 56 L68 48 Q68 40 60 40 L50 40 Z
      - M32 51 L68 51
      - M41 64 L36 90
      - M59 64 L64 90
      - M22 90 L78 90
- glyph: 依
  oracle:
    after: 甲骨文 依
    lines:
      - M50 8 L22 26
      - M50 8 L78 26
      - M32 34 Q30 50 40 58 C46 63 55 66 62 62 Q74 55 72 36
      - M32 34 L16 56
      - M72 36 L86 56
      - M32 50 Q28 65 36 76 Q47 90 68 92
      - M52 24 Q56 33 56 42 Q56 58 48 72
      - M53 30 L42 42
- glyph: 尽
  oracle: lexicon 盡
  seal: lexicon 盡
- glyph: 布
  bronze: lexicon
- glyph: 区
  oracle:
    after: 甲骨文 區
    lines:
      - M88 14 L88 86 L16 90
      - M36 10 L36 26 Q36 34 44 34 L52 34 Q60 34 60 26 L60 10
      - M36 18 L60 18
      - M14 48 L14 66 Q14 74 22 74 L30 74 Q38 74 38 66 L38 48
      - M76 48 L76 66 Q76 74 68 74 L60 74 Q52 74 52 66 L52 48
      - M14 56 L38 56
      - M76 56 L52 56
- glyph: 省
  oracle:
    after: 甲骨文 省
    lines:
      - M50 8 L50 50
      - M26 20 L50 38
      - M74 20 L50 38
      - M16 80 Q15 66 24 58 C32 51 43 54 54 52 Q70 49 86 46
      - M16 80 Q31 78 46 76 C54 75 61 76 68 72 Q81 63 86 46
      - M50 53 C45 53 40 58 40 65 C40 72 45 77 50 77 C56 77 60 72 60 65 C60 58 56 53 50 53 Z
- glyph: 巨
  bronze: lexicon
  seal: lexicon
- glyph: 央
  oracle: lexicon
  seal: lexicon
- glyph: 引
  seal:
    after: 说文小篆 引
    lines:
      - M22 12 L44 12 Q52 12 52 20 L52 24 Q52 32 44 33 L34 35 Q26 36 26 44 Q26 52 34 54 L38 54 Q46 56 45 64 L45 68 Q44 76 38 81 L28 90
      - M74 10 L74 92
- glyph: 族
  oracle:
    after: 甲骨文 族
    lines:
      - M22 10 L18 92
      - M10 10 L22 24 L34 8
      - M22 24 Q33 20 44 20 C52 20 58 26 66 26 Q77 26 88 22
      - M58 34 L58 64
      - M58 34 L46 48
      - M58 34 L70 48
      - M58 62 Q51 67 52 74 Q53 85 66 92
      - M58 62 Q65 67 64 74 Q63 85 50 92
- glyph: 效
  oracle:
    after: 甲骨文 效
    lines:
      - M30 8 L30 38
      - M30 8 L16 26
      - M30 8 L44 26
      - M30 38 Q21 45 22 54 C23 63 34 64 38 72 Q43 81 42 92
      - M30 38 Q39 45 38 54 C37 63 26 64 22 72 Q17 81 18 92
      - M62 12 L58 56
      - M60 42 Q66 52 74 50 Q85 48 86 32
      - M68 28 Q74 42 78 56 Q82 73 84 90
- glyph: 丰
  bronze: lexicon 豐
  seal: lexicon 豐
- glyph: 昌
  seal: lexicon
- glyph: 退
  seal: lexicon
