- glyph: 静
  pinyin: jìng
  meaning: 没有声音，也不乱动
  words: [安静 ān jìng @shushing-face, 静悄悄 jìng qiāo qiāo]
  topic: describing
  picture: shushing-face
  alike: 净睛青争
  parts: [青 sound 1-8, 争 sound 9-14]
  made: phonetic
  origin: 可以这样记：右边是“争”，大家不争不吵，就安静了。“青”读起来和它有点像。
  aid: true
- glyph: 思
  pinyin: sī
  meaning: 动脑筋想；也指想念
  words: [思考 sī kǎo @thinking-face, 思念 sī niàn]
  topic: feelings
  picture: thought-balloon
  alike: 恩想田息
  write: true
  parts: [田=囟 meaning 1-5, 心 meaning 6-9]
  made: compound
  origin: 上面的“田”原来画的是脑袋，下面是心。又用脑又用心，就是思。
- glyph: 床
  pinyin: chuáng
  meaning: 躺在上面睡觉的家具
  words: [起床 qǐ chuáng, 小床 xiǎo chuáng @bed]
  topic: home
  picture: bed
  alike: 座广庆麻
  write: true
  parts: [广 mark 1-3, 木 meaning 4-7]
  made: phonetic
  origin: 床是木头做的，所以里面有“木”。古字里还画着一张竖起来的床。
- glyph: 疑
  pinyin: yí
  meaning: 不太相信，心里有问号
  words: [疑问 yí wèn @red-question-mark, 怀疑 huái yí @face-with-raised-eyebrow]
  topic: feelings
  alike: 凝款
  made: compound
  origin: 古字是一个人拄着拐杖，在路口东张西望，不知道该往哪里走。
- glyph: 举
  pinyin: jǔ
  meaning: 往上抬，往上托
  words: [举手 jǔ shǒu @person-raising-hand, 举重 jǔ zhòng @person-lifting-weights]
  topic: actions
  picture: person-lifting-weights
  alike: 兴学誉奉
  write: true
  parts: [兴 mark 1-6, '?=手 meaning 7-9']
  made: phonetic
  traditional: 舉
  origin: 古字里有好几只手，一起把东西往上抬。最下面的三笔就是手变来的。
- glyph: 望
  pinyin: wàng
  meaning: 往远处看；也指盼着
  words: [希望 xī wàng, 望远镜 wàng yuǎn jìng @telescope]
  topic: actions
  alike: 忘壁塑
  parts: [亡 sound 1-3, 月 meaning 4-7, 王 mark 8-11]
  made: phonetic
  origin: 古字是一个人站在土堆上，抬头看远处的月亮。“亡”的读音和它差不多。
- glyph: 低
  pinyin: dī
  meaning: 离地面近，和“高”相反
  words: [低头 dī tóu, 高低 gāo dī]
  topic: describing
  alike: 底纸氏住
  write: true
  parts: [亻 meaning 1-2, 氐 sound 3-7]
  made: phonetic
  origin: 人弯下身子就变低了，所以用单人旁。右边提示读音，底下还有一点。
- glyph: 故
  pinyin: gù
  meaning: 从前的，过去的
  words: [故事 gù shi @open-book, 故乡 gù xiāng]
  topic: time
  alike: 做姑胡放
  write: true
  parts: [古 sound 1-5, 攵 meaning 6-9]
  made: phonetic
  origin: 反文旁表示动手做事，它本来指事情的原因。左边的“古”读起来和它很像。
- glyph: 胆
  pinyin: dǎn
  meaning: 不害怕的那股勇气
  words: [胆子 dǎn zi, 大胆 dà dǎn]
  topic: feelings
  alike: 但担旦胖
  write: true
  parts: [月=肉 meaning 1-4, 旦 sound 5-9]
  made: phonetic
  traditional: 膽
  origin: 胆长在身体里，所以用表示肉的月字旁。“旦”告诉我们它的读音。
- glyph: 敢
  pinyin: gǎn
  meaning: 有胆量去做
  words: [勇敢 yǒng gǎn, 不敢 bù gǎn]
  topic: feelings
  alike: 取故放散
  write: true
  parts: ['? mark 1-7', 攵 meaning 8-11]
  made: compound
  origin: 有人说，古字画的是手拿猎叉，迎着野猪冲上去，真勇敢。
