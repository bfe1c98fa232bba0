- id: kong-zi
  title: 孔子学琴
  figure: 孔子
  dynasty: 春秋
  legend: true
  pages:
    - text: 两千五百多年前，有位很有学问(wen)的老师叫孔子。老师也要学本领，相传他曾向师襄学弹(tán)琴。
      scene: old-room, elder 20 94 50 flip, poet 68 90 52 blue sit, zither 68 98 46
    - text: 一首曲(qǔ)子(zi)弹(tán)了十天。师襄说：“可以换新的啦(la)。”孔子说：“还不行，我的手还不熟呢。”
      scene: courtyard, elder 20 95 50 point flip, poet 70 90 50 blue sit, zither 70 98 44, musical-notes 48 56 13
    - text: 手练熟了，师襄又催他。孔子说：“还不行，我还没听懂曲(qǔ)子(zi)里的心事呢。”
      scene: old-room night, lamp-with-flame 16 94 18, poet 52 90 52 blue sit, zither 52 98 46, musical-notes 82 70 13
    - text: 又过了些天，孔子抬起头：“我好像看见作曲(qǔ)的人了！高高的，望着远方，是周文王吧？”
      scene: paper, thought-balloon 68 56 54, emperor 70 42 30, poet 28 88 48 blue sit flip, zither 28 96 42
    - text: 师襄连忙行(xíng)礼：“我的老师说过(guo)，这正是文王的曲(qǔ)子(zi)！”孔子学东西，总要学到真懂才罢休。
      scene: courtyard petals, elder 24 95 50 hold flip turn 12, zither 50 98 28, poet 78 96 52 blue laugh

- id: cang-jie
  title: 仓颉(jié)造字
  figure: 仓颉(jié)
  dynasty: 上古
  legend: true
  cover: mountains, sun 20 28 20, first-characters 28 96 48, elder 74 96 52 point
  pages:
    - text: 传说很久很久以前，世上还没有字。仓颉(jié)帮黄帝记事，有一件事，就在绳子上打一个结(jié)。
      scene: meadow, thatched-hut 18 74 30, cord-knotted-twice 46 92 30, elder 74 96 52 point
    - text: 结(jié)越打越多。这个是说牛，还是说羊？仓颉(jié)自己也糊涂(tu)了。
      scene: meadow, ox 16 78 26 flip, goat 42 76 20, cord-knotted-twice 22 99 20, cord-knotted-twice 44 99 20, elder 76 96 50 sad, red-question-mark 76 42 14
    - text: 一天，他看见地上有许多脚印。鸟有鸟的，兽有兽的，一看就知道谁来过(guo)。
      scene: snowfield, deer 16 76 28, oriole 42 76 13, animal-tracks 30 100 32, elder 76 96 50 point
    - text: 有办法了！太阳圆，就画个圆；月亮弯，就画个弯；山有尖，就画三个尖。一个图就是一个字。
      scene: paper, sun 28 28 19, crescent-moon 51 27 16, three-peaks 71 28 19, first-characters 50 56 68, elder 50 99 40 laugh
    - text: 其实，汉字是许许多多人，用了很久才造出来的。你今天认的字里，还藏(cáng)着他们的画呢！
      scene: garden, first-characters 50 94 40, boy 16 96 40 flip, girl 84 96 40 laugh cheer

- id: wang-xizhi
  title: 王羲之写字换鹅
  figure: 王羲之
  dynasty: 东晋
  legend: true
  cover: river, swimming-goose 20 78 24 flip, swimming-goose 44 76 20 flip, poet 76 98 52 laugh
  pages:
    - text: 一千六百多年前，有位书法家叫王羲之。他最爱两件事：一是写字，二是看鹅。
      scene: old-room, poet 44 86 52 sit point, ink-brush 27 77 17, low-desk 42 98 56, white-goose 85 96 26
    - text: 鹅的脖子一弯一转(zhuǎn)，又柔软又有力。他看得(de)入了迷：写字也该这样呀！
      scene: river, swimming-goose 28 79 34 flip, poet 76 98 48 point
    - text: 相传，一位道士(shi)养了一群好鹅。王羲之想买，道士(shi)说：“不卖。您替我抄一卷(juàn)经，就全送您！”
      scene: courtyard, elder 16 92 48 point flip, white-goose 40 98 20, white-goose 56 88 18, poet 82 96 50
    - text: 王羲之坐下就写。一笔一画，像白鹅在水上游，又轻快又好看。
      scene: old-room, elder 14 94 44 laugh flip, poet 68 86 52 sit point, low-desk 62 98 58, scroll 42 79 14, ink-brush 51 77 17
    - text: 道士(shi)得(dé)了字，王羲之得(dé)了鹅，两个人都乐坏了。后来，人们称他为(wéi)“书圣”。
      scene: road dusk, white-goose 14 92 20, white-goose 32 97 22, white-goose 50 90 18, poet 78 96 50 laugh

