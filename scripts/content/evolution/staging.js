import { GRID, boxOf, leastBy, mean, spreadEvery } from './geometry/lines.js';
import { maskOf, paintedPixels } from './geometry/raster.js';

// A pose is [x, y, scale]: scaled about the stage's centre, then moved.

const CENTRE = GRID / 2;
const ROW = { width: 960, y: 470, height: 520, fill: 0.8 };
const SILHOUETTE = 24;
const NUDGES = [-60, -30, 0, 30, 60];
const LARGEST_PICTURE = 860;

export const AT_CENTRE = [0, 16, 1];
export const AS_WRITTEN = [0, 16, 0.86];

export const placed = (lines, [dx, dy, scale]) =>
  lines.map((line) =>
    line.map(([x, y, ...radius]) => [
      CENTRE + (x - CENTRE) * scale + dx,
      CENTRE + (y - CENTRE) * scale + dy,
      ...radius.map((value) => value * scale),
    ]),
  );

const poseAt = (box, x, y, scale) => [
  x - CENTRE - (box.x - CENTRE) * scale,
  y - CENTRE - (box.y - CENTRE) * scale,
  scale,
];

function poseWithin(shape, { x, y, width, height }) {
  const box = boxOf(shape.lines);
  return poseAt(box, x, y, Math.min(AS_WRITTEN[2], width / box.width, height / box.height));
}

export const rowX = (place, count) => CENTRE + (place - (count - 1) / 2) * (ROW.width / count);

export function inRow(shape, place, count) {
  return poseWithin(shape, { ...ROW, x: rowX(place, count), width: (ROW.fill * ROW.width) / count });
}

export const inWings = (shape, place) => poseWithin(shape, { x: 105, y: 880 - 210 * place, width: 140, height: 170 });

export function scattered(shape) {
  const box = boxOf(shape.lines);
  return poseAt(box, CENTRE + (box.x - CENTRE) * 1.2, CENTRE + (box.y - CENTRE) * 1.1, 0.5);
}

function meanMiss(points, others) {
  return mean(
    points.map(([x, y]) => {
      let nearest = Infinity;
      for (const other of others) nearest = Math.min(nearest, (other[0] - x) ** 2 + (other[1] - y) ** 2);
      return nearest;
    }),
  );
}

// Where a picture stands by itself, and where it lies best under `lines` once flipped and turned.
export function fitPicture({ svg, flip, turn = 0 }, lines) {
  const [cos, sin] = [Math.cos((turn * Math.PI) / 180), Math.sin((turn * Math.PI) / 180)];
  const cell = GRID / SILHOUETTE;
  const silhouette = paintedPixels(maskOf(svg, SILHOUETTE)).map((i) => {
    const x = (((i % SILHOUETTE) + 0.5) * cell - CENTRE) * (flip ? -1 : 1);
    const y = (Math.floor(i / SILHOUETTE) + 0.5) * cell - CENTRE;
    return [CENTRE + x * cos - y * sin, CENTRE + x * sin + y * cos];
  });
  const [picture, form] = [boxOf([silhouette]), boxOf(lines)];
  const ink = lines.flatMap((line) => spreadEvery(line, 110));
  const side = Math.max(picture.width, picture.height) + cell;
  const scaleFor = (growth) => Math.min(LARGEST_PICTURE, growth * Math.max(form.width, form.height)) / side;
  const poses = [1, 1.15].flatMap((growth) =>
    NUDGES.flatMap((dx) => NUDGES.map((dy) => poseAt(picture, form.x + dx, form.y + dy, scaleFor(growth)))),
  );
  const under = leastBy(poses, (pose) => {
    const [points] = placed([silhouette], pose);
    return 3 * meanMiss(ink, points) + meanMiss(points, ink);
  });
  return { alone: [form.x - CENTRE, form.y - CENTRE, scaleFor(1.04)], under };
}
