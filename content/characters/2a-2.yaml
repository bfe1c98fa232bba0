- glyph: 帆
  pinyin: fān
  meaning: 挂在船上兜风的大布
  words: [帆船 fān chuán @sailboat, 船帆 chuán fān]
  topic: travel
  picture: sailboat
  alike: 机凡巩
  parts: [巾 meaning 1-3, 凡 sound 4-6]
  made: phonetic
  origin: 船帆是一大块布，所以左边是“巾”。右边的“凡”提示读音。
- glyph: 港
  pinyin: gǎng
  meaning: 让大船停靠的地方
  words: [港口 gǎng kǒu, 海港 hǎi gǎng]
  topic: travel
  alike: 洪满巷
  parts: [氵 meaning 1-3, 巷 sound 4-12]
  made: phonetic
  origin: 港在水边，所以用三点水。右边是小巷的“巷”，古时候读音相近。
- glyph: 湾
  pinyin: wān
  meaning: 水边弯进去的地方
  words: [海湾 hǎi wān, 河湾 hé wān]
  topic: nature
  alike: 弯变滚
  parts: [氵 meaning 1-3, 弯 both 4-12]
  made: phonetic
  traditional: 灣
  origin: 三点水加“弯”，就是水流拐弯的地方，读音也和“弯”一样。
- glyph: 塘
  pinyin: táng
  meaning: 不太大、不太深的水池
  words: [池塘 chí táng, 鱼塘 yú táng]
  topic: nature
  alike: 糖唐
  parts: [土 meaning 1-3, 唐 sound 4-13]
  made: phonetic
  origin: 它原来指用土堆起来挡水的堤，所以是提土旁。它和唐诗的“唐”同音。
- glyph: 稻
  pinyin: dào
  meaning: 长在水田里、能结出大米的庄稼
  words: [水稻 shuǐ dào @sheaf-of-rice, 稻田 dào tián]
  topic: farm
  picture: sheaf-of-rice
  alike: 稼蹈滔
  parts: [禾 meaning 1-5, 舀 sound 6-15]
  made: phonetic
  origin: 稻子是一种庄稼，所以用禾木旁。右边是舀水的“舀”，提示读音。
- glyph: 垂
  pinyin: chuí
  meaning: 一头向下挂着
  words: [垂下 chuí xià, 垂柳 chuí liǔ]
  topic: actions
  alike: 重乘睡
  made: phonetic
  origin: 古字下面是土地，上面像草木的枝叶一条条挂下来，也表示读音。
- glyph: 园
  pinyin: yuán
  meaning: 种花种菜或让人游玩的地方
  words: [公园 gōng yuán, 花园 huā yuán]
  topic: town
  alike: 圆元国
  write: true
  parts: [囗 meaning 1-2+7, 元 sound 3-6]
  made: phonetic
  traditional: 園
  origin: 外面的方框像园子的围墙，里面的“元”告诉我们读音。
- glyph: 溪
  pinyin: xī
  meaning: 山里细细的小河
  words: [小溪 xiǎo xī @valley-stream, 溪水 xī shuǐ]
  topic: nature
  alike: 深
  parts: [氵 meaning 1-3, 奚 sound 4-13]
  made: phonetic
  origin: 小溪里流着山泉水，所以用三点水。右半边单独念，也是这个音。
- glyph: 丛
  pinyin: cóng
  meaning: 挤在一起生长的草木
  words: [草丛 cǎo cóng, 花丛 huā cóng]
  topic: plants
  alike: 从众坐
  write: true
  parts: [从 sound 1-4, 一 mark 5]
  made: phonetic
  traditional: 叢
  origin: 它原来笔画很多。现在用“从”表示读音，下面再添上一横。
- glyph: 群
  pinyin: qún
  meaning: 聚在一起的许多人或动物
  words: [一群 yì qún, 羊群 yáng qún]
  topic: numbers
  alike: 裙样
  write: true
  parts: [君 sound 1-7, 羊 meaning 8-13]
  made: phonetic
  origin: 羊最爱成群地待在一起，所以右边是“羊”。“君”提示读音。
