- glyph: 鸣
  pinyin: míng
  meaning: 鸟或虫子叫
  words: [鸟鸣 niǎo míng, 鸣叫 míng jiào]
  topic: animals
  alike: 鸡鸭呜
  parts: [口 meaning 1-3, 鸟 meaning 4-8]
  made: compound
  traditional: 鳴
  origin: 一张“口”，一只“鸟”，小鸟张开嘴叫，就是鸣。
- glyph: 含
  pinyin: hán
  meaning: 放在嘴里，不咽也不吐
  words: [含着 hán zhe, 包含 bāo hán]
  topic: actions
  alike: 今念舍
  write: true
  parts: [今 sound 1-4, 口 meaning 5-7]
  made: phonetic
  origin: 东西含在嘴里，所以下面是“口”。“今”和它古时候读音相近。
- glyph: 岭
  pinyin: lǐng
  meaning: 连在一起的高山
  words: [山岭 shān lǐng @mountain, 秦岭 qín lǐng]
  topic: nature
  picture: mountain
  alike: 铃冷
  write: true
  parts: [山 meaning 1-3, 令 sound 4-8]
  made: phonetic
  traditional: 嶺
  origin: 岭就是山，所以左边是山字旁。“令”提示读音。
- glyph: 泊
  pinyin: bó
  meaning: 船靠岸停下来
  words: [停泊 tíng bó, 漂泊 piāo bó]
  topic: travel
  alike: 伯拍柏
  write: true
  parts: [氵 meaning 1-3, 白 sound 4-8]
  made: phonetic
  origin: 船停在水边叫泊，所以用三点水。“白”和它古时候读音相近。
- glyph: 晓
  pinyin: xiǎo
  meaning: 天刚亮，也指知道
  words: [春晓 chūn xiǎo, 晓得 xiǎo de]
  topic: time
  picture: sunrise
  alike: 浇烧绕
  parts: [日 meaning 1-4, 尧 sound 5-10]
  made: phonetic
  traditional: 曉
  origin: 太阳出来天就亮了，所以是日字旁。右半边提示读音。
- glyph: 净
  pinyin: jìng
  meaning: 一点也不脏
  words: [干净 gān jìng, 洗净 xǐ jìng]
  topic: describing
  alike: 争静挣
  write: true
  parts: [冫 meaning 1-2, 争 sound 3-8]
  made: phonetic
  traditional: 淨
  origin: 它原来是三点水，用水洗过才干净，后来少写一点。“争”和它古时候读音相近。
- glyph: 寺
  pinyin: sì
  meaning: 和尚住的庙
  words: [寺庙 sì miào, 寺院 sì yuàn]
  topic: culture
  alike: 寸等诗
  parts: [土 mark 1-3, 寸 meaning 4-6]
  made: borrowed
  origin: 下面的“寸”是手，它原来是拿着的意思，后来被借去指官府和寺庙。
- glyph: 毕
  pinyin: bì
  meaning: 做完了
  words: [毕业 bì yè @graduation-cap, 完毕 wán bì]
  topic: school
  alike: 华比
  parts: [比 sound 1-4, 十 mark 5-6]
  made: borrowed
  traditional: 畢
  origin: 它原来画的是捕鸟兽的长柄网，后来被借去表示做完。现在的“比”提示读音。
- glyph: 压
  pinyin: yā
  meaning: 从上往下用力
  words: [压住 yā zhù, 压岁钱 yā suì qián @red-envelope]
  topic: actions
  alike: 庄在
  write: true
  parts: [厂 mark 1-2, 土 meaning 3-5, 丶 mark 6]
  made: phonetic
  traditional: 壓
  origin: 它原来指土塌下来压坏东西，所以有“土”。其余的部分后来写简单了。
- glyph: 蝉
  pinyin: chán
  meaning: 知了，夏天在树上叫个不停
  words: [蝉鸣 chán míng @cicada, 金蝉 jīn chán]
  topic: animals
  picture: cicada
  alike: 单弹蜂
  parts: [虫 meaning 1-6, 单 sound 7-14]
  made: phonetic
  traditional: 蟬
  origin: 蝉是树上的昆虫，所以用虫字旁。“单”的读音和它有点像。
- glyph: 蜘
  pinyin: zhī
  meaning: 蜘蛛，有八条腿，会吐丝
  words: [蜘蛛 zhī zhū @spider, 蜘蛛网 zhī zhū wǎng @spider-web]
  topic: animals
  alike: 知蛛蝌
  parts: [虫 meaning 1-6, 知 sound 7-14]
  made: phonetic
  origin: 古人把蜘蛛也叫作虫，所以有虫字旁。它和知道的“知”同音。
