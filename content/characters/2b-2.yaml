- glyph: 迹
  pinyin: jì
  meaning: 留下来的印子
  words: [足迹 zú jì @footprints, 奇迹 qí jì]
  topic: nature
  picture: footprints
  alike: 这过
  parts: [亦 sound 1-6, 辶 meaning 7-9]
  made: phonetic
  traditional: 跡
  origin: 走过的路上会留下脚印，所以用走之底。里面的部分提示读音。
- glyph: 冒
  pinyin: mào
  meaning: 往外钻，往上升
  words: [冒烟 mào yān, 感冒 gǎn mào @sneezing-face]
  topic: actions
  alike: 帽昌胃
  parts: ['? meaning 1-4', 目 meaning 5-9]
  made: compound
  origin: 下面是眼睛，上面原来是一顶帽子。它最早说的就是帽子。
- glyph: 蒙
  pinyin: méng
  meaning: 盖住，看不清楚
  words: [蒙住 méng zhù, 蒙眼睛 méng yǎn jing @see-no-evil-monkey]
  topic: actions
  alike: 家象
  parts: [艹 meaning 1-3, 冡 both 4-13]
  made: phonetic
  origin: 它原来是一种爬在别的植物上的草。下半边有盖住的意思，也表示读音。
- glyph: 瞧
  pinyin: qiáo
  meaning: 看一看
  words: [瞧见 qiáo jiàn, 瞧瞧 qiáo qiao @eyes]
  topic: actions
  alike: 焦睡
  parts: [目 meaning 1-5, 焦 sound 6-17]
  made: phonetic
  origin: 瞧要用眼睛，所以是目字旁。“焦”的读音和它很像。
- glyph: 窝
  pinyin: wō
  meaning: 小鸟、小动物住的地方
  words: [鸟窝 niǎo wō @nest-with-eggs, 被窝 bèi wō]
  topic: animals
  picture: nest-with-eggs
  alike: 窗锅蜗
  parts: [穴 meaning 1-5, 呙 sound 6-12]
  made: phonetic
  traditional: 窩
  origin: 上面的“穴”是洞，许多小动物把窝安在洞里。下半边提示读音。
- glyph: 顺
  pinyin: shùn
  meaning: 朝着同一个方向，没有阻挡
  words: [顺利 shùn lì, 顺序 shùn xù]
  topic: describing
  alike: 须顶
  parts: [川 both 1-3, 页 meaning 4-9]
  made: phonetic
  traditional: 順
  origin: “川”是河流，“页”是人头。像河水一样朝一个方向走，就是顺。
- glyph: 瓣
  pinyin: bàn
  meaning: 花朵上的一小片
  words: [花瓣 huā bàn @cherry-blossom, 蒜瓣 suàn bàn]
  topic: plants
  alike: 辩辨辫
  parts: [辡 sound 1-7+13-19, 瓜 meaning 8-12]
  made: phonetic
  origin: 中间藏着一个“瓜”，它原来指瓜里的籽。两边合起来表示读音。
- glyph: 需
  pinyin: xū
  meaning: 一定要有
  words: [需要 xū yào, 急需 jí xū]
  topic: feelings
  alike: 雪雷
  write: true
  parts: [雨 meaning 1-8, 而 mark 9-14]
  made: compound
  origin: 古字是一个人被雨淋着，只好停下来等一等。下面的人后来写成了“而”。
- glyph: 献
  pinyin: xiàn
  meaning: 恭恭敬敬地送上
  words: [献花 xiàn huā @bouquet, 贡献 gòng xiàn]
  topic: actions
  alike: 南状
  parts: [南 mark 1-9, 犬 meaning 10-13]
  made: phonetic
  traditional: 獻
  origin: 古人用狗做礼物敬神，所以右边是“犬”。左边原来有一口锅，后来简化成了“南”。
- glyph: 糕
  pinyin: gāo
  meaning: 用米粉或面粉做的软点心
  words: [蛋糕 dàn gāo @birthday-cake, 年糕 nián gāo]
  topic: food
  picture: shortcake
  alike: 羔糖粒
  parts: [米 meaning 1-6, 羔 sound 7-16]
  made: phonetic
  origin: 糕常用米粉蒸成，所以是米字旁。它和羊羔的“羔”同音。
