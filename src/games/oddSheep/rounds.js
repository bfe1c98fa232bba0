import { isFairPair, pickDistractors } from '../../learning/distractors.js';
import { shuffle } from '../../utils/random.js';
import { answerMoves, cardsInTurn, faceOf } from '../rules/moves.js';
import { LOOP } from './lasso.js';

const FEWEST_FLOCKS = 5;
const SHEEP_BY_RANK = [6, 9, 12];
const PLAIN_FLOCKS_BY_RANK = [2, 1, 1];

const hasTwin = (card) => card.alike.some((twin) => isFairPair(twin, card, 'sound'));

/** Most of a flock wear one look-alike. Soon a second sheep differs too, and only reading tells which is called. */
function makeFlock(card, index, { known, spare, level, random }) {
  const plain = index < PLAIN_FLOCKS_BY_RANK[level.rank];
  const count = plain ? 1 : 2;
  const [twin, ...strays] = pickDistractors({
    target: card,
    count,
    lookAlikes: count,
    known,
    spare,
    by: 'sound',
    random,
  });
  const crowd = Array.from({ length: SHEEP_BY_RANK[level.rank] - count }, () => twin);
  const question = { target: faceOf(card), options: [card, twin, ...strays].map(faceOf) };
  return { ...question, by: plain ? null : 'sound', flock: shuffle([card, ...strays, ...crowd], random).map(faceOf) };
}

export const oddSheep = {
  id: 'oddSheep',
  group: 'characters',
  age: 4,
  skill: 'recognise',
  texts: 'gamesCharacters',
  picture: 'ewe',
  capacity: 6,
  seconds: { right: 6 },
  practises: (pack) => pack.cards.filter(hasTwin).map((card) => card.id),
  view: () => require('./View.js').OddSheepView,

  makeRounds: (context) =>
    cardsInTurn({ ...context, revisit: context.revisit.filter(hasTwin) }, FEWEST_FLOCKS).map((card, index) =>
      makeFlock(card, index, context),
    ),

  moves({ target, flock }, made) {
    const spotsOf = (sheep, index) => ({ from: `sheep-${index}`, trace: { on: `sheep-${index}`, points: LOOP } });
    return made.length > 0 ? [] : answerMoves({ target, options: flock }, spotsOf);
  },

  prompt: ({ by, target }) => ({ line: by ? 'called' : 'odd', cue: target.sound }),
};
