- glyph: 秋
  pinyin: qiū
  meaning: 天气变凉、树叶变黄的季节
  words: [秋天 qiū tiān @maple-leaf, 秋风 qiū fēng]
  topic: weather
  picture: maple-leaf
  alike: 和种伙积
  write: true
  parts: [禾 meaning 1-5, 火 meaning 6-9]
  made: compound
  origin: 可以这样记：“禾”是庄稼，庄稼熟了，田里红得像火，秋天就到了。
  aid: true
- glyph: 气
  pinyin: qì
  meaning: 看不见，却能吸进鼻子的东西
  words: [天气 tiān qì, 气球 qì qiú @balloon]
  topic: weather
  alike: 乞汽飞午
  write: true
  made: pictograph
  traditional: 氣
  origin: 古人画了三道飘动的线，像天上薄薄的云气。
- glyph: 了
  pinyin: le
  meaning: 放在后面，表示事情已经发生
  words: [来了 lái le, 好了 hǎo le]
  topic: function
  alike: 子丁予
  write: true
  made: borrowed
  origin: 古字像一个没露出胳膊的小娃娃，后来被借去表示事情做完了。
- glyph: 树
  pinyin: shù
  meaning: 有树干、树枝和叶子的高大植物
  words: [大树 dà shù @deciduous-tree, 树叶 shù yè @leaf-fluttering-in-wind]
  topic: plants
  picture: deciduous-tree
  alike: 村对林柳
  write: true
  parts: [木 meaning 1-4, 对 mark 5-9]
  made: phonetic
  traditional: 樹
  origin: 它本来指用手把树苗种下去，所以有“木”。右边后来简化成了“对”。
- glyph: 叶
  pinyin: yè
  meaning: 长在枝条上，一片一片的
  words: [叶子 yè zi @leaf-fluttering-in-wind, 树叶 shù yè @leaf-fluttering-in-wind]
  topic: plants
  picture: leaf-fluttering-in-wind
  alike: 汁计古吐
  write: true
  parts: [口 mark 1-3, 十 mark 4-5]
  made: substituted
  traditional: 葉
  origin: 表示树叶的字原来有草字头和“木”，笔画很多，后来换成了简单的“叶”。
- glyph: 黄
  pinyin: huáng
  meaning: 像香蕉皮那样的颜色
  words: [黄色 huáng sè @yellow-circle, 黄瓜 huáng guā @cucumber]
  topic: colours
  picture: yellow-circle
  alike: 共苗寅横
  made: borrowed
  origin: 有人说它画的是一个腰上挂着玉的人，后来被借去表示黄色。
- glyph: 片
  pinyin: piàn
  meaning: 又平又薄的东西
  words: [一片 yí piàn, 照片 zhào piàn]
  topic: numbers
  alike: 斤爪版
  write: true
  made: sign
  origin: 把古时候的“木”字从中间劈开，留下右边一半，就是薄薄的木片。
- glyph: 从
  pinyin: cóng
  meaning: 跟着，也表示由哪里开始
  words: [从前 cóng qián, 从小 cóng xiǎo]
  topic: function
  alike: 人众丛坐
  write: true
  parts: [人 meaning 1-2, 人 meaning 3-4]
  made: compound
  traditional: 從
  origin: 一个人在前面走，另一个人在后面跟，这就是跟从的“从”。
- glyph: 来
  pinyin: lái
  meaning: 从别的地方到这里
  words: [来到 lái dào, 回来 huí lái]
  topic: actions
  alike: 米末夹采
  write: true
  made: borrowed
  traditional: 來
  origin: 它本来画的是一棵麦子，后来被借去表示来去的“来”。
- glyph: 飞
  pinyin: fēi
  meaning: 像小鸟那样，在空中来来去去
  words: [飞机 fēi jī @airplane, 飞鸟 fēi niǎo @dove]
  topic: actions
  alike: 气风乙
  write: true
  made: pictograph
  traditional: 飛
  origin: 古字像一只张开翅膀的鸟。今天的写法只留下了一只翅膀。