- glyph: 勇
  pinyin: yǒng
  meaning: 胆子大，不怕困难
  words: [勇敢 yǒng gǎn, 勇气 yǒng qì]
  topic: feelings
  alike: 男通涌
  write: true
  parts: [甬 sound 1-7, 力 meaning 8-9]
  made: phonetic
  origin: 勇敢的人浑身是劲，所以下面是“力”。上面那部分和它读音一样。
- glyph: 讲
  pinyin: jiǎng
  meaning: 说给别人听
  words: [讲话 jiǎng huà @speaking-head, 讲故事 jiǎng gù shi]
  topic: speech
  alike: 进井计许
  write: true
  parts: [讠 meaning 1-2, 井 mark 3-6]
  made: phonetic
  traditional: 講
  origin: 讲故事要开口说，所以用言字旁。右边原来很难写，后来简化成了“井”。
- glyph: 窗
  pinyin: chuāng
  meaning: 墙上透光、透气的地方
  words: [窗户 chuāng hu @window, 窗口 chuāng kǒu @window]
  topic: home
  picture: window
  alike: 穿空囱
  write: true
  parts: [穴 meaning 1-5, 囱 both 6-12]
  made: phonetic
  origin: 上面的“穴”是洞，下面像带格子的天窗。屋上开个洞，就是窗。
- glyph: 乱
  pinyin: luàn
  meaning: 东一个西一个，不整齐
  words: [乱跑 luàn pǎo, 乱七八糟 luàn qī bā zāo]
  topic: describing
  alike: 舌刮甜礼
  parts: [舌 mark 1-6, '? mark 7']
  made: compound
  traditional: 亂
  origin: 古字是两只手在整理一团乱丝。左边后来简化成了“舌”。
- glyph: 拉
  pinyin: lā
  meaning: 用力让东西往自己这边来
  words: [拉手 lā shǒu @handshake, 拉开 lā kāi]
  topic: actions
  alike: 啦位立拦
  write: true
  parts: [扌 meaning 1-3, 立 sound 4-8]
  made: phonetic
  origin: 拉东西得用手，所以是提手旁。“立”古时候和它读音相近。
- glyph: 样
  pinyin: yàng
  meaning: 看上去的形状
  words: [样子 yàng zi, 一样 yí yàng]
  topic: colours
  alike: 洋杨羊校
  write: true
  parts: [木 meaning 1-4, 羊 sound 5-10]
  made: phonetic
  traditional: 樣
  origin: 它本来是一种树的果实，所以有“木”，后来才指样子。“羊”的读音和它差不多。
- glyph: 笑
  pinyin: xiào
  meaning: 高兴时嘴角往上翘
  words: [笑脸 xiào liǎn @smiling-face-with-smiling-eyes, 大笑 dà xiào @grinning-squinting-face]
  topic: feelings
  picture: grinning-squinting-face
  alike: 哭笔美笨
  write: true
  parts: [⺮ mark 1-6, 夭 sound 7-10]
  made: phonetic
  origin: 可以这样记：竹字头像两只笑弯的眼睛，下面的人笑得直晃。
  aid: true
- glyph: 再
  pinyin: zài
  meaning: 又一次
  words: [再见 zài jiàn @waving-hand, 再来 zài lái]
  topic: function
  alike: 用两冉
  write: true
  made: sign
  origin: 有人说，古字是在鱼篓一样的东西上添了一横，表示再来一次。
- glyph: 睡
  pinyin: shuì
  meaning: 闭上眼睛休息
  words: [睡觉 shuì jiào @sleeping-face, 睡衣 shuì yī]
  topic: actions
  picture: sleeping-face
  alike: 眼垂睛锤
  write: true
  parts: [目 meaning 1-5, 垂 both 6-13]
  made: phonetic
  origin: 左边的“目”是眼睛，右边是“垂”。眼皮垂下来，就睡着了。
- glyph: 觉
  pinyin: jiào
  meaning: 从睡着到醒来的一段时间
  words: [睡觉 shuì jiào @person-in-bed, 午觉 wǔ jiào]
  topic: home
  picture: person-in-bed
  alike: 学党览宽
  write: true
  parts: ['?=学 sound 1-5', 见 meaning 6-9]
  made: phonetic
  traditional: 覺
  origin: 它本来指睡醒，睁眼又看见了，所以下面是“见”。上面取自“学”，提示读音。
- glyph: 端
  pinyin: duān
  meaning: 两手平平地拿着；也指一头
  words: [端午节 duān wǔ jié @zongzi, 端正 duān zhèng]
  topic: actions
  alike: 喘站瑞
  parts: [立 meaning 1-5, 耑 sound 6-14]
  made: phonetic
  origin: 它本来指站得又直又正，所以左边是“立”。右边提示读音。
