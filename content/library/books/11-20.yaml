- id: chicks-boat
  title: 小鸡的船
  lesson: 1a-33
  cover: pond, lotus-flower 84 66 28, baby-chick 46 78 32, melon-rind 48 92 60
  pages:
    - text: 小鸭说：“莲花开了，我们一起去看！”
      scene: river, lotus-flower 10 64 13, lotus-flower 22 63 11, duck 40 79 28 flip, baby-chick 78 96 26
    - text: 小鸡说：“可是，我不会游水。”
      scene: river, reeds 90 88 30, duck 20 75 22 flip, baby-chick 58 98 38 turn -12, droplet 47 82 6
    - text: 小鸭采来一片树叶。树叶船太小，小鸡坐不(bu)下。
      scene: river, duck 18 77 26 flip, leaf-fluttering-in-wind 52 84 18 turn 40, baby-chick 56 76 28 turn 25, sweat-droplets 76 58 12
    - text: 青蛙有一条纸船。可是下雨了，纸船没了。
      scene: river grey rain, cloud-with-rain 46 34 32, paper-boat 46 75 26 turn 50, sitting-frog 16 96 26, baby-chick 80 97 26
    - text: 小马来了：“先吃西瓜！”你一口，我一口，西瓜没了。
      scene: meadow, rainbow-arch 26 46 38, horse 78 76 44, duck 16 80 26 flip, watermelon 46 86 28, sitting-frog 22 99 20, baby-chick 70 98 22
    - text: 小鸡说：“看！西瓜皮弯弯的，两头尖尖的。这不就是船吗？”
      scene: meadow, melon-rind 32 92 52, baby-chick 76 93 36, light-bulb 72 54 18
    - text: 开船了！小鸡坐在西瓜船里，看见了红红的莲花。
      scene: pond, sun 84 22 18, lotus-flower 14 70 34, lotus-flower 36 60 22, lily-pad 14 92 26, sitting-frog 14 87 17, duck 84 68 22, baby-chick 56 85 27, melon-rind 58 97 52
- id: two-dogs-one-gate
  title: 竹子和门
  lesson: 1a-36
  cover: meadow, open-gate 50 78 44, dog 18 96 30 flip, poodle 82 96 30, bamboo-pole 50 110 64
  pages:
    - text: 黄狗和灰狗是好朋友。一天，它们一起从山上采来了竹子。
      scene: meadow, bamboo 14 70 32, dog 28 88 32 flip, poodle 72 88 32, bamboo-pole 50 128 72
    - text: 前头(tou)有个门。黄狗在左，灰狗在右。竹子一横，进不(bu)去！
      scene: meadow, open-gate 50 84 46, dog 16 94 28 flip, poodle 84 94 28, bamboo-pole 50 108 64, collision 34 78 12, collision 66 78 12
    - text: 黄狗说：“有了！你在左，我在右。”一、二、三！又没进去。
      scene: meadow, open-gate 50 84 46, poodle 16 94 28 flip, dog 84 94 28, bamboo-pole 50 108 64, dizzy 18 64 13, dizzy 82 64 13
    - text: 这可不好办了。它们站在门前，从白天站到天黑。
      scene: meadow night, crescent-moon 82 24 16, open-gate 50 78 42, dog 22 92 28 flip, poodle 78 92 28, bamboo-pole 50 126 64
    - text: 早上，灰狗说：“对了！一个在前，一个在后，才能进去！”
      scene: meadow dawn, open-gate 22 92 44, bamboo-pole 66 108 60, poodle 52 94 26, dog 84 94 26, light-bulb 50 64 14
    - text: 进来了！进来了！两个好朋友，多么开心！
      scene: meadow, open-gate 80 72 32, dog 22 86 30 flip turn -20, poodle 54 86 30 turn 20, bamboo-pole 40 124 64, sparkles 38 52 14
    - text: 小鸡看见了，说：“门的左右都是草地，你们怎么不从草地上走？”
      scene: meadow, open-gate 50 74 34, baby-chick 80 84 20, dog 16 97 28 flip, poodle 44 98 28 flip, red-question-mark 82 60 13, sweat-droplets 14 68 10 flip
