- glyph: 秋
  mirrored: [seal]
  seal:
    after: 说文小篆 秋
    lines:
      - M28 12 L28 54
      - M28 54 Q22 74 14 88
      - M28 54 Q34 74 42 88
      - M14 26 Q15 42 20 50
      - M42 26 Q41 42 36 50
      - M54 12 L62 10 Q70 8 70 16 L70 94
      - M54 22 L54 25 Q54 42 70 42 Q86 42 86 25 L86 22
      - M54 90 L54 71 Q54 54 70 54 Q86 54 86 71 L86 90
- glyph: 气
  picture: drifting-vapour
  seal: lexicon
- glyph: 了
  picture: baby-in-bundle
  seal: lexicon
- glyph: 黄
  picture: jade-at-waist
  oracle: lexicon 黃
  bronze: lexicon 黃
  seal:
    after: 说文小篆 黃
    lines:
      - M22 18 L78 18
      - M38 8 L38 13 Q38 30 50 30 Q62 30 62 13 L62 8
      - M22 28 L30 36
      - M78 28 L70 36
      - M50 40 L40 40 Q32 40 32 48 L32 58 Q32 66 40 66 L60 66 Q68 66 68 58 L68 48 Q68 40 60 40 L50 40 Z
      - M32 53 L68 53
      - M50 30 L50 68
      - M50 68 Q38 78 30 94
      - M50 68 Q62 78 70 94
- glyph: 片
  picture: split-log
  seal:
    after: 说文小篆 片
    lines:
      - M32 8 L32 92
      - M66 10 L66 30 Q66 38 58 38 L32 38
      - M32 58 L58 58 Q66 58 66 66 L66 92
- glyph: 从
  picture: one-following-another
  seal:
    after: 说文小篆 从
    lines:
      - M20 14 L36 14 Q44 14 44 22 L44 90
      - M30 14 Q32 34 30 54 Q28 70 22 86
      - M52 16 L68 17 Q76 18 76 26 L74 52 Q74 60 75 68 L78 92
      - M61 17 Q63 37 62 56 Q61 73 56 90
- glyph: 来
  picture: wheat-plant
  oracle: lexicon 來
  bronze: lexicon 來
  seal: lexicon 來
- glyph: 飞
  picture: bird-taking-off
  seal: lexicon 飛
- glyph: 江
  seal:
    after: 说文小篆 江
    lines:
      - M32 8 Q25 18 24 30 C23 42 30 50 30 62 Q30 77 24 92
      - M16 12 Q16 30 8 40
      - M14 54 Q16 74 8 88
      - M46 14 Q38 26 41 40
      - M42 54 Q41 76 47 90
      - M56 30 L88 30
      - M72 30 L72 64
      - M54 64 L92 64
- glyph: 南
  picture: hanging-bell
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 南
    lines:
      - M50 6 L50 30
      - M32 10 Q32 22 49 22 L51 22 Q68 22 68 10
      - M42 31 Q31 31 26 38 C20 46 27 56 26 66 Q25 79 21 92
      - M58 31 Q69 31 74 38 C80 46 73 56 74 66 Q75 79 79 92
      - M38 40 L44 52
      - M62 40 L56 52
      - M34 53 L66 53
      - M34 68 L66 68
      - M50 53 L50 94
- glyph: 可
  bronze: lexicon
  seal:
    after: 说文小篆 可
    lines:
      - M20 14 L80 14
      - M66 14 Q72 30 68 44 C65 53 55 57 52 66 Q48 78 52 92
      - M28 26 L28 33 Q28 50 40 50 Q52 50 52 33 L52 26
      - M28 33 L52 33
- glyph: 采
  picture: picking-fruit
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 间
  picture: moon-between-doors
  seal:
    after: 说文小篆 閒
    lines:
      - M16 8 L16 92
      - M84 8 L84 92
      - M16 8 L35 8 Q43 8 43 16 L43 28 Q43 36 35 36 L16 36
      - M84 8 L65 8 Q57 8 57 16 L57 28 Q57 36 65 36 L84 36
      - M16 22 L43 22
      - M84 22 L57 22
      - M34 70 Q30 58 36 50 C40 45 47 43 54 44 C60 45 64 49 66 54 C68 62 63 69 60 76 Q56 86 48 94
      - M48 54 Q50 64 44 74
      - M58 54 L54 72
- glyph: 东
  picture: bundle-tied-twice
  oracle: lexicon 東
  bronze: lexicon 東
  seal: lexicon 東
