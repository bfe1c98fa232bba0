- glyph: 州
  pinyin: zhōu
  meaning: 古时候划分的一大片地方
  words: [神州 shén zhōu, 广州 guǎng zhōu]
  topic: town
  alike: 川洲
  write: true
  made: pictograph
  origin: 古字画的是一条大河，中间有一小块陆地。它原来指水中的小岛。
- glyph: 谣
  pinyin: yáo
  meaning: 顺口好念的小歌
  words: [童谣 tóng yáo, 歌谣 gē yáo]
  topic: culture
  alike: 摇遥
  parts: [讠 meaning 1-2, '? sound 3-12']
  made: phonetic
  traditional: 謠
  origin: 歌谣是用嘴念、用嘴唱的，所以有言字旁。右半边提示读音，“摇”里也有它。
- glyph: 华
  pinyin: huá
  meaning: 中国，也指光彩好看
  words: [中华 zhōng huá, 华丽 huá lì]
  topic: culture
  alike: 化毕哗
  write: true
  parts: [化 sound 1-4, 十 mark 5-6]
  made: phonetic
  traditional: 華
  origin: 它最早画的是一朵盛开的花。现在上面的“化”提示读音。
- glyph: 涌
  pinyin: yǒng
  meaning: 水一股一股往外冒
  words: [涌出 yǒng chū, 涌动 yǒng dòng]
  topic: nature
  alike: 桶通勇
  parts: [氵 meaning 1-3, 甬 sound 4-10]
  made: phonetic
  origin: 泉水往上冒就是涌，所以用三点水。右半边提示读音，“勇”里也有它。
- glyph: 隔
  pinyin: gé
  meaning: 在中间挡着，分开
  words: [隔开 gé kāi, 隔壁 gé bì]
  topic: position
  alike: 融嗝
  parts: [阝=阜 meaning 1-2, 鬲 sound 3-12]
  made: phonetic
  origin: 左耳旁是土山，有山挡着，两边就隔开了。右半边表示读音。
- glyph: 与
  pinyin: yǔ
  meaning: 和，跟
  words: [你与我 nǐ yǔ wǒ, 与众不同 yǔ zhòng bù tóng]
  topic: function
  alike: 马写鸟
  write: true
  made: compound
  traditional: 與
  origin: 它原来的写法里有好几只手，表示你给我、我给你，后来只留下中间一点点。
- glyph: 陆
  pinyin: lù
  meaning: 没有被水盖住的地面
  words: [陆地 lù dì, 大陆 dà lù]
  topic: nature
  alike: 际阵击
  parts: [阝=阜 meaning 1-2, 击 mark 3-7]
  made: phonetic
  traditional: 陸
  origin: 左耳旁是土山，陆就是高出水面的土地。右边后来简化成了“击”。
- glyph: 各
  pinyin: gè
  meaning: 每一个
  words: [各种 gè zhǒng, 各自 gè zì]
  topic: function
  alike: 名冬客
  write: true
  parts: [夂 meaning 1-3, 口 meaning 4-6]
  made: borrowed
  origin: 古字是一只脚走到门口，本来是来到的意思，后来被借去表示每一个。
- glyph: 谊
  pinyin: yì
  meaning: 朋友之间的感情
  words: [友谊 yǒu yì, 情谊 qíng yì]
  topic: feelings
  alike: 谁组宜
  write: true
  parts: [讠 meaning 1-2, 宜 both 3-10]
  made: phonetic
  traditional: 誼
  origin: “宜”是合适，也提示读音。它原来指说话做事合情合理，后来指朋友的交情。
- glyph: 浓
  pinyin: nóng
  meaning: 味道重，颜色深，又多又密
  words: [浓雾 nóng wù, 浓密 nóng mì]
  topic: describing
  alike: 农依淡
  parts: [氵 meaning 1-3, 农 sound 4-9]
  made: phonetic
  traditional: 濃
  origin: 它原来说露水很多，所以是三点水。“农”和它读音一样。
