- glyph: 首
  picture: head-with-hair
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 泉
  picture: spring-from-rock
  oracle: lexicon
  seal:
    after: 说文小篆 泉
    lines:
      - M50 6 L50 14
      - M50 14 Q37 13 31 21 C27 27 31 35 32 42 C33 49 37 53 37 60 Q36 77 25 92
      - M50 14 Q63 13 69 21 C73 27 69 35 68 42 C67 49 63 53 63 60 Q64 77 75 92
      - M40 34 L60 34
      - M50 34 L50 93
- glyph: 角
  picture: curved-horn
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 次
  seal:
    after: 说文小篆 次
    lines:
      - M12 24 L38 24
      - M12 42 L38 42
      - M82 8 Q68 20 48 22
      - M84 22 Q70 32 48 36
      - M78 38 Q64 48 50 50
      - M58 48 Q56 60 50 70 Q44 80 34 88
      - M60 48 Q70 47 74 54 C77 60 68 67 70 74 Q73 85 84 92
- glyph: 亮
  seal: lexicon
- glyph: 晶
  picture: three-stars
  oracle:
    after: 甲骨文 晶
    lines:
      - M50 10 C41 10 33 18 33 28 C33 38 41 46 50 46 C59 46 67 38 67 28 C67 18 59 10 50 10 Z
      - M26 52 C17 52 9 60 9 70 C9 80 17 88 26 88 C35 88 43 80 43 70 C43 60 35 52 26 52 Z
      - M74 52 C65 52 57 60 57 70 C57 80 65 88 74 88 C83 88 91 80 91 70 C91 60 83 52 74 52 Z
      - M49 28 L51 28
      - M25 70 L27 70
      - M75 70 L73 70
  seal:
    after: 说文小篆 晶
    lines:
      - M50 8 L43 8 Q35 8 35 16 L35 36 Q35 44 43 44 L57 44 Q65 44 65 36 L65 16 Q65 8 57 8 L50 8 Z
      - M35 26 L65 26
      - M30 54 L23 54 Q15 54 15 62 L15 84 Q15 92 23 92 L36 92 Q44 92 44 84 L44 62 Q44 54 36 54 L30 54 Z
      - M71 54 L77 54 Q85 54 85 62 L85 84 Q85 92 77 92 L64 92 Q56 92 56 84 L56 62 Q56 54 64 54 L71 54 Z
      - M15 73 L44 73
      - M85 73 L56 73
- glyph: 朵
  picture: blossom-on-tree
  seal: lexicon
- glyph: 要
  bronze: lexicon
  seal: lexicon
- glyph: 面
  picture: face-with-big-eyes
  oracle: lexicon
  seal: lexicon
- glyph: 息
  oracle: lexicon
  seal: lexicon
- glyph: 豆
  picture: stemmed-bowl
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 斗
  picture: grain-ladle
  bronze: lexicon
