- id: fu-rong-lou
  title: 芙蓉楼送辛渐
  author: 王昌龄
  dynasty: 唐
  national: true
  text: 寒雨连江夜入吴，平明送客楚山孤。洛阳亲友如相问，一片冰心在玉壶。
  meaning: 冷冷的雨下了一夜，天亮时诗人送朋友上路。他说：“洛阳的亲友要是问起我，就说我的心还像玉壶里的冰一样干净。”
  scene: river dawn rain, green-peak 16 58 28, pavilion 84 90 40, scholar 24 73 24 hold flip, awning-boat 32 77 38, poet 60 98 38 calm hold
- id: sai-xia-qu
  title: 塞(sài)下曲
  author: 卢纶
  dynasty: 唐
  national: true
  text: 月黑雁飞高，单(chán)于夜遁逃。欲将轻骑逐，大雪满弓刀。
  meaning: 黑黑的夜里，大雁被惊得(de)高高飞起，敌人的首领悄悄逃跑了。将军正要带着骑兵去追，大雪落满了他们的弓和刀。
  scene: snowfield night snow, wild-goose 22 26 16, wild-goose 44 18 12, horse 40 96 42, general 45 76 32 sit calm point, soldier 80 96 36 calm, strung-bow 68 92 20 flip
- id: mo-mei
  title: 墨梅
  author: 王冕
  dynasty: 元
  national: true
  text: 我家洗砚池头树，朵朵花开淡墨痕。不要人夸好颜色，只(zhǐ)留清气满乾坤。
  meaning: 我家洗砚台(tai)的水池边有一棵梅树，朵朵梅花都带着淡淡的墨色。它不要别人夸颜色好看，只(zhǐ)想把清香留在天地间。
  scene: paper, white-plum-branch 64 70 66, inkstone 28 94 36, ink-brush 58 98 30 turn 50
- id: qi-qiao
  title: 乞巧
  author: 林杰
  dynasty: 唐
  text: 七夕今宵看碧霄，牵牛织女渡河桥。家家乞巧望秋月，穿尽红丝几万条。
  meaning: 七夕的晚上，大家抬头看天，传说牛郎和织女要过桥相会。家家的女孩对着月亮穿针，盼着(zhe)手更巧，红线用了好多好多。
  scene: sky night, crescent-moon 16 24 18, stone-bridge 50 98 76, farmer 34 68 30 point flip, lady 66 68 30 point, magpie 12 72 15 flip, magpie 88 72 15, sparkles 52 32 12
- id: shi-er
  title: 示儿
  author: 陆游
  dynasty: 宋
  national: true
  text: 死去元知万事空，但悲不见九州同。王师北定中原日，家祭无忘告乃翁。
  meaning: 老诗人知道，人死了就什么都没有了，他只(zhǐ)难过没看到国家统一。他对儿子说：等收回北方的那一天，别忘了告诉我。
  scene: old-room dusk, elder 32 92 50 sit sad point flip, scholar 74 96 46 sit calm hold, candle 8 94 16
- id: ti-lin-an-di
  title: 题临安邸
  author: 林升
  dynasty: 宋
  national: true
  text: 山外青山楼外楼，西湖歌舞几时休？暖风熏得游人醉，直把杭州作汴州。
  meaning: 青山连着青山，高楼连着高楼，西湖边的歌舞什么时候才停？大官们只顾玩乐(lè)，把杭州当(dàng)成了老都(dū)城，忘了丢掉的家园。
  scene: lake, old-tower 16 58 32, old-tower 84 58 24, official 38 86 30 sit laugh flip, lady 62 86 32 pink laugh cheer, small-boat 50 94 62, musical-notes 52 50 13
- id: ji-hai-za-shi
  title: 己亥杂诗
  author: 龚自珍
  dynasty: 清
  national: true
  text: 九州生气恃风雷，万马齐喑究可哀。我劝天公重(chóng)抖擞，不拘一格降人材。
  meaning: 国家要有活力，得(děi)有大风大雷一样的力量。大家都不敢说话，多让人难过。老天爷，请打起精神，送来各种有本领的人吧！
  scene: hilltop grey wind, cloud-with-lightning 24 40 34, cloud-with-lightning 80 34 24, poet 50 86 42 calm cheer, horse 84 98 20
