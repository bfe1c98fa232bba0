- id: feelings-1
  topic: feelings
  title: 我的心情
  characters: 笑哭怕爱想
  sentence: 爱笑/的/宝宝/不怕/打针/。
  pinyin: ài xiào de bǎo bao bú pà dǎ zhēn
- id: body-2
  topic: body
  title: 我的小脸
  characters: 牙舌眼鼻脸
  sentence: 小狗/的/舌头/能/舔到/鼻子/。
  pinyin: xiǎo gǒu de shé tou néng tiǎn dào bí zi
- id: animals-2
  topic: animals
  title: 动物园
  characters: 虎象鹿猴熊
  sentence: 小猴/坐在/大象/的/背上/。
  pinyin: xiǎo hóu zuò zài dà xiàng de bèi shàng
- id: food-2
  topic: food
  title: 开饭啦
  characters: 吃喝饭菜汤
  sentence: 小熊/吃了/三碗/米饭/。
  pinyin: xiǎo xióng chī le sān wǎn mǐ fàn
  orders: [小熊/米饭/吃了/三碗/。, 米饭/小熊/吃了/三碗/。]
- id: weather-2
  topic: weather
  title: 一年四季
  characters: 春夏秋冬季
  sentence: 小熊/从/冬天/睡到/春天/。
  pinyin: xiǎo xióng cóng dōng tiān shuì dào chūn tiān
  orders: [小熊/从/春天/睡到/冬天/。]
- id: family-2
  topic: family
  title: 一家老小
  characters: 父母儿婆翁
  sentence: 外婆/教/我/唱/儿歌/。
  pinyin: wài pó jiāo wǒ chàng ér gē
  orders: [我/教/外婆/唱/儿歌/。]
- id: play-1
  topic: play
  title: 一起玩
  characters: 球画泡棋筝
  sentence: 我/吹/的/泡泡/像/皮球/。
  pinyin: wǒ chuī de pào pao xiàng pí qiú
- id: plants-2
  topic: plants
  title: 小芽长大了
  characters: 芽苗叶树森
  sentence: 小树苗/长出了/两片/叶子/。
  pinyin: xiǎo shù miáo zhǎng chū le liǎng piàn yè zi
- id: tools-1
  topic: tools
  title: 好用的工具
  characters: 刀弓钩绳梯
  sentence: 小猴/顺着/绳梯/往上/爬/。
  pinyin: xiǎo hóu shùn zhe shéng tī wǎng shàng pá
  orders: [顺着/绳梯/小猴/往上/爬/。]
- id: colours-2
  topic: colours
  title: 各种形状
  characters: 方圆圈心星
  sentence: 小星星/围成了/一个/圆圈/。
  pinyin: xiǎo xīng xing wéi chéng le yí gè yuán quān
- id: home-2
  topic: home
  title: 洗得真干净
  characters: 皂盆刷梳澡
  sentence: 小鸭/在/盆里/洗澡/。
  pinyin: xiǎo yā zài pén lǐ xǐ zǎo
- id: farm-3
  topic: farm
  title: 小村庄
  characters: 村井院屋柴
  sentence: 爷爷/的/院子/里/有/一口/井/。
  pinyin: yé ye de yuàn zi lǐ yǒu yì kǒu jǐng
  orders: [院子/里/有/爷爷/的/一口/井/。, 院子/里/有/一口/爷爷/的/井/。]
- id: food-3
  topic: food
  title: 水果甜甜
  characters: 桃枣苹莓橙
  sentence: 小猴/拿/桃子/换/草莓/。
  pinyin: xiǎo hóu ná táo zi huàn cǎo méi
  orders: [小猴/拿/草莓/换/桃子/。]
- id: people-2
  topic: people
  title: 他们在忙什么
  characters: 工农医师厨
  sentence: 厨师/给/医生/做了/一碗/面/。
  pinyin: chú shī gěi yī shēng zuò le yì wǎn miàn
  orders: [厨师/做了/一碗/面/给/医生/。, 医生/给/厨师/做了/一碗/面/。, 医生/做了/一碗/面/给/厨师/。]
- id: animals-3
  topic: animals
  title: 动物的身体
  characters: 爪羽角尾翅
  sentence: 小猫/用/爪子/抓/尾巴/。
  pinyin: xiǎo māo yòng zhuǎ zi zhuā wěi ba
- id: clothes-2
  topic: clothes
  title: 自己穿衣服
  characters: 帽裙裤袜鞋
  sentence: 小猫/把/袜子/当成了/帽子/。
  pinyin: xiǎo māo bǎ wà zi dàng chéng le mào zi
  orders: [小猫/把/帽子/当成了/袜子/。]
- id: culture-1
  topic: culture
  title: 过节啦
  characters: 龙礼炮饺粽
  sentence: 我们/吃着/粽子/看/龙舟/。
  pinyin: wǒ men chī zhe zòng zi kàn lóng zhōu
- id: nature-3
  topic: nature
  title: 去海边
  characters: 海岛帆虾壳
  sentence: 小虾/躲进了/贝壳里/。
  pinyin: xiǎo xiā duǒ jìn le bèi ké lǐ
- id: home-3
  topic: home
  title: 摆好餐桌
  characters: 勺杯壶盘碗
  sentence: 小勺/把/碗/敲得/叮当响/。
  pinyin: xiǎo sháo bǎ wǎn qiāo de dīng dāng xiǎng
- id: town-1
  topic: town
  title: 热闹的城市
  characters: 城楼厂店校
  sentence: 我家/楼下/有/一个/玩具店/。
  pinyin: wǒ jiā lóu xià yǒu yí gè wán jù diàn
