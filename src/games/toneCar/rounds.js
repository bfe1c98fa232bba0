import { toneOf } from '../../utils/pinyin.js';
import { TONES, everyFullTone, soundsAsked } from '../rules/sounding.js';
import { TONE_SHAPES } from './toneShapes.js';

const FEWEST_ROADS = 6;

export const toneCar = {
  id: 'toneCar',
  group: 'characters',
  age: 5,
  needsPinyin: true,
  skill: 'pronounce',
  picture: 'automobile',
  capacity: 7,
  pauseMs: 1600,
  practises: everyFullTone,
  view: () => require('./View.js').ToneCarView,

  makeRounds: (context) => soundsAsked(context, FEWEST_ROADS),

  moves: ({ target }, made) =>
    (made.length > 0 ? [] : TONES).map((tone) => ({
      ...(tone === toneOf(target.pinyin)
        ? { result: 'right', say: target.sound }
        : { result: 'wrong', cue: target.sound }),
      from: `sign-${tone}`,
      trace: { on: 'canyon', points: TONE_SHAPES[tone] },
      question: target.glyph,
      about: [target.glyph],
      tone,
    })),

  prompt: ({ target, heard }) => (heard ? { line: 'heard', cue: target.sound } : { line: 'read' }),
};
