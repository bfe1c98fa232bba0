- glyph: 比
  pinyin: bǐ
  meaning: 放在一起，看看有什么不同
  words: [比赛 bǐ sài, 比一比 bǐ yi bǐ]
  topic: actions
  alike: 北此从
  write: true
  parts: ['?=人 meaning 1-2', 匕=人 meaning 3-4]
  made: compound
  origin: 两个人朝着同一边，肩并肩地站着，好像在比谁高。
- glyph: 尾
  pinyin: wěi
  meaning: 长在动物身体最后面的那一条
  words: [尾巴 wěi ba @tail, 鱼尾 yú wěi]
  topic: animals
  picture: tail
  alike: 毛笔屋居
  parts: [尸 meaning 1-3, 毛 meaning 4-7]
  made: compound
  origin: 上面是一个弯着身子的人，身后挂着一束毛，就像一条尾巴。
- glyph: 巴
  pinyin: bā
  meaning: 用在“尾巴”“嘴巴”“巴掌”里的字
  words: [巴掌 bā zhang @raised-hand, 尾巴 wěi ba @tail]
  topic: body
  alike: 把色吧巳
  write: true
  made: borrowed
  origin: 古书上说它画的是一条大蛇，后来被借去用在“尾巴”“嘴巴”里。
- glyph: 谁
  pinyin: shuí
  meaning: 问是哪一个人
  words: [是谁 shì shuí, 谁的 shuí de]
  topic: function
  alike: 难准推请
  write: true
  parts: [讠 meaning 1-2, 隹 sound 3-10]
  made: phonetic
  traditional: 誰
  origin: 问“是谁”要开口说话，所以用言字旁。右边那部分提示读音。
- glyph: 长
  pinyin: cháng
  meaning: 两头离得远，和“短”相反
  words: [长短 cháng duǎn, 长颈鹿 cháng jǐng lù @giraffe]
  topic: describing
  alike: 衣民张
  write: true
  made: pictograph
  traditional: 長
  origin: 古人画了一个人，头发长长的，随风飘起来。
- glyph: 短
  pinyin: duǎn
  meaning: 两头离得近，和“长”相反
  words: [长短 cháng duǎn, 短裤 duǎn kù @shorts]
  topic: describing
  alike: 知豆矮
  write: true
  parts: [矢 meaning 1-5, 豆 sound 6-12]
  made: phonetic
  origin: 左边是一支箭，古书上说，箭能用来量长短，右边的“豆”提示读音。
- glyph: 把
  pinyin: bǎ
  meaning: 用手握住，也用来数伞和椅子
  words: [一把伞 yì bǎ sǎn @umbrella, 火把 huǒ bǎ]
  topic: actions
  alike: 吧巴爬抱
  write: true
  parts: [扌 meaning 1-3, 巴 sound 4-7]
  made: phonetic
  origin: 它本来指用手握住，所以是提手旁。右边的“巴”和它只差一个声调。
- glyph: 伞
  pinyin: sǎn
  meaning: 撑开来挡雨、遮太阳的东西
  words: [雨伞 yǔ sǎn @umbrella, 打伞 dǎ sǎn]
  topic: tools
  picture: umbrella
  alike: 金平全个
  write: true
  made: pictograph
  traditional: 傘
  origin: 它就像一把撑开的伞：上面是伞面，中间是伞架，一竖是伞把。
- glyph: 兔
  pinyin: tù
  meaning: 长耳朵、短尾巴、爱蹦跳的动物
  words: [兔子 tù zi @rabbit, 白兔 bái tù @rabbit]
  topic: animals
  picture: rabbit
  alike: 晚龟色免
  write: true
  made: pictograph
  origin: 古人画了一只蹲着的兔子，最后那一点，就是它的短尾巴。
- glyph: 最
  pinyin: zuì
  meaning: 谁也比不过
  words: [最好 zuì hǎo, 最大 zuì dà]
  topic: function
  alike: 取量趣
  write: true
  parts: ['? mark 1-4', 取 meaning 5-12]
  made: compound
  origin: 下面的“取”是拿到手。它本来指夺取，后来表示超过所有别的。
- glyph: 公
  pinyin: gōng
  meaning: 大家的；也和“母”相对，像公鸡
  words: [公园 gōng yuán, 公鸡 gōng jī @rooster]
  topic: describing
  alike: 么分云松
  write: true
  parts: [八 meaning 1-2, 厶 mark 3-4]
  made: compound
  origin: 古书上说，上面的“八”表示分开。把东西平分给大家，就是公。
- glyph: 喝
  pinyin: hē
  meaning: 把水或汤咽下去
  words: [喝水 hē shuǐ @cup-with-straw, 喝茶 hē chá @teacup-without-handle]
  topic: food
  picture: cup-with-straw
  alike: 渴唱喊
  parts: [口 meaning 1-3, 曷 sound 4-12]
  made: phonetic
  origin: 喝水要用嘴，所以左边是“口”。右边那部分提示读音。
