- id: che-yin
  title: 车胤的萤火虫灯
  figure: 车胤
  dynasty: 东晋
  cover: meadow night, firefly 18 48 14, firefly 80 36 12, firefly-bag 38 92 24, ancient-boy 62 96 48 point
  pages:
    - text: 一千六百多年前，有个孩子叫车胤。他一捧起书，就舍不得放下。
      scene: courtyard, ancient-boy 50 96 50 hold, scroll 50 93 17
    - text: 可是家里常常买不(bu)起灯油。太阳一落山，他就只好把书收起来。
      scene: old-room dusk, low-desk 30 96 46, scroll 30 80 14, ancient-boy 74 96 44 sad
    - text: 一个夏夜，草丛里一闪一闪，飞出好多萤火虫。车胤眼睛一亮：这不是小灯笼吗？
      scene: meadow night, grass 16 94 22, firefly 16 62 13, firefly 38 48 12, firefly 42 78 13, ancient-boy 76 96 44 laugh cheer
    - text: 他把几十只萤火虫装进薄(báo)薄(báo)的白布袋。一点光加一点光，能看见字了！
      scene: old-room night, low-desk 34 97 54, firefly-bag 24 78 20, scroll 44 78 15, ancient-boy 76 96 44 point
    - text: 借着这点光，他读了一卷(juàn)又一卷(juàn)，成了有学问(wen)的人。我们现在看书，可要把灯开亮呀。
      scene: room, light-bulb 42 18 16 turn 180, girl 46 96 46 sit hold, open-book 46 96 20, books 80 95 20

- id: luo-binwang
  title: 骆宾王咏鹅
  figure: 骆宾王
  dynasty: 唐代
  legend: true
  pages:
    - text: 唐朝有个孩子叫骆宾王。他家附近有个池塘，他最爱去那里看白鹅。
      scene: river, swimming-goose 22 76 22, swimming-goose 46 78 20, ancient-boy 80 98 42 laugh cheer
    - text: 相传他七岁那年，有位客人想考考(kao)他：“你能给这些鹅作一首诗吗？”
      scene: river, swimming-goose 16 76 20, poet 56 98 48 point, ancient-boy 85 98 36
    - text: 骆宾王仔细看：鹅弯着脖子朝天叫。毛是白的，水是绿的，脚掌是红的。
      scene: pond, swimming-goose 50 90 48, musical-notes 24 44 14, lily-pad 86 92 18
    - text: 他张口就念：“鹅，鹅，鹅，曲(qū)项向天歌。白毛浮绿水，红掌拨清波。”
      scene: river, swimming-goose 16 74 18 flip, swimming-goose 40 79 26 flip, ancient-boy 76 98 46 point
    - text: 客人连声叫好。一千三百多年过去了，小朋友们还在念这首七岁孩子写的诗。
      scene: classroom, white-goose 50 46 24, boy 28 96 42 flip, girl 72 96 42 laugh cheer

- id: wang-mian
  title: 王冕画荷花
  figure: 王冕
  dynasty: 元代
  legend: true
  cover: river, lotus-flower 16 78 26, lotus-flower 38 76 20, ink-brush 58 86 16, ancient-boy 74 98 46 point
  pages:
    - text: 七百多年前，有个放牛的孩子叫王冕。他上不(bu)起学，就一边放牛，一边自己读书。
      scene: meadow, water-buffalo 28 92 44 flip, ancient-boy 74 96 44 hold, stitched-book 74 93 14
    - text: 相传一场(cháng)大雨过后，他看见湖里的荷花挂着水珠，美极了。他想：我要把它画下来！
      scene: river, rainbow-arch 30 44 34, lotus-flower 18 78 26, lily-pad 34 79 16, lotus-flower 48 76 20, ancient-boy 80 98 42 laugh cheer
    - text: 他攒(zǎn)钱买来纸和笔。可是第一朵画得(de)歪歪扭扭，一点也不像。
      scene: paper, blank-sheet 32 76 44, lotus-bud 32 70 28 turn 40, ancient-boy 76 92 46 sad
    - text: 他天天看，天天画。三个月后，纸上的荷花就像刚从湖里长(zhǎng)出来的一样。
      scene: paper, blank-sheet 32 76 44, lotus-flower 32 71 34, ancient-boy 76 92 46 laugh cheer
    - text: 画荷花的故事出自一本小说。历史上的王冕真是位大画家，他画得(de)最好的是梅花。
      scene: old-room, blank-sheet 30 92 40, white-plum-branch 30 88 32, poet 76 96 52 green point

