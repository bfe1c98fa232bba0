- glyph: 虹
  picture: rainbow-arch
  replaced: [oracle]
  oracle:
    after: 甲骨文 虹
    lines:
      - M50 24 Q37 24 28 32 Q17 41 14 56
      - M50 24 Q63 24 72 32 Q83 41 86 56
      - M50 38 Q42 38 36 43 Q30 48 28 56
      - M50 38 Q58 38 64 43 Q70 48 72 56
      - M12 56 L30 56 L30 70 L12 70 L12 56 Z
      - M88 56 L70 56 L70 70 L88 70 L88 56 Z
      - M12 70 L7 80
      - M88 70 L93 80
      - M30 70 L35 80
      - M70 70 L65 80
      - M12 56 L5 48
      - M88 56 L95 48
  seal:
    after: 说文小篆 虹
    lines:
      - M27 12 Q25 22 31 29 Q36 36 30 46 Q25 56 34 60 Q22 72 22 84 Q24 94 32 88 Q34 74 41 66
      - M30 37 Q16 42 17 52 Q20 58 28 56
      - M34 37 Q47 40 47 52 Q44 58 36 58
      - M51 34 L77 34
      - M64 34 L64 85
      - M47 85 L83 85
- glyph: 壶
  picture: amphora
  oracle:
    after: 甲骨文 壺
    lines:
      - M50 6 L32 24
      - M50 6 L68 24
      - M43 22 Q45 30 43 38 C41 47 32 51 32 60 Q32 70 42 78
      - M57 22 Q55 30 57 38 C59 47 68 51 68 60 Q68 70 58 78
      - M42 78 L58 78
      - M42 78 L36 92
      - M58 78 L64 92
      - M28 92 L72 92
      - M42 32 Q34 29 31 34 Q28 38 33 44
      - M58 32 Q66 29 69 34 Q72 38 67 44
      - M38 24 L62 24
  seal:
    after: 说文小篆 壺
    lines:
      - M50 12 L50 22
      - M25 31 Q38 26 50 21 Q62 26 75 31
      - M25 45 Q40 40 50 32 Q60 40 75 45
      - M44 38 L44 60 Q42 68 30 72 Q26 80 42 83 L42 92
      - M56 38 L56 60 Q58 68 70 72 Q74 80 58 83 L58 92
      - M50 48 Q33 47 33 54 Q33 61 50 60 Q68 61 68 54 Q68 47 50 48 Z
      - M27 92 L74 92
- glyph: 系
  picture: hand-lifting-silk
  bronze: lexicon
  seal: lexicon
- glyph: 候
  seal: lexicon
- glyph: 或
  picture: weapon-guarding-town
  oracle: lexicon
  bronze: lexicon
- glyph: 曲
  picture: bent-wickerwork
  seal: lexicon
- glyph: 者
  seal:
    after: 说文小篆 者
    lines:
      - M54 6 Q49 15 48 24 Q46 39 50 54
      - M32 10 Q32 22 42 24
      - M68 10 Q68 22 58 24
      - M30 28 Q32 38 42 38
      - M70 28 Q68 38 58 38
      - M50 46 L45 46 Q28 48 27 65 L26 90
      - M50 46 L55 46 Q72 48 73 65 L74 90
      - M38 60 L38 73 Q38 90 50 90 Q62 90 62 73 L62 60
      - M38 69 L62 69
      - M38 79 L62 79
- glyph: 服
  bronze: lexicon
  seal: lexicon
- glyph: 祖
  picture: ancestor-tablet
  oracle:
    after: 甲骨文 祖
    lines:
      - M50 10 L30 28 L33 56 L29 88
      - M50 10 L70 28 L67 56 L71 88
      - M33 50 L67 50
      - M32 68 L68 68
      - M22 88 L78 88
  seal:
    after: 说文小篆 祖
    lines:
      - M23 14 L44 14
      - M19 24 L46 24
      - M33 24 L33 92
      - M25 33 Q26 62 22 80
      - M42 33 L42 80
      - M53 83 L53 22 Q53 15 62 15 Q72 15 72 22 L72 83
      - M53 37 L72 37
      - M53 60 L72 60
      - M47 83 L81 83
- glyph: 勺
  picture: spoon
  turn: 45
  seal:
    after: 说文小篆 勺
    lines:
      - M50 8 L50 14 Q50 22 58 23 L60 23 Q68 24 68 32 L66 52 Q66 60 59 63 L53 65 Q46 68 45 76 L44 93
      - M26 44 L52 41
- glyph: 楚
  oracle:
    after: 甲骨文 楚
    lines:
      - M30 6 L30 50
      - M70 6 L70 50
      - M16 12 L44 42
      - M84 12 L56 42
      - M44 12 L16 42
      - M56 12 L84 42
      - M38 50 L62 50 L62 64 L38 64 L38 50 Z
      - M40 72 Q35 90 46 94 C50 96 54 92 56 88 Q61 80 58 70
      - M42 82 Q64 84 74 66
  seal:
    after: 说文小篆 楚
    lines:
      - M37 11 L37 48
      - M28 16 Q28 25 37 25 Q46 25 46 16
      - M28 46 Q28 32 37 32 Q46 32 46 46
      - M63 11 L63 48
      - M54 16 Q54 25 63 25 Q72 25 72 16
      - M54 46 Q54 32 63 32 Q72 32 72 46
      - M54 65 Q64 65 64 58 Q64 53 50 53 Q37 53 37 59 Q37 65 50 65 L50 89
      - M50 78 Q62 79 62 70
      - M37 72 L37 84 Q37 89 72 90
