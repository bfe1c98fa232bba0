- glyph: 称
  pinyin: chēng
  meaning: 叫作，也指夸奖、量轻重
  words: [称赞 chēng zàn, 名称 míng chēng]
  topic: speech
  alike: 你秋
  parts: [禾 meaning 1-5, 尔 mark 6-10]
  made: phonetic
  traditional: 稱
  origin: 它原来指称粮食有多重，所以是禾木旁。右边后来简化成了“尔”。
- glyph: 赞
  pinyin: zàn
  meaning: 夸别人好
  words: [称赞 chēng zàn, 点赞 diǎn zàn @thumbs-up]
  topic: speech
  picture: thumbs-up
  alike: 替赛
  parts: [兟 meaning 1-12, 贝 meaning 13-16]
  made: compound
  traditional: 贊
  origin: 下面的“贝”是礼物，它原来指带着礼物上前见人，后来表示夸奖。
- glyph: 刺
  pinyin: cì
  meaning: 像针一样尖的东西
  words: [鱼刺 yú cì, 刺猬 cì wei @hedgehog]
  topic: plants
  alike: 制刷
  parts: [朿 both 1-6, 刂 meaning 7-8]
  made: phonetic
  origin: 左边画的是一棵长着尖刺的树，右边再加一把刀，都是会扎人的。
- glyph: 猬
  pinyin: wèi
  meaning: 刺猬，满身尖刺的小动物
  words: [刺猬 cì wei @hedgehog, 小刺猬 xiǎo cì wei]
  topic: animals
  picture: hedgehog
  alike: 猫猩胃
  parts: [犭 meaning 1-3, 胃 sound 4-12]
  made: phonetic
  traditional: 蝟
  origin: 它从前写成虫字旁，现在用表示小野兽的反犬旁。右边的“胃”只管读音。
- glyph: 板
  pinyin: bǎn
  meaning: 又平又硬的一片东西
  words: [木板 mù bǎn, 黑板 hēi bǎn]
  topic: home
  alike: 饭极
  parts: [木 meaning 1-4, 反 sound 5-8]
  made: phonetic
  origin: 板子是木头锯成的，所以有木字旁。“反”提示读音。
- glyph: 凳
  pinyin: dèng
  meaning: 没有靠背的座位
  words: [凳子 dèng zi, 板凳 bǎn dèng]
  topic: home
  alike: 登橙
  parts: [登 sound 1-12, 几 meaning 13-14]
  made: phonetic
  origin: 下面的“几”像一张有腿的小矮桌，凳子也是这个样。“登”提示读音。
- glyph: 但
  pinyin: dàn
  meaning: 可是，不过
  words: [但是 dàn shì, 不但 bú dàn]
  topic: function
  alike: 担胆旦
  write: true
  parts: [亻 meaning 1-2, 旦 sound 3-7]
  made: borrowed
  origin: 它原来指人露出上身，后来被借去说“但是”。它和元旦的“旦”同音。
- glyph: 极
  pinyin: jí
  meaning: 到了顶，没有更厉害的了
  words: [北极 běi jí, 好极了 hǎo jí le]
  topic: describing
  alike: 级吸板
  write: true
  parts: [木 meaning 1-4, 及 sound 5-7]
  made: phonetic
  traditional: 極
  origin: 它原来指屋顶最高的那根木梁，所以有木字旁。“及”和它同音。
- glyph: 傍
  pinyin: bàng
  meaning: 靠近；傍晚就是快到晚上
  words: [傍晚 bàng wǎn @sunset, 依山傍水 yī shān bàng shuǐ]
  topic: time
  alike: 旁膀
  parts: [亻 meaning 1-2, 旁 both 3-12]
  made: phonetic
  origin: 单人旁加“旁”，一个人挨在旁边，就是靠近。
- glyph: 苹
  pinyin: píng
  meaning: 苹果，圆圆的、脆甜的水果
  words: [苹果 píng guǒ @red-apple, 苹果树 píng guǒ shù]
  topic: food
  picture: red-apple
  alike: 萍平草
  write: true
  parts: [艹 meaning 1-3, 平 sound 4-8]
  made: phonetic
  traditional: 蘋
  origin: 草字头说明它是植物，下面的“平”和它读音一模一样。
