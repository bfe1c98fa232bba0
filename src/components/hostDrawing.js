import { colors } from '../theme/index.js';

// 芽芽 on a 100 × 100 grid. The app draws these shapes, and the icon and splash are made from them.
const inked = (d, fill = 'none', strokeWidth = 2.4) => ({
  d,
  fill,
  stroke: colors.ink,
  strokeWidth,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
});
const chalked = (d) => ({ ...inked(d), stroke: colors.white });
const oval = (x, y, rx, ry = rx) => `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0`;
const eye = (x) => [
  { d: oval(x, 62, 7.5, 8.5), fill: colors.white },
  { d: oval(x + 0.8, 62.8, 4.4, 4.8), fill: colors.ink },
  { d: oval(x + 2.3, 60.6, 1.6), fill: colors.white },
];

export const BODY = [
  inked(oval(39, 93, 8.5, 4.5), colors.peach),
  inked(oval(61, 93, 8.5, 4.5), colors.peach),
  inked('M50 28Q49 20 51 14'),
  inked('M50 17C44 19 34 16 32 8C40 4 49 8 50 17Z', colors.leaf),
  inked('M51 15C53 5 63 1 72 4C70 14 60 18 51 15Z', colors.leaf),
  inked('M50 25C56 38 80 47 80 68C80 84 66 91 50 91C34 91 20 84 20 68C20 47 44 38 50 25Z', colors.host),
  { ...inked('M30 53Q34 47 40 43'), stroke: colors.hostShine, strokeWidth: 3 },
  { d: oval(29, 73, 4.5, 3), fill: colors.cheek },
  { d: oval(71, 73, 4.5, 3), fill: colors.cheek },
];

export const EYES = {
  open: [...eye(39), ...eye(61)],
  happy: [chalked('M33 64Q39 55 45 64M55 64Q61 55 67 64')],
  shut: [chalked('M33 62Q39 68 45 62M55 62Q61 68 67 62')],
};

export const MOUTHS = {
  smile: [chalked('M44 75Q50 81 56 75')],
  open: [
    { d: 'M43 74H57Q57 84 50 84Q43 84 43 74Z', fill: colors.white },
    { d: oval(50, 81.3, 4, 2.6), fill: colors.cheek },
  ],
  snore: [{ d: oval(50, 77, 2.4, 3), fill: colors.white }],
};

const arms = (d) => [inked(d, 'none', 4)];

export const POSES = {
  idle: { arms: arms('M22 70Q14 74 12 81M78 70Q86 74 88 81'), eyes: 'open', mouth: 'smile' },
  point: { arms: arms('M22 70Q14 74 12 81M78 68Q88 62 92 49'), eyes: 'open', mouth: 'smile' },
  cheer: { arms: arms('M22 66Q12 60 9 47M78 66Q88 60 91 47'), eyes: 'happy', mouth: 'open' },
  encourage: { arms: arms('M22 72Q12 74 6 68M78 72Q88 74 94 68'), eyes: 'open', mouth: 'smile' },
  sleep: { arms: arms('M22 74Q18 80 21 86M78 74Q82 80 79 86'), eyes: 'shut', mouth: 'snore' },
};
