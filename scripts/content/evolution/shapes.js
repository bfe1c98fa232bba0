import svgpath from 'svgpath';
import { GRID, lengthOf } from '../../../src/learning/polyline.js';
import { remember } from '../remember.js';
import { centreLines } from './geometry/centreLines.js';
import { flare } from './geometry/flare.js';
import { boxOf, flattenPath, simplify, spreadEvery, sum } from './geometry/lines.js';
import { tracingOf } from './lexicon.js';

// A shape is how a form looks at rest (`look`) and the ink that stands for it on the move (`lines`, `width`).

const FORM_SIZE = 720;
const PEN_WIDTHS = [26, 46];
const PEN_INK = 130000;
const SOLID_RADIUS = 50;
const SPECK_GIRTH = 60;
const OUTLINE_TOLERANCE = 1.1;

const compact = (path) => svgpath(path).abs().round(0).rel().toString();
const outlineOf = (rings) => compact(rings.map((ring) => `M${simplify(ring, OUTLINE_TOLERANCE).join('L')}Z`).join(''));
const withRadius = (lines, width) => lines.map((line) => spreadEvery(line, 10).map(([x, y]) => [x, y, width / 2]));

function centred(path) {
  const { x, y, width, height } = boxOf(flattenPath(path));
  return svgpath(path)
    .translate(-x, -y)
    .scale(FORM_SIZE / Math.max(width, height))
    .translate(GRID / 2, GRID / 2)
    .toString();
}

// A tracing keeps the dust of its rubbing, which would swell into blots once it moved as ink.
function dusted(path) {
  const rings = svgpath(path).abs().toString().split(/(?=M)/);
  return rings.filter((ring) => sum(flattenPath(ring).map(lengthOf)) > SPECK_GIRTH).join('');
}

function tracedShape({ era, headword }) {
  const outline = compact(centred(dusted(centred(tracingOf(era, headword)))));
  const lines = centreLines(outline);
  const radii = lines.flatMap((line) => line.map(([, , radius]) => radius)).sort((a, b) => a - b);
  return {
    look: { outline },
    lines,
    width: Math.min(2 * radii[Math.floor(radii.length * 0.45)], 1.4 * SOLID_RADIUS),
    solid: radii.at(-1) > SOLID_RADIUS ? flattenPath(outline) : null,
  };
}

function drawnShape({ lines: paths, flared = '' }) {
  const whole = centred([...paths, flared].join(' '));
  const lines = flattenPath(whole);
  const [finest, boldest] = PEN_WIDTHS;
  const width = Math.round(Math.max(finest, Math.min(boldest, PEN_INK / sum(lines.map(lengthOf)))));
  // The pen only puts the round head on a flared stroke.
  const look = flared
    ? {
        pen: compact(`${whole.slice(0, whole.lastIndexOf('M'))}M${lines.at(-1)[0]}h1`),
        outline: outlineOf([flare(lines.at(-1), width)]),
      }
    : { pen: compact(whole) };
  return { look: { ...look, width }, lines: withRadius(lines, width), width };
}

const shapeOfForm = remember((json) => {
  const form = JSON.parse(json);
  return form.lines ? drawnShape(form) : tracedShape(form);
});

// A copy, because a story tells its figures apart by their shapes, and may show one form twice.
export const ancientShape = (form) => ({ ...shapeOfForm(JSON.stringify(form)) });

const areaOf = (ring) => Math.abs(sum(ring.slice(1).map(([x, y], i) => ring[i][0] * y - ring[i][1] * x))) / 2;

function brushShape(strokes, lookOf) {
  const medians = strokes.map(({ median }) => median);
  const rings = flattenPath(strokes.map(({ path }) => path).join(' '));
  const width = (0.9 * sum(rings.map(areaOf))) / sum(medians.map(lengthOf));
  return { look: lookOf(rings), lines: withRadius(medians, width), width, isBrushed: true };
}

// Today's strokes are named, never copied, so a story can only end on the card's own glyph.
export function modernShape(card, indexes) {
  return brushShape(
    indexes.map((index) => card.strokes[index]),
    () => ({ strokes: indexes }),
  );
}

export const traditionalShape = (strokes) => brushShape(strokes, (rings) => ({ outline: outlineOf(rings) }));
