# Scenery, built of toy blocks: "shape colour width height depth at x y z lean degrees". See docs/scenes.md.
# List a prop's blocks from back to front and from the ground up: the flat scene paints them in this order.
- id: peak
  blocks:
    - cone paint 8 10 6.5
    - cone white 2.9 3.5 2.4 at 0 6.6 0
- id: hill
  blocks:
    - dome paint 8 3.6 5.5
- id: pine
  blocks:
    - drum timber 0.7 1.2 0.7
    - cone pine 3.4 3 3.4 at 0 1 0
    - cone pine 2.5 2.8 2.5 at 0 2.8 0
- id: tree
  blocks:
    - drum timber 1 3.6 1
    - ball paint 4.4 4.2 4 at 0 4 -0.2
    - ball paint 2.8 2.6 2.6 at -1.6 3.2 0.5
    - ball paint 2.8 2.6 2.6 at 1.6 3.3 0.6
- id: flat-tree
  blocks:
    - drum timber 0.8 6.4 0.8
    - drum timber 0.5 3 0.5 at 0 2.8 0 lean 45
    - dome pine 3.4 1.1 2.6 at 2.3 4.8 0
    - dome leaf 5.6 1.7 3.8 at 0 6.2 0
- id: bush
  blocks:
    - ball paint 1.8 1.7 1.6 at -0.4 0 -0.2
    - ball paint 1.3 1.2 1.2 at 0.7 0 0.3
- id: tuft
  blocks:
    - dome leaf 1 0.8 0.8 at -0.3 0 0
    - dome leaf 0.7 0.5 0.6 at 0.4 0 0.2
- id: rock
  blocks:
    - dome stone 1.9 1.1 1.5
    - dome stone 1 0.6 0.9 at 1 0 0.6
- id: flower
  blocks:
    - ball leaf 1.5 1.1 1.3 at 0 0.1 0
    - patch paint 0.45 0.1 0.5 at -0.3 1.05 0.15
    - patch paint 0.4 0.1 0.45 at 0.3 1 0.3
- id: toadstool
  blocks:
    - drum cream 0.6 0.9 0.6
    - dome paint 1.6 0.8 1.4 at 0 0.85 0
- id: puff
  blocks:
    - ball white 1.9 1.8 1.6
    - ball white 1.3 1.2 1.2 at -1.1 0 0.3
    - ball white 1.3 1.2 1.2 at 1.1 0 0.3
- id: pool
  blocks:
    - patch cream 7 0.02 4.4
    - patch water 6.2 0.04 3.6
- id: stream
  blocks:
    - patch water 9 0.03 2.8 at -6.6 0 3.2
    - patch water 10 0.03 3.2 at 0 0 3.5
    - patch water 9 0.03 2.8 at 6.6 0 3
    - patch mist 2.2 0.04 0.3 at -7.5 0 3.4
    - patch mist 2 0.04 0.3 at 0 0 4.2
    - patch mist 2.2 0.04 0.3 at 8 0 3.2
- id: path
  blocks:
    - patch paint 2 0.03 1.4 at 0 0 10.4
    - patch paint 1.8 0.03 1.3 at 0.2 0 8.3
    - patch paint 1.8 0.03 1.3 at -0.2 0 6.2
    - patch paint 1.7 0.03 1.2 at 0.2 0 4.1
- id: rug
  blocks:
    - patch paint 21 0.02 21
    - patch white 19 0.03 19
    - patch paint 18.4 0.04 18.4
- id: spot
  blocks:
    - patch paint 3 0.03 2.6
- id: ring-road
  blocks:
    - patch slate 23 0.01 23
    - patch cream 20.6 0.02 20.6
    - patch slate 20.2 0.03 20.2
    - patch paint 17.8 0.04 17.8
- id: track
  blocks:
    - patch cheek 23 0.01 23
    - patch white 20.4 0.02 20.4
    - patch cheek 20 0.03 20
    - patch paint 17.4 0.04 17.4
