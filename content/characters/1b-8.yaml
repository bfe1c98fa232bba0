- glyph: 棉
  pinyin: mián
  meaning: 白白软软、能做衣被的绒絮
  words: [棉花 mián hua @cotton, 棉衣 mián yī @coat]
  topic: plants
  picture: cotton
  alike: 绵锦棍棵
  parts: [木 meaning 1-4, 帛 meaning 5-12]
  made: compound
  origin: 左边是“木”，右边的字指丝绸。枝头长出像丝一样的白絮，就是棉。
- glyph: 姑
  pinyin: gū
  meaning: 爸爸的姐姐或妹妹
  words: [姑姑 gū gu, 姑娘 gū niang @girl]
  topic: family
  alike: 咕故姐估
  parts: [女 meaning 1-3, 古 sound 4-8]
  made: phonetic
  origin: 姑姑是爸爸的姐妹，所以用女字旁。“古”告诉我们它的读音。
- glyph: 娘
  pinyin: niáng
  meaning: 妈妈；也指年轻的女子
  words: [新娘 xīn niáng @person-with-veil, 姑娘 gū niang @girl]
  topic: family
  alike: 粮浪狼姑
  parts: [女 meaning 1-3, 良 sound 4-10]
  made: phonetic
  origin: 姑娘、新娘都是女子，所以左边是“女”。“良”是管读音的。
- glyph: 病
  pinyin: bìng
  meaning: 身体不舒服了
  words: [生病 shēng bìng @face-with-thermometer, 看病 kàn bìng @stethoscope]
  topic: body
  picture: face-with-thermometer
  alike: 疼痛丙疾
  write: true
  parts: [疒 meaning 1-5, 丙 sound 6-10]
  made: phonetic
  origin: 病字旁原来画的是一个人躺在床上。里面的“丙”读起来和它很像。
- glyph: 她
  pinyin: tā
  meaning: 用来指一个女孩或女人
  words: [她们 tā men, 她的 tā de]
  topic: people
  alike: 他地池好
  write: true
  parts: [女 meaning 1-3, 也 mark 4-6]
  made: phonetic
  origin: 这个字的用法才一百来年：把“他”的单人旁换成“女”，专门指女子。
- glyph: 治
  pinyin: zhì
  meaning: 把病看好；也指管好
  words: [治病 zhì bìng @stethoscope, 治好 zhì hǎo]
  topic: actions
  alike: 台始洁冶
  write: true
  parts: [氵 meaning 1-3, 台 sound 4-8]
  made: phonetic
  origin: 它本来是一条河的名字，所以用三点水，后来才用来说治水、治病。
- glyph: 燕
  pinyin: yàn
  meaning: 尾巴像剪刀、春天飞回来的鸟
  words: [燕子 yàn zi @swallow, 海燕 hǎi yàn]
  topic: animals
  picture: swallow
  alike: 熊煮蒸黑
  made: pictograph
  origin: 古人画了一只燕子：上面是嘴，两边是翅膀，下面四点原来是尾巴。
- glyph: 帮
  pinyin: bāng
  meaning: 替别人出力
  words: [帮忙 bāng máng, 帮助 bāng zhù]
  topic: actions
  alike: 邦带常绑
  write: true
  parts: [邦 sound 1-6, 巾 meaning 7-9]
  made: phonetic
  traditional: 幫
  origin: 它本来指布鞋两边的鞋帮，所以下面是“巾”。“邦”和它读音一样。
- glyph: 害
  pinyin: hài
  meaning: 让人受伤、带来坏处
  words: [害怕 hài pà @fearful-face, 害虫 hài chóng]
  topic: feelings
  alike: 客家善割
  parts: [宀 meaning 1-3, '? mark 4-7', 口 meaning 8-10]
  made: compound
  origin: 可以这样记：宝盖头是家，下面是“口”。在家里乱说伤人的话，就有害。
  aid: true
