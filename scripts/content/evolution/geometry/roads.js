import { distance } from '../../../../src/learning/polyline.js';

const STRIDE_STEPS = 2.6;
// Costs are in steps of distance.
const BEND_COST = 1.4;
const BREAK_COST = 34;
const FARTHEST_COST = 7;
const REUSE_COST = 1;
const ANCHOR_COST = 3;

// A form as a road map. `at` is a node's true place and `seen` its place once the forms lie over each other.
export function mapOf({ lines, step }, seenLines) {
  let id = 0;
  const roads = lines.map((line, l) =>
    line.map((at, i) => ({ at, seen: seenLines[l][i], partner: null, id: id++, near: [] })),
  );
  const nodes = roads.flat();
  const axis = (place, index) => new Float64Array(nodes.map((node) => node[place][index]));
  const [xs, ys] = [axis('at', 0), axis('at', 1)];
  const reach = (step * STRIDE_STEPS) ** 2;
  for (let i = 0; i < nodes.length; i++) {
    for (let j = i; j < nodes.length; j++) {
      const dx = xs[i] - xs[j];
      const dy = ys[i] - ys[j];
      if (dx * dx + dy * dy > reach) continue;
      nodes[i].near.push(j);
      if (j > i) nodes[j].near.push(i);
    }
  }
  return { roads, nodes, step, xs: axis('seen', 0), ys: axis('seen', 1) };
}

// Only a walk that is cheaper than lifting the pen is worth going on with, and few are.
function stride({ nodes, xs, ys }, costs, next, trail, lifted, [dx, dy], step) {
  for (let i = 0; i < costs.length; i++) {
    if (costs[i] >= lifted) continue;
    const { near } = nodes[i];
    for (let n = 0; n < near.length; n++) {
      const j = near[n];
      if (costs[i] >= next[j]) continue;
      const x = xs[j] - xs[i] - dx;
      const y = ys[j] - ys[i] - dy;
      const walked = costs[i] + (BEND_COST * Math.sqrt(x * x + y * y)) / step;
      if (walked >= next[j]) continue;
      next[j] = walked;
      trail[j] = i;
    }
  }
}

// Adds what it costs to stand on each node, and gives the cheapest.
function charge({ xs, ys }, costs, tolls, [x, y], step) {
  let cheapest = 0;
  for (let j = 0; j < costs.length; j++) {
    const away = Math.sqrt((xs[j] - x) * (xs[j] - x) + (ys[j] - y) * (ys[j] - y));
    costs[j] += tolls[j] + away / (step + away * (1 / FARTHEST_COST));
    if (costs[j] < costs[cheapest]) cheapest = j;
  }
  return cheapest;
}

// The walk over `map` that best follows `road` (Viterbi): close to it, heading its way, and seldom lifting the pen.
export function follow(road, map, step, anchors = []) {
  const { nodes } = map;
  const tolls = new Float64Array(nodes.map(({ partner }) => (partner ? REUSE_COST : 0)));
  const trails = new Uint16Array(road.length * nodes.length);
  let costs = new Float64Array(nodes.length);
  let next = new Float64Array(nodes.length);
  let cheapest = 0;
  for (let k = 0; k < road.length; k++) {
    const [here, last] = [road[k].seen, road[Math.max(0, k - 1)].seen];
    const lifted = costs[cheapest] + BREAK_COST;
    const trail = trails.subarray(k * nodes.length, (k + 1) * nodes.length).fill(cheapest);
    next.fill(lifted);
    if (k > 0) stride(map, costs, next, trail, lifted, [here[0] - last[0], here[1] - last[1]], step);
    const anchor = (k === 0 && anchors[0]) || (k === road.length - 1 && anchors[1]);
    for (let j = 0; anchor && j < nodes.length; j++) next[j] += (ANCHOR_COST * distance(anchor.at, nodes[j].at)) / step;
    cheapest = charge(map, next, tolls, here, step);
    [costs, next] = [next, costs];
  }
  const walk = [nodes[cheapest]];
  for (let k = road.length - 1; k > 0; k--) walk.push(nodes[trails[k * nodes.length + walk.at(-1).id]]);
  return walk.reverse();
}