- glyph: 蛛
  pinyin: zhū
  meaning: 蜘蛛，会结网捉虫的小动物
  words: [蜘蛛 zhī zhū @spider, 蛛网 zhū wǎng @spider-web]
  topic: animals
  picture: spider
  alike: 珠蜘
  parts: [虫 meaning 1-6, 朱 sound 7-12]
  made: phonetic
  origin: 虫字旁表示小动物，右边的“朱”提示读音，珍珠的“珠”里也有它。
- glyph: 响
  pinyin: xiǎng
  meaning: 发出声音，声音大
  words: [响声 xiǎng shēng, 响亮 xiǎng liàng @speaker-high-volume]
  topic: describing
  alike: 向咱
  write: true
  parts: [口 meaning 1-3, 向 sound 4-9]
  made: phonetic
  traditional: 響
  origin: 它原来带着声音的“音”，现在用口字旁表示出声。“向”提示读音。
- glyph: 哗
  pinyin: huā
  meaning: 水流或下大雨的声音
  words: [哗哗 huā huā, 哗啦 huā lā]
  topic: weather
  alike: 华叶
  parts: [口 meaning 1-3, 华 sound 4-9]
  made: phonetic
  traditional: 嘩
  origin: 学声音的字常用口字旁，它学的是水声。“华”提示读音。
- glyph: 渐
  pinyin: jiàn
  meaning: 一点一点，慢慢地
  words: [渐渐 jiàn jiàn, 逐渐 zhú jiàn]
  topic: time
  alike: 斩惭浙
  parts: [氵 meaning 1-3, 斩 sound 4-11]
  made: phonetic
  traditional: 漸
  origin: 它原来是河的名字，也指水慢慢浸过来。右半边和它古时候读音相近。
- glyph: 慌
  pinyin: huāng
  meaning: 心里又急又怕
  words: [慌张 huāng zhāng @anxious-face-with-sweat, 慌忙 huāng máng]
  topic: feelings
  picture: anxious-face-with-sweat
  alike: 流荒谎
  parts: [忄 meaning 1-3, 荒 sound 4-12]
  made: phonetic
  origin: 一发慌，心就怦怦跳，所以用竖心旁。它和荒地的“荒”同音。
- glyph: 针
  pinyin: zhēn
  meaning: 缝衣服用的又细又尖的东西
  words: [针线 zhēn xiàn @sewing-needle, 打针 dǎ zhēn @syringe]
  topic: tools
  picture: sewing-needle
  alike: 钉
  write: true
  parts: [钅 meaning 1-5, 十 mark 6-7]
  made: phonetic
  traditional: 針
  origin: 针是金属做的，所以有金字旁。右边原来是表示读音的“咸”，后来写成了“十”。
- glyph: 忠
  pinyin: zhōng
  meaning: 真心实意，不变心
  words: [忠心 zhōng xīn, 忠诚 zhōng chéng]
  topic: feelings
  alike: 中忘志
  write: true
  parts: [中 sound 1-4, 心 meaning 5-8]
  made: phonetic
  origin: 忠就是拿出真心来，所以下面是“心”。它和中间的“中”同音。
- glyph: 导
  pinyin: dǎo
  meaning: 在前面带路
  words: [导游 dǎo yóu, 向导 xiàng dǎo]
  topic: actions
  alike: 异寻守
  write: true
  parts: [巳 mark 1-3, 寸 meaning 4-6]
  made: phonetic
  traditional: 導
  origin: 下面的“寸”是手，表示拉着人带路。上面原来是道路的“道”，后来写简单了。
- glyph: 永
  pinyin: yǒng
  meaning: 很久很久，一直不变
  words: [永远 yǒng yuǎn, 永久 yǒng jiǔ]
  topic: time
  alike: 水泳冰
  write: true
  made: pictograph
  origin: 古字画的是一条分出支流的长河，流呀流，总也流不完。
- glyph: 闯
  pinyin: chuǎng
  meaning: 猛地冲进去
  words: [闯关 chuǎng guān, 闯祸 chuǎng huò]
  topic: actions
  alike: 问闪间
  parts: [门 meaning 1-3, 马 meaning 4-6]
  made: compound
  traditional: 闖
  origin: 一匹“马”从“门”里猛冲出来，这就是闯。
- glyph: 碰
  pinyin: pèng
  meaning: 撞到，也指遇见
  words: [碰到 pèng dào, 碰碰车 pèng pèng chē]
  topic: actions
  alike: 破础
  parts: [石 meaning 1-5, 並 sound 6-13]
  made: phonetic
  aid: true
  origin: 可以这样记：石头撞石头，碰得砰砰响，所以左边是“石”。
