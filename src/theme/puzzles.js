import { colors } from './index.js';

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

export const workshopTints = {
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
