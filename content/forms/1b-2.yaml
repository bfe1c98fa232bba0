- glyph: 爱
  seal: lexicon 愛
- glyph: 共
  picture: two-hands-offering
  bronze: lexicon
  seal: lexicon
- glyph: 阳
  oracle:
    after: 甲骨文 陽
    lines:
      - M16 10 L16 90
      - M16 12 L38 14 L20 36 L38 38 L20 60 L36 62 L16 86
      - M68 10 L62 10 Q54 10 54 18 L54 30 Q54 38 62 38 L74 38 Q82 38 82 30 L82 18 Q82 10 74 10 L68 10 Z
      - M64 24 L72 24
      - M48 50 L88 48
      - M70 49 Q70 76 54 90
  seal:
    after: 说文小篆 陽
    lines:
      - M14 10 L14 92
      - M14 12 L28 12 Q36 12 36 20 Q36 28 28 28 L14 28
      - M14 38 L28 38 Q36 38 36 46 Q36 54 28 54 L14 54
      - M14 64 L26 64 Q34 64 34 71 Q34 78 26 78 L14 78
      - M66 8 L60 8 Q52 8 52 16 L52 26 Q52 34 60 34 L72 34 Q80 34 80 26 L80 16 Q80 8 72 8 L66 8 Z
      - M52 21 L80 21
      - M44 44 L88 44
      - M58 46 Q53 52 56 56 C62 64 77 49 84 56 C89 61 85 69 82 76 Q78 87 68 94
      - M62 58 Q56 70 44 76
      - M73 58 Q66 78 50 90
- glyph: 光
  picture: flame-overhead
  oracle: lexicon
  seal: lexicon
- glyph: 幸
  seal: lexicon
- glyph: 福
  oracle:
    after: 甲骨文 福
    lines:
      - M8 28 L40 28
      - M25 28 L25 78
      - M48 12 L88 12
      - M60 12 L60 42
      - M76 12 L76 42
      - M50 26 L86 26
      - M60 42 Q53 47 52 54 Q50 74 68 90
      - M76 42 Q83 47 84 54 Q86 74 68 90
      - M60 42 L76 42
      - M53 58 L83 58
  seal:
    after: 说文小篆 福
    lines:
      - M26 17 L46 17
      - M22 27 L49 27
      - M35 27 L35 92
      - M28 37 Q28 70 23 84
      - M44 37 Q43 70 47 84
      - M55 16 L77 16
      - M66 25 Q56 25 56 31 Q56 38 66 38 Q76 38 76 31 Q76 25 66 25 Z
      - M66 48 Q54 47 54 56 L54 74 Q54 82 66 82 Q77 82 77 74 L77 56 Q77 47 66 48 Z
      - M66 48 L66 82
      - M54 65 L77 65
- glyph: 成
  picture: axe-beside-town
  oracle:
    after: 甲骨文 成
    lines:
      - M30 10 L30 90
      - M20 10 L40 10
      - M20 90 L40 90
      - M16 36 L34 36 L74 20
      - M34 36 L74 42
      - M74 12 L74 48
      - M52 60 L74 60 L74 82 L52 82 L52 60 Z
  seal:
    after: 说文小篆 成
    lines:
      - M33 21 Q36 66 27 88
      - M33 26 L72 23
      - M54 11 Q54 60 75 89
      - M71 31 Q72 42 61 53
      - M46 34 L46 41
      - M38 48 L46 41 L54 48
      - M46 41 L44 88
- glyph: 井
  picture: well
  oracle: lexicon
  seal:
    after: 说文小篆 井
    lines:
      - M24 28 L76 28
      - M22 58 L78 58
      - M38 8 Q40 33 38 58 Q36 75 32 92
      - M62 8 Q60 33 62 58 Q64 75 68 92
      - M50 42 L50 44
- glyph: 毛
  picture: tuft-of-fur
  bronze: lexicon
  seal:
    after: 说文小篆 毛
    lines:
      - M32 10 Q44 5 50 12 C59 22 50 36 50 50 C50 60 45 69 50 78 Q56 89 72 92
      - M32 22 Q32 36 49 36 L53 36 Q70 36 70 22
      - M30 46 Q30 62 47 62 L55 62 Q72 62 72 46
- glyph: 主
  picture: lamp-with-flame
  seal: lexicon
