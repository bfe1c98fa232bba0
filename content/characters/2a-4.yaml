- glyph: 登
  pinyin: dēng
  meaning: 一步一步往高处走
  words: [登山 dēng shān @person-climbing, 登高 dēng gāo]
  topic: actions
  picture: person-climbing
  alike: 凳豆
  parts: [癶 meaning 1-5, 豆 mark 6-12]
  made: compound
  origin: 上面原来画的是两只脚，一左一右，正往高处踩。
- glyph: 唐
  pinyin: táng
  meaning: 中国古代一个有名的朝代
  words: [唐诗 táng shī, 唐朝 táng cháo]
  topic: culture
  alike: 糖塘
  parts: ['? sound 1-7', 口 meaning 8-10]
  made: borrowed
  origin: 它原来是说大话的意思，所以下面有“口”，后来被借去做朝代的名字。
- glyph: 依
  pinyin: yī
  meaning: 紧紧靠着
  words: [依靠 yī kào, 依次 yī cì]
  topic: actions
  alike: 衣农像
  write: true
  parts: [亻 meaning 1-2, 衣 sound 3-8]
  made: phonetic
  origin: 一个人靠着另一个人，所以用单人旁。它和衣服的“衣”同音。
- glyph: 尽
  pinyin: jìn
  meaning: 到头了，全用完了
  words: [尽头 jìn tóu, 尽力 jìn lì]
  topic: describing
  alike: 尺冬
  write: true
  parts: [尺 mark 1-4, '? mark 5-6']
  made: compound
  traditional: 盡
  origin: 古字画的是手拿刷子刷碗，表示饭都吃光了。现在的样子是写快了变来的。
- glyph: 穷
  pinyin: qióng
  meaning: 钱很少，也指到了头
  words: [穷人 qióng rén, 无穷 wú qióng]
  topic: describing
  alike: 空穿究
  write: true
  parts: [穴 meaning 1-5, 力 mark 6-7]
  made: phonetic
  traditional: 窮
  origin: 上面的“穴”是山洞，它原来指走到了洞的尽头。下面后来换成了“力”。
- glyph: 层
  pinyin: céng
  meaning: 数叠在一起的东西时用的字
  words: [一层 yì céng, 楼层 lóu céng]
  topic: numbers
  alike: 屋尝会
  write: true
  parts: [尸 meaning 1-3, 云 mark 4-7]
  made: phonetic
  traditional: 層
  origin: 上面的部分表示房屋，它原来指一层层的楼。里面后来换成了好写的“云”。
- glyph: 瀑
  pinyin: pù
  meaning: 从高高的山上直冲下来的水
  words: [瀑布 pù bù, 大瀑布 dà pù bù]
  topic: nature
  alike: 爆暴
  parts: [氵 meaning 1-3, 暴 sound 4-18]
  made: phonetic
  origin: 瀑布是从山上冲下来的水，所以用三点水。“暴”和它古时候读音相近。
- glyph: 布
  pinyin: bù
  meaning: 用线织成、能做衣服的料子
  words: [花布 huā bù, 布娃娃 bù wá wa]
  topic: clothes
  picture: cloth-roll
  alike: 市有在
  parts: ['? sound 1-2', 巾 meaning 3-5]
  made: phonetic
  origin: 下面的“巾”就是一块布。上面原来是“父”，和它古时候读音相近。
- glyph: 炉
  pinyin: lú
  meaning: 烧火做饭或取暖的东西
  words: [火炉 huǒ lú, 炉子 lú zi]
  topic: home
  alike: 护炒
  write: true
  parts: [火 meaning 1-4, 户 sound 5-8]
  made: phonetic
  traditional: 爐
  origin: 炉子里烧着火，所以用火字旁。右边简化成了“户”，读音和它有点像。
- glyph: 紫
  pinyin: zǐ
  meaning: 像茄子皮那样的颜色
  words: [紫色 zǐ sè @purple-circle, 紫菜 zǐ cài]
  topic: colours
  picture: purple-circle
  alike: 紧柴些
  parts: [此 sound 1-6, 糸 meaning 7-12]
  made: phonetic
  origin: 下面是一束丝，它原来说的是丝绸染出的颜色。“此”提示读音。
