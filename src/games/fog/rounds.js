import { answerMoves, askByCue, cardsInTurn, everyCharacter, makeCueQuestion } from '../rules/questions.js';

const FEWEST_FLIGHTS = 5;
const ZIGZAG = [
  [0.25, 0.25],
  [0.75, 0.35],
  [0.25, 0.55],
  [0.75, 0.75],
];
const RUB = { from: 'cloud', trace: { on: 'cloud', points: ZIGZAG }, effect: 'whoosh' };
const passengerId = (index) => `passenger-${index}`;

export const fog = {
  id: 'fog',
  group: 'characters',
  age: 3,
  skill: 'recognise',
  picture: 'cloud',
  movesShown: 2,
  capacity: 5,
  seconds: { step: 3, right: 5 },
  practises: everyCharacter,
  view: () => require('./View.js').FogView,

  makeRounds: (context) => cardsInTurn(context, FEWEST_FLIGHTS).map((card) => makeCueQuestion(card, context)),

  /** After one rub the child may guess, or rub on until sure. */
  moves(round, made) {
    if (made.length === 0) return [{ ...RUB, result: 'step' }];
    if (made.at(-1).result === 'right') return [];
    const answers = answerMoves(round, (option, index) => ({ from: passengerId(index), to: 'basket' }));
    return [...answers, { ...RUB, result: 'explore', question: round.target.glyph }];
  },

  prompt: (round, made) => (made.length === 0 ? { line: 'rub' } : askByCue(round, passengerId)),
};