- glyph: 江
  pinyin: jiāng
  meaning: 很大很长的河
  words: [长江 cháng jiāng, 江水 jiāng shuǐ @river]
  topic: nature
  alike: 红工扛河
  write: true
  parts: [氵 meaning 1-3, 工 sound 4-6]
  made: phonetic
  origin: 三点水表示水，它最早专指长江。“工”古时候和它读音相近。
- glyph: 南
  pinyin: nán
  meaning: 早上面向太阳，右手的那一边
  words: [南方 nán fāng, 南瓜 nán guā]
  topic: position
  alike: 商两幸
  write: true
  made: borrowed
  origin: 有人说它画的是一件挂起来敲的乐器，后来被借去表示南方。
- glyph: 可
  pinyin: kě
  meaning: 行，能这样做
  words: [可以 kě yǐ, 可爱 kě ài]
  topic: function
  alike: 河哥句司
  write: true
  parts: ['? sound 1+5', 口 meaning 2-4]
  made: phonetic
  origin: 张开口说一声“行”，就是许可。“口”外面的两笔提示古时候的读音。
- glyph: 采
  pinyin: cǎi
  meaning: 用手摘下来
  words: [采蜜 cǎi mì, 采茶 cǎi chá]
  topic: actions
  alike: 菜彩来米
  write: true
  parts: [爫 meaning 1-4, 木 meaning 5-8]
  made: compound
  origin: 上面是一只手，下面是一棵树，手正在摘树上的果子。
- glyph: 莲
  pinyin: lián
  meaning: 就是荷花，长在水里，叶子圆圆的
  words: [莲花 lián huā @lotus, 莲叶 lián yè @lotus-leaf]
  topic: plants
  picture: lotus
  alike: 连运蓬
  write: true
  parts: [艹 meaning 1-3, 连 sound 4-10]
  made: phonetic
  traditional: 蓮
  origin: 莲是水里的花草，所以戴着草字头。下面的“连”和它读音一样。
- glyph: 戏
  pinyin: xì
  meaning: 玩耍，也指台上的表演
  words: [游戏 yóu xì, 马戏 mǎ xì @circus-tent]
  topic: play
  picture: performing-arts
  alike: 找对欢我
  write: true
  parts: [又 mark 1-2, 戈 meaning 3-6]
  made: phonetic
  traditional: 戲
  origin: 右边的“戈”是兵器，古人拿着它比武、表演。左边简化成了“又”。
- glyph: 间
  pinyin: jiān
  meaning: 两样东西的当中，也指屋子
  words: [中间 zhōng jiān, 房间 fáng jiān]
  topic: position
  alike: 问闪门闻
  write: true
  parts: [门 meaning 1-3, 日 meaning 4-7]
  made: compound
  traditional: 間
  origin: 光从两扇门的缝里照进来，那里就是中间。门里原来写的是“月”。
- glyph: 东
  pinyin: dōng
  meaning: 太阳升起来的那一边
  words: [东方 dōng fāng @sunrise, 东西 dōng xi]
  topic: position
  alike: 车乐冻
  write: true
  made: borrowed
  traditional: 東
  origin: 它本来画的是两头扎紧的大口袋，后来被借去表示东方。
- glyph: 北
  pinyin: běi
  meaning: 早上面向太阳，左手的那一边
  words: [北方 běi fāng, 北京 běi jīng]
  topic: position
  alike: 比背此
  write: true
  made: borrowed
  origin: 它画的是两个人背靠着背，本来指后背，后来被借去表示北方。
- glyph: 的
  pinyin: de
  meaning: 连起两个词，说是谁的、什么样
  words: [我的 wǒ de, 好的 hǎo de]
  topic: function
  alike: 白约勺钓
  write: true
  parts: [白 mark 1-5, 勺 sound 6-8]
  made: borrowed
  origin: 它本来是明亮的意思，后来被借去用在“我的”“你的”里面。
