- glyph: 鼠
  picture: rat
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 折
  picture: axe-cutting-tree
  oracle:
    after: 甲骨文 折
    lines:
      - M28 8 L28 44
      - M28 56 L28 92
      - M12 22 L28 38
      - M44 22 L28 38
      - M12 64 L28 80
      - M44 64 L28 80
      - M52 32 Q68 6 82 16 C89 21 77 30 78 38 C79 47 87 53 86 62 Q83 79 66 90
      - M60 18 L52 32 L66 38
- glyph: 乘
  picture: person-up-a-tree
  oracle: lexicon
  bronze: lexicon
- glyph: 受
  picture: passing-a-dish
  bronze: lexicon
  seal: lexicon
- glyph: 取
  picture: hand-at-ear
  mirrored: [oracle]
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 取
    lines:
      - M73 13 L34 13 Q26 13 26 22 L26 49 Q26 57 45 57
      - M26 27 L40 27 Q45 27 45 34 L44 91
      - M26 42 L45 42
      - M52 27 L66 27 Q73 27 73 36 L73 48 Q73 57 52 57
      - M52 42 Q66 40 66 52 Q67 76 76 92
- glyph: 量
  seal:
    after: 说文小篆 量
    lines:
      - M50 6 L43 6 Q35 6 35 14 L35 20 Q35 28 43 28 L57 28 Q65 28 65 20 L65 14 Q65 6 57 6 L50 6 Z
      - M35 17 L65 17
      - M26 26 Q26 37 43 37 L57 37 Q74 37 74 26
      - M50 44 L40 44 Q32 44 32 52 L32 56 Q32 64 40 64 L60 64 Q68 64 68 56 L68 52 Q68 44 60 44 L50 44 Z
      - M32 54 L68 54
      - M50 37 L50 92
      - M24 90 L24 89 Q24 72 41 72 L59 72 Q76 72 76 89 L76 90
      - M38 82 L62 82
      - M32 92 L68 92