- id: shan-ju-qiu-ming
  title: 山居秋暝
  author: 王维
  dynasty: 唐
  text: 空山新雨后，天气晚来秋。明月松间照，清泉石上流。竹喧归浣女，莲动下渔舟。随意春芳歇，王孙自可留。
  meaning:
    - 山里刚下过(guo)雨，傍晚凉凉的，是秋天了。月光从松树中间照下来，清清的泉水在石头上流。
    - 竹林里有笑声，是洗衣服的姑娘回来了；莲叶摇动，是渔船划过来了。春天的花谢了也没关系(xi)，诗人愿意留在这里。
  scene: waterfall night, full-moon 32 26 18, old-pine 14 82 44, bamboo 6 100 26, lady 30 98 28 laugh hold, small-boat 80 94 26, lily-pad 64 96 14
- id: feng-qiao-ye-bo
  title: 枫桥夜泊
  author: 张继
  dynasty: 唐
  national: true
  text: 月落乌啼霜满天，江枫渔火对愁眠。姑苏城外寒山寺，夜半钟声到客船。
  meaning: 月亮落了，乌鸦在叫，天好冷。诗人对着江边的枫树和渔船的灯火，愁得(de)睡不(bu)着(zháo)。半夜，寒山寺的钟声传到了小船上。
  scene: river night autumn, crescent-moon 14 38 14, pagoda 40 57 28, maple-tree 86 94 42, crow 84 57 13, poet 30 76 22 sit sad hold, awning-boat 38 80 42, red-paper-lantern 17 71 9
- id: yu-ge-zi
  title: 渔歌子
  author: 张志和
  dynasty: 唐
  national: true
  text: 西塞(sài)山前白鹭飞，桃花流水鳜(guì)鱼肥。青箬笠，绿蓑衣，斜风细雨不须归。
  meaning: 西塞(sài)山前白鹭在飞，桃花开了，水里的鳜(guì)鱼肥肥的。渔翁戴着青斗(dǒu)笠，披着绿蓑衣，刮点小风、下点小雨，也不急着回家。
  scene: river rain, egret 24 30 18, egret 46 22 14, peach-tree 88 96 38, bamboo-rod 25 76 22, farmer 44 73 28 green sit point, small-boat 46 78 40, fish 9 79 9 flip
- id: guan-shu-you-gan
  title: 观书有感（其一）
  author: 朱熹
  dynasty: 宋
  national: true
  text: 半亩方塘一鉴开，天光云影共徘徊。问渠那(nǎ)得清如许？为有源头活水来。
  meaning: 小池塘像一面镜子，天光和云影在里面晃(huàng)动。水为什么这么清？因为总有新的水流进来。人常常读书，心里也会这样亮堂(tang)。
  scene: pond, cloud 30 84 26, cloud 66 94 18, pavilion 16 48 30, scholar 72 54 34 sit hold, stitched-book 66 53 12 turn -15
- id: tian-yuan-za-xing-31
  title: 四时田园杂兴(xìng)（其三十一）
  author: 范成大
  dynasty: 宋
  national: true
  text: 昼出耘田夜绩麻，村庄儿女各当家。童孙未解供(gōng)耕织，也傍桑阴学种(zhòng)瓜。
  meaning: 白天下田锄草，晚上搓麻线，村里的年轻人各忙各的。小孩子还不会耕田织布，也在桑树下学着种(zhòng)瓜呢。
  scene: field, hoe 76 72 16, farmer 87 73 24, deciduous-tree 18 88 52, ancient-boy 62 97 36 sit point laugh, seedling 40 96 14, melon 20 99 14
- id: zhi-zi-nong-bing
  title: 稚子弄冰
  author: 杨万里
  dynasty: 宋
  text: 稚子金盆脱晓冰，彩丝穿取当(dàng)银钲。敲成玉磬穿林响，忽作玻璃(lí)碎地声。
  meaning: 早上，孩子从盆里取出一块冰，穿上彩线当(dàng)锣敲。叮叮的声音穿过树林，真好听。忽然哗啦一声，冰掉在地上摔碎了！
  scene: snowfield dawn, bare-tree 14 68 34, bare-tree 88 66 26, ancient-boy 58 94 48 red surprised point, ice-on-string 41 97 24, brass-basin 86 97 20, musical-notes 32 58 12
