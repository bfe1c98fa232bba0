- glyph: 诗
  pinyin: shī
  meaning: 句子短短、念起来好听的作品
  words: [古诗 gǔ shī @scroll, 诗人 shī rén]
  topic: culture
  alike: 待语读持
  write: true
  parts: [讠 meaning 1-2, 寺 sound 3-8]
  made: phonetic
  traditional: 詩
  origin: 诗是把心里的话念出来，所以用言字旁。“寺”能帮我们想起它的读音。
- glyph: 首
  pinyin: shǒu
  meaning: 头；也用来数诗和歌
  words: [一首歌 yì shǒu gē @musical-notes, 首先 shǒu xiān]
  topic: numbers
  alike: 自道百直
  write: true
  made: pictograph
  origin: 古人画了一个头，上面是头发，下面是脸和大眼睛。
- glyph: 偷
  pinyin: tōu
  meaning: 悄悄拿走别人的东西；瞒着人
  words: [偷偷 tōu tōu, 偷看 tōu kàn @face-with-peeking-eye]
  topic: actions
  alike: 愉输喻
  parts: [亻 meaning 1-2, 俞 sound 3-11]
  made: phonetic
  origin: 偷偷做事的是人，所以用单人旁。右边古时候和它读音相近。
- glyph: 浮
  pinyin: fú
  meaning: 漂在水面上，不沉下去
  words: [漂浮 piāo fú, 浮萍 fú píng]
  topic: nature
  alike: 游采乳俘
  parts: [氵 meaning 1-3, 孚 sound 4-10]
  made: phonetic
  origin: 东西漂在水上才叫浮，所以用三点水。右边和它读音一样。
- glyph: 萍
  pinyin: píng
  meaning: 漂在水面上的小小绿草
  words: [浮萍 fú píng, 绿萍 lǜ píng]
  topic: plants
  alike: 苹坪平落
  parts: [艹 meaning 1-3, 氵 meaning 4-6, 平 sound 7-11]
  made: phonetic
  origin: 草字头说它是草，三点水说它长在水上，“平”告诉我们读音。
- glyph: 泉
  pinyin: quán
  meaning: 从地下冒出来的水
  words: [泉水 quán shuǐ, 喷泉 pēn quán @fountain]
  topic: nature
  picture: spring-from-rock
  alike: 白原皂录
  write: true
  parts: [白 mark 1-5, 水 meaning 6-9]
  made: pictograph
  origin: 古字画的是水从石洞里流出来。后来石洞写成了“白”，下面是“水”。
- glyph: 惜
  pinyin: xī
  meaning: 很爱护，舍不得
  words: [爱惜 ài xī, 可惜 kě xī]
  topic: feelings
  alike: 借错情猎
  parts: [忄 meaning 1-3, 昔 sound 4-11]
  made: phonetic
  origin: 舍不得是心里的感觉，所以用竖心旁。右边和它读音一样。
- glyph: 照
  pinyin: zhào
  meaning: 光射到东西上；也指拍相片
  words: [照亮 zhào liàng @flashlight, 照相机 zhào xiàng jī @camera]
  topic: actions
  alike: 熊然热招
  write: true
  parts: [昭 sound 1-9, 灬 meaning 10-13]
  made: phonetic
  origin: 下面的四点底是火，火光能把四周照亮。上面那部分提示读音。
- glyph: 柔
  pinyin: róu
  meaning: 软软的，轻轻的
  words: [柔软 róu ruǎn, 温柔 wēn róu]
  topic: describing
  alike: 桑朵矛
  parts: [矛 sound 1-5, 木 meaning 6-9]
  made: phonetic
  origin: 它本来指树枝软，能弯也能直，所以下面是“木”。“矛”古时候和它读音相近。
- glyph: 荷
  pinyin: hé
  meaning: 长在水里、叶子像大圆盘的花
  words: [荷花 hé huā @lotus, 荷叶 hé yè @lotus-leaf]
  topic: plants
  picture: lotus
  alike: 何河花苛
  parts: [艹 meaning 1-3, 何 sound 4-10]
  made: phonetic
  origin: 荷花是水里的花草，所以用草字头。下面的“何”和它读音一样。
