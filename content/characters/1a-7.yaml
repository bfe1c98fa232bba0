- glyph: 船
  pinyin: chuán
  meaning: 在水上载人、运东西的工具
  words: [小船 xiǎo chuán @sailboat, 轮船 lún chuán @ship]
  topic: travel
  picture: sailboat
  alike: 般沿铅航
  write: true
  parts: [舟 meaning 1-6, '? sound 7-11']
  made: phonetic
  origin: 左边的“舟”画的就是一条小船。右边古时候和它读音相近。
- glyph: 弯
  pinyin: wān
  meaning: 不直，像月牙那样
  words: [弯曲 wān qū, 弯月 wān yuè @crescent-moon]
  topic: colours
  alike: 变湾弓
  write: true
  parts: [亦 mark 1-6, 弓 meaning 7-9]
  made: phonetic
  traditional: 彎
  origin: 弓一拉开就弯了，所以下面是“弓”。上面原来表示读音，后来写简单了。
- glyph: 儿
  pinyin: ér
  meaning: 小孩子
  words: [儿子 ér zi, 儿童 ér tóng @child]
  topic: family
  picture: child
  alike: 几九八元
  write: true
  made: pictograph
  traditional: 兒
  origin: 古字画的是一个大脑袋的小娃娃，今天只留下了下面的两笔。
- glyph: 两
  pinyin: liǎng
  meaning: 一个再加一个
  words: [两个 liǎng gè, 两天 liǎng tiān]
  topic: numbers
  alike: 雨内西丙
  write: true
  made: pictograph
  traditional: 兩
  origin: 古字左右两边一模一样，像并排的一对东西，所以表示两个。
- glyph: 头
  pinyin: tóu
  meaning: 脖子上面的部分，就是脑袋
  words: [头发 tóu fa, 点头 diǎn tóu]
  topic: body
  picture: child
  alike: 买实斗大
  write: true
  made: substituted
  traditional: 頭
  origin: 它原来的写法右边画着人头，左边的“豆”提示读音，后来换成了简单的写法。
- glyph: 在
  pinyin: zài
  meaning: 表示人或东西待的地方
  words: [在家 zài jiā, 现在 xiàn zài]
  topic: function
  alike: 左右有存
  write: true
  parts: ['?=才 sound 1-3', 土 meaning 4-6]
  made: phonetic
  origin: 东西都待在土地上，所以有“土”。另外三笔是“才”变来的，提示读音。
- glyph: 里
  pinyin: lǐ
  meaning: 被围在当中的地方，和“外”相反
  words: [里面 lǐ miàn @ball-in-box, 家里 jiā lǐ]
  topic: position
  picture: ball-in-box
  alike: 果田黑甲
  write: true
  made: substituted
  traditional: 裏
  origin: 有田有土，本来指人住的村子。表示里外的那个字难写，就换成了它。
- glyph: 看
  pinyin: kàn
  meaning: 用眼睛瞧
  words: [看见 kàn jiàn @eyes, 看书 kàn shū]
  topic: actions
  picture: eyes
  alike: 着春香者
  write: true
  parts: [手 meaning 1-4, 目 meaning 5-9]
  made: compound
  origin: 把手搭在眼睛上面，挡住阳光往远处望，这就是看。
- glyph: 见
  pinyin: jiàn
  meaning: 看到了
  words: [看见 kàn jiàn, 再见 zài jiàn @waving-hand]
  topic: actions
  alike: 贝儿现页
  write: true
  made: compound
  traditional: 見
  origin: 古人在一个人的头上画了一只大眼睛，表示看见了。
- glyph: 闪
  pinyin: shǎn
  meaning: 光一下亮、一下暗
  words: [闪电 shǎn diàn @high-voltage, 闪光 shǎn guāng @sparkles]
  topic: weather
  alike: 问间门内
  write: true
  parts: [门 meaning 1-3, 人 meaning 4-5]
  made: compound
  traditional: 閃
  origin: 一个人从门里探了一下头，一下子又不见了，这就是闪。
- glyph: 影
  pinyin: yǐng
  meaning: 光被挡住时，留下的黑黑的一片
  words: [影子 yǐng zi @shadow, 电影 diàn yǐng @film-projector]
  topic: nature
  picture: shadow
  alike: 景彩形就
  parts: [景 both 1-12, 彡 meaning 13-15]
  made: phonetic
  origin: 左边的“景”本来指日光。有光就有影，右边三撇就像一道道光影。
- glyph: 前
  pinyin: qián
  meaning: 脸对着的那一边
  words: [前面 qián miàn, 前天 qián tiān]
  topic: position
  alike: 剪首削
  write: true
  parts: ['? mark 1-7', 刂 mark 8-9]
  made: borrowed
  origin: 古字是一只脚在船头，表示向前。带立刀旁的写法本来指剪，后来被借来表示前。
