import { course } from '../../learning/testing/course.js';
import { dealRounds, playRounds } from '../testing/players.js';
import { CROPS, clashes, groupLackingOnly, takesOneCrop } from './grid.js';
import { gridOf, sudoku } from './rounds.js';

let games;
beforeAll(async () => {
  const pack = await course.loadLessonPack('1a-04');
  games = Array.from({ length: 200 }, (_, seed) => dealRounds(sudoku, pack, { age: 8, seed }));
});
const fields = () => games.flat().filter(({ solution }) => solution);

function solutionsOf(grid) {
  const cell = grid.indexOf(null);
  if (cell < 0) return [grid];
  return CROPS.filter((crop) => clashes(grid, cell, crop).length === 0).flatMap((crop) =>
    solutionsOf(grid.with(cell, crop)),
  );
}

test('every field has exactly one solution, with each crop once in each row, column and bed', () => {
  const groups = '0123 4567 89ab cdef 048c 159d 26ae 37bf 0145 2367 89cd abef'.split(' ');
  for (const { grid, solution } of fields()) {
    const cropsIn = (group) => new Set([...group].map((cell) => solution[parseInt(cell, 16)])).size;
    expect(solutionsOf(grid)).toEqual([solution]);
    expect(groups.filter((group) => cropsIn(group) < 4)).toEqual([]);
  }
});

test('the hint always shows a hole that can be reasoned out', () => {
  for (const field of fields()) {
    const made = [];
    while (gridOf(field, made).includes(null)) {
      const hint = sudoku.moves(field, made).find(({ result }) => result === 'right');
      expect((field.guided ? groupLackingOnly : takesOneCrop)(gridOf(field, made), hint.cell)).toBeTruthy();
      made.push(hint);
    }
  }
});

test('a slip in sowing costs score, but only the harvest says whether a character is known', () => {
  const slipWhileSowing = (moves, best) => moves.find(({ result, to }) => result === 'wrong' && to) ?? best;
  const { score, tries } = playRounds(sudoku, games[0], slipWhileSowing);
  expect(score).toBeLessThan(50);
  expect(tries.map(({ correct }) => correct)).toEqual([true, true, true, true]);
});
