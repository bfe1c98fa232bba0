import { soundAlike } from '../../learning/distractors.js';
import { sample, shuffle } from '../../utils/random.js';
import { spell } from '../rules/moves.js';
import { chooseWords, isWord, soundOf, withWords, wordsOf } from '../rules/words.js';

const PLANKS_A_SPAN = 3;
const WORDS = { least: 2 * PLANKS_A_SPAN };
const LONGEST_PLANK = 4;

/** Whether `word` can be heard, syllable for syllable, somewhere in `phrase`. */
export function isHeardIn(word, phrase) {
  const syllables = phrase.pinyin.split(' ').map((pinyin) => ({ pinyin }));
  const matchesFrom = (start) =>
    spell(word).every((letter, index) => syllables[start + index] && soundAlike(letter, syllables[start + index]));
  return phrase.text.includes(word.text) || syllables.some((_, start) => matchesFrom(start));
}

// A word that shares a character or a picture with the missing one (鱼塘, 池塘) might do as well in its place.
const couldPassFor = (word, missing) =>
  [...word.text].some((glyph) => missing.text.includes(glyph)) || (word.picture && word.picture === missing.picture);

/** The other planks are as long as the missing word where they can be, so that counting does not find it. */
function makeGap(missing, place, heard, { pack, level, random }) {
  const lengthApart = ({ text }) => Math.abs(text.length - missing.text.length);
  const singles = pack.cards.map(({ glyph, pinyin }) => ({ text: glyph, pinyin }));
  const others = shuffle([...wordsOf(pack), ...singles], random)
    .filter((word) => !isHeardIn(word, heard) && !couldPassFor(word, missing))
    .sort((a, b) => lengthApart(a) - lengthApart(b))
    .slice(0, level.options - 1);
  return { place, planks: shuffle([missing, ...others], random).map(soundOf) };
}

function wordsRound(words, context) {
  return {
    tokens: words.map((word) => ({ ...soundOf(word), picture: word.picture })),
    gaps: words.map((word, place) => makeGap(word, place, word, context)),
  };
}

function sentenceRound(context) {
  const { sentence, cards } = context.pack;
  const isWorthAsking = (token) =>
    isWord(token) && token.text.length <= LONGEST_PLANK && cards.some(({ glyph }) => token.text.includes(glyph));
  const gaps = sentence.tokens
    .flatMap((token, place) => (isWorthAsking(token) ? makeGap(token, place, sentence, context) : []))
    .filter(({ planks }) => planks.length >= 3);
  return {
    sentence: soundOf(sentence),
    // The youngest cannot read the rest of the sentence to work out what it lacks.
    namesTheWord: context.level.rank === 0,
    tokens: sentence.tokens.map(soundOf),
    gaps: sample(gaps, context.level.rank + 1, context.random).sort((a, b) => a.place - b.place),
  };
}

export const wordBridge = {
  id: 'wordBridge',
  group: 'words',
  age: 3,
  skill: 'use',
  texts: 'gamesWords',
  picture: 'wood',
  hostInScene: true,
  capacity: 5,
  seconds: { round: 6 },
  practises: withWords(WORDS),
  view: () => require('./View.js').WordBridgeView,

  makeRounds(context) {
    const words = chooseWords(context, WORDS).map(({ word }) => word);
    const warmUps = [words.slice(0, PLANKS_A_SPAN), words.slice(PLANKS_A_SPAN)].map((span) =>
      wordsRound(span, context),
    );
    return [...warmUps, sentenceRound(context)].filter(({ gaps }) => gaps.length > 0);
  },

  moves({ tokens, gaps }, made) {
    const { place, planks = [] } = gaps[made.length] ?? {};
    return planks.map((plank, index) => ({
      ...(plank.text === tokens[place].text ? { result: 'right', effect: 'knock' } : { result: 'wrong' }),
      from: `plank-${place}-${index}`,
      to: `gap-${place}`,
      question: `gap-${place}`,
      about: [...tokens[place].text],
      say: plank,
    }));
  },

  prompt({ tokens, gaps, sentence, namesTheWord }, made) {
    const missing = soundOf(tokens[gaps[made.length].place]);
    if (!sentence) return { line: made.length === 0 ? 'word' : 'nextWord', cue: missing };
    return { line: `sentence.${made.length}`, cue: namesTheWord ? [sentence, missing] : sentence };
  },
  recap: (round) => round.sentence,
};
