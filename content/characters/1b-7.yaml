- glyph: 具
  pinyin: jù
  meaning: 做事时用的东西
  words: [玩具 wán jù @teddy-bear, 工具 gōng jù @hammer-and-wrench]
  topic: tools
  alike: 真直且共
  write: true
  parts: ['?=鼎 meaning 1-5', '?=廾 meaning 6-8']
  made: compound
  origin: 古字是两只手捧着一口煮饭的鼎，表示东西都准备好了。
- glyph: 铅
  pinyin: qiān
  meaning: 一种又软又重的灰色金属
  words: [铅笔 qiān bǐ @pencil, 铅球 qiān qiú]
  topic: school
  alike: 船沿铃钟
  write: true
  parts: [钅 meaning 1-5, '? sound 6-10']
  made: phonetic
  traditional: 鉛
  origin: 铅是一种金属，所以用金字旁。不过，今天的铅笔芯里并没有铅。
- glyph: 新
  pinyin: xīn
  meaning: 刚有的，还没用过的
  words: [新年 xīn nián @fireworks, 新衣 xīn yī]
  topic: describing
  alike: 亲所断斯
  write: true
  parts: [亲 sound 1-9, 斤 mark 10-13]
  made: borrowed
  origin: 右边的“斤”是斧头，它本来指砍柴，后来被借去表示新旧的新。
- glyph: 平
  pinyin: píng
  meaning: 没有高低，不歪不斜
  words: [平安 píng ān, 平地 píng dì]
  topic: describing
  alike: 半干乎坪
  write: true
  made: sign
  origin: 可以这样记：它像一架天平，左边一点，右边一点，两边一样平。
  aid: true
- glyph: 盒
  pinyin: hé
  meaning: 有盖子、能装东西的小箱子
  words: [盒子 hé zi @package, 文具盒 wén jù hé @pencil-case]
  topic: home
  picture: package
  alike: 合盆盘盖
  write: true
  parts: [合 both 1-6, 皿 meaning 7-11]
  made: phonetic
  origin: 下面像装东西的盘子，上面是“合”。盖子能合上的，就是盒。
- glyph: 些
  pinyin: xiē
  meaning: 表示不多的几个、一点
  words: [一些 yì xiē, 这些 zhè xiē]
  topic: numbers
  alike: 此柴紫
  write: true
  parts: [此 meaning 1-6, 二 mark 7-8]
  made: compound
  origin: 可以这样记：“此”是这里，下面有个“二”。这里不止一个，有一些。
  aid: true
- glyph: 此
  pinyin: cǐ
  meaning: 这，这个
  words: [从此 cóng cǐ, 因此 yīn cǐ]
  topic: function
  alike: 比北些止
  write: true
  parts: [止 meaning 1-4, 匕=人 meaning 5-6]
  made: compound
  origin: 左边是一只脚，右边是一个人。人的脚站着的地方，就是这里。
- glyph: 仔
  pinyin: zǐ
  meaning: “仔细”就是很用心、不马虎
  words: [仔细 zǐ xì, 仔仔细细 zǐ zǐ xì xì]
  topic: describing
  alike: 子好孙什
  write: true
  parts: [亻 meaning 1-2, 子 sound 3-5]
  made: phonetic
  origin: 有人说古字像大人背着孩子，“子”也提示读音。后来它用在“仔细”里。
- glyph: 检
  pinyin: jiǎn
  meaning: 认真地查看
  words: [检查 jiǎn chá @magnifying-glass-tilted-left, 体检 tǐ jiǎn @stethoscope]
  topic: actions
  alike: 脸捡险验
  parts: [木 meaning 1-4, 佥 sound 5-11]
  made: phonetic
  traditional: 檢
  origin: 它本来指封信用的小木牌，所以有“木”，后来指查看。右边提示读音。
