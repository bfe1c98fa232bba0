import { GRID } from '../../learning/polyline';

export const VIEW_BOX = `0 0 ${GRID} ${GRID}`;
export const PEN = { fill: 'none', strokeWidth: 52, strokeLinecap: 'round', strokeLinejoin: 'round' };

/** A line through the points, with its corners eased. */
export function pathThrough(points) {
  'worklet';
  if (points.length === 0) return 'M0 0';
  let path = `M${points[0][0]} ${points[0][1]}`;
  for (let i = 1; i < points.length - 1; i++) {
    const x = points[i][0];
    const y = points[i][1];
    path += `Q${x} ${y} ${(x + points[i + 1][0]) / 2} ${(y + points[i + 1][1]) / 2}`;
  }
  const last = points[points.length - 1];
  return `${path}L${last[0]} ${last[1]}`;
}
