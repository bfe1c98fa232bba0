import { outlinedSvg } from '../pictures/outline.js';
import { mix } from './paint.js';

const CLOTH = {
  red: '#F0524A',
  orange: '#FF9F43',
  yellow: '#FCD53F',
  green: '#4CC38A',
  blue: '#4FA8E8',
  purple: '#A586D9',
  pink: '#FF9EC4',
  brown: '#B98462',
  grey: '#B4ACBC',
  white: '#F7F4EE',
  black: '#5A5668',
};

// Each has a head of the same name in assets/scenes/heads.
export const PEOPLE = {
  boy: ['shirt', 'blue'],
  girl: ['shirt', 'pink'],
  dad: ['shirt', 'green'],
  mum: ['shirt', 'red'],
  grandpa: ['shirt', 'brown'],
  grandma: ['shirt', 'purple'],
  'ancient-boy': ['robe', 'green'],
  'ancient-girl': ['robe', 'pink'],
  lady: ['robe', 'purple'],
  'old-lady': ['robe', 'brown'],
  scholar: ['robe', 'blue'],
  poet: ['robe', 'white'],
  official: ['robe', 'red'],
  elder: ['robe', 'grey'],
  emperor: ['robe', 'yellow'],
  monk: ['robe', 'orange'],
  farmer: ['robe', 'brown'],
  general: ['armour', 'red'],
  soldier: ['armour', 'blue'],
};

// How far each arm swings out from the side, in degrees: the arm in front, then the other.
const ARMS = { rest: [24, 24], point: [92, 24], wave: [128, 24], cheer: [128, 128], hold: [-32, -32] };
const SITTING_DROP = 4;

// The first word of each list is the default, except that everyone has a colour of their own.
export const FIGURE_WORDS = {
  face: ['smile', 'laugh', 'calm', 'sad', 'cry', 'angry', 'surprised', 'asleep'],
  arms: Object.keys(ARMS),
  legs: ['stand', 'sit'],
  cloth: ['own', ...Object.keys(CLOTH)],
};

export function drawFigure(part, person, { face, arms, legs, cloth }) {
  const [dress, ownCloth] = PEOPLE[person];
  const color = CLOTH[cloth] ?? CLOTH[ownCloth];
  const sleeve = part(`clothes/${dress}-arm`).replaceAll('currentColor', mix(color, '#321B41', 0.14));
  const [front, back] = ARMS[arms].map((angle) => `rotate(${angle} 12.8 18.4)`);
  const upperBody = [
    `<g transform="matrix(-1 0 0 1 32 0) ${back}">${sleeve}</g><g transform="${front}">${sleeve}</g>`,
    part(`heads/${person}`),
    part(`faces/${face}`),
  ].join('');
  const body = part(`clothes/${dress}-${legs}`).replaceAll('currentColor', color);
  return outlinedSvg(`${body}<g transform="translate(0 ${legs === 'sit' ? SITTING_DROP : 0})">${upperBody}</g>`);
}
