- id: red-thread-tall
  title: 我有这么高
  lesson: 2b-02
  cover: room, girl 36 96 48 laugh cheer flip, yarn 62 97 15, package 82 97 22
  pages:
    - text: 苗苗想要一条新裙子。外婆在电话里说：“剪一根和你一样高的线，寄给我吧。”
      scene: room, table 76 97 34, telephone 76 76 16, girl 36 96 44 laugh flip, thought-balloon 52 52 32, dress 53 42 14
    - text: 线剪好了，放在桌上。爸爸的衣服破了：“正好有线，我就用一点。”
      scene: room, table 30 97 38, thread 30 73 13, scissors 48 76 13, dad 72 96 54 point, t-shirt 12 99 16
    - text: 妈妈包粽子，剪走一点。哥哥做风筝，又剪走一点。苗苗看也没看，就把线寄走了。
      scene: square, mum 13 88 42 flip, zongzi 26 88 12, kite 36 38 20, boy 42 88 34 cheer, postbox 88 96 28, girl 62 98 38 laugh point flip, envelope 77 83 11
    - text: 包裹来了！苗苗打开一看：裙子真好看，可是只(zhǐ)有手掌那么大。
      scene: room, package 32 97 30, dress 32 68 12, girl 70 96 44 surprised, red-question-mark 46 58 12
    - text: 咚咚咚！外婆也来了，背(bēi)着米，提着鱼：“你们怎么喂的？孩子都小成这样了！”
      scene: room, door 14 74 42, ripe-grain 22 84 28, grandma 34 97 50 angry point flip, fish 55 88 16 turn 80, dad 82 97 52 surprised
    - text: 苗苗跑出来，一把抱住外婆。爸爸看看(kan)衣服，妈妈看看(kan)粽子，哥哥把风筝藏到了身后。
      scene: room, dad 62 84 42 sad, mum 86 84 40 surprised, kite 84 97 20, boy 74 99 32 sad, grandma 18 97 48 surprised flip, girl 36 98 38 laugh cheer
    - text: 外婆比了比，笑了：“到我心口了。这回，谁也剪不(bu)走啦！”小裙子呢？玩具熊穿着，正好。
      scene: room, grandma 20 97 50 laugh point flip, girl 48 97 38 laugh, teddy-bear 80 96 26, dress 80 97 17, red-heart 38 46 10
- id: living-room-city
  title: 客厅里的城
  lesson: 2b-05
  cover: room, pagoda 20 90 44, pavilion 82 90 28, girl 52 92 42 laugh cheer green, toy-blocks 30 100 18, toy-blocks 72 100 18
  pages:
    - text: 亭亭要用积木造一座最大的城。她坐在客厅中间，先造了一座高塔。
      scene: room, pagoda 26 84 36, girl 54 88 36 sit point green, toy-blocks 80 96 20
    - text: 左边是餐厅，右边是剧场，前面还有一个小亭子。她忙得(de)满头是汗。
      scene: room, pagoda 30 76 32, girl 52 86 34 sit laugh green, sweat-droplets 66 58 9, tiled-house 20 94 22, circus-tent 80 92 24, pavilion 50 100 18
    - text: 妈妈说：“留一条路吧。”亭亭不肯：“留一条路的地方，还能造三座房子呢！”
      scene: room, mum 12 90 48 point flip, pagoda 42 76 30, girl 62 86 32 sit calm green, circus-tent 86 88 22, tiled-house 34 94 20, house 50 100 14, house 64 100 14, house 78 100 14
    - text: 爷爷只(zhǐ)好绕着走，小猫只(zhǐ)好跳着走。最后一块放好了，连蚂蚁也进不(bu)来啦！
      scene: room, grandpa 11 86 44 surprised cheer flip, cat 30 50 17 turn 20, pagoda 42 78 28, girl 62 86 34 laugh cheer green, circus-tent 86 86 22, toy-blocks 34 96 18, toy-blocks 52 100 18, toy-blocks 70 100 18, toy-blocks 88 99 18
    - text: 忽然，亭亭不笑了：“我要上厕所！”往左，是餐厅。往右，是剧场。脚往哪里放呢？
      scene: room, pagoda 28 76 32, girl 52 88 42 surprised green, red-exclamation-mark 41 46 13, tiled-house 20 92 22, circus-tent 80 90 24, toy-blocks 32 100 17, pavilion 50 101 18, toy-blocks 68 100 17
    - text: “别急，大吊车来了！”爸爸伸长(cháng)两只手，把她高高举起，送出了城。
      scene: room, dad 24 94 56 laugh cheer flip, girl 44 60 32 laugh cheer green turn 15, pagoda 66 90 32, circus-tent 88 92 20, toy-blocks 50 100 17, pavilion 74 101 17
    - text: 第二天，亭亭又要造城。这回，她先造了一条宽宽的大路，一直通到厕所门口。
      scene: room, toilet 86 78 24, toy-blocks 42 78 12, toy-blocks 56 76 12, toy-blocks 69 73 11, girl 20 96 42 laugh point green flip, toy-blocks 56 100 15, toy-blocks 74 97 14, toy-blocks 90 93 13