- glyph: 家
  pinyin: jiā
  meaning: 和爸爸妈妈一起住的地方
  words: [回家 huí jiā @house, 家人 jiā rén]
  topic: family
  picture: house
  alike: 字象安客
  write: true
  parts: [宀 meaning 1-3, 豕 meaning 4-10]
  made: compound
  origin: 宝盖头是房子，下面是一头猪。古时候有房住、有猪养，就是家。
- glyph: 鸡
  pinyin: jī
  meaning: 头上有红冠子、爱啄米吃的动物
  words: [小鸡 xiǎo jī @baby-chick, 鸡蛋 jī dàn @egg]
  topic: farm
  picture: rooster
  alike: 鸭鸦鸣
  write: true
  parts: [又 mark 1-2, 鸟 meaning 3-7]
  made: phonetic
  traditional: 鷄
  origin: 鸡也是一种鸟，所以右边是“鸟”。左边原来很难写，后来换成了简单的“又”。
- glyph: 竹
  pinyin: zhú
  meaning: 一节一节的，熊猫最爱吃它
  words: [竹子 zhú zi @bamboo, 竹叶 zhú yè]
  topic: plants
  picture: bamboo
  alike: 个行从
  write: true
  made: pictograph
  origin: 古人画了两根竹枝，上面垂着尖尖的竹叶。
- glyph: 牙
  pinyin: yá
  meaning: 长在嘴里，又白又硬，能咬东西
  words: [牙齿 yá chǐ @tooth, 刷牙 shuā yá @toothbrush]
  topic: body
  picture: tooth
  alike: 才呀鸦与
  write: true
  made: pictograph
  origin: 古字像上下两颗大牙，紧紧地咬在一起。
- glyph: 用
  pinyin: yòng
  meaning: 拿东西来帮自己做事
  words: [用力 yòng lì, 有用 yǒu yòng]
  topic: actions
  alike: 月角同甩
  write: true
  made: pictograph
  origin: 有人说它画的是一只木桶。木桶天天都要用，就有了使用的意思。
- glyph: 几
  pinyin: jǐ
  meaning: 问有多少，也指不多的一些
  words: [几个 jǐ gè, 几天 jǐ tiān]
  topic: numbers
  alike: 儿九八凡
  write: true
  made: substituted
  traditional: 幾
  origin: 它本来画的是一张小矮桌。问“几个”的那个字太难写，就换成了它。
- glyph: 步
  pinyin: bù
  meaning: 走路时，脚往前迈一下
  words: [跑步 pǎo bù @person-running, 脚步 jiǎo bù @footprints]
  topic: actions
  picture: footprints
  alike: 少止走岁
  write: true
  parts: [止 meaning 1-4, '?=止 meaning 5-7']
  made: compound
  origin: 古人画了两只脚印，一只在前，一只在后，正好走了一步。
- glyph: 没
  pinyin: méi
  meaning: 一个也找不到，和“有”相反
  words: [没有 méi yǒu, 没事 méi shì]
  topic: function
  alike: 设沉沿般
  write: true
  parts: [氵 meaning 1-3, 殳 mark 4-7]
  made: compound
  origin: 它本来指沉到水里，所以有三点水。东西沉下去看不见，就是没有了。
- glyph: 参
  pinyin: cān
  meaning: 加入进去，和大家一起
  words: [参加 cān jiā, 参观 cān guān]
  topic: actions
  alike: 多叁惨
  parts: ['? mark 1-5', 彡 mark 6-8]
  made: compound
  traditional: 參
  origin: 古字是一个人头顶上有三颗星，本来是星星的名字，后来才表示参加。
- glyph: 加
  pinyin: jiā
  meaning: 添上一些，变得更多
  words: [加法 jiā fǎ @plus, 加油 jiā yóu]
  topic: numbers
  picture: plus
  alike: 力如叫办
  write: true
  parts: [力 meaning 1-2, 口 meaning 3-5]
  made: compound
  origin: 可以这样记：左边出“力”，右边张“口”，一边使劲一边喊加油。
  aid: true
