- glyph: 天
  pinyin: tiān
  meaning: 抬头就能看见的高高的天空
  words: [天上 tiān shàng, 蓝天 lán tiān @blue-sky]
  topic: nature
  picture: blue-sky
  alike: 大夫无关
  write: true
  made: sign
  origin: 古人画了一个站着的人，特别标出他的头顶。头顶上面，就是天。
- glyph: 地
  pinyin: dì
  meaning: 我们脚下踩着的大地
  words: [大地 dà dì, 草地 cǎo dì @grassland]
  topic: nature
  alike: 他池她场
  write: true
  parts: [土 meaning 1-3, 也 sound 4-6]
  made: phonetic
  origin: 大地上到处是泥土，所以左边是提土旁。右边的“也”古时候和它读音相近。
- glyph: 人
  pinyin: rén
  meaning: 你、我、他，大家都是人
  words: [家人 jiā rén, 人们 rén men @busts-in-silhouette]
  topic: people
  picture: person-standing
  alike: 入八大个
  write: true
  made: pictograph
  origin: 古人画了一个侧身站着的人，一笔是手臂，一笔是身子和腿。
- glyph: 你
  pinyin: nǐ
  meaning: 正在听我说话的那个人
  words: [你好 nǐ hǎo @waving-hand, 你们 nǐ men]
  topic: people
  alike: 他们作称
  write: true
  parts: [亻 meaning 1-2, 尔 both 3-7]
  made: phonetic
  origin: 古人把对面的人叫作“尔”，后来加上单人旁，就成了“你”。
- glyph: 我
  pinyin: wǒ
  meaning: 说话的人自己
  words: [我们 wǒ men, 我家 wǒ jiā]
  topic: people
  alike: 找成战
  write: true
  made: borrowed
  origin: 它本来画的是一件带尖齿的兵器，后来被借去表示自己。
- glyph: 他
  pinyin: tā
  meaning: 你和我以外的另一个人
  words: [他们 tā men, 其他 qí tā]
  topic: people
  alike: 她地池也
  write: true
  parts: [亻 meaning 1-2, 也 sound 3-5]
  made: phonetic
  origin: 他是别的人，所以左边是单人旁。右边原来是表示读音的“它”，后来写成了“也”。
- glyph: 一
  pinyin: yī
  meaning: 数数时的第一个数
  words: [第一 dì yī @1st-place-medal, 十一 shí yī]
  topic: numbers
  picture: keycap-1
  alike: 二十三
  write: true
  made: sign
  origin: 古人画一道横线，就像摆了一根小棍，表示一个。
- glyph: 二
  pinyin: èr
  meaning: 一再添上一，就是二
  words: [二月 èr yuè, 第二 dì èr @2nd-place-medal]
  topic: numbers
  picture: keycap-2
  alike: 一三工土
  write: true
  made: sign
  origin: 画一道横线，再画一道，两道横线就是二。
- glyph: 三
  pinyin: sān
  meaning: 二再添上一，就是三
  words: [三天 sān tiān, 第三 dì sān @3rd-place-medal]
  topic: numbers
  picture: keycap-3
  alike: 二王一
  write: true
  made: sign
  origin: 三道横线叠在一起，像三根小棍，数一数就知道是三。
- glyph: 四
  pinyin: sì
  meaning: 三再添上一，就是四
  words: [四个 sì gè, 四月 sì yuè]
  topic: numbers
  picture: keycap-4
  alike: 西田目回
  write: true
  made: borrowed
  origin: 最早的四是四道横线，容易看错，古人就借了另一个字来表示它。
- glyph: 五
  pinyin: wǔ
  meaning: 一只手上手指的个数
  words: [五个 wǔ gè, 五月 wǔ yuè]
  topic: numbers
  picture: keycap-5
  alike: 王正丑互
  write: true
  made: sign
  origin: 画五道横线太麻烦，古人就在两横中间打个叉，用它表示五。
