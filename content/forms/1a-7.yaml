- glyph: 船
  seal:
    after: 说文小篆 船
    lines:
      - M40 8 Q26 7 20 16 C11 29 22 44 20 60 Q18 75 12 90
      - M40 18 Q43 39 42 60 Q41 76 36 92
      - M20 34 L40 34
      - M20 52 L41 52
      - M18 70 L40 70
      - M63 12 Q64 32 54 42
      - M77 12 Q76 32 86 42
      - M56 50 L56 65 Q56 82 71 82 Q86 82 86 65 L86 50
      - M56 60 L86 60
- glyph: 儿
  picture: big-headed-toddler
  oracle: lexicon 兒
  bronze: lexicon 兒
  seal: lexicon 兒
- glyph: 两
  picture: matching-pair
  seal:
    after: 说文小篆 兩
    lines:
      - M22 12 L78 12
      - M20 92 L20 45 Q20 28 37 28 L63 28 Q80 28 80 45 L80 92
      - M50 12 L50 90
      - M35 40 L35 54
      - M65 40 L65 54
      - M28 74 L35 54 L43 74
      - M72 74 L65 54 L57 74
- glyph: 头
  picture: big-head-in-profile
  pictureLines: [6, 7, 8, 9, 10, 11, 12]
  seal:
    after: 说文小篆 頭
    lines:
      - M12 14 L44 14
      - M28 28 L22 28 Q14 28 14 36 L14 40 Q14 48 22 48 L34 48 Q42 48 42 40 L42 36 Q42 28 34 28 L28 28 Z
      - M21 48 L23 70
      - M35 48 L33 70
      - M10 70 L46 70
      - M50 10 L88 10
      - M68 10 L64 22
      - M69 22 L63 22 Q55 22 55 30 L55 54 Q55 62 63 62 L75 62 Q83 62 83 54 L83 30 Q83 22 75 22 L69 22 Z
      - M55 35 L83 35
      - M55 48 L83 48
      - M63 62 Q62 80 50 90
      - M74 62 Q73 70 76 78 Q79 86 86 93
- glyph: 在
  bronze: lexicon
  seal: lexicon
- glyph: 里
  picture: field-over-earth
  seal:
    after: 说文小篆 里
    lines:
      - M50 10 L37 10 Q29 10 29 18 L29 42 Q29 50 37 50 L63 50 Q71 50 71 42 L71 18 Q71 10 63 10 L50 10 Z
      - M29 30 L71 30
      - M50 10 L50 88
      - M28 69 L72 69
      - M22 88 L78 88
- glyph: 看
  picture: hand-shading-eye
  seal:
    after: 说文小篆 看
    lines:
      - M66 8 Q54 5 46 12 C36 21 38 35 34 48 Q28 68 22 88
      - M26 16 Q31 22 38 24 Q55 28 72 20
      - M22 34 Q28 39 36 40 Q56 43 76 34
      - M59 48 L54 48 Q46 48 46 56 L46 84 Q46 92 54 92 L64 92 Q72 92 72 84 L72 56 Q72 48 64 48 L59 48 Z
      - M46 62 L72 62
      - M46 77 L72 77
- glyph: 见
  picture: person-looking
  oracle:
    after: 甲骨文 見
    lines:
      - M20 32 Q20 18 30 12 C37 7 45 13 54 12 Q66 11 78 8
      - M20 32 Q33 35 46 34 C53 33 60 33 66 28 Q75 21 78 8
      - M46 13 C41 13 37 18 37 23 C37 29 41 33 46 33 C51 33 55 29 55 23 C55 18 51 13 46 13 Z
      - M56 33 Q64 42 64 52 C64 60 57 64 54 72 Q50 82 48 93
      - M58 40 L32 60
  bronze: lexicon 見
  seal: lexicon 見
