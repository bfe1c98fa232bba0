- id: nature-1
  topic: nature
  title: 日月山水
  characters: 日月山水火
  sentence: 月亮/爬上了/小山/。
  pinyin: yuè liang pá shàng le xiǎo shān
- id: body-1
  topic: body
  title: 我的身体
  characters: 口耳目手足
  sentence: 小手/摸摸/耳朵/。
  pinyin: xiǎo shǒu mō mo ěr duo
- id: numbers-1
  topic: numbers
  title: 数到五
  characters: 一二三四五
  sentence: 一只/小猫/有/四条/腿/。
  pinyin: yì zhī xiǎo māo yǒu sì tiáo tuǐ
- id: farm-1
  topic: farm
  title: 小农场
  characters: 牛羊马田禾
  sentence: 小牛/和/小马/赛跑/。
  pinyin: xiǎo niú hé xiǎo mǎ sài pǎo
  orders: [小马/和/小牛/赛跑/。]
- id: people-1
  topic: people
  title: 大人和小孩
  characters: 人子女男老
  sentence: 女孩/堆了/一个/雪人/。
  pinyin: nǚ hái duī le yí gè xuě rén
  orders: [一个/女孩/堆了/雪人/。]
- id: animals-1
  topic: animals
  title: 小动物
  characters: 鸟虫鱼贝龟
  sentence: 小鸟/爱/吃/虫子/。
  pinyin: xiǎo niǎo ài chī chóng zi
- id: weather-1
  topic: weather
  title: 抬头看天
  characters: 天云风雨雪
  sentence: 大风/吹跑了/白云/。
  pinyin: dà fēng chuī pǎo le bái yún
- id: plants-1
  topic: plants
  title: 小树林
  characters: 木林竹花草
  sentence: 竹林/里/有/一朵/小花/。
  pinyin: zhú lín lǐ yǒu yì duǒ xiǎo huā
- id: family-1
  topic: family
  title: 我的家
  characters: 爸妈爷奶家
  sentence: 爸爸/带/我/去/奶奶家/。
  pinyin: bà ba dài wǒ qù nǎi nai jiā
  orders: [我/带/爸爸/去/奶奶家/。]
- id: food-1
  topic: food
  title: 好吃的
  characters: 米瓜果豆肉
  sentence: 小猪/爱/吃/西瓜/和/玉米/。
  pinyin: xiǎo zhū ài chī xī guā hé yù mǐ
  orders: [小猪/爱/吃/玉米/和/西瓜/。]
- id: position-1
  topic: position
  title: 在哪里
  characters: 上下里左右
  sentence: 小猴/跳上/又/跳下/。
  pinyin: xiǎo hóu tiào shàng yòu tiào xià
  orders: [小猴/跳下/又/跳上/。]
- id: numbers-2
  topic: numbers
  title: 数到十
  characters: 六七八九十
  sentence: 八只/小鸭/捉了/十条/鱼/。
  pinyin: bā zhī xiǎo yā zhuō le shí tiáo yú
- id: home-1
  topic: home
  title: 我的房间
  characters: 门灯床桌窗
  sentence: 床边/亮着/一盏/小灯/。
  pinyin: chuáng biān liàng zhe yì zhǎn xiǎo dēng
- id: nature-2
  topic: nature
  title: 小河边
  characters: 川土石沙池
  sentence: 沙子/里/藏着/一块/小石头/。
  pinyin: shā zi lǐ cáng zhe yí kuài xiǎo shí tou
- id: clothes-1
  topic: clothes
  title: 出门带什么
  characters: 巾衣包伞表
  sentence: 我/把/雨衣/装进/小包/。
  pinyin: wǒ bǎ yǔ yī zhuāng jìn xiǎo bāo
- id: actions-1
  topic: actions
  title: 动起来
  characters: 立坐走爬跑
  sentence: 小熊/爬起来/就/跑/。
  pinyin: xiǎo xióng pá qǐ lái jiù pǎo
- id: farm-2
  topic: farm
  title: 院子里的动物
  characters: 鸡鸭狗猫兔
  sentence: 小狗/和/小猫/捉迷藏/。
  pinyin: xiǎo gǒu hé xiǎo māo zhuō mí cáng
  orders: [小猫/和/小狗/捉迷藏/。]
- id: school-1
  topic: school
  title: 我的小书包
  characters: 书本尺笔纸
  sentence: 这本/书里/有/一只/大恐龙/。
  pinyin: zhè běn shū lǐ yǒu yì zhī dà kǒng lóng
- id: colours-1
  topic: colours
  title: 五种颜色
  characters: 白红黄绿蓝
  sentence: 小白兔/有/一双/红眼睛/。
  pinyin: xiǎo bái tù yǒu yì shuāng hóng yǎn jing
- id: travel-1
  topic: travel
  title: 车和船
  characters: 车轮路桥船
  sentence: 小船/从/桥下/钻过去/。
  pinyin: xiǎo chuán cóng qiáo xià zuān guò qù
