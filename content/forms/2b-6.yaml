- glyph: 鸣
  picture: bird-calling
  oracle:
    after: 甲骨文 鳴
    lines:
      - M8 32 L8 37 Q8 54 18 54 Q28 54 28 37 L28 32
      - M8 39 L28 39
      - M38 26 Q45 16 54 16 C59 16 65 19 66 24 C67 30 60 33 56 38 C52 44 44 48 44 56 C44 63 50 69 56 72 Q67 77 80 72
      - M64 32 Q69 40 74 48 Q81 60 86 72
      - M50 6 L52 16
      - M66 6 L62 18
      - M58 52 L72 62
      - M54 72 L44 84 L50 94
      - M66 74 L62 84 L70 92
  seal:
    after: 说文小篆 鳴
    lines:
      - M25 21 L25 41 Q25 47 32 47 Q39 47 39 41 L39 21
      - M25 30 L39 30
      - M47 11 L47 52 Q72 52 75 70
      - M47 15 L66 14 Q72 14 72 22 L72 28 Q72 34 64 34 L47 35
      - M47 24 L72 24
      - M47 44 L72 43
      - M50 53 Q41 58 41 68 L41 86
      - M43 62 Q68 62 75 88
      - M50 71 L50 88
      - M58 71 Q62 80 62 92
- glyph: 寺
  bronze: lexicon
  seal: lexicon
- glyph: 毕
  picture: long-handled-net
  bronze: lexicon 畢
- glyph: 永
  picture: branching-river
  bronze: lexicon
  seal: lexicon
- glyph: 必
  bronze: lexicon
- glyph: 须
  picture: long-beard
  oracle: lexicon 須
  bronze: lexicon 須
- glyph: 固
  seal:
    after: 说文小篆 固
    lines:
      - M50 10 L28 10 Q20 10 20 18 L20 82 Q20 90 28 90 L72 90 Q80 90 80 82 L80 18 Q80 10 72 10 L50 10 Z
      - M31 34 L69 34
      - M50 20 L50 58
      - M35 50 L35 61 Q35 78 50 78 Q65 78 65 61 L65 50
      - M35 58 L65 58
- glyph: 使
  partPictures: false
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 律
  oracle:
    after: 甲骨文 律
    lines:
      - M30 12 L10 34
      - M8 64 L26 46 L26 90
      - M54 10 L54 90
      - M54 52 L40 74
      - M54 52 L68 74
      - M66 16 Q76 25 82 36 Q89 49 90 64
      - M86 16 Q87 30 78 36 Q69 43 56 38
  seal:
    after: 说文小篆 律
    lines:
      - M33 12 Q44 22 26 34
      - M37 30 Q40 38 27 50 L26 68
      - M34 44 Q38 52 33 66 Q31 80 36 92
      - M55 12 L55 92
      - M43 21 Q69 17 69 27 Q69 38 43 38
      - M43 29 Q68 28 74 42
      - M44 47 L68 47
      - M46 88 L46 66 Q46 57 55 57 Q68 57 68 66 L70 90
