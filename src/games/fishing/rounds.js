import { shuffle } from '../../utils/random.js';
import { answerMoves, everyCharacter, makeQuestion } from '../rules/moves.js';

const FEWEST_CATCHES = 6;

export const fishing = {
  id: 'fishing',
  group: 'characters',
  age: 3,
  skill: 'recognise',
  texts: 'games',
  picture: 'fishing-pole',
  hostInScene: true,
  capacity: 7,
  practises: everyCharacter,
  view: () => require('./View.js').FishingView,

  makeRounds(context) {
    const cards = shuffle([...context.cards, ...context.revisit], context.random);
    const length = Math.max(cards.length, FEWEST_CATCHES);
    return Array.from({ length }, (_, index) => makeQuestion(cards[index % cards.length], 'sound', context));
  },

  moves: (round, made) =>
    made.length > 0 ? [] : answerMoves(round, (option, index) => ({ from: 'hook', to: `fish-${index}` })),

  prompt({ target }) {
    const heardInWord = target.sound.text !== target.glyph;
    return { line: heardInWord ? 'askInWord' : 'ask', cue: target.sound };
  },
};
