# One setting for each topic that has a themed lesson. See docs/scenes.md.
- topic: nature
  sky: [azure, cream]
  motif: clouds
  island: [grass, wood, timber]
  stands: cream
  props:
    - stream
    - peak at -3.4 -7.8 paint sage
    - peak at 3 -8 size 0.8 paint lavender
    - pine at -8.2 -6
    - pine at 7.6 -6.6 size 1.1
    - pine at 10.4 -3 size 0.8
    - rock at -8.6 6.4
    - bush at 8.4 6.4 paint leaf
    - flower at 0 10.4 paint rose
    - tuft round 10 turn 18
- topic: weather
  sky: [sky, mist]
  motif: clouds
  island: [mist, white, lilac]
  stands: azure
  props:
    - rainbow at -1.6 -8.4 size 1.1
    - windmill at 7 -7
    - puff at -7.6 -7 size 1.3
    - puff round 10 size 0.9
- topic: plants
  sky: [mint, cream]
  motif: clouds
  island: [meadow, timber, soil]
  stands: wood
  props:
    - path paint sand
    - tree at 0 -9 size 1.2 paint leaf
    - tree at -6 -7.4 paint rose
    - tree at 6.2 -7.4 paint mustard
    - toadstool at -8.6 4.4
    - toadstool at 8.6 4.4 size 1.2 paint peach
    - flower round 8 paint rose
- topic: animals
  sky: [azure, apricot]
  motif: clouds
  island: [meadow, peach, timber]
  stands: sand
  props:
    - pool at 0 3.6
    - den at -0.6 -8.2
    - flat-tree at -6.8 -7 size 1.15
    - tree at 6.4 -7.4 paint leaf
    - rock at 8 5.4
    - bush at -8.4 5.4 paint pine
    - tuft round 14
- topic: farm
  sky: [azure, cream]
  motif: clouds
  island: [grass, timber, soil]
  stands: mustard
  props:
    - stripes paint meadow
    - barn at -1 -8 size 1.1 turn 12
    - silo at 5 -7.8
    - tree at -7.6 -6.2 size 0.8 paint leaf
    - haystack at 8.2 -5
    - haystack at -8.2 4.8 size 0.8
    - fence round 20 turn 9 paint white
- topic: family
  sky: [blush, cream]
  motif: clouds
  island: [meadow, wood, timber]
  stands: blush
  props:
    - path paint cream
    - cottage at 0 -8.2 size 1.3 turn -12
    - tree at -7 -6.8 paint leaf
    - swing at 7 -6.4 turn -20 paint teal
    - flower round 6 turn 30 paint rose
    - bush round 6 size 0.7 paint leaf
- topic: people
  sky: [azure, blush]
  motif: clouds
  island: [sand, peach, timber]
  stands: white
  props:
    - rug paint apricot
    - clock-tower at 0 -9 turn -15 paint teal
    - stall at -5.8 -7 turn 25
    - stall at 5.8 -7 turn -25 paint lavender
    - pot-plant round 8 size 0.8
- topic: town
  sky: [azure, apricot]
  motif: clouds
  island: [stone, slate, host]
  stands: white
  props:
    - ring-road paint meadow
    - tower at -2.2 -7 size 1.2 turn 15 paint sky
    - tower at 2.4 -7.2 turn -15 paint rose
    - tower at -6.4 -5.4 size 0.85 turn 25 paint mustard
    - tower at 6.4 -5.4 size 0.9 turn -25 paint lavender
    - lamp round 8 size 0.55
- topic: travel
  sky: [azure, mist]
  motif: clouds
  island: [water, sky, host]
  stands: white
  props:
    - spot at 0 -1.2 size 7.2 paint sand
    - lighthouse at -6.4 -6.2
    - train at 0 -8.6 size 1.1
    - air-balloon at 7.2 -7 size 0.9 paint lavender
    - rock at -8 5.6
    - puff round 12 turn 15 size 0.45
- topic: home
  sky: [apricot, cream]
  motif: bubbles
  island: [wood, timber, soil]
  stands: white
  props:
    - rug at 0 2 size 0.88 paint mint
    - wall at 0 -9 paint blush
    - window at 0.6 -8.7 paint gold
    - sofa at -4.9 -7.2 paint teal
    - floor-lamp at 5.8 -7.2
    - pot-plant at 9 5.4
    - cube at -9 5.4 turn 30 paint sky
- topic: clothes
  sky: [lilac, blush]
  motif: bubbles
  island: [cream, rose, lavender]
  stands: white
  props:
    - rug paint lilac
    - wardrobe at 0 -9 size 1.15 turn -10 paint mint
    - mirror at -6 -7.2 size 1.1 turn 20
    - hat-stand at 6.2 -7.2
    - button round 6 paint teal
    - button round 6 turn 30 paint peach
