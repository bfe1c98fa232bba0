import { colors } from './index.js';

export const gameTints = {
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

export const playroomTints = {
  stripe: '#F8DCBD',
  mat: '#BFDDD3',
  easel: '#B9824F',
  puzzles: [colors.coral, colors.teal, colors.lavender],
};

export const streetTints = {
  road: '#8E93A3',
  buses: [colors.mustard, colors.teal, colors.lavender, colors.coral],
};
