- glyph: 梦
  pinyin: mèng
  meaning: 睡着以后好像看见的事
  words: [做梦 zuò mèng, 梦想 mèng xiǎng]
  topic: feelings
  alike: 楚林
  write: true
  parts: [林 mark 1-8, 夕 meaning 9-11]
  made: phonetic
  traditional: 夢
  origin: 下面的“夕”是夜晚，梦在夜里来。上面原来很难写，后来换成了“林”。
- glyph: 躺
  pinyin: tǎng
  meaning: 把身体平平地放倒
  words: [躺下 tǎng xià @person-in-bed, 平躺 píng tǎng]
  topic: actions
  picture: person-in-bed
  alike: 躲趟淌
  parts: [身 meaning 1-7, 尚 sound 8-15]
  made: phonetic
  origin: 躺下是把整个身体放平，所以左边是“身”。“尚”提示读音。
- glyph: 聊
  pinyin: liáo
  meaning: 轻轻松松地说话
  words: [聊天 liáo tiān @speech-balloon, 无聊 wú liáo]
  topic: speech
  alike: 柳取
  parts: [耳 meaning 1-6, 卯 sound 7-11]
  made: borrowed
  origin: 它原来指耳朵里嗡嗡响，所以有耳字旁，后来被借去说聊天。
- glyph: 蹦
  pinyin: bèng
  meaning: 两只脚一起跳
  words: [蹦跳 bèng tiào, 蹦床 bèng chuáng]
  topic: actions
  alike: 蹲棚崩
  parts: [足 meaning 1-7, 崩 sound 8-18]
  made: phonetic
  origin: 蹦起来全靠两只脚，所以是足字旁。右半边提示读音。
- glyph: 精
  pinyin: jīng
  meaning: 特别好，特别细
  words: [精彩 jīng cǎi, 精灵 jīng líng @person-elf]
  topic: describing
  alike: 睛情清
  write: true
  parts: [米 meaning 1-6, 青 sound 7-14]
  made: phonetic
  origin: 它原来指挑出来的上等好米，所以用米字旁。“青”提示读音。
- glyph: 境
  pinyin: jìng
  meaning: 周围的地方
  words: [环境 huán jìng, 梦境 mèng jìng]
  topic: position
  alike: 镜竟墙
  parts: [土 meaning 1-3, 竟 both 4-14]
  made: phonetic
  origin: “竟”有到头的意思，也提示读音。加上提土旁，原来指土地的边界。
- glyph: 叮
  pinyin: dīng
  meaning: 蚊子咬人，也指清脆的响声
  words: [叮当 dīng dāng, 叮咬 dīng yǎo @mosquito]
  topic: actions
  alike: 钉订叶
  parts: [口 meaning 1-3, 丁 sound 4-5]
  made: phonetic
  origin: 叮嘱要用嘴，蚊子叮人也用嘴，所以是口字旁。“丁”和它同音。
- glyph: 匹
  pinyin: pǐ
  meaning: 数马的时候用的字
  words: [一匹 yì pǐ, 马匹 mǎ pǐ]
  topic: numbers
  alike: 四区巨
  write: true
  made: pictograph
  origin: 古字像一卷折起来的布，原来用来数布，后来也用来数马。
- glyph: 郊
  pinyin: jiāo
  meaning: 城市外面不远的地方
  words: [郊外 jiāo wài, 郊游 jiāo yóu]
  topic: town
  alike: 交校
  parts: [交 sound 1-6, 阝=邑 meaning 7-8]
  made: phonetic
  origin: 右耳旁表示城，城外的地方就是郊。它和交朋友的“交”同音。
- glyph: 微
  pinyin: wēi
  meaning: 很小，很轻
  words: [微笑 wēi xiào @slightly-smiling-face, 微风 wēi fēng]
  topic: describing
  alike: 做徽薇
  parts: [彳 meaning 1-3, '? sound 4-13']
  made: phonetic
  origin: 双人旁和走路有关，它原来指悄悄地走。右边的部分表示读音。
- glyph: 波
  pinyin: bō
  meaning: 水面上一起一伏的浪
  words: [波浪 bō làng @water-wave, 水波 shuǐ bō]
  topic: nature
  alike: 坡披破
  write: true
  parts: [氵 meaning 1-3, 皮 sound 4-8]
  made: phonetic
  origin: 波浪是水在起伏，所以有三点水。“皮”和它古时候读音相近。
- glyph: 纹
  pinyin: wén
  meaning: 东西上一道一道的线条
  words: [花纹 huā wén, 条纹 tiáo wén]
  topic: colours
  alike: 蚊文
  write: true
  parts: [纟 meaning 1-3, 文 both 4-7]
  made: phonetic
  traditional: 紋
  origin: “文”最早就是花纹的意思，加上绞丝旁，指丝绸上的花纹。
