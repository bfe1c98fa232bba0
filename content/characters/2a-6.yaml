- glyph: 楼
  pinyin: lóu
  meaning: 有好几层的房子
  words: [楼房 lóu fáng @office-building, 上楼 shàng lóu]
  topic: town
  picture: office-building
  alike: 数梯
  write: true
  parts: [木 meaning 1-4, 娄 sound 5-13]
  made: phonetic
  traditional: 樓
  origin: 古时候的楼多是木头盖的，所以用木字旁。右边的“米”和“女”合成一个字，和它同音。
- glyph: 代
  pinyin: dài
  meaning: 替别人做，也指一段年月
  words: [古代 gǔ dài, 代替 dài tì]
  topic: time
  alike: 化什伐
  write: true
  parts: [亻 meaning 1-2, 弋 sound 3-5]
  made: phonetic
  origin: 一个人替换另一个人，所以有单人旁。右半边和它古时候读音相近。
- glyph: 军
  pinyin: jūn
  meaning: 保卫国家的队伍
  words: [军人 jūn rén, 军队 jūn duì]
  topic: people
  alike: 车挥写
  write: true
  parts: [冖 mark 1-2, 车 meaning 3-6]
  made: compound
  traditional: 軍
  origin: 古时候军队休息，要用战车围成一圈，所以“军”里面有一辆“车”。
- glyph: 薄
  pinyin: báo
  meaning: 扁扁的，一点也不厚
  words: [薄饼 báo bǐng @flatbread, 薄片 báo piàn]
  topic: describing
  alike: 博簿傅
  parts: [艹 meaning 1-3, 溥 sound 4-16]
  made: phonetic
  origin: 它原来指草木长得很密的地方，所以有草字头，后来才用来说不厚。
- glyph: 章
  pinyin: zhāng
  meaning: 一篇文字，也指印章、奖章
  words: [文章 wén zhāng, 奖章 jiǎng zhāng @sports-medal]
  topic: school
  alike: 童意草
  parts: [立 mark 1-5, 早 mark 6-11]
  made: compound
  aid: true
  origin: 可以这样记：上面一个“立”，下面一个“早”，早早起立读文章。
- glyph: 握
  pinyin: wò
  meaning: 弯起手指紧紧抓住
  words: [握手 wò shǒu @handshake, 握住 wò zhù]
  topic: actions
  picture: handshake
  alike: 屋提
  parts: [扌 meaning 1-3, 屋 sound 4-12]
  made: phonetic
  origin: 握东西要把手指收拢，所以是提手旁。“屋”和它古时候读音相近。
- glyph: 油
  pinyin: yóu
  meaning: 滑滑的，能炒菜，也能让汽车跑
  words: [加油 jiā yóu @fuel-pump, 油条 yóu tiáo]
  topic: food
  alike: 由抽
  parts: [氵 meaning 1-3, 由 sound 4-8]
  made: phonetic
  origin: 它最早是一条河的名字，所以有三点水，后来才指滑滑的油。“由”和它同音。
- glyph: 命
  pinyin: mìng
  meaning: 人和动植物活着，就是有生命
  words: [生命 shēng mìng, 命令 mìng lìng]
  topic: body
  alike: 令合会
  parts: [令 both 1-3+7-8, 口 meaning 4-6]
  made: phonetic
  origin: 它是“令”加上一张“口”，原来是开口下命令的意思。
- glyph: 利
  pinyin: lì
  meaning: 刀口很快，也指顺当、有好处
  words: [锋利 fēng lì, 顺利 shùn lì]
  topic: describing
  alike: 和科
  write: true
  parts: [禾 meaning 1-5, 刂 meaning 6-7]
  made: compound
  origin: 左边是禾苗，右边是刀。一刀就把庄稼割下来，真锋利。
- glyph: 扁
  pinyin: biǎn
  meaning: 又平又薄
  words: [扁担 biǎn dan, 压扁 yā biǎn]
  topic: colours
  alike: 遍编扇
  parts: [户 meaning 1-4, '? meaning 5-9']
  made: compound
  origin: “户”是门，下面是写字的竹片。它原来指挂在门上的扁平牌子。
