import { shuffle } from '../../utils/random.js';
import { everyCharacter, spell } from '../rules/moves.js';
import { chooseWords, isWord, keepDistinct, letterOf, soundOf } from '../rules/words.js';
import { findPath, makeComb } from './comb.js';

const FEWEST_WAYS = 3;
const MOST_TRIES = 50;
const IDLE_WALL_SHARE = 0.3;
const COMBS = [
  { mostSteps: 6, rows: [3, 4, 3, 4] },
  { mostSteps: 14, rows: [4, 5, 4, 5, 4] },
];

const stepsOf = (tokens) =>
  tokens.flatMap((token, place) => (isWord(token) ? spell(token).map((letter) => ({ letter, place })) : []));

/** Fills the cells off the path: beside a step its look-alike, if the child is ready, and elsewhere known characters. */
function furnish(comb, path, letters, { pack, known, spare, level, random }) {
  const faces = comb.map((_, cell) => letters[path.indexOf(cell) - 1]);
  const isEmpty = (cell) => !faces[cell] && cell !== path[0];
  letters.forEach(({ glyph }, step) => {
    const alike = pack.cards.find((card) => card.glyph === glyph)?.alike ?? [];
    const [decoy] = keepDistinct(shuffle(alike, random), faces.filter(Boolean));
    const cell = shuffle(comb[path[step]].around, random).find(isEmpty);
    if (level.rank > 0 && cell !== undefined) faces[cell] = decoy;
  });
  const pool = [...shuffle(known, random), ...shuffle(spare, random)].slice(0, 2 * comb.length);
  const fillers = keepDistinct(pool, faces.filter(Boolean));
  return faces.map((face, cell) => (cell === path[0] ? null : letterOf(face ?? fillers.shift())));
}

/** A wall stands wherever the bee may not turn, and here and there off the path so that walls give nothing away. */
function raiseWalls(comb, path, steps, random) {
  const pairs = comb.flatMap(({ around }, cell) =>
    around.filter((other) => other > cell).map((other) => [cell, other]),
  );
  return pairs.filter((pair) => {
    const step = steps.findIndex((_, index) => pair.includes(path[index]));
    return step < 0 ? random() < IDLE_WALL_SHARE : !pair.some((cell) => steps[step].ways.includes(cell));
  });
}

/** A maze that spells `tokens`, or nothing if they are too long for any comb. */
function makeMaze(tokens, context) {
  const { pack, revisit, level, random } = context;
  const spelling = stepsOf(tokens);
  const letters = spelling.map(({ letter }) => letter);
  const { rows } = COMBS.find(({ mostSteps }) => letters.length <= mostSteps) ?? {};

  for (let tries = 0; rows && tries < MOST_TRIES; tries += 1) {
    const comb = makeComb(rows);
    const path = findPath(comb, letters.length, FEWEST_WAYS, random);
    const faces = furnish(comb, path, letters, context);
    const steps = spelling.map(({ place }, index) => {
      const target = faces[path[index + 1]];
      const onward = comb[path[index]].around.filter((cell) => !path.slice(0, index).includes(cell));
      const rivals = keepDistinct(
        shuffle(onward, random).map((cell) => faces[cell]),
        [target],
      );
      const options = [target, ...rivals].slice(0, level.options);
      return { by: 'sound', target, options, place, ways: onward.filter((cell) => options.includes(faces[cell])) };
    });
    if (steps.some(({ ways }) => ways.length < FEWEST_WAYS)) continue;
    const unshown = [...pack.cards, ...revisit].map(({ glyph }) => glyph);
    return {
      tokens: tokens.map(soundOf),
      rows,
      path,
      faces,
      steps,
      unshown,
      walls: raiseWalls(comb, path, steps, random),
    };
  }
  return null;
}

export const wordMaze = {
  id: 'wordMaze',
  group: 'words',
  age: 4,
  skill: 'use',
  texts: 'gamesWords',
  picture: 'honeybee',
  capacity: 3,
  seconds: { right: 3 },
  practises: everyCharacter,
  view: () => require('./View.js').WordMazeView,

  makeRounds(context) {
    const { sentence } = context.pack;
    const words = chooseWords(context, { least: 3 }).map(({ word }) => word);
    const warmUps = [words.slice(0, -2), words.slice(-2)].map((some) => some.length > 0 && makeMaze(some, context));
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