- id: mums-rice-cake
  title: 还少一点什么
  lesson: 2b-08
  cover: room, table 50 99 38, rice-cake 50 76 20, boy 20 97 42 laugh flip yellow, mum 82 97 52 calm
  pages:
    - text: 妈妈说，她真想吃小时候的米糕。周末，小亚拉上爸爸：“我们做给妈妈吃！”
      scene: room, mum 18 86 42 sit calm flip, thought-balloon 30 44 28, rice-cake 31 35 12, boy 56 97 38 laugh point yellow flip, dad 82 97 52
    - text: 磨(mò)米粉，加红糖。妈妈尝了一口：“好吃。可是，还少一点什么。”
      scene: room, table 48 99 38, cooked-rice 40 76 13, rice-cake 56 76 14, boy 17 97 40 yellow flip, mum 82 97 52 calm
    - text: 少了红枣？少了桂花？少了甘蔗汁？小亚一样一样地(de)加，妈妈还是摇头。
      scene: paper, jujube 20 38 20, blossom 50 34 20, cup-with-straw 80 38 22, boy 34 96 46 sad yellow flip, rice-cake 72 92 26, red-question-mark 70 62 14
    - text: 爸爸守着最后一锅米糕，小亚给外婆打电话。外婆说完小鸡，又说小狗……
      scene: room, thought-balloon 26 50 44 flip, hen 18 35 13, dog 33 35 14, steamer-on-stove 83 94 34, dad 54 94 50 flip, boy 26 96 42 laugh yellow, telephone-receiver 13 74 13
    - text: 爸爸也听得(de)入了迷。“哎呀，米糕！”他赶紧关火，可米糕的底已经有点焦了。
      scene: room, steamer-on-stove 20 96 36, smoke 22 62 22, dad 54 96 52 surprised, boy 82 97 38 surprised yellow
    - text: 妈妈闻着味道来了。她掰下一块，咬了一口，眼睛红了：“就是这个味道！”
      scene: room, mum 34 97 54 calm hold flip, rice-cake 36 84 13, red-heart 54 60 11, boy 72 97 40 surprised yellow
    - text: “你外婆呀，一做米糕，就跟邻居说个没完。”妈妈拿起电话：“妈，您接着说，我想听。”
      scene: room dusk, mum 30 96 50 sit laugh flip, telephone-receiver 17 72 13, boy 56 97 34 sit laugh yellow, table 82 99 28, rice-cake 82 82 13
- id: magic-next-door
  title: 一二三，出来
  lesson: 2b-11
  cover: garden, girl 34 96 48 laugh point purple flip, magic-wand 58 74 16, top-hat 74 97 26 turn 180, sparkles 76 66 13
  pages:
    - text: 芳芳想演一个魔术：喊一声“出来”，帽子里就变出一个球。她天天在院子里练。
      scene: garden, tiled-house 80 74 40, girl 26 96 44 point purple flip, top-hat 54 97 20 turn 180, leather-ball 54 74 10
    - text: 可是球总往隔壁跑。隔壁的陆爷爷，自从摔伤了腿，就不肯出门了，谁劝也没用。
      scene: room grey, grandpa 34 94 48 sit sad, crutch 12 94 28, leather-ball 72 94 12, dashing-away 88 94 12
    - text: 每一回，窗口都伸出一只手，把球递回来：“手太紧。”“太快了。”“今天还行(xíng)。”
      scene: garden, house-with-window 70 92 58, palm-up-hand 64 80 15, leather-ball 62 72 10, girl 20 97 40 purple flip
    - text: 表演那天，邻居们都来了。芳芳一紧张，球又滚跑了，她自己还不知道。
      scene: garden, mum 12 97 42 flip, boy 30 98 32 sit flip, girl 62 92 40 wave purple, top-hat 48 96 16 turn 180, leather-ball 92 88 9
    - text: “一二三，出来！”一摸，没有。再摸，还是没有。芳芳快哭了：“出来呀，你快出来呀！”
      scene: garden, tiled-house 80 74 40, girl 48 96 48 cry point purple, top-hat 22 97 24 turn 180
    - text: 突然，隔壁的门开了。陆爷爷拄着拐杖，一步一步走过来，手里拿着球：“来了，来了。”
      scene: garden, tiled-house 80 74 40, grandpa 60 97 48 point, crutch 77 98 24 flip, leather-ball 40 79 10, girl 20 97 40 surprised purple flip
    - text: “她把陆爷爷变出来啦！”大家拍红了手。爷爷小声说：“明天再变一回，把我变到公园去。”
      scene: garden petals, mum 11 92 40 laugh cheer flip, boy 27 98 32 laugh cheer flip, girl 54 98 38 laugh purple flip, grandpa 80 97 50 laugh, top-hat 80 54 17