- glyph: 露
  pinyin: lù
  meaning: 清早草叶上的小水珠
  words: [露水 lù shuǐ @dewdrops, 露珠 lù zhū @dewdrops]
  topic: weather
  picture: dewdrops
  alike: 霜霞路雪
  parts: [雨 meaning 1-8, 路 sound 9-21]
  made: phonetic
  origin: 露水像小雨点，所以用雨字头。下面的“路”和它读音一样。
- glyph: 角
  pinyin: jiǎo
  meaning: 牛羊头上又尖又硬的东西
  words: [牛角 niú jiǎo, 三角形 sān jiǎo xíng @red-triangle]
  topic: animals
  picture: horns
  alike: 用鱼色解
  write: true
  made: pictograph
  origin: 古人画了一只牛角，上面尖尖的，里面还有一道道花纹。
- glyph: 浪
  pinyin: làng
  meaning: 水面上一起一伏的大水波
  words: [浪花 làng huā @water-wave, 海浪 hǎi làng @water-wave]
  topic: nature
  picture: water-wave
  alike: 狼娘粮很
  parts: [氵 meaning 1-3, 良 sound 4-10]
  made: phonetic
  origin: 风一吹，水就翻起浪，所以用三点水。“良”是管读音的。
- glyph: 迈
  pinyin: mài
  meaning: 抬起脚往前跨
  words: [迈步 mài bù @person-walking, 迈开 mài kāi]
  topic: actions
  alike: 边万过远
  parts: [万 sound 1-3, 辶 meaning 4-6]
  made: phonetic
  traditional: 邁
  origin: 迈开腿就是往前走，所以有走之底。“万”古时候和它读音相近。
- glyph: 悄
  pinyin: qiāo
  meaning: 没有声音，或声音很小
  words: [悄悄 qiāo qiāo @shushing-face, 悄悄话 qiāo qiāo huà]
  topic: describing
  alike: 消情俏梢
  parts: [忄 meaning 1-3, 肖 sound 4-10]
  made: phonetic
  origin: 它本来指心里发愁、不出声，所以用竖心旁。右边提示读音。
- glyph: 泪
  pinyin: lèi
  meaning: 哭的时候眼里流出来的水
  words: [眼泪 yǎn lèi @crying-face, 泪水 lèi shuǐ @crying-face]
  topic: body
  picture: crying-face
  alike: 相目油
  write: true
  parts: [氵 meaning 1-3, 目 meaning 4-8]
  made: compound
  traditional: 淚
  origin: 左边是水，右边的“目”是眼睛。眼睛里流出的水，就是泪。
- glyph: 次
  pinyin: cì
  meaning: 做一回，就叫一次
  words: [一次 yí cì, 下次 xià cì]
  topic: numbers
  alike: 吹欢冷决
  write: true
  parts: [冫 mark 1-2, 欠 meaning 3-6]
  made: phonetic
  origin: 右边是一个张着嘴的人。古书上说，左边两点原来是“二”，表示排在第二。
- glyph: 给
  pinyin: gěi
  meaning: 把东西交到别人手里
  words: [送给 sòng gěi, 交给 jiāo gěi]
  topic: actions
  alike: 结合拾细
  write: true
  parts: [纟 meaning 1-3, 合 sound 4-9]
  made: phonetic
  traditional: 給
  origin: 它本来指丝很充足，够大家用，所以有绞丝旁。“合”古时候和它读音相近。
- glyph: 壳
  pinyin: ké
  meaning: 包在外面的硬皮
  words: [贝壳 bèi ké @spiral-shell, 蛋壳 dàn ké]
  topic: animals
  picture: spiral-shell
  alike: 亮声壶秃
  made: phonetic
  traditional: 殼
  origin: 它是从一个表示敲打的古字变来的，后来指硬硬的外皮，写法也变简单了。
