import { colors } from './index.js';

/** The colours that content/scenes may name. */
export const sceneTints = {
  ...colors,
  stone: '#B9BDCB',
  slate: '#8E93A3',
  pine: '#4F9D73',
  mint: '#CDEBDD',
  lilac: '#E4DAF3',
  rose: '#F4A6B7',
  red: '#D8493A',
  gold: '#FFD84D',
  timber: '#B9824F',
  azure: '#A9DBF5',
  dusk: '#6C5A9E',
};
