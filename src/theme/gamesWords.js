import { colors } from './index.js';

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
