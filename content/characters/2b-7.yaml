- glyph: 遇
  pinyin: yù
  meaning: 没有约好就碰上了
  words: [遇见 yù jiàn, 遇到 yù dào]
  topic: actions
  alike: 寓通
  write: true
  parts: [禺 sound 1-9, 辶 meaning 10-12]
  made: phonetic
  origin: 走在路上碰见了，所以用走之底。里面的部分提示读音。
- glyph: 竖
  pinyin: shù
  meaning: 直直地立着
  words: [竖起 shù qǐ, 竖线 shù xiàn]
  topic: position
  alike: 坚紧
  parts: ['? mark 1-4', 立 meaning 5-9]
  made: phonetic
  traditional: 豎
  origin: 竖就是立起来，所以下面是“立”。上半边原来很难写，后来简化了。
- glyph: 竿
  pinyin: gān
  meaning: 长长的竹棍
  words: [竹竿 zhú gān @bamboo-pole, 鱼竿 yú gān @fishing-pole]
  topic: tools
  alike: 杆笔
  parts: [⺮ meaning 1-6, 干 sound 7-9]
  made: phonetic
  origin: 竿是竹子做的长棍，所以有竹字头。下面的字是读音，“饼干”里也有它。
- glyph: 舞
  pinyin: wǔ
  meaning: 跟着音乐做好看的动作
  words: [跳舞 tiào wǔ @woman-dancing, 舞台 wǔ tái]
  topic: play
  picture: woman-dancing
  parts: ['? both 1-8', 舛 meaning 9-14]
  made: phonetic
  origin: 上面原来是一个人两手拿着长穗子在跳，下面是两只踩着舞步的脚。
- glyph: 痛
  pinyin: tòng
  meaning: 疼，很难受
  words: [头痛 tóu tòng @face-with-head-bandage, 疼痛 téng tòng]
  topic: feelings
  picture: face-with-head-bandage
  alike: 疼病通
  write: true
  parts: [疒 meaning 1-5, 甬 sound 6-12]
  made: phonetic
  origin: 病字旁原来是人躺在病床上，生了病就会痛。里面的部分提示读音。
- glyph: 烦
  pinyin: fán
  meaning: 心里乱糟糟，不高兴
  words: [烦恼 fán nǎo @confounded-face, 心烦 xīn fán]
  topic: feelings
  picture: confounded-face
  alike: 须顺
  parts: [火 meaning 1-4, 页 meaning 5-10]
  made: compound
  traditional: 煩
  origin: “页”是头，旁边一把“火”。头热得像着了火，真烦。
- glyph: 店
  pinyin: diàn
  meaning: 卖东西的屋子
  words: [商店 shāng diàn @department-store, 书店 shū diàn]
  topic: town
  picture: convenience-store
  alike: 底占
  write: true
  parts: [广 meaning 1-3, 占 sound 4-8]
  made: phonetic
  origin: 广字头表示房屋，店就是卖东西的屋子。“占”和它古时候读音相近。
- glyph: 罩
  pinyin: zhào
  meaning: 盖在外面的东西
  words: [口罩 kǒu zhào @face-with-medical-mask, 灯罩 dēng zhào]
  topic: home
  alike: 桌卓置
  parts: [罒=网 meaning 1-5, 卓 sound 6-13]
  made: phonetic
  origin: 上面扁扁的是一张网，它原来指扣鱼的竹笼。下半边和它古时候读音相近。
- glyph: 牌
  pinyin: pái
  meaning: 写着字或画着记号的板子
  words: [门牌 mén pái, 金牌 jīn pái @1st-place-medal]
  topic: town
  picture: placard
  alike: 片脾碑
  parts: [片 meaning 1-4, 卑 sound 5-12]
  made: phonetic
  origin: 左边的“片”是木片，牌子就用它来做。右半边和它古时候读音相近。
- glyph: 编
  pinyin: biān
  meaning: 把细长的东西交叉着织起来
  words: [编织 biān zhī, 编故事 biān gù shi]
  topic: actions
  alike: 遍扁
  parts: [纟 meaning 1-3, 扁 sound 4-12]
  made: phonetic
  traditional: 編
  origin: 古人用绳子把竹片编成书，所以是绞丝旁。“扁”提示读音。
