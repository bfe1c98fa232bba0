- glyph: 虹
  pinyin: hóng
  meaning: 雨后天上弯弯的七色光带
  words: [彩虹 cǎi hóng @rainbow, 彩虹桥 cǎi hóng qiáo]
  topic: weather
  picture: rainbow
  alike: 红虾
  parts: [虫 meaning 1-6, 工 sound 7-9]
  made: phonetic
  origin: 古人以为彩虹是一条到河边喝水的大虫，所以用虫字旁。“工”提示读音。
- glyph: 浇
  pinyin: jiāo
  meaning: 把水淋上去
  words: [浇水 jiāo shuǐ, 浇花 jiāo huā]
  topic: actions
  alike: 烧绕晓
  parts: [氵 meaning 1-3, 尧 sound 4-9]
  made: phonetic
  traditional: 澆
  origin: 浇花浇菜都离不开水，所以有三点水。右半边的读音和它有点像。
- glyph: 壶
  pinyin: hú
  meaning: 有嘴、有把手，用来装水的东西
  words: [水壶 shuǐ hú, 茶壶 chá hú @teapot]
  topic: home
  picture: teapot
  alike: 壳亚
  made: pictograph
  traditional: 壺
  origin: 古人画了一把壶，上面有盖子，中间是圆肚子，下面还有底座。
- glyph: 提
  pinyin: tí
  meaning: 垂着手把东西拿起来
  words: [提起 tí qǐ, 提问 tí wèn]
  topic: actions
  alike: 题是
  write: true
  parts: [扌 meaning 1-3, 是 sound 4-12]
  made: phonetic
  origin: 提东西要用手，提手旁就在左边。“是”和它古时候读音相近。
- glyph: 洒
  pinyin: sǎ
  meaning: 让水散开落下来
  words: [洒水 sǎ shuǐ, 洒水车 sǎ shuǐ chē]
  topic: actions
  alike: 晒西酒
  write: true
  parts: [氵 meaning 1-3, 西 sound 4-9]
  made: phonetic
  traditional: 灑
  origin: 洒出去的是水，所以用三点水。“西”和它古时候读音相近。
- glyph: 挑
  pinyin: tiāo
  meaning: 用肩膀担东西，也指选一选
  words: [挑水 tiāo shuǐ, 挑选 tiāo xuǎn]
  topic: actions
  alike: 桃跳逃
  parts: [扌 meaning 1-3, 兆 sound 4-9]
  made: phonetic
  origin: 挑东西要动手，所以是提手旁。右半边提示读音，“跳”和“桃”里也有它。
- glyph: 镜
  pinyin: jìng
  meaning: 能照出自己样子的东西
  words: [镜子 jìng zi @mirror, 眼镜 yǎn jìng @glasses]
  topic: home
  picture: mirror
  alike: 境竟镇
  parts: [钅 meaning 1-5, 竟 sound 6-16]
  made: phonetic
  traditional: 鏡
  origin: 古时候的镜子是用铜磨亮做成的，所以用金字旁。它和竟然的“竟”同音。
- glyph: 拿
  pinyin: ná
  meaning: 用手抓住东西
  words: [拿起 ná qǐ, 拿走 ná zǒu]
  topic: actions
  alike: 掌盒合
  write: true
  parts: [合 meaning 1-6, 手 meaning 7-10]
  made: compound
  origin: 上面是“合”，下面是“手”。把手合起来，东西就拿住了。
- glyph: 系
  pinyin: jì
  meaning: 把绳子打个结
  words: [系鞋带 jì xié dài, 系好 jì hǎo]
  topic: actions
  alike: 丝紧累
  parts: [丿 mark 1, 糸 meaning 2-7]
  made: compound
  traditional: 繫
  origin: 古字画的是一只手提着几束连在一起的丝线，后来手变成了一撇。
- glyph: 荡
  pinyin: dàng
  meaning: 来来回回地摇动
  words: [荡秋千 dàng qiū qiān, 飘荡 piāo dàng]
  topic: play
  alike: 汤场
  write: true
  parts: [艹 mark 1-3, 氵 meaning 4-6, '? sound 7-9']
  made: phonetic
  traditional: 蕩
  origin: 它原来是一条河的名字，所以藏着三点水，后来表示像水波一样摇来摇去。