- glyph: 接
  pinyin: jiē
  meaning: 伸手拿住，也指连起来
  words: [接住 jiē zhù, 迎接 yíng jiē]
  topic: actions
  alike: 按拉
  write: true
  parts: [扌 meaning 1-3, 妾 sound 4-11]
  made: phonetic
  origin: 接东西要伸出手，所以用提手旁。右半边的读音和它有点像。
- glyph: 除
  pinyin: chú
  meaning: 去掉
  words: [除了 chú le, 除夕 chú xī]
  topic: actions
  alike: 涂余徐
  parts: [阝=阜 meaning 1-2, 余 sound 3-9]
  made: phonetic
  origin: 它原来指宫殿的台阶，左耳旁就像一级级的土坡。“余”和它古时候读音相近。
- glyph: 劳
  pinyin: láo
  meaning: 出力干活
  words: [劳动 láo dòng, 勤劳 qín láo]
  topic: actions
  alike: 荣
  write: true
  parts: ['? mark 1-5', 力 meaning 6-7]
  made: compound
  traditional: 勞
  origin: 干活要出力，所以下面是“力”。上面原来是两个“火”，后来写简单了。
- glyph: 筝
  pinyin: zhēng
  meaning: 一种有弦的乐器，也指风筝
  words: [古筝 gǔ zhēng, 风筝 fēng zheng @kite]
  topic: play
  picture: kite
  alike: 争等净
  parts: [⺮ meaning 1-6, 争 sound 7-12]
  made: phonetic
  traditional: 箏
  origin: 古人说筝最早是竹子做的乐器，所以有竹字头。“争”是它的读音。
- glyph: 鼠
  pinyin: shǔ
  meaning: 尖嘴长尾、爱打洞的小动物
  words: [老鼠 lǎo shǔ @mouse, 松鼠 sōng shǔ @chipmunk]
  topic: animals
  picture: mouse
  alike: 舅兜
  made: pictograph
  origin: 它画的是一只老鼠，上面是露着牙的嘴，下面是小爪子和长尾巴。
- glyph: 折
  pinyin: zhé
  meaning: 把纸叠起来，也指弄断
  words: [折纸 zhé zhǐ, 折断 zhé duàn]
  topic: actions
  alike: 听拆
  parts: [扌 mark 1-3, 斤 meaning 4-7]
  made: compound
  origin: “斤”是斧头。左边原来是被砍断的草木，后来写成了提手旁。
- glyph: 漂
  pinyin: piāo
  meaning: 浮在水面上跟着水走
  words: [漂流 piāo liú, 漂浮 piāo fú]
  topic: actions
  alike: 飘票
  parts: [氵 meaning 1-3, 票 sound 4-14]
  made: phonetic
  origin: 东西浮在水上才叫漂，所以用三点水。“票”提示读音。
- glyph: 扎
  pinyin: zā
  meaning: 用绳子捆起来
  words: [包扎 bāo zā, 扎辫子 zā biàn zi]
  topic: actions
  alike: 孔礼打
  parts: [扌 meaning 1-3, 乚 mark 4]
  made: substituted
  traditional: 紮
  origin: 表示捆的字原来下面有一束丝线，后来换成了这个字。提手旁表示用手捆。
- glyph: 乘
  pinyin: chéng
  meaning: 坐车、坐船或坐飞机
  words: [乘车 chéng chē, 乘客 chéng kè]
  topic: travel
  alike: 垂乖剩
  made: compound
  origin: 古字画的是一个人爬到了树顶上。后来登上车、登上船都叫乘。
- glyph: 抓
  pinyin: zhuā
  meaning: 用手指紧紧拿住
  words: [抓住 zhuā zhù, 抓紧 zhuā jǐn]
  topic: actions
  alike: 爪
  write: true
  parts: [扌 meaning 1-3, 爪 both 4-7]
  made: phonetic
  origin: 提手旁加上爪子的“爪”，手像爪子一样一收，就抓住了。