- id: littlest-rabbit
  title: 兔妹妹最小
  lesson: 1a-39
  cover: meadow rain, umbrella 50 76 58, rabbit 44 94 26
  pages:
    - text: 兔子一家比一(yi)比。谁的耳朵最长？爷爷的最长。
      scene: garden, rabbit 34 94 50 flip, glasses 45 76 16, straight-ruler 60 62 20 turn 45, rabbit 80 95 18
    - text: 谁做的菜最好？奶奶做的最好。
      scene: room, rabbit 22 94 42 flip, scarf 28 92 16, table 60 97 34, pot-of-food 60 74 20, rabbit 88 96 18
    - text: 叔叔的力气最大，姐姐的画最美。
      scene: garden, rabbit 22 94 40 flip, whole-watermelon 24 60 32, framed-picture 56 92 24, rabbit 82 94 30, ribbon 79 74 11
    - text: 妹妹个子最小，尾巴最短。她说：“最小，最不好！”
      scene: garden, tulip 28 92 36, rabbit 58 93 22, droplet 50 87 5
    - text: 下雨了！一家人在山上，可是只(zhǐ)有一把伞。
      scene: mountains grey rain, rabbit 14 84 28 flip, glasses 20 74 9, rabbit 86 84 28, scarf 82 83 11, closed-umbrella 50 80 22, rabbit 24 99 26 flip, rabbit 76 99 22, ribbon 74 84 8, rabbit 50 98 14
    - text: 爷爷说：“谁最小，谁就站在最中间！”
      scene: mountains grey rain, umbrella 52 80 52, rabbit 24 95 38 flip, glasses 32 81 12, rabbit 58 96 17
    - text: 大家的尾巴上都是雨水。妹妹的没有。她说：“最小，也很好！”
      scene: mountains grey, umbrella 50 80 66, rabbit 30 86 28 flip, glasses 36 76 9, rabbit 70 86 28, scarf 66 85 11, rabbit 28 99 26 flip, rabbit 71 99 22, rabbit 50 97 16, droplet 12 92 8, droplet 88 92 8, cloud-with-rain 14 28 24, cloud-with-rain 86 28 24
- id: walking-stone
  title: 石头不见了
  lesson: 1a-42
  cover: meadow, turtle 50 96 54, watermelon 54 68 26 turn -40
  pages:
    - text: 小猴有半个西瓜。他把西瓜放在绿石头上，去喝水。
      scene: river, turtle-shell 72 99 34, watermelon 72 84 18 turn -40, monkey 26 96 30
    - text: 回来一看，西瓜不见了，石头也不见了！
      scene: river, monkey 30 97 34 flip, red-question-mark 70 94 16
    - text: 他到处找，找了许久。石头有许多，可上头(tou)都没有西瓜。
      scene: mountains, rock 14 82 20, rock 84 80 18, rock 76 98 26, rock 22 99 18, monkey 48 92 30
    - text: 他问空中的小鸟。小鸟回答：“站高一点，看看你后头(tou)！”
      scene: meadow, swallow 26 40 24 turn 30, monkey 58 94 34, rock 86 92 24
    - text: 小猴站到高处一看：石头长(zhǎng)出了头，正向他走来！
      scene: meadow, rock 24 96 40, monkey 24 68 28 flip, red-exclamation-mark 42 42 12, turtle 76 88 28, watermelon 78 74 15 turn -40
    - text: “你的西瓜！”乌龟说，“你到东，我到东；你到西，我到西。我也找了你好久！”
      scene: meadow, monkey 22 94 36 flip, turtle 68 96 46, watermelon 71 72 22 turn -40, sweat-droplets 48 76 10 flip
    - text: 半个西瓜，一人一半。这一回，小猴先问石头：“你不会走吧？”
      scene: meadow dusk, turtle 16 96 28 flip, rock 50 96 32, watermelon 43 73 13 turn -40, watermelon 56 72 13 turn -40, monkey 82 95 32