- glyph: 北
  picture: back-to-back
  oracle: lexicon
  seal:
    after: 说文小篆 北
    lines:
      - M20 14 L34 14 Q42 14 42 22 L42 92
      - M80 14 L66 14 Q58 14 58 22 L58 92
      - M28 14 Q30 34 29 54 Q28 71 23 88
      - M72 14 Q70 34 71 54 Q72 71 77 88
  clerical:
    after: 曹全碑 北
    lines:
      - M34 37 L33 64
      - M19 47 L32 47
      - M32 56 L6 62
      - M74 45 L58 49
      - M57 36 L56 58
    flared: M56 58 Q66 62 77 61 Q86 61 94 57
- glyph: 的
  picture: sun
  pictureLines: [1, 2]
  seal:
    after: 说文小篆 旳
    lines:
      - M34 18 Q25 18 25 26 L25 46 Q25 54 34 54 Q43 54 43 46 L43 26 Q43 18 34 18 Z
      - M25 36 L43 36
      - M53 13 L71 12 Q77 12 77 20 L77 44 Q76 56 62 61 Q56 63 56 70 L56 91
      - M52 38 Q62 36 70 30
- glyph: 家
  picture: pig-under-roof
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 鸡
  picture: rooster
  oracle: lexicon 雞
  seal: lexicon 雞
- glyph: 竹
  picture: drooping-bamboo
  oracle:
    after: 甲骨文 竹
    lines:
      - M50 22 Q34 32 24 54
      - M50 22 Q66 32 76 54
      - M24 54 L18 80
      - M76 54 L82 80
      - M24 54 L6 66
      - M76 54 L94 66
      - M24 54 L36 74
      - M76 54 L64 74
  seal:
    after: 说文小篆 竹
    lines:
      - M30 8 L30 92
      - M70 8 L70 92
      - M16 68 L16 45 Q16 28 30 28 Q44 28 44 45 L44 68
      - M84 68 L84 45 Q84 28 70 28 Q56 28 56 45 L56 68
- glyph: 牙
  picture: teeth-biting
  bronze: lexicon
  seal: lexicon
- glyph: 用
  picture: wooden-pail
  oracle:
    after: 甲骨文 用
    lines:
      - M26 14 L26 88
      - M50 12 L50 88
      - M74 12 L74 88
      - M50 34 L74 26
      - M26 58 L74 58
      - M26 73 L74 73
  bronze: lexicon
  seal: lexicon
- glyph: 几
  picture: low-stand
  seal: lexicon
- glyph: 步
  picture: two-steps
  oracle:
    after: 甲骨文 步
    lines:
      - M38 18 Q30 39 43 46 C48 48 53 44 56 40 Q64 29 59 12
      - M40 32 Q64 28 72 8
      - M64 64 Q71 87 58 93 C53 95 48 90 45 86 Q37 74 42 58
      - M62 78 Q38 74 29 54
  bronze: lexicon
  seal: lexicon
- glyph: 没
  seal: lexicon 沒
- glyph: 参
  picture: stars-overhead
  bronze: lexicon 參
  seal: lexicon 參
- glyph: 加
  seal:
    after: 说文小篆 加
    lines:
      - M50 10 Q36 6 26 14 C22 17 17 23 20 28 Q27 39 46 30
      - M46 30 Q49 45 48 60 Q47 75 42 90
      - M24 31 Q22 60 12 82
      - M36 31 Q36 64 27 88
      - M60 36 L60 57 Q60 74 73 74 Q86 74 86 57 L86 36
      - M60 48 L86 48
- glyph: 鸟
  picture: long-tailed-bird
  oracle: lexicon 鳥
  bronze: lexicon 鳥
  seal: lexicon 鳥
- glyph: 是
  seal:
    after: 说文小篆 是
    lines:
      - M50 8 L40 8 Q32 8 32 16 L32 30 Q32 38 40 38 L60 38 Q68 38 68 30 L68 16 Q68 8 60 8 L50 8 Z
      - M32 23 L68 23
      - M20 50 L80 50
      - M50 50 L50 90
      - M50 69 L72 69
      - M30 62 L30 82 Q30 90 38 90 L78 90
- glyph: 春
  picture: shoots-over-sun
  seal:
    after: 说文小篆 萅
    lines:
      - M32 6 L32 28
      - M68 6 L68 28
      - M22 8 Q22 19 32 19 Q42 19 42 8
      - M78 8 Q78 19 68 19 Q58 19 58 8
      - M26 34 L74 32
      - M33 39 Q33 48 50 48 Q67 48 67 39
      - M50 26 L50 47 Q50 55 58 56 L62 57 Q70 58 70 66 L72 94
      - M43 62 L38 62 Q30 62 30 70 L30 82 Q30 90 38 90 L48 90 Q56 90 56 82 L56 70 Q56 62 48 62 L43 62 Z
      - M30 76 L56 76
