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
  oracle: lexicon
  bronze: lexicon
- glyph: 受
  bronze: lexicon
  seal: lexicon
- glyph: 取
  oracle: lexicon
  bronze: lexicon