- glyph: 查
  pinyin: chá
  meaning: 仔细看看有没有问题
  words: [检查 jiǎn chá @magnifying-glass-tilted-left, 查找 chá zhǎo]
  topic: actions
  alike: 香李杏杳
  parts: [木 meaning 1-4, 旦 mark 5-9]
  made: phonetic
  origin: 它本来指木筏，所以上面是“木”，后来才用来表示检查。
- glyph: 所
  pinyin: suǒ
  meaning: 地方；也用来数学校、房子
  words: [所以 suǒ yǐ, 厕所 cè suǒ @toilet]
  topic: function
  alike: 听斤新近
  write: true
  parts: ['?=户 sound 1-4', 斤 mark 5-8]
  made: borrowed
  origin: 右边的“斤”是斧头，古书说它本来是砍树的声音，后来被借去指地方。
- glyph: 伙
  pinyin: huǒ
  meaning: 在一起玩、一起做事的人
  words: [伙伴 huǒ bàn @people-hugging, 一伙 yì huǒ]
  topic: people
  alike: 火秋伴伏
  write: true
  parts: [亻 meaning 1-2, 火 both 3-6]
  made: phonetic
  origin: 古时候，围着同一堆火做饭的士兵，就是一伙人。
- glyph: 伴
  pinyin: bàn
  meaning: 陪在一起的人
  words: [同伴 tóng bàn @people-hugging, 陪伴 péi bàn]
  topic: people
  alike: 半胖拌件
  write: true
  parts: [亻 meaning 1-2, 半 sound 3-7]
  made: phonetic
  origin: 陪着你的是人，所以用单人旁。右边的“半”和它读音一样。
- glyph: 钟
  pinyin: zhōng
  meaning: 告诉我们几点了的东西
  words: [闹钟 nào zhōng @alarm-clock, 时钟 shí zhōng @mantelpiece-clock]
  topic: home
  picture: alarm-clock
  alike: 种铃铅冲
  parts: [钅 meaning 1-5, 中 sound 6-9]
  made: phonetic
  traditional: 鐘
  origin: 古时候的钟是铜做的，敲响它来报时，所以用金字旁。“中”的读音正好和它相同。
- glyph: 迟
  pinyin: chí
  meaning: 比说好的时间晚
  words: [迟到 chí dào, 迟早 chí zǎo]
  topic: time
  alike: 尺过近达
  write: true
  parts: [尺 sound 1-4, 辶 meaning 5-7]
  made: phonetic
  traditional: 遲
  origin: 它本来指走得慢，所以有走之底。走得慢就会迟到。“尺”告诉我们它的读音。
- glyph: 灯
  pinyin: dēng
  meaning: 天黑时用来照亮的东西
  words: [电灯 diàn dēng @light-bulb, 灯笼 dēng long @red-paper-lantern]
  topic: home
  picture: light-bulb
  alike: 打订丁炮
  write: true
  parts: [火 meaning 1-4, 丁 sound 5-6]
  made: phonetic
  traditional: 燈
  origin: 古时候的灯要用火点亮，所以左边是“火”。“丁”是管读音的。
- glyph: 等
  pinyin: děng
  meaning: 待着不走，直到人或事来
  words: [等待 děng dài @hourglass-not-done, 等车 děng chē]
  topic: actions
  alike: 待寺答算
  parts: [⺮ meaning 1-6, 寺 mark 7-12]
  made: compound
  origin: 它本来指把写字的竹片理得一样齐，所以用竹字头，后来又指等待。
- glyph: 啊
  pinyin: a
  meaning: 放在话的末尾，表示感叹
  words: [好啊 hǎo a, 真美啊 zhēn měi a]
  topic: function
  alike: 阿哪河呵
  write: true
  parts: [口 meaning 1-3, 阿 sound 4-10]
  made: phonetic
  origin: 张大嘴巴就能发出这个声音，所以左边是“口”。“阿”读起来和它很像。
- glyph: 决
  pinyin: jué
  meaning: 拿定主意
  words: [决定 jué dìng, 决心 jué xīn]
  topic: feelings
  alike: 快块次缺
  write: true
  parts: [冫 mark 1-2, 夬 sound 3-6]
  made: phonetic
  traditional: 決
  origin: 它本来指挖开河道让水流走，左边原来是三点水。右边提示读音。
