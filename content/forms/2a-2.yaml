- glyph: 垂
  seal: lexicon
- glyph: 杏
  seal:
    after: 说文小篆 杏
    lines:
      - M50 6 L50 54
      - M30 10 Q30 26 47 26 L53 26 Q70 26 70 10
      - M24 70 L24 53 Q24 36 41 36 L59 36 Q76 36 76 53 L76 70
      - M36 60 L36 75 Q36 92 50 92 Q64 92 64 75 L64 60
      - M36 70 L64 70
- glyph: 化
  oracle: lexicon
  bronze: lexicon
- glyph: 世
  bronze: lexicon
  seal: lexicon
- glyph: 雀
  oracle:
    after: 甲骨文 雀
    lines:
      - M50 6 L50 16
      - M28 16 L25 30
      - M72 16 L75 30
      - M34 38 Q40 25 50 26 C55 26 60 31 60 36 C61 43 52 46 48 52 C42 59 36 64 32 72 Q27 80 26 90
      - M58 42 Q65 51 68 62 Q72 76 72 92
      - M44 56 Q56 62 68 60
      - M36 68 L50 84
      - M52 62 L58 88
- glyph: 休
  oracle:
    after: 甲骨文 休
    lines:
      - M26 10 Q24 18 24 26 C24 35 28 43 28 52 Q27 72 18 90
      - M24 26 L8 52
      - M64 8 L64 92
      - M44 20 L64 42
      - M84 20 L64 42
      - M64 58 L42 82
      - M64 58 L86 82
  seal:
    after: 说文小篆 休
    lines:
      - M12 14 L28 14 Q36 14 36 22 L36 92
      - M22 14 Q24 34 22 54 Q20 70 14 86
      - M68 8 L68 92
      - M50 14 L50 21 Q50 38 67 38 L69 38 Q86 38 86 21 L86 14
      - M50 88 L50 67 Q50 50 67 50 L69 50 Q86 50 86 67 L86 88
- glyph: 季
  oracle:
    after: 甲骨文 季
    lines:
      - M62 14 Q58 4 52 6 C46 8 49 16 48 22 Q46 36 48 50
      - M30 18 L48 32
      - M66 18 L48 32
      - M48 34 L28 48
      - M48 34 L68 48
      - M48 54 L45 54 Q37 54 37 62 Q37 70 45 70 L51 70 Q59 70 59 62 Q59 54 51 54 L48 54 Z
      - M48 70 Q52 86 42 95
      - M26 82 L72 78
- glyph: 麦
  oracle:
    after: 甲骨文 麥
    lines:
      - M54 8 Q50 15 49 22 Q46 38 48 54
      - M48 40 L30 22 L16 38
      - M48 40 L66 22 L80 38
      - M48 54 Q42 61 40 70 Q37 81 40 92
      - M34 48 Q39 58 48 60 Q59 62 68 52
      - M44 64 L68 78
- glyph: 农
  bronze: lexicon 農
- glyph: 归
  oracle:
    after: 甲骨文 歸
    lines:
      - M30 12 Q12 28 12 48 Q12 68 28 84
      - M30 12 Q36 17 36 24 C36 34 24 38 24 48 C24 57 36 61 36 70 Q36 78 28 84
      - M68 16 L68 92
      - M48 10 L68 22
      - M48 24 L68 36
      - M48 38 L68 50
      - M56 60 L80 60
      - M68 68 L50 88
      - M68 68 L86 88
- glyph: 戴
  seal: lexicon
- glyph: 辛
  bronze: lexicon
  seal: lexicon
- glyph: 制
  seal: lexicon
