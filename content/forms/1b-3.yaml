- glyph: 得
  bronze: lexicon
  seal: lexicon
- glyph: 直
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
  oracle: lexicon
  bronze: lexicon
- glyph: 乐
  bronze: lexicon 樂
  seal: lexicon 樂
- glyph: 羽
  seal: lexicon
- glyph: 母
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 母
    lines:
      - M30 10 Q22 24 26 36 C29 44 36 49 44 52 Q55 57 68 54
      - M28 24 Q46 13 62 20 C68 23 71 28 72 34 C73 47 57 53 58 66 Q59 81 72 92
      - M48 22 Q38 38 32 56 Q27 71 26 88
      - M35 33 L36 37
      - M56 35 L56 40
- glyph: 页
  oracle: lexicon 頁
  bronze: lexicon 頁
  seal: lexicon 頁
- glyph: 止
  oracle: lexicon
  seal: lexicon
- glyph: 斤
  oracle: lexicon
  bronze: lexicon
- glyph: 寸
  seal: lexicon
- glyph: 丁
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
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