- glyph: 担
  pinyin: dàn
  meaning: 挑在肩上的东西
  words: [担子 dàn zi, 重担 zhòng dàn]
  topic: tools
  alike: 但胆坦
  parts: [扌 meaning 1-3, 旦 sound 4-8]
  made: phonetic
  traditional: 擔
  origin: 挑担子要用手扶着，所以是提手旁。“旦”告诉我们读音。
- glyph: 同
  pinyin: tóng
  meaning: 一样的，一起
  words: [同学 tóng xué, 相同 xiāng tóng]
  topic: school
  alike: 洞问回
  write: true
  parts: ['? mark 1-3', 口 meaning 4-6]
  made: compound
  origin: 下面是“口”。有人说，它表示大家一齐喊着号子抬东西。
- glyph: 志
  pinyin: zhì
  meaning: 心里很想做成的事
  words: [志气 zhì qì, 标志 biāo zhì]
  topic: feelings
  alike: 忘态思
  write: true
  parts: [士=之 sound 1-3, 心 meaning 4-7]
  made: phonetic
  origin: 志向藏在心里，所以下面是“心”。上面原来是表示读音的“之”，后来写成了“士”。
- glyph: 敌
  pinyin: dí
  meaning: 和自己作对的一方
  words: [敌人 dí rén, 天敌 tiān dí]
  topic: people
  alike: 故刮乱
  write: true
  parts: [舌 mark 1-6, 攵 meaning 7-10]
  made: phonetic
  traditional: 敵
  origin: 反文旁是拿着棍子的手，表示对打。左边原来很难写，后来换成了“舌”。
- glyph: 根
  pinyin: gēn
  meaning: 植物长在土里的部分
  words: [树根 shù gēn, 一根 yì gēn]
  topic: plants
  alike: 跟很银
  write: true
  parts: [木 meaning 1-4, 艮 sound 5-10]
  made: phonetic
  origin: 根是树木扎在土里的那一段，所以用木字旁。右半边提示读音，“跟”里也有它。
- glyph: 抽
  pinyin: chōu
  meaning: 从中间拉出来
  words: [抽出 chōu chū, 抽屉 chōu ti]
  topic: actions
  alike: 油由
  parts: [扌 meaning 1-3, 由 sound 4-8]
  made: phonetic
  origin: 往外抽东西得用手拉，所以有提手旁。“由”的读音和它有点像。
- glyph: 鞋
  pinyin: xié
  meaning: 穿在脚上走路的东西
  words: [鞋子 xié zi @running-shoe, 皮鞋 pí xié @mans-shoe]
  topic: clothes
  picture: running-shoe
  alike: 鞭蛙挂
  parts: [革 meaning 1-9, 圭 sound 10-15]
  made: phonetic
  origin: 左边的“革”是皮子，可以用来做鞋。右半边和它古时候读音相近。
- glyph: 疼
  pinyin: téng
  meaning: 受伤时难受的感觉，也指爱护
  words: [头疼 tóu téng @face-with-head-bandage, 疼爱 téng ài]
  topic: feelings
  alike: 病痛冬
  parts: [疒 meaning 1-5, 冬 sound 6-10]
  made: phonetic
  origin: 生病受伤就会疼，所以用病字旁。“冬”的读音和它有点像。
- glyph: 敬
  pinyin: jìng
  meaning: 对人很尊重，有礼貌
  words: [敬礼 jìng lǐ @saluting-face, 尊敬 zūn jìng]
  topic: feelings
  alike: 故散
  parts: [苟 mark 1-8, 攵 meaning 9-12]
  made: compound
  origin: 左边原来像一个规规矩矩跪坐的人，右边是拿着小棍的手，表示认真、恭敬。
- glyph: 泼
  pinyin: pō
  meaning: 用力把水倒出去
  words: [泼水 pō shuǐ, 泼水节 pō shuǐ jié]
  topic: actions
  alike: 拨发波
  parts: [氵 meaning 1-3, 发 sound 4-8]
  made: phonetic
  traditional: 潑
  origin: 泼出去的是水，所以左边是三点水。“发”和它古时候读音相近。