- glyph: 异
  pinyin: yì
  meaning: 不一样的
  words: [奇异 qí yì, 异常 yì cháng]
  topic: describing
  alike: 导弄
  parts: [巳 mark 1-3, 廾 mark 4-6]
  made: compound
  traditional: 異
  origin: 古字画的是一个人举起双手，头上戴着大面具，样子和平常很不一样。
- glyph: 恋
  pinyin: liàn
  meaning: 心里喜欢，舍不得离开
  words: [留恋 liú liàn, 依恋 yī liàn]
  topic: feelings
  alike: 变弯
  write: true
  parts: ['? mark 1-6', 心 meaning 7-10]
  made: phonetic
  traditional: 戀
  origin: 舍不得是心里的感觉，所以下面是“心”。上面原来表示读音，后来写简单了。
- glyph: 舍
  pinyin: shě
  meaning: 放下，不要了
  words: [舍得 shě de, 舍不得 shě bu de]
  topic: feelings
  alike: 舌含合
  write: true
  parts: [人 mark 1-2, 舌 mark 3-8]
  made: substituted
  traditional: 捨
  origin: 它画的是有屋顶、有柱子的房舍。表示放下的字原来多个提手旁，后来也写成它。
- glyph: 求
  pinyin: qiú
  meaning: 很想要，请别人帮忙
  words: [请求 qǐng qiú @folded-hands, 要求 yāo qiú]
  topic: speech
  alike: 球救术
  write: true
  made: borrowed
  origin: 有人说它画的是毛皮衣，有人说是多脚的虫，后来被借去表示请求。
- glyph: 拾
  pinyin: shí
  meaning: 从地上捡起来
  words: [拾起 shí qǐ, 收拾 shōu shi]
  topic: actions
  alike: 给抬哈
  parts: [扌 meaning 1-3, 合 sound 4-9]
  made: phonetic
  origin: 捡东西要伸手，所以用提手旁。“合”和它古时候读音相近。
- glyph: 骑
  pinyin: qí
  meaning: 两腿分开坐在上面
  words: [骑马 qí mǎ @horse-racing, 骑车 qí chē @person-biking]
  topic: travel
  picture: person-biking
  alike: 椅奇寄
  parts: [马 meaning 1-3, 奇 sound 4-11]
  made: phonetic
  traditional: 騎
  origin: 古人出门常常骑马，所以是马字旁。“奇”和它读音一样。
- glyph: 骄
  pinyin: jiāo
  meaning: 觉得自己很了不起
  words: [骄傲 jiāo ào, 骄阳 jiāo yáng]
  topic: feelings
  alike: 桥轿
  parts: [马 meaning 1-3, 乔 sound 4-9]
  made: phonetic
  traditional: 驕
  origin: 它原来指又高又壮的马，昂着头很神气。右半边提示读音。
- glyph: 傲
  pinyin: ào
  meaning: 觉得自己最好，看不起别人
  words: [骄傲 jiāo ào, 傲慢 ào màn]
  topic: feelings
  alike: 做熬敖
  parts: [亻 meaning 1-2, 敖 sound 3-12]
  made: phonetic
  origin: 它说的是人自以为了不起，所以用单人旁。右半边提示读音。
- glyph: 渡
  pinyin: dù
  meaning: 从河这边到河那边
  words: [渡河 dù hé, 渡船 dù chuán @ferry]
  topic: travel
  alike: 度席
  parts: [氵 meaning 1-3, 度 sound 4-12]
  made: phonetic
  origin: 渡河要从水上过，所以有三点水。它和温度的“度”同音。
- glyph: 阿
  pinyin: ā
  meaning: 放在称呼前面，叫起来更亲热
  words: [阿姨 ā yí, 阿婆 ā pó]
  topic: function
  alike: 啊河何
  write: true
  parts: [阝=阜 meaning 1-2, 可 sound 3-7]
  made: borrowed
  origin: 它原来指大土山，所以有左耳旁，后来被借去放在称呼前面。
- glyph: 姨
  pinyin: yí
  meaning: 妈妈的姐姐或妹妹
  words: [阿姨 ā yí, 姨妈 yí mā]
  topic: family
  alike: 姑娘
  write: true
  parts: [女 meaning 1-3, 夷 sound 4-9]
  made: phonetic
  origin: 姨是妈妈的姐妹，所以用女字旁。右半边和它读音一样。
- glyph: 撑
  pinyin: chēng
  meaning: 用力顶住，或者张开
  words: [撑伞 chēng sǎn @umbrella, 撑船 chēng chuán]
  topic: actions
  alike: 掌拿擦
  parts: [扌 meaning 1-3, 掌 sound 4-15]
  made: phonetic
  traditional: 撐
  origin: 撑船、撑伞都要手上用劲，所以有提手旁。右边后来写成了“掌”，读音有点像。
- glyph: 便
  pinyin: biàn
  meaning: 做起来不麻烦
  words: [方便 fāng biàn, 随便 suí biàn]
  topic: describing
  alike: 使更硬
  write: true
  parts: [亻 meaning 1-2, 更 meaning 3-9]
  made: compound
  origin: 右半边有“更换”的意思。古人说，人觉得不合适就改一改，改了就方便了。
