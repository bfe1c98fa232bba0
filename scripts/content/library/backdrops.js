import { mix, repaint } from './paint.js';

// The colour that each sky casts on the land, and how strongly.
const LIGHT = {
  day: ['#FFFFFF', 0],
  dawn: ['#FFC9A8', 0.12],
  dusk: ['#E8794A', 0.2],
  night: ['#2A3785', 0.44],
  grey: ['#8894A3', 0.2],
};

// Backdrops paint whatever grows in these five greens, so that a season can change them.
const GREENS = ['#CDE6B4', '#A8D08D', '#7DBB5B', '#B5D8C8', '#8CC0A8'];
const SEASONS = {
  summer: GREENS,
  autumn: ['#F1DFA2', '#E6C476', '#E39A4C', '#E2CDB0', '#D3A97F'],
  winter: ['#FFFFFF', '#E9F1F8', '#D3E2EE', '#F4F8FB', '#DCE7F0'],
};

export const BACKDROP_WORDS = {
  sky: Object.keys(LIGHT),
  season: Object.keys(SEASONS),
  weather: ['clear', 'rain', 'snow', 'wind', 'mist', 'petals'],
};

export const fullPicture = (markup) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800" viewBox="0 0 100 100">${markup}</svg>`;

export function drawBackdrop(part, place, { sky, season }) {
  const inSeason = (color) => SEASONS[season][GREENS.indexOf(color)] ?? color;
  const land = repaint(part(`backdrops/${place}`), (color) => mix(inSeason(color), ...LIGHT[sky]));
  return fullPicture(part(`skies/${sky}`) + land);
}
