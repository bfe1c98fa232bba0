import { shuffle } from '../../utils/random.js';
import { answerMoves, askByCue, everyCharacter, makeCueQuestion } from '../rules/questions.js';
import { cutPieces } from './cut.js';

const stickerId = (index) => `sticker-${index}`;

export const jigsaw = {
  id: 'jigsaw',
  group: 'puzzles',
  age: 3,
  skill: 'recognise',
  picture: 'puzzle-piece',
  capacity: 3,
  practises: everyCharacter,
  view: () => require('./View.js').JigsawView,

  makeRounds(context) {
    const { cards, revisit, level, random } = context;
    return [...shuffle(cards, random), ...revisit.slice(0, 1)].map((card, index) => ({
      strokes: card.strokes.map((stroke) => stroke.path),
      // The puzzles grow, and a revisit is small again, so that they fit one short game.
      pieces: shuffle(cutPieces(Math.min(level.rank, index % cards.length), random), random),
      question: makeCueQuestion(card, context),
    }));
  },

  moves({ pieces, question }, made) {
    if (made.length > pieces.length) return [];
    if (made.length === pieces.length) {
      return answerMoves(question, (option, index) => ({ from: stickerId(index), to: 'picture' }));
    }
    return pieces
      .map(({ id }) => ({ result: 'step', from: `piece-${id}`, to: `gap-${id}` }))
      .filter((move) => !made.some(({ from }) => from === move.from));
  },

  prompt: ({ pieces, question }, made) =>
    made.length < pieces.length ? { line: 'assemble' } : askByCue(question, stickerId),
};
