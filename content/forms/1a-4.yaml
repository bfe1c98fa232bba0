- glyph: 白
  oracle: lexicon
  seal:
    after: 说文小篆 白
    lines:
      - M50 10 L50 28
      - M50 28 L40 28 Q23 28 23 45 L23 73 Q23 90 40 90 L60 90 Q77 90 77 73 L77 45 Q77 28 60 28 L50 28 Z
      - M23 58 L77 58
  clerical:
    after: 曹全碑 白
    lines:
      - M51 25 L47 35
      - M6 35 L13 75
      - M27 39 L94 36 L89 73
      - M27 55 L89 55
      - M13 75 L89 73
- glyph: 菜
  seal:
    after: 说文小篆 菜
    lines:
      - M38 10 L38 30
      - M30 14 Q30 24 38 24 Q47 24 47 14
      - M61 10 L61 30
      - M53 14 Q53 24 61 24 Q69 24 69 14
      - M33 43 Q34 35 44 35 L66 36
      - M47 36 L42 46
      - M58 36 L53 46
      - M66 41 L61 47
      - M47 50 L47 92
      - M34 53 Q34 63 47 63 Q61 63 61 53
      - M30 91 Q30 70 47 70 Q63 70 63 91
- glyph: 西
  picture: woven-nest
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 西
    lines:
      - M28 10 L64 10 Q72 10 72 17 Q72 24 64 24 L36 26 Q28 26 28 34 L28 42
      - M50 42 L35 42 Q27 42 27 50 L27 82 Q27 90 35 90 L65 90 Q73 90 73 82 L73 50 Q73 42 65 42 L50 42 Z
      - M36 44 L71 78
      - M64 44 L29 78
      - M29 56 L62 88
      - M71 56 L38 88
- glyph: 瓜
  picture: melon-on-vine
  bronze: lexicon
  seal:
    after: 说文小篆 瓜
    lines:
      - M76 12 Q53 4 36 14 C32 16 31 20 30 24 C26 38 30 50 28 64 Q26 78 20 92
      - M64 14 Q70 23 72 34 C74 45 70 55 72 66 Q74 79 80 92
      - M50 14 Q47 23 48 32 Q49 40 52 48
      - M52 48 Q42 51 40 58 C38 63 40 69 44 72 C49 75 56 74 60 70 Q65 65 60 56
- glyph: 果
  picture: fruit-tree
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 小
  picture: three-grains
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 小
    lines:
      - M50 8 L50 92
      - M30 16 Q32 36 30 56 Q29 71 25 86
      - M70 16 Q68 36 70 56 Q71 71 75 86
- glyph: 流
  seal:
    after: 说文小篆 流
    lines:
      - M36 17 Q28 36 33 54 Q31 76 38 91
      - M27 24 L24 42
      - M25 53 Q22 74 29 89
      - M42 23 L41 38
      - M42 53 Q40 74 47 90
      - M54 12 Q61 15 61 23
      - M47 30 Q60 18 75 28
      - M61 23 Q51 36 51 45 Q52 53 63 53 Q74 53 74 45 Q73 39 65 38
      - M51 60 Q54 68 52 76 L56 91
      - M62 60 Q65 68 63 76 L67 91
      - M72 60 Q75 68 73 76 L78 90
- glyph: 柳
  picture: tree-with-roots
  pictureLines: [1, 2, 3]
  oracle:
    after: 甲骨文 柳
    lines:
      - M50 6 L50 48
      - M34 12 L66 42
      - M66 12 L34 42
      - M42 54 L42 94
      - M58 54 L58 94
      - M42 56 L26 73 L42 84
      - M58 56 L74 73 L58 84
  seal:
    after: 说文小篆 桺
    lines:
      - M35 12 L35 90
      - M26 19 L26 28 Q26 36 35 36 Q44 36 44 28 L44 19
      - M24 84 L26 54 Q27 45 35 45 Q44 45 44 54 L44 85
      - M50 16 L75 16
      - M58 50 Q50 52 50 42 L50 30 Q50 24 58 26 L59 60 Q58 80 52 92
      - M67 50 Q76 52 76 42 L76 30 Q76 24 67 26 L66 60 Q67 80 72 92
      - M50 37 L76 37
- glyph: 开
  picture: hands-on-door-bar
  seal:
    after: 说文小篆 開
    lines:
      - M16 8 L16 92
      - M84 8 L84 92
      - M16 8 L35 8 Q43 8 43 16 L43 28 Q43 36 35 36 L16 36
      - M84 8 L65 8 Q57 8 57 16 L57 28 Q57 36 65 36 L84 36
      - M16 22 L43 22
      - M84 22 L57 22
      - M30 49 L70 49
      - M28 66 L72 66
      - M41 49 L41 92
      - M59 49 L59 92
- glyph: 雪
  seal:
    after: 说文小篆 䨮
    lines:
      - M30 13 L71 13
      - M50 13 L50 40
      - M28 40 L28 28 Q28 22 35 22 L65 22 Q72 22 72 28 L72 40
      - M35 29 L44 29
      - M35 36 L44 36
      - M56 29 L65 29
      - M56 36 L65 36
      - M38 43 L38 63
      - M29 47 Q38 53 47 47
      - M29 56 L47 56
      - M27 63 L47 63
      - M62 43 L62 63
      - M53 47 Q62 53 71 47
      - M53 56 L71 56
      - M53 63 L73 63
      - M32 71 L58 71 Q66 71 66 78 Q66 88 32 88
      - M32 79 L56 79 Q68 82 74 93
