import { clustersOf } from '../../utils/clusters';

const LARGEST = 72;
const SMALLEST = 16;
/** Widths here are in character sizes. */
export const CELL_WIDTH = 1.35;
const NARROWEST_LINE = 5.3 * CELL_WIDTH;
// A long syllable's pinyin is a little wider than its cell.
const SLACK = 0.3;

/** How many characters fall on each line. */
function wrap(cells, lineWidth) {
  const lines = [];
  let used = Infinity;
  for (const cell of cells) {
    if (used + cell > lineWidth - SLACK) {
      lines.push(0);
      used = 0;
    }
    used += cell;
    lines[lines.length - 1] += 1;
  }
  return lines;
}

/** The largest `size` at which running text fits a room with no character alone on a line, and the `width` that evens the lines. */
export function fitEvenly(text, { width, height }, withPinyin) {
  const cells = clustersOf(text).map(({ before, after }) => CELL_WIDTH + before.length + after.length);
  for (let size = Math.min(LARGEST, Math.floor(width / NARROWEST_LINE)); size > SMALLEST; size--) {
    let lineWidth = width / size;
    const rows = wrap(cells, lineWidth).length;
    const rowHeight = size * 1.3 + (withPinyin ? Math.max(15, size * 0.55) : 0) + 4;
    if (rows * rowHeight > height) continue;
    while (lineWidth > CELL_WIDTH && wrap(cells, lineWidth - SLACK).length === rows) lineWidth -= SLACK;
    if (!wrap(cells, lineWidth).includes(1)) return { size, width: lineWidth * size };
  }
  return { size: SMALLEST, width };
}
