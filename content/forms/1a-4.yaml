- glyph: 白
  oracle: lexicon
  seal:
    after: 说文小篆 白
    lines:
      - M50 10 L50 28
      - M50 28 L40 28 Q23 28 23 45 L23 73 Q23 90 40 90 L60 90 Q77 90 77 73 L77 45 Q77 28 60 28 L50 28 Z
      - M23 58 L77 58
- glyph: 西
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
  bronze: lexicon
  seal:
    after: 说文小篆 瓜
    lines:
      - M76 12 Q53 4 36 14 C32 16 31 20 30 24 C26 38 30 50 28 64 Q26 78 20 92
      - M64 14 Q70 23 72 34 C74 45 70 55 72 66 Q74 79 80 92
      - M50 14 Q47 23 48 32 Q49 40 52 48
      - M52 48 Q42 51 40 58 C38 63 40 69 44 72 C49 75 56 74 60 70 Q65 65 60 56
- glyph: 果
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 小
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 小
    lines:
      - M50 8 L50 92
      - M30 16 Q32 36 30 56 Q29 71 25 86
      - M70 16 Q68 36 70 56 Q71 71 75 86
- glyph: 柳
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
- glyph: 开
  seal: lexicon 開
- glyph: 夜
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
  seal: lexicon
- glyph: 美
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 云
  oracle: lexicon
- glyph: 草
  seal:
    after: 说文小篆 草
    lines:
      - M34 6 L34 32
      - M66 6 L66 32
      - M23 9 Q23 22 34 22 Q45 22 45 9
      - M77 9 Q77 22 66 22 Q55 22 55 9
      - M50 36 L42 36 Q34 36 34 44 L34 52 Q34 60 42 60 L58 60 Q66 60 66 52 L66 44 Q66 36 58 36 L50 36 Z
      - M34 48 L66 48
      - M28 82 Q28 68 45 68 L55 68 Q72 68 72 82
      - M50 60 L50 95
- glyph: 冰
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
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 行
  oracle:
    after: 甲骨文 行
    lines:
      - M39 10 L39 30 L14 48
      - M61 10 L61 30 L86 48
      - M14 68 L39 50 L39 90
      - M86 68 L61 50 L61 90
  bronze: lexicon
  seal: lexicon
- glyph: 车
  oracle: lexicon 車
  bronze: lexicon 車
  seal: lexicon 車
- glyph: 今
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 明
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 去
  oracle: lexicon
  seal: lexicon
- glyph: 年
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