- glyph: 烟
  pinyin: yān
  meaning: 东西烧着时冒出来的气
  words: [烟花 yān huā @fireworks, 冒烟 mào yān]
  topic: nature
  alike: 因灯
  write: true
  parts: [火 meaning 1-4, 因 sound 5-10]
  made: phonetic
  traditional: 煙
  origin: 有火才会冒烟，所以左边是“火”。“因”和它古时候读音相近。
- glyph: 遥
  pinyin: yáo
  meaning: 很远很远
  words: [遥远 yáo yuǎn, 遥控 yáo kòng]
  topic: position
  alike: 摇谣
  parts: ['? sound 1-10', 辶 meaning 11-13]
  made: phonetic
  traditional: 遙
  origin: 远的地方要走很久，所以用走之底。里面的部分提示读音，“摇”里也有它。
- glyph: 闻
  pinyin: wén
  meaning: 用鼻子辨气味，也指听见
  words: [好闻 hǎo wén, 新闻 xīn wén @newspaper]
  topic: actions
  alike: 问间
  write: true
  parts: [门 sound 1-3, 耳 meaning 4-9]
  made: phonetic
  traditional: 聞
  origin: 它原来是听见的意思，所以里面有“耳”，后来也说用鼻子闻。“门”提示读音。
- glyph: 景
  pinyin: jǐng
  meaning: 好看的山水花草
  words: [风景 fēng jǐng @national-park, 景色 jǐng sè]
  topic: nature
  picture: national-park
  alike: 影京凉
  parts: [日 meaning 1-4, 京 sound 5-12]
  made: phonetic
  origin: 它原来指太阳光，所以上面是“日”。下面的“京”提示读音。
- glyph: 区
  pinyin: qū
  meaning: 划分出来的一块地方
  words: [小区 xiǎo qū, 山区 shān qū]
  topic: town
  alike: 匹巨医
  write: true
  parts: [匸 meaning 1+4, 乂 mark 2-3]
  made: compound
  traditional: 區
  origin: 它原来是一个框里放着三个“口”，表示把东西分开收好，后来里面写成了叉。
- glyph: 省
  pinyin: shěng
  meaning: 节约，不浪费
  words: [节省 jié shěng, 省电 shěng diàn]
  topic: actions
  alike: 雀看少
  parts: [少 mark 1-4, 目 meaning 5-9]
  made: phonetic
  origin: 下面的“目”是眼睛，它原来是仔细察看的意思，后来也表示节省。
- glyph: 秀
  pinyin: xiù
  meaning: 好看，或者特别好
  words: [优秀 yōu xiù, 秀丽 xiù lì]
  topic: describing
  alike: 季香透
  parts: [禾 meaning 1-5, 乃 mark 6-7]
  made: compound
  origin: 它原来说的是庄稼抽穗开花，所以上面是“禾”，后来用来夸美好的人和景。
- glyph: 神
  pinyin: shén
  meaning: 故事里本领特别大的仙人
  words: [神话 shén huà, 神奇 shén qí]
  topic: culture
  alike: 伸申押
  write: true
  parts: [礻 meaning 1-4, 申 both 5-9]
  made: phonetic
  origin: “申”原来画的是闪电。古人觉得闪电很神奇，就加上表示祭拜的示字旁。
- glyph: 仙
  pinyin: xiān
  meaning: 故事里会飞、不会老的人
  words: [仙女 xiān nǚ @person-fairy, 仙人掌 xiān rén zhǎng @cactus]
  topic: culture
  picture: person-fairy
  alike: 山灿他
  write: true
  parts: [亻 meaning 1-2, 山 both 3-5]
  made: phonetic
  origin: 传说仙人住在高山上，所以一个“人”加一座“山”，就是“仙”。
