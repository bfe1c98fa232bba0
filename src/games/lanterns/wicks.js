import { meanGap, spaceEvenly } from '../../learning/polyline.js';
import { shuffle } from '../../utils/random.js';
import { apart, greatest } from '../rules/strokes.js';

/** More than half a wick's spot, on the stroke grid. */
const CLEARANCE = 130;
const STOPS = 9;
const PULL_TO_MIDDLE = 12;
const FINGER_REACH = 110;
const BENEFIT_OF_DOUBT = 30;

/** The place on a stroke that could least be taken for another stroke, keeping off the points `taken`. */
function wickOn(medians, stroke, taken) {
  const others = medians.filter((_, index) => index !== stroke);
  const places = spaceEvenly(medians[stroke], STOPS)
    .map((at, stop) => ({ at, offMiddle: Math.abs(stop - (STOPS - 1) / 2) }))
    .filter(({ at }) => taken.every((point) => apart(at, point) >= CLEARANCE));
  const room = (at) => Math.min(CLEARANCE, ...others.map((median) => meanGap([at], median)));
  return greatest(places, ({ at, offMiddle }) => room(at) - PULL_TO_MIDDLE * offMiddle)?.at;
}

/** Wicks on the `next` stroke and on later ones. No other wick lies where a finger on the next stroke could hit it. */
export function placeWicks(medians, next, count, random) {
  const wicks = [{ stroke: next, at: wickOn(medians, next, []) }];
  const taken = spaceEvenly(medians[next], 2 * STOPS - 1);
  for (let stroke = next + 1; stroke < medians.length && wicks.length < count; stroke += 1) {
    const at = wickOn(medians, stroke, taken);
    if (!at) continue;
    wicks.push({ stroke, at });
    taken.push(at);
  }
  return shuffle(wicks, random);
}

/** The move that a touch or swipe at `points` of the grid means. Where strokes cross, it means the right one. */
export function moveTouched(points, medians, moves) {
  const gapTo = (move) => meanGap(points, medians[move.stroke]);
  const nearest = Math.min(...medians.map((median) => meanGap(points, median)));
  const inReach = moves.filter((move) => gapTo(move) <= FINGER_REACH);
  return (
    inReach.find((move) => move.result !== 'wrong' && gapTo(move) <= nearest + BENEFIT_OF_DOUBT) ??
    inReach.find((move) => gapTo(move) === nearest)
  );
}
