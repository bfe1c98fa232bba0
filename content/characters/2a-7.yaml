- glyph: 绝
  pinyin: jué
  meaning: 断了，一点也没有了
  words: [绝对 jué duì, 灭绝 miè jué]
  topic: describing
  alike: 色给绳
  write: true
  parts: [纟 meaning 1-3, 色 mark 4-9]
  made: compound
  traditional: 絕
  origin: 古字画的是用刀把丝线割断。右边后来写成了“色”。
- glyph: 踪
  pinyin: zōng
  meaning: 走过以后留下的脚印
  words: [踪影 zōng yǐng, 跟踪 gēn zōng]
  topic: nature
  picture: paw-prints
  alike: 粽棕综
  parts: [足 meaning 1-7, 宗 sound 8-15]
  made: phonetic
  traditional: 蹤
  origin: 脚踩过才会留下踪迹，所以用足字旁。右半边是它的读音。
- glyph: 灭
  pinyin: miè
  meaning: 火不烧了，灯不亮了
  words: [灭火 miè huǒ, 灭火器 miè huǒ qì @fire-extinguisher]
  topic: actions
  alike: 火灰灾
  write: true
  parts: [一 mark 1, 火 meaning 2-5]
  made: phonetic
  traditional: 滅
  aid: true
  origin: 可以这样记：在“火”上面盖一个盖子，火就灭了。
- glyph: 舟
  pinyin: zhōu
  meaning: 小船
  words: [小舟 xiǎo zhōu @canoe, 龙舟 lóng zhōu @dragon-boat]
  topic: travel
  picture: canoe
  alike: 船母
  write: true
  made: pictograph
  origin: 古人画了一条小木船，两边是船帮，中间有横着的木板。
- glyph: 钓
  pinyin: diào
  meaning: 用带钩的线把鱼引上来
  words: [钓鱼 diào yú @fishing-pole, 钓竿 diào gān]
  topic: play
  picture: fishing-pole
  alike: 钩的
  parts: [钅 meaning 1-5, 勺 sound 6-8]
  made: phonetic
  traditional: 釣
  origin: 钓鱼的钩子是金属的，所以有金字旁。“勺”和它古时候读音相近。
- glyph: 笼
  pinyin: lǒng
  meaning: 像罩子一样从上面盖住
  words: [笼罩 lǒng zhào, 笼盖 lǒng gài]
  topic: actions
  alike: 龙笔
  parts: [⺮ meaning 1-6, 龙 sound 7-11]
  made: phonetic
  traditional: 籠
  origin: 竹字头表示竹子编的笼子，能把东西罩住。“龙”提示读音。
- glyph: 盖
  pinyin: gài
  meaning: 从上面遮住，也指盖子
  words: [盖子 gài zi, 盖住 gài zhù]
  topic: home
  alike: 盘盒美
  parts: ['? mark 1-6', 皿 meaning 7-11]
  made: phonetic
  traditional: 蓋
  origin: 下面的皿字底是碗盘，上面像扣着个盖子。它最早指盖屋顶的草。
- glyph: 论
  pinyin: lùn
  meaning: 说一说自己的道理
  words: [讨论 tǎo lùn, 无论 wú lùn]
  topic: speech
  alike: 轮认
  write: true
  parts: [讠 meaning 1-2, 仑 sound 3-6]
  made: phonetic
  traditional: 論
  origin: 讨论就是大家一起说，所以用言字旁。右半边提示读音。
- glyph: 暗
  pinyin: àn
  meaning: 光很少，看不清
  words: [黑暗 hēi àn, 暗号 àn hào]
  topic: describing
  alike: 音晴暖
  parts: [日 meaning 1-4, 音 sound 5-13]
  made: phonetic
  origin: 亮不亮要看有没有太阳，所以是日字旁。“音”和它古时候读音相近。
- glyph: 岸
  pinyin: àn
  meaning: 江河湖海旁边的陆地
  words: [河岸 hé àn, 岸边 àn biān]
  topic: nature
  alike: 岩
  parts: [山 meaning 1-3, 厂 meaning 4-5, 干 sound 6-8]
  made: phonetic
  origin: “山”和“厂”表示水边高高的山崖，下面的“干”提示读音。