- glyph: 盘
  pinyin: pán
  meaning: 扁扁浅浅、用来放菜的餐具
  words: [盘子 pán zi @fork-and-knife-with-plate, 棋盘 qí pán]
  topic: home
  picture: fork-and-knife-with-plate
  alike: 盆盒盖
  parts: [舟 mark 1-6, 皿 meaning 7-11]
  made: phonetic
  traditional: 盤
  origin: 下面的皿字底是装东西的盘碗。上面原来是表示读音的“般”，后来只留下“舟”。
- glyph: 指
  pinyin: zhǐ
  meaning: 手上五根能弯能伸的部分
  words: [手指 shǒu zhǐ @index-pointing-up, 指南针 zhǐ nán zhēn @compass]
  topic: body
  picture: index-pointing-up
  alike: 拍拾脂
  write: true
  parts: [扌 meaning 1-3, 旨 sound 4-9]
  made: phonetic
  origin: 手指长在手上，所以用提手旁。右半边和它读音一样。
- glyph: 巨
  pinyin: jù
  meaning: 非常非常大
  words: [巨人 jù rén, 巨大 jù dà]
  topic: describing
  alike: 区匹臣
  write: true
  made: borrowed
  origin: 古字画的是木匠画方形用的尺子，后来被借去表示很大。
- glyph: 伸
  pinyin: shēn
  meaning: 把手脚或身体展开
  words: [伸手 shēn shǒu, 伸出 shēn chū]
  topic: actions
  alike: 神什
  parts: [亻 meaning 1-2, 申 both 3-7]
  made: phonetic
  origin: “申”有展开的意思，也提示读音。加上单人旁，就是人把身体展开。
- glyph: 抢
  pinyin: qiǎng
  meaning: 硬把东西夺过来，也指争先
  words: [抢走 qiǎng zǒu, 抢答 qiǎng dá]
  topic: actions
  alike: 枪创
  parts: [扌 meaning 1-3, 仓 sound 4-7]
  made: phonetic
  traditional: 搶
  origin: 抢东西是手的动作，所以有提手旁。“仓”的读音和它有点像。
- glyph: 状
  pinyin: zhuàng
  meaning: 东西的样子
  words: [形状 xíng zhuàng, 奖状 jiǎng zhuàng]
  topic: colours
  alike: 壮妆
  write: true
  parts: [丬 sound 1-3, 犬 meaning 4-7]
  made: phonetic
  traditional: 狀
  origin: 右边的“犬”是狗，古人说它原来指狗的样子。左半边提示读音。
- glyph: 岩
  pinyin: yán
  meaning: 又大又硬的石头
  words: [岩石 yán shí @rock, 岩洞 yán dòng]
  topic: nature
  picture: rock
  alike: 岸石岁
  parts: [山 meaning 1-3, 石 meaning 4-8]
  made: compound
  origin: 上面是“山”，下面是“石”，山上的大石头就是岩。
- glyph: 盛
  pinyin: shèng
  meaning: 又多又旺，很热闹
  words: [盛开 shèng kāi, 茂盛 mào shèng]
  topic: describing
  alike: 盒盘成
  parts: [成 sound 1-6, 皿 meaning 7-11]
  made: phonetic
  origin: 皿字底是碗盘，里面装得满满的，就有了又多又旺的意思。“成”提示读音。
- glyph: 胜
  pinyin: shèng
  meaning: 比赛赢了
  words: [胜利 shèng lì @victory-hand, 获胜 huò shèng @trophy]
  topic: play
  picture: trophy
  alike: 姓胖性
  write: true
  parts: [月 mark 1-4, 生 sound 5-9]
  made: substituted
  traditional: 勝
  origin: 表示赢的字原来带着“力”，很难写，后来换成了这个字。“生”提示读音。
- glyph: 央
  pinyin: yāng
  meaning: 正中间
  words: [中央 zhōng yāng, 央求 yāng qiú]
  topic: position
  alike: 夹英史
  made: compound
  origin: 古字像一个人站在正中间，肩上还架着东西，所以表示中央。
- glyph: 岛
  pinyin: dǎo
  meaning: 四面都是水的一块陆地
  words: [小岛 xiǎo dǎo @desert-island, 海岛 hǎi dǎo]
  topic: nature
  picture: desert-island
  alike: 鸟捣
  write: true
  parts: ['? sound 1-4', 山 meaning 5-7]
  made: phonetic
  traditional: 島
  origin: 岛就像露出水面的一座山。上面是少了一横的“鸟”，提示读音。
