- glyph: 州
  picture: island-in-river
  bronze: lexicon
- glyph: 华
  picture: flower-in-bloom
  bronze: lexicon 華
  seal: lexicon 華
- glyph: 各
  picture: foot-arriving
  oracle: lexicon
  bronze: lexicon
- glyph: 齐
  picture: three-wheat-ears
  oracle: lexicon 齊
  bronze: lexicon 齊
  seal: lexicon 齊
- glyph: 传
  oracle:
    after: 甲骨文 傳
    lines:
      - M22 14 Q20 21 20 28 C20 37 24 43 24 52 Q24 71 18 90
      - M20 28 L8 48
      - M50 8 L50 68
      - M38 12 L50 26
      - M62 12 L50 26
      - M50 28 C42 28 36 35 36 44 C36 53 42 60 50 60 C58 60 64 53 64 44 C64 35 58 28 50 28 Z
      - M36 44 L64 44
      - M50 68 C47 68 44 72 44 76 C44 80 47 84 50 84 C53 84 56 80 56 76 C56 72 53 68 50 68 Z
      - M72 30 Q81 42 84 56 Q88 73 86 90
      - M90 32 Q90 44 84 52 Q79 59 70 62
  seal:
    after: 说文小篆 傳
    lines:
      - M25 19 Q38 18 38 28 L38 90
      - M31 20 Q32 70 26 91
      - M50 18 Q50 24 62 24 Q74 24 74 16
      - M62 12 L62 50
      - M62 31 Q50 31 50 39 Q50 48 62 48 Q74 48 74 39 Q74 31 62 31 Z
      - M50 39 L74 39
      - M62 50 Q52 54 57 59 Q64 62 70 55
      - M50 66 Q71 63 71 71 Q70 79 50 79
      - M49 73 Q68 70 74 92
      - M50 86 L62 86
- glyph: 堂
  bronze: lexicon
  seal: lexicon
- glyph: 甲
  bronze: lexicon
- glyph: 骨
  picture: bone
  turn: -45
  seal: lexicon
- glyph: 贵
  seal: lexicon 貴
- glyph: 品
  picture: three-mouths
  oracle:
    after: 甲骨文 品
    lines:
      - M35 10 L35 23 Q35 40 50 40 Q65 40 65 23 L65 10
      - M35 20 L65 20
      - M12 56 L12 71 Q12 88 27 88 Q42 88 42 71 L42 56
      - M88 56 L88 71 Q88 88 73 88 Q58 88 58 71 L58 56
      - M12 66 L42 66
      - M88 66 L58 66
  seal:
    after: 说文小篆 品
    lines:
      - M35 10 L35 27 Q35 44 50 44 Q65 44 65 27 L65 10
      - M35 20 L65 20
      - M16 54 L16 73 Q16 90 30 90 Q44 90 44 73 L44 54
      - M84 54 L84 73 Q84 90 70 90 Q56 90 56 73 L56 54
      - M16 65 L44 65
      - M84 65 L56 65
- glyph: 易
  oracle:
    after: 甲骨文 易
    lines:
      - M54 12 Q64 29 64 48 Q64 69 52 88
      - M58 24 Q72 42 88 50
      - M88 50 Q70 60 58 76
      - M36 18 L16 38
      - M42 36 L16 62
      - M42 60 L18 86
  seal:
    after: 说文小篆 易
    lines:
      - M51 8 L44 8 Q36 8 36 16 L36 28 Q36 36 44 36 L58 36 Q66 36 66 28 L66 16 Q66 8 58 8 L51 8 Z
      - M36 22 L66 22
      - M40 36 Q41 43 46 46 C53 51 65 41 70 48 C76 55 70 65 66 74 Q60 86 48 94
      - M44 46 Q38 56 26 60
      - M58 48 Q50 70 30 78
- glyph: 乎
  bronze: lexicon
- glyph: 与
  seal:
    after: 说文小篆 與
    lines:
      - M25 9 L25 42 L36 43
      - M25 20 L34 20
      - M25 30 L34 30
      - M41 6 L41 15 Q55 15 55 24 Q56 38 48 43
      - M41 26 L54 26
      - M70 9 L70 39 L59 43
      - M60 17 L70 17
      - M60 29 L70 29
      - M44 50 Q25 50 26 64 Q28 73 45 71
      - M41 61 Q25 64 25 94
      - M51 50 Q72 50 72 62 Q71 72 55 72
      - M56 60 Q75 65 74 94
