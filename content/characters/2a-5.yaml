- glyph: 观
  pinyin: guān
  meaning: 仔细地看
  words: [观看 guān kàn, 参观 cān guān]
  topic: actions
  alike: 现欢规
  write: true
  parts: [又 mark 1-2, 见 meaning 3-6]
  made: phonetic
  traditional: 觀
  origin: 观就是看，所以右边是“见”。左边原来是表示读音的一只大鸟，后来换成了“又”。
- glyph: 渴
  pinyin: kě
  meaning: 嘴里干，想喝水
  words: [口渴 kǒu kě, 解渴 jiě kě]
  topic: feelings
  alike: 喝汤
  parts: [氵 meaning 1-3, 曷 sound 4-12]
  made: phonetic
  origin: 它原来指水干了，所以是三点水，后来指嘴里发干。右半边提示读音，“喝”里也有它。
- glyph: 话
  pinyin: huà
  meaning: 嘴里说出来的句子
  words: [说话 shuō huà @speaking-head, 电话 diàn huà @telephone]
  topic: speech
  picture: speech-balloon
  alike: 活语
  write: true
  parts: [讠 meaning 1-2, 舌 mark 3-8]
  made: phonetic
  traditional: 話
  origin: 言字旁表示说话。右边原来是表示读音的另一个字，后来写成了“舌”。
- glyph: 弄
  pinyin: nòng
  meaning: 用手摆来摆去，也指做
  words: [摆弄 bǎi nòng, 弄好 nòng hǎo]
  topic: actions
  alike: 开异奔
  parts: [王=玉 meaning 1-4, 廾 meaning 5-7]
  made: compound
  origin: 上面是一块玉，下面是两只手，双手捧着玉玩，就是弄。
- glyph: 错
  pinyin: cuò
  meaning: 不对
  words: [认错 rèn cuò, 错字 cuò zì]
  topic: school
  picture: cross-mark
  alike: 借惜
  parts: [钅 meaning 1-5, 昔 sound 6-13]
  made: borrowed
  traditional: 錯
  origin: 它原来指在器物上镶金花纹，所以有金字旁，后来被借去表示不对。
- glyph: 际
  pinyin: jì
  meaning: 靠边的地方
  words: [天际 tiān jì, 国际 guó jì]
  topic: position
  alike: 标示陈
  parts: [阝=阜 meaning 1-2, 示 mark 3-7]
  made: phonetic
  traditional: 際
  origin: 它原来指两面土墙相接的地方，左耳旁表示土山。右边后来简化成了“示”。
- glyph: 抬
  pinyin: tái
  meaning: 往上举，或几个人一起搬
  words: [抬头 tái tóu, 抬起 tái qǐ]
  topic: actions
  alike: 治台始
  write: true
  parts: [扌 meaning 1-3, 台 sound 4-8]
  made: phonetic
  origin: 抬东西要用手使劲，所以是提手旁。它和“台”读音一样。
- glyph: 信
  pinyin: xìn
  meaning: 写给别人的话，也指不怀疑
  words: [写信 xiě xìn @envelope, 相信 xiāng xìn]
  topic: speech
  picture: envelope
  alike: 言们住
  write: true
  parts: [亻 meaning 1-2, 言 meaning 3-9]
  made: compound
  origin: 左边是人，右边的“言”是说话。人说话算数，别人才会相信。
- glyph: 鹊
  pinyin: què
  meaning: 喜鹊，黑白羽毛、长尾巴的鸟
  words: [喜鹊 xǐ què @magpie, 鹊桥 què qiáo]
  topic: animals
  picture: magpie
  alike: 鸦鸭错
  parts: [昔 sound 1-8, 鸟 meaning 9-13]
  made: phonetic
  traditional: 鵲
  origin: 喜鹊是喳喳叫的鸟，所以右边是“鸟”。左半边和它古时候读音相近。
- glyph: 寻
  pinyin: xún
  meaning: 到处去找
  words: [寻找 xún zhǎo @magnifying-glass-tilted-left, 寻宝 xún bǎo]
  topic: actions
  alike: 导灵守
  write: true
  parts: [彐 mark 1-3, 寸 meaning 4-6]
  made: compound
  traditional: 尋
  origin: 古字画的是人张开两只胳膊量长短，后来有了寻找的意思。
- glyph: 枯
  pinyin: kū
  meaning: 花草树木干了，没有水分
  words: [干枯 gān kū @wilted-flower, 枯叶 kū yè @fallen-leaf]
  topic: plants
  picture: wilted-flower
  alike: 姑古
  parts: [木 meaning 1-4, 古 sound 5-9]
  made: phonetic
  origin: 树木没了水分就会枯，所以用木字旁。“古”提示读音。
- glyph: 却
  pinyin: què
  meaning: 表示和想的不一样
  words: [却是 què shì, 冷却 lěng què]
  topic: function
  alike: 脚即
  write: true
  parts: [去 mark 1-5, 卩 meaning 6-7]
  made: phonetic
  traditional: 卻
  origin: 右边像一个跪着的人，它原来是往后退的意思。左边后来写成了“去”。
