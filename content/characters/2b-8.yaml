- glyph: 射
  pinyin: shè
  meaning: 用力把箭或球很快地送出去
  words: [射箭 shè jiàn @bow-and-arrow, 发射 fā shè @rocket]
  topic: actions
  alike: 谢躲身
  write: true
  parts: [身 mark 1-7, 寸 meaning 8-10]
  made: compound
  origin: 古字是一只手拉弓搭箭。后来弓和箭写成了“身”，手写成了“寸”。
- glyph: 桑
  pinyin: sāng
  meaning: 叶子可以喂蚕的树
  words: [桑树 sāng shù, 桑叶 sāng yè]
  topic: plants
  picture: mulberry-tree
  alike: 柔嗓
  parts: [叒 mark 1-6, 木 meaning 7-10]
  made: pictograph
  origin: 古人画了一棵枝叶茂盛的桑树，树上的叶子后来变成了三个“又”。
- glyph: 值
  pinyin: zhí
  meaning: 东西能换多少钱，也指轮到
  words: [值日 zhí rì, 值得 zhí de]
  topic: school
  alike: 植直真
  write: true
  parts: [亻 meaning 1-2, 直 sound 3-10]
  made: phonetic
  origin: 古人说它原来指人把东西放好，所以有单人旁。它和直线的“直”同音。
- glyph: 类
  pinyin: lèi
  meaning: 相像的东西分在一起，叫一类
  words: [分类 fēn lèi, 人类 rén lèi]
  topic: describing
  alike: 米美
  parts: [米 mark 1-6, 大 mark 7-9]
  made: phonetic
  traditional: 類
  origin: 它原来的写法里有一只狗，古人说狗和狗长得最像一类，后来写简单了。
- glyph: 箭
  pinyin: jiàn
  meaning: 用弓射出去的尖头细杆
  words: [弓箭 gōng jiàn @bow-and-arrow, 火箭 huǒ jiàn @rocket]
  topic: tools
  picture: bow-and-arrow
  alike: 剪前煎
  parts: [⺮ meaning 1-6, 前 sound 7-15]
  made: phonetic
  origin: 箭杆是用细竹子做的，所以用竹字头。“前”提示读音。
- glyph: 翻
  pinyin: fān
  meaning: 把上下或里外反过来
  words: [翻书 fān shū, 翻跟头 fān gēn tou @person-cartwheeling]
  topic: actions
  picture: person-cartwheeling
  alike: 播翅
  parts: [番 sound 1-12, 羽 meaning 13-18]
  made: phonetic
  origin: 它原来指鸟拍着翅膀上下飞，所以右边是“羽”。它和番茄的“番”同音。
- glyph: 跨
  pinyin: kuà
  meaning: 抬起腿迈一大步
  words: [跨过 kuà guò, 跨步 kuà bù]
  topic: actions
  alike: 跳垮夸
  parts: [足 meaning 1-7, 夸 sound 8-13]
  made: phonetic
  origin: 跨一大步要抬脚，所以是足字旁。“夸”提示读音。
- glyph: 搭
  pinyin: dā
  meaning: 一块一块架起来
  words: [搭积木 dā jī mù, 搭车 dā chē]
  topic: actions
  alike: 塔答
  parts: [扌 meaning 1-3, 荅 sound 4-12]
  made: phonetic
  origin: 搭棚子、搭积木都要动手，所以用提手旁。右半边提示读音。
- glyph: 裂
  pinyin: liè
  meaning: 破开了一道缝
  words: [裂开 liè kāi, 裂缝 liè fèng]
  topic: describing
  alike: 装烈列
  parts: [列 sound 1-6, 衣 meaning 7-12]
  made: phonetic
  origin: 它原来指裁衣服剩下的碎布，所以下面是“衣”。它和排列的“列”同音。
- glyph: 炎
  pinyin: yán
  meaning: 非常热
  words: [炎热 yán rè @hot-face, 炎夏 yán xià]
  topic: weather
  picture: hot-face
  alike: 淡灾
  write: true
  parts: [火 meaning 1-4, 火 meaning 5-8]
  made: compound
  origin: “火”上面还有一个“火”，火苗越蹿越高，真热！
- glyph: 润
  pinyin: rùn
  meaning: 有水分，不干
  words: [湿润 shī rùn, 滋润 zī rùn]
  topic: describing
  alike: 洞闰涧
  parts: [氵 meaning 1-3, 闰 sound 4-10]
  made: phonetic
  traditional: 潤
  origin: 有了水才不干，所以左边是三点水。右半边和它读音一样。
