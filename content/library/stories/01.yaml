- id: sima-guang
  title: 司马光砸缸
  figure: 司马光
  dynasty: 北宋
  cover: courtyard, broken-vat 32 92 50, rock 56 96 14, ancient-boy 76 94 48 blue point
  pages:
    - text: 大约一千年前，有个孩子叫司马光。七岁那年的一天，他和小伙伴们在院子里玩。
      scene: courtyard, water-vat 18 76 32, ancient-girl 36 96 40 laugh wave flip, ancient-boy 62 84 34 red laugh cheer, ancient-boy 84 97 42 blue
    - text: 一个孩子爬上了大水缸。他脚下一滑，扑通一声掉了进去。水很深，一下子没(mò)过了他的头。
      scene: courtyard, ancient-boy 40 62 34 red surprised cheer turn 20, water-vat 38 94 52, sweat-droplets 62 48 14, ancient-girl 82 95 40 surprised
    - text: 缸那么高，谁也够不(bu)着(zháo)他。孩子们吓坏了，有的哭，有的跑。
      scene: courtyard, water-vat 50 80 42, raised-hand-light 50 48 10, ancient-girl 20 97 42 cry hold flip, ancient-boy 84 95 40 surprised cheer flip turn 14
    - text: 司马光没有跑。他想：人出不(bu)来，那就让水出来！他搬起一块大石头，用力向水缸砸去。
      scene: courtyard, water-vat 26 92 48, ancient-boy 72 96 50 blue angry cheer turn -8, rock 64 54 24
    - text: 哗啦！缸破了，水流了出来，缸里的孩子得(dé)救了。大家都夸司马光遇事不慌，会想办法。
      scene: courtyard, broken-vat 22 84 42, ancient-boy 40 98 36 red sit laugh flip, ancient-girl 64 82 32 laugh cheer, ancient-boy 83 97 44 blue laugh
    - text: 司马光长(zhǎng)大后还是爱动脑筋。他花了十九年，带着大家编成一部历史书，叫《资治通鉴》。
      scene: old-room, official 52 84 54 sit point, ink-brush 34 76 18, low-desk 50 98 60, stitched-book 14 94 20 turn -8, stitched-book 87 94 20 turn 8

- id: cao-chong
  title: 曹冲称(chēng)象
  figure: 曹冲
  dynasty: 东汉
  cover: river, elephant 38 71 42, small-boat 38 79 66, ancient-boy 82 98 40 point
  pages:
    - text: 史书上说，一千八百多年前，曹操收到一份礼物：一头大象！他的儿子曹冲才五六岁，也跑来看热闹(nao)。
      scene: courtyard, elephant 28 94 54 flip, poet 68 88 48 red, ancient-boy 87 98 36 laugh cheer
    - text: 曹操问：“它有多重？”大人(ren)们你看我，我看你。天下哪有这么大的秤呀！
      scene: courtyard, elephant 24 86 44 flip, balance-scale 48 97 18, scholar 64 88 42 surprised, poet 86 97 48 red point, red-question-mark 64 44 14
    - text: 曹冲说：“请大象坐船吧！”大象一上去，船就往下沉了一截。他让人在水面碰到船的地方(fang)刻个记号(hao)。
      scene: river, elephant 38 72 40 flip, small-boat 38 80 66, yellow-square 38 77 4, ancient-boy 84 98 38 point
    - text: 大象下了船，换石头上船。一块，两块，三块……水又碰到记号(hao)了。曹冲喊：“停！”
      scene: river, rock 26 72 17, rock 50 72 17, rock 38 73 22, small-boat 38 80 66, yellow-square 38 77 4, elephant 85 96 28, ancient-boy 66 99 28 point
    - text: 现在，石头和大象一样重。把石头分开称(chēng)，再加起来，答案就有了！曹操乐得(de)合不(bu)拢嘴。
      scene: meadow, rock 10 94 16, balance-scale 29 94 26, ancient-boy 56 97 38 laugh cheer, poet 82 96 52 red laugh

