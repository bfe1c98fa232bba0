- glyph: 船
  seal:
    after: 说文小篆 船
    lines:
      - M40 8 Q26 7 20 16 C11 29 22 44 20 60 Q18 75 12 90
      - M40 18 Q43 39 42 60 Q41 76 36 92
      - M20 34 L40 34
      - M20 52 L41 52
      - M18 70 L40 70
      - M63 12 Q64 32 54 42
      - M77 12 Q76 32 86 42
      - M56 50 L56 65 Q56 82 71 82 Q86 82 86 65 L86 50
      - M56 60 L86 60
- glyph: 儿
  oracle: lexicon 兒
  bronze: lexicon 兒
  seal: lexicon 兒
- glyph: 两
  seal:
    after: 说文小篆 兩
    lines:
      - M22 12 L78 12
      - M20 92 L20 45 Q20 28 37 28 L63 28 Q80 28 80 45 L80 92
      - M50 12 L50 90
      - M35 40 L35 54
      - M65 40 L65 54
      - M28 74 L35 54 L43 74
      - M72 74 L65 54 L57 74
- glyph: 在
  bronze: lexicon
  seal: lexicon
- glyph: 看
  seal:
    after: 说文小篆 看
    lines:
      - M66 8 Q54 5 46 12 C36 21 38 35 34 48 Q28 68 22 88
      - M26 16 Q31 22 38 24 Q55 28 72 20
      - M22 34 Q28 39 36 40 Q56 43 76 34
      - M59 48 L54 48 Q46 48 46 56 L46 84 Q46 92 54 92 L64 92 Q72 92 72 84 L72 56 Q72 48 64 48 L59 48 Z
      - M46 62 L72 62
      - M46 77 L72 77
- glyph: 见
  oracle: lexicon 見
  bronze: lexicon 見
  seal: lexicon 見
- glyph: 闪
  seal:
    after: 说文小篆 閃
    lines:
      - M18 8 L18 92
      - M82 8 L82 92
      - M18 8 L35 8 Q43 8 43 16 L43 28 Q43 36 35 36 L18 36
      - M82 8 L65 8 Q57 8 57 16 L57 28 Q57 36 65 36 L82 36
      - M18 22 L43 22
      - M82 22 L57 22
      - M36 50 L50 50 Q58 50 58 58 L58 66 Q58 74 61 82 L64 92
      - M45 50 Q46 74 36 90
- glyph: 前
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 黑
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 左
  oracle:
    after: 甲骨文 左
    lines:
      - M66 12 Q53 21 46 34 Q32 59 32 90
      - M34 16 Q33 32 42 44 Q53 58 72 62
  bronze: lexicon
  seal: lexicon
- glyph: 右
  bronze: lexicon
  seal: lexicon
- glyph: 它
  oracle: lexicon
  bronze: lexicon
- glyph: 好
  oracle:
    after: 甲骨文 好
    lines:
      - M27 20 L23 20 Q15 20 15 28 L15 36 Q15 44 23 44 L31 44 Q39 44 39 36 L39 28 Q39 20 31 20 L27 20 Z
      - M28 44 Q30 55 28 66 Q26 76 22 86
      - M10 60 L42 54
      - M69 8 Q69 24 66 40 C64 50 54 58 56 68 Q58 75 66 78
      - M66 78 L62 90 L80 80 L81 92
      - M68 26 Q58 27 53 34 Q47 41 49 52
      - M68 26 Q81 20 86 28 C90 34 84 42 78 46 Q66 55 49 52
  seal:
    after: 说文小篆 好
    lines:
      - M16 12 Q12 24 16 34 C18 39 22 41 26 44 Q32 48 40 48
      - M16 24 Q30 15 40 22 C44 25 44 29 44 34 C44 44 36 52 36 62 Q36 78 44 92
      - M30 24 Q22 38 18 54 Q14 70 14 86
      - M70 11 C63 11 58 17 58 24 C58 31 63 37 70 37 C77 37 82 31 82 24 C82 17 77 11 70 11 Z
      - M70 37 Q74 55 71 72 Q69 83 62 92
      - M55 44 Q55 60 71 60 Q86 60 86 44
