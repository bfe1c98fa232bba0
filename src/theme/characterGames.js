import { colors } from './index.js';

export const forestTints = {
  dark: { sky: '#4A5488', trees: '#39456F', ground: '#333D5E', bush: '#252C47' },
  lit: { sky: '#FFE9A8', trees: colors.sage, ground: '#E9EFAE', bush: colors.leaf },
  beam: 'rgba(255, 236, 170, 0.16)',
};

export const skyTints = {
  sky: '#BFE3F7',
  cloud: '#F3F7FC',
  balloons: [colors.coral, colors.teal, colors.lavender, colors.peach],
};

export const labTints = {
  wall: '#E6DEF4',
  pipe: '#D3C6EB',
  steel: '#B9CBD9',
  panel: '#EAF1F6',
  wires: [colors.coral, colors.teal, colors.host],
};

export const ranchTints = { sky: '#FDEBD0', face: '#F2C9A8', rope: '#B9824F' };

export const desertTints = { sky: '#FFE3C2', mesa: '#EDB08B', road: '#6F7486' };

export const railTints = {
  snow: '#F4F8FC',
  mountain: '#A9BEDD',
  wagons: { initial: colors.mustard, final: colors.water, whole: colors.lavender, tone: colors.grass },
};