- id: stripes
  blocks:
    - strip paint 23.6 0.02 2
    - strip paint 21 0.02 2 at 0 0 4.4
    - strip paint 21 0.02 2 at 0 0 -4.4
    - strip paint 13.4 0.02 2 at 0 0 8.8
    - strip paint 13.4 0.02 2 at 0 0 -8.8
- id: rainbow
  blocks:
    - arch coral 12 7.6 0.5
    - arch gold 10 6.3 0.5 at 0 0 0.1
    - arch grass 8 5 0.5 at 0 0 0.2
    - arch sky 6 3.7 0.5 at 0 0 0.3
    - arch lavender 4 2.4 0.5 at 0 0 0.4
- id: windmill
  blocks:
    - drum cream 2.8 5.4 2.8
    - cone paint 3.6 2.4 3.6 at 0 5.4 0
    - arch timber 1.1 1.6 0.3 at 0 0 1.35
    - box white 0.9 3 0.12 at 0 6 1.9 lean 45
    - box white 0.9 3 0.12 at 0 6 1.9 lean -45
    - box white 0.9 3 0.12 at 0 6 1.9 lean 135
    - box white 0.9 3 0.12 at 0 6 1.9 lean -135
    - ball paint 1 1 0.8 at 0 5.5 2.1
- id: den
  blocks:
    - dome wood 8 6 5.5
    - arch soil 3 3.4 1 at 0 0 2.5
- id: barn
  blocks:
    - box coral 6 4.4 3.6
    - roof timber 7.2 2.8 4 at 0 4.4 0
    - roof coral 5.2 2 0.1 at 0 4.4 2.02
    - box cream 2.6 3 0.15 at 0 0 1.9
    - box coral 0.2 3.7 0.1 at -1.15 0.1 2.05 lean 39
    - box coral 0.2 3.7 0.1 at 1.15 0.1 2.05 lean -39
    - wheel cream 1.2 1.3 0.15 at 0 4.6 2.15
- id: silo
  blocks:
    - drum cream 3 6.4 3
    - dome teal 3.4 1.8 3.4 at 0 6.4 0
- id: haystack
  blocks:
    - dome mustard 2.4 2.2 2.2
    - cone mustard 0.5 0.7 0.5 at 0 2.1 0
- id: fence
  blocks:
    - box paint 2.6 0.25 0.15 at 0 0.5 0
    - box paint 0.4 1.2 0.25 at -0.7 0 0.15
    - box paint 0.4 1.2 0.25 at 0.7 0 0.15
- id: cottage
  blocks:
    - box cream 5 4 3.4
    - roof paint 6.2 2.8 3.9 at 0 4 0
    - roof cream 4.2 1.9 0.1 at 0 4 1.97
    - box stone 0.8 1.5 0.8 at 1.7 5.3 0
    - arch timber 1.5 2.7 0.15 at -1 0 1.8
    - box azure 1.3 1.3 0.15 at 1.2 1.5 1.8
    - wheel azure 0.9 1 0.15 at 0 4.2 2.1
- id: swing
  blocks:
    - box timber 0.35 5 0.35 at -1.7 0 0
    - box timber 0.35 5 0.35 at 1.7 0 0
    - box paint 2 0.3 0.9 at 0 1.3 0
    - box cream 0.08 3.4 0.08 at -0.7 1.6 0
    - box cream 0.08 3.4 0.08 at 0.7 1.6 0
    - box timber 4.4 0.4 0.5 at 0 5 0
- id: stall
  blocks:
    - box timber 4.4 1.8 2
    - box cream 0.25 3.4 0.25 at -1.9 1.8 0
    - box cream 0.25 3.4 0.25 at 1.9 1.8 0
    - ball gold 1 1 1 at -0.6 1.8 0.3
    - ball coral 1 1 1 at 0.6 1.8 0.3
    - pyramid paint 5.2 2.2 2.8 at 0 5.2 0