- glyph: 稀
  pinyin: xī
  meaning: 很少，不密，也指水多
  words: [稀少 xī shǎo, 稀饭 xī fàn]
  topic: describing
  alike: 移稻希
  parts: [禾 meaning 1-5, 希 sound 6-12]
  made: phonetic
  origin: 它原来说禾苗长得不密，所以用禾木旁。它和希望的“希”同音。
- glyph: 宇
  pinyin: yǔ
  meaning: 上下四方所有的地方
  words: [宇宙 yǔ zhòu @ringed-planet, 宇航员 yǔ háng yuán @astronaut]
  topic: nature
  alike: 字于宁
  write: true
  parts: [宀 meaning 1-3, 于 sound 4-6]
  made: phonetic
  origin: 它原来指屋檐，所以有宝盖头，后来指像大屋顶一样的天地。“于”提示读音。
- glyph: 宙
  pinyin: zhòu
  meaning: 宇宙，装着所有星星的地方
  words: [宇宙 yǔ zhòu @milky-way, 宇宙飞船 yǔ zhòu fēi chuán @rocket]
  topic: nature
  picture: ringed-planet
  alike: 由审庙
  write: true
  parts: [宀 meaning 1-3, 由 sound 4-8]
  made: phonetic
  origin: 它原来指屋里的大梁，所以有宝盖头，后来指从古到今的时间。“由”提示读音。
- glyph: 稳
  pinyin: wěn
  meaning: 不摇也不晃
  words: [站稳 zhàn wěn, 平稳 píng wěn]
  topic: describing
  alike: 急稻隐
  parts: [禾 meaning 1-5, 急 mark 6-14]
  made: phonetic
  traditional: 穩
  origin: 古人说它和收好的谷物有关，所以有禾木旁。右边后来简化成了“急”。
- glyph: 必
  pinyin: bì
  meaning: 一定
  words: [必须 bì xū, 不必 bú bì]
  topic: function
  alike: 心以
  write: true
  made: borrowed
  origin: 它原来画的是兵器的长柄，后来被借去表示一定。它和“心”其实不是一家。
- glyph: 须
  pinyin: xū
  meaning: 一定要；也指胡子
  words: [必须 bì xū, 胡须 hú xū @person-beard]
  topic: body
  alike: 顺顶
  write: true
  parts: [彡 meaning 1-3, 页 meaning 4-9]
  made: pictograph
  traditional: 須
  origin: 右边的“页”是人头，左边三撇是胡子。它最早说的就是胡须。
- glyph: 固
  pinyin: gù
  meaning: 结结实实，不会动
  words: [牢固 láo gù, 固定 gù dìng]
  topic: describing
  alike: 因国古
  parts: [囗 meaning 1-2+8, 古 sound 3-7]
  made: phonetic
  origin: 四面围上城墙，就守得很牢固。里面的“古”提示读音。
- glyph: 杯
  pinyin: bēi
  meaning: 装上水，端起来喝的东西
  words: [杯子 bēi zi, 茶杯 chá bēi @teacup-without-handle]
  topic: home
  picture: teacup-without-handle
  alike: 坏环怀
  parts: [木 meaning 1-4, 不 sound 5-8]
  made: phonetic
  origin: 古时候的杯子很多是木头做的，所以是木字旁。“不”和它古时候读音相近。
- glyph: 态
  pinyin: tài
  meaning: 人或东西的样子
  words: [态度 tài du, 状态 zhuàng tài]
  topic: describing
  alike: 太志忘
  parts: [太 sound 1-4, 心 meaning 5-8]
  made: phonetic
  traditional: 態
  origin: 心里怎么想，样子就会露出来，所以下面是“心”。它和太阳的“太”同音。
- glyph: 使
  pinyin: shǐ
  meaning: 用，也指让别人去做
  words: [使用 shǐ yòng, 使劲 shǐ jìn]
  topic: actions
  alike: 便驶
  parts: [亻 meaning 1-2, 吏 both 3-8]
  made: phonetic
  origin: 右半边是替人办事的人，加上单人旁，就是派人去做事。
- glyph: 饮
  pinyin: yǐn
  meaning: 喝
  words: [饮料 yǐn liào @cup-with-straw, 饮水 yǐn shuǐ]
  topic: food
  alike: 饭吹饥
  parts: [饣 meaning 1-3, 欠 meaning 4-7]
  made: compound
  traditional: 飲
  origin: 右边的“欠”是一个张着大嘴的人。古字里，他正低头对着坛子喝呢。
- glyph: 挤
  pinyin: jǐ
  meaning: 紧紧挨在一起，也指用力压出来
  words: [拥挤 yōng jǐ, 挤牙膏 jǐ yá gāo]
  topic: actions
  alike: 齐拼
  parts: [扌 meaning 1-3, 齐 sound 4-9]
  made: phonetic
  traditional: 擠
  origin: 挤东西要用手使劲，所以是提手旁。“齐”提示读音。