- id: cai-lun
  title: 蔡伦造纸
  figure: 蔡伦
  dynasty: 东汉
  cover: courtyard, wooden-tub 18 98 26, blank-sheet 46 86 24, scholar 74 96 52 point
  pages:
    - text: 一千九百多年前，人们常把字写在竹片上。竹片做的书真沉，多了就得(děi)用车拉。
      scene: old-street, ox 18 94 32, old-carriage 52 94 42, bamboo-slips 56 78 14, bamboo-slips 84 96 20
    - text: 丝绸轻，可是太贵。那时也有纸，可是太粗，不好写。蔡伦想：能不能造出又好又便(pián)宜(yi)的纸？
      scene: old-room, cloth-roll 18 94 24, bamboo-slips 44 94 20, scholar 76 96 52, red-question-mark 52 54 14
    - text: 他和工匠找来树皮、破布和旧渔网，剪碎，泡软，再捣成烂烂的浆(jiāng)。
      scene: courtyard, wood 10 96 16, net-on-poles 18 80 24, draped-cloth 28 98 14, wooden-pestle 54 78 26, water-vat 54 96 30, scholar 80 96 50 point
    - text: 把浆(jiāng)放进水里搅匀，捞起薄(báo)薄(báo)的一层。晒干(gān)，揭下来，就是一张纸！
      scene: courtyard, sun 80 22 18, blank-sheet 14 74 18, blank-sheet 36 74 18, wooden-tub 32 97 30, scholar 74 96 50 laugh cheer
    - text: 这种纸又轻又好写，皇帝看了直夸。后来，造纸的办法传到了全世界。
      scene: palace, emperor 32 86 50 laugh flip, scholar 78 98 50 point, blank-sheet 56 86 18

- id: zhang-heng
  title: 张衡和满天星
  figure: 张衡
  dynasty: 东汉
  cover: hilltop night, star-globe 30 90 36, poet 68 92 50 red point
  pages:
    - text: 一千九百多年前，有个人叫张衡。别人睡觉的时候(hou)，他常常在看星星。
      scene: hilltop night, star 20 28 10, star 40 16 8, star 80 24 10, poet 52 86 44 red
    - text: 这颗在哪里，那颗往哪里走，他都记下来。他在书里说，能数(shǔ)出的星星有两千五百颗。
      scene: old-room night, star 68 32 10, poet 48 84 54 red sit point, ink-brush 30 76 18, low-desk 46 98 60, bamboo-slips 88 95 18
    - text: 怎样让大家都看懂星空呢？他做了一个大铜球，标上星星，让滴下的水带着它慢慢转(zhuàn)。
      scene: old-room, water-vat 11 94 20, droplet 11 73 7, star-globe 42 95 42, poet 80 96 50 red point
    - text: 屋里的人看着铜球喊：“这颗星该升起来了！”屋外的人抬头一看，真的升起来了！
      scene: meadow night, tiled-house 24 84 46, glowing-star 84 34 16, scholar 64 96 46 point flip
    - text: 这个铜球叫浑天仪。为了纪念张衡，人们还用他的名字，给月亮上的一座环形山起了名。
      scene: hilltop night, full-moon 68 44 34, star-globe 38 88 38

- id: hua-tuo
  title: 华(huà)佗学动物
  figure: 华(huà)佗
  dynasty: 东汉
  cover: forest, tiger 18 96 32 flip, elder 52 96 52 laugh cheer, monkey 85 96 26
  pages:
    - text: 一千八百多年前，有位名医叫华(huà)佗。他治好了许多人，可他更想让大家少生病。
      scene: old-room, old-lady 22 95 46 sad flip, bowl-of-soup 52 84 15, elder 76 96 52 point
    - text: 他说：“门轴天天转(zhuàn)，就不容易烂。身体也一样，要常常动一动。”
      scene: meadow, wooden-gate 28 90 48, elder 76 96 52 point
    - text: 怎么动呢？跟动物学！学老虎扑一扑，学小鹿伸伸(shen)脖子，学大熊晃(huàng)一(yi)晃(huàng)。
      scene: forest, brown-bear 87 84 28 turn 10, deer 18 76 26 flip, tiger 20 99 30 flip, elder 58 96 48 laugh cheer turn -14
    - text: 再学猿猴跳一跳，学大鸟张开翅膀。五种动物学一遍，就叫“五禽戏”。
      scene: forest, monkey 18 95 28 flip, egret 82 48 26, elder 54 92 48 laugh cheer turn 10
    - text: 他的学生(sheng)吴普天天练，到九十多岁，耳朵还灵，眼睛还亮。你也来学小鸟飞一飞吧！
      scene: meadow dawn, egret 50 38 20, elder 30 96 50 green laugh cheer, ancient-girl 72 97 40 laugh cheer

