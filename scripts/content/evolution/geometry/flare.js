import { distance } from '../../../../src/learning/polyline.js';
import { spread } from './lines.js';

const STEPS = 28;
const WIDEST_AT = 0.82;
const WAIST = 0.9;
const SWELL = 1;
const TIP = 0.15;

function swellAt(t) {
  if (t < WIDEST_AT) return WAIST + SWELL * Math.sin(((t / WIDEST_AT) * Math.PI) / 2) ** 6;
  return TIP + (WAIST + SWELL - TIP) * Math.cos((((t - WIDEST_AT) / (1 - WIDEST_AT)) * Math.PI) / 2);
}

// The outline of clerical script's one pressed stroke (燕尾), which swells and then lifts to a point.
export function flare(line, width) {
  const spine = spread(line, STEPS + 1);
  const edge = (side) =>
    spine.map(([x, y], i) => {
      const [before, after] = [spine[Math.max(0, i - 2)], spine[Math.min(STEPS, i + 2)]];
      const reach = (side * swellAt(i / STEPS) * width) / 2 / distance(before, after);
      return [x + (after[1] - before[1]) * reach, y - (after[0] - before[0]) * reach];
    });
  return [...edge(1), ...edge(-1).reverse()];
}
