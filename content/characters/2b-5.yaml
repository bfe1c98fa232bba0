- glyph: 寓
  pinyin: yù
  meaning: 把道理藏在故事里，也指住处
  words: [寓言 yù yán, 公寓 gōng yù]
  topic: culture
  alike: 遇宝富
  parts: [宀 meaning 1-3, 禺 sound 4-12]
  made: phonetic
  origin: 宝盖头是房子，它原来指寄住。道理住进故事里，就是寓言。
- glyph: 亡
  pinyin: wáng
  meaning: 丢失，也指死去
  words: [死亡 sǐ wáng, 亡羊补牢 wáng yáng bǔ láo]
  topic: describing
  alike: 忘忙云
  write: true
  made: sign
  origin: 它很早就表示没有了。有人说古字像人躲了起来，也有人说是在指刀刃。
- glyph: 补
  pinyin: bǔ
  meaning: 把破的地方修好
  words: [修补 xiū bǔ, 补牙 bǔ yá]
  topic: actions
  alike: 扑外
  write: true
  parts: [衤 meaning 1-5, 卜 sound 6-7]
  made: phonetic
  traditional: 補
  origin: 衣服破了要补一补，所以用衣字旁。右半边表示读音。
- glyph: 牢
  pinyin: láo
  meaning: 很结实；原来指关牛羊的圈
  words: [牢固 láo gù, 牢记 láo jì]
  topic: describing
  alike: 牛宇字
  write: true
  parts: [宀 meaning 1-3, 牛 meaning 4-7]
  made: compound
  origin: 古字画的是一头牛被关在围栏里，关得牢牢的。
- glyph: 修
  pinyin: xiū
  meaning: 把坏了的东西弄好
  words: [修理 xiū lǐ @hammer-and-wrench, 修路 xiū lù]
  topic: tools
  picture: hammer-and-wrench
  alike: 悠候
  parts: [攸 sound 1-6, 彡 meaning 7-9]
  made: phonetic
  origin: 三撇表示好看的花纹，它原来是装饰的意思。剩下的部分提示读音。
- glyph: 堵
  pinyin: dǔ
  meaning: 挡住，过不去了
  words: [堵车 dǔ chē, 堵住 dǔ zhù]
  topic: travel
  alike: 都者
  parts: [土 meaning 1-3, 者 sound 4-11]
  made: phonetic
  origin: 它原来指一面土墙，墙会挡住路。“者”和它古时候读音相近。
- glyph: 悔
  pinyin: huǐ
  meaning: 做错了事，过后心里难受
  words: [后悔 hòu huǐ, 悔改 huǐ gǎi]
  topic: feelings
  alike: 海每
  parts: [忄 meaning 1-3, 每 sound 4-10]
  made: phonetic
  origin: 后悔是心里不好受，所以用竖心旁。“每”的读音和它有点像。
- glyph: 实
  pinyin: shí
  meaning: 真的，不假；也指果子
  words: [果实 guǒ shí, 诚实 chéng shí]
  topic: describing
  alike: 买头宝
  write: true
  parts: [宀 meaning 1-3, 头 mark 4-8]
  made: compound
  traditional: 實
  origin: 它原来是屋子里装满了钱财，表示满满的、不空。下面后来写成了“头”。
- glyph: 焦
  pinyin: jiāo
  meaning: 烧得又黑又硬，也指着急
  words: [烧焦 shāo jiāo, 焦急 jiāo jí]
  topic: describing
  alike: 集瞧
  parts: [隹 meaning 1-8, 灬 meaning 9-12]
  made: compound
  origin: 上面是一只短尾巴鸟，下面四点是火。在火上烤得太久，就焦了。
- glyph: 喘
  pinyin: chuǎn
  meaning: 呼哧呼哧地急着呼吸
  words: [喘气 chuǎn qì, 气喘 qì chuǎn]
  topic: body
  alike: 端瑞揣
  parts: [口 meaning 1-3, 耑 sound 4-12]
  made: phonetic
  origin: 跑累了会张着嘴喘气，所以是口字旁。右半边提示读音。
- glyph: 费
  pinyin: fèi
  meaning: 花掉，用掉
  words: [浪费 làng fèi, 费力 fèi lì]
  topic: town
  alike: 佛贵
  parts: [弗 sound 1-5, 贝 meaning 6-9]
  made: phonetic
  traditional: 費
  origin: 它说的是花钱，所以下面是当钱用的“贝”。上半边和它古时候读音相近。