- glyph: 虾
  pinyin: xiā
  meaning: 水里弯着腰、有长须的小动物
  words: [小虾 xiǎo xiā @shrimp, 龙虾 lóng xiā @lobster]
  topic: animals
  picture: shrimp
  alike: 吓蚂蛙蚁
  parts: [虫 meaning 1-6, 下 sound 7-9]
  made: phonetic
  traditional: 蝦
  origin: 古人把虾看作水里的小虫，所以用虫字旁。“下”告诉我们它的读音。
- glyph: 装
  pinyin: zhuāng
  meaning: 把东西放进去；也指衣服
  words: [装满 zhuāng mǎn, 服装 fú zhuāng @dress]
  topic: actions
  alike: 袋壮表袭
  parts: [壮 sound 1-6, 衣 meaning 7-12]
  made: phonetic
  traditional: 裝
  origin: 它本来指把衣物包起来带上路，所以下面是“衣”。“壮”的读音和它差不多。
- glyph: 像
  pinyin: xiàng
  meaning: 样子差不多
  words: [好像 hǎo xiàng, 画像 huà xiàng @framed-picture]
  topic: describing
  alike: 象橡傻
  write: true
  parts: [亻 meaning 1-2, 象 both 3-13]
  made: phonetic
  origin: 照着人的样子画出来，就是像，所以用单人旁。“象”和它读音一样。
- glyph: 淘
  pinyin: táo
  meaning: 用水洗米；“淘气”是顽皮
  words: [淘气 táo qì @winking-face-with-tongue, 淘米 táo mǐ]
  topic: actions
  alike: 萄掏陶
  parts: [氵 meaning 1-3, 匋 sound 4-11]
  made: phonetic
  origin: 淘米要用水冲洗，所以是三点水。右边提示读音，“葡萄”里也有它。
- glyph: 娃
  pinyin: wá
  meaning: 小孩子
  words: [娃娃 wá wa @baby, 布娃娃 bù wá wa]
  topic: family
  picture: baby
  alike: 蛙挂姓佳
  parts: [女 meaning 1-3, 圭 sound 4-9]
  made: phonetic
  origin: 它本来指漂亮的女子，所以用女字旁，后来指小孩。右边古时候和它读音相近。
- glyph: 珠
  pinyin: zhū
  meaning: 又小又圆、亮亮的东西
  words: [珍珠 zhēn zhū @pearl-necklace, 水珠 shuǐ zhū @droplet]
  topic: clothes
  picture: pearl-necklace
  alike: 株蛛球妹
  parts: [王=玉 meaning 1-4, 朱 sound 5-10]
  made: phonetic
  origin: 珍珠像玉一样宝贵，所以用表示玉的王字旁。“朱”和它读音一样。
- glyph: 摇
  pinyin: yáo
  meaning: 来回地晃
  words: [摇头 yáo tóu @head-shaking-horizontally, 摇篮 yáo lán @cradle]
  topic: actions
  alike: 遥谣摆
  parts: [扌 meaning 1-3, '? sound 4-13']
  made: phonetic
  origin: 摇扇子、摇铃铛都要用手，所以是提手旁。右边提示读音。
- glyph: 篮
  pinyin: lán
  meaning: 用竹条编的、有提手的筐
  words: [篮子 lán zi @basket, 篮球 lán qiú @basketball]
  topic: home
  picture: basket
  alike: 蓝监筛
  parts: [⺮ meaning 1-6, 监 sound 7-16]
  made: phonetic
  traditional: 籃
  origin: 篮子是竹条编的，所以用竹字头。“监”古时候和它读音相近。
- glyph: 亮
  pinyin: liàng
  meaning: 光很足，看得清
  words: [明亮 míng liàng @light-bulb, 天亮 tiān liàng @sunrise]
  topic: describing
  alike: 高京壳亭
  write: true
  parts: ['?=高 meaning 1-7', 几 mark 8-9]
  made: compound
  origin: 有人说，上面是“高”，下面原来是人。人站在高处，眼前就明亮。
- glyph: 晶
  pinyin: jīng
  meaning: 亮闪闪的
  words: [水晶 shuǐ jīng @gem-stone, 亮晶晶 liàng jīng jīng @sparkles]
  topic: describing
  alike: 品唱昌星
  parts: [日 meaning 1-4, 日 meaning 5-8, 日 meaning 9-12]
  made: pictograph
  origin: 这三个“日”原来是三颗星星，聚在一起，亮晶晶的。
