import { colors } from './index.js';

export const inkTones = { ink: colors.ink, meaning: colors.highlight, sound: colors.link, companion: '#5B4A9E' };

export const materials = {
  earth: '#D9B98A',
  bone: '#F8ECCD',
  boneSeam: '#E6D2A4',
  boneEdge: '#B08D57',
  patina: '#DDEBDD',
  bronze: '#B4D2BE',
  bronzeRelief: '#8DB39E',
  bronzeEdge: '#5E8672',
  bamboo: '#F1D9A0',
  bambooShade: '#EACD8C',
  bambooGap: '#C9A35F',
  courtyard: '#F4D9C6',
  stone: '#DDE1E4',
  stoneSeam: '#BCC3C9',
  stoneEdge: '#7C868F',
  mount: '#E7DDF0',
  xuan: '#FFFAEC',
  gridLine: '#F0B9A6',
};