- id: lamp
  blocks:
    - drum host 0.25 4.6 0.25
    - ball gold 1.2 1.2 1.2 at 0 4.5 0
- id: tower
  blocks:
    - box paint 3.4 8 2.8
    - box cream 2.2 0.8 0.12 at 0 6.3 1.45
    - box cream 2.2 0.8 0.12 at 0 4.7 1.45
    - box cream 2.2 0.8 0.12 at 0 3.1 1.45
    - arch white 1.3 2 0.12 at 0 0 1.45
- id: clock-tower
  blocks:
    - box apricot 3 7.6 2.8
    - pyramid paint 3.7 3 3.4 at 0 7.6 0
    - wheel white 2 2.2 0.15 at 0 4.7 1.5
    - strip ink 0.14 0.85 0.05 at 0 5.8 1.65
    - strip ink 0.16 0.6 0.05 at 0 5.8 1.65 lean 110
    - arch timber 1.4 2.4 0.15 at 0 0 1.5
- id: lighthouse
  blocks:
    - drum white 3 2.2 3
    - drum coral 2.7 2 2.7 at 0 2.2 0
    - drum white 2.4 2 2.4 at 0 4.2 0
    - drum coral 3 0.4 3 at 0 6.2 0
    - drum gold 1.7 1.8 1.7 at 0 6.6 0
    - cone coral 2.4 1.6 2.4 at 0 8.4 0
- id: train
  blocks:
    - box mustard 3.2 2.6 2 at 4 0.8 0
    - box azure 2.2 1 0.1 at 4 2 1.05
    - box teal 3 2.2 2 at -1.5 0.8 0
    - drum host 0.9 1.4 0.9 at -2 3 0
    - box coral 2.2 3.8 2.1 at 1 0.8 0
    - box azure 1.3 1.3 0.1 at 1 2.8 1.1
    - wheel host 1.3 1.4 0.3 at -1.8 0 1.2
    - wheel host 1.8 1.9 0.3 at 1 0 1.2
    - wheel host 1.3 1.4 0.3 at 4 0 1.2
    - ball white 1.1 1 1 at -1.6 4.9 0
    - ball white 1.6 1.4 1.4 at -0.3 5.9 0
- id: air-balloon
  blocks:
    - drum timber 1 0.8 1 at 0 7.6 0
    - drum cream 0.6 1.2 0.6 at 0 8.4 0
    - ball paint 3.2 3.6 3.2 at 0 9.5 0
- id: balloon
  blocks:
    - strip ink 0.07 5.4 0.07
    - ball paint 2 2.4 2 at 0 5.3 0
- id: wall
  blocks:
    - box paint 15 7.6 0.4
    - box white 15 0.6 0.15 at 0 0 0.3
- id: window
  blocks:
    - box azure 3.8 3.4 0.15 at 0 3.4 0
    - box white 0.16 3.4 0.1 at 0 3.4 0.15
    - box white 3.8 0.16 0.1 at 0 5 0.15
    - box paint 1 4 0.2 at -2.1 3 0.25
    - box paint 1 4 0.2 at 2.1 3 0.25
- id: sofa
  blocks:
    - box paint 4 3 0.7 at 0 0 -0.7
    - box paint 0.7 2 2 at -2 0 0.1
    - box cream 3.3 1.3 1.5 at 0 0 0.35
    - box paint 0.7 2 2 at 2 0 0.1
- id: floor-lamp
  blocks:
    - drum timber 1.4 0.3 1.4
    - drum timber 0.22 4.4 0.22 at 0 0.3 0
    - dome gold 2.4 1.6 2.4 at 0 4.6 0
- id: pot-plant
  blocks:
    - drum peach 1.2 1 1.2
    - ball leaf 1.6 1.7 1.6 at 0 1 0
