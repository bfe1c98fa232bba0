import { GRID } from '../../../src/learning/polyline.js';
import { remember } from '../remember.js';
import { boxOf, coordinatesOf, leastBy, mean } from './geometry/lines.js';
import { maskOf, paintedPixels } from './geometry/raster.js';
import { pictureInRow, poseAt } from './staging.js';

const CENTRE = GRID / 2;
const SILHOUETTE = 24;
const CELL = GRID / SILHOUETTE;
const INK_SAMPLES = 28;
const NUDGES = [-0.08, -0.04, 0, 0.04, 0.08];
const GROWTHS = [1, 1.15];
const BARE_INK_COST = 3;
const SMALLEST = 240;
const LARGEST = 860;

const paintedCells = remember((svg) => paintedPixels(maskOf(svg, SILHOUETTE)));

function silhouetteOf({ svg, flip, turn = 0 }) {
  const [cos, sin] = [Math.cos((turn * Math.PI) / 180), Math.sin((turn * Math.PI) / 180)];
  return paintedCells(svg).map((i) => {
    const x = (((i % SILHOUETTE) + 0.5) * CELL - CENTRE) * (flip ? -1 : 1);
    const y = (Math.floor(i / SILHOUETTE) + 0.5) * CELL - CENTRE;
    return [CENTRE + x * cos - y * sin, CENTRE + x * sin + y * cos];
  });
}

function paintBox(silhouette) {
  const box = boxOf([silhouette]);
  return { ...box, width: box.width + CELL, height: box.height + CELL };
}

const longerSide = ({ width, height }) => Math.max(width, height);

// How far ink lies from the posed paint, and paint from ink.
function misfit(ink, paint, [dx, dy, scale]) {
  const inkMisses = new Float64Array(ink.length / 2).fill(Infinity);
  let paintMisses = 0;
  for (let p = 0; p < paint.length; p += 2) {
    const x = CENTRE + (paint[p] - CENTRE) * scale + dx;
    const y = CENTRE + (paint[p + 1] - CENTRE) * scale + dy;
    let nearest = Infinity;
    for (let i = 0; i < inkMisses.length; i++) {
      const miss = (ink[2 * i] - x) * (ink[2 * i] - x) + (ink[2 * i + 1] - y) * (ink[2 * i + 1] - y);
      if (miss < nearest) nearest = miss;
      if (miss < inkMisses[i]) inkMisses[i] = miss;
    }
    paintMisses += nearest;
  }
  return BARE_INK_COST * mean(inkMisses) + paintMisses / (paint.length / 2);
}

// Where a picture stands by itself, and where it lies best under the `points` of a form once flipped and turned.
export function fitPicture({ entry, points, isPart }, index, count) {
  const silhouette = silhouetteOf(entry);
  const [picture, form] = [paintBox(silhouette), boxOf([points])];
  const paint = coordinatesOf([silhouette]);
  const ink = coordinatesOf([points.filter((_, i) => i % Math.ceil(points.length / INK_SAMPLES) === 0)]);
  const side = longerSide(picture);
  // A part's picture covers about as much of the stage as its lines do, so as to keep clear of the other parts.
  const asLarge = isPart ? side * Math.sqrt((form.width * form.height) / (picture.width * picture.height)) : Infinity;
  const reach = Math.max(SMALLEST, Math.min(asLarge, longerSide(form)));
  const missOf = (pose) => misfit(ink, paint, pose);
  const fits = GROWTHS.map((growth) => {
    const nudged = (dx, dy) =>
      poseAt(picture, form.x + dx * reach, form.y + dy * reach, Math.min(LARGEST, growth * reach) / side);
    const dx = leastBy(NUDGES, (nudge) => missOf(nudged(nudge, 0)));
    const dy = leastBy(NUDGES, (nudge) => missOf(nudged(dx, nudge)));
    return nudged(dx, dy);
  });
  return {
    alone: pictureInRow(paintBox(silhouetteOf({ svg: entry.svg })), index, count),
    under: leastBy(fits, missOf),
  };
}
