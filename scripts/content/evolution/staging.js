import { distance, GRID } from '../../../src/learning/polyline.js';
import { boxOf, leastBy, mix, spreadEvery, sum } from './geometry/lines.js';

// A pose is [x, y, scale]: scaled about the stage's centre, then moved.

const CENTRE = GRID / 2;
const ROW = { width: 960, y: 430, height: 500, fill: 0.8, captionY: 775 };
const COLUMN = { x: 610, y: 510, width: 520, height: 700, gap: 110, captionX: 170 };
const WINGS = { x: 230, y: 528, width: 230, height: 280, step: 330 };
const STACKED = 0.3;
const LONE_PICTURE = 740;
const ENTRANCE = 300;
const CLASH = { moments: [0.2, 0.35, 0.5, 0.65, 0.8], reach: 34, unnoticed: 4 };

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

// Where a picture whose paint fills `width` by `height` stands before any line is drawn.
export const pictureInRow = ({ width, height }, index, count) => [
  rowX(index, count) - CENTRE,
  AT_CENTRE[1],
  Math.min(LONE_PICTURE / Math.max(width, height) / Math.cbrt(count), (0.9 * ROW.width) / count / width),
];

// Where a part comes from to join a row without crossing another: its own end, or the side if it goes between.
function entranceOf(index, count) {
  if (index === 0) return [-ENTRANCE, 0];
  return index === count - 1 ? [ENTRANCE, 0] : [0, ENTRANCE];
}

const inRow = (shapes) =>
  shapes.map((shape, i) => ({
    pose: poseWithin(shape, cellOf(i, shapes.length)),
    caption: [rowX(i, shapes.length), ROW.captionY],
    entrance: entranceOf(i, shapes.length),
  }));

function inColumn(shapes) {
  const boxes = shapes.map(({ lines }) => boxOf(lines));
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
    return {
      pose: poseAt(box, COLUMN.x, y, scale),
      caption: [COLUMN.captionX, y],
      entrance: entranceOf(i, boxes.length).toReversed(),
    };
  });
}

// How much of the parts' ink runs over another part's as they slide from `places` to where they are written.
function clashOf(shapes, places) {
  const clashes = CLASH.moments.flatMap((share) => {
    const inks = shapes.map(({ lines }, i) => {
      const pose = mix(places[i].pose, AS_WRITTEN, share);
      return lines.flatMap((line) => spreadEvery(line, CLASH.reach)).map((point) => place(point, pose));
    });
    return inks.flatMap((ink, i) => {
      const others = inks.slice(i + 1).flat();
      return ink.filter((point) => others.some((other) => distance(point, other) < CLASH.reach));
    });
  });
  return clashes.length;
}

const liesAbove = (upper, lower) => lower.y - upper.y > STACKED * (upper.height + lower.height);

// Parts drawn apart: in a column if they are written so, else in a row, unless that sends 口 through the side of 门.
export function apart(shapes) {
  const boxes = shapes.map(({ lines }) => boxOf(lines));
  if (boxes.slice(1).every((box, i) => liesAbove(boxes[i], box))) return inColumn(shapes);
  const row = inRow(shapes);
  const rowClash = clashOf(shapes, row) - CLASH.unnoticed;
  // Three parts in a column would be too small to read.
  if (rowClash <= 0 || shapes.length > 2) return row;
  const layouts = [row, inColumn(shapes), inRow(shapes.toReversed()).toReversed()];
  return leastBy(layouts, (places) => (places === row ? rowClash / 2 : clashOf(shapes, places)));
}

export const inWings = (shape, index, count) =>
  poseWithin(shape, { ...WINGS, y: WINGS.y + (index - (count - 1) / 2) * WINGS.step });

export function scattered(shape) {
  const box = boxOf(shape.lines);
  return poseAt(box, CENTRE + (box.x - CENTRE) * 1.2, CENTRE + (box.y - CENTRE) * 1.1, 0.5);
}
