- id: su-jian-de-jiang
  title: 宿建德江
  author: 孟浩然
  dynasty: 唐
  text: 移舟泊烟渚，日暮客愁新。野旷天低树，江清月近人。
  meaning: 小船停在雾蒙(méng)蒙(méng)的沙洲边，天黑了，诗人想家了。原野真宽，天好像比树还低；江水真清，水里的月亮就陪在身边。
  scene: lake night mist, deciduous-tree 86 58 20, poet 50 78 28 sit sad hold, awning-boat 60 84 48, full-moon 24 96 18, full-moon 24 24 14
- id: wang-hu-lou
  title: 六月二十七日望湖楼醉书
  author: 苏轼
  dynasty: 宋
  national: true
  text: 黑云翻墨未遮山，白雨跳珠乱入船。卷(juǎn)地风来忽吹散，望湖楼下水如天。
  meaning: 黑云像打翻的墨水，还没遮住山，雨点就像白珠子(zi)一样跳进船里。忽然一阵大风把云吹散(sàn)，湖水又像天空一样平静了。
  scene: lake grey rain, dark-cloud 26 36 40, dark-cloud 60 27 28, old-tower 84 60 36, awning-boat 40 90 50, sweat-droplets 24 74 11
- id: xi-jiang-yue
  title: 西江月·夜行黄沙道中
  author: 辛弃疾
  dynasty: 宋
  text: 明月别枝惊鹊，清风半夜鸣蝉。稻花香里说丰年，听取蛙声一片。七八个星天外，两三点雨山前。旧时茅店社林边，路转溪桥忽见(xiàn)。
  meaning:
    - 月光惊醒了枝头的喜鹊，半夜的凉风送来蝉的叫声。稻花香香的，青蛙呱呱叫，好像在说：今年要大丰收啦(la)！
    - 天边有七八颗星星，山前落下两三点雨。从前那家小茅店在哪里呢？拐个弯，走过小桥，它一下子就在眼前了。
  scene: field night, full-moon 22 24 18, thatched-hut 84 62 20, stone-bridge 62 66 18, deciduous-tree 13 72 34, magpie 15 42 13 flip, ripe-grain 12 98 26, sitting-frog 32 97 16, sitting-frog 48 92 11, poet 76 97 36 laugh
- id: chun-ri
  title: 春日
  author: 朱熹
  dynasty: 宋
  national: true
  text: 胜日寻芳泗水滨，无边光景一时新。等闲识得东风面，万紫千红总是春。
  meaning: 天气真好，诗人到泗水边看花，到处都换上了新模(mú)样。春风长(zhǎng)什么样？一看就知道：红的花，紫的花，全都是春天。
  scene: river petals, sun 50 24 18, peach-tree 14 88 40, willow 88 86 36, scholar 52 95 38 laugh cheer, cherry-blossom 28 99 12, hibiscus 74 99 13, blossom 90 100 13
- id: hui-xiang-ou-shu
  title: 回乡偶书
  author: 贺知章
  dynasty: 唐
  national: true
  text: 少(shào)小离家老大回，乡音无改鬓毛衰。儿童相见不相识，笑问客从何处来。
  meaning: 诗人小时候离开家，老了才回来。家乡话没有变，头发却又白又少了。孩子们不认识他，笑着问：“客人，您从哪里来呀？”
  scene: road, thatched-hut 18 66 28, willow 88 66 28, ancient-girl 14 96 32 flip, ancient-boy 38 97 34 point laugh flip, elder 74 96 48 hold
- id: lang-tao-sha
  title: 浪淘沙（其一）
  author: 刘禹锡
  dynasty: 唐
  national: true
  text: 九曲(qū)黄河万里沙，浪淘风簸(bǒ)自天涯。如今直上银河去，同到牵牛织女家。
  meaning: 弯弯曲曲的黄河带着泥沙，翻着大浪从天边流来。现在就顺着它一直上到银河，一起去牛郎和织女家做客吧！
  scene: gorge night wind, sparkles 34 22 12, sparkles 52 34 10, star 64 16 9, poet 52 86 28 wave laugh turn 8, small-boat 52 92 42 turn 8
