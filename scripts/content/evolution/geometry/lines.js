import svgpath from 'svgpath';
import { distance, GRID, lengthOf } from '../../../../src/learning/polyline.js';

const CURVE_STEPS = 8;

export const sum = (values) => values.reduce((total, value) => total + value, 0);
export const mean = (values) => sum(values) / values.length;

export function mix(a, b, t) {
  const mixed = [];
  for (let axis = 0; axis < a.length; axis++) mixed.push(a[axis] + (b[axis] - a[axis]) * t);
  return mixed;
}

export function leastBy(items, costOf) {
  let best;
  let least = Infinity;
  for (const item of items) {
    const cost = costOf(item);
    if (cost < least) [best, least] = [item, cost];
  }
  return best;
}

export function boxOf(lines) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const line of lines) {
    for (const point of line) {
      left = Math.min(left, point[0]);
      right = Math.max(right, point[0]);
      top = Math.min(top, point[1]);
      bottom = Math.max(bottom, point[1]);
    }
  }
  return { x: (left + right) / 2, y: (top + bottom) / 2, width: right - left, height: bottom - top };
}

export const mirror = (lines) => lines.map((line) => line.map(([x, ...rest]) => [GRID - x, ...rest]));

// About the grid's centre: clockwise for 1, and back for -1.
export const quarterTurn = (way) => (lines) =>
  lines.map((line) => line.map(([x, y, ...rest]) => (way > 0 ? [GRID - y, x, ...rest] : [y, GRID - x, ...rest])));

// x, y, x, y…
export function coordinatesOf(lines) {
  const coordinates = [];
  for (const line of lines) for (const point of line) coordinates.push(point[0], point[1]);
  return new Float64Array(coordinates);
}

// Points may carry more than x and y; the rest is interpolated along with them.
export function spread(line, count) {
  const step = lengthOf(line) / (count - 1);
  const points = [line[0]];
  let walked = 0;
  for (let i = 1; i < line.length; i++) {
    const span = distance(line[i - 1], line[i]);
    while (points.length < count - 1 && points.length * step <= walked + span) {
      points.push(mix(line[i - 1], line[i], span && (points.length * step - walked) / span));
    }
    walked += span;
  }
  return [...points, line.at(-1)];
}

export const spreadEvery = (line, step) => spread(line, Math.max(2, Math.round(lengthOf(line) / step) + 1));

export function smooth(line, passes) {
  const eased = line.map((point) => point.slice());
  for (let pass = 0; pass < passes; pass++) {
    for (let axis = 0; axis < line[0].length; axis++) {
      let before = eased[0][axis];
      for (let i = 1; i < eased.length - 1; i++) {
        const here = eased[i][axis];
        eased[i][axis] = (before + 2 * here + eased[i + 1][axis]) / 4;
        before = here;
      }
    }
  }
  return eased;
}

function offSegment(point, start, end) {
  let along = 0;
  let span = 0;
  for (let axis = 0; axis < point.length; axis++) {
    along += (point[axis] - start[axis]) * (end[axis] - start[axis]);
    span += (end[axis] - start[axis]) ** 2;
  }
  const t = span && Math.min(1, Math.max(0, along / span));
  let squared = 0;
  for (let axis = 0; axis < point.length; axis++) {
    squared += (start[axis] + (end[axis] - start[axis]) * t - point[axis]) ** 2;
  }
  return Math.sqrt(squared);
}

// Douglas-Peucker in any number of dimensions, so both ends of a morph keep the same points.
export function simplify(line, tolerance) {
  const offsets = line.map((point) => offSegment(point, line[0], line.at(-1)));
  const worst = Math.max(...offsets);
  if (worst <= tolerance) return [line[0], line.at(-1)];
  const corner = offsets.indexOf(worst);
  return [...simplify(line.slice(0, corner + 1), tolerance), ...simplify(line.slice(corner), tolerance).slice(1)];
}

// A quadratic or a cubic Bézier curve.
function onCurve([a, b, c, d], t) {
  const s = 1 - t;
  const along = (axis) =>
    d
      ? s * s * (s * a[axis] + 3 * t * b[axis]) + t * t * (3 * s * c[axis] + t * d[axis])
      : s * s * a[axis] + 2 * s * t * b[axis] + t * t * c[axis];
  return [along(0), along(1)];
}

export function flattenPath(path) {
  const lines = [];
  svgpath(path)
    .abs()
    .unshort()
    .iterate(([command, ...numbers], _, x, y) => {
      const line = lines.at(-1);
      if (command === 'M') lines.push([numbers]);
      else if (command === 'L') line.push(numbers);
      else if (command === 'H') line.push([numbers[0], y]);
      else if (command === 'V') line.push([x, numbers[0]]);
      else if (command === 'Z') line.push(line[0]);
      else {
        const controls = [[x, y]];
        for (let i = 0; i < numbers.length; i += 2) controls.push(numbers.slice(i, i + 2));
        for (let step = 1; step <= CURVE_STEPS; step++) line.push(onCurve(controls, step / CURVE_STEPS));
      }
    });
  return lines.filter((line) => line.length > 1);
}
