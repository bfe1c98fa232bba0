- glyph: 爸
  pinyin: bà
  meaning: 和妈妈一起养育你、疼爱你的人
  words: [爸爸 bà ba @man, 爸妈 bà mā]
  topic: family
  picture: man
  alike: 爷父色芭
  write: true
  parts: [父 meaning 1-4, 巴 sound 5-8]
  made: phonetic
  origin: 爸爸就是父亲，所以上面是“父”。下面的“巴”告诉我们它的读音。
- glyph: 妈
  pinyin: mā
  meaning: 生下你、天天疼爱你的人
  words: [妈妈 mā ma @woman, 姑妈 gū mā]
  topic: family
  picture: woman
  alike: 吗奶好
  write: true
  parts: [女 meaning 1-3, 马 sound 4-6]
  made: phonetic
  traditional: 媽
  origin: 妈妈是女的，所以左边是“女”。右边的“马”告诉我们它的读音。
- glyph: 大
  pinyin: dà
  meaning: 占的地方多，和“小”相反
  words: [大人 dà ren, 大山 dà shān @mountain]
  topic: describing
  alike: 太天人木
  write: true
  made: pictograph
  origin: 一个人张开双臂，叉开两腿，古人用大人的样子表示大。
- glyph: 马
  pinyin: mǎ
  meaning: 脖子上有长毛、跑得很快的动物
  words: [小马 xiǎo mǎ @horse, 马车 mǎ chē]
  topic: farm
  picture: horse
  alike: 鸟乌与
  write: true
  made: pictograph
  traditional: 馬
  origin: 古人画了一匹马，有长长的脸、飘起来的鬃毛，还有腿和尾巴。
- glyph: 路
  pinyin: lù
  meaning: 给人和车走的地方
  words: [马路 mǎ lù @motorway, 路口 lù kǒu]
  topic: travel
  picture: motorway
  alike: 跑跳露跟
  write: true
  parts: [足 meaning 1-7, 各 sound 8-13]
  made: phonetic
  origin: 路是用脚走出来的，所以左边是足字旁。“各”古时候和它读音相近。
- glyph: 土
  pinyin: tǔ
  meaning: 地上的泥，花草长在里面
  words: [土地 tǔ dì @soil, 泥土 ní tǔ @soil]
  topic: nature
  picture: soil
  alike: 士上工王
  write: true
  made: pictograph
  origin: 下面一横是地面，上面是一个鼓起来的土块。
- glyph: 本
  pinyin: běn
  meaning: 订在一起的纸，也用来数书
  words: [本子 běn zi @notebook, 书本 shū běn @books]
  topic: school
  picture: notebook
  alike: 木禾体术
  write: true
  made: sign
  origin: 在“木”的下面做个记号，指出树根在这里。它最早的意思就是树根。
- glyph: 学
  pinyin: xué
  meaning: 跟着别人做，把不会的变成会
  words: [上学 shàng xué, 学生 xué shēng @student]
  topic: school
  alike: 字觉子常
  write: true
  parts: ['? mark 1-5', 子 meaning 6-8]
  made: compound
  traditional: 學
  origin: 它的上面原来是两只手在摆小棍，下面是屋里的孩子，正在学本领。
- glyph: 校
  pinyin: xiào
  meaning: 老师教、小朋友学的地方
  words: [学校 xué xiào @school, 校门 xiào mén]
  topic: school
  picture: school
  alike: 咬桥样较
  write: true
  parts: [木 mark 1-4, 交 sound 5-10]
  made: borrowed
  origin: 它本来指一种木头做的架子，所以有“木”，后来被借去表示学校。
- glyph: 班
  pinyin: bān
  meaning: 在一个教室里上课的一群同学
  words: [班级 bān jí, 上班 shàng bān]
  topic: school
  alike: 玩现斑
  write: true
  parts: [王=玉 meaning 1-4, 刂 meaning 5-6, 王=玉 meaning 7-10]
  made: compound
  origin: 两边是两块玉，中间一把刀把它们分开。把人分成一组一组，也叫班。
- glyph: 级
  pinyin: jí
  meaning: 像台阶一样，一层比一层高
  words: [年级 nián jí, 班级 bān jí]
  topic: school
  alike: 极红纸吸
  parts: [纟 meaning 1-3, 及 sound 4-6]
  made: phonetic
  traditional: 級
  origin: 古人把丝按好坏分出等级，所以用绞丝旁。“及”读起来和它一模一样。
- glyph: 姓
  pinyin: xìng
  meaning: 名字最前面、跟家人一样的字
  words: [姓名 xìng míng, 姓王 xìng wáng]
  topic: family
  alike: 生妹胜性
  write: true
  parts: [女 meaning 1-3, 生 both 4-8]
  made: phonetic
  origin: 左边是“女”，右边是“生”。传说很久以前，孩子都跟着妈妈姓。
- glyph: 名
  pinyin: míng
  meaning: 用来叫一个人或一样东西的字
  words: [名字 míng zi, 姓名 xìng míng]
  topic: speech
  alike: 多各右台
  write: true
  parts: [夕 meaning 1-3, 口 meaning 4-6]
  made: compound
  origin: “夕”是夜晚。天黑看不清是谁，就要开口报出自己的名字。
- glyph: 王
  pinyin: wáng
  meaning: 一国里最大的首领，也是一个姓
  words: [国王 guó wáng @person-with-crown, 王子 wáng zǐ @prince]
  topic: people
  picture: person-with-crown
  alike: 玉主土三
  write: true
  made: pictograph
  origin: 它最早画的是一把大斧头。古时候，大斧头代表着王的权力。
