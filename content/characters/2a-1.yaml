- glyph: 蝌
  pinyin: kē
  meaning: 蝌蚪，青蛙小时候的样子
  words: [蝌蚪 kē dǒu @tadpole, 小蝌蚪 xiǎo kē dǒu]
  topic: animals
  picture: tadpole
  alike: 科蚪蜘
  parts: [虫 meaning 1-6, 科 sound 7-15]
  made: phonetic
  origin: 古人把水里的小蝌蚪也算作虫，所以用虫字旁。它和科学的“科”同音。
- glyph: 蚪
  pinyin: dǒu
  meaning: 蝌蚪，大脑袋、长尾巴的青蛙宝宝
  words: [蝌蚪 kē dǒu @tadpole, 小蝌蚪 xiǎo kē dǒu]
  topic: animals
  alike: 蝌科料
  parts: [虫 meaning 1-6, 斗 sound 7-10]
  made: phonetic
  origin: 它总跟在“蝌”的后面，也带着表示小动物的虫字旁。“斗”提示读音。
- glyph: 脑
  pinyin: nǎo
  meaning: 头里面用来想事情的地方
  words: [大脑 dà nǎo @brain, 电脑 diàn nǎo @laptop]
  topic: body
  picture: brain
  alike: 脸胸恼
  parts: [月=肉 meaning 1-4, '? mark 5-10']
  made: phonetic
  traditional: 腦
  origin: 脑子是身体的一部分，所以用月字旁。右边原来画着头发和脑门，后来写简单了。
- glyph: 袋
  pinyin: dài
  meaning: 用布或纸做的、能装东西的兜
  words: [口袋 kǒu dai, 袋鼠 dài shǔ @kangaroo]
  topic: home
  picture: shopping-bags
  alike: 装代货
  parts: [代 sound 1-5, 衣 meaning 6-11]
  made: phonetic
  origin: 口袋和衣服一样是用布缝的，所以下面是“衣”。它和上面的“代”同音。
- glyph: 灰
  pinyin: huī
  meaning: 东西烧完剩下的粉末，也是一种颜色
  words: [灰色 huī sè, 灰尘 huī chén]
  topic: colours
  alike: 友灭在
  parts: ['? mark 1-2', 火 meaning 3-6]
  made: compound
  origin: 古字是一只手加一团火。火灭了，可以用手去拿的，就是灰。
- glyph: 甩
  pinyin: shuǎi
  meaning: 用力挥动，或者扔出去
  words: [甩手 shuǎi shǒu, 甩掉 shuǎi diào]
  topic: actions
  alike: 用电月
  made: compound
  aid: true
  origin: 可以这样记：把“用”中间的一竖往外一甩，甩出个弯钩，就成了“甩”。
- glyph: 活
  pinyin: huó
  meaning: 有生命，会动会长大
  words: [生活 shēng huó, 活动 huó dòng]
  topic: describing
  alike: 话舌
  write: true
  parts: [氵 meaning 1-3, 舌 mark 4-9]
  made: phonetic
  origin: 它最早说的是水哗哗流动的声音，所以有三点水。右边后来才写成了“舌”。
- glyph: 腿
  pinyin: tuǐ
  meaning: 身体上用来站立和走路的部分
  words: [大腿 dà tuǐ, 小腿 xiǎo tuǐ]
  topic: body
  picture: leg
  alike: 退脚眼
  parts: [月=肉 meaning 1-4, 退 sound 5-13]
  made: phonetic
  origin: 月字旁是“肉”变来的，表示腿长在身上。右边的“退”提示读音。
- glyph: 迎
  pinyin: yíng
  meaning: 走上前去接来的人
  words: [欢迎 huān yíng, 迎接 yíng jiē]
  topic: actions
  alike: 仰近
  write: true
  parts: [卬 sound 1-4, 辶 meaning 5-7]
  made: phonetic
  origin: 接人要走上前去，所以用走之底。里面的部分和它古时候读音相近。
- glyph: 嘴
  pinyin: zuǐ
  meaning: 吃东西和说话的地方
  words: [嘴巴 zuǐ ba @mouth, 张嘴 zhāng zuǐ]
  topic: body
  picture: mouth
  alike: 解
  parts: [口 meaning 1-3, 觜 both 4-16]
  made: phonetic
  origin: 右半边原来就指鸟的尖嘴，后来加上“口”，人的嘴也用它来写。
