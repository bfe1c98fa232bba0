const LEAST_TURN = 0.7;

/** A loop for the hand to show, in shares of a sheep's box. */
export const LOOP = Array.from({ length: 9 }, (_, step) => {
  const angle = (step * Math.PI) / 4;
  return [0.5 - 0.45 * Math.sin(angle), 0.5 - 0.45 * Math.cos(angle)];
});

function turnsAround({ x, y }, points) {
  const angles = points.map((point) => Math.atan2(point.y - y, point.x - x));
  const steps = angles.slice(1).map((angle, index) => angle - angles[index]);
  return Math.abs(steps.reduce((sum, step) => sum + Math.atan2(Math.sin(step), Math.cos(step)), 0)) / (2 * Math.PI);
}

/** The index of the one place that a line goes round, closed or nearly. Round none or several, it is no answer. */
export function roped(points, places) {
  const inside = [...places.keys()].filter((index) => turnsAround(places[index], points) >= LEAST_TURN);
  return inside.length === 1 ? inside[0] : undefined;
}
