- id: nest-on-antlers
  title: 我是一棵树
  lesson: 1b-50
  cover: forest, deer 56 97 60, twig-nest 41 44 22, oriole 41 36 16
  pages:
    - text: 鹿先生在湖边睡了一觉(jiào)，头上多了一个鸟窝。他吓了一跳。
      scene: river, deer 56 99 52, egg 40 47 8, egg 46 47 8, twig-nest 43 53 20, red-exclamation-mark 66 52 13
    - text: 鸟妈妈说：“大树，让我们住几天吧。”鹿想摇头，又怕蛋掉下来。
      scene: meadow, oriole 18 46 20 flip, deer 62 97 54, egg 46 43 8, egg 52 43 8, twig-nest 49 49 20, sweat-droplets 66 56 10
    - text: 当一棵树可真难！不能跑，不能跳，连转身都要轻轻的。
      scene: forest, rabbit 14 86 18 turn 20, speed-lines 30 88 10, deer 62 97 50 flip, egg 72 47 8, egg 77 47 8, twig-nest 74 53 19
    - text: 不能低头喝水，大象就来帮忙。野猫想往上爬，大象把它拦住。
      scene: river, elephant 22 98 40 flip, droplet 44 70 7, deer 66 98 44, egg 53 54 7, egg 58 54 7, twig-nest 55 59 17, cat 9 100 17 flip
    - text: 一天，头上有了声音：“出来啦！出来啦！”两只小鸟，从早叫到晚。
      scene: meadow, deer 58 99 58, baby-chick 39 42 12 flip, baby-chick 49 42 12, twig-nest 44 48 22, oriole 16 34 16 flip, musical-notes 68 34 12
    - text: 秋天，小鸟飞走了。鹿想去哪里就去哪里，可他总觉得头上太轻了。
      scene: meadow autumn, oriole 14 22 12, oriole 30 28 9, oriole 20 38 9, deer 62 96 48, fallen-leaf 24 94 13
    - text: 春天，鹿早早就站在了湖边。小兔问：“您在干(gàn)什么？”“小声点，我是一棵树。”
      scene: river petals, oriole 18 30 16 flip, deer 62 99 52, rabbit 20 98 22 flip
- id: turtle-bus
  title: 乌龟公交车
  lesson: 2a-02
  cover: road, bus-sign 14 84 36, turtle 58 98 54, tadpole 60 62 18, basin 61 76 28
  pages:
    - text: 小蝌蚪要去外婆家(jiā)。他交了车票，坐上乌龟公交车。
      scene: river, bus-sign 88 96 32, turtle 50 101 44, tadpole 52 71 15, basin 53 83 24, ticket 20 86 14
    - text: 乌龟在本子上写好：“一位客人，大脑袋，长尾巴，没有腿。”
      scene: paper, open-book 34 66 48, tadpole 44 50 17, pencil 62 44 16, turtle 66 94 42
    - text: 乌龟走啊走，十天才走过一棵树。车顶上的客人问：“盆怎么越来越小了？”
      scene: road, deciduous-tree 84 78 42, turtle 44 98 46, tadpole 46 70 24, basin 47 79 24
    - text: 又走了三十天，到站了。乌龟回头一看，盆里蹲着一位鼓肚皮的先生。
      scene: meadow, bus-sign 12 88 34, turtle 56 99 48, sitting-frog 59 68 24, basin 59 79 24, red-exclamation-mark 32 76 12
    - text: “四条腿，大嘴巴，没有尾巴。你不是我的客人！我把客人弄丢了！”
      scene: meadow, sitting-frog 22 94 30, open-book 46 98 18, tadpole 50 92 7, turtle 76 97 40, basin 78 80 20, sweat-droplets 58 76 10 flip
    - text: 外婆迎出来，笑了：“没丢，就是他！我小时候坐你的车，也是这样。”
      scene: river, sitting-frog 18 97 34, glasses 18 78 18, sitting-frog 46 98 22, turtle 78 99 36, red-heart 36 64 10
    - text: 回家时，乌龟问：“还坐车吗？”“不啦！”小青蛙跳了三下，就到家了。
      scene: river dusk, turtle 80 99 32, bus-sign 92 84 22, sitting-frog 28 68 24 turn -25, speed-lines 50 78 14 turn 20, lily-pad 14 78 22
