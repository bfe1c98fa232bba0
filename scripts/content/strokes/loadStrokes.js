import { existsSync, readFileSync } from 'node:fs';
import { packageFile } from '../paths.js';
import { nameStrokes } from './names.js';

const BASELINE = 900;
// hanzi-writer-data has these two strokes (counted from 1) the wrong way round.
const SWAPPED = { 盖: [5, 6], 滚: [6, 7] };

const flip = ([x, y]) => [Math.round(x), Math.round(BASELINE - y)];
const flipPath = (path) =>
  path.replace(/(-?[\d.]+)[ ,](-?[\d.]+)/g, (_, x, y) => flip([x, y]).join(' ')).replace(/ ?([A-Z]) ?/g, '$1');

// A glyph's strokes in mainland order on the 1024 grid, y down, or null where there is no data.
export function loadStrokes(glyph) {
  const file = packageFile(`hanzi-writer-data/${glyph}.json`);
  if (!existsSync(file)) return null;
  const data = JSON.parse(readFileSync(file, 'utf8'));
  const strokes = data.strokes.map((path, index) => ({ path: flipPath(path), median: data.medians[index].map(flip) }));
  if (SWAPPED[glyph]) {
    const [first, second] = SWAPPED[glyph].map((number) => number - 1);
    [strokes[first], strokes[second]] = [strokes[second], strokes[first]];
  }
  const names = nameStrokes(
    glyph,
    strokes.map(({ median }) => median),
  );
  return strokes.map((stroke, index) => ({ index, ...stroke, name: names[index] }));
}