- id: jiang-nan-chun
  title: 江南春
  author: 杜牧
  dynasty: 唐
  national: true
  text: 千里莺啼绿映红，水村山郭酒旗风。南朝四百八十寺，多少楼台烟雨中。
  meaning: 江南到处有黄莺唱歌，绿树衬着红花，水边的村子里酒旗飘飘。从前留下的许多寺庙和楼台，都藏在细细的烟雨里。
  scene: river rain, pagoda 60 57 26, old-tower 84 58 22, willow 12 90 40, oriole 14 54 12 flip, peach-tree 40 97 28, tiled-house 74 98 32, wine-jar 93 99 12
- id: shu-hu-yin-xian-sheng-bi
  title: 书湖阴先生壁
  author: 王安石
  dynasty: 宋
  national: true
  text: 茅檐长扫净无苔，花木成畦手自栽。一水护田将绿绕，两山排闼送青来。
  meaning: 小院常常打扫，干干净净，一排排花木都是主人自己种(zhòng)的。小河抱着绿绿的田，两座山好像推开门，把青色送了进来。
  scene: field, green-peak 60 60 36, green-peak 88 60 30 flip, thatched-hut 22 86 42, elder 54 96 34 point flip, chrysanthemum 73 97 15, blossom 83 97 13, chrysanthemum 93 97 15
- id: han-shi
  title: 寒食
  author: 韩翃
  dynasty: 唐
  text: 春城无处不飞花，寒食东风御柳斜。日暮汉宫传蜡烛，轻烟散入五侯家。
  meaning: 春天的京城到处飞着花，寒食节的风吹斜了柳条。这天家家不生火，傍晚皇宫却送出蜡烛，轻烟飘进了大官的家。
  scene: old-street dusk petals, willow 12 90 44 turn 6, official 64 96 44 point, candle 46 80 16
- id: shi-wu-ye-wang-yue
  title: 十五夜望月
  author: 王建
  dynasty: 唐
  text: 中庭地白树栖鸦，冷露无声湿桂花。今夜月明人尽望，不知秋思落谁家。
  meaning: 月光把院子照得白白的，乌鸦在树上睡了，露水悄悄打湿了桂花。今晚人人都在看月亮，不知道是谁在想念亲人呢？
  scene: courtyard night autumn, full-moon 62 27 24, deciduous-tree 16 92 50, crow 18 47 13 flip, poet 54 97 42 calm hold flip, low-desk 84 97 26, moon-cake 84 90 11
- id: chang-ge-xing
  title: 长歌行
  author: 乐(yuè)府民歌
  dynasty: 汉
  national: true
  text: 青青园中葵，朝(zhāo)露待日晞。阳春布德泽，万物生光辉。常恐秋节至，焜黄华(huā)叶衰。百川东到海，何时复西归？少(shào)壮不努力，老大徒伤悲！
  meaning:
    - 园子(zi)里的葵菜绿油油的，太阳一出来，露水就干(gān)了。春天送来阳光，万物都亮闪闪的。就怕秋天一到，花和叶都枯黄了。
    - 河水向东流进大海，不会再流回来，时间也是这样。小时候不努力，等到老了，再难过也来不(bu)及啦(la)。
  scene: river dawn, sun 78 32 22, leafy-plant 10 96 22, leafy-plant 28 98 18, ancient-boy 58 97 40 blue sit hold, bamboo-slips 52 95 14 turn -15, dewdrops 86 98 16
- id: ma-shi
  title: 马诗
  author: 李贺
  dynasty: 唐
  text: 大漠沙如雪，燕(yān)山月似钩。何当金络脑，快走踏清秋。
  meaning: 月光下，沙漠白得(de)像雪，山上的月亮像弯弯的钩子。马儿在想：什么时候能戴上金笼(lóng)头(tou)，在秋天里痛快地(de)跑一跑呢？
  scene: desert night, crescent-moon 76 30 22, horse 44 92 52
- id: shi-hui-yin
  title: 石灰吟
  author: 于谦
  dynasty: 明
  national: true
  text: 千锤万凿出深山，烈火焚烧若等闲。粉骨碎身浑不怕，要留清白在人间。
  meaning: 石头被敲打千万次，才从深山里出来，再用大火烧成石灰。它碎成粉也不怕，要把清白留下来。做人也要这样正直。
  scene: mountains, rock 18 90 26, hammer 28 68 20, fire 56 88 38, rock 56 94 20, official 86 97 36 calm point
