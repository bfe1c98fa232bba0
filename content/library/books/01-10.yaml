- id: seesaw
  title: 你上我下
  lesson: 1a-03
  cover: garden, seesaw 50 95 90, elephant 22 78 40 flip turn -20, mouse 82 53 18 turn -20
  pages:
    - text: 你坐，我坐。
      scene: garden, sun 84 24 18, seesaw 54 76 50, elephant 24 97 44 flip, mouse 80 95 18
    - text: 你一坐，我上天！
      scene: garden, seesaw 50 95 90, elephant 22 78 40 flip turn -20, mouse 82 28 18 turn 30, dashing-away 82 44 12 turn 90
    - text: 我站，我坐，我下不(bu)来。
      scene: garden, seesaw 50 95 90, elephant 22 78 40 flip turn -20, mouse 82 53 18 turn -20, sweat-droplets 91 35 10
    - text: 他坐上来。一、二、三！下不(bu)来。
      scene: garden, seesaw 50 95 90, elephant 22 78 40 flip turn -20, mouse 83 53 18 turn -20, rabbit 65 58 20 turn -20
    - text: 他也坐上来。一、二、三、四、五！下不(bu)来。
      scene: garden, seesaw 50 95 90, elephant 22 78 40 flip turn -20, mouse 83 53 18 turn -20, pig 65 60 24 turn -20, rabbit 62 42 18 turn -10, sweat-droplets 80 28 10
    - text: 小小的他，也要坐？
      scene: garden, pig 18 84 36 flip, rabbit 46 76 28 flip, mouse 36 98 22 flip, ant 78 92 13, red-question-mark 34 46 16
    - text: 他一坐，我下地，你上天！
      scene: garden, seesaw 50 95 90 flip, elephant 22 42 40 flip turn -15, pig 64 73 24 turn 20, rabbit 68 55 18 turn 15, mouse 83 79 18 turn 20, ant 88 65 10, sparkles 90 52 12