- id: hippo-packs
  title: 河马去看海
  lesson: 2a-05
  cover: beach, hippopotamus 50 100 52, bathtub 56 74 30, luggage 18 96 20
  pages:
    - text: 河马准备去海边旅行。他带上了一个小包。
      scene: garden, house 80 72 36, hippopotamus 40 98 46, backpack 46 73 16
    - text: “如果下雨呢？”带上伞。“如果走累了呢？”带上椅子。
      scene: garden, house 84 70 30, hippopotamus 42 99 48, chair 54 73 26, backpack 36 73 15, umbrella 54 52 24
    - text: “如果想洗澡呢？如果想睡觉呢？”最后，他用粗绳子把屋子也带上了。
      scene: road, hippopotamus 48 100 50, house 54 74 46, umbrella 54 34 20, chair 80 70 16 turn 20, sweat-droplets 20 72 10 flip
    - text: 出发！一天走十步。燕子去了海边，回来了，他才离开村口的庄稼地。
      scene: field, swallow 16 34 18 turn 70, hippopotamus 58 99 42, house 63 77 38, umbrella 63 44 16, sweat-droplets 34 76 10 flip
    - text: 忽然，大风把挂着的伞吹跑了。“坏了！”河马放下屋子，飞奔去追。
      scene: mountains wind, umbrella 16 44 22 turn -50, house 86 76 24, hippopotamus 44 96 38 turn -8, speed-lines 72 94 14
    - text: 追过一座山，钻(zuān)出一片树林，脚下一凉——啊(à)，大海！
      scene: beach, sun 84 24 18, umbrella 18 62 18 turn 160, hippopotamus 56 84 44, red-exclamation-mark 42 46 12
    - text: 什么都没带，也挺好。他泡在海里想：“如果……再玩一天呢？”
      scene: sea dusk, hippopotamus 48 88 48, rolling-wave 30 92 26, rolling-wave 48 93 26, rolling-wave 65 92 26, dolphin 84 62 20, umbrella 12 70 16 turn 160
- id: one-note-horn
  title: 壮壮的铜号
  lesson: 2a-08
  cover: beach, sailing-junk 20 60 24, boy 68 96 48 point orange, postal-horn 44 80 24 flip
  pages:
    - text: 壮壮有一把铜号。他只(zhǐ)会吹一个音：“呜——”像打雷一样。
      scene: garden, boy 62 95 46 point orange, postal-horn 40 80 22 flip, high-voltage 18 62 18
    - text: 在果园吹，吓跑一群鸟。在池塘吹，吓跑一群鸭。乐(yuè)队也不要他。
      scene: river, fruit-tree 90 90 30, swallow 56 28 13 turn -50, swallow 38 22 11 turn -50, duck 12 72 15, duck 28 76 16, boy 68 98 38 point orange, postal-horn 50 86 18 flip
    - text: 壮壮只(zhǐ)好去港湾，守着一棵老松树，天天吹给大海听。
      scene: beach dusk, sailing-junk 16 56 16, old-pine 82 92 46, boy 54 96 38 point orange, postal-horn 36 84 18 flip
    - text: 一天，海上起了大雾。爸爸的帆船队，找不(bu)到回家的路了。
      scene: sea grey mist, sailing-junk 18 68 24, sailing-junk 84 70 22 flip, dad 40 86 28 sad, sailing-junk 54 96 48, red-question-mark 32 52 12
    - text: 点灯，看不(bu)见。大喊，听不(bu)见。壮壮鼓起肚子：“呜——呜——”
      scene: beach grey mist, mum 86 94 42 sad, red-paper-lantern 72 90 13, boy 50 97 46 point orange, postal-horn 27 82 24 flip, high-voltage 10 62 16
    - text: “这么难听，一定是我儿子！”爸爸笑了，“朝(cháo)那边开！”
      scene: sea grey mist, sailing-junk 14 68 20, dad 62 85 30 laugh point flip, sailing-junk 46 96 50, musical-note 88 50 13
    - text: 船全回来了，港湾里一阵阵掌声。壮壮说：“我再吹一个！”大家忙说：“明天，明天！”
      scene: beach dusk, sailing-junk 16 62 20, sailing-junk 42 60 18, sailing-junk 80 62 20, dad 14 97 44 laugh wave flip, mum 86 97 44 laugh wave, boy 56 97 38 laugh point orange, postal-horn 39 86 16 flip
