- glyph: 霜
  pinyin: shuāng
  meaning: 天冷时草叶上结的一层白冰花
  words: [白霜 bái shuāng, 霜冻 shuāng dòng]
  topic: weather
  alike: 雪露霞想
  parts: [雨 meaning 1-8, 相 sound 9-17]
  made: phonetic
  origin: 古人以为霜和雨一样从天而降，就用了雨字头。“相”提示读音。
- glyph: 吹
  pinyin: chuī
  meaning: 噘起嘴巴，用力出气
  words: [吹风 chuī fēng @wind-face, 吹气球 chuī qì qiú @balloon]
  topic: actions
  picture: wind-face
  alike: 次欢吃歌
  write: true
  parts: [口 meaning 1-3, 欠 meaning 4-7]
  made: compound
  origin: 右边的“欠”像一个张嘴呼气的人，再加上“口”，就是吹。
- glyph: 落
  pinyin: luò
  meaning: 从高处掉下来
  words: [落叶 luò yè @fallen-leaf, 落下 luò xià]
  topic: actions
  alike: 露路客洛
  parts: [艹 meaning 1-3, 洛 sound 4-12]
  made: phonetic
  origin: 它本来指草木的叶子掉下来，所以用草字头。下面那部分提示读音。
- glyph: 降
  pinyin: jiàng
  meaning: 从高处往低处去
  words: [下降 xià jiàng @down-arrow, 降落伞 jiàng luò sǎn @parachute]
  topic: actions
  alike: 阵峰隆
  parts: [阝=阜 meaning 1-2, '? meaning 3-8']
  made: compound
  origin: 左耳旁是一座山坡，右边原来是两只朝下的脚，正从山上走下来。
- glyph: 飘
  pinyin: piāo
  meaning: 随着风轻轻地飞
  words: [飘动 piāo dòng, 飘落 piāo luò @fallen-leaf]
  topic: weather
  alike: 漂票瓢
  parts: [票 sound 1-11, 风 meaning 12-15]
  made: phonetic
  traditional: 飄
  origin: 有了风，东西才飘得起来，所以右边是“风”。“票”的读音和它差不多。
- glyph: 游
  pinyin: yóu
  meaning: 在水里划着往前走
  words: [游泳 yóu yǒng @person-swimming, 游戏 yóu xì]
  topic: play
  picture: person-swimming
  alike: 流放旅旗
  write: true
  parts: [氵 meaning 1-3, 斿 sound 4-12]
  made: phonetic
  origin: 三点水表示在水里。右边像孩子举着飘动的旗子，提示读音。
- glyph: 池
  pinyin: chí
  meaning: 不太大的水塘
  words: [水池 shuǐ chí @pond, 池塘 chí táng @pond]
  topic: nature
  picture: pond
  alike: 地他她也
  write: true
  parts: [氵 meaning 1-3, 也 sound 4-6]
  made: phonetic
  origin: 池子里装满了水，所以是三点水。“也”古时候和它读音相近。
- glyph: 入
  pinyin: rù
  meaning: 进到里面去
  words: [入口 rù kǒu, 加入 jiā rù]
  topic: actions
  alike: 人八几
  write: true
  made: pictograph
  origin: 有人说它像一个尖尖的箭头。头尖尖的，才容易钻进去。
- glyph: 氏
  pinyin: shì
  meaning: 一个家族的姓
  words: [姓氏 xìng shì, 王氏 wáng shì]
  topic: family
  alike: 纸民低
  made: borrowed
  origin: 它最早画的是什么，大家说法不一。古人借它来表示家族的名号。
- glyph: 什
  pinyin: shén
  meaning: 和“么”连在一起，用来提问
  words: [什么 shén me, 为什么 wèi shén me @red-question-mark]
  topic: function
  alike: 计件叶仁
  write: true
  parts: [亻 mark 1-2, 十 sound 3-4]
  made: borrowed
  origin: 单人旁加“十”，本来指十个人一组，后来被借去用在“什么”里。
- glyph: 李
  pinyin: lǐ
  meaning: 一种酸甜的果子，也是一个姓
  words: [李子 lǐ zi, 李树 lǐ shù]
  topic: food
  alike: 季杏字孝
  parts: [木 meaning 1-4, 子 sound 5-7]
  made: phonetic
  origin: 李子长在树上，所以上面是“木”。“子”古时候和它读音相近。