- glyph: 尝
  pinyin: cháng
  meaning: 吃一点，试试味道
  words: [品尝 pǐn cháng @face-savoring-food, 尝试 cháng shì]
  topic: food
  picture: face-savoring-food
  alike: 常堂层
  write: true
  parts: ['? sound 1-5', 云 mark 6-9]
  made: phonetic
  traditional: 嘗
  origin: 上面是“尚”变来的，提示读音。下面原来是表示美味的字，后来写成了“云”。
- glyph: 磨
  pinyin: mò
  meaning: 把粮食碾成粉的圆石盘
  words: [石磨 shí mò, 磨面 mò miàn]
  topic: tools
  alike: 摩魔蘑
  parts: [麻 sound 1-11, 石 meaning 12-16]
  made: phonetic
  origin: 石磨是两块大圆石头做的，所以下面是“石”。“麻”和它古时候读音相近。
- glyph: 粉
  pinyin: fěn
  meaning: 很细很细的末，也指浅红色
  words: [面粉 miàn fěn, 粉红 fěn hóng]
  topic: food
  alike: 份
  parts: [米 meaning 1-6, 分 sound 7-10]
  made: phonetic
  origin: 把米磨得细细的就成了粉，所以用米字旁。“分”提示读音。
- glyph: 糖
  pinyin: táng
  meaning: 吃起来甜甜的东西
  words: [糖果 táng guǒ @candy, 棒棒糖 bàng bàng táng @lollipop]
  topic: food
  picture: candy
  alike: 塘唐糕
  parts: [米 meaning 1-6, 唐 sound 7-16]
  made: phonetic
  origin: 古时候的糖是用米和麦芽熬的，所以有米字旁。右边的“唐”只管读音。
- glyph: 料
  pinyin: liào
  meaning: 做东西要用的布、木头、米面等
  words: [材料 cái liào, 饮料 yǐn liào @beverage-box]
  topic: tools
  alike: 科粒粉
  parts: [米 meaning 1-6, 斗 meaning 7-10]
  made: compound
  origin: 左边是“米”，右边的“斗”是量米的工具。它原来是量一量米有多少。
- glyph: 甘
  pinyin: gān
  meaning: 甜
  words: [甘甜 gān tián, 甘蔗 gān zhe]
  topic: food
  alike: 甜日
  write: true
  made: sign
  origin: 外面原来是一张嘴，里面的一横是含着的好吃的，甜得舍不得咽。
- glyph: 蔗
  pinyin: zhè
  meaning: 甘蔗，一节一节、汁很甜的植物
  words: [蔗糖 zhè táng, 甘蔗 gān zhe]
  topic: food
  alike: 遮燕蒸
  parts: [艹 meaning 1-3, 庶 sound 4-14]
  made: phonetic
  origin: 甘蔗其实是一种高大的草，所以用草字头。下半边和它古时候读音相近。
- glyph: 汁
  pinyin: zhī
  meaning: 水果蔬菜里挤出来的水
  words: [果汁 guǒ zhī @beverage-box, 汤汁 tāng zhī]
  topic: food
  picture: beverage-box
  alike: 汗计什
  write: true
  parts: [氵 meaning 1-3, 十 sound 4-5]
  made: phonetic
  origin: 果汁、菜汁都像水一样，所以有三点水。“十”提示读音。
- glyph: 售
  pinyin: shòu
  meaning: 卖东西
  words: [售票 shòu piào, 售货员 shòu huò yuán]
  topic: town
  alike: 集焦雀
  parts: [隹 mark 1-8, 口 meaning 9-11]
  made: phonetic
  origin: 卖东西要张口吆喝，所以下面是“口”。上面原来是两只鸟，表示读音，后来省成一只。
- glyph: 确
  pinyin: què
  meaning: 真的，一点没错
  words: [正确 zhèng què @check-mark-button, 确定 què dìng]
  topic: describing
  alike: 角解硬
  parts: [石 meaning 1-5, 角 sound 6-12]
  made: phonetic
  traditional: 確
  origin: 它原来说像石头一样坚硬，后来表示靠得住。“角”和它古时候读音相近。
- glyph: 应
  pinyin: yīng
  meaning: 该这样做
  words: [应该 yīng gāi, 应当 yīng dāng]
  topic: function
  alike: 广座兴
  write: true
  parts: [广 mark 1-3, '? mark 4-7']
  made: phonetic
  traditional: 應
  origin: 它原来下面有个“心”，表示心里觉得该这样，后来写得简单了。
