- glyph: 得
  bronze: lexicon
  seal: lexicon
- glyph: 直
  picture: eye-looking-straight
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 己
  oracle:
    after: 甲骨文 己
    lines:
      - M74 14 L26 14 L28 48 L74 48 L74 86 L26 86
  seal:
    after: 说文小篆 己
    lines:
      - M24 12 L55 12 Q72 12 72 24 Q72 36 55 37 L43 39 Q26 40 26 51 Q26 62 43 63 L55 65 Q72 66 73 83 L74 92
- glyph: 单
  oracle: lexicon 單
  bronze: lexicon 單
  seal: lexicon 單
- glyph: 每
  picture: woman-with-headdress
  oracle: lexicon
  bronze: lexicon
- glyph: 居
  seal:
    after: 说文小篆 居
    lines:
      - M32 10 L64 10 Q72 10 72 18 Q72 26 64 26 L40 28 Q32 28 31 36 L28 48 Q27 56 27 64 L26 92
      - M38 46 L78 46
      - M58 34 L58 68
      - M43 60 L43 73 Q43 90 58 90 Q73 90 73 73 L73 60
      - M43 68 L73 68
- glyph: 叫
  seal:
    after: 说文小篆 叫
    lines:
      - M14 20 L14 35 Q14 52 27 52 Q40 52 40 35 L40 20
      - M14 30 L40 30
      - M54 12 L72 13 Q80 14 79 22 Q78 30 70 31 L62 31 Q54 32 54 24 L54 22
      - M54 32 Q52 40 56 44 C62 50 73 42 78 48 C82 54 80 62 76 68 C72 74 64 72 60 78 Q56 84 58 93
- glyph: 乐
  picture: strings-on-wood
  bronze: lexicon 樂
  seal: lexicon 樂
- glyph: 羽
  picture: two-feathers
  seal: lexicon
- glyph: 母
  picture: mother-sitting-on-heels
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 母
    lines:
      - M50 8 Q45 26 51 42 C53 48 62 50 63 57 C64 64 55 69 56 76 Q58 87 71 93
      - M74 20 Q56 13 42 20 C35 24 29 30 29 38 Q29 52 46 60
      - M70 21 Q72 33 66 41 C59 49 46 45 39 53 Q27 69 31 92
      - M42 30 Q36 40 21 45
      - M59 29 Q64 40 79 47
- glyph: 页
  picture: big-head-in-profile
  oracle: lexicon 頁
  bronze: lexicon 頁
  seal: lexicon 頁
- glyph: 止
  picture: one-footprint
  oracle: lexicon
  seal: lexicon
- glyph: 斤
  picture: axe
  turn: 25
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 斤
    lines:
      - M28 12 Q47 2 62 10 C66 12 69 16 68 20 Q65 31 48 32
      - M36 12 Q38 33 35 54 Q33 72 26 90
      - M70 34 Q57 33 52 42 C48 50 53 58 56 66 Q61 80 72 92
- glyph: 寸
  picture: mark-on-wrist
  seal: lexicon
- glyph: 丁
  picture: flat-headed-nail
  bronze: lexicon
  seal:
    after: 说文小篆 丁
    lines:
      - M50 12 L50 93
      - M50 12 Q38 26 20 33
      - M50 12 Q62 26 80 33
- glyph: 千
  oracle:
    after: 甲骨文 千
    lines:
      - M50 8 Q50 15 52 22 C54 28 60 32 60 38 C61 47 54 53 52 62 Q49 77 48 92
      - M51 20 L30 42
      - M24 66 L76 66
  seal:
    after: 说文小篆 千
    lines:
      - M28 12 L60 10 Q68 10 65 17 L65 19 Q62 26 58 28 Q54 30 54 38 L54 92
      - M42 12 Q37 26 34 40 Q29 63 26 86
      - M38 54 L78 54
- glyph: 全
  seal:
    after: 说文小篆 全
    lines:
      - M50 8 Q38 26 20 38
      - M50 8 Q62 26 80 38
      - M28 44 L72 44
      - M30 64 L70 64
      - M22 88 L78 88
      - M50 44 L50 88
- glyph: 旦
  picture: sun-over-ground
  oracle:
    after: 甲骨文 旦
    lines:
      - M50 10 L36 10 Q28 10 28 18 L28 36 Q28 44 36 44 L64 44 Q72 44 72 36 L72 18 Q72 10 64 10 L50 10 Z
      - M42 27 L58 27
      - M32 58 L68 58 L68 90 L32 90 L32 58 Z
  seal:
    after: 说文小篆 旦
    lines:
      - M50 14 L36 14 Q28 14 28 22 L28 54 Q28 62 36 62 L64 62 Q72 62 72 54 L72 22 Q72 14 64 14 L50 14 Z
      - M28 38 L72 38
      - M20 84 L80 84
- glyph: 听
  picture: ear
  pictureLines: [1, 2, 3]
  seal:
    after: 说文小篆 聽
    lines:
      - M23 48 L24 9 L46 7
      - M24 19 L38 18 L38 43 L24 43
      - M24 30 L38 30
      - M35 48 Q24 55 24 91
      - M35 48 Q42 55 35 62 L35 84
      - M29 71 L44 70
      - M27 85 L46 84
      - M47 15 L76 14
      - M61 6 L61 23
      - M48 24 L75 24 L74 36 L49 36 Z
      - M57 24 L57 36
      - M65 24 L65 36
      - M46 45 L77 44
      - M56 49 Q56 58 48 60
      - M67 49 Q67 58 75 60
      - M49 61 Q49 73 60 72 Q73 73 74 61
      - M60 55 L60 78 Q62 86 76 94
- glyph: 当
  seal:
    after: 说文小篆 當
    lines:
      - M50 6 L50 28
      - M35 9 Q34 20 23 24
      - M64 9 Q66 19 77 23
      - M25 68 L27 34 Q28 30 36 30 L67 29 Q73 29 74 35 L76 66
      - M41 38 L41 57 L60 57 L61 37
      - M41 44 L61 43
      - M37 68 L68 67 L68 94 L36 94 Z
      - M52 68 L52 94
      - M37 81 L68 80
