/** The four tone marks, as points in shares of a box. */
export const TONE_SHAPES = {
  1: [
    [0.2, 0.3],
    [0.8, 0.3],
  ],
  2: [
    [0.2, 0.8],
    [0.8, 0.3],
  ],
  3: [
    [0.2, 0.4],
    [0.5, 0.85],
    [0.8, 0.35],
  ],
  4: [
    [0.2, 0.3],
    [0.8, 0.8],
  ],
};

const SHORTEST = 50;
const LEAST_BEND = 0.18;
const LEVEL_UP_TO = 0.2;
const SLOPING_FROM = 0.27;

/** The tone that a swipe draws, whichever end it starts from. One that could be either of two, or none, is no answer. */
export function toneDrawn(points) {
  const [left, right] = [points[0], points.at(-1)].sort((a, b) => a.x - b.x);
  const [across, down] = [right.x - left.x, right.y - left.y];
  const length = Math.hypot(across, down);
  if (length < SHORTEST || across < length / 4) return undefined;

  const heights = points.map(({ y }) => y);
  const dip = Math.max(...heights) - Math.max(left.y, right.y);
  const hump = Math.min(left.y, right.y) - Math.min(...heights);
  if (hump > length * LEAST_BEND) return undefined;
  if (dip > length * LEAST_BEND) return 3;
  if (Math.abs(down) <= across * LEVEL_UP_TO) return 1;
  if (Math.abs(down) < across * SLOPING_FROM) return undefined;
  return down < 0 ? 2 : 4;
}

export const lineThrough = (points) => `M${points.map((point) => point.join(' ')).join('L')}`;
