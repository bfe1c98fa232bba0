import { shuffle } from '../../utils/random.js';
import { askByEar, faceOf, soundingApart } from '../rules/questions.js';
import { CROPS, clashes, digHoles, fullGrid, groupLackingOnly, holesIn, takesOneCrop } from './grid.js';

const FIELDS = [
  { guided: true, canTell: groupLackingOnly, holesByRank: [3, 4, 4] },
  { guided: false, canTell: takesOneCrop, holesByRank: [4, 6, 7] },
];
const HARVESTS_A_FIELD = 2;
const PULL = [0.7, 0.1].map((down) => [0.5, down]);

/** The field as it stands. */
export const gridOf = ({ grid }, made) =>
  grid.map((crop, cell) => crop ?? made.find((move) => move.cell === cell && move.result === 'right')?.crop ?? null);

/** The easiest hole comes first, since that is the one that a hint shows. */
export function holesByEase(grid) {
  const ease = (cell) => Number(takesOneCrop(grid, cell)) + Number(Boolean(groupLackingOnly(grid, cell)));
  return holesIn(grid).sort((a, b) => ease(b) - ease(a) || a - b);
}

/** Only a twin in plain sight is a mistake, and one of reasoning: it says nothing `about` knowing the character. */
function sowings(round, made) {
  const grid = gridOf(round, made);
  return holesByEase(grid).flatMap((cell) =>
    CROPS.map((crop) => {
      const move = {
        from: `packet-${crop}`,
        to: `cell-${cell}`,
        question: cell,
        about: [],
        say: round.crops[crop].sound,
        cell,
        crop,
      };
      if (crop === round.solution[cell]) return { ...move, result: 'right', effect: 'sow' };
      return { ...move, result: clashes(grid, cell, crop).length > 0 ? 'wrong' : 'explore' };
    }),
  );
}

const pullings = ({ grid, crops, wanted }) =>
  grid.flatMap((crop, cell) =>
    crop === null
      ? []
      : {
          ...(crop === wanted ? { result: 'right' } : { result: 'wrong', picked: crops[crop].glyph }),
          from: `cell-${cell}`,
          trace: { on: `cell-${cell}`, points: PULL },
          question: crops[wanted].glyph,
          about: [crops[wanted].glyph],
          say: crops[crop].sound,
        },
  );

export const sudoku = {
  id: 'sudoku',
  group: 'puzzles',
  age: 6,
  skill: 'recognise',
  picture: 'seedling',
  capacity: CROPS.length,
  view: () => require('./View.js').SudokuView,

  practises(pack) {
    const ids = soundingApart(pack.cards).map((card) => card.id);
    return ids.length < CROPS.length ? [] : ids;
  },

  /** A grid can be filled by shape alone, so each field is then harvested by ear, a character a round. */
  makeRounds({ cards, level, random }) {
    const crops = shuffle(cards, random).map(faceOf);
    const harvestOrder = shuffle(CROPS, random);
    return FIELDS.flatMap(({ guided, canTell, holesByRank }, field) => {
      const solution = fullGrid(random);
      const ripe = harvestOrder.slice(field * HARVESTS_A_FIELD, (field + 1) * HARVESTS_A_FIELD);
      const harvests = ripe.map((wanted, turn) => ({
        wanted,
        grid: solution.map((crop) => (ripe.slice(0, turn).includes(crop) ? null : crop)),
      }));
      const sowing = { guided, solution, grid: digHoles(solution, holesByRank[level.rank], canTell, random) };
      return [sowing, ...harvests].map((round) => ({ ...round, field, crops }));
    });
  },

  moves(round, made) {
    if (round.solution) return sowings(round, made);
    return made.length > 0 ? [] : pullings(round);
  },

  prompt({ solution, guided, crops, wanted }, made) {
    if (made.at(-1)?.result === 'explore') return { line: 'notYet' };
    if (solution) return { line: guided ? 'guided' : 'alone' };
    return askByEar({ target: crops[wanted] });
  },
};