- glyph: 街
  pinyin: jiē
  meaning: 两边有房子和商店的大路
  words: [大街 dà jiē, 街道 jiē dào]
  topic: town
  alike: 行往
  write: true
  parts: [行 meaning 1-3+10-12, 圭 sound 4-9]
  made: phonetic
  origin: 两边合起来是“行”，原来画的是十字路口。中间的部分和它古时候读音相近。
- glyph: 梁
  pinyin: liáng
  meaning: 撑着屋顶的大横木，也指桥
  words: [桥梁 qiáo liáng @bridge-at-night, 鼻梁 bí liáng]
  topic: town
  alike: 粱染渠
  parts: [氵 meaning 1-3, 刅 sound 4-7, 木 meaning 8-11]
  made: phonetic
  origin: 把木头架在水上，就成了桥，这就是“梁”。右上角的部分提示读音。
- glyph: 至
  pinyin: zhì
  meaning: 到
  words: [至少 zhì shǎo, 冬至 dōng zhì]
  topic: function
  alike: 到室去
  made: sign
  origin: 古字画的是一支箭飞过来，落到了地上，表示到了。
- glyph: 切
  pinyin: qiè
  meaning: 很贴近；一切就是全部
  words: [一切 yí qiè, 亲切 qīn qiè]
  topic: describing
  alike: 初功
  write: true
  parts: [七 sound 1-2, 刀 meaning 3-4]
  made: phonetic
  origin: 它原来是用刀切开，刀要紧挨着东西，就有了贴近的意思。“七”提示读音。
- glyph: 躲
  pinyin: duǒ
  meaning: 藏起来，不让人看见
  words: [躲开 duǒ kāi, 躲雨 duǒ yǔ]
  topic: actions
  alike: 躺朵射
  parts: [身 meaning 1-7, 朵 sound 8-13]
  made: phonetic
  origin: 躲就是把身子藏起来，所以左边是“身”。它和花朵的“朵”同音。
- glyph: 该
  pinyin: gāi
  meaning: 应当这样做，也指轮到
  words: [应该 yīng gāi, 不该 bù gāi]
  topic: function
  alike: 孩刻
  write: true
  parts: [讠 meaning 1-2, 亥 sound 3-8]
  made: borrowed
  traditional: 該
  origin: 它原来指军队里说好的规矩，所以有言字旁，后来被借去说“应该”。
- glyph: 悠
  pinyin: yōu
  meaning: 不慌不忙，也指很久很远
  words: [悠闲 yōu xián, 悠久 yōu jiǔ]
  topic: feelings
  alike: 您修
  parts: [攸 sound 1-7, 心 meaning 8-11]
  made: phonetic
  origin: 它原来说心里长长地想念，所以下面是“心”。上面的部分和它同音。
- glyph: 闲
  pinyin: xián
  meaning: 没有事要做
  words: [空闲 kòng xián, 悠闲 yōu xián]
  topic: feelings
  alike: 闭闪
  parts: [门 meaning 1-3, 木 meaning 4-7]
  made: substituted
  traditional: 閒
  origin: 门里加“木”，原来指栅栏。后来它代替了表示空闲的那个同音字。
- glyph: 散
  pinyin: sàn
  meaning: 聚在一起的分开了
  words: [散步 sàn bù @person-walking, 散开 sàn kāi]
  topic: actions
  alike: 撒敬故
  write: true
  parts: ['? mark 1-8', 攵 meaning 9-12]
  made: compound
  origin: 古字画的是手拿棍子敲打麻秆，把它打散。右边的反文旁就是那只手。
- glyph: 失
  pinyin: shī
  meaning: 丢了，找不到了
  words: [丢失 diū shī, 消失 xiāo shī]
  topic: actions
  alike: 夫先
  write: true
  made: phonetic
  origin: 古字里有一只手，表示东西从手里掉了。旁边多出的一笔，古人说是表示读音的。