- glyph: 民
  pinyin: mín
  meaning: 一个国家里的老百姓
  words: [人民 rén mín, 农民 nóng mín @farmer]
  topic: people
  alike: 氏尼眠
  write: true
  made: pictograph
  origin: 古字里画着一只眼睛。有人说它原来指被迫干活的人，后来指所有老百姓。
- glyph: 度
  pinyin: dù
  meaning: 量出来的冷热、长短、快慢
  words: [温度 wēn dù @thermometer, 高度 gāo dù]
  topic: numbers
  alike: 渡席座
  parts: ['? sound 1-7', 又 meaning 8-9]
  made: phonetic
  origin: 下面的“又”是手，古人常用手来量长短。上面的部分古时候表示读音。
- glyph: 特
  pinyin: tè
  meaning: 和别的很不一样
  words: [特别 tè bié, 特点 tè diǎn]
  topic: describing
  alike: 待等持
  write: true
  parts: [牛 meaning 1-4, 寺 sound 5-10]
  made: phonetic
  origin: 它原来指高大的公牛，所以用牛字旁。“寺”和它古时候读音相近。
- glyph: 周
  pinyin: zhōu
  meaning: 绕一圈，也指一个星期
  words: [周末 zhōu mò, 四周 sì zhōu]
  topic: time
  alike: 同用
  write: true
  parts: ['? mark 1-5', 口 mark 6-8]
  made: compound
  origin: 有人说，古字画的是一块种满庄稼的田，后来下面添了一个“口”。
- glyph: 敲
  pinyin: qiāo
  meaning: 在东西上打出响声
  words: [敲门 qiāo mén, 敲鼓 qiāo gǔ]
  topic: actions
  alike: 鼓高
  parts: [高 sound 1-10, 攴 meaning 11-14]
  made: phonetic
  origin: 右边是一只手拿着小棍在敲打，左边的“高”提示读音。
- glyph: 龙
  pinyin: lóng
  meaning: 传说里会飞、会下雨的神奇动物
  words: [龙舟 lóng zhōu @dragon-boat, 恐龙 kǒng lóng @sauropod]
  topic: culture
  picture: dragon
  alike: 笼友尤
  write: true
  made: pictograph
  traditional: 龍
  origin: 古人画了一条龙，头上有角，张着大嘴，身子又长又弯。
- glyph: 串
  pinyin: chuàn
  meaning: 把东西一个个穿起来
  words: [一串 yí chuàn, 肉串 ròu chuàn]
  topic: food
  picture: oden
  alike: 中吊申
  write: true
  made: pictograph
  origin: 看，一根长签子穿过两样东西，就成了一串。
- glyph: 容
  pinyin: róng
  meaning: 装得下
  words: [容易 róng yì, 笑容 xiào róng]
  topic: describing
  alike: 客谷室
  parts: [宀 meaning 1-3, 谷 meaning 4-10]
  made: compound
  origin: 宝盖头是房屋，下面是山谷，房屋和山谷都能装下很多东西。
- glyph: 踩
  pinyin: cǎi
  meaning: 把脚踏在上面
  words: [踩水坑 cǎi shuǐ kēng, 踩住 cǎi zhù]
  topic: actions
  alike: 彩采菜
  parts: [足 meaning 1-7, 采 sound 8-15]
  made: phonetic
  origin: 踩东西用的是脚，所以是足字旁。“采”和它读音一样。
- glyph: 始
  pinyin: shǐ
  meaning: 事情的开头
  words: [开始 kāi shǐ, 始终 shǐ zhōng]
  topic: time
  alike: 治抬姑
  write: true
  parts: [女 meaning 1-3, 台 sound 4-8]
  made: phonetic
  origin: 有人说，生命从妈妈那里开始，所以用女字旁。“台”和它古时候读音相近。
- glyph: 碗
  pinyin: wǎn
  meaning: 吃饭用的圆口餐具
  words: [饭碗 fàn wǎn @cooked-rice, 汤碗 tāng wǎn @bowl-with-spoon]
  topic: home
  picture: bowl-with-spoon
  alike: 破腕婉
  parts: [石 meaning 1-5, 宛 sound 6-13]
  made: phonetic
  origin: 它从前用过皿字底、木字旁，石字旁是后来的写法。右半边和它同音。