- glyph: 张
  pinyin: zhāng
  meaning: 打开，也用来数纸
  words: [张开 zhāng kāi, 一张纸 yì zhāng zhǐ @page-with-curl]
  topic: actions
  alike: 长弓帐胀
  write: true
  parts: [弓 meaning 1-3, 长 sound 4-7]
  made: phonetic
  traditional: 張
  origin: 它本来指把弓弦绷紧、拉开，所以左边是“弓”。“长”提示读音。
- glyph: 弓
  pinyin: gōng
  meaning: 弯弯的，用来射箭的东西
  words: [弓箭 gōng jiàn @bow-and-arrow, 弹弓 dàn gōng]
  topic: tools
  picture: bow-and-arrow
  alike: 己引弟张
  write: true
  made: pictograph
  origin: 古人画了一张弓。后来弓弦省掉了，只剩下弯弯的弓背。
- glyph: 古
  pinyin: gǔ
  meaning: 很久很久以前的
  words: [古代 gǔ dài, 古诗 gǔ shī]
  topic: time
  alike: 右石舌占
  write: true
  parts: [十 meaning 1-2, 口 meaning 3-5]
  made: compound
  origin: 可以这样记：一件事被十张口一代一代传下来，就是很古老的事了。
  aid: true
- glyph: 胡
  pinyin: hú
  meaning: 嘴边长的毛叫胡子；也是一个姓
  words: [胡子 hú zi @person-beard, 胡萝卜 hú luó bo @carrot]
  topic: body
  picture: person-beard
  alike: 湖故朝明
  write: true
  parts: [古 sound 1-5, 月=肉 meaning 6-9]
  made: phonetic
  origin: 它本来指牛脖子下垂着的肉，右边的“月”就是肉。“古”读起来和它有点像。
- glyph: 吴
  pinyin: wú
  meaning: 一个姓，也是古时候的国名
  words: [姓吴 xìng wú, 吴国 wú guó]
  topic: people
  alike: 天关足吞
  write: true
  parts: [口 meaning 1-3, 天 mark 4-7]
  made: compound
  origin: 古字是一个人歪着头、张着口大声说话，后来用作国名和姓。
- glyph: 言
  pinyin: yán
  meaning: 说出来的话
  words: [语言 yǔ yán @speech-balloon, 发言 fā yán]
  topic: speech
  picture: speech-balloon
  alike: 音信吉
  write: true
  made: sign
  origin: 下面是一张嘴，上面原来是伸出的舌头，再添一横，表示话说出了口。
- glyph: 孙
  pinyin: sūn
  meaning: 儿子的孩子
  words: [孙子 sūn zi, 孙女 sūn nǚ]
  topic: family
  alike: 孩孤孔小
  parts: [子 meaning 1-3, 小 mark 4-6]
  made: compound
  traditional: 孫
  origin: 孙子是儿子的孩子。右边原来是一串丝，表示一代连一代，后来写成了“小”。
- glyph: 河
  pinyin: hé
  meaning: 在地上流着的长长的水
  words: [小河 xiǎo hé @river, 河马 hé mǎ @hippopotamus]
  topic: nature
  picture: river
  alike: 可何荷江
  write: true
  parts: [氵 meaning 1-3, 可 sound 4-8]
  made: phonetic
  origin: 它最早专指黄河。三点水是河水，“可”能帮我们想起它的读音。
- glyph: 晴
  pinyin: qíng
  meaning: 太阳出来，天上没什么云
  words: [晴天 qíng tiān @sun, 晴朗 qíng lǎng]
  topic: weather
  picture: sun-behind-small-cloud
  alike: 睛清情请
  write: true
  parts: [日 meaning 1-4, 青 sound 5-12]
  made: phonetic
  origin: 太阳露脸才是晴天，所以左边是“日”。“青”读起来和它很像。
- glyph: 眼
  pinyin: yǎn
  meaning: 脸上用来看东西的部分
  words: [眼睛 yǎn jing @eyes, 眼镜 yǎn jìng @glasses]
  topic: body
  picture: eyes
  alike: 很跟根睛
  write: true
  parts: [目 meaning 1-5, 艮 sound 6-11]
  made: phonetic
  origin: 左边的“目”就是一只眼睛。右边那部分古时候和它读音相近。
- glyph: 睛
  pinyin: jīng
  meaning: 眼珠
  words: [眼睛 yǎn jing @eyes, 火眼金睛 huǒ yǎn jīn jīng]
  topic: body
  picture: eye
  alike: 晴清情请
  parts: [目 meaning 1-5, 青 sound 6-13]
  made: phonetic
  origin: 睛就是眼珠，所以左边是“目”，比“日”多一横。“青”提示读音。
