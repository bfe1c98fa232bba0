- glyph: 玩
  pinyin: wán
  meaning: 做游戏，做开心的事
  words: [玩具 wán jù @teddy-bear, 玩耍 wán shuǎ]
  topic: play
  alike: 现完球元
  write: true
  parts: [王=玉 meaning 1-4, 元 sound 5-8]
  made: phonetic
  origin: 王字旁其实是玉，它本来指把玉拿在手里玩赏。“元”提示读音。
- glyph: 得
  pinyin: de
  meaning: 跟在动作后面，说做得怎么样
  words: [跑得快 pǎo de kuài, 觉得 jué de]
  topic: function
  alike: 很待往
  write: true
  parts: [彳 meaning 1-3, '? meaning 4-11']
  made: compound
  origin: 古字是在路上用手捡到了贝壳，表示得到，后来也用在“跑得快”里。
- glyph: 急
  pinyin: jí
  meaning: 想马上做到，心里发慌
  words: [着急 zháo jí @anxious-face-with-sweat, 急忙 jí máng]
  topic: feelings
  picture: anxious-face-with-sweat
  alike: 忽怎总念
  parts: [刍 mark 1-5, 心 meaning 6-9]
  made: phonetic
  origin: 着急的时候心里发慌，所以下面是“心”。上面是提示读音的“及”变来的。
- glyph: 直
  pinyin: zhí
  meaning: 一点也不弯
  words: [直线 zhí xiàn, 一直 yì zhí]
  topic: colours
  alike: 真具值首
  write: true
  made: sign
  origin: 古字在眼睛上面画了一条直线，表示直直地往前看。
- glyph: 哭
  pinyin: kū
  meaning: 难过得流眼泪、发出声音
  words: [大哭 dà kū @loudly-crying-face, 哭声 kū shēng]
  topic: feelings
  picture: loudly-crying-face
  alike: 笑器犬
  write: true
  parts: [口 meaning 1-3, 口 meaning 4-6, 犬 mark 7-10]
  made: compound
  origin: 可以这样记：上面两个“口”哇哇叫，下面的一点像掉出来的眼泪。
  aid: true
- glyph: 跟
  pinyin: gēn
  meaning: 紧挨在后面走；也指脚后部
  words: [跟着 gēn zhe, 脚跟 jiǎo gēn]
  topic: actions
  alike: 很眼根跳
  parts: [足 meaning 1-7, 艮 sound 8-13]
  made: phonetic
  origin: 它本来指脚后跟，所以用足字旁。右边提示读音，“很”里也有它。
- glyph: 忽
  pinyin: hū
  meaning: 一下子，让人没想到
  words: [忽然 hū rán, 忽闪 hū shǎn]
  topic: time
  alike: 急怎总匆
  write: true
  parts: [勿 sound 1-4, 心 meaning 5-8]
  made: phonetic
  origin: 它本来指没放在心上，所以下面是“心”。上面的“勿”是管读音的。
- glyph: 然
  pinyin: rán
  meaning: 这样，常跟在别的字后面
  words: [然后 rán hòu, 忽然 hū rán]
  topic: function
  alike: 热熟照燃
  write: true
  parts: ['? sound 1-8', 灬 mark 9-12]
  made: borrowed
  origin: 下面的四点是火，它本来指燃烧，后来被借去表示“这样”。
- glyph: 听
  pinyin: tīng
  meaning: 用耳朵接收声音
  words: [听见 tīng jiàn @ear, 听话 tīng huà]
  topic: actions
  picture: ear
  alike: 斤叫近所
  write: true
  parts: [口 mark 1-3, 斤 mark 4-7]
  made: substituted
  traditional: 聽
  origin: 它原来的写法里有一只耳朵，可是笔画太多，就换成了简单的“听”。
- glyph: 喊
  pinyin: hǎn
  meaning: 大声地叫
  words: [喊叫 hǎn jiào @speaking-head, 大喊 dà hǎn @speaking-head]
  topic: speech
  alike: 减感喝咸
  parts: [口 meaning 1-3, 咸 sound 4-12]
  made: phonetic
  origin: 大声喊要张大嘴巴，所以左边是“口”。“咸”古时候和它读音相近。
- glyph: 快
  pinyin: kuài
  meaning: 用的时间少；也指高兴
  words: [快乐 kuài lè @grinning-face-with-smiling-eyes, 飞快 fēi kuài]
  topic: describing
  alike: 块决怕筷
  write: true
  parts: [忄 meaning 1-3, 夬 sound 4-7]
  made: phonetic
  origin: 它本来指心里高兴，所以用竖心旁。右边提示读音，“块”里也有它。
