- glyph: 对
  pinyin: duì
  meaning: 没有错，也指配成双的两个
  words: [对错 duì cuò, 对面 duì miàn]
  topic: describing
  picture: check-mark
  alike: 村时双过
  write: true
  parts: [又 mark 1-2, 寸 meaning 3-5]
  made: compound
  traditional: 對
  origin: 古字像一只手举着东西，右边的“寸”就是手。左边后来简化成了“又”。
- glyph: 歌
  pinyin: gē
  meaning: 能唱出来的好听的曲子
  words: [唱歌 chàng gē @microphone, 儿歌 ér gē @musical-notes]
  topic: play
  picture: musical-notes
  alike: 哥欢吹歇
  write: true
  parts: [哥 sound 1-10, 欠 meaning 11-14]
  made: phonetic
  origin: 右边的“欠”像一个张大嘴巴的人，正在唱歌。“哥”和它读音一样。
- glyph: 雨
  pinyin: yǔ
  meaning: 从云里落下来的水滴
  words: [下雨 xià yǔ @cloud-with-rain, 雨伞 yǔ sǎn @umbrella]
  topic: weather
  picture: cloud-with-rain
  alike: 两雪南
  write: true
  made: pictograph
  origin: 上面一横是天空，下面一点一点的，是落下来的雨滴。
- glyph: 风
  pinyin: fēng
  meaning: 流动的空气，能吹动树叶
  words: [大风 dà fēng @wind-face, 风筝 fēng zheng @kite]
  topic: weather
  picture: wind-face
  alike: 几网冈凤
  write: true
  parts: ['?=凡 sound 1-2', '? mark 3-4']
  made: phonetic
  traditional: 風
  origin: 风看不见，古人先借凤凰的“凤”来写它，后来才有了它自己的字。
- glyph: 虫
  pinyin: chóng
  meaning: 会爬或会飞的很小的动物
  words: [虫子 chóng zi @bug, 毛毛虫 máo máo chóng @bug]
  topic: animals
  picture: bug
  alike: 中虽史
  write: true
  made: pictograph
  traditional: 蟲
  origin: 它最早画的是一条大头弯身子的蛇，后来用来指各种小虫。
- glyph: 清
  pinyin: qīng
  meaning: 水很干净，一眼能看到底
  words: [清水 qīng shuǐ, 清早 qīng zǎo]
  topic: describing
  alike: 青晴请情
  write: true
  parts: [氵 meaning 1-3, 青 sound 4-11]
  made: phonetic
  origin: 水干干净净才叫清，所以用三点水。右边的“青”正好和它同音。
- glyph: 绿
  pinyin: lǜ
  meaning: 像树叶、小草那样的颜色
  words: [绿色 lǜ sè @green-circle, 绿叶 lǜ yè @leaf-fluttering-in-wind]
  topic: colours
  picture: green-circle
  alike: 红练录
  write: true
  parts: [纟 meaning 1-3, 录 sound 4-11]
  made: phonetic
  traditional: 綠
  origin: 古人把丝染成草叶的颜色，所以用绞丝旁。“录”提示读音。
- glyph: 桃
  pinyin: táo
  meaning: 尖尖嘴、毛茸茸的甜果子
  words: [桃子 táo zi @peach, 桃花 táo huā @cherry-blossom]
  topic: food
  picture: peach
  alike: 跳挑逃
  write: true
  parts: [木 meaning 1-4, 兆 sound 5-10]
  made: phonetic
  origin: 桃子结在桃树上，所以左边是“木”。右边的“兆”古时候和它读音相近。
- glyph: 红
  pinyin: hóng
  meaning: 像火、像熟草莓那样的颜色
  words: [红色 hóng sè @red-circle, 红包 hóng bāo @red-envelope]
  topic: colours
  picture: red-circle
  alike: 江级纸扛
  write: true
  parts: [纟 meaning 1-3, 工 sound 4-6]
  made: phonetic
  traditional: 紅
  origin: 它本来指染成粉红色的丝绸，所以用绞丝旁。“工”是管读音的。
