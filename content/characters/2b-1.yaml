- glyph: 贺
  pinyin: hè
  meaning: 别人有喜事，向他道喜
  words: [祝贺 zhù hè, 贺卡 hè kǎ]
  topic: culture
  alike: 货架加
  parts: [加 sound 1-5, 贝 meaning 6-9]
  made: phonetic
  traditional: 賀
  origin: 古人道喜要送礼物，下面的“贝”就是贵重的礼物。“加”和它古时候读音相近。
- glyph: 妆
  pinyin: zhuāng
  meaning: 把脸打扮得漂漂亮亮
  words: [化妆 huà zhuāng @lipstick, 梳妆 shū zhuāng]
  topic: clothes
  picture: lipstick
  alike: 壮状
  write: true
  parts: [丬 sound 1-3, 女 meaning 4-6]
  made: phonetic
  traditional: 妝
  origin: 它说的是女子梳洗打扮，所以右边是“女”。左半边提示读音。
- glyph: 丝
  pinyin: sī
  meaning: 蚕吐出来的又细又长的线
  words: [蚕丝 cán sī, 丝带 sī dài @ribbon]
  topic: clothes
  picture: silk-cocoon
  alike: 丛经系
  write: true
  made: pictograph
  traditional: 絲
  origin: 古人画了并排的两束蚕丝，每一束都拧得一圈一圈的。
- glyph: 剪
  pinyin: jiǎn
  meaning: 两片刀一合，把纸或布分开
  words: [剪刀 jiǎn dāo @scissors, 剪纸 jiǎn zhǐ]
  topic: tools
  picture: scissors
  alike: 前箭煎
  write: true
  parts: [前 sound 1-9, 刀 meaning 10-11]
  made: phonetic
  origin: 剪刀也是刀，所以“刀”在下面。上面的“前”提示读音。
- glyph: 脱
  pinyin: tuō
  meaning: 把身上穿的取下来
  words: [脱下 tuō xià, 脱鞋 tuō xié]
  topic: actions
  alike: 说悦胶
  parts: [月=肉 meaning 1-4, 兑 sound 5-11]
  made: phonetic
  origin: 它原来指身上的肉变少了，所以用月字旁。右半边和它古时候读音相近。
- glyph: 遮
  pinyin: zhē
  meaning: 挡住，不让看见
  words: [遮住 zhē zhù, 遮阳伞 zhē yáng sǎn @umbrella-on-ground]
  topic: actions
  alike: 蔗遍
  parts: [庶 sound 1-11, 辶 meaning 12-14]
  made: phonetic
  origin: 它原来是在路上拦住人的意思，所以有走之底。里面的部分和它古时候读音相近。
- glyph: 探
  pinyin: tàn
  meaning: 伸出头去看，试着去找
  words: [探头 tàn tóu, 探险 tàn xiǎn]
  topic: actions
  alike: 深按
  parts: [扌 meaning 1-3, 罙 sound 4-11]
  made: phonetic
  origin: 把手伸到深处去摸，就是探，所以用提手旁。右半边和它古时候读音相近。
- glyph: 眉
  pinyin: méi
  meaning: 眼睛上面弯弯的毛
  words: [眉毛 méi mao, 眉头 méi tóu]
  topic: body
  alike: 看目
  write: true
  parts: ['? meaning 1-4', 目 meaning 5-9]
  made: pictograph
  origin: 下面的“目”是眼睛，上面画的就是长在眼睛上方的眉毛。
- glyph: 吐
  pinyin: tǔ
  meaning: 让东西从嘴里出来
  words: [吐气 tǔ qì @face-exhaling, 吐丝 tǔ sī]
  topic: actions
  alike: 叶肚土
  write: true
  parts: [口 meaning 1-3, 土 sound 4-6]
  made: phonetic
  origin: 东西是从嘴里吐出来的，所以是口字旁。它和泥土的“土”同音。
- glyph: 芽
  pinyin: yá
  meaning: 植物刚长出来的小尖尖
  words: [发芽 fā yá @seedling, 豆芽 dòu yá]
  topic: plants
  picture: sprouting-seed
  alike: 牙茅
  parts: [艹 meaning 1-3, 牙 sound 4-7]
  made: phonetic
  origin: 草字头表示草木，“牙”和它同音。小芽冒出来，还真像刚长的小牙。
