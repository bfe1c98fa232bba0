- glyph: 白
  pinyin: bái
  meaning: 像雪一样的颜色
  words: [白色 bái sè @white-circle, 白云 bái yún @cloud]
  topic: colours
  picture: white-circle
  alike: 日百自目
  write: true
  made: pictograph
  origin: 可以这样记：“日”上冒出一道光，太阳一出来，天就白了。
  aid: true
- glyph: 菜
  pinyin: cài
  meaning: 种来吃的青菜、萝卜这些植物
  words: [白菜 bái cài @leafy-green, 青菜 qīng cài @leafy-green]
  topic: food
  picture: leafy-green
  alike: 采彩草茶
  write: true
  parts: [艹 meaning 1-3, 采 sound 4-11]
  made: phonetic
  origin: 菜和草都是植物，所以上面是草字头。下面的“采”告诉我们它的读音。
- glyph: 西
  pinyin: xī
  meaning: 太阳落下去的那一边
  words: [西瓜 xī guā @watermelon, 西边 xī bian]
  topic: position
  alike: 四两酉
  write: true
  made: borrowed
  origin: 它本来画的像一个鸟窝，也有人说是竹篓，后来被借去表示西方。
- glyph: 瓜
  pinyin: guā
  meaning: 结在藤上的大果实
  words: [西瓜 xī guā @watermelon, 黄瓜 huáng guā @cucumber]
  topic: food
  picture: watermelon
  alike: 爪孤久
  write: true
  made: pictograph
  origin: 两边是弯弯的瓜藤，中间挂着一个圆滚滚的瓜。
- glyph: 果
  pinyin: guǒ
  meaning: 花谢以后结出来的东西
  words: [水果 shuǐ guǒ @red-apple, 果子 guǒ zi]
  topic: food
  picture: red-apple
  alike: 课棵早呆
  made: pictograph
  origin: 古人画了一棵树，树顶上结满了圆圆的果子。
- glyph: 小
  pinyin: xiǎo
  meaning: 占的地方少，和“大”相反
  words: [小鸟 xiǎo niǎo @bird, 大小 dà xiǎo]
  topic: describing
  alike: 少水不木
  write: true
  made: pictograph
  origin: 古人点了三个小点，像细细的沙粒，用来表示小。
- glyph: 桥
  pinyin: qiáo
  meaning: 架在河上，让人走过去的路
  words: [小桥 xiǎo qiáo @arch-bridge, 大桥 dà qiáo @bridge-at-night]
  topic: travel
  picture: arch-bridge
  alike: 娇轿校树
  parts: [木 meaning 1-4, 乔 sound 5-10]
  made: phonetic
  traditional: 橋
  origin: 古时候的桥多用木头搭成，所以左边是“木”。“乔”和它读音一样。
- glyph: 流
  pinyin: liú
  meaning: 水往前跑
  words: [流水 liú shuǐ, 河流 hé liú @river]
  topic: nature
  alike: 梳游清法
  write: true
  parts: [氵 meaning 1-3, '? meaning 4-10']
  made: compound
  origin: 左边是水，右边原来是个头朝下的小人，顺着水漂，表示水在流动。
- glyph: 柳
  pinyin: liǔ
  meaning: 枝条又细又软、垂下来的树
  words: [柳树 liǔ shù @willow, 柳叶 liǔ yè]
  topic: plants
  picture: willow
  alike: 树聊迎卵
  write: true
  parts: [木 meaning 1-4, 卯 sound 5-9]
  made: phonetic
  origin: 柳是一种树，所以用木字旁。右边那部分古时候和它读音相近。
- glyph: 开
  pinyin: kāi
  meaning: 打开，和“关”相反
  words: [开门 kāi mén @door, 开花 kāi huā]
  topic: actions
  alike: 井升天并
  write: true
  made: compound
  traditional: 開
  origin: 古字是两只手拉开门闩。后来外面的门省掉了，只留下门闩和双手。