- id: clouds-surname
  title: 小云姓什么
  lesson: 1b-02
  cover: meadow, little-cloud 50 46 42, ox 24 94 34 flip, white-sheep 76 94 30
  pages:
    - text: 小云飘到学校。小朋友有的姓李，有的姓张。小云问：“我姓什么？”
      scene: meadow, school 26 76 42, little-cloud 70 38 34, boy 56 96 32, girl 80 96 32
    - text: 风一吹，小云长(zhǎng)出了两只角。老牛说：“你和我一样，姓牛！”
      scene: field, crescent-moon 66 30 24 turn 45, little-cloud 66 46 36, speed-lines 34 38 16 flip, ox 30 95 42 flip
    - text: 风又一吹，角没了。小羊说：“白白的，你姓羊！”
      scene: meadow, little-cloud 32 44 36, speed-lines 64 34 16, white-sheep 68 94 40
    - text: 天上的云多了，小云黑了。乌鸦说：“黑黑的，你姓乌！”
      scene: hilltop grey, cloud 16 24 26, cloud 82 22 26, little-grey-cloud 36 50 38, crow 62 84 28
    - text: “我到底姓什么？”小云哭了，一点一点，落入池中。
      scene: pond grey rain, little-grey-cloud 50 36 32, droplet 42 50 9, droplet 58 60 9, droplet 48 76 9
    - text: 小鱼游来了：“你回来了！你姓水，雨、雪、冰、霜，都是你的家人。”
      scene: underwater, droplet 32 62 26, fish 68 68 32, snowflake 20 26 13, ice 44 24 13, cloud-with-rain 68 26 16
    - text: 天一热，小云又飘上了天：“大家好！我姓水，名字是云！”
      scene: river, sun 86 22 20, little-cloud 46 44 38, fish 50 76 14 turn 30, ox 18 98 28 flip, white-sheep 82 99 24
- id: goat-guards-greens
  title: 山羊保护菜苗
  lesson: 1b-05
  cover: garden, seedling 18 94 18, seedling 38 94 18, goat 72 94 44
  pages:
    - text: 河马有事出门，请山羊保护菜苗：“可不能让谁吃了！”
      scene: field, bamboo-fence 50 76 30, seedling 40 92 12, seedling 50 92 12, seedling 60 92 12, hippopotamus 17 92 34 flip, goat 83 92 30
    - text: 虫子来了，山羊大叫一声。小鸡来了，山羊又大叫一声。
      scene: field, bug 12 80 16, baby-chick 18 97 18, speed-lines 34 95 12, goat 58 92 36, seedling 82 94 12, seedling 93 94 12
    - text: 山羊不怕虫，也不怕鸡。他只(zhǐ)怕一件事情：他也喜欢吃菜苗。
      scene: field, thought-balloon 30 46 38 flip, leafy-green 29 34 18, seedling 14 94 16, seedling 32 94 16, goat 70 95 46, droplet 51 76 7
    - text: 他转过头，不看菜苗。可是，口水流下来了。
      scene: field, bamboo-fence 84 92 30, seedling 10 94 14, seedling 24 94 14, goat 54 94 38 flip, droplet 70 78 7
    - text: “有了！我吃一点别的。”左一口，右一口，山羊吃了一个下午。
      scene: field dusk, goat 50 94 44 flip, stick 76 78 16 turn 30, stick 84 96 12 turn 60, seedling 12 94 14
    - text: 河马回来时，菜苗一点也没少。他好感动：“我请你吃大白菜！”
      scene: field dusk, seedling 40 82 11, seedling 51 82 11, seedling 62 82 11, hippopotamus 20 96 38 flip, leafy-green 48 98 16, goat 82 95 32, red-heart 26 60 12
    - text: “吃不(bu)下了。”“咦，我的竹门呢？”山羊说：“你猜。”
      scene: field dusk, thought-balloon 44 50 40, bamboo-fence 45 35 22, hippopotamus 22 96 40 flip, goat 76 95 38, stick 56 97 11 turn 40
