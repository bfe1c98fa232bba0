import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { Picture } from './Picture';
import { useLoop } from './useLoop';

const SIZE = 56;
const FINGERTIP = { x: SIZE * 0.4, y: SIZE * 0.08 };

/** A hand that taps at `from`, or drags from there to `to`; both are `{ x, y }` in its parent. */
export function HintHand({ from, to }) {
  const phase = useLoop(to ? 2000 : 1100);
  const { x: startX, y: startY } = from;
  const { x: endX, y: endY } = to ?? from;

  const motion = useAnimatedStyle(() => {
    const along = interpolate(phase.get(), [0, 0.25, 0.8, 1], [0, 0, 1, 1]);
    return {
      transform: [
        { translateX: startX + (endX - startX) * along - FINGERTIP.x },
        { translateY: startY + (endY - startY) * along - FINGERTIP.y },
        { scale: interpolate(phase.get(), [0, 0.2, 0.8, 1], [1.1, 0.88, 0.88, 1.1]) },
      ],
    };
  });

  return (
    <Animated.View testID="hint-hand" style={[styles.hand, motion]}>
      <Picture name="backhand-index-pointing-up" size={SIZE} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hand: { position: 'absolute', left: 0, top: 0, zIndex: 50, pointerEvents: 'none' },
});
