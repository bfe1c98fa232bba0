- glyph: 比
  picture: two-side-by-side
  flip: true
  oracle:
    after: 甲骨文 比
    lines:
      - M36 10 Q32 19 33 28 C34 35 41 39 42 46 Q45 68 34 90
      - M34 36 L29 40 Q22 44 19 36 L16 26
      - M72 10 Q67 19 69 28 C70 35 78 39 79 46 Q83 68 72 90
      - M70 36 L65 40 Q58 44 56 36 L53 26
  bronze: lexicon
  seal: lexicon
- glyph: 尾
  picture: person-with-tail
  oracle:
    after: 甲骨文 尾
    lines:
      - M46 6 Q44 13 46 20 C48 27 55 31 55 38 C55 50 42 55 38 66 Q33 78 32 92
      - M46 20 L24 42
      - M52 48 Q61 53 64 62 Q70 76 66 92
      - M52 74 L64 62 L78 68
      - M54 88 L66 77 L80 84
  seal: lexicon
- glyph: 巴
  picture: snake
  seal: lexicon
- glyph: 长
  picture: long-flowing-hair
  oracle:
    after: 甲骨文 長
    lines:
      - M38 34 L40 12 L72 8
      - M40 22 L68 20
      - M20 36 L74 34
      - M54 22 Q53 35 54 48 C54 54 57 58 56 64 Q54 79 44 92
      - M54 44 L28 62
  bronze: lexicon 長
  seal:
    after: 说文小篆 長
    lines:
      - M76 8 L40 8 Q32 8 32 16 L32 36
      - M32 22 L70 22
      - M20 36 L80 36
      - M54 10 L50 36
      - M34 44 Q32 55 30 66 Q27 78 24 90
      - M46 38 L46 60 Q46 68 54 69 L64 69 Q72 70 72 78 L72 92
      - M46 54 L60 54 Q68 54 68 46 L68 44
      - M32 68 L46 68
- glyph: 短
  seal:
    after: 说文小篆 短
    lines:
      - M27 8 L27 54
      - M27 18 Q16 22 12 36
      - M27 18 Q38 22 42 36
      - M13 46 L41 46
      - M27 54 Q20 70 14 90
      - M27 54 Q34 70 40 90
      - M54 14 L88 14
      - M71 30 L65 30 Q57 30 57 38 L57 48 Q57 56 65 56 L77 56 Q85 56 85 48 L85 38 Q85 30 77 30 L71 30 Z
      - M63 56 L65 84
      - M79 56 L77 84
      - M53 84 L89 84
- glyph: 把
  seal:
    after: 说文小篆 把
    lines:
      - M30 8 Q28 34 28 60 Q28 76 30 92
      - M14 14 Q14 30 29 30 Q44 30 44 14
      - M12 38 Q12 54 28 54 Q44 54 44 38
      - M54 44 L54 22 Q54 14 62 14 L76 14 Q84 14 84 22 L84 36 Q84 44 76 44 L54 44 Z
      - M69 14 L69 44
      - M54 44 Q53 53 58 58 C63 64 73 60 78 66 Q86 76 82 92
- glyph: 兔
  picture: rabbit
  lying: [oracle]
  oracle:
    after: 甲骨文 兔
    lines:
      - M38 12 Q28 13 22 20 Q14 30 14 44
      - M14 44 Q27 44 34 36 Q42 27 38 12
      - M20 24 Q35 21 42 30 C46 34 47 41 44 46 Q40 53 28 52
      - M44 46 Q53 53 64 54 Q75 55 86 50
      - M86 40 Q87 54 84 68 Q82 79 76 90
      - M34 52 Q38 61 36 70 Q34 80 26 88
      - M36 70 Q58 68 82 76
  seal:
    after: 说文小篆 兔
    lines:
      - M38 8 L39 9 Q44 15 52 15 L60 16 Q68 16 68 21 Q68 26 60 27 L48 28
      - M44 15 L26 32
      - M49 36 L36 36 Q28 36 28 43 Q28 50 36 50 L62 50 Q70 50 70 43 Q70 36 62 36 L49 36 Z
      - M48 28 Q46 38 50 46 C54 53 67 54 66 62 C65 69 53 66 50 72 Q46 82 55 93
      - M40 36 Q43 46 40 56 C38 63 31 67 30 74 Q28 83 32 93
      - M62 70 Q63 84 74 92
