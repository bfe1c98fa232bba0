- glyph: 姑
  seal:
    after: 说文小篆 姑
    lines:
      - M28 8 Q24 26 29 42 C31 47 36 49 37 54 C38 62 31 68 31 76 Q31 85 37 93
      - M44 20 Q32 16 23 22 C18 25 15 30 15 35 Q15 46 25 54
      - M41 21 Q42 29 38 35 C33 42 24 41 19 48 Q9 63 12 84
      - M70 10 L70 62
      - M53 32 L87 32
      - M56 52 L56 71 Q56 88 70 88 Q84 88 84 71 L84 52
      - M56 62 L84 62
- glyph: 燕
  picture: swallow
  oracle:
    after: 甲骨文 燕
    lines:
      - M50 14 C46 14 43 18 43 22 C43 26 46 30 50 30 C54 30 57 26 57 22 C57 18 54 14 50 14 Z
      - M50 6 L50 14
      - M50 30 L50 40
      - M50 38 Q37 36 28 42 Q18 49 14 62
      - M50 38 Q63 36 72 42 Q82 49 86 62
      - M27 43 L28 62
      - M73 43 L72 62
      - M50 40 Q42 47 42 56 Q42 64 50 70
      - M50 40 Q58 47 58 56 Q58 64 50 70
      - M50 70 Q38 76 34 92
      - M50 70 Q62 76 66 92
  seal:
    after: 说文小篆 燕
    lines:
      - M26 18 L75 18
      - M42 10 L42 28 L58 28 L58 10
      - M50 28 L50 37
      - M43 37 L57 37 L57 53 L43 53 Z
      - M34 35 Q38 50 34 60 L26 68
      - M35 51 L24 58
      - M66 35 Q62 50 66 60 L74 68
      - M65 51 L76 58
      - M50 53 L50 72 Q46 84 36 92
      - M50 72 Q54 84 64 92
      - M42 62 Q41 74 31 80
      - M58 62 Q59 74 69 80
- glyph: 害
  bronze: lexicon
  seal: lexicon
- glyph: 干
  picture: forked-staff
  bronze: lexicon
  seal: lexicon
- glyph: 鹿
  picture: deer
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 象
  picture: elephant
  lying: [bronze]
  bronze: lexicon
  seal: lexicon
- glyph: 户
  picture: door
  oracle: lexicon 戶
  seal: lexicon 戶
- glyph: 交
  picture: crossed-legs
  bronze: lexicon
  seal: lexicon
- glyph: 父
  picture: hand-with-rod
  oracle:
    after: 甲骨文 父
    lines:
      - M34 12 L28 68
      - M34 38 Q44 48 54 44 Q65 40 66 24
      - M48 22 Q55 37 60 52 Q66 71 70 90
  bronze: lexicon
  seal: lexicon
