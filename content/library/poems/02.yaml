- id: cun-ju
  title: 村居
  author: 高鼎
  dynasty: 清
  national: true
  text: 草长(zhǎng)莺飞二月天，拂堤杨柳醉春烟。儿童散学归来早，忙趁东风放纸鸢。
  meaning: 二月里，小草长(zhǎng)高了，黄莺飞来了，柳条轻轻摸着河岸。孩子们放学早，赶紧趁着春风，把风筝放上天。
  scene: meadow wind, willow 14 72 40, oriole 16 36 12 flip, kite 52 54 34, ancient-boy 72 84 38 wave laugh, ancient-girl 40 97 34 laugh cheer
- id: yong-liu
  title: 咏柳
  author: 贺知章
  dynasty: 唐
  national: true
  text: 碧玉妆成一树高，万条垂下绿丝绦。不知细叶谁裁出，二月春风似剪刀。
  meaning: 高高的柳树像是用绿玉打扮的，垂下来的柳条像许多绿丝带。细细的叶子是谁剪出来的？原来二月的春风就是剪刀呀。
  scene: river wind, willow 40 94 72, swallow 82 30 15 turn -50, swallow 86 52 12 turn -60
- id: gu-yuan-cao
  title: 赋得古原草送别
  author: 白居易
  dynasty: 唐
  national: true
  text: 离离原上草，一岁一枯荣。野火烧不尽，春风吹又生。远芳侵古道，晴翠接荒城。又送王孙去，萋萋满别情。
  meaning:
    - 原野上的草真茂盛，每年秋天变黄，春天变绿。野火也烧不(bu)完它，春风一吹，它又长出来了。
    - 香香的青草长满了古老的小路，一直绿到远处的旧城。又要送朋友走了，连小草都好像舍不得他。
  scene: road, city-gate 62 64 20, scholar 54 80 22 wave, poet 28 97 38 wave flip, grass 8 86 20, grass 78 84 18, grass 90 99 24, grass 10 70 11
- id: xiao-chu-jing-ci-si
  title: 晓出净慈寺送林子(zǐ)方
  author: 杨万里
  dynasty: 宋
  national: true
  text: 毕竟西湖六月中，风光不与四时同。接天莲叶无穷碧，映日荷花别样红。
  meaning: 六月的西湖，就是和别的时候不一样。绿绿的莲叶一直连到天边，太阳一照，荷花显得(de)特别红。
  scene: lake dawn, sun 76 30 20, lily-pad 14 66 18, lily-pad 40 64 16, lily-pad 62 66 18, lily-pad 88 68 20, lily-pad 50 82 30, lily-pad 18 96 38, lily-pad 80 98 40, lotus-flower 24 90 38, lotus-flower 76 92 32, lotus-bud 52 78 24
- id: jue-ju-huang-li
  title: 绝句
  author: 杜甫
  dynasty: 唐
  national: true
  text: 两个黄鹂鸣翠柳，一行(háng)白鹭上青天。窗含西岭千秋雪，门泊东吴万里船。
  meaning: 两只黄鹂在绿柳上唱歌，一行(háng)白鹭飞上蓝天。窗外是西边山上多年不化的雪，门口停着从很远的东吴开来的船。
  scene: river, snow-peak 78 58 28, willow 22 96 54, oriole 13 50 14 flip, oriole 32 50 14, egret 50 20 14, egret 66 26 14, egret 82 32 14, sailing-junk 70 80 28
- id: min-nong-1
  title: 悯农（其一）
  author: 李绅
  dynasty: 唐
  national: true
  text: 春种(zhòng)一粒粟，秋收万颗子。四海无闲田，农夫犹饿死。
  meaning: 春天种下一粒种子，秋天能收好多粮食。到处的田都种(zhòng)满了，可还有农民饿死。诗人心里很难过，觉得这不公平。
  scene: field autumn, ripe-grain 12 80 24, ripe-grain 32 78 22, ripe-grain 88 80 24, ripe-grain 18 99 30, farmer 62 96 46 sit sad hold, basket 86 98 18
