- glyph: 哥
  pinyin: gē
  meaning: 家里比你大的男孩子
  words: [哥哥 gē ge, 大哥 dà gē]
  topic: family
  alike: 可歌奇
  write: true
  parts: [可 mark 1-5, 可 mark 6-10]
  made: borrowed
  origin: 两个“可”叠在一起，本来表示唱歌，后来被借去称呼哥哥。
- glyph: 弟
  pinyin: dì
  meaning: 家里比你小的男孩子
  words: [弟弟 dì di @boy, 兄弟 xiōng dì]
  topic: family
  alike: 第弓单
  write: true
  made: pictograph
  origin: 它像绳子一圈一圈绕在木杆上，有先有后。后出生的男孩就是弟弟。
- glyph: 画
  pinyin: huà
  meaning: 用笔描出东西的样子
  words: [画画 huà huà @artist, 图画 tú huà @framed-picture]
  topic: play
  picture: framed-picture
  alike: 田面由
  write: true
  made: compound
  traditional: 畫
  origin: 古字上面是手拿着笔，下面是画出的线条。今天只留下了下面一部分。
- glyph: 花
  pinyin: huā
  meaning: 草木上开的，又香又好看
  words: [花朵 huā duǒ @tulip, 开花 kāi huā]
  topic: plants
  picture: tulip
  alike: 草化茶苗
  write: true
  parts: [艹 meaning 1-3, 化 sound 4-7]
  made: phonetic
  origin: 花开在草木上，所以上面是草字头。下面的“化”告诉我们它的读音。
- glyph: 打
  pinyin: dǎ
  meaning: 用手敲、拍
  words: [打球 dǎ qiú @person-bouncing-ball, 打开 dǎ kāi]
  topic: actions
  alike: 灯找扛丁
  write: true
  parts: [扌 meaning 1-3, 丁 sound 4-5]
  made: phonetic
  origin: 敲敲打打要用手，所以用提手旁。“丁”古时候和它读音相近。
- glyph: 棋
  pinyin: qí
  meaning: 在格子上你一步我一步的游戏
  words: [下棋 xià qí @go-board, 棋子 qí zǐ @chess-pawn]
  topic: play
  picture: go-board
  alike: 期旗样
  parts: [木 meaning 1-4, 其 sound 5-12]
  made: phonetic
  origin: 古时候的棋多是木头做的，所以左边是“木”。“其”和它读音一样。
- glyph: 积
  pinyin: jī
  meaning: 一点一点地堆起来
  words: [积木 jī mù @toy-blocks, 积水 jī shuǐ]
  topic: actions
  alike: 识织和秋
  write: true
  parts: [禾 meaning 1-5, 只 mark 6-10]
  made: phonetic
  traditional: 積
  origin: 收下的谷子越堆越多，所以用禾木旁。右边原来很难写，简化成了“只”。
- glyph: 木
  pinyin: mù
  meaning: 树，也指树干做成的材料
  words: [木头 mù tou @wood, 树木 shù mù @deciduous-tree]
  topic: plants
  picture: wood
  alike: 本禾大术
  write: true
  made: pictograph
  origin: 古人画了一棵树：中间是树干，上面是树枝，下面是树根。
- glyph: 字
  pinyin: zì
  meaning: 把话写下来用的符号
  words: [写字 xiě zì @writing-hand, 汉字 hàn zì]
  topic: school
  alike: 学子宇安
  write: true
  parts: [宀 meaning 1-3, 子 both 4-6]
  made: phonetic
  origin: 屋里添了孩子，本来指生孩子。文字也像孩子一样越生越多，就叫字。
- glyph: 词
  pinyin: cí
  meaning: 用来组成句子，像“大山”“小河”
  words: [词语 cí yǔ, 歌词 gē cí]
  topic: school
  alike: 语诗记司
  parts: [讠 meaning 1-2, 司 sound 3-7]
  made: phonetic
  traditional: 詞
  origin: 说话要用一个个词，所以左边是言字旁。“司”能帮我们想起它的读音。
- glyph: 句
  pinyin: jù
  meaning: 能说清一个意思的话
  words: [句子 jù zi, 一句话 yí jù huà]
  topic: school
  alike: 包向勺可
  write: true
  parts: ['? sound 1-2', 口 meaning 3-5]
  made: phonetic
  origin: 外面原来像两个钩子，提示读音。里面是“口”，话说完停一停，就是一句。
- glyph: 子
  pinyin: zǐ
  meaning: 孩子，也指种子、小粒的东西
  words: [王子 wáng zǐ @prince, 孩子 hái zi @child]
  topic: family
  picture: baby
  alike: 了字于才
  write: true
  made: pictograph
  origin: 古人画了一个小宝宝，大脑袋，两只小手，腿裹在小被子里。
- glyph: 桌
  pinyin: zhuō
  meaning: 有腿有平面，能放东西的家具
  words: [桌子 zhuō zi @table, 书桌 shū zhuō]
  topic: home
  picture: table
  alike: 早果点卓
  write: true
  parts: ['?=卓 sound 1-6', 木 meaning 7-10]
  made: phonetic
  origin: 桌子是木头做的，所以下面是“木”。上面是少写了两笔的“卓”，提示读音。
- glyph: 纸
  pinyin: zhǐ
  meaning: 薄薄的，能在上面写字画画
  words: [白纸 bái zhǐ @page-with-curl, 纸巾 zhǐ jīn @roll-of-paper]
  topic: school
  picture: page-with-curl
  alike: 低级红氏
  write: true
  parts: [纟 meaning 1-3, 氏 sound 4-7]
  made: phonetic
  traditional: 紙
  origin: 最早的纸和丝絮有关，所以用绞丝旁。右边的“氏”是管读音的。