- glyph: 停
  pinyin: tíng
  meaning: 不再走，不再动
  words: [停车 tíng chē, 停下 tíng xià]
  topic: travel
  alike: 亭亮信
  parts: [亻 meaning 1-2, 亭 both 3-11]
  made: phonetic
  origin: 人走到路边的亭子里，就停下来歇一歇。“亭”还和它读音一样。
- glyph: 坪
  pinyin: píng
  meaning: 平平的一块地
  words: [草坪 cǎo píng @grassland, 停机坪 tíng jī píng]
  topic: nature
  picture: grassland
  alike: 萍平呼评
  parts: [土 meaning 1-3, 平 both 4-8]
  made: phonetic
  origin: 左边是土，右边是“平”，平平的土地就是坪。
- glyph: 展
  pinyin: zhǎn
  meaning: 张开，铺开
  words: [展开 zhǎn kāi, 画展 huà zhǎn]
  topic: actions
  alike: 尾屋居晨
  parts: [尸 meaning 1-3, '? mark 4-10']
  made: phonetic
  origin: 外面像一个人的身子，它本来指翻身，后来指伸展开来。
- glyph: 透
  pinyin: tòu
  meaning: 从这边穿到那边
  words: [透明 tòu míng, 透气 tòu qì]
  topic: describing
  alike: 秀选绣诱
  parts: [秀 sound 1-7, 辶 meaning 8-10]
  made: phonetic
  origin: 透就是穿过去，所以用表示走的走之底。“秀”古时候和它读音相近。
- glyph: 翅
  pinyin: chì
  meaning: 鸟和虫子用来飞的部分
  words: [翅膀 chì bǎng @wing, 鸡翅 jī chì]
  topic: animals
  picture: wing
  alike: 支羽翘
  parts: [支 sound 1-4, 羽 meaning 5-10]
  made: phonetic
  origin: 翅膀上长满了羽毛，所以有“羽”。“支”能帮我们想起它的读音。
- glyph: 膀
  pinyin: bǎng
  meaning: 胳膊连着肩的地方；也指翅膀
  words: [肩膀 jiān bǎng, 翅膀 chì bǎng @wing]
  topic: body
  alike: 旁傍脸榜
  parts: [月=肉 meaning 1-4, 旁 sound 5-14]
  made: phonetic
  origin: 肩膀是身体的一部分，所以用表示肉的月字旁。“旁”是管读音的。
- glyph: 朵
  pinyin: duǒ
  meaning: 数花、数云时用的字
  words: [花朵 huā duǒ @blossom, 云朵 yún duǒ @cloud]
  topic: plants
  alike: 机柔杂染
  write: true
  parts: [几 mark 1-2, 木 meaning 3-6]
  made: pictograph
  origin: 下面是一棵树，上面像枝头垂下来的花。
- glyph: 要
  pinyin: yào
  meaning: 想得到；也表示快了
  words: [想要 xiǎng yào, 不要 bú yào]
  topic: function
  alike: 腰票西耍
  write: true
  parts: [覀 mark 1-6, 女 mark 7-9]
  made: borrowed
  origin: 它本来画的是一个人两手叉着腰，指的是腰，后来被借去表示想要。
- glyph: 腰
  pinyin: yāo
  meaning: 身体中间，系裤带的地方
  words: [弯腰 wān yāo, 腰带 yāo dài]
  topic: body
  alike: 要腿脸膀
  parts: [月=肉 meaning 1-4, 要 both 5-13]
  made: phonetic
  origin: “要”本来就是腰。它被借走以后，人们加上表示肉的月字旁，造了“腰”。
- glyph: 阴
  pinyin: yīn
  meaning: 云把太阳挡住了
  words: [阴天 yīn tiān @cloud, 阴凉 yīn liáng]
  topic: weather
  alike: 阳明朋阻
  write: true
  parts: [阝=阜 meaning 1-2, 月 meaning 3-6]
  made: phonetic
  traditional: 陰
  origin: 左耳旁是山坡，山坡上晒不到太阳的一面叫阴。右边简化成了“月”。