- glyph: 保
  pinyin: bǎo
  meaning: 照看好，不让它受伤
  words: [保护 bǎo hù, 保安 bǎo ān]
  topic: actions
  alike: 休体促呆
  write: true
  parts: [亻 meaning 1-2, 呆=子 meaning 3-9]
  made: compound
  origin: 古字是一个大人把孩子背在背上，好好地保护着。
- glyph: 护
  pinyin: hù
  meaning: 守着、照顾着
  words: [爱护 ài hù, 护士 hù shi @health-worker]
  topic: actions
  alike: 户炉拍扩
  write: true
  parts: [扌 meaning 1-3, 户 sound 4-7]
  made: phonetic
  traditional: 護
  origin: 这是后来新造的简单写法：提手旁表示伸手保护，“户”的读音正好和它相同。
- glyph: 苗
  pinyin: miáo
  meaning: 刚长出来的小植物
  words: [树苗 shù miáo @seedling, 禾苗 hé miáo @seedling]
  topic: plants
  picture: seedling
  alike: 草猫田黄
  write: true
  parts: [艹 meaning 1-3, 田 meaning 4-8]
  made: compound
  origin: 田里长出了像小草一样的庄稼，那就是苗。
- glyph: 吃
  pinyin: chī
  meaning: 把食物放进嘴里，嚼了咽下
  words: [吃饭 chī fàn, 好吃 hǎo chī @face-savoring-food]
  topic: food
  picture: face-savoring-food
  alike: 吹叫吧气
  write: true
  parts: [口 meaning 1-3, 乞 sound 4-6]
  made: phonetic
  origin: 它本来指说话结结巴巴，所以左边是“口”，后来才指吃东西。右边古时候和它读音相近。
- glyph: 事
  pinyin: shì
  meaning: 要做的工作，或者发生的情况
  words: [事情 shì qing, 做事 zuò shì]
  topic: actions
  alike: 争妻聿
  write: true
  made: compound
  origin: 古字是一只手拿着工具，表示正在做事。中间还能看出那只手。
- glyph: 情
  pinyin: qíng
  meaning: 心里的感受
  words: [心情 xīn qíng, 友情 yǒu qíng]
  topic: feelings
  alike: 晴清请睛
  write: true
  parts: [忄 meaning 1-3, 青 sound 4-11]
  made: phonetic
  origin: 高兴和难过都在心里，所以用竖心旁。“青”读起来和它很像。
- glyph: 请
  pinyin: qǐng
  meaning: 有礼貌地让别人做事
  words: [请问 qǐng wèn, 请坐 qǐng zuò]
  topic: speech
  alike: 清情晴睛
  write: true
  parts: [讠 meaning 1-2, 青 sound 3-10]
  made: phonetic
  traditional: 請
  origin: 请人帮忙，要开口好好说，所以用言字旁。“青”告诉我们它的读音。
- glyph: 让
  pinyin: ràng
  meaning: 把方便、好处留给别人
  words: [让开 ràng kāi, 让座 ràng zuò]
  topic: actions
  alike: 认计上止
  write: true
  parts: [讠 meaning 1-2, 上 sound 3-5]
  made: phonetic
  traditional: 讓
  origin: 它本来指用话责备人，所以有言字旁，后来才指谦让。右边简化成“上”，提示读音。
- glyph: 猜
  pinyin: cāi
  meaning: 不知道答案，试着想出来
  words: [猜谜语 cāi mí yǔ, 猜想 cāi xiǎng @thinking-face]
  topic: feelings
  alike: 清情晴猫
  parts: [犭 meaning 1-3, 青 sound 4-11]
  made: phonetic
  origin: 它本来指起疑心，有人说狗爱起疑，就用了反犬旁。“青”古时候和它读音相近。
- glyph: 边
  pinyin: biān
  meaning: 靠外的地方，也指身旁
  words: [旁边 páng biān, 河边 hé biān]
  topic: position
  alike: 力过这连
  write: true
  parts: [力 mark 1-2, 辶 meaning 3-5]
  made: phonetic
  traditional: 邊
  origin: 一直走到头，就到了边，所以有走之底。里面很难写的部分简化成了“力”。
- glyph: 凉
  pinyin: liáng
  meaning: 有一点点冷
  words: [凉快 liáng kuai, 凉水 liáng shuǐ]
  topic: weather
  alike: 京惊冷就
  parts: [冫 meaning 1-2, 京 sound 3-10]
  made: phonetic
  traditional: 涼
  origin: 左边原来是三点水，后来写成两点水，像冰一样凉。“京”古时候和它读音相近。
