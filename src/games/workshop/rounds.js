import { soundAlike } from '../../learning/distractors.js';
import { shuffle } from '../../utils/random.js';
import { faceOf, inItsWord } from '../rules/questions.js';
import { spellStrokes } from '../rules/strokes.js';
import { divideFrame } from './slots.js';

const FEWEST_ORDERS = 3;
const FEWEST_STRANGERS = 2;
const SIMPLE_UP_TO_STROKES = 6;

const comesApart = ({ parts }) => parts.length > 1 && parts.every((part) => part.glyph);

const partsOf = (card) =>
  card.parts.map(({ glyph, base, name, pinyin, strokes }) => ({
    glyph,
    base,
    name,
    sound: name === base && pinyin ? { text: name, pinyin } : name,
    strokes: strokes.map((index) => card.strokes[index]),
  }));

function sparesIn(card) {
  if (comesApart(card)) return partsOf(card);
  const { glyph, pinyin, strokes } = card;
  const isSimple = strokes.length <= SIMPLE_UP_TO_STROKES;
  return isSimple ? [{ glyph, base: glyph, name: glyph, sound: { text: glyph, pinyin }, strokes }] : [];
}

/** 人 and 亻 are one part, and 口 and 囗 look like one. */
const couldPassFor = (a, b) =>
  a.glyph === b.glyph || a.base === b.base || spellStrokes(a.strokes) === spellStrokes(b.strokes);

function orderFor(card, { pack, revisit, level, random }) {
  const parts = partsOf(card);
  const donors = [...pack.cards, ...revisit].filter((other) => !soundAlike(other, card));
  const wanted = Math.max(parts.length + FEWEST_STRANGERS, level.options);
  const crates = [...parts];
  for (const spare of shuffle(donors.flatMap(sparesIn), random)) {
    if (crates.length < wanted && !crates.some((crate) => couldPassFor(crate, spare))) crates.push(spare);
  }
  return {
    ...faceOf(card),
    cue: inItsWord(card),
    parts,
    slots: divideFrame(parts),
    crates: shuffle(crates, random),
  };
}

export const workshop = {
  id: 'workshop',
  group: 'puzzles',
  age: 4,
  skill: 'write',
  picture: 'hammer',
  capacity: 4,
  pauseMs: 1600,
  seconds: { round: 7 },
  view: () => require('./View.js').WorkshopView,

  practises(pack) {
    const ids = pack.cards.filter(comesApart).map((card) => card.id);
    return ids.length < FEWEST_ORDERS ? [] : ids;
  },

  makeRounds(context) {
    const cards = [...context.cards, ...context.revisit.filter(comesApart).slice(0, 1)];
    return shuffle(cards, context.random).map((card) => orderFor(card, context));
  },

  /** Twin parts fit each other's slots, and a true part tried in the wrong slot is no mistake. */
  moves({ glyph, parts, slots, crates }, made) {
    const missing = [...parts.keys()].filter((part) => !made.some((move) => move.part === part));
    const onBelt = [...crates.keys()].filter((crate) => !made.some((move) => move.crate === crate));
    const partial = missing.length > 1;
    return slots.flatMap((slot, number) =>
      (slot.parts.some((part) => missing.includes(part)) ? onBelt : []).map((crate) => {
        const move = { from: `crate-${crate}`, to: `slot-${number}`, question: missing.length, about: [glyph] };
        const twins = missing.filter((part) => parts[part].glyph === crates[crate].glyph);
        const part = twins.find((each) => slot.parts.includes(each));
        if (part !== undefined) return { ...move, result: 'right', effect: 'hammer', crate, part, partial };
        return twins.length > 0
          ? { ...move, result: 'explore' }
          : { ...move, result: 'wrong', say: crates[crate].sound };
      }),
    );
  },

  prompt: ({ cue }, made) => (made.at(-1)?.result === 'explore' ? { line: 'otherSlot' } : { line: 'build', cue }),
  recap: ({ cue }) => cue,
};
