- id: duck-lifeguard
  title: 谁来喊救命
  lesson: 2a-29
  cover: river, reeds 88 92 30, ring-buoy 28 96 28, duck 60 97 44
  pages:
    - text: 小鸭有了一个救生圈。他天天守在河边，可是谁也不喊救命。
      scene: river, sun 18 26 16, reeds 90 92 26, ring-buoy 40 97 22, duck 66 97 34
    - text: 青蛙刚下水，就被他拉了上来。青蛙气坏了：“我在比赛呢！”
      scene: river, triangular-flag 10 70 16, sitting-frog 26 70 12, ring-buoy 34 99 26, sitting-frog 34 90 22, anger-symbol 46 68 9, duck 72 97 34
    - text: 乌龟也被他拉了上来。“谢谢，我只(zhǐ)是游得(de)慢。这下，又得(děi)重(chóng)新游了。”
      scene: river, ring-buoy 54 98 20, turtle 26 99 32, duck 78 97 32, sweat-droplets 88 66 10
    - text: 河里的朋友，个个都会游泳。小鸭背(bēi)起救生圈，低着头往家走。
      scene: road, house 14 72 24, ring-buoy 66 86 22, duck 54 96 36 turn -12, little-grey-cloud 50 52 18
    - text: “救命！”奇怪，声音是从草地上传来的！大水退了，一条小鱼回不(bu)了(liǎo)家了。
      scene: meadow, sun 20 28 22, puddle 28 100 32, fish 28 92 18 flip turn -20, ring-buoy 84 86 18, duck 74 96 32, red-exclamation-mark 60 60 12
    - text: 救生圈装不(bu)了(liǎo)水呀！小鸭把它一扔，用大嘴巴连水带鱼一起托住，转身就跑。
      scene: meadow, ring-buoy 84 56 18 turn 30, duck 46 96 44 turn -8, fish 25 67 13, droplet 22 78 6, speed-lines 80 94 16
    - text: 扑通！小鱼回家了。妈妈问：“今天救了谁？”“一条鱼！我把他扔进河里啦！”
      scene: river dusk, fish 18 74 16 flip, red-heart 20 56 8, duck 46 98 26 flip, duck 79 98 40, red-question-mark 78 52 12
- id: dragons-tail
  title: 龙尾巴向前走
  lesson: 2a-32
  cover: old-street, green-circle 74 68 12, green-circle 66 60 15, green-circle 55 55 17, green-circle 43 59 18, ox 28 94 36, dragon-face 22 72 34, pig 76 97 34 flip
  pages:
    - text: 过年了，村里要舞龙。小猪特别想走在最前面，可他个子最小，只(zhǐ)能当尾巴。
      scene: courtyard, red-paper-lantern 84 34 16, ox 30 94 42, dragon-face 18 70 26, pig 78 97 24
    - text: 鼓敲起来了！老牛顶着龙头，山羊和大狗当龙身，大家排成一长(cháng)串，出发了。
      scene: old-street, war-drum 88 62 14, ox 22 94 30, goat 48 94 24, dog 69 94 21, pig 89 94 18, green-circle 87 82 11, green-circle 78 78 13, green-circle 67 75 14, green-circle 55 73 15, green-circle 42 70 16, green-circle 29 73 16, dragon-face 13 78 22
    - text: 大家都在看龙头。小猪呢，只(zhǐ)看见一根狗尾巴，脚还被踩疼了。
      scene: old-street, dog 34 96 44, pig 70 97 34, collision 53 98 12, sweat-droplets 76 66 10
    - text: 走上小桥，老牛忽然停住了：“坏了，前面没路了！”桥太小，长(cháng)长(cháng)的龙转不(bu)过弯来。
      scene: lake, stone-bridge 58 102 84, ox 34 72 24, goat 54 66 18, dog 70 69 16, pig 86 76 14, green-circle 85 66 9, green-circle 77 59 10, green-circle 68 54 11, green-circle 58 50 12, green-circle 48 49 12, green-circle 38 52 13, dragon-face 27 59 18
    - text: 小猪想了想，大喊一声：“听我的，向后——转！”于是，最后一个成了第一个。
      scene: lake, stone-bridge 52 102 84, ox 26 72 24 flip, goat 46 66 18 flip, dog 62 69 16 flip, pig 80 76 18 flip, green-circle 77 63 9, green-circle 69 57 10, green-circle 60 53 11, green-circle 50 48 12, green-circle 40 47 12, green-circle 30 49 13, dragon-face 19 56 18
    - text: 尾巴往左，龙就往左；尾巴一跳，龙也一跳。四周一(yí)片叫好声：“快看，这条龙会倒(dào)着走！”
      scene: old-street, confetti-ball 50 30 18, ox 18 94 28 flip, goat 42 84 22 flip turn -15, dog 62 94 20 flip turn 12, pig 84 80 22 flip turn -18, green-circle 77 65 11, green-circle 69 71 12, green-circle 59 73 13, green-circle 50 66 14, green-circle 39 63 15, green-circle 28 70 15, dragon-face 15 77 20
    - text: 第二年，老牛问：“谁来当龙头？”没有人回答。大家都在小猪家门口，排队学当尾巴呢。
      scene: garden, thatched-hut 84 76 32, ox 16 76 20 flip, dragon-face 32 76 13, red-question-mark 22 54 9, hen 14 98 16 flip, goat 34 98 24 flip, dog 56 98 20 flip, pig 82 97 26