- glyph: 队
  pinyin: duì
  meaning: 排得整整齐齐的一行人
  words: [排队 pái duì, 队长 duì zhǎng]
  topic: school
  alike: 认从阳
  write: true
  parts: [阝=阜 meaning 1-2, 人 meaning 3-4]
  made: borrowed
  traditional: 隊
  origin: 古字画的是人从山坡上掉下来，后来被借去表示队伍。
- glyph: 铜
  pinyin: tóng
  meaning: 一种红黄色的金属
  words: [铜牌 tóng pái @3rd-place-medal, 铜钱 tóng qián]
  topic: tools
  alike: 钢同洞
  parts: [钅 meaning 1-5, 同 sound 6-11]
  made: phonetic
  traditional: 銅
  origin: 铜是一种金属，所以用金字旁。它和右边的“同”读音一样。
- glyph: 号
  pinyin: hào
  meaning: 排次序的数，也指一种喇叭
  words: [号码 hào mǎ, 小号 xiǎo hào @trumpet]
  topic: numbers
  alike: 另亏兄
  write: true
  parts: [口 meaning 1-3, 丂 sound 4-5]
  made: phonetic
  traditional: 號
  origin: 它最早是大声喊叫的意思，所以上面有一张“口”。下面的部分提示读音。
- glyph: 壮
  pinyin: zhuàng
  meaning: 身体结实，力气大
  words: [强壮 qiáng zhuàng @flexed-biceps, 壮大 zhuàng dà]
  topic: describing
  picture: flexed-biceps
  alike: 状妆北
  parts: [丬 sound 1-3, 士 meaning 4-6]
  made: phonetic
  traditional: 壯
  origin: 右边的“士”指长大了的男子，又高又有力气。左半边提示读音。
- glyph: 掌
  pinyin: zhǎng
  meaning: 手心这一面
  words: [手掌 shǒu zhǎng @raised-hand, 鼓掌 gǔ zhǎng @clapping-hands]
  topic: body
  picture: raised-hand
  alike: 常拿堂
  parts: [尚 sound 1-8, 手 meaning 9-12]
  made: phonetic
  origin: 手掌长在手上，所以下面是“手”。上面是“尚”变来的，提示读音。
- glyph: 枫
  pinyin: fēng
  meaning: 秋天叶子会变红的一种树
  words: [枫叶 fēng yè @maple-leaf, 枫树 fēng shù]
  topic: plants
  picture: maple-leaf
  alike: 风机
  parts: [木 meaning 1-4, 风 sound 5-8]
  made: phonetic
  traditional: 楓
  origin: 枫是一种树，所以有木字旁。念一念右边的“风”，就知道它的读音了。
- glyph: 松
  pinyin: sōng
  meaning: 叶子像针、冬天也绿的树
  words: [松树 sōng shù @evergreen-tree, 松鼠 sōng shǔ @chipmunk]
  topic: plants
  picture: evergreen-tree
  alike: 公检
  write: true
  parts: [木 meaning 1-4, 公 sound 5-8]
  made: phonetic
  origin: 木字旁告诉我们它是一种树。“公”的读音和它有点像。
- glyph: 柏
  pinyin: bǎi
  meaning: 叶子像小鳞片、四季常绿的树
  words: [柏树 bǎi shù, 松柏 sōng bǎi]
  topic: plants
  alike: 拍伯怕
  write: true
  parts: [木 meaning 1-4, 白 sound 5-9]
  made: phonetic
  origin: 柏树是四季常绿的树木，所以左边是“木”。“白”提示读音。
- glyph: 守
  pinyin: shǒu
  meaning: 在旁边看护着，不离开
  words: [守门 shǒu mén, 守护 shǒu hù]
  topic: actions
  alike: 字宁安
  parts: [宀 meaning 1-3, 寸 meaning 4-6]
  made: compound
  origin: 宝盖头是房子，“寸”原来是一只手。用手护住房子，就是守。