- glyph: 线
  pinyin: xiàn
  meaning: 细细长长、能缝衣服的东西
  words: [毛线 máo xiàn @yarn, 针线 zhēn xiàn]
  topic: home
  picture: thread
  alike: 钱浅找
  write: true
  parts: [纟 meaning 1-3, 戋 sound 4-8]
  made: phonetic
  traditional: 線
  origin: 线是丝或棉纺成的，所以有绞丝旁。右半边提示读音，“钱”里也有它。
- glyph: 莓
  pinyin: méi
  meaning: 草莓这一类酸甜的小果子
  words: [草莓 cǎo méi @strawberry, 蓝莓 lán méi @blueberries]
  topic: food
  picture: strawberry
  alike: 每海
  parts: [艹 meaning 1-3, 每 sound 4-10]
  made: phonetic
  origin: 草莓长得矮矮的，像小草，它就戴着草字头。“每”提示读音。
- glyph: 俩
  pinyin: liǎ
  meaning: 两个
  words: [我俩 wǒ liǎ, 他俩 tā liǎ]
  topic: numbers
  alike: 两满
  parts: [亻 meaning 1-2, 两 both 3-9]
  made: phonetic
  traditional: 倆
  origin: 单人旁加上“两”，两个人在一起，就是俩。
- glyph: 架
  pinyin: jià
  meaning: 用来放东西、撑东西的框子
  words: [书架 shū jià, 衣架 yī jià]
  topic: home
  alike: 加柴
  parts: [加 sound 1-5, 木 meaning 6-9]
  made: phonetic
  origin: 架子常用木头搭成，所以“木”在下面。“加”提示读音。
- glyph: 受
  pinyin: shòu
  meaning: 接过来，得到
  words: [接受 jiē shòu, 难受 nán shòu]
  topic: feelings
  alike: 爱变采
  write: true
  parts: [爫 meaning 1-4, 冖 mark 5-6, 又 meaning 7-8]
  made: compound
  origin: 上面一只手，下面一只手，中间原来是个盘子。一个给，一个接。
- glyph: 愿
  pinyin: yuàn
  meaning: 心里盼着的事
  words: [愿望 yuàn wàng, 愿意 yuàn yì]
  topic: feelings
  alike: 原源感
  write: true
  parts: [原 sound 1-10, 心 meaning 11-14]
  made: phonetic
  traditional: 願
  origin: 它原来指人心地老实，所以有“心”，后来也用来写“愿望”。“原”提示读音。
- glyph: 取
  pinyin: qǔ
  meaning: 拿过来
  words: [取出 qǔ chū, 取得 qǔ dé]
  topic: actions
  alike: 趣最
  parts: [耳 meaning 1-6, 又 meaning 7-8]
  made: compound
  origin: 左边是耳朵，右边的“又”是一只手。手拿着耳朵，表示拿到了。
- glyph: 撞
  pinyin: zhuàng
  meaning: 猛地碰到一起
  words: [撞倒 zhuàng dǎo, 碰撞 pèng zhuàng @collision]
  topic: actions
  alike: 童推
  parts: [扌 meaning 1-3, 童 sound 4-15]
  made: phonetic
  origin: 它原来指用手使劲敲击，所以是提手旁。“童”和它古时候读音相近。
- glyph: 软
  pinyin: ruǎn
  meaning: 一按就凹下去，不硬
  words: [柔软 róu ruǎn, 软糖 ruǎn táng]
  topic: describing
  alike: 欢转轮
  parts: [车 meaning 1-4, 欠 mark 5-8]
  made: phonetic
  traditional: 軟
  origin: 有人说，古人用软草包住车轮，坐着就不颠了，所以有车字旁。右边后来写成了“欠”。
- glyph: 量
  pinyin: liàng
  meaning: 东西的多少
  words: [数量 shù liàng, 重量 zhòng liàng]
  topic: numbers
  alike: 童重星
  made: compound
  origin: 有人说，古字下面是个大口袋，上面是袋口，表示量一量装了多少。
