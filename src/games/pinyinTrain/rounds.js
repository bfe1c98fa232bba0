import { everyFullTone, soundsAsked } from '../rules/sounding.js';
import { hasMedial, wagonsFor } from './wagons.js';

const FEWEST_TRAINS = 4;
const MOST_IN_THE_YARD = 4;

export const pinyinTrain = {
  id: 'pinyinTrain',
  group: 'characters',
  age: 6,
  needsPinyin: true,
  skill: 'pronounce',
  picture: 'locomotive',
  capacity: 4,
  pauseMs: 1600,
  seconds: { round: 5, right: 3 },
  practises: everyFullTone,
  view: () => require('./View.js').PinyinTrainView,

  makeRounds(context) {
    const { level, random } = context;
    return soundsAsked(context, FEWEST_TRAINS).map((round) => ({
      ...round,
      wagons: wagonsFor(round.target.pinyin, Math.min(level.options, MOST_IN_THE_YARD), random),
    }));
  },

  moves({ target, wagons }, made) {
    if (made.length === wagons.length) return [];
    const { part, answer, loads } = wagons[made.length];
    const partial = part !== 'tone';
    return loads.map((load, index) => ({
      ...(load === answer
        ? { result: 'right', effect: partial ? 'snap' : 'right' }
        : { result: 'wrong', cue: target.sound }),
      from: `${part}-${index}`,
      to: 'coupling',
      question: part,
      about: [target.glyph],
      partial,
    }));
  },

  prompt({ target, heard, wagons }, made) {
    const wagon = wagons[made.length];
    return { line: hasMedial(wagon) ? 'medial' : wagon.part, cue: heard && target.sound };
  },
  recap: ({ target }) => target.sound,
};