- glyph: 银
  pinyin: yín
  meaning: 一种白白亮亮的贵重金属
  words: [银色 yín sè, 银河 yín hé @milky-way]
  topic: colours
  alike: 很根跟
  write: true
  parts: [钅 meaning 1-5, 艮 sound 6-11]
  made: phonetic
  traditional: 銀
  origin: 银子和金子都是金属，所以用金字旁。右半边和它古时候读音相近。
- glyph: 杏
  pinyin: xìng
  meaning: 黄黄的、又酸又甜的小果子
  words: [杏花 xìng huā, 杏树 xìng shù]
  topic: food
  alike: 古李呆
  parts: [木 meaning 1-4, 口 mark 5-7]
  made: phonetic
  origin: 杏长在树上，所以上面是“木”。下面的“口”是怎么来的，大家说法不一。
- glyph: 化
  pinyin: huà
  meaning: 变成了另一个样子
  words: [变化 biàn huà, 融化 róng huà]
  topic: actions
  alike: 花比北
  write: true
  parts: [亻 meaning 1-2, '? meaning 3-4']
  made: compound
  origin: 古字画了两个人，一个正着站，一个倒过来，表示样子变了。
- glyph: 桂
  pinyin: guì
  meaning: 秋天开小花、香味很浓的树
  words: [桂花 guì huā, 桂树 guì shù]
  topic: plants
  alike: 挂娃蛙
  write: true
  parts: [木 meaning 1-4, 圭 sound 5-10]
  made: phonetic
  origin: 桂花开在树上，所以用木字旁。右边两个“土”叠成的字提示读音。
- glyph: 世
  pinyin: shì
  meaning: 世界，天底下所有的地方
  words: [世界 shì jiè @globe-showing-asia-australia, 世上 shì shàng]
  topic: nature
  alike: 也甘
  write: true
  made: sign
  origin: 有人说它是三个“十”连在一起，三十年叫一世；也有人说它画的是树叶。
- glyph: 界
  pinyin: jiè
  meaning: 把两个地方分开的那条线
  words: [世界 shì jiè @globe-showing-asia-australia, 边界 biān jiè]
  topic: position
  alike: 果累介
  write: true
  parts: [田 meaning 1-5, 介 sound 6-9]
  made: phonetic
  origin: 它原来指田和田之间的分界线，所以上面是“田”。它和介绍的“介”同音。
- glyph: 孔
  pinyin: kǒng
  meaning: 小小的洞
  words: [鼻孔 bí kǒng, 孔雀 kǒng què @peacock]
  topic: describing
  alike: 扎礼孙
  write: true
  parts: [子 meaning 1-3, 乚 mark 4]
  made: sign
  origin: 左边的“子”是小娃娃。有人说那一弯表示娃娃在吃奶，也有人说指着头顶。
- glyph: 雀
  pinyin: què
  meaning: 麻雀这样的小鸟
  words: [麻雀 má què, 孔雀 kǒng què @peacock]
  topic: animals
  alike: 省雄
  parts: [小 meaning 1-3, 隹 meaning 4-11]
  made: compound
  origin: 上面是“小”，下面画的是一只短尾巴鸟，合起来就是小鸟。
- glyph: 雄
  pinyin: xióng
  meaning: 公的动物，也指强壮勇敢
  words: [英雄 yīng xióng @person-superhero, 雄鹰 xióng yīng @eagle]
  topic: describing
  alike: 难准推
  parts: [厷 sound 1-4, 隹 meaning 5-12]
  made: phonetic
  origin: 它原来指公鸟，右边画的就是一只鸟。左半边和它古时候读音相近。
