import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { Picture } from './Picture';
import { useLoop } from './useLoop';

const FINGERTIP = { x: 0.4, y: 0.08 };

/** A hand that taps at `from`, or drags from there by way of `via` to `to`; all are `{ x, y }` in its parent. */
export function HintHand({ from, via = [], to, size = 56 }) {
  const phase = useLoop(to ? 2000 : 1100);
  const route = [from, ...via, to ?? from];
  const stops = route.map((_, index) => index / (route.length - 1));
  const [xs, ys] = ['x', 'y'].map((axis) => route.map((point) => point[axis]));

  const motion = useAnimatedStyle(() => {
    const along = interpolate(phase.get(), [0, 0.25, 0.8, 1], [0, 0, 1, 1]);
    return {
      transform: [
        { translateX: interpolate(along, stops, xs) - FINGERTIP.x * size },
        { translateY: interpolate(along, stops, ys) - FINGERTIP.y * size },
        { scale: interpolate(phase.get(), [0, 0.2, 0.8, 1], [1.1, 0.88, 0.88, 1.1]) },
      ],
    };
  });

  return (
    <Animated.View testID="hint-hand" style={[styles.hand, motion]}>
      <Picture name="backhand-index-pointing-up" size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hand: { position: 'absolute', left: 0, top: 0, zIndex: 50, pointerEvents: 'none' },
});