- glyph: 上
  pinyin: shàng
  meaning: 高的地方，和“下”相反
  words: [上山 shàng shān, 天上 tiān shàng]
  topic: position
  picture: ball-above
  alike: 下土止工
  write: true
  made: sign
  origin: 先画一道长线，再在它的上面添一道短线，指的就是上面。
- glyph: 下
  pinyin: xià
  meaning: 低的地方，和“上”相反
  words: [下山 xià shān, 下雨 xià yǔ @cloud-with-rain]
  topic: position
  picture: ball-below
  alike: 上不卡卜
  write: true
  made: sign
  origin: 一道短线躲在长线的底下，告诉我们：这里是下面。
- glyph: 口
  pinyin: kǒu
  meaning: 嘴巴，能吃饭也能说话
  words: [口水 kǒu shuǐ @drooling-face, 门口 mén kǒu]
  topic: body
  picture: mouth
  alike: 日中回田
  write: true
  made: pictograph
  origin: 古人画的是张开的嘴巴，后来越写越方。
- glyph: 耳
  pinyin: ěr
  meaning: 耳朵，用来听声音
  words: [耳朵 ěr duo @ear, 耳机 ěr jī @headphone]
  topic: body
  picture: ear
  alike: 目月自且
  write: true
  made: pictograph
  origin: 古人照着耳朵的样子画，外面是耳朵的边，里面是小耳洞。
- glyph: 目
  pinyin: mù
  meaning: 眼睛，用来看东西
  words: [目光 mù guāng, 节目 jié mù]
  topic: body
  picture: eye
  alike: 日自耳白
  write: true
  made: pictograph
  origin: 它本来是一只横着的眼睛，中间有眼珠，后来竖了起来。
- glyph: 手
  pinyin: shǒu
  meaning: 长着五个指头，能拿东西
  words: [小手 xiǎo shǒu @raised-hand, 拍手 pāi shǒu @clapping-hands]
  topic: body
  picture: raised-hand
  alike: 毛千牛午
  write: true
  made: pictograph
  origin: 古人画了一只张开的手，上面是五根手指，下面连着手腕。
- glyph: 足
  pinyin: zú
  meaning: 脚，用来走路和踢球
  words: [足球 zú qiú @soccer-ball, 足迹 zú jì @footprints]
  topic: body
  picture: foot
  alike: 是走定兄
  write: true
  made: pictograph
  origin: 古人画的是小腿和脚：上面像圆圆的膝盖，下面是一只脚。
- glyph: 站
  pinyin: zhàn
  meaning: 两脚踩地，把身子挺直
  words: [站立 zhàn lì @person-standing, 车站 chē zhàn @bus-stop]
  topic: actions
  alike: 战点端粘
  write: true
  parts: [立 meaning 1-5, 占 sound 6-10]
  made: phonetic
  origin: 站就是立着不动，所以左边是“立”。右边的“占”告诉我们它的读音。
- glyph: 坐
  pinyin: zuò
  meaning: 把屁股放在椅子上或地上
  words: [坐下 zuò xià, 坐车 zuò chē]
  topic: actions
  picture: person-in-lotus-position
  alike: 座从土丛
  write: true
  parts: [人 meaning 1-2, 人 meaning 3-4, 土 meaning 5-7]
  made: compound
  origin: 两个人面对面，一起坐在土地上，这就是“坐”。
- glyph: 日
  pinyin: rì
  meaning: 太阳，也指一天
  words: [日出 rì chū @sunrise, 生日 shēng rì @birthday-cake]
  topic: nature
  picture: sun
  alike: 目白田口
  write: true
  made: pictograph
  origin: 古人画了一个圆圆的太阳，中间点上一点，后来写成了方的。
- glyph: 月
  pinyin: yuè
  meaning: 夜里挂在天上的月亮
  words: [月亮 yuè liang @crescent-moon, 月饼 yuè bing @moon-cake]
  topic: nature
  picture: crescent-moon
  alike: 日用目朋
  write: true
  made: pictograph
  origin: 月亮常常是弯弯的，古人就画了一个月牙。
