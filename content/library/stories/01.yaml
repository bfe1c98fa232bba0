- id: sima-guang
  title: 司马光砸缸
  figure: 司马光
  dynasty: 北宋
  cover: courtyard, broken-vat 32 92 50, rock 56 96 14, ancient-boy 76 94 48 blue point
  pages:
    - text: 九百多年前，有个孩子叫司马光。七岁那年的一天，他和小伙伴们在院子里玩。
      scene: courtyard, water-vat 18 76 32, ancient-girl 36 96 40 laugh wave flip, ancient-boy 62 84 34 red laugh cheer, ancient-boy 84 97 42 blue
    - text: 一个孩子爬上了大水缸。他脚下一滑，扑通一声掉了进去。水很深，一下子没(mò)过了他的头。
      scene: courtyard, ancient-boy 40 62 34 red surprised cheer turn 20, water-vat 38 94 52, sweat-droplets 62 48 14, ancient-girl 82 95 40 surprised
    - text: 缸那么高，谁也够不(bu)着(zháo)他。孩子们吓坏了，有的哭，有的跑。
      scene: courtyard, water-vat 50 80 42, raised-hand-light 50 48 10, ancient-girl 20 97 42 cry hold flip, ancient-boy 84 95 40 surprised cheer flip turn 14
    - text: 司马光没有跑。他想：人出不(bu)来，那就让水出来！他搬起一块大石头，用力向水缸砸去。
      scene: courtyard, water-vat 26 92 48, ancient-boy 72 96 50 blue angry cheer turn -8, rock 64 54 24
    - text: 哗啦！缸破了，水流了出来，缸里的孩子得(dé)救了。大家都夸司马光遇事不慌，会想办法。
      scene: courtyard, broken-vat 22 84 42, ancient-boy 40 98 36 red sit laugh flip, ancient-girl 64 82 32 laugh cheer, ancient-boy 83 97 44 blue laugh
    - text: 司马光长(zhǎng)大后还是爱动脑筋。他花了十九年，带着大家编成一部历史书，叫《资治通鉴》。
      scene: old-room, official 52 84 54 sit point, ink-brush 34 76 18, low-desk 50 98 60, stitched-book 14 94 20 turn -8, stitched-book 87 94 20 turn 8