- glyph: 读
  pinyin: dú
  meaning: 看着字念出来
  words: [读书 dú shū @open-book, 朗读 lǎng dú]
  topic: school
  alike: 课请卖说
  parts: [讠 meaning 1-2, 卖 mark 3-10]
  made: phonetic
  traditional: 讀
  origin: 读书要念出声，所以左边是言字旁。右边原来表示读音，后来写成了“卖”。
- glyph: 书
  pinyin: shū
  meaning: 有字有画，一页一页翻着看
  words: [书本 shū běn @open-book, 书包 shū bāo @backpack]
  topic: school
  picture: open-book
  alike: 为节韦
  write: true
  made: pictograph
  traditional: 書
  origin: 古字的上面是一只手握着笔，本来指写字。写好订起来的，也叫书。
- glyph: 鱼
  pinyin: yú
  meaning: 住在水里，摆着尾巴游的动物
  words: [小鱼 xiǎo yú @fish, 金鱼 jīn yú]
  topic: animals
  picture: fish
  alike: 角色画免
  write: true
  made: pictograph
  traditional: 魚
  origin: 古人画了一条鱼，尖尖的头，身上有鳞。鱼尾巴后来变成了一横。
- glyph: 鸭
  pinyin: yā
  meaning: 嘴巴扁扁、嘎嘎叫、会游水的动物
  words: [鸭子 yā zi @duck, 小鸭 xiǎo yā @duck]
  topic: farm
  picture: duck
  alike: 鸦鸡鹅
  write: true
  parts: [甲 sound 1-5, 鸟 meaning 6-10]
  made: phonetic
  traditional: 鴨
  origin: 鸭子是一种水鸟，所以右边是“鸟”。左边的“甲”提示读音。
- glyph: 乌
  pinyin: wū
  meaning: 黑黑的颜色
  words: [乌鸦 wū yā @blackbird, 乌云 wū yún]
  topic: colours
  alike: 鸟马与
  write: true
  made: pictograph
  traditional: 烏
  origin: 乌鸦全身黑，连眼睛都看不出来，所以它比“鸟”少了眼睛那一点。
- glyph: 鸦
  pinyin: yā
  meaning: 一身黑羽毛、哇哇叫的鸟
  words: [乌鸦 wū yā @blackbird, 涂鸦 tú yā]
  topic: animals
  picture: blackbird
  alike: 鸭鸡呀
  parts: [牙 sound 1-4, 鸟 meaning 5-9]
  made: phonetic
  traditional: 鴉
  origin: 右边的“鸟”说它是一种鸟，左边的“牙”读起来像它的叫声。
- glyph: 午
  pinyin: wǔ
  meaning: 白天正中间的时候
  words: [中午 zhōng wǔ @twelve-oclock, 下午 xià wǔ]
  topic: time
  alike: 牛干年千
  write: true
  made: borrowed
  origin: 它本来画的是捣米用的木棒，后来被借去表示中午。
- glyph: 星
  pinyin: xīng
  meaning: 夜空里一闪一闪的小亮点
  words: [星星 xīng xing @star, 星空 xīng kōng @night-with-stars]
  topic: nature
  picture: star
  alike: 生是早晨
  write: true
  parts: [日 meaning 1-4, 生 sound 5-9]
  made: phonetic
  origin: 上面原来画着好几颗亮星星，后来只留下一颗。“生”是管读音的。
- glyph: 期
  pinyin: qī
  meaning: 定好的日子，或一段时间
  words: [星期 xīng qī, 日期 rì qī @spiral-calendar]
  topic: time
  alike: 棋朝明旗
  write: true
  parts: [其 sound 1-8, 月 meaning 9-12]
  made: phonetic
  origin: 古人看月亮的圆缺来算日子，所以右边是“月”。“其”读起来和它很像。
- glyph: 语
  pinyin: yǔ
  meaning: 人们说的话
  words: [语文 yǔ wén, 词语 cí yǔ]
  topic: speech
  alike: 词话请诗
  write: true
  parts: [讠 meaning 1-2, 吾 sound 3-9]
  made: phonetic
  traditional: 語
  origin: 言字旁表示说话。右边的“五”和“口”合成一个字，古时候和它读音相近。
- glyph: 文
  pinyin: wén
  meaning: 字，也指写成的一篇话
  words: [文字 wén zì, 语文 yǔ wén]
  topic: school
  alike: 六父又交
  write: true
  made: pictograph
  origin: 古人画了一个胸前有花纹的人。字也像花纹，所以叫文字。
- glyph: 数
  pinyin: shù
  meaning: 一、二、三这些表示多少的字
  words: [数字 shù zì @input-numbers, 数学 shù xué]
  topic: numbers
  picture: input-numbers
  alike: 教楼故放
  write: true
  parts: [娄 sound 1-9, 攵 meaning 10-13]
  made: phonetic
  traditional: 數
  origin: 反文旁像手拿着小棍，正好一个一个点着算。左边古时候和它读音相近。
- glyph: 写
  pinyin: xiě
  meaning: 用笔把字记在纸上
  words: [写字 xiě zì @writing-hand, 书写 shū xiě]
  topic: school
  picture: writing-hand
  alike: 与马军
  write: true
  parts: [冖 meaning 1-2, 与 mark 3-5]
  made: phonetic
  traditional: 寫
  origin: 它本来指把东西搬进屋里，后来指把字抄到纸上。下面简化成了“与”。
- glyph: 会
  pinyin: huì
  meaning: 懂得怎么做，也指聚在一起
  words: [学会 xué huì, 开会 kāi huì]
  topic: actions
  alike: 云全合今
  write: true
  made: compound
  traditional: 會
  origin: 古字像盖子正好盖在盛东西的器具上，表示合到一起。