- glyph: 定
  pinyin: dìng
  meaning: 不再变，不再动
  words: [一定 yí dìng, 决定 jué dìng]
  topic: feelings
  alike: 走宝足安
  write: true
  parts: [宀 meaning 1-3, '?=正 sound 4-8']
  made: phonetic
  origin: 回到屋里，人就安定了，所以用宝盖头。下面是“正”变来的，提示读音。
- glyph: 已
  pinyin: yǐ
  meaning: 表示事情做过了
  words: [已经 yǐ jīng, 早已 zǎo yǐ]
  topic: function
  alike: 己巴巳
  write: true
  made: borrowed
  origin: 它是从一个样子相近的古字变来的，表示停下、完了。它的口只封一半。
- glyph: 经
  pinyin: jīng
  meaning: 从那里走过；也指做过
  words: [经过 jīng guò, 经常 jīng cháng]
  topic: function
  alike: 轻径劲红
  write: true
  parts: [纟 meaning 1-3, '?=巠 both 4-8']
  made: phonetic
  traditional: 經
  origin: 它本来指织布机上竖着的丝线，右边原来画的就是织布机。
- glyph: 位
  pinyin: wèi
  meaning: 待的地方；也用来客气地数人
  words: [座位 zuò wèi @seat, 一位 yí wèi]
  topic: position
  alike: 住拉立泣
  write: true
  parts: [亻 meaning 1-2, 立 meaning 3-7]
  made: compound
  origin: 左边是人，右边是“立”。一个人站立的地方，就是他的位置。
- glyph: 表
  pinyin: biǎo
  meaning: 戴在手上看时间的东西；也指外面
  words: [手表 shǒu biǎo @watch, 表演 biǎo yǎn @performing-arts]
  topic: clothes
  picture: watch
  alike: 衣麦丧青
  parts: ['?=毛 meaning 1-4', '?=衣 meaning 5-8']
  made: compound
  origin: 古字是“衣”里加“毛”。古人的皮衣毛朝外，所以它表示外面。
- glyph: 虎
  pinyin: hǔ
  meaning: 身上有黑条纹的凶猛大动物
  words: [老虎 lǎo hǔ @tiger, 小老虎 xiǎo lǎo hǔ @tiger-face]
  topic: animals
  picture: tiger
  alike: 虚虑虏
  made: pictograph
  origin: 古人画了一只老虎，张着大嘴，身上有条纹，还有一条长尾巴。
- glyph: 熊
  pinyin: xióng
  meaning: 身子胖、力气大、爱吃蜜的动物
  words: [小熊 xiǎo xióng @bear, 熊猫 xióng māo @panda]
  topic: animals
  picture: bear
  alike: 能照熟然
  parts: [能 sound 1-10, 灬 mark 11-14]
  made: borrowed
  origin: 上面的“能”本来就是熊。加上四点火，原指火很旺，后来被借来指熊。
- glyph: 通
  pinyin: tōng
  meaning: 没有堵住，能过得去
  words: [通过 tōng guò, 交通 jiāo tōng @vertical-traffic-light]
  topic: travel
  alike: 桶勇道遍
  write: true
  parts: [甬 sound 1-7, 辶 meaning 8-10]
  made: phonetic
  origin: 路能一直走过去就是通，所以有走之底。里面那部分提示读音。
- glyph: 注
  pinyin: zhù
  meaning: 把水倒进去；也指心思集中
  words: [注意 zhù yì @warning, 注视 zhù shì]
  topic: feelings
  alike: 住往主汪
  write: true
  parts: [氵 meaning 1-3, 主 sound 4-8]
  made: phonetic
  origin: 它本来指把水往一处灌，所以用三点水。心思往一处放，就是注意。