- glyph: 乡
  picture: two-sharing-a-meal
  bronze: lexicon 鄉
  seal: lexicon 鄉
- glyph: 士
  picture: axe-blade-down
  bronze: lexicon
  seal: lexicon
- glyph: 念
  seal:
    after: 说文小篆 念
    lines:
      - M50 6 Q36 24 20 32
      - M50 6 Q64 24 80 32
      - M36 28 L64 28
      - M34 40 L54 40 Q62 40 62 48
      - M44 52 Q38 59 40 66 Q42 72 50 74
      - M56 52 Q62 59 60 66 Q58 72 50 74
      - M30 54 Q22 61 24 68 C26 74 32 77 38 80 C43 82 49 79 54 82 Q59 86 60 94
      - M70 52 Q77 58 76 66 C75 72 71 75 66 78 Q61 82 54 82
- glyph: 告
  oracle: lexicon
  seal: lexicon
- glyph: 走
  picture: person-running
  bronze: lexicon
  seal: lexicon
- glyph: 京
  picture: tower-on-terrace
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 安
  picture: woman-at-home
  oracle:
    after: 甲骨文 安
    lines:
      - M50 8 L16 28 L16 88
      - M50 8 L84 28 L84 88
      - M53 24 Q53 37 49 50 C47 58 38 62 40 70 Q42 76 50 78
      - M50 78 L45 90 L64 82 L65 92
      - M51 38 Q42 38 36 44 Q31 49 31 58
      - M51 38 Q64 32 68 40 C71 45 66 51 61 54 Q49 63 31 58
  seal:
    after: 说文小篆 安
    lines:
      - M50 5 L50 14
      - M20 92 L20 31 Q20 14 37 14 L63 14 Q80 14 80 31 L80 92
      - M50 24 Q46 37 51 48 C53 54 62 54 63 60 C64 67 55 70 55 77 Q55 86 64 92
      - M66 32 Q54 28 44 33 C39 35 35 39 35 44 Q34 54 46 61
      - M63 33 Q64 40 60 45 C55 51 45 49 40 55 Q29 69 34 90
- glyph: 广
  picture: lean-to-house
  seal:
    after: 说文小篆 广
    lines:
      - M50 8 L50 20
      - M78 20 L36 20 Q28 20 28 28 L27 52 Q27 60 26 68 L22 92
- glyph: 非
  oracle:
    after: 甲骨文 非
    lines:
      - M12 14 L42 14
      - M88 14 L58 14
      - M36 14 Q40 32 39 50 Q38 70 32 90
      - M64 14 Q60 32 61 50 Q62 70 68 90
      - M37 28 L12 54
      - M63 28 L88 54
  seal:
    after: 说文小篆 非
    lines:
      - M42 8 Q43 34 42 60 Q41 76 39 92
      - M58 8 Q57 34 58 60 Q59 76 61 92
      - M22 12 L22 20 Q22 28 30 28 L42 28
      - M78 12 L78 20 Q78 28 70 28 L58 28
      - M20 43 L42 43
      - M80 43 L58 43
      - M42 58 L32 58 Q24 58 23 66 L22 88
      - M58 58 L68 58 Q76 58 77 66 L78 88
- glyph: 丽
  picture: deer
  bronze: lexicon 麗
- glyph: 产
  seal:
    after: 说文小篆 產
    lines:
      - M51 6 L51 12
      - M25 23 L51 12 L75 22
      - M38 22 Q52 32 70 37
      - M61 21 Q49 34 33 39
      - M75 39 L32 41 Q33 76 25 94
      - M42 47 Q41 61 54 61 Q67 61 66 46
      - M54 45 L54 87
      - M40 72 L68 72
      - M35 88 L75 86
- glyph: 亲
  seal:
    after: 说文小篆 親
    lines:
      - M26 7 L42 6
      - M20 15 L48 14
      - M27 16 Q26 25 34 25 Q42 25 42 15
      - M34 25 L34 94
      - M24 35 Q25 43 34 43 Q44 43 44 34
      - M20 52 L47 51
      - M22 59 Q34 73 47 58
      - M20 90 Q22 73 34 72 Q46 73 48 89
      - M58 9 L78 9 L78 43 L58 43 Z
      - M58 20 L78 20
      - M58 32 L78 32
      - M62 45 Q54 64 55 93
      - M74 45 Q76 52 69 60 Q80 75 78 94