- glyph: 顾
  pinyin: gù
  meaning: 回头看，也指照看
  words: [照顾 zhào gù, 顾客 gù kè]
  topic: actions
  alike: 顺顶领
  parts: [厄 mark 1-4, 页 meaning 5-10]
  made: phonetic
  traditional: 顧
  origin: 右边的“页”是头，它原来是回过头去看。左边后来写简单了。
- glyph: 夫
  pinyin: fū
  meaning: 长大了的男人
  words: [农夫 nóng fū @man-farmer, 夫妻 fū qī]
  topic: people
  alike: 天失
  write: true
  made: pictograph
  origin: “大”是一个人，头上的一横是发簪。古时候男孩长大了，就把头发别起来。
- glyph: 完
  pinyin: wán
  meaning: 做好了，没有剩下的
  words: [完成 wán chéng, 吃完 chī wán]
  topic: describing
  alike: 元院
  write: true
  parts: [宀 meaning 1-3, 元 sound 4-7]
  made: phonetic
  origin: 宝盖头是房子，它原来指好好的、一点不缺。“元”提示读音。
- glyph: 脖
  pinyin: bó
  meaning: 头和身子中间的那一段
  words: [脖子 bó zi, 围脖 wéi bó]
  topic: body
  alike: 脚胖勃
  parts: [月=肉 meaning 1-4, 孛 sound 5-11]
  made: phonetic
  origin: 脖子是身体的一段，所以用“肉”变来的月字旁。右半边表示读音。
- glyph: 趴
  pinyin: pā
  meaning: 肚子朝下卧着
  words: [趴下 pā xià, 趴着 pā zhe]
  topic: actions
  alike: 八跌
  parts: [足 meaning 1-7, 八 sound 8-9]
  made: phonetic
  origin: 趴下的时候，腿和脚都贴在地上，所以用足字旁。“八”提示读音。
- glyph: 袜
  pinyin: wà
  meaning: 穿在脚上、鞋子里面的东西
  words: [袜子 wà zi @socks, 棉袜 mián wà]
  topic: clothes
  picture: socks
  alike: 抹妹被
  parts: [衤 meaning 1-5, 末 sound 6-10]
  made: phonetic
  traditional: 襪
  origin: 袜子也是穿的，所以用衣字旁。右边后来换成了好写的“末”，古时候读音相近。
- glyph: 匆
  pinyin: cōng
  meaning: 急急忙忙的
  words: [匆忙 cōng máng, 匆匆 cōng cōng]
  topic: describing
  alike: 句忽勿
  made: phonetic
  aid: true
  origin: 可以这样记：“勿”字上多了一点，就像急着赶路，甩出了一滴汗。
- glyph: 烂
  pinyin: làn
  meaning: 太软了，或者坏掉了
  words: [烂泥 làn ní, 灿烂 càn làn]
  topic: describing
  alike: 拦兰
  write: true
  parts: [火 meaning 1-4, 兰 sound 5-9]
  made: phonetic
  traditional: 爛
  origin: 它原来指用火把东西煮得软软的，所以有火字旁。“兰”提示读音。
- glyph: 换
  pinyin: huàn
  meaning: 给出一个，拿回另一个
  words: [交换 jiāo huàn, 换牙 huàn yá]
  topic: actions
  alike: 唤挽焕
  write: true
  parts: [扌 meaning 1-3, 奂 sound 4-10]
  made: phonetic
  traditional: 換
  origin: 你递给我，我递给你，交换要用手，所以是提手旁。右半边和它同音。
- glyph: 搬
  pinyin: bān
  meaning: 把东西挪到别处
  words: [搬家 bān jiā, 搬运 bān yùn]
  topic: actions
  alike: 船摇般
  write: true
  parts: [扌 meaning 1-3, 般 sound 4-13]
  made: phonetic
  origin: 搬东西靠两只手，所以是提手旁。它和一般的“般”同音。