- glyph: 裙
  pinyin: qún
  meaning: 围在腰下、没有裤腿的衣服
  words: [裙子 qún zi @dress, 围裙 wéi qún]
  topic: clothes
  picture: dress
  alike: 群裤被
  parts: [衤 meaning 1-5, 君 sound 6-12]
  made: phonetic
  origin: 裙子是衣服的一种，所以用衣字旁。“君”的读音和它很像。
- glyph: 婆
  pinyin: pó
  meaning: 年纪大的女人
  words: [外婆 wài pó @old-woman, 老婆婆 lǎo pó po]
  topic: family
  picture: old-woman
  alike: 波姿姜
  parts: [波 sound 1-8, 女 meaning 9-11]
  made: phonetic
  origin: 婆婆是女的，所以下面是“女”。上面的“波”提示读音。
- glyph: 候
  pinyin: hòu
  meaning: 等着，也指向人问好
  words: [等候 děng hòu, 时候 shí hou]
  topic: time
  alike: 猴侯喉
  write: true
  parts: [亻 meaning 1-2, '? sound 3-10']
  made: phonetic
  origin: 它说的是人在守望、等待，所以有单人旁。右半边提示读音。
- glyph: 趣
  pinyin: qù
  meaning: 好玩，有意思
  words: [有趣 yǒu qù, 兴趣 xìng qù]
  topic: feelings
  alike: 取越赶
  parts: [走 meaning 1-7, 取 sound 8-15]
  made: phonetic
  origin: 它原来是快步跑过去的意思，所以有“走”。“取”提示读音。
- glyph: 舅
  pinyin: jiù
  meaning: 妈妈的哥哥或弟弟
  words: [舅舅 jiù jiu, 舅妈 jiù mā]
  topic: family
  alike: 鼠男鼻
  parts: [臼 sound 1-6, 男 meaning 7-13]
  made: phonetic
  origin: 舅舅是男的，所以下面是“男”。上面的部分和它读音一样。
- glyph: 或
  pinyin: huò
  meaning: 也许，不是这个就是那个
  words: [或者 huò zhě, 或许 huò xǔ]
  topic: function
  alike: 成式战
  write: true
  parts: [戈 meaning 1+6-8, 口 meaning 2-4, 一 meaning 5]
  made: borrowed
  origin: 古字画的是拿着兵器守住一块地方，后来被借去说“或者”。
- glyph: 留
  pinyin: liú
  meaning: 待在一个地方不走
  words: [留下 liú xià, 停留 tíng liú]
  topic: actions
  alike: 溜备
  parts: ['? sound 1-5', 田 meaning 6-10]
  made: phonetic
  origin: 下面是“田”，人在田边住下来就不走了。上面的部分古时候表示读音。
- glyph: 份
  pinyin: fèn
  meaning: 分出来的一部分
  words: [一份 yí fèn, 月份 yuè fèn]
  topic: numbers
  alike: 分粉
  write: true
  parts: [亻 meaning 1-2, 分 sound 3-6]
  made: borrowed
  origin: 它原来是夸人文雅的字，后来被借去说一份、两份。“分”提示读音。
- glyph: 喂
  pinyin: wèi
  meaning: 把吃的送到别人嘴里
  words: [喂饭 wèi fàn, 喂养 wèi yǎng]
  topic: actions
  alike: 猬畏哄
  parts: [口 meaning 1-3, 畏 sound 4-12]
  made: phonetic
  traditional: 餵
  origin: 它从前也写成食字旁，现在用口字旁，表示把吃的送进嘴里。右半边和它同音。
- glyph: 逃
  pinyin: táo
  meaning: 因为害怕赶快跑开
  words: [逃跑 táo pǎo, 逃走 táo zǒu]
  topic: actions
  alike: 桃挑
  parts: [兆 sound 1-6, 辶 meaning 7-9]
  made: phonetic
  origin: 逃跑要快快地走，所以用走之底。里面的部分提示读音，“桃”里也有它。