- glyph: 喜
  pinyin: xǐ
  meaning: 心里高兴，也指很爱
  words: [喜欢 xǐ huan @smiling-face-with-hearts, 喜爱 xǐ ài]
  topic: feelings
  picture: smiling-face-with-smiling-eyes
  alike: 善嘉吉
  parts: [壴 meaning 1-9, 口 meaning 10-12]
  made: compound
  origin: 上面是一面鼓，下面是笑开的嘴。敲起鼓来笑哈哈，真欢喜。
- glyph: 欢
  pinyin: huān
  meaning: 快乐，高兴
  words: [欢乐 huān lè @partying-face, 欢迎 huān yíng]
  topic: feelings
  alike: 吹次对双
  write: true
  parts: [又 mark 1-2, 欠 meaning 3-6]
  made: phonetic
  traditional: 歡
  origin: 右边的“欠”像一个人张嘴欢呼。左边原来表示读音，后来简化成了“又”。
- glyph: 时
  pinyin: shí
  meaning: 钟表告诉我们的几点几分
  words: [时间 shí jiān @alarm-clock, 小时 xiǎo shí]
  topic: time
  alike: 对村过旧
  write: true
  parts: [日 meaning 1-4, 寸 mark 5-7]
  made: phonetic
  traditional: 時
  origin: 古人看太阳就知道时间，所以左边是“日”。右边原来是提示读音的“寺”。
- glyph: 怕
  pinyin: pà
  meaning: 心里发慌，不敢
  words: [害怕 hài pà @fearful-face, 不怕 bú pà]
  topic: feelings
  picture: fearful-face
  alike: 拍伯白快
  write: true
  parts: [忄 meaning 1-3, 白 sound 4-8]
  made: phonetic
  origin: 害怕的时候心怦怦跳，所以用竖心旁。“白”古时候和它读音相近。
- glyph: 攻
  pinyin: gōng
  meaning: 冲上去打
  words: [进攻 jìn gōng, 攻打 gōng dǎ]
  topic: actions
  alike: 功故放政
  parts: [工 sound 1-3, 攵 meaning 4-7]
  made: phonetic
  origin: 反文旁像手拿棍子在敲打。左边的“工”和它读音一样。
- glyph: 令
  pinyin: lìng
  meaning: 叫别人照着做的话
  words: [口令 kǒu lìng, 命令 mìng lìng]
  topic: speech
  alike: 今冷铃念
  write: true
  parts: ['? meaning 1-3', '?=卩 meaning 4-5']
  made: compound
  origin: 古字上面是一张朝下的嘴，下面是一个跪坐的人，正在听命令。
- glyph: 感
  pinyin: gǎn
  meaning: 觉得冷或热，觉得高兴或难过
  words: [感动 gǎn dòng, 感谢 gǎn xiè]
  topic: feelings
  alike: 想减喊惑
  parts: [咸 sound 1-9, 心 meaning 10-13]
  made: phonetic
  origin: 有了感受，心就会动，所以下面是“心”。“咸”古时候和它读音相近。
- glyph: 动
  pinyin: dòng
  meaning: 离开原来的地方，和“静”相反
  words: [运动 yùn dòng @person-running, 动物 dòng wù]
  topic: actions
  alike: 幼劲助云
  write: true
  parts: [云 mark 1-4, 力 meaning 5-6]
  made: phonetic
  traditional: 動
  origin: 用了力，东西才会动，所以右边是“力”。左边原来表示读音，后来简化成了“云”。
- glyph: 万
  pinyin: wàn
  meaning: 十个一千，很大很大的数
  words: [一万 yí wàn, 千万 qiān wàn]
  topic: numbers
  alike: 方力刀厉
  write: true
  made: borrowed
  traditional: 萬
  origin: 它原来的写法画的是一只蝎子，被借去表示数目，后来写成了三笔。
- glyph: 无
  pinyin: wú
  meaning: 没有
  words: [无法 wú fǎ, 无边 wú biān]
  topic: function
  alike: 天元夫先
  write: true
  made: substituted
  traditional: 無
  origin: 它原来的写法像人在跳舞，被借去表示没有，后来换成了这个简单的字。
- glyph: 识
  pinyin: shí
  meaning: 认得，知道
  words: [识字 shí zì, 认识 rèn shi]
  topic: school
  alike: 织积只认
  write: true
  parts: [讠 meaning 1-2, 只 sound 3-7]
  made: phonetic
  traditional: 識
  origin: 认得一样东西，就能说出它的名字，所以用言字旁。“只”提示读音。