- glyph: 鸟
  pinyin: niǎo
  meaning: 有羽毛、有翅膀的动物
  words: [小鸟 xiǎo niǎo @bird, 鸟窝 niǎo wō @nest-with-eggs]
  topic: animals
  picture: bird
  alike: 乌马岛鸡
  write: true
  made: pictograph
  traditional: 鳥
  origin: 古人画了一只小鸟，有尖嘴、翅膀和尾巴，中间的一点是眼睛。
- glyph: 说
  pinyin: shuō
  meaning: 用嘴把话讲出来
  words: [说话 shuō huà @speaking-head, 听说 tīng shuō]
  topic: speech
  picture: speaking-head
  alike: 话语悦读
  write: true
  parts: [讠 meaning 1-2, 兑 sound 3-9]
  made: phonetic
  traditional: 說
  origin: 言字旁表示开口讲话。右边那部分古时候和它读音相近。
- glyph: 是
  pinyin: shì
  meaning: 表示对，没有错
  words: [是的 shì de, 可是 kě shì]
  topic: function
  alike: 足早走定
  write: true
  parts: [日 meaning 1-4, '? mark 5-9']
  made: compound
  origin: 古书上说，它上面是“日”，下面是“正”，像太阳那样正，就是对的。
- glyph: 春
  pinyin: chūn
  meaning: 天气变暖、到处开花的季节
  words: [春天 chūn tiān @cherry-blossom, 春风 chūn fēng]
  topic: weather
  picture: cherry-blossom
  alike: 看香奉泰
  write: true
  parts: ['? mark 1-5', 日 meaning 6-9]
  made: phonetic
  origin: 古字里有太阳、小草和刚钻出土的嫩芽。太阳一暖，春天就来了。
- glyph: 青
  pinyin: qīng
  meaning: 像嫩草那样的绿色
  words: [青草 qīng cǎo @grass, 青菜 qīng cài @leafy-green]
  topic: colours
  alike: 清晴请有
  write: true
  parts: ['?=生 meaning 1-4', 月 mark 5-8]
  made: phonetic
  origin: 上面原来是“生”，像刚长出的小草，那就是青色。下面后来写成了“月”。
- glyph: 蛙
  pinyin: wā
  meaning: 会跳会游、呱呱叫的小动物
  words: [青蛙 qīng wā @frog, 蛙泳 wā yǒng]
  topic: animals
  picture: frog
  alike: 娃虾蚂挂
  write: true
  parts: [虫 meaning 1-6, 圭 sound 7-12]
  made: phonetic
  origin: 古人把许多小动物都叫虫，所以蛙也用虫字旁。右边提示古时候的读音。
- glyph: 夏
  pinyin: xià
  meaning: 一年里最热的季节
  words: [夏天 xià tiān @beach-with-umbrella, 夏日 xià rì]
  topic: weather
  picture: beach-with-umbrella
  alike: 复冬真
  parts: ['? mark 1-7', 夂 mark 8-10]
  made: borrowed
  origin: 古字画的是一个有头、有手、有脚的人，后来被借去表示夏天。
- glyph: 着
  pinyin: zhe
  meaning: 跟在动作后面，表示正在做
  words: [看着 kàn zhe, 坐着 zuò zhe]
  topic: function
  alike: 看羊春差
  write: true
  parts: ['? mark 1-6', 目 mark 7-11]
  made: borrowed
  traditional: 著
  origin: 它本来借用了“著名”的“著”。人们写着写着，就变成了另一个字。
- glyph: 皮
  pinyin: pí
  meaning: 包在身体或果子外面的一层
  words: [果皮 guǒ pí, 皮球 pí qiú @leather-ball]
  topic: body
  alike: 友支被反
  write: true
  made: compound
  origin: 古字像一只手正在剥兽皮，下面的“又”就是那只手。
- glyph: 就
  pinyin: jiù
  meaning: 表示很快、马上
  words: [就是 jiù shì, 就要 jiù yào]
  topic: function
  alike: 京凉影优
  write: true
  parts: [京 meaning 1-8, 尤 mark 9-12]
  made: compound
  origin: “京”是高高的楼台。它本来指走到高处去，后来有了靠近、马上的意思。
