import { materials } from '../../theme/evolution.js';
import { colors } from '../../theme/index.js';

// What each era was written on, as SVG paths on the stage's grid. Slips and hills run on past it to fill any stage.

const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');
const line = (d, stroke, strokeWidth, more) => ({ d, stroke, strokeWidth, fill: 'none', ...more });
const slips = (first) => repeat(12, (index) => `M${first + index * 256} -1000h122v3000h-122z`);
const thunder = (x, y) => `M${x} ${y + 52}h44v-52h-44v36h28v-20h-12`;

const SHELL =
  'M512 62C580 22 690 26 760 84C820 134 838 214 880 262C930 286 974 296 978 350C962 450 962 600 978 700' +
  'C974 752 926 764 884 790C850 880 790 972 660 1004C600 1010 560 984 512 962C464 984 424 1010 364 1004' +
  'C234 972 174 880 140 790C98 764 50 752 46 700C62 600 62 450 46 350C50 296 94 286 144 262' +
  'C186 214 204 134 264 84C334 26 444 22 512 62Z';

const stone = { fill: materials.stone, stroke: materials.stoneEdge, strokeWidth: 9 };
const table = { color: colors.cream, paths: [] };

export const GROUNDS = {
  picture: {
    color: colors.mist,
    paths: [
      { d: 'M-1000 900Q-500 780 0 880T1000 860T2000 900V2000H-1000Z', fill: colors.meadow },
      line('M-10 270H110M30 240H64M900 330H1040M950 298H996', colors.white, 56),
    ],
  },
  oracle: {
    color: materials.earth,
    paths: [
      { d: SHELL, fill: materials.bone, stroke: materials.boneEdge, strokeWidth: 9 },
      line(
        'M512 70Q500 290 514 510T512 954M150 266Q340 330 510 286T874 266M146 786Q330 720 516 770Q700 720 878 786',
        materials.boneSeam,
        6,
      ),
      line(
        'M104 440l6 60l-6 64M110 500l42 -16M918 520l-6 56l6 60M912 576l-40 -20M700 62l-14 40l16 26',
        materials.boneEdge,
        4,
      ),
    ],
  },
  bronze: {
    color: materials.patina,
    paths: [
      line('M270 110V34H390V110M634 110V34H754V110', materials.bronzeEdge, 30),
      {
        d: 'M170 900l24 230h76l30 -230zM854 900l-24 230h-76l-30 -230z',
        fill: materials.bronzeRelief,
        stroke: materials.bronzeEdge,
        strokeWidth: 9,
      },
      {
        d: 'M20 96H1004V136H980V820Q980 944 856 944H168Q44 944 44 820V136H20Z',
        fill: materials.bronze,
        stroke: materials.bronzeEdge,
        strokeWidth: 9,
      },
      line(
        `M56 136H968${repeat(9, (row) => thunder(70, 170 + row * 74) + thunder(910, 170 + row * 74))}`,
        materials.bronzeRelief,
        7,
      ),
    ],
  },
  seal: {
    color: materials.bambooGap,
    paths: [
      { d: slips(-1085), fill: materials.bamboo },
      { d: slips(-957), fill: materials.bambooShade },
      line('M-1085 100H2000M-1085 956H2000', materials.bambooGap, 12, { strokeDasharray: '112 16' }),
    ],
  },
  clerical: {
    color: materials.courtyard,
    paths: [
      { d: 'M-1000 930H2000V2000H-1000Z', fill: colors.grass },
      { d: 'M56 930V210Q56 50 260 50H764Q968 50 968 210V930Z', ...stone },
      { d: 'M20 920H1004V1004H20Z', ...stone },
      line(
        'M100 880V216Q100 94 266 94H758Q924 94 924 216V880ZM56 700l26 14l-8 30M968 330l-24 20l10 34',
        materials.stoneSeam,
        6,
      ),
    ],
  },
  traditional: {
    color: materials.mount,
    paths: [
      { d: 'M60 70H964V986H60Z', fill: materials.xuan },
      line('M46 44V1000M978 44V1000', colors.soil, 20),
      line('M46 84V964M978 84V964', colors.wood, 46),
    ],
  },
  parts: table,
  strokes: table,
  modern: {
    color: colors.white,
    paths: [
      line('M72 88H952V968H72Z', materials.gridLine, 7),
      line('M512 88V968M72 528H952', materials.gridLine, 5, { strokeDasharray: '22 20' }),
    ],
  },
};