- id: fish-catches-cat
  title: 钓一只猫回家
  lesson: 2a-35
  cover: pond, cat 72 82 32, small-boat 72 88 48, bamboo-rod 38 80 30 flip, fish 20 94 26 flip
  pages:
    - text: 大猫天天坐着小船来钓鱼。小鱼不服气：“我都一岁了，我也要钓一只猫！”
      scene: pond, cat 74 77 28, small-boat 72 82 44, bamboo-rod 48 72 28, fish 20 94 22 flip, anger-symbol 30 74 8
    - text: 第一天，他举起一根最嫩的水草。这么好吃的东西(xi)，猫看都不看。
      scene: pond, cat 72 77 28 flip, small-boat 72 82 44, herb 38 80 20, fish 24 94 24 flip
    - text: 第二天，他举起一朵荷花。猫没来，来了一群蜜蜂，追得(de)他满池塘乱逃。
      scene: pond, cat 84 67 16, small-boat 84 70 26, lotus-flower 24 82 22, fish 24 95 22, honeybee 46 68 13, honeybee 60 80 12, honeybee 58 54 11
    - text: 小鱼去问乌龟：“猫到底爱吃什么？”乌龟看了他半天：“这个问题……你照照(zhao)镜子吧。”
      scene: underwater, herb 10 98 20, fish 24 62 26 flip, mirror 50 76 24, turtle 78 90 36
    - text: 原来是这样！小鱼跳出水面，摇摇(yao)尾巴。猫飞也似(shì)的扑过来，小鱼一闪——扑通！
      scene: pond, small-boat 78 82 38 turn 12, cat 52 70 32 turn -40, fish 16 58 18 turn 25, rolling-wave 38 92 22
    - text: “妈妈，我钓到猫啦！能留下他吗？”妈妈问：“那你打算天天喂他什么？”
      scene: underwater, cat 52 40 34 turn 15, bubbles 28 22 14, fish 22 80 22 flip, fish 72 88 40, red-question-mark 86 50 11
    - text: 小鱼赶快请乌龟把猫送了回去。从此，猫再也不敢钓鱼了：“那里的鱼，会钓猫！”
      scene: river dusk, fish 12 74 14 flip, turtle 34 80 22 flip, cat 76 97 32 flip, droplet 62 74 6, sweat-droplets 88 66 10