- glyph: 龟
  pinyin: guī
  meaning: 背着硬壳、爬得很慢的动物
  words: [乌龟 wū guī @turtle, 海龟 hǎi guī]
  topic: animals
  picture: turtle
  alike: 电鱼
  made: pictograph
  traditional: 龜
  origin: 古人从侧面画了一只乌龟，有脑袋、有脚，还背着一个大硬壳。
- glyph: 披
  pinyin: pī
  meaning: 把衣服搭在肩膀上
  words: [披风 pī fēng, 披上 pī shàng]
  topic: actions
  alike: 波坡被
  parts: [扌 meaning 1-3, 皮 sound 4-8]
  made: phonetic
  origin: 披衣服要用手往肩上一搭，所以是提手旁。“皮”提示读音。
- glyph: 蹲
  pinyin: dūn
  meaning: 弯下腿，屁股不挨地
  words: [蹲下 dūn xià, 蹲着 dūn zhe]
  topic: actions
  alike: 蹄蹦
  parts: [足 meaning 1-7, 尊 sound 8-19]
  made: phonetic
  origin: 蹲下去靠的是腿和脚，所以用足字旁。“尊”的读音和它有点像。
- glyph: 肚
  pinyin: dù
  meaning: 胸口下面软软的地方
  words: [肚子 dù zi, 肚皮 dù pí]
  topic: body
  alike: 吐肝
  write: true
  parts: [月=肉 meaning 1-4, 土 sound 5-7]
  made: phonetic
  origin: 肚子肉乎乎的，左边的月字旁就是“肉”变来的。“土”提示读音。
- glyph: 鼓
  pinyin: gǔ
  meaning: 一敲就咚咚响的乐器
  words: [打鼓 dǎ gǔ, 小鼓 xiǎo gǔ @drum]
  topic: play
  picture: drum
  alike: 敲喜
  parts: [壴 meaning 1-9, 支 mark 10-13]
  made: compound
  origin: 左边画的是架子上的一面鼓，右边原来是一只手拿着鼓槌在敲。
- glyph: 汽
  pinyin: qì
  meaning: 水受热以后变成的气
  words: [汽车 qì chē @automobile, 汽水 qì shuǐ]
  topic: nature
  alike: 气汁吃
  write: true
  parts: [氵 meaning 1-3, 气 both 4-7]
  made: phonetic
  origin: 水烧开了会冒出热气。三点水加上“气”，就是水变成的汽。
- glyph: 越
  pinyin: yuè
  meaning: 从上面跨过去
  words: [越过 yuè guò, 超越 chāo yuè]
  topic: actions
  alike: 起赶
  parts: [走 meaning 1-7, 戉 sound 8-12]
  made: phonetic
  origin: 跨过去要迈开大步，所以用“走”。右边是古时候的一种大斧头，表示读音。
- glyph: 温
  pinyin: wēn
  meaning: 不冷也不烫
  words: [温水 wēn shuǐ, 温暖 wēn nuǎn]
  topic: describing
  alike: 盆湿漫
  write: true
  parts: [氵 meaning 1-3, 昷 sound 4-12]
  made: phonetic
  traditional: 溫
  origin: 它原来是一条河的名字，所以有三点水，后来用来说不冷不烫。
- glyph: 滴
  pinyin: dī
  meaning: 水一点一点往下落
  words: [水滴 shuǐ dī @droplet, 雨滴 yǔ dī]
  topic: nature
  picture: droplet
  alike: 摘商
  parts: [氵 meaning 1-3, 啇 sound 4-14]
  made: phonetic
  origin: 一滴一滴落下来的是水，所以用三点水。右半边表示读音。
- glyph: 奔
  pinyin: bēn
  meaning: 飞快地跑
  words: [奔跑 bēn pǎo @person-running, 飞奔 fēi bēn]
  topic: actions
  picture: person-running
  alike: 奋奇
  write: true
  parts: [大 meaning 1-3, 卉 mark 4-8]
  made: compound
  origin: 古字上面是甩开胳膊的人，下面有三只脚，好像跑得脚都看不清了。
