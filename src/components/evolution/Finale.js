import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { GRID } from '../../learning/polyline';
import { colors } from '../../theme';
import { restAt } from './frames';

const BOX = 100;
const SPRING = { duration: 700, dampingRatio: 0.45 };
const WILT = { duration: 120 };

const sparkle = (fill) => [{ d: 'M50 8Q56 44 92 50Q56 56 50 92Q44 56 8 50Q44 44 50 8Z', fill, strokeWidth: 7 }];
const SPROUT = [
  { d: 'M50 96Q47 72 51 54', fill: 'none', strokeWidth: 6 },
  { d: 'M49 66Q12 70 7 34Q44 28 49 66Z', fill: colors.grass, strokeWidth: 4.5 },
  { d: 'M51 54Q52 14 93 16Q92 56 51 54Z', fill: colors.leaf, strokeWidth: 4.5 },
];
// On the stage's grid, along the edge of the writing square, where no glyph reaches.
const FLOURISHES = [
  { paths: SPROUT, x: 40, y: 814, side: 160, origin: 'bottom' },
  { paths: sparkle(colors.mustard), x: 892, y: 170, side: 116 },
  { paths: sparkle(colors.sky), x: 918, y: 296, side: 70 },
  { paths: sparkle(colors.peach), x: 28, y: 220, side: 88 },
];

function Flourish({ paths, x, y, side, origin = 'center', unit, growth }) {
  const grown = useAnimatedStyle(() => ({ transform: [{ scale: growth.get() }] }));
  return (
    <Animated.View style={[styles.flourish, { left: x * unit, top: y * unit, transformOrigin: origin }, grown]}>
      <Svg width={side * unit} height={side * unit} viewBox={`0 0 ${BOX} ${BOX}`}>
        {paths.map((path) => (
          <Path key={path.d} stroke={colors.ink} strokeLinecap="round" strokeLinejoin="round" {...path} />
        ))}
      </Svg>
    </Animated.View>
  );
}

/** A sprout springs up beside today's character once its ink has settled. */
export function Finale({ last, size, position }) {
  const isSettled = useDerivedValue(() => restAt(last, position.get()) === 1);
  const growth = useDerivedValue(() => (isSettled.get() ? withSpring(1, SPRING) : withTiming(0, WILT)));
  return FLOURISHES.map((flourish, index) => <Flourish key={index} {...flourish} unit={size / GRID} growth={growth} />);
}

const styles = StyleSheet.create({ flourish: { position: 'absolute' } });
