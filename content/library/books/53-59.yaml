- id: frozen-tofu
  title: 别碰小豆腐
  lesson: 2b-20
  cover: river, tofu 50 76 38, small-boat 50 86 64, sweat-droplets 80 52 16
  pages:
    - text: 土豆能滚，花生能蹦。小豆腐太嫩了，只能躺在一边喊：“别碰我！”
      scene: room, potato 18 92 24 turn 40, peanuts 42 68 18 turn -20, tofu 76 94 32, droplet 62 66 7
    - text: 他也想玩。下雪了，他在院子里站了一夜。早上一敲，叮！冻硬啦！
      scene: snowfield dawn snow, house 18 72 30, tofu 54 95 40, spoon 78 68 22 turn -30, sparkles 34 60 13
    - text: 冻豆腐滚下山冈，蹦上鸭阿姨撑的渡船。土豆和花生在后面喊：“等等(deng)我们！”
      scene: river winter, duck 24 70 26 flip, small-boat 34 80 52, tofu 54 58 22 turn -25, speed-lines 74 62 13, potato 74 99 17, peanuts 90 99 14
    - text: 船开了，太阳一晒，冰化了，他身上全是小孔。“我怎么变成这样了？”
      scene: lake, sun 82 26 22, potato 26 80 18, holey-tofu 54 82 34, small-boat 50 96 76, droplet 72 56 8, red-question-mark 46 44 12
    - text: 忽然，一个浪打来，船里进水了！咦，小豆腐躺过(guo)的地方(fang)，水都不见了。
      scene: lake grey wind, rolling-wave 88 84 32, duck 22 80 24 flip, potato 42 82 15, holey-tofu 60 78 24 turn 15, small-boat 46 95 72 turn -5, red-exclamation-mark 28 50 12
    - text: 原来，小孔会喝水！他吸一肚子，往外一喷，再吸，再喷。船得(dé)救啦！
      scene: lake, duck 24 80 24 flip, peanuts 42 80 14, holey-tofu 62 80 30 turn 20, small-boat 46 95 72, sweat-droplets 88 66 20, droplet 92 82 8
    - text: 上了岸，大家都来抱他。“别碰我——”晚啦！个个都被喷了一脸水。
      scene: river, duck 16 98 28 flip, holey-tofu 48 98 32, potato 72 98 21 turn -20, peanuts 88 97 16, sweat-droplets 28 70 17 flip, sweat-droplets 72 72 17, red-heart 50 56 11
- id: robot-seeks-remote
  title: 谁在遥控我
  lesson: 2b-23
  cover: room, toy-robot 42 95 54, joystick 80 96 22, red-question-mark 18 46 14
  pages:
    - text: 机器人什么都听遥控器的。叫他向左，他就向左；叫他向右，他就向右。
      scene: room, toy-robot 28 95 34, boy 76 96 46 laugh, joystick 60 90 16
    - text: 一天夜里，遥控器不见了。“坏了！没有它，我一步也不会走啊！”他急得(de)直转(zhuàn)圈。
      scene: room night, toy-robot 46 94 42 turn -12, speed-lines 74 92 15, sweat-droplets 24 56 11 flip
    - text: 他钻(zuān)到床下找，没有。积木堵住了路，他喘着气，爬了过去。
      scene: room night, bed 80 90 38, toy-blocks 30 96 36, toy-robot 47 76 28 turn -30
    - text: 他跳上模型飞机，绕着卧室飞了三圈。其实，第一圈就看见了，可他还没飞够。
      scene: room night, small-airplane 34 70 42, toy-robot 34 52 24 turn -10, teddy-bear 78 96 28, joystick 58 96 15
    - text: 遥控器在小熊那里！“小熊，刚才是你在遥控我吧？飞得(de)真好玩！”
      scene: room night, small-airplane 12 80 20, toy-robot 32 96 38, teddy-bear 76 96 36, joystick 60 97 18
    - text: 小熊哈哈大笑：“我正在修它呢，电池都还没装！”机器人看看自己的脚，看了好久。
      scene: paper, teddy-bear 78 62 32, joystick 66 88 20, battery 86 90 16 turn 70, toy-robot 30 88 52 turn 10, red-exclamation-mark 30 30 14
    - text: 第二天，遥控器叫他向左，他就向左。不过，走到半路，他偷偷蹦了一下。嘻嘻！
      scene: room, teddy-bear 10 90 17, toy-robot 36 76 34 turn -12, musical-note 16 44 11, boy 80 96 46 surprised, joystick 64 90 16