- glyph: 力
  pinyin: lì
  meaning: 身上的劲
  words: [力气 lì qi @flexed-biceps, 用力 yòng lì]
  topic: body
  picture: flexed-biceps
  alike: 刀九办万
  write: true
  made: pictograph
  origin: 它像古时候翻土的农具。翻土要使劲，所以用它表示力气。
- glyph: 尖
  pinyin: jiān
  meaning: 一头又细又小，会扎人
  words: [笔尖 bǐ jiān @black-nib, 山尖 shān jiān]
  topic: describing
  alike: 尘小大太
  write: true
  parts: [小 meaning 1-3, 大 meaning 4-6]
  made: compound
  origin: 上头小，下头大，这样的形状就是尖。
- glyph: 尘
  pinyin: chén
  meaning: 飞起来的细小的土
  words: [灰尘 huī chén, 尘土 chén tǔ]
  topic: nature
  alike: 尖土坐
  parts: [小 meaning 1-3, 土 meaning 4-6]
  made: compound
  traditional: 塵
  origin: 小小的土就是尘。它原来的写法，是鹿群跑过，扬起了土。
- glyph: 众
  pinyin: zhòng
  meaning: 许许多多的人
  words: [观众 guān zhòng, 众人 zhòng rén @busts-in-silhouette]
  topic: people
  alike: 从人丛坐
  write: true
  parts: [人 meaning 1-2, 人 meaning 3-4, 人 meaning 5-6]
  made: compound
  traditional: 眾
  origin: 三个“人”聚在一起，表示有很多很多人。
- glyph: 双
  pinyin: shuāng
  meaning: 配成一对的两个
  words: [双手 shuāng shǒu @open-hands, 一双 yì shuāng]
  topic: numbers
  alike: 又对欢从
  write: true
  parts: [又 mark 1-2, 又 meaning 3-4]
  made: compound
  traditional: 雙
  origin: 它原来是一只手捉着两只鸟。现在写成两个“又”，像一双手。
- glyph: 林
  pinyin: lín
  meaning: 长在一起的一片树或竹子
  words: [树林 shù lín @two-trees, 竹林 zhú lín @bamboo]
  topic: plants
  picture: two-trees
  alike: 木森村材
  write: true
  parts: [木 meaning 1-4, 木 meaning 5-8]
  made: compound
  origin: 一棵树挨着一棵树，两个“木”站在一起，就成了树林。
- glyph: 森
  pinyin: sēn
  meaning: 树又多又密
  words: [森林 sēn lín @forest, 大森林 dà sēn lín @forest]
  topic: plants
  picture: forest
  alike: 林木众
  write: true
  parts: [木 meaning 1-4, 木 meaning 5-8, 木 meaning 9-12]
  made: compound
  origin: 三个“木”挤在一起，树比“林”还要多，那就是大森林。
- glyph: 不
  pinyin: bù
  meaning: 摇摇头时说的字，和“是”相反
  words: [不好 bù hǎo, 不行 bù xíng]
  topic: function
  picture: person-gesturing-no
  alike: 下木个小
  write: true
  made: borrowed
  origin: 有人说它画的是花托，有人说是草根，后来被借去表示“不”。
- glyph: 条
  pinyin: tiáo
  meaning: 细细长长的东西
  words: [面条 miàn tiáo @steaming-bowl, 一条鱼 yì tiáo yú @fish]
  topic: numbers
  alike: 冬各务茶
  write: true
  parts: [夂 mark 1-3, 木 meaning 4-7]
  made: phonetic
  traditional: 條
  origin: 它本来指细长的树枝，所以下面是“木”。细长的东西都能叫条。
- glyph: 心
  pinyin: xīn
  meaning: 在胸口怦怦跳的那个地方
  words: [开心 kāi xīn, 爱心 ài xīn @red-heart]
  topic: body
  picture: red-heart
  alike: 必小思
  write: true
  made: pictograph
  origin: 古人照着心脏的样子画了它，后来变成一个弯钩和三个点。
- glyph: 金
  pinyin: jīn
  meaning: 黄灿灿、很贵重的金属
  words: [金鱼 jīn yú, 金牌 jīn pái @1st-place-medal]
  topic: nature
  picture: gold-ingot
  alike: 全会伞舍
  write: true
  made: phonetic
  origin: 古字里的小点是炼出来的铜块。它先指铜，后来才专指黄金。