- id: scarecrows-day-off
  title: 稻草人休息一天
  lesson: 2a-11
  cover: field autumn, wild-goose 20 32 20, scarecrow 54 96 62
  pages:
    - text: 稻草人戴着草帽，一年四季守着田。他想：“世界上最美的地方，在哪里呢？”
      scene: field autumn, ripe-grain 14 94 24, ripe-grain 86 94 24, scarecrow 50 96 54, red-question-mark 70 42 13
    - text: 大雁说：“你辛苦了，休息一天，我们带你去找！”肥猫留下来，替他站着。
      scene: field autumn, wild-goose 24 40 24, wild-goose 62 40 24, scarecrow 43 54 36, cat 72 96 32, ripe-grain 16 95 24
    - text: 他们飞过深山。枫叶红了，桂花开了，孔雀张开了尾巴。“真美！还有更美的吗？”
      scene: mountains autumn, wild-goose 40 22 16, wild-goose 66 22 16, scarecrow 53 32 24, maple-tree 16 86 36, blossom 84 94 13, blossom 20 98 11, peacock 56 96 38
    - text: 他们飞过大海。雄鹰在天上，浪花在脚下。“真美！还有更美的吗？”
      scene: sea, eagle 16 26 20, wild-goose 44 40 20, wild-goose 78 40 20, scarecrow 61 52 30, rolling-wave 22 90 22, spouting-whale 72 94 28
    - text: 天快黑了。稻草人忽然大叫：“看那一片金色！那里最美，快下去！”
      scene: field autumn dusk, wild-goose 44 26 18, wild-goose 74 26 18, scarecrow 59 38 28 turn -12, ripe-grain 14 92 20, ripe-grain 32 92 20, ripe-grain 50 92 20, ripe-grain 68 92 20, ripe-grain 86 92 20, sparkles 26 68 12
    - text: 金色的稻谷中间，睡着(zhe)一只肥猫。咦，这只猫好眼熟(shú)！
      scene: field autumn dusk, ripe-grain 10 92 26, ripe-grain 50 86 22, cat 30 98 30, zzz 26 64 12, scarecrow 76 96 46, red-exclamation-mark 62 48 12
    - text: 原来，这就是他的田。他天天站在里面，今天才知道它有这么美。
      scene: field autumn night, full-moon 82 26 18, wild-goose 18 26 14, wild-goose 36 20 12, ripe-grain 12 95 24, ripe-grain 88 95 24, scarecrow 48 96 54, cat 70 99 20, red-heart 28 52 10
- id: desert-rainbow
  title: 沙漠里的彩虹
  lesson: 2a-14
  cover: desert, rainbow-arch 38 56 42, girl 24 96 40 laugh cheer flip, two-hump-camel 72 94 46
  pages:
    - text: 沙沙住在沙漠里，从来没见过(guo)真的彩虹。
      scene: desert, sun 84 22 18, yurt 78 78 34, open-book 22 98 28, rainbow-arch 22 91 17, girl 50 96 40
    - text: 舅舅说：“背(bèi)对太阳洒水，或许能看见。”沙沙省下一壶水，提着出了门。
      scene: desert, yurt 84 72 26, dad 72 96 50 laugh point, girl 34 96 40, teapot 18 92 16
    - text: 她正要洒，走来一头迷路的小骆驼，渴得(de)站都站不(bu)住了。
      scene: desert, sun 16 22 18, girl 22 96 40 surprised flip, teapot 38 90 15, two-hump-camel 74 95 38 turn -10, sweat-droplets 68 56 10
    - text: 沙沙看看(kan)天，又看看(kan)壶。她把水全喂给了小骆驼，一滴也没留。
      scene: desert, girl 24 96 44 point flip, teapot 44 76 17 turn 25, droplet 54 74 5, two-hump-camel 74 100 40
    - text: 壶空了，彩虹看不(bu)成了。这时候，一点沙子飞进了小骆驼的鼻子。
      scene: desert wind, girl 20 96 40 sad flip, teapot 38 99 14 turn 90, two-hump-camel 72 95 44 turn 10
    - text: “阿——阿——阿嚏！”水花洒了满天。水花里，挂着一条小小的彩虹！
      scene: desert, rainbow-arch 34 52 34, sweat-droplets 46 60 14 flip, droplet 16 34 6, droplet 52 28 6, girl 18 97 38 surprised flip, two-hump-camel 74 95 44 turn -6
    - text: 外婆问：“彩虹是什么样的？”沙沙说：“可有趣了！就是看过(guo)以后，得(děi)洗脸。”
      scene: desert dusk, yurt 16 72 30, two-hump-camel 86 84 26, grandma 26 97 48 laugh flip, girl 60 97 40 laugh cheer, droplet 72 66 6, basin 84 100 18
