- id: animals-4
  topic: animals
  title: 小虫子
  characters: 蚁蚊蜂蛛蝶
  sentence: 蜜蜂/请/蝴蝶/喝/花蜜/。
  pinyin: mì fēng qǐng hú dié hē huā mì
  orders: [蝴蝶/请/蜜蜂/喝/花蜜/。]
- id: play-2
  topic: play
  title: 音乐会
  characters: 唱歌鼓琴舞
  sentence: 青蛙/敲着/小鼓/唱歌/。
  pinyin: qīng wā qiāo zhe xiǎo gǔ chàng gē
- id: weather-3
  topic: weather
  title: 冷和热
  characters: 冷热冰汗扇
  sentence: 雪人/热得/直/冒汗/。
  pinyin: xuě rén rè de zhí mào hàn
- id: food-4
  topic: food
  title: 甜点心
  characters: 汁饼蜜糖糕
  sentence: 小熊/的/蛋糕/上/涂满了/蜂蜜/。
  pinyin: xiǎo xióng de dàn gāo shàng tú mǎn le fēng mì
  orders: [蛋糕/上/涂满了/小熊/的/蜂蜜/。]
- id: numbers-3
  topic: numbers
  title: 算一算
  characters: 加减半数算
  sentence: 小猴/用/桃子/算/加减法/。
  pinyin: xiǎo hóu yòng táo zi suàn jiā jiǎn fǎ
- id: body-3
  topic: body
  title: 从头到脚
  characters: 脑指骨腿脚
  sentence: 我/的/手指/能/碰到/脚尖/。
  pinyin: wǒ de shǒu zhǐ néng pèng dào jiǎo jiān
  orders: [我/的/脚尖/能/碰到/手指/。, 手指/能/碰到/我/的/脚尖/。, 脚尖/能/碰到/我/的/手指/。]
- id: culture-2
  topic: culture
  title: 童话王国
  characters: 王仙魔金宝
  sentence: 仙女/把/露珠/变成了/宝石/。
  pinyin: xiān nǚ bǎ lù zhū biàn chéng le bǎo shí
  orders: [仙女/把/宝石/变成了/露珠/。]
- id: tools-2
  topic: tools
  title: 小裁缝
  characters: 布丝针线剪
  sentence: 奶奶/用/针线/缝了/一只/布老虎/。
  pinyin: nǎi nai yòng zhēn xiàn féng le yì zhī bù lǎo hǔ
- id: actions-2
  topic: actions
  title: 能干的小手
  characters: 拍推捏捧握
  sentence: 我/捧着/刚/捏好/的/小泥人/。
  pinyin: wǒ pěng zhe gāng niē hǎo de xiǎo ní rén
- id: animals-5
  topic: animals
  title: 鸟儿的家
  characters: 鸦鸽燕鹰窝
  sentence: 小鸽子/来/燕子/的/窝里/做客/。
  pinyin: xiǎo gē zi lái yàn zi de wō lǐ zuò kè
- id: town-2
  topic: town
  title: 去买东西
  characters: 币卡钱袋购
  sentence: 我/的/钱袋/里/有/三枚/硬币/。
  pinyin: wǒ de qián dài lǐ yǒu sān méi yìng bì
  orders: [钱袋/里/有/我/的/三枚/硬币/。]
- id: plants-3
  topic: plants
  title: 公园里的花和树
  characters: 松柳枫桑荷
  sentence: 小松鼠/拿/荷叶/当/雨伞/。
  pinyin: xiǎo sōng shǔ ná hé yè dàng yǔ sǎn
- id: feelings-2
  topic: feelings
  title: 表情变变变
  characters: 喜惊急烦累
  sentence: 我/给了/妈妈/一个/惊喜/。
  pinyin: wǒ gěi le mā ma yí gè jīng xǐ
  orders: [妈妈/给了/我/一个/惊喜/。]
- id: weather-4
  topic: weather
  title: 多变的天气
  characters: 晴雷虹雾露
  sentence: 雷雨/送来了/一道/彩虹/。
  pinyin: léi yǔ sòng lái le yí dào cǎi hóng
- id: travel-2
  topic: travel
  title: 去旅行
  characters: 舟图票骑营
  sentence: 我们/带上/地图/去/露营/。
  pinyin: wǒ men dài shàng dì tú qù lù yíng
  orders: [我们/去/露营/带上/地图/。]
- id: food-5
  topic: food
  title: 小厨房
  characters: 茄菇蛋煮煎
  sentence: 小兔/煮了/一锅/蘑菇汤/。
  pinyin: xiǎo tù zhǔ le yì guō mó gu tāng
- id: animals-6
  topic: animals
  title: 森林深处
  characters: 狐狼蛇猬鼠
  sentence: 狐狸/不敢/抱/小刺猬/。
  pinyin: hú li bù gǎn bào xiǎo cì wei
  orders: [小刺猬/不敢/抱/狐狸/。]
- id: body-4
  topic: body
  title: 看医生
  characters: 病伤痛泪诊
  sentence: 小熊/的/伤口/已经/不/痛了/。
  pinyin: xiǎo xióng de shāng kǒu yǐ jīng bú tòng le
- id: play-3
  topic: play
  title: 运动会
  characters: 扔举游翻胜
  sentence: 获胜/的/小猴/举起了/奖杯/。
  pinyin: huò shèng de xiǎo hóu jǔ qǐ le jiǎng bēi
  orders: [小猴/举起了/获胜/的/奖杯/。]
- id: nature-4
  topic: nature
  title: 去探险
  characters: 峰湖泉洞漠
  sentence: 泉水/从/山洞/里/流出来/。
  pinyin: quán shuǐ cóng shān dòng lǐ liú chū lái
  orders: [从/山洞/里/流出来/泉水/。]
