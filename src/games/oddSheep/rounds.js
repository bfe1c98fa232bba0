import { isFairPair, pickDistractors } from '../../learning/distractors.js';
import { shuffle } from '../../utils/random.js';
import { answerMoves, askByEar, cardsInTurn, faceOf } from '../rules/questions.js';
import { LOOP } from './lasso.js';

const FEWEST_FLOCKS = 5;
const SHEEP_BY_RANK = [6, 9, 12];

const hasTwin = (card) => card.alike.some((twin) => isFairPair(twin, card, 'sound'));

/** Most of a flock wear one look-alike. Two sheep differ from them, so only reading tells which is called. */
function makeFlock(card, { known, spare, level, random }) {
  const by = 'sound';
  const [twin, stray] = pickDistractors({ target: card, count: 2, lookAlikes: 2, known, spare, by, random });
  const crowd = Array.from({ length: SHEEP_BY_RANK[level.rank] - 2 }, () => twin);
  const flock = shuffle([card, stray, ...crowd], random).map(faceOf);
  return { by, target: faceOf(card), options: [card, twin, stray].map(faceOf), flock };
}

export const oddSheep = {
  id: 'oddSheep',
  group: 'characters',
  age: 4,
  skill: 'recognise',
  picture: 'ewe',
  capacity: 6,
  seconds: { right: 6 },
  practises: (pack) => pack.cards.filter(hasTwin).map((card) => card.id),
  view: () => require('./View.js').OddSheepView,

  makeRounds: (context) =>
    cardsInTurn({ ...context, revisit: context.revisit.filter(hasTwin) }, FEWEST_FLOCKS).map((card) =>
      makeFlock(card, context),
    ),

  moves({ target, flock }, made) {
    const spotsOf = (sheep, index) => ({ from: `sheep-${index}`, trace: { on: `sheep-${index}`, points: LOOP } });
    return made.length > 0 ? [] : answerMoves({ target, options: flock }, spotsOf);
  },

  prompt: askByEar,
};