- glyph: 曲
  pinyin: qǔ
  meaning: 唱出来或弹出来的调子
  words: [歌曲 gē qǔ @musical-notes, 乐曲 yuè qǔ]
  topic: play
  picture: musical-notes
  alike: 由田
  write: true
  made: pictograph
  origin: 古字画的是一件弯弯的东西。歌声高高低低，也像在拐弯，就叫曲。
- glyph: 者
  pinyin: zhě
  meaning: 做某件事的人
  words: [或者 huò zhě, 记者 jì zhě]
  topic: function
  alike: 老都考
  parts: [耂 mark 1-4, 日 mark 5-8]
  made: borrowed
  origin: 它最早画的是什么，大家还没弄清楚。很早它就被借去指做事的人了。
- glyph: 服
  pinyin: fú
  meaning: 穿在身上的衣裳
  words: [校服 xiào fú, 衣服 yī fu @t-shirt]
  topic: clothes
  picture: t-shirt
  alike: 朋报股
  write: true
  parts: [月 mark 1-4, '? sound 5-8']
  made: phonetic
  origin: 右边原来是一只手按住一个人，表示听从，后来这个字也用来说衣服。
- glyph: 扑
  pinyin: pū
  meaning: 一下子向前冲过去
  words: [扑倒 pū dǎo, 扑灭 pū miè]
  topic: actions
  alike: 补外
  write: true
  parts: [扌 meaning 1-3, 卜 sound 4-5]
  made: phonetic
  traditional: 撲
  origin: 扑过去的时候要张开手，所以用提手旁。右半边提示读音。
- glyph: 鼻
  pinyin: bí
  meaning: 脸上用来呼吸、闻气味的地方
  words: [鼻子 bí zi @nose, 鼻孔 bí kǒng]
  topic: body
  picture: nose
  alike: 算舅
  parts: [自 meaning 1-6, 畀 sound 7-14]
  made: phonetic
  origin: 上面的“自”本来画的就是鼻子，后来又在下面加了表示读音的部分。
- glyph: 珍
  pinyin: zhēn
  meaning: 很宝贵的
  words: [珍珠 zhēn zhū, 珍惜 zhēn xī]
  topic: describing
  alike: 诊珠
  parts: [王=玉 meaning 1-4, '? sound 5-9']
  made: phonetic
  origin: 王字旁其实是“玉”，美玉是很珍贵的宝物。右半边提示读音。
- glyph: 撒
  pinyin: sǎ
  meaning: 把一把东西散着扔出去
  words: [撒种 sǎ zhǒng, 撒落 sǎ luò]
  topic: actions
  alike: 散敬
  parts: [扌 meaning 1-3, 散 both 4-15]
  made: phonetic
  origin: 提手旁加上“散”，手一扬，东西就散开了。“散”也提示读音。
- glyph: 碧
  pinyin: bì
  meaning: 像玉一样的青绿色
  words: [碧绿 bì lǜ, 碧玉 bì yù]
  topic: colours
  alike: 壁
  write: true
  parts: [王=玉 meaning 1-4, 白 sound 5-9, 石 meaning 10-14]
  made: phonetic
  origin: 它原来是一种青绿色的玉石，所以有玉又有石。“白”和它古时候读音相近。
- glyph: 靠
  pinyin: kào
  meaning: 把身子倚在别的东西上
  words: [靠近 kào jìn, 依靠 yī kào]
  topic: actions
  alike: 告非
  parts: [告 sound 1-7, 非 meaning 8-15]
  made: phonetic
  origin: 下面的“非”像两只背对背的翅膀。它原来指背对着背，后来指倚着。“告”提示读音。
- glyph: 仰
  pinyin: yǎng
  meaning: 抬起头，脸朝上
  words: [仰头 yǎng tóu, 仰望 yǎng wàng]
  topic: actions
  alike: 迎柳
  parts: [亻 meaning 1-2, 卬 both 3-6]
  made: phonetic
  origin: 右半边原来画的是一个跪着的人抬头看站着的人，后来又加了单人旁。