- glyph: 海
  pinyin: hǎi
  meaning: 很大很大、望不到边的咸水
  words: [大海 dà hǎi @water-wave, 海边 hǎi biān @beach-with-umbrella]
  topic: nature
  picture: water-wave
  alike: 每悔
  write: true
  parts: [氵 meaning 1-3, 每 sound 4-10]
  made: phonetic
  origin: 大海里全是水，所以用三点水。“每”和“海”古时候读音相近。
- glyph: 洋
  pinyin: yáng
  meaning: 比海还要大的一片水
  words: [海洋 hǎi yáng, 太平洋 tài píng yáng]
  topic: nature
  alike: 样羊
  write: true
  parts: [氵 meaning 1-3, 羊 sound 4-9]
  made: phonetic
  origin: 它最早是一条河的名字，所以有三点水，后来才指大海。右边的“羊”只管读音。
- glyph: 发
  pinyin: fā
  meaning: 送出去，也指长出来
  words: [出发 chū fā, 发芽 fā yá @seedling]
  topic: actions
  alike: 友泼拨
  write: true
  made: phonetic
  traditional: 發
  origin: 它原来有一张弓，意思是把箭射出去，剩下的部分表示读音。后来写简单了。
- glyph: 坏
  pinyin: huài
  meaning: 不好，或者不能用了
  words: [坏人 huài rén, 弄坏 nòng huài]
  topic: describing
  alike: 环杯
  write: true
  parts: [土 meaning 1-3, 不 mark 4-7]
  made: phonetic
  traditional: 壞
  origin: 它最早说土墙倒塌，所以用提土旁。右边原来很难写，后来换成了“不”。
- glyph: 庄
  pinyin: zhuāng
  meaning: 乡下许多人家住在一起的地方
  words: [村庄 cūn zhuāng @houses, 农庄 nóng zhuāng]
  topic: farm
  alike: 压床主
  parts: [广 mark 1-3, 土 mark 4-6]
  made: phonetic
  traditional: 莊
  aid: true
  origin: 可以这样记：“广”像屋子，“土”是田地，有屋有田，就是村庄。
- glyph: 稼
  pinyin: jià
  meaning: 庄稼，田里种的稻子、麦子等
  words: [庄稼 zhuāng jia @sheaf-of-rice, 庄稼地 zhuāng jia dì]
  topic: farm
  alike: 家稻
  parts: [禾 meaning 1-5, 家 sound 6-15]
  made: phonetic
  origin: 庄稼是禾苗长成的，所以用禾木旁。“家”提示读音。
- glyph: 屋
  pinyin: wū
  meaning: 给人住的房子
  words: [屋子 wū zi @house, 屋顶 wū dǐng]
  topic: home
  picture: house
  alike: 层室握
  parts: [尸 mark 1-3, 至 meaning 4-9]
  made: compound
  origin: 上面像盖着的屋顶，“至”是来到。古人说，人来了能住下的地方就是屋。
- glyph: 带
  pinyin: dài
  meaning: 扁扁的长条，也指随身拿着
  words: [皮带 pí dài, 丝带 sī dài @ribbon]
  topic: clothes
  alike: 常帝
  write: true
  made: pictograph
  traditional: 帶
  origin: 古人画了一条系在腰上的带子，下面还垂着长长的布条。
- glyph: 灾
  pinyin: zāi
  meaning: 大火、大水这些会害人的事
  words: [火灾 huǒ zāi, 水灾 shuǐ zāi]
  topic: nature
  alike: 灭炎灰
  parts: [宀 meaning 1-3, 火 meaning 4-7]
  made: compound
  traditional: 災
  origin: 宝盖头是房子，下面是“火”。房子里着了火，就是一场灾。
- glyph: 管
  pinyin: guǎn
  meaning: 中间空空的长筒
  words: [水管 shuǐ guǎn, 吸管 xī guǎn @cup-with-straw]
  topic: tools
  alike: 馆答官
  parts: [⺮ meaning 1-6, 官 sound 7-14]
  made: phonetic
  origin: 它原来是用空心竹子做的乐器，所以有竹字头。“官”提示读音。