- glyph: 坑
  pinyin: kēng
  meaning: 地上凹下去的地方
  words: [水坑 shuǐ kēng @puddle, 土坑 tǔ kēng @hole]
  topic: nature
  alike: 抗
  parts: [土 meaning 1-3, 亢 sound 4-7]
  made: phonetic
  origin: 坑是土地上凹下去的一块，所以用提土旁。右半边和它古时候读音相近。
- glyph: 舒
  pinyin: shū
  meaning: 轻轻松松，很好受
  words: [舒服 shū fu @relieved-face, 舒展 shū zhǎn]
  topic: feelings
  alike: 舍野
  parts: [舍 sound 1-8, 予 both 9-12]
  made: phonetic
  origin: 它是伸展开的意思。左边的“舍”和右边的“予”，古时候都和它读音相近。
- glyph: 集
  pinyin: jí
  meaning: 聚到一起
  words: [集合 jí hé, 收集 shōu jí]
  topic: actions
  alike: 焦售雀
  parts: [隹 meaning 1-8, 木 meaning 9-12]
  made: compound
  origin: 上面是鸟，下面是树。许多鸟落在一棵树上，就是聚集。
- glyph: 播
  pinyin: bō
  meaning: 把种子撒开，把消息传开
  words: [播种 bō zhǒng, 广播 guǎng bō @radio]
  topic: farm
  alike: 翻番潘
  parts: [扌 meaning 1-3, 番 sound 4-15]
  made: phonetic
  origin: 播种要用手撒，所以有提手旁。“番”和它古时候读音相近。
- glyph: 砍
  pinyin: kǎn
  meaning: 用刀或斧头用力劈
  words: [砍柴 kǎn chái @axe, 砍树 kǎn shù]
  topic: actions
  alike: 吹欢破
  write: true
  parts: [石 meaning 1-5, 欠 sound 6-9]
  made: phonetic
  aid: true
  origin: 可以这样记：先在石头上把斧子磨快，再去砍柴，所以左边是“石”。
- glyph: 灌
  pinyin: guàn
  meaning: 把水浇进去、倒进去
  words: [浇灌 jiāo guàn, 灌水 guàn shuǐ]
  topic: farm
  alike: 瀑罐淮
  parts: [氵 meaning 1-3, 雚 sound 4-20]
  made: phonetic
  origin: 往田里灌的是水，所以用三点水。右半边原来是一种大鸟，表示读音。
- glyph: 缺
  pinyin: quē
  meaning: 少了，不够
  words: [缺少 quē shǎo, 缺口 quē kǒu]
  topic: describing
  alike: 快决块
  parts: [缶 meaning 1-6, 夬 sound 7-10]
  made: phonetic
  origin: 左边是一个瓦罐，罐子破了一块，就是缺。右半边和它古时候读音相近。
- glyph: 栽
  pinyin: zāi
  meaning: 把小苗种进土里
  words: [栽树 zāi shù, 盆栽 pén zāi @potted-plant]
  topic: plants
  alike: 戴载裁
  parts: ['? sound 1-3+8-10', 木 meaning 4-7]
  made: phonetic
  origin: 栽的是树苗，所以左下角有个“木”。外面的部分表示读音。
- glyph: 泳
  pinyin: yǒng
  meaning: 在水里游
  words: [游泳 yóu yǒng @person-swimming, 泳衣 yǒng yī @one-piece-swimsuit]
  topic: play
  picture: person-swimming
  alike: 永冰
  write: true
  parts: [氵 meaning 1-3, 永 sound 4-8]
  made: phonetic
  origin: 游泳要在水里，所以是三点水。“永”和它读音一样。
- glyph: 昆
  pinyin: kūn
  meaning: 昆虫，有六条腿的小虫
  words: [昆虫 kūn chóng @lady-beetle, 昆明 kūn míng]
  topic: animals
  alike: 比混
  parts: [日 meaning 1-4, 比 meaning 5-8]
  made: compound
  origin: 有人说，它像太阳下并排站着的人，表示很多。昆虫的种类就特别多。