- glyph: 粽
  pinyin: zòng
  meaning: 用叶子包着糯米煮的食物
  words: [粽子 zòng zi @zongzi, 肉粽 ròu zòng @zongzi]
  topic: food
  picture: zongzi
  alike: 踪粮棕
  parts: [米 meaning 1-6, 宗 sound 7-14]
  made: phonetic
  origin: 粽子是用糯米包的，所以左边是“米”。右边的“宗”读起来和它很像。
- glyph: 节
  pinyin: jié
  meaning: 大家一起庆祝的日子；也指一段
  words: [节日 jié rì @fireworks, 春节 chūn jié @red-paper-lantern]
  topic: culture
  alike: 爷书艺
  write: true
  parts: [艹 mark 1-3, '?=即 sound 4-5']
  made: phonetic
  traditional: 節
  origin: 它本来指竹子上一段一段的竹节，上面原来是竹字头，后来写简单了。
- glyph: 总
  pinyin: zǒng
  meaning: 全部合在一起；也指一直
  words: [总是 zǒng shì, 总共 zǒng gòng]
  topic: function
  alike: 急怎息思
  write: true
  parts: ['? mark 1-5', 心 mark 6-9]
  made: phonetic
  traditional: 總
  origin: 它本来指把丝扎成一束，原来有绞丝旁。合在一起，就叫总。
- glyph: 煮
  pinyin: zhǔ
  meaning: 把食物放进水里烧熟
  words: [煮饭 zhǔ fàn @pot-of-food, 煮鸡蛋 zhǔ jī dàn]
  topic: food
  picture: pot-of-food
  alike: 者热熟暑
  write: true
  parts: [者 sound 1-8, 灬 meaning 9-12]
  made: phonetic
  origin: 下面的四点底是火，点上火才能煮东西。“者”古时候和它读音相近。
- glyph: 盼
  pinyin: pàn
  meaning: 很想让一件事快点来
  words: [盼望 pàn wàng, 期盼 qī pàn]
  topic: feelings
  alike: 粉分眼扮
  parts: [目 meaning 1-5, 分 sound 6-9]
  made: phonetic
  origin: 它本来指眼睛黑白分明，所以左边是“目”，后来指盼望。“分”古时候和它读音相近。
- glyph: 米
  pinyin: mǐ
  meaning: 稻子去了壳，能煮饭的小粒
  words: [米饭 mǐ fàn @cooked-rice, 玉米 yù mǐ @ear-of-corn]
  topic: food
  picture: cooked-rice
  alike: 来木采禾
  write: true
  made: pictograph
  origin: 古人画了一些散开的小点，那是一粒一粒的米。
- glyph: 枣
  pinyin: zǎo
  meaning: 红红的、有核的小甜果
  words: [红枣 hóng zǎo @jujube, 枣树 zǎo shù]
  topic: food
  picture: jujube
  alike: 刺束策
  parts: ['? meaning 1-6', '? mark 7-8']
  made: compound
  traditional: 棗
  origin: 枣树有刺，上面就是一棵带刺的树。下面两点表示把上面再写一遍。
- glyph: 甜
  pinyin: tián
  meaning: 像糖和蜂蜜那样的味道
  words: [甜瓜 tián guā @melon, 甜点 tián diǎn @shortcake]
  topic: food
  picture: candy
  alike: 乱刮舌甘
  write: true
  parts: [舌 meaning 1-6, 甘 meaning 7-11]
  made: compound
  origin: 左边是舌头，右边的“甘”是好吃的味道。舌头尝到甘味，真甜。
- glyph: 分
  pinyin: fēn
  meaning: 把一个变成几份
  words: [分开 fēn kāi, 分钟 fēn zhōng]
  topic: actions
  alike: 公份刀盆
  write: true
  parts: [八 meaning 1-2, 刀 meaning 3-4]
  made: compound
  origin: 上面的“八”表示分开，下面是“刀”。一刀下去，分成两半。
- glyph: 鲜
  pinyin: xiān
  meaning: 刚摘的、刚做的；味道好
  words: [新鲜 xīn xiān, 鲜花 xiān huā @bouquet]
  topic: food
  alike: 鱼样群
  write: true
  parts: [鱼 meaning 1-8, 羊 mark 9-14]
  made: compound
  traditional: 鮮
  origin: 可以这样记：左边有“鱼”，右边有“羊”，做成汤，味道真鲜。
  aid: true