- glyph: 腾
  pinyin: téng
  meaning: 跳起来，往上升
  words: [飞腾 fēi téng, 奔腾 bēn téng]
  topic: actions
  alike: 胜藤
  parts: ['? sound 1-10', 马 meaning 11-13]
  made: phonetic
  traditional: 騰
  origin: 右下角藏着一匹“马”，马跳起来就是腾。剩下的部分古时候表示读音。
- glyph: 帝
  pinyin: dì
  meaning: 古时候管理全国的人
  words: [皇帝 huáng dì, 帝王 dì wáng]
  topic: culture
  alike: 带旁蹄
  made: pictograph
  origin: 有人说它画的是花蒂，也有人说是祭天时捆起来的木柴，后来指天神和君王。
- glyph: 创
  pinyin: chuàng
  meaning: 第一次做出来
  words: [创造 chuàng zào, 创作 chuàng zuò]
  topic: actions
  alike: 枪抢别
  parts: [仓 sound 1-4, 刂 meaning 5-6]
  made: phonetic
  traditional: 創
  origin: 它原来指刀割出的伤口，所以有立刀旁，后来也表示头一回做。“仓”提示读音。
- glyph: 帽
  pinyin: mào
  meaning: 戴在头上的东西
  words: [帽子 mào zi @billed-cap, 草帽 cǎo mào @womans-hat]
  topic: clothes
  picture: billed-cap
  alike: 冒幅猫
  parts: [巾 meaning 1-3, 冒 both 4-12]
  made: phonetic
  origin: “冒”最早就是帽子的意思。帽子是布做的，后来又加上了“巾”。
- glyph: 启
  pinyin: qǐ
  meaning: 打开，开始
  words: [开启 kāi qǐ, 启发 qǐ fā]
  topic: actions
  alike: 后户居
  write: true
  parts: [户 meaning 1-4, 口 meaning 5-7]
  made: compound
  traditional: 啟
  origin: “户”是一扇门，古字里还有一只手在开门。加上“口”，表示用话开导人。
- glyph: 召
  pinyin: zhào
  meaning: 把人叫过来
  words: [召开 zhào kāi, 号召 hào zhào]
  topic: speech
  alike: 招台另
  write: true
  parts: [刀 sound 1-2, 口 meaning 3-5]
  made: phonetic
  origin: 叫人过来要张口喊，所以下面是“口”。“刀”的读音和它有点像。
- glyph: 按
  pinyin: àn
  meaning: 用手往下压
  words: [按住 àn zhù, 按时 àn shí]
  topic: actions
  alike: 安接案
  parts: [扌 meaning 1-3, 安 sound 4-9]
  made: phonetic
  origin: 往下按要用手，所以是提手旁。“安”提示读音。
- glyph: 设
  pinyin: shè
  meaning: 安排好，摆放好
  words: [设计 shè jì, 建设 jiàn shè]
  topic: actions
  alike: 没说
  parts: [讠 meaning 1-2, 殳 meaning 3-6]
  made: compound
  traditional: 設
  origin: 左边是说话，右边是手拿着工具，表示吩咐人把东西摆好。
- glyph: 材
  pinyin: cái
  meaning: 木头、钢铁这些能做东西的料
  words: [材料 cái liào, 木材 mù cái @wood]
  topic: tools
  alike: 村财林
  parts: [木 meaning 1-4, 才 sound 5-7]
  made: phonetic
  origin: 它指有用的木头，所以有木字旁。“才”和它读音一样。
- glyph: 断
  pinyin: duàn
  meaning: 长的东西分成了几截
  words: [折断 zhé duàn, 断开 duàn kāi @broken-chain]
  topic: actions
  picture: broken-chain
  alike: 继新折
  parts: ['? mark 1-7', 斤 meaning 8-11]
  made: compound
  traditional: 斷
  origin: 右边的“斤”是斧头，左边原来是一束束丝线。斧头一砍，丝就断了。
- glyph: 替
  pinyin: tì
  meaning: 帮别人做他的事
  words: [代替 dài tì, 替换 tì huàn]
  topic: actions
  alike: 赞春
  parts: [夫 mark 1-4, 夫 mark 5-8, 日 mark 9-12]
  made: compound
  aid: true
  origin: 可以这样记：两个“夫”是两个人，一人干一日，轮流替换。
- glyph: 其
  pinyin: qí
  meaning: 他的，那个
  words: [其他 qí tā, 其中 qí zhōng]
  topic: function
  alike: 共具期
  made: borrowed
  origin: 它本来画的是一个竹编的簸箕，后来被借去用在“其他”这些词里。
