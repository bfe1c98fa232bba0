- id: missing-page
  title: 少了一页
  lesson: 1b-20
  cover: sky night, full-moon 76 36 28, balloon 38 50 36, hen 36 78 34
  pages:
    - text: 丁丁在床上看故事书：一只母鸡，跟着气球飞上了天。
      scene: room night, thought-balloon 24 54 44 flip, balloon 25 30 14, hen 23 43 16, bed 60 104 62, boy 54 80 34 sit, open-book 74 79 16
    - text: 后来呢？书少了一页！丁丁急了：“母鸡怎么下来？”
      scene: room night, open-book 28 94 34, boy 68 95 46 surprised, red-question-mark 30 58 16
    - text: 爸爸说：“来了一千个大力士，排成一排，一起用劲，把它拉下来了。”
      scene: meadow, balloon 20 26 20, long-rope 34 82 52 turn 55, hen 19 42 20, dad 54 96 38 laugh point red, dad 72 96 38 laugh point orange, dad 89 96 38 laugh point blue
    - text: 妈妈说：“全村的鸡用羽毛做了一张床，它一跳，就下来了。”
      scene: meadow, balloon 70 26 18, hen 50 58 26 turn -25, feather 38 94 22 turn 40, feather 52 92 22 turn 50, feather 62 97 22 turn 40, rooster 14 92 24 flip, white-rooster 86 92 24
    - text: 轮到丁丁了。他低头想了想，又静静地(de)望着天。
      scene: room night, full-moon 69 34 13, dad 14 95 46 flip, mum 36 95 46 flip, boy 66 94 40 flip
    - text: “它没下来！它在云上安了家，还下了一个金色的大蛋。”
      scene: sky night, balloon 12 54 22, cloud 40 96 62, hen 38 62 32 flip, full-moon 78 46 32
    - text: “看，就在天上！”全家一起举起手：“晚安，母鸡！”
      scene: garden night, full-moon 54 32 26, cloud 26 34 22, dad 20 96 48 laugh wave flip, boy 50 96 38 laugh wave, mum 80 96 48 laugh wave
- id: leaky-zongzi
  title: 给妈妈的粽子
  lesson: 1b-23
  cover: paper, zongzi 32 80 38 turn -15, jujube 36 46 18, girl 70 90 54 laugh point
  pages:
    - text: 端午节，妈妈还在医院上班。米米想包一个粽子给妈妈。
      scene: room, thought-balloon 28 54 44 flip, mum 27 42 24 white, girl 58 95 42, basin 84 97 22
    - text: 外婆包的，有鲜肉的，有红枣的，个个一样好看。
      scene: room, table 36 100 52, zongzi 22 66 16, zongzi 36 66 16, zongzi 50 66 16, grandma 78 95 50 laugh point
    - text: 米米包的，米总是向外跑。她拉一(yi)拉绳子，放一个枣，再放一个枣……
      scene: room, table 34 100 50, zongzi 32 68 24 turn 25, jujube 46 66 12, jujube 18 66 12, cooked-rice 60 99 14 turn 60, girl 76 95 44 point
    - text: 煮啊煮，盼啊盼。打开一看，叶子是叶子，米是米，全分家了！
      scene: room, table 34 100 46, jujube-porridge 34 68 30, leaf-fluttering-in-wind 16 68 12, girl 76 95 44 surprised
    - text: 晚上，妈妈回来了。米米站在窗前，不敢把“粽子”端出来。
      scene: room night, door 14 72 40, mum 28 96 52 white flip, girl 68 88 40 sad, jujube-porridge 86 90 16
    - text: 妈妈说：“讲了一天的话，什么也吃不(bu)下，就想喝一口甜甜的……”
      scene: room night, mum 34 95 52 sit sad white flip, girl 74 95 42 surprised, light-bulb 74 52 14
    - text: “我有！”妈妈一口气全喝光了，笑着说：“能喝的粽子，明年我还要！”
      scene: room night, mum 24 95 52 laugh white flip, table 52 99 30, bowl-with-spoon 52 78 16, girl 80 95 42 laugh cheer, red-heart 50 52 12
