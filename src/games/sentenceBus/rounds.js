import { isFairPair, pickDistractors } from '../../learning/distractors.js';
import { shuffle } from '../../utils/random.js';
import { everyCharacter } from '../rules/questions.js';
import { isWord, soundOf, spell } from '../rules/words.js';

const MOST_WAITING_FOR_A_WORD = 4;
const asToken = ({ glyph, pinyin }) => ({ text: glyph, pinyin });
const textsOf = (tokens) => tokens.map((token) => token.text);

/** A small bus to warm up: one word, a character a seat, with strangers in the queue. */
function wordRound(card, word, { known, spare, level, random }) {
  const letters = spell(word);
  const isStranger = (other) => letters.every((letter) => isFairPair(other, letter, 'sound'));
  const count = Math.max(1, Math.min(level.options, MOST_WAITING_FOR_A_WORD) - new Set(word.text).size);
  const strangers = pickDistractors({
    target: card,
    count: count + 4,
    known,
    spare,
    by: 'sound',
    random,
    lookAlikes: 1,
  })
    .filter(isStranger)
    .slice(0, count);
  return {
    line: 'word',
    orders: [{ words: [...word.text], sound: soundOf(word) }],
    riders: shuffle([...letters, ...strangers].map(asToken), random),
  };
}

/** The whole sentence. For a young child, some words without a lesson character have their seats already. */
function sentenceRound({ pack: { sentence, cards }, level, random }) {
  const words = sentence.tokens.filter(isWord);
  const isNew = ({ text }) => cards.some((card) => text.includes(card.glyph));
  const familiarSeats = [...words.keys()].filter((seat) => !isNew(words[seat]));
  const taken = shuffle(familiarSeats, random).slice(0, Math.max(0, words.length - level.pieces));

  const otherOrders = sentence.orders.map((texts) => {
    const tokens = texts.flatMap((text) => words.find((word) => word.text === text) ?? []);
    return { words: textsOf(tokens), sound: { text: texts.join(''), pinyin: tokens.map((t) => t.pinyin).join(' ') } };
  });
  const riders = shuffle(
    words.map((word, seat) => (taken.includes(seat) ? { ...word, seat } : word)),
    random,
  );
  const inOrderAlready = textsOf(riders).join() === textsOf(words).join();
  return {
    line: 'sentence',
    orders: [{ words: textsOf(words), sound: soundOf(sentence) }, ...otherOrders],
    // The lesson's own words have to be read; the others speak when lifted.
    riders: (inOrderAlready ? riders.reverse() : riders).map((rider) => ({ ...rider, speaks: !isNew(rider) })),
  };
}

/** Each rider's seat, or undefined while it waits. */
export const seatsOf = (round, made) =>
  round.riders.map((rider, index) => rider.seat ?? made.find((move) => move.rider === index)?.seat);

function ordersLeft(round, made) {
  const seats = seatsOf(round, made);
  return round.orders.filter(({ words }) =>
    round.riders.every(({ text }, index) => seats[index] === undefined || words[seats[index]] === text),
  );
}

export const sentenceBus = {
  id: 'sentenceBus',
  group: 'words',
  age: 4,
  skill: 'use',
  picture: 'bus',
  capacity: 3,
  practises: everyCharacter,
  view: () => require('./View.js').SentenceBusView,

  makeRounds(context) {
    const warmUps = new Map();
    for (const card of [...context.cards, ...context.revisit.slice(0, 1)]) {
      const shortestFirst = shuffle(card.words, context.random).sort((a, b) => a.text.length - b.text.length);
      const word = shortestFirst.find(({ text }) => !warmUps.has(text));
      if (word) warmUps.set(word.text, wordRound(card, word, context));
    }
    return [...warmUps.values(), sentenceRound(context)];
  },

  moves(round, made) {
    const seats = seatsOf(round, made);
    const orders = ordersLeft(round, made);
    const waiting = [...round.riders.keys()].filter((rider) => seats[rider] === undefined);

    return orders[0].words.flatMap((expected, seat) =>
      (seats.includes(seat) ? [] : waiting).map((rider) => {
        const { text, pinyin } = round.riders[rider];
        const fits = orders.some(({ words }) => words[seat] === text);
        return {
          result: fits ? 'right' : 'wrong',
          from: `rider-${rider}`,
          to: `seat-${seat}`,
          question: `seat-${seat}`,
          about: [...(fits ? text : expected)],
          picked: !fits && text.length === 1 && expected.length === 1 ? text : undefined,
          say: { text, pinyin },
          rider,
          seat,
        };
      }),
    );
  },

  prompt: (round) => ({ line: round.line, cue: round.orders[0].sound }),
  recap: (round, made) => ordersLeft(round, made)[0].sound,
};
