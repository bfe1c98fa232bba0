import { GRID, boxOf, sum } from './geometry/lines.js';

// A pose is [x, y, scale]: scaled about the stage's centre, then moved.

const CENTRE = GRID / 2;
const ROW = { width: 960, y: 430, height: 500, fill: 0.8, captionY: 775 };
const COLUMN = { x: 610, y: 510, width: 520, height: 700, gap: 110, captionX: 170 };
const WINGS = { x: 230, y: 528, width: 230, height: 280, step: 330 };
const STACKED = 0.3;
const LONE_PICTURE = 740;

const AT_CENTRE = [0, 16, 1];
export const BESIDE_WINGS = [160, 16, 0.6];
export const AS_WRITTEN = [0, 16, 0.86];

export const place = (point, pose) => [
  CENTRE + (point[0] - CENTRE) * pose[2] + pose[0],
  CENTRE + (point[1] - CENTRE) * pose[2] + pose[1],
];
export const linesOf = ({ shape, pose }) => shape.lines.map((line) => line.map((point) => place(point, pose)));

export const poseAt = (box, x, y, scale) => [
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

// Where a picture whose paint is `side` across stands before any line is drawn.
export const pictureInRow = (side, index, count) => [
  rowX(index, count) - CENTRE,
  AT_CENTRE[1],
  Math.min(LONE_PICTURE, (0.9 * ROW.width) / count) / side,
];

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
