import { soundAlike } from '../../learning/distractors.js';
import { sample, shuffle } from '../../utils/random.js';
import { chooseWords, isWord, soundOf, spell, withWords, wordsOf } from '../rules/words.js';

const PLANKS_A_SPAN = 3;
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

function rivalsOf(missing, heard, pack) {
  const singles = pack.cards.map(({ glyph, pinyin }) => ({ text: glyph, pinyin }));
  return [...wordsOf(pack), ...singles].filter((word) => !isHeardIn(word, heard) && !couldPassFor(word, missing));
}

/** The only plank of its length could be found by counting syllables. */
const needsReading = (missing, heard, pack) =>
  rivalsOf(missing, heard, pack).some(({ text }) => text.length === missing.text.length);

const WORDS = { fits: ({ word }, pack) => needsReading(word, word, pack), least: 2 * PLANKS_A_SPAN };

function makeGap(missing, place, heard, { pack, level, random }) {
  const lengthApart = ({ text }) => Math.abs(text.length - missing.text.length);
  const others = shuffle(rivalsOf(missing, heard, pack), random)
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

/** Saws a token that its length would give away (长鼻子) around the lesson's word in it. */
function sawnUp(token, pack) {
  const inner = wordsOf(pack).find(({ text }) => token.text.includes(text));
  if (!inner || needsReading(token, pack.sentence, pack)) return [token];
  const start = token.text.indexOf(inner.text);
  const end = start + inner.text.length;
  const syllables = token.pinyin.split(' ');
  return [[0, start], [start, end], [end]]
    .map((range) => ({ text: token.text.slice(...range), pinyin: syllables.slice(...range).join(' ') }))
    .filter(isWord);
}

function sentenceRound(context) {
  const { pack } = context;
  const { sentence, cards } = pack;
  const tokens = sentence.tokens.flatMap((token) => sawnUp(token, pack));
  const isWorthAsking = (token) =>
    isWord(token) && token.text.length <= LONGEST_PLANK && cards.some(({ glyph }) => token.text.includes(glyph));
  const gaps = tokens
    .flatMap((token, place) => (isWorthAsking(token) ? makeGap(token, place, sentence, context) : []))
    .filter(({ planks }) => planks.length >= 3);
  const telling = gaps.filter(({ place }) => needsReading(tokens[place], sentence, pack));
  return {
    sentence: soundOf(sentence),
    // The youngest cannot read the rest of the sentence to work out what it lacks.
    namesTheWord: context.level.rank === 0,
    tokens: tokens.map(soundOf),
    gaps: sample(telling.length > 0 ? telling : gaps, context.level.rank + 1, context.random).sort(
      (a, b) => a.place - b.place,
    ),
  };
}

export const wordBridge = {
  id: 'wordBridge',
  group: 'words',
  age: 3,
  skill: 'use',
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