- glyph: 弱
  pinyin: ruò
  meaning: 力气小，不强壮
  words: [弱小 ruò xiǎo, 瘦弱 shòu ruò]
  topic: describing
  alike: 羽粥
  write: true
  made: compound
  origin: 古人说，它像两根弯弯的东西带着软软的细毛，一点也不结实。
- glyph: 末
  pinyin: mò
  meaning: 最后，东西的尽头
  words: [周末 zhōu mò, 末尾 mò wěi]
  topic: time
  alike: 木本未
  write: true
  made: sign
  origin: 在“木”的顶上加一长横，指出这里是树梢，也就是树的末尾。
- glyph: 亚
  pinyin: yà
  meaning: 排在第二的
  words: [亚军 yà jūn @2nd-place-medal, 亚洲 yà zhōu @globe-showing-asia-australia]
  topic: numbers
  alike: 业严壶
  made: borrowed
  traditional: 亞
  origin: 古字像一座四面都有通道的建筑，后来被借去表示第二。
- glyph: 拥
  pinyin: yōng
  meaning: 张开胳膊抱住
  words: [拥抱 yōng bào @people-hugging, 拥挤 yōng jǐ]
  topic: actions
  picture: people-hugging
  alike: 用佣扭
  parts: [扌 meaning 1-3, 用 sound 4-8]
  made: phonetic
  traditional: 擁
  origin: 拥抱要张开双手，所以是提手旁。“用”提示读音。
- glyph: 随
  pinyin: suí
  meaning: 跟在后面
  words: [跟随 gēn suí, 随手 suí shǒu]
  topic: actions
  alike: 堕陪
  parts: [阝=阜 mark 1-2, 有 mark 3-8, 辶 meaning 9-11]
  made: phonetic
  traditional: 隨
  origin: 跟随就是跟着走，所以里面有走之底。剩下的部分原来合在一起表示读音。
- glyph: 芬
  pinyin: fēn
  meaning: 花草的香气
  words: [芬芳 fēn fāng, 芬芳扑鼻 fēn fāng pū bí]
  topic: plants
  alike: 分芳
  write: true
  parts: [艹 meaning 1-3, 分 sound 4-7]
  made: phonetic
  origin: 它说的是花草散出的香气，所以有草字头。它和分开的“分”同音。
- glyph: 芳
  pinyin: fāng
  meaning: 像花一样香
  words: [芳香 fāng xiāng, 芳草 fāng cǎo]
  topic: plants
  alike: 方芬劳
  write: true
  parts: [艹 meaning 1-3, 方 sound 4-7]
  made: phonetic
  origin: 它原来指有香味的草，草字头在上，表示读音的“方”在下。
- glyph: 突
  pinyin: tū
  meaning: 一下子，让人想不到
  words: [突然 tū rán, 突出 tū chū]
  topic: describing
  alike: 空穿
  write: true
  parts: [穴 meaning 1-5, 犬 meaning 6-9]
  made: compound
  origin: “穴”是洞，“犬”是狗。一只狗从洞里猛地蹿出来，真突然！
- glyph: 紧
  pinyin: jǐn
  meaning: 拉得很直，一点也不松
  words: [抓紧 zhuā jǐn, 紧张 jǐn zhāng]
  topic: describing
  alike: 紫累
  parts: ['? mark 1-4', 糸 meaning 5-10]
  made: compound
  traditional: 緊
  origin: 下面是一束丝线，它原来说的是把丝线缠得紧紧的。
- glyph: 递
  pinyin: dì
  meaning: 把东西传给别人
  words: [递给 dì gěi, 快递 kuài dì @package]
  topic: actions
  alike: 弟梯送
  write: true
  parts: [弟 sound 1-7, 辶 meaning 8-10]
  made: phonetic
  traditional: 遞
  origin: 把东西送过去要走路，所以用走之底。“弟”和它读音一样。
- glyph: 摸
  pinyin: mō
  meaning: 用手轻轻地碰
  words: [摸摸 mō mo, 触摸 chù mō]
  topic: actions
  alike: 模漠
  parts: [扌 meaning 1-3, 莫 sound 4-13]
  made: phonetic
  origin: 摸一摸要用手，所以左边是提手旁。“莫”提示读音。