- id: fish-in-the-choir
  title: 小鱼进了合唱团
  lesson: 1b-08
  cover: pond, lily-pad 20 78 30, sitting-frog 20 73 22, lily-pad 80 78 30, sitting-frog 80 73 22, fish 52 96 26, bubbles 48 70 20, musical-notes 50 36 18
  pages:
    - text: 青蛙们组成了一个合唱团。小鱼最爱听歌，他也来参加。
      scene: pond, lily-pad 18 76 28, sitting-frog 18 71 20, lily-pad 48 72 28, sitting-frog 48 67 20, musical-notes 32 42 14, fish 76 92 24
    - text: 小鱼一张口，没有声音，只(zhǐ)有一个泡泡(pao)。
      scene: underwater, fish 60 74 42, one-bubble 30 50 18
    - text: 团长(zhǎng)说：“这可不算唱歌。”小鱼只(zhǐ)好游到一边。
      scene: pond, lily-pad 30 84 44, sitting-frog 30 77 32, top-hat 30 50 15, fish 80 95 20 flip turn 15
    - text: 青蛙们开口了！有的先唱，有的后唱，一点也合不(bu)到一起。
      scene: pond, lily-pad 18 82 28, sitting-frog 18 77 22 turn -15, lily-pad 50 76 28, sitting-frog 50 71 22, lily-pad 82 84 28, sitting-frog 82 79 22 turn 15, musical-note 14 46 12 turn -40, musical-notes 50 30 14 turn 160, musical-note 84 50 12 turn 60
    - text: 小鱼在水里小心地(de)数(shǔ)：一，二，三。三个泡泡(pao)，一个一个升上去。
      scene: underwater, fish 62 88 30 turn 25, one-bubble 44 60 14, one-bubble 44 40 14, one-bubble 44 20 14
    - text: 阳光下，泡泡(pao)闪一下，青蛙就唱一声。合上了！太好了！
      scene: pond, sun 84 22 20, lily-pad 20 80 30, sitting-frog 20 75 22, lily-pad 80 80 30, sitting-frog 80 75 22, one-bubble 50 72 16, sparkles 57 58 10, fish 54 96 18 turn 30, musical-note 20 48 12, musical-note 80 48 12
    - text: 从这天起，小鱼不张口，合唱团谁也不开唱。
      scene: pond dusk, lily-pad 18 72 26, sitting-frog 18 68 19, lily-pad 50 66 26, sitting-frog 50 62 19, lily-pad 82 72 26, sitting-frog 82 68 19, fish 52 100 28, top-hat 48 80 13
- id: village-in-the-city
  title: 城里的小村子
  lesson: 1b-11
  cover: square dawn, grandpa 32 96 52 laugh flip, boy 68 96 40 laugh cheer, musical-notes 82 52 14
  pages:
    - text: 爷爷从乡下(xia)来到北京，住进了安安的家。
      scene: square, grandpa 34 95 52 flip, luggage 12 96 20, boy 72 95 38 laugh wave
    - text: 城里什么都有，可是爷爷不开心。
      scene: room, television 16 78 24, grandpa 54 94 50 sit sad flip, boy 86 96 36
    - text: 他告诉安安：“我想念村子。早上，井边有鸡，有牛，有羊，可热闹了。”
      scene: field dawn, thatched-hut 20 70 32, well 52 80 26, rooster 18 97 24 flip, ox 82 84 28, white-sheep 62 99 22
    - text: 第二天一早，安安站在爷爷门口，学起了公鸡叫：“喔喔喔！”
      scene: room dawn, boy 62 90 46 laugh cheer flip, thought-balloon 26 56 38 flip, rooster 25 45 20 flip, musical-notes 84 46 14
    - text: “哞——”对门的李奶奶学了一声牛叫。
      scene: square dawn, grandma 30 96 50 laugh flip, thought-balloon 66 54 44, ox 67 41 23
    - text: “咩——”“汪汪！”东一声，西一声。原来，这么多人想念村子！
      scene: square dawn, thought-balloon 32 48 36, white-sheep 33 37 18, thought-balloon 68 48 36 flip, dog 67 37 18, mum 16 96 46 laugh flip, dad 84 96 48 laugh
    - text: 这座城，成了一个大村子。爷爷抱起安安：“走，看看乡亲们去！”
      scene: square, grandma 14 92 42 laugh flip, dad 34 88 42 laugh flip, grandpa 76 97 52 laugh, boy 62 86 30 sit laugh cheer
