- glyph: 物
  pinyin: wù
  meaning: 各种各样的东西
  words: [动物 dòng wù, 礼物 lǐ wù @wrapped-gift]
  topic: animals
  alike: 场杨忽牧
  write: true
  parts: [牛 meaning 1-4, 勿 sound 5-8]
  made: phonetic
  origin: 它最早指毛色很杂的牛，所以用牛字旁，后来指各种东西。“勿”读起来和它一模一样。
- glyph: 捉
  pinyin: zhuō
  meaning: 用手抓住
  words: [捉住 zhuō zhù, 捉迷藏 zhuō mí cáng]
  topic: actions
  alike: 足提找促
  parts: [扌 meaning 1-3, 足 sound 4-10]
  made: phonetic
  origin: 捉东西靠的是手，所以用提手旁。“足”在这里只提示读音。
- glyph: 迷
  pinyin: mí
  meaning: 分不清方向；也指特别喜欢
  words: [迷路 mí lù, 迷宫 mí gōng]
  topic: feelings
  alike: 米送谜述
  parts: [米 sound 1-6, 辶 meaning 7-9]
  made: phonetic
  origin: 走着走着找不到路了，所以有走之底。里面的“米”读起来和它很像。
- glyph: 藏
  pinyin: cáng
  meaning: 躲起来，不让人看见
  words: [躲藏 duǒ cáng @see-no-evil-monkey, 捉迷藏 zhuō mí cáng]
  topic: play
  alike: 减薪臧
  parts: [艹 meaning 1-3, 臧 sound 4-17]
  made: phonetic
  origin: 躲进草丛里，别人就看不见了，所以用草字头。下面提示读音。
- glyph: 造
  pinyin: zào
  meaning: 动手做出来
  words: [造船 zào chuán, 建造 jiàn zào @building-construction]
  topic: actions
  alike: 告选道适
  write: true
  parts: [告 sound 1-7, 辶 meaning 8-10]
  made: phonetic
  origin: 它本来指走到一个地方，所以有走之底，后来指做东西。“告”能帮我们想起它的读音。
- glyph: 蚂
  pinyin: mǎ
  meaning: 和“蚁”连起来，是一种小虫
  words: [蚂蚁 mǎ yǐ @ant, 蚂蚁窝 mǎ yǐ wō]
  topic: animals
  picture: ant
  alike: 妈吗蚁虾
  parts: [虫 meaning 1-6, 马 sound 7-9]
  made: phonetic
  traditional: 螞
  origin: 蚂蚁是小虫，所以用虫字旁。它和马没关系，“马”只提示读音。
- glyph: 蚁
  pinyin: yǐ
  meaning: 爱排队搬东西的小虫
  words: [蚂蚁 mǎ yǐ @ant, 白蚁 bái yǐ]
  topic: animals
  picture: ant
  alike: 蚊蚂义议
  parts: [虫 meaning 1-6, 义 sound 7-9]
  made: phonetic
  traditional: 蟻
  origin: 虫字旁说它是一种小虫，右边的“义”读起来和它很像。
- glyph: 运
  pinyin: yùn
  meaning: 把东西搬到别处去
  words: [运动 yùn dòng @person-running, 运送 yùn sòng @delivery-truck]
  topic: travel
  alike: 远云连过
  write: true
  parts: [云 sound 1-4, 辶 meaning 5-7]
  made: phonetic
  traditional: 運
  origin: 运东西要上路，所以有走之底。里面的“云”和它只差一个声调。
- glyph: 食
  pinyin: shí
  meaning: 吃；也指吃的东西
  words: [食物 shí wù @bento-box, 零食 líng shí @popcorn]
  topic: food
  picture: fork-and-knife-with-plate
  alike: 餐令金良
  write: true
  parts: [人 mark 1-2, 良 mark 3-9]
  made: compound
  origin: 古字下面是装满饭的碗，上面像盖子，也有人说像张开的嘴。
- glyph: 粮
  pinyin: liáng
  meaning: 米、麦子这些做饭用的东西
  words: [粮食 liáng shi @sheaf-of-rice, 粮仓 liáng cāng]
  topic: food
  alike: 娘浪粽狼
  parts: [米 meaning 1-6, 良 sound 7-13]
  made: phonetic
  traditional: 糧
  origin: 大米就是粮食，所以左边是“米”。“良”和它读音一样。
