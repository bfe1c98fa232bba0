- id: seesaw
  title: 你上我下
  lesson: 1a-03
  cover: garden, seesaw 50 95 90, elephant 22 78 40 flip turn -20, mouse 82 53 18 turn -20
  pages:
    - text: 你坐，我坐，一上一下。
      scene: garden, sun 84 24 18, seesaw 54 76 50, elephant 24 97 44 flip, mouse 80 95 18
    - text: 你一坐下，我上天啦！
      scene: garden, seesaw 50 95 90, elephant 22 78 40 flip turn -20, mouse 82 28 18 turn 30, speed-lines 82 44 12 turn 90
    - text: 我站一(yi)站，坐一(yi)坐，下不(bu)来！
      scene: garden, seesaw 50 95 90, elephant 22 78 40 flip turn -20, mouse 82 53 18 turn -20, sweat-droplets 91 35 10
    - text: 他坐上来。一、二、三！下不(bu)来。
      scene: garden, seesaw 50 95 90, elephant 22 78 40 flip turn -20, mouse 83 53 18 turn -20, rabbit 65 58 20 turn -20
    - text: 他也坐上来。一、二、三、四、五！下不(bu)来。
      scene: garden, seesaw 50 95 90, elephant 22 78 40 flip turn -20, mouse 83 53 18 turn -20, pig 65 60 24 turn -20, rabbit 62 42 18 turn -10, sweat-droplets 80 28 10
    - text: 小小的他，也要坐？
      scene: garden, pig 18 84 36 flip, rabbit 46 76 28 flip, mouse 36 98 22 flip, ant 78 92 13, red-question-mark 34 46 16
    - text: 他一坐下，我下地啦，你上天啦！
      scene: garden, seesaw 50 95 90 flip, elephant 22 42 40 flip turn -15, pig 64 73 24 turn 20, rabbit 68 55 18 turn 15, mouse 83 79 18 turn 20, ant 88 65 10, sparkles 90 52 12
- id: my-big-horse
  title: 我的大马
  lesson: 1a-06
  cover: mountains, girl 56 58 34 sit laugh cheer, dad 48 96 56 laugh
  pages:
    - text: 爸爸是大马。我上马！
      scene: garden, house 18 72 38, dad 48 95 54 sit laugh, girl 78 95 38 laugh cheer
    - text: 大马上路。一、二、三、四、五！
      scene: road, girl 58 60 32 sit laugh cheer, dad 50 96 52 laugh, speed-lines 76 94 14
    - text: 大马上山。六、七、八……九……十……
      scene: mountains, girl 58 60 32 sit laugh cheer, dad 50 96 52 sad, sweat-droplets 30 60 12 flip
    - text: 大马坐在地上，我下马。
      scene: hilltop, dad 42 86 50 sit asleep, girl 72 90 36 surprised
    - text: “大马，水！”一口，两口，大马不起来。
      scene: hilltop dusk, dad 36 87 50 sit asleep, girl 72 90 36 point, cup-with-straw 56 80 14, zzz 20 46 14
    - text: 山下，妈妈大叫：“开饭了！”
      scene: mountains dusk, house 20 78 38, mum 44 96 50 laugh wave flip, table 76 98 30, steaming-bowl 76 78 18
    - text: 大马飞下山！“爸爸，我还没上马！”
      scene: mountains dusk, girl 84 74 26 surprised wave, dad 22 97 50 laugh turn -18, speed-lines 52 92 20
- id: brothers-name
  title: 弟弟画花
  lesson: 1a-09
  cover: paper, cherry-blossom 28 50 32, boy 62 90 56 laugh point yellow, crayon 34 76 20
  pages:
    - text: 哥哥上学了。书上、本子上，都写上姓名。
      scene: room, table 34 96 44, open-book 26 66 18, notebook 44 65 15, boy 72 95 50 point, pencil 54 76 12
    - text: 弟弟不会写字。他在纸上画花：“我的名字！”
      scene: room, blank-sheet 30 96 40, cherry-blossom 30 88 20, boy 70 95 38 laugh point yellow, crayon 53 84 13
    - text: 积木上画花。“我的积木！”
      scene: room, toy-blocks 32 96 44, cherry-blossom 22 92 12, boy 72 95 38 laugh point yellow, crayon 56 84 13
    - text: 桌子上画花。“我的桌子！”
      scene: room, table 66 98 52, cherry-blossom 66 69 14, boy 22 95 38 laugh point yellow flip, crayon 38 82 13 flip
    - text: 哥哥要去学校读书。学校里，人好多好多！
      scene: square, school 30 72 52, girl 12 84 26, boy 30 86 26 green, girl 46 84 26 purple, backpack 85 90 16, boy 74 97 44
    - text: 弟弟大叫：“哥哥，站住！手，手！”
      scene: garden, boy 28 95 50 surprised flip, boy 74 95 38 surprised wave yellow, crayon 58 74 13, speed-lines 92 94 12
    - text: 哥哥手上，画上了花。“我的哥哥！”
      scene: garden, boy 30 95 52 laugh point flip, cherry-blossom 48 81 12, boy 72 95 38 laugh cheer yellow, red-heart 56 44 14