- id: huang-daopo
  title: 黄道婆织布
  figure: 黄道婆
  dynasty: 元代
  cover: courtyard, spinning-wheel 26 94 40, cotton 54 97 15, old-lady 78 96 50 laugh
  pages:
    - text: 七百多年前，黄道婆住在遥远的海南岛。据说，她跟黎族姐妹学会了纺棉线、织棉布。
      scene: beach, palm-tree 12 78 40, lady 26 97 42 red point flip, loom 54 95 30, lady 82 97 44 brown
    - text: 年纪大了，她坐船来到今天的上海一带。那里的人还在用手剥(bāo)棉籽，一天也剥(bāo)不(bu)了(liǎo)多少(shao)。
      scene: courtyard, lady 20 96 48 sad flip, cotton 42 96 14, cotton 55 96 14, old-lady 80 96 48
    - text: 她教(jiāo)大家做新工具。摇一摇，棉籽挤出来了；纺车转(zhuàn)一转(zhuàn)，棉花变成了细细的线。
      scene: old-room, cotton 10 96 14, spinning-wheel 40 95 42, old-lady 80 96 50 point
    - text: 她还教(jiāo)大家配颜色、织花样。布上的花，就像画上去的一样。
      scene: old-room, ancient-girl 14 97 36 laugh cheer, loom 48 94 42, cherry-blossom 48 85 10, old-lady 84 96 46 point
    - text: 这里的布出了名，家家的日子都好起来。人们唱着歌谢她：“黄婆婆，黄婆婆，教(jiāo)我纱，教(jiāo)我布。”
      scene: old-street, lady 16 96 46 laugh flip, cloth-roll 40 97 18, old-lady 62 96 48 laugh, ancient-girl 87 97 34 laugh cheer

- id: li-shizhen
  title: 李时珍写药书
  figure: 李时珍
  dynasty: 明代
  cover: mountains, leafy-plant 20 94 26, basket 44 97 18, poet 74 96 52 green point
  pages:
    - text: 四百多年前，有位医生叫李时珍。他发现，老药书里有不少地方(fang)写错了。
      scene: old-room, poet 50 86 52 green sit, low-desk 50 98 58, stitched-book 30 78 15, red-question-mark 24 58 13
    - text: 两种草长得像，用处却大不一样。认错了药，可要害了病人！他决心重(chóng)新写一部。
      scene: paper, leafy-plant 28 72 36, herb 72 72 36, red-question-mark 50 38 18
    - text: 他带着药筐走进大山。叶子什么样，花几月开，他都要亲眼看一看。
      scene: mountains, leafy-plant 14 92 22, blossom 34 96 15, poet 62 96 48 green point, basket 87 97 18
    - text: 遇到不认识的，他就问种(zhòng)田的、打鱼的、砍柴的。人人都是他的老师。
      scene: field, firewood 9 97 15, farmer 28 96 48 point flip, leafy-plant 54 96 18, poet 80 96 50 green point
    - text: 二十七年后，《本草纲目》写成了。书里记着一千八百多种药，还配了一千多幅图。
      scene: old-room, low-desk 32 96 54, stitched-book 22 77 18, stitched-book 42 77 18, elder 78 96 52 green laugh cheer

- id: bi-sheng
  title: 毕昇的活字
  figure: 毕昇
  dynasty: 北宋
  cover: old-room, type-block 16 95 22, type-block 40 95 22, type-block 28 75 22, scholar 76 96 52 brown laugh
  pages:
    - text: 大约一千年前，印书可麻烦(fan)了。印一页，就要把这一页的字，全刻在一块木板上。
      scene: old-room, wood 12 95 20, low-desk 44 97 44, stitched-book 44 82 16, scholar 80 96 50 brown hold
    - text: 换一本书，又得(děi)从头刻起。毕昇想：要是字能拆下来，下回再用，该多好！
      scene: paper, thought-balloon 68 56 52, type-block 62 35 13, type-block 78 35 13, scholar 28 94 50 brown hold flip
    - text: 他用胶泥做成小方块，一块只(zhǐ)刻一个字，再用火烧得(de)硬硬的。
      scene: courtyard, soil 11 96 18, type-block 30 96 12, firewood 50 98 16, fire 50 88 16, scholar 80 96 50 brown hold
    - text: 要印什么，就把字挑出来排好。刷上墨，铺(pū)上纸，轻轻一压，一页就印好了。
      scene: paper, type-block 20 50 18, type-block 38 50 18, type-block 20 69 18, type-block 38 69 18, scroll 72 70 38
    - text: 印完拆开，下次还能用，就像搭积木。这些会搬家的字，就叫“活字”。
      scene: old-room, type-block 10 95 13, type-block 25 97 13, scholar 52 96 52 brown laugh, stitched-book 84 95 22

