- id: chicks-boat
  title: 小鸡的船
  lesson: 1a-33
  cover: pond, lotus-flower 84 66 28, baby-chick 46 78 32, melon-rind 48 92 60
  pages:
    - text: 小鸭说：“莲花开了，我们一起去看！”
      scene: river, lotus-flower 10 64 13, lotus-flower 22 63 11, duck 40 79 28 flip, baby-chick 78 96 26
    - text: 小鸡说：“可是，我不会下水。”
      scene: river, reeds 90 88 30, duck 20 75 22 flip, baby-chick 58 98 38 turn -12, droplet 47 82 6
    - text: 小鸭采来一片树叶。树叶船太小，小鸡坐不(bu)下。
      scene: river, duck 18 77 26 flip, leaf-fluttering-in-wind 52 84 18 turn 40, baby-chick 56 76 28 turn 25, sweat-droplets 76 58 12
    - text: 青蛙有一条纸船。可是下雨了，纸船没了。
      scene: river grey rain, cloud-with-rain 46 34 32, paper-boat 46 75 26 turn 50, sitting-frog 16 96 26, baby-chick 80 97 26
    - text: 小马来了：“先吃西瓜！”你一口，我一口，西瓜没了。
      scene: meadow, rainbow 24 46 36, horse 78 76 44, duck 16 80 26 flip, watermelon 46 86 28, sitting-frog 22 99 20, baby-chick 70 98 22
    - text: 小鸡说：“看！西瓜皮弯弯的，两头尖尖的。这不就是船？”
      scene: meadow, melon-rind 32 92 52, baby-chick 76 93 36, light-bulb 72 54 18
    - text: 开船了！小鸡坐在西瓜船里，看见了红红的莲花。
      scene: pond, sun 84 22 18, lotus-flower 14 70 34, lotus-flower 36 60 22, lily-pad 14 92 26, sitting-frog 14 87 17, duck 84 68 22, baby-chick 56 85 27, melon-rind 58 97 52
