import { shuffle } from '../../utils/random.js';
import { chooseWords, keepDistinct, mayJoin, mingle, soundOf, spell, withWords } from '../rules/words.js';

/** Twins such as 爸爸 can be paired without reading, and where every pair makes a word no move can be wrong. */
function fits({ word }, pack) {
  const letters = spell(word);
  const staysApart = (other) => !letters.some((letter) => mayJoin(other, letter));
  const hasStranger = word.slips !== '' || keepDistinct(pack.cards, letters).some(staysApart);
  return letters.length === 2 && word.text[0] !== word.text[1] && hasStranger;
}

const WORDS = { fits, least: 6 };

function makeRound(entry, context) {
  const { letters, strangers } = mingle(entry, context, context.level.options - 2);
  const bubbles = shuffle([...letters, ...strangers], context.random);
  return {
    word: soundOf(entry.word),
    picture: entry.word.picture,
    bubbles: bubbles.map((bubble) => ({
      glyph: bubble.glyph,
      pinyin: bubble.pinyin,
      partners: bubbles.filter((other) => mayJoin(bubble, other)).map(({ glyph }) => glyph),
    })),
  };
}

/** Either bubble may do the pushing. Two that make some other word are no miss, though they do not merge. */
function judge(word, pair) {
  const lacking = [...word.text].filter((letter) => !pair.some(({ glyph }) => glyph === letter));
  if (lacking.length === 0) return { result: 'right', about: [...word.text], effect: 'boing' };
  if (pair[0].partners.includes(pair[1].glyph)) return { result: 'explore' };
  const stranger = pair.find(({ glyph }) => !word.text.includes(glyph));
  return { result: 'wrong', about: lacking, picked: lacking.length === 1 ? stranger.glyph : undefined, say: pair };
}

export const wordBubbles = {
  id: 'wordBubbles',
  group: 'words',
  age: 3,
  skill: 'use',
  picture: 'bubbles',
  hostInScene: true,
  capacity: 6,
  pauseMs: 1400,
  practises: withWords(WORDS),
  view: () => require('./View.js').WordBubblesView,

  makeRounds: (context) => chooseWords(context, WORDS).map((entry) => makeRound(entry, context)),

  moves({ word, bubbles }, made) {
    if (made.at(-1)?.result === 'right') return [];
    return bubbles.flatMap((one, pusher) =>
      bubbles.flatMap((other, pushed) => {
        const gesture = { from: `bubble-${pusher}`, to: `bubble-${pushed}` };
        return one === other ? [] : { ...gesture, question: word.text, ...judge(word, [one, other]) };
      }),
    );
  },

  // The two lines take turns, since a prompt is spoken only when it changes.
  prompt: ({ word }, made) => ({ line: made.length === 0 ? 'ask' : `another.${made.length % 2}`, cue: word }),
  recap: (round) => round.word,
};
