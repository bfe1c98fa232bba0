import { answerMoves, askByEar, cardsInTurn, everyCharacter, makeQuestion } from '../rules/questions.js';

const FEWEST_CATCHES = 6;

export const fishing = {
  id: 'fishing',
  group: 'characters',
  age: 3,
  skill: 'recognise',
  picture: 'fishing-pole',
  hostInScene: true,
  capacity: 7,
  practises: everyCharacter,
  view: () => require('./View.js').FishingView,

  makeRounds: (context) => cardsInTurn(context, FEWEST_CATCHES).map((card) => makeQuestion(card, 'sound', context)),

  moves: (round, made) =>
    made.length > 0 ? [] : answerMoves(round, (option, index) => ({ from: 'hook', to: `fish-${index}` })),

  prompt: askByEar,
};