- glyph: 符
  pinyin: fú
  meaning: 记号
  words: [符号 fú hào, 音符 yīn fú @musical-note]
  topic: school
  alike: 付等答
  parts: [⺮ meaning 1-6, 付 sound 7-11]
  made: phonetic
  origin: 古人把竹片分成两半当凭证，叫作符，所以有竹字头。“付”提示读音。
- glyph: 解
  pinyin: jiě
  meaning: 把系着的东西打开
  words: [解开 jiě kāi, 解答 jiě dá]
  topic: actions
  alike: 触角
  parts: [角 meaning 1-7, 刀 meaning 8-9, 牛 meaning 10-13]
  made: compound
  origin: “角”、“刀”、“牛”合在一起，用刀把牛角取下来，就是分开的意思。
- glyph: 触
  pinyin: chù
  meaning: 碰到，挨上
  words: [触角 chù jiǎo, 接触 jiē chù]
  topic: actions
  alike: 解独
  parts: [角 meaning 1-7, 虫 mark 8-13]
  made: phonetic
  traditional: 觸
  origin: 它原来指牛羊用角去顶，所以左边是“角”。右边后来简化成了“虫”。
- glyph: 裹
  pinyin: guǒ
  meaning: 用布或纸包起来
  words: [包裹 bāo guǒ @package, 裹住 guǒ zhù]
  topic: actions
  alike: 果衷
  parts: [衣 meaning 1-2+11-14, 果 sound 3-10]
  made: phonetic
  origin: 把“衣”上下分开，“果”被包在了中间。“果”还和它同音。
- glyph: 颈
  pinyin: jǐng
  meaning: 脖子
  words: [长颈鹿 cháng jǐng lù @giraffe, 颈部 jǐng bù]
  topic: body
  alike: 劲领顶
  parts: ['? sound 1-5', 页 meaning 6-11]
  made: phonetic
  traditional: 頸
  origin: 右边的“页”原来是人头，脖子就连着头。左半边提示读音。
- glyph: 寄
  pinyin: jì
  meaning: 请人把信或东西送到远方
  words: [寄信 jì xìn @postbox, 邮寄 yóu jì]
  topic: actions
  alike: 奇骑椅
  parts: [宀 meaning 1-3, 奇 sound 4-11]
  made: phonetic
  origin: 它原来指暂时住在别人家，所以有宝盖头。“奇”提示读音。
- glyph: 粒
  pinyin: lì
  meaning: 像米那样小小的一颗
  words: [米粒 mǐ lì, 一粒 yí lì]
  topic: numbers
  alike: 拉位料
  parts: [米 meaning 1-6, 立 sound 7-11]
  made: phonetic
  origin: 一颗米就是一粒，所以用米字旁。“立”和它读音一样。
- glyph: 破
  pinyin: pò
  meaning: 坏了，有了洞或裂口
  words: [打破 dǎ pò, 破洞 pò dòng]
  topic: describing
  alike: 坡波被
  write: true
  parts: [石 meaning 1-5, 皮 sound 6-10]
  made: phonetic
  origin: 它原来指石头碎了，所以是石字旁。“皮”和它古时候读音相近。
- glyph: 漏
  pinyin: lòu
  meaning: 从小洞或缝里流出来
  words: [漏水 lòu shuǐ, 沙漏 shā lòu @hourglass-not-done]
  topic: actions
  alike: 满雨
  parts: [氵 meaning 1-3, 屚 both 4-14]
  made: phonetic
  origin: 右边是屋顶下面落着“雨”，再加上三点水，屋子漏水啦。
- glyph: 巧
  pinyin: qiǎo
  meaning: 手很灵，也指正好碰上
  words: [灵巧 líng qiǎo, 巧克力 qiǎo kè lì @chocolate-bar]
  topic: describing
  alike: 功攻
  write: true
  parts: [工 meaning 1-3, 丂 sound 4-5]
  made: phonetic
  origin: 左边的“工”是工匠的工具，手艺好就叫巧。右半边提示读音。
- glyph: 狐
  pinyin: hú
  meaning: 狐狸，尖嘴巴、大尾巴的动物
  words: [狐狸 hú li @fox, 白狐 bái hú]
  topic: animals
  picture: fox
  alike: 孤瓜
  parts: [犭 meaning 1-3, 瓜 sound 4-8]
  made: phonetic
  origin: 狐狸长得有点像狗，所以用反犬旁。“瓜”和它古时候读音相近。