- glyph: 房
  pinyin: fáng
  meaning: 有墙有顶、给人住的地方
  words: [房子 fáng zi @house, 房间 fáng jiān]
  topic: home
  picture: house
  alike: 方放扇户
  write: true
  parts: [户 meaning 1-4, 方 sound 5-8]
  made: phonetic
  origin: 上面的“户”是一扇门，每间房都有门。下面的“方”读起来和它很像。
- glyph: 结
  pinyin: jié
  meaning: 把绳子系起来；也指连在一起
  words: [打结 dǎ jié @knot, 结冰 jié bīng @ice]
  topic: actions
  alike: 洁给细组
  write: true
  parts: [纟 meaning 1-3, 吉 sound 4-9]
  made: phonetic
  traditional: 結
  origin: 打结要用丝线和绳子，所以是绞丝旁。“吉”是管读音的。
- glyph: 网
  pinyin: wǎng
  meaning: 用线结成、有许多洞眼的东西
  words: [渔网 yú wǎng, 蜘蛛网 zhī zhū wǎng @spider-web]
  topic: tools
  picture: spider-web
  alike: 冈肉风同
  write: true
  made: pictograph
  traditional: 網
  origin: 古人画了一张网，两边是木棍，中间是交叉的网绳。
- glyph: 圆
  pinyin: yuán
  meaning: 像太阳、皮球那样的形状
  words: [圆形 yuán xíng @orange-circle, 圆圈 yuán quān @hollow-red-circle]
  topic: colours
  picture: orange-circle
  alike: 园圈图员
  write: true
  parts: [囗 meaning 1-2+10, 员 sound 3-9]
  made: phonetic
  traditional: 圓
  origin: 外面的框原来是一个圆圈，后来写方了。里面的“员”和它读音一样。
- glyph: 严
  pinyin: yán
  meaning: 很厉害，一点也不放松
  words: [严寒 yán hán @cold-face, 严格 yán gé]
  topic: describing
  alike: 产亚业
  made: phonetic
  traditional: 嚴
  origin: 它原来的写法顶上有两个“口”，表示命令下得很急，后来写简单了。
- glyph: 寒
  pinyin: hán
  meaning: 很冷很冷
  words: [寒冷 hán lěng @cold-face, 寒假 hán jià]
  topic: weather
  picture: cold-face
  alike: 赛塞寨
  parts: [宀 meaning 1-3, '? mark 4-10', '?=冫 meaning 11-12']
  made: compound
  origin: 古字是一个人躲在屋里，身边堆满了草，脚下还有冰，真冷啊。
- glyph: 酷
  pinyin: kù
  meaning: 非常，厉害；也指很神气
  words: [酷热 kù rè @hot-face, 很酷 hěn kù @smiling-face-with-sunglasses]
  topic: describing
  alike: 告醋酪
  parts: [酉 meaning 1-7, 告 sound 8-14]
  made: phonetic
  origin: 左边像酒坛子，它本来指酒味浓，后来表示厉害。“告”古时候和它读音相近。
- glyph: 暑
  pinyin: shǔ
  meaning: 夏天的热
  words: [暑假 shǔ jià @beach-with-umbrella, 酷暑 kù shǔ @hot-face]
  topic: weather
  alike: 煮者晨署
  parts: [日 meaning 1-4, 者 sound 5-12]
  made: phonetic
  origin: 大太阳在头顶上晒着，所以上面是“日”。“者”古时候和它读音相近。
- glyph: 暖
  pinyin: nuǎn
  meaning: 不冷也不热，很舒服
  words: [温暖 wēn nuǎn, 暖和 nuǎn huo]
  topic: weather
  alike: 爱晚晴缓
  write: true
  parts: [日 meaning 1-4, 爰 sound 5-13]
  made: phonetic
  origin: 晒晒太阳就暖和了，所以左边是“日”。右边那部分提示读音。
