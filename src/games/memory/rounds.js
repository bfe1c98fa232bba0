import { isFairPair } from '../../learning/distractors.js';
import { shuffle } from '../../utils/random.js';
import { answerMoves, askByEar, faceOf, makeQuestion, soundingApart } from '../rules/questions.js';
import { withFullTone } from '../rules/sounding.js';

const PAIRS_BY_RANK = [
  [2, 3],
  [3, 4],
  [3, 6],
];
const MOST_ON_SHOW = 4;

/** A table of pairs, then the hat's question about each of the lesson's characters that was on it. */
function actOf(own, pairs, context) {
  const { known, spare, random } = context;
  const guests = withFullTone([...shuffle(known, random), ...spare]);
  const players = soundingApart([...own, ...guests], pairs);
  const cards = players.flatMap((player, pair) => {
    const pictureIsItsOwn = players.every((other) => other === player || isFairPair(player, other, 'picture'));
    const face = { ...faceOf(player), pair, ...(!pictureIsItsOwn && { picture: null }) };
    return [true, false].map((isCue) => ({ ...face, isCue }));
  });
  const options = Math.min(context.level.options, MOST_ON_SHOW);
  const questions = own.map((card) => makeQuestion(card, 'sound', { ...context, known: players }, options));
  return [{ cards: shuffle(cards, random) }, ...questions.map((question) => ({ question }))];
}

export const isPaired = (card, made) => made.some((move) => move.paired === card.pair);

/** A character's card is silent until it is paired, so that the child reads it. */
function turns(cards, made) {
  const open = made.length % 2 === 1 ? cards[made.at(-1).card] : null;
  return cards.flatMap((card, index) => {
    if (card === open || isPaired(card, made)) return [];
    const turn = { from: `card-${index}`, card: index, effect: 'flip', say: card.isCue ? card.sound : undefined };
    if (card.pair !== open?.pair) return { ...turn, result: open ? 'explore' : 'step' };
    return { ...turn, result: 'step', paired: card.pair, effect: 'sparkle', say: card.sound };
  });
}

export const memory = {
  id: 'memory',
  group: 'puzzles',
  age: 3,
  skill: 'recognise',
  picture: 'top-hat',
  capacity: 4,
  pauseMs: 1500,
  practises: (pack) => soundingApart(pack.cards).map((card) => card.id),
  view: () => require('./View.js').MemoryView,

  makeRounds(context) {
    const withOneRevisit = soundingApart([...context.cards, ...context.revisit], context.cards.length + 1);
    const cards = shuffle(withOneRevisit, context.random);
    const half = Math.floor(cards.length / 2);
    return [cards.slice(0, half), cards.slice(half)].flatMap((own, act) =>
      actOf(own, PAIRS_BY_RANK[context.level.rank][act], context),
    );
  },

  moves({ cards, question }, made) {
    if (cards) return turns(cards, made);
    return made.length > 0 ? [] : answerMoves(question, (option, index) => ({ from: `card-${index}`, to: 'hat' }));
  },

  prompt: ({ question }) => (question ? askByEar(question) : { line: 'match' }),
};