- glyph: 狸
  pinyin: lí
  meaning: 狐狸、狸猫这样的小野兽
  words: [狸猫 lí māo, 狐狸 hú li @fox]
  topic: animals
  alike: 理里猩
  parts: [犭 meaning 1-3, 里 sound 4-10]
  made: phonetic
  origin: 它原来指山里的野猫，所以带着反犬旁。“里”提示读音。
- glyph: 籽
  pinyin: zǐ
  meaning: 植物的小种子
  words: [菜籽 cài zǐ, 花籽 huā zǐ]
  topic: plants
  alike: 仔粒好
  parts: [米 meaning 1-6, 子 both 7-9]
  made: phonetic
  origin: 种子小得像米粒，又是植物的孩子，“米”加“子”就是籽。
- glyph: 礼
  pinyin: lǐ
  meaning: 送人的东西，也指对人客气
  words: [礼物 lǐ wù @wrapped-gift, 礼貌 lǐ mào]
  topic: culture
  picture: wrapped-gift
  alike: 扎孔
  write: true
  parts: [礻 meaning 1-4, 乚 mark 5]
  made: phonetic
  traditional: 禮
  origin: 它原来指敬神的仪式，所以用示字旁。右边本来很难写，现在只有一笔。
- glyph: 邓
  pinyin: dèng
  meaning: 中国人的一个姓
  words: [姓邓 xìng dèng, 邓小平 dèng xiǎo píng]
  topic: people
  alike: 对双队
  write: true
  parts: [又 mark 1-2, 阝=邑 meaning 3-4]
  made: phonetic
  traditional: 鄧
  origin: 右耳旁表示城，邓原来是一个小国的名字。左边的“登”后来换成了“又”。
- glyph: 坛
  pinyin: tán
  meaning: 用土石垒的台子，也指小口罐子
  words: [花坛 huā tán, 坛子 tán zi]
  topic: town
  alike: 云坏
  parts: [土 meaning 1-3, 云 mark 4-7]
  made: phonetic
  traditional: 壇
  origin: 坛是用土堆起的高台，所以是提土旁。右边后来换成了好写的“云”。
- glyph: 龄
  pinyin: líng
  meaning: 岁数
  words: [年龄 nián líng, 树龄 shù líng]
  topic: time
  alike: 铃岭
  parts: [齿 meaning 1-8, 令 sound 9-13]
  made: phonetic
  traditional: 齡
  origin: 看看牙齿，就能猜出有几岁，所以左边是“齿”。“令”提示读音。
- glyph: 格
  pinyin: gé
  meaning: 一个一个的小方框
  words: [格子 gé zi, 方格 fāng gé]
  topic: school
  alike: 各路根
  write: true
  parts: [木 meaning 1-4, 各 sound 5-10]
  made: phonetic
  origin: 它原来指长长的树枝，枝条横竖交叉，就像格子。“各”提示读音。
- glyph: 挖
  pinyin: wā
  meaning: 把土掏出来
  words: [挖土 wā tǔ, 挖洞 wā dòng]
  topic: actions
  alike: 控抢
  parts: [扌 meaning 1-3, 穵 both 4-9]
  made: phonetic
  origin: 提手旁是手，右上方的“穴”是洞，动手掏出一个洞，就是挖。
- glyph: 额
  pinyin: é
  meaning: 眉毛上面、头发下面的地方
  words: [额头 é tóu, 前额 qián é]
  topic: body
  alike: 颜客题
  parts: [客 sound 1-9, 页 meaning 10-15]
  made: phonetic
  traditional: 額
  origin: 额头长在头上，右边的“页”原来画的就是头。“客”和它古时候读音相近。
- glyph: 汗
  pinyin: hàn
  meaning: 热的时候皮肤上冒出的水
  words: [出汗 chū hàn @hot-face, 汗水 hàn shuǐ @sweat-droplets]
  topic: body
  picture: sweat-droplets
  alike: 汁汉杆
  write: true
  parts: [氵 meaning 1-3, 干 sound 4-6]
  made: phonetic
  origin: 汗是身上冒出来的水，所以有三点水。“干”提示读音。
- glyph: 仍
  pinyin: réng
  meaning: 还是和原来一样
  words: [仍然 réng rán, 仍旧 réng jiù]
  topic: function
  alike: 扔奶
  write: true
  parts: [亻 meaning 1-2, 乃 sound 3-4]
  made: phonetic
  origin: 它说的是人照着老样子做，所以有单人旁。“乃”和它古时候读音相近。