- glyph: 颗
  pinyin: kē
  meaning: 数又小又圆的东西时用的字
  words: [一颗 yì kē, 颗粒 kē lì]
  topic: numbers
  alike: 棵课颜
  parts: [果 sound 1-8, 页 meaning 9-14]
  made: phonetic
  traditional: 顆
  origin: 右边的“页”原来指人头，“颗”最早说的是小脑袋。“果”和它古时候读音相近。
- glyph: 变
  pinyin: biàn
  meaning: 和原来不一样了
  words: [变化 biàn huà, 变成 biàn chéng]
  topic: actions
  alike: 恋弯受
  write: true
  parts: ['? mark 1-6', 又 mark 7-8]
  made: phonetic
  traditional: 變
  origin: 下面原来是一只拿着小棍的手，表示动手改变。上面原来表示读音，后来写简单了。
- glyph: 祖
  pinyin: zǔ
  meaning: 爷爷奶奶和更早的长辈
  words: [祖国 zǔ guó, 祖父 zǔ fù @old-man]
  topic: family
  alike: 组姐
  parts: [礻 meaning 1-4, 且 sound 5-9]
  made: phonetic
  origin: 示字旁和祭拜有关，古人要祭拜祖先。“且”和它古时候读音相近。
- glyph: 勺
  pinyin: sháo
  meaning: 用来舀汤舀饭的餐具
  words: [勺子 sháo zi @spoon, 汤勺 tāng sháo]
  topic: home
  picture: spoon
  alike: 句匀勾
  write: true
  made: pictograph
  origin: 它画的是一把弯弯的勺子，中间那一点，就是舀起来的东西。
- glyph: 绕
  pinyin: rào
  meaning: 围着转圈，或一圈圈缠上
  words: [围绕 wéi rào, 绕圈 rào quān]
  topic: actions
  alike: 浇烧晓
  parts: [纟 meaning 1-3, 尧 sound 4-9]
  made: phonetic
  traditional: 繞
  origin: 丝线能一圈圈缠起来，所以用绞丝旁。右半边提示读音。
- glyph: 楚
  pinyin: chǔ
  meaning: 清楚，看得清、听得明白
  words: [一清二楚 yì qīng èr chǔ, 清楚 qīng chu]
  topic: describing
  alike: 梦蛋
  parts: [林 meaning 1-8, 疋 sound 9-13]
  made: borrowed
  origin: 它原来是一种矮树，所以上面是“林”，后来被借去说“清楚”。
- glyph: 汉
  pinyin: hàn
  meaning: 中国人数最多的民族
  words: [汉字 hàn zì, 汉语 hàn yǔ]
  topic: culture
  alike: 汗叹双
  write: true
  parts: [氵 meaning 1-3, 又 mark 4-5]
  made: phonetic
  traditional: 漢
  origin: 它原来是一条大河的名字，叫汉水。右边很难写，后来换成了“又”。
- glyph: 刻
  pinyin: kè
  meaning: 用刀划出字或花纹
  words: [立刻 lì kè, 刻字 kè zì]
  topic: actions
  alike: 该孩到
  write: true
  parts: [亥 sound 1-6, 刂 meaning 7-8]
  made: phonetic
  origin: 刻字要用刀，右边的立刀旁就是刀。左半边和它古时候读音相近。
- glyph: 弹
  pinyin: tán
  meaning: 用手指拨动或敲打乐器
  words: [弹琴 tán qín, 弹跳 tán tiào]
  topic: play
  alike: 单蝉
  parts: [弓 meaning 1-3, 单 sound 4-11]
  made: phonetic
  traditional: 彈
  origin: 拉开弓弦一松手，它就弹回去，所以用弓字旁。“单”提示读音。