- id: star-on-the-slide
  title: 星星玩滑梯
  lesson: 2a-17
  cover: garden night, playground-slide 48 96 60, little-star 58 68 22 turn 20
  pages:
    - text: 北斗(dǒu)七星像一把勺子。有一颗小星星，天天看着地上的滑梯。
      scene: meadow night, star 10 22 8, star 24 16 8, star 36 20 8, little-star 50 29 13, star 54 44 8, star 76 46 8, star 80 26 8, playground-slide 50 97 36
    - text: “我就玩一刻钟！”它绕过月亮，跳了下来。
      scene: sky night, crescent-moon 68 44 30, sparkles 44 34 12, little-star 32 70 26 turn -30
    - text: 滑了一次又一次。扑通！它滚进泥里，变成了一个泥球，飞不(bu)动了。
      scene: garden night, playground-slide 30 92 50, little-star 72 86 20 turn 40, soil 72 99 32
    - text: 珍珍仰起头：“奶奶，勺子少了一颗星！”脚边有个声音：“我在这里……”
      scene: garden night, star 10 18 7, star 24 12 7, star 36 16 7, star 54 38 7, star 76 40 7, star 80 22 7, grandma 16 96 46 flip, girl 46 96 38 surprised flip, little-star 78 89 15, soil 78 99 24
    - text: 珍珍给它洗了澡。可是天那么高，怎么回去呢？“有了，用滑梯！”
      scene: garden night, little-star 28 82 22, basin 28 100 32, bubbles 12 72 12, girl 66 96 42 laugh point, light-bulb 68 50 13
    - text: 刚洗完澡的小星星，身上可滑了。它从滑梯上冲下去，一下子飞上了天！
      scene: garden night, playground-slide 54 96 46, grandma 11 97 40 laugh flip, girl 28 98 30 laugh cheer flip, bubbles 74 88 13, sparkles 80 58 11, little-star 84 34 20 turn 30
    - text: 你看，勺子上有一颗星，没有别的星亮。那是它耳朵后面，还有一点泥。
      scene: sky night, star 10 36 11, star 24 28 11, star 37 34 11, little-star 50 49 16, soil 55 41 6, star 55 68 11, star 80 70 11, star 86 44 11
- id: immortals-stove
  title: 山顶的老神仙
  lesson: 2a-20
  cover: hilltop mist, elder 40 84 50 laugh flip white, fire 68 88 16, roasted-sweet-potato 68 74 16
  pages:
    - text: 老神仙住在山顶。山太高，三百年也没有人登上来。他真想有个伴。
      scene: hilltop mist, old-pine 82 88 36, elder 42 84 44 sit sad white, go-board 18 96 16
    - text: 他伸手一指，变出一条瀑布。山下的人说：“好风景！”拍张照，走了。
      scene: waterfall, cloud 82 40 26, elder 82 28 22 point white, sparkles 66 22 10, dad 16 98 34 flip, camera 28 90 11
    - text: 他又一指，变出一座高塔、一块巨大的岩石。人们说：“真神奇！”又走了。
      scene: mountains, pagoda 48 72 44, rock 76 76 28, cloud 18 36 24, elder 18 25 22 point white flip, mum 14 98 30, boy 32 98 24
    - text: 法子(zi)都用尽(jìn)了。老神仙什么也不变了，生起炉火，给自己烤地瓜。
      scene: hilltop dusk, elder 34 86 46 sit sad white flip, firewood 66 94 18, fire 66 84 16, roasted-sweet-potato 66 72 15
    - text: 紫红的皮，金黄的心。一阵香香的白烟，顺着盘山路飘了下去。
      scene: paper, roasted-sweet-potato 58 86 50, cloud 40 40 20, cloud 20 52 15, cloud 12 70 11
    - text: “你闻到了吗？”“闻到了！”大人小孩，抢着往山上爬。
      scene: mountains dusk, cloud 56 44 16, cloud 46 58 12, boy 56 80 26 laugh cheer, mum 78 97 40 laugh, dad 22 97 42 laugh point flip
    - text: 山顶坐满了人。孩子问：“这是什么仙法？”老神仙说：“小火，多等一等(děng)。”
      scene: hilltop night, elder 50 78 40 laugh white, dad 14 98 38 sit laugh flip, mum 86 98 38 laugh, boy 32 98 30 sit laugh cheer, fire 54 99 15, roasted-sweet-potato 68 97 13