- glyph: 晨
  pinyin: chén
  meaning: 天刚亮的那段时间
  words: [早晨 zǎo chén @sunrise-over-mountains, 清晨 qīng chén @sunrise-over-mountains]
  topic: time
  picture: sunrise-over-mountains
  alike: 暑星辰震
  parts: [日 meaning 1-4, 辰 sound 5-11]
  made: phonetic
  origin: 太阳升起来，早晨就到了，所以上面是“日”。下面和它读音一样。
- glyph: 细
  pinyin: xì
  meaning: 像线一样，不粗
  words: [细心 xì xīn, 细小 xì xiǎo]
  topic: describing
  alike: 组红田绳
  write: true
  parts: [纟 meaning 1-3, 田 mark 4-8]
  made: phonetic
  traditional: 細
  origin: 丝线是很细的，所以用绞丝旁。右边原来表示读音，后来写成了“田”。
- glyph: 朝
  pinyin: zhāo
  meaning: 早晨
  words: [朝阳 zhāo yáng @sunrise, 朝霞 zhāo xiá]
  topic: time
  alike: 期胡潮明
  parts: ['? meaning 1-8', 月 meaning 9-12]
  made: compound
  origin: 太阳从草丛里升起来，月亮还挂在天边，这时候就是早晨。
- glyph: 霞
  pinyin: xiá
  meaning: 被太阳照得红红的云
  words: [晚霞 wǎn xiá @sunset, 彩霞 cǎi xiá]
  topic: weather
  alike: 霜露雪假
  parts: [雨 meaning 1-8, 叚 sound 9-17]
  made: phonetic
  origin: 霞是天上的彩云，云和雨是一家，所以用雨字头。下面提示读音。
- glyph: 夕
  pinyin: xī
  meaning: 太阳快落山的时候；夜晚
  words: [夕阳 xī yáng @sunset, 除夕 chú xī]
  topic: time
  picture: sunset
  alike: 久多外歹
  write: true
  made: pictograph
  origin: 古人画了一弯刚出来的月亮，表示天快黑了。
- glyph: 杨
  pinyin: yáng
  meaning: 长得又高又直的树；也是一个姓
  words: [杨树 yáng shù, 杨柳 yáng liǔ @willow]
  topic: plants
  alike: 场汤样扬
  write: true
  parts: [木 meaning 1-4, '?=昜 sound 5-7']
  made: phonetic
  traditional: 楊
  origin: 杨树是树，所以左边是“木”。右边提示读音，“场”和“汤”里也有它。
- glyph: 香
  pinyin: xiāng
  meaning: 闻起来很舒服的气味
  words: [花香 huā xiāng, 香蕉 xiāng jiāo @banana]
  topic: food
  alike: 看春季番
  write: true
  parts: [禾 meaning 1-5, 日=甘 meaning 6-9]
  made: compound
  origin: 上面是谷子，下面原来是表示香甜的“甘”。新粮食闻起来真香。
- glyph: 操
  pinyin: cāo
  meaning: 跟着口令活动身体
  words: [做操 zuò cāo, 操场 cāo chǎng]
  topic: play
  alike: 澡燥噪
  parts: [扌 meaning 1-3, 喿 sound 4-16]
  made: phonetic
  origin: 它本来指用手握住，所以是提手旁。右边提示读音，“澡”里也有它。
- glyph: 拔
  pinyin: bá
  meaning: 抓住了，用力往外拉
  words: [拔河 bá hé, 拔萝卜 bá luó bo]
  topic: actions
  alike: 拨披找友
  parts: [扌 meaning 1-3, 犮 sound 4-8]
  made: phonetic
  origin: 拔萝卜要用手使劲，所以是提手旁。右边那部分提示读音。
- glyph: 拍
  pinyin: pāi
  meaning: 用手掌轻轻地打
  words: [拍手 pāi shǒu @clapping-hands, 拍球 pāi qiú @person-bouncing-ball]
  topic: actions
  picture: clapping-hands
  alike: 怕柏伯招
  write: true
  parts: [扌 meaning 1-3, 白 sound 4-8]
  made: phonetic
  origin: 拍手、拍球都用手，所以是提手旁。右边的“白”能帮我们想起它的读音。