- glyph: 室
  pinyin: shì
  meaning: 房间
  words: [教室 jiào shì, 卧室 wò shì]
  topic: home
  alike: 屋至宝
  write: true
  parts: [宀 meaning 1-3, 至 both 4-9]
  made: phonetic
  origin: 宝盖头是房子，“至”是来到。人来到屋里歇下的地方，就是室。
- glyph: 而
  pinyin: ér
  meaning: 把前后的话连起来的字
  words: [而且 ér qiě, 然而 rán ér]
  topic: function
  alike: 面雨
  write: true
  made: borrowed
  origin: 它本来画的是下巴上垂下来的胡子，后来被借去连接词语。
- glyph: 幅
  pinyin: fú
  meaning: 数图画时用的字
  words: [一幅画 yì fú huà @framed-picture, 横幅 héng fú]
  topic: numbers
  alike: 福富
  parts: [巾 meaning 1-3, 畐 sound 4-12]
  made: phonetic
  origin: 它原来指一块布有多宽，所以是巾字旁。右半边提示读音，“福”里也有它。
- glyph: 哈
  pinyin: hā
  meaning: 张开嘴大笑的声音
  words: [哈哈 hā hā @grinning-squinting-face, 哈欠 hā qian @yawning-face]
  topic: feelings
  picture: grinning-squinting-face
  alike: 合给拾
  write: true
  parts: [口 meaning 1-3, 合 sound 4-9]
  made: phonetic
  origin: 哈气和哈哈笑都要张大嘴，所以有口字旁。“合”提示读音。
- glyph: 嘻
  pinyin: xī
  meaning: 轻轻地笑的声音
  words: [笑嘻嘻 xiào xī xī @beaming-face-with-smiling-eyes, 嘻嘻哈哈 xī xī hā hā]
  topic: feelings
  alike: 喜嘴
  parts: [口 meaning 1-3, 喜 both 4-15]
  made: phonetic
  origin: 心里欢喜，嘴里就笑出声来。“口”加“喜”，就是笑嘻嘻的“嘻”。
- glyph: 棚
  pinyin: péng
  meaning: 用竹木搭的、遮阳挡雨的小屋
  words: [车棚 chē péng, 瓜棚 guā péng]
  topic: farm
  alike: 朋蹦
  parts: [木 meaning 1-4, 朋 sound 5-12]
  made: phonetic
  origin: 棚子是用木头搭起来的，所以是木字旁。它和朋友的“朋”同音。
- glyph: 挡
  pinyin: dǎng
  meaning: 拦住，不让过去
  words: [挡住 dǎng zhù, 挡雨 dǎng yǔ]
  topic: actions
  alike: 当扫
  parts: [扌 meaning 1-3, 当 sound 4-9]
  made: phonetic
  traditional: 擋
  origin: 伸出手就能拦一拦，所以用提手旁。“当”提示读音。
- glyph: 伯
  pinyin: bó
  meaning: 爸爸的哥哥
  words: [伯伯 bó bo, 大伯 dà bó]
  topic: family
  alike: 怕拍柏
  write: true
  parts: [亻 meaning 1-2, 白 sound 3-7]
  made: phonetic
  origin: 它原来指兄弟里最大的那个人，所以有单人旁。“白”和它古时候读音相近。
- glyph: 浅
  pinyin: qiǎn
  meaning: 不深，也指颜色淡
  words: [深浅 shēn qiǎn, 浅色 qiǎn sè]
  topic: describing
  alike: 钱线洗
  parts: [氵 meaning 1-3, 戋 sound 4-8]
  made: phonetic
  traditional: 淺
  origin: 它说的是水不深，所以用三点水。右半边提示读音，“线”里也有它。
- glyph: 刚
  pinyin: gāng
  meaning: 就在不久以前
  words: [刚才 gāng cái, 刚好 gāng hǎo]
  topic: time
  alike: 钢冈别
  parts: [冈 sound 1-4, 刂 meaning 5-6]
  made: phonetic
  traditional: 剛
  origin: 它原来是像刀一样坚硬的意思，所以有立刀旁。左边的“冈”只管读音。
- glyph: 淹
  pinyin: yān
  meaning: 被水盖住了
  words: [淹没 yān mò, 淹过 yān guò]
  topic: nature
  alike: 掩俺
  parts: [氵 meaning 1-3, 奄 sound 4-11]
  made: phonetic
  origin: 大水漫上来就淹住了，所以左边是三点水。右半边提示读音。