- glyph: 肯
  pinyin: kěn
  meaning: 愿意，答应
  words: [肯定 kěn dìng, 不肯 bù kěn]
  topic: feelings
  alike: 背青止
  parts: [止 mark 1-4, 月=肉 meaning 5-8]
  made: borrowed
  origin: 它原来指贴在骨头上的肉，后来被借去表示愿意。
- glyph: 移
  pinyin: yí
  meaning: 挪到别的地方
  words: [移动 yí dòng, 移开 yí kāi]
  topic: actions
  alike: 多够称
  parts: [禾 meaning 1-5, 多 sound 6-11]
  made: phonetic
  origin: 古人说它原来指禾苗随风摆动，所以有禾木旁。“多”和它古时候读音相近。
- glyph: 挥
  pinyin: huī
  meaning: 举起手来摇一摇
  words: [挥手 huī shǒu @waving-hand, 指挥 zhǐ huī]
  topic: actions
  picture: waving-hand
  alike: 军浑辉
  parts: [扌 meaning 1-3, 军 sound 4-9]
  made: phonetic
  traditional: 揮
  origin: 挥动的是手，所以用提手旁。“军”和它古时候读音相近。
- glyph: 扶
  pinyin: fú
  meaning: 用手搀着，不让倒下
  words: [扶起 fú qǐ, 扶手 fú shou]
  topic: actions
  alike: 夫抹
  parts: [扌 meaning 1-3, 夫 sound 4-7]
  made: phonetic
  origin: 扶人要伸出手，所以左边是提手旁。“夫”提示读音。
- glyph: 亭
  pinyin: tíng
  meaning: 有顶没有墙、让人歇脚的小屋
  words: [亭子 tíng zi @pavilion, 凉亭 liáng tíng]
  topic: town
  picture: pavilion
  alike: 停亮高
  parts: ['? meaning 1-7', 丁 sound 8-9]
  made: phonetic
  origin: 上面是“高”的上半截，像一座高高的房子。下面的“丁”提示读音。
- glyph: 剧
  pinyin: jù
  meaning: 在舞台上演的故事
  words: [京剧 jīng jù, 剧场 jù chǎng @performing-arts]
  topic: culture
  picture: performing-arts
  alike: 居刷
  write: true
  parts: [居 sound 1-8, 刂 mark 9-10]
  made: phonetic
  traditional: 劇
  origin: 它原来是很厉害的意思，后来也指演戏。左边简化成了“居”，提示读音。
- glyph: 塔
  pinyin: tǎ
  meaning: 一层一层、又高又尖的建筑
  words: [宝塔 bǎo tǎ @pagoda, 铁塔 tiě tǎ @tokyo-tower]
  topic: town
  picture: pagoda
  alike: 搭答塘
  parts: [土 meaning 1-3, 荅 sound 4-12]
  made: phonetic
  origin: 塔是用砖和土垒起来的，所以是提土旁。右半边提示读音。
- glyph: 餐
  pinyin: cān
  meaning: 一顿饭
  words: [早餐 zǎo cān, 餐具 cān jù @fork-and-knife]
  topic: food
  alike: 食
  parts: ['? sound 1-7', 食 meaning 8-16]
  made: phonetic
  origin: 用餐就是吃东西，所以下面是“食”。上面的部分表示读音。
- glyph: 厅
  pinyin: tīng
  meaning: 又大又宽的房间
  words: [客厅 kè tīng @couch-and-lamp, 餐厅 cān tīng]
  topic: home
  alike: 厂丁斤
  parts: [厂=广 meaning 1-2, 丁 sound 3-4]
  made: phonetic
  traditional: 廳
  origin: 外面原来是表示房屋的广字头，后来少了一点。“丁”提示读音。
- glyph: 厕
  pinyin: cè
  meaning: 大小便的地方
  words: [厕所 cè suǒ @toilet, 公厕 gōng cè @restroom]
  topic: home
  picture: toilet
  alike: 厨则侧
  parts: [厂=广 meaning 1-2, 则 sound 3-8]
  made: phonetic
  traditional: 廁
  origin: 厕所是一间小屋，外面的“厂”就是房屋变来的。“则”提示读音。