- id: kong-rong
  title: 孔融让梨
  figure: 孔融
  dynasty: 东汉
  cover: courtyard, pear 18 94 24, pear 38 94 22, ancient-boy 72 96 52 red hold, pear 72 88 12
  pages:
    - text: 一千八百多年前，有个孩子叫孔融。他家有七个兄弟，他排第六。
      scene: courtyard, ancient-boy 12 82 32, ancient-boy 31 82 32 blue, ancient-boy 50 80 30, ancient-boy 69 82 32 blue, ancient-boy 88 82 32, ancient-boy 40 99 30 red, ancient-boy 62 99 22
    - text: 据说孔融四岁那年，家里人端来一些梨。梨有大有小，闻起来又香又甜。
      scene: old-room, low-desk 36 96 56, pear 22 76 19, pear 38 76 18, pear 52 76 11, ancient-boy 82 96 38 red laugh cheer
    - text: 该孔融挑了。他看看这个，看看那个，伸手拿了最小的一个。
      scene: old-room, low-desk 36 96 56, pear 22 76 19, pear 38 76 18, ancient-boy 78 96 42 red hold, pear 78 90 11
    - text: 大人(ren)觉得奇怪：“怎么不拿大的呀？”孔融说：“我人小，吃小的正好。大的给哥哥。”
      scene: old-room, poet 20 96 56 flip, red-question-mark 38 48 14, ancient-boy 54 97 36 red hold, pear 54 92 10, ancient-boy 82 96 46 blue
    - text: 哥哥们捧着大梨，都笑了。才四岁就会想着别人，这件小事，人们一直讲到今天。
      scene: courtyard, ancient-boy 20 96 48 hold, pear 20 92 17, ancient-boy 50 97 36 red laugh cheer, ancient-boy 80 96 48 blue hold, pear 80 92 17

- id: li-bai
  title: 铁杵磨(mó)成针
  figure: 李白
  dynasty: 唐代
  legend: true
  cover: river, rock 42 98 22, old-lady 20 98 46 sit point flip, iron-rod 42 94 28 turn 15, ancient-boy 78 98 42 white surprised
  pages:
    - text: 一千三百多年前，有个孩子叫李白。传说他嫌书太难，读到一半，就溜出去玩了。
      scene: road, thatched-hut 20 76 36, scroll 28 94 14 turn 60, ancient-boy 60 96 42 white laugh cheer flip, yellow-butterfly 86 56 13
    - text: 沙沙，沙沙，什么声音？原来小溪边有位老婆婆，正在石头上磨(mó)一根粗铁棒。
      scene: river, rock 44 98 20, old-lady 24 98 42 sit point flip, iron-rod 44 94 26 turn 15, ancient-boy 84 98 36 white
    - text: “婆婆，您在做什么？”“做一根针呀。”李白瞪大了眼睛：“这么粗，要磨(mó)到哪一天！”
      scene: paper, iron-rod 30 48 36, sewing-needle 72 38 16, old-lady 26 94 46 flip, ancient-boy 74 94 42 white surprised
    - text: 婆婆笑着说：“今天细一点，明天再细一点。只要不停下，总有磨(mó)好的那天。”
      scene: river dusk, rock 44 98 20, old-lady 24 98 42 sit point flip, iron-rod 44 94 26 turn 8, sparkles 52 76 10, ancient-boy 74 98 40 white
    - text: 李白跑回去，把难懂的书一点一点读完。后来他成了大诗人，“床前明月光”就是他写的。
      scene: old-room night, full-moon 69 36 14, poet 40 86 52 sit point, ink-brush 23 77 17, low-desk 40 98 56, scroll 82 95 20