- glyph: 常
  pinyin: cháng
  meaning: 一次又一次，总是这样
  words: [常常 cháng cháng, 经常 jīng cháng]
  topic: time
  alike: 党堂掌尝
  write: true
  parts: [尚 sound 1-8, 巾 mark 9-11]
  made: borrowed
  origin: 它本来指古人穿的裙子，所以下面有“巾”，后来被借去表示经常。
- glyph: 黑
  pinyin: hēi
  meaning: 像墨、像夜晚那样的颜色
  words: [黑色 hēi sè @black-circle, 黑夜 hēi yè @night-with-stars]
  topic: colours
  picture: black-circle
  alike: 里点煮墨
  write: true
  made: compound
  origin: 古书上说，下面烧着火，上面的烟囱被烟熏黑了。也有人说它画的是人。
- glyph: 狗
  pinyin: gǒu
  meaning: 汪汪叫、会看家的动物
  words: [小狗 xiǎo gǒu @dog, 狗窝 gǒu wō]
  topic: farm
  picture: dog
  alike: 句猫够猴
  write: true
  parts: [犭 meaning 1-3, 句 sound 4-8]
  made: phonetic
  origin: 反犬旁就是一只狗的样子。右边的“句”古时候读得像“勾”。
- glyph: 左
  pinyin: zuǒ
  meaning: 多数人端碗的那一边，和“右”相对
  words: [左手 zuǒ shǒu, 左边 zuǒ bian @left-arrow]
  topic: position
  picture: left-arrow
  alike: 右在友有
  write: true
  parts: ['? meaning 1-2', 工 meaning 3-5]
  made: compound
  origin: 上面的一横一撇原来是一只左手，下面的“工”是它帮忙拿着的工具。
- glyph: 右
  pinyin: yòu
  meaning: 多数人拿筷子的那一边
  words: [右手 yòu shǒu, 右边 yòu bian @right-arrow]
  topic: position
  picture: right-arrow
  alike: 左石古有
  write: true
  parts: ['?=又 meaning 1-2', 口 meaning 3-5]
  made: compound
  origin: 上面的一横一撇原来是一只右手，后来在下面加了一个“口”。
- glyph: 它
  pinyin: tā
  meaning: 用来指动物或东西
  words: [它们 tā men, 它的 tā de]
  topic: function
  alike: 安字他宅
  write: true
  made: borrowed
  origin: 它本来画的是一条蛇，后来被借去指动物和东西。
- glyph: 好
  pinyin: hǎo
  meaning: 让人满意，让人喜欢
  words: [你好 nǐ hǎo @waving-hand, 好看 hǎo kàn]
  topic: describing
  picture: thumbs-up
  alike: 妈奶如她
  write: true
  parts: [女 meaning 1-3, 子 meaning 4-6]
  made: compound
  origin: 左边是妈妈，右边是孩子。妈妈抱着孩子，多么美好。
- glyph: 朋
  pinyin: péng
  meaning: 和你要好、一起玩的人
  words: [朋友 péng you @people-hugging, 小朋友 xiǎo péng yǒu @child]
  topic: people
  alike: 明月用羽
  write: true
  parts: [月 mark 1-4, 月 mark 5-8]
  made: borrowed
  origin: 它本来画的是两串贝壳，不是两个月亮，后来被借去表示朋友。
- glyph: 友
  pinyin: yǒu
  meaning: 和你互相帮助的好伙伴
  words: [友好 yǒu hǎo @handshake, 好友 hǎo yǒu @people-hugging]
  topic: people
  picture: people-hugging
  alike: 反左发有
  write: true
  parts: ['?=又 meaning 1-2', 又 meaning 3-4]
  made: compound
  origin: 古人画了两只朝着同一边的手。你帮我，我帮你，就是朋友。
- glyph: 件
  pinyin: jiàn
  meaning: 数衣服、数事情时用的字
  words: [一件 yí jiàn, 零件 líng jiàn @nut-and-bolt]
  topic: numbers
  alike: 伴牛什作
  write: true
  parts: [亻 meaning 1-2, 牛 meaning 3-6]
  made: compound
  origin: 古书上说，牛很大，人可以把它分成几份。后来一样东西就叫一件。
- glyph: 有
  pinyin: yǒu
  meaning: 东西在那里，和“没”相反
  words: [没有 méi yǒu, 有趣 yǒu qù]
  topic: actions
  alike: 右友在青
  write: true
  parts: ['?=又 meaning 1-2', 月=肉 meaning 3-6]
  made: compound
  origin: 上面是一只手，下面的“月”其实是肉。手里拿着肉，就是有。