- glyph: 齐
  pinyin: qí
  meaning: 一样高，一样长，不乱
  words: [整齐 zhěng qí, 一齐 yì qí]
  topic: describing
  alike: 文挤
  write: true
  made: pictograph
  traditional: 齊
  origin: 古人画了三棵麦穗，长得整整齐齐。后来写法变简单了。
- glyph: 奋
  pinyin: fèn
  meaning: 鼓起劲来
  words: [兴奋 xīng fèn, 勤奋 qín fèn]
  topic: feelings
  alike: 备奇
  parts: [大 mark 1-3, 田 meaning 4-8]
  made: compound
  traditional: 奮
  origin: 它原来中间还有一只鸟，正从田里用力拍着翅膀飞起来。
- glyph: 传
  pinyin: chuán
  meaning: 从一个人交到另一个人
  words: [传球 chuán qiú, 传说 chuán shuō]
  topic: actions
  alike: 转专
  write: true
  parts: [亻 meaning 1-2, 专 sound 3-6]
  made: phonetic
  traditional: 傳
  origin: 消息要靠人一站一站送下去，所以用单人旁。“专”提示读音。
- glyph: 统
  pinyin: tǒng
  meaning: 合在一起，连成一体
  words: [传统 chuán tǒng, 统一 tǒng yī]
  topic: culture
  alike: 流绕充
  write: true
  parts: [纟 meaning 1-3, 充 sound 4-9]
  made: phonetic
  traditional: 統
  origin: 它原来指一把丝线的头，抓住它就抓住了全部。“充”和它古时候读音相近。
- glyph: 贴
  pinyin: tiē
  meaning: 把薄薄的东西粘上去
  words: [贴纸 tiē zhǐ, 贴画 tiē huà]
  topic: actions
  alike: 站钻
  write: true
  parts: [贝 meaning 1-4, 占 sound 5-9]
  made: phonetic
  traditional: 貼
  origin: 它原来指拿东西抵押换钱，所以有贝字旁，后来才表示粘上去。
- glyph: 宵
  pinyin: xiāo
  meaning: 夜晚
  words: [元宵 yuán xiāo, 元宵节 yuán xiāo jié @red-paper-lantern]
  topic: culture
  alike: 消霄肖
  parts: [宀 meaning 1-3, 肖 sound 4-10]
  made: phonetic
  origin: 天黑了，屋子里暗暗的，所以用宝盖头。下半边表示读音。
- glyph: 潮
  pinyin: cháo
  meaning: 海水的涨和落，也指有点湿
  words: [潮水 cháo shuǐ, 潮湿 cháo shī]
  topic: nature
  alike: 朝湖
  parts: [氵 meaning 1-3, 朝 both 4-15]
  made: phonetic
  origin: “朝”有早晨的意思，也提示读音。早晨涨起来的海水，古人叫潮。
- glyph: 扫
  pinyin: sǎo
  meaning: 用扫帚把脏东西弄走
  words: [扫地 sǎo dì @broom, 打扫 dǎ sǎo]
  topic: home
  alike: 归打
  write: true
  parts: [扌 meaning 1-3, 彐 mark 4-6]
  made: compound
  traditional: 掃
  origin: 左边是手，右边原来是扫帚的“帚”。手拿扫帚，就是扫。
- glyph: 艾
  pinyin: ài
  meaning: 端午节挂在门上的一种香草
  words: [艾草 ài cǎo, 艾叶 ài yè]
  topic: plants
  alike: 哎义文
  write: true
  parts: [艹 meaning 1-3, 乂 sound 4-5]
  made: phonetic
  origin: 艾是有香味的草，所以用草字头。下面的一撇一捺古时候表示读音。
- glyph: 堂
  pinyin: táng
  meaning: 又高又大的屋子
  words: [课堂 kè táng, 食堂 shí táng]
  topic: school
  alike: 常党尝
  parts: [尚 sound 1-8, 土 meaning 9-11]
  made: phonetic
  origin: 古时候的堂建在高高的土台上，所以下面是“土”。上面的“尚”提示读音。
