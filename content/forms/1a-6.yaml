- glyph: 对
  oracle: lexicon 對
  bronze: lexicon 對
  seal: lexicon 對
- glyph: 雨
  picture: rain-from-cloud
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
  clerical:
    after: 曹全碑 雨
    lines:
      - M26 48 L25 66
      - M26 48 L67 48 L66 68
      - M46 36 L46 70
      - M33 55 L39 55
      - M33 64 L39 64
      - M53 55 L59 55
      - M53 64 L59 64
    flared: M6 44 Q28 30 64 37 Q82 43 94 39
- glyph: 风
  picture: peacock
  replaced: [oracle]
  oracle: lexicon 風
  seal: lexicon 風
- glyph: 虫
  picture: big-headed-snake
  oracle:
    after: 甲骨文 虫
    lines:
      - M50 8 Q42 13 42 21 Q42 29 50 34
      - M50 8 Q58 13 58 21 Q58 29 50 34
      - M50 34 Q51 44 49 54 C47 63 38 69 39 78 C40 84 42 91 48 92 Q58 94 65 80
  seal: lexicon
- glyph: 清
  seal:
    after: 说文小篆 淸
    lines:
      - M28 8 Q21 18 20 30 C19 42 26 50 26 62 Q26 77 20 92
      - M13 12 Q13 30 6 40
      - M11 54 Q13 74 6 88
      - M41 14 Q34 26 36 40
      - M37 54 Q36 76 40 90
      - M70 6 L70 48
      - M54 9 Q54 22 70 22 Q86 22 86 9
      - M52 35 L88 35
      - M50 48 L90 48
      - M60 48 Q61 62 59 76 Q58 85 54 93
      - M80 48 Q79 62 81 76 Q82 85 86 93
      - M70 57 L70 63
      - M51 73 L89 73
- glyph: 桃
  seal:
    after: 说文小篆 桃
    lines:
      - M26 8 L26 92
      - M12 14 L12 21 Q12 38 26 38 Q40 38 40 21 L40 14
      - M12 88 L12 67 Q12 50 26 50 Q40 50 40 67 L40 88
      - M62 8 Q65 26 63 44 Q61 68 52 90
      - M74 8 Q70 27 72 46 Q74 69 84 90
      - M52 20 Q52 34 48 44
      - M86 16 Q82 30 90 42
      - M84 52 Q86 66 93 74
      - M66 62 Q66 78 63 92
- glyph: 红
  seal:
    after: 说文小篆 紅
    lines:
      - M28 11 C23 11 18 16 18 22 C18 28 23 33 28 33 C34 33 38 28 38 22 C38 16 34 11 28 11 Z
      - M28 33 C22 33 17 38 17 45 C17 52 22 57 28 57 C34 57 39 52 39 45 C39 38 34 33 28 33 Z
      - M28 57 L28 92
      - M14 88 L14 85 Q14 68 28 68 Q42 68 42 85 L42 88
      - M28 6 L28 11
      - M54 28 L86 28
      - M70 28 L70 62
      - M52 62 L90 62
- glyph: 力
  picture: digging-plough
  oracle:
    after: 甲骨文 力
    lines:
      - M62 8 L62 43 Q62 60 51 73 L36 92
      - M38 56 L64 88
  bronze: lexicon
  seal: lexicon
- glyph: 众
  picture: crowd-under-sun
  oracle:
    after: 甲骨文 眾
    lines:
      - M51 6 L42 6 Q34 6 34 14 L34 24 Q34 32 42 32 L60 32 Q68 32 68 24 L68 14 Q68 6 60 6 L51 6 Z
      - M45 19 L57 19
      - M27 42 Q31 50 31 58 Q31 75 23 92
      - M28 46 L14 62
      - M53 42 Q57 50 57 58 Q57 75 49 92
      - M54 46 L41 62
      - M79 42 Q83 50 83 58 Q83 75 75 92
      - M80 46 L67 62
  seal:
    after: 说文小篆 眾
    lines:
      - M50 10 L28 10 Q20 10 20 18 L20 24 Q20 32 28 32 L72 32 Q80 32 80 24 L80 18 Q80 10 72 10 L50 10 Z
      - M40 10 L40 32
      - M60 10 L60 32
      - M14 42 L24 42 Q32 42 32 50 L32 92
      - M22 42 Q23 70 16 88
      - M40 42 L49 42 Q57 42 57 50 L57 92
      - M47 42 Q48 70 42 88
      - M65 42 L74 42 Q82 42 82 50 L84 92
      - M72 42 Q73 70 67 88