- glyph: 约
  pinyin: yuē
  meaning: 事先说好
  words: [约好 yuē hǎo, 节约 jié yuē]
  topic: speech
  alike: 钓的红
  parts: [纟 meaning 1-3, 勺 sound 4-6]
  made: phonetic
  traditional: 約
  origin: 它原来是用绳子捆住的意思，所以有绞丝旁。“勺”和它古时候读音相近。
- glyph: 倒
  pinyin: dào
  meaning: 上下反过来，也指让水流出
  words: [倒影 dào yǐng, 倒水 dào shuǐ @pouring-liquid]
  topic: actions
  picture: pouring-liquid
  alike: 到例侧
  write: true
  parts: [亻 meaning 1-2, 到 sound 3-10]
  made: phonetic
  origin: 它原来说人跌倒了，所以有单人旁，后来也指上下反过来。“到”提示读音。
- glyph: 映
  pinyin: yìng
  meaning: 光把东西的样子照出来
  words: [倒映 dào yìng, 放映 fàng yìng @film-projector]
  topic: nature
  alike: 央昨
  write: true
  parts: [日 meaning 1-4, 央 sound 5-9]
  made: phonetic
  origin: 有阳光才能照出影子，所以用日字旁。“央”和它古时候读音相近。
- glyph: 整
  pinyin: zhěng
  meaning: 一点不缺，一点不乱
  words: [整齐 zhěng qí, 整理 zhěng lǐ]
  topic: describing
  alike: 数警
  parts: [束 meaning 1-7, 攵 meaning 8-11, 正 both 12-16]
  made: phonetic
  origin: “束”是捆起来，反文旁是动手，再把它摆“正”，东西就整齐了。
- glyph: 童
  pinyin: tóng
  meaning: 小孩子
  words: [儿童 ér tóng @child, 童话 tóng huà]
  topic: people
  picture: child
  alike: 重量章
  write: true
  parts: [立 mark 1-5, 里 mark 6-12]
  made: phonetic
  origin: 它原来指古时候的奴仆，后来才表示小孩子，样子也慢慢变成了“立”加“里”。
- glyph: 吸
  pinyin: xī
  meaning: 把气或水抽进去
  words: [呼吸 hū xī, 吸管 xī guǎn @cup-with-straw]
  topic: actions
  alike: 极级
  write: true
  parts: [口 meaning 1-3, 及 sound 4-6]
  made: phonetic
  origin: 吸气、吸水都可以用嘴，所以是口字旁。“及”提示读音。
- glyph: 引
  pinyin: yǐn
  meaning: 带着走，或者招过来
  words: [吸引 xī yǐn, 引路 yǐn lù]
  topic: actions
  alike: 弓张
  write: true
  parts: [弓 meaning 1-3, 丨 mark 4]
  made: compound
  origin: 左边是一张弓，旁边添上一笔，表示把弓拉开。
- glyph: 客
  pinyin: kè
  meaning: 到别人家里来玩的人
  words: [客人 kè rén, 做客 zuò kè]
  topic: people
  alike: 容各
  write: true
  parts: [宀 meaning 1-3, 各 sound 4-9]
  made: phonetic
  origin: 客人来到家里，所以上面是表示房子的宝盖头。“各”提示读音。
- glyph: 葡
  pinyin: pú
  meaning: 葡萄，一串一串的甜果子
  words: [葡萄 pú tao @grapes, 葡萄干 pú tao gān]
  topic: food
  picture: grapes
  alike: 萄菊葫
  parts: [艹 meaning 1-3, 匍 sound 4-12]
  made: phonetic
  origin: 葡萄是从很远的地方传来的，名字照着外国话的音来写，草字头表示植物。
- glyph: 萄
  pinyin: táo
  meaning: 葡萄，长在藤上的圆圆的水果
  words: [葡萄 pú tao @grapes, 葡萄架 pú tao jià]
  topic: food
  alike: 葡淘菊
  parts: [艹 meaning 1-3, 匋 sound 4-11]
  made: phonetic
  origin: 它原来是一种草的名字，后来和“葡”做了伙伴。下面的部分表示读音。