- id: grass-on-sheep
  title: 背(bèi)上的午饭
  lesson: 2a-38
  cover: meadow, grass 50 66 20, grass 66 66 20, blossom 58 54 10, white-sheep 52 98 52
  pages:
    - text: 胖羊爱吃草，可是不爱走路。“唉(āi)，真累！要是(shi)草能跟着我走，那该多好。”
      scene: road, grass 12 74 14, white-sheep 64 97 42, sweat-droplets 40 64 10 flip
    - text: 路旁有一堆草种(zhǒng)子(zi)。她在上面打了个滚，闭上眼睛就睡。
      scene: field, seed-pile 50 102 50, white-sheep 50 92 38 turn 160, zzz 30 48 14
    - text: 雨来了，她不躲，淋着。太阳来了，她也不躲，晒着。
      scene: meadow rain, sun 84 26 20, little-grey-cloud 30 32 26, seedling 56 71 10, white-sheep 50 97 42, zzz 24 62 12
    - text: 几天以后，她到岸边喝水。哇(wā)！背(bèi)上长(zhǎng)出了一片青草，走到哪里，跟到哪里！
      scene: river, grass 56 73 16, grass 69 73 16, white-sheep 58 99 42, sparkles 82 54 12, red-exclamation-mark 32 62 12
    - text: 开饭啦！往左咬，够不(bu)着(zháo)。往右咬，也够不(bu)着(zháo)。她追着午饭，转(zhuàn)了一百圈。
      scene: meadow, grass 36 70 17, grass 50 70 17, white-sheep 48 97 44 flip, dizzy 70 52 16, speed-lines 84 96 14, speed-lines 14 96 14 flip
    - text: 山羊散(sàn)步路过，几口就吃光了：“真嫩！你怎么不吃？”胖羊看看他的背(bèi)，忽然笑了。
      scene: meadow, white-sheep 28 97 38 flip, goat 74 97 40, grass 55 78 10, light-bulb 36 54 13
    - text: 她拉着山羊，冲向那堆种(zhǒng)子(zi)：“来，一起打个滚！”
      scene: field, seed-pile 18 98 32, white-sheep 46 92 32 turn -15, goat 78 96 32 turn -10, speed-lines 94 96 10
    - text: 又淋了几回雨，晒了几天太阳，终于开饭啦！你吃我的，我吃你的，一步也不用走。
      scene: meadow, sun 82 24 18, grass 22 73 15, grass 34 73 15, white-sheep 32 97 38 flip, grass 70 79 14, grass 79 79 14, goat 69 97 38, red-heart 50 52 11
- id: hedgehog-post
  title: 刺猬送信
  lesson: 2a-41
  cover: forest, postbox 16 88 30, hedgehog 58 98 48, envelope 64 70 24 turn 15
  pages:
    - text: 松鼠只(zhǐ)有一个朋友。他想请她来吃苹果，就写了一封信，信封上写着：“小鸟收。”
      scene: room, red-apple 16 94 16, envelope 40 94 22, pencil 50 80 14, chipmunk 74 96 36
    - text: 刺猬头一天送信，高兴极了。他把信往背(bèi)上一放，没发现信被刺出了一个小孔。
      scene: forest, chipmunk 86 90 20, hedgehog 42 98 40, envelope 48 76 20 turn 15, musical-notes 20 58 12
    - text: 半路上，他拿下信来念：“小、乌、收。小乌是谁？”乌鸦说：“是我呀！”
      scene: forest, hedgehog 24 98 32 flip, envelope 50 92 18, crow 78 96 28, red-question-mark 28 60 11
    - text: 乌龟也从河里伸出头：“我也叫小乌！一百年了，还没有人给我写过(guo)信呢。”
      scene: river, turtle 76 80 30, crow 68 100 18, hedgehog 24 99 30 flip, envelope 48 97 16, red-heart 66 52 10
    - text: 刺猬只(zhǐ)好把两位都带上。小鸟看见了，也跟来看热闹(nao)。
      scene: road, oriole 84 40 16, hedgehog 20 97 28, envelope 20 81 13 turn 15, crow 50 96 22, turtle 80 98 26
    - text: 傍晚，松鼠接过信一看：“我写的是‘鸟’，里面的一点呢？”呀(yā)，在刺猬的刺上！
      scene: forest dusk, chipmunk 20 96 32 flip, envelope 40 84 16, hedgehog 72 98 36, black-circle 76 72 4, red-exclamation-mark 88 58 11
    - text: 刺猬脸红了。但是松鼠已经跑进屋，把板凳全拿了出来。他家从来没有这么热闹(nao)过(guo)！
      scene: room, oriole 42 74 13 flip, crow 72 80 18, round-table 50 92 30, red-apple 55 73 12, chipmunk 24 84 22 flip, turtle 84 100 24, hedgehog 16 100 22 flip
    - text: 第二天，松鼠写了四封信。刺猬送完三封，念最后一封：“刺、猬(wèi)、收。”一点也没少！
      scene: forest dawn, hedgehog 64 98 42, love-letter 28 90 24, sparkles 20 62 12