- glyph: 跌
  pinyin: diē
  meaning: 没站稳，摔了下去
  words: [跌倒 diē dǎo, 跌落 diē luò]
  topic: actions
  alike: 铁跳
  parts: [足 meaning 1-7, 失 sound 8-12]
  made: phonetic
  origin: 脚下没踩稳就会跌倒，所以用足字旁。“失”和它古时候读音相近。
- glyph: 摔
  pinyin: shuāi
  meaning: 身子倒在地上，或东西掉下来
  words: [摔倒 shuāi dǎo, 摔跤 shuāi jiāo]
  topic: actions
  alike: 擦率蟀
  parts: [扌 meaning 1-3, 率 sound 4-14]
  made: phonetic
  origin: 它原来是用手使劲往下扔，所以有提手旁。右半边提示读音。
- glyph: 擦
  pinyin: cā
  meaning: 用布或手来回抹干净
  words: [擦手 cā shǒu, 擦汗 cā hàn]
  topic: actions
  alike: 察摔
  parts: [扌 meaning 1-3, 察 sound 4-17]
  made: phonetic
  origin: 擦桌子、擦汗都要用手，所以是提手旁。“察”提示读音。
- glyph: 咱
  pinyin: zán
  meaning: 我和你，我们大家
  words: [咱们 zán men, 咱俩 zán liǎ]
  topic: people
  alike: 自响哨
  write: true
  parts: [口 meaning 1-3, 自 meaning 4-9]
  made: compound
  origin: “口”加上自己的“自”，嘴里说到自己人，就说“咱”。
- glyph: 推
  pinyin: tuī
  meaning: 用手使劲让东西往前走
  words: [推开 tuī kāi, 推车 tuī chē]
  topic: actions
  picture: rightwards-pushing-hand
  alike: 堆谁难
  parts: [扌 meaning 1-3, 隹 sound 4-11]
  made: phonetic
  origin: 推门推车都用手，所以是提手旁。右半边提示读音，“堆”里也有它。
- glyph: 驶
  pinyin: shǐ
  meaning: 车或船开动起来
  words: [行驶 xíng shǐ, 驾驶 jià shǐ]
  topic: travel
  alike: 使驼史
  parts: [马 meaning 1-3, 史 sound 4-8]
  made: phonetic
  traditional: 駛
  origin: 它原来说马跑得飞快，所以是马字旁。它和历史的“史”同音。
- glyph: 坚
  pinyin: jiān
  meaning: 很结实，不容易坏
  words: [坚持 jiān chí, 坚硬 jiān yìng]
  topic: describing
  alike: 竖圣
  parts: ['? mark 1-4', 土 meaning 5-7]
  made: compound
  traditional: 堅
  origin: 它原来指又干又硬的土，所以下面是“土”。上半边后来写简单了。
- glyph: 硬
  pinyin: yìng
  meaning: 像石头那样，按不动
  words: [坚硬 jiān yìng, 硬币 yìng bì @coin]
  topic: describing
  alike: 便更破
  write: true
  parts: [石 meaning 1-5, 更 sound 6-12]
  made: phonetic
  origin: 石头是硬邦邦的，所以用石字旁。“更”和它古时候读音相近。
- glyph: 狼
  pinyin: láng
  meaning: 样子像狗、会嗷嗷叫的野兽
  words: [灰狼 huī láng @wolf, 狼群 láng qún]
  topic: animals
  picture: wolf
  alike: 浪娘狠
  write: true
  parts: [犭 meaning 1-3, 良 sound 4-10]
  made: phonetic
  origin: 狼长得很像狗，反犬旁就是狗变来的。“良”提示读音。
- glyph: 猩
  pinyin: xīng
  meaning: 猩猩，胳膊很长、没有尾巴的动物
  words: [猩猩 xīng xing @orangutan, 大猩猩 dà xīng xing @gorilla]
  topic: animals
  picture: orangutan
  alike: 星醒狸
  parts: [犭 meaning 1-3, 星 sound 4-12]
  made: phonetic
  origin: 猩猩是森林里的野兽，所以有反犬旁。它和星星的“星”读音一样。