- glyph: 双
  picture: two-birds-in-hand
  seal:
    after: 说文小篆 雙
    lines:
      - M24 6 L12 22
      - M19 14 L19 52
      - M28 8 Q35 8 35 16 L33 48
      - M19 18 L45 18
      - M19 28 L43 28
      - M19 38 L43 38
      - M19 48 L46 48
      - M64 6 L52 22
      - M59 14 L59 52
      - M68 8 Q75 8 75 16 L73 48
      - M59 18 L85 18
      - M59 28 L83 28
      - M59 38 L83 38
      - M59 48 L86 48
      - M26 61 L58 61 Q66 61 66 69 L66 75 Q66 83 58 83 L26 83
      - M26 72 Q46 66 64 72 C69 74 73 76 76 80 Q81 86 80 95
- glyph: 林
  picture: two-rooted-trees
  oracle:
    after: 甲骨文 林
    lines:
      - M29 10 L29 90
      - M71 10 L71 90
      - M13 20 L29 42
      - M87 20 L71 42
      - M44 20 L29 42
      - M56 20 L71 42
      - M29 62 L13 82
      - M71 62 L87 82
      - M29 62 L44 82
      - M71 62 L56 82
  seal:
    after: 说文小篆 林
    lines:
      - M30 8 L30 92
      - M70 8 L70 92
      - M16 14 L16 21 Q16 38 30 38 Q44 38 44 21 L44 14
      - M84 14 L84 21 Q84 38 70 38 Q56 38 56 21 L56 14
      - M16 88 L16 67 Q16 50 30 50 Q44 50 44 67 L44 88
      - M84 88 L84 67 Q84 50 70 50 Q56 50 56 67 L56 88
- glyph: 森
  picture: three-rooted-trees
  oracle:
    after: 甲骨文 森
    lines:
      - M50 6 L50 48
      - M35 12 L65 40
      - M65 12 L35 40
      - M27 50 L27 94
      - M73 50 L73 94
      - M12 57 L42 86
      - M88 57 L58 86
      - M42 57 L12 86
      - M58 57 L88 86
  seal:
    after: 说文小篆 森
    lines:
      - M50 6 L50 48
      - M35 8 Q35 22 50 22 Q65 22 65 8
      - M35 44 Q35 30 50 30 Q65 30 65 44
      - M28 50 L28 95
      - M72 50 L72 95
      - M14 52 Q14 66 28 66 Q42 66 42 52
      - M86 52 Q86 66 72 66 Q58 66 58 52
      - M14 93 L14 92 Q14 75 28 75 Q42 75 42 92 L42 93
      - M86 93 L86 92 Q86 75 72 75 Q58 75 58 92 L58 93
- glyph: 不
  picture: calyx-and-roots
  oracle: lexicon
  seal: lexicon
- glyph: 心
  picture: heart-with-chambers
  oracle:
    after: 甲骨文 心
    lines:
      - M22 14 Q17 30 19 46 C20 56 23 64 29 72 Q37 83 50 88
      - M78 14 Q83 30 81 46 C80 56 77 64 71 72 Q63 83 50 88
      - M22 14 L41 28
      - M78 14 L59 28
      - M23 61 L39 50
      - M77 61 L61 50
  bronze: lexicon
  seal: lexicon
  clerical:
    after: 曹全碑 心
    lines:
      - M15 48 L6 61
      - M33 39 L37 41
      - M49 38 L56 41
    flared: M21 42 Q42 57 67 61 Q82 62 94 58
