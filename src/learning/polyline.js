/** The side of the square on which strokes and old forms are drawn. */
export const GRID = 1024;

export function distance(a, b) {
  const dx = a[0] - b[0];
  const dy = a[1] - b[1];
  return Math.sqrt(dx * dx + dy * dy);
}

export function lengthOf(line) {
  let total = 0;
  for (let i = 1; i < line.length; i++) total += distance(line[i - 1], line[i]);
  return total;
}

/** `count` points at equal steps along a line of two points or more. */
export function spaceEvenly(line, count) {
  const gap = lengthOf(line) / (count - 1);
  const spaced = [];
  let next = 1;
  let passed = 0;
  let span = distance(line[0], line[1]);
  for (let i = 0; i < count; i++) {
    while (next < line.length - 1 && passed + span < i * gap) {
      passed += span;
      next += 1;
      span = distance(line[next - 1], line[next]);
    }
    const from = line[next - 1];
    const to = line[next];
    const along = span ? (i * gap - passed) / span : 0;
    spaced.push([from[0] + along * (to[0] - from[0]), from[1] + along * (to[1] - from[1])]);
  }
  return spaced;
}

export function centreOf(points) {
  let x = 0;
  let y = 0;
  for (const point of points) {
    x += point[0];
    y += point[1];
  }
  return [x / points.length, y / points.length];
}

function squaredGap(point, from, to) {
  const dx = to[0] - from[0];
  const dy = to[1] - from[1];
  const px = point[0] - from[0];
  const py = point[1] - from[1];
  const along = Math.max(0, Math.min(1, (px * dx + py * dy) / (dx * dx + dy * dy || 1)));
  const x = px - along * dx;
  const y = py - along * dy;
  return x * x + y * y;
}

/** The mean distance from each point to the nearest place on the line. */
export function meanGap(points, line) {
  let total = 0;
  for (const point of points) {
    let nearest = Infinity;
    for (let i = 1; i < line.length; i++) {
      nearest = Math.min(nearest, squaredGap(point, line[i - 1], line[i]));
    }
    total += Math.sqrt(nearest);
  }
  return total / points.length;
}

/** Drops points closer than `gap` to the one before, keeping both ends. */
export function thin(line, gap) {
  const kept = [line[0]];
  for (let i = 1; i < line.length - 1; i++) {
    if (distance(line[i], kept[kept.length - 1]) >= gap) kept.push(line[i]);
  }
  kept.push(line[line.length - 1]);
  return kept;
}

/** All the turning along a line, in radians. */
export function turningOf(line) {
  let total = 0;
  for (let i = 2; i < line.length; i++) {
    const ax = line[i - 1][0] - line[i - 2][0];
    const ay = line[i - 1][1] - line[i - 2][1];
    const bx = line[i][0] - line[i - 1][0];
    const by = line[i][1] - line[i - 1][1];
    total += Math.abs(Math.atan2(ax * by - ay * bx, ax * bx + ay * by));
  }
  return total;
}