- id: crow-counts
  title: 乌鸦数(shǔ)星星
  lesson: 1a-12
  cover: hilltop night, star 20 34 14, star 44 22 12, star 80 32 16, crow 52 82 40
  pages:
    - text: 乌鸦上学，学会了数(shǔ)数(shù)。
      scene: classroom, keycap-1 32 40 14, keycap-2 50 40 14, keycap-3 68 40 14, open-book 32 94 24, crow 64 94 38
    - text: 上午，他数(shǔ)白菜：“一、二、三。我会数(shǔ)！”
      scene: field, sun 16 26 18, leafy-green 14 92 20, leafy-green 34 92 20, leafy-green 54 92 20, crow 82 93 30
    - text: 下午，他数(shǔ)西瓜：“一、二、三、四。我会数(shǔ)！”
      scene: meadow, sun 84 30 18, whole-watermelon 54 80 20, whole-watermelon 78 80 20, whole-watermelon 58 98 22, whole-watermelon 84 98 22, crow 22 93 32 flip
    - text: 鸭子和鱼问：“天上的，你会数(shǔ)吗？”“会！”
      scene: river dusk, duck 20 76 26 flip, fish 46 78 16 flip turn -30, crow 78 97 32, red-question-mark 34 48 14
    - text: 乌鸦数(shǔ)星星：“一、二、三……八、九、十……十……十……”
      scene: hilltop night, star 10 20 10, star 28 14 10, star 46 20 10, star 64 13 10, star 86 18 10, star 18 38 10, star 36 35 10, star 60 34 10, star 76 36 10, star 90 48 10, star 10 54 10, crow 52 82 32 turn 15
    - text: 星星太多了！乌鸦一下子坐在地上。
      scene: meadow night, star 14 22 10, star 40 16 10, star 66 26 10, star 88 16 10, crow 56 97 38 turn 50, dizzy 56 60 18, duck 18 92 24 flip
    - text: “我数(shǔ)月亮！一！数(shǔ)完了！”
      scene: river night, full-moon 30 38 30, duck 18 77 22 flip, fish 42 78 14 flip turn -30, crow 74 97 36 turn 10, sparkles 88 60 12
- id: snowman-flowers
  title: 雪人看花
  lesson: 1a-15
  cover: snowfield, snowflake 18 30 16, snowflake 82 36 14, snowman-without-snow 56 74 38, bicycle 50 96 50
  pages:
    - text: 书上，花开了，一朵一朵，真好看。小雪人也想看花。
      scene: snowfield, open-book 28 94 36, tulip 21 85 14, cherry-blossom 35 84 12, snowman-without-snow 70 93 46
    - text: 小雪人坐上自行车，上路了。
      scene: road winter, snowman-without-snow 58 75 34, bicycle 52 96 44, speed-lines 84 94 14
    - text: 小桥下，花开了吗？没有。小桥下是冰。
      scene: river winter, stone-bridge 36 76 56, ice-floe 36 80 30, ice-floe 78 68 24, snowman-without-snow 80 98 34
    - text: 草原上，花开了吗？没有。草原上是蓝天、白云、白雪。
      scene: snowfield, cloud 24 36 28, cloud 74 28 22, snowman-without-snow 54 76 20, bicycle 51 88 26
    - text: 天黑了，小雪人下了车，坐在路边：“花，你在哪里？”
      scene: road night winter, bicycle 78 88 30, snowman-without-snow 20 88 38 turn -10, droplet 11 70 6
    - text: 一朵，两朵，三朵……天上飘下了白色的小花。
      scene: snowfield night, snowflake 22 26 16, snowflake 72 30 16, snowflake 46 50 16, snowman-without-snow 54 97 42 turn 10
    - text: 雪花！雪花开了！“原来，我就是花做的！”
      scene: snowfield night snow, snowflake 14 30 18, snowflake 44 22 14, snowflake 82 28 20, snowflake 14 64 14, snowflake 86 66 16, snowman 50 96 58