- glyph: 闪
  picture: person-in-doorway
  seal:
    after: 说文小篆 閃
    lines:
      - M18 8 L18 92
      - M82 8 L82 92
      - M18 8 L35 8 Q43 8 43 16 L43 28 Q43 36 35 36 L18 36
      - M82 8 L65 8 Q57 8 57 16 L57 28 Q57 36 65 36 L82 36
      - M18 22 L43 22
      - M82 22 L57 22
      - M36 50 L50 50 Q58 50 58 58 L58 66 Q58 74 61 82 L64 92
      - M45 50 Q46 74 36 90
- glyph: 前
  picture: foot-on-boat
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 黑
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 左
  picture: reaching-left-hand
  oracle:
    after: 甲骨文 左
    lines:
      - M66 12 Q53 21 46 34 Q32 59 32 90
      - M34 16 Q33 32 42 44 Q53 58 72 62
  bronze: lexicon
  seal: lexicon
- glyph: 右
  picture: reaching-hand
  bronze: lexicon
  seal: lexicon
- glyph: 它
  picture: big-headed-snake
  bronze: lexicon
  seal:
    after: 说文小篆 它
    lines:
      - M50 12 L50 21
      - M44 58 Q29 62 29 46 L29 30 Q29 21 40 21 L60 21 Q71 21 71 30 L71 48 Q71 58 57 58 L51 74
      - M29 31 Q44 28 44 40 L44 62 Q45 76 68 92
      - M71 31 Q57 28 57 40 L57 58
- glyph: 好
  picture: mother-and-baby
  mirrored: [oracle]
  oracle:
    after: 甲骨文 好
    lines:
      - M27 20 L23 20 Q15 20 15 28 L15 36 Q15 44 23 44 L31 44 Q39 44 39 36 L39 28 Q39 20 31 20 L27 20 Z
      - M28 44 Q30 55 28 66 Q26 76 22 86
      - M10 60 L42 54
      - M69 8 Q69 24 66 40 C64 50 54 58 56 68 Q58 75 66 78
      - M66 78 L62 90 L80 80 L81 92
      - M68 26 Q58 27 53 34 Q47 41 49 52
      - M68 26 Q81 20 86 28 C90 34 84 42 78 46 Q66 55 49 52
  seal:
    after: 说文小篆 好
    lines:
      - M30 8 Q26 26 31 42 C32 47 37 49 38 54 C39 62 32 68 32 76 Q32 85 37 93
      - M46 20 Q34 16 25 22 C20 25 17 30 17 35 Q17 46 27 54
      - M43 21 Q44 29 40 35 C35 42 26 41 21 48 Q11 62 13 82
      - M71 11 C65 11 60 17 60 24 C60 31 65 37 71 37 C77 37 82 31 82 24 C82 17 77 11 71 11 Z
      - M71 37 Q74 55 72 72 Q71 83 66 93
      - M56 42 L56 43 Q56 60 71 60 Q86 60 86 43 L86 42
- glyph: 朋
  picture: two-cowrie-strings
  oracle:
    after: 甲骨文 朋
    lines:
      - M22 12 L78 12
      - M38 12 Q41 36 38 60 Q36 75 29 90
      - M62 12 Q59 36 62 60 Q64 75 71 90
      - M24 30 L45 30
      - M76 30 L55 30
      - M24 46 L45 46
      - M76 46 L55 46
      - M23 62 L44 62
      - M77 62 L56 62
  bronze: lexicon
- glyph: 友
  picture: two-helping-hands
  oracle:
    after: 甲骨文 友
    lines:
      - M22 12 Q33 25 38 40 Q46 64 43 90
      - M44 16 Q44 30 37 40 Q28 53 12 58
      - M62 12 Q73 25 78 40 Q86 64 83 90
      - M84 16 Q84 30 77 40 Q69 52 54 58
  bronze: lexicon
  seal: lexicon
- glyph: 有
  picture: hand-with-meat
  bronze: lexicon
  seal: lexicon