- glyph: 己
  pinyin: jǐ
  meaning: 自己，本人
  words: [自己 zì jǐ, 自己人 zì jǐ rén]
  topic: people
  alike: 已巴弓巳
  write: true
  made: borrowed
  origin: 有人说它像一根弯弯曲曲的绳子，后来被借去表示自己。
- glyph: 背
  pinyin: bèi
  meaning: 身体后面，肩膀到腰的地方
  words: [后背 hòu bèi, 背心 bèi xīn @running-shirt]
  topic: body
  alike: 北肯能胃
  write: true
  parts: [北 both 1-5, 月=肉 meaning 6-9]
  made: phonetic
  origin: “北”是两个人背靠背，下面的“月”是肉，合起来就是身体的后背。
- glyph: 很
  pinyin: hěn
  meaning: 非常，十分
  words: [很多 hěn duō, 很好 hěn hǎo]
  topic: function
  alike: 跟眼根得
  write: true
  parts: [彳 mark 1-3, 艮 sound 4-9]
  made: borrowed
  origin: 它本来指不听话、不肯走，后来被借去表示非常。
- glyph: 孤
  pinyin: gū
  meaning: 只有自己一个，没有伴
  words: [孤单 gū dān, 孤独 gū dú]
  topic: feelings
  alike: 狐瓜孙孩
  parts: [子 meaning 1-3, 瓜 sound 4-8]
  made: phonetic
  origin: 它本来指没有了爸爸的孩子，所以左边是“子”。“瓜”提示古时候的读音。
- glyph: 单
  pinyin: dān
  meaning: 只有一个，不成双
  words: [单数 dān shù, 简单 jiǎn dān]
  topic: numbers
  alike: 草早弟果
  made: borrowed
  traditional: 單
  origin: 有人说它画的是一件打猎的工具，后来被借去表示单个。
- glyph: 种
  pinyin: zhòng
  meaning: 把种子或小苗埋进土里
  words: [种树 zhòng shù, 种花 zhòng huā @potted-plant]
  topic: farm
  alike: 钟和秋中
  write: true
  parts: [禾 meaning 1-5, 中 sound 6-9]
  made: phonetic
  traditional: 種
  origin: 种的是庄稼，所以左边是“禾”。右边的“中”和它只差一个声调。
- glyph: 每
  pinyin: měi
  meaning: 一个一个，个个都算上
  words: [每天 měi tiān, 每个 měi gè]
  topic: function
  alike: 母海梅
  write: true
  parts: ['? mark 1-2', 母 sound 3-7]
  made: borrowed
  origin: 古字像一位戴着头饰的妈妈，后来被借去表示每一个。
- glyph: 都
  pinyin: dōu
  meaning: 全部，一个也不少
  words: [都是 dōu shì, 全都 quán dōu]
  topic: function
  alike: 者部那邻
  write: true
  parts: [者 sound 1-8, 阝=邑 meaning 9-10]
  made: phonetic
  origin: 右耳旁表示城，它本来指大城市。大家都聚到城里，就有了全部的意思。
- glyph: 邻
  pinyin: lín
  meaning: 住在旁边的人家
  words: [邻居 lín jū, 邻近 lín jìn]
  topic: people
  alike: 领铃都那
  write: true
  parts: [令 sound 1-5, 阝=邑 meaning 6-7]
  made: phonetic
  traditional: 鄰
  origin: 右耳旁表示人们住的地方，住得近就是邻。“令”是管读音的。
- glyph: 居
  pinyin: jū
  meaning: 住在一个地方
  words: [居住 jū zhù, 居民 jū mín]
  topic: home
  alike: 屋层古尾
  write: true
  parts: [尸 meaning 1-3, 古 sound 4-8]
  made: phonetic
  origin: 外面像一个蹲坐着的人，坐下不走，就是住下了。里面的“古”从前和它读音相近。
- glyph: 叫
  pinyin: jiào
  meaning: 发出大的声音；也指称呼
  words: [大叫 dà jiào, 叫声 jiào shēng]
  topic: speech
  alike: 叶听吓收
  write: true
  parts: [口 meaning 1-3, 丩 sound 4-5]
  made: phonetic
  origin: 不管是人叫还是鸟叫，都要用嘴，所以左边是“口”。右边提示读音。
