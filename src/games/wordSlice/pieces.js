const PARTING = 8;
const MARK = 0.4;
const NEAR_ENOUGH = 0.42;
const LARGEST_CELL = 68;

const shareOf = (cell) => (cell.mark ? MARK : 1);

/** The largest cell with which every strip, cut right through, fits the `width`. */
export function cellSizeFor(strips, width) {
  const sizes = strips.map((cells) => {
    const partings = cells.slice(1).filter(({ seam }) => seam === 'right').length;
    return (width - partings * PARTING) / cells.reduce((sum, cell) => sum + shareOf(cell), 0);
  });
  return Math.min(LARGEST_CELL, ...sizes);
}

/** A strip's pieces after the `cuts`, parted and centred on `x`. Each cell has its `cut` number and `left` edge. */
export function layPieces(cells, cuts, { x, size }) {
  const pieces = [];
  let used = -PARTING;
  cells.forEach((cell, cut) => {
    const begins = cut === 0 || cuts.includes(cut);
    if (begins) pieces.push([]);
    const left = used + (begins ? PARTING : 0);
    used = left + size * shareOf(cell);
    pieces.at(-1).push({ ...cell, cut, left, w: used - left });
  });
  return pieces.map((piece) => piece.map((cell) => ({ ...cell, left: cell.left + x - used / 2 })));
}

/** The seam that a swipe went through. One along the strip, short of it or through a character cuts nothing. */
export function seamSwiped(points, seams, { y, size }) {
  const [first, last] = [points[0], points.at(-1)];
  const [dx, dy] = [last.x - first.x, last.y - first.y];
  if (Math.abs(dy) <= Math.abs(dx)) return undefined;
  const along = Math.max(0, Math.min(1, (y - first.y) / dy));
  if (Math.abs(first.y + dy * along - y) > size / 2) return undefined;
  return seams.find(({ left }) => Math.abs(first.x + dx * along - left) < size * NEAR_ENOUGH);
}
