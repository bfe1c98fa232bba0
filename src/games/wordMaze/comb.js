import { shuffle } from '../../utils/random.js';

const ROW_PITCH = Math.sqrt(3) / 2;

/** Hexagonal cells in centred rows of the given lengths, one cell's width apart around `0, 0`. */
export function makeComb(rows) {
  const cells = rows.flatMap((length, row) =>
    Array.from({ length }, (_, column) => ({
      x: column - (length - 1) / 2,
      y: (row - (rows.length - 1) / 2) * ROW_PITCH,
    })),
  );
  const touch = (a, b) => a !== b && Math.hypot(a.x - b.x, a.y - b.y) < 1.1;
  return cells.map((cell) => ({ ...cell, around: [...cells.keys()].filter((other) => touch(cell, cells[other])) }));
}

/** A start and `steps` further cells, each reached from a cell with at least `ways` unwalked neighbours. */
export function findPath(comb, steps, ways, random) {
  function extend(path, choices) {
    if (path.length > steps) return path;
    if (choices.length < ways) return null;
    for (const cell of shuffle(choices, random)) {
      const onward = comb[cell].around.filter((other) => !path.includes(other));
      const found = extend([...path, cell], onward);
      if (found) return found;
    }
    return null;
  }
  return extend([], [...comb.keys()]);
}