- glyph: 沟
  pinyin: gōu
  meaning: 地上窄窄的水道
  words: [水沟 shuǐ gōu, 山沟 shān gōu]
  topic: nature
  alike: 钩购
  parts: [氵 meaning 1-3, 勾 sound 4-7]
  made: phonetic
  traditional: 溝
  origin: 沟是让水流走的小道，所以有三点水。“勾”和它读音一样。
- glyph: 坡
  pinyin: pō
  meaning: 一头高一头低的地面
  words: [山坡 shān pō, 上坡 shàng pō]
  topic: nature
  alike: 披波破
  parts: [土 meaning 1-3, 皮 sound 4-8]
  made: phonetic
  origin: 山坡是斜斜的土地，所以用提土旁。“皮”和它古时候读音相近。
- glyph: 密
  pinyin: mì
  meaning: 挨得很近，也指不让人知道
  words: [秘密 mì mì, 密林 mì lín]
  topic: describing
  alike: 蜜客
  parts: [宓 sound 1-8, 山 meaning 9-11]
  made: phonetic
  origin: 它原来说的是一种山，所以“山”在下面。上面的部分表示读音。
- glyph: 枝
  pinyin: zhī
  meaning: 树干上分出来的细条
  words: [树枝 shù zhī, 枝条 zhī tiáo]
  topic: plants
  alike: 技支村
  write: true
  parts: [木 meaning 1-4, 支 both 5-8]
  made: phonetic
  origin: “支”有分出来的意思，也提示读音。从树木上分出来的，就是枝。
- glyph: 淡
  pinyin: dàn
  meaning: 味道不重，或颜色浅
  words: [淡水 dàn shuǐ, 清淡 qīng dàn]
  topic: describing
  alike: 炎浓
  parts: [氵 meaning 1-3, 炎 sound 4-11]
  made: phonetic
  origin: 白水没什么味道，所以用三点水。右边的“炎”和它古时候读音相近。
- glyph: 族
  pinyin: zú
  meaning: 有相同祖先或习俗的一大群人
  words: [民族 mín zú, 家族 jiā zú]
  topic: people
  alike: 旅旗放
  write: true
  parts: ['? meaning 1-6', 矢 meaning 7-11]
  made: compound
  origin: 古字是一面旗子下面放着箭，表示聚在同一面旗下的一大家人。
- glyph: 够
  pinyin: gòu
  meaning: 不少了，用不着再添
  words: [足够 zú gòu, 能够 néng gòu]
  topic: describing
  alike: 句多
  parts: [句 sound 1-5, 多 meaning 6-11]
  made: phonetic
  traditional: 夠
  origin: 东西多了才够用，所以右边是“多”。“句”和它古时候读音相近。
- glyph: 收
  pinyin: shōu
  meaning: 把东西拿回来放好
  words: [收好 shōu hǎo, 丰收 fēng shōu]
  topic: actions
  alike: 放改叫
  write: true
  parts: [丩 sound 1-2, 攵 meaning 3-6]
  made: phonetic
  origin: 反文旁原来是拿着小棍的手，表示动手去收。左半边和它古时候读音相近。
- glyph: 市
  pinyin: shì
  meaning: 买卖东西的地方，也指城市
  words: [城市 chéng shì @cityscape, 超市 chāo shì @shopping-cart]
  topic: town
  picture: cityscape
  alike: 布巾闹
  write: true
  parts: [亠 mark 1-2, 巾 mark 3-5]
  made: phonetic
  aid: true
  origin: 可以这样记：店门口高高挂起一块布巾当招牌，这里就是集市。
- glyph: 钉
  pinyin: dìng
  meaning: 用锤子把钉子敲进去
  words: [钉住 dìng zhù, 钉扣子 dìng kòu zi]
  topic: actions
  alike: 针
  write: true
  parts: [钅 meaning 1-5, 丁 both 6-7]
  made: phonetic
  traditional: 釘
  origin: “丁”最早画的就是钉子。钉子是金属做的，后来就添上了金字旁。
