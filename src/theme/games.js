// The games' own colours: those of the kit, then those of each kind's scene.
import { colors } from './index.js';

export const kitTints = {
  halo: colors.highlight,
  haloFill: 'rgba(255, 244, 216, 0.7)',
  pipsGround: 'rgba(255, 255, 255, 0.75)',
  petals: [colors.white, colors.cheek, colors.white, colors.lavender],
  speakers: [colors.mustard, colors.sky, colors.lavender, colors.grass, colors.peach],
};

export const pondTints = {
  deep: '#7DBBE0',
  fish: [colors.mustard, colors.coral, colors.lavender, colors.sage, colors.peach],
};

export const forestTints = {
  dark: { sky: '#4A5488', trees: '#39456F', ground: '#333D5E', bush: '#252C47' },
  lit: { sky: '#FFE9A8', trees: colors.sage, ground: '#E9EFAE', bush: colors.leaf },
  beam: 'rgba(255, 236, 170, 0.16)',
};

export const airfieldTints = {
  sky: '#BFE3F7',
  cloud: '#F3F7FC',
  balloons: [colors.coral, colors.teal, colors.lavender, colors.peach],
};

export const laboratoryTints = {
  wall: '#E6DEF4',
  pipe: '#D3C6EB',
  steel: '#B9CBD9',
  panel: '#EAF1F6',
  wires: [colors.coral, colors.teal, colors.host],
};

export const ranchTints = { sky: '#FDEBD0', face: '#F2C9A8', rope: '#B9824F' };

export const desertTints = { sky: '#FFE3C2', mesa: '#EDB08B', road: '#6F7486' };

export const railwayTints = {
  snow: '#F4F8FC',
  mountain: '#A9BEDD',
  wagons: { initial: colors.mustard, final: colors.water, whole: colors.lavender, tone: colors.grass },
};

export const playroomTints = {
  stripe: '#F8DCBD',
  mat: '#BFDDD3',
  easel: '#B9824F',
  puzzles: [colors.coral, colors.teal, colors.lavender],
};

export const theatreTints = {
  wall: '#5B4A8C',
  beam: '#7563A8',
  curtain: '#D1504A',
  fold: '#A93A3C',
  boards: '#C6955B',
  characterBack: colors.teal,
  cueBack: colors.peach,
};

export const festivalTints = {
  roofs: '#232842',
  street: '#A58A94',
  dark: '#5E2B45',
  darkRib: '#6E3651',
  bright: '#D8402F',
  brightRib: '#E4573F',
  unlitStroke: '#8D6079',
  openStroke: '#CDA9BC',
  light: '#FFD84D',
  glow: 'rgba(255, 216, 77, 0.16)',
};

export const factoryTints = {
  wall: '#D5EAE2',
  mortar: '#C0DDD2',
  steel: '#A9B4C2',
  belt: '#596174',
  parts: [colors.highlight, colors.link, '#5B4A9E'],
};

export const villageTints = {
  sky: '#FBDDC3',
  sunset: '#F9C9A3',
  farHills: '#C9B6DD',
  darkWindow: '#6F7598',
  litWindow: '#FFE9A0',
  roofs: [colors.coral, colors.teal, colors.sky],
  balloons: [colors.lavender, colors.mustard, colors.cheek, colors.grass, colors.peach, colors.water],
};

export const beachTints = {
  sea: '#5FBBD0',
  shallows: '#A5DFE4',
  wetSand: '#E8D19E',
  smoothSand: '#FBF1D9',
  groove: colors.soil,
};

export const allotmentTints = {
  beds: ['#C4976A', '#93673F'],
  hole: '#5C3D29',
  focus: '#FFE14D',
};

export const bathTints = {
  wall: '#EADFF5',
  grout: '#D9CAEC',
  bubbles: [colors.mist, colors.blush, colors.cream, '#D8F2E3', colors.apricot],
};

export const gorgeTints = {
  rock: '#C49A74',
  crack: '#A67C57',
  farRock: '#BFD8CB',
  fall: '#C6E4F5',
  plank: '#F7DDAE',
  river: '#62C2BC',
  ripple: '#B5E6E0',
  rainbow: [colors.coral, colors.peach, colors.mustard, colors.leaf, colors.sky, colors.lavender],
};

export const streetTints = {
  road: '#8E93A3',
  buses: [colors.mustard, colors.teal, colors.lavender, colors.coral],
};

export const hiveTints = { wax: '#F9E8B8', seam: '#D9A845', honey: '#FFB92E', wall: colors.soil, bark: '#C6965C' };

export const kitchenTints = {
  cloth: '#F6BDB2',
  grain: '#CE9E64',
  steel: '#E6ECF1',
  foods: [
    { skin: '#5FA052', flesh: '#E9F6D2' },
    { skin: '#EE8436', flesh: '#FFE2BF' },
    { skin: '#8D6BBE', flesh: '#F3EBFA' },
    { skin: '#D9594C', flesh: '#FFE4DF' },
    { skin: '#E8B830', flesh: colors.cream },
  ],
};

export const orchardTints = {
  apple: colors.coral,
  bark: '#A9774B',
  bruised: '#C9AE7C',
  glass: 'rgba(255, 255, 255, 0.6)',
};
