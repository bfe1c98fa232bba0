import { NEUTRAL_TONE } from '../utils/pinyin.js';
import { pick, shuffle } from '../utils/random.js';
import { isFairPair, pickDistractors, spokenForm } from './distractors.js';

// A question is a cue with one or more gaps, filled in turn, each from its own options.
// `pool` is `{ known, spare, pictured, optionCount, random }`: where wrong options come from, and how many there are.

export const FULL_OPTION_COUNT = 4;

/** `rival` is a character that the child once took for this one; `beside` holds the others on show. */
function spokenGap(card, { known, spare, optionCount, random }, { picture = null, beside = '', rival } = {}) {
  const usable = (other) =>
    !beside.includes(other.glyph) && isFairPair(card, other, picture ? ['sound', 'picture'] : 'sound');
  const described = (entry) => known.find(({ glyph }) => glyph === entry.glyph) ?? entry;
  const alike = rival && usable(rival) ? [rival] : card.alike.map(described).filter(usable);
  const others = pickDistractors({
    target: { ...card, alike },
    count: optionCount - 1,
    known: known.filter(usable),
    spare: spare.filter(usable),
    lookAlikes: 1,
    by: 'sound',
    random,
  });
  return { card, picture, sound: spokenForm(card), options: shuffle([card, ...others], random) };
}

/** Hear a character and find it. */
export const listenQuestion = (card, pool, rival) => ({
  kind: 'match',
  skill: 'recognise',
  gaps: [spokenGap(card, pool, { rival })],
});

/** Hear each character, see its picture if it has one, and find it. */
export const matchQuestion = (cards, pool) => ({
  kind: 'match',
  skill: 'recognise',
  gaps: cards.map((card, index) =>
    spokenGap(card, pool, { picture: card.picture, beside: cards.slice(0, index).map(({ glyph }) => glyph) }),
  ),
});

/**
 * Read a character that is not spoken, and find its picture. Null where there are too few pictures.
 * The others come from other topics, or a watermelon could be the wrong picture for 果.
 */
export function meaningQuestion(card, { known, pictured, optionCount, random }) {
  if (!card.picture) return null;
  const unrelated = ({ themeTag }) => themeTag !== card.themeTag;
  const others = pickDistractors({
    target: card,
    count: optionCount - 1,
    known: known.filter(unrelated),
    spare: pictured.filter(unrelated),
    by: ['picture', 'sound'],
    random,
  });
  if (others.length < optionCount - 1) return null;
  return {
    kind: 'meaning',
    skill: 'recognise',
    gaps: [{ card, sound: spokenForm(card), options: shuffle([card, ...others], random) }],
  };
}

export function wordQuestion(card, pool, rival) {
  const phrase = pick(card.words, pool.random);
  const gap = spokenGap(card, pool, { beside: phrase.text, rival });
  return { kind: 'word', skill: 'use', phrase, gaps: [card.tone === NEUTRAL_TONE ? { ...gap, sound: phrase } : gap] };
}

export function sentenceQuestion(cards, phrase, pool) {
  const inOrder = [...cards].sort((a, b) => phrase.text.indexOf(a.glyph) - phrase.text.indexOf(b.glyph));
  return {
    kind: 'sentence',
    skill: 'use',
    phrase,
    gaps: inOrder.map((card) => spokenGap(card, pool, { beside: phrase.text })),
  };
}

/** The one tap that scores Recognise. */
export const quickCheck = (card, pool) =>
  card.tone === NEUTRAL_TONE ? wordQuestion(card, pool) : matchQuestion([card], pool);

export function attemptAt(question, gapIndex, option) {
  const { card } = question.gaps[gapIndex];
  const correct = option.glyph === card.glyph;
  return {
    characterId: card.id,
    skill: question.skill,
    correct,
    score: correct ? 100 : 0,
    ...(!correct && { picked: option.glyph }),
  };
}

/** A miss gets encouragement, then a hint, then the answer, which comes sooner when no other option is left. */
export function helpAfter(missCount, optionCount) {
  if (missCount === 0) return null;
  if (missCount >= Math.min(3, optionCount - 1)) return 'answer';
  return missCount === 1 ? 'encourage' : 'hint';
}