- id: wardrobe
  blocks:
    - box timber 4.8 7.4 2
    - box paint 2 6.2 0.12 at -1.1 0.6 1.05
    - box paint 2 6.2 0.12 at 1.1 0.6 1.05
    - ball gold 0.4 0.4 0.4 at -0.5 3.5 1.3
    - ball gold 0.4 0.4 0.4 at 0.5 3.5 1.3
- id: mirror
  blocks:
    - drum timber 2 0.4 1.4
    - wheel mustard 3.4 6.4 0.4 at 0 0.4 0
    - wheel mist 2.6 5.4 0.1 at 0 0.9 0.25
    - strip white 0.25 2 0.05 at -0.6 3 0.35 lean 25
- id: hat-stand
  blocks:
    - drum timber 1.8 0.3 1.8
    - drum timber 0.3 6 0.3 at 0 0.3 0
    - drum timber 0.22 1.6 0.22 at 0 3.6 0 lean 55
    - box lavender 0.7 2.6 0.2 at 1 1.9 0.3
    - drum paint 3 0.2 2.6 at 0 6.2 0
    - dome paint 1.7 1.2 1.6 at 0 6.4 0
- id: button
  blocks:
    - drum paint 1.3 0.35 1.3
    - patch ink 0.2 0.02 0.25 at -0.2 0.35 0
    - patch ink 0.2 0.02 0.25 at 0.2 0.35 0
- id: teddy
  blocks:
    - ball paint 1.6 3.2 1.6 at -1.7 3.4 0 lean -55
    - ball paint 1.6 3.2 1.6 at 1.6 4 0 lean 120
    - ball paint 4.6 4.8 3.8
    - ball paint 2 2.2 2 at -1.8 0 1.7
    - ball paint 2 2.2 2 at 1.8 0 1.7
    - ball paint 1.6 1.7 1 at -1.8 8 0
    - ball paint 1.6 1.7 1 at 1.8 8 0
    - ball paint 4.8 4.2 4 at 0 4.6 0
    - ball cream 1.9 1.4 1.2 at 0 6.2 1.7
    - ball ink 0.4 0.25 0.3 at 0 7.3 2.2
    - ball ink 0.25 0.3 0.25 at -1 7.8 1.35
    - ball ink 0.25 0.3 0.25 at 1 7.8 1.35
- id: height-chart
  blocks:
    - box gold 1.8 8 0.4
    - strip ink 0.9 0.14 0.05 at -0.4 1.6 0.25
    - strip ink 0.5 0.14 0.05 at -0.6 2.9 0.25
    - strip ink 0.9 0.14 0.05 at -0.4 4.2 0.25
    - strip ink 0.5 0.14 0.05 at -0.6 5.5 0.25
    - strip ink 0.9 0.14 0.05 at -0.4 6.8 0.25
- id: cake
  blocks:
    - drum white 6.6 0.3 6
    - drum rose 5.6 2.6 5 at 0 0.3 0
    - drum cream 4 2.2 3.6 at 0 2.9 0
    - drum rose 2.5 1.8 2.3 at 0 5.1 0
    - drum azure 0.35 1.4 0.35 at 0 6.9 0
    - ball gold 0.55 0.95 0.55 at 0 8.3 0
- id: ice-cream
  blocks:
    - cone wood 2.4 4.2 2.4 at 0 4.2 0 lean 180
    - ball mint 2.7 2.4 2.7 at 0 3.8 0
    - ball paint 2.3 2.1 2.3 at 0 5.6 0
    - ball red 0.7 0.7 0.7 at 0 7.6 0
- id: lolly
  blocks:
    - drum white 0.3 4.6 0.3
    - wheel paint 3.2 3.6 0.5 at 0 4.2 0
    - wheel white 2.1 2.4 0.1 at 0 4.8 0.3
    - wheel paint 1 1.2 0.1 at 0 5.4 0.4