- glyph: 堆
  pinyin: duī
  meaning: 把东西一层层放在一起
  words: [堆雪人 duī xuě rén @snowman-without-snow, 土堆 tǔ duī]
  topic: actions
  alike: 推谁难
  parts: [土 meaning 1-3, 隹 sound 4-11]
  made: phonetic
  origin: 它原来指小土堆，所以是提土旁。右半边提示读音。
- glyph: 累
  pinyin: lèi
  meaning: 力气用完了，想休息
  words: [劳累 láo lèi @tired-face, 很累 hěn lèi]
  topic: feelings
  picture: tired-face
  alike: 紧思紫
  parts: [田 mark 1-5, 糸 meaning 6-11]
  made: phonetic
  aid: true
  origin: 可以这样记：上面是“田”，下面是丝，又种田又纺丝，真累。
- glyph: 添
  pinyin: tiān
  meaning: 再加上一些
  words: [添加 tiān jiā, 添饭 tiān fàn]
  topic: actions
  alike: 深舔漆
  parts: [氵 meaning 1-3, 忝 sound 4-11]
  made: phonetic
  origin: 往杯子里再加点水就是添，左边正是三点水。右半边提示读音。
- glyph: 柴
  pinyin: chái
  meaning: 用来烧火的树枝和木头
  words: [木柴 mù chái @wood, 火柴 huǒ chái]
  topic: home
  picture: firewood
  alike: 紫些架
  parts: [此 sound 1-6, 木 meaning 7-10]
  made: phonetic
  origin: 柴就是烧火用的木头，所以下面是“木”。“此”和它古时候读音相近。
- glyph: 烧
  pinyin: shāo
  meaning: 着火，或者用火加热
  words: [烧水 shāo shuǐ, 发烧 fā shāo @face-with-thermometer]
  topic: actions
  alike: 浇绕晓
  parts: [火 meaning 1-4, 尧 sound 5-10]
  made: phonetic
  traditional: 燒
  origin: 烧东西少不了火，所以是火字旁。右半边提示读音，换成三点水就是“浇”。
- glyph: 闭
  pinyin: bì
  meaning: 关上，合起来
  words: [闭眼 bì yǎn, 关闭 guān bì]
  topic: actions
  alike: 闲闪团
  write: true
  parts: [门 meaning 1-3, 才 mark 4-6]
  made: compound
  traditional: 閉
  origin: 门里面原来画的是门闩，插上门闩，门就关紧了。
- glyph: 哎
  pinyin: āi
  meaning: 吃惊或提醒别人时发出的声音
  words: [哎呀 āi yā, 哎哟 āi yō]
  topic: function
  alike: 艾唉吱
  parts: [口 meaning 1-3, 艾 sound 4-8]
  made: phonetic
  origin: 这是嘴里喊出的一声，所以用口字旁。“艾”提示读音。
- glyph: 旁
  pinyin: páng
  meaning: 左右两边，靠近的地方
  words: [旁边 páng biān, 身旁 shēn páng]
  topic: position
  alike: 傍帝膀
  write: true
  parts: ['? mark 1-6', 方 sound 7-10]
  made: phonetic
  origin: 下面的“方”提示读音。它原来指四面八方，后来指身边。
- glyph: 冲
  pinyin: chōng
  meaning: 很快地向前跑，也指用水浇
  words: [冲洗 chōng xǐ, 冲浪 chōng làng @person-surfing]
  topic: actions
  alike: 种中钟
  write: true
  parts: [冫 meaning 1-2, 中 sound 3-6]
  made: phonetic
  traditional: 沖
  origin: 它原来是三点水，说的是水往上涌，后来少写了一点。“中”提示读音。
- glyph: 哇
  pinyin: wa
  meaning: 放在话的末尾，和“啊”一样
  words: [好哇 hǎo wa, 走哇 zǒu wa]
  topic: function
  alike: 娃蛙挂
  parts: [口 meaning 1-3, 圭 sound 4-9]
  made: phonetic
  origin: 它是嘴里发出的声音，所以有口字旁。右半边提示读音，青蛙的“蛙”里也有。