- glyph: 金
  picture: bronze-and-ingots
  bronze: lexicon
  seal:
    after: 说文小篆 金
    lines:
      - M50 8 Q36 30 20 42
      - M50 8 Q64 30 80 42
      - M36 36 L64 36
      - M30 54 L70 54
      - M50 36 L50 90
      - M26 90 L74 90
      - M32 64 L34 78
      - M68 64 L66 78
- glyph: 包
  picture: baby-wrapped-round
  seal: lexicon
- glyph: 尺
  picture: mark-on-shin
  bronze: lexicon
  seal: lexicon
- glyph: 作
  seal:
    after: 说文小篆 作
    lines:
      - M18 12 L30 13 Q38 14 37 22 L34 42 Q33 50 33 58 L33 93
      - M25 13 Q23 31 21 50 Q19 68 18 86
      - M54 14 L52 54 Q52 62 60 63 L70 65 Q78 66 80 74 L84 93
      - M70 10 L70 30
      - M54 38 L70 30 L83 38
      - M53 50 L81 50
- glyph: 业
  picture: bell-stand
  bronze: lexicon 業
  seal: lexicon 業
- glyph: 笔
  seal:
    after: 说文小篆 筆
    lines:
      - M32 6 L32 28
      - M68 6 L68 28
      - M20 28 Q20 14 32 14 Q44 14 44 28
      - M80 28 Q80 14 68 14 Q56 14 56 28
      - M30 36 L62 36 Q70 36 70 44 L70 48 Q70 56 62 56 L30 56
      - M20 46 L82 46
      - M50 30 L50 95
      - M28 68 L72 68
      - M28 93 Q28 79 45 79 L55 79 Q72 79 72 93
- glyph: 刀
  picture: bronze-knife
  oracle: lexicon
  seal:
    after: 说文小篆 刀
    lines:
      - M72 10 Q55 6 44 14 C40 17 35 22 38 26 Q45 37 64 26
      - M64 26 Q68 35 68 44 Q69 68 62 92
      - M48 28 Q49 45 44 60 Q39 74 28 86
- glyph: 宝
  picture: treasure-under-roof
  oracle:
    after: 甲骨文 寶
    lines:
      - M50 6 L23 22 Q16 26 16 34 L16 94
      - M50 6 L77 22 Q84 26 84 34 L84 94
      - M39 26 Q32 31 32 38 Q32 46 39 52
      - M61 26 Q68 31 68 38 Q68 46 61 52
      - M39 26 L45 35
      - M61 26 L55 35
      - M39 52 L45 44
      - M61 52 L55 44
      - M50 62 L50 90
      - M34 62 L66 62
      - M34 76 L66 76
      - M34 90 L66 90
  bronze: lexicon 寶
  seal:
    after: 说文小篆 寶
    lines:
      - M51 11 L51 19
      - M27 92 L27 28 Q27 19 36 19 L66 19 Q75 19 75 28 L75 92
      - M34 28 L47 28
      - M34 36 L47 36
      - M34 44 L47 44
      - M40 28 L40 44
      - M53 31 L60 25 L68 31
      - M54 36 L67 36
      - M60 27 L60 45
      - M53 40 L54 45 L67 45 L68 40
      - M41 52 L61 52 L61 76 L41 76 Z
      - M41 60 L61 60
      - M41 68 L61 68
      - M46 76 L43 91
      - M56 76 L59 91
- glyph: 贝
  picture: cowrie
  oracle:
    after: 甲骨文 貝
    lines:
      - M22 16 Q13 29 13 44 C13 54 15 62 20 70 Q25 79 34 84
      - M78 16 Q87 29 87 44 C87 54 85 62 80 70 Q75 79 66 84
      - M22 16 Q36 20 43 36
      - M78 16 Q64 20 57 36
      - M34 84 L43 64
      - M66 84 L57 64
      - M16 58 L38 48
      - M84 58 L62 48
  bronze: lexicon 貝
  seal:
    after: 说文小篆 貝
    lines:
      - M50 10 L38 10 Q30 10 30 18 L30 60 Q30 68 38 68 L62 68 Q70 68 70 60 L70 18 Q70 10 62 10 L50 10 Z
      - M30 29 L70 29
      - M30 48 L70 48
      - M40 68 Q38 82 31 92
      - M60 68 Q62 82 69 92