- glyph: 祝
  pinyin: zhù
  meaning: 说出美好的心愿
  words: [祝福 zhù fú, 庆祝 qìng zhù @party-popper]
  topic: speech
  alike: 视况兄
  parts: [礻 meaning 1-4, 兄 meaning 5-9]
  made: compound
  origin: 左边是祭台，右边是一个人跪着张开嘴，正在说出心愿。
- glyph: 兰
  pinyin: lán
  meaning: 叶子细长、花很香的植物
  words: [兰花 lán huā, 玉兰 yù lán]
  topic: plants
  alike: 三羊半
  made: phonetic
  traditional: 蘭
  origin: 它原来有草字头，指一种香草。人们越写越快，就成了两点加三横。
- glyph: 由
  pinyin: yóu
  meaning: 事情的原因，也指从哪里来
  words: [自由 zì yóu, 理由 lǐ yóu]
  topic: function
  alike: 田甲油
  write: true
  made: borrowed
  origin: 它最早画的是什么，大家说法不一，后来被借去表示从哪里来。
- glyph: 于
  pinyin: yú
  meaning: 用在“于是”“等于”里的字
  words: [于是 yú shì, 等于 děng yú]
  topic: function
  alike: 干子千
  write: true
  made: borrowed
  traditional: 於
  origin: 它最早画的也许是一种乐器，还没有定论，很早就被借去连接词语了。
- glyph: 卖
  pinyin: mài
  meaning: 拿东西换钱
  words: [卖菜 mài cài, 外卖 wài mài]
  topic: town
  alike: 买实读
  write: true
  parts: [十 mark 1-2, 买 both 3-8]
  made: compound
  traditional: 賣
  origin: 上面的“十”原来是“出”。把东西拿出去让人买，就是卖。
- glyph: 员
  pinyin: yuán
  meaning: 做某种工作的人
  words: [队员 duì yuán, 演员 yǎn yuán]
  topic: people
  alike: 圆贝只
  write: true
  parts: [口 meaning 1-3, 贝 mark 4-7]
  made: borrowed
  traditional: 員
  origin: 古字是一口大鼎上画个圆圈，本来表示圆，后来被借去指人。
- glyph: 捕
  pinyin: bǔ
  meaning: 想办法捉住
  words: [捕鱼 bǔ yú, 捕捉 bǔ zhuō]
  topic: actions
  alike: 铺辅浦
  parts: [扌 meaning 1-3, 甫 sound 4-10]
  made: phonetic
  origin: 捕捉要动手，所以用提手旁。右半边的读音和它很像。
- glyph: 买
  pinyin: mǎi
  meaning: 拿钱换东西
  words: [买菜 mǎi cài, 买东西 mǎi dōng xi @shopping-cart]
  topic: town
  alike: 卖实头
  write: true
  parts: [乛 mark 1, 头 mark 2-6]
  made: compound
  traditional: 買
  origin: 它原来上面是网，下面是当钱用的贝壳，表示做买卖，后来写简单了。
- glyph: 似
  pinyin: shì
  meaning: 似的，表示跟什么很像
  words: [似的 shì de, 飞似的 fēi shì de]
  topic: function
  alike: 以们
  write: true
  parts: [亻 meaning 1-2, 以 sound 3-6]
  made: phonetic
  origin: 它说的是这个人像那个人，所以用单人旁。“以”和它古时候读音相近。
- glyph: 荣
  pinyin: róng
  meaning: 做了好事，受到大家称赞
  words: [光荣 guāng róng, 荣誉 róng yù @military-medal]
  topic: feelings
  alike: 菜劳
  parts: ['? mark 1-5', 木 meaning 6-9]
  made: phonetic
  traditional: 榮
  origin: 它原来和树木开花有关，所以下面是“木”。花开得好，就有了光彩的意思。
- glyph: 岁
  pinyin: suì
  meaning: 数年纪用的字，一年是一岁
  words: [几岁 jǐ suì, 岁数 suì shu]
  topic: time
  alike: 多岩
  write: true
  parts: [山 mark 1-3, 夕 mark 4-6]
  made: phonetic
  traditional: 歲
  aid: true
  origin: 可以这样记：夕阳落到山下，一天天过去，我们又长一岁。
