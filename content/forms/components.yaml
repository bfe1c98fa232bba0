- glyph: 昌
  seal: lexicon
- glyph: 革
  bronze: lexicon
  seal: lexicon
- glyph: 朱
  bronze: lexicon
  seal: lexicon
- glyph: 祭
  oracle:
    after: 甲骨文 祭
    lines:
      - M38 18 Q24 20 18 30 C13 39 11 49 16 58 Q22 68 38 68
      - M38 18 L38 68
      - M50 10 L50 20
      - M52 30 L52 38
      - M46 78 L46 88
      - M62 18 Q76 19 80 28 C83 35 81 44 76 50 Q70 58 58 58
      - M60 38 Q73 45 80 58 Q88 72 86 90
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
- glyph: 则
  bronze: lexicon 則
- glyph: 甫
  oracle: lexicon
- glyph: 戈
  picture: dagger-axe
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 犬
  picture: dog
  turn: 90
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 糸
  picture: silk-skein
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 卩
  picture: person-kneeling
  oracle: lexicon
  seal:
    after: 说文小篆 卩
    lines:
      - M28 12 L64 12 Q72 12 72 20 L72 24 Q72 32 64 32 L28 34
      - M28 34 Q28 43 34 48 C43 55 55 47 64 54 C68 57 69 63 70 68 Q72 80 70 92
      - M46 12 L46 33
- glyph: 邑
  picture: town-and-dweller
  oracle: lexicon
  seal: lexicon
- glyph: 宀
  picture: roof-and-walls
  oracle: lexicon
  seal:
    after: 说文小篆 宀
    lines:
      - M50 8 L50 20
      - M50 20 L43 21 Q26 22 26 39 L26 43 Q26 60 24 77 L23 92
      - M50 20 L57 21 Q74 22 74 39 L74 43 Q74 60 76 77 L77 92
- glyph: 豕
  picture: pig
  turn: 90
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 矢
  picture: upright-arrow
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 隹
  picture: short-tailed-bird
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 尸
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 歹
  oracle: lexicon
- glyph: 欠
  picture: person-yawning
  oracle: lexicon
  seal:
    after: 说文小篆 欠
    lines:
      - M68 8 Q54 22 30 26
      - M70 24 Q56 36 30 42
      - M64 41 Q48 52 30 57
      - M45 52 Q43 63 38 72 Q33 81 24 88
      - M48 51 Q57 50 60 56 C63 62 54 69 56 76 Q59 87 72 92
- glyph: 廾
  picture: two-lifting-hands
  oracle: lexicon
- glyph: 示
  picture: offering-table
  oracle: lexicon
  seal: lexicon
- glyph: 殳
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 酉
  picture: amphora
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 皿
  picture: stemmed-bowl
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 缶
  picture: amphora
  oracle: lexicon
  seal: lexicon
- glyph: 聿
  picture: hand-with-brush
  bronze: lexicon
  seal: lexicon
- glyph: 幺
  bronze: lexicon
- glyph: 疒
  picture: person-in-bed
  turn: 90
  seal: lexicon
- glyph: 艸
  picture: two-grass-shoots
  seal:
    after: 说文小篆 艸
    lines:
      - M30 10 L30 92
      - M70 10 L70 92
      - M16 18 L16 31 Q16 48 30 48 Q44 48 44 31 L44 18
      - M84 18 L84 31 Q84 48 70 48 Q56 48 56 31 L56 18
- glyph: 阜
  picture: stepped-hillside
  turn: 90
  oracle:
    after: 甲骨文 阜
    lines:
      - M34 8 L34 92
      - M34 10 L68 24 L36 37 L68 51 L36 64 L68 78 L34 90
  seal: lexicon
- glyph: 鬼
  oracle: lexicon
  bronze: lexicon
  seal: lexicon
- glyph: 舛
  seal: lexicon
- glyph: 廴
  seal: lexicon
- glyph: 囟
  seal: lexicon
- glyph: 尚
  bronze: lexicon
- glyph: 艮
  seal: lexicon
- glyph: 夭
  oracle: lexicon
  seal: lexicon
- glyph: 夬
  seal: lexicon
- glyph: 臣
  picture: almond-eye
  turn: 90
  bronze: lexicon
- glyph: 予
  seal: lexicon
- glyph: 齿
  picture: teeth-in-mouth
  oracle: lexicon 齒
  seal: lexicon 齒
- glyph: 辵
  picture: footprint-on-road
  seal:
    after: 说文小篆 辵
    lines:
      - M66 8 Q54 20 30 24
      - M68 24 Q54 36 28 40
      - M68 40 Q60 46 50 48
      - M50 48 L50 88
      - M70 56 L70 62 Q70 70 62 70 L50 70
      - M30 58 L30 80 Q30 88 38 88 L76 90
- glyph: 攴
  picture: hand-with-rod
  seal:
    after: 说文小篆 攴
    lines:
      - M50 8 L50 36
      - M50 22 L72 22
      - M28 36 L56 36 Q64 36 64 44 L64 58 Q64 66 56 66 L28 66
      - M28 51 Q47 44 62 52 C68 55 70 62 72 68 Q76 79 74 92
- glyph: 彳
  picture: side-road
  seal:
    after: 说文小篆 彳
    lines:
      - M64 8 Q63 16 58 22 C53 28 45 27 40 32 Q34 38 32 48
      - M64 30 Q62 38 56 44 Q51 49 44 52
      - M58 42 Q63 48 62 54 C61 61 52 65 52 72 Q51 83 60 92
- glyph: 囗
  picture: walled-yard
  seal:
    after: 说文小篆 囗
    lines:
      - M50 12 L39 12 Q22 12 22 29 L22 71 Q22 88 39 88 L61 88 Q78 88 78 71 L78 29 Q78 12 61 12 L50 12 Z
- glyph: 仌
  picture: ice-ridges
  seal:
    after: 说文小篆 仌
    lines:
      - M50 8 L50 26
      - M50 26 Q42 40 26 48
      - M50 26 Q58 40 74 48
      - M50 52 L50 68
      - M50 68 Q42 82 24 92
      - M50 68 Q58 82 76 92
- glyph: 彡
  picture: three-streaks
  seal:
    after: 说文小篆 彡
    lines:
      - M72 10 Q56 28 30 36
      - M74 34 Q56 54 28 62
      - M74 58 Q56 80 26 90
- glyph: 冖
  picture: draped-cloth
  seal:
    after: 说文小篆 冖
    lines:
      - M50 14 L43 14 Q26 14 26 31 L26 47 Q26 64 23 81 L21 90
      - M50 14 L57 14 Q74 14 74 31 L74 47 Q74 64 77 81 L79 90
- glyph: 夂
  seal:
    after: 说文小篆 夂
    lines:
      - M70 10 Q66 19 64 28 C61 39 61 48 60 60 Q59 76 60 93
      - M22 26 L68 18
      - M38 24 Q27 37 34 46 Q43 57 62 46
- glyph: 虍
  seal:
    after: 说文小篆 虍
    lines:
      - M46 8 L46 34
      - M46 12 L76 12
      - M22 22 L23 26 Q24 34 32 34 L68 34 Q76 34 76 42 L76 92
      - M28 34 L29 44 Q30 52 38 52 L48 52 Q56 52 56 44 L56 34
      - M30 52 L26 92
- glyph: 占
  seal:
    after: 说文小篆 占
    lines:
      - M48 8 L48 58
      - M48 28 L72 28
      - M29 46 L29 73 Q29 90 46 90 L54 90 Q71 90 71 73 L71 46
      - M29 58 L71 58