- glyph: 郎
  pinyin: láng
  meaning: 从前对年轻男子的称呼
  words: [新郎 xīn láng @person-in-tuxedo, 牛郎 niú láng]
  topic: people
  alike: 朗那狼
  parts: [良 sound 1-6, 阝=邑 meaning 7-8]
  made: borrowed
  origin: 它原来是个地名，所以有表示城的右耳旁，后来被借去称呼男子。
- glyph: 饼
  pinyin: bǐng
  meaning: 扁扁圆圆的面食
  words: [饼干 bǐng gān @cookie, 烙饼 lào bǐng @flatbread]
  topic: food
  picture: flatbread
  alike: 拼并饭
  parts: [饣 meaning 1-3, 并 sound 4-9]
  made: phonetic
  traditional: 餅
  origin: 饼是吃的，所以用食字旁。右边的“并”提示读音。
- glyph: 赏
  pinyin: shǎng
  meaning: 高兴地看美好的东西，也指奖励
  words: [赏月 shǎng yuè, 奖赏 jiǎng shǎng]
  topic: actions
  alike: 常党掌
  parts: [尚 sound 1-8, 贝 meaning 9-12]
  made: phonetic
  traditional: 賞
  origin: 奖赏要给财宝，所以下面是“贝”。上面是“尚”变来的，提示读音。
- glyph: 菊
  pinyin: jú
  meaning: 秋天开放、花瓣细长的花
  words: [菊花 jú huā, 菊花茶 jú huā chá]
  topic: plants
  alike: 萄葡
  parts: [艹 meaning 1-3, 匊 sound 4-11]
  made: phonetic
  origin: 菊是一种花草，所以戴着草字头。下面的部分表示读音。
- glyph: 甲
  pinyin: jiǎ
  meaning: 硬硬的壳，也指第一
  words: [甲虫 jiǎ chóng @beetle, 甲骨文 jiǎ gǔ wén]
  topic: animals
  alike: 由田
  write: true
  made: pictograph
  origin: 有人说它画的是裂开的种子壳，有人说是铠甲片，都是硬硬的外壳。
- glyph: 骨
  pinyin: gǔ
  meaning: 身体里面硬硬的架子
  words: [骨头 gǔ tou @bone, 排骨 pái gǔ]
  topic: body
  picture: bone
  alike: 滑胃
  write: true
  parts: [冎 meaning 1-5, 月=肉 meaning 6-9]
  made: compound
  origin: 上面画的是一块骨头，下面的“月”是“肉”。骨和肉总是连在一起。
- glyph: 贵
  pinyin: guì
  meaning: 要花很多钱，很难得
  words: [宝贵 bǎo guì, 贵重 guì zhòng]
  topic: describing
  alike: 费责贡
  parts: ['? mark 1-5', 贝 meaning 6-9]
  made: compound
  traditional: 貴
  origin: 下面的“贝”是古时候的钱，要花很多贝才买得到，就是贵。
- glyph: 饰
  pinyin: shì
  meaning: 打扮得更好看
  words: [装饰 zhuāng shì, 饰品 shì pǐn @ring]
  topic: clothes
  alike: 饼饭布
  parts: [饣 sound 1-3, '? mark 4-5', 巾 meaning 6-8]
  made: phonetic
  traditional: 飾
  origin: 右下方的“巾”是布，它原来指用布擦干净。食字旁在这里提示读音。
- glyph: 品
  pinyin: pǐn
  meaning: 各种各样的东西
  words: [物品 wù pǐn, 食品 shí pǐn]
  topic: home
  alike: 晶吕
  write: true
  parts: [口 meaning 1-3, 口 meaning 4-6, 口 meaning 7-9]
  made: compound
  origin: 三个“口”叠在一起，像摆着好多东西，表示种类很多。
- glyph: 易
  pinyin: yì
  meaning: 做起来不难
  words: [容易 róng yì, 轻易 qīng yì]
  topic: describing
  alike: 踢勿
  parts: [日 mark 1-4, 勿 mark 5-8]
  made: borrowed
  origin: 有人说它画的是把水倒进另一个杯子，也有人说是蜥蜴，后来被借去表示不难。
