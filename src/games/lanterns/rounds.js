import { GRID, spaceEvenly } from '../../learning/polyline.js';
import { faceOf } from '../rules/questions.js';
import { placeWicks } from './wicks.js';

/** The character's side and a wick's, in board units. */
export const SIDE = 272;
export const WICK = 64;
const FEWEST_STROKES = 3;
const MOST_STROKES = 12;
const FEWEST_LANTERNS = 3;
const STROKES_ASKED_BY_RANK = [12, 18, 24];
const MOST_WICKS = 4;

const fitsALantern = ({ strokes }) => strokes.length >= FEWEST_STROKES && strokes.length <= MOST_STROKES;
const simplestFirst = (cards) => [...cards].sort((a, b) => a.strokes.length - b.strokes.length);

// Never 0 or 1: a browser gives a touch on the very edge of a spot to no gesture.
const offTheEdge = (share) => (Math.floor(share * 25) + 0.5) / 25;

/** A stroke's line in shares of the spot of its wick, which is `at` a point of it. */
const swipeAlong = (median, at) =>
  spaceEvenly(median, 5).map((point) =>
    point.map((value, axis) => offTheEdge(0.5 + ((value - at[axis]) * SIDE) / GRID / WICK)),
  );

export const lanterns = {
  id: 'lanterns',
  group: 'puzzles',
  age: 3,
  skill: 'write',
  picture: 'red-paper-lantern',
  capacity: 3,
  pauseMs: 1600,
  seconds: { round: 9, right: 2 },
  view: () => require('./View.js').LanternsView,

  practises(pack) {
    const cards = pack.cards.filter(fitsALantern);
    return cards.length < FEWEST_LANTERNS ? [] : simplestFirst(cards).map((card) => card.id);
  },

  /** A long character begins partly `lit`, so that the child always lights its last stroke. */
  makeRounds: ({ cards, revisit, level, random }) =>
    simplestFirst([...cards, ...revisit.filter(fitsALantern).slice(0, 1)]).map((card, _, all) => {
      const medians = card.strokes.map((stroke) => stroke.median);
      const lit = Math.max(0, medians.length - Math.floor(STROKES_ASKED_BY_RANK[level.rank] / all.length));
      const count = Math.min(level.options, MOST_WICKS);
      const steps = [...medians.keys()].slice(lit).map((next) => placeWicks(medians, next, count, random));
      return { ...faceOf(card), strokes: card.strokes, lit, steps };
    }),

  moves({ glyph, strokes, lit, steps }, made) {
    const next = lit + made.length;
    const partial = steps.slice(made.length + 1).some((wicks) => wicks.length > 1);
    return (steps[made.length] ?? []).map(({ stroke, at }) => ({
      ...(stroke === next ? { result: 'right', effect: 'flame', say: strokes[stroke].name } : { result: 'wrong' }),
      from: `wick-${stroke}`,
      trace: { on: `wick-${stroke}`, points: swipeAlong(strokes[stroke].median, at) },
      question: next,
      about: [glyph],
      partial,
      stroke,
    }));
  },

  prompt: ({ sound }) => ({ line: 'light', cue: sound }),
  recap: ({ sound }) => sound,
};