- glyph: 冬
  pinyin: dōng
  meaning: 一年里最冷的季节
  words: [冬天 dōng tiān @snowman, 冬瓜 dōng guā]
  topic: weather
  picture: snowman
  alike: 各务条图
  write: true
  parts: [夂 mark 1-3, '?=冫 meaning 4-5']
  made: compound
  origin: 上面原来像两头打结的绳子，表示到头了；下面是冰。一年到头就是冬天。
- glyph: 男
  pinyin: nán
  meaning: 像爸爸、哥哥那样的人
  words: [男孩 nán hái @boy, 男生 nán shēng]
  topic: people
  picture: boy
  alike: 田另思勇
  write: true
  parts: [田 meaning 1-5, 力 meaning 6-7]
  made: compound
  origin: 上面是“田”，下面是“力”。古时候，在田里出力干活的多是男子。
- glyph: 女
  pinyin: nǚ
  meaning: 像妈妈、姐姐那样的人
  words: [女孩 nǚ hái @girl, 女生 nǚ shēng]
  topic: people
  picture: girl
  alike: 又文安
  write: true
  made: pictograph
  origin: 古人画了一个女子，双手交叉放在胸前，安安静静地跪坐着。
- glyph: 关
  pinyin: guān
  meaning: 把开着的东西合上
  words: [关门 guān mén, 关灯 guān dēng]
  topic: actions
  alike: 天美夫并
  write: true
  made: substituted
  traditional: 關
  origin: 它原来的写法是门里插着门闩，表示关门，后来换成了这个简单的写法。
- glyph: 正
  pinyin: zhèng
  meaning: 不歪，也不反
  words: [正好 zhèng hǎo, 正方形 zhèng fāng xíng @blue-square]
  topic: describing
  alike: 止五王下
  write: true
  parts: [一 mark 1, 止 meaning 2-5]
  made: compound
  origin: 下面的“止”是脚，上面原来是一座城。脚对准城走过去，一点也不偏。
- glyph: 反
  pinyin: fǎn
  meaning: 翻过来，掉了个方向
  words: [反面 fǎn miàn, 相反 xiāng fǎn]
  topic: describing
  alike: 友后皮饭
  write: true
  parts: [厂 mark 1-2, 又 meaning 3-4]
  made: compound
  origin: 里面的“又”是一只手。古书上说，它表示用手把东西翻过来。
- glyph: 先
  pinyin: xiān
  meaning: 排在前面，早一步
  words: [先后 xiān hòu, 先生 xiān sheng]
  topic: time
  alike: 生光洗无
  write: true
  parts: ['?=止 meaning 1-4', 儿=人 meaning 5-6]
  made: compound
  origin: 古字上面是一只脚，下面是一个人。脚步走在别人前头，就是先。
- glyph: 后
  pinyin: hòu
  meaning: 背对着的那一边，也指晚一些
  words: [后面 hòu miàn, 后天 hòu tiān]
  topic: position
  alike: 石右反向
  write: true
  made: substituted
  traditional: 後
  origin: 它本来是王后的“后”。表示前后的那个字很难写，就换成了它。
- glyph: 内
  pinyin: nèi
  meaning: 里面，和“外”相反
  words: [内外 nèi wài, 内衣 nèi yī]
  topic: position
  alike: 肉两因丙
  write: true
  parts: [冂 meaning 1-2, 人=入 meaning 3-4]
  made: compound
  origin: 外面的框像房子，里面原来是“入”。进到房子里，就是内。
- glyph: 外
  pinyin: wài
  meaning: 不在里面的地方
  words: [外面 wài miàn, 外婆 wài pó @old-woman]
  topic: position
  alike: 处夕补
  write: true
  parts: [夕 meaning 1-3, 卜 meaning 4-5]
  made: compound
  origin: 可以这样记：“夕”是傍晚，“卜”像一根晾衣杆，傍晚了还立在屋外。
  aid: true