- id: zhou-ye-shu-suo-jian
  title: 舟夜书所见
  author: 查(zhā)慎行
  dynasty: 清
  text: 月黑见渔灯，孤光一点萤。微微风簇浪，散作满河星。
  meaning: 黑黑的夜里没有月亮，只有渔船上的一盏灯，像一只萤火虫。微风吹起小波浪，灯光散(sàn)开，变成了满河的星星。
  scene: lake night, awning-boat 52 74 46, red-paper-lantern 37 63 12, sparkles 28 86 11, sparkles 56 94 12, sparkles 80 84 10, star 14 94 6, star 44 82 5, star 70 78 4, star 88 97 6
- id: suo-jian
  title: 所见
  author: 袁枚
  dynasty: 清
  national: true
  text: 牧童骑黄牛，歌声振林樾。意欲捕鸣蝉，忽然闭口立。
  meaning: 放牛的孩子骑着黄牛，歌声传遍了树林。咦，他怎么忽然闭上嘴，站住不动了？原来是想捉树上正在叫的蝉。
  scene: forest, deciduous-tree 16 90 64, cicada 17 84 12, ox 66 97 46, ancient-boy 72 68 32 sit calm point
- id: shan-xing
  title: 山行
  author: 杜牧
  dynasty: 唐
  national: true
  text: 远上寒山石径斜，白云生处有人家。停车坐爱枫林晚，霜叶红于二月花。
  meaning: 弯弯的石头小路通到山上，白云飘起的地方住着人家。诗人停下车，因为傍晚的枫树林太美了，枫叶比春天的花还红。
  scene: mountains autumn, thatched-hut 50 34 13, cloud 60 42 16, maple-tree 14 80 40, maple-tree 42 72 26, old-carriage 82 95 34, poet 54 97 38 point, maple-leaf 24 96 10 turn 30
- id: zeng-liu-jing-wen
  title: 赠刘景文
  author: 苏轼
  dynasty: 宋
  text: 荷尽已无擎雨盖，菊残犹有傲霜枝。一年好景君须记，最是橙黄橘绿时。
  meaning: 荷花谢了，大伞一样的荷叶也没了。菊花枯了，枝条还在霜里挺着。朋友，你要记住，橙子黄、橘子(zi)绿的时候，风景最好。
  scene: river autumn, deciduous-tree 20 94 52, tangerine 12 70 10, tangerine 27 74 10, tangerine 21 58 10, poet 58 97 40 point, elder 85 97 38 hold
- id: ye-shu-suo-jian
  title: 夜书所见
  author: 叶绍翁
  dynasty: 宋
  text: 萧萧梧叶送寒声，江上秋风动客情。知有儿童挑(tiǎo)促织，夜深篱落一灯明。
  meaning: 秋风吹得(de)梧桐叶沙沙响，出门在外的诗人想家了。夜深了，篱笆(ba)边还亮着一盏灯，一定是孩子们在捉蟋蟀吧。
  scene: meadow night autumn, maple-tree 14 70 38, fallen-leaf 40 44 12, bamboo-fence 76 74 44, cricket 26 94 16 flip, ancient-boy 56 96 36 sit point laugh, ancient-girl 84 94 34 hold, red-paper-lantern 83 96 12
- id: wang-tian-men-shan
  title: 望天门山
  author: 李白
  dynasty: 唐
  national: true
  text: 天门中断楚江开，碧水东流至此回。两岸青山相对出，孤帆一片日边来。
  meaning: 大江把天门山从中间冲开，绿绿的江水在这里打了个转(zhuàn)。两岸的青山面对面迎过来，一只小船从太阳那边漂来了。
  scene: gorge dawn, sun 50 46 20, sailing-junk 50 88 34
- id: yin-hu-shang
  title: 饮湖上初晴后雨
  author: 苏轼
  dynasty: 宋
  national: true
  text: 水光潋滟晴方好，山色空蒙雨亦奇。欲把西湖比西子，淡妆浓抹总相宜。
  meaning: 晴天，西湖的水亮闪闪的，真好看；雨天，山朦朦胧胧的，也很美。西湖就像美丽的西施，怎么打扮都好看。
  scene: lake mist, sun 16 26 20, cloud-with-rain 80 32 26, pagoda 82 57 22, stone-bridge 24 64 30, poet 48 86 28 sit, awning-boat 58 92 48