- id: five-coins-for-a-pot
  title: 赔花盆
  lesson: 2b-14
  cover: garden, grandma 78 96 50 laugh, chrysanthemum 53 84 22, flowerpot 53 97 20, boy 24 96 42 blue flip, soccer-ball 40 99 11
  pages:
    - text: 小齐踢球，不小心踢破了金奶奶的菊花盆。他想赔，可是口袋里一个硬币也没有。
      scene: garden, chrysanthemum 58 92 18 turn 35, broken-flowerpot 54 98 22, soccer-ball 36 99 11, boy 18 96 42 sad blue flip, grandma 82 96 50 surprised
    - text: 金奶奶说：“花盆五元。你来扫院子吧，扫一天，算一元。”
      scene: garden, coin 22 36 10, coin 36 36 10, coin 50 36 10, coin 64 36 10, coin 78 36 10, boy 22 96 42 blue flip, broom 50 96 28, grandma 78 96 50 point
    - text: 第一天，小齐扫完就跑。第二天，奶奶的饼做多了。第三天，奶奶的饼又做多了。
      scene: garden autumn, broom 10 92 24, round-table 52 99 32, flatbread 52 80 16, boy 28 97 36 sit laugh blue flip, grandma 80 97 48 laugh
    - text: 第四天，他才知道，奶奶年轻时是守门员！他踢了十个球，一个也没进。
      scene: garden autumn, goal-net 72 90 52, grandma 72 96 48 laugh cheer, soccer-ball 54 64 12, boy 18 97 40 surprised blue flip
    - text: 第五天，小齐扫得(de)很慢很慢。可是，叶子还是扫完了。奶奶说：“好了，赔清了。”
      scene: garden autumn dusk, boy 26 96 42 sad blue flip, broom 44 97 26, fallen-leaf 58 98 8, grandma 82 94 48 sad
    - text: 第六天，小齐抱着球路过。奶奶正把一个空(kōng)花盆，往路中间推：“这个贵，要一百元呢。”
      scene: road autumn, boy 18 96 42 surprised blue flip, soccer-ball 22 89 12, flowerpot 50 96 24, grandma 78 96 50 calm point
    - text: 小齐笑了：“奶奶，不踢破，我也能来吗？”“能！快进来，饼又做多啦！”
      scene: garden autumn, chrysanthemum 11 81 18, flowerpot 11 91 16, boy 34 97 42 laugh cheer blue flip, grandma 74 97 50 laugh point, flatbread 53 80 14, red-heart 54 48 10
- id: portrait-of-the-cook
  title: 香喷喷的画
  lesson: 2b-17
  cover: paper, white-circle 50 86 60, white-mushroom 50 38 32, dumpling 17 66 18 turn -90, dumpling 83 66 18 turn 90, jujube 40 55 9, jujube 60 55 9, eggplant 50 67 14, hot-pepper 50 81 15 turn 40
  pages:
    - text: 老师说：“画一画学校里你最喜欢的人。”米米想画做饭的叔叔，他蒸的饺子最香了。
      scene: classroom, mum 20 94 52 point blue flip, girl 68 97 40 laugh wave yellow, thought-balloon 80 54 26, dumpling 81 46 12
    - text: 可是食堂的窗口太高了。米米天天去，只(zhǐ)见过(guo)一把大勺子。
      scene: canteen, spoon 76 44 22, girl 52 97 38 yellow flip, red-question-mark 36 58 11
    - text: 她去问高个子的同学。一个说：“帽子像蘑菇。”一个说：“耳朵像饺子，鼻子像茄子。”
      scene: classroom, boy 18 96 52 point flip, white-mushroom 18 40 15, boy 82 96 52 laugh green, dumpling 72 40 14, eggplant 89 40 14, girl 50 98 34 yellow
    - text: 米米越画越饿。画好一看，哎呀，这哪里是人，明明是一盘菜！
      scene: paper, white-circle 36 70 46, white-mushroom 36 33 25, dumpling 11 55 14 turn -90, dumpling 61 55 14 turn 90, jujube 28 46 7, jujube 44 46 7, eggplant 36 56 11, hot-pepper 36 66 11 turn 40, girl 78 98 42 surprised yellow, crayon 52 94 14
    - text: 她红着脸，把画举进窗口。勺子不动了。里面静悄悄的。叔叔生气了吗？
      scene: canteen, spoon 76 40 18 turn 40, blank-sheet 62 56 24, white-mushroom 62 44 9, eggplant 62 49 5, hot-pepper 62 54 5 turn 40, girl 54 94 40 sad cheer yellow
    - text: 第二天，米米的盘子里有个小姑娘：煎蛋做脸，菠菜做头发(fa)，酱画的嘴巴笑得(de)弯弯的。“是我！”
      scene: paper, white-circle 38 74 62, leafy-green 20 50 18 flip, leafy-green 56 50 18, fried-egg-face 38 60 30, girl 78 99 42 laugh cheer yellow
    - text: 叔叔走出来，在窗口下放了一个小板凳：“我画得(de)像不(bu)像？”“像！就是头发(fa)已经被我吃完了。”
      scene: canteen, white-mushroom 32 51 24, dad 32 96 56 laugh white flip, low-stand 68 99 24, girl 68 86 38 laugh yellow, spoon 48 84 14 flip