- glyph: 鹰
  pinyin: yīng
  meaning: 嘴像钩子、飞得很高的大鸟
  words: [老鹰 lǎo yīng @eagle, 猫头鹰 māo tóu yīng @owl]
  topic: animals
  picture: eagle
  alike: 雁磨
  parts: ['? sound 1-13', 鸟 meaning 14-18]
  made: phonetic
  traditional: 鷹
  origin: 鹰是凶猛的大鸟，所以下面有个“鸟”。上面的部分表示读音。
- glyph: 雁
  pinyin: yàn
  meaning: 秋天排着队飞往南方的大鸟
  words: [大雁 dà yàn @wild-goose, 雁群 yàn qún]
  topic: animals
  picture: wild-goose
  alike: 鹰雀难
  parts: [厂 mark 1-2, 亻 meaning 3-4, 隹 meaning 5-12]
  made: phonetic
  origin: 大雁是鸟，这个字里就藏着一只鸟。外面的一横一撇，古时候表示读音。
- glyph: 深
  pinyin: shēn
  meaning: 从上面到底下离得很远
  words: [深浅 shēn qiǎn, 深海 shēn hǎi]
  topic: describing
  alike: 探溪
  parts: [氵 meaning 1-3, 罙 sound 4-11]
  made: phonetic
  origin: 水深得看不见底，所以用三点水。右半边表示读音。
- glyph: 灵
  pinyin: líng
  meaning: 反应快，动作巧
  words: [灵活 líng huó, 灵巧 líng qiǎo]
  topic: describing
  alike: 灭寻
  write: true
  parts: [彐 mark 1-3, 火 mark 4-7]
  made: substituted
  traditional: 靈
  origin: 它原来的写法有二十四画，太难写了，人们就换用了这个简单的字。
- glyph: 休
  pinyin: xiū
  meaning: 停下来歇一歇
  words: [休息 xiū xi, 午休 wǔ xiū]
  topic: actions
  alike: 体林什
  write: true
  parts: [亻 meaning 1-2, 木 meaning 3-6]
  made: compound
  origin: 一个人走累了，靠在大树旁边歇一歇，这就是“休”。
- glyph: 猫
  pinyin: māo
  meaning: 喵喵叫、会捉老鼠的动物
  words: [小猫 xiǎo māo @cat, 熊猫 xióng māo @panda]
  topic: animals
  picture: cat
  alike: 苗描猪
  write: true
  parts: [犭 meaning 1-3, 苗 sound 4-11]
  made: phonetic
  traditional: 貓
  origin: 反犬旁表示四条腿的动物。右边的“苗”提示读音，还有点像猫叫呢。
- glyph: 季
  pinyin: jì
  meaning: 春夏秋冬，每一个叫一季
  words: [四季 sì jì, 季节 jì jié]
  topic: time
  picture: four-seasons
  alike: 李秀
  write: true
  parts: [禾 meaning 1-5, 子 meaning 6-8]
  made: compound
  origin: “禾”加“子”，原来指最幼小的，后来也用来说春夏秋冬。
- glyph: 蝴
  pinyin: hú
  meaning: 蝴蝶，有漂亮大翅膀的昆虫
  words: [蝴蝶 hú dié @butterfly, 蝴蝶结 hú dié jié @ribbon]
  topic: animals
  alike: 湖胡蝶
  parts: [虫 meaning 1-6, 胡 sound 7-15]
  made: phonetic
  origin: 蝴蝶是毛毛虫变的，所以用虫字旁。它没有胡子，“胡”只管读音。
- glyph: 蝶
  pinyin: dié
  meaning: 蝴蝶，爱在花丛里飞来飞去
  words: [蝴蝶 hú dié @butterfly, 彩蝶 cǎi dié]
  topic: animals
  picture: butterfly
  alike: 蝴蜂碟
  parts: [虫 meaning 1-6, 枼 sound 7-15]
  made: phonetic
  origin: 左边的“虫”说明它是昆虫。右半边原来画的是树上的叶子，在这里提示读音。
