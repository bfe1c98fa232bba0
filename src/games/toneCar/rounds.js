import { toneOf } from '../../utils/pinyin.js';
import { cardsInTurn } from '../rules/moves.js';
import { TONES, soundAsked, withFullTone } from '../rules/sounding.js';
import { TONE_SHAPES } from './toneShapes.js';

const FEWEST_ROADS = 6;

export const toneCar = {
  id: 'toneCar',
  group: 'characters',
  age: 5,
  needsPinyin: true,
  skill: 'pronounce',
  texts: 'gamesCharacters',
  picture: 'automobile',
  capacity: 7,
  pauseMs: 1600,
  practises: (pack) => withFullTone(pack.cards).map((card) => card.id),
  view: () => require('./View.js').ToneCarView,

  makeRounds: (context) =>
    cardsInTurn({ ...context, revisit: withFullTone(context.revisit) }, FEWEST_ROADS).map((card, index) =>
      soundAsked(card, index, context.level),
    ),

  moves: ({ target }, made) =>
    (made.length > 0 ? [] : TONES).map((tone) => ({
      result: tone === toneOf(target.pinyin) ? 'right' : 'wrong',
      from: `sign-${tone}`,
      trace: { on: 'canyon', points: TONE_SHAPES[tone] },
      question: target.glyph,
      about: [target.glyph],
      say: target.sound,
      tone,
    })),

  prompt: ({ target, heard }) => (heard ? { line: 'heard', cue: target.sound } : { line: 'read' }),
};