- glyph: 沉
  pinyin: chén
  meaning: 往水底下落；也指很重
  words: [下沉 xià chén, 沉重 chén zhòng]
  topic: nature
  alike: 没沙沈冗
  write: true
  parts: [氵 meaning 1-3, 冗 mark 4-7]
  made: phonetic
  origin: 东西落到水底就是沉，所以用三点水。右边是表示读音的部分变来的。
- glyph: 呀
  pinyin: ya
  meaning: 放在话的末尾，让语气更亲切
  words: [好呀 hǎo ya, 来呀 lái ya]
  topic: function
  alike: 鸦牙吓吗
  write: true
  parts: [口 meaning 1-3, 牙 sound 4-7]
  made: phonetic
  origin: 它是嘴里发出的一个声音，所以用“口”。“牙”的读音和它差不多。
- glyph: 忙
  pinyin: máng
  meaning: 事情很多，一直停不下来
  words: [帮忙 bāng máng, 急忙 jí máng]
  topic: describing
  alike: 忘快怕盲
  write: true
  parts: [忄 meaning 1-3, 亡 sound 4-6]
  made: phonetic
  origin: 事情一多，心里就着急，所以用竖心旁。右边的“亡”读起来和它有点像。
- glyph: 呢
  pinyin: ne
  meaning: 放在话的末尾，常用来提问
  words: [你呢 nǐ ne, 人呢 rén ne]
  topic: function
  alike: 泥吧呀尼
  write: true
  parts: [口 meaning 1-3, 尼 sound 4-8]
  made: phonetic
  origin: 问一句“你呢”，要用嘴说，所以左边是“口”。右边提示读音。
- glyph: 吗
  pinyin: ma
  meaning: 放在话的末尾，表示在问
  words: [好吗 hǎo ma, 是吗 shì ma]
  topic: function
  alike: 妈蚂马吧
  write: true
  parts: [口 meaning 1-3, 马 sound 4-6]
  made: phonetic
  traditional: 嗎
  origin: 这个字出现得很晚。“口”表示开口问，“马”告诉我们它的读音。
- glyph: 面
  pinyin: miàn
  meaning: 脸；也指东西的外表或一边
  words: [见面 jiàn miàn, 外面 wài miàn]
  topic: body
  alike: 而画回首
  write: true
  made: pictograph
  origin: 古人在一只眼睛外面画了一圈脸的轮廓，表示脸。
- glyph: 闷
  pinyin: mēn
  meaning: 不透气，让人不舒服
  words: [闷热 mēn rè @hot-face, 很闷 hěn mēn]
  topic: weather
  alike: 问间闪闹
  parts: [门 sound 1-3, 心 meaning 4-7]
  made: phonetic
  traditional: 悶
  origin: 心好像被关在门里，透不过气来。“门”还提示读音。
- glyph: 吧
  pinyin: ba
  meaning: 放在话的末尾，表示商量
  words: [走吧 zǒu ba, 好吧 hǎo ba]
  topic: function
  alike: 把巴吗爸
  write: true
  parts: [口 meaning 1-3, 巴 sound 4-7]
  made: phonetic
  origin: 说“走吧”“好吧”都要用嘴，所以左边是“口”。“巴”的读音和它差不多。
- glyph: 消
  pinyin: xiāo
  meaning: 慢慢变少，不见了
  words: [消失 xiāo shī, 消防车 xiāo fáng chē @fire-engine]
  topic: actions
  alike: 悄清削梢
  write: true
  parts: [氵 meaning 1-3, 肖 sound 4-10]
  made: phonetic
  origin: 冰雪化成水，就不见了，所以用三点水。右边提示读音。
- glyph: 息
  pinyin: xī
  meaning: 呼吸的气；也指停下来歇歇
  words: [信息 xìn xī, 休息 xiū xi]
  topic: actions
  alike: 思总怎鼻
  write: true
  parts: [自 meaning 1-6, 心 meaning 7-10]
  made: compound
  origin: 上面的“自”是鼻子，下面是心。古人觉得，气从心口经过鼻子进出。