- glyph: 意
  pinyin: yì
  meaning: 心里的想法
  words: [意思 yì si, 满意 mǎn yì]
  topic: feelings
  alike: 音竟章息
  write: true
  parts: [音 meaning 1-9, 心 meaning 10-13]
  made: compound
  origin: 上面是“音”，下面是“心”。心里的声音，就是你的心意。
- glyph: 遍
  pinyin: biàn
  meaning: 从头到尾一次；也指到处
  words: [一遍 yí biàn, 遍地 biàn dì]
  topic: numbers
  alike: 扁通编篇
  parts: [扁 sound 1-9, 辶 meaning 10-12]
  made: phonetic
  origin: 每个地方都走到了，就是走遍，所以有走之底。“扁”告诉我们它的读音。
- glyph: 百
  pinyin: bǎi
  meaning: 十个十
  words: [一百 yì bǎi @hundred-points, 百花 bǎi huā]
  topic: numbers
  picture: hundred-points
  alike: 白自首日
  write: true
  parts: [一 meaning 1, 白 sound 2-6]
  made: phonetic
  origin: 在“白”的上面加一横，表示一百。“白”的读音和它差不多。
- glyph: 为
  pinyin: wèi
  meaning: 说明原因，或者是替谁做
  words: [为什么 wèi shén me @red-question-mark, 为了 wèi le]
  topic: function
  alike: 办力方
  write: true
  made: compound
  traditional: 為
  origin: 古字是一只手牵着大象去干活，本来表示做事，后来越写越简单。
- glyph: 因
  pinyin: yīn
  meaning: 事情为什么会这样
  words: [因为 yīn wèi, 原因 yuán yīn]
  topic: function
  alike: 团回四困
  write: true
  parts: [囗 meaning 1-2+6, 大 meaning 3-5]
  made: compound
  origin: 有人说，它像一个人躺在席子上，表示依靠，后来才指原因。
- glyph: 舌
  pinyin: shé
  meaning: 嘴里软软的、能尝味道的部分
  words: [舌头 shé tou @tongue, 舌尖 shé jiān]
  topic: body
  picture: tongue
  alike: 古告乱甜
  made: pictograph
  origin: 下面是一张嘴，上面是从嘴里伸出来的舌头。
- glyph: 理
  pinyin: lǐ
  meaning: 弄整齐；也指对的说法
  words: [整理 zhěng lǐ, 理发 lǐ fà @person-getting-haircut]
  topic: actions
  alike: 里球现埋
  write: true
  parts: [王=玉 meaning 1-4, 里 sound 5-11]
  made: phonetic
  origin: 它本来指顺着纹路打磨玉石，所以用王字旁。“里”和它读音一样。
- glyph: 忘
  pinyin: wàng
  meaning: 想不起来了
  words: [忘记 wàng jì, 难忘 nán wàng]
  topic: feelings
  alike: 忙志念望
  write: true
  parts: [亡 both 1-3, 心 meaning 4-7]
  made: phonetic
  origin: “亡”有丢失的意思。心里记着的事丢了，就是忘。
- glyph: 第
  pinyin: dì
  meaning: 放在数字前面，表示排在哪里
  words: [第一 dì yī @1st-place-medal, 第二 dì èr @2nd-place-medal]
  topic: numbers
  alike: 弟笔等
  write: true
  parts: [⺮ meaning 1-6, '?=弟 sound 7-11']
  made: phonetic
  origin: 写字的竹片要按顺序排好，所以用竹字头。下面是“弟”变来的，提示读音。
- glyph: 猴
  pinyin: hóu
  meaning: 会爬树、爱吃桃的机灵动物
  words: [猴子 hóu zi @monkey, 金丝猴 jīn sī hóu]
  topic: animals
  picture: monkey
  alike: 候狗猜喉
  parts: [犭 meaning 1-3, 侯 sound 4-12]
  made: phonetic
  origin: 反犬旁常用来表示野兽，猴子也是。右边和它读音一样。