- glyph: 只
  pinyin: zhī
  meaning: 数小鸟、小猫这些动物时用的字
  words: [一只 yì zhī, 两只手 liǎng zhī shǒu @open-hands]
  topic: numbers
  alike: 识织贝兄
  write: true
  parts: [口 mark 1-3, 八 mark 4-5]
  made: substituted
  traditional: 隻
  origin: 它原来的写法是一只手捉着一只鸟，后来换成了简单的“只”。
- glyph: 处
  pinyin: chù
  meaning: 地方
  words: [到处 dào chù, 远处 yuǎn chù]
  topic: position
  alike: 外冬各
  write: true
  parts: [夂 meaning 1-3, 卜 mark 4-5]
  made: compound
  traditional: 處
  origin: 古字是一个人靠着小桌歇脚。停下来待着的地方，就叫处。
- glyph: 找
  pinyin: zhǎo
  meaning: 到处看，想发现要的东西
  words: [找到 zhǎo dào, 寻找 xún zhǎo @magnifying-glass-tilted-left]
  topic: actions
  picture: magnifying-glass-tilted-left
  alike: 我戏打划
  write: true
  parts: [扌 meaning 1-3, 戈 mark 4-7]
  made: compound
  origin: 可以这样记：“我”头上的一撇丢了，快伸出手来找一找。
  aid: true
- glyph: 许
  pinyin: xǔ
  meaning: 答应；“许多”就是很多
  words: [许多 xǔ duō, 不许 bù xǔ]
  topic: speech
  alike: 午计认件
  write: true
  parts: [讠 meaning 1-2, 午 sound 3-6]
  made: phonetic
  traditional: 許
  origin: 答应别人要开口说话，所以用言字旁。“午”古时候和它读音相近。
- glyph: 石
  pinyin: shí
  meaning: 山上、河边又硬又重的东西
  words: [石头 shí tou @rock, 宝石 bǎo shí @gem-stone]
  topic: nature
  picture: rock
  alike: 右古后百
  write: true
  made: pictograph
  origin: 上面像一座山崖，下面的“口”像滚落下来的一块石头。
- glyph: 出
  pinyin: chū
  meaning: 从里面到外面
  words: [出门 chū mén, 日出 rì chū @sunrise]
  topic: actions
  alike: 山画击
  write: true
  made: compound
  origin: 古字是一只脚正从洞口迈出来。它可不是两座山。
- glyph: 法
  pinyin: fǎ
  meaning: 做事的门道，也指大家要守的规矩
  words: [办法 bàn fǎ, 方法 fāng fǎ]
  topic: feelings
  alike: 去洁活流
  write: true
  parts: [氵 meaning 1-3, 去 mark 4-8]
  made: compound
  origin: 古人说，法要像水面一样平，对谁都公平，所以用三点水。
- glyph: 放
  pinyin: fàng
  meaning: 松开手，把东西搁下
  words: [放下 fàng xià, 放学 fàng xué]
  topic: actions
  alike: 故方旗教
  write: true
  parts: [方 sound 1-4, 攵 meaning 5-8]
  made: phonetic
  origin: 反文旁像手拿着小棍，本来指赶走、放开。左边的“方”读起来和它很像。
- glyph: 进
  pinyin: jìn
  meaning: 从外面到里面，也指往前走
  words: [进门 jìn mén, 前进 qián jìn]
  topic: actions
  alike: 井讲近远
  write: true
  parts: [井 sound 1-4, 辶 meaning 5-7]
  made: phonetic
  traditional: 進
  origin: 走之底表示往前走。里面原来是一只鸟，后来换成了提示读音的“井”。
- glyph: 高
  pinyin: gāo
  meaning: 从下到上离得远
  words: [高山 gāo shān @snow-capped-mountain, 高兴 gāo xìng]
  topic: describing
  alike: 亮京亭商
  write: true
  made: pictograph
  origin: 古人画了一座高楼，上面有尖顶，下面是带门洞的高台。
- glyph: 点
  pinyin: diǎn
  meaning: 小小的一滴，小小的一个圆
  words: [雨点 yǔ diǎn @sweat-droplets, 点头 diǎn tóu]
  topic: colours
  alike: 店黑站占
  write: true
  parts: [占 sound 1-5, 灬 mark 6-9]
  made: phonetic
  traditional: 點
  origin: 它本来指小黑点，原来的写法里有个“黑”，现在只剩四点。“占”是管读音的。
- glyph: 彩
  pinyin: cǎi
  meaning: 好多种漂亮的颜色
  words: [彩色 cǎi sè, 彩虹 cǎi hóng @rainbow]
  topic: colours
  picture: rainbow
  alike: 采菜影形
  write: true
  parts: [采 sound 1-8, 彡 meaning 9-11]
  made: phonetic
  origin: 右边的三撇像一道道好看的花纹。左边的“采”和它读音一样。
- glyph: 半
  pinyin: bàn
  meaning: 平分成两份，其中的一份
  words: [一半 yí bàn @half-apple, 半天 bàn tiān]
  topic: numbers
  picture: half-apple
  alike: 羊丰平伴
  write: true
  parts: [丷=八 meaning 1-2, '?=牛 meaning 3-5']
  made: compound
  origin: 上面两点表示分开，下面原来是“牛”。把牛分成两份，每份是一半。