- glyph: 麦
  pinyin: mài
  meaning: 能磨成面粉的庄稼
  words: [小麦 xiǎo mài @three-wheat-ears, 麦苗 mài miáo]
  topic: farm
  alike: 表青
  write: true
  parts: ['? meaning 1-4', 夂 mark 5-7]
  made: phonetic
  traditional: 麥
  origin: 上半边原来画的是一棵麦子，下面的部分有人说是脚，有人说是麦根。
- glyph: 嫩
  pinyin: nèn
  meaning: 刚长出来，软软的
  words: [嫩芽 nèn yá @seedling, 嫩绿 nèn lǜ]
  topic: describing
  alike: 漱数
  parts: [女 meaning 1-3, '? mark 4-14']
  made: phonetic
  origin: 古人用女字旁表示柔软娇嫩。右半边原来表示读音，后来写变了样。
- glyph: 肥
  pinyin: féi
  meaning: 长得胖，肉很多
  words: [肥胖 féi pàng, 肥皂 féi zào @soap]
  topic: describing
  alike: 把吧
  write: true
  parts: [月=肉 meaning 1-4, 巴 mark 5-8]
  made: compound
  origin: 月字旁是“肉”，肉多就是肥。右边原来像跪坐的人，后来写成了“巴”。
- glyph: 农
  pinyin: nóng
  meaning: 种庄稼的事
  words: [农民 nóng mín @farmer, 农田 nóng tián]
  topic: farm
  picture: farmer
  alike: 衣浓表
  write: true
  made: compound
  traditional: 農
  origin: 古字画的是拿着农具在草木间除草种田，后来越写越简单。
- glyph: 勤
  pinyin: qín
  meaning: 做事肯出力，不偷懒
  words: [勤劳 qín láo, 勤快 qín kuai]
  topic: describing
  alike: 劲谨
  parts: [堇 sound 1-11, 力 meaning 12-13]
  made: phonetic
  origin: 勤劳的人舍得出力气，所以右边是“力”。左半边提示读音。
- glyph: 归
  pinyin: guī
  meaning: 回来，或者还回去
  words: [归还 guī huán, 回归 huí guī]
  topic: actions
  alike: 扫旧妇
  write: true
  parts: ['? mark 1-2', 彐 mark 3-5]
  made: phonetic
  traditional: 歸
  origin: 它原来的写法里有一只脚和一把扫帚，古人说是指女子出嫁，也用来表示回来。
- glyph: 戴
  pinyin: dài
  meaning: 把帽子、眼镜等放在身上
  words: [戴上 dài shàng, 戴帽子 dài mào zi]
  topic: clothes
  alike: 栽截载
  write: true
  parts: ['? sound 1-3+15-17', 異 meaning 4-14]
  made: phonetic
  origin: 里面的部分原来画的是一个人举起双手往头上戴东西。外面的部分提示读音。
- glyph: 谷
  pinyin: gǔ
  meaning: 稻子、小米这些粮食
  words: [谷子 gǔ zi @millet-plant, 稻谷 dào gǔ]
  topic: farm
  alike: 合容各
  write: true
  made: substituted
  traditional: 穀
  origin: 它本来画的是水流出山口，指山谷。后来也代替了表示粮食的那个难写的字。
- glyph: 虽
  pinyin: suī
  meaning: 用在“虽然”里，后面常跟着“但是”
  words: [虽然 suī rán, 虽说 suī shuō]
  topic: function
  alike: 虫强吊
  write: true
  parts: [口 mark 1-3, 虫 meaning 4-9]
  made: borrowed
  traditional: 雖
  origin: 它原来是一种像蜥蜴的小动物的名字，后来被借去说“虽然”。
- glyph: 辛
  pinyin: xīn
  meaning: 又累又不容易
  words: [辛苦 xīn kǔ, 辛勤 xīn qín]
  topic: feelings
  alike: 幸亲立
  write: true
  made: pictograph
  origin: 古字画的是一把惩罚人用的刀，后来就有了难受、劳苦的意思。