- glyph: 棍
  pinyin: gùn
  meaning: 又直又长的棒子
  words: [木棍 mù gùn @stick, 棍子 gùn zi @stick]
  topic: tools
  picture: stick
  alike: 昆棵棉混
  parts: [木 meaning 1-4, 昆 sound 5-12]
  made: phonetic
  origin: 棍子多是木头做的，所以左边是“木”。“昆”提示读音。
- glyph: 豆
  pinyin: dòu
  meaning: 长在豆荚里的圆圆的种子
  words: [红豆 hóng dòu @beans, 土豆 tǔ dòu @potato]
  topic: food
  picture: beans
  alike: 互短逗
  write: true
  made: borrowed
  origin: 它本来画的是一种盛食物的高脚碗，后来被借去表示豆子。
- glyph: 汤
  pinyin: tāng
  meaning: 用菜或肉加水煮成、可以喝的食物
  words: [喝汤 hē tāng @bowl-of-soup, 汤圆 tāng yuán]
  topic: food
  picture: bowl-of-soup
  alike: 场杨池扬
  parts: [氵 meaning 1-3, '?=昜 sound 4-6']
  made: phonetic
  traditional: 湯
  origin: 它本来指热水，所以用三点水。右边提示读音，“场”里也有它。
- glyph: 蚊
  pinyin: wén
  meaning: 嗡嗡飞、会叮人的小虫
  words: [蚊子 wén zi @mosquito, 蚊香 wén xiāng]
  topic: animals
  picture: mosquito
  alike: 蚁纹文虾
  parts: [虫 meaning 1-6, 文 sound 7-10]
  made: phonetic
  origin: 蚊子是会飞的小虫，所以用虫字旁。“文”和它读音一样。
- glyph: 扇
  pinyin: shàn
  meaning: 摇一摇、转一转就有风的东西
  words: [扇子 shàn zi @folding-hand-fan, 电扇 diàn shàn]
  topic: home
  picture: folding-hand-fan
  alike: 房羽扁肩
  write: true
  parts: [户 meaning 1-4, 羽 meaning 5-10]
  made: compound
  origin: “户”是一扇门，“羽”是翅膀。门像翅膀一开一合，后来扇子也叫扇。
- glyph: 椅
  pinyin: yǐ
  meaning: 有靠背、给人坐的家具
  words: [椅子 yǐ zi @chair, 桌椅 zhuō yǐ]
  topic: home
  picture: chair
  alike: 奇骑棋倚
  write: true
  parts: [木 meaning 1-4, 奇 sound 5-12]
  made: phonetic
  origin: 它本来是一种树的名字，后来用来写木头做的椅子。“奇”读起来和它有点像。
- glyph: 牵
  pinyin: qiān
  meaning: 拉着手或绳子往前走
  words: [牵手 qiān shǒu, 牵牛花 qiān niú huā]
  topic: actions
  alike: 牢牛奎
  parts: [大 mark 1-3, 冖 meaning 4-5, 牛 meaning 6-9]
  made: phonetic
  traditional: 牽
  origin: 下面是一头牛，中间那一道像拴牛的绳子，拉着它往前走。
- glyph: 织
  pinyin: zhī
  meaning: 把线一根根编成布或衣服
  words: [织布 zhī bù @loom, 织毛衣 zhī máo yī @yarn]
  topic: clothes
  alike: 识积组职
  write: true
  parts: [纟 meaning 1-3, 只 sound 4-8]
  made: phonetic
  traditional: 織
  origin: 织布要用丝线，所以是绞丝旁。右边是“一只”的“只”，和它读音一样。
- glyph: 斗
  pinyin: dǒu
  meaning: 古时候量粮食的大勺子
  words: [北斗星 běi dǒu xīng, 漏斗 lòu dǒu]
  topic: tools
  alike: 头半升平
  write: true
  made: pictograph
  origin: 古人画了一把量粮食的长把大勺。北斗星的样子就很像它。
