- glyph: 物
  oracle:
    after: 甲骨文 物
    lines:
      - M56 6 Q46 10 46 18 C46 23 54 25 54 30 Q54 39 44 46
      - M36 16 L28 24
      - M42 28 L32 38
      - M50 50 L50 94
      - M26 44 Q26 57 34 62 C44 68 56 68 66 62 Q74 57 74 44
      - M36 74 L50 84
      - M64 74 L50 84
- glyph: 食
  picture: lidded-rice-bowl
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 网
  picture: net-on-poles
  oracle: lexicon
  seal:
    after: 说文小篆 网
    lines:
      - M22 92 L22 29 Q22 12 39 12 L61 12 Q78 12 78 29 L78 92
      - M30 22 L46 50
      - M70 22 L54 50
      - M46 22 L30 50
      - M54 22 L70 50
- glyph: 圆
  seal:
    after: 说文小篆 圓
    lines:
      - M50 7 L26 7 Q18 7 18 15 L18 85 Q18 93 26 93 L74 93 Q82 93 82 85 L82 15 Q82 7 74 7 L50 7 Z
      - M37 15 Q37 31 50 31 Q63 31 63 15
      - M37 20 L63 20
      - M50 38 L43 38 Q35 38 35 46 L35 64 Q35 72 43 72 L57 72 Q65 72 65 64 L65 46 Q65 38 57 38 L50 38 Z
      - M35 49 L65 49
      - M35 61 L65 61
      - M43 72 L36 85
      - M57 72 L64 85
- glyph: 朝
  oracle:
    after: 甲骨文 朝
    lines:
      - M34 6 L34 32
      - M20 14 L34 30
      - M48 14 L34 30
      - M34 38 L28 38 Q20 38 20 46 L20 52 Q20 60 28 60 L40 60 Q48 60 48 52 L48 46 Q48 38 40 38 L34 38 Z
      - M34 68 L34 94
      - M34 68 L20 82
      - M34 68 L48 82
      - M66 12 Q84 28 84 48 Q84 70 66 88
- glyph: 夕
  picture: crescent-moon
  turn: -30
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 香
  seal:
    after: 说文小篆 香
    lines:
      - M32 8 L42 8 Q50 8 50 16 L50 60
      - M31 16 Q31 25 48 25 L52 25 Q69 25 69 16
      - M50 30 Q34 32 20 40
      - M50 30 Q66 32 80 40
      - M50 38 Q36 39 29 48 Q16 66 24 92
      - M50 38 Q64 39 71 48 Q84 66 76 92
      - M35 52 L43 50
      - M65 52 L57 50
      - M35 60 L43 58
      - M65 60 L57 58
      - M37 66 L37 75 Q37 92 50 92 Q63 92 63 75 L63 66
      - M37 72 L63 72
      - M46 82 L54 82
- glyph: 真
  seal: lexicon
- glyph: 沙
  seal:
    after: 说文小篆 沙
    lines:
      - M30 8 Q23 18 22 30 C21 42 28 50 28 62 Q28 77 22 92
      - M14 12 Q14 30 7 40
      - M12 54 Q14 74 6 88
      - M43 14 Q36 26 38 40
      - M39 54 Q38 76 44 90
      - M70 8 L70 50
      - M57 16 Q58 38 52 50
      - M83 14 Q84 36 91 48
      - M70 50 Q60 52 58 60 C57 64 59 67 62 70 C67 75 75 71 80 76 Q86 82 84 92
- glyph: 身
  picture: round-belly
  oracle:
    after: 甲骨文 身
    lines:
      - M48 8 Q49 15 52 22 C55 30 64 35 64 44 C64 53 57 58 54 66 Q50 79 48 92
      - M51 20 L26 40
      - M54 28 Q41 35 41 46 Q41 57 55 63
  bronze: lexicon
  seal: lexicon
- glyph: 之
  picture: foot-leaving-line
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
  clerical:
    after: 曹全碑 之
    lines:
      - M14 28 L20 29
      - M40 22 L35 30
      - M59 31 Q35 33 12 41
    flared: M6 43 Q39 60 63 72 Q80 78 94 74
- glyph: 初
  oracle:
    after: 甲骨文 初
    lines:
      - M34 8 L34 18
      - M34 18 L10 34
      - M34 18 L58 34
      - M24 27 Q26 40 34 50 Q39 56 46 58
      - M44 27 Q42 40 34 50 Q29 56 22 58
      - M46 58 L57 46
      - M22 58 L11 46
      - M34 50 Q24 62 28 74 Q32 85 48 88
      - M80 14 Q75 22 76 30 C77 39 86 45 86 54 Q86 73 72 90
      - M81 42 L64 66
  seal:
    after: 说文小篆 初
    lines:
      - M30 8 L30 20
      - M30 20 Q18 24 10 36
      - M30 20 Q42 24 50 36
      - M36 30 Q33 39 26 46 Q19 53 10 56
      - M22 34 Q26 44 34 50 Q39 54 46 56
      - M26 48 Q17 61 22 72 Q27 85 44 88
      - M86 12 Q72 10 66 18 C64 21 64 25 66 28 Q71 34 82 32
      - M82 32 Q84 46 82 60 Q80 76 74 92
      - M70 33 Q68 62 56 84