- id: ant-hides
  title: 蚂蚁捉迷藏
  lesson: 1b-26
  cover: room, open-book 30 96 42, ant 38 82 16, dog 76 94 36 flip, red-question-mark 82 56 12
  pages:
    - text: 小动物们在房间里捉迷藏。小狗来找：“一，二，三，藏好了没有？”
      scene: room, dog 20 90 32, rabbit 54 84 22 flip, duck 82 86 22 flip, ant 62 98 12 flip
    - text: 他在电视机后边找到了小兔，在一件大衣下边找到了小鸭。
      scene: room, rabbit 20 66 22 flip, television 18 88 32, dog 50 96 28 flip, duck 78 94 24, coat 86 99 22 turn 70
    - text: 小蚂蚁藏在一本画册里。小狗找来找去，就是找不(bu)到。
      scene: room, open-book 26 98 38, ant 32 86 10 flip, dog 74 92 36 flip, red-question-mark 84 54 12
    - text: 天黑了。小蚂蚁想：“每回都找不(bu)到我。我也好想被找到一回。”
      scene: room night, open-book 50 102 58, ant 60 82 18 turn -15, droplet 52 78 5
    - text: 正好，一千只蚂蚁运着粮食走来。小蚂蚁说：“哥哥姐姐，请帮帮(bang)我！”
      scene: room night, ant 16 92 15 flip, ant 46 92 16, peanuts 48 80 11, ant 66 92 16, ear-of-corn 68 80 12, ant 86 92 16, bread 88 80 11
    - text: 蚂蚁们排成了一个大圆圈。小蚂蚁呢，就“藏”在正中间。
      scene: paper, ant 50 22 14, ant 72 29 14 turn 36, ant 85 47 14 turn 72, ant 85 69 14 turn 108, ant 72 86 14 turn 144, ant 50 93 14 turn 180, ant 28 86 14 turn -144, ant 15 69 14 turn -108, ant 15 47 14 turn -72, ant 28 29 14 turn -36, ant 50 57 12
    - text: “找到你了！”小狗大叫。小蚂蚁乐得(de)直跳：“你是怎么找到的？再来一回！”
      scene: room night, dog 72 92 44, ant 30 78 16 flip turn -20, ant 10 92 11 flip, ant 28 98 11, ant 46 96 11, sparkles 22 62 12, red-heart 40 60 10
- id: ball-and-sun
  title: 踢上天的球
  lesson: 1b-29
  cover: mountains dusk, red-circle 26 38 22, horse 64 94 44
  pages:
    - text: 操场上，小马用力一踢，红皮球飞上天，丢了。
      scene: meadow, deciduous-tree 18 80 50, goal-net 84 76 26, red-circle 32 26 12, speed-lines 44 40 12 turn 50, horse 60 96 38
    - text: 他找啊找，一直找到天快黑。“看见了！我的球在天边！”
      scene: meadow dusk, red-circle 20 50 18, horse 68 95 42, red-exclamation-mark 52 50 12
    - text: 小马跑过草地，跑过沙地。可是，球还是那么远。
      scene: desert dusk, red-circle 16 50 18, horse 56 92 36 turn -10, speed-lines 84 90 14
    - text: 红红的球，落到山后边去了。小马大喊：“山那边的朋友，请踢回来！”
      scene: mountains night, horse 56 95 42 turn 10
    - text: 没有人回答。小马走回操场，在杨树下睡着(zháo)了。
      scene: meadow night, red-circle 36 36 11, deciduous-tree 28 90 66, goal-net 86 74 22, horse 60 96 34, zzz 58 60 13
    - text: 早晨，身上暖暖的。朝(zhāo)霞里，红球从东边飞起来了！“真踢回来了！”
      scene: meadow dawn, red-circle 82 48 20, red-circle 30 40 10, deciduous-tree 22 88 60, horse 54 96 38 flip
    - text: 小马一跳，树上落下一个红皮球。“这个才是我的！天上那个，是谁踢的？”
      scene: meadow dawn, red-circle 82 32 22, deciduous-tree 22 88 60 turn -6, red-circle 34 97 13, horse 64 94 38, red-question-mark 54 50 14