- glyph: 跑
  pinyin: pǎo
  meaning: 迈开腿，飞快地往前去
  words: [跑步 pǎo bù @person-running, 赛跑 sài pǎo]
  topic: actions
  picture: person-running
  alike: 抱泡跳炮
  write: true
  parts: [足 meaning 1-7, 包 sound 8-12]
  made: phonetic
  origin: 跑步靠的是两只脚，所以用足字旁。“包”是管读音的。
- glyph: 踢
  pinyin: tī
  meaning: 抬起脚去撞东西
  words: [踢球 tī qiú @soccer-ball, 踢腿 tī tuǐ]
  topic: actions
  alike: 易跳跑赐
  parts: [足 meaning 1-7, 易 sound 8-15]
  made: phonetic
  origin: 踢球要抬脚，所以左边是足字旁。右边的“易”提示读音。
- glyph: 铃
  pinyin: líng
  meaning: 一摇就丁零丁零响的东西
  words: [铃声 líng shēng @bell, 门铃 mén líng]
  topic: tools
  picture: bell
  alike: 领邻铅玲
  parts: [钅 meaning 1-5, 令 sound 6-10]
  made: phonetic
  traditional: 鈴
  origin: 铃铛是金属做的，所以用金字旁。“令”的读音和它差不多。
- glyph: 真
  pinyin: zhēn
  meaning: 不是假的；也表示实在、很
  words: [真的 zhēn de, 认真 rèn zhēn]
  topic: describing
  alike: 直具填
  write: true
  made: borrowed
  origin: 它最早画的是什么，还没有定论。古人借它表示真假的真，里面有三横。
- glyph: 闹
  pinyin: nào
  meaning: 声音又多又响，不安静
  words: [闹钟 nào zhōng @alarm-clock, 吵闹 chǎo nào]
  topic: describing
  alike: 闲间问闷
  parts: [门 mark 1-3, 市 meaning 4-8]
  made: compound
  traditional: 鬧
  origin: 里面的“市”是人来人往的集市，外面原来是两个人在打闹，真吵。
- glyph: 丢
  pinyin: diū
  meaning: 东西不见了；也指扔出去
  words: [丢掉 diū diào @litter-in-bin-sign, 丢失 diū shī]
  topic: actions
  alike: 去云壬
  write: true
  parts: ['? mark 1', 去 meaning 2-6]
  made: compound
  origin: “去”的上面加一笔。东西一去不回来，就是丢了。
- glyph: 沙
  pinyin: shā
  meaning: 很细很细的小石粒
  words: [沙子 shā zi @sand-pile, 沙发 shā fā @couch-and-lamp]
  topic: nature
  picture: sand-pile
  alike: 吵少炒纱
  write: true
  parts: [氵 meaning 1-3, 少 meaning 4-7]
  made: compound
  origin: 水少了，水底的细沙就露出来了。右边的“少”也像几粒沙。
- glyph: 身
  pinyin: shēn
  meaning: 从头到脚，都是我们的身体
  words: [身体 shēn tǐ @person-standing, 身上 shēn shang]
  topic: body
  alike: 射自舟
  write: true
  made: pictograph
  origin: 古人画了一个侧身站着的人，肚子鼓鼓的，表示身体。
- glyph: 体
  pinyin: tǐ
  meaning: 人或动物的全身
  words: [身体 shēn tǐ @person-standing, 体育 tǐ yù]
  topic: body
  alike: 休本作保
  write: true
  parts: [亻 meaning 1-2, 本 meaning 3-7]
  made: substituted
  traditional: 體
  origin: 它原来的写法有个“骨”，笔画很多，后来换成了单人旁加“本”。
- glyph: 之
  pinyin: zhī
  meaning: 古话里常用的字，有时就是“的”
  words: [之前 zhī qián, 之后 zhī hòu]
  topic: function
  alike: 文义乏
  write: true
  made: borrowed
  origin: 古字是一只脚从起点出发，表示往前去，后来被借去连接词语。
- glyph: 初
  pinyin: chū
  meaning: 刚刚开始的时候
  words: [初一 chū yī, 当初 dāng chū]
  topic: time
  alike: 切被补衬
  write: true
  parts: [衤 meaning 1-5, 刀 meaning 6-7]
  made: compound
  origin: 左边是衣服，右边是刀。做衣服，第一步就是用刀裁布。