- glyph: 植
  pinyin: zhí
  meaning: 把树苗种到土里
  words: [植物 zhí wù @potted-plant, 植树 zhí shù]
  topic: plants
  alike: 值直真
  write: true
  parts: [木 meaning 1-4, 直 sound 5-12]
  made: phonetic
  origin: 种的是树木，所以用木字旁。右边的“直”和它读音一样。
- glyph: 如
  pinyin: rú
  meaning: 好像，就跟什么一样
  words: [如果 rú guǒ, 比如 bǐ rú]
  topic: function
  alike: 加好知
  write: true
  parts: [女 meaning 1-3, 口 meaning 4-6]
  made: compound
  origin: “女”加上“口”，古人说是听人吩咐、照着去做，后来就有了好像的意思。
- glyph: 脚
  pinyin: jiǎo
  meaning: 腿下面踩在地上的部分
  words: [小脚 xiǎo jiǎo @foot, 脚印 jiǎo yìn @footprints]
  topic: body
  picture: foot
  alike: 却腿脖
  parts: [月=肉 meaning 1-4, 却 sound 5-11]
  made: phonetic
  traditional: 腳
  origin: 脚长在身上，所以用表示身体的月字旁。“却”和它古时候读音相近。
- glyph: 旅
  pinyin: lǚ
  meaning: 离开家，到远处去
  words: [旅行 lǚ xíng @luggage, 旅游 lǚ yóu]
  topic: travel
  alike: 族旗放
  parts: [方 mark 1-4, '? mark 5-10']
  made: compound
  origin: 古字画的是一面大旗，旗下跟着两个人，正排着队出远门。
- glyph: 准
  pinyin: zhǔn
  meaning: 一点也不差，也指可以做
  words: [准备 zhǔn bèi, 准时 zhǔn shí]
  topic: describing
  alike: 谁难推
  parts: [冫 mark 1-2, 隹 mark 3-10]
  made: phonetic
  traditional: 準
  origin: 它原来有三点水，说的是像水面一样平。后来写简单了，只剩下两点。
- glyph: 备
  pinyin: bèi
  meaning: 早早把要用的东西弄好
  words: [准备 zhǔn bèi, 预备 yù bèi]
  topic: actions
  alike: 各条奋
  parts: [夂 mark 1-3, 田 mark 4-8]
  made: phonetic
  traditional: 備
  origin: 最早的字画的是装好箭的箭袋，随时都能用。后来样子变了好几回。
- glyph: 送
  pinyin: sòng
  meaning: 把东西给别人，或陪人走一段
  words: [送给 sòng gěi, 送信 sòng xìn]
  topic: actions
  alike: 关进迷
  write: true
  parts: [关 mark 1-6, 辶 meaning 7-9]
  made: compound
  origin: 送人要陪着走一段路，所以用走之底。里面原来是两只手捧着东西。
- glyph: 挂
  pinyin: guà
  meaning: 把东西吊在高处
  words: [挂上 guà shàng, 挂钩 guà gōu]
  topic: actions
  alike: 桂娃蛙
  write: true
  parts: [扌 meaning 1-3, 圭 sound 4-9]
  made: phonetic
  traditional: 掛
  origin: 挂东西得抬起手来，所以用提手旁。右半边和它古时候读音相近。
- glyph: 挺
  pinyin: tǐng
  meaning: 把身子伸得直直的
  words: [挺直 tǐng zhí, 挺胸 tǐng xiōng]
  topic: actions
  alike: 庭艇蜓
  parts: [扌 meaning 1-3, 廷 sound 4-9]
  made: phonetic
  origin: 它最早是用手拔出来的意思，所以有提手旁。右半边提示读音。
- glyph: 钻
  pinyin: zuān
  meaning: 从小洞里穿过去
  words: [钻洞 zuān dòng, 钻进 zuān jìn]
  topic: actions
  alike: 站贴铅
  parts: [钅 meaning 1-5, 占 sound 6-10]
  made: phonetic
  traditional: 鑽
  origin: 打洞的工具是金属做的，所以用金字旁。右边后来换成了好写的“占”。
- glyph: 底
  pinyin: dǐ
  meaning: 东西最下面的地方
  words: [海底 hǎi dǐ, 底下 dǐ xia]
  topic: position
  alike: 低纸店
  parts: [广 meaning 1-3, 氐 sound 4-8]
  made: phonetic
  origin: 广字头表示房屋，里面的部分提示读音。“低”字里也有它，读起来很像。
