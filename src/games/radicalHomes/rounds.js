import { shuffle } from '../../utils/random.js';
import { faceOf } from '../rules/questions.js';
import { FAMILIES, confusable, familyOf, shows } from './families.js';

const HOUSES = 3;
const WINDOWS = 2;
const FEWEST_CHARACTERS = 3;
const FEWEST_LANES = 2;
const BALLOONS_BY_RANK = [8, 10, 12];

/** Whether the houses of `families` may stand together, with each of `cards` at home in exactly one. */
const isFairLane = (families, cards) =>
  families.length <= HOUSES &&
  families.every((family, index) => {
    const atHome = cards.filter((card) => familyOf(card) === family);
    return (
      atHome.length <= WINDOWS &&
      cards.every((card) => atHome.includes(card) || !shows(card, family)) &&
      !families.slice(0, index).some((other) => confusable(family, other))
    );
  });

const familiesOf = (cards) => [...new Set(cards.map(familyOf))];

/** Shares the cards among lanes, opening another for a card that would be unfair in all of them. */
function groupIntoLanes(cards) {
  const lanes = Array.from({ length: FEWEST_LANES }, () => []);
  for (const card of cards) {
    const hasKin = (lane) => familiesOf(lane).includes(familyOf(card));
    const bestFirst = [...lanes].sort((a, b) => hasKin(b) - hasKin(a) || a.length - b.length);
    const lane = bestFirst.find((each) => isFairLane(familiesOf([...each, card]), [...each, card]));
    if (lane) lane.push(card);
    else lanes.push([card]);
  }
  return lanes;
}

/** Three houses, and `count` balloons: the cards, then relatives not in `taken`, the child's known ones first. */
function laneOf(cards, count, taken, { known, random }) {
  const isFree = ({ glyph }) => !taken.some((each) => each.glyph === glyph);
  const isKnown = ({ glyph }) => known.some((each) => each.glyph === glyph);
  const knownFirst = (list, test) => [...list.filter(test), ...list.filter((each) => !test(each))];

  const families = familiesOf(cards);
  for (const family of knownFirst(shuffle(FAMILIES, random), ({ kin }) => kin.some(isKnown))) {
    if (!families.includes(family) && family.kin.every(isFree) && isFairLane([...families, family], cards))
      families.push(family);
  }
  const relatives = families
    .flatMap(({ radical, kin }) => {
      const room = WINDOWS - cards.filter((card) => familyOf(card).radical === radical).length;
      return knownFirst(shuffle(kin.filter(isFree), random), isKnown)
        .slice(0, room)
        .map((relative, order) => ({ ...relative, radical, window: WINDOWS - room + order }));
    })
    .sort((a, b) => a.window - b.window);
  const own = cards.map((card) => ({ ...faceOf(card), radical: familyOf(card).radical }));
  return {
    houses: shuffle(families, random).map(({ radical, name, picture }) => ({ radical, name, picture })),
    balloons: shuffle([...own, ...relatives].slice(0, Math.max(count, own.length)), random),
  };
}

export const radicalHomes = {
  id: 'radicalHomes',
  group: 'puzzles',
  age: 5,
  skill: 'write',
  picture: 'house',
  capacity: 4,
  seconds: { right: 5 },
  view: () => require('./View.js').RadicalHomesView,

  practises(pack) {
    const ids = pack.cards.filter(familyOf).map((card) => card.id);
    return ids.length < FEWEST_CHARACTERS ? [] : ids;
  },

  makeRounds(context) {
    const { cards, revisit, level, random } = context;
    const lanes = groupIntoLanes([...shuffle(cards, random), ...revisit.filter(familyOf).slice(0, 1)]);
    const count = Math.round(BALLOONS_BY_RANK[level.rank] / lanes.length);
    return lanes.reduce((rounds, lane) => {
      const taken = [...lanes.flat(), ...rounds.flatMap(({ balloons }) => balloons)];
      return [...rounds, laneOf(lane, count, taken, context)];
    }, []);
  },

  moves: ({ houses, balloons }, made) =>
    balloons.flatMap(({ glyph, sound, radical }, balloon) =>
      (made.some((move) => move.balloon === balloon) ? [] : houses).map((home, house) => ({
        ...(home.radical === radical
          ? { result: 'right', effect: 'doorbell', say: [sound, home.name] }
          : { result: 'wrong', say: home.name }),
        from: `balloon-${balloon}`,
        to: `house-${house}`,
        question: glyph,
        about: [glyph],
        balloon,
        house,
      })),
    ),

  prompt: () => ({ line: 'sort' }),
};