- id: da-yu
  title: 大禹治水
  figure: 大禹
  dynasty: 上古
  legend: true
  cover: river, rolling-wave 22 76 30, hoe 48 97 32, farmer 70 98 54 point
  pages:
    - text: 传说四千多年前，大地上发了洪水。田淹了，房子也淹了，人们只好躲到山上。
      scene: lake grey rain, thatched-hut 28 80 32 turn -12, rolling-wave 20 92 28, rolling-wave 44 92 26, green-peak 78 92 46
    - text: 禹的父亲(qin)用土去堵水。可是这边堵住了，那边又冲开了，忙了九年也没治好。
      scene: river grey, rolling-wave 22 82 34, soil 22 98 26, soil 50 98 26, elder 80 98 48 sad
    - text: 禹翻山越岭，到处察看。他想：水总往低处流，给它开一条路，它不就走了吗？
      scene: waterfall, farmer 20 94 46 point flip
    - text: 他带着大家挖河道，一挖就是十三年。有三次路过家门口，他都没顾上进去。
      scene: road, thatched-hut 20 76 36, lady 34 82 28 flip, ancient-boy 16 86 20 flip, hoe 88 92 28, farmer 70 98 48 flip
    - text: 洪水终于顺着河道流进了大海。田里又长(zhǎng)出庄稼，人们感激他，叫他“大禹”。
      scene: field, ripe-grain 12 94 26, lady 34 96 44 laugh flip, farmer 62 97 50 laugh cheer, ripe-grain 89 94 26

- id: meng-mu
  title: 孟母三迁
  figure: 孟母
  dynasty: 战国
  legend: true
  cover: road, old-carriage 78 88 40, lady 42 96 52 point, ancient-boy 18 97 36
  pages:
    - text: 两千多年前，小孟子跟妈妈一起过日子。相传他看见什么，就爱学什么。
      scene: meadow, thatched-hut 24 78 42, lady 56 96 52 flip, ancient-boy 82 97 38 laugh cheer
    - text: 起先，他家住在墓地旁。别人哭，他也学着哭。妈妈摇摇(yao)头：“我们搬家吧。”
      scene: meadow grey, old-pine 14 74 32, soil 32 74 16, ancient-boy 44 97 38 cry, lady 78 96 52 sad
    - text: 新家挨(āi)着集市。小孟子整天学人叫卖：“卖梨啦(la)！卖鱼啦(la)！”妈妈想了想，又搬了家。
      scene: old-street, low-desk 24 96 40, pear 16 82 11, fish 30 84 15, ancient-boy 56 97 38 laugh cheer, lady 84 96 50 sad
    - text: 这一回，隔壁是学堂。小孟子学着行(xíng)礼，学着念书。妈妈笑了：“就住这里！”
      scene: courtyard, elder 18 94 50 hold flip, bamboo-slips 18 90 15, ancient-boy 48 97 38 hold turn -12, lady 82 96 50 laugh
    - text: 孟子越学越爱学，后来成了大思想家。人们说起他，总会想起这位用心的妈妈。
      scene: old-room, poet 34 86 52 green sit, low-desk 34 98 54, bamboo-slips 34 80 14, old-lady 80 96 50 laugh

- id: hua-mulan
  title: 木兰从军
  figure: 花木兰
  dynasty: 北朝
  legend: true
  cover: frontier, horse 30 92 46, soldier 70 96 54 red, spear 90 94 48
  pages:
    - text: 一首古老的民歌里，唱着一个传说。有个姑娘叫木兰，这天她织着布，忽然叹起气来。
      scene: old-room, loom 30 94 46, lady 72 96 52 red sad
    - text: 原来要打仗了，爸爸得(děi)去当兵。可是爸爸老了，弟弟还小。木兰说：“我替爸爸去！”
      scene: courtyard, elder 18 94 48 sad flip, ancient-boy 44 97 30 flip, lady 78 96 52 red point
    - text: 她买来骏马，穿上盔甲，扮成小伙子(zi)。过黄河，翻高山，她和伙伴们守了好多年边关。
      scene: frontier dusk, horse 20 88 36, soldier 52 97 48 red, soldier 80 92 42
    - text: 打完仗，皇帝要让她做大官。木兰摇摇(yao)头：“我只(zhǐ)想快快回家。”
      scene: palace, emperor 34 84 50 point flip, soldier 74 98 50 red
    - text: 回到家，木兰换上从前的裙子。伙伴们都看呆了：这位勇敢的战友，竟然是个姑娘！
      scene: courtyard petals, soldier 14 94 44 surprised flip, soldier 40 97 46 surprised flip, lady 78 96 54 red laugh