- glyph: 劝
  pinyin: quàn
  meaning: 讲道理，让别人听
  words: [劝说 quàn shuō, 劝告 quàn gào]
  topic: speech
  alike: 功动欢
  write: true
  parts: [又 mark 1-2, 力 meaning 3-4]
  made: phonetic
  traditional: 勸
  origin: 它原来是鼓励人出力的意思，所以有“力”。左边后来换成了简单的“又”。
- glyph: 刮
  pinyin: guā
  meaning: 风吹起来，也指用刀片擦过
  words: [刮风 guā fēng @wind-face, 刮胡子 guā hú zi]
  topic: weather
  alike: 乱甜别
  parts: [舌 mark 1-6, 刂 meaning 7-8]
  made: phonetic
  origin: 立刀旁表示用刀刮东西。后来，刮风也用这个字来写了。
- glyph: 死
  pinyin: sǐ
  meaning: 没有生命了
  words: [枯死 kū sǐ, 生死 shēng sǐ]
  topic: describing
  alike: 外此列
  write: true
  parts: [歹 meaning 1-4, 匕 mark 5-6]
  made: compound
  origin: 左边原来是枯骨，右边是一个人在旁边低头难过，表示生命结束了。
- glyph: 将
  pinyin: jiāng
  meaning: 快要，就要
  words: [将来 jiāng lái, 将军 jiāng jūn]
  topic: time
  alike: 壮妆奖
  parts: [丬 sound 1-3, '? mark 4-6', 寸 meaning 7-9]
  made: phonetic
  traditional: 將
  origin: 右边原来是一只手拿着肉，左半边提示读音。后来它被用来说快要发生的事。
- glyph: 且
  pinyin: qiě
  meaning: 而且，表示还有
  words: [而且 ér qiě, 并且 bìng qiě]
  topic: function
  alike: 目旦月
  made: borrowed
  origin: 有人说它画的是祖先的牌位，有人说是切肉的案板，后来被借去说“而且”。
- glyph: 冷
  pinyin: lěng
  meaning: 温度低，让人想发抖
  words: [寒冷 hán lěng @cold-face, 冷水 lěng shuǐ]
  topic: weather
  picture: cold-face
  alike: 令铃
  write: true
  parts: [冫 meaning 1-2, 令 sound 3-7]
  made: phonetic
  origin: 两点水是冰，摸一摸冰，真冷！右边的“令”提示读音。
- glyph: 重
  pinyin: chóng
  meaning: 再来一次
  words: [重复 chóng fù, 重新 chóng xīn]
  topic: describing
  alike: 童量里
  made: compound
  origin: 古字画的是人背着一个大口袋，很沉。一层加一层，又有了再来一次的意思。
- glyph: 复
  pinyin: fù
  meaning: 再做一遍
  words: [复习 fù xí, 重复 chóng fù]
  topic: school
  alike: 夏反
  parts: ['? mark 1-6', 夂 meaning 7-9]
  made: phonetic
  traditional: 複
  origin: 下面原来画的是一只脚，表示走出去又走回来，所以有再一次的意思。
- glyph: 葫
  pinyin: hú
  meaning: 葫芦，像两个球连在一起的瓜
  words: [葫芦 hú lu, 糖葫芦 táng hú lu]
  topic: plants
  alike: 胡湖蝴
  parts: [艹 meaning 1-3, 胡 sound 4-12]
  made: phonetic
  origin: 葫芦长在藤上，是植物，所以有草字头。摘掉草字头，读音也不变。
- glyph: 芦
  pinyin: lú
  meaning: 芦苇，长在水边的高高的草
  words: [芦苇 lú wěi @reeds, 葫芦 hú lu]
  topic: plants
  alike: 炉户芳
  parts: [艹 meaning 1-3, 户 sound 4-7]
  made: phonetic
  traditional: 蘆
  origin: 芦苇是水边的草，所以用草字头。下面简化成了“户”，读音和它有点像。
- glyph: 谢
  pinyin: xiè
  meaning: 别人帮了忙，对他说的客气话
  words: [谢谢 xiè xie, 感谢 gǎn xiè]
  topic: speech
  alike: 射榭
  parts: [讠 meaning 1-2, 射 sound 3-12]
  made: phonetic
  traditional: 謝
  origin: 感谢的话要说出来，所以用言字旁。“射”和它古时候读音相近。
- glyph: 以
  pinyin: yǐ
  meaning: 用在“可以”“以后”里的字
  words: [可以 kě yǐ, 以后 yǐ hòu]
  topic: function
  alike: 似从认
  write: true
  made: borrowed
  origin: 古字画的是一个人手里提着东西，后来被借去用在“可以”这些词里。
- glyph: 赛
  pinyin: sài
  meaning: 比一比谁更棒
  words: [比赛 bǐ sài, 赛车 sài chē @racing-car]
  topic: play
  alike: 寒赏
  parts: ['? sound 1-10', 贝 meaning 11-14]
  made: phonetic
  traditional: 賽
  origin: 它原来指献上财物感谢神灵，所以下面有“贝”，后来才表示比赛。
