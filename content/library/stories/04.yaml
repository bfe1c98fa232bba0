- id: zu-ti
  title: 闻鸡起舞
  figure: 祖逖
  dynasty: 晋代
  cover: courtyard dawn, rooster 22 94 32 flip, scholar 68 96 52 laugh cheer
  pages:
    - text: 一千七百多年前，祖逖和刘琨是一对好朋友。他们都想练好本领，保卫国家。
      scene: old-street, scholar 30 96 50 flip, scholar 70 96 50 red point
    - text: 一天半夜，公鸡忽然叫了。祖逖叫醒朋友：“这声音不讨厌，它在催我们起床练功呢！”
      scene: old-room night, rooster 69 49 20, scholar 28 96 46 red sit asleep, zzz 14 54 11, scholar 66 97 48 point
    - text: 从那以后，鸡一叫，他们就到院子里舞剑。夏天一身汗，冬天一身雪。
      scene: courtyard dawn winter snow, rooster 50 33 16, scholar 20 96 46 point flip, dagger 40 80 16 turn 180, dagger 60 80 16 flip turn 180, scholar 80 96 46 red point
    - text: 后来，两个人都当上了将(jiāng)军。人们夸谁有志气、肯用功，就说他“闻鸡起舞”。
      scene: frontier, war-banner 52 84 26, general 20 96 52 laugh flip, general 82 96 52

- id: su-shi
  title: 苏东坡修西湖
  figure: 苏轼
  dynasty: 北宋
  cover: river petals, stone-bridge 32 76 44, willow 10 96 30, poet 76 98 52 laugh
  pages:
    - text: 九百多年前，大诗人苏轼到杭州做官。他又叫苏东坡，最喜欢这里的西湖。
      scene: river, pagoda 18 58 26, awning-boat 42 74 26, poet 78 98 48 laugh
    - text: 可是西湖病了：湖里堆满烂泥，长(zhǎng)满野草。再这样下去，百姓就没有好水喝了。
      scene: river grey, soil 16 76 20, reeds 32 76 20, soil 48 78 18, grass 60 72 14, poet 82 98 46 sad
    - text: 他请来许多人，拔草，挖泥。湖水变清了，可挖出的泥堆成了小山，往哪里放呢？
      scene: river, soil 18 99 34, hoe 40 97 24, farmer 58 98 42 point, poet 85 98 44
    - text: 苏东坡说：“用它在湖上堆一条路吧！”路上架起六座桥，两边种(zhòng)上花和柳树。
      scene: lake, stone-bridge 50 86 48, causeway 12 86 42, causeway 88 86 42, willow 14 78 28, peach-tree 87 78 26
    - text: 没人要的烂泥，变成了美丽的长(cháng)堤。它叫苏堤，今天你去西湖，还能上去走一走。
      scene: river petals, stone-bridge 50 72 32, willow 13 94 38, boy 42 99 32 flip, girl 64 99 32 laugh cheer, peach-tree 88 95 32

- id: bao-zheng
  title: 包公不拿一方砚
  figure: 包拯
  dynasty: 北宋
  cover: old-room, low-desk 28 96 46, inkstone 28 80 24, official 74 96 54 black
  pages:
    - text: 九百多年前，包拯到端州做官。那里出产一种磨(mó)墨用的砚台(tai)，又好又贵。
      scene: old-street, low-desk 28 96 46, inkstone 28 80 22, official 76 96 52 black
    - text: 端州每年要给皇宫送砚台(tai)。从前的官总要多收几十倍，拿去送礼，可把石匠(jiang)累(lèi)坏了。
      scene: mountains, rock 10 92 18, farmer 30 96 46 sad flip, inkstone 56 97 18, inkstone 56 91 18, inkstone 56 85 18, official 82 96 48 laugh
    - text: 包拯说：“该交多少(shao)，就做多少(shao)，一块也不许多收。”石匠(jiang)们总算能歇一歇了。
      scene: courtyard, farmer 22 96 48 laugh cheer, inkstone 50 96 18, official 78 96 52 black point
    - text: 几年后，包拯坐船离开端州。他的行(xíng)李里，连一块端州的砚台(tai)也没有。
      scene: river, official 62 74 30 black, small-boat 64 78 50, farmer 18 98 40 flip
    - text: 不是自己的东西，再好也不拿。百姓敬重他，叫他“包公”，也叫他“包青天”。
      scene: old-street, old-lady 18 96 44 laugh flip, official 50 96 56 black, ancient-boy 83 97 36 laugh cheer

