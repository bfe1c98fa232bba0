- glyph: 热
  pinyin: rè
  meaning: 温度高，让人直冒汗
  words: [热水 rè shuǐ, 热天 rè tiān @hot-face]
  topic: weather
  picture: hot-face
  alike: 熟然照势
  parts: [执 mark 1-6, 灬 meaning 7-10]
  made: phonetic
  traditional: 熱
  origin: 下面的四点底其实是火，有火就热。上面原来表示读音，后来写简单了。
- glyph: 爱
  pinyin: ài
  meaning: 心里非常喜欢
  words: [爱心 ài xīn @red-heart, 可爱 kě ài]
  topic: feelings
  picture: smiling-face-with-hearts
  alike: 受暖友
  write: true
  parts: ['? mark 1-6', 友 mark 7-10]
  made: phonetic
  traditional: 愛
  origin: 它原来的写法中间有一颗“心”，表示用心去爱。简化后，下面成了“友”。
- glyph: 共
  pinyin: gòng
  meaning: 大家一起
  words: [一共 yí gòng, 共同 gòng tóng]
  topic: function
  alike: 黄并具兴
  write: true
  made: compound
  origin: 古字是两只手一起捧着一样东西，下面的两点就是手变来的。
- glyph: 产
  pinyin: chǎn
  meaning: 生出来，做出来
  words: [生产 shēng chǎn, 产品 chǎn pǐn]
  topic: actions
  alike: 严广立厂
  write: true
  made: phonetic
  traditional: 產
  origin: 它原来的写法里有个“生”，表示生出来，简化时把“生”省掉了。
- glyph: 党
  pinyin: dǎng
  meaning: 为同一个目标做事的人的组织
  words: [共产党 gòng chǎn dǎng, 党员 dǎng yuán]
  topic: people
  alike: 常堂觉兄
  write: true
  parts: ['?=尚 sound 1-8', 儿 mark 9-10]
  made: phonetic
  traditional: 黨
  origin: 上面是“尚”变来的，提示读音。下面原来是“黑”，后来换成了“儿”。
- glyph: 太
  pinyin: tài
  meaning: 非常，过了头
  words: [太阳 tài yáng @sun, 太空 tài kōng @ringed-planet]
  topic: function
  alike: 大天头犬
  write: true
  parts: [大 meaning 1-3, 丶 mark 4]
  made: sign
  origin: 在“大”的下面添一点，表示比大还要大。
- glyph: 阳
  pinyin: yáng
  meaning: 太阳，也指太阳照到的地方
  words: [太阳 tài yáng @sun, 阳光 yáng guāng]
  topic: nature
  picture: sun-with-face
  alike: 阴日明阻
  write: true
  parts: [阝=阜 meaning 1-2, 日 meaning 3-6]
  made: phonetic
  traditional: 陽
  origin: 左耳旁是山坡。山坡上太阳照得到的那一面，就叫阳。右边后来简化成了“日”。
- glyph: 光
  pinyin: guāng
  meaning: 从太阳和灯里发出来，能照亮东西
  words: [阳光 yáng guāng @sun, 灯光 dēng guāng @light-bulb]
  topic: nature
  alike: 先尖元兴
  write: true
  parts: ['?=火 meaning 1-4', 儿=人 meaning 5-6]
  made: compound
  origin: 古字是一个人头顶上有一团火，照得四周亮堂堂。
- glyph: 怀
  pinyin: huái
  meaning: 胸前，两只胳膊抱着的地方
  words: [怀抱 huái bào, 怀里 huái lǐ]
  topic: body
  alike: 坏杯还快
  parts: [忄 meaning 1-3, 不 mark 4-7]
  made: phonetic
  traditional: 懷
  origin: 它本来指心里想念，所以用竖心旁。右边很难写，后来简化成了“不”。
- glyph: 抱
  pinyin: bào
  meaning: 张开胳膊，把人或东西围住
  words: [拥抱 yōng bào @people-hugging, 抱住 bào zhù]
  topic: actions
  picture: people-hugging
  alike: 泡跑饱炮
  write: true
  parts: [扌 meaning 1-3, 包 both 4-8]
  made: phonetic
  origin: 伸出手，像“包”东西一样围起来，就是抱。“包”还提示读音。
- glyph: 幸
  pinyin: xìng
  meaning: 遇到好事，过得快乐
  words: [幸福 xìng fú, 幸运 xìng yùn @four-leaf-clover]
  topic: feelings
  alike: 辛南丰
  made: compound
  origin: 古书上说，它的意思是躲过了坏事。平平安安，就是幸运。