- glyph: 浴
  pinyin: yù
  meaning: 洗澡
  words: [浴室 yù shì, 浴缸 yù gāng @bathtub]
  topic: home
  picture: person-taking-bath
  alike: 谷俗洛
  write: true
  parts: [氵 meaning 1-3, 谷 sound 4-10]
  made: phonetic
  origin: 最早的字画的是人站在盆里洗澡。现在用三点水，“谷”和它古时候读音相近。
- glyph: 桶
  pinyin: tǒng
  meaning: 又圆又深、能装水的东西
  words: [水桶 shuǐ tǒng @bucket, 木桶 mù tǒng]
  topic: home
  picture: bucket
  alike: 涌通痛
  write: true
  parts: [木 meaning 1-4, 甬 sound 5-11]
  made: phonetic
  origin: 从前的桶是用木板箍成的，所以有木字旁。右半边提示读音。
- glyph: 简
  pinyin: jiǎn
  meaning: 不复杂，很容易
  words: [简单 jiǎn dān, 竹简 zhú jiǎn @bamboo-slips]
  topic: describing
  alike: 间箭
  parts: [⺮ meaning 1-6, 间 sound 7-13]
  made: phonetic
  traditional: 簡
  origin: 没有纸的时候，古人在竹片上写字，叫作简。“间”提示读音。
- glyph: 博
  pinyin: bó
  meaning: 又多又广
  words: [博物馆 bó wù guǎn @classical-building, 博士 bó shì]
  topic: school
  alike: 薄搏傅
  parts: [十 meaning 1-2, 尃 sound 3-12]
  made: phonetic
  origin: 左边的“十”表示样样齐全，又多又广。右半边和它古时候读音相近。
- glyph: 馆
  pinyin: guǎn
  meaning: 给大家吃饭、看书、参观的房子
  words: [图书馆 tú shū guǎn, 饭馆 fàn guǎn]
  topic: town
  alike: 管官
  write: true
  parts: [饣 meaning 1-3, 官 sound 4-11]
  made: phonetic
  traditional: 館
  origin: 它原来是给客人吃饭住宿的地方，所以用食字旁。“官”提示读音。
- glyph: 览
  pinyin: lǎn
  meaning: 看
  words: [展览 zhǎn lǎn, 游览 yóu lǎn]
  topic: actions
  alike: 蓝见觉
  parts: ['? sound 1-5', 见 meaning 6-9]
  made: phonetic
  traditional: 覽
  origin: 览就是看，所以下面是“见”。上面原来是人低头照水盆，也提示读音。
- glyph: 技
  pinyin: jì
  meaning: 练出来的本领
  words: [技术 jì shù, 杂技 zá jì @person-juggling]
  topic: school
  alike: 枝支拔
  parts: [扌 meaning 1-3, 支 sound 4-7]
  made: phonetic
  origin: 手艺是手上的本领，所以有提手旁。“支”和它古时候读音相近。
- glyph: 育
  pinyin: yù
  meaning: 生下来，养大，教好
  words: [体育 tǐ yù, 教育 jiào yù]
  topic: school
  alike: 肯青
  parts: ['? meaning 1-4', 月=肉 sound 5-8]
  made: phonetic
  origin: 上面是一个头朝下的“子”，画的是小宝宝刚出生。下面的部分古时候表示读音。
- glyph: 哨
  pinyin: shào
  meaning: 一吹就嘟嘟响的小东西
  words: [哨子 shào zi, 口哨 kǒu shào]
  topic: play
  alike: 消悄宵
  parts: [口 meaning 1-3, 肖 sound 4-10]
  made: phonetic
  origin: 哨子要用嘴吹，所以是口字旁。右半边的读音和它有点像。
- glyph: 诊
  pinyin: zhěn
  meaning: 医生给人看病
  words: [门诊 mén zhěn, 诊所 zhěn suǒ @hospital]
  topic: town
  picture: stethoscope
  alike: 珍疹
  parts: [讠 meaning 1-2, '? sound 3-7']
  made: phonetic
  traditional: 診
  origin: 医生看病先要问一问，所以用言字旁。右半边提示读音，“珍”里也有它。
- glyph: 律
  pinyin: lǜ
  meaning: 大家都要遵守的规矩
  words: [纪律 jì lǜ, 规律 guī lǜ]
  topic: school
  alike: 建得津
  parts: [彳 meaning 1-3, 聿 sound 4-9]
  made: phonetic
  origin: 双人旁表示道路，规矩就像大家都要走的路。右半边提示读音。