- glyph: 包
  pinyin: bāo
  meaning: 把东西裹起来，也指装东西的袋子
  words: [书包 shū bāo @backpack, 包子 bāo zi @steamed-bun]
  topic: clothes
  picture: handbag
  alike: 句色抱勺
  write: true
  parts: [勹 meaning 1-2, 巳 meaning 3-5]
  made: compound
  origin: 古字像妈妈的肚子里裹着一个小宝宝，所以有包起来的意思。
- glyph: 尺
  pinyin: chǐ
  meaning: 量长短、画直线的工具
  words: [尺子 chǐ zi @straight-ruler, 三角尺 sān jiǎo chǐ @triangular-ruler]
  topic: school
  picture: straight-ruler
  alike: 户迟尽尸
  write: true
  made: sign
  origin: 古人用身体量长短。有人说它是在人的小腿上做个记号，表示一尺。
- glyph: 作
  pinyin: zuò
  meaning: 做事，写出或画出东西
  words: [作业 zuò yè, 工作 gōng zuò]
  topic: actions
  alike: 昨怎你做
  write: true
  parts: [亻 meaning 1-2, 乍 sound 3-7]
  made: phonetic
  origin: 古时候只写右边那一半，就表示做事。事是人做的，后来加上了单人旁。
- glyph: 业
  pinyin: yè
  meaning: 要学的功课，要做的工作
  words: [作业 zuò yè @memo, 毕业 bì yè]
  topic: school
  alike: 亚山止
  write: true
  made: pictograph
  traditional: 業
  origin: 它原来画的是挂钟鼓的大木架，今天只留下了顶上的一部分。
- glyph: 笔
  pinyin: bǐ
  meaning: 写字、画画用的工具
  words: [铅笔 qiān bǐ @pencil, 画笔 huà bǐ @paintbrush]
  topic: school
  picture: pen
  alike: 毛笑尾笨
  write: true
  parts: [⺮ meaning 1-6, 毛 meaning 7-10]
  made: compound
  traditional: 筆
  origin: 竹子做笔杆，兽毛做笔头，上“竹”下“毛”，就是一支毛笔。
- glyph: 刀
  pinyin: dāo
  meaning: 用来切东西的锋利工具
  words: [小刀 xiǎo dāo @kitchen-knife, 剪刀 jiǎn dāo @scissors]
  topic: tools
  picture: kitchen-knife
  alike: 力万分刃
  write: true
  made: pictograph
  origin: 古人画了一把刀，上面是刀把，下面是弯弯的刀身。
- glyph: 宝
  pinyin: bǎo
  meaning: 很珍贵、让人爱惜的东西
  words: [宝贝 bǎo bèi, 宝石 bǎo shí @gem-stone]
  topic: describing
  picture: gem-stone
  alike: 玉字安定
  write: true
  parts: [宀 meaning 1-3, 玉 meaning 4-8]
  made: compound
  traditional: 寶
  origin: 宝盖头是房子，房子里藏着美玉，那可是宝贝。
- glyph: 贝
  pinyin: bèi
  meaning: 水里有硬壳的小动物
  words: [贝壳 bèi ké @spiral-shell, 宝贝 bǎo bèi]
  topic: animals
  picture: spiral-shell
  alike: 见页内
  write: true
  made: pictograph
  traditional: 貝
  origin: 古人画了一个海贝。很久以前，贝壳还能当钱用呢。
- glyph: 少
  pinyin: shǎo
  meaning: 数量不多
  words: [多少 duō shǎo, 很少 hěn shǎo]
  topic: numbers
  alike: 小沙步
  write: true
  made: sign
  origin: 古人画了四个小点，像几粒细沙，表示只有一点点。
- glyph: 课
  pinyin: kè
  meaning: 老师教大家学本领的一段时间
  words: [上课 shàng kè @teacher, 课本 kè běn @books]
  topic: school
  alike: 棵果读颗
  parts: [讠 meaning 1-2, 果 sound 3-10]
  made: phonetic
  traditional: 課
  origin: 它本来指考一考、问一问，所以用言字旁。“果”古时候和它读音相近。