- glyph: 相
  pinyin: xiāng
  meaning: 你对我，我对你
  words: [相同 xiāng tóng, 互相 hù xiāng]
  topic: function
  alike: 想柏机目
  parts: [木 meaning 1-4, 目 meaning 5-9]
  made: compound
  origin: 一只眼睛对着一棵树，本来指仔细看，后来有了互相的意思。
- glyph: 近
  pinyin: jìn
  meaning: 离得不远
  words: [远近 yuǎn jìn, 附近 fù jìn]
  topic: position
  alike: 进远斤听
  write: true
  parts: [斤 sound 1-4, 辶 meaning 5-7]
  made: phonetic
  origin: 走几步就到，就是近，所以有走之底。“斤”读起来和它很像。
- glyph: 习
  pinyin: xí
  meaning: 学过以后，一遍遍地练
  words: [学习 xué xí @student, 练习 liàn xí]
  topic: school
  alike: 羽勺刁司
  write: true
  made: compound
  traditional: 習
  origin: 它原来上面有“羽”，古书说是小鸟一次次练飞。现在只留下半个“羽”。
- glyph: 远
  pinyin: yuǎn
  meaning: 中间隔着很长一段路
  words: [远处 yuǎn chù, 远方 yuǎn fāng]
  topic: position
  alike: 运元近还
  write: true
  parts: [元 sound 1-4, 辶 meaning 5-7]
  made: phonetic
  traditional: 遠
  origin: 要走很久才能到，就是远，所以有走之底。“元”告诉我们它的读音。
- glyph: 教
  pinyin: jiào
  meaning: 把知识和道理传给别人
  words: [教室 jiào shì, 教师 jiào shī @teacher]
  topic: school
  picture: teacher
  alike: 数故放孝
  write: true
  parts: [孝 mark 1-7, 攵 meaning 8-11]
  made: compound
  origin: 左边原来是孩子在摆小棍学算数，右边是老师拿着教鞭的手。
- glyph: 道
  pinyin: dào
  meaning: 路；也指道理
  words: [道路 dào lù @motorway, 知道 zhī dào]
  topic: travel
  picture: motorway
  alike: 首造通追
  write: true
  parts: [首 sound 1-9, 辶 meaning 10-12]
  made: phonetic
  origin: 道就是人走的路，所以有走之底。“首”古时候和它读音相近。
- glyph: 专
  pinyin: zhuān
  meaning: 心思只放在一件事上
  words: [专心 zhuān xīn, 专门 zhuān mén]
  topic: describing
  alike: 转传去云
  made: compound
  traditional: 專
  origin: 古字是一只手在转纺线的小锤。线都绕到一处，就有了专一的意思。
- glyph: 幼
  pinyin: yòu
  meaning: 年纪很小
  words: [幼儿园 yòu ér yuán, 幼苗 yòu miáo @seedling]
  topic: people
  alike: 动劲功幻
  parts: [幺 both 1-3, 力 meaning 4-5]
  made: compound
  origin: 左边是一小束细丝，右边是“力”。力气像细丝一样小，就是幼。
- glyph: 玉
  pinyin: yù
  meaning: 光滑、好看又珍贵的石头
  words: [玉石 yù shí @jade-pendant, 玉米 yù mǐ @ear-of-corn]
  topic: nature
  picture: jade-pendant
  alike: 王主宝国
  write: true
  made: pictograph
  origin: 古字是一根绳子串着几片玉。因为太像“王”，后来就加了一点。
- glyph: 知
  pinyin: zhī
  meaning: 心里明白
  words: [知道 zhī dào, 知识 zhī shi]
  topic: feelings
  alike: 和短如智
  write: true
  parts: [矢 both 1-5, 口 meaning 6-8]
  made: compound
  origin: 可以这样记：左边像一支箭。知道的事，说出口就像箭一样快。
  aid: true
- glyph: 义
  pinyin: yì
  meaning: 对的、该做的事；也指意思
  words: [意义 yì yì, 正义 zhèng yì]
  topic: feelings
  alike: 又文之叉
  write: true
  made: substituted
  traditional: 義
  origin: 它原来的写法是上面一个“羊”，下面一个“我”，后来换成了三笔的“义”。
