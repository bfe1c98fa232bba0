- glyph: 梦
  oracle: lexicon 夢
  seal: lexicon 夢
- glyph: 般
  oracle:
    after: 甲骨文 般
    lines:
      - M14 14 Q20 46 10 80
      - M38 10 Q32 44 38 78
      - M16 32 L35 30
      - M16 56 L35 54
      - M84 20 L68 8 L56 42
      - M58 38 Q61 54 72 54 Q82 54 86 40
      - M68 34 Q74 48 78 62 Q82 77 84 92
- glyph: 异
  bronze: lexicon 異
- glyph: 求
  seal: lexicon
- glyph: 克
  seal: lexicon