- glyph: 怜
  pinyin: lián
  meaning: 看到别人难过，心里疼他
  words: [可怜 kě lián @pleading-face, 怜爱 lián ài]
  topic: feelings
  alike: 冷岭
  parts: [忄 meaning 1-3, 令 sound 4-8]
  made: phonetic
  traditional: 憐
  origin: 可怜别人是心里的感受，所以用竖心旁。“令”的读音和它有点像。
- glyph: 另
  pinyin: lìng
  meaning: 别的，这个以外的
  words: [另外 lìng wài, 另一个 lìng yí gè]
  topic: function
  alike: 别号男
  parts: [口 mark 1-3, 力 mark 4-5]
  made: compound
  aid: true
  origin: 可以这样记：把“加”里的“口”搬到“力”的头上，就成了另一个字。
- glyph: 仿
  pinyin: fǎng
  meaning: 照着别人的样子做
  words: [模仿 mó fǎng, 仿佛 fǎng fú]
  topic: actions
  alike: 纺防
  write: true
  parts: [亻 meaning 1-2, 方 sound 3-6]
  made: phonetic
  origin: 一个人学得像另一个人，所以有单人旁。“方”提示读音。
- glyph: 佛
  pinyin: fú
  meaning: 仿佛，就是好像
  words: [仿佛 fǎng fú, 仿佛看见 fǎng fú kàn jiàn]
  topic: function
  alike: 费拂沸
  write: true
  parts: [亻 meaning 1-2, 弗 sound 3-7]
  made: phonetic
  origin: 它原来指看人看不真切，只觉得有点像。右半边和它同音。
- glyph: 并
  pinyin: bìng
  meaning: 合在一起，挨着排好
  words: [并排 bìng pái, 并且 bìng qiě]
  topic: position
  alike: 开拼关
  write: true
  made: compound
  traditional: 並
  origin: 古字画的是两个人肩并肩站在一起，所以有挨着、合在一起的意思。
- glyph: 任
  pinyin: rèn
  meaning: 交给你做的事
  words: [任务 rèn wu, 任何 rèn hé]
  topic: people
  alike: 住在
  write: true
  parts: [亻 meaning 1-2, 壬 sound 3-6]
  made: phonetic
  origin: 事情要有人来担当，所以用单人旁。右半边提示读音。
- glyph: 何
  pinyin: hé
  meaning: 什么，哪里，怎么样
  words: [任何 rèn hé, 如何 rú hé]
  topic: function
  alike: 河可荷
  write: true
  parts: [亻 meaning 1-2, 可 sound 3-7]
  made: borrowed
  origin: 古字画的是一个人肩上扛着东西，后来被借去发问。
- glyph: 纺
  pinyin: fǎng
  meaning: 把棉花或丝拧成线
  words: [纺线 fǎng xiàn @spinning-wheel, 纺织 fǎng zhī]
  topic: clothes
  alike: 仿防
  write: true
  parts: [纟 meaning 1-3, 方 sound 4-7]
  made: phonetic
  traditional: 紡
  origin: 纺出来的是丝和线，所以是绞丝旁。“方”提示读音。
- glyph: 规
  pinyin: guī
  meaning: 画圆的工具，也指要守的规矩
  words: [规则 guī zé, 圆规 yuán guī]
  topic: school
  alike: 观现视
  parts: [夫 meaning 1-4, 见 meaning 5-8]
  made: compound
  traditional: 規
  origin: 它是“夫”加“见”。古人说，大人的见识合乎道理，可以当作规矩。
- glyph: 待
  pinyin: dài
  meaning: 等着，也指怎样对别人
  words: [等待 děng dài, 招待 zhāo dài]
  topic: actions
  alike: 特诗持
  parts: [彳 meaning 1-3, 寺 sound 4-9]
  made: phonetic
  origin: 双人旁表示道路，停在路上等人就是待。“寺”和它古时候读音相近。