- id: wolf-catches-sheep
  title: 小狼抓羊
  lesson: 2a-44
  cover: snowfield snow, white-sheep 26 96 36 flip, yarn 50 98 14, sitting-wolf 74 96 42, scarf 72 94 18
  pages:
    - text: 下雪了，小狼头一回出门抓羊。他一路跌跌撞撞，摔了三个跟头(tou)。
      scene: snowfield snow, thatched-hut 16 74 28, sitting-wolf 62 95 36 turn -50, dizzy 42 58 13
    - text: 他推开羊奶奶的门：“不许动！”羊奶奶擦擦(ca)眼镜：“对，不许动，我给你量(liáng)一量(liáng)。”
      scene: room, white-sheep 26 96 40 flip, glasses 39 75 13, straight-ruler 55 84 18, sitting-wolf 78 96 36
    - text: “我是来抓……”“抓这个！”奶奶给他一团毛线，“抓好了，咱们俩一起干(gàn)。”
      scene: room, white-sheep 24 96 40 flip, glasses 37 75 13, sitting-wolf 74 96 38, yarn 60 92 17, red-question-mark 88 56 11
    - text: “我的牙可硬了！我饿极了！”“那正好，这块草莓饼干(gān)，我咬不(bu)动。”
      scene: room, white-sheep 24 96 40 flip, glasses 37 75 13, yarn 48 99 12, sitting-wolf 78 96 38, cookie 56 80 16, strawberry 56 75 7
    - text: 炉火暖暖的，线团转(zhuàn)啊转(zhuàn)。小狼想：“等线用完，我就抓……”他睡着(zháo)了。
      scene: room night, iron-stove 12 76 30, white-sheep 32 94 34 flip, glasses 43 76 11, sitting-wolf 76 98 34 turn 35, yarn 56 98 8, zzz 84 62 13
    - text: 一觉(jiào)醒来，身上多了一条软软的围巾。“用我的毛织的。看你，进门时都冻坏了。”
      scene: room, white-sheep 24 96 40 flip, glasses 37 75 13, sitting-wolf 72 96 42, scarf 70 94 18, sparkles 90 62 11
    - text: 回到家，爸爸问：“抓到羊了吗？”小狼把鼻子藏(cáng)进围巾里：“抓到了……一点点。”
      scene: snowfield night, cave-mouth 20 78 40, sitting-wolf 28 97 48 flip, sitting-wolf 74 97 32, scarf 72 90 15
    - text: 爸爸看了又看，小声问：“明天，你愿意带我一起去吗？我也有点冷。”
      scene: snowfield night snow, sitting-wolf 38 97 48 flip, sitting-wolf 68 97 32, scarf 66 95 15, thought-balloon 62 46 30, scarf 62 38 13
