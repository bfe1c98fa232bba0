- glyph: 思
  seal: lexicon
- glyph: 疑
  picture: lost-with-a-cane
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 望
  picture: gazing-at-moon
  oracle: lexicon
  seal: lexicon
- glyph: 乱
  bronze: lexicon 亂
  seal: lexicon 亂
- glyph: 再
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 米
  picture: rice-on-stalk
  oracle: lexicon
  seal:
    after: 说文小篆 米
    lines:
      - M50 8 L50 92
      - M26 46 L74 46
      - M32 14 Q32 28 37 35
      - M68 14 Q68 28 63 35
      - M37 58 Q34 76 28 88
      - M63 58 Q66 76 72 88
- glyph: 枣
  seal: lexicon 棗
- glyph: 分
  picture: knife-parting
  oracle:
    after: 甲骨文 分
    lines:
      - M30 14 Q28 34 16 48
      - M70 14 Q72 34 84 48
      - M54 14 Q50 22 51 30 C52 38 57 42 58 50 C59 58 57 64 54 72 Q50 83 44 92
      - M54 42 L30 68
  seal:
    after: 说文小篆 分
    lines:
      - M36 8 Q39 19 36 30 Q32 44 22 56
      - M64 8 Q61 19 64 30 Q68 44 78 56
      - M58 26 Q49 29 46 36 C45 39 45 43 48 46 Q52 50 60 48
      - M60 48 Q62 59 60 70 Q57 83 50 94
      - M49 48 Q46 72 32 88
- glyph: 肉
  picture: slab-of-ribs
  oracle:
    after: 甲骨文 肉
    lines:
      - M28 26 L74 12 L76 56 L22 88
      - M46 21 L46 73
  seal: lexicon
- glyph: 册
  picture: bamboo-slips
  oracle: lexicon 冊
  bronze: lexicon 冊
- glyph: 支
  seal: lexicon
- glyph: 电
  picture: cloud-with-lightning
  seal:
    after: 说文小篆 電
    lines:
      - M26 8 L74 8
      - M22 46 L22 37 Q22 20 39 20 L61 20 Q78 20 78 37 L78 46
      - M50 8 L50 46
      - M32 31 L41 31
      - M68 31 L59 31
      - M32 41 L41 41
      - M68 41 L59 41
      - M50 52 Q48 65 50 78 Q52 86 56 94
      - M42 54 L34 54 Q26 54 26 62 L26 70 Q26 78 34 78 L42 78
      - M58 54 L66 54 Q74 54 74 62 L74 70 Q74 78 66 78 L58 78
      - M26 66 L42 66
      - M74 66 L58 66
- glyph: 衣
  picture: kimono
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 衣
    lines:
      - M50 8 L50 20
      - M50 20 Q34 24 22 38
      - M50 20 Q66 24 78 38
      - M50 32 Q49 43 42 50 Q34 58 22 60
      - M50 32 Q51 43 58 50 Q66 58 78 60
      - M42 50 Q36 65 42 76 Q49 89 68 92
- glyph: 节
  seal:
    after: 说文小篆 節
    lines:
      - M21 25 Q27 16 36 14 Q43 16 47 24
      - M36 6 L36 28
      - M54 25 Q58 16 66 14 Q74 16 79 25
      - M66 6 L66 29
      - M36 34 L36 41
      - M27 43 L46 41 L45 63 L27 63 Z
      - M27 52 L45 52
      - M36 64 Q36 73 25 77 Q23 86 29 94
      - M34 74 Q38 84 45 90
      - M54 38 L77 38 L77 52 Q55 57 55 64 Q56 69 75 70 L75 93
      - M54 48 L66 47 L66 38
- glyph: 台
  picture: tower-on-terrace
  seal:
    after: 说文小篆 臺
    lines:
      - M33 8 Q34 16 50 16 Q66 16 67 7
      - M50 6 L50 24
      - M25 27 L74 23
      - M39 34 L65 34 L64 42 L39 43 Z
      - M28 94 L29 51 L73 49 L75 93
      - M42 55 Q61 65 54 72 Q50 76 46 71 Q42 64 60 54
      - M37 61 Q35 82 51 82 Q66 82 65 59
      - M51 75 L51 91
      - M36 92 L68 91