- id: not-sweet-yet
  title: 还不够甜
  lesson: 2a-23
  cover: meadow, bamboo-fence 32 90 50, grapes 34 74 30, chipmunk 74 94 36
  pages:
    - text: 小松鼠在山坡上种(zhòng)了葡萄。他说：“等够甜了，就送给岛上的小鸭。”
      scene: mountains, bamboo-fence 34 94 56, herb 18 76 18, herb 35 76 18, herb 52 76 18, green-circle 22 80 5, green-circle 38 80 5, green-circle 54 80 5, chipmunk 80 95 32
    - text: 颜色变紫了。甜不(bu)甜呢？他吃了一颗：“有点淡，还不够甜。”
      scene: mountains, bamboo-fence 34 94 56, grapes 18 78 18, grapes 35 78 18, grapes 52 78 16, chipmunk 78 95 36, purple-circle 63 79 6
    - text: 星期二，尝一颗。星期三，上面尝一颗，下面尝一颗，中间再尝一颗。
      scene: mountains dusk, bamboo-fence 34 94 56, grapes 22 78 18, chipmunk 68 95 36, purple-circle 53 79 6, purple-circle 46 96 6, purple-circle 38 97 6
    - text: 星期天，味道正好！可以收葡萄了！可是，藤上只(zhǐ)有一颗了。
      scene: mountains, bamboo-fence 34 94 56, herb 34 70 12, purple-circle 32 75 8, chipmunk 78 95 34, red-exclamation-mark 70 56 13
    - text: 他用最大的篮子装着那一颗，红着脸，坐船去岛上做客。
      scene: lake, desert-island 16 64 28, chipmunk 72 84 26, basket 48 85 24, purple-circle 48 74 6, small-boat 60 94 56
    - text: 小鸭的脸也红红的：“我给你种(zhòng)了一个大西瓜。我就尝了尝甜不(bu)甜……”
      scene: beach, duck 20 94 30 flip, melon-rind 44 82 20, watermelon 46 96 10, chipmunk 80 95 30, sweat-droplets 12 62 9 flip
    - text: 一颗葡萄，一口西瓜，他们吃了整整一个下午。还约好了：明年，一起尝。
      scene: beach dusk, duck 26 94 32 flip, purple-circle 44 76 6, watermelon 59 82 9, chipmunk 74 95 32, red-heart 50 54 12
- id: winter-inn
  title: 喜鹊的旅店
  lesson: 2a-26
  cover: snowfield snow, cave-mouth 44 92 62, brown-bear 44 92 26, magpie 82 95 26
  pages:
    - text: 天冷了，喜鹊的旅店来了两位客人。他们都订了房，要睡一个冬天。
      scene: forest autumn, cave-mouth 20 78 38, magpie 24 97 24 flip, snake 54 97 18, brown-bear 80 96 40
    - text: 大熊订的是大房间，小蛇订的是小房间。喜鹊却把号码弄错了。
      scene: paper, brown-bear 26 60 36, keycap-2 26 76 14, snake 76 58 22, keycap-1 76 76 14, magpie 52 96 24
    - text: 大熊的床铺(pù)太小。他抬不(bu)起头，伸不(bu)开腿，热得(de)直出汗。
      scene: burrow winter, bed 50 96 30, brown-bear 50 88 54 turn 12, sweat-droplets 76 52 11
    - text: 小蛇的卧室太大。北风一刮，他冷得(de)快成冰棍了。
      scene: room night wind, bed 52 108 78, snake 52 74 16, snowflake 34 58 10, snowflake 72 64 9
    - text: 小蛇出门寻找暖和(huo)的地方，找到一座毛茸茸的小山，就爬了上去。
      scene: burrow winter night, brown-bear 44 100 52 turn -80, snake 80 92 16
    - text: “真暖和(huo)。”小蛇说。“真凉快。”小山说。话一说完，他们都睡着(zháo)了。
      scene: burrow winter night, brown-bear 50 100 54 turn -80, snake 56 72 17, zzz 36 52 12
    - text: 春天，喜鹊说：“对不(bu)起，明年一定改！”他们忙说：“别改！明年还订这个错的！”
      scene: forest petals, cave-mouth 18 76 34, magpie 22 97 26 flip, brown-bear 70 97 46, snake 70 56 16