- glyph: 少
  picture: four-grains
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 少
    lines:
      - M50 8 L50 50
      - M34 16 Q34 40 24 54
      - M66 14 Q68 36 76 48
      - M50 50 Q38 50 36 58 C35 62 39 66 42 68 C49 73 58 67 64 72 Q72 79 70 92
- glyph: 早
  seal:
    after: 说文小篆 早
    lines:
      - M50 8 L41 8 Q33 8 33 16 L33 26 Q33 34 41 34 L59 34 Q67 34 67 26 L67 16 Q67 8 59 8 L50 8 Z
      - M33 21 L67 21
      - M41 68 L34 68 Q26 68 26 60 L26 52 Q26 44 34 44 L66 44 Q74 44 74 52 L74 60 Q74 68 66 68 L59 68
      - M50 39 L50 44
      - M37 55 L63 55
      - M50 55 L50 94
- glyph: 升
  picture: spoon
  turn: 45
  bronze: lexicon
  seal: lexicon
- glyph: 国
  seal:
    after: 说文小篆 國
    lines:
      - M50 8 L24 8 Q16 8 16 16 L16 84 Q16 92 24 92 L76 92 Q84 92 84 84 L84 16 Q84 8 76 8 L50 8 Z
      - M26 28 L74 28
      - M54 16 Q53 34 58 50 Q63 66 74 80
      - M72 42 Q66 64 54 78
      - M37 42 L36 42 Q28 42 28 50 L28 52 Q28 60 36 60 L38 60 Q46 60 46 52 L46 50 Q46 42 38 42 L37 42 Z
      - M26 72 L48 70
      - M66 16 L72 20
- glyph: 旗
  picture: streaming-flag
  seal:
    after: 说文小篆 旗
    lines:
      - M36 12 L36 48 Q34 68 23 78
      - M26 20 Q25 29 36 29 Q50 28 58 21 Q68 22 78 31
      - M58 12 L58 21
      - M36 36 Q47 38 46 52 Q45 78 33 92
      - M53 31 L53 52 Q53 59 61 59 Q70 59 70 52 L70 31
      - M48 38 L77 38
      - M55 42 L68 55
      - M68 42 L55 55
      - M49 66 L78 66
      - M56 66 Q56 82 52 92
      - M67 66 Q67 82 71 92
- glyph: 中
  picture: banner-pole
  oracle:
    after: 甲骨文 中
    lines:
      - M50 8 L50 92
      - M26 32 L74 32 L74 60 L26 60 L26 32 Z
  seal:
    after: 说文小篆 中
    lines:
      - M50 8 L50 94
      - M26 20 L26 46 Q26 54 34 54 L66 54 Q74 54 74 46 L74 20
      - M26 30 L74 30
  clerical:
    after: 曹全碑 中
    lines:
      - M49 10 L49 90
      - M6 29 L10 59
      - M6 29 L94 29 L88 57
      - M10 59 L88 57
- glyph: 声
  picture: chime-and-ear
  seal:
    after: 说文小篆 聲
    lines:
      - M30 5 L30 24
      - M18 8 Q18 16 30 16 Q42 16 42 8
      - M16 92 L18 34 Q18 26 26 26 L36 26 Q44 26 44 34 Q44 42 36 42 L18 42
      - M31 26 L31 42
      - M56 24 L57 16 Q58 8 66 8 Q74 8 74 15 Q74 22 82 22
      - M54 30 L68 30 Q76 30 76 38 Q76 46 68 46 L54 46
      - M54 38 Q67 32 76 38 C82 42 82 49 84 56 Q88 74 85 93
      - M34 54 L58 54 Q66 54 66 62 L66 94
      - M38 54 L38 72 Q38 80 46 80 L66 80
      - M38 67 L60 67