- glyph: 早
  pinyin: zǎo
  meaning: 太阳刚升起来的时候
  words: [早上 zǎo shang @sunrise-over-mountains, 早饭 zǎo fàn]
  topic: time
  picture: sunrise-over-mountains
  alike: 草旦果旱
  write: true
  parts: [日 meaning 1-4, 十 mark 5-6]
  made: compound
  origin: 可以这样记：太阳刚刚升到小草的上头，天还早着呢。
  aid: true
- glyph: 升
  pinyin: shēng
  meaning: 从低处往高处去
  words: [升旗 shēng qí, 上升 shàng shēng @up-arrow]
  topic: actions
  alike: 开井千
  write: true
  made: borrowed
  origin: 它本来画的是量粮食的长把勺子，后来也借来表示往上升。
- glyph: 国
  pinyin: guó
  meaning: 许多人共同生活的一大片土地
  words: [中国 zhōng guó, 国家 guó jiā]
  topic: town
  alike: 园图因玉
  write: true
  parts: [囗 meaning 1-2+8, 玉 mark 3-7]
  made: compound
  traditional: 國
  origin: 外面的大方框是国家的边界。里面原来有守卫的兵器，后来写成了“玉”。
- glyph: 旗
  pinyin: qí
  meaning: 挂在杆子上、迎风飘的布
  words: [红旗 hóng qí @triangular-flag, 国旗 guó qí @national-flag]
  topic: town
  picture: triangular-flag
  alike: 棋期族放
  parts: ['? meaning 1-6', 其 sound 7-14]
  made: phonetic
  origin: 左边和上边合起来，原来是一面飘动的旗子。里面的“其”读起来和它一模一样。
- glyph: 中
  pinyin: zhōng
  meaning: 不靠两边，正在当中
  words: [中间 zhōng jiān, 中国 zhōng guó]
  topic: position
  alike: 虫口巾申
  write: true
  made: sign
  origin: 古人画了一根旗杆，正好插在场地的正中间。
- glyph: 们
  pinyin: men
  meaning: 跟在“我”“你”后面，表示不止一个
  words: [我们 wǒ men, 他们 tā men]
  topic: function
  alike: 门你问他
  write: true
  parts: [亻 meaning 1-2, 门 sound 3-5]
  made: phonetic
  traditional: 們
  origin: 这个字出现得比较晚。单人旁表示人，“门”告诉我们它的读音。
- glyph: 声
  pinyin: shēng
  meaning: 耳朵听到的响动
  words: [声音 shēng yīn @speaker-high-volume, 大声 dà shēng]
  topic: speech
  picture: speaker-high-volume
  alike: 壳志色
  write: true
  made: compound
  traditional: 聲
  origin: 古字是手拿小槌敲石片，旁边有耳朵在听。今天只留下了挂着的石片。
- glyph: 起
  pinyin: qǐ
  meaning: 身子往上抬，像坐起来、站起来
  words: [起床 qǐ chuáng, 一起 yì qǐ]
  topic: actions
  alike: 赶走越超
  write: true
  parts: [走 meaning 1-7, 己 sound 8-10]
  made: phonetic
  origin: 要走路，先得站起来，所以用“走”。里面的“己”能帮我们想起它的读音。
- glyph: 多
  pinyin: duō
  meaning: 数量大，有好些
  words: [多少 duō shǎo, 许多 xǔ duō]
  topic: numbers
  alike: 夕名岁
  write: true
  parts: [夕=肉 meaning 1-3, 夕=肉 meaning 4-6]
  made: compound
  origin: 它像两块肉叠在一起，有了一块又有一块，就是多。
- glyph: 么
  pinyin: me
  meaning: 跟在“什”“怎”“多”后面的字
  words: [什么 shén me, 多么 duō me]
  topic: function
  alike: 公云去
  write: true
  made: substituted
  traditional: 麼
  origin: 它原来的写法上面有个“麻”，笔画很多，后来换成了只有三笔的“么”。