- glyph: 别
  pinyin: bié
  meaning: 不要；也指另外的、分开
  words: [别人 bié rén, 告别 gào bié @waving-hand]
  topic: function
  alike: 到刷另列
  write: true
  parts: [另 mark 1-5, 刂 meaning 6-7]
  made: compound
  origin: 它本来指用刀把骨头和肉分开，所以有立刀旁。人和人分开，也叫别。
- glyph: 干
  pinyin: gàn
  meaning: 做事情
  words: [干活 gàn huó, 能干 néng gàn]
  topic: actions
  alike: 千于午十
  write: true
  made: substituted
  traditional: 幹
  origin: 它本来画的是带杈的兵器。表示做事的那个字很难写，就换成了它。
- glyph: 惊
  pinyin: jīng
  meaning: 突然吓了一跳
  words: [吃惊 chī jīng @astonished-face, 惊喜 jīng xǐ]
  topic: feelings
  picture: astonished-face
  alike: 凉京情惜
  write: true
  parts: [忄 meaning 1-3, 京 sound 4-11]
  made: phonetic
  traditional: 驚
  origin: 它原来的写法里有“马”，指马受了惊。现在用竖心旁，“京”的读音正好和它相同。
- glyph: 奇
  pinyin: qí
  meaning: 很少见，让人想不到
  words: [奇怪 qí guài, 好奇 hào qí]
  topic: describing
  alike: 椅可寄骑
  write: true
  parts: [大 meaning 1-3, 可 sound 4-8]
  made: phonetic
  origin: 可以这样记：上面“大”，下面“可”。一样东西可真大，让人好惊奇。
  aid: true
- glyph: 咕
  pinyin: gū
  meaning: 鸽子叫、肚子叫的声音
  words: [咕咕 gū gū, 咕咚 gū dōng]
  topic: speech
  alike: 姑古叶估
  parts: [口 meaning 1-3, 古 sound 4-8]
  made: phonetic
  origin: 它是学声音的字，所以用“口”。右边的“古”换个声调，就是它的读音。
- glyph: 咚
  pinyin: dōng
  meaning: 敲鼓、重东西落下的声音
  words: [咚咚 dōng dōng @drum, 叮咚 dīng dōng @bell]
  topic: speech
  alike: 冬终疼咯
  parts: [口 meaning 1-3, 冬 sound 4-8]
  made: phonetic
  origin: “口”表示这是一种声音。它和冬天没关系，“冬”只管读音。
- glyph: 熟
  pinyin: shú
  meaning: 饭做好了，果子长好了
  words: [成熟 chéng shú, 煮熟 zhǔ shú]
  topic: food
  alike: 热熊然煮
  parts: [孰 sound 1-11, 灬 meaning 12-15]
  made: phonetic
  origin: 下面的四点底是火，用火一煮，食物就熟了。上面提示读音。
- glyph: 掉
  pinyin: diào
  meaning: 往下落；也指不见了
  words: [掉下 diào xià, 丢掉 diū diào]
  topic: actions
  alike: 桌捉卓悼
  write: true
  parts: [扌 meaning 1-3, 卓 sound 4-11]
  made: phonetic
  origin: 它本来指用手摇动，所以是提手旁，后来指落下。右边古时候和它读音相近。
- glyph: 湖
  pinyin: hú
  meaning: 四面都是陆地的一大片水
  words: [湖水 hú shuǐ @lake, 湖边 hú biān]
  topic: nature
  picture: lake
  alike: 胡潮蝴糊
  write: true
  parts: [氵 meaning 1-3, 胡 sound 4-12]
  made: phonetic
  origin: 湖里有好大一片水，所以用三点水。“胡”和它读音一样。
- glyph: 吓
  pinyin: xià
  meaning: 让人害怕
  words: [吓人 xià rén, 吓一跳 xià yí tiào @face-screaming-in-fear]
  topic: feelings
  picture: face-screaming-in-fear
  alike: 虾下叶叫
  write: true
  parts: [口 meaning 1-3, 下 sound 4-6]
  made: phonetic
  traditional: 嚇
  origin: 张口大叫一声，能把人吓一跳，所以用“口”。“下”和它读音一样。
