import { GRID, spaceEvenly } from '../../learning/polyline.js';
import { boxOf } from '../rules/strokes.js';

const AXES = [
  { centre: 'x', size: 'w' },
  { centre: 'y', size: 'h' },
];
/** Parts that share this much of both their width and height lie one inside the other, as in 国, 进 and 病. */
const NESTED_FROM = 0.6;

/** A part's box without the tips of its strokes, which reach under its neighbour as the 撇 of 月 does in 明. */
const bodyOf = ({ strokes }) => boxOf(strokes.map(({ median }) => ({ median: spaceEvenly(median, 7).slice(1, -1) })));

const areaOf = (part) => bodyOf(part).w * bodyOf(part).h;

function overlapOn({ centre, size }, a, b) {
  const shared = (a[size] + b[size]) / 2 - Math.abs(a[centre] - b[centre]);
  return shared / Math.min(a[size], b[size]);
}

const partingAxis = (a, b) => (overlapOn(AXES[0], a, b) < overlapOn(AXES[1], a, b) ? AXES[0] : AXES[1]);

/** What is left of the square for `box` once it is cut halfway to each of the `others`. */
function roomFor(box, others) {
  const [[x, w], [y, h]] = AXES.map((axis) => {
    const { centre, size } = axis;
    let [start, end] = [0, GRID];
    for (const other of others.filter((each) => partingAxis(box, each) === axis)) {
      const side = Math.sign(other[centre] - box[centre]);
      const cut = (box[centre] + other[centre] + (side * (box[size] - other[size])) / 2) / 2;
      if (side > 0) end = Math.min(end, cut);
      else start = Math.max(start, cut);
    }
    return [(start + end) / 2, end - start];
  });
  return { x, y, w, h };
}

/** Divides the frame among the parts. Nested parts share one slot, which shows its `inner` box. */
export function divideFrame(parts) {
  const boxes = parts.map(bodyOf);
  const othersThan = (box) => boxes.filter((other) => other !== box);
  const nested = boxes.some((a) => othersThan(a).some((b) => overlapOn(partingAxis(a, b), a, b) >= NESTED_FROM));
  if (!nested) return boxes.map((box, part) => ({ ...roomFor(box, othersThan(box)), parts: [part] }));
  const [, ...inside] = [...parts].sort((a, b) => areaOf(b) - areaOf(a));
  const inner = boxOf(inside.flatMap((part) => part.strokes));
  return [{ ...roomFor(inner, []), parts: [...boxes.keys()], inner }];
}