- glyph: 鹤
  pinyin: hè
  meaning: 腿长、脖子长、嘴也长的大鸟
  words: [白鹤 bái hè, 丹顶鹤 dān dǐng hè]
  topic: animals
  alike: 鹊鸽
  parts: [隺 sound 1-10, 鸟 meaning 11-15]
  made: phonetic
  traditional: 鶴
  origin: 鹤是一种长腿的大鸟，所以“鸟”站在右边。左半边表示读音。
- glyph: 蛇
  pinyin: shé
  meaning: 身子细长、没有脚的动物
  words: [小蛇 xiǎo shé @snake, 毒蛇 dú shé]
  topic: animals
  picture: snake
  alike: 它驼蚊
  write: true
  parts: [虫 meaning 1-6, 它 both 7-11]
  made: phonetic
  origin: “它”最早画的就是一条蛇。后来“它”被借走了，人们就加上虫字旁来写蛇。
- glyph: 鸽
  pinyin: gē
  meaning: 咕咕叫、会送信的鸟
  words: [鸽子 gē zi @dove, 白鸽 bái gē]
  topic: animals
  picture: dove
  alike: 鸭鹊鸡
  parts: [合 sound 1-6, 鸟 meaning 7-11]
  made: phonetic
  traditional: 鴿
  origin: 鸽子是鸟，右边的“鸟”说出了意思，左边的“合”提示读音。
- glyph: 蚕
  pinyin: cán
  meaning: 吃桑叶、会吐丝的虫子
  words: [蚕宝宝 cán bǎo bao @silkworm, 蚕丝 cán sī]
  topic: animals
  picture: silkworm
  alike: 蛋虽
  parts: [天 mark 1-4, 虫 meaning 5-10]
  made: phonetic
  traditional: 蠶
  origin: 蚕是会吐丝的小虫，所以下面是“虫”。上面原来很难写，后来换成了“天”。
- glyph: 蚯
  pinyin: qiū
  meaning: 蚯蚓，在泥土里钻来钻去的虫
  words: [蚯蚓 qiū yǐn @worm, 小蚯蚓 xiǎo qiū yǐn]
  topic: animals
  picture: worm
  alike: 蚓蚊丘
  parts: [虫 meaning 1-6, 丘 sound 7-11]
  made: phonetic
  origin: 蚯蚓是住在土里的虫，所以用虫字旁。山丘的“丘”是它的读音。
- glyph: 蚓
  pinyin: yǐn
  meaning: 蚯蚓，身子软软的，会松土
  words: [蚯蚓 qiū yǐn @worm, 小蚯蚓 xiǎo qiū yǐn]
  topic: animals
  alike: 引蚯虾
  parts: [虫 meaning 1-6, 引 sound 7-10]
  made: phonetic
  origin: 它和“蚯”是一对，都有虫字旁。右边的“引”告诉我们读音。
- glyph: 骆
  pinyin: luò
  meaning: 骆驼，能在沙漠里走远路的动物
  words: [骆驼 luò tuo @two-hump-camel, 骆驼队 luò tuo duì]
  topic: animals
  alike: 路络
  parts: [马 meaning 1-3, 各 sound 4-9]
  made: phonetic
  traditional: 駱
  origin: 它原来指一种黑鬃毛的白马，所以有马字旁。“各”和它古时候读音相近。
- glyph: 驼
  pinyin: tuó
  meaning: 骆驼，背上鼓着大包的动物
  words: [驼峰 tuó fēng, 骆驼 luò tuo @two-hump-camel]
  topic: animals
  picture: two-hump-camel
  alike: 蛇鸵
  parts: [马 meaning 1-3, 它 sound 4-8]
  made: phonetic
  traditional: 駝
  origin: 骆驼像马一样能驮东西，所以用马字旁。“它”和“驼”古时候读音相近。
- glyph: 狮
  pinyin: shī
  meaning: 吼声很大、住在草原上的猛兽
  words: [狮子 shī zi @lion, 舞狮 wǔ shī]
  topic: animals
  picture: lion
  alike: 师猫
  parts: [犭 meaning 1-3, 师 sound 4-9]
  made: phonetic
  traditional: 獅
  origin: 狮子的名字最早就写成老师的“师”，后来才加上了表示野兽的反犬旁。
