import { Path } from 'react-native-svg';
import { GRID } from '../../learning/polyline.js';
import { colors } from '../../theme';
import { boxOf } from '../rules/strokes.js';
import { Drawing } from './scenery.js';

const OVERHANG = 60;
const WHOLE_GRID = { x: GRID / 2, y: GRID / 2, w: GRID, h: GRID };

/** Where a point of the stroke grid lies in a character `side` units wide that is centred on `x, y`. */
export const placeIn = ({ x, y, side }, [across, down]) => ({
  x: x + (across / GRID - 0.5) * side,
  y: y + (down / GRID - 0.5) * side,
});

/** Strokes as they stand in a character `side` units wide, or at that size but `centred` on themselves. */
export function Strokes({ strokes, side, color = colors.ink, edge = 'none', centred = false }) {
  const box = centred ? boxOf(strokes) : WHOLE_GRID;
  const [w, h] = [box.w + OVERHANG, box.h + OVERHANG];
  return (
    <Drawing w={(w * side) / GRID} h={(h * side) / GRID} viewBox={`${box.x - w / 2} ${box.y - h / 2} ${w} ${h}`}>
      {strokes.map(({ path }) => (
        <Path key={path} d={path} fill={color} stroke={edge} strokeWidth={7} />
      ))}
    </Drawing>
  );
}
