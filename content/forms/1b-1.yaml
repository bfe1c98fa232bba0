- glyph: 吹
  oracle:
    after: 甲骨文 吹
    lines:
      - M10 34 L10 45 Q10 62 24 62 Q38 62 38 45 L38 34
      - M10 42 L38 42
      - M50 14 Q63 6 72 12 C77 15 79 23 76 28 Q69 38 52 32
      - M70 32 Q56 41 56 54 Q56 65 68 72
      - M68 72 L58 90 L82 78 L84 92
  seal:
    after: 说文小篆 吹
    lines:
      - M12 18 L12 29 Q12 46 24 46 Q36 46 36 29 L36 18
      - M12 27 L36 27
      - M80 8 Q66 20 48 22
      - M82 22 Q68 32 48 36
      - M76 38 Q62 48 50 50
      - M58 48 Q56 60 50 70 Q44 80 36 88
      - M60 48 Q69 48 72 54 C75 61 66 67 68 74 Q71 85 82 92
- glyph: 降
  oracle: lexicon
  seal:
    after: 说文小篆 降
    lines:
      - M26 90 L26 20 Q26 15 42 15
      - M26 28 Q38 30 38 16
      - M26 39 L42 38
      - M26 52 Q38 54 38 39
      - M26 62 L42 61
      - M26 75 Q38 77 38 62
      - M70 12 Q70 21 60 21 L48 21
      - M59 21 L59 33
      - M48 34 Q64 34 70 22
      - M64 31 Q72 34 72 46 L73 92
      - M49 47 Q64 48 66 41
      - M49 58 L66 57
      - M58 47 L60 91
- glyph: 入
  picture: arrowhead
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 入
    lines:
      - M50 10 L50 54
      - M50 54 Q32 68 20 90
      - M50 54 Q68 68 80 90
- glyph: 氏
  oracle: lexicon
  bronze: lexicon
- glyph: 李
  seal:
    after: 说文小篆 李
    lines:
      - M50 6 L50 40
      - M30 10 Q30 22 47 22 L53 22 Q70 22 70 10
      - M26 50 L26 48 Q26 31 43 31 L57 31 Q74 31 74 48 L74 50
      - M50 43 C44 43 39 47 39 52 C39 57 44 61 50 61 C56 61 61 57 61 52 C61 47 56 43 50 43 Z
      - M50 61 Q53 72 51 82 Q49 89 44 95
      - M30 64 Q30 77 47 77 L53 77 Q70 77 70 64
- glyph: 弓
  picture: strung-bow
  oracle:
    after: 甲骨文 弓
    lines:
      - M42 8 Q54 15 60 26 C64 34 65 43 64 52 Q63 73 52 92
      - M50 16 Q39 21 38 30 C37 38 48 42 48 50 C48 59 38 63 39 72 Q40 84 52 92
  bronze: lexicon
  seal: lexicon
- glyph: 古
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 吴
  bronze: lexicon 吳
- glyph: 言
  picture: words-from-mouth
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 孙
  oracle:
    after: 甲骨文 孫
    lines:
      - M39 12 L34 12 Q26 12 26 20 L26 28 Q26 36 34 36 L44 36 Q52 36 52 28 L52 20 Q52 12 44 12 L39 12 Z
      - M40 36 Q42 49 40 62 Q38 76 32 90
      - M16 54 L58 46
      - M68 42 C64 42 61 47 61 52 C61 58 64 62 68 62 C72 62 75 58 75 52 C75 47 72 42 68 42 Z
      - M72 62 C68 62 64 67 64 74 C64 81 68 86 72 86 C76 86 80 81 80 74 C80 67 76 62 72 62 Z
  seal:
    after: 说文小篆 孫
    lines:
      - M28 11 C21 11 16 17 16 24 C16 31 21 37 28 37 C35 37 40 31 40 24 C40 17 35 11 28 11 Z
      - M28 37 Q32 55 29 72 Q27 83 20 92
      - M12 44 Q12 60 28 60 Q44 60 44 44
      - M54 14 L84 8
      - M69 18 C64 18 59 23 59 28 C59 34 64 38 69 38 C75 38 79 34 79 28 C79 23 75 18 69 18 Z
      - M69 39 C63 39 58 44 58 50 C58 56 63 61 69 61 C75 61 80 56 80 50 C80 44 75 39 69 39 Z
      - M69 12 L69 18
      - M69 61 L69 94
      - M54 90 L54 89 Q54 72 69 72 Q84 72 84 89 L84 90