- id: zhu-shi
  title: 竹石
  author: 郑燮
  dynasty: 清
  national: true
  text: 咬定青山不放松，立根原在破岩中。千磨万击还坚劲(jìng)，任尔东西(xī)南北风。
  meaning: 竹子紧紧咬住青山，把根扎(zhā)在石头缝(fèng)里。不管被吹打多少(shao)次，它还是那么结(jiē)实。东西(xī)南北的风，你们尽(jǐn)管吹吧！
  scene: hilltop wind, bamboo 50 84 62 turn 5, rock 38 96 30, rock 59 97 28 flip, leaf-fluttering-in-wind 86 40 13
- id: song-yuan-er
  title: 送元二使安西
  author: 王维
  dynasty: 唐
  national: true
  text: 渭城朝(zhāo)雨浥轻尘，客舍青青柳色新。劝君更尽一杯酒，西出阳关无故人。
  meaning: 早上的小雨打湿了尘土，旅店旁的柳树又绿又新。朋友，再喝一杯吧！往西走出阳关，就见不(bu)到老朋友了。
  scene: road dawn rain, tiled-house 18 68 32, willow 86 72 38, poet 30 97 42 point flip, wine-jar 51 97 15, official 72 97 42 calm hold
- id: chun-ye-xi-yu
  title: 春夜喜雨
  author: 杜甫
  dynasty: 唐
  national: true
  text: 好雨知时节，当春乃发生。随风潜入夜，润物细无声。野径云俱黑，江船火独明。晓看红湿处，花重锦官城。
  meaning:
    - 好雨好像知道时间，春天一到就来了。它跟着风，在夜里悄悄落下，让花草喝饱水，一点声音也没有。
    - 小路和云都黑黑的，只有江上的小船亮着灯。等天亮再看吧，带着雨水的红花沉甸甸的，一定开满了锦官城。
  scene: river night rain, awning-boat 30 73 34, red-paper-lantern 18 65 10, peach-tree 82 94 42, hibiscus 12 97 14, seedling 34 97 12, hibiscus 54 98 13
- id: zao-chun
  title: 早春呈水部张十八员外
  author: 韩愈
  dynasty: 唐
  national: true
  text: 天街小雨润如酥，草色遥看近却无。最是一年春好处，绝胜烟柳满皇都(dū)。
  meaning: 京城的小雨又细又滑。小草刚发芽，远看绿绿一片，走近却看不(bu)见。这是春天最好的时候，比满城绿柳的时候还要美。
  scene: road rain, city-gate 60 64 30, seedling 10 76 8, seedling 22 70 6, seedling 80 80 8, seedling 90 94 10, poet 44 97 40 point flip
- id: jiang-shang-yu-zhe
  title: 江上渔者
  author: 范仲淹
  dynasty: 宋
  national: true
  text: 江上往来人，但爱鲈鱼美。君看一叶舟，出没(mò)风波里。
  meaning: 江边来来往往的人，只(zhǐ)知道鲈鱼好吃。请你看看那条打鱼的小船吧，它像一片树叶，在大风大浪里一上一下，多危险啊。
  scene: sea grey wind, farmer 50 70 30 sit calm point turn -14, small-boat 49 77 44 turn -14, rolling-wave 86 106 40, rolling-wave 12 104 34 flip, fish 46 96 14
- id: bo-chuan-gua-zhou
  title: 泊船瓜洲
  author: 王安石
  dynasty: 宋
  national: true
  text: 京口瓜洲一水间，钟山只(zhǐ)隔数重(chóng)山。春风又绿江南岸，明月何时照我还(huán)。
  meaning: 京口和瓜洲只(zhǐ)隔着一条江，再过几座山，就到我在钟山的家了。春风又把江南吹绿了，月亮啊，你什么时候照着我回家呢？
  scene: river night, full-moon 22 26 20, poet 38 72 28 calm hold, awning-boat 48 77 44, willow 88 96 38, grass 14 96 15, grass 52 98 12
- id: you-yuan-bu-zhi
  title: 游园不值
  author: 叶绍翁
  dynasty: 宋
  national: true
  text: 应(yīng)怜屐齿印苍苔，小扣柴扉久不开。春色满园关不住，一枝红杏出墙来。
  meaning: 诗人轻轻敲门，好久也没人开，主人大概怕青苔被踩坏吧。可是满园的春天关不(bu)住，一枝红杏花已经伸出墙来啦！
  scene: courtyard, plum-branch 28 36 38 flip, wooden-gate 72 72 44, poet 44 96 42 wave flip, grass 10 76 11, grass 88 84 10
