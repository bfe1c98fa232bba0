- glyph: 天
  picture: top-of-head
  oracle:
    after: 甲骨文 天
    lines:
      - M38 10 L62 10 L62 30 L38 30 L38 10 Z
      - M50 30 L50 60
      - M50 38 L22 58
      - M50 38 L78 58
      - M50 60 Q36 70 33 92
      - M50 60 Q64 70 67 92
  bronze: lexicon
  seal:
    after: 说文小篆 天
    lines:
      - M22 10 L78 10
      - M50 10 L50 48
      - M50 26 Q39 27 32 34 Q25 42 26 54
      - M50 26 Q61 27 68 34 Q75 42 74 54
      - M50 48 Q45 58 40 68 Q33 80 26 92
      - M50 48 Q55 58 60 68 Q67 80 74 92
- glyph: 地
  seal:
    after: 说文小篆 地
    lines:
      - M24 12 L24 56
      - M11 34 L37 34
      - M10 57 L37 55
      - M42 12 Q52 14 56 22 C61 32 54 43 56 54 C57 62 59 69 64 76 Q71 87 84 93
      - M82 12 Q72 14 68 22 C63 31 70 40 68 50 Q66 60 60 68
      - M56 56 L52 56 Q44 56 44 48 L44 38 Q44 30 52 30 L74 30 Q82 30 82 38 L82 48 Q82 56 74 56 L68 56
- glyph: 人
  picture: person-in-profile
  oracle:
    after: 甲骨文 人
    lines:
      - M50 8 Q50 15 53 22 C56 29 62 33 63 40 C64 49 60 56 58 64 Q54 78 48 92
      - M52 20 L30 48
  bronze: lexicon
  seal: lexicon
  clerical:
    after: 曹全碑 人
    lines:
      - M24 31 Q19 47 6 52
    flared: M21 44 Q51 58 71 65 Q83 69 94 65
- glyph: 我
  picture: toothed-weapon
  oracle: lexicon
  seal: lexicon
- glyph: 一
  picture: one-stick
  oracle:
    after: 甲骨文 一
    lines:
      - M10 50 Q50 48 90 50
  seal:
    after: 说文小篆 一
    lines:
      - M14 50 L86 50
- glyph: 二
  picture: two-sticks
  oracle:
    after: 甲骨文 二
    lines:
      - M14 32 Q50 31 86 30
      - M13 69 Q50 69 87 68
  seal:
    after: 说文小篆 二
    lines:
      - M20 28 L80 28
      - M18 72 L82 72
  clerical:
    after: 曹全碑 二
    lines:
      - M16 39 Q43 36 71 37
    flared: M6 64 Q28 53 62 57 Q81 60 94 55
- glyph: 三
  picture: three-sticks
  oracle:
    after: 甲骨文 三
    lines:
      - M14 24 Q50 23 86 24
      - M16 50 Q50 49 84 49
      - M13 76 Q50 74 87 75
  seal:
    after: 说文小篆 三
    lines:
      - M20 20 L80 20
      - M20 50 L80 50
      - M19 80 L81 80
  clerical:
    after: 曹全碑 三
    lines:
      - M21 38 L59 37
      - M20 49 L59 48
    flared: M6 61 Q36 56 67 61 Q83 63 94 59
- glyph: 四
  picture: four-sticks
  replaced: [oracle]
  oracle:
    after: 甲骨文 四
    lines:
      - M15 20 Q50 20 85 18
      - M16 40 Q50 40 84 38
      - M14 61 Q50 60 84 59
      - M14 82 Q50 81 87 80
  seal:
    after: 说文小篆 四
    lines:
      - M50 14 L35 14 Q18 14 18 31 L18 69 Q18 86 35 86 L65 86 Q82 86 82 69 L82 31 Q82 14 65 14 L50 14 Z
      - M41 14 Q44 33 41 52 Q38 68 30 82
      - M59 14 Q56 33 59 52 Q62 68 70 82
- glyph: 五
  picture: crossed-sticks
  oracle:
    after: 甲骨文 五
    lines:
      - M20 12 L80 12
      - M24 12 L76 88
      - M76 12 L24 88
      - M19 88 L81 88
  bronze: lexicon
  seal:
    after: 说文小篆 五
    lines:
      - M20 14 L80 14
      - M30 14 Q33 25 38 34 C45 47 55 53 62 66 Q67 75 70 86
      - M70 14 Q67 25 62 34 C55 47 45 53 38 66 Q33 75 30 86
      - M19 86 L81 86
- glyph: 上
  picture: mark-above-line
  oracle: lexicon
  bronze: lexicon
  clerical:
    after: 曹全碑 上
    lines:
      - M35 34 L35 59
      - M36 47 L53 46
    flared: M6 62 Q37 57 68 62 Q83 66 94 61
- glyph: 下
  picture: mark-below-line
  oracle: lexicon
  bronze: lexicon
  clerical:
    after: 曹全碑 下
    lines:
      - M37 33 L36 72
      - M42 40 Q50 42 57 48
    flared: M6 35 Q36 28 67 33 Q82 35 94 28
- glyph: 口
  picture: open-mouth
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 口
    lines:
      - M23 16 L23 67 Q23 84 40 84 L60 84 Q77 84 77 67 L77 16
      - M23 40 L77 40
