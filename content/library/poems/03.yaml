- id: yuan-ri
  title: 元日
  author: 王安石
  dynasty: 宋
  national: true
  text: 爆竹声中一岁除，春风送暖入屠苏。千门万户曈曈日，总把新桃换旧符。
  meaning: 鞭炮噼里啪啦，旧的一年过去了。春风暖暖的，大人们喝起屠苏酒。太阳照亮千家万户，家家门上都换了新的桃符。
  scene: old-street dawn, sun 16 26 20, firecracker-string 67 62 28, firecracker-string 33 62 28, sparkles 50 74 10, ancient-boy 22 97 38 red laugh cheer, ancient-girl 80 97 38 laugh cheer
- id: qing-ming
  title: 清明
  author: 杜牧
  dynasty: 唐
  national: true
  text: 清明时节雨纷纷，路上(shàng)行人欲断魂。借问酒家何处有？牧童遥指杏花村。
  meaning: 清明节，小雨下个不停，赶路的人心里很难过。他问：“哪里有小酒馆可以歇歇(xie)脚？”放牛的孩子指了指远处开满杏花的村子。
  scene: road grey rain, peach-tree 8 64 20, thatched-hut 22 64 17, peach-tree 35 63 15, water-buffalo 42 98 38, ancient-boy 47 74 27 sit point, poet 82 97 42 calm hold
- id: jiu-yue-jiu-ri
  title: 九月九日忆山东兄弟
  author: 王维
  dynasty: 唐
  national: true
  text: 独在异乡为(wéi)异客，每逢佳节倍思亲。遥知兄弟登高处，遍插茱萸少一人。
  meaning: 一个人住在远方，每到过节就更想念亲人。今天是重(chóng)阳节，兄弟们一定都(dōu)爬上高山，戴上了茱萸，只(zhǐ)少了诗人一个。
  scene: hilltop autumn, wild-goose 20 34 15, wild-goose 38 24 12, maple-tree 82 94 34, poet 50 86 42 sad hold
- id: chu-zhou-xi-jian
  title: 滁州西涧
  author: 韦应(yīng)物
  dynasty: 唐
  national: true
  text: 独怜幽草涧边生，上有黄鹂深树鸣。春潮带雨晚来急，野渡无人舟自横。
  meaning: 诗人最爱溪边静静的小草，还有树上唱歌的黄鹂。傍晚下起雨，水流得(de)更急了。渡口没有人，小船自己横在水上。
  scene: river grey rain, deciduous-tree 86 92 50, oriole 82 48 14, small-boat 36 74 42 turn -5, grass 10 94 18, grass 34 98 15, grass 58 97 14
- id: da-lin-si-tao-hua
  title: 大林寺桃花
  author: 白居易
  dynasty: 唐
  text: 人间四月芳菲尽，山寺桃花始盛开。长恨春归无觅处，不知转入此中来。
  meaning: 四月里，山下的花都谢了，山上寺庙的桃花却刚刚盛开。诗人正发愁找不(bu)到春天，原来春天躲到这里来啦！
  scene: mountains petals, pagoda 52 70 36, peach-tree 18 88 44, peach-tree 88 80 32, poet 62 98 36 laugh point
- id: lu-zhai
  title: 鹿柴(zhài)
  author: 王维
  dynasty: 唐
  national: true
  text: 空山不见人，但闻人语响。返景入深林，复照青苔上。
  meaning: 空空的山里看不(bu)见人，只(zhǐ)听到说话的声音。傍晚的阳光钻(zuān)进深深的树林，又照在绿绿的青苔上。
  scene: forest dusk, sun 52 16 14, old-pine 18 90 54, evergreen-tree 86 88 46, rock 52 92 20, grass 40 95 11, grass 64 96 12
- id: mu-jiang-yin
  title: 暮江吟
  author: 白居易
  dynasty: 唐
  text: 一道残阳铺(pū)水中，半江瑟瑟半江红。可怜九月初三夜，露似真珠月似弓。
  meaning: 夕阳照在江上，江水一半绿，一半红。九月初三的夜晚多可爱呀，露水像一颗颗珍珠，月亮像一张弯弯的弓。
  scene: river dusk, sun 27 42 18, crescent-moon 80 24 16, dewdrops 14 98 18, poet 72 97 38 hold, reeds 93 96 24
