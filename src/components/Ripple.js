import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { radii } from '../theme';
import { useLoop } from './useLoop';

/** A disc that keeps spreading from behind a round button. */
export function Ripple({ color }) {
  const phase = useLoop(1100);
  const spreading = useAnimatedStyle(() => ({
    opacity: 0.7 * (1 - phase.get()),
    transform: [{ scale: 1.2 + 0.3 * phase.get() }],
  }));
  return <Animated.View style={[styles.disc, { backgroundColor: color }, spreading]} />;
}

const styles = StyleSheet.create({
  disc: { position: 'absolute', inset: 0, borderRadius: radii.round, pointerEvents: 'none' },
});