- glyph: 招
  pinyin: zhāo
  meaning: 举起手来回摇，叫人过来
  words: [招手 zhāo shǒu @waving-hand, 招呼 zhāo hu]
  topic: actions
  picture: waving-hand
  alike: 拍抬照扫
  parts: [扌 meaning 1-3, 召 both 4-8]
  made: phonetic
  origin: “召”是用嘴叫人来，加上提手旁，就是摆手叫人来。
- glyph: 呼
  pinyin: hū
  meaning: 往外吐气；也指大声喊
  words: [呼吸 hū xī @face-exhaling, 欢呼 huān hū @raising-hands]
  topic: actions
  picture: face-exhaling
  alike: 乎吓吹坪
  parts: [口 meaning 1-3, 乎 sound 4-8]
  made: phonetic
  origin: 气是从嘴里呼出来的，所以左边是“口”。“乎”读起来和它一模一样。
- glyph: 乐
  pinyin: lè
  meaning: 心里高兴，想笑
  words: [快乐 kuài lè @grinning-face-with-smiling-eyes, 乐园 lè yuán @ferris-wheel]
  topic: feelings
  picture: grinning-face-with-smiling-eyes
  alike: 东车牙
  write: true
  made: pictograph
  traditional: 樂
  origin: 古字像木头上绷着丝弦，是一件乐器。听到音乐，人就快乐。
- glyph: 怎
  pinyin: zěn
  meaning: 用来问原因、问办法
  words: [怎么 zěn me, 怎样 zěn yàng]
  topic: function
  alike: 作昨急总
  write: true
  parts: [乍 sound 1-5, 心 meaning 6-9]
  made: phonetic
  origin: 心里有了疑问，才会问“怎么”，所以下面是“心”。上面提示读音。
- glyph: 独
  pinyin: dú
  meaning: 只有一个
  words: [独自 dú zì, 独木桥 dú mù qiáo]
  topic: numbers
  alike: 虫虾浊烛
  write: true
  parts: [犭 meaning 1-3, 虫 mark 4-9]
  made: phonetic
  traditional: 獨
  origin: 古人说，羊爱成群，狗爱单个待着，所以用反犬旁。右边简化成了“虫”。
- glyph: 跳
  pinyin: tiào
  meaning: 两腿一蹬，身子离开地面
  words: [跳高 tiào gāo, 跳绳 tiào shéng @jump-rope]
  topic: actions
  alike: 桃挑跑跟
  write: true
  parts: [足 meaning 1-7, 兆 sound 8-13]
  made: phonetic
  origin: 蹦蹦跳跳要用脚，所以是足字旁。右边的“兆”是管读音的。
- glyph: 绳
  pinyin: shéng
  meaning: 几股线拧成的，能捆东西
  words: [绳子 shéng zi @knot, 跳绳 tiào shéng @jump-rope]
  topic: tools
  picture: knot
  alike: 细绿蝇
  parts: [纟 meaning 1-3, 黾 sound 4-11]
  made: phonetic
  traditional: 繩
  origin: 绳子是用丝和麻搓成的，所以用绞丝旁。右边提示古时候的读音。
- glyph: 当
  pinyin: dāng
  meaning: 做，担任；也指正在那时候
  words: [当心 dāng xīn, 当然 dāng rán]
  topic: function
  alike: 雪归扫
  write: true
  made: substituted
  traditional: 當
  origin: 它原来的写法上面是“尚”，下面是“田”。人们写得快了，就换成了这个样子。
- glyph: 还
  pinyin: hái
  meaning: 仍旧；另外又有
  words: [还有 hái yǒu, 还是 hái shì]
  topic: function
  alike: 这过远怀
  write: true
  parts: [不 mark 1-4, 辶 meaning 5-7]
  made: phonetic
  traditional: 還
  origin: 它本来指走回来，所以有走之底。里面很难写的部分简化成了“不”。
- glyph: 羽
  pinyin: yǔ
  meaning: 鸟身上的毛
  words: [羽毛 yǔ máo @feather, 羽毛球 yǔ máo qiú @badminton]
  topic: animals
  picture: feather
  alike: 习朋翅扇
  made: pictograph
  origin: 古人画了两根并排的羽毛，里面的小点是细细的绒毛。
- glyph: 球
  pinyin: qiú
  meaning: 圆滚滚的，能拍能踢的东西
  words: [足球 zú qiú @soccer-ball, 气球 qì qiú @balloon]
  topic: play
  picture: soccer-ball
  alike: 求救玩理
  parts: [王=玉 meaning 1-4, 求 sound 5-11]
  made: phonetic
  origin: 它本来指一种美玉，所以用王字旁，后来才指圆圆的球。“求”读起来和它一模一样。