- glyph: 叹
  pinyin: tàn
  meaning: 心里发愁，长长地出一口气
  words: [叹气 tàn qì @face-exhaling, 赞叹 zàn tàn]
  topic: feelings
  picture: face-exhaling
  alike: 汉双叶
  parts: [口 meaning 1-3, 又 mark 4-5]
  made: phonetic
  traditional: 嘆
  origin: 叹气是从嘴里出来的，所以是口字旁。右边原来很难写，后来换成了“又”。
- glyph: 蹄
  pinyin: tí
  meaning: 马牛羊脚上硬硬的部分
  words: [马蹄 mǎ tí, 蹄子 tí zi]
  topic: farm
  alike: 帝蹲啼
  parts: [足 meaning 1-7, 帝 sound 8-16]
  made: phonetic
  origin: 蹄子就是牛马的脚，所以用足字旁。“帝”提示读音。
- glyph: 既
  pinyin: jì
  meaning: 已经；也用在“既然”里
  words: [既然 jì rán, 既快又好 jì kuài yòu hǎo]
  topic: function
  alike: 即概慨
  parts: ['? meaning 1-5', 旡 meaning 6-9]
  made: compound
  origin: 左边原来是一碗饭，右边的人把头转开了，表示已经吃完啦。
- glyph: 厨
  pinyin: chú
  meaning: 做饭的地方，也指做饭的人
  words: [厨房 chú fáng, 厨师 chú shī @cook]
  topic: home
  picture: cook
  alike: 厕厦
  parts: [厂=广 meaning 1-2, '? sound 3-12']
  made: phonetic
  traditional: 廚
  origin: 厨房是一间屋子，外面的“厂”是表示房屋的“广”变来的。里面的部分提示读音。
- glyph: 柜
  pinyin: guì
  meaning: 有门或抽屉、能放东西的家具
  words: [柜子 guì zi @file-cabinet, 衣柜 yī guì]
  topic: home
  picture: file-cabinet
  alike: 巨炬
  parts: [木 meaning 1-4, 巨 mark 5-8]
  made: substituted
  traditional: 櫃
  origin: 柜子是木头做的。它原来的写法很难，后来换用了这个本是树名的字。
- glyph: 厢
  pinyin: xiāng
  meaning: 像房间一样的地方，火车上就有
  words: [车厢 chē xiāng @railway-car, 厢房 xiāng fáng]
  topic: travel
  picture: railway-car
  alike: 相厕
  parts: [厂=广 meaning 1-2, 相 sound 3-11]
  made: phonetic
  traditional: 廂
  origin: 外面的“厂”表示房屋，厢原来是正房两边的屋子。它和互相的“相”同音。
- glyph: 商
  pinyin: shāng
  meaning: 一起想办法，也指做买卖
  words: [商店 shāng diàn @department-store, 商量 shāng liang]
  topic: town
  alike: 高摘滴
  write: true
  made: borrowed
  origin: 它很早就是地名和朝代的名字，最初画的是什么还没弄清，后来被借去指做买卖。
- glyph: 厦
  pinyin: shà
  meaning: 又高又大的楼
  words: [大厦 dà shà @office-building, 高楼大厦 gāo lóu dà shà]
  topic: town
  alike: 夏厨
  write: true
  parts: [厂=广 meaning 1-2, 夏 sound 3-12]
  made: phonetic
  traditional: 廈
  origin: 大厦是高大的房屋，外面的“厂”表示屋子。“夏”提示读音。
- glyph: 洞
  pinyin: dòng
  meaning: 凹进去或穿透的窟窿
  words: [山洞 shān dòng, 洞口 dòng kǒu @hole]
  topic: nature
  picture: cave-mouth
  alike: 同铜
  write: true
  parts: [氵 meaning 1-3, 同 sound 4-9]
  made: phonetic
  origin: 它原来说水流得很急，所以有三点水，后来指窟窿。“同”提示读音。
- glyph: 穴
  pinyin: xué
  meaning: 洞，动物的窝
  words: [洞穴 dòng xué, 蚁穴 yǐ xué]
  topic: nature
  alike: 六空
  write: true
  made: pictograph
  origin: 它画的是古人住的土洞，上面是洞顶，下面是洞口。
- glyph: 窄
  pinyin: zhǎi
  meaning: 两边离得近，不宽
  words: [狭窄 xiá zhǎi, 宽窄 kuān zhǎi]
  topic: describing
  alike: 穿作
  parts: [穴 meaning 1-5, 乍 sound 6-10]
  made: phonetic
  origin: 上面的“穴”是洞，洞里地方小，很窄。下半边和它古时候读音相近。
