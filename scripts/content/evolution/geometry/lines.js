import svgpath from 'svgpath';
import { distance, lengthOf } from '../../../../src/learning/polyline.js';

export const GRID = 1024;
const CURVE_STEPS = 8;

export const sum = (values) => values.reduce((total, value) => total + value, 0);
export const mean = (values) => sum(values) / values.length;
export const mix = (a, b, t) => a.map((value, axis) => value + (b[axis] - value) * t);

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
  const points = lines.flat();
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - left, Math.max(...ys) - top];
  return { x: left + width / 2, y: top + height / 2, width, height };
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
  if (passes === 0) return line;
  const eased = line.map((point, i) =>
    i === 0 || i === line.length - 1 ? point : mix(point, mix(line[i - 1], line[i + 1], 0.5), 0.5),
  );
  return smooth(eased, passes - 1);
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

function onCurve(controls, t) {
  if (controls.length === 1) return controls[0];
  return onCurve(
    controls.slice(1).map((point, i) => mix(controls[i], point, t)),
    t,
  );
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