- glyph: 啦
  pinyin: la
  meaning: 放在话的末尾，是“了啊”的合音
  words: [来啦 lái la, 好啦 hǎo la]
  topic: function
  alike: 拉哪啊吧
  parts: [口 meaning 1-3, 拉 sound 4-11]
  made: phonetic
  origin: “了”和“啊”说快了，就成了“啦”。“口”表示说话，“拉”提示读音。
- glyph: 鹿
  pinyin: lù
  meaning: 腿细长、头上的角像树枝的动物
  words: [小鹿 xiǎo lù @deer, 长颈鹿 cháng jǐng lù @giraffe]
  topic: animals
  picture: deer
  alike: 座席麻
  made: pictograph
  origin: 古人画了一头鹿，上面是鹿角和头，下面的“比”是细长的腿。
- glyph: 象
  pinyin: xiàng
  meaning: 鼻子长长、耳朵大大的动物
  words: [大象 dà xiàng @elephant, 小象 xiǎo xiàng @elephant]
  topic: animals
  picture: elephant
  alike: 像家兔豪
  write: true
  made: pictograph
  origin: 古人画了一头大象，最上面是长鼻子，下面是身子、腿和尾巴。
- glyph: 野
  pinyin: yě
  meaning: 城和村子外面的地方
  words: [野外 yě wài @national-park, 野花 yě huā @blossom]
  topic: nature
  alike: 理舒里予
  write: true
  parts: [里 meaning 1-7, 予 sound 8-11]
  made: phonetic
  origin: 左边的“里”有田又有土，表示大片的田野。右边提示古时候的读音。
- glyph: 拦
  pinyin: lán
  meaning: 挡住，不让过去
  words: [拦住 lán zhù, 拦路 lán lù @construction]
  topic: actions
  alike: 烂拉拼栏
  parts: [扌 meaning 1-3, 兰 sound 4-8]
  made: phonetic
  traditional: 攔
  origin: 伸出手把路挡住就是拦，所以用提手旁。“兰”和它读音一样。
- glyph: 哪
  pinyin: nǎ
  meaning: 用来问是什么地方、什么东西
  words: [哪里 nǎ lǐ, 哪个 nǎ ge]
  topic: function
  alike: 那啊啦挪
  write: true
  parts: [口 meaning 1-3, 那 sound 4-9]
  made: phonetic
  origin: “那”加上一个“口”，张口一问，就成了“哪里”的“哪”。
- glyph: 那
  pinyin: nà
  meaning: 指离自己远的人或东西
  words: [那里 nà lǐ, 那个 nà ge]
  topic: function
  alike: 哪都邻邦
  write: true
  parts: ['? sound 1-4', 阝=邑 mark 5-6]
  made: borrowed
  origin: 它本来是一个古国的名字，所以有右耳旁，后来被借去指远处的东西。
- glyph: 领
  pinyin: lǐng
  meaning: 衣服围着脖子的部分；也指带着
  words: [衣领 yī lǐng, 红领巾 hóng lǐng jīn]
  topic: clothes
  alike: 邻铃顶岭
  write: true
  parts: [令 sound 1-5, 页 meaning 6-11]
  made: phonetic
  traditional: 領
  origin: 右边的“页”原来是人头，它本来指头下面的脖子。“令”告诉我们它的读音。
- glyph: 壁
  pinyin: bì
  meaning: 墙
  words: [墙壁 qiáng bì @brick, 壁虎 bì hǔ @gecko]
  topic: home
  picture: brick
  alike: 望璧臂避
  parts: [辟 sound 1-13, 土 meaning 14-16]
  made: phonetic
  origin: 古时候的墙是用土筑的，所以下面是“土”。上面那部分提示读音。