- glyph: 苦
  pinyin: kǔ
  meaning: 像药一样难吃的味道
  words: [苦瓜 kǔ guā, 辛苦 xīn kǔ]
  topic: food
  alike: 古苗若
  write: true
  parts: [艹 meaning 1-3, 古 sound 4-8]
  made: phonetic
  origin: 它原来是一种很苦的野菜，所以有草字头。“古”提示读音。
- glyph: 制
  pinyin: zhì
  meaning: 动手做出东西
  words: [制作 zhì zuò, 制造 zhì zào]
  topic: actions
  alike: 刺到
  parts: ['? mark 1-6', 刂 meaning 7-8]
  made: compound
  traditional: 製
  origin: 左边原来是一棵枝条很多的树，右边是刀。用刀修木头，就能做出东西。
- glyph: 丑
  pinyin: chǒu
  meaning: 样子不好看
  words: [小丑 xiǎo chǒu @clown-face, 丑小鸭 chǒu xiǎo yā]
  topic: describing
  alike: 五互
  write: true
  made: substituted
  traditional: 醜
  origin: 它本来画的是弯着手指的手，后来代替了表示难看的那个同音字。
- glyph: 诚
  pinyin: chéng
  meaning: 真心实意，不说假话
  words: [诚实 chéng shí, 真诚 zhēn chéng]
  topic: feelings
  alike: 城成试
  write: true
  parts: [讠 meaning 1-2, 成 sound 3-8]
  made: phonetic
  traditional: 誠
  origin: 诚实就是说真话，所以用言字旁。“成”和它读音一样。
- glyph: 虚
  pinyin: xū
  meaning: 空空的，也指不骄傲
  words: [虚心 xū xīn, 谦虚 qiān xū]
  topic: describing
  alike: 虎虑
  parts: [虍 sound 1-6, 业 mark 7-11]
  made: phonetic
  traditional: 虛
  origin: 它原来指空旷的大土山，下面是“丘”变来的。虎字头和它古时候读音相近。
- glyph: 假
  pinyin: jiǎ
  meaning: 不是真的
  words: [真假 zhēn jiǎ, 假装 jiǎ zhuāng]
  topic: describing
  alike: 做段暇
  parts: [亻 meaning 1-2, 叚 sound 3-11]
  made: phonetic
  origin: 它有向人借用的意思，所以是单人旁。借来的不算真是自己的。右半边表示读音。
- glyph: 漠
  pinyin: mò
  meaning: 到处是沙、很少有水的地方
  words: [沙漠 shā mò @desert, 荒漠 huāng mò]
  topic: nature
  picture: desert
  alike: 摸模
  parts: [氵 meaning 1-3, 莫 sound 4-13]
  made: phonetic
  origin: 古人说沙漠里的沙会像水一样流动，它就带着三点水。“莫”和它同音。
- glyph: 助
  pinyin: zhù
  meaning: 帮别人的忙
  words: [帮助 bāng zhù, 助手 zhù shǒu]
  topic: actions
  alike: 动肋
  write: true
  parts: [且 sound 1-5, 力 meaning 6-7]
  made: phonetic
  origin: 帮助别人要出力，所以右边是“力”。“且”和它古时候读音相近。
- glyph: 富
  pinyin: fù
  meaning: 钱或东西很多
  words: [丰富 fēng fù, 富有 fù yǒu]
  topic: describing
  alike: 福幅
  parts: [宀 meaning 1-3, 畐 both 4-12]
  made: phonetic
  origin: 宝盖头是房子，里面放着一个装得满满的坛子，表示家里东西多。
- glyph: 饥
  pinyin: jī
  meaning: 肚子饿，想吃东西
  words: [饥饿 jī è, 充饥 chōng jī]
  topic: feelings
  alike: 机饭饮
  write: true
  parts: [饣 meaning 1-3, 几 sound 4-5]
  made: phonetic
  traditional: 飢
  origin: 肚子饿了就想吃东西，所以用食字旁。“几”提示读音。