- glyph: 组
  pinyin: zǔ
  meaning: 几个人或几样东西合成一份
  words: [小组 xiǎo zǔ, 组长 zǔ zhǎng]
  topic: school
  alike: 姐细祖租
  parts: [纟 meaning 1-3, 且 sound 4-8]
  made: phonetic
  traditional: 組
  origin: 它本来指用丝编成的带子，所以有绞丝旁。“且”古时候和它读音相近。
- glyph: 计
  pinyin: jì
  meaning: 算一算，也指想出的主意
  words: [计算 jì suàn, 计划 jì huà]
  topic: numbers
  alike: 认让什叶
  parts: [讠 meaning 1-2, 十 meaning 3-4]
  made: compound
  traditional: 計
  origin: 言字旁是说，“十”是数目。嘴里一五一十地数，就是计。
- glyph: 算
  pinyin: suàn
  meaning: 用数字求出答案
  words: [口算 kǒu suàn, 算盘 suàn pan @abacus]
  topic: numbers
  picture: abacus
  alike: 鼻笔具答
  parts: [⺮ meaning 1-6, '?=具 meaning 7-14']
  made: compound
  origin: 古人摆弄小竹棍来算数，所以上面是竹字头，最下面是两只手。
- glyph: 减
  pinyin: jiǎn
  meaning: 拿走一些，变得更少
  words: [减法 jiǎn fǎ @minus, 减少 jiǎn shǎo]
  topic: numbers
  picture: minus
  alike: 喊感城咸
  parts: [冫 meaning 1-2, 咸 sound 3-11]
  made: phonetic
  traditional: 減
  origin: 左边原来是三点水，像水慢慢变少。右边的“咸”读起来和它有点像。
- glyph: 式
  pinyin: shì
  meaning: 样子，也指算题的写法
  words: [算式 suàn shì, 样式 yàng shì]
  topic: school
  alike: 试或代武
  parts: [弋 sound 1+5-6, 工 meaning 2-4]
  made: phonetic
  origin: 做工要照着样子来，所以里面有“工”。外面那部分提示古时候的读音。
- glyph: 图
  pinyin: tú
  meaning: 画出来的样子
  words: [图画 tú huà @framed-picture, 地图 dì tú @world-map]
  topic: school
  picture: world-map
  alike: 园国圆团
  write: true
  parts: [囗 meaning 1-2+8, 冬 mark 3-7]
  made: compound
  traditional: 圖
  origin: 它本来指地图，大方框像一片土地的边界。里面后来简化成了“冬”。
- glyph: 形
  pinyin: xíng
  meaning: 东西的样子，像圆的、方的
  words: [形状 xíng zhuàng, 三角形 sān jiǎo xíng @red-triangle]
  topic: colours
  alike: 影彩开刑
  write: true
  parts: [开 mark 1-4, 彡 meaning 5-7]
  made: phonetic
  origin: 右边三撇像描出来的线条，画出东西的样子。左边是表示读音的部分变来的。
- glyph: 卡
  pinyin: kǎ
  meaning: 硬硬的小纸片或小塑料片
  words: [卡片 kǎ piàn @identification-card, 卡车 kǎ chē @delivery-truck]
  topic: tools
  picture: credit-card
  alike: 上下卞
  write: true
  parts: [上 meaning 1-3, 卜=下 meaning 4-5]
  made: compound
  origin: “上”和“下”连在一起，不上不下，本来表示夹在中间动不了。
- glyph: 合
  pinyin: hé
  meaning: 闭起来，聚到一起
  words: [合唱 hé chàng, 合作 hé zuò @handshake]
  topic: actions
  alike: 会盒台全
  write: true
  parts: ['? meaning 1-3', 口 meaning 4-6]
  made: compound
  origin: 上面像盖子，下面像盒子的口。盖子一盖，就合上了。
- glyph: 唱
  pinyin: chàng
  meaning: 跟着调子发出歌声
  words: [唱歌 chàng gē @microphone, 合唱 hé chàng]
  topic: play
  picture: microphone
  alike: 喝晶昌倡
  write: true
  parts: [口 meaning 1-3, 昌 sound 4-11]
  made: phonetic
  origin: 唱歌要张开嘴，所以左边是“口”。两个“日”叠成的字提示读音。
- glyph: 团
  pinyin: tuán
  meaning: 圆圆的一块，也指聚在一起
  words: [团圆 tuán yuán, 饭团 fàn tuán @rice-ball]
  topic: colours
  alike: 因图国困
  write: true
  parts: [囗 meaning 1-2+6, 才 mark 3-5]
  made: phonetic
  traditional: 團
  origin: 外面的框表示围成一个圆。里面原来是表示读音的字，后来简化成了“才”。
