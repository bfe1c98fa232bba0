import { STEPS } from '../../functions/core/progress.js';
import { meanScore } from './scores.js';
import { TEST_LENGTH } from './testItems.js';

// A place is the small record from which a lesson resumes: the step and item, the scores so far, and in `draft`
// whatever the unfinished item has already been given.

export const RESULTS = 'results';
const MET_BEFORE_A_CHECK = 3;
const WORDS_SHOWN = 4;
const SAMPLES_KEPT = 3;

/** A few characters are met and then checked, so that a check asks for more than the last thing seen. */
function meetAndCheck(cards, known) {
  const groupCount = Math.ceil(cards.length / MET_BEFORE_A_CHECK);
  const edge = (group) => Math.ceil((group * cards.length) / groupCount);
  return Array.from({ length: groupCount }, (_, group) => cards.slice(edge(group), edge(group + 1))).flatMap(
    (group) => [
      ...group.map((card) => ({ kind: known.includes(card.id) ? 'refresh' : 'teach', card })),
      ...group.map((card) => ({ kind: 'check', card })),
    ],
  );
}

/** The words that the lesson's characters go furthest towards, pictured ones first. */
function wordsToShow(cards) {
  const glyphs = cards.map(({ glyph }) => glyph);
  const worth = ({ text, picture }) =>
    Number(Boolean(picture)) + [...text].filter((glyph) => glyphs.includes(glyph)).length / text.length;
  const ranked = cards.flatMap(({ words }) => words).sort((a, b) => worth(b) - worth(a));
  const repeats = (a, b) => a.text === b.text || (a.picture && a.picture === b.picture);
  return ranked
    .filter((word, index) => !ranked.slice(0, index).some((other) => repeats(word, other)))
    .slice(0, WORDS_SHOWN);
}

const ITEMS = {
  recognise: ({ cards, readingWords }, { known }) => [
    ...meetAndCheck(cards, known),
    { kind: 'words', words: wordsToShow(cards) },
    ...readingWords.map((word) => ({ kind: 'laterReading', word })),
    { kind: 'sentence' },
  ],
  read: ({ cards }) => cards.map((card) => ({ kind: 'read', card })),
  write: ({ cards }) => cards.map((card) => ({ kind: 'write', card })),
  practise: ({ segments }) => segments.map((segment) => ({ kind: 'game', segment })),
  test: ({ cards }, { reteach }) => [
    ...cards.filter(({ id }) => reteach.includes(id)).map((card) => ({ kind: 'reteach', card })),
    ...Array.from({ length: TEST_LENGTH }, (_, number) => ({ kind: 'test', number })),
  ],
  [RESULTS]: () => [{ kind: RESULTS }],
};

export const itemsAt = (pack, place) => ITEMS[place.step](pack, place);

const glyphsOf = (pack) => pack.cards.map(({ glyph }) => glyph).join('');

/** The saved place if it still fits the lesson, which a teacher may have edited since, and otherwise the start. */
export function openingPlace(pack, { saved, known, seed }) {
  if (saved?.glyphs === glyphsOf(pack) && saved.item < itemsAt(pack, saved).length) return saved;
  return {
    glyphs: glyphsOf(pack),
    seed,
    known,
    step: STEPS[0],
    item: 0,
    draft: null,
    scores: Object.fromEntries(STEPS.map((step) => [step, []])),
    samples: [],
    missed: [],
    reteach: [],
  };
}

/** The place after an item: `sample` is handwriting for the results, and `skipStep` leaves out the step's other items. */
export function placeAfter(pack, place, { score = null, sample, missed = [], skipStep = false } = {}) {
  const { step, item, scores, samples } = place;
  const endsStep = skipStep || item + 1 === itemsAt(pack, place).length;
  return {
    ...place,
    step: endsStep ? (STEPS[STEPS.indexOf(step) + 1] ?? RESULTS) : step,
    item: endsStep ? 0 : item + 1,
    draft: null,
    scores: score === null ? scores : { ...scores, [step]: [...scores[step], score] },
    samples: sample?.ink.length
      ? [...samples, sample].sort((a, b) => b.score - a.score).slice(0, SAMPLES_KEPT)
      : samples,
    missed: [...new Set([...place.missed, ...missed])],
  };
}

/** What a question comes to: each gap earns its share. `answers` are its first tries, right or wrong. */
export const outcomeOf = ({ gaps }, answers) => ({
  score: (100 * answers.filter(Boolean).length) / gaps.length,
  missed: gaps.filter((_, index) => !answers[index]).map(({ card }) => card.id),
});

export const stepScoresAt = ({ scores }) => Object.fromEntries(STEPS.map((step) => [step, meanScore(scores[step])]));

/** After a failed test: the missed characters are taught again, and then new questions are asked. */
export const placeForRetest = (place) => ({
  ...place,
  seed: place.seed + 1,
  step: 'test',
  item: 0,
  scores: { ...place.scores, test: [] },
  missed: [],
  reteach: place.missed,
});