- glyph: 块
  pinyin: kuài
  meaning: 成团、成方的东西
  words: [石块 shí kuài @rock, 冰块 bīng kuài @ice]
  topic: numbers
  alike: 快决场地
  write: true
  parts: [土 meaning 1-3, 夬 sound 4-7]
  made: phonetic
  traditional: 塊
  origin: 它本来指土疙瘩，所以用提土旁。右边提示读音，“快”里也有它。
- glyph: 兴
  pinyin: xìng
  meaning: 觉得有趣、开心的心情
  words: [高兴 gāo xìng @grinning-face, 兴趣 xìng qù]
  topic: feelings
  alike: 头光举共
  write: true
  made: compound
  traditional: 興
  origin: 古字是四只手一起把东西抬起来，本来指起来，后来又指兴致高。
- glyph: 掰
  pinyin: bāi
  meaning: 用两只手把东西分开
  words: [掰开 bāi kāi, 掰手腕 bāi shǒu wàn]
  topic: actions
  alike: 分辨拜
  parts: [手 meaning 1-4, 分 meaning 5-8, 手 meaning 9-12]
  made: compound
  origin: 左边一只手，右边一只手，中间一个“分”，两手一分就掰开了。
- glyph: 扛
  pinyin: káng
  meaning: 把东西放在肩上搬
  words: [扛起 káng qǐ, 扛着 káng zhe]
  topic: actions
  alike: 江红打杠
  parts: [扌 meaning 1-3, 工 sound 4-6]
  made: phonetic
  origin: 扛东西要用手扶着，所以是提手旁。“工”古时候和它读音相近。
- glyph: 往
  pinyin: wǎng
  meaning: 朝着一个方向去
  words: [往前 wǎng qián, 来往 lái wǎng]
  topic: position
  alike: 住注主很
  write: true
  parts: [彳 meaning 1-3, 主 mark 4-8]
  made: phonetic
  origin: 双人旁表示在路上走。右边原来是提示读音的字，后来写成了“主”。
- glyph: 棵
  pinyin: kē
  meaning: 数树、数草时用的字
  words: [一棵树 yì kē shù @deciduous-tree, 一棵草 yì kē cǎo @grass]
  topic: numbers
  alike: 颗课果棍
  write: true
  parts: [木 meaning 1-4, 果 sound 5-12]
  made: phonetic
  origin: 它是用来数树的，所以左边是“木”。“果”提示读音，“课”里也有它。
- glyph: 满
  pinyin: mǎn
  meaning: 装得再也装不下了
  words: [装满 zhuāng mǎn, 满意 mǎn yì]
  topic: describing
  alike: 两清湖瞒
  write: true
  parts: [氵 meaning 1-3, '? sound 4-13']
  made: phonetic
  traditional: 滿
  origin: 水多得快要漫出来，就是满，所以用三点水。右边提示读音。
- glyph: 扔
  pinyin: rēng
  meaning: 挥动胳膊，把东西丢出去
  words: [扔掉 rēng diào @litter-in-bin-sign, 扔球 rēng qiú @person-playing-handball]
  topic: actions
  picture: person-playing-handball
  alike: 仍奶打扬
  parts: [扌 meaning 1-3, 乃 sound 4-5]
  made: phonetic
  origin: 扔东西要甩手，所以是提手旁。“乃”古时候和它读音相近。
- glyph: 摘
  pinyin: zhāi
  meaning: 用手把花、果子取下来
  words: [摘果子 zhāi guǒ zi, 采摘 cǎi zhāi]
  topic: actions
  alike: 滴摇搞
  parts: [扌 meaning 1-3, '? sound 4-14']
  made: phonetic
  origin: 伸手才能摘到果子，所以用提手旁。右边古时候和它读音相近。
- glyph: 捧
  pinyin: pěng
  meaning: 用两只手托着
  words: [捧着 pěng zhe @palms-up-together, 捧起 pěng qǐ]
  topic: actions
  picture: palms-up-together
  alike: 棒奉择
  parts: [扌 meaning 1-3, 奉 both 4-11]
  made: phonetic
  origin: 右边的“奉”本来就是双手托着东西，后来又添了一个提手旁。
