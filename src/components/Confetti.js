import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../theme';
import { createRandom } from '../utils/random';

const TINTS = [colors.coral, colors.mustard, colors.teal, colors.sky, colors.lavender];
const random = createRandom('confetti');
const SCRAPS = Array.from({ length: 18 }, (_, index) => ({
  color: TINTS[index % TINTS.length],
  sideways: (random() - 0.5) * 400,
  upward: 350 + random() * 450,
  spin: (random() - 0.5) * 900,
}));

function Scrap({ color, sideways, upward, spin, flight }) {
  const motion = useAnimatedStyle(() => {
    const time = flight.get();
    return {
      opacity: Math.min(1, (1 - time) * 4),
      transform: [
        { translateX: sideways * time },
        { translateY: 800 * time * time - upward * time },
        { rotate: `${spin * time}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.scrap, { backgroundColor: color }, motion]} />;
}

/** One burst over its parent when it appears. */
export function Confetti() {
  const flight = useSharedValue(0);
  useEffect(() => {
    flight.set(withTiming(1, { duration: 1600, easing: Easing.out(Easing.quad) }));
  }, [flight]);

  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.sky]}>
      {SCRAPS.map((scrap, index) => (
        <Scrap key={index} {...scrap} flight={flight} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden', pointerEvents: 'none' },
  scrap: {
    position: 'absolute',
    left: '50%',
    top: '40%',
    width: 12,
    height: 18,
    borderRadius: 4,
    borderWidth: 2,
    borderColor: colors.ink,
  },
});
