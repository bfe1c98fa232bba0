import { isFairPair } from '../../learning/distractors.js';
import { sample, shuffle } from '../../utils/random.js';
import { soundingApart } from './questions.js';

export const soundOf = ({ text, pinyin }) => ({ text, pinyin });
export const letterOf = ({ glyph, pinyin }) => ({ glyph, pinyin });
export const isWord = (token) => Boolean(token.pinyin);

/** A word or sentence token, character by character. */
export function spell({ text, pinyin }) {
  const syllables = pinyin.split(' ');
  return [...text].map((glyph, index) => ({ glyph, pinyin: syllables[index] }));
}

// A family would not want to see these chopped up or misspelt.
const SOLEMN = /主席|党|邓小平|[中祖]国|[国红]旗/;
export const isSolemn = ({ text }) => SOLEMN.test(text);

/** A lesson's words, each once. */
export const wordsOf = ({ cards }) => [
  ...new Map(cards.flatMap((card) => card.words).map((word) => [word.text, word])).values(),
];

const entriesOf = (card) => card.words.map((word) => ({ card, word }));

/** A kind's `practises`: the characters with a word that `fits`, in a lesson that has at `least` so many such words. */
export const withWords =
  ({ fits = () => true, least }) =>
  (pack) => {
    const entries = pack.cards.flatMap(entriesOf).filter((entry) => fits(entry, pack));
    const enough = new Set(entries.map(({ word }) => word.text)).size >= least;
    return enough ? [...new Set(entries.map(({ card }) => card.id))] : [];
  };

/**
 * A `{ card, word }` for each of a segment's characters and one missed earlier, then others up to `least`. A word
 * comes once, unless the kind `asksOneCharacter` of it and another of its characters has no other word.
 */
export function chooseWords({ pack, cards, revisit, random }, { fits = () => true, least, asksOneCharacter }) {
  const chosen = [];
  const take = (card, mayRepeat) => {
    const entries = shuffle(entriesOf(card), random).filter((entry) => fits(entry, pack));
    const fresh = entries.find(({ word }) => !chosen.some((other) => other.word.text === word.text));
    const entry = fresh ?? (mayRepeat && entries[0]);
    if (entry) chosen.push(entry);
  };
  for (const card of shuffle([...cards, ...revisit.slice(0, 1)], random)) take(card, asksOneCharacter);
  for (const { card } of shuffle(pack.cards.flatMap(entriesOf), random)) if (chosen.length < least) take(card, false);
  return chosen;
}

/** The `candidates` that cannot be taken by ear for one of `heard`, or for one another. */
export const keepDistinct = (candidates, heard) =>
  soundingApart(candidates.filter((candidate) => heard.every((other) => isFairPair(candidate, other, 'sound'))));

/** Whether two characters make a word, in either order. At least one must be a card, which lists its `joins`. */
export const mayJoin = (a, b) => Boolean(a.joins?.includes(b.glyph) || b.joins?.includes(a.glyph));

export const slipsOf = ({ card, word }) => card.alike.filter(({ glyph }) => word.slips.includes(glyph));

/** A word's `letters` and up to `count` `strangers`: a look-alike, then lesson characters that make the fewest words. */
export function mingle({ card, word }, { pack, random }, count) {
  const letters = spell(word).map((letter) =>
    letter.glyph === card.glyph ? { ...letter, joins: card.joins } : letter,
  );
  const strangers = keepDistinct(sample(slipsOf({ card, word }), 1, random), letters);
  const others = shuffle(pack.cards, random);
  while (strangers.length < count) {
    const present = [...letters, ...strangers];
    const wordsMade = (other) => present.filter((each) => mayJoin(other, each)).length;
    const [next] = keepDistinct(others, present).sort((a, b) => wordsMade(a) - wordsMade(b));
    if (!next) break;
    strangers.push(next);
  }
  return { letters, strangers };
}