- glyph: 雪
  pinyin: xuě
  meaning: 冬天从天上飘下来的白色小冰花
  words: [雪花 xuě huā @snowflake, 雪人 xuě rén @snowman-without-snow]
  topic: weather
  picture: snowflake
  alike: 雨霜雷露
  write: true
  parts: [雨 meaning 1-8, 彐 mark 9-11]
  made: phonetic
  origin: 雪和雨一样从天上落下，所以用雨字头。下面原来是个表示扫帚的字。
- glyph: 夜
  pinyin: yè
  meaning: 从天黑到天亮的那段时间
  words: [夜晚 yè wǎn @night-with-stars, 半夜 bàn yè]
  topic: time
  picture: night-with-stars
  alike: 衣交液
  write: true
  made: phonetic
  origin: 古字里藏着一个人和一弯月亮。月亮表示夜晚，人形的部分提示读音。
- glyph: 色
  pinyin: sè
  meaning: 红、黄、蓝、绿这些颜色
  words: [颜色 yán sè @artist-palette, 白色 bái sè @white-circle]
  topic: colours
  picture: artist-palette
  alike: 巴爸包免
  write: true
  parts: ['?=人 meaning 1-2', 巴 mark 3-6]
  made: compound
  origin: 古字和人有关，本来指人脸上的神色，后来才指各种颜色。
- glyph: 美
  pinyin: měi
  meaning: 很好看，让人喜欢
  words: [美丽 měi lì, 美好 měi hǎo]
  topic: describing
  alike: 羊关笑姜
  write: true
  parts: [羊 meaning 1-6, 大 meaning 7-9]
  made: compound
  origin: 一个人头上戴着羊角或羽毛做的装饰，打扮得真美。
- glyph: 蓝
  pinyin: lán
  meaning: 像晴朗的天空那样的颜色
  words: [蓝色 lán sè @blue-circle, 蓝天 lán tiān @blue-sky]
  topic: colours
  picture: blue-circle
  alike: 篮监盐
  parts: [艹 meaning 1-3, 监 sound 4-13]
  made: phonetic
  traditional: 藍
  origin: 古人用一种草把布染蓝，所以上面是草字头。“监”古时候和它读音相近。
- glyph: 云
  pinyin: yún
  meaning: 飘在天上，像棉花一样的东西
  words: [白云 bái yún @cloud, 云朵 yún duǒ @cloud]
  topic: weather
  picture: cloud
  alike: 去元会公
  write: true
  made: pictograph
  traditional: 雲
  origin: 上面两横是天空，下面是一团卷起来的云气。
- glyph: 草
  pinyin: cǎo
  meaning: 地上长的矮矮的绿色植物
  words: [小草 xiǎo cǎo @grass, 草地 cǎo dì @grassland]
  topic: plants
  picture: grass
  alike: 早苗花菜
  write: true
  parts: [艹 meaning 1-3, 早 sound 4-9]
  made: phonetic
  origin: 草字头就像两棵刚冒出来的小草。下面的“早”提示读音。
- glyph: 原
  pinyin: yuán
  meaning: 又宽又平的地，也指最开始的
  words: [草原 cǎo yuán @grassland, 原来 yuán lái]
  topic: nature
  alike: 泉愿厂厚
  write: true
  parts: [厂 meaning 1-2, '?=泉 meaning 3-10']
  made: compound
  origin: 泉水从山崖下流出来，本来指水开始的地方，所以有“原来”的意思。
- glyph: 冰
  pinyin: bīng
  meaning: 水冻成的又硬又凉的东西
  words: [冰块 bīng kuài @ice, 冰雪 bīng xuě]
  topic: weather
  picture: ice
  alike: 水次泳凉
  write: true
  parts: [冫 meaning 1-2, 水 meaning 3-6]
  made: compound
  origin: 左边的两点水原来画的是冰的花纹，再加上“水”，就是水结成了冰。