- glyph: 醒
  pinyin: xǐng
  meaning: 睡完觉，睁开了眼睛
  words: [睡醒 shuì xǐng, 叫醒 jiào xǐng @alarm-clock]
  topic: actions
  alike: 星猩酸
  parts: [酉 meaning 1-7, 星 sound 8-16]
  made: phonetic
  origin: 左边是酒坛子，它原来指喝醉以后清醒过来。“星”提示读音。
- glyph: 挣
  pinyin: zhèng
  meaning: 用力摆脱，也指干活得到钱
  words: [挣脱 zhèng tuō, 挣钱 zhèng qián]
  topic: actions
  alike: 争净
  parts: [扌 meaning 1-3, 争 sound 4-9]
  made: phonetic
  traditional: 掙
  origin: 想挣开就得手上使劲，所以有提手旁。“争”提示读音。
- glyph: 愉
  pinyin: yú
  meaning: 心里高兴
  words: [愉快 yú kuài @smiling-face-with-smiling-eyes, 愉悦 yú yuè]
  topic: feelings
  picture: smiling-face-with-smiling-eyes
  alike: 偷输喻
  parts: [忄 meaning 1-3, 俞 sound 4-12]
  made: phonetic
  origin: 高兴是从心里来的，所以用竖心旁。去掉竖心旁，读音也不变。
- glyph: 帚
  pinyin: zhǒu
  meaning: 扫帚，用来扫地的工具
  words: [扫帚 sào zhou @broom, 笤帚 tiáo zhou]
  topic: home
  picture: broom
  alike: 扫带
  made: pictograph
  origin: 它画的是一把倒立的扫帚，上面是扫地的那一头，下面是手握的柄。
- glyph: 抹
  pinyin: mā
  meaning: 用布擦
  words: [抹布 mā bù, 抹桌子 mā zhuō zi]
  topic: home
  alike: 袜妹
  parts: [扌 meaning 1-3, 末 sound 4-8]
  made: phonetic
  origin: 抹桌子要用手，所以是提手旁。“末”的读音和它有点像。
- glyph: 拖
  pinyin: tuō
  meaning: 拉着东西在地上走
  words: [拖地 tuō dì, 拖鞋 tuō xié @thong-sandal]
  topic: home
  alike: 托他
  parts: [扌 meaning 1-3, '? sound 4-8']
  made: phonetic
  origin: 拖东西得用手拉，所以有提手旁。右半边和它古时候读音相近。
- glyph: 玻
  pinyin: bō
  meaning: 玻璃，透明的、容易碎的东西
  words: [玻璃 bō li, 玻璃杯 bō li bēi]
  topic: home
  alike: 坡波破
  parts: [王=玉 meaning 1-4, 皮 sound 5-9]
  made: phonetic
  origin: 玻璃亮晶晶的像玉，王字旁就是“玉”。“皮”和它古时候读音相近。
- glyph: 璃
  pinyin: lí
  meaning: 玻璃，装在窗户上能透光
  words: [玻璃 bō li, 玻璃窗 bō li chuāng @window]
  topic: home
  alike: 离玻
  parts: [王=玉 meaning 1-4, 离 sound 5-14]
  made: phonetic
  origin: 古人把玻璃当成玉一样的宝贝，所以用王字旁。“离”表示读音。
- glyph: 垃
  pinyin: lā
  meaning: 垃圾，要扔掉的脏东西
  words: [垃圾 lā jī, 垃圾桶 lā jī tǒng @wastebasket]
  topic: home
  alike: 拉位粒
  parts: [土 meaning 1-3, 立 sound 4-8]
  made: phonetic
  origin: 从前的垃圾多是扫出来的尘土，所以是提土旁。它和“拉”右边一样，读音也一样。
- glyph: 圾
  pinyin: jī
  meaning: 垃圾，用过以后不要了的东西
  words: [垃圾 lā jī, 垃圾车 lā jī chē]
  topic: home
  alike: 极吸级
  parts: [土 meaning 1-3, 及 sound 4-6]
  made: phonetic
  origin: 它跟在“垃”的后面，也带着表示尘土的提土旁。“及”提示读音。