- glyph: 山
  pinyin: shān
  meaning: 高高地立在大地上，有石头也有土
  words: [大山 dà shān @mountain, 上山 shàng shān]
  topic: nature
  picture: mountain
  alike: 出川巾
  write: true
  made: pictograph
  origin: 古人画了三座连在一起的山峰，中间的一座最高。
- glyph: 川
  pinyin: chuān
  meaning: 流个不停的大河
  words: [山川 shān chuān @national-park, 四川 sì chuān]
  topic: nature
  picture: river
  alike: 三州山儿
  write: true
  made: pictograph
  origin: 两边是河岸，中间是流水，古人画的是一条弯弯的大河。
- glyph: 水
  pinyin: shuǐ
  meaning: 能喝、能洗手，会流动的东西
  words: [水果 shuǐ guǒ, 河水 hé shuǐ @river]
  topic: nature
  picture: droplet
  alike: 小木永冰
  write: true
  made: pictograph
  origin: 中间是一道弯弯的水流，两边是溅起来的小水花。
- glyph: 火
  pinyin: huǒ
  meaning: 东西烧着时又亮又烫的火苗
  words: [火山 huǒ shān @volcano, 火车 huǒ chē @locomotive]
  topic: nature
  picture: fire
  alike: 大人灭头
  write: true
  made: pictograph
  origin: 古人画了一团往上蹿的火苗，旁边的两点像飞出来的火星。
- glyph: 田
  pinyin: tián
  meaning: 种粮食和蔬菜的地
  words: [田地 tián dì @field, 水田 shuǐ tián]
  topic: farm
  picture: field
  alike: 日由电四
  write: true
  made: pictograph
  origin: 一块方方的地，被横着竖着的小路分成几格，这就是田。
- glyph: 禾
  pinyin: hé
  meaning: 田里的谷子、稻子这些庄稼
  words: [禾苗 hé miáo @seedling, 锄禾 chú hé]
  topic: farm
  picture: sheaf-of-rice
  alike: 木米本千
  write: true
  made: pictograph
  origin: 古人画了一棵谷子，有根有叶，顶上的穗子沉得弯下了头。
- glyph: 六
  pinyin: liù
  meaning: 五再添上一，就是六
  words: [六个 liù gè, 六月 liù yuè]
  topic: numbers
  picture: keycap-6
  alike: 大文八立
  write: true
  made: borrowed
  origin: 有人说它最早画的是一间小棚屋，后来被借去表示数字六。
- glyph: 七
  pinyin: qī
  meaning: 一个星期的天数
  words: [七天 qī tiān, 七个 qī gè]
  topic: numbers
  picture: keycap-7
  alike: 十也匕
  write: true
  made: borrowed
  origin: 它本来是在一道线中间切一刀，表示切开，后来被借去当数字。
- glyph: 八
  pinyin: bā
  meaning: 七再添上一，就是八
  words: [八个 bā gè, 八月 bā yuè]
  topic: numbers
  picture: keycap-8
  alike: 人入儿几
  write: true
  made: borrowed
  origin: 一撇一捺背对着背，本来表示分开，后来被借去表示数字八。
- glyph: 九
  pinyin: jiǔ
  meaning: 比十少一的那个数
  words: [九个 jiǔ gè, 九月 jiǔ yuè]
  topic: numbers
  picture: keycap-9
  alike: 几力儿丸
  write: true
  made: borrowed
  origin: 它本来像一条弯起来的胳膊，后来被借去表示数字九。
- glyph: 十
  pinyin: shí
  meaning: 两只手上手指的个数
  words: [十个 shí gè, 十月 shí yuè]
  topic: numbers
  picture: keycap-10
  alike: 千土七干
  write: true
  made: sign
  origin: 最早只用一竖表示十，后来中间加了个圆点，圆点又变成了一横。