- glyph: 向
  pinyin: xiàng
  meaning: 脸对着、朝着哪一边
  words: [方向 fāng xiàng @compass, 向上 xiàng shàng @up-arrow]
  topic: position
  alike: 问同白句
  write: true
  made: pictograph
  origin: 古人画了一座房子，墙上开着一扇窗。窗户朝哪边，就是向哪边。
- glyph: 立
  pinyin: lì
  meaning: 直直地站着
  words: [立正 lì zhèng @person-standing, 起立 qǐ lì]
  topic: actions
  picture: person-standing
  alike: 六位产主
  write: true
  made: sign
  origin: 一个人张开手脚，稳稳地站着，下面的一横是地面。
- glyph: 老
  pinyin: lǎo
  meaning: 年纪很大
  words: [老人 lǎo rén @older-person, 老师 lǎo shī @teacher]
  topic: people
  picture: older-person
  alike: 考者孝
  write: true
  made: pictograph
  origin: 古人画了一位长头发的老人，弯着腰，拄着拐杖。
- glyph: 师
  pinyin: shī
  meaning: 教我们本领的人
  words: [老师 lǎo shī @teacher, 厨师 chú shī @cook]
  topic: people
  picture: teacher
  alike: 狮归帅
  write: true
  parts: ['? mark 1-2', 帀 mark 3-6]
  made: compound
  traditional: 師
  origin: 它最早指人很多的军队，后来指带领大家的人，又指教本领的人。
- glyph: 工
  pinyin: gōng
  meaning: 干活，也指干活的人
  words: [工人 gōng rén @construction-worker, 手工 shǒu gōng]
  topic: people
  picture: construction-worker
  alike: 土王二上
  write: true
  made: pictograph
  origin: 它画的是古人干活用的一件工具，有人说是画直角的尺子。
- glyph: 厂
  pinyin: chǎng
  meaning: 工人用机器做东西的地方
  words: [工厂 gōng chǎng @factory, 厂房 chǎng fáng @factory]
  topic: town
  picture: factory
  alike: 广丁尸
  write: true
  made: substituted
  traditional: 廠
  origin: 它本来画的是山崖。表示工厂的那个字笔画太多，就换成了它。
- glyph: 医
  pinyin: yī
  meaning: 给人看病、治病
  words: [医生 yī shēng @health-worker, 医院 yī yuàn @hospital]
  topic: people
  picture: health-worker
  alike: 区知匠
  parts: [匚 mark 1+7, 矢 mark 2-6]
  made: compound
  traditional: 醫
  origin: 它原来的写法里有箭，还有治病用的酒。简化以后只留下了一个角。
- glyph: 院
  pinyin: yuàn
  meaning: 房前屋后用墙围起来的地方
  words: [院子 yuàn zi @house-with-garden, 医院 yī yuàn @hospital]
  topic: town
  picture: fenced-yard
  alike: 完园阳玩
  parts: [阝=阜 meaning 1-2, 完 sound 3-9]
  made: phonetic
  origin: 左耳旁表示土坡，院子的墙就是用土堆的。“完”是管读音的。
- glyph: 生
  pinyin: shēng
  meaning: 长出来，来到世界上
  words: [生日 shēng rì @birthday-cake, 学生 xué shēng @student]
  topic: actions
  alike: 牛主先星
  write: true
  made: compound
  origin: 下面一横是土地，上面是刚长出来的一棵小苗。
- glyph: 门
  pinyin: mén
  meaning: 进出屋子时要开要关的地方
  words: [大门 dà mén @door, 开门 kāi mén]
  topic: home
  picture: door
  alike: 们问闪间
  write: true
  made: pictograph
  traditional: 門
  origin: 古人画了左右两扇门，后来简化得只剩下一个门框。
- glyph: 卫
  pinyin: wèi
  meaning: 守着，不让它受伤害
  words: [卫生 wèi shēng, 门卫 mén wèi]
  topic: actions
  alike: 工也丑
  write: true
  made: substituted
  traditional: 衛
  origin: 古字是许多脚印围着一座城，表示巡逻守卫，后来换成了三笔的“卫”。
