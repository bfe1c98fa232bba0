import { distance, GRID, lengthOf } from '../../../../src/learning/polyline.js';
import { leastBy, smooth, spreadEvery } from './lines.js';
import { depthsOf, maskOf, paintedPixels, thin } from './raster.js';

const SIZE = 200;
const PIXEL = GRID / SIZE;
const SPUR_RADII = 1.5;
const HEADING_POINTS = 7;
const STRAIGHT_ON = -0.55;

// Runs of skeleton pixels between ends and junctions, then the closed rings and dots that are left.
function traceEdges(skeleton) {
  const neighbours = (i) => [
    ...[i - SIZE, i + 1, i + SIZE, i - 1].filter((next) => skeleton[next]),
    ...[-1, 1].flatMap((dx) =>
      [-SIZE, SIZE]
        .filter((dy) => skeleton[i + dx + dy] && !skeleton[i + dx] && !skeleton[i + dy])
        .map((dy) => i + dx + dy),
    ),
  ];
  const unwalked = new Map(paintedPixels(skeleton).map((i) => [i, new Set(neighbours(i))]));
  const degree = new Map([...unwalked].map(([i, ways]) => [i, ways.size]));
  const pixels = [...unwalked.keys()];
  const runs = pixels.filter((i) => degree.get(i) === 0).map((i) => [i, i]);
  for (const start of [...pixels.filter((i) => degree.get(i) !== 2), ...pixels]) {
    while (unwalked.get(start).size) {
      const run = [start];
      do {
        const here = run.at(-1);
        const [next] = unwalked.get(here);
        unwalked.get(here).delete(next);
        unwalked.get(next).delete(here);
        run.push(next);
      } while (degree.get(run.at(-1)) === 2 && run.at(-1) !== start);
      runs.push(run);
    }
  }
  return runs.map((run) => ({ run, isBranch: (degree.get(run[0]) === 1) !== (degree.get(run.at(-1)) === 1) }));
}

function endsOf(line) {
  return [line, line.toReversed()].map((points) => {
    const [tip, inner] = [points[0], points[Math.min(HEADING_POINTS, points.length - 1)]];
    const span = distance(tip, inner) || 1;
    return { line, points, tip, heading: [(tip[0] - inner[0]) / span, (tip[1] - inner[1]) / span] };
  });
}

// Joins the edges that a pen would have drawn in one go, straightest first.
function joinStrokes(lines) {
  const ends = lines.flatMap(endsOf);
  const meetings = ends.flatMap((a) => {
    const met = ends.filter((b) => b.line !== a.line && distance(a.tip, b.tip) <= Math.max(a.tip[2], 2 * PIXEL));
    return met.map((b) => {
      const turn = a.heading[0] * b.heading[0] + a.heading[1] * b.heading[1];
      return { a, b, turn: met.length === 1 ? Math.min(turn, STRAIGHT_ON) : turn };
    });
  });
  const best = leastBy(meetings, ({ turn }) => turn);
  if (!best || best.turn > STRAIGHT_ON) return lines;
  const others = lines.filter((line) => line !== best.a.line && line !== best.b.line);
  return joinStrokes([...others, [...best.a.points.toReversed(), ...best.b.points]]);
}

// Downward and rightward, as a pen goes.
function penWise(line) {
  const [start, end] = [line[0], line.at(-1)];
  return end[0] - start[0] + 2 * (end[1] - start[1]) < 0 ? line.toReversed() : line;
}

// The centre lines of a filled outline, as [x, y, radius] points.
export function centreLines(outline) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${GRID} ${GRID}"><path d="${outline}"/></svg>`;
  const mask = maskOf(svg, SIZE);
  const depths = depthsOf(mask, SIZE);
  const pointAt = (i) => [((i % SIZE) + 0.5) * PIXEL, (Math.floor(i / SIZE) + 0.5) * PIXEL, (depths[i] - 0.3) * PIXEL];
  const edges = traceEdges(thin(mask, SIZE)).map(({ run, isBranch }) => ({ line: run.map(pointAt), isBranch }));
  const isStub = ({ line, isBranch }) =>
    lengthOf(line) < Math.max(line[0][2], line.at(-1)[2]) * (isBranch ? SPUR_RADII : 0.8);
  const kept = edges.filter((edge) => !isStub(edge)).map(({ line }) => line);
  for (const { line } of edges.filter(isStub)) {
    const core = leastBy(line, ([, , radius]) => -radius);
    const isDot = !kept.some((other) => other.some((point) => distance(point, core) <= core[2] * SPUR_RADII));
    if (isDot) kept.push(line);
  }
  return joinStrokes(kept)
    .map((line) => penWise(smooth(spreadEvery(line, 2 * PIXEL), 2)))
    .sort((a, b) => a[0][1] - b[0][1]);
}
