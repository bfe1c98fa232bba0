- glyph: 绝
  bronze: lexicon 絕
  seal: lexicon 絕
- glyph: 舟
  picture: plank-boat
  lying: [oracle]
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 至
  picture: arrow-landing
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 切
  seal:
    after: 说文小篆 切
    lines:
      - M10 34 L46 32
      - M27 12 L27 42 Q27 50 35 50 L36 50 Q44 50 44 58
      - M86 10 Q71 6 62 14 C59 17 56 22 58 26 Q64 35 80 28
      - M80 28 Q83 40 82 52 Q81 72 74 92
      - M67 28 Q68 45 62 60 Q57 74 46 86
- glyph: 失
  seal:
    after: 说文小篆 失
    lines:
      - M60 7 Q53 10 50 16 C44 28 52 40 48 52 C46 59 39 63 36 70 Q32 80 32 92
      - M33 16 Q33 30 50 30 Q67 30 67 16
      - M32 38 Q39 44 48 45 Q57 46 66 40
      - M48 52 Q58 50 62 56 C66 62 56 69 58 76 Q61 86 72 92
- glyph: 闭
  seal: lexicon 閉
- glyph: 旁
  oracle:
    after: 甲骨文 旁
    lines:
      - M24 16 L76 16
      - M24 8 L24 24
      - M76 8 L76 24
      - M24 42 L76 42
      - M24 34 L24 50
      - M76 34 L76 50
      - M56 16 Q61 35 58 54 C57 62 55 69 50 76 Q43 86 32 92
      - M54 46 L28 68
  seal:
    after: 说文小篆 旁
    lines:
      - M31 11 L67 9
      - M26 21 L73 21
      - M50 21 Q62 20 62 27 Q61 33 48 33 Q30 33 29 48 L27 92
      - M73 30 Q70 60 73 92
      - M41 45 Q40 55 50 54 L65 53
      - M52 36 L52 56 Q50 72 37 82
      - M51 62 Q62 64 59 76 L54 92
- glyph: 宁
  oracle:
    after: 甲骨文 寧
    lines:
      - M50 8 L18 28 L18 80
      - M50 8 L82 28 L82 80
      - M38 28 Q42 34 43 40 Q44 47 40 54
      - M62 28 Q58 34 57 40 Q56 47 60 54
      - M43 40 L57 40
      - M34 54 L66 54
      - M34 66 L66 66
      - M52 66 Q52 82 46 94
  seal:
    after: 说文小篆 寧
    lines:
      - M51 11 L51 18
      - M28 52 Q33 46 32 26 Q32 18 42 18 L62 18 Q71 18 71 26 Q70 44 73 51
      - M46 26 Q38 32 39 38 L44 40
      - M56 26 Q64 32 63 38 L58 40
      - M46 28 Q44 46 51 46 Q58 46 56 28
      - M39 48 Q40 55 51 55 Q62 55 63 48
      - M47 55 L47 64
      - M55 55 L55 64
      - M27 64 L73 64
      - M34 72 L66 72
      - M49 72 Q58 82 53 93
