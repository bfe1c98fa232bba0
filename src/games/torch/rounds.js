import { answerMoves, askByEar, cardsInTurn, everyCharacter, makeQuestion } from '../rules/questions.js';

const FEWEST_FINDS = 5;

/** The bush that the light is on, if any. */
export const litBush = (made) => made.at(-1)?.bush;

export const torch = {
  id: 'torch',
  group: 'characters',
  age: 3,
  skill: 'recognise',
  picture: 'flashlight',
  hostInScene: true,
  movesShown: 2,
  capacity: 6,
  seconds: { step: 4, right: 2 },
  practises: everyCharacter,
  view: () => require('./View.js').TorchView,

  makeRounds: (context) => cardsInTurn(context, FEWEST_FINDS).map((card) => makeQuestion(card, 'sound', context)),

  /** Looking is free and sounds the same everywhere. Tapping the light answers with whatever is in it. */
  moves(round, made) {
    if (made.at(-1)?.result === 'right') return [];
    return answerMoves(round, (option, bush) => ({ from: 'light', bush })).map((answer) => {
      const { from, bush, question, result } = answer;
      if (bush === litBush(made)) return { ...answer, rivalsHidden: true };
      return {
        from,
        to: `bush-${bush}`,
        bush,
        question,
        effect: 'pop',
        result: result === 'right' ? 'step' : 'explore',
      };
    });
  },

  prompt: (round, made) => ({ ...askByEar(round), ...(made.length > 0 && { line: 'choose' }) }),
};
