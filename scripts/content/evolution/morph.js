import { distance } from '../../../src/learning/polyline.js';
import { remember } from '../remember.js';
import { leastBy, mirror, quarterTurn, simplify, spread } from './geometry/lines.js';
import { carryOutline, matchLines } from './geometry/matchLines.js';
import { dealOut } from './geometry/ownership.js';
import { linesOf, place } from './staging.js';
import { isSameShape } from './traditional.js';

const TOLERANCE = 4;
const STROKE_POINTS = 24;
const FEW_LINES = 3;

// Even numbers are finer than the eye can tell in motion, and compress better.
const pack = (lines) =>
  lines.map((line) =>
    simplify(line, TOLERANCE)
      .flat()
      .map((value) => 2 * Math.round(value / 2)),
  );
const widthOf = ({ shape, pose }) => Math.round(shape.width * pose[2]);
const backwards = (points) => points.map(([x, y, toX, toY]) => [toX, toY, x, y]);
const pointsOf = (travels) => travels.map(({ points }) => points);

// 水 goes from bone to seal in dozens of stories, and is matched once.
const matchOnce = remember((from) => remember((to) => matchLines(from, to), new WeakMap()), new WeakMap());

function travelsBetween(from, to, isBrushed) {
  // Only brush strokes, or very few lines, are sure to come in the same order.
  const isInOrder = isBrushed || from.length <= FEW_LINES;
  if (!isInOrder || !isSameShape(from, to)) return matchOnce(from)(to);
  return from.map((stroke, index) => {
    const ends = spread(to[index], STROKE_POINTS);
    return { points: spread(stroke, STROKE_POINTS).map(([x, y], i) => [x, y, ends[i][0], ends[i][1]]) };
  });
}

// Part by part where the old form comes apart cleanly; else as a whole, each line going to the part it lands on.
function travelsByPart({ lines, isBrushed }, parts, staysWhole) {
  const hands = parts.length > 1 ? dealOut(lines, parts, { insists: !staysWhole }) : [lines];
  if (hands) return hands.map((hand, i) => travelsBetween(hand, parts[i], isBrushed));
  const travels = matchLines(lines, parts.flat());
  const owners = travels.map(({ points }) => {
    const landing = points[Math.floor(points.length / 2)].slice(2);
    return leastBy(parts.keys(), (owner) => Math.min(...parts[owner].flat().map((point) => distance(point, landing))));
  });
  return parts.map((_, owner) => travels.filter((__, index) => owners[index] === owner));
}

// A form that faces the other way turns over like a card, and one that lies stands up, so that each line lands on
// the line that it is. It is matched in its new bearing, and sets out from its old one.
function travelsFrom({ shape, isMirrored, isLying }, parts, staysWhole) {
  if (!isMirrored && !isLying) return travelsByPart(shape, parts, staysWhole);
  const [turn, turnBack] = isMirrored ? [mirror, mirror] : [quarterTurn(1), quarterTurn(-1)];
  return travelsByPart({ lines: turn(shape.lines) }, parts, staysWhole).map((travels) =>
    travels.map((travel) => ({ ...travel, points: turnBack([travel.points])[0] })),
  );
}

// The moving ink that turns one figure into one or several. Shapes are matched as written, and posed afterwards.
export function morphInks(source, targets) {
  const staysWhole = targets.every(({ pose }) => pose === targets[0].pose);
  const parts = targets.map(({ shape }) => shape.lines);
  const byPart = travelsFrom(source, parts, staysWhole);
  const staged = (lines, { pose }) =>
    pack(lines.map((line) => line.map((point) => place(point, source.pose).concat(place(point.slice(2), pose)))));

  const inks = targets.flatMap((target, i) => {
    const { tone, shape } = target;
    const morph = (travels, width) => ({
      kind: 'morph',
      tone,
      widths: [widthOf(source), width],
      lines: staged(pointsOf(travels), target),
    });
    const rings = carryOutline(shape.solid ?? [], backwards(pointsOf(byPart[i]).flat()), source.shape.lines);
    return [
      morph(
        byPart[i].filter(({ isSpare }) => isSpare),
        0,
      ),
      morph(
        byPart[i].filter(({ isSpare }) => !isSpare),
        widthOf(target),
      ),
      { kind: 'swell', tone, lines: staged(rings.map(backwards), target) },
    ];
  });
  const rings = carryOutline(source.shape.solid ?? [], pointsOf(byPart.flat()).flat(), parts.flat());
  // A solid outline would tear between parts that move apart.
  const melt = { kind: 'melt', tone: source.tone, lines: staysWhole ? staged(rings, targets[0]) : [] };
  return [melt, ...inks].filter(({ lines }) => lines.length);
}

// The ink that writes a figure on an empty stage (`draw`) or once others have made room (`add`), or takes it back (`erase`).
export function penInk(kind, figure) {
  return { kind, tone: figure.tone, widths: [widthOf(figure), widthOf(figure)], lines: pack(linesOf(figure)) };
}