- id: ti-xi-lin-bi
  title: 题西林壁
  author: 苏轼
  dynasty: 宋
  national: true
  text: 横看成岭侧成峰，远近高低各不同。不识庐山真面目，只(zhǐ)缘身在此山中。
  meaning: 庐山横着看是长长的山岭，侧着看是尖尖的山峰，远近高低都不一样。为什么看不(bu)清它真正的样子？因为自己就在山里呀。
  scene: mountains mist, green-peak 18 86 56, green-peak 86 84 46 flip, poet 52 96 34 point, red-question-mark 60 60 11
- id: xue-mei
  title: 雪梅
  author: 卢钺
  dynasty: 宋
  text: 梅雪争春未肯降(xiáng)，骚人阁(gē)笔费评章。梅须逊雪三分白，雪却输梅一段香。
  meaning: 梅花和雪花比谁更美，谁也不认输，诗人放下笔，也评不(bu)出来。比白，梅花差(chà)一点；比香，雪花可就输啦(la)。
  scene: snowfield snow, plum-branch 76 72 54, snowflake 22 42 24, poet 32 96 42 blue hold flip
- id: chang-e
  title: 嫦娥
  author: 李商隐
  dynasty: 唐
  text: 云母屏风烛影深，长河渐落晓星沉。嫦娥应(yīng)悔偷灵药，碧海青天夜夜心。
  meaning: 烛光映在屏风上，银河慢慢落下，天快亮了。嫦娥一定后悔偷吃了仙药吧？她住在月亮上，每个夜晚都孤孤单单的。
  scene: sky night, full-moon 52 76 66, lady 46 74 44 pink sad hold, rabbit 68 75 15, cloud 66 91 24, cloud 46 94 32
- id: chu-sai
  title: 出塞
  author: 王昌龄
  dynasty: 唐
  national: true
  text: 秦时明月汉时关，万里长征人未还(huán)。但使龙城飞将(jiàng)在，不教胡马度阴山。
  meaning: 月亮还是古时的月亮，边关还是古时的边关，去远方打仗的人还没回家。要是飞将(jiāng)军还在，一定不让敌人的战马翻过阴山。
  scene: frontier night, full-moon 22 22 18, city-gate 76 68 36, horse 36 98 42, general 41 78 32 sit calm point, war-banner 88 98 30
- id: liang-zhou-ci-wang-han
  title: 凉州词
  author: 王翰
  dynasty: 唐
  national: true
  text: 葡萄(táo)美酒夜光杯，欲饮琵琶(pá)马上催。醉卧沙场君莫笑，古来征战几人回？
  meaning: 杯子里装满葡萄酒，正要喝，琵琶声响了起来。要是醉倒(dǎo)在战场上，请不要笑，从古到今，去打仗的人有几个能回家呢？
  scene: desert night, yurt 18 66 28, horse 84 78 30, general 50 88 44 sit laugh wave, low-desk 48 99 44, grapes 40 86 11, jade-cup 32 68 11, wine-jar 14 97 22
- id: xia-ri-jue-ju
  title: 夏日绝句
  author: 李清照
  dynasty: 宋
  national: true
  text: 生当(dāng)作人杰，死亦为(wéi)鬼雄。至今思项羽，不肯过江东。
  meaning: 活着要做了(liǎo)不(bu)起的人，就是死了，也要做英雄。人们到今天还想念项羽，因为他打了败仗，也不肯过江逃走。
  scene: river dusk wind, small-boat 16 65 20, horse 82 94 34, general 48 97 50 calm, war-banner 18 98 30
- id: bie-dong-da
  title: 别董大
  author: 高适
  dynasty: 唐
  national: true
  text: 千里黄云白日曛，北风吹雁雪纷纷。莫愁前路无知己，天下谁人不识君。
  meaning: 黄云遮住了太阳，北风吹着大雁，雪花纷纷落下。朋友啊，别担心前面的路上没有伙伴，天下有谁不认识你呢？
  scene: road winter dusk snow, wild-goose 30 26 17, wild-goose 52 34 14, poet 28 96 42 wave flip, scholar 68 92 38 hold, zither 69 87 26 turn -20