- glyph: 追
  pinyin: zhuī
  meaning: 在后面加快脚步赶上去
  words: [追赶 zhuī gǎn, 追上 zhuī shàng]
  topic: actions
  alike: 道造迟迫
  parts: ['? sound 1-6', 辶 meaning 7-9]
  made: phonetic
  origin: 追别人要快快跑，所以有走之底。里面那部分提示古时候的读音。
- glyph: 刷
  pinyin: shuā
  meaning: 用带毛的工具来回擦
  words: [刷牙 shuā yá, 牙刷 yá shuā @toothbrush]
  topic: home
  picture: toothbrush
  alike: 别到剧刚
  parts: ['? sound 1-6', 刂 meaning 7-8]
  made: phonetic
  origin: 它本来指用刀刮干净，所以有立刀旁。左边的“巾”是擦东西的布。
- glyph: 梳
  pinyin: shū
  meaning: 把头发理顺，也指用的工具
  words: [梳子 shū zi @comb, 梳头 shū tóu]
  topic: home
  picture: comb
  alike: 流疏校
  parts: [木 meaning 1-4, '?=疏 sound 5-11']
  made: phonetic
  origin: 梳子常用木头做，所以左边是“木”。右边取自“疏”，提示读音。
- glyph: 巾
  pinyin: jīn
  meaning: 擦东西或围在身上的一块布
  words: [毛巾 máo jīn @towel, 围巾 wéi jīn @scarf]
  topic: clothes
  picture: towel
  alike: 中币布市
  write: true
  made: pictograph
  origin: 古人画了一块挂着的布，两边软软地垂下来。
- glyph: 皂
  pinyin: zào
  meaning: 能搓出泡泡，把手和衣服洗干净
  words: [肥皂 féi zào @soap, 香皂 xiāng zào @soap]
  topic: home
  picture: soap
  alike: 泉白皇皆
  parts: [白 mark 1-5, 七 mark 6-7]
  made: substituted
  origin: 可以这样记：上面“白”，下面“七”，用肥皂搓七下，小手白又白。
  aid: true
- glyph: 洗
  pinyin: xǐ
  meaning: 用水把脏东西去掉
  words: [洗手 xǐ shǒu, 洗衣机 xǐ yī jī]
  topic: home
  alike: 先选洁冼
  write: true
  parts: [氵 meaning 1-3, 先 sound 4-9]
  made: phonetic
  origin: 它本来指用水洗脚，所以是三点水。“先”古时候和它读音相近。
- glyph: 澡
  pinyin: zǎo
  meaning: 用水把全身洗干净
  words: [洗澡 xǐ zǎo @person-taking-bath, 澡盆 zǎo pén @bathtub]
  topic: home
  picture: person-taking-bath
  alike: 操燥噪
  parts: [氵 meaning 1-3, 喿 sound 4-16]
  made: phonetic
  origin: 它本来指洗手，后来指洗全身，都离不开水。右边提示读音。
- glyph: 脸
  pinyin: liǎn
  meaning: 头的前面，有眼睛鼻子的地方
  words: [笑脸 xiào liǎn @smiling-face-with-smiling-eyes, 洗脸 xǐ liǎn]
  topic: body
  picture: slightly-smiling-face
  alike: 检捡险验
  parts: [月=肉 meaning 1-4, 佥 sound 5-11]
  made: phonetic
  traditional: 臉
  origin: 脸是身体的一部分，所以用表示肉的月字旁。右边提示读音。
- glyph: 盆
  pinyin: pén
  meaning: 口大底小、能装水的东西
  words: [脸盆 liǎn pén @basin, 花盆 huā pén @potted-plant]
  topic: home
  picture: basin
  alike: 盒盘分盐
  parts: [分 sound 1-4, 皿 meaning 5-9]
  made: phonetic
  origin: 下面画的就是一个装东西的盆。上面的“分”读起来和它有点像。