- topic: body
  sky: [mint, cream]
  motif: bubbles
  island: [azure, sky, lavender]
  stands: white
  props:
    - rug paint mist
    - teddy at 0 -8.4 size 1.1 paint wood
    - height-chart at -6.8 -7.2 turn 20
    - mirror at 6.8 -7 turn -20
    - bead round 8 paint rose
    - bead round 8 turn 22.5 paint gold
- topic: food
  sky: [blush, cream]
  motif: bubbles
  island: [white, cheek, timber]
  stands: cream
  props:
    - stripes paint blush
    - stripes turn 90 paint blush
    - cake at 0 -8.2 size 1.1
    - ice-cream at -6.6 -7 paint lavender
    - lolly at 6.6 -7 turn -15 paint teal
    - bead round 7 paint red
    - bead round 7 turn 26 paint grass
- topic: school
  sky: [mint, cream]
  motif: bubbles
  island: [sand, teal, link]
  stands: white
  props:
    - stripes paint apricot
    - blackboard at 0 -9 size 1.1
    - pencil at -6.6 -7.4 paint gold
    - pencil at -8.4 -5.6 size 0.8
    - books at 7.2 -6.6 size 1.5 turn -20
    - books at -8.6 5.6 size 0.7 turn 20
    - pot-plant at 8.8 5.6
- topic: numbers
  sky: [cream, apricot]
  motif: bubbles
  island: [gold, peach, coral]
  stands: white
  props:
    - rug paint cream
    - abacus at 0 -9 size 1.1
    - stacking-rings at -7.2 -6.2
    - block-tower at 7.2 -6.4 turn -20
    - cube round 5 turn 36 paint teal
    - bead round 5
- topic: position
  sky: [azure, mint]
  motif: clouds
  island: [grass, wood, timber]
  stands: cream
  props:
    - path paint sand
    - spot at -8 4 paint meadow
    - spot at 8 4 paint meadow
    - tree-house at -4.4 -8 size 1.1
    - signpost at 4.8 -8
    - bush at 8.6 -5.6 paint pine
    - pennant round 8 turn 22.5 paint gold
- topic: actions
  sky: [azure, cream]
  motif: clouds
  island: [cream, teal, link]
  stands: cream
  props:
    - track paint grass
    - slide at -5 -6.8 size 1.05
    - swing at 5.8 -6.8 size 1.25 turn -15 paint lavender
    - pennant round 8 turn 45 paint sky
- topic: play
  sky: [lavender, blush]
  motif: stars
  island: [gold, coral, dusk]
  stands: white
  props:
    - rug paint cream
    - big-top at 0 -8.2
    - balloon at -6.2 -7.8 size 1.1 paint teal
    - balloon at -8 -6.2 size 0.9 paint rose
    - block-tower at 7.2 -6.4 turn -20 paint teal
    - pennant round 8
- topic: colours
  sky: [lilac, cream]
  motif: bubbles
  island: [sand, wood, timber]
  stands: white
  props:
    - spot at -8.6 4.6 paint coral
    - spot at 8.6 4.6 paint teal
    - spot at 0 10.2 size 0.8 paint lavender
    - spot at 0 4 size 0.8 paint gold
    - easel at 0 -9.2 size 1.1
    - pencil at -5 -8.6 size 1.1
    - pencil at -7.4 -6.8 paint gold
    - pencil at 5 -8.6 size 1.1 paint teal
    - pencil at 7.4 -6.8 paint lavender
- topic: feelings
  sky: [rose, cream]
  motif: stars
  island: [wood, red, dusk]
  stands: cream
  props:
    - stripes paint sand
    - theatre at 0 -8.4
    - balloon at -7.6 -6.6 paint gold
    - balloon at 7.6 -6.6 paint teal
    - bead round 18 size 0.8 paint gold
- topic: tools
  sky: [mint, mist]
  motif: bubbles
  island: [stone, slate, host]
  stands: mustard
  props:
    - stripes turn 90 paint mist
    - workbench at 0 -8.6 size 1.05
    - cog at -7.2 -6.4 size 1.1 turn 20 paint peach
    - crates at 7.2 -6.4 size 1.1 turn -20 paint teal
    - button round 8 paint mustard
- topic: culture
  sky: [night, dusk]
  motif: stars
  island: [apricot, red, soil]
  stands: gold
  props:
    - rug paint blush
    - pagoda at 0 -8.4
    - lantern at -5.6 -8 size 1.1
    - lantern at 5.6 -8 size 1.1
    - lantern at -8.6 -5.4 size 0.9
    - lantern at 8.6 -5.4 size 0.9
    - fence round 16 turn 11 size 0.9 paint red