- glyph: 空
  pinyin: kōng
  meaning: 里面什么也没有；也指天空
  words: [天空 tiān kōng @blue-sky, 空气 kōng qì]
  topic: nature
  alike: 穿究室容
  write: true
  parts: [穴 meaning 1-5, 工 sound 6-8]
  made: phonetic
  origin: 上面的“穴”是洞，洞里空空的。下面的“工”提示读音。
- glyph: 问
  pinyin: wèn
  meaning: 不知道，请别人告诉你
  words: [问好 wèn hǎo, 问号 wèn hào @red-question-mark]
  topic: speech
  picture: red-question-mark
  alike: 间闪门向
  write: true
  parts: [门 sound 1-3, 口 meaning 4-6]
  made: phonetic
  traditional: 問
  origin: 问问题要开口，所以里面是“口”。外面的“门”读起来和它有点像。
- glyph: 回
  pinyin: huí
  meaning: 再到原来的地方去
  words: [回家 huí jiā, 回来 huí lái]
  topic: actions
  alike: 四口田因
  write: true
  made: pictograph
  origin: 古人画了一个打着转的水涡，转了一圈，又回来了。
- glyph: 答
  pinyin: dá
  meaning: 别人问了，你说给他听
  words: [回答 huí dá, 答案 dá àn]
  topic: speech
  alike: 合等塔笔
  write: true
  parts: [⺮ mark 1-6, 合 sound 7-12]
  made: borrowed
  origin: 它本来和说话没关系，是借来表示回答的。“合”古时候和它读音相近。
- glyph: 方
  pinyin: fāng
  meaning: 像手帕那样，有四条边、四个角
  words: [方块 fāng kuài @blue-square, 方向 fāng xiàng]
  topic: colours
  picture: blue-square
  alike: 万放力房
  write: true
  made: borrowed
  origin: 有人说它画的是翻土的农具，后来被借去表示方形和方向。
- glyph: 久
  pinyin: jiǔ
  meaning: 时间很长
  words: [很久 hěn jiǔ, 不久 bù jiǔ]
  topic: time
  alike: 人夕入欠
  write: true
  made: borrowed
  origin: 它最早画的是什么，还没有定论。古人借它来表示时间很长。
- glyph: 更
  pinyin: gèng
  meaning: 比一比，还要多一些、强一些
  words: [更好 gèng hǎo, 更多 gèng duō]
  topic: function
  alike: 便电史
  write: true
  made: phonetic
  origin: 古字下面是手拿着小棍，本来指改变，后来又表示更加。
- glyph: 牛
  pinyin: niú
  meaning: 头上有角、哞哞叫的大动物
  words: [小牛 xiǎo niú @cow, 牛奶 niú nǎi @glass-of-milk]
  topic: farm
  picture: cow
  alike: 午生手年
  write: true
  made: pictograph
  origin: 古人画了一个牛头，两只大角向上弯着。
- glyph: 羊
  pinyin: yáng
  meaning: 身上毛卷卷、咩咩叫的动物
  words: [山羊 shān yáng @goat, 小羊 xiǎo yáng @ewe]
  topic: farm
  picture: ewe
  alike: 半丰美样
  write: true
  made: pictograph
  origin: 古人画了一个羊头，顶上的两点，就是两只弯弯的羊角。
- glyph: 爪
  pinyin: zhuǎ
  meaning: 小猫、小鸟带尖指甲的脚
  words: [爪子 zhuǎ zi @paw-prints, 鸡爪 jī zhuǎ]
  topic: animals
  picture: paw-prints
  alike: 瓜爬抓
  write: true
  made: pictograph
  origin: 古人画了一只朝下抓东西的手，后来用它指鸟兽的爪子。
- glyph: 元
  pinyin: yuán
  meaning: 数钱用的字，也指开头
  words: [一元 yì yuán @coin, 元旦 yuán dàn]
  topic: numbers
  picture: coin
  alike: 无云儿远
  write: true
  made: sign
  origin: 古人在人的身上特别标出了头。头在最上面，所以它表示开头。
- glyph: 拼
  pinyin: pīn
  meaning: 把几块合在一起
  words: [拼图 pīn tú @puzzle-piece, 拼音 pīn yīn]
  topic: play
  picture: puzzle-piece
  alike: 饼并拦
  write: true
  parts: [扌 meaning 1-3, 并 both 4-9]
  made: phonetic
  origin: 提手旁是手，“并”是合在一起。动手把东西并起来，就是拼。
- glyph: 音
  pinyin: yīn
  meaning: 耳朵听到的各种声响
  words: [声音 shēng yīn, 音乐 yīn yuè @musical-note]
  topic: play
  picture: musical-note
  alike: 意言立昔
  write: true
  made: sign
  origin: 古人在“言”字的口里添了一小横，表示嘴里发出来的声音。