- id: zhuge-liang
  title: 草船借箭
  figure: 诸葛(gě)亮
  dynasty: 三国
  legend: true
  cover: lake dawn, scarecrow 27 78 26, scarecrow 48 79 26, poet 71 80 38 laugh, small-boat 50 94 80, upright-arrow 19 70 16 turn 110
  pages:
    - text: 一千八百多年前，有个聪明人叫诸葛(gě)亮。传说周瑜想难倒(dǎo)他，要他造十万支箭。
      scene: river, general 24 98 50 point flip, upright-arrow 52 96 20, poet 78 98 50
    - text: 诸葛(gě)亮说：“三天就够。”可他一支箭也不造，只(zhǐ)找来二十条船，在船上立满草人。
      scene: river, scarecrow 20 68 19, scarecrow 36 69 19, scarecrow 52 68 19, small-boat 36 79 58, poet 82 98 46 point
    - text: 第三天夜里，江上起了大雾。船悄悄划(huá)到曹操的军营前，咚咚咚，敲起鼓来。
      scene: lake night mist, scarecrow 27 83 24, war-drum 50 83 22, soldier 70 86 28, small-boat 50 99 80
    - text: 曹军看不(bu)清，只好朝雾里放箭。嗖嗖嗖！箭全扎(zhā)在草人身上，十万支箭到手啦(la)！
      scene: lake dawn mist, scarecrow 34 81 32, scarecrow 64 81 32, small-boat 50 94 80, upright-arrow 26 72 17 turn 110, upright-arrow 56 72 17 turn 110, upright-arrow 14 52 17 turn 125, upright-arrow 42 44 17 turn 130
    - text: 借箭是小说《三国演义》里编的故事。真正的诸葛(gě)亮是蜀汉的丞相(xiàng)，做事又认真又公平。
      scene: old-room night, poet 50 86 52 sit point, ink-brush 33 77 17, low-desk 50 98 56, lamp-with-flame 70 78 15, bamboo-slips 12 95 18

- id: qu-yuan
  title: 屈原和端午节
  figure: 屈原
  dynasty: 战国
  legend: true
  cover: river, dragon-boat 32 76 52, zongzi 48 98 18, poet 78 98 52 purple
  pages:
    - text: 两千三百多年前，楚国有位诗人叫屈原。他帮楚王出主意(yi)，盼着百姓过上好日子。
      scene: palace, emperor 34 84 48 flip, poet 74 97 52 purple
    - text: 有人在楚王面前说他的坏话。楚王信了，不再听他的。后来，他被赶到很远的地方(fang)。
      scene: palace, poet 14 90 42 red point flip, emperor 42 86 48 angry point flip, poet 82 98 48 purple sad flip
    - text: 屈原在江边走啊走，把对楚国的想念写成一首首诗。最后，他在汨(mì)罗江离开了人世。
      scene: river dusk autumn, reeds 14 94 28, wild-goose 30 30 14, poet 62 98 52 purple sad, bamboo-slips 86 97 15
    - text: 相传，百姓舍不得他，划(huá)着船到江上找他，还用叶子包了米饭送给他。
      scene: lake grey, zongzi 26 73 13, farmer 46 78 34 point, lady 68 78 32 sad, small-boat 50 88 68
    - text: 如今每到端午节，人们赛龙舟、吃粽子，还会想起这位爱国的诗人。
      scene: river, dad 38 69 22, mum 52 69 22, dragon-boat 40 78 60, zongzi 56 98 16, girl 80 98 38 laugh cheer

- id: kuang-heng
  title: 凿壁借光
  figure: 匡衡
  dynasty: 西汉
  legend: true
  cover: old-room night, lit-wall-hole 24 86 40, ancient-boy 56 96 48 brown sit hold, bamboo-slips 46 94 18
  pages:
    - text: 两千多年前，有个爱读书的孩子叫匡衡。他家里穷，白天要下田干(gàn)活。
      scene: field, ripe-grain 16 92 26, hoe 42 96 28, ancient-boy 62 96 44 brown
    - text: 晚上总算有空(kòng)了，可是家里点不(bu)起灯。屋里黑乎乎的，一个字也看不(bu)见。
      scene: old-room night, bamboo-slips 32 95 18, ancient-boy 60 96 44 brown sad
    - text: 邻居家倒(dào)是亮着灯。相传，匡衡在墙上凿了个小洞，一道光就钻(zuān)了过来。
      scene: old-room night, lit-wall-hole 22 84 36, ancient-boy 66 96 44 brown laugh cheer
    - text: 光只有一点点。他捧着竹简凑过去，读完一行(háng)，挪一挪，再读一行(háng)。
      scene: old-room night, lit-wall-hole 24 88 42, ancient-boy 54 97 46 brown sit hold, bamboo-slips 40 92 20
    - text: 后来他帮人做工，不要工钱(qian)，只要借书看。书越读越多，他成了很有学问(wen)的人。
      scene: courtyard, elder 22 95 50 point flip, bamboo-slips 48 96 18, scholar 76 96 50 brown hold, bamboo-slips 76 92 15