- glyph: 钱
  pinyin: qián
  meaning: 用来买东西的纸币和硬币
  words: [钱包 qián bāo @purse, 零钱 líng qián @coin]
  topic: town
  picture: money-bag
  alike: 线浅铁
  write: true
  parts: [钅 meaning 1-5, 戋 sound 6-10]
  made: phonetic
  traditional: 錢
  origin: 古时候的钱是用铜铸的，所以有金字旁。右半边提示读音。
- glyph: 币
  pinyin: bì
  meaning: 钱
  words: [硬币 yìng bì @coin, 人民币 rén mín bì]
  topic: town
  picture: coin
  alike: 巾市布
  write: true
  parts: [丿 mark 1, 巾 meaning 2-4]
  made: phonetic
  traditional: 幣
  origin: 古人把丝绸当礼物，也当钱用，所以有“巾”。上面后来简化成了一撇。
- glyph: 财
  pinyin: cái
  meaning: 钱和值钱的东西
  words: [财宝 cái bǎo @gem-stone, 发财 fā cái]
  topic: town
  alike: 材败才
  write: true
  parts: [贝 meaning 1-4, 才 sound 5-7]
  made: phonetic
  traditional: 財
  origin: 贝壳在古时候就是钱财，所以用贝字旁。它和刚才的“才”同音。
- glyph: 赚
  pinyin: zhuàn
  meaning: 做买卖得到了钱
  words: [赚钱 zhuàn qián, 赚到 zhuàn dào]
  topic: town
  alike: 赔谦嫌
  parts: [贝 meaning 1-4, 兼 sound 5-14]
  made: phonetic
  traditional: 賺
  origin: 赚的是钱，所以左边是当钱用的“贝”。右半边和它古时候读音相近。
- glyph: 赔
  pinyin: péi
  meaning: 弄坏了别人的东西，拿钱或新的补上
  words: [赔钱 péi qián, 赔礼 péi lǐ]
  topic: town
  alike: 部赚陪
  parts: [贝 meaning 1-4, 咅 sound 5-12]
  made: phonetic
  traditional: 賠
  origin: 赔东西常常要拿出钱来，所以有贝字旁。右半边提示读音。
- glyph: 购
  pinyin: gòu
  meaning: 买东西
  words: [购物 gòu wù @shopping-cart, 购买 gòu mǎi]
  topic: town
  picture: shopping-cart
  alike: 沟构
  parts: [贝 meaning 1-4, 勾 sound 5-8]
  made: phonetic
  traditional: 購
  origin: 买东西得花钱，“贝”就是古人的钱。“勾”提示读音。
- glyph: 拌
  pinyin: bàn
  meaning: 把几样东西搅在一起
  words: [搅拌 jiǎo bàn, 凉拌 liáng bàn]
  topic: food
  alike: 伴胖半
  parts: [扌 meaning 1-3, 半 sound 4-8]
  made: phonetic
  origin: 拌菜要用手来搅，所以是提手旁。“半”和它读音一样。
- glyph: 菠
  pinyin: bō
  meaning: 菠菜，绿叶红根的蔬菜
  words: [菠菜 bō cài, 菠萝 bō luó @pineapple]
  topic: food
  alike: 波婆落
  parts: [艹 meaning 1-3, 波 sound 4-11]
  made: phonetic
  origin: 菠菜是从外国传来的，“波”记下了它名字的音，草字头表示蔬菜。
- glyph: 煎
  pinyin: jiān
  meaning: 锅里放一点油，把东西烙熟
  words: [煎蛋 jiān dàn @cooking, 煎饼 jiān bing]
  topic: food
  picture: cooking
  alike: 剪前箭
  parts: [前 sound 1-9, 灬 meaning 10-13]
  made: phonetic
  origin: 下面的四点是火，煎东西要把锅放在火上。“前”提示读音。
- glyph: 腐
  pinyin: fǔ
  meaning: 东西放久了，烂掉了
  words: [腐烂 fǔ làn, 豆腐 dòu fu]
  topic: food
  alike: 磨府
  parts: [府 sound 1-8, 肉 meaning 9-14]
  made: phonetic
  origin: 肉放久了会坏，所以里面有个“肉”。外面的“府”和它同音。
