import { lengthOf } from '../../../../src/learning/polyline.js';
import { boxOf, coordinatesOf, sum, spreadEvery } from './lines.js';

// These loops are most of the build's work, so points are kept flat: x, y, x, y…

const PINS = 56;
const ROUNDS = 9;
const BALANCINGS = 3;
const SLACK = 0.01;
const SLIMMEST = 160;
// Both narrow from the first round to the last, as shares of the target's size.
const SEARCH = [0.2, 0.05];
const STIFFNESS = [0.8, 0.24];
const CROSSWISE_COST = 2.2;
const OUT_OF_REACH = 9;

const between = ([first, last], t) => first * (last / first) ** t;
// The power -3/4: a little short of -1, so that a pin may be left over.
const fairShare = (total) => 1 / Math.sqrt(total * Math.sqrt(total));

// Short pieces of line, each as its two ends.
function pinsOf(lines) {
  const step = Math.max(24, sum(lines.map(lengthOf)) / PINS);
  const ends = [];
  for (const line of lines) {
    const joints = spreadEvery(line, step);
    for (let i = 1; i < joints.length; i++) ends.push(joints[i - 1][0], joints[i - 1][1], joints[i][0], joints[i][1]);
  }
  return new Float64Array(ends);
}

// Each pin's middle and heading.
function describe(pins) {
  const described = new Float64Array(pins.length);
  for (let i = 0; i < pins.length; i += 4) {
    const dx = pins[i + 2] - pins[i];
    const dy = pins[i + 3] - pins[i + 1];
    const span = Math.sqrt(dx * dx + dy * dy) || 1;
    described[i] = pins[i] + dx / 2;
    described[i + 1] = pins[i + 1] + dy / 2;
    described[i + 2] = dx / span;
    described[i + 3] = dy / span;
  }
  return described;
}

// How much each source pin likes each target pin within its reach: near, and running the same way.
function fillLikings({ starts, partners, likings }, sources, targets, search) {
  const falloff = 1 / (2 * search * search);
  let count = 0;
  for (let i = 0; i < sources.length; i += 4) {
    for (let j = 0; j < targets.length; j += 4) {
      const dx = sources[i] - targets[j];
      const dy = sources[i + 1] - targets[j + 1];
      const crosswise = sources[i + 2] * targets[j + 3] - sources[i + 3] * targets[j + 2];
      const cost = (dx * dx + dy * dy) * falloff + CROSSWISE_COST * crosswise * crosswise;
      if (cost > OUT_OF_REACH) continue;
      partners[count] = j >> 2;
      likings[count++] = Math.exp(-cost);
    }
    starts[(i >> 2) + 1] = count;
  }
}

// Sinkhorn balancing makes every target pin attract its fair share, so no line is left without ink.
function balance({ starts, partners, likings, supply, demand }) {
  for (let round = 0; round < BALANCINGS; round++) {
    demand.fill(SLACK);
    for (let i = 0; i < supply.length; i++) {
      for (let k = starts[i]; k < starts[i + 1]; k++) demand[partners[k]] += likings[k] * supply[i];
    }
    for (let j = 0; j < demand.length; j++) demand[j] = fairShare(demand[j]);
    for (let i = 0; i < supply.length; i++) {
      let total = SLACK;
      for (let k = starts[i]; k < starts[i + 1]; k++) total += likings[k] * demand[partners[k]];
      supply[i] = fairShare(total);
    }
  }
}

// Five numbers a source pin: where it is, where it is drawn to, and how strongly.
function pullsOn({ starts, partners, likings, supply, demand }, sources, targets) {
  const pulls = new Float64Array(5 * supply.length);
  for (let i = 0; i < supply.length; i++) {
    const x = (pulls[5 * i] = sources[4 * i]);
    const y = (pulls[5 * i + 1] = sources[4 * i + 1]);
    for (let k = starts[i]; k < starts[i + 1]; k++) {
      const share = likings[k] * supply[i] * demand[partners[k]];
      pulls[5 * i + 2] += share * (targets[4 * partners[k]] - x);
      pulls[5 * i + 3] += share * (targets[4 * partners[k] + 1] - y);
      pulls[5 * i + 4] += share;
    }
  }
  return pulls;
}

function drift(points, pulls, radius) {
  const falloff = 1 / (radius * radius);
  for (let p = 0; p < points.length; p += 2) {
    let dx = 0;
    let dy = 0;
    let total = 2 * SLACK;
    for (let i = 0; i < pulls.length; i += 5) {
      const x = pulls[i] - points[p];
      const y = pulls[i + 1] - points[p + 1];
      const near = 1 - (x * x + y * y) * falloff;
      if (near <= 0) continue;
      const weight = near * near * near;
      dx += weight * pulls[i + 2];
      dy += weight * pulls[i + 3];
      total += weight * pulls[i + 4];
    }
    points[p] += dx / total;
    points[p + 1] += dy / total;
  }
}

export function stretchOnto(lines, targetLines) {
  const [from, to] = [boxOf(lines), boxOf(targetLines)];
  const stretch = (side) => Math.max(to[side], SLIMMEST) / Math.max(from[side], SLIMMEST);
  const [wider, taller] = [stretch('width'), stretch('height')];
  return lines.map((line) =>
    line.map((point) => [to.x + (point[0] - from.x) * wider, to.y + (point[1] - from.y) * taller]),
  );
}

// Bends `lines` smoothly, like a rubber sheet, until they lie over `targetLines`.
export function warpOnto(lines, targetLines) {
  const stretched = stretchOnto(lines, targetLines);
  const points = coordinatesOf(stretched);
  const pins = pinsOf(stretched);
  const targets = describe(pinsOf(targetLines));
  const [rows, columns] = [pins.length / 4, targets.length / 4];
  const plan = {
    starts: new Int32Array(rows + 1),
    partners: new Int32Array(rows * columns),
    likings: new Float64Array(rows * columns),
    supply: new Float64Array(rows).fill(1),
    demand: new Float64Array(columns),
  };
  const { width, height } = boxOf(targetLines);
  const size = Math.max(width, height, SLIMMEST);
  for (let round = 0; round < ROUNDS; round++) {
    const t = round / (ROUNDS - 1);
    const sources = describe(pins);
    fillLikings(plan, sources, targets, size * between(SEARCH, t));
    balance(plan);
    const pulls = pullsOn(plan, sources, targets);
    for (const moving of [pins, points]) drift(moving, pulls, size * between(STIFFNESS, t));
  }
  let next = 0;
  return stretched.map((line) => line.map(() => [points[next++], points[next++]]));
}