- glyph: 借
  pinyin: jiè
  meaning: 先用一下别人的，用完要还
  words: [借书 jiè shū, 借用 jiè yòng]
  topic: actions
  alike: 惜错做猎
  parts: [亻 meaning 1-2, 昔 sound 3-10]
  made: phonetic
  origin: 借东西是人和人之间的事，所以用单人旁。右边古时候和它读音相近。
- glyph: 咬
  pinyin: yǎo
  meaning: 上下牙齿用力夹住
  words: [咬住 yǎo zhù, 咬一口 yǎo yì kǒu]
  topic: actions
  alike: 校交饺较
  parts: [口 meaning 1-3, 交 sound 4-9]
  made: phonetic
  origin: 咬东西要用嘴里的牙，所以左边是“口”。“交”是管读音的。
- glyph: 难
  pinyin: nán
  meaning: 不容易做到
  words: [难过 nán guò @pensive-face, 难题 nán tí]
  topic: describing
  alike: 谁准推滩
  write: true
  parts: [又 mark 1-2, 隹 mark 3-10]
  made: borrowed
  traditional: 難
  origin: 右边画的是一只鸟。它本来是一种鸟的名字，后来被借去表示困难。
- glyph: 爬
  pinyin: pá
  meaning: 手脚一起用，往前或往上去
  words: [爬山 pá shān @person-climbing, 爬行 pá xíng]
  topic: actions
  picture: person-climbing
  alike: 爪抓把吧
  parts: [爪 meaning 1-4, 巴 sound 5-8]
  made: phonetic
  origin: 小动物用爪子抓着地往前爬，所以有“爪”。“巴”能帮我们想起它的读音。
- glyph: 您
  pinyin: nín
  meaning: 对长辈客气地说“你”
  words: [您好 nín hǎo, 谢谢您 xiè xie nín]
  topic: people
  alike: 你悠怎想
  write: true
  parts: [你 sound 1-7, 心 meaning 8-11]
  made: phonetic
  origin: 可以这样记：把“你”放在“心”上，就是表示尊敬的“您”。
  aid: true
- glyph: 拨
  pinyin: bō
  meaning: 用手指或小棍轻轻推动
  words: [拨开 bō kāi, 拨浪鼓 bō làng gǔ]
  topic: actions
  alike: 拔泼发披
  parts: [扌 meaning 1-3, 发 sound 4-8]
  made: phonetic
  traditional: 撥
  origin: 拨东西要动手指，所以是提手旁。“发”古时候和它读音相近。
- glyph: 赶
  pinyin: gǎn
  meaning: 加快脚步追上去
  words: [赶快 gǎn kuài, 追赶 zhuī gǎn]
  topic: actions
  alike: 起走赴超
  write: true
  parts: [走 meaning 1-7, 干 sound 8-10]
  made: phonetic
  traditional: 趕
  origin: 要赶上别人，就得快快走，所以用“走”。“干”告诉我们它的读音。
- glyph: 摆
  pinyin: bǎi
  meaning: 把东西放好；也指来回摇
  words: [摇摆 yáo bǎi, 摆手 bǎi shǒu @waving-hand]
  topic: actions
  alike: 摇摸罢
  parts: [扌 meaning 1-3, 罢 sound 4-13]
  made: phonetic
  traditional: 擺
  origin: 摆东西、摆摆手都用手，所以是提手旁。右边的“罢”提示读音。
- glyph: 过
  pinyin: guò
  meaning: 从这边到那边
  words: [过河 guò hé, 过年 guò nián @red-paper-lantern]
  topic: actions
  alike: 这边还寸
  write: true
  parts: [寸 mark 1-3, 辶 meaning 4-6]
  made: phonetic
  traditional: 過
  origin: 过桥、过河都要走，所以有走之底。里面后来简化成了“寸”。