- glyph: 段
  pinyin: duàn
  meaning: 长东西分出来的一截
  words: [一段 yí duàn, 段落 duàn luò]
  topic: numbers
  alike: 断假没
  parts: ['? mark 1-5', 殳 meaning 6-9]
  made: compound
  origin: 古字画的是手拿锤子，在山崖下敲石头，敲成一块一块的。
- glyph: 互
  pinyin: hù
  meaning: 你对我这样，我也对你这样
  words: [互相 hù xiāng, 互助 hù zhù]
  topic: function
  alike: 五丑
  made: pictograph
  origin: 它画的是绕绳子的工具，上下两头你钩着我，我钩着你。
- glyph: 供
  pinyin: gōng
  meaning: 拿出东西给别人用
  words: [提供 tí gōng, 供水 gōng shuǐ]
  topic: actions
  alike: 共洪
  write: true
  parts: [亻 meaning 1-2, 共 both 3-8]
  made: phonetic
  origin: “共”原来是两只手捧着东西，加上单人旁，就是把东西送给人用。
- glyph: 善
  pinyin: shàn
  meaning: 心肠好
  words: [善良 shàn liáng, 友善 yǒu shàn]
  topic: feelings
  alike: 喜美盖
  parts: ['? mark 1-9', 口 meaning 10-12]
  made: compound
  origin: 古字上面是表示吉祥的“羊”，下面是“言”，合起来表示美好。
- glyph: 洪
  pinyin: hóng
  meaning: 很大很大的水
  words: [洪水 hóng shuǐ, 山洪 shān hóng]
  topic: nature
  alike: 共供
  write: true
  parts: [氵 meaning 1-3, 共 sound 4-9]
  made: phonetic
  origin: 洪就是大水，所以用三点水。“共”的读音和它很像。
- glyph: 毁
  pinyin: huǐ
  meaning: 弄坏，不能再用
  words: [毁坏 huǐ huài, 烧毁 shāo huǐ]
  topic: actions
  alike: 段鼠
  parts: ['? mark 1-9', 殳 meaning 10-13]
  made: phonetic
  traditional: 毀
  origin: 右边是一只手拿着棍棒在敲打。它原来指把土做的器物打破了。
- glyph: 毒
  pinyin: dú
  meaning: 会让人生病、受伤害的东西
  words: [有毒 yǒu dú @skull-and-crossbones, 消毒 xiāo dú]
  topic: nature
  alike: 每青
  parts: ['? mark 1-4', 母 mark 5-9]
  made: phonetic
  origin: 它原来指害人的毒草，上面是一棵草变来的，下面后来写成了“母”。
- glyph: 伤
  pinyin: shāng
  meaning: 身上碰破的地方
  words: [受伤 shòu shāng @face-with-head-bandage, 伤口 shāng kǒu @adhesive-bandage]
  topic: body
  picture: adhesive-bandage
  alike: 份仿场
  parts: [亻 meaning 1-2, '? mark 3-6']
  made: phonetic
  traditional: 傷
  origin: 受伤的是人，所以有单人旁。右边原来表示读音，后来写简单了。
- glyph: 继
  pinyin: jì
  meaning: 接着做下去
  words: [继续 jì xù, 继承 jì chéng]
  topic: actions
  alike: 断续
  write: true
  parts: [纟 meaning 1-3, '? mark 4-10']
  made: compound
  traditional: 繼
  origin: 它说的是把断了的丝线再接起来，所以用绞丝旁。
- glyph: 续
  pinyin: xù
  meaning: 一个接一个，不断开
  words: [继续 jì xù, 连续 lián xù]
  topic: actions
  alike: 读卖继
  write: true
  parts: [纟 meaning 1-3, 卖 mark 4-11]
  made: phonetic
  traditional: 續
  origin: 丝线接上一段又一段，所以是绞丝旁。右边原来表示读音，后来写成了“卖”。
- glyph: 败
  pinyin: bài
  meaning: 输了，没做成
  words: [失败 shī bài, 打败 dǎ bài]
  topic: play
  alike: 财收
  parts: [贝 meaning 1-4, 攵 meaning 5-8]
  made: compound
  traditional: 敗
  origin: 左边是宝贝，右边是手拿棍子。把宝贝敲坏了，就是败。
- glyph: 训
  pinyin: xùn
  meaning: 教别人，带着练
  words: [训练 xùn liàn, 军训 jūn xùn]
  topic: school
  alike: 川顺计
  parts: [讠 meaning 1-2, 川 sound 3-5]
  made: phonetic
  traditional: 訓
  origin: 教导人要讲道理，所以用言字旁。“川”和它古时候读音相近。
- glyph: 努
  pinyin: nǔ
  meaning: 把力气都使出来
  words: [努力 nǔ lì, 努嘴 nǔ zuǐ]
  topic: actions
  alike: 怒奴
  parts: [奴 sound 1-5, 力 meaning 6-7]
  made: phonetic
  origin: 努力就要使劲，所以下面是“力”。上半边提示读音。
