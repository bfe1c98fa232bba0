import { interpolate, useDerivedValue } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { useLoop } from '../useLoop';
import { brushTimeOf } from './BrushStroke';
import { Layer } from './Layer';
import { pathThrough, PEN } from './paths';
import { HAND, Traveller } from './Traveller';

/** The hand waits on the dot, travels, and waits at the end. */
function LeadingHand({ stroke, size }) {
  const phase = useLoop(3 * brushTimeOf(stroke));
  const along = useDerivedValue(() => interpolate(phase.get(), [0.2, 0.85], [0, 1]));
  return <Traveller tool={HAND} stroke={stroke} size={size} along={along} />;
}

/** Where a stroke starts and, if `moving`, the way that it goes. */
export function StrokeGuide({ stroke, size, moving }) {
  const [x, y] = stroke.median[0];
  return (
    <>
      <Layer testID="start-dot">
        {moving && (
          <Path
            {...PEN}
            d={pathThrough(stroke.median)}
            stroke={colors.coral}
            strokeWidth={14}
            strokeDasharray={[1, 34]}
          />
        )}
        <Circle cx={x} cy={y} r={34} fill={colors.coral} stroke={colors.ink} strokeWidth={8} />
      </Layer>
      {moving && <LeadingHand stroke={stroke} size={size} />}
    </>
  );
}