- glyph: 福
  pinyin: fú
  meaning: 日子过得又好又顺心
  words: [幸福 xìng fú, 祝福 zhù fú]
  topic: culture
  alike: 富幅视副
  parts: [礻 meaning 1-4, 畐 both 5-13]
  made: phonetic
  origin: 示字旁是祭台，右边原来是一坛酒。古人捧着酒，求老天带来福气。
- glyph: 成
  pinyin: chéng
  meaning: 事情做好了；也指变了样子
  words: [成功 chéng gōng, 成长 chéng zhǎng]
  topic: actions
  alike: 城我或咸
  write: true
  made: phonetic
  origin: 古字里有一把大斧头。有人说，拿着它守住了城，事情就成了。
- glyph: 井
  pinyin: jǐng
  meaning: 往地下挖的、能打水的深洞
  words: [水井 shuǐ jǐng @well, 井口 jǐng kǒu]
  topic: town
  picture: well
  alike: 开升进并
  write: true
  made: pictograph
  origin: 古人画的是井口四周的木栏杆，两横两竖，中间是井口。
- glyph: 城
  pinyin: chéng
  meaning: 有很多楼房和街道的地方
  words: [城市 chéng shì @cityscape, 长城 cháng chéng]
  topic: town
  picture: cityscape
  alike: 成诚减域
  write: true
  parts: [土 meaning 1-3, 成 sound 4-9]
  made: phonetic
  origin: 古时候的城墙是用土筑的，所以用提土旁。“成”和它读音一样。
- glyph: 村
  pinyin: cūn
  meaning: 乡下许多人家住在一起的地方
  words: [村子 cūn zi @houses, 山村 shān cūn]
  topic: town
  picture: houses
  alike: 林对树材
  write: true
  parts: [木 meaning 1-4, 寸 sound 5-7]
  made: phonetic
  origin: 这个写法出现得比较晚。有人说村边树多，所以用“木”。“寸”告诉我们它的读音。
- glyph: 毛
  pinyin: máo
  meaning: 动物身上细细软软的丝
  words: [羽毛 yǔ máo @feather, 毛巾 máo jīn @towel]
  topic: body
  alike: 手笔尾
  write: true
  made: pictograph
  origin: 古人画了一撮弯弯的毛。它的最后一笔往右弯，和“手”不一样。
- glyph: 主
  pinyin: zhǔ
  meaning: 东西是谁的，谁就是主人
  words: [主人 zhǔ rén, 公主 gōng zhǔ @princess]
  topic: people
  alike: 王玉住生
  write: true
  made: pictograph
  origin: 古书上说，它画的是一盏灯，最上面的一点是灯芯上的火苗。
- glyph: 席
  pinyin: xí
  meaning: 用草或竹片编的垫子；也指座位
  words: [凉席 liáng xí, 主席 zhǔ xí]
  topic: home
  alike: 度常带床
  parts: ['? sound 1-7', 巾 meaning 8-10]
  made: phonetic
  origin: 席子像布一样铺开给人坐，所以下面有“巾”。上面提示古时候的读音。
- glyph: 住
  pinyin: zhù
  meaning: 在一个地方安家过日子
  words: [住房 zhù fáng @house, 记住 jì zhù]
  topic: home
  alike: 往注位主
  write: true
  parts: [亻 meaning 1-2, 主 sound 3-7]
  made: phonetic
  origin: 人停下来安了家，就是住，所以用单人旁。“主”的读音和它差不多。
- glyph: 乡
  pinyin: xiāng
  meaning: 城外有田地的地方；也指老家
  words: [家乡 jiā xiāng, 乡村 xiāng cūn @houses]
  topic: town
  alike: 多丝
  write: true
  made: compound
  traditional: 鄉
  origin: 古字是两个人面对面一起吃饭，后来指同乡的人。今天只留下了左边。
- glyph: 亲
  pinyin: qīn
  meaning: 关系很近，感情很好
  words: [亲人 qīn rén, 亲爱 qīn ài]
  topic: family
  alike: 新辛采杀
  made: phonetic
  traditional: 親
  origin: 它原来右边还有个“见”，常常见面的人最亲。简化后只留下了左边。
- glyph: 战
  pinyin: zhàn
  meaning: 打仗
  words: [战士 zhàn shì @military-helmet, 战斗 zhàn dòu]
  topic: actions
  alike: 站找戏我
  write: true
  parts: [占 sound 1-5, 戈 meaning 6-9]
  made: phonetic
  traditional: 戰
  origin: 右边的“戈”是古时候打仗的兵器。左边的“占”读起来和它一模一样。