- id: street-lamp-sees-her-home
  title: 路灯伯伯(bo)送一送
  lesson: 2b-26
  cover: square night, street-lamp-lit 68 96 70, girl 32 96 38 laugh wave flip
  pages:
    - text: 商厦(shà)后面，站着街上最后一位路灯伯伯(bo)。再往前，就没有灯了。
      scene: square night, crescent-moon 16 20 12, street-lamp-lit 60 96 66
    - text: 天黑得(de)真快！小禾走到这里就不走了。家就在前面，可小路又窄又黑，像个山洞。
      scene: road night, house 12 70 18, deciduous-tree 30 76 28, street-lamp-lit 76 96 58, girl 52 96 36 sad
    - text: “伯伯(bo)，您送送(song)我吧。”路灯真想去！他使劲拔呀拔，可是脚一动也不动。
      scene: road night, girl 28 96 40 sad flip, street-lamp-lit 66 97 66 turn -10, sweat-droplets 86 42 12
    - text: 他叹了口气，一低头，有办法了：“看看你脚下，我请她送你！”
      scene: road night, girls-shadow 32 97 28, street-lamp-lit 76 96 58 turn -6, girl 46 96 38 surprised
    - text: 是影子！小禾走一步，影子也走一步，还总是抢在前面，胆子可真大。
      scene: road night, house 12 70 20, girls-shadow 33 96 36, street-lamp-lit 79 94 52, girl 50 94 34 laugh
    - text: 路灯把光伸得(de)远远的。影子越来越长(cháng)，小禾刚走一半，影子已经摸到家门啦！
      scene: meadow night, house 17 88 32, girls-shadow 36 94 44, street-lamp-lit 83 94 42, girl 57 91 28 laugh
    - text: 门一开，屋里的灯光照出来，影子一下子转(zhuǎn)到了身后。“妈妈你看，她要回去陪伯伯(bo)了！”
      scene: meadow night, house 18 84 40, girls-shadow 62 98 36 flip, mum 20 97 42 laugh wave flip, girl 44 96 34 laugh wave flip, street-lamp-lit 84 84 36, red-heart 84 44 8
- id: roly-poly-in-space
  title: 不倒(dǎo)翁想躺下
  lesson: 2b-29
  cover: sky night, globe-showing-asia-australia 80 94 28, rocket 18 34 22, roly-poly 48 76 50 turn 90
  pages:
    - text: 不倒(dǎo)翁爷爷站得(de)胡子都白了。他真想躺下睡一觉(jiào)，一回就好。
      scene: room night, bed 28 100 46, girl 24 82 27 sit asleep, zzz 36 56 12, roly-poly 70 95 38
    - text: 小熊推他，积木压他。刚一放手，哗啦！他又稳稳地(de)站起来了。
      scene: room, teddy-bear 18 95 28 turn -50, roly-poly 52 95 38 turn 12, toy-blocks 84 84 24 turn 50, collision 72 66 13
    - text: “我永远也躺不(bu)下了。”这天，朵朵把他放进了妈妈的包。妈妈是航天员，正要出远门。
      scene: square, rocket 82 66 40 turn -45, girl 18 96 34 laugh wave flip, roly-poly 42 84 18, backpack 42 97 20, mum 62 97 44 laugh white
    - text: 飞船飞上了太空。杯子飘起来，勺子飘起来，不倒(dǎo)翁也飘起来了。
      scene: paper, porthole 72 46 38, cup-with-straw 18 36 18 turn -30, spoon 82 80 16 turn 40, roly-poly 40 84 38 turn 30
    - text: 他往后一仰，等着弹(tán)回来。一，二，三……没有弹(tán)！他躺下啦！
      scene: paper, porthole 26 42 32, roly-poly 54 86 52 turn 90, sparkles 80 34 16
    - text: 他躺着睡，倒(dào)着睡，转(zhuàn)着圈睡。睡了半年，梦里总有一只小手来推他。
      scene: paper, thought-balloon 70 54 50, girl 71 39 24 laugh, roly-poly 32 90 40 turn 170, zzz 20 42 14, porthole 80 92 26
    - text: 回到家，他摇了两下，站得(de)笔直。朵朵问：“还想躺吗？”“躺够啦。快，推我一下！”
      scene: room, mum 86 96 46 laugh white, girl 22 96 38 laugh wave flip, roly-poly 52 96 32 turn 14, red-heart 46 56 10
