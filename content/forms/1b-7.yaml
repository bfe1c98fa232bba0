- glyph: 具
  bronze: lexicon
  seal: lexicon
- glyph: 新
  oracle:
    after: 甲骨文 新
    lines:
      - M12 12 L48 12 L30 36 L12 12 Z
      - M30 36 L30 90
      - M16 52 L30 68
      - M44 52 L30 68
      - M56 24 Q70 4 82 12 C88 17 79 26 80 34 C81 44 87 50 86 60 Q84 77 70 90
      - M64 10 L56 24 L70 30
  seal:
    after: 说文小篆 新
    lines:
      - M30 12 L48 12
      - M25 20 L53 20
      - M33 20 Q33 32 39 32 Q45 32 45 20
      - M39 32 L39 92
      - M27 37 Q28 42 39 42 Q50 42 51 37
      - M28 49 L50 49
      - M27 55 Q28 62 39 62 Q50 62 51 55
      - M26 90 Q26 70 39 70 Q50 70 50 90
      - M58 12 L70 12 Q78 14 73 21 Q58 26 58 40 L59 91
      - M75 33 Q66 36 67 48 Q68 74 76 87
- glyph: 平
  bronze: lexicon
- glyph: 此
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 经
  seal: lexicon 經
- glyph: 位
  seal:
    after: 说文小篆 位
    lines:
      - M12 14 L26 15 Q34 16 33 24 L32 42 Q31 50 31 58 L32 93
      - M20 15 Q21 35 18 54 Q16 70 11 86
      - M67 10 L67 44
      - M67 24 Q52 28 47 46
      - M67 24 Q82 28 87 46
      - M67 44 Q57 52 58 80
      - M67 44 Q77 52 76 80
      - M44 80 L90 80
- glyph: 虎
  picture: tiger
  turn: 90
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 百
  partPictures: false
  oracle:
    after: 甲骨文 百
    lines:
      - M22 12 L78 12
      - M50 14 Q36 22 28 36 C22 46 19 56 20 68 C21 75 22 82 28 86 Q37 92 50 88
      - M50 14 Q64 22 72 36 C78 46 81 56 80 68 C79 75 78 82 72 86 Q63 92 50 88
      - M21 62 L79 62
      - M50 38 L36 62
      - M50 38 L64 62
  seal:
    after: 说文小篆 百
    lines:
      - M20 14 L80 14
      - M50 14 L50 36
      - M50 36 L30 48
      - M50 36 L70 48
      - M30 28 L30 73 Q30 90 47 90 L53 90 Q70 90 70 73 L70 28
      - M30 65 L70 65
- glyph: 为
  picture: hand-leading-elephant
  bronze: lexicon 為
  seal: lexicon 為
- glyph: 因
  picture: person-on-mat
  bronze: lexicon
  seal: lexicon
- glyph: 舌
  picture: tongue-from-mouth
  turn: 180
  oracle:
    after: 甲骨文 舌
    lines:
      - M32 62 L32 75 Q32 92 49 92 L51 92 Q68 92 68 75 L68 62
      - M32 72 L68 72
      - M50 72 L50 28
      - M50 28 Q38 22 36 8
      - M50 28 Q62 22 64 8
      - M32 34 L34 46
      - M68 34 L66 46
  seal: lexicon
- glyph: 忘
  seal:
    after: 说文小篆 忘
    lines:
      - M34 8 Q36 16 42 20 Q55 28 72 22
      - M42 20 L37 24 Q30 28 30 34 Q30 40 38 40 L74 40
      - M44 48 Q38 55 40 62 Q42 68 50 71
      - M56 48 Q62 55 60 62 Q58 68 50 71
      - M30 52 Q22 59 24 66 C26 72 32 75 38 78 C43 81 49 77 54 81 Q60 85 60 94
      - M70 50 Q77 56 76 64 C75 70 71 73 66 76 Q61 80 54 81
- glyph: 兴
  picture: four-hands-lifting
  bronze: lexicon 興
  seal: lexicon 興
- glyph: 往
  bronze: lexicon
- glyph: 追
  picture: one-footprint
  pictureLines: [3, 4]
  mirrored: [oracle]
  oracle:
    after: 甲骨文 追
    lines:
      - M28 12 Q12 28 12 48 Q12 70 28 88
      - M28 12 Q35 16 36 22 C38 32 27 38 27 48 C27 58 39 64 38 74 Q37 83 28 88
      - M52 44 Q40 69 54 78 C59 81 65 76 68 72 Q78 58 72 38
      - M52 60 Q68 60 78 50 Q91 37 90 16
  seal:
    after: 说文小篆 追
    lines:
      - M41 13 Q46 21 25 29
      - M41 30 Q42 36 25 42
      - M41 42 Q42 48 34 52 L34 79
      - M34 66 Q44 67 44 57
      - M24 56 L24 74 Q24 80 46 80
      - M78 21 L58 21 Q53 21 53 28 L53 70 L51 92
      - M73 21 Q74 40 53 41
      - M53 55 L78 54
      - M73 55 Q74 73 53 73
- glyph: 巾
  picture: hanging-cloth
  bronze: lexicon
  seal:
    after: 说文小篆 巾
    lines:
      - M50 8 L50 94
      - M28 82 L28 45 Q28 28 45 28 L55 28 Q72 28 72 45 L72 82
