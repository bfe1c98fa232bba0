import { distance, lengthOf } from '../../../../src/learning/polyline.js';
import { boxOf, sum, spreadEvery } from './lines.js';

const PINS = 64;
const ROUNDS = 12;
const BALANCINGS = 5;
const FAIRNESS = 0.8;
const SLIMMEST = 160;
// Both narrow from the first round to the last, as shares of the target's size.
const SEARCH = [0.2, 0.05];
const STIFFNESS = [0.8, 0.24];
const CROSSWISE_COST = 2.2;

const between = ([first, last], t) => first * (last / first) ** t;

// Short pieces of line: each knows where it is and which way it runs.
function pinsOf(lines) {
  const step = Math.max(24, sum(lines.map(lengthOf)) / PINS);
  const spaced = lines.map((line) => spreadEvery(line, step).map(([x, y]) => [x, y]));
  return { joints: spaced.flat(), pieces: spaced.flatMap((line) => line.slice(1).map((end, i) => [line[i], end])) };
}

function describe([start, end]) {
  const span = distance(start, end) || 1;
  return {
    x: (start[0] + end[0]) / 2,
    y: (start[1] + end[1]) / 2,
    dx: (end[0] - start[0]) / span,
    dy: (end[1] - start[1]) / span,
  };
}

// Sinkhorn balancing makes every target piece attract its fair share, so no line is left without ink.
function pullsOn(sources, targets, search) {
  const columns = targets.length;
  const plan = new Float64Array(sources.length * columns);
  sources.forEach((a, i) => {
    for (let j = 0; j < columns; j++) {
      const b = targets[j];
      const far = ((a.x - b.x) ** 2 + (a.y - b.y) ** 2) / (2 * search * search);
      if (far < 14) plan[i * columns + j] = Math.exp(-far - CROSSWISE_COST * (a.dx * b.dy - a.dy * b.dx) ** 2);
    }
  });
  const slack = 0.01;
  const supply = new Float64Array(sources.length).fill(1);
  const demand = new Float64Array(columns);
  for (let round = 0; round < BALANCINGS; round++) {
    for (let j = 0; j < columns; j++) {
      let total = slack;
      for (let i = 0; i < supply.length; i++) total += plan[i * columns + j] * supply[i];
      demand[j] = total ** -FAIRNESS;
    }
    for (let i = 0; i < supply.length; i++) {
      let total = slack;
      for (let j = 0; j < columns; j++) total += plan[i * columns + j] * demand[j];
      supply[i] = total ** -FAIRNESS;
    }
  }
  return sources.map(({ x, y }, i) => {
    let [dx, dy, weight] = [0, 0, 0];
    for (let j = 0; j < columns; j++) {
      const share = plan[i * columns + j] * supply[i] * demand[j];
      dx += share * (targets[j].x - x);
      dy += share * (targets[j].y - y);
      weight += share;
    }
    return { x, y, dx, dy, weight };
  });
}

function drift(point, pulls, radius) {
  let dx = 0;
  let dy = 0;
  let total = 0.02;
  for (const pull of pulls) {
    const near = 1 - ((pull.x - point[0]) ** 2 + (pull.y - point[1]) ** 2) / (radius * radius);
    if (near <= 0) continue;
    const weight = near * near * near;
    dx += weight * pull.dx;
    dy += weight * pull.dy;
    total += weight * pull.weight;
  }
  point[0] += dx / total;
  point[1] += dy / total;
}

export function stretchOnto(lines, targetLines) {
  const [from, to] = [boxOf(lines), boxOf(targetLines)];
  const stretch = (side) => Math.max(to[side], SLIMMEST) / Math.max(from[side], SLIMMEST);
  const [wider, taller] = [stretch('width'), stretch('height')];
  return lines.map((line) => line.map(([x, y]) => [to.x + (x - from.x) * wider, to.y + (y - from.y) * taller]));
}

// Bends `lines` smoothly, like a rubber sheet, until they lie over `targetLines`.
export function warpOnto(lines, targetLines) {
  const warped = stretchOnto(lines, targetLines);
  const { joints, pieces } = pinsOf(warped);
  const targets = pinsOf(targetLines).pieces.map(describe);
  const moving = [...joints, ...warped.flat()];
  const { width, height } = boxOf(targetLines);
  const size = Math.max(width, height, SLIMMEST);
  for (let round = 0; round < ROUNDS; round++) {
    const t = round / (ROUNDS - 1);
    const pulls = pullsOn(pieces.map(describe), targets, size * between(SEARCH, t));
    const radius = size * between(STIFFNESS, t);
    for (const point of moving) drift(point, pulls, radius);
  }
  return warped;
}
