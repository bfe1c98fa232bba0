import { GRID, boxOf, leastBy, mean, sum } from './geometry/lines.js';
import { maskOf, paintedPixels } from './geometry/raster.js';

// A pose is [x, y, scale]: scaled about the stage's centre, then moved.

const CENTRE = GRID / 2;
const ROW = { width: 960, y: 420, height: 460, fill: 0.78, captionY: 745 };
const COLUMN = { x: 610, y: 510, width: 520, height: 700, gap: 110, captionX: 170 };
const WINGS = { x: 210, y: 528, width: 190, height: 220, step: 270 };
const STACKED = 0.3;
const SILHOUETTE = 24;
const INK_SAMPLES = 36;
const NUDGES = [-0.08, -0.04, 0, 0.04, 0.08];
const SMALLEST_PICTURE = 240;
const LONE_PICTURE = 740;
const LARGEST_PICTURE = 860;

const AT_CENTRE = [0, 16, 1];
export const BESIDE_WINGS = [130, 16, 0.62];
export const AS_WRITTEN = [0, 16, 0.86];

export const place = ([x, y], [dx, dy, scale]) => [
  CENTRE + (x - CENTRE) * scale + dx,
  CENTRE + (y - CENTRE) * scale + dy,
];
export const linesOf = ({ shape, pose }) => shape.lines.map((line) => line.map((point) => place(point, pose)));

const poseAt = (box, x, y, scale) => [
  x - CENTRE - (box.x - CENTRE) * scale,
  y - CENTRE - (box.y - CENTRE) * scale,
  scale,
];

function poseWithin(shape, { x, y, width, height }) {
  const box = boxOf(shape.lines);
  return poseAt(box, x, y, Math.min(AS_WRITTEN[2], width / box.width, height / box.height));
}

const rowX = (index, count) => CENTRE + (index - (count - 1) / 2) * (ROW.width / count);
const cellOf = (index, count) => ({ ...ROW, x: rowX(index, count), width: (ROW.fill * ROW.width) / count });

export const sideBySide = (shape, index, count) =>
  count === 1 ? AT_CENTRE : poseWithin(shape, { ...cellOf(index, count), y: CENTRE });

const liesAbove = (upper, lower) => lower.y - upper.y > STACKED * (upper.height + lower.height);

// Parts drawn apart, each with the middle of its caption: in a column if they are written so, else in a row.
export function apart(shapes) {
  const boxes = shapes.map(({ lines }) => boxOf(lines));
  if (!boxes.slice(1).every((box, i) => liesAbove(boxes[i], box))) {
    return shapes.map((shape, i) => ({
      pose: poseWithin(shape, cellOf(i, shapes.length)),
      caption: [rowX(i, shapes.length), ROW.captionY],
    }));
  }
  const heights = boxes.map(({ height }) => Math.max(height, COLUMN.gap));
  const gaps = COLUMN.gap * (boxes.length - 1);
  const scale = Math.min(
    AS_WRITTEN[2],
    (COLUMN.height - gaps) / sum(heights),
    ...boxes.map(({ width }) => COLUMN.width / width),
  );
  const top = COLUMN.y - (sum(heights) * scale + gaps) / 2;
  return boxes.map((box, i) => {
    const y = top + (sum(heights.slice(0, i)) + heights[i] / 2) * scale + COLUMN.gap * i;
    return { pose: poseAt(box, COLUMN.x, y, scale), caption: [COLUMN.captionX, y] };
  });
}

export const inWings = (shape, index, count) =>
  poseWithin(shape, { ...WINGS, y: WINGS.y + (index - (count - 1) / 2) * WINGS.step });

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

// Where a picture stands by itself, and where it lies best under the `points` of a form once flipped and turned.
export function fitPicture({ entry: { svg, flip, turn = 0 }, points, isPart }, index, count) {
  const [cos, sin] = [Math.cos((turn * Math.PI) / 180), Math.sin((turn * Math.PI) / 180)];
  const cell = GRID / SILHOUETTE;
  const silhouette = paintedPixels(maskOf(svg, SILHOUETTE)).map((i) => {
    const x = (((i % SILHOUETTE) + 0.5) * cell - CENTRE) * (flip ? -1 : 1);
    const y = (Math.floor(i / SILHOUETTE) + 0.5) * cell - CENTRE;
    return [CENTRE + x * cos - y * sin, CENTRE + x * sin + y * cos];
  });
  const [picture, form] = [boxOf([silhouette]), boxOf([points])];
  const ink = points.filter((_, index) => index % Math.ceil(points.length / INK_SAMPLES) === 0);
  const side = Math.max(picture.width, picture.height) + cell;
  const reach = Math.max(
    SMALLEST_PICTURE,
    isPart ? Math.sqrt(form.width * form.height) : Math.max(form.width, form.height),
  );
  const scaleFor = (growth) => Math.min(LARGEST_PICTURE, growth * reach) / side;
  const poses = [1, 1.15].flatMap((growth) =>
    NUDGES.flatMap((dx) =>
      NUDGES.map((dy) => poseAt(picture, form.x + dx * reach, form.y + dy * reach, scaleFor(growth))),
    ),
  );
  const under = leastBy(poses, (pose) => {
    const paint = silhouette.map((point) => place(point, pose));
    return 3 * meanMiss(ink, paint) + meanMiss(paint, ink);
  });
  return {
    alone: [rowX(index, count) - CENTRE, AT_CENTRE[1], Math.min(LONE_PICTURE, (0.9 * ROW.width) / count) / side],
    under,
  };
}
