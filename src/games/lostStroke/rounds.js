import { lengthOf } from '../../learning/polyline.js';
import { shuffle } from '../../utils/random.js';
import { faceOf, inItsWord } from '../rules/questions.js';
import { pickDecoys, placesFor } from './decoys.js';

const FEWEST_STROKES = 3;
const MOST_STROKES = 12;
const NOTICED_FROM_LENGTH = 140;
const FEWEST_DECOYS = 2;
const MOST_CRABS = 4;
const FEWEST_CHARACTERS = 3;
const WAVES = 5;
const PLACES_BY_RANK = [2, 3, 4];

const strokesIn = (cards) => cards.flatMap((card) => card.strokes);

const canBeLost = (card, stroke, pool) =>
  lengthOf(stroke.median) >= NOTICED_FROM_LENGTH &&
  pickDecoys(card, stroke, pool, FEWEST_DECOYS).length === FEWEST_DECOYS;

const suitable = (cards, pool) =>
  cards.filter(
    (card) =>
      card.strokes.length >= FEWEST_STROKES &&
      card.strokes.length <= MOST_STROKES &&
      card.strokes.some((stroke) => canBeLost(card, stroke, pool)),
  );

function waveOver(card, lost, pool, { level, random }) {
  const count = Math.min(level.options, MOST_CRABS) - 1;
  // Some orders of the pool run out of unlike strokes early; its own order is known to give enough.
  const decoys = [shuffle(pool, random), pool]
    .map((strokes) => pickDecoys(card, lost, strokes, count))
    .find((found) => found.length >= FEWEST_DECOYS);
  const left = card.strokes.filter((stroke) => stroke !== lost);
  const places = placesFor(lost, left, PLACES_BY_RANK[level.rank]);
  return {
    ...faceOf(card),
    cue: inItsWord(card),
    left,
    lost,
    offers: shuffle([lost, ...decoys], random),
    places: shuffle(
      places.map((at, index) => ({ at, isGap: index === 0 })),
      random,
    ),
  };
}

export const lostStroke = {
  id: 'lostStroke',
  group: 'puzzles',
  age: 5,
  skill: 'write',
  picture: 'crab',
  capacity: WAVES,
  seconds: { round: 7, right: 6 },
  view: () => require('./View.js').LostStrokeView,

  practises({ cards }) {
    const ids = suitable(cards, strokesIn(cards)).map((card) => card.id);
    return ids.length < FEWEST_CHARACTERS ? [] : ids;
  },

  /** With few characters some come twice, and lose another stroke. */
  makeRounds(context) {
    const { pack, cards, revisit, random } = context;
    const pool = strokesIn(pack.cards);
    const turns = shuffle([...cards, ...suitable(revisit, pool).slice(0, 1)], random).map((card) => ({
      card,
      losable: shuffle(card.strokes, random).filter((stroke) => canBeLost(card, stroke, pool)),
    }));
    return [0, 1]
      .flatMap((lap) => turns.map(({ card, losable }) => ({ card, lost: losable[lap] })))
      .filter(({ lost }) => lost)
      .slice(0, Math.max(WAVES, turns.length))
      .map(({ card, lost }) => waveOver(card, lost, pool, context));
  },

  /** The right stroke in another place may be another character (犬 for 太), so that is never a mistake. */
  moves({ glyph, lost, offers, places }, made) {
    if (made.at(-1)?.result === 'right') return [];
    return places.flatMap(({ isGap }, place) =>
      offers.map(({ name }, offer) => ({
        ...(name === lost.name ? { result: isGap ? 'right' : 'explore' } : { result: 'wrong', say: name }),
        from: `stroke-${offer}`,
        to: `place-${place}`,
        question: glyph,
        about: [glyph],
      })),
    );
  },

  prompt: ({ cue }, made) => (made.length > 0 ? { line: 'elsewhere' } : { line: 'mend', cue }),
  recap: ({ cue }) => cue,
};