- id: cun-wan
  title: 村晚
  author: 雷震
  dynasty: 宋
  text: 草满池塘水满陂，山衔落日浸寒漪。牧童归去横牛背，短笛无腔信口吹。
  meaning: 池塘边长满青草，水满满的。大山含着(zhe)落日，影子映在水里。放牛的孩子横坐在牛背(bèi)上回家，拿着短笛，想怎么吹就怎么吹。
  scene: river dusk, sun 26 44 16, water-buffalo 58 99 42, ancient-boy 64 73 31 sit asleep hold, flute 56 68 15 turn 35, musical-notes 46 48 11, grass 12 95 20, grass 90 97 16
- id: you-zi-yin
  title: 游子吟
  author: 孟郊
  dynasty: 唐
  national: true
  text: 慈母手中线，游子身上(shàng)衣。临行密密缝(féng)，意恐迟迟归。谁言寸草心，报得三春晖。
  meaning: 孩子要出远门，妈妈一针一针给他缝(féng)衣服，缝(féng)得(de)密密的，怕他很久才回来。妈妈的爱像春天的阳光，小草怎么报答得(de)完呢？
  scene: old-room night, old-lady 28 94 50 sit hold flip, sewing-needle 44 80 13, low-desk 54 99 30, candle 58 90 15, scholar 82 96 48 calm hold
- id: niao-ming-jian
  title: 鸟鸣涧
  author: 王维
  dynasty: 唐
  text: 人闲桂花落，夜静春山空。月出惊山鸟，时鸣春涧中。
  meaning: 四周静静的，桂花轻轻落下，春夜的山里空空的。月亮一出来，把小鸟惊醒了，它们在山谷里一声一声地(de)叫。
  scene: gorge night petals, full-moon 50 36 24, oriole 22 42 16 flip, oriole 78 46 14, musical-notes 38 54 10
- id: qiu-ye-jiang-xiao
  title: 秋夜将晓出篱门迎凉有感
  author: 陆游
  dynasty: 宋
  national: true
  text: 三万里河东入海，五千仞岳上摩天。遗民泪尽胡尘里，南望王师又一年。
  meaning: 长长的黄河流进大海，高高的华(huà)山碰到了天。可是那里被敌人占了，百姓哭干(gān)了眼泪，盼着自己的军队，盼了一年又一年。
  scene: river dawn autumn, green-peak 20 60 52, old-lady 56 97 36 cry hold, elder 82 97 40 sad point, wild-goose 66 26 13
- id: liang-zhou-ci-wang-zhi-huan
  title: 凉州词
  author: 王之涣
  dynasty: 唐
  national: true
  text: 黄河远上白云间，一片孤城万仞山。羌笛何须怨杨柳，春风不度玉门关。
  meaning: 黄河远远的，好像流到了白云里。高山中间，只有一座孤单的城。笛子(zi)呀，别再吹想家的曲子了，春风是吹不(bu)到玉门关的。
  scene: frontier, cloud 20 22 22, city-gate 66 70 40, soldier 28 96 40 sit asleep hold, flute 19 89 17 turn 35, musical-notes 48 80 10
- id: huang-he-lou
  title: 黄鹤楼送孟浩然之广陵
  author: 李白
  dynasty: 唐
  national: true
  text: 故人西辞黄鹤楼，烟花三月下扬州。孤帆远影碧空尽，唯见长江天际流。
  meaning: 三月里开满了花，老朋友告别黄鹤楼，坐船去扬州。小船越走越远，看不(bu)见了，诗人还在望，只(zhǐ)看见长江流向天边。
  scene: river petals, sailing-junk 16 64 17, old-tower 82 90 54, poet 48 97 36 wave, peach-tree 10 99 24
- id: xiang-cun-si-yue
  title: 乡村四月
  author: 翁卷(juǎn)
  dynasty: 宋
  national: true
  text: 绿遍山原白满川，子规声里雨如烟。乡村四月闲人少，才了(liǎo)蚕桑又插田。
  meaning: 山野绿了，河水亮了，杜鹃在细雨里叫。四月的村子里没有闲着的人，刚采完桑叶喂好蚕，又要下田插秧了。
  scene: field rain, thatched-hut 84 60 20, deciduous-tree 10 68 28, lady 28 72 22 wave, farmer 62 95 40 point turn -12, seedling 12 96 11, seedling 26 96 11, seedling 40 96 11, seedling 88 96 11
