const LARGEST = 72;
const SMALLEST = 16;
const CELL_WIDTH = 1.35;
const FEWEST_COLUMNS = 5;

/** The largest size at which running text, wrapped, fits a width and height. */
export function fittingGlyphSize(text, { width, height }, withPinyin) {
  for (let size = LARGEST; size > SMALLEST; size--) {
    const columns = Math.floor(width / (size * CELL_WIDTH));
    // A mark that cannot start a line takes its character down with it.
    const rows = Math.ceil((text.length + 1) / columns);
    const rowHeight = size * 1.3 + (withPinyin ? Math.max(15, size * 0.55) : 0) + 4;
    if (columns >= FEWEST_COLUMNS && rows * rowHeight <= height) return size;
  }
  return SMALLEST;
}