- glyph: 显
  pinyin: xiǎn
  meaning: 露在外面，很容易看见
  words: [明显 míng xiǎn, 显得 xiǎn de]
  topic: describing
  alike: 业晶湿
  parts: [日 meaning 1-4, 业 mark 5-9]
  made: compound
  traditional: 顯
  origin: 古字画的是人在太阳下看丝线，看得清清楚楚。现在还留着上面的“日”。
- glyph: 程
  pinyin: chéng
  meaning: 走过的一段路
  words: [路程 lù chéng, 过程 guò chéng]
  topic: travel
  alike: 种称呈
  write: true
  parts: [禾 meaning 1-5, 呈 sound 6-12]
  made: phonetic
  origin: 它原来是称量东西的标准，古人用谷粒来定长短，所以有禾木旁。右边和它同音。
- glyph: 魔
  pinyin: mó
  meaning: 故事里神奇的法力，也指妖怪
  words: [魔术 mó shù @magic-wand, 魔法 mó fǎ]
  topic: culture
  picture: person-mage
  alike: 磨摩
  parts: [麻 sound 1-11, 鬼 meaning 12-20]
  made: phonetic
  origin: 故事里的魔和鬼是一类，所以下面是“鬼”。“麻”和它古时候读音相近。
- glyph: 术
  pinyin: shù
  meaning: 学来的本领和方法
  words: [美术 měi shù @artist-palette, 武术 wǔ shù]
  topic: school
  alike: 木本求
  write: true
  made: substituted
  traditional: 術
  origin: 表示本领的字原来两边还有笔画，最早指道路，后来只留下中间表示读音的部分。
- glyph: 建
  pinyin: jiàn
  meaning: 盖房子，修路造桥
  words: [建造 jiàn zào @building-construction, 建筑 jiàn zhù]
  topic: town
  picture: building-construction
  alike: 律健
  parts: [聿 meaning 1-6, 廴 meaning 7-8]
  made: compound
  origin: 有人说，古字画的是人手扶着一根柱子，把它立起来，就是建。
- glyph: 筑
  pinyin: zhù
  meaning: 修建，盖起来
  words: [建筑 jiàn zhù, 筑巢 zhù cháo]
  topic: town
  alike: 答笼巩
  parts: [⺮ sound 1-6, 巩 mark 7-12]
  made: phonetic
  traditional: 築
  origin: 它原来下面有“木”，指用木棒把土捣实来造墙。现在只留下上面表示读音的部分。
- glyph: 演
  pinyin: yǎn
  meaning: 在大家面前唱歌、跳舞、扮角色
  words: [表演 biǎo yǎn, 演员 yǎn yuán]
  topic: play
  alike: 黄滨寅
  parts: [氵 meaning 1-3, 寅 sound 4-14]
  made: phonetic
  origin: 它原来指水流得很长，所以有三点水，后来才表示表演。
- glyph: 营
  pinyin: yíng
  meaning: 军队或野外过夜的人住的地方
  words: [露营 lù yíng @camping, 营养 yíng yǎng]
  topic: travel
  picture: camping
  alike: 劳荣
  parts: ['? sound 1-5', 吕 meaning 6-11]
  made: phonetic
  traditional: 營
  origin: 下面两个“口”像连着的屋子，它原来指围起来住的地方。上面的部分提示读音。
- glyph: 务
  pinyin: wù
  meaning: 要做的事情
  words: [家务 jiā wù, 服务 fú wù]
  topic: actions
  alike: 各条冬
  write: true
  parts: [夂 mark 1-3, 力 meaning 4-5]
  made: phonetic
  traditional: 務
  origin: 做事情要出力，所以下面是“力”。它原来左边还有一半，后来省掉了。
- glyph: 判
  pinyin: pàn
  meaning: 分清谁对谁错
  words: [裁判 cái pàn, 判断 pàn duàn]
  topic: actions
  alike: 半拌
  parts: [半 both 1-5, 刂 meaning 6-7]
  made: phonetic
  origin: 用刀把东西切成两半，分得清清楚楚，就是“判”。“半”也提示读音。
- glyph: 养
  pinyin: yǎng
  meaning: 给吃给喝，照顾着长大
  words: [养鱼 yǎng yú, 养花 yǎng huā]
  topic: farm
  alike: 美羊
  parts: ['? sound 1-6', '? mark 7-9']
  made: phonetic
  traditional: 養
  origin: 它原来上面是表示读音的“羊”，下面是食物的“食”，后来写简单了。