- id: bo-ya
  title: 伯牙遇知音
  figure: 伯牙
  dynasty: 春秋战国
  legend: true
  pages:
    - text: 传说两千多年前，有位琴师叫伯牙。人人都夸他弹(tán)得(de)好，却没有人听得(de)懂他在想什么。
      scene: mountains, old-pine 16 84 40, poet 58 90 50 blue sit, zither 58 98 44, musical-notes 86 62 13
    - text: 一天，他正在弹(tán)琴，一个砍柴的人停下来，听得(de)入了神。这个人叫钟子(zǐ)期。
      scene: forest, firewood 9 97 15, farmer 28 96 46 flip, musical-note 50 60 11, poet 74 90 46 blue sit, zither 74 98 42
    - text: 伯牙心里想着高山。子(zǐ)期说：“真好啊，我好像看见一座大山，高到云里去了！”
      scene: paper, green-peak 50 54 44, little-cloud 66 30 18, farmer 20 96 42 point flip, poet 76 90 40 blue sit, zither 76 97 36
    - text: 伯牙心里想着流水。子(zǐ)期说：“真好啊，我好像听见一条大河，哗哗地(de)向前跑！”
      scene: paper, rolling-wave 50 50 36, farmer 20 96 42 laugh cheer, poet 76 90 40 blue sit, zither 76 97 36
    - text: 伯牙高兴极了：“我的心里话，你全听懂了！”从此，人们把最懂自己的朋友叫作“知音”。
      scene: mountains dusk, farmer 26 96 50 laugh cheer, zither 52 98 24, poet 76 96 52 blue laugh

- id: yan-zi
  title: 晏子(zǐ)不(bù)钻(zuān)小门
  figure: 晏婴
  dynasty: 春秋
  legend: true
  pages:
    - text: 两千五百多年前，齐国派晏子(zǐ)去访问楚国。晏子(zǐ)个子矮，脑子(zi)却转(zhuàn)得(de)飞快。
      scene: road, city-gate 28 76 48, poet 72 96 40 green
    - text: 相传，楚国人想笑话(hua)他，故意关着大门，在旁边开了个小门，请他钻(zuān)进去。
      scene: meadow, city-gate 28 82 56, door 43 80 11, soldier 66 97 44 point, poet 88 97 34 green
    - text: 晏子(zǐ)不慌不忙：“到狗国去，才走狗门。我今天来的是楚国，不该走这个门吧？”
      scene: paper, thought-balloon 68 54 50, dog 70 38 22, poet 26 94 44 green point flip, soldier 76 97 42 surprised
    - text: 楚国人可不想当狗国人，只好红着脸，请他从大门进去。
      scene: meadow, city-gate 50 82 64, soldier 18 97 44 point flip, poet 76 98 34 green laugh
    - text: 楚王又几次为(wéi)难(nán)他，都没占到便(pián)宜(yi)。一个人有没有本领，可不能看个子高矮。
      scene: palace, emperor 34 86 52 surprised flip, poet 74 98 40 green laugh

- id: lin-xiangru
  title: 蔺相(xiàng)如让路
  figure: 蔺相(xiàng)如
  dynasty: 战国
  cover: old-street, general 30 96 52 laugh flip, poet 70 96 52 red laugh
  pages:
    - text: 大约两千三百年前，赵国的蔺相(xiàng)如保住了宝玉，又立了大功，官比老将(jiàng)廉颇还大。
      scene: palace, emperor 50 78 42 laugh, general 16 98 44 angry flip, poet 82 98 48 red hold, jade-pendant 82 95 14
    - text: 廉颇很不服气：“我打了那么多仗，他只(zhǐ)会动嘴！等我见到他，一定要让他出丑！”
      scene: courtyard, spear 24 94 50, general 56 96 58 angry, anger-symbol 80 46 12
    - text: 蔺相(xiàng)如在街上远远看见廉颇，就叫马车掉头让路。身边的人问：“您怕他吗？”
      scene: old-street, general 10 76 26 angry flip, old-carriage 58 95 32 flip, horse 85 95 28 flip, poet 32 98 38 red point flip
    - text: 他说：“我连秦王都(dōu)不怕。可我们两个要是吵起来，谁来保护赵国呢？”
      scene: old-room, scholar 24 96 46 surprised flip, poet 70 96 54 red point
    - text: 廉颇听说了，很惭愧，背(bēi)着荆条上门认错。从此，两个人成了最好的朋友。
      scene: courtyard, stick 18 86 30 flip, stick 42 86 30, general 30 97 48 sit sad flip, poet 76 96 52 red laugh