- glyph: 冈
  pinyin: gāng
  meaning: 不太高、顶上比较平的山
  words: [山冈 shān gāng, 景阳冈 jǐng yáng gāng]
  topic: nature
  alike: 网刚风
  parts: [冂 mark 1-2, 乂 mark 3-4]
  made: phonetic
  traditional: 岡
  origin: 它原来里面有一座“山”，指的是山脊，后来里面简化成了一个叉。
- glyph: 懂
  pinyin: dǒng
  meaning: 知道，明白了
  words: [听懂 tīng dǒng, 懂事 dǒng shì]
  topic: feelings
  alike: 情慌董
  parts: [忄 meaning 1-3, 董 sound 4-15]
  made: phonetic
  origin: 懂了就是心里明白了，所以用竖心旁。右半边是一个姓，和它同音。
- glyph: 案
  pinyin: àn
  meaning: 长条桌子，也用在“答案”里
  words: [答案 dá àn, 图案 tú àn]
  topic: school
  alike: 按安桌
  parts: [安 sound 1-6, 木 meaning 7-10]
  made: phonetic
  origin: 它原来指木头做的矮桌，所以下面是“木”。“安”提示读音。
- glyph: 翁
  pinyin: wēng
  meaning: 老爷爷
  words: [老翁 lǎo wēng @old-man, 不倒翁 bù dǎo wēng @roly-poly]
  topic: people
  picture: old-man
  alike: 公扇羽
  parts: [公 sound 1-4, 羽 meaning 5-10]
  made: borrowed
  origin: 它原来指鸟脖子上的羽毛，所以有“羽”，后来被借去称呼老爷爷。
- glyph: 橡
  pinyin: xiàng
  meaning: 橡树，也指能做橡皮的橡胶树
  words: [橡皮 xiàng pí, 橡树 xiàng shù]
  topic: plants
  alike: 像象
  parts: [木 meaning 1-4, 象 sound 5-15]
  made: phonetic
  origin: 橡是树的名字，所以有木字旁。大象的“象”只管读音。
- glyph: 枪
  pinyin: qiāng
  meaning: 能射出子弹或水的东西
  words: [水枪 shuǐ qiāng @water-pistol, 玩具枪 wán jù qiāng]
  topic: play
  picture: water-pistol
  alike: 抢苍
  parts: [木 meaning 1-4, 仓 sound 5-8]
  made: phonetic
  traditional: 槍
  origin: 古时候的枪是一根带尖头的长木杆，所以是木字旁。“仓”提示读音。
- glyph: 控
  pinyin: kòng
  meaning: 管住它，让它听指挥
  words: [遥控 yáo kòng, 控制 kòng zhì]
  topic: actions
  alike: 空挖
  parts: [扌 meaning 1-3, 空 sound 4-11]
  made: phonetic
  origin: 它原来指用手拉住弓弦，所以有提手旁。“空”提示读音。
- glyph: 坦
  pinyin: tǎn
  meaning: 又宽又平
  words: [平坦 píng tǎn, 坦克 tǎn kè]
  topic: describing
  alike: 担但胆
  write: true
  parts: [土 meaning 1-3, 旦 sound 4-8]
  made: phonetic
  origin: 它说的是土地平平的，所以用提土旁。“旦”提示读音。
- glyph: 克
  pinyin: kè
  meaning: 战胜；也是称轻重的单位
  words: [克服 kè fú, 巧克力 qiǎo kè lì @chocolate-bar]
  topic: numbers
  alike: 古兄充
  write: true
  made: pictograph
  origin: 有人说古字像戴着头盔的人，有人说像人扛着东西，都有能够、战胜的意思。
- glyph: 航
  pinyin: háng
  meaning: 船在水上走，飞机在天上飞
  words: [航行 háng xíng @ship, 航天员 háng tiān yuán @astronaut]
  topic: travel
  alike: 船般
  write: true
  parts: [舟 meaning 1-6, 亢 sound 7-10]
  made: phonetic
  origin: 左边的“舟”是船，开船远行就是航。右半边提示读音。
- glyph: 模
  pinyin: mó
  meaning: 让人照着做的样子
  words: [模型 mó xíng, 模仿 mó fǎng]
  topic: play
  alike: 摸漠
  parts: [木 meaning 1-4, 莫 sound 5-14]
  made: phonetic
  origin: 从前做东西的模子是木头的，所以用木字旁。“莫”提示读音。
- glyph: 型
  pinyin: xíng
  meaning: 东西的样式
  words: [模型 mó xíng, 大型 dà xíng]
  topic: colours
  alike: 形坚
  parts: [刑 sound 1-6, 土 meaning 7-9]
  made: phonetic
  origin: 古人铸铜器，先用泥土做模子，所以下面是“土”。上半边和它同音。