- glyph: 青
  seal:
    after: 说文小篆 靑
    lines:
      - M50 6 L50 48
      - M28 9 Q28 22 45 22 L55 22 Q72 22 72 9
      - M26 35 L74 35
      - M24 48 L76 48
      - M37 48 Q39 62 36 76 Q34 85 29 93
      - M63 48 Q61 62 64 76 Q66 85 71 93
      - M50 57 L50 63
      - M26 73 L74 73
- glyph: 夏
  picture: person-under-sun
  bronze: lexicon
  seal:
    after: 说文小篆 夏
    lines:
      - M34 13 L67 13
      - M50 13 L46 20
      - M35 20 L65 20 L65 42 L35 42 Z
      - M35 27 L65 27
      - M35 35 L65 35
      - M28 40 Q27 58 42 57
      - M29 49 L41 49
      - M72 40 Q73 58 58 57
      - M71 49 L59 49
      - M47 43 L46 58
      - M54 43 L54 58
      - M33 66 L60 63 Q66 64 65 70 Q62 76 31 76
      - M45 65 Q56 76 64 93
- glyph: 皮
  picture: hand-and-hide
  bronze: lexicon
  seal:
    after: 说文小篆 皮
    lines:
      - M26 8 L26 18 Q26 26 34 28 L46 30
      - M42 12 L60 12 Q68 12 68 20 L68 22 Q68 30 60 30 L54 30 Q46 30 46 22 L46 12
      - M34 28 Q29 42 26 56 Q23 73 22 90
      - M42 44 L60 44 Q68 44 68 52 L68 64 Q68 72 60 72 L40 72
      - M42 58 Q56 52 66 58 C71 61 72 66 74 72 Q77 82 76 93
- glyph: 就
  seal:
    after: 说文小篆 就
    lines:
      - M37 12 L37 21
      - M23 33 Q30 29 37 21 Q44 28 51 32
      - M37 35 Q29 35 29 41 Q29 48 37 48 Q45 48 45 41 Q45 35 37 35 Z
      - M37 48 L37 92
      - M26 88 L26 68 Q26 57 37 57 Q47 57 47 68 L47 88
      - M54 20 Q74 16 74 25 Q74 36 56 42
      - M56 30 Q66 28 66 40 Q56 58 56 70 L55 92
      - M62 50 Q68 56 68 68 Q68 84 76 92
      - M75 38 Q74 46 69 50
- glyph: 冬
  picture: cord-knotted-twice
  oracle:
    after: 甲骨文 冬
    lines:
      - M50 12 Q26 34 23 64
      - M50 12 Q74 34 77 64
      - M23 64 C19 64 16 69 16 76 C16 83 19 88 23 88 C27 88 30 83 30 76 C30 69 27 64 23 64 Z
      - M77 64 C73 64 70 69 70 76 C70 83 73 88 77 88 C81 88 84 83 84 76 C84 69 81 64 77 64 Z
  seal:
    after: 说文小篆 冬
    lines:
      - M50 6 L50 14
      - M50 14 Q38 12 33 20 C29 25 36 32 34 38 Q31 48 22 56
      - M50 14 Q62 12 67 20 C71 25 64 32 66 38 Q69 48 78 56
      - M34 34 L66 34
      - M50 44 L50 52
      - M50 52 L32 66
      - M50 52 L68 66
      - M50 68 L50 76
      - M50 76 L30 93
      - M50 76 L70 93
- glyph: 男
  picture: field-and-plough
  oracle:
    after: 甲骨文 男
    lines:
      - M12 28 L46 28 L46 64 L12 64 L12 28 Z
      - M12 46 L46 46
      - M29 28 L29 64
      - M76 10 L76 45 Q76 62 64 74 L50 90
      - M56 62 L80 88
  seal:
    after: 说文小篆 男
    lines:
      - M50 8 L36 8 Q28 8 28 16 L28 34 Q28 42 36 42 L64 42 Q72 42 72 34 L72 16 Q72 8 64 8 L50 8 Z
      - M28 25 L72 25
      - M50 8 L50 42
      - M68 48 Q53 45 42 52 C39 54 34 58 36 62 Q45 78 72 62
      - M72 62 Q74 70 72 78 Q70 86 64 92
      - M42 63 Q38 80 26 90
      - M57 63 Q55 80 45 92