- glyph: 相
  picture: eye-on-tree
  oracle:
    after: 甲骨文 相
    lines:
      - M26 8 L26 92
      - M10 20 L26 42
      - M42 20 L26 42
      - M26 60 L10 82
      - M26 60 L42 82
      - M50 24 Q65 28 76 38 C83 44 88 51 90 60 Q92 72 86 84
      - M50 24 Q49 39 56 52 Q66 71 86 84
      - M58 55 Q62 40 74 37
      - M72 71 Q84 68 88 56
  seal:
    after: 说文小篆 相
    lines:
      - M30 8 L30 92
      - M15 14 L15 21 Q15 38 30 38 Q45 38 45 21 L45 14
      - M15 88 L15 67 Q15 50 30 50 Q45 50 45 67 L45 88
      - M71 16 L64 16 Q56 16 56 24 L56 68 Q56 76 64 76 L78 76 Q86 76 86 68 L86 24 Q86 16 78 16 L71 16 Z
      - M56 36 L86 36
      - M56 56 L86 56
- glyph: 习
  oracle:
    after: 甲骨文 習
    lines:
      - M44 14 L44 54
      - M72 14 L72 54
      - M24 8 L44 20
      - M24 22 L44 34
      - M24 36 L44 48
      - M53 8 L72 20
      - M53 22 L72 34
      - M53 36 L72 48
      - M51 62 L36 62 Q28 62 28 70 L28 84 Q28 92 36 92 L66 92 Q74 92 74 84 L74 70 Q74 62 66 62 L51 62 Z
      - M42 77 L60 77
  seal:
    after: 说文小篆 習
    lines:
      - M20 10 L38 9 Q46 8 46 16 L44 50
      - M45 22 Q32 24 18 32
      - M44 36 Q32 38 18 46
      - M56 10 L74 9 Q82 8 82 16 L80 52
      - M81 22 Q68 24 55 32
      - M80 36 Q68 38 55 46
      - M50 50 L50 60
      - M50 60 L36 60 Q28 60 28 68 L28 84 Q28 92 36 92 L64 92 Q72 92 72 84 L72 68 Q72 60 64 60 L50 60 Z
      - M28 76 L72 76
- glyph: 教
  oracle:
    after: 甲骨文 教
    lines:
      - M16 8 L42 28
      - M42 8 L16 28
      - M16 30 L42 48
      - M42 30 L16 48
      - M29 54 L28 54 Q20 54 20 61 Q20 68 28 68 L30 68 Q38 68 38 61 Q38 54 30 54 L29 54 Z
      - M30 68 Q32 84 24 94
      - M12 78 L46 76
      - M64 10 L62 54
      - M63 40 Q66 55 76 54 Q86 53 88 38
      - M68 34 Q76 47 80 62 Q84 77 84 92
- glyph: 专
  seal: lexicon 專
- glyph: 幼
  oracle:
    after: 甲骨文 幼
    lines:
      - M62 8 Q63 17 62 26 Q61 34 58 42
      - M58 42 C54 42 50 47 50 53 C50 59 54 64 58 64 C62 64 66 59 66 53 C66 47 62 42 58 42 Z
      - M58 64 C53 64 49 70 49 77 C49 84 53 90 58 90 C63 90 67 84 67 77 C67 70 63 64 58 64 Z
      - M62 24 Q46 40 24 44
      - M42 24 L38 60
- glyph: 玉
  picture: jade-on-string
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 玉
    lines:
      - M21 18 L79 18
      - M23 51 L77 51
      - M19 84 L81 84
      - M50 18 L50 84
- glyph: 知
  seal:
    after: 说文小篆 知
    lines:
      - M32 8 L32 52
      - M32 18 Q18 22 14 38
      - M32 18 Q46 22 50 38
      - M14 48 L50 48
      - M32 52 Q24 70 16 92
      - M32 52 Q40 70 48 92
      - M60 26 L60 47 Q60 64 73 64 Q86 64 86 47 L86 26
      - M60 38 L86 38
- glyph: 义
  oracle:
    after: 甲骨文 義
    lines:
      - M22 16 L36 6 L50 20
      - M78 16 L64 6 L50 20
      - M50 20 Q48 38 52 56 C54 66 56 74 62 82 Q67 88 74 90
      - M36 28 L66 28
      - M24 46 L80 40
      - M20 58 L38 58
      - M20 72 L38 70 L38 45
      - M66 95 L82 82
