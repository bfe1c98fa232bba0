import { distance } from '../../../src/learning/polyline.js';
import { remember } from '../remember.js';
import { loadStrokes } from '../strokes/loadStrokes.js';
import { boxOf, leastBy, mean, spread } from './geometry/lines.js';

const SAME_SHAPE = 0.15;
const LARGEST_CORNER = 0.5;
const SAME_PLACE = 230;
const SLIMMEST = 200;
// Older ways of writing a side form, as the opening strokes of a character that has them.
const OLD_SIDE_FORMS = { 讠: ['話', 7], 钅: ['銀', 8], 纟: ['紅', 6], 饣: ['飯', 8], 艹: ['藍', 4], 齿: ['齒', 15] };

export const strokesOf = remember(loadStrokes);
const mediansOf = (glyph) => strokesOf(glyph)?.map(({ median }) => median);

function areaOf(medians) {
  const { width, height } = boxOf(medians);
  return width * height;
}

function normalised(medians) {
  const { x, y, width, height } = boxOf(medians);
  return medians
    .flatMap((median) => spread(median, 6))
    .map((point) => [(point[0] - x) / Math.max(width, SLIMMEST), (point[1] - y) / Math.max(height, SLIMMEST)]);
}

function unlikeness(medians, others) {
  const points = normalised(others);
  return mean(normalised(medians).map((point, i) => distance(point, points[i])));
}

export const isSameShape = (medians, others) =>
  medians.length === others.length && unlikeness(medians, others) < SAME_SHAPE;

// Runs of `length` strokes, and for an enclosing part the opening and closing strokes together.
function placesFor(length, total) {
  if (length > total) return [];
  const all = Array.from({ length: total }, (_, index) => index);
  const runs = all.slice(0, total - length + 1).map((start) => all.slice(start, start + length));
  const wraps = all.slice(1, length).map((head) => [...all.slice(0, head), ...all.slice(head - length)]);
  return [...runs, ...wraps];
}

// The strokes of `old` that best make one of `shapes`, among the places that `fits`.
function findShape(old, shapes, fits) {
  const candidates = shapes.flatMap((shape) =>
    placesFor(shape.length, old.length)
      .map((indexes) => ({ indexes, shape, medians: indexes.map((index) => old[index]) }))
      .filter((place) => fits(place) && isSameShape(shape, place.medians)),
  );
  return leastBy(candidates, ({ shape, medians }) => unlikeness(shape, medians) - shape.length)?.indexes ?? null;
}

// For each of today's parts, its strokes in the traditional form, or null where simplifying brought the part in.
export function findParts(card, parts) {
  const old = mediansOf(card.traditional);
  const medians = card.strokes.map(({ median }) => median);
  const within = (all, part) => part.strokes.map((index) => all[index]);
  // 业 is a corner of 業, far from where it now stands. Each part must match too, or 点 would pass for the 黑 of 點.
  const isCorner = (place) =>
    areaOf(place.medians) < LARGEST_CORNER * areaOf(old) &&
    parts.every((part) => isSameShape(within(medians, part), within(place.medians, part)));
  const corner = findShape(old, [medians], isCorner);
  if (corner) return parts.map((part) => within(corner, part));

  const taken = new Set();
  return parts.map((part) => {
    const today = within(medians, part);
    const home = boxOf(today);
    const [model, length] = OLD_SIDE_FORMS[part.glyph] ?? [part.traditional];
    const found = findShape(old, [today, model && mediansOf(model)?.slice(0, length)].filter(Boolean), (place) => {
      const { x, y } = boxOf(place.medians);
      return !place.indexes.some((index) => taken.has(index)) && distance([x, y], [home.x, home.y]) < SAME_PLACE;
    });
    found?.forEach((index) => taken.add(index));
    return found;
  });
}