- glyph: 颜
  pinyin: yán
  meaning: 红黄蓝绿这些色彩
  words: [颜色 yán sè @artist-palette, 颜料 yán liào]
  topic: colours
  picture: artist-palette
  alike: 额颗须
  parts: [彦 sound 1-9, 页 meaning 10-15]
  made: phonetic
  traditional: 顏
  origin: 右边的“页”原来是人头，“颜”最早指额头和脸色。左半边提示读音。
- glyph: 味
  pinyin: wèi
  meaning: 舌头尝到、鼻子闻到的感觉
  words: [味道 wèi dao, 香味 xiāng wèi]
  topic: food
  alike: 妹未昧
  write: true
  parts: [口 meaning 1-3, 未 sound 4-8]
  made: phonetic
  origin: 味道要用嘴来尝，所以是口字旁。它和未来的“未”同音。
- glyph: 订
  pinyin: dìng
  meaning: 事先说好要买
  words: [订票 dìng piào, 订书机 dìng shū jī]
  topic: actions
  alike: 钉计叮
  parts: [讠 meaning 1-2, 丁 sound 3-4]
  made: phonetic
  traditional: 訂
  origin: 事情要商量好才能定下来，所以用言字旁。“丁”提示读音。
- glyph: 丰
  pinyin: fēng
  meaning: 又多又好
  words: [丰收 fēng shōu, 丰富 fēng fù]
  topic: describing
  alike: 王手羊
  write: true
  made: pictograph
  traditional: 豐
  origin: 古字画的是一棵长得很茂盛的草木，枝叶又多又密。
- glyph: 付
  pinyin: fù
  meaning: 把钱或东西交给别人
  words: [付钱 fù qián, 付出 fù chū]
  topic: actions
  alike: 村对什
  write: true
  parts: [亻 meaning 1-2, 寸 meaning 3-5]
  made: compound
  origin: “寸”原来是一只手。伸手把东西交给旁边的人，就是付。
- glyph: 卧
  pinyin: wò
  meaning: 躺着或趴着
  words: [卧室 wò shì, 卧倒 wò dǎo]
  topic: actions
  picture: person-in-bed
  alike: 扑臣
  parts: [臣 meaning 1-6, 卜 mark 7-8]
  made: compound
  traditional: 臥
  origin: 左边原来是一只向下看的眼睛，右边原来是人，表示人低头伏着休息。
- glyph: 铺
  pinyin: pù
  meaning: 小商店，也指睡觉的床位
  words: [店铺 diàn pù, 卧铺 wò pù]
  topic: town
  alike: 捕辅哺
  parts: [钅 meaning 1-5, 甫 sound 6-12]
  made: phonetic
  traditional: 鋪
  origin: 它原来指大门上衔着门环的铜片，所以有金字旁。右半边提示读音。
- glyph: 改
  pinyin: gǎi
  meaning: 把错的变成对的
  words: [改正 gǎi zhèng, 改变 gǎi biàn]
  topic: actions
  alike: 收放攻
  parts: [己 mark 1-3, 攵 meaning 4-7]
  made: compound
  origin: 古字左边像一个小孩，右边是拿着小棍的手，有人说是在教孩子改错。
- glyph: 退
  pinyin: tuì
  meaning: 往后走
  words: [后退 hòu tuì, 退回 tuì huí]
  topic: actions
  alike: 腿追很
  parts: [艮 mark 1-6, 辶 meaning 7-9]
  made: compound
  origin: 往后退也是在走路，所以用走之底。里面原来像太阳和一只脚，后来写变了样。
- glyph: 码
  pinyin: mǎ
  meaning: 表示数目的记号
  words: [号码 hào mǎ, 密码 mì mǎ]
  topic: numbers
  alike: 妈吗蚂
  parts: [石 meaning 1-5, 马 sound 6-8]
  made: phonetic
  traditional: 碼
  origin: 它最早用来写玛瑙这种漂亮的石头，所以有石字旁。它和小马的“马”同音。