- id: tian-yuan-za-xing-25
  title: 四时田园杂兴(xìng)（其二十五）
  author: 范成大
  dynasty: 宋
  national: true
  text: 梅子金黄杏子肥，麦花雪白菜花稀。日长篱落无人过，惟有蜻蜓蛱蝶飞。
  meaning: 梅子(zi)金黄，杏子(zi)胖胖，麦花雪白，菜花快落完了。白天变长(cháng)了，大家都在田里忙，篱笆(ba)边只有蜻蜓和蝴蝶飞来飞去。
  scene: field, deciduous-tree 18 88 50, peach 11 66 9, peach 25 68 9, peach 18 54 9, bamboo-fence 68 97 50, dragonfly 54 50 18, butterfly 82 62 16 turn 20, blossom 36 99 14
- id: su-xin-shi
  title: 宿新市徐公店
  author: 杨万里
  dynasty: 宋
  text: 篱落疏疏一径深，树头新绿未成阴。儿童急走追黄蝶，飞入菜花无处寻。
  meaning: 稀稀的篱笆(ba)旁有一条小路，树上的新叶还不多。孩子跑着追黄蝴蝶，蝴蝶飞进黄黄的菜花里，就再也找不(bu)到了。
  scene: road, bamboo-fence 86 74 28, ancient-boy 66 95 40 wave laugh turn -12, rape-flowers 10 80 24, rape-flowers 28 78 20, rape-flowers 12 101 30, rape-flowers 34 100 26, yellow-butterfly 34 60 15 turn -20
- id: qing-ping-yue-cun-ju
  title: 清平乐(yuè)·村居
  author: 辛弃疾
  dynasty: 宋
  text: 茅檐低小，溪上青青草。醉里吴音相媚好，白发(fà)谁家翁媪？大儿锄豆溪东，中儿正织鸡笼。最喜小儿亡(wú)赖，溪头卧剥(bō)莲蓬。
  meaning:
    - 矮矮的草屋旁，溪边长满青草。是谁带着醉意，用家乡话亲热地(de)聊天？原来是白头发的老爷爷和老奶奶。
    - 大儿子在小溪东边的豆田里锄草，二儿子在编鸡笼。小儿子最淘气，正趴在溪边剥(bāo)莲蓬呢。
  scene: pond, thatched-hut 18 48 32, elder 42 49 22 sit laugh flip, old-lady 57 49 22 sit laugh, hoe 77 52 14, farmer 87 53 22, lily-pad 24 90 30, lotus-flower 24 85 26, rock 74 112 44, ancient-boy 72 82 30 red sit laugh, lotus-bud 58 82 18 turn -25
- id: jiang-pan-xun-hua
  title: 江畔独步寻花
  author: 杜甫
  dynasty: 唐
  national: true
  text: 黄师塔前江水东，春光懒困倚微风。桃花一簇开无主，可爱深红爱浅红？
  meaning: 黄师塔前，江水向东流。春风暖暖的，吹得(de)人想睡觉。一丛没有主人的桃花开了，你喜欢深红的，还是浅红的？
  scene: river petals, pagoda 16 58 30, peach-tree 76 94 52, poet 34 97 40 point flip
- id: mi-feng
  title: 蜂
  author: 罗隐
  dynasty: 唐
  national: true
  text: 不论平地与山尖，无限风光尽被占。采得百花成蜜后，为谁辛苦为谁甜？
  meaning: 不管是平地还是山顶，哪里有花，哪里就有蜜蜂。它们采了那么多花，酿成了蜜，是为谁辛苦，又让谁尝到了甜呢？
  scene: mountains, honeybee 30 56 22 flip, honeybee 70 42 16, rape-flowers 13 96 26, chrysanthemum 38 96 26, blossom 60 90 18, honey-pot 84 97 24
- id: du-zuo-jing-ting-shan
  title: 独坐敬亭山
  author: 李白
  dynasty: 唐
  text: 众鸟高飞尽，孤云独去闲。相看两不厌，只(zhǐ)有敬亭山。
  meaning: 鸟儿都飞走了，最后一朵云也慢慢飘远了。诗人看着山，山也看着诗人。怎么看也看不(bu)够的，只有这座敬亭山。
  scene: meadow, green-peak 32 76 66, cloud 84 28 20, wild-goose 60 16 8 flip, poet 78 96 38 sit