- glyph: 女
  picture: woman-sitting-on-heels
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 女
    lines:
      - M50 8 Q45 26 51 42 C53 48 62 50 63 57 C64 65 53 69 54 76 Q56 88 70 93
      - M72 20 Q55 14 42 21 C35 25 30 31 30 38 Q30 50 43 59
      - M68 21 Q70 32 64 39 C58 47 44 43 38 51 Q25 67 29 92
  clerical:
    after: 曹全碑 女
    lines:
      - M45 29 L31 48 Q54 57 74 70
      - M46 30 Q58 38 52 49 Q40 66 17 71
    flared: M6 48 Q38 41 71 45 Q84 48 94 43
- glyph: 正
  picture: foot-towards-town
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 正
    lines:
      - M24 16 L76 16
      - M52 16 L52 84
      - M72 32 L72 46 Q72 54 64 54 L52 54
      - M28 36 L28 76 Q28 84 36 84 L78 84
- glyph: 反
  bronze: lexicon
  seal:
    after: 说文小篆 反
    lines:
      - M80 10 L30 10 Q22 10 22 18 L22 62 Q22 70 21 78 L18 94
      - M36 28 L60 28 Q68 28 68 36 L68 48 Q68 56 60 56 L36 58
      - M36 43 Q53 36 66 44 C72 48 73 55 75 62 Q79 77 78 94
- glyph: 先
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 先
    lines:
      - M50 8 L50 40
      - M32 14 Q32 27 49 27 L51 27 Q68 27 68 14
      - M26 40 L74 40
      - M46 40 Q46 51 42 60 C39 66 33 68 30 74 Q26 82 27 92
      - M46 50 Q56 46 60 52 C64 58 56 65 58 72 Q61 84 72 92
- glyph: 后
  seal:
    after: 说文小篆 后
    lines:
      - M80 12 L42 14 Q34 14 34 22 L31 54 Q31 62 29 70 L22 90
      - M42 34 L78 34
      - M44 48 L44 67 Q44 84 60 84 Q76 84 76 67 L76 48
      - M44 58 L76 58
- glyph: 内
  picture: way-indoors
  oracle:
    after: 甲骨文 内
    lines:
      - M14 84 L14 20 L86 20 L86 84
      - M50 20 L50 36
      - M50 36 L14 60
      - M50 36 L86 60
  seal:
    after: 说文小篆 内
    lines:
      - M23 90 L23 43 Q23 26 40 26 L60 26 Q77 26 77 43 L77 90
      - M50 8 L50 42
      - M50 42 Q44 54 33 62
      - M50 42 Q56 54 67 62
- glyph: 外
  bronze: lexicon
  seal:
    after: 说文小篆 外
    lines:
      - M30 12 Q19 17 16 26 Q11 38 18 52
      - M30 12 Q41 11 46 18 C52 27 48 37 46 48 C44 57 37 63 36 72 Q35 82 38 92
      - M32 26 Q36 42 24 56
      - M64 8 L64 92
      - M64 42 L86 42
- glyph: 叶
  picture: leaves-on-tree
  seal:
    after: 说文小篆 葉
    lines:
      - M28 9 Q27 19 37 19 Q45 19 45 8
      - M37 7 L37 25
      - M55 8 Q55 19 64 19 Q73 19 72 7
      - M64 6 L64 25
      - M23 30 L77 29
      - M22 39 L78 38
      - M35 26 L35 48 Q35 55 45 55 L72 55
      - M50 25 L50 48 L63 48 L63 26
      - M49 55 L49 94
      - M34 60 Q49 74 69 60
      - M31 91 Q35 73 49 72 Q67 73 70 90
- glyph: 关
  picture: double-doors
  seal:
    after: 说文小篆 關
    lines:
      - M21 94 L21 9 Q31 6 43 7 L43 26 Q31 26 21 31
      - M21 18 L43 16
      - M79 94 L79 7 L57 7 L57 25 L79 27
      - M57 16 L79 16
      - M39 31 L39 39 Q33 41 33 46 Q34 51 39 51 Q45 50 45 45 Q44 40 39 39
      - M39 51 L39 56 Q32 57 33 63 Q34 68 39 68 Q45 67 45 62 Q45 57 39 56
      - M39 68 L38 91
      - M29 78 L38 78
      - M62 31 L62 39 Q56 41 57 46 Q58 51 62 51 Q68 50 68 45 Q67 40 62 39
      - M62 51 L62 56 Q55 57 56 63 Q57 68 62 68 Q69 67 69 62 Q68 57 62 56
      - M62 68 L62 91
      - M62 78 L72 78