- id: stolen-poem
  title: 谁偷了我的诗
  lesson: 1b-32
  cover: courtyard, sun-with-face 20 26 22, water-writing 32 98 46, ancient-girl 74 95 44 point, ink-brush 57 86 18
  pages:
    - text: 小玉跟爷爷学习写字。她用泉水，在石头上写了一首诗。
      scene: courtyard, elder 16 88 44 flip, water-writing 46 99 38, ancient-girl 80 95 42 point, ink-brush 64 87 17
    - text: 吃饱饭回来，诗不见了！“是谁偷了我的诗？”
      scene: courtyard, paving-stone 34 98 46, ancient-girl 76 95 44 surprised, red-question-mark 36 68 16
    - text: 问小鸭，小鸭在吃浮萍。问爷爷，爷爷在泡茶。他们都说：“不是我。”
      scene: river, lily-pad 12 72 14, duck 28 75 20, ancient-girl 42 98 34 flip, teapot 64 98 14, elder 84 98 40 sit
    - text: 小玉又写了一首，藏在远处，专心地(de)看。
      scene: courtyard, water-writing 28 99 44, ancient-girl 76 76 32, water-vat 82 88 28
    - text: 太阳一照，字轻轻地(de)，一个一个飞走了。“我知道了，是太阳！”
      scene: courtyard, sun-with-face 26 28 26, paving-stone 30 99 44, droplet 24 72 8, droplet 34 58 7, droplet 26 44 6, ancient-girl 74 95 44 point
    - text: 爷爷笑了：“太阳没上过(guo)学，想请你教(jiāo)他呢。学会了，他会还(huán)的。”
      scene: courtyard, sun-with-face 50 26 20, cloud 62 32 22, elder 28 96 52 laugh flip, ancient-girl 72 95 42
    - text: 下午，下雨了。雨声一句长，一句短。小玉说：“听，太阳在背(bèi)我的诗！”
      scene: courtyard grey rain, cloud-with-rain 26 32 28, paving-stone 20 99 32, pavilion 68 98 66, elder 76 93 28 laugh, ancient-girl 60 93 24 laugh
- id: shrimps-pearl
  title: 小虾的珠子(zi)
  lesson: 1b-35
  cover: underwater, one-bubble 30 52 24, sparkles 20 30 12, shrimp 60 78 40
  pages:
    - text: 荷叶上有一颗露珠，亮晶晶的。小虾想：“我要给妈妈看看(kan)！”
      scene: pond dawn, lotus-flower 12 68 28, lily-pad 38 84 46, one-bubble 38 78 13, sparkles 46 64 9, shrimp 76 92 26
    - text: 妈妈在水下摇着摇篮，看(kān)着虾娃娃，好多天没出门了。
      scene: underwater, shrimp 23 81 15, shrimp 37 81 15, shell-cradle 30 96 40, shrimp 72 90 42
    - text: 小虾抱起露珠，向家里游。一进水，露珠就没了。
      scene: underwater, lily-pad 30 14 34, shrimp 52 52 30 turn -40, red-question-mark 26 58 14
    - text: 第二次，他把露珠装进贝壳。到家一打开，又没了！
      scene: underwater, spiral-shell 32 92 28, shrimp 68 84 30, red-exclamation-mark 50 56 14
    - text: 第三次，一个浪打来，他从荷叶上落进了水里。小虾急得(de)直想哭。
      scene: pond wind, rolling-wave 20 82 36 flip, lily-pad 50 84 36 turn 20, shrimp 76 88 24 turn 140, sweat-droplets 86 68 12
    - text: 咦，身边怎么全是珠子(zi)？是浪花打出的泡泡(pao)，像露珠一样亮！
      scene: underwater, one-bubble 22 36 16, one-bubble 50 24 12, one-bubble 78 38 18, one-bubble 18 66 12, one-bubble 82 70 13, shrimp 52 70 32
    - text: 他悄悄抱回一个。妈妈柔声说：“真美。我家的小淘气，把早晨抱回来了。”
      scene: underwater, shrimp 50 87 13, shell-cradle 50 98 30, one-bubble 46 56 22, sparkles 54 34 11, shrimp 20 68 24 flip, shrimp 80 78 38