- glyph: 士
  pinyin: shì
  meaning: 用来称呼人，像战士、护士
  words: [战士 zhàn shì @military-helmet, 士兵 shì bīng @military-helmet]
  topic: people
  alike: 土工王上
  write: true
  made: pictograph
  origin: 有人说它画的是一把斧头，代表拿武器的人。它上横长，下横短。
- glyph: 想
  pinyin: xiǎng
  meaning: 动脑筋；也指心里盼着
  words: [想法 xiǎng fǎ, 想念 xiǎng niàn]
  topic: feelings
  picture: thinking-face
  alike: 相思感霜
  write: true
  parts: [相 sound 1-9, 心 meaning 10-13]
  made: phonetic
  origin: 古人以为想事情用的是心，所以下面是“心”。“相”告诉我们它的读音。
- glyph: 念
  pinyin: niàn
  meaning: 心里常常想着；也指读出声
  words: [想念 xiǎng niàn, 念书 niàn shū @open-book]
  topic: feelings
  alike: 今思忽含
  parts: [今 sound 1-4, 心 meaning 5-8]
  made: phonetic
  origin: 把一个人放在心上，就是念，所以有“心”。“今”古时候和它读音相近。
- glyph: 告
  pinyin: gào
  meaning: 把事情说给别人听
  words: [告诉 gào su, 告别 gào bié @waving-hand]
  topic: speech
  alike: 先舌造吉
  write: true
  parts: ['? mark 1-4', 口 meaning 5-7]
  made: compound
  origin: 下面的“口”表示开口告诉别人。上面像“牛”，它的来历还说不准。
- glyph: 诉
  pinyin: sù
  meaning: 把心里的话说出来
  words: [诉说 sù shuō, 告诉 gào su]
  topic: speech
  alike: 听近许拆
  write: true
  parts: [讠 meaning 1-2, 斥 sound 3-7]
  made: phonetic
  traditional: 訴
  origin: 有话要对人说，所以用言字旁。右边古时候和它读音相近，别漏了那一点。
- glyph: 走
  pinyin: zǒu
  meaning: 两只脚轮流往前迈
  words: [走路 zǒu lù @person-walking, 走开 zǒu kāi]
  topic: actions
  picture: person-walking
  alike: 足起是去
  write: true
  parts: [土=夭 meaning 1-3, '?=止 meaning 4-7']
  made: compound
  origin: 上面原来是一个甩开胳膊的人，下面是脚。古时候，它的意思是跑。
- glyph: 京
  pinyin: jīng
  meaning: 一个国家的首都
  words: [北京 běi jīng, 京剧 jīng jù]
  topic: town
  alike: 凉亮高景
  write: true
  made: pictograph
  origin: 古人画了一座建在高台上的大房子，后来用它指国家的都城。
- glyph: 座
  pinyin: zuò
  meaning: 给人坐的位子；也用来数山和桥
  words: [座位 zuò wèi @seat, 一座山 yí zuò shān @mountain]
  topic: home
  picture: seat
  alike: 坐床庭
  write: true
  parts: [广 meaning 1-3, 坐 both 4-10]
  made: phonetic
  origin: “广”像一间屋子，屋里给人“坐”的地方，就是座。
- glyph: 安
  pinyin: ān
  meaning: 平平稳稳，没有危险
  words: [安全 ān quán, 安静 ān jìng]
  topic: feelings
  alike: 女字它家
  write: true
  parts: [宀 meaning 1-3, 女 meaning 4-6]
  made: compound
  origin: 一个女子静静地坐在屋子里，又平安，又安心。
- glyph: 广
  pinyin: guǎng
  meaning: 地方又宽又大
  words: [广场 guǎng chǎng, 广大 guǎng dà]
  topic: describing
  alike: 厂产床
  write: true
  made: substituted
  traditional: 廣
  origin: 它本来画的是靠着山崖的房子。表示宽广的字里面还有个“黄”，后来省掉了。
- glyph: 场
  pinyin: chǎng
  meaning: 又平又宽、能聚很多人的地方
  words: [操场 cāo chǎng, 广场 guǎng chǎng]
  topic: town
  alike: 杨汤地扬
  write: true
  parts: [土 meaning 1-3, '?=昜 sound 4-6']
  made: phonetic
  traditional: 場
  origin: 场是一块平平的土地，所以用提土旁。右边提示读音，“杨”里也有它。
- glyph: 非
  pinyin: fēi
  meaning: 不是；“非常”就是很
  words: [非常 fēi cháng, 是非 shì fēi]
  topic: function
  alike: 排北丰韭
  write: true
  made: borrowed
  origin: 古书上说，它像两只方向相反的翅膀，后来被借去表示不对、不是。
