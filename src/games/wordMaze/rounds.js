import { everyCharacter } from '../rules/questions.js';
import { chooseWords, soundOf } from '../rules/words.js';
import { makeMaze } from './makeMaze.js';

export const wordMaze = {
  id: 'wordMaze',
  group: 'words',
  age: 4,
  skill: 'use',
  picture: 'honeybee',
  capacity: 3,
  seconds: { right: 3 },
  practises: everyCharacter,
  view: () => require('./View.js').WordMazeView,

  makeRounds(context) {
    const { sentence } = context.pack;
    const words = chooseWords(context, { least: 3 }).map(({ word }) => word);
    const warmUps = [words.slice(0, -2), words.slice(-2)].map((some) => makeMaze(some, context));
    const last = makeMaze(sentence.tokens, context);
    return [...warmUps, last && { ...last, sentence: soundOf(sentence) }].filter(Boolean);
  },

  moves({ steps, faces, path }, made) {
    const { target, ways = [] } = steps[made.length] ?? {};
    return ways.map((cell) => ({
      ...(cell === path[made.length + 1]
        ? { result: 'right', effect: 'buzz' }
        : { result: 'wrong', picked: faces[cell].glyph }),
      from: 'bee',
      to: `cell-${cell}`,
      question: `step-${made.length}`,
      about: [target.glyph],
      say: faces[cell],
      cell,
    }));
  },

  prompt({ tokens, steps, sentence }, made) {
    const { place } = steps[made.length];
    if (place > steps[0].place) return { line: 'next', cue: tokens[place] };
    return sentence ? { line: 'sentence', cue: [sentence, tokens[place]] } : { line: 'word', cue: tokens[place] };
  },
  recap: ({ sentence, tokens }) => sentence ?? tokens.at(-1),
};
