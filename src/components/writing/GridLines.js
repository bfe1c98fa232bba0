import { Path } from 'react-native-svg';
import { colors } from '../../theme';
import { Layer } from './Layer';

/** The dashed cross of a 田字格, over the whole of a square parent. */
export function GridLines({ weight = 5 }) {
  return (
    <Layer>
      <Path
        d="M512 0V1024M0 512H1024"
        stroke={colors.peach}
        strokeOpacity={0.7}
        strokeWidth={weight}
        strokeDasharray={[weight * 5, weight * 4]}
      />
    </Layer>
  );
}