- id: blackboard
  blocks:
    - box timber 0.4 3 0.4 at -3 0 0
    - box timber 0.4 3 0.4 at 3 0 0
    - box timber 8.4 5.6 0.4 at 0 2.6 0
    - box link 7.6 4.7 0.1 at 0 3.05 0.25
    - strip white 3.6 0.2 0.05 at -1.2 6.6 0.35
    - strip white 5 0.2 0.05 at -0.5 5.4 0.35
    - strip gold 2.6 0.2 0.05 at -1.7 4.2 0.35
- id: pencil
  blocks:
    - drum paint 1.5 5.6 1.5
    - cone sand 1.5 2.2 1.5 at 0 5.6 0
    - cone paint 0.7 1 0.7 at 0 6.85 0
- id: books
  blocks:
    - box teal 3 0.7 2
    - box coral 2.6 0.7 1.8 at 0.2 0.7 0
    - box mustard 2.3 0.6 1.6 at -0.1 1.4 0
- id: abacus
  blocks:
    - box timber 0.5 7.6 0.7 at -3.6 0 0
    - box timber 0.5 7.6 0.7 at 3.6 0 0
    - box cream 6.8 0.14 0.14 at 0 2.4 0
    - box cream 6.8 0.14 0.14 at 0 4.3 0
    - box cream 6.8 0.14 0.14 at 0 6.2 0
    - ball teal 1.2 1.3 1.2 at -2.5 1.8 0
    - ball teal 1.2 1.3 1.2 at -1.2 1.8 0
    - ball teal 1.2 1.3 1.2 at 0.1 1.8 0
    - ball gold 1.2 1.3 1.2 at 1.2 3.7 0
    - ball gold 1.2 1.3 1.2 at 2.5 3.7 0
    - ball coral 1.2 1.3 1.2 at -2.5 5.6 0
    - box timber 8 0.5 0.8 at 0 7.6 0
- id: stacking-rings
  blocks:
    - drum teal 4 1.2 4
    - drum grass 3.3 1.2 3.3 at 0 1.2 0
    - drum gold 2.6 1.2 2.6 at 0 2.4 0
    - drum peach 1.9 1.2 1.9 at 0 3.6 0
    - ball coral 1.5 1.5 1.5 at 0 4.8 0
- id: block-tower
  blocks:
    - box sky 1.6 2 1.8 at -0.9 0 0
    - box rose 1.6 2 1.8 at 0.9 0 0
    - box gold 2.4 2 1.8 at 0 2 0
    - roof paint 3 2 1.9 at 0 4 0
- id: cube
  blocks:
    - box paint 1 1 1
- id: bead
  blocks:
    - ball paint 0.9 0.9 0.9 at 0 0.15 0
- id: signpost
  blocks:
    - drum timber 0.6 8.4 0.6
    - box coral 3 1.2 0.3 at 0.7 6.4 0.45
    - roof coral 2.4 1.3 0.3 at 2.2 7 0.45 lean 90
    - box teal 3 1.2 0.3 at -0.7 4 0.45
    - roof teal 2.4 1.3 0.3 at -2.2 4.6 0.45 lean -90
- id: tree-house
  blocks:
    - drum timber 1.4 4.4 1.4
    - ball leaf 6 5.4 3.4 at 0 4.4 -0.9
    - box wood 4 0.3 2.6 at 0 4.2 0.9
    - box cream 2.8 2.2 2 at 0 4.5 0.9
    - roof paint 3.6 1.6 2.3 at 0 6.7 0.9
    - arch soil 1.1 1.6 0.1 at 0 4.5 1.95
- id: slide
  blocks:
    - box gold 0.4 6.4 1.8 at 6.2 0.2 0 lean -55
    - box teal 2.6 4 2.4
    - arch cream 1.4 2.4 0.1 at 0 0 1.25
    - box white 0.25 2.6 0.25 at -1.1 4 0.9
    - box white 0.25 2.6 0.25 at 1.1 4 0.9
    - pyramid paint 3.4 2.2 3 at 0 6.6 0
