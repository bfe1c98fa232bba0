import { distance } from '../../../src/learning/polyline.js';
import { leastBy, simplify, spread, spreadEvery } from './geometry/lines.js';
import { carryOutline, matchLines } from './geometry/matchLines.js';
import { warpOnto } from './geometry/warp.js';
import { placed } from './staging.js';
import { isSameShape } from './traditional.js';

const TOLERANCE = 4;
const STROKE_POINTS = 24;
const COARSE_STEP = 30;
const CLEAR_MAJORITY = 0.7;

// Even numbers are finer than the eye can tell in motion, and compress better.
const pack = (lines) =>
  lines.map((line) =>
    simplify(line, TOLERANCE)
      .flat()
      .map((value) => 2 * Math.round(value / 2)),
  );
const linesOf = ({ shape, pose }) => placed(shape.lines, pose);
const widthOf = ({ shape, pose }) => Math.round(shape.width * pose[2]);
const backwards = (lines) => lines.map((line) => line.map(([x, y, toX, toY]) => [toX, toY, x, y]));

// Numbers each line by the connected patch of ink that it lies in.
function patchesOf(lines) {
  let patches = lines.map((_, index) => index);
  lines.forEach((line, a) =>
    lines.forEach((other, b) => {
      const touches = [line[0], line.at(-1)].some((tip) => other.some((point) => distance(tip, point) < COARSE_STEP));
      if (touches) patches = patches.map((patch) => (patch === patches[b] ? patches[a] : patch));
    }),
  );
  return patches;
}

// Deals an old form's lines out to the parts that they become, keeping joined ink together where it clearly agrees.
function dealOut(lines, parts) {
  const coarse = lines.map((line) => spreadEvery(line, COARSE_STEP));
  const marks = parts.flatMap((part, owner) =>
    part.flatMap((line) => spreadEvery(line, COARSE_STEP)).map((at) => ({ at, owner })),
  );
  const votes = warpOnto(coarse, parts.flat()).map((line) =>
    line.map((point) => leastBy(marks, ({ at }) => distance(at, point)).owner),
  );
  const shareOf = (ballots, owner) => ballots.filter((vote) => vote === owner).length / ballots.length;
  const winnerOf = (ballots) => leastBy(parts.keys(), (owner) => -shareOf(ballots, owner));
  const patches = patchesOf(coarse);
  const owners = votes.map((own, index) => {
    const patch = votes.filter((_, other) => patches[other] === patches[index]).flat();
    const ballots = [patch, own].find((some) => shareOf(some, winnerOf(some)) >= CLEAR_MAJORITY);
    return ballots ? winnerOf(ballots) : null;
  });
  const hands = parts.map((_, owner) => lines.filter((__, index) => owners[index] === owner));
  return owners.includes(null) || hands.some((hand) => !hand.length) ? null : hands;
}

function pairLines(from, to, isBrushed) {
  if (!isBrushed || !isSameShape(from, to)) return matchLines(from, to);
  return from.map((stroke, index) => {
    const ends = spread(to[index], STROKE_POINTS);
    return spread(stroke, STROKE_POINTS).map(([x, y], i) => [x, y, ends[i][0], ends[i][1]]);
  });
}

// Part by part where the old form comes apart cleanly; else as a whole, each line going to the part it lands on.
function pairsByPart(source, targets) {
  const [from, parts] = [linesOf(source), targets.map(linesOf)];
  const hands = parts.length > 1 ? dealOut(from, parts) : [from];
  if (hands) return hands.map((hand, i) => pairLines(hand, parts[i], source.shape.isBrushed));
  const pairs = matchLines(from, parts.flat());
  const owners = pairs.map((pair) => {
    const landing = pair[Math.floor(pair.length / 2)].slice(2);
    return leastBy(parts.keys(), (owner) => Math.min(...parts[owner].flat().map((point) => distance(point, landing))));
  });
  return parts.map((_, owner) => pairs.filter((__, index) => owners[index] === owner));
}

// The moving ink that turns one figure into one or several.
export function morphInks(source, targets) {
  const pairs = pairsByPart(source, targets);
  const inks = targets.flatMap((target, i) => {
    const { tone, shape, pose } = target;
    const lines = { kind: 'morph', tone, widths: [widthOf(source), widthOf(target)], lines: pack(pairs[i]) };
    if (!shape.solid) return [lines];
    const rings = backwards(carryOutline(placed(shape.solid, pose), backwards(pairs[i]), linesOf(source)));
    return [lines, { kind: 'swell', tone, lines: pack(rings) }];
  });
  if (!source.shape.solid) return inks;
  const rings = carryOutline(placed(source.shape.solid, source.pose), pairs.flat(), targets.flatMap(linesOf));
  return [{ kind: 'melt', tone: source.tone, lines: pack(rings) }, ...inks];
}

// The ink that writes a figure from nothing (`draw`) or takes it back (`erase`).
export function penInk(kind, figure) {
  const lines = linesOf(figure).map((line) => line.map(([x, y]) => [x, y]));
  return { kind, tone: figure.tone, widths: [widthOf(figure), widthOf(figure)], lines: pack(lines) };
}
