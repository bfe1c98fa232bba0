import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme';

const COUNT = 10;
const RING = Array.from({ length: COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / COUNT;
  const [x, y] = [Math.cos(angle), Math.sin(angle)].map((share) => Math.round(41 * share));
  const arm = index % 2 ? 5 : 8;
  return `M${x} ${y - arm}Q${x} ${y} ${x + arm} ${y}Q${x} ${y} ${x} ${y + arm}Q${x} ${y} ${x - arm} ${y}Q${x} ${y} ${x} ${y - arm}Z`;
}).join('');

/** A ring of sparks that flies out from its parent once, when it appears. */
export function Sparkles() {
  const flight = useSharedValue(0);
  useEffect(() => {
    flight.set(withTiming(1, { duration: 800, easing: Easing.out(Easing.quad) }));
  }, [flight]);
  const spreading = useAnimatedStyle(() => ({
    opacity: Math.min(1, 5 * (1 - flight.get())),
    transform: [{ scale: 0.9 + 0.8 * flight.get() }, { rotate: `${25 * flight.get()}deg` }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.ring, spreading]}>
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
        <Path d={RING} fill={colors.mustard} stroke={colors.ink} strokeWidth={1} strokeLinejoin="round" />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ ring: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