- glyph: 耳
  picture: ear
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 目
  picture: almond-eye
  lying: [oracle]
  oracle:
    after: 甲骨文 目
    lines:
      - M8 68 Q7 48 20 38 C29 31 39 34 50 33 Q71 31 92 30
      - M8 68 Q27 73 46 70 C56 68 64 66 72 60 Q86 49 92 30
      - M46 34 C38 34 32 42 32 52 C32 62 38 70 46 70 C54 70 60 62 60 52 C60 42 54 34 46 34 Z
  bronze: lexicon
  seal: lexicon
- glyph: 手
  picture: hand-with-fingers-splayed
  bronze: lexicon
  seal: lexicon
- glyph: 足
  picture: leg
  flip: true
  oracle: lexicon
  seal: lexicon
- glyph: 坐
  picture: two-sitting-on-earth
  seal: lexicon
- glyph: 日
  picture: sun
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 月
  picture: crescent-moon
  turn: -30
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 月
    lines:
      - M25 68 Q26 33 37 18 Q48 6 62 14 Q75 25 70 51 Q66 63 53 73 Q46 81 50 94
      - M37 22 Q53 31 59 48
      - M30 39 Q42 47 47 61
  clerical:
    after: 曹全碑 月
    lines:
      - M56 24 Q56 55 39 65 Q23 73 6 71
      - M56 24 L94 22 L94 78
      - M57 39 L93 39
    flared: M53 55 L93 55
- glyph: 山
  picture: three-peaks
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
  clerical:
    after: 曹全碑 山
    lines:
      - M48 24 L48 54
      - M48 51 L35 70
      - M48 51 L61 70
      - M10 54 L11 73
      - M94 56 L86 76
      - M6 74 Q47 68 86 76
- glyph: 川
  picture: river-between-banks
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 水
  picture: splashing-stream
  oracle:
    after: 甲骨文 水
    lines:
      - M55 6 Q46 16 45 28 C44 41 54 49 54 62 Q54 79 45 94
      - M29 16 Q24 26 27 39
      - M71 18 Q66 28 70 41
      - M30 58 Q33 70 26 84
      - M74 60 Q76 72 68 86
  seal:
    after: 说文小篆 水
    lines:
      - M56 8 Q48 18 47 30 C46 42 53 50 53 62 Q53 77 48 92
      - M36 14 Q35 22 32 30 Q29 37 24 42
      - M34 54 Q37 63 35 72 Q33 82 26 90
      - M74 14 Q68 19 66 26 Q64 33 66 40
      - M68 54 Q66 64 68 74 Q70 83 76 90
  clerical:
    after: 曹全碑 水
    lines:
      - M38 28 L37 72
      - M18 38 L28 44
      - M28 47 Q24 61 6 66
      - M58 37 L46 47
    flared: M44 47 Q59 59 72 64 Q83 67 94 63
- glyph: 火
  picture: three-flames
  oracle: lexicon
  seal: lexicon
- glyph: 田
  picture: four-plots
  oracle:
    after: 甲骨文 田
    lines:
      - M17 16 L84 16 L83 84 L16 84 L17 16 Z
      - M17 50 L83 50
      - M50 16 L50 84
  seal:
    after: 说文小篆 田
    lines:
      - M50 16 L39 16 Q22 16 22 33 L22 67 Q22 84 39 84 L61 84 Q78 84 78 67 L78 33 Q78 16 61 16 L50 16 Z
      - M22 50 L78 50
      - M50 16 L50 84
- glyph: 禾
  picture: millet-plant
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 禾
    lines:
      - M32 12 L42 10 Q50 8 50 16 L50 92
      - M27 24 L27 27 Q27 44 44 44 L56 44 Q73 44 73 27 L73 24
      - M27 90 L27 71 Q27 54 44 54 L56 54 Q73 54 73 71 L73 90
- glyph: 六
  picture: hut
  oracle:
    after: 甲骨文 六
    lines:
      - M50 12 L50 22
      - M50 22 L18 52
      - M50 22 L82 52
      - M37 35 Q39 50 38 64 Q37 76 33 88
      - M63 35 Q61 50 62 64 Q63 76 67 88
  bronze: lexicon
  seal:
    after: 说文小篆 六
    lines:
      - M50 8 L50 24
      - M50 24 Q37 20 30 27 C25 31 23 38 26 44 Q29 51 40 52
      - M50 24 Q63 20 70 27 C75 31 77 38 74 44 Q71 51 60 52
      - M46 25 Q46 41 42 56 Q37 75 28 92
      - M54 25 Q54 41 58 56 Q63 75 72 92
  clerical:
    after: 曹全碑 六
    lines:
      - M47 35 L47 44
      - M40 57 L36 65
      - M55 57 L61 65
    flared: M6 50 Q37 43 68 48 Q83 50 94 45
- glyph: 七
  picture: cut-stick
  oracle:
    after: 甲骨文 七
    lines:
      - M14 50 L86 50
      - M50 14 L50 86
  bronze: lexicon
  seal:
    after: 说文小篆 七
    lines:
      - M22 32 L78 32
      - M49 8 L49 40 Q49 48 57 49 L62 49 Q70 50 69 56 Q68 62 60 65 L58 65 Q50 68 50 76 L50 92
- glyph: 八
  picture: parted-sticks
  oracle:
    after: 甲骨文 八
    lines:
      - M34 14 Q48 58 16 86
      - M66 14 Q52 58 84 86
  bronze: lexicon
  seal:
    after: 说文小篆 八
    lines:
      - M36 10 Q42 18 41 26 C40 36 31 42 29 52 Q24 71 27 92
      - M64 10 Q58 18 59 26 C60 36 69 42 71 52 Q76 71 73 92
- glyph: 九
  picture: bent-arm
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 十
  picture: upright-stick
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
