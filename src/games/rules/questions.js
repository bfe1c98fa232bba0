import { isFairPair, pickDistractors, spokenForm } from '../../learning/distractors.js';
import { shuffle } from '../../utils/random.js';

const FEWEST_OPTIONS = 3;
const MOST_CUES = 4;

/** The part of a card that a round shows or speaks. */
export const faceOf = (card) => ({
  glyph: card.glyph,
  pinyin: card.pinyin,
  picture: card.picture ?? null,
  sound: spokenForm(card),
});

/** A fair question about `card`: its options, shuffled, with the answer among them. */
export function makeQuestion(card, by, { known, spare, level, random }, count = level.options) {
  const lookAlikes = level.rank === 0 ? 1 : undefined;
  const others = pickDistractors({ target: card, count: count - 1, known, spare, by, random, lookAlikes });
  return { by, target: faceOf(card), options: shuffle([card, ...others], random).map(faceOf) };
}

/**
 * A question whose options stand for characters: pictures where the lesson has enough, else sounds. They come from the
 * lesson and its look-alikes alone, because no others are sure to be downloaded.
 */
export function makeCueQuestion(card, { pack, level, random }) {
  const ask = (by) => makeQuestion(card, by, { known: pack.cards, level, random }, Math.min(level.options, MOST_CUES));
  const pictured = card.picture && ask(['picture', 'sound']);
  if (pictured?.options.length >= FEWEST_OPTIONS) return pictured;
  return { ...ask('sound'), target: { ...faceOf(card), picture: null } };
}

export const answerOf = ({ target, options }) => options.findIndex(({ glyph }) => glyph === target.glyph);

/** One move for each option of a question. `spotsOf(option, index)` gives the move's `from` and, if dragged, `to`. */
export function answerMoves({ target, options }, spotsOf) {
  return options.map((option, index) => ({
    question: target.glyph,
    about: [target.glyph],
    say: option.sound,
    ...(option.glyph === target.glyph ? { result: 'right' } : { result: 'wrong', picked: option.glyph }),
    ...spotsOf(option, index),
  }));
}

export const everyCharacter = (pack) => pack.cards.map((card) => card.id);

/** The first `limit` of `characters` that cannot be mistaken for one another `by` a cue. */
export const toldApart = (by, characters, limit = Infinity) =>
  characters.reduce(
    (kept, next) =>
      kept.length < limit && kept.every((other) => isFairPair(next, other, by)) ? [...kept, next] : kept,
    [],
  );

export const soundingApart = (characters, limit) => toldApart('sound', characters, limit);

/** A card spoken alone and then in a word, which tells it from its homophones. */
export const inItsWord = ({ glyph, pinyin, words: [word] }) => [
  { text: glyph, pinyin },
  { text: word.text, pinyin: word.pinyin },
];

/** A card for each round: the segment's own and those missed earlier, shuffled, and round again up to `fewest`. */
export function cardsInTurn({ cards, revisit, random }, fewest) {
  const shuffled = shuffle([...cards, ...revisit], random);
  return Array.from({ length: Math.max(shuffled.length, fewest) }, (_, index) => shuffled[index % shuffled.length]);
}

/** The prompt that asks for a character by its sound. */
export const askByEar = ({ target: { glyph, sound } }) => ({
  line: sound.text === glyph ? 'ask' : 'askInWord',
  cue: sound,
});

/**
 * The prompt for a cue question, whose options are on the spots that `spotOf(index)` names. Pictures are named aloud
 * too, since a coin might be 钱 as well as 币.
 */
export const askByCue = ({ target, options }, spotOf) => ({
  line: target.picture ? 'askPicture' : 'askSound',
  audition: [...options.keys()].map(spotOf),
});