- id: captains-socks
  title: 船长(zhǎng)的袜子
  lesson: 2b-32
  cover: sea, sailing-junk 76 78 34, socks 36 70 46 turn 20
  pages:
    - text: 船长(zhǎng)有一双袜子。他们跟着船长(zhǎng)，匆匆忙忙，走遍了全世界。
      scene: beach, sailing-junk 22 64 32, grandpa 74 96 46 laugh blue, socks 42 96 22
    - text: 小猫问：“南极什么样？”“黑黑的。”“大海呢？”“黑黑的，还有点臭。”
      scene: room, cat 24 96 34 flip, red-question-mark 30 56 12, socks 70 94 32
    - text: 小猫笑得(de)趴在地上：“那是鞋子里面！”袜子不说话了。他们真想看一眼大海。
      scene: room, cat 18 98 28 flip turn 25, hiking-boot 50 96 30, socks 82 95 26 turn -15, droplet 72 66 7
    - text: 第二天，他们在鞋里又蹦又跳。船长(zhǎng)痒得(de)站不(bu)稳，一脚踩进了水桶。
      scene: beach, sailing-junk 18 62 26, grandpa 56 92 48 surprised blue turn 15, bucket 50 98 20, sweat-droplets 32 84 14 flip, hiking-boot 84 56 16 turn 50
    - text: 袜子被挂上了竹竿。啊(à)，海是蓝的！浪是白的！他们迎着风，跳了一天的舞。
      scene: sea wind, sun 14 22 16, bamboo-pole 50 86 60 turn 90, socks 62 58 28 turn -45, small-boat 50 96 56, dolphin 14 76 20, spouting-whale 86 72 20
    - text: 袜子干(gān)了，抱着竹竿不肯下来。船长(zhǎng)仰着脖子看了看，把船开向一家鞋店。
      scene: sea dusk, desert-island 14 64 26, bamboo-pole 42 88 58 turn 90, socks 45 52 22, grandpa 64 88 34 surprised blue, small-boat 54 98 60
    - text: 从此，船长(zhǎng)天天在袜子外面穿凉鞋。别人笑他，他说：“让一让，你挡着他们看海啦。”
      scene: beach, dolphin 20 60 18, sock-in-sandal 18 94 24, sock-in-sandal 42 98 24, grandpa 72 96 48 laugh blue, red-heart 46 64 9