- glyph: 自
  pinyin: zì
  meaning: 自己，不是别人
  words: [自己 zì jǐ, 自行车 zì xíng chē @bicycle]
  topic: people
  alike: 白目百首
  write: true
  made: pictograph
  origin: 它画的是一个鼻子。人们说到自己，常常指着鼻子。
- glyph: 行
  pinyin: xíng
  meaning: 走，也表示可以
  words: [行人 xíng rén @person-walking, 自行车 zì xíng chē @bicycle]
  topic: travel
  alike: 往很街竹
  write: true
  made: pictograph
  origin: 古人画了一个十字路口。路是给人走的，所以它表示行走。
- glyph: 车
  pinyin: chē
  meaning: 有轮子、在地上跑的交通工具
  words: [汽车 qì chē @automobile, 火车 huǒ chē @locomotive]
  topic: travel
  picture: automobile
  alike: 东午牛年
  write: true
  made: pictograph
  traditional: 車
  origin: 古人画了一辆马车，有轮子、车轴和车厢，后来越写越简单。
- glyph: 晚
  pinyin: wǎn
  meaning: 太阳落山以后的时候
  words: [晚上 wǎn shang @night-with-stars, 晚安 wǎn ān]
  topic: time
  alike: 昨兔晴免
  write: true
  parts: [日 meaning 1-4, 免 sound 5-11]
  made: phonetic
  origin: 太阳下山，天就晚了，所以左边是“日”。“免”古时候和它读音相近。
- glyph: 昨
  pinyin: zuó
  meaning: 今天的前一天
  words: [昨天 zuó tiān, 昨晚 zuó wǎn]
  topic: time
  alike: 作怎晚明
  write: true
  parts: [日 meaning 1-4, 乍 sound 5-9]
  made: phonetic
  origin: 昨天是刚过去的日子，所以用日字旁。右边古时候和它读音相近。
- glyph: 今
  pinyin: jīn
  meaning: 现在，眼前的这个时候
  words: [今天 jīn tiān, 今年 jīn nián]
  topic: time
  alike: 令念会个
  write: true
  made: borrowed
  origin: 有人说它画的是一张朝下闭着的嘴，后来被借去表示现在。
- glyph: 明
  pinyin: míng
  meaning: 亮亮的，也指下一天、下一年
  words: [明天 míng tiān, 明亮 míng liàng]
  topic: time
  alike: 朋阴阳期
  write: true
  parts: [日 meaning 1-4, 月 meaning 5-8]
  made: compound
  origin: 太阳亮，月亮也亮，把“日”和“月”放在一起，就是明亮。
- glyph: 个
  pinyin: gè
  meaning: 数人、数东西时常用的字
  words: [一个 yí gè, 个子 gè zi]
  topic: numbers
  alike: 人今小介
  write: true
  made: pictograph
  traditional: 個
  origin: 有人说它像半个“竹”字，本来用来数竹子，后来也用来数人和别的东西。
- glyph: 这
  pinyin: zhè
  meaning: 指离自己近的人或东西
  words: [这里 zhè lǐ, 这个 zhè ge]
  topic: function
  alike: 过还边文
  write: true
  parts: [文 mark 1-4, 辶 mark 5-7]
  made: borrowed
  traditional: 這
  origin: 它本来是迎接的意思，所以有走之底，后来被借去指身边的东西。
- glyph: 去
  pinyin: qù
  meaning: 离开这里，到别的地方
  words: [去年 qù nián, 回去 huí qù]
  topic: actions
  alike: 云丢法土
  write: true
  parts: [土=大 meaning 1-3, 厶 mark 4-5]
  made: compound
  origin: 古字上面是一个人，下面是一个口。有人说，这是人从门口走出去。
- glyph: 年
  pinyin: nián
  meaning: 春夏秋冬过一遍，是十二个月
  words: [今年 jīn nián, 过年 guò nián @red-paper-lantern]
  topic: time
  alike: 午牛半车
  made: compound
  origin: 古字是一个人背着成熟的谷子。谷子一年熟一回，收一回就是一年。