- glyph: 炸
  pinyin: zhà
  meaning: 砰的一声突然裂开
  words: [爆炸 bào zhà @collision, 炸开 zhà kāi]
  topic: actions
  alike: 昨作
  parts: [火 meaning 1-4, 乍 sound 5-9]
  made: phonetic
  origin: 爆炸的时候会冒火光，所以用火字旁。右半边提示读音，“昨”里也有它。
- glyph: 离
  pinyin: lí
  meaning: 分开，不在一起了
  words: [离开 lí kāi, 远离 yuǎn lí]
  topic: actions
  alike: 高璃
  made: borrowed
  traditional: 離
  origin: 古字画的是用带长柄的网捉鸟，后来被借去表示分开。
- glyph: 粗
  pinyin: cū
  meaning: 像大树干那样，一点也不细
  words: [粗心 cū xīn, 粗细 cū xì]
  topic: describing
  alike: 组祖租
  parts: [米 meaning 1-6, 且 sound 7-11]
  made: phonetic
  origin: 它原来指没有磨细的米，所以用米字旁。“且”和它古时候读音相近。
- glyph: 朗
  pinyin: lǎng
  meaning: 很明亮，也指声音响亮
  words: [晴朗 qíng lǎng @sun, 朗读 lǎng dú]
  topic: describing
  alike: 郎浪狼
  parts: [良 sound 1-6, 月 meaning 7-10]
  made: phonetic
  origin: 它说的是月光明亮，所以右边是“月”。左边是“良”变来的，提示读音。
- glyph: 雾
  pinyin: wù
  meaning: 飘在地面上的白茫茫的水汽
  words: [大雾 dà wù @misty-trees, 云雾 yún wù]
  topic: weather
  picture: misty-trees
  alike: 雷雪
  parts: [雨 meaning 1-8, 务 sound 9-13]
  made: phonetic
  traditional: 霧
  origin: 雾和雨一样是小水珠变的，所以用雨字头。下面是家务的“务”，和它同音。
- glyph: 暴
  pinyin: bào
  meaning: 来得又急又猛
  words: [暴雨 bào yǔ @cloud-with-rain, 风暴 fēng bào @tornado]
  topic: weather
  alike: 爆瀑景
  parts: [日 meaning 1-4, '? mark 5-15']
  made: compound
  origin: 古字是两只手捧着米在太阳下晒。太阳很猛，后来就表示又急又猛。
- glyph: 雷
  pinyin: léi
  meaning: 闪电过后天上轰隆隆的响声
  words: [打雷 dǎ léi @cloud-with-lightning, 雷雨 léi yǔ @cloud-with-lightning-and-rain]
  topic: weather
  picture: cloud-with-lightning
  alike: 雪雾需
  write: true
  parts: [雨 meaning 1-8, 田 mark 9-13]
  made: phonetic
  origin: 打雷常常下雨，所以有雨字头。“田”原来是几个圆轮，表示滚滚的雷声。
- glyph: 阵
  pinyin: zhèn
  meaning: 风或雨来一会儿，叫一阵
  words: [一阵 yí zhèn, 阵雨 zhèn yǔ]
  topic: weather
  alike: 连库陈
  write: true
  parts: [阝=阜 mark 1-2, 车 meaning 3-6]
  made: compound
  traditional: 陣
  origin: 它原来指打仗时排好的队形。古人打仗用战车，所以里面有“车”。
- glyph: 冻
  pinyin: dòng
  meaning: 太冷了，水变成了冰
  words: [冰冻 bīng dòng @ice, 果冻 guǒ dòng]
  topic: weather
  alike: 东栋
  write: true
  parts: [冫 meaning 1-2, 东 sound 3-7]
  made: phonetic
  traditional: 凍
  origin: 左边的两点水表示冰，天一冷，水就冻成冰。“东”提示读音。
- glyph: 夹
  pinyin: jiā
  meaning: 从两边把东西挤住
  words: [夹子 jiā zi, 夹菜 jiā cài @chopsticks]
  topic: actions
  alike: 来央夫
  write: true
  made: compound
  traditional: 夾
  origin: 古字中间是一个大人，两个小人一左一右，把他夹在当中。
