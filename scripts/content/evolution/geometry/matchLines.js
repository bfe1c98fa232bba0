import { distance, lengthOf } from '../../../../src/learning/polyline.js';
import { leastBy, smooth, spreadEvery, sum } from './lines.js';
import { follow, mapOf } from './roads.js';
import { stretchOnto, warpOnto } from './warp.js';

const SAMPLES = 190;
const FINEST_STEP = 14;
const FEW_LINES = 4;

function sample(lines) {
  const step = Math.max(FINEST_STEP, sum(lines.map(lengthOf)) / SAMPLES);
  return { step, lines: lines.map((line) => spreadEvery(line, step)) };
}

// Cuts a road where its walk lifts the pen. Each piece is a list of [road node, walk node].
function piecesOf(road, walk) {
  const pieces = [];
  road.forEach((node, k) => {
    if (k === 0 || !walk[k].near.includes(walk[k - 1].id)) pieces.push([]);
    pieces.at(-1).push([node, walk[k]]);
  });
  return pieces;
}

function claim(map, walk, road) {
  walk.forEach((node, k) => {
    node.partner = road[k];
    for (const id of node.near) {
      if (distance(map.nodes[id].at, node.at) <= map.step * 1.2) map.nodes[id].partner ??= road[k];
    }
  });
}

// Stretches of a road that no line starts from, each with the claimed nodes that it hangs on.
function unclaimedRuns(road) {
  const runs = [];
  const isLoose = (k) => road.slice(Math.max(0, k - 2), k + 3).some((node) => !node.partner);
  road.forEach((node, k) => {
    if (!isLoose(k)) return;
    if (k === 0 || !isLoose(k - 1)) runs.push([]);
    runs.at(-1).push(node);
  });
  return runs;
}

function travelsOf(pieces, isSpare) {
  return pieces
    .filter((piece) => piece.length > 1)
    .map((piece) => ({
      isSpare,
      points: smooth(
        piece.map(([from, to]) => [from.at[0], from.at[1], to.at[0], to.at[1]]),
        3,
      ),
    }));
}

function matchAsSeen(before, seenLines, after) {
  const oldMap = mapOf(before, seenLines);
  const newMap = mapOf(after, after.lines);
  const growing = newMap.roads
    .toSorted((a, b) => b.length - a.length)
    .flatMap((road) => {
      const walk = follow(road, oldMap, after.step);
      claim(oldMap, walk, road);
      return piecesOf(road, walk).map((piece) => piece.map((pair) => pair.toReversed()));
    });
  const merging = oldMap.roads
    .flatMap(unclaimedRuns)
    .flatMap((run) => piecesOf(run, follow(run, newMap, after.step, [run[0].partner, run.at(-1).partner])));
  return [...travelsOf(growing, false), ...travelsOf(merging, true)];
}

/*
 * Pairs two forms' centre lines. Every new line starts out lying along the old form, running the same way, and
 * old ink that no new line needs merges into the new form. Gives { points: [[fromX, fromY, toX, toY]], isSpare }.
 */
export function matchLines(oldLines, newLines) {
  const [before, after] = [sample(oldLines), sample(newLines)];
  // A few lines give the warp too little to hold on to, so there a plain stretch may break them less.
  const overlays = newLines.length <= FEW_LINES ? [warpOnto, stretchOnto] : [warpOnto];
  const matches = overlays.map((overlay) => matchAsSeen(before, overlay(before.lines, after.lines), after));
  return leastBy(matches, (travels) => sum(travels.map(({ isSpare }) => (isSpare ? 1 : 2))));
}

// Carries a solid outline along with its matched lines, thinning it to the ink that it lands on.
export function carryOutline(rings, bones, landingLines) {
  const landing = landingLines.flat();
  return rings.map((ring) => {
    const points = spreadEvery(ring, FINEST_STEP);
    const landed = points.map((point) => {
      const bone = leastBy(bones, (other) => distance(other, point));
      const end = bone.slice(2);
      const [, , radius] = leastBy(landing, (other) => distance(other, end));
      const kept = Math.min(1, radius / (distance(bone, point) || 1));
      return [end[0] + (point[0] - bone[0]) * kept, end[1] + (point[1] - bone[1]) * kept];
    });
    return smooth(landed, 2).map((end, i) => [...points[i], ...end]);
  });
}