- id: leaf-flies-tomorrow
  title: 我明天飞
  lesson: 1a-18
  cover: meadow autumn wind, bare-tree 70 92 66, yellow-leaf 28 58 32 turn 20
  pages:
    - text: 秋天来了，树叶黄了。一片一片，飞来飞去。
      scene: meadow autumn wind, bare-tree 64 94 72, yellow-leaf 42 54 16, yellow-leaf 16 34 12 turn 60, yellow-leaf 20 68 12 turn -50, yellow-leaf 86 52 12, yellow-leaf 38 22 11 turn 100
    - text: 这片小叶子不敢飞：“我……我明天飞。”
      scene: meadow autumn, bare-tree 72 104 100, yellow-leaf 40 54 26, sweat-droplets 22 36 10 flip
    - text: 乌鸦来了：“昨天你说明天。今天飞不(bu)飞？”“明天，明天！”
      scene: meadow autumn, bare-tree 64 94 72, yellow-leaf 42 56 18, crow 20 95 28 flip, red-question-mark 16 62 12
    - text: 一天又一天，树上只(zhǐ)有这一片叶子了。
      scene: meadow autumn dusk, bare-tree 64 94 72, yellow-leaf 42 54 16, fallen-leaf 22 94 14, fallen-leaf 86 97 14
    - text: 晚上，树下来了一只小虫：“这天气，好冷，好冷！”
      scene: meadow autumn night wind, bare-tree 64 94 72, yellow-leaf 42 54 16 turn 15, lady-beetle 34 95 16
    - text: “我……我今晚飞！”小叶子从树上飞了下来。
      scene: meadow autumn night, bare-tree 64 94 72, yellow-leaf 26 68 22 turn 45, sparkles 36 48 10, lady-beetle 34 95 16
    - text: 小虫有被子了。“你明天还飞吗？”“不飞了，明年也不飞了。”
      scene: meadow autumn night, crescent-moon 18 28 18, bare-tree 80 88 60, lady-beetle 32 93 22 turn -80, yellow-leaf 48 99 34 turn -80, zzz 24 68 12
- id: missing-tooth
  title: 东东的牙
  lesson: 1a-21
  cover: paper, boy 40 90 62 surprised flip, tooth 74 56 24 turn 15
  pages:
    - text: 学校明天演戏，东东要参加。他要演大老虎！
      scene: room, thought-balloon 30 56 48 flip, tiger 29 42 26, boy 66 95 44 laugh cheer
    - text: 晚上，东东咬了一口苹果，门牙掉了！
      scene: room night, table 26 96 36, red-apple 26 71 15, boy 68 95 46 surprised, tooth 48 62 12 turn -25
    - text: 没了牙，可怎么演？东东不开口了。
      scene: room night, table 24 96 34, mirror 24 71 24, boy 62 95 46 sad
    - text: 去学校的路上，东东走几步，站一(yi)站。
      scene: road, school 80 66 30, bamboo 14 78 34, backpack 61 90 15, boy 50 96 42 sad
    - text: 他演小鸡，她演莲花。可没牙的老爷爷，谁来演？
      scene: classroom, boy 18 95 38 green flip, baby-chick 18 63 16 flip, girl 46 95 38, lotus 46 64 16, mum 80 95 52 surprised, red-question-mark 66 38 14
    - text: 东东开口了：“我来！我正好少了一颗牙！”
      scene: classroom, boy 32 95 46 laugh wave flip, mum 76 95 52 laugh, light-bulb 32 44 14
    - text: 东东演得(de)真像！大家都问：“我的牙，哪天才掉？”
      scene: classroom petals, boy 50 88 44 laugh point brown, stick 34 89 20 turn -40, boy 14 98 34 green flip, girl 84 98 36 laugh cheer