- id: silkworm-mends-moon
  title: 小蚕补月亮
  lesson: 2b-35
  cover: sea night, crescent-moon 76 36 28, silkworm 44 82 34 flip, small-boat 46 95 66
  pages:
    - text: 小蚕坐船搬家。夜里，她抬头一看：“不好！月亮怎么缺了一大块？”
      scene: sea night, crescent-moon 78 30 22, mulberry-tree 30 82 30, silkworm 56 81 26 flip, small-boat 46 96 66
    - text: “真可怜，一定是被谁当成桑叶咬坏了。我来纺线，给它补上！”
      scene: paper, crescent-moon 74 42 32, leaf-fluttering-in-wind 26 38 22, silkworm 40 90 44 flip, sewing-needle 78 84 22
    - text: 老茶壶说：“那得(děi)要多少(shao)线哪(na)！”小蚕顾不(bu)上回答，摇着头，不停地(de)吐丝。
      scene: sea night, crescent-moon 84 24 16, teapot 28 82 26, silkworm 54 78 24, silk-skein 72 82 16, small-boat 50 98 80
    - text: 左一圈，右一圈，她把自己绕在了里面。“真舒服……我就睡一小会儿。”
      scene: sea night mist, silk-cocoon 50 82 36, small-boat 50 98 76, zzz 72 48 14
    - text: 船走了十几天。她醒过来，钻(zuān)出小屋：“坏了，我的月亮还没补呢！”
      scene: sea dusk, desert-island 86 64 20, teapot 26 82 22, silk-cocoon 52 84 24, silk-moth 54 62 26, small-boat 48 98 76, red-exclamation-mark 74 42 12
    - text: 咦？天上的月亮又圆又亮，仿佛裹满了丝。她的背(bèi)上，还多了一对翅膀。
      scene: sea night, full-moon 66 48 42, silk-moth 28 76 38 turn 15, sparkles 46 80 10
    - text: “我知道了！我是在梦里飞上去补的！”老茶壶笑了：“补得(de)真好，一个线头也没有。”
      scene: beach night, full-moon 78 28 24, small-boat 18 66 26, teapot 36 96 32, silk-moth 70 80 32 turn -12, red-heart 46 54 9
- id: broom-visits-comet
  title: 扫(sào)帚上天
  lesson: 2b-38
  cover: sky night, comet 74 42 36, broom 40 60 32, rocket 34 92 44
  pages:
    - text: 小扫(sào)帚一干(gàn)活，大家就躲：“灰来啦，快跑！”从来没有人肯看他扫地。
      scene: room, cat 14 94 22, broom 50 94 40, dashing-away 30 92 14, girl 84 96 36 surprised flip
    - text: 抹(mā)布擦着玻璃说：“瞧，天上有颗扫(sào)帚星，人人都抢着看呢。”“我要去跟她学！”
      scene: room night, comet 69 36 14, towel 52 52 18, broom 28 95 40, red-exclamation-mark 20 54 11
    - text: 他跨上玩具火箭，请拖把按下开关。三，二，一，发射！
      scene: garden night, house 18 82 32, broom 52 46 26, rocket 62 62 38, dashing-away 38 74 16 turn 135
    - text: 扫(sào)帚星脸红了：“我不会扫地呀。这条大尾巴，是我一路掉的灰。”
      scene: sky night, comet 64 60 50, broom 20 80 28, rocket 22 98 26, sweat-droplets 36 36 10 flip
    - text: 这么多灰！小扫(sào)帚哪里还站得(de)住？左一下，右一下，他一口气扫了半个天空。
      scene: sky night, ringed-planet 18 30 22, comet 84 28 20, broom 52 76 44 turn 20, dashing-away 20 82 18 flip, sparkles 78 84 16
    - text: 坏了，忘了带垃圾桶！灰全朝(cháo)地球掉下去了。他急得(de)大喊：“灰来啦，快跑！”
      scene: sky night, globe-showing-asia-australia 28 96 44, sparkles 52 58 14, sparkles 36 46 11, sparkles 62 76 11, broom 78 42 30, red-exclamation-mark 58 24 12
    - text: 谁也没有跑。一粒粒灰亮起来，变成了流星雨。大家仰着头喊：“真好看！再来一个！”
      scene: meadow night, sparkles 44 18 10, comet 20 32 14, comet 50 44 16, comet 78 28 14, comet 86 52 10, girl 26 96 36 laugh wave flip, boy 54 96 36 laugh, cat 82 97 22
    - text: 第二天，小扫(sào)帚又在家里扫地。小猫刚要躲，他说：“别怕，这是还没上天的星星。”
      scene: room, cat 20 96 28 flip, sparkles 46 92 14, broom 70 95 44