- glyph: 茄
  pinyin: qié
  meaning: 茄子，紫色外皮的蔬菜
  words: [茄子 qié zi @eggplant, 番茄 fān qié @tomato]
  topic: food
  picture: eggplant
  alike: 加茹
  write: true
  parts: [艹 meaning 1-3, 加 sound 4-8]
  made: phonetic
  origin: 茄子是菜园里的植物，所以用草字头。“加”和它古时候读音相近。
- glyph: 烤
  pinyin: kǎo
  meaning: 放在火边烘熟或烘暖
  words: [烤鸭 kǎo yā, 烤红薯 kǎo hóng shǔ @roasted-sweet-potato]
  topic: food
  alike: 考炒
  write: true
  parts: [火 meaning 1-4, 考 sound 5-10]
  made: phonetic
  origin: 烤东西得靠近火，所以是火字旁。它和考试没关系，“考”只管读音。
- glyph: 葱
  pinyin: cōng
  meaning: 叶子像绿管子、有点辣的菜
  words: [大葱 dà cōng, 洋葱 yáng cōng @onion]
  topic: food
  alike: 忽葛
  parts: [艹 meaning 1-3, 怱 sound 4-12]
  made: phonetic
  traditional: 蔥
  origin: 葱是地里长的菜，所以有草字头。下半边提示读音，里面藏着匆忙的“匆”。
- glyph: 炖
  pinyin: dùn
  meaning: 加水用小火慢慢煮
  words: [炖肉 dùn ròu @pot-of-food, 炖汤 dùn tāng]
  topic: food
  picture: pot-of-food
  alike: 炒吨
  parts: [火 meaning 1-4, 屯 sound 5-8]
  made: phonetic
  traditional: 燉
  origin: 炖汤要用小火慢慢烧，所以左边是“火”。右半边提示读音。
- glyph: 蘑
  pinyin: mó
  meaning: 蘑菇，长得像一把小伞
  words: [蘑菇 mó gu @mushroom, 采蘑菇 cǎi mó gu]
  topic: food
  alike: 磨魔摩
  parts: [艹 meaning 1-3, 磨 sound 4-19]
  made: phonetic
  origin: 古人把蘑菇看成草木一类，给了它草字头。下面的字提示读音，“磨刀”里也有它。
- glyph: 菇
  pinyin: gū
  meaning: 香菇、蘑菇这些像小伞的东西
  words: [香菇 xiāng gū @brown-mushroom, 金针菇 jīn zhēn gū]
  topic: food
  picture: mushroom
  alike: 姑茄
  parts: [艹 meaning 1-3, 姑 sound 4-11]
  made: phonetic
  origin: 它像小草一样从地上冒出来，所以用草字头。“姑”是它的读音。
- glyph: 蒸
  pinyin: zhēng
  meaning: 用热热的水汽把东西做熟
  words: [蒸蛋 zhēng dàn, 蒸汽 zhēng qì]
  topic: food
  alike: 燕煎蔗
  parts: [艹 meaning 1-3, 烝 both 4-13]
  made: phonetic
  origin: 下半边有火，表示热气往上升，也提示读音。有草字头，是因为它原来指麻秆。
- glyph: 饺
  pinyin: jiǎo
  meaning: 面皮包着馅、像小元宝的食物
  words: [饺子 jiǎo zi @dumpling, 水饺 shuǐ jiǎo]
  topic: food
  picture: dumpling
  alike: 校咬
  parts: [饣 meaning 1-3, 交 sound 4-9]
  made: phonetic
  traditional: 餃
  origin: 饺子是好吃的食物，所以用食字旁。“交”提示读音。
- glyph: 酱
  pinyin: jiàng
  meaning: 稠稠的、让食物更有味道的东西
  words: [果酱 guǒ jiàng, 酱油 jiàng yóu]
  topic: food
  alike: 将浆桨
  parts: ['? sound 1-6', 酉 meaning 7-13]
  made: phonetic
  traditional: 醬
  origin: 下面画的是一个坛子，酱要装在坛子里做。上面是“将”变来的，提示读音。
