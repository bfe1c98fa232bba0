- glyph: 大
  picture: person-arms-wide
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 大
    lines:
      - M50 8 L50 48
      - M50 26 Q41 28 34 34 Q25 41 19 52
      - M50 26 Q59 28 66 34 Q75 41 81 52
      - M50 48 Q42 56 36 66 Q29 78 25 92
      - M50 48 Q58 56 64 66 Q71 78 75 92
  clerical:
    after: 曹全碑 大
    lines:
      - M22 44 L66 42
      - M45 32 Q44 55 28 62 Q14 67 6 60
    flared: M46 46 Q60 60 74 65 Q85 68 94 63
- glyph: 马
  picture: grazing-horse
  turn: 90
  oracle: lexicon 馬
  bronze: lexicon 馬
  seal: lexicon 馬
  clerical:
    after: 曹全碑 馬
    lines:
      - M12 19 L12 55
      - M12 19 L67 19
      - M13 31 L64 31
      - M13 42 L64 42
      - M40 19 L40 55
      - M12 55 L85 55 Q94 56 92 68 Q91 78 82 81
      - M13 64 L6 75
      - M31 66 L29 75
      - M50 66 L50 75
      - M69 66 L71 75
- glyph: 路
  seal:
    after: 说文小篆 路
    lines:
      - M33 15 Q24 15 24 25 Q24 35 33 35 Q42 35 42 25 Q42 15 33 15 Z
      - M33 35 L33 76
      - M33 57 Q43 58 43 44
      - M24 44 L24 72 Q24 77 46 77
      - M73 13 Q74 22 64 22 L49 22
      - M62 22 L61 34
      - M48 35 Q68 34 73 22
      - M56 35 Q75 38 75 50 L75 92
      - M53 50 L53 72 Q53 79 60 79 Q67 79 67 72 L67 50
      - M53 60 L67 60
- glyph: 土
  picture: clod-on-ground
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
  clerical:
    after: 曹全碑 土
    lines:
      - M48 31 L48 58
      - M34 45 L65 44
    flared: M6 69 Q24 55 61 61 Q80 66 94 61
- glyph: 本
  picture: marked-roots
  seal: lexicon
- glyph: 学
  picture: sticks-over-schoolhouse
  oracle: lexicon 學
  bronze: lexicon 學
  seal: lexicon 學
- glyph: 班
  seal:
    after: 说文小篆 班
    lines:
      - M8 24 L34 24
      - M92 24 L66 24
      - M9 46 L33 46
      - M91 46 L67 46
      - M6 76 L34 76
      - M94 76 L66 76
      - M21 24 L21 76
      - M79 24 L79 76
      - M60 8 Q50 8 46 14 C44 17 44 21 46 24 Q49 28 56 28
      - M56 28 Q58 44 57 60 Q56 76 52 92
      - M47 30 Q47 64 38 90
- glyph: 姓
  oracle:
    after: 甲骨文 姓
    lines:
      - M38 8 Q36 24 32 40 C29 50 20 58 22 68 Q24 75 32 78
      - M32 78 L26 90 L44 88
      - M35 26 Q24 27 18 34 Q12 41 12 52
      - M35 26 Q45 24 48 30 C51 36 47 42 42 46 Q30 56 12 52
      - M72 10 L72 88
      - M58 22 L72 40
      - M86 22 L72 40
      - M60 58 L84 58
      - M58 88 L88 88
  seal:
    after: 说文小篆 姓
    lines:
      - M28 8 Q24 26 29 42 C31 47 36 49 37 54 C38 62 31 68 31 76 Q31 85 37 93
      - M44 20 Q32 16 23 22 C18 25 15 30 15 35 Q15 46 25 54
      - M41 21 Q42 29 38 35 C33 42 24 41 19 48 Q9 63 12 84
      - M70 10 L70 84
      - M56 20 L56 25 Q56 42 70 42 Q84 42 84 25 L84 20
      - M56 62 L84 62
      - M52 84 L88 84
- glyph: 名
  oracle:
    after: 甲骨文 名
    lines:
      - M54 8 Q37 16 36 30 Q35 45 52 56
      - M50 12 L50 54
      - M32 62 L32 75 Q32 92 49 92 L51 92 Q68 92 68 75 L68 62
      - M32 70 L68 70
  seal:
    after: 说文小篆 名
    lines:
      - M24 36 Q30 19 44 12 C51 8 60 4 66 10 C70 14 67 21 64 26 C57 40 40 41 32 54 Q22 70 22 90
      - M52 20 Q46 30 36 34
      - M46 54 L46 71 Q46 88 61 88 Q76 88 76 71 L76 54
      - M46 64 L76 64
- glyph: 王
  picture: royal-axe
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 王
    lines:
      - M20 16 L80 16
      - M23 40 L77 40
      - M19 86 L81 86
      - M50 16 L50 86
  clerical:
    after: 曹全碑 王
    lines:
      - M20 30 L78 28
      - M20 48 L77 47
      - M48 30 L48 68
      - M6 72 Q47 67 94 70
