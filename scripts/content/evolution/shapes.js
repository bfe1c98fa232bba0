import svgpath from 'svgpath';
import { lengthOf } from '../../../src/learning/polyline.js';
import { centreLines } from './geometry/centreLines.js';
import { GRID, boxOf, flattenPath, simplify, spreadEvery, sum } from './geometry/lines.js';
import { tracingOf } from './lexicon.js';

// A shape is how a form looks at rest (`look`) and the ink that stands for it on the move (`lines`, `width`).

const FORM_SIZE = 720;
const PEN_WIDTHS = [26, 46];
const PEN_INK = 130000;
const SOLID_RADIUS = 50;
const OUTLINE_TOLERANCE = 1.1;

const compact = (path) => svgpath(path).abs().round(0).rel().toString();
const withRadius = (lines, width) => lines.map((line) => spreadEvery(line, 10).map(([x, y]) => [x, y, width / 2]));

function centred(path) {
  const { x, y, width, height } = boxOf(flattenPath(path));
  return svgpath(path)
    .translate(-x, -y)
    .scale(FORM_SIZE / Math.max(width, height))
    .translate(GRID / 2, GRID / 2)
    .toString();
}

export function tracedShape(era, headword) {
  const outline = compact(centred(tracingOf(era, headword)));
  const lines = centreLines(outline);
  const radii = lines.flatMap((line) => line.map(([, , radius]) => radius)).sort((a, b) => a - b);
  return {
    look: { outline },
    lines,
    width: Math.min(2 * radii[Math.floor(radii.length * 0.45)], 1.4 * SOLID_RADIUS),
    solid: radii.at(-1) > SOLID_RADIUS ? flattenPath(outline) : null,
  };
}

export function drawnShape(paths) {
  const pen = compact(centred(paths.join(' ')));
  const lines = flattenPath(pen);
  const [finest, boldest] = PEN_WIDTHS;
  const width = Math.round(Math.max(finest, Math.min(boldest, PEN_INK / sum(lines.map(lengthOf)))));
  return { look: { pen, width }, lines: withRadius(lines, width), width };
}

const areaOf = (ring) => Math.abs(sum(ring.slice(1).map(([x, y], i) => ring[i][0] * y - ring[i][1] * x))) / 2;

function brushShape(strokes, look) {
  const medians = strokes.map(({ median }) => median);
  const width = (0.9 * sum(strokes.flatMap(({ path }) => flattenPath(path)).map(areaOf))) / sum(medians.map(lengthOf));
  return { look, lines: withRadius(medians, width), width, isBrushed: true };
}

// Today's strokes are named, never copied, so a story can only end on the card's own glyph.
export function modernShape(card, indexes) {
  return brushShape(
    indexes.map((index) => card.strokes[index]),
    { strokes: indexes },
  );
}

export function traditionalShape(strokes) {
  const rings = strokes.flatMap(({ path }) => flattenPath(path)).map((ring) => simplify(ring, OUTLINE_TOLERANCE));
  return brushShape(strokes, { outline: compact(rings.map((ring) => `M${ring.join('L')}Z`).join('')) });
}
