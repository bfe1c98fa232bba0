import { centreOf, distance, lengthOf, meanGap, spaceEvenly } from '../../learning/polyline.js';
import { apart, boxOf, greatest } from '../rules/strokes.js';

const SAMPLES = 8;
/** As a share of a stroke's length: two straight strokes differ by this much at about forty degrees. */
const LOOKS_DIFFERENT_FROM = 0.19;
/** A character is still itself with one of these for another of its group. */
const NEAR_TWINS = ['点 捺', '横 提', '竖 竖钩 弯钩', '横折 横折钩'].map((group) => group.split(' '));
export const PLACES_APART = 290;
const LATTICE = [150, 330, 512, 694, 874].flatMap((x, _, all) => all.map((y) => [x, y]));
const BEST_GAP_FROM_INK = 130;

function shapeOf({ median }) {
  const points = spaceEvenly(median, SAMPLES);
  const [centre, length] = [centreOf(points), lengthOf(median)];
  return points.map((point) => point.map((value, axis) => (value - centre[axis]) / length));
}

/** Whether a child can tell two strokes apart at any size, without seeing which way they were written. */
export function looksDifferent(a, b) {
  if (a.name === b.name || NEAR_TWINS.some((names) => names.includes(a.name) && names.includes(b.name))) return false;
  const [one, other] = [shapeOf(a), shapeOf(b)];
  const gapTo = (shape) => one.reduce((sum, point, index) => sum + distance(point, shape[index]), 0) / SAMPLES;
  return Math.min(gapTo(other), gapTo([...other].reverse())) >= LOOKS_DIFFERENT_FROM;
}

/** Up to `count` of the `pool` that are plainly not the lost stroke, and make no other character in its stead. */
export function pickDecoys(card, lost, pool, count) {
  const chosen = [];
  for (const stroke of pool) {
    if (chosen.length === count) break;
    if (card.strokeSwaps[lost.index].includes(stroke.name)) continue;
    if ([lost, ...chosen].every((other) => looksDifferent(stroke, other))) chosen.push(stroke);
  }
  return chosen;
}

/** Where the lost stroke belongs, then up to `count` - 1 empty places beside the ink that is `left`. */
export function placesFor(lost, left, count) {
  const { x, y } = boxOf([lost]);
  const places = [[x, y]];
  const fitness = (point) =>
    -Math.abs(BEST_GAP_FROM_INK - Math.min(...left.map(({ median }) => meanGap([point], median))));
  const offTheStroke = LATTICE.filter((point) => meanGap([point], lost.median) >= PLACES_APART * 0.75);
  while (places.length < count) {
    const free = offTheStroke.filter((point) => places.every((place) => apart(point, place) >= PLACES_APART));
    if (free.length === 0) break;
    places.push(greatest(free, fitness));
  }
  return places;
}