- glyph: 最
  seal:
    after: 说文小篆 最
    lines:
      - M27 92 L27 22 Q27 14 35 14 L65 14 Q73 14 73 22 L73 92
      - M35 23 L65 23
      - M35 33 L65 33
      - M52 43 L39 43 Q35 43 35 48 L35 67 Q35 73 46 73
      - M35 53 L46 53 L46 92
      - M35 63 L46 63
      - M53 52 Q66 50 66 61 Q66 72 53 72
      - M53 62 Q61 62 61 72 L63 92
- glyph: 公
  oracle:
    after: 甲骨文 公
    lines:
      - M37 10 Q36 34 20 48
      - M63 10 Q64 34 80 48
      - M50 55 C41 55 34 63 34 72 C34 81 41 89 50 89 C59 89 66 81 66 72 C66 63 59 55 50 55 Z
  bronze: lexicon
  seal:
    after: 说文小篆 公
    lines:
      - M38 8 Q39 19 36 30 C33 39 26 45 24 54 Q20 72 24 92
      - M62 8 Q61 19 64 30 C67 39 74 45 76 54 Q80 72 76 92
      - M52 34 Q52 43 48 50 C45 55 37 56 38 62 C39 68 44 72 50 72 C56 72 61 68 62 62 Q63 57 57 52
- glyph: 只
  seal:
    after: 说文小篆 只
    lines:
      - M32 10 L32 29 Q32 46 49 46 L51 46 Q68 46 68 29 L68 10
      - M32 21 L68 21
      - M41 46 Q39 76 30 92
      - M59 46 Q61 76 70 92
- glyph: 处
  picture: resting-by-stand
  seal:
    after: 说文小篆 処，即 处
    lines:
      - M44 10 L44 52 Q44 60 43 68 L38 92
      - M14 28 L17 26 Q24 22 32 22 L44 22
      - M26 22 Q18 34 24 42 Q30 50 44 44
      - M54 92 L56 30 Q56 22 64 22 L68 22 Q76 22 76 30 L76 58 Q76 66 78 74 L82 92
- glyph: 石
  picture: rock-under-cliff
  mirrored: [oracle]
  oracle:
    after: 甲骨文 石
    lines:
      - M22 12 L80 12 L80 90
      - M48 12 L80 40
      - M24 46 L24 63 Q24 80 41 80 L43 80 Q60 80 60 63 L60 46
      - M24 56 L60 56
  seal:
    after: 说文小篆 石
    lines:
      - M76 10 L47 11 Q30 12 29 29 L29 43 Q28 60 25 77 L22 92
      - M60 34 L52 34 Q44 34 44 42 L44 50 Q44 58 52 58 L68 58 Q76 58 76 50 L76 42 Q76 34 68 34 L60 34 Z
- glyph: 出
  picture: foot-leaving-hollow
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 出
    lines:
      - M52 8 Q49 24 48 40 Q47 64 50 88
      - M34 24 Q27 40 36 48 C43 54 55 54 62 48 Q74 39 70 20
      - M22 46 Q14 66 24 80 C30 88 40 89 50 89 C59 89 66 86 72 80 Q81 70 80 54
  clerical:
    after: 曹全碑 出
    lines:
      - M47 18 L45 78
      - M22 32 L24 48 L67 47 L70 32
      - M9 66 L6 82
      - M6 82 Q49 75 90 82
      - M94 66 L90 82
- glyph: 放
  seal:
    after: 说文小篆 放
    lines:
      - M28 8 L28 26
      - M12 20 L12 22 Q12 30 20 30 L46 30
      - M30 30 Q29 46 24 60 Q19 73 10 84
      - M28 48 Q38 46 42 52 C46 59 41 66 38 74 Q35 84 28 92
      - M66 8 L66 36
      - M66 20 L84 20
      - M54 38 L70 38 Q78 38 78 46 L78 58 Q78 66 70 66 L54 66
      - M54 52 Q68 46 78 53 C84 57 84 63 86 70 Q89 81 88 92
- glyph: 进
  seal:
    after: 说文小篆 進
    lines:
      - M36 8 Q28 18 12 22
      - M36 24 Q28 34 12 38
      - M36 40 Q32 46 25 48
      - M25 48 L25 88
      - M25 68 L38 68
      - M11 58 L11 80 Q11 88 19 88 L46 88
      - M62 8 Q61 16 56 22 Q51 28 44 32
      - M56 24 L56 78
      - M62 14 Q71 7 76 12 C80 16 74 22 74 28 Q72 50 73 72
      - M56 30 L88 30
      - M56 44 L86 44
      - M56 58 L86 58
      - M56 72 L90 72