- glyph: 宽
  pinyin: kuān
  meaning: 两边离得远，不窄
  words: [宽大 kuān dà, 宽广 kuān guǎng]
  topic: describing
  alike: 觉家览
  write: true
  parts: [宀 meaning 1-3, '? sound 4-10']
  made: phonetic
  traditional: 寬
  origin: 它本来指屋子很大，所以上面是宝盖头。下面那部分提示古时候的读音。
- glyph: 丽
  pinyin: lì
  meaning: 好看，漂亮
  words: [美丽 měi lì, 秀丽 xiù lì]
  topic: describing
  alike: 两雨而
  write: true
  made: pictograph
  traditional: 麗
  origin: 古字是一头鹿，顶着一对漂亮的大角。今天只留下了那对鹿角。
- glyph: 洁
  pinyin: jié
  meaning: 干干净净
  words: [洁白 jié bái, 清洁 qīng jié @broom]
  topic: describing
  alike: 结活法清
  parts: [氵 meaning 1-3, 吉 sound 4-9]
  made: phonetic
  traditional: 潔
  origin: 用水洗一洗就干净了，所以是三点水。“吉”提示读音。
- glyph: 认
  pinyin: rèn
  meaning: 看得出是谁、是什么
  words: [认识 rèn shi, 认真 rèn zhēn]
  topic: school
  alike: 让计从队
  write: true
  parts: [讠 meaning 1-2, 人 sound 3-4]
  made: phonetic
  traditional: 認
  origin: 认出来了，就能叫出名字，所以用言字旁。“人”读起来和它很像。
- glyph: 连
  pinyin: lián
  meaning: 一个接着一个，接在一起
  words: [连线 lián xiàn, 连接 lián jiē @link]
  topic: actions
  alike: 莲车进运
  write: true
  parts: [车 meaning 1-4, 辶 meaning 5-7]
  made: compound
  traditional: 連
  origin: 车子在路上走，一辆跟着一辆，连成了一长串。
- glyph: 选
  pinyin: xuǎn
  meaning: 从几个里面挑出来
  words: [选择 xuǎn zé, 挑选 tiāo xuǎn]
  topic: actions
  alike: 先造洗远
  parts: [先 sound 1-6, 辶 meaning 7-9]
  made: phonetic
  traditional: 選
  origin: 它本来和挑人、派人上路有关，所以有走之底。“先”提示读音。
- glyph: 圈
  pinyin: quān
  meaning: 圆圆的、中间空的形状
  words: [圆圈 yuán quān @hollow-red-circle, 游泳圈 yóu yǒng quān @ring-buoy]
  topic: colours
  picture: hollow-red-circle
  alike: 圆图国卷
  parts: [囗 meaning 1-2+11, 卷 sound 3-10]
  made: phonetic
  origin: 外面的大框表示四周围起来。里面那部分提示读音。
- glyph: 涂
  pinyin: tú
  meaning: 把颜色抹上去
  words: [涂色 tú sè @crayon, 涂改 tú gǎi]
  topic: actions
  alike: 除汤途余
  parts: [氵 meaning 1-3, 余 sound 4-10]
  made: phonetic
  traditional: 塗
  origin: 它本来是一条河的名字，也指湿泥，后来指涂抹。“余”古时候和它读音相近。
- glyph: 填
  pinyin: tián
  meaning: 把空的地方补满
  words: [填空 tián kòng, 填写 tián xiě]
  topic: school
  alike: 真镇慎
  parts: [土 meaning 1-3, 真 sound 4-13]
  made: phonetic
  origin: 用土把坑塞满就是填，所以用提土旁。“真”古时候和它读音相近。
- glyph: 试
  pinyin: shì
  meaning: 先做做看，行不行
  words: [试一试 shì yi shì, 考试 kǎo shì]
  topic: school
  alike: 式识诚
  parts: [讠 meaning 1-2, 式 sound 3-8]
  made: phonetic
  traditional: 試
  origin: 问一问、考一考，就能试出本领，所以用言字旁。“式”和它读音一样。
- glyph: 练
  pinyin: liàn
  meaning: 一遍一遍地做，越做越好
  words: [练习 liàn xí, 练字 liàn zì @writing-hand]
  topic: school
  alike: 绿组东炼
  parts: [纟 meaning 1-3, '? sound 4-8']
  made: phonetic
  traditional: 練
  origin: 它本来指把丝反复煮软、煮白，所以用绞丝旁。反复去做，就叫练。