- glyph: 肉
  pinyin: ròu
  meaning: 人和动物皮下面软软的部分
  words: [牛肉 niú ròu @cut-of-meat, 鸡肉 jī ròu @poultry-leg]
  topic: food
  picture: cut-of-meat
  alike: 内两网
  write: true
  made: pictograph
  origin: 古人画了一块切好的肉，里面的几笔是肉上的纹路。
- glyph: 册
  pinyin: cè
  meaning: 订好的本子；也用来数书
  words: [画册 huà cè @closed-book, 相册 xiàng cè]
  topic: school
  picture: closed-book
  alike: 朋用删丹
  write: true
  made: pictograph
  origin: 古人把字写在竹片上，再用绳子串起来。中间的一横就是绳子。
- glyph: 支
  pinyin: zhī
  meaning: 撑住；也用来数笔
  words: [一支笔 yì zhī bǐ @pen, 支持 zhī chí]
  topic: numbers
  alike: 又皮友枝
  write: true
  parts: [十 mark 1-2, 又 meaning 3-4]
  made: compound
  origin: 下面的“又”是手，手里拿着一根竹枝，就是一支。
- glyph: 台
  pinyin: tái
  meaning: 又高又平的地方；也用来数机器
  words: [台灯 tái dēng @desk-lamp, 阳台 yáng tái]
  topic: home
  alike: 合治古右
  write: true
  parts: [厶 mark 1-2, 口 mark 3-5]
  made: substituted
  traditional: 臺
  origin: 表示高台的字原来像一座高高的楼台，笔画很多，后来换成了这个“台”。
- glyph: 电
  pinyin: diàn
  meaning: 能让灯亮、让机器转的力量
  words: [闪电 shǎn diàn @high-voltage, 电话 diàn huà @telephone]
  topic: home
  picture: high-voltage
  alike: 田由甲申
  write: true
  made: pictograph
  traditional: 電
  origin: 古人画了一道弯弯曲曲的闪电。它曾经戴着雨字头，后来又摘掉了。
- glyph: 视
  pinyin: shì
  meaning: 看
  words: [电视 diàn shì @television, 视力 shì lì]
  topic: actions
  alike: 现观规福
  write: true
  parts: [礻 sound 1-4, 见 meaning 5-8]
  made: phonetic
  traditional: 視
  origin: 视就是看，所以右边是“见”。左边的示字旁在这里提示读音。
- glyph: 部
  pinyin: bù
  meaning: 一样东西分开后，其中的一份
  words: [全部 quán bù, 部分 bù fen]
  topic: numbers
  alike: 都邻那陪
  parts: [咅 sound 1-8, 阝=邑 meaning 9-10]
  made: phonetic
  origin: 它本来是一个地名，所以用表示地方的右耳旁。左边提示古时候的读音。
- glyph: 机
  pinyin: jī
  meaning: 能帮人干活的机器
  words: [飞机 fēi jī @airplane, 手机 shǒu jī @mobile-phone]
  topic: tools
  alike: 几朵村肌
  write: true
  parts: [木 meaning 1-4, 几 sound 5-6]
  made: phonetic
  traditional: 機
  origin: 古时候的织布机是木头做的，所以左边是“木”。“几”告诉我们它的读音。
- glyph: 衣
  pinyin: yī
  meaning: 穿在身上的东西
  words: [衣服 yī fu @t-shirt, 大衣 dà yī @coat]
  topic: clothes
  picture: t-shirt
  alike: 农表长依
  write: true
  made: pictograph
  origin: 古人画了一件上衣：上面是领子，两边是袖子，下面是衣襟。
- glyph: 裤
  pinyin: kù
  meaning: 穿在两条腿上的衣服
  words: [裤子 kù zi @jeans, 短裤 duǎn kù @shorts]
  topic: clothes
  picture: jeans
  alike: 库被袍裙
  write: true
  parts: [衤 meaning 1-5, 库 sound 6-12]
  made: phonetic
  traditional: 褲
  origin: 裤子也是衣服，所以用衣字旁。右边的“库”和它读音一样。
- glyph: 被
  pinyin: bèi
  meaning: 睡觉时盖在身上的东西
  words: [被子 bèi zi @quilt, 棉被 mián bèi @quilt]
  topic: home
  picture: quilt
  alike: 皮披破袍
  write: true
  parts: [衤 meaning 1-5, 皮 sound 6-10]
  made: phonetic
  origin: 被子像睡觉时盖的大衣服，所以用衣字旁。“皮”古时候和它读音相近。