- glyph: 恢
  pinyin: huī
  meaning: 恢复，变回原来的样子
  words: [恢复 huī fù, 恢复健康 huī fù jiàn kāng]
  topic: actions
  alike: 灰快怀
  parts: [忄 meaning 1-3, 灰 sound 4-9]
  made: phonetic
  origin: 它原来指心胸宽大，所以有竖心旁。“灰”是它的读音。
- glyph: 功
  pinyin: gōng
  meaning: 做成的事，练出的本领
  words: [成功 chéng gōng, 功夫 gōng fu]
  topic: school
  alike: 攻巧劝
  parts: [工 both 1-3, 力 meaning 4-5]
  made: phonetic
  origin: “工”加上“力”，用力做工，才能成功。“工”还和它同音。
- glyph: 绩
  pinyin: jì
  meaning: 努力以后得到的结果
  words: [成绩 chéng jì @hundred-points, 功绩 gōng jì]
  topic: school
  alike: 续责
  parts: [纟 meaning 1-3, 责 sound 4-11]
  made: phonetic
  traditional: 績
  origin: 它原来指把麻搓成线，所以有绞丝旁。“责”和它古时候读音相近。
- glyph: 钩
  pinyin: gōu
  meaning: 弯弯的、能挂东西的工具
  words: [钩子 gōu zi @hook, 鱼钩 yú gōu]
  topic: tools
  picture: hook
  alike: 钓沟
  parts: [钅 meaning 1-5, 勾 both 6-9]
  made: phonetic
  traditional: 鉤
  origin: “勾”是弯弯的意思，也提示读音。用金属做成弯弯的样子，就是钩。
- glyph: 铲
  pinyin: chǎn
  meaning: 带长柄、能挖土或炒菜的工具
  words: [铲子 chǎn zi, 铲土 chǎn tǔ]
  topic: tools
  alike: 产铁
  parts: [钅 meaning 1-5, 产 sound 6-11]
  made: phonetic
  traditional: 鏟
  origin: 铲子是铁打的，所以用金字旁。“产”和它读音一样。
- glyph: 橙
  pinyin: chéng
  meaning: 圆圆的酸甜水果，也是一种颜色
  words: [橙子 chéng zi @tangerine, 橙色 chéng sè @orange-circle]
  topic: food
  picture: tangerine
  alike: 登凳
  parts: [木 meaning 1-4, 登 sound 5-16]
  made: phonetic
  origin: 橙子结在树上，所以是木字旁。“登”的读音和它有点像。
- glyph: 柿
  pinyin: shì
  meaning: 秋天成熟、像小灯笼的甜果子
  words: [柿子 shì zi, 西红柿 xī hóng shì @tomato]
  topic: food
  alike: 市棉
  parts: [木 meaning 1-4, 市 sound 5-9]
  made: phonetic
  origin: 柿子长在柿子树上，所以左边是“木”。它和城市的“市”同音。
- glyph: 源
  pinyin: yuán
  meaning: 河水开始流出来的地方
  words: [水源 shuǐ yuán, 源头 yuán tóu]
  topic: nature
  alike: 原愿泉
  parts: [氵 meaning 1-3, 原 both 4-13]
  made: phonetic
  origin: “原”最早画的就是山崖下流出泉水，后来加上三点水，专指水的源头。
- glyph: 涨
  pinyin: zhǎng
  meaning: 水变多，升高了
  words: [涨潮 zhǎng cháo, 上涨 shàng zhǎng]
  topic: nature
  alike: 张胀
  parts: [氵 meaning 1-3, 张 sound 4-10]
  made: phonetic
  traditional: 漲
  origin: 河水升高叫涨，所以有三点水。“张”提示读音。
- glyph: 炬
  pinyin: jù
  meaning: 举在手里的火把
  words: [火炬 huǒ jù, 火炬手 huǒ jù shǒu]
  topic: tools
  alike: 巨柜
  parts: [火 meaning 1-4, 巨 sound 5-8]
  made: phonetic
  origin: 火炬就是火把，所以用火字旁。“巨”和它读音一样。
- glyph: 灿
  pinyin: càn
  meaning: 亮得耀眼
  words: [灿烂 càn làn @sparkles, 金灿灿 jīn càn càn]
  topic: describing
  alike: 山仙炒
  write: true
  parts: [火 meaning 1-4, 山 sound 5-7]
  made: phonetic
  traditional: 燦
  origin: 火光亮闪闪的，所以是火字旁。右边的“山”提示读音。