- glyph: 题
  pinyin: tí
  meaning: 要你来回答的问话
  words: [问题 wèn tí @red-question-mark, 题目 tí mù]
  topic: school
  alike: 提是颗
  parts: [是 sound 1-9, 页 meaning 10-15]
  made: phonetic
  traditional: 題
  origin: “页”是人头，“题”原来指额头，题目就像文章的额头。“是”和它古时候读音相近。
- glyph: 锋
  pinyin: fēng
  meaning: 刀剑又尖又快的地方
  words: [锋利 fēng lì, 刀锋 dāo fēng]
  topic: tools
  alike: 峰蜂铁
  write: true
  parts: [钅 meaning 1-5, 夆 sound 6-12]
  made: phonetic
  traditional: 鋒
  origin: 刀剑是金属打成的，所以用金字旁。右半边提示读音，蜜蜂的“蜂”里也有。
- glyph: 蜜
  pinyin: mì
  meaning: 蜜蜂采花酿成的甜东西
  words: [蜂蜜 fēng mì @honey-pot, 蜜蜂 mì fēng @honeybee]
  topic: food
  picture: honey-pot
  alike: 密蛋
  parts: [宓 sound 1-8, 虫 meaning 9-14]
  made: phonetic
  origin: 蜜是小蜜蜂酿的，所以下面是“虫”。上面提示读音，秘密的“密”里也有它。
- glyph: 峰
  pinyin: fēng
  meaning: 山的尖顶
  words: [山峰 shān fēng @snow-capped-mountain, 高峰 gāo fēng]
  topic: nature
  picture: snow-capped-mountain
  alike: 蜂锋
  parts: [山 meaning 1-3, 夆 sound 4-10]
  made: phonetic
  origin: 峰是山最高的尖顶，所以左边是“山”。右半边管读音。
- glyph: 蜂
  pinyin: fēng
  meaning: 会采花蜜、嗡嗡飞的小虫
  words: [蜜蜂 mì fēng @honeybee, 蜂窝 fēng wō]
  topic: animals
  picture: honeybee
  alike: 峰锋蝶
  parts: [虫 meaning 1-6, 夆 sound 7-13]
  made: phonetic
  origin: 蜜蜂是昆虫，所以用虫字旁。它和山峰的“峰”右边一样，读音也一样。
- glyph: 爆
  pinyin: bào
  meaning: 猛地炸开
  words: [爆米花 bào mǐ huā @popcorn, 爆竹 bào zhú @firecracker]
  topic: actions
  picture: collision
  alike: 瀑暴
  parts: [火 meaning 1-4, 暴 sound 5-19]
  made: phonetic
  origin: 东西被火烧得啪的一声裂开，就是爆。它和暴雨的“暴”同音。
- glyph: 争
  pinyin: zhēng
  meaning: 谁都想要，谁也不让
  words: [争吵 zhēng chǎo, 争先 zhēng xiān]
  topic: actions
  alike: 净急事
  made: compound
  traditional: 爭
  origin: 古字画的是上下两只手，抓着同一样东西，谁也不肯放。
- glyph: 抄
  pinyin: chāo
  meaning: 照着样子写下来
  words: [抄写 chāo xiě @writing-hand, 抄书 chāo shū]
  topic: school
  alike: 炒吵沙
  write: true
  parts: [扌 meaning 1-3, 少 sound 4-7]
  made: phonetic
  origin: 抄写要动手，所以是提手旁。“少”的读音和它有点像。
- glyph: 炒
  pinyin: chǎo
  meaning: 把菜放在热锅里翻来翻去
  words: [炒菜 chǎo cài, 炒饭 chǎo fàn]
  topic: food
  alike: 抄沙
  write: true
  parts: [火 meaning 1-4, 少 sound 5-8]
  made: phonetic
  origin: 炒菜先要点上火，所以用火字旁。“少”提示读音。
- glyph: 幕
  pinyin: mù
  meaning: 舞台前挂着的大布
  words: [屏幕 píng mù, 开幕 kāi mù]
  topic: play
  alike: 墓慕暮
  parts: [莫 sound 1-10, 巾 meaning 11-13]
  made: phonetic
  origin: 幕是一块很大的布，所以下面是“巾”。“莫”和它古时候读音相近。
