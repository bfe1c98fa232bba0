import { centreOf, distance, GRID, lengthOf, meanGap, spaceEvenly, thin, turningOf } from './polyline.js';

export const MAX_START_GAP = 0.15 * GRID;
const MAX_MEAN_GAP = 0.12 * GRID;

const SAMPLES = 16;
/** A slow finger reports many points a pixel apart, and their jitter would count as length. */
const JITTER = 16;
/** Ink whose points lie this close to their centre is a touch, not a stroke. */
const MIN_SPREAD = 9;
/** How much longer than a clean stroke of its size the ink may run before it is a scribble. */
const MAX_WANDER = 1.7;
/** Ink this much too long is also a scribble when it turns far more than the stroke does. */
const MAX_DETOUR = 70;
const MAX_EXTRA_TURNING = Math.PI;
/** Ink that follows the stroke this well only trembles, however much it turns. */
const CLOSE_AGREEMENT = 0.95;
/** Turning is measured in steps long enough to pass over a tremor. */
const TURNING_STEP = 60;
/** Agreement runs from 1 (the same way throughout) to -1 (exactly backwards). */
const MIN_AGREEMENT = 0.4;
/** A dot has no bends to excuse a detour, so ink that doubles back gives it no direction. */
const DOT_LENGTH = 180;
const MIN_DOT_STRAIGHTNESS = 0.5;
/** A stroke is unfinished when it lacks this share of its length and a finger's slack besides. */
const MAX_MISSING_SHARE = 0.33;
const FINGER_SLACK = 30;
/** Writers misplace a stroke more than they misshape it, so shape says more about which was meant. */
const SHAPE_WEIGHT = 1.5;
/** How much better a later stroke must fit before the ink is taken to be that one. */
const LATER_MARGIN = 15;

function shapeOf(line) {
  const points = spaceEvenly(line, SAMPLES);
  const centre = centreOf(points);
  let squares = 0;
  for (const point of points) squares += distance(point, centre) ** 2;
  return { points, centre, spread: Math.sqrt(squares / SAMPLES), length: lengthOf(line) };
}

/** How alike two shapes run, whatever their place and size. */
function agreementOf(a, b) {
  let total = 0;
  for (let i = 0; i < SAMPLES; i++) {
    total +=
      (a.points[i][0] - a.centre[0]) * (b.points[i][0] - b.centre[0]) +
      (a.points[i][1] - a.centre[1]) * (b.points[i][1] - b.centre[1]);
  }
  return total / SAMPLES / (a.spread * b.spread);
}

function chordOf({ points }) {
  return [points[SAMPLES - 1][0] - points[0][0], points[SAMPLES - 1][1] - points[0][1]];
}

function runsTheSameWay(ink, model) {
  const [x, y] = chordOf(ink);
  const [modelX, modelY] = chordOf(model);
  const doublesBack = model.length < DOT_LENGTH && Math.hypot(x, y) < MIN_DOT_STRAIGHTNESS * ink.length;
  return x * modelX + y * modelY > 0 && !doublesBack && agreementOf(ink, model) >= MIN_AGREEMENT;
}

function isScribble(ink, model, size) {
  const cleanLength = size * model.length;
  if (ink.length - cleanLength <= MAX_DETOUR) return false;
  if (ink.length > MAX_WANDER * cleanLength) return true;
  if (agreementOf(ink, model) >= CLOSE_AGREEMENT) return false;
  const steps = Math.min(SAMPLES, Math.ceil(ink.length / TURNING_STEP) + 1);
  return turningOf(spaceEvenly(ink.points, steps)) - turningOf(model.points) > MAX_EXTRA_TURNING;
}

function faultOf(ink, model) {
  const size = ink.spread / model.spread;
  const startsThere = distance(ink.points[0], model.points[0]) <= MAX_START_GAP;
  const liesOnIt =
    meanGap(ink.points, model.points) <= MAX_MEAN_GAP && meanGap(model.points, ink.points) <= MAX_MEAN_GAP;

  if (liesOnIt && agreementOf(ink, model) <= -MIN_AGREEMENT) return 'backwards';
  if (!startsThere) return 'start';
  if (isScribble(ink, model, size)) return 'scribble';
  if ((1 - size - MAX_MISSING_SHARE) * model.length > FINGER_SLACK) return 'short';
  return liesOnIt && runsTheSameWay(ink, model) ? null : 'astray';
}

function misfitOf(ink, model) {
  const shapeSquared = ink.spread ** 2 + model.spread ** 2 - 2 * ink.spread * model.spread * agreementOf(ink, model);
  return Math.sqrt(distance(ink.centre, model.centre) ** 2 + SHAPE_WEIGHT ** 2 * Math.max(0, shapeSquared));
}

function isLaterStroke(ink, model, laterMedians) {
  const toBeat = Math.min(misfitOf(ink, model) - LATER_MARGIN, MAX_START_GAP);
  return toBeat > 0 && laterMedians.some((median) => misfitOf(ink, shapeOf(median)) < toBeat);
}

function reasonToRefuse(points, medians, index) {
  if (points.length < 2) return 'tap';
  const ink = shapeOf(thin(points, JITTER));
  if (!(ink.spread >= MIN_SPREAD)) return 'tap';
  const model = shapeOf(medians[index]);
  const fault = faultOf(ink, model);
  if (fault === 'backwards') return fault;
  return isLaterStroke(ink, model, medians.slice(index + 1)) ? 'order' : fault;
}

/**
 * Whether `points` are stroke number `index` of the character whose centre lines are `medians`.
 * A refusal's reason is tap, backwards, order, start, scribble, short or astray.
 */
export function judgeStroke({ points, medians, index }) {
  const reason = reasonToRefuse(points, medians, index);
  return { accepted: reason === null, reason };
}