- glyph: 高
  picture: tower-on-terrace
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 点
  seal:
    after: 说文小篆 點
    lines:
      - M39 12 Q25 11 25 20 Q25 29 39 29 Q53 29 53 20 Q53 11 39 12 Z
      - M32 17 L34 23
      - M46 17 L44 23
      - M39 12 L39 38 Q34 50 21 56
      - M39 38 Q44 49 56 54
      - M27 35 L31 40
      - M51 35 L47 40
      - M39 50 L39 68 Q36 82 25 92
      - M39 68 Q42 82 52 92
      - M31 58 L24 68
      - M47 58 L53 67
      - M67 13 L67 63
      - M67 34 L78 34
      - M58 56 L58 71 Q58 78 67 78 Q77 78 77 71 L77 56
      - M58 63 L77 63
- glyph: 半
  seal: lexicon
- glyph: 空
  seal:
    after: 说文小篆 空
    lines:
      - M50 6 L50 16
      - M22 92 L22 33 Q22 16 39 16 L61 16 Q78 16 78 33 L78 92
      - M42 18 Q45 27 42 34 Q39 42 30 46
      - M58 18 Q55 27 58 34 Q61 42 70 46
      - M36 54 L64 54
      - M50 54 L50 80
      - M32 80 L68 80
- glyph: 问
  picture: mouth-at-door
  oracle:
    after: 甲骨文 問
    lines:
      - M16 8 L16 80
      - M84 8 L84 80
      - M16 16 L41 16 L41 52 L16 52
      - M84 16 L59 16 L59 52 L84 52
      - M16 34 L41 34
      - M84 34 L59 34
      - M36 66 L36 75 Q36 92 50 92 Q64 92 64 75 L64 66
      - M36 73 L64 73
  seal:
    after: 说文小篆 問
    lines:
      - M18 10 L18 92
      - M82 10 L82 92
      - M18 10 L35 10 Q43 10 43 18 L43 32 Q43 40 35 40 L18 40
      - M82 10 L65 10 Q57 10 57 18 L57 32 Q57 40 65 40 L82 40
      - M18 25 L43 25
      - M82 25 L57 25
      - M36 52 L36 63 Q36 80 50 80 Q64 80 64 63 L64 52
      - M36 61 L64 61
- glyph: 回
  picture: whirlpool
  bronze: lexicon
  seal:
    after: 说文小篆 回
    lines:
      - M50 12 L37 12 Q20 12 20 29 L20 71 Q20 88 37 88 L63 88 Q80 88 80 71 L80 29 Q80 12 63 12 L50 12 Z
      - M50 34 L45 34 Q37 34 37 42 L37 60 Q37 68 45 68 L55 68 Q63 68 63 60 L63 42 Q63 34 55 34 L50 34 Z
- glyph: 方
  picture: plough-with-crossbar
  oracle:
    after: 甲骨文 方
    lines:
      - M30 22 L76 20
      - M54 8 Q56 26 53 44 C51 54 49 63 44 72 Q37 84 26 92
      - M52 36 L26 58
  bronze: lexicon
  seal: lexicon
  clerical:
    after: 曹全碑 方
    lines:
      - M51 25 L55 33
      - M51 40 Q38 63 6 69
      - M49 48 L70 51 Q66 67 51 75
    flared: M16 38 Q46 32 68 35 Q82 38 94 33
- glyph: 久
  seal:
    after: 说文小篆 久
    lines:
      - M26 16 Q46 1 62 10 C65 12 67 16 66 20 C64 27 56 29 50 32 Q38 38 24 40
      - M54 30 Q51 47 56 62 Q62 79 76 92
- glyph: 更
  seal: lexicon
- glyph: 牛
  picture: ox-head
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 牛
    lines:
      - M50 8 L50 94
      - M29 14 L29 21 Q29 38 46 38 L54 38 Q71 38 71 21 L71 14
      - M22 56 L78 56
- glyph: 羊
  picture: ram-head
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 爪
  picture: grasping-hand
  lying: [oracle]
  oracle:
    after: 甲骨文 爪
    lines:
      - M34 12 Q38 20 38 28 C38 41 26 49 27 62 C28 70 31 77 38 82 Q51 92 70 88
      - M38 28 L76 30
      - M30 50 Q50 60 74 60
  seal: lexicon
- glyph: 元
  picture: big-head-in-profile
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 元
    lines:
      - M28 12 L72 12
      - M22 28 L78 28
      - M46 28 Q46 40 42 50 C39 57 33 61 30 68 Q26 79 28 92
      - M45 40 Q57 37 62 44 C67 52 56 61 58 70 Q61 83 74 92
- glyph: 音
  picture: words-from-mouth
  seal: lexicon
- glyph: 伞
  picture: umbrella