- glyph: 和
  pinyin: hé
  meaning: 跟，一起；也指相处得好
  words: [和好 hé hǎo, 和平 hé píng @dove]
  topic: function
  alike: 知秋种积
  write: true
  parts: [禾 sound 1-5, 口 meaning 6-8]
  made: phonetic
  origin: 你唱一句，我跟一句，声音很和谐，所以有“口”。“禾”和它读音一样。
- glyph: 做
  pinyin: zuò
  meaning: 动手干，把东西弄出来
  words: [做饭 zuò fàn @cooking, 做事 zuò shì]
  topic: actions
  alike: 故作放
  write: true
  parts: [亻 meaning 1-2, 故 mark 3-11]
  made: compound
  origin: 它是从“作”分出来的，出现得很晚。事情要人来做，所以也有单人旁。
- glyph: 也
  pinyin: yě
  meaning: 表示同样
  words: [也是 yě shì, 也许 yě xǔ]
  topic: function
  alike: 他地她池
  write: true
  made: borrowed
  origin: 它最早画的是什么，大家还说不准。古人很早就借它来帮忙说话了。
- glyph: 办
  pinyin: bàn
  meaning: 把事情做好
  words: [办法 bàn fǎ, 办事 bàn shì]
  topic: actions
  alike: 力为刀加
  write: true
  parts: [力 meaning 1-2, '? mark 3-4']
  made: phonetic
  traditional: 辦
  origin: 办事要出力，所以中间是“力”。两边原来很难写，简化成了两个点。
- glyph: 到
  pinyin: dào
  meaning: 来了，走完了要走的路
  words: [来到 lái dào, 看到 kàn dào]
  topic: actions
  alike: 倒至别刷
  write: true
  parts: [至 meaning 1-6, 刂 sound 7-8]
  made: phonetic
  origin: 左边的“至”像一支箭落到地上，表示到达。立刀旁是“刀”，提示读音。
- glyph: 又
  pinyin: yòu
  meaning: 再一次
  words: [又来了 yòu lái le, 又大又圆 yòu dà yòu yuán]
  topic: function
  alike: 义文双叉
  write: true
  made: borrowed
  origin: 它本来画的是一只右手，后来被借去表示再一次。
- glyph: 才
  pinyin: cái
  meaning: 刚刚；也指本领
  words: [刚才 gāng cái, 才能 cái néng]
  topic: function
  alike: 寸木牙十
  write: true
  made: borrowed
  origin: 有人说它像刚钻出地面的小芽，有人说像木桩，后来被借去表示刚才。
- glyph: 能
  pinyin: néng
  meaning: 会做，做得到
  words: [能干 néng gàn, 不能 bù néng]
  topic: function
  alike: 熊背比
  write: true
  made: borrowed
  origin: 它本来画的是一头大熊，后来被借去表示有本领、做得到。
- glyph: 爷
  pinyin: yé
  meaning: 爸爸的爸爸
  words: [爷爷 yé ye @old-man, 老爷爷 lǎo yé ye @old-man]
  topic: family
  picture: old-man
  alike: 爸父节斧
  write: true
  parts: [父 meaning 1-4, '? mark 5-6']
  made: phonetic
  traditional: 爺
  origin: 爷爷是父亲的父亲，所以上面是“父”。下面原来表示读音，后来写简单了。
- glyph: 奶
  pinyin: nǎi
  meaning: 爸爸的妈妈叫奶奶；也指宝宝喝的奶
  words: [奶奶 nǎi nai @old-woman, 牛奶 niú nǎi @glass-of-milk]
  topic: family
  picture: old-woman
  alike: 扔妈好仍
  write: true
  parts: [女 meaning 1-3, 乃 sound 4-5]
  made: phonetic
  origin: 妈妈给宝宝喂奶，所以用女字旁。右边的“乃”和它读音一样。
- glyph: 叔
  pinyin: shū
  meaning: 爸爸的弟弟
  words: [叔叔 shū shu, 大叔 dà shū]
  topic: family
  alike: 取叙权
  write: true
  parts: [尗 sound 1-6, 又 mark 7-8]
  made: borrowed
  origin: 右边的“又”是手，它本来指用手拾东西，后来被借去称呼叔叔。
- glyph: 姐
  pinyin: jiě
  meaning: 家里比你大的女孩子
  words: [姐姐 jiě jie @girl, 姐妹 jiě mèi]
  topic: family
  alike: 组妹姑租
  parts: [女 meaning 1-3, 且 sound 4-8]
  made: phonetic
  origin: 姐姐是女孩，所以左边是“女”。右边的“且”提示读音。
- glyph: 妹
  pinyin: mèi
  meaning: 家里比你小的女孩子
  words: [妹妹 mèi mei @girl, 姐妹 jiě mèi]
  topic: family
  alike: 姐味姓珠
  write: true
  parts: [女 meaning 1-3, 未 sound 4-8]
  made: phonetic
  origin: 女字旁说她是个女孩。右边的“未”读起来和“妹”很像。
