import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';
import { pathThrough, PEN, VIEW_BOX } from './paths';

/** The lines that the child drew. */
export function Handwriting({ ink, size }) {
  return (
    <Svg aria-hidden testID="handwriting" width={size} height={size} viewBox={VIEW_BOX}>
      <Path d={ink.map(pathThrough).join('')} stroke={colors.host} {...PEN} />
    </Svg>
  );
}