- glyph: 河
  seal:
    after: 说文小篆 河
    lines:
      - M30 8 Q23 18 22 30 C21 42 28 50 28 62 Q28 77 22 92
      - M14 12 Q14 30 7 40
      - M12 54 Q14 74 6 88
      - M43 14 Q36 26 38 40
      - M39 54 Q38 76 44 90
      - M50 16 L92 16
      - M84 16 Q90 31 86 46 C84 55 75 59 72 68 Q69 80 72 92
      - M52 28 L52 37 Q52 54 62 54 Q72 54 72 37 L72 28
      - M52 36 L72 36
- glyph: 保
  picture: carrying-a-baby
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 苗
  picture: shoots-in-field
  seal:
    after: 说文小篆 苗
    lines:
      - M32 8 L32 42
      - M68 8 L68 42
      - M19 12 Q19 28 32 28 Q45 28 45 12
      - M81 12 Q81 28 68 28 Q55 28 55 12
      - M50 48 L32 48 Q24 48 24 56 L24 84 Q24 92 32 92 L68 92 Q76 92 76 84 L76 56 Q76 48 68 48 L50 48 Z
      - M24 70 L76 70
      - M50 48 L50 92
- glyph: 事
  picture: hand-with-forked-tool
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 喜
  oracle:
    after: 甲骨文 喜
    lines:
      - M50 6 L50 32
      - M32 10 Q32 24 49 24 L51 24 Q68 24 68 10
      - M50 32 L42 32 Q34 32 34 40 L34 44 Q34 52 42 52 L58 52 Q66 52 66 44 L66 40 Q66 32 58 32 L50 32 Z
      - M42 52 L36 66
      - M58 52 L64 66
      - M30 66 L70 66
      - M34 74 L34 77 Q34 94 50 94 Q66 94 66 77 L66 74
      - M34 80 L66 80
  seal:
    after: 说文小篆 喜
    lines:
      - M50 6 L50 28
      - M30 9 Q30 19 47 19 L53 19 Q70 19 70 9
      - M50 30 L40 30 Q32 30 32 38 Q32 46 40 46 L60 46 Q68 46 68 38 Q68 30 60 30 L50 30 Z
      - M40 46 L43 60
      - M60 46 L57 60
      - M18 60 L82 60
      - M30 68 L30 77 Q30 94 47 94 L53 94 Q70 94 70 77 L70 68
      - M30 76 L70 76
- glyph: 时
  seal:
    after: 说文小篆 時
    lines:
      - M23 20 L18 20 Q10 20 10 28 L10 56 Q10 64 18 64 L28 64 Q36 64 36 56 L36 28 Q36 20 28 20 L23 20 Z
      - M10 42 L36 42
      - M66 6 L66 36
      - M50 10 Q50 24 66 24 Q82 24 82 10
      - M46 36 L88 36
      - M50 46 L70 46 Q78 46 78 54 L78 62 Q78 70 70 70 L50 70
      - M50 58 Q65 52 76 58 C81 61 83 66 85 72 Q88 82 86 94
      - M52 82 L70 82
- glyph: 令
  picture: kneeling-under-mouth
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 万
  picture: scorpion
  turn: 180
  oracle:
    after: 甲骨文 萬
    lines:
      - M50 26 C42 26 35 32 35 40 C35 48 42 54 50 54 C58 54 65 48 65 40 C65 32 58 26 50 26 Z
      - M40 30 L60 50
      - M60 30 L40 50
      - M42 27 Q30 22 28 8
      - M58 27 Q70 22 72 8
      - M35 22 L40 8
      - M65 22 L60 8
      - M50 54 Q52 60 50 66 C48 73 40 75 40 82 C40 87 44 92 49 93 Q58 94 64 84
  bronze: lexicon 萬
  seal: lexicon 萬
- glyph: 无
  bronze: lexicon 無
  seal: lexicon 無
- glyph: 计
  seal:
    after: 说文小篆 計
    lines:
      - M18 10 L42 10
      - M10 22 L50 22
      - M30 22 L30 60
      - M14 30 Q14 40 30 40 Q46 40 46 30
      - M14 52 L46 52
      - M14 62 L14 73 Q14 90 30 90 Q46 90 46 73 L46 62
      - M14 70 L46 70
      - M72 8 L72 94
      - M56 44 L90 44
- glyph: 图
  bronze: lexicon 圖
- glyph: 合
  picture: lid-over-pot
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
