- glyph: 垂
  seal:
    after: 说文小篆 垂
    lines:
      - M64 8 L57 12 Q50 16 50 24 L50 88
      - M24 38 L33 25 L44 38
      - M76 38 L67 25 L56 38
      - M24 58 L33 45 L44 58
      - M76 58 L67 45 L56 58
      - M30 72 L70 72
      - M22 88 L78 88
- glyph: 松
  seal:
    after: 说文小篆 松
    lines:
      - M28 8 L28 92
      - M14 14 L14 21 Q14 38 28 38 Q42 38 42 21 L42 14
      - M14 88 L14 67 Q14 50 28 50 Q42 50 42 67 L42 88
      - M64 10 Q65 21 62 32 Q59 43 53 52
      - M78 10 Q77 21 80 32 Q83 43 89 52
      - M72 44 Q72 53 68 60 C66 65 58 67 59 72 C60 77 65 82 70 82 C75 82 80 78 82 73 Q84 67 78 62
- glyph: 柏
  seal:
    after: 说文小篆 柏
    lines:
      - M30 8 L30 92
      - M15 14 L15 21 Q15 38 30 38 Q45 38 45 21 L45 14
      - M15 88 L15 67 Q15 50 30 50 Q45 50 45 67 L45 88
      - M72 12 L72 32
      - M72 32 L65 32 Q57 32 57 40 L57 68 Q57 76 65 76 L79 76 Q87 76 87 68 L87 40 Q87 32 79 32 L72 32 Z
      - M57 54 L87 54
- glyph: 守
  seal:
    after: 说文小篆 守
    lines:
      - M50 6 L50 16
      - M22 92 L22 33 Q22 16 39 16 L61 16 Q78 16 78 33 L78 92
      - M34 30 L52 30 Q60 30 60 38 L60 48 Q60 56 52 56 L34 56
      - M34 43 Q48 36 58 43 C63 47 64 54 65 60 Q68 75 66 90
      - M35 70 L54 70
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
  picture: upright-and-upside-down
  oracle: lexicon
  bronze: lexicon
- glyph: 世
  bronze: lexicon
  seal: lexicon
- glyph: 孔
  seal:
    after: 说文小篆 孔
    lines:
      - M32 12 C26 12 21 17 21 24 C21 31 26 36 32 36 C38 36 43 31 43 24 C43 17 38 12 32 12 Z
      - M32 36 Q36 51 35 66 Q34 80 27 92
      - M16 42 Q16 58 33 58 Q50 58 50 42
      - M58 12 Q68 10 72 16 C78 26 64 35 64 46 C64 57 66 66 70 76 Q74 85 82 92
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
  seal:
    after: 说文小篆 雀
    lines:
      - M50 5 L50 22
      - M36 8 Q34 20 24 26
      - M64 8 Q66 20 76 26
      - M48 26 Q44 33 38 38 Q31 44 22 48
      - M35 40 L35 93
      - M48 30 L52 30 Q60 30 60 38 L57 86
      - M35 44 L76 44
      - M35 58 L73 58
      - M35 72 L73 72
      - M35 86 L78 86
- glyph: 休
  picture: resting-by-tree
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
  picture: wheat-plant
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
- glyph: 谷
  picture: valley-stream
  bronze: lexicon
- glyph: 辛
  bronze: lexicon
  seal: lexicon
- glyph: 制
  seal: lexicon
- glyph: 丑
  oracle: lexicon
  seal:
    after: 说文小篆 丑
    lines:
      - M24 16 L62 16 Q70 16 70 24 L70 50 Q70 58 62 58 L22 56
      - M46 16 L46 56
      - M22 36 Q47 25 66 37 C73 41 74 48 76 56 Q80 74 76 93