- id: wang-dong-ting
  title: 望洞庭
  author: 刘禹锡
  dynasty: 唐
  national: true
  text: 湖光秋月两相和，潭面无风镜未磨。遥望洞庭山水翠，白银盘里一青螺。
  meaning: 秋天的月光照着洞庭湖，没有风，湖面像一面还没磨亮的铜镜。远远看去，湖里的小山就像银盘子里的一只青螺。
  scene: sea night, full-moon 74 30 22, green-peak 48 76 36, sparkles 76 72 10, sparkles 22 84 8, reeds 90 103 28
- id: zao-fa-bai-di-cheng
  title: 早发白帝城
  author: 李白
  dynasty: 唐
  national: true
  text: 朝(zhāo)辞白帝彩云间，千里江陵一日还(huán)。两岸猿声啼不住，轻舟已过万重(chóng)山。
  meaning: 早上离开彩云里的白帝城，一天就能回到千里外的江陵。两岸的猿猴还在叫个不停，轻快的小船已经穿过了好多好多座山。
  scene: gorge dawn, city-gate 52 44 15, cloud 45 50 14, cloud 58 50 14, monkey 16 50 18 flip, monkey 86 46 16, poet 50 88 30 laugh point, small-boat 50 94 44 turn -4
- id: cai-lian-qu
  title: 采莲曲
  author: 王昌龄
  dynasty: 唐
  text: 荷叶罗裙一色裁，芙蓉向脸两边开。乱入池中看不见，闻歌始觉有人来。
  meaning: 采莲姑娘的裙子和荷叶一样绿，脸蛋和荷花一样红。她进了荷塘，就找不(bu)到了。听见歌声，才知道她来啦。
  scene: pond, ancient-girl 50 82 42 green laugh hold, small-boat 50 88 48, lily-pad 24 97 36, lily-pad 78 98 36, lotus-flower 24 90 40, lotus-flower 77 91 42, musical-notes 72 38 14
- id: jue-ju-chi-ri
  title: 绝句
  author: 杜甫
  dynasty: 唐
  national: true
  text: 迟日江山丽，春风花草香。泥融飞燕子(zi)，沙暖睡鸳鸯。
  meaning: 春天的太阳照着山和江，风里有花草的香味。泥土变软了，燕子飞来飞去衔泥做窝；沙滩晒暖了，鸳鸯在上面睡觉。
  scene: river, sun 18 26 20, swallow 54 34 17 turn -50, swallow 80 26 14 turn -60, mandarin-duck 40 97 24 flip, mandarin-duck 64 97 22, zzz 56 74 10, cherry-blossom 12 96 13, blossom 88 97 16
- id: hui-chong-chun-jiang
  title: 惠崇春江晚景
  author: 苏轼
  dynasty: 宋
  national: true
  text: 竹外桃花三两枝，春江水暖鸭先知。蒌蒿满地芦芽短，正是河豚欲上时。
  meaning: 竹林外开了两三枝桃花。江水变暖了，游水的鸭子最先知道。地上长满蒌蒿，芦苇冒出小芽，河豚也快要游上来了。
  scene: river, bamboo 10 92 44, peach-tree 32 96 32, duck 58 74 19, duck 82 69 15, blowfish 76 82 10, reeds 92 99 20, grass 62 98 12
- id: san-qu-dao-zhong
  title: 三衢道中
  author: 曾(zēng)几(jī)
  dynasty: 宋
  national: true
  text: 梅子黄时日日晴，小溪泛尽却山行。绿阴不减来时路，添得黄鹂四五声。
  meaning: 梅子(zi)黄了，天天都是晴天。诗人坐船到了小溪的尽头，再走山路。树荫还和来时一样浓，又多了几声黄鹂的歌唱。
  scene: road, sun 52 22 16, deciduous-tree 14 80 48, deciduous-tree 88 78 42, oriole 16 37 14 flip, oriole 86 41 12, poet 48 95 40 laugh
- id: yi-jiang-nan
  title: 忆江南
  author: 白居易
  dynasty: 唐
  national: true
  text: 江南好，风景旧曾谙。日出江花红胜火，春来江水绿如蓝。能不忆江南？
  meaning: 江南真好，那里的风景诗人很熟悉。太阳一出来，江边的花比火还红；春天一到，江水绿得(de)像蓝草染过(guo)一样。怎么能不想念江南呢？
  scene: river dawn, sun 58 44 22, awning-boat 52 74 28, willow 90 86 38, hibiscus 10 92 18, hibiscus 28 98 16, hibiscus 48 97 13, hibiscus 68 99 16