- glyph: 和
  mirrored: [seal]
  seal:
    after: 说文小篆 和
    lines:
      - M12 22 L12 35 Q12 52 25 52 Q38 52 38 35 L38 22
      - M12 32 L38 32
      - M50 12 L58 10 Q66 8 66 16 L66 94
      - M48 22 L48 25 Q48 42 65 42 L67 42 Q84 42 84 25 L84 22
      - M48 90 L48 71 Q48 54 65 54 L67 54 Q84 54 84 71 L84 90
- glyph: 也
  bronze: lexicon
  seal:
    after: 说文小篆 也
    lines:
      - M28 10 Q39 12 44 20 C50 31 41 42 44 54 C46 63 49 69 54 76 Q61 86 72 93
      - M72 10 Q62 12 58 20 C53 30 60 39 58 50 Q56 60 49 69
      - M44 56 L35 56 Q27 56 27 48 L27 36 Q27 28 35 28 L67 28 Q75 28 75 36 L75 48 Q75 56 67 56 L57 56
- glyph: 到
  seal:
    after: 说文小篆 到
    lines:
      - M12 12 L52 12
      - M32 14 Q22 19 22 28 Q22 37 32 44
      - M32 14 Q42 19 42 28 Q42 37 32 44
      - M32 44 L32 84
      - M14 36 L14 41 Q14 58 31 58 L33 58 Q50 58 50 41 L50 36
      - M18 70 L46 70
      - M12 84 L52 84
      - M86 10 Q74 8 68 16 C66 19 66 23 68 26 Q72 32 82 30
      - M82 30 Q85 43 84 56 Q83 74 78 92
      - M72 32 Q72 62 60 84
- glyph: 又
  picture: reaching-hand
  oracle:
    after: 甲骨文 又
    lines:
      - M30 12 Q45 21 54 36 Q68 60 70 90
      - M66 16 Q67 33 58 44 Q47 58 26 60
  bronze: lexicon
  seal:
    after: 说文小篆 又
    lines:
      - M26 12 Q46 3 60 12 C65 15 68 22 68 28 C68 36 65 44 58 48 Q44 57 24 50
      - M24 31 Q43 24 58 31 C65 34 69 41 72 48 Q80 68 76 92
- glyph: 才
  picture: shoot-breaking-ground
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 能
  picture: walking-bear
  flip: true
  turn: -90
  seal: lexicon
- glyph: 叔
  seal:
    after: 说文小篆 叔
    lines:
      - M30 8 L30 88
      - M30 22 L46 22
      - M12 40 L48 40
      - M18 52 Q18 72 12 86
      - M42 52 Q42 72 46 84
      - M56 26 L72 26 Q80 26 80 34 L80 48 Q80 56 72 56 L56 56
      - M56 41 Q70 35 80 42 C86 47 86 55 87 62 Q90 78 88 94
- glyph: 妹
  mirrored: [oracle]
  oracle:
    after: 甲骨文 妹
    lines:
      - M28 8 L28 92
      - M15 14 L28 32
      - M41 14 L28 32
      - M10 34 L28 54
      - M46 34 L28 54
      - M28 62 L12 84
      - M28 62 L44 84
      - M71 8 Q71 24 68 40 C66 50 56 58 58 68 Q60 75 68 78
      - M68 78 L64 90 L82 80 L83 92
      - M70 26 Q61 28 56 34 Q51 41 52 52
      - M70 26 Q83 20 88 28 C92 34 86 42 80 46 Q69 55 52 52
  seal:
    after: 说文小篆 妹
    lines:
      - M28 8 Q24 26 29 42 C31 47 36 49 37 54 C38 62 31 68 31 76 Q31 85 37 93
      - M44 20 Q32 16 23 22 C18 25 15 30 15 35 Q15 46 25 54
      - M41 21 Q42 29 38 35 C33 42 24 41 19 48 Q9 63 12 84
      - M70 8 L70 92
      - M56 12 Q56 28 70 28 Q84 28 84 12
      - M56 34 Q56 50 70 50 Q84 50 84 34
      - M56 90 L56 77 Q56 60 70 60 Q84 60 84 77 L84 90