- glyph: 钢
  pinyin: gāng
  meaning: 用铁炼成的很硬的金属
  words: [钢琴 gāng qín @musical-keyboard, 钢笔 gāng bǐ @fountain-pen]
  topic: tools
  alike: 刚铜冈
  parts: [钅 meaning 1-5, 冈 sound 6-9]
  made: phonetic
  traditional: 鋼
  origin: 钢是铁炼成的金属，所以有金字旁。它和山冈的“冈”同音。
- glyph: 琴
  pinyin: qín
  meaning: 能弹出或拉出曲子的乐器
  words: [钢琴 gāng qín @musical-keyboard, 小提琴 xiǎo tí qín @violin]
  topic: play
  picture: violin
  alike: 今瑟
  parts: ['? meaning 1-8', 今 sound 9-12]
  made: phonetic
  origin: 上面原来画的是一张琴，后来写得像两个“王”。下面的“今”提示读音。
- glyph: 捏
  pinyin: niē
  meaning: 用手指夹住或按出形状
  words: [捏住 niē zhù, 捏泥人 niē ní rén]
  topic: actions
  picture: pinching-hand
  alike: 担提捉
  parts: [扌 meaning 1-3, '? sound 4-10']
  made: phonetic
  origin: 捏东西用的是手指头，所以有提手旁。右半边表示读音。
- glyph: 泥
  pinyin: ní
  meaning: 加了水的、软软的土
  words: [泥土 ní tǔ, 泥巴 ní bā]
  topic: nature
  alike: 呢沉
  write: true
  parts: [氵 meaning 1-3, 尼 sound 4-8]
  made: phonetic
  origin: 土里加了水才变成泥，左边正是三点水。右边提示读音，“呢”里也有它。
- glyph: 围
  pinyin: wéi
  meaning: 从四面绕起来
  words: [围巾 wéi jīn @scarf, 周围 zhōu wéi]
  topic: position
  alike: 园国
  parts: [囗 meaning 1-2+7, 韦 sound 3-6]
  made: phonetic
  traditional: 圍
  origin: 外面的大方框把四面都围住了，里面的部分告诉我们读音。
- glyph: 滚
  pinyin: gǔn
  meaning: 转着圈向前动
  words: [滚动 gǔn dòng, 打滚 dǎ gǔn]
  topic: actions
  alike: 浓衣
  parts: [氵 meaning 1-3, 衮 sound 4-13]
  made: phonetic
  traditional: 滾
  origin: 它原来说大水翻腾着往前流，所以是三点水。去掉三点水，读音也不变。
- glyph: 铁
  pinyin: tiě
  meaning: 能做锅和刀的很硬的金属
  words: [铁路 tiě lù @railway-track, 高铁 gāo tiě @high-speed-train]
  topic: tools
  alike: 跌失钱
  write: true
  parts: [钅 meaning 1-5, 失 mark 6-10]
  made: phonetic
  traditional: 鐵
  origin: 铁是金属，所以用金字旁。右边原来笔画很多，后来换成了“失”。
- glyph: 环
  pinyin: huán
  meaning: 中间空空的圆圈
  words: [圆环 yuán huán @hollow-red-circle, 花环 huā huán]
  topic: colours
  alike: 坏杯
  write: true
  parts: [王=玉 meaning 1-4, 不 mark 5-8]
  made: phonetic
  traditional: 環
  origin: 它原来是中间有圆孔的玉，王字旁就是“玉”。右边后来简化成了“不”。
- glyph: 滑
  pinyin: huá
  meaning: 光溜溜的，站不稳
  words: [滑梯 huá tī @playground-slide, 滑冰 huá bīng @ice-skate]
  topic: play
  alike: 骨清
  parts: [氵 meaning 1-3, 骨 sound 4-12]
  made: phonetic
  origin: 地上有水就容易滑，所以用三点水。“骨”和它古时候读音相近。
- glyph: 梯
  pinyin: tī
  meaning: 让人一级一级往上爬的东西
  words: [梯子 tī zi @ladder, 楼梯 lóu tī]
  topic: tools
  picture: ladder
  alike: 弟递第
  parts: [木 meaning 1-4, 弟 sound 5-11]
  made: phonetic
  origin: 从前的梯子是木头做的，所以有木字旁。“弟”提示读音。