- glyph: 夜
  picture: person-under-moon
  seal:
    after: 说文小篆 夜
    lines:
      - M50 6 L50 24
      - M50 22 Q39 23 30 28 Q22 33 16 42
      - M50 22 Q61 23 70 28 Q78 33 84 42
      - M48 24 Q41 33 38 44 C35 53 37 61 34 70 Q31 82 24 92
      - M22 50 L32 58
      - M50 26 Q44 44 50 60 Q58 80 80 92
      - M56 42 Q67 34 74 40 C79 44 78 51 76 56 Q70 75 48 84
      - M66 50 L60 58
- glyph: 色
  partPictures: false
  seal: lexicon
- glyph: 美
  picture: feather-headdress
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 云
  picture: curling-cloud
  oracle:
    after: 甲骨文 云
    lines:
      - M30 18 L68 10
      - M22 36 L78 26
      - M48 32 Q63 38 68 50 C72 59 72 70 66 78 C61 85 53 89 44 88 C36 87 29 82 28 74 Q27 66 38 62
  seal:
    after: 说文小篆 雲
    lines:
      - M26 8 L74 8
      - M23 48 L23 37 Q23 20 40 20 L60 20 Q77 20 77 37 L77 48
      - M50 8 L50 46
      - M33 31 L41 31
      - M67 31 L59 31
      - M33 41 L41 41
      - M67 41 L59 41
      - M36 55 L64 55
      - M26 65 L74 65
      - M50 65 Q49 70 52 73 C56 77 64 75 66 80 C68 85 63 90 58 93 C52 96 44 96 38 92 C35 90 33 86 34 82 Q36 77 43 78
- glyph: 草
  seal:
    after: 说文小篆 草
    lines:
      - M34 5 L34 30
      - M66 5 L66 30
      - M23 8 Q23 20 34 20 Q45 20 45 8
      - M77 8 Q77 20 66 20 Q55 20 55 8
      - M50 34 L43 34 Q35 34 35 42 L35 46 Q35 54 43 54 L57 54 Q65 54 65 46 L65 42 Q65 34 57 34 L50 34 Z
      - M35 44 L65 44
      - M41 82 L37 82 Q29 82 29 74 L29 70 Q29 62 37 62 L63 62 Q71 62 71 70 L71 74 Q71 82 63 82 L59 82
      - M39 72 L61 72
      - M50 72 L50 96
- glyph: 冰
  mirrored: [bronze]
  bronze: lexicon
  seal:
    after: 说文小篆 冰
    lines:
      - M24 12 L24 26
      - M24 26 Q20 38 10 44
      - M24 26 Q28 38 38 44
      - M24 48 L24 62
      - M24 62 Q20 74 8 82
      - M24 62 Q28 74 40 82
      - M72 8 Q65 18 64 30 C63 42 70 50 70 62 Q70 77 64 92
      - M56 12 Q56 30 47 40
      - M53 54 Q56 74 46 90
      - M88 14 Q78 26 82 40
      - M83 54 Q82 76 90 90
- glyph: 自
  picture: nose
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 行
  picture: crossroads
  oracle:
    after: 甲骨文 行
    lines:
      - M39 10 L39 30 L14 48
      - M61 10 L61 30 L86 48
      - M14 68 L39 50 L39 90
      - M86 68 L61 50 L61 90
  bronze: lexicon
  seal:
    after: 说文小篆 行
    lines:
      - M42 8 Q42 15 38 20 Q34 26 26 30
      - M58 8 Q58 15 62 20 Q66 26 74 30
      - M42 26 Q40 34 36 40 Q32 46 26 50
      - M58 26 Q60 34 64 40 Q68 46 74 50
      - M35 41 Q41 48 41 56 C41 64 32 68 31 76 Q30 85 36 93
      - M65 41 Q59 48 59 56 C59 64 68 68 69 76 Q70 85 64 93
- glyph: 车
  picture: chariot-from-above
  lying: [oracle]
  oracle: lexicon 車
  bronze: lexicon 車
  seal: lexicon 車
- glyph: 昨
  seal:
    after: 说文小篆 昨
    lines:
      - M27 18 L22 18 Q14 18 14 26 L14 54 Q14 62 22 62 L32 62 Q40 62 40 54 L40 26 Q40 18 32 18 L27 18 Z
      - M14 40 L40 40
      - M54 12 L52 54 Q52 62 60 63 L70 65 Q78 66 80 74 L84 93
      - M70 10 L70 30
      - M54 38 L70 30 L83 38
      - M53 50 L81 50
- glyph: 今
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 明
  picture: sun-beside-moon
  oracle:
    after: 甲骨文 明
    lines:
      - M26 32 L18 32 Q10 32 10 40 L10 60 Q10 68 18 68 L34 68 Q42 68 42 60 L42 40 Q42 32 34 32 L26 32 Z
      - M21 50 L31 50
      - M54 10 Q85 23 86 48 Q87 74 54 90
      - M59 13 L59 87
      - M71 42 L71 56
  bronze: lexicon
  seal: lexicon
- glyph: 个
  picture: bamboo-sprig
  seal: lexicon
- glyph: 去
  picture: leaving-the-doorway
  oracle: lexicon
  seal: lexicon
- glyph: 年
  picture: carrying-the-harvest
  oracle: lexicon
  seal: lexicon