- id: zu-chongzhi
  title: 祖冲之算圆
  figure: 祖冲之
  dynasty: 南朝
  cover: courtyard, wheel 28 94 40, scholar 74 96 52 point
  pages:
    - text: 一千五百多年前，有个人叫祖冲之。他爱看星星，更爱做算术。
      scene: courtyard night, star 22 20 10, star 50 14 8, scholar 60 96 52 point
    - text: 绕着车轮量(liáng)一圈，再穿过正中间量(liáng)一量(liáng)。一圈比中间这条线的三倍还长(cháng)一点。到底是几倍呢？
      scene: old-street, wheel 28 95 38, red-question-mark 50 56 14, scholar 76 96 50 point
    - text: 前辈刘徽有个办法：在圆里画六条边，再画十二条边。边越多，就越像圆。
      scene: paper, hexagon-in-circle 28 70 40, dodecagon-in-circle 72 70 40
    - text: 祖冲之接着往下算。那时没有计算器，他就摆小棍，算了一天又一天。
      scene: old-room night, lamp-with-flame 10 92 17, four-sticks 30 97 15, three-sticks 48 97 15, scholar 76 96 50 sit point
    - text: 他算出的这个数(shù)叫圆周率(lǜ)。此后九百多年，全世界都没有人算得(de)比他更准！
      scene: paper, dodecagon-in-circle 30 62 40, sparkles 54 30 14, scholar 72 94 52 laugh cheer

- id: li-bing
  title: 李冰修都(dū)江堰
  figure: 李冰
  dynasty: 战国
  cover: river, rock 18 76 16, rock 32 76 16, rock 46 76 16, poet 78 98 50 red point
  pages:
    - text: 两千二百多年前，四川的岷江常常闹脾气(qi)。这边的田被水淹了，那边的田却干(gān)得(de)裂开。
      scene: river grey rain, rolling-wave 20 80 30, rolling-wave 48 78 24, farmer 80 98 46 sad
    - text: 李冰来这里做官。他沿着江看了又看，说：“我们把江水分(fēn)成两股吧！”
      scene: river, farmer 22 98 44 flip, poet 72 98 50 red point
    - text: 石头小，会被水冲走。人们就把石头装进竹笼，在江心堆起一道分水的堤。
      scene: river, rock 18 74 14, rock 30 74 14, rock 42 74 14, bamboo-fence 21 76 20, bamboo-fence 39 76 20, bamboo 10 99 20, farmer 76 98 44 point
    - text: 他们又在山边凿开一个口子(zi)。一股水从这里流去浇田，多余的水从另一边流走。
      scene: gorge, rock 50 78 16, rolling-wave 30 94 18, rolling-wave 70 94 18 flip
    - text: 从此，成都(dū)平原成了大粮仓。这就是都(dū)江堰，直到今天，它还在给田地送水呢。
      scene: field, ripe-grain 10 94 24, farmer 34 96 46 laugh cheer, poet 66 96 48 red laugh, ripe-grain 90 94 24

- id: ti-ying
  title: 缇(tí)萦救父
  figure: 缇(tí)萦
  dynasty: 西汉
  cover: road, city-gate 28 76 48, ancient-girl 70 97 48 hold, bamboo-slips 70 94 15
  pages:
    - text: 两千一百多年前，有个女孩叫缇(tí)萦。她的爸爸是医生，被人告了，要押到长(cháng)安受很重的刑罚。
      scene: old-street, soldier 16 94 46, elder 44 95 48 sad, ancient-girl 80 97 40 cry hold
    - text: 缇(tí)萦是家里最小的女儿。她擦干(gān)眼泪，陪着爸爸，走了很远很远的路。
      scene: road autumn wind, city-gate 16 68 24, elder 46 95 46 sad, ancient-girl 74 97 38
    - text: 到了长(cháng)安，她给皇帝写信：“身体罚坏了，就再也长(zhǎng)不(bu)好。一个人想改错，也没有机会了。”
      scene: old-room night, ancient-girl 56 87 46 sit point, low-desk 48 98 56, bamboo-slips 30 79 13, ink-brush 41 78 15, lamp-with-flame 88 95 18
    - text: 汉文帝读了信，觉得她说得(de)对。他放了缇(tí)萦的爸爸，还下令废除了几种伤害身体的刑罚。
      scene: palace, emperor 50 90 56 hold, bamboo-slips 50 86 16
    - text: 父女俩一起回家了。一个女孩勇敢地(de)说出心里话，被写进了史书。
      scene: road petals, thatched-hut 84 72 28, elder 28 96 50 laugh flip, ancient-girl 58 97 40 laugh cheer