- id: red-ring
  title: 妈妈的红圈圈
  lesson: 1b-14
  cover: meadow, white-sheep 38 92 54, hollow-red-circle 44 74 14, white-sheep 80 95 26
  pages:
    - text: 小羊丽丽学画圈，在妈妈身上也画了一个。
      scene: room, white-sheep 34 94 50, hollow-red-circle 40 77 13, white-sheep 80 95 26, paintbrush 62 82 15 flip
    - text: 妈妈说：“回来就洗！先跟我去广场。”
      scene: road, white-sheep 38 92 42, hollow-red-circle 43 78 11, white-sheep 74 96 22
    - text: 广场非常大，好玩的真多。丽丽玩着玩着，忽然，妈妈不见了！
      scene: square, ferris-wheel 22 74 44, fountain 80 78 28, balloon 62 60 16, white-sheep 50 96 24, red-exclamation-mark 42 70 11
    - text: 这里是白羊，那里也是白羊。丽丽一连认了三个，都不是妈妈。
      scene: square, white-sheep 18 80 32 flip, white-sheep 52 76 30, white-sheep 84 82 32, white-sheep 48 99 20, red-question-mark 32 94 11
    - text: 丽丽急得(de)直哭。牛叔叔把她放到高处：“试试，从这里看。”
      scene: square, ox 56 98 52, white-sheep 66 66 22, droplet 54 54 5
    - text: 白的，白的，白的……红圈圈！“妈妈！”
      scene: square, white-sheep 16 76 26, white-sheep 48 74 26 flip, white-sheep 20 99 30 flip, white-sheep 72 98 42, hollow-red-circle 77 84 11, sparkles 90 66 12
    - text: 回到家，妈妈不洗了。她选了红笔，在丽丽身上也画了一个圈。
      scene: room dusk, white-sheep 30 94 50 flip, hollow-red-circle 24 77 13, white-sheep 76 95 30, hollow-red-circle 80 85 8, paintbrush 56 98 13, red-heart 60 58 12
- id: upstairs-neighbour
  title: 上头(tou)的邻居
  lesson: 1b-17
  cover: meadow, skipping-rope 50 98 76, horse 60 86 36, rabbit 32 86 20 flip
  pages:
    - text: 小兔独自住在地下。每天，他都听见头上“咚、咚、咚”。
      scene: burrow, collision 36 28 12, collision 62 26 12, bed 70 92 32, rabbit 32 92 30 flip
    - text: 书看不(bu)成，画也画不(bu)好。“这种邻居！我得(děi)去说说(shuo)他！”
      scene: burrow, collision 50 27 14, open-book 24 92 18 turn -25, crayon 78 92 14, rabbit 52 90 34, anger-symbol 38 56 12
    - text: 上去一看，是小马在跳绳。自己跳，自己数(shǔ)，很孤单。
      scene: meadow, skipping-rope 64 88 58, horse 64 84 38, hole 18 99 26, rabbit 18 93 20 flip
    - text: 小兔还没开口，小马就乐了：“你是头一个来跟我打招呼的！快来跳！”
      scene: meadow, rabbit 22 94 26 flip, horse 66 92 48, red-heart 40 44 13, long-rope 64 118 46
    - text: “我……好，只(zhǐ)跳一下。”一下，十下，五十下……怎么这么好玩！
      scene: meadow, skipping-rope 50 100 84, horse 62 84 38, rabbit 30 76 22 flip turn -15, sparkles 44 44 12
    - text: 从这天起，他们每天一起跳，一边跳，一边喊。咚咚！咚咚！
      scene: meadow dusk, skipping-rope 50 98 80, horse 40 84 36 flip, rabbit 70 78 22 turn 15, collision 40 96 12, collision 70 94 12
    - text: 一天，土里钻(zuān)出一条很生气的小虫。小兔忙问：“你也是来跳绳的吧？”
      scene: meadow, horse 82 82 34, rabbit 58 94 28, worm 22 86 20, soil 22 98 24, anger-symbol 12 64 10
