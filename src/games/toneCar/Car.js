import { useEffect } from 'react';
import Animated, { Easing, interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { At, Box, Drawing, Prop, useBoard } from '../kit';

const DRIVE_MS = 1150;
const AXLE = 19;

/** Its wheels stand on the middle of its box. */
export function Car() {
  return (
    <Box w={76} h={120}>
      <Prop name="tiger-face" x={34} y={18} size={32} to={{ y: -2.5 }} ms={260} />
      <At x={38} y={38} w={76} h={46}>
        <Drawing w={76} h={46}>
          <Path d="M50 3L59 16H50Z" fill={colors.mist} strokeWidth={2.5} />
          <Path d="M4 34V20q0 -6 6 -6H54q18 2 18 14v6Z" fill={colors.teal} />
          <Circle cx={66} cy={24} r={3} fill={colors.cream} strokeWidth={2} />
          {[38 - AXLE, 38 + AXLE].map((x) => (
            <G key={x}>
              <Circle cx={x} cy={35} r={8.5} fill={colors.ink} />
              <Circle cx={x} cy={35} r={4} fill={colors.white} stroke="none" />
            </G>
          ))}
        </Drawing>
      </At>
    </Box>
  );
}

/** Drives once along `route`, `[x, y]` points from left to right, with both wheels on it. */
export function Drive({ route }) {
  const { unit } = useBoard();
  const [xs, ys] = [0, 1].map((axis) => route.map((point) => point[axis]));
  const along = useSharedValue(xs[0]);
  const end = xs.at(-1);
  useEffect(() => {
    along.set(withTiming(end, { duration: DRIVE_MS, easing: Easing.in(Easing.sin) }));
  }, [along, end]);

  const driven = useAnimatedStyle(() => {
    const rear = interpolate(along.get() - AXLE, xs, ys);
    const front = interpolate(along.get() + AXLE, xs, ys);
    return {
      transform: [
        { translateX: along.get() * unit },
        { translateY: ((rear + front) / 2) * unit },
        { rotate: `${Math.atan2(front - rear, 2 * AXLE)}rad` },
      ],
    };
  });
  return (
    <At x={0} y={0} w={120} z={2}>
      <Animated.View style={driven}>
        <Car />
      </Animated.View>
    </At>
  );
}