- id: raining-noodles
  title: 要下什么呀
  lesson: 1b-38
  cover: meadow grey, cloud 50 36 42, fish 30 56 16 turn -60, steaming-bowl 68 58 18, dog 32 96 32 flip, basin 66 98 26
  pages:
    - text: 天阴沉沉的，好闷(mēn)。小鸟拍着翅膀喊：“要下雨了！”
      scene: river grey, cloud 22 26 28, swallow 54 50 26 turn -70, duck 22 78 24 flip
    - text: 小鸭的耳朵进了水：“要下鱼了？”他忙去告诉小狗。
      scene: river grey, thought-balloon 62 52 46, fish 56 36 14 turn -70, fish 70 38 14 turn -70, duck 28 97 32 flip
    - text: 小狗正在喝汤：“要下鱼汤了吗？好消息呀！”他忙去告诉豆豆。
      scene: garden grey, thought-balloon 42 48 42 flip, bowl-of-soup 41 36 20, duck 16 95 24 flip, bowl-with-spoon 50 97 16, dog 76 95 36
    - text: 豆豆跳下椅子：“奶奶，不用做饭了！天上要下鱼汤面了！”
      scene: room grey, chair 14 92 28, boy 40 90 40 laugh cheer flip, grandma 78 95 50 surprised, folding-hand-fan 62 86 14
    - text: 大家端着盆，站成一排。下来了，下来了！怎么全是水呢？
      scene: garden grey rain, duck 18 86 24 flip, boy 50 88 40 surprised, dog 82 86 28, basin 20 98 20, basin 50 94 22, basin 78 98 20
    - text: 小鸟说：“我说的是雨呀！”奶奶摇着扇子，笑弯了腰。
      scene: garden grey, swallow 24 42 22 turn 40, boy 28 96 38 sad flip, grandma 72 96 50 laugh turn -14, folding-hand-fan 55 88 14
    - text: “快进来吧。天上不下面条，奶奶来下！”还真是鱼汤面！
      scene: room grey, grandma 18 92 48 laugh point flip, boy 80 88 38 laugh cheer, table 52 96 34, steaming-bowl 52 72 22, duck 34 100 18 flip, dog 86 101 22
- id: waking-the-clock
  title: 谁来叫闹钟
  lesson: 1b-41
  cover: room dawn, table 32 100 44, alarm-clock 32 70 28, zzz 46 42 12, girl 74 95 44
  pages:
    - text: 每天早上，闹钟叫平平起床。平平从来不迟到。
      scene: room dawn, table 18 96 30, alarm-clock 18 75 20 turn -12, musical-notes 30 54 11, bed 66 104 58, girl 62 82 34 sit laugh cheer
    - text: 铅笔、文具盒、新书包，所有的伙伴，都是它叫起来的。
      scene: room dawn, table 42 104 62, alarm-clock 26 62 20 turn 12, pencil 43 61 14, pencil-case 58 62 17, backpack 86 96 24
    - text: 夜里，闹钟问台灯：“被人叫起床，是什么感觉啊？我一次也没试过(guo)。”
      scene: room night, table 28 100 46, alarm-clock 19 68 18, desk-lamp 38 68 24, bed 76 102 44, girl 72 85 26 sit asleep
    - text: 平平还没睡，全听见了。她仔细想了想，做了一个决定。
      scene: room night, bed 52 106 68, girl 46 80 38 sit, light-bulb 34 46 13
    - text: 星期六晚上，平平关上闹钟，给它盖好小被子：“明天你休息。”
      scene: room night, table 32 100 46, alarm-clock 32 66 24, draped-cloth 32 72 18, girl 70 95 44 laugh point
    - text: 等到天亮，平平轻轻走来：“丁零零！这位先生，已经七点了，起床吧！”
      scene: room dawn, sun 69 36 12, table 30 100 46, alarm-clock 30 66 24, draped-cloth 30 72 18, musical-notes 50 56 11, girl 72 95 44 laugh cheer
    - text: 闹钟幸福地(de)说出了平平每天都说的那一句：“再睡五分钟……”
      scene: room, table 36 104 56, alarm-clock 32 66 28 turn -70, draped-cloth 45 66 20 turn -80, zzz 42 38 14, girl 80 95 42 laugh