- id: frog-and-winter
  title: 青蛙等冬天
  lesson: 1a-24
  cover: meadow autumn, snowflake 50 36 22, sitting-frog 32 92 38, bird 74 92 30
  pages:
    - text: 青蛙说：“先是春，后是夏，秋天一过，就是春。”
      scene: pond, cherry-blossom 22 30 16, sun 50 26 18, maple-leaf 78 30 16, lily-pad 50 94 48, sitting-frog 50 86 34
    - text: 小鸟说：“还有冬天！冬天是白色的。”
      scene: river, thought-balloon 62 52 44, snowman-without-snow 63 39 22, sitting-frog 18 97 28, bird 48 97 28
    - text: “我可没见过(guo)。今年，我就坐着等！”
      scene: forest autumn, fallen-leaf 18 92 14, sitting-frog 46 93 36, bird 80 90 24
    - text: 树叶落了。青蛙坐在家里，等着，等着……
      scene: burrow autumn, fallen-leaf 22 14 12, fallen-leaf 74 13 11, sitting-frog 46 90 36 turn -15, alarm-clock 76 90 16
    - text: 外面正下着大雪。小鸟说：“冬天来了！”可青蛙睡着(zháo)了。
      scene: burrow winter, snowflake 16 12 10, snowflake 38 10 8, snowflake 88 11 10, bird 66 17 16, sitting-frog 46 94 36 turn -85, zzz 40 56 16
    - text: 小鸟就用雪，做了一个大大的雪青蛙。
      scene: snowfield snow, snow-frog 40 94 56, bird 82 94 24
    - text: 春天，青蛙一出门：“你就是冬天？白白的，和我一个样！”
      scene: meadow, peach-tree 84 68 32, bird 82 42 14, puddle 30 99 48, snow-frog 30 90 36 turn -6, sitting-frog 70 95 32, red-heart 52 56 12
- id: mighty-bug
  title: 大力虫
  lesson: 1a-27
  cover: forest, peach 72 92 34, bug 32 93 38 flip, sparkles 50 52 14
  pages:
    - text: 森林里，一条小绿虫对着桃子说：“下来！”
      scene: forest, deciduous-tree 68 92 72, peach 58 56 16, bug 22 95 24 flip
    - text: 正好，风来了。红红的桃子下来了！
      scene: forest wind, deciduous-tree 68 92 72 turn -5, peach 46 94 18 turn -30, bug 20 95 24 flip, red-exclamation-mark 22 66 12
    - text: 小虫对着云说：“下来！”雨就下来了。“我是大力虫！”
      scene: meadow grey rain, cloud-with-rain 60 38 36, rock 40 98 34, bug 40 74 26 flip, sparkles 20 54 12
    - text: 小蚂蚁说：“大力虫，我不要雨。你叫雨上去！”
      scene: meadow grey rain, ant 26 94 18 flip, droplet 26 74 8, bug 66 94 34
    - text: “上去！上去！”雨不上去。小虫不开心了：“我不是大力虫。”
      scene: meadow grey rain, cloud-with-rain 32 40 38, cloud-with-rain 72 36 34, ant 24 94 16 flip, bug 60 97 30 turn -25
    - text: 小虫用力，用力，顶起了一片大绿叶：“来，这里没雨。”
      scene: meadow grey rain, bug 60 95 32, lily-pad 46 70 56, ant 32 95 16 flip, sweat-droplets 80 78 10
    - text: 雨后，小蚂蚁对大家说：“他就是大力虫！”
      scene: meadow, rainbow-arch 50 50 52, lady-beetle 12 84 16, cricket 18 99 20 flip, ant 42 94 17 flip, bug 74 94 34, red-heart 56 66 10
- id: schoolbag-treasure
  title: 书包中的宝贝
  lesson: 1a-30
  cover: classroom, cat-face 50 58 28, backpack 50 96 48
  pages:
    - text: 早上，贝贝去上学。今天的书包，好重！
      scene: square dawn, backpack 64 90 24, girl 48 95 44 sad, sweat-droplets 30 58 10 flip
    - text: 升国旗了。大家站着不动，书包动了一下。
      scene: meadow, school 78 68 36, national-flag 24 80 62, boy 40 96 32 green, girl 60 96 32, backpack 84 97 20 turn 20
    - text: 上课了，贝贝打开书包。笔没少，尺子没少，作业本也没少。
      scene: classroom, table 36 99 50, pencil 22 65 14, straight-ruler 36 65 14, notebook 50 65 14, girl 80 95 42, backpack 64 99 20
    - text: 可是，多了一个大宝贝！“喵！”
      scene: classroom, cat-face 34 66 26, backpack 34 98 40, girl 76 95 44 surprised
    - text: 我们读书，小猫也读：“喵，喵，喵！”
      scene: classroom, boy 14 95 38 green flip, table 50 98 38, cat 55 72 26, open-book 38 73 14, girl 86 95 38 laugh, musical-notes 40 46 12
    - text: 第二天，贝贝先打开书包。好，小猫不在！
      scene: room, backpack 32 95 28, girl 64 95 44 laugh point
    - text: 爸爸去上班：“今天，我的包好重！”
      scene: square dawn, dad 38 96 56 sad, cat-face 66 75 17, briefcase 64 96 28, sweat-droplets 18 50 10 flip