- glyph: 朋
  oracle:
    after: 甲骨文 朋
    lines:
      - M22 12 L78 12
      - M38 12 Q41 36 38 60 Q36 75 29 90
      - M62 12 Q59 36 62 60 Q64 75 71 90
      - M24 30 L45 30
      - M76 30 L55 30
      - M24 46 L45 46
      - M76 46 L55 46
      - M23 62 L44 62
      - M77 62 L56 62
  bronze: lexicon
- glyph: 友
  oracle:
    after: 甲骨文 友
    lines:
      - M22 12 Q33 25 38 40 Q46 64 43 90
      - M44 16 Q44 30 37 40 Q28 53 12 58
      - M62 12 Q73 25 78 40 Q86 64 83 90
      - M84 16 Q84 30 77 40 Q69 52 54 58
  bronze: lexicon
  seal: lexicon
- glyph: 有
  bronze: lexicon
  seal: lexicon
- glyph: 和
  seal:
    after: 说文小篆 和
    lines:
      - M12 22 L12 35 Q12 52 25 52 Q38 52 38 35 L38 22
      - M12 32 L38 32
      - M50 12 L58 10 Q66 8 66 16 L66 94
      - M48 22 L48 25 Q48 42 65 42 L67 42 Q84 42 84 25 L84 22
      - M48 90 L48 71 Q48 54 65 54 L67 54 Q84 54 84 71 L84 90
- glyph: 也
  bronze: lexicon
  seal: lexicon
- glyph: 到
  seal:
    after: 说文小篆 到
    lines:
      - M12 12 L52 12
      - M32 14 Q22 19 22 28 Q22 37 32 44
      - M32 14 Q42 19 42 28 Q42 37 32 44
      - M32 44 L32 84
      - M14 36 L14 41 Q14 58 31 58 L33 58 Q50 58 50 41 L50 36
      - M18 70 L46 70
      - M12 84 L52 84
      - M86 10 Q74 8 68 16 C66 19 66 23 68 26 Q72 32 82 30
      - M82 30 Q85 43 84 56 Q83 74 78 92
      - M72 32 Q72 62 60 84
- glyph: 又
  oracle: lexicon
  bronze: lexicon
  seal:
    after: 说文小篆 又
    lines:
      - M26 12 Q46 3 60 12 C65 15 68 22 68 28 C68 36 65 44 58 48 Q44 57 24 50
      - M24 31 Q43 24 58 31 C65 34 69 41 72 48 Q80 68 76 92
- glyph: 才
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 能
  seal: lexicon
- glyph: 叔
  seal:
    after: 说文小篆 叔
    lines:
      - M30 8 L30 88
      - M30 22 L46 22
      - M12 40 L48 40
      - M18 52 Q18 72 12 86
      - M42 52 Q42 72 46 84
      - M56 26 L72 26 Q80 26 80 34 L80 48 Q80 56 72 56 L56 56
      - M56 41 Q70 35 80 42 C86 47 86 55 87 62 Q90 78 88 94
- glyph: 妹
  oracle:
    after: 甲骨文 妹
    lines:
      - M28 8 L28 92
      - M15 14 L28 32
      - M41 14 L28 32
      - M10 34 L28 54
      - M46 34 L28 54
      - M28 62 L12 84
      - M28 62 L44 84
      - M71 8 Q71 24 68 40 C66 50 56 58 58 68 Q60 75 68 78
      - M68 78 L64 90 L82 80 L83 92
      - M70 26 Q61 28 56 34 Q51 41 52 52
      - M70 26 Q83 20 88 28 C92 34 86 42 80 46 Q69 55 52 52
  seal:
    after: 说文小篆 妹
    lines:
      - M16 12 Q12 24 16 34 C18 39 22 41 26 44 Q32 48 40 48
      - M16 24 Q30 15 40 22 C44 25 44 29 44 34 C44 44 36 52 36 62 Q36 78 44 92
      - M30 24 Q22 38 18 54 Q14 70 14 86
      - M70 8 L70 92
      - M56 12 Q56 28 70 28 Q84 28 84 12
      - M56 34 Q56 50 70 50 Q84 50 84 34
      - M56 90 L56 77 Q56 60 70 60 Q84 60 84 77 L84 90
