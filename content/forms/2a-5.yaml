- glyph: 信
  seal:
    after: 说文小篆 信
    lines:
      - M12 12 L28 13 Q36 14 35 22 L33 42 Q32 50 32 58 L34 93
      - M21 13 Q22 34 19 54 Q17 70 12 86
      - M54 10 L82 10
      - M46 22 L90 22
      - M68 22 L68 70
      - M51 29 Q51 41 68 41 Q85 41 85 29
      - M51 53 L85 53
      - M52 62 L52 75 Q52 92 68 92 Q84 92 84 75 L84 62
      - M52 70 L84 70
- glyph: 寻
  partPictures: false
  oracle: lexicon 尋
  seal: lexicon 尋
- glyph: 死
  bronze: lexicon
- glyph: 且
  picture: ancestor-tablet
  oracle: lexicon
  bronze: lexicon
- glyph: 重
  picture: heavy-sack
  bronze: lexicon
  seal: lexicon
- glyph: 复
  seal: lexicon
- glyph: 以
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 渔
  oracle:
    after: 甲骨文 漁
    lines:
      - M26 10 Q19 21 18 34 C17 44 24 52 24 62 Q24 77 16 90
      - M8 22 L6 36
      - M8 60 L6 74
      - M34 26 L33 36
      - M66 8 Q55 16 52 28 C48 40 50 50 53 62 C54 67 58 69 58 74 Q58 84 50 92
      - M66 8 Q77 16 80 28 C84 40 82 50 79 62 C78 67 74 69 74 74 Q74 84 82 92
      - M50 92 L66 80
      - M82 92 L66 80
      - M54 24 L78 44
      - M78 24 L54 44
      - M53 56 L79 56
      - M52 36 L41 58
      - M80 36 L91 58