- glyph: 劲
  pinyin: jìn
  meaning: 力气
  words: [用劲 yòng jìn @flexed-biceps, 使劲 shǐ jìn]
  topic: body
  alike: 动轻经幼
  parts: ['?=巠 sound 1-5', 力 meaning 6-7]
  made: phonetic
  traditional: 勁
  origin: 有劲就是有力气，所以右边是“力”。左边提示读音，“经”里也有它。
- glyph: 轮
  pinyin: lún
  meaning: 车子下面会转的圆东西
  words: [车轮 chē lún @wheel, 轮船 lún chuán @ship]
  topic: travel
  picture: wheel
  alike: 转轻论
  parts: [车 meaning 1-4, 仑 sound 5-8]
  made: phonetic
  traditional: 輪
  origin: 轮子装在车上，所以左边是“车”。右边那部分和它读音一样。
- glyph: 排
  pinyin: pái
  meaning: 一个挨一个，站成一行
  words: [排队 pái duì, 排球 pái qiú @volleyball]
  topic: actions
  alike: 非拼推拜
  write: true
  parts: [扌 meaning 1-3, 非 sound 4-11]
  made: phonetic
  origin: 它本来指用手推开，所以是提手旁，后来指排成行。“非”古时候和它读音相近。
- glyph: 母
  pinyin: mǔ
  meaning: 妈妈；也和“公”相对，像母鸡
  words: [母亲 mǔ qīn @woman, 母鸡 mǔ jī @hen]
  topic: family
  picture: breast-feeding
  alike: 每舟丹
  write: true
  made: pictograph
  origin: 古字是一位跪坐着的妈妈，胸前的两点表示她能给宝宝喂奶。
- glyph: 页
  pinyin: yè
  meaning: 书本里的一张或一面纸
  words: [一页 yí yè @page-facing-up, 书页 shū yè @open-book]
  topic: school
  picture: page-facing-up
  alike: 贝见顶领
  write: true
  made: borrowed
  traditional: 頁
  origin: 它本来画的是一个脑袋大大的人，指的是头，后来被借去表示书页。
- glyph: 止
  pinyin: zhǐ
  meaning: 停下来
  words: [停止 tíng zhǐ, 禁止 jìn zhǐ @prohibited]
  topic: actions
  alike: 正上步此
  write: true
  made: pictograph
  origin: 古人画了一只脚印。脚站住不动，就是停止。
- glyph: 斤
  pinyin: jīn
  meaning: 说东西有多重时用的字
  words: [一斤 yì jīn, 公斤 gōng jīn]
  topic: numbers
  alike: 片厅近斥
  write: true
  made: borrowed
  origin: 它本来画的是一把砍木头的斧子，后来被借去表示重量。
- glyph: 寸
  pinyin: cùn
  meaning: 很短的长度，十寸是一尺
  words: [一寸 yí cùn, 尺寸 chǐ cùn]
  topic: numbers
  alike: 才十小村
  write: true
  made: sign
  origin: 古字是一只手，在手腕下面点一点。从手腕到那一点，就是一寸。
- glyph: 丁
  pinyin: dīng
  meaning: 切成的小方块；也是一个姓
  words: [布丁 bù dīng @custard, 园丁 yuán dīng]
  topic: people
  alike: 了于下打
  write: true
  made: pictograph
  origin: 有人说它画的是一颗钉子，上面是钉帽，下面是钉身。
- glyph: 千
  pinyin: qiān
  meaning: 十个一百
  words: [一千 yì qiān, 秋千 qiū qiān]
  topic: numbers
  alike: 干十午禾
  write: true
  made: phonetic
  origin: 古人在“人”字的腿上加一横表示一千，那时“人”和“千”读音相近。
- glyph: 全
  pinyin: quán
  meaning: 一个也不少，整个
  words: [全家 quán jiā, 安全 ān quán]
  topic: numbers
  alike: 金会合伞
  write: true
  parts: [人 mark 1-2, 王=玉 meaning 3-6]
  made: compound
  origin: 下面的“王”其实是玉。它本来指一块完完整整、没有毛病的玉。
- glyph: 旦
  pinyin: dàn
  meaning: 天刚亮的时候；也指一天
  words: [元旦 yuán dàn, 过元旦 guò yuán dàn]
  topic: time
  picture: sunrise
  alike: 早且日胆
  write: true
  parts: [日 meaning 1-4, 一 meaning 5]
  made: sign
  origin: 上面是太阳，下面一横是地面。太阳刚升出地面，天亮了。