- id: guan-zhong
  title: 老马识途
  figure: 管仲
  dynasty: 春秋
  legend: true
  cover: mountains winter, horse 30 92 44, poet 76 96 50 red point
  pages:
    - text: 两千六百多年前，管仲跟着齐国的军队去远方。出发时是春天，到处开着花。
      scene: road petals, peach-tree 14 72 30, horse 26 96 32, poet 58 96 44 red, soldier 85 96 42
    - text: 相传他们回来时已是冬天，山里全变了样。大家转(zhuàn)来转(zhuàn)去，迷路了。
      scene: mountains winter snow, bare-tree 14 82 32, soldier 44 96 44 surprised, red-question-mark 60 50 14, poet 78 96 46 red sad flip
    - text: 管仲说：“老马记得走过(guo)的路。解开缰绳，让它走在前面吧。”
      scene: mountains winter, horse 26 94 40 flip, poet 72 96 50 red point
    - text: 老马东闻闻(wen)，西看看，不紧不慢地(de)往前走。大家跟着它，真的找到了回家的路！
      scene: road winter, city-gate 14 68 22, horse 30 92 32, poet 62 96 42 red laugh, soldier 87 97 40
    - text: 管仲那么聪明，也肯向一匹老马请教(jiào)。遇到不会的事，谁懂，就跟谁学。
      scene: courtyard winter, horse 28 92 44 flip, grass 54 96 14, poet 78 96 50 red laugh

- id: ouyang-xiu
  title: 欧阳修沙地学字
  figure: 欧阳修
  dynasty: 北宋
  cover: river autumn, reeds 10 86 26, lady 30 94 46 sit point flip, sand-writing 56 98 30, ancient-boy 83 97 38
  pages:
    - text: 一千多年前，有个孩子叫欧阳修。他四岁就没了爸爸，家里穷得(de)买不(bu)起纸和笔。
      scene: meadow autumn, thatched-hut 24 80 42, lady 58 96 50 sad flip, ancient-boy 84 97 34 sad
    - text: 妈妈看见水边长(zhǎng)着荻草，秆子(zi)又直又硬，就折(zhé)下一根：“瞧，这就是笔！”
      scene: river autumn, reeds 12 96 32, reeds 30 97 28, lady 58 98 48 point, ancient-boy 86 98 34
    - text: 她把沙子铺(pū)平：“瞧，这就是纸！”妈妈写一笔，他学一笔。写满了，抹(mǒ)平再写。
      scene: courtyard, lady 20 96 48 sit point flip, sand-writing 52 98 36, stick 34 92 13 flip, ancient-boy 82 97 38 point
    - text: 字认得(de)多了，他就去邻居家借书来抄。常常还没抄完，就已经会背(bèi)了。
      scene: old-street, elder 26 96 50 laugh flip, ancient-boy 68 97 42 hold, stitched-book 68 94 14
    - text: 在沙地上学字的孩子，后来成了大文学家。他的第一位老师，就是妈妈。
      scene: old-room, poet 34 86 52 green sit flip, low-desk 34 98 54, stitched-book 16 79 14, old-lady 80 96 50 purple laugh

- id: li-qingzhao
  title: 李清照猜书
  figure: 李清照
  dynasty: 宋代
  pages:
    - text: 九百多年前，有位女词人叫李清照。她和丈夫赵明诚都爱书，家里的书堆得(de)满满的。
      scene: old-room, stitched-book 9 95 16, scholar 30 96 50 flip, stitched-book 51 96 16, lady 72 96 52 laugh, stitched-book 92 95 15
    - text: 吃过(guo)饭，他们煮好茶，玩一个游戏：说一件事，猜它写在哪本书、哪一页。猜中(zhòng)的先喝茶。
      scene: old-room, scholar 16 96 48 point flip, low-desk 50 97 40, teapot 45 84 15, teacup-without-handle 59 84 9, lady 84 96 48
    - text: 李清照记性(xing)好，连第几行(háng)都说得(de)出。翻开书一看，一点不错！
      scene: old-room, scholar 20 96 48 surprised flip, open-stitched-book 48 96 24, lady 78 96 52 point
    - text: 她举起茶杯，笑得(de)前仰后合。哎呀，茶全洒在衣服上，一口也没喝着(zháo)！
      scene: old-room, scholar 22 96 48 laugh cheer, lady 70 96 52 laugh turn 10, teacup-without-handle 52 78 12 turn 70, sweat-droplets 62 90 11
    - text: 许多年后，她把这件开心的小事写了下来。她写花、写雨、写小船的词，今天还有好多人会背(bèi)。
      scene: lake dusk, egret 22 42 18, lady 54 82 36 sit point, small-boat 54 90 56, lotus-flower 13 94 24, lotus-flower 90 96 20

