import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../theme';

const RAY_COUNT = 12;
const edgeAt = (turn) =>
  `${200 * Math.cos((turn * Math.PI) / RAY_COUNT)} ${200 * Math.sin((turn * Math.PI) / RAY_COUNT)}`;
const RAYS = Array.from(
  { length: RAY_COUNT },
  (_, ray) => `M0 0L${edgeAt(2 * ray + 0.5)}L${edgeAt(2 * ray + 1.5)}Z`,
).join('');

export function Sunburst() {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-50 -41 100 100" preserveAspectRatio="xMidYMid slice">
      <Path d={RAYS} fill={colors.mustard} fillOpacity={0.25} />
    </Svg>
  );
}