- glyph: 孩
  pinyin: hái
  meaning: 年纪小的人
  words: [孩子 hái zi @child, 女孩 nǚ hái @girl]
  topic: family
  picture: child
  alike: 该刻孙孤
  write: true
  parts: [子 meaning 1-3, 亥 sound 4-9]
  made: phonetic
  origin: 左边的“子”是小娃娃，它本来指小娃娃笑。右边提示读音。
- glyph: 转
  pinyin: zhuǎn
  meaning: 换一个方向
  words: [转身 zhuǎn shēn, 转弯 zhuǎn wān @right-arrow-curving-left]
  topic: actions
  alike: 传轮轻专
  write: true
  parts: [车 meaning 1-4, 专 sound 5-8]
  made: phonetic
  traditional: 轉
  origin: 车子到了路口要转弯，所以左边是“车”。“专”读起来和它很像。
- glyph: 吵
  pinyin: chǎo
  meaning: 声音又大又乱，让人心烦
  words: [吵闹 chǎo nào, 吵架 chǎo jià]
  topic: speech
  alike: 沙炒抄少
  write: true
  parts: [口 meaning 1-3, 少 sound 4-7]
  made: phonetic
  origin: 七嘴八舌才会吵，所以左边是“口”。“少”能帮我们想起它的读音。
- glyph: 现
  pinyin: xiàn
  meaning: 眼前这个时候；也指露出来
  words: [现在 xiàn zài, 发现 fā xiàn]
  topic: time
  alike: 玩视观见
  write: true
  parts: [王=玉 meaning 1-4, 见 both 5-8]
  made: phonetic
  traditional: 現
  origin: 王字旁是玉，玉的光彩露出来，让人看见了。“见”也提示读音。
- glyph: 顶
  pinyin: dǐng
  meaning: 最高的地方；也指用头撑着
  words: [山顶 shān dǐng @snow-capped-mountain, 头顶 tóu dǐng]
  topic: position
  alike: 领页顺项
  write: true
  parts: [丁 sound 1-2, 页 meaning 3-8]
  made: phonetic
  traditional: 頂
  origin: 右边的“页”原来是人头，头的最上面就是顶。“丁”的读音和它差不多。
- glyph: 胖
  pinyin: pàng
  meaning: 身上的肉多
  words: [胖乎乎 pàng hū hū, 长胖 zhǎng pàng]
  topic: describing
  alike: 伴拌胆半
  parts: [月=肉 meaning 1-4, 半 both 5-9]
  made: phonetic
  origin: 左边的月字旁其实是肉。它本来指半边肉，后来指身上肉多。“半”也提示读音。
- glyph: 票
  pinyin: piào
  meaning: 坐车、进门时要用的小纸片
  words: [车票 chē piào @ticket, 门票 mén piào @admission-tickets]
  topic: travel
  picture: ticket
  alike: 要飘漂栗
  parts: [覀 mark 1-6, 示 mark 7-11]
  made: borrowed
  origin: 它本来指火星往上飞，下面原来是“火”，后来被借去表示车票的票。
- glyph: 户
  pinyin: hù
  meaning: 门；也指一家人
  words: [户外 hù wài, 窗户 chuāng hu]
  topic: home
  alike: 护房尺尸
  write: true
  made: pictograph
  origin: 古时候的“门”有两扇，“户”只画了其中的一扇。
- glyph: 交
  pinyin: jiāo
  meaning: 把东西给别人；也指互相来往
  words: [交朋友 jiāo péng you @handshake, 公交车 gōng jiāo chē @bus]
  topic: actions
  alike: 文父校咬
  write: true
  made: pictograph
  origin: 古人画了一个人，两条腿交叉在一起。
- glyph: 父
  pinyin: fù
  meaning: 爸爸
  words: [父亲 fù qīn @man, 父母 fù mǔ]
  topic: family
  picture: man
  alike: 交文爸爷
  write: true
  made: pictograph
  origin: 古字是一只手拿着石斧。拿着石斧干活养家的人，就是父亲。