- glyph: 粥
  pinyin: zhōu
  meaning: 用米加很多水煮成的稀饭
  words: [喝粥 hē zhōu, 小米粥 xiǎo mǐ zhōu]
  topic: food
  alike: 弱粉
  parts: [弓 mark 1-3, 米 meaning 4-9, 弓 mark 10-12]
  made: compound
  origin: 中间是“米”，两边弯弯的不是弓，原来是煮粥时冒起来的热气。
- glyph: 蛋
  pinyin: dàn
  meaning: 鸡鸭和鸟生的、带壳的圆东西
  words: [鸡蛋 jī dàn @egg, 蛋糕 dàn gāo @birthday-cake]
  topic: food
  picture: egg
  alike: 蚕楚蜜
  write: true
  parts: [疋 mark 1-5, 虫 mark 6-11]
  made: phonetic
  aid: true
  origin: 可以这样记：下面有个“虫”，不光鸡鸭会下蛋，小虫也会下小小的蛋。
- glyph: 酸
  pinyin: suān
  meaning: 像醋和柠檬那样的味道
  words: [酸奶 suān nǎi, 酸甜 suān tián]
  topic: food
  alike: 醒俊
  parts: [酉 meaning 1-7, 夋 sound 8-14]
  made: phonetic
  origin: 左边是个酒坛子，它原来指醋，醋就是酸的。右半边和它古时候读音相近。
- glyph: 溜
  pinyin: liū
  meaning: 滑着走，也指偷偷走开
  words: [溜冰 liū bīng @ice-skate, 溜走 liū zǒu]
  topic: play
  alike: 留滑
  parts: [氵 meaning 1-3, 留 sound 4-13]
  made: phonetic
  origin: 它也用来说水流得又快又滑，左边是三点水。“留”提示读音。
- glyph: 辣
  pinyin: là
  meaning: 像辣椒那样让舌头发烫的味道
  words: [辣椒 là jiāo @hot-pepper, 麻辣 má là]
  topic: food
  picture: hot-pepper
  alike: 辛辨束
  write: true
  parts: [辛 meaning 1-7, 束 mark 8-14]
  made: phonetic
  origin: 左边的“辛”就有辣的意思。右边原来表示读音，后来省成了“束”。
- glyph: 乎
  pinyin: hū
  meaning: 用在“几乎”“热乎乎”里的字
  words: [几乎 jī hū, 热乎乎 rè hū hū]
  topic: function
  alike: 平呼手
  write: true
  made: sign
  origin: 古字上面的几个小点，表示声音和气往上飘，原来是呼喊的意思。
- glyph: 喷
  pinyin: pēn
  meaning: 一下子猛地射出来
  words: [喷水 pēn shuǐ, 喷泉 pēn quán @fountain]
  topic: actions
  picture: fountain
  alike: 员愤啧
  parts: [口 meaning 1-3, 贲 sound 4-12]
  made: phonetic
  traditional: 噴
  origin: 它原来指从嘴里猛地喷出气来，所以是口字旁。右半边提示读音。
- glyph: 绵
  pinyin: mián
  meaning: 像丝棉一样软软的
  words: [绵羊 mián yáng @ewe, 海绵 hǎi mián @sponge]
  topic: describing
  alike: 棉线
  parts: [纟 meaning 1-3, 帛 meaning 4-11]
  made: compound
  traditional: 綿
  origin: 左边是丝，右边是丝织的布。丝又软又长，连绵不断。
- glyph: 脆
  pinyin: cuì
  meaning: 一咬就咔嚓碎开
  words: [清脆 qīng cuì, 香脆 xiāng cuì]
  topic: food
  alike: 危跪胞
  parts: [月=肉 meaning 1-4, 危 mark 5-10]
  made: phonetic
  origin: 它原来说肉嫩，容易咬断，所以用月字旁。右边后来写成了“危”。
