import { shuffle } from '../../utils/random.js';

// A grid lists its sixteen cells row by row; each holds a crop from 0 to 3, or null.
export const CROPS = [0, 1, 2, 3];
const CELLS = Array.from({ length: 16 }, (_, cell) => cell);
export const rowOf = (cell) => Math.floor(cell / 4);
export const columnOf = (cell) => cell % 4;
const bedOf = (cell) => 2 * Math.floor(rowOf(cell) / 2) + Math.floor(columnOf(cell) / 2);

const GROUPS_OF = CELLS.map((cell) =>
  [rowOf, columnOf, bedOf].map((numberOf) => CELLS.filter((other) => numberOf(other) === numberOf(cell))),
);
const NEIGHBOURS_OF = GROUPS_OF.map((groups) => [...new Set(groups.flat())]);

export const holesIn = (grid) => CELLS.filter((cell) => grid[cell] === null);

/** The cells in the row, column or bed of `cell` that already hold `crop`. */
export const clashes = (grid, cell, crop) => NEIGHBOURS_OF[cell].filter((other) => grid[other] === crop);

/** A row, column or bed whose only hole is `cell`. */
export const groupLackingOnly = (grid, cell) =>
  GROUPS_OF[cell].find((group) => group.every((other) => other === cell || grid[other] !== null));

export const takesOneCrop = (grid, cell) => CROPS.filter((crop) => clashes(grid, cell, crop).length === 0).length === 1;

export function fullGrid(random, grid = []) {
  if (grid.length === CELLS.length) return grid;
  for (const crop of shuffle(CROPS, random)) {
    const filled = clashes(grid, grid.length, crop).length === 0 && fullGrid(random, [...grid, crop]);
    if (filled) return filled;
  }
  return null;
}

const withCell = (grid, cell, crop) => grid.map((each, index) => (index === cell ? crop : each));

/** Digs up to `count` holes, such that `canTell` always settles one of those left. So there is one solution. */
export function digHoles(solution, count, canTell, random) {
  function isSolvable(grid) {
    const holes = holesIn(grid);
    const next = holes.find((cell) => canTell(grid, cell));
    return next === undefined ? holes.length === 0 : isSolvable(withCell(grid, next, solution[next]));
  }
  return shuffle(CELLS, random).reduce((grid, cell) => {
    const dug = withCell(grid, cell, null);
    return holesIn(dug).length <= count && isSolvable(dug) ? dug : grid;
  }, solution);
}