- id: zhang-qian
  title: 张骞去西域
  figure: 张骞
  dynasty: 西汉
  cover: desert, two-hump-camel 70 90 46, poet 30 96 50 red point
  pages:
    - text: 两千一百多年前，汉武帝想派人去遥远的西边找朋友。路又远又险，张骞说：“我去！”
      scene: palace, emperor 32 84 50 point flip, poet 76 98 50 red hold
    - text: 走到半路，他被匈奴人扣住了，一扣就是十来年。可他一天也没忘记自己要去哪里。
      scene: meadow night, yurt 72 80 38, crescent-moon 20 26 14, soldier 86 97 38, poet 34 96 48 red sad
    - text: 他终于找到机会逃了出来。他没有回家，而是穿过沙漠，翻过雪山，接着往西走。
      scene: desert wind, snow-peak 18 68 34, poet 42 96 44 red point, two-hump-camel 78 94 38
    - text: 在西域，他见到了高大的骏马、成串的葡萄。离家十三年后，他把见闻带回了长(cháng)安。
      scene: meadow, horse 24 90 44 flip, grapes 54 96 18, poet 80 96 50 red laugh
    - text: 后来，走这条路的人越来越多。丝绸运过去，葡萄传过来，人们叫它“丝绸之路”。
      scene: desert dusk, two-hump-camel 26 92 40, cloth-roll 33 69 14, two-hump-camel 74 94 40 flip, grapes 67 69 14

- id: xuan-zang
  title: 玄奘(zàng)取经
  figure: 玄奘(zàng)
  dynasty: 唐代
  cover: desert dusk, horse 72 92 42, monk 32 96 52 hold
  pages:
    - text: 你知道唐僧吗？历史上真有这个人，他叫玄奘(zàng)。大约一千四百年前，他动身去印度求学。
      scene: road dawn, city-gate 78 74 38, monk 38 96 50 point
    - text: 他可没有孙悟空帮忙。走进大沙漠的时候(hou)，陪着他的只有一匹老马。
      scene: desert, sun 78 26 20, monk 34 92 38 hold, horse 66 92 34
    - text: 水袋打翻了！他四夜五天没喝上水。幸好老马带着他，找到了一片青草和一池清水。
      scene: desert, grass 10 86 16, puddle 26 98 38, horse 54 86 32, monk 82 97 44 laugh cheer
    - text: 到了印度，他跟着老师学了好多年。遇到不懂的，就一遍一遍地(de)问。
      scene: meadow, palm-tree 12 74 34, elephant 86 74 22, monk 34 96 46 red sit flip, monk 66 96 44 sit
    - text: 他带着六百多部经书回到长(cháng)安，又用十九年翻译。放经书的大雁塔，今天还在西安呢。
      scene: meadow, pagoda 28 88 64, scroll 52 96 14, monk 76 96 48 hold

- id: zheng-he
  title: 郑和下西洋
  figure: 郑和
  dynasty: 明代
  cover: sea, sailing-junk 18 68 26, sailing-junk 84 70 26, sailing-junk 50 94 58
  pages:
    - text: 六百多年前，郑和带着两万多人出海了。大船一艘接一艘，像一座漂(piāo)在海上的城。
      scene: beach, sailing-junk 14 60 22, sailing-junk 38 63 30, sailing-junk 62 59 20, scholar 82 97 48 red point
    - text: 大海没有边，怎么认路呢？他们看指南针，到了夜里，还看天上的星星。
      scene: sea night, glowing-star 24 26 13, sailing-junk 62 88 50, compass 18 94 24
    - text: 大风来了，浪像小山一样高。郑和跟水手们一起稳住船，闯了过去。
      scene: sea grey rain, sailing-junk 56 86 52 turn 12, rolling-wave 18 96 38 flip, rolling-wave 86 98 30
    - text: 每到一个地方(fang)，他们就拿出丝绸和瓷器，换来香料和宝石。还有人送给他们长(cháng)颈鹿！
      scene: beach, giraffe 20 92 52 flip, gem-stone 44 97 10, cloth-roll 58 97 16, scholar 82 97 48 red point
    - text: 郑和一共远航了七次。船队到过(guo)三十多个国家和地区，最远到了非洲。
      scene: sea dawn, desert-island 12 62 22, sailing-junk 40 64 18, sailing-junk 62 64 18, sailing-junk 84 66 20, sailing-junk 24 90 36, sailing-junk 68 98 46

