import { Circle } from 'react-native-svg';
import { colors } from '../../theme';
import { Loop } from './motion.js';
import { At, Drawing } from './scenery.js';

/** A bubble or a puff of steam that drifts off with a Loop's `motion` and fades, over and over. */
export function Wisp({ x, y, size, fill = colors.white, edge = colors.ink, to, ...motion }) {
  return (
    <At x={x} y={y} w={size}>
      <Loop oneWay to={{ ...to, opacity: 0 }} {...motion}>
        <Drawing w={size}>
          <Circle cx={size / 2} cy={size / 2} r={size / 2 - 1} fill={fill} stroke={edge} strokeWidth={1.75} />
        </Drawing>
      </Loop>
    </At>
  );
}