- glyph: 饭
  pinyin: fàn
  meaning: 煮熟的米；每天吃的三餐
  words: [米饭 mǐ fàn @cooked-rice, 吃饭 chī fàn]
  topic: food
  picture: cooked-rice
  alike: 饱板反饮
  write: true
  parts: [饣 meaning 1-3, 反 sound 4-7]
  made: phonetic
  traditional: 飯
  origin: 左边的食字旁表示吃的东西。右边的“反”换个声调，就是它的读音。
- glyph: 饱
  pinyin: bǎo
  meaning: 吃够了，肚子不饿了
  words: [吃饱 chī bǎo, 饱满 bǎo mǎn]
  topic: food
  alike: 抱泡跑饭
  write: true
  parts: [饣 meaning 1-3, 包 sound 4-8]
  made: phonetic
  traditional: 飽
  origin: 吃足了食物才会饱，所以用食字旁。“包”读起来和它很像。
- glyph: 茶
  pinyin: chá
  meaning: 用一种叶子泡出来的香香的水
  words: [喝茶 hē chá @teacup-without-handle, 茶壶 chá hú @teapot]
  topic: food
  picture: teacup-without-handle
  alike: 菜条荣余
  parts: [艹 meaning 1-3, '? sound 4-9']
  made: phonetic
  origin: 茶叶长在茶树上，所以用草字头。它是一个表示苦菜的字少写一横变来的。
- glyph: 泡
  pinyin: pào
  meaning: 里面包着气的小圆球
  words: [泡泡 pào pao @bubbles, 气泡 qì pào @bubbles]
  topic: play
  picture: bubbles
  alike: 抱跑炮饱
  parts: [氵 meaning 1-3, 包 sound 4-8]
  made: phonetic
  origin: 泡泡是从水里冒出来的，所以用三点水。“包”能帮我们想起它的读音。
- glyph: 轻
  pinyin: qīng
  meaning: 不重；也指用的力气小
  words: [轻轻 qīng qīng, 轻声 qīng shēng]
  topic: describing
  alike: 经转轮劲
  write: true
  parts: [车 meaning 1-4, '?=巠 sound 5-9']
  made: phonetic
  traditional: 輕
  origin: 它本来指一种轻便的小车，所以左边是“车”。右边提示读音。
- glyph: 穿
  pinyin: chuān
  meaning: 把衣服鞋袜套在身上；也指通过
  words: [穿衣 chuān yī, 穿过 chuān guò]
  topic: clothes
  alike: 空窗牙究
  write: true
  parts: [穴 meaning 1-5, 牙 meaning 6-9]
  made: compound
  origin: 上面的“穴”是洞，下面是“牙”。老鼠用牙咬出一个洞，墙就穿了。
- glyph: 袍
  pinyin: páo
  meaning: 长长的、盖过膝盖的衣服
  words: [长袍 cháng páo, 旗袍 qí páo]
  topic: clothes
  alike: 抱泡炮被
  parts: [衤 meaning 1-5, 包 sound 6-10]
  made: phonetic
  origin: 袍子是一种长衣服，所以用衣字旁。“包”是管读音的。
- glyph: 鞭
  pinyin: biān
  meaning: 赶牛马用的细长软条
  words: [鞭子 biān zi, 鞭炮 biān pào @firecracker]
  topic: tools
  alike: 便鞋靴
  parts: [革 meaning 1-9, 便 sound 10-18]
  made: phonetic
  origin: 左边的“革”是兽皮，鞭子是用皮条做的。“便”读起来和它很像。
- glyph: 炮
  pinyin: pào
  meaning: 点着后会砰地炸响的东西
  words: [鞭炮 biān pào @firecracker, 大炮 dà pào]
  topic: culture
  picture: firecracker
  alike: 泡抱跑袍
  parts: [火 meaning 1-4, 包 sound 5-9]
  made: phonetic
  origin: 它本来指把肉裹起来放进火里烤，所以有“火”，后来才指鞭炮、大炮。“包”提示读音。