- id: sun-bin
  title: 孙膑巧赛马
  figure: 孙膑
  dynasty: 战国
  cover: meadow, horse 28 90 46, scholar 76 96 48 sit point
  pages:
    - text: 两千三百多年前，齐国的将(jiāng)军田忌爱和齐王赛马。一共比三场，可他的马总是慢一点。
      scene: meadow, horse 18 80 28, horse 46 92 28, general 82 97 46 sad
    - text: 他的朋友孙膑看出来了：两边的马都分快、中、慢三等。他说：“不用换马，换换(huan)顺序就能赢。”
      scene: meadow, horse 22 66 26, horse 50 66 21, horse 74 66 16, general 20 99 38 flip, scholar 76 99 38 sit point
    - text: 第一场，孙膑让最慢的马，去和齐王最快的马比。当然输啦(la)，齐王哈哈大笑。
      scene: meadow, horse 18 84 34, horse 60 76 16, emperor 84 98 44 laugh
    - text: 第二场，快马对齐王的中等马，赢了！第三场，中等马对齐王的慢马，又赢了！
      scene: meadow, war-banner 14 72 22, horse 38 98 38, dashing-away 64 94 12, horse 82 80 22
    - text: 输一场，赢两场，田忌胜了。齐王听说是孙膑的主意(yi)，就请他做了军师。
      scene: palace, emperor 50 80 44 laugh, general 18 98 46 laugh flip, scholar 80 98 44 sit point

- id: wen-yanbo
  title: 文彦博灌水取球
  figure: 文彦博
  dynasty: 北宋
  legend: true
  pages:
    - text: 一千多年前，有个孩子叫文彦博。相传有一天，他和伙伴们在大树下踢球。
      scene: meadow, deciduous-tree 18 78 48, ancient-girl 32 97 38 laugh cheer, leather-ball 55 92 13, ancient-boy 78 96 42 blue laugh
    - text: 球滚呀滚，咚，掉进了树下的深洞里。
      scene: meadow, deciduous-tree 22 84 56, hole 36 98 28, leather-ball 38 92 11, ancient-girl 76 96 40 surprised
    - text: 用树枝拨，够不(bu)着(zháo)；换根长(cháng)的，还是拨不(bu)上来。洞里黑黑的，谁也不能下去。
      scene: meadow, deciduous-tree 22 84 56, hole 36 98 28, stick 46 92 22, ancient-boy 64 96 38 point, ancient-girl 87 97 36 cry hold
    - text: 文彦博想起来，球是会浮在水上的！他叫大家提来水，一桶一桶往洞里倒(dào)。
      scene: meadow, deciduous-tree 22 84 56, hole 36 98 28, droplet 40 89 8, wooden-bucket 52 86 17 turn -70, ancient-boy 72 96 42 blue point, wooden-bucket 92 97 14
    - text: 水越来越高，球也越来越高。瞧，它自己浮上来啦(la)！
      scene: meadow, deciduous-tree 22 84 56, puddle 36 98 30, leather-ball 36 93 13, ancient-boy 64 96 40 blue laugh, ancient-girl 87 97 36 laugh cheer

- id: wang-rong
  title: 王戎识李
  figure: 王戎
  dynasty: 魏晋
  legend: true
  pages:
    - text: 相传一千七百多年前，七岁的王戎和伙伴们出去玩。大家走得(de)又热又渴。
      scene: road, sun 80 26 20, plum-tree 14 70 24, ancient-girl 30 96 38, ancient-boy 56 94 38 red, ancient-boy 82 97 42 blue
    - text: 路边有棵李子(zi)树，果子把树枝都压弯了。伙伴们抢着跑过去，只有王戎站着不动。
      scene: road, plum-tree 24 84 54, ancient-girl 30 98 32 laugh cheer, ancient-boy 54 94 32 red laugh cheer, ancient-boy 86 97 40 blue
    - text: 有人问：“你怎么不去？”他说：“路上人来人往，要是李子(zi)甜，早就被摘光了。它准是苦的。”
      scene: road, plum-tree 18 74 36, farmer 44 96 48 flip, ancient-boy 80 97 42 blue point
    - text: 伙伴们一尝，哎呀，真苦！王戎一口也没吃，看一看，想一想，就猜对了。路边的野果，我们可不能乱尝。
      scene: road, plum-tree 22 78 46, ancient-girl 26 98 38 cry hold flip, purple-circle 26 91 6, ancient-boy 54 96 36 red surprised cheer, ancient-boy 84 97 42 blue laugh