- glyph: 怪
  pinyin: guài
  meaning: 和平常不一样
  words: [奇怪 qí guài, 怪物 guài wu @alien-monster]
  topic: feelings
  alike: 怕快径
  write: true
  parts: [忄 meaning 1-3, 圣 mark 4-8]
  made: phonetic
  origin: 觉得奇怪是心里的事，所以用竖心旁。右半边在古时候另有读音，和它相近。
- glyph: 慢
  pinyin: màn
  meaning: 不快，要花很长时间
  words: [慢跑 màn pǎo, 快慢 kuài màn]
  topic: describing
  alike: 漫馒惯
  write: true
  parts: [忄 meaning 1-3, 曼 sound 4-14]
  made: phonetic
  origin: 它原来指心里懒懒的、不当回事，所以是竖心旁。右半边和它同音。
- glyph: 轿
  pinyin: jiào
  meaning: 从前让人坐着、抬着走的小屋
  words: [轿车 jiào chē @automobile, 花轿 huā jiào]
  topic: travel
  alike: 桥骄
  parts: [车 meaning 1-4, 乔 sound 5-10]
  made: phonetic
  traditional: 轎
  origin: 轿子像车一样能载人，所以用车字旁。右半边提示读音，“桥”里也有它。
- glyph: 救
  pinyin: jiù
  meaning: 帮人离开危险
  words: [救人 jiù rén, 救护车 jiù hù chē @ambulance]
  topic: actions
  alike: 球求教
  parts: [求 sound 1-7, 攵 meaning 8-11]
  made: phonetic
  origin: 反文旁是拿着棍子的手，表示出手救人。“求”提示读音。
- glyph: 摩
  pinyin: mó
  meaning: 挨着来回擦、来回揉
  words: [摩托车 mó tuō chē @motorcycle, 按摩 àn mó @person-getting-massage]
  topic: actions
  alike: 磨魔
  parts: [麻 sound 1-11, 手 meaning 12-15]
  made: phonetic
  origin: 来回揉搓要用手，所以下面是“手”。“麻”和它古时候读音相近。
- glyph: 托
  pinyin: tuō
  meaning: 用手掌从下面举着
  words: [托起 tuō qǐ, 托盘 tuō pán]
  topic: actions
  alike: 拖扎毛
  parts: [扌 meaning 1-3, 乇 sound 4-6]
  made: phonetic
  origin: 托东西要把手掌放在下面，所以有提手旁。右半边表示读音。
- glyph: 防
  pinyin: fáng
  meaning: 先做好准备，不让坏事发生
  words: [防火 fáng huǒ, 消防车 xiāo fáng chē @fire-engine]
  topic: actions
  alike: 仿纺放
  parts: [阝=阜 meaning 1-2, 方 sound 3-6]
  made: phonetic
  origin: 左耳旁是土坡，它原来指挡水的土堤。“方”提示读音。
- glyph: 渔
  pinyin: yú
  meaning: 捕鱼
  words: [渔船 yú chuán, 渔网 yú wǎng]
  topic: farm
  alike: 鱼油鲜
  parts: [氵 meaning 1-3, 鱼 both 4-11]
  made: phonetic
  traditional: 漁
  origin: 三点水加“鱼”，就是到水里去捉鱼，读音也和“鱼”一样。
- glyph: 货
  pinyin: huò
  meaning: 拿来买卖的东西
  words: [货车 huò chē @delivery-truck, 货物 huò wù @package]
  topic: town
  picture: package
  alike: 华贺贷
  write: true
  parts: [化 sound 1-4, 贝 meaning 5-8]
  made: phonetic
  traditional: 貨
  origin: 古人拿贝壳当钱买东西，所以下面是“贝”。“化”和它古时候读音相近。
- glyph: 科
  pinyin: kē
  meaning: 一门一门的知识，像语文、数学
  words: [科学 kē xué @microscope, 科学家 kē xué jiā @scientist]
  topic: school
  alike: 料蝌种
  write: true
  parts: [禾 meaning 1-5, 斗 meaning 6-9]
  made: compound
  origin: “禾”是粮食，“斗”是量粮食的工具。量一量再分出等级，就有了分类的意思。
- glyph: 考
  pinyin: kǎo
  meaning: 出题目，看看会不会
  words: [考试 kǎo shì, 思考 sī kǎo @thinking-face]
  topic: school
  alike: 老者
  parts: [耂 meaning 1-4, 丂 sound 5-6]
  made: borrowed
  origin: 它和“老”一样，原来画的是拄着拐杖的老人，后来被借去表示考试。
- glyph: 察
  pinyin: chá
  meaning: 仔仔细细地看
  words: [观察 guān chá, 警察 jǐng chá @police-officer]
  topic: actions
  alike: 擦蔡
  parts: [宀 meaning 1-3, 祭 sound 4-14]
  made: phonetic
  origin: 宝盖头像屋顶，古人说这表示从上往下仔细看。下半边和它古时候读音相近。
