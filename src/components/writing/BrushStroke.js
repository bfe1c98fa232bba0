import { useEffect, useId } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import { lengthOf } from '../../learning/polyline';
import { colors } from '../../theme';
import { AnimatedPath, Layer } from './Layer';
import { pathThrough, PEN } from './paths';
import { PENCIL, Traveller } from './Traveller';

const BRUSH_WIDTH = 150;
/** The brush rests on the finished stroke for the remainder of its time. */
const MOVING_SHARE = 0.75;

export const brushTimeOf = (stroke) => 550 + 0.7 * lengthOf(stroke.median);

/** A pencil writes one stroke, once or over and over. The motion is the lesson, so reduced motion keeps it. */
export function BrushStroke({ stroke, size, repeat, testID }) {
  const clipId = `brush${useId().replace(/\W/g, '')}`;
  const length = lengthOf(stroke.median);
  const duration = brushTimeOf(stroke) * (repeat ? 2 : 1);
  const time = useSharedValue(0);

  useEffect(() => {
    const once = withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never });
    time.set(withRepeat(once, repeat ? -1 : 1, false, undefined, ReduceMotion.Never));
    return () => cancelAnimation(time);
  }, [duration, repeat, time]);

  const along = useDerivedValue(() => (1 - Math.cos(Math.PI * Math.min(1, time.get() / MOVING_SHARE))) / 2);
  // The brush's round end would run ahead of the pencil, so it is held back until it must fill the stroke's tail.
  const drawn = useAnimatedProps(() => {
    const lag = (BRUSH_WIDTH / 2) * (1 - along.get() ** 4);
    return { strokeDashoffset: Math.min(length, length * (1 - along.get()) + lag) };
  });

  return (
    <>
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
      <Traveller tool={PENCIL} stroke={stroke} size={size} along={along} />
    </>
  );
}