- glyph: 终
  pinyin: zhōng
  meaning: 最后，结束
  words: [终于 zhōng yú, 终点 zhōng diǎn @chequered-flag]
  topic: time
  alike: 冬络
  write: true
  parts: [纟 meaning 1-3, 冬 sound 4-8]
  made: phonetic
  traditional: 終
  origin: 绞丝旁是丝线，线到了头打个结，就结束了。“冬”提示读音。
- glyph: 淋
  pinyin: lín
  meaning: 水从上面落到身上
  words: [淋雨 lín yǔ, 淋浴 lín yù @shower]
  topic: weather
  alike: 林沐琳
  parts: [氵 meaning 1-3, 林 sound 4-11]
  made: phonetic
  origin: 水从头上浇下来就是淋，所以用三点水。“林”只管读音。
- glyph: 晒
  pinyin: shài
  meaning: 放在太阳底下照
  words: [晒太阳 shài tài yáng, 晒干 shài gān]
  topic: weather
  alike: 洒西晴
  parts: [日 meaning 1-4, 西 mark 5-10]
  made: phonetic
  traditional: 曬
  origin: 晒东西要靠太阳，所以是日字旁。右边原来很难写，后来换成了“西”。
- glyph: 漱
  pinyin: shù
  meaning: 含着水把嘴里洗干净
  words: [漱口 shù kǒu, 洗漱 xǐ shù]
  topic: home
  alike: 嫩嗽懒
  parts: [氵 meaning 1-3, 欶 sound 4-14]
  made: phonetic
  origin: 漱口要含一口水，所以有三点水。右边的部分提示读音。
- glyph: 饿
  pinyin: è
  meaning: 肚子空了，想吃东西
  words: [饥饿 jī è, 饿了 è le]
  topic: feelings
  alike: 我饥
  write: true
  parts: [饣 meaning 1-3, 我 sound 4-10]
  made: phonetic
  traditional: 餓
  origin: 饿了就要找食物，所以用食字旁。“我”和它古时候读音相近。
- glyph: 宁
  pinyin: níng
  meaning: 安安静静的
  words: [宁静 níng jìng, 安宁 ān níng]
  topic: describing
  alike: 宇守丁
  write: true
  parts: [宀 meaning 1-3, 丁 sound 4-5]
  made: phonetic
  traditional: 寧
  origin: 宝盖头是房子，待在家里很安心。原来里面还有心和饭碗，后来省掉了。
- glyph: 杠
  pinyin: gàng
  meaning: 粗粗的棍子
  words: [单杠 dān gàng, 双杠 shuāng gàng]
  topic: play
  alike: 扛江红
  parts: [木 meaning 1-4, 工 sound 5-7]
  made: phonetic
  traditional: 槓
  origin: 杠子是粗木棍，所以有木字旁。“工”和它古时候读音相近。
- glyph: 杆
  pinyin: gǎn
  meaning: 东西上像细棍子的部分
  words: [笔杆 bǐ gǎn, 杠杆 gàng gǎn]
  topic: tools
  alike: 汗竿杠
  parts: [木 meaning 1-4, 干 sound 5-7]
  made: phonetic
  traditional: 桿
  origin: 细长的杆子常用木头做，所以左边是“木”。“干”提示读音。
- glyph: 库
  pinyin: kù
  meaning: 存放许多东西的房子
  words: [车库 chē kù, 仓库 cāng kù]
  topic: town
  alike: 裤车
  write: true
  parts: [广 meaning 1-3, 车 meaning 4-7]
  made: compound
  traditional: 庫
  origin: 广字头是大屋子，里面停着一辆“车”。它原来就是放战车的地方。
- glyph: 羔
  pinyin: gāo
  meaning: 羊的小宝宝
  words: [羊羔 yáng gāo, 羔羊 gāo yáng]
  topic: farm
  alike: 美糕羊
  parts: [羊 meaning 1-6, 灬 meaning 7-10]
  made: compound
  origin: 上面是一只羊，下面的四点原来是火。古人用它来指小羊。