- id: lu-ban
  title: 鲁班造锯
  figure: 鲁班
  dynasty: 春秋战国
  legend: true
  cover: forest, wood 24 95 28, carpentry-saw 46 88 26, scholar 74 96 52 brown laugh
  pages:
    - text: 两千四百多年前，有位手很巧的木匠(jiang)，叫鲁班。传说有一回盖房子，他要用好多木头。
      scene: meadow, tiled-house 24 80 40, firewood 48 96 20, scholar 78 96 50 brown hold
    - text: 徒弟(di)们用斧头(tou)砍树，砍得(de)满头大汗，一天也砍不(bu)了(liǎo)几棵。
      scene: forest, deciduous-tree 22 92 52, axe 44 88 20, farmer 64 96 46 point, sweat-droplets 84 62 11
    - text: 鲁班上山时，手被草叶划(huá)了一下。咦，软软的叶子，怎么这么厉害(hai)？
      scene: mountains, grass 36 95 34, scholar 66 96 50 brown surprised, red-question-mark 86 48 13
    - text: 他仔细一瞧，叶子边上排满了小尖齿。他就照着样子，在铁片上也做出一排齿。
      scene: paper, toothed-leaf 28 76 52, carpentry-saw 70 70 40
    - text: 一推，一拉，木头断了！其实更早就有锯子(zi)了，人们佩服鲁班，才把这个故事记在他名下。
      scene: courtyard, wood 14 95 20, wood 34 96 20, carpentry-saw 54 92 22, scholar 78 96 50 brown laugh

- id: zhang-sengyou
  title: 画龙点睛
  figure: 张僧繇(yóu)
  dynasty: 南朝
  legend: true
  cover: paper, bright-eyed-dragon 30 80 50 flip, ink-brush 56 80 18, poet 74 96 52 point
  pages:
    - text: 大约一千五百年前，有位画家叫张僧繇(yóu)。传说他在寺庙的墙上画了四条龙。
      scene: old-room, blank-sheet 33 68 66, blank-eyed-dragon 20 37 24, blank-eyed-dragon 45 37 24, blank-eyed-dragon 20 62 24, blank-eyed-dragon 45 62 24, ink-brush 70 85 15, poet 85 98 44 point
    - text: 看画的人问：“龙怎么没有眼珠呀？”他说：“不能点，一点上，龙就飞走了。”
      scene: paper, blank-eyed-dragon 50 54 44, ancient-girl 20 94 38 surprised flip, poet 80 95 46
    - text: 大家哈哈笑，谁也不信。他只好提起笔，给两条龙点上了眼珠。
      scene: paper, bright-eyed-dragon 24 52 36, bright-eyed-dragon 44 90 36 flip, ink-brush 65 78 16, poet 82 94 48 point
    - text: 轰隆！电光一闪，那两条龙冲出墙壁，驾着云飞上了天。
      scene: sky grey, high-voltage 52 28 20, little-cloud 28 86 34, bright-eyed-dragon 28 66 36, little-cloud 74 94 34, bright-eyed-dragon 74 74 36
    - text: 墙上只剩下两条没点眼珠的龙。现在，在最要紧的地方(fang)添上精彩的一笔，就叫“画龙点睛”。
      scene: old-room, blank-sheet 33 68 66, blank-eyed-dragon 20 37 24, blank-eyed-dragon 20 62 24, ancient-girl 54 97 38 surprised, poet 82 97 48 laugh
