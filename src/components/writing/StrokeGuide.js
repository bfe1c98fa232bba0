import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';
import { GRID } from '../../learning/judgeStroke';
import { spaceEvenly } from '../../learning/polyline';
import { colors } from '../../theme';
import { Picture } from '../Picture';
import { useLoop } from '../useLoop';
import { brushTimeOf } from './BrushStroke';
import { Layer } from './Layer';
import { pathThrough, PEN } from './paths';

const HAND = 52;
const STOPS = 16;
/** The hand waits on the dot, travels, and waits at the end. */
const TIMES = Array.from({ length: STOPS }, (_, stop) => 0.2 + (0.65 * stop) / (STOPS - 1));

function TravellingHand({ stroke, size }) {
  const phase = useLoop(3 * brushTimeOf(stroke));
  const { xs, ys } = useMemo(() => {
    const stops = spaceEvenly(stroke.median, STOPS);
    return { xs: stops.map(([x]) => (x * size) / GRID), ys: stops.map(([, y]) => (y * size) / GRID) };
  }, [size, stroke]);
  const motion = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(phase.get(), TIMES, xs, 'clamp') },
      { translateY: interpolate(phase.get(), TIMES, ys, 'clamp') },
    ],
  }));
  return (
    <Animated.View testID="hint-hand" style={[styles.hand, motion]}>
      <Picture name="backhand-index-pointing-up" size={HAND} />
    </Animated.View>
  );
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
      {moving && <TravellingHand stroke={stroke} size={size} />}
    </>
  );
}

const styles = StyleSheet.create({ hand: { position: 'absolute', left: -HAND * 0.4, top: 0, pointerEvents: 'none' } });