- id: xu-xiake
  title: 徐霞客游山河
  figure: 徐霞客
  dynasty: 明代
  cover: hilltop dawn, old-pine 20 88 34, scholar 56 84 46 laugh cheer
  pages:
    - text: 四百多年前，有个年轻人叫徐霞客。书里写的高山大河，他都想亲眼去看看。
      scene: paper, thought-balloon 68 56 52, green-peak 70 39 24, scholar 28 94 50 flip, stitched-book 54 94 16
    - text: 妈妈说：“去吧，别惦记我。”还亲手给他做了一顶出远门戴的帽子。
      scene: road dawn, tiled-house 20 74 34, old-lady 34 96 46 laugh flip, scholar 72 96 50
    - text: 他爬过(guo)高山，看过(guo)瀑布，还考察了许多山洞。三十多年里，好多路都是一步一步走过来的。
      scene: waterfall, scholar 20 94 44 point flip
    - text: 白天再累(lèi)，晚上他也要点起灯，记下山有多高，水往哪里流。
      scene: mountains night, cave-mouth 20 80 38, lamp-with-flame 24 97 15, open-stitched-book 42 98 17, ink-brush 54 90 14, scholar 72 97 48 sit point
    - text: 这些日记，后来编成了《徐霞客游记》。下回和家人出门，你也把看见的画下来吧！
      scene: paper, green-peak 24 48 28, stitched-book 50 78 42, crayon 80 84 20

- id: wang-zhenyi
  title: 王贞仪和月食
  figure: 王贞仪
  dynasty: 清代
  cover: courtyard night, full-moon 24 28 22, lady 64 96 54 blue point
  pages:
    - text: 两百多年前，圆圆的月亮要是忽然缺了一块，许多人就会喊：“天狗吃月亮啦(la)！”
      scene: old-street night, waning-gibbous-moon 78 20 16, ancient-boy 28 97 40 surprised cheer flip, ancient-girl 62 97 40 surprised flip
    - text: 有个姑娘叫王贞仪，爱算术，也爱看星星。她不信有天狗，要自己弄个明白(bai)。
      scene: old-room night, full-moon 69 36 14, stitched-book 16 95 18, lady 46 96 52 blue point flip
    - text: 她在亭子里挂一盏灯当(dàng)太阳，用圆桌当(dàng)地球，再拿一面圆镜子当(dàng)月亮。
      scene: meadow night, pavilion 30 88 56, red-paper-lantern 30 70 13, round-table 50 98 22, white-circle 66 82 11, lady 84 97 46 blue point
    - text: 她移来移去。灯、桌子、镜子排成一条线时，桌子挡住了光，镜子暗了！
      scene: paper, red-paper-lantern 18 62 24, round-table 51 70 32, black-circle 82 58 16
    - text: 原来，月食是地球挡住了照向月亮的阳光。她把道理写成文章，让更多的人看懂。
      scene: sky night, sun 18 60 32, globe-showing-asia-australia 56 56 24, new-moon 84 50 12

- id: zhan-tianyou
  title: 詹天佑修铁路
  figure: 詹天佑
  dynasty: 清末
  cover: mountains, locomotive 30 92 44, dad 76 96 52 black point
  pages:
    - text: 一百多年前，中国要从北京修一条铁路到张家口。一路全是高山，有人说：中国人自己修不(bu)成。
      scene: mountains, green-peak 24 90 46, green-peak 56 86 36, locomotive 84 96 24
    - text: 工程师詹天佑不怕。他带着大家爬上爬下，白天量(liáng)山，晚上画图。
      scene: hilltop, triangular-flag 28 86 18, dad 56 86 46 black point, triangular-ruler 80 94 14
    - text: 山挡住了路，就挖隧道。两头一起挖，再从山顶打井下去，从中间往两边挖，快多了！
      scene: mountains, cave-mouth 50 88 46, farmer 12 96 34 point flip, pick 28 88 13 flip, pick 72 88 13, farmer 88 96 34 point
    - text: 坡太陡，他就把铁路铺(pū)成“人”字形，再用两个火车头，一个拉，一个推。
      scene: mountains, switchback 50 72 60, locomotive 22 97 28, goods-wagon 50 97 30, locomotive 78 97 28 flip
    - text: 呜，火车翻过大山啦(la)！只(zhǐ)用四年，铁路就修好了。今天，青龙桥车站还立着他的铜像。
      scene: mountains petals, locomotive 24 90 40, dad 62 96 48 black laugh, girl 87 97 34 laugh cheer