- id: xie-daoyun
  title: 谢道韫(yùn)咏雪
  figure: 谢道韫(yùn)
  dynasty: 东晋
  cover: courtyard winter snow, bare-tree 22 84 42, ancient-girl 62 96 50 laugh cheer
  pages:
    - text: 一千六百多年前的一个冬天，女孩谢道韫(yùn)和家里的孩子们，围着叔叔谢安谈诗文。
      scene: old-room, ancient-boy 18 97 40 flip, poet 50 90 50 blue sit, ancient-girl 82 97 40
    - text: 忽然，雪下大了。叔叔高兴地(de)问：“你们看，这纷纷扬扬的白雪像什么？”
      scene: courtyard winter snow, ancient-boy 16 97 36 flip, ancient-girl 42 97 36 flip, poet 78 96 52 blue laugh
    - text: 堂哥抢着说：“像有人在天上撒(sǎ)盐！”盐倒(dào)是白的，可它一下子就落地了。
      scene: paper, thought-balloon 68 56 52, salt-bowl 70 39 22, ancient-boy 28 94 48 point flip
    - text: 谢道韫(yùn)说：“更像春风吹起的柳絮。”又白，又轻，还会满天飞舞！
      scene: paper, thought-balloon 68 56 52, willow 70 41 26, ancient-girl 28 94 48 laugh cheer
    - text: 叔叔听了哈哈大笑。后来，谢道韫(yùn)成了有名的诗人。你觉得，雪还像什么？
      scene: courtyard winter snow, snowflake 50 28 16, poet 30 96 52 blue laugh flip, ancient-girl 70 97 42

- id: cai-wenji
  title: 蔡文姬听琴
  figure: 蔡文姬
  dynasty: 东汉
  legend: true
  pages:
    - text: 一千八百多年前，有个女孩叫蔡文姬。爸爸很会弹(tán)琴，她天天在旁边听。
      scene: old-room, poet 32 90 50 green sit flip, zither 32 98 46, musical-notes 56 62 12, ancient-girl 80 97 40
    - text: 相传一天夜里，啪，琴弦断了一根。文姬在屋外说：“是第二根！”
      scene: meadow night, tiled-house 28 86 52, musical-note 58 54 12, ancient-girl 78 97 42 point
    - text: 爸爸低头一看，真是第二根。他想：是碰巧吧？就故意又弄断了一根。
      scene: old-room night, poet 50 90 52 green sit, zither 50 98 48, red-question-mark 24 62 14, lamp-with-flame 88 95 17
    - text: “这回是第四根！”又说对了。原来每根弦的声音，她早就记在心里了。
      scene: paper, zither 32 72 48, musical-notes 32 44 18, ancient-girl 76 92 48 point
    - text: 文姬长(zhǎng)大后成了诗人。家里的书在战乱中丢了，她凭着记忆，默写出四百多篇。
      scene: old-room, lady 52 86 52 pink sit point, ink-brush 35 77 17, low-desk 50 98 56, scroll 11 95 17, scroll 89 95 17

- id: wencheng
  title: 文成公主进藏(zàng)
  figure: 文成公主
  dynasty: 唐代
  cover: meadow, snow-peak 24 70 46, horse 30 96 34, lady 72 96 54 red laugh
  pages:
    - text: 一千三百多年前，高原上的首领松赞干(gān)布派人来到长(cháng)安，想娶一位唐朝的公主。
      scene: palace, emperor 50 80 44, poet 18 98 46 purple flip, lady 82 98 48 red
    - text: 文成公主出发了。相传她带上了书、丝绸和种(zhǒng)子(zi)，还有许多手巧的工匠。
      scene: road, horse 16 86 28, old-carriage 46 86 36, scroll 24 99 12, cloth-roll 40 99 12, sheaf-of-rice 56 99 12, lady 82 97 48 red point
    - text: 山越来越高，风越来越冷。她很想家，回头望了望，还是接着往前走。
      scene: snowfield snow, snow-peak 22 70 44, horse 30 94 32, lady 68 96 48 red sad flip
    - text: 松赞干(gān)布亲自赶来迎接。到了拉萨，人们唱歌跳舞，欢迎远方来的亲人。
      scene: meadow, snow-peak 50 66 34, ancient-girl 12 97 32 laugh cheer, general 38 96 48 laugh flip, lady 66 96 48 red laugh, ancient-boy 89 97 30 laugh cheer
    - text: 她在高原上住了将(jiāng)近四十年。两地的人你学我，我学你，她的故事一直传到今天。
      scene: field, ripe-grain 10 94 22, ancient-girl 30 97 36 flip, loom 56 95 28, lady 83 96 48 red point