- id: pennant
  blocks:
    - drum white 0.12 2.2 0.12
    - roof paint 1 1.1 0.1 at 0 1.7 0 lean 90
- id: big-top
  blocks:
    - drum cream 7.4 3.8 5.4
    - arch dusk 2.6 3 0.6 at 0 0 2.55
    - cone coral 8.4 4.4 6.2 at 0 3.8 0
    - cone white 5.4 2.8 4 at 0 5.5 0
    - cone coral 2.8 1.5 2.1 at 0 6.95 0
    - drum white 0.14 1.8 0.14 at 0 8.3 0
    - roof gold 1 1.4 0.1 at 0 9.6 0 lean 90
- id: easel
  blocks:
    - box timber 0.35 8.6 0.35 at -2.2 0 0 lean 12
    - box timber 0.35 8.6 0.35 at 2.2 0 0 lean -12
    - box white 5.4 4.6 0.25 at 0 3 0.3
    - wheel gold 1.3 1.5 0.05 at 1.4 5.6 0.5
    - arch grass 4 2 0.05 at -0.3 3.5 0.5
    - box timber 6 0.35 0.7 at 0 2.7 0.5
- id: theatre
  blocks:
    - box dusk 10 7.4 0.4 at 0 0 -0.8
    - box timber 10.6 1 2.6 at 0 0 0.2
    - drum red 1.3 6.4 1.2 at -3.4 1 0
    - drum red 1.3 6.4 1.2 at 3.4 1 0
    - drum red 1.4 6.4 1.3 at -4.5 1 0.3
    - drum red 1.4 6.4 1.3 at 4.5 1 0.3
    - arch mustard 11 2.4 1.8 at 0 7.2 0
    - ball rose 1.2 1.2 0.5 at 0 7.8 1
- id: workbench
  blocks:
    - box timber 0.6 2.6 0.6 at -3.2 0 0.8
    - box timber 0.6 2.6 0.6 at 3.2 0 0.8
    - box sand 7.6 5.4 0.3 at 0 3 -1.1
    - box wood 8 0.6 2.6 at 0 2.6 0
    - box timber 0.4 2.8 0.2 at -2.3 4.2 -0.8
    - box slate 1.8 0.9 0.4 at -2.3 6.8 -0.7
    - box stone 0.2 2 0.15 at 0 4.2 -0.8
    - drum coral 0.7 1.6 0.4 at 0 6.1 -0.7
    - roof teal 2.2 3 0.15 at 2.2 4.4 -0.8
- id: crates
  blocks:
    - box wood 3 2.6 2.6
    - box timber 3 0.35 0.1 at 0 1.1 1.35
    - box paint 2.2 2 2 at 0.2 2.6 0
- id: cog
  blocks:
    - box paint 1 5 0.7
    - box paint 1 5 0.7 at -2.165 1.25 0 lean 60
    - box paint 1 5 0.7 at 2.165 1.25 0 lean -60
    - wheel paint 3.7 3.7 0.9 at 0 0.65 0
    - wheel cream 1.3 1.3 0.1 at 0 1.85 0.5
- id: pagoda
  blocks:
    - drum white 6.4 0.6 5.2
    - drum red 4.4 3.4 3.4 at 0 0.6 0
    - arch gold 1.4 1.9 0.3 at 0 0.6 1.7
    - cone teal 6.6 1.8 4.6 at 0 4 0
    - drum red 3 2.5 2.1 at 0 4.9 0
    - cone teal 4.8 1.5 3.2 at 0 7.4 0
    - drum red 1.9 1.9 1.3 at 0 8.3 0
    - cone teal 3.4 1.8 2.3 at 0 10.2 0
    - ball gold 0.8 0.8 0.8 at 0 11.8 0
- id: lantern
  blocks:
    - drum timber 0.25 5 0.25
    - drum gold 1 0.4 1 at 0 4.4 0
    - ball red 2.4 2.1 2.2 at 0 4.8 0
    - drum gold 1 0.35 1 at 0 6.75 0