- glyph: 多
  picture: two-cuts-of-meat
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 多
    lines:
      - M28 26 Q40 10 56 10 C61 10 68 13 69 18 C70 26 60 28 54 33 Q41 43 25 50
      - M44 18 Q47 26 48 35
      - M37 55 Q47 41 60 42 C65 42 72 46 72 51 C72 60 60 61 54 67 Q41 80 29 93
      - M49 48 Q52 56 53 67
- glyph: 向
  picture: house-with-window
  oracle:
    after: 甲骨文 向
    lines:
      - M50 12 L18 36 L18 88
      - M50 12 L82 36 L82 88
      - M37 52 L37 69 Q37 77 45 77 L55 77 Q63 77 63 69 L63 52
      - M37 60 L63 60
  seal: lexicon
- glyph: 立
  picture: person-on-ground
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 老
  picture: elder-with-cane
  oracle:
    after: 甲骨文 老
    lines:
      - M58 8 Q53 17 52 26 C51 32 52 37 54 42 C57 49 65 51 66 58 Q69 75 56 92
      - M30 14 Q34 21 40 24 C47 27 54 28 62 26 Q71 23 76 14
      - M54 40 Q44 52 26 54
      - M26 66 Q32 62 36 66 Q45 75 36 92
  bronze: lexicon
  seal: lexicon
- glyph: 师
  seal:
    after: 说文小篆 師
    lines:
      - M14 12 L28 12 Q36 12 36 20 L36 24 Q36 32 28 32 L14 32
      - M14 44 L28 44 Q36 44 36 52 L36 56 Q36 64 28 64 L14 64
      - M14 12 L14 80
      - M46 12 L88 12
      - M67 12 L67 94
      - M50 76 L50 49 Q50 32 67 32 Q84 32 84 49 L84 76
- glyph: 工
  picture: carpenters-square
  oracle:
    after: 甲骨文 工
    lines:
      - M16 14 L84 14
      - M50 14 L50 86
      - M16 86 L84 86
  bronze: lexicon
  seal:
    after: 说文小篆 工
    lines:
      - M21 22 L79 22
      - M50 22 L50 78
      - M19 78 L81 78
  clerical:
    after: 曹全碑 工
    lines:
      - M22 33 Q44 30 66 33
      - M41 36 L31 45 Q45 43 42 58
    flared: M6 64 Q34 55 64 64 Q82 70 94 59
- glyph: 厂
  picture: overhanging-cliff
  seal:
    after: 说文小篆 厂
    lines:
      - M80 14 L38 16 Q30 16 30 24 L28 52 Q28 60 26 68 L20 92
- glyph: 生
  picture: sprout-from-ground
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
  clerical:
    after: 曹全碑 生
    lines:
      - M24 35 L18 43
      - M23 39 L69 38
      - M19 54 L67 53
      - M43 29 L43 67
    flared: M6 71 Q36 64 68 69 Q83 71 94 65
- glyph: 门
  picture: double-doors
  oracle: lexicon 門
  bronze: lexicon 門
  seal: lexicon 門
  clerical:
    after: 曹全碑 門
    lines:
      - M6 16 L6 83
      - M6 16 L44 16 L43 42
      - M7 28 L43 28
      - M7 44 L43 42
      - M61 16 L61 41
      - M61 16 L94 16 L93 84
      - M61 28 L93 28
      - M61 41 L93 41
- glyph: 卫
  picture: feet-round-town
  oracle: lexicon 衛
  bronze: lexicon 衛
  seal: lexicon 衛
- glyph: 医
  seal:
    after: 说文小篆 醫
    lines:
      - M50 7 L23 8 L22 44 L49 44
      - M30 16 L47 14
      - M37 9 L37 26 Q36 34 29 38
      - M29 25 L46 24
      - M37 28 Q44 32 45 38
      - M55 22 L56 7 L74 6 Q66 14 75 17 L75 22
      - M54 27 Q72 23 71 33 Q68 42 54 43
      - M54 35 Q72 32 80 47
      - M20 54 L78 53
      - M28 63 Q26 94 34 94 L68 94 Q75 94 73 62 Z
      - M43 55 Q45 73 29 78
      - M58 55 Q56 73 73 77
      - M36 93 Q50 73 65 93
