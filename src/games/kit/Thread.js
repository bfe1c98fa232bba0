import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors } from '../../theme';
import { useBoard } from './boardContext.js';

const LENGTH = 100;

/** A straight line from a fixed point to a Spot's `position`, following it without a render. */
export function Thread({ from, position, thickness = 2, color = colors.ink }) {
  const { unit } = useBoard();
  const { x, y } = from;
  const stretched = useAnimatedStyle(() => {
    const dx = position.get().x - x;
    const dy = position.get().y - y;
    return {
      transform: [
        { translateX: (x + dx / 2) * unit - LENGTH / 2 },
        { translateY: (y + dy / 2 - thickness / 2) * unit },
        { rotate: `${Math.atan2(dy, dx)}rad` },
        { scaleX: (Math.hypot(dx, dy) * unit) / LENGTH },
      ],
    };
  });
  return <Animated.View style={[styles.thread, { height: thickness * unit, backgroundColor: color }, stretched]} />;
}

const styles = StyleSheet.create({
  thread: { position: 'absolute', left: 0, top: 0, width: LENGTH, zIndex: 2, pointerEvents: 'none' },
});
