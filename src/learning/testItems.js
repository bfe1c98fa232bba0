import { hanOf } from '../utils/han.js';
import { NEUTRAL_TONE } from '../utils/pinyin.js';
import { shuffle } from '../utils/random.js';
import {
  listenQuestion,
  matchQuestion,
  meaningQuestion,
  quickCheck,
  sentenceQuestion,
  wordQuestion,
} from './questions.js';

export const TEST_LENGTH = 5;
const SENTENCE_GAPS = 2;
const LARGEST_MATCH = 3;

/** Whether the sentence holds the character, and only ever with the reading that was taught. */
function isReadIn({ text, pinyin }, card) {
  const syllables = pinyin.split(' ').filter(Boolean);
  const readings = hanOf(text).flatMap((glyph, index) => (glyph === card.glyph ? syllables[index] : []));
  return readings.length > 0 && readings.every((reading) => reading === card.pinyin);
}

/** Five questions that ask every character of the lesson, moving from character to word to sentence. */
export function buildTest({ cards, sentence }, pool) {
  const unasked = shuffle(cards, pool.random);
  const repeats = shuffle(cards, pool.random);

  function take(count, suits = () => true) {
    const candidates = [...new Set([...unasked, ...repeats])];
    const taken = candidates.filter(suits).slice(0, count);
    for (const card of taken) {
      const list = unasked.includes(card) ? unasked : repeats;
      list.splice(list.indexOf(card), 1);
    }
    return taken;
  }
  const takeOne = (suits) =>
    take(1, (card) => suits(card) && (unasked.length === 0 || unasked.includes(card)))[0] ?? take(1)[0];

  const inSentence = take(SENTENCE_GAPS, (card) => isReadIn(sentence, card));
  const last = inSentence.length > 0 ? inSentence : take(SENTENCE_GAPS);
  const inWord = takeOne((card) => !card.picture);

  const groups = [];
  for (let left = TEST_LENGTH - 2; left > 0; left--) {
    // Questions stay single while the later matchings can hold the rest, but one holds two, so that 50 can be scored.
    const fewest = groups.length === 0 && last.length === 1 ? 2 : 1;
    const size = Math.max(fewest, unasked.length - (left - 1) * LARGEST_MATCH);
    const suits = groups.length === 1 ? (card) => card.picture : (card) => card.tone !== NEUTRAL_TONE;
    groups.push(size === 1 ? [takeOne(suits)] : take(size));
  }

  const alone = [listenQuestion, meaningQuestion, quickCheck];
  return [
    ...groups.map((group, index) => (group.length === 1 && alone[index](group[0], pool)) || matchQuestion(group, pool)),
    wordQuestion(inWord, pool),
    last === inSentence ? sentenceQuestion(last, sentence, pool) : matchQuestion(last, pool),
  ];
}