- id: bear-forgets
  title: 小熊忘了什么
  lesson: 1b-44
  cover: road, ladder 62 84 44 turn 30, brown-bear 42 95 42, red-question-mark 30 48 16
  pages:
    - text: 小熊扛着梯子往家跑。跑着跑着，他忘了：“我为(wèi)什么要扛梯子？”
      scene: road, ladder 64 86 40 turn 40, brown-bear 46 95 38 turn -10, red-question-mark 36 52 14, speed-lines 76 97 12
    - text: 小猴说：“一定是要摘桃！”他们摘了满满一篮。可是，不对。
      scene: meadow, deciduous-tree 56 88 66, peach 50 46 10, peach 66 54 10, ladder 44 92 36, brown-bear 38 68 24, monkey 84 96 26, peach 60 92 10, peach 66 91 10, basket 63 100 20
    - text: 老虎说：“一定是要掰玉米！”他们掰了一百个。可是，掰玉米不用梯子呀。
      scene: field, ladder 12 84 28, brown-bear 26 96 32, ear-of-corn 46 97 15, ear-of-corn 57 97 15, ear-of-corn 52 86 15, tiger 82 96 34
    - text: 小熊在一棵树下想了一遍又一遍：“对了，回家问爸爸，他什么都知道！”
      scene: forest dusk, deciduous-tree 24 90 58, ladder 84 94 30, brown-bear 52 96 36, light-bulb 54 56 14
    - text: 家里没有爸爸。“爸爸，你在哪里？”“注意，往上看。”
      scene: room dusk, chair 18 90 28, brown-bear 52 95 38, ladder 84 92 32, red-question-mark 42 54 13
    - text: 爸爸在房顶上！他从早上起，就在等梯子了。
      scene: garden dusk, tiled-house 36 92 62, brown-bear 36 46 34, brown-bear 80 97 26, ladder 92 94 24, red-exclamation-mark 78 68 12
    - text: 爸爸下来了，吃着桃，很高兴。小熊问：“你上去做什么？”爸爸说：“我忘了。”
      scene: garden night, tiled-house 24 76 42, ladder 44 78 28, brown-bear 40 99 42, peach 54 87 12, brown-bear 78 98 28, red-question-mark 62 58 13
- id: tigers-stripes
  title: 小老虎的怪病
  lesson: 1b-47
  cover: garden, tiger 50 82 46, basin 50 104 52, bubbles 22 56 18, bubbles 80 50 14
  pages:
    - text: 小老虎不洗澡，也不洗脸。他害怕把身上的黑道道(dao)洗没了。
      scene: room, basin 20 96 28, soap 40 97 12, tiger 72 94 42 flip
    - text: 一天，两天，十天……奇怪，黑道道(dao)一条也看不(bu)见了！
      scene: room, mirror 20 90 38, muddy-tiger 66 95 48, red-exclamation-mark 48 54 14
    - text: 最熟(shú)的朋友也不认识他了。小兔吃惊地(de)问：“你是谁家的小熊？”
      scene: forest, rabbit 22 94 28 flip, red-question-mark 26 60 13, muddy-tiger 68 95 44
    - text: 小老虎哭着去找燕子姑娘：“我病了，快帮我治治(zhi)！”
      scene: meadow, willow 22 82 50, swallow 42 48 22 turn 30, muddy-tiger 68 96 42, droplet 52 82 6
    - text: 她看了看：“别怕。你的道道(dao)藏在这个盆里，下去找找(zhao)吧。”咕咚！
      scene: garden, swallow 18 44 22 turn 40, muddy-tiger 56 82 40 turn -20, basin 56 104 50, sweat-droplets 86 70 14, sweat-droplets 28 72 12 flip
    - text: 打上香皂，刷一(yi)刷，找到一条！再梳一(yi)梳，又找到一条！
      scene: garden, swallow 82 40 20 turn -40, tiger 50 83 44, basin 50 104 50, bubbles 68 68 18, bubbles 24 52 14, soap 14 96 14, comb 86 97 15
    - text: 毛巾一包，道道(dao)全回来了！从此，他天天洗澡：“我得(děi)数(shǔ)数(shu)，少了没有。”
      scene: garden dusk, towel 14 76 24, tiger 52 95 48, sparkles 62 54 14, basin 86 99 22, swallow 30 36 18 turn 40
