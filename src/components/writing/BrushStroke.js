import { useEffect, useId } from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import { lengthOf } from '../../learning/polyline';
import { colors } from '../../theme';
import { AnimatedPath, Layer } from './Layer';
import { pathThrough, PEN } from './paths';

const BRUSH_WIDTH = 170;
/** The brush rests on the finished stroke for the remainder of its time. */
const MOVING_SHARE = 0.7;

export const brushTimeOf = (stroke) => 450 + 0.6 * lengthOf(stroke.median);

/** One stroke being written from its start to its end, once or over and over. */
export function BrushStroke({ stroke, repeat, testID }) {
  const clipId = `brush${useId().replace(/\W/g, '')}`;
  const length = lengthOf(stroke.median);
  const duration = brushTimeOf(stroke) * (repeat ? 2 : 1);
  const time = useSharedValue(0);

  useEffect(() => {
    time.set(withRepeat(withTiming(1, { duration, easing: Easing.linear }), repeat ? -1 : 1));
    return () => cancelAnimation(time);
  }, [duration, repeat, time]);

  const drawn = useAnimatedProps(() => ({ strokeDashoffset: length * Math.max(0, 1 - time.get() / MOVING_SHARE) }));

  return (
    <Layer testID={testID}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={stroke.path} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <AnimatedPath
          {...PEN}
          d={pathThrough(stroke.median)}
          stroke={colors.coral}
          strokeWidth={BRUSH_WIDTH}
          strokeDasharray={[length, 2 * length]}
          animatedProps={drawn}
        />
      </G>
    </Layer>
  );
}
