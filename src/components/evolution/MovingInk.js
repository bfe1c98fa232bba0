import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { GRID } from '../../learning/polyline';
import { inkFrame } from './frames';
import { paintOf } from './paint';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function Ink({ ink, position }) {
  const { move } = ink;
  // Held still outside its own move, so that only the ink on show is redrawn.
  const own = useDerivedValue(() => Math.max(move, Math.min(move + 1, position.get())));
  const frame = useAnimatedProps(() => inkFrame(ink, own.get()));
  return <AnimatedPath {...paintOf(ink)} animatedProps={frame} />;
}

export function MovingInk({ inks, position, size }) {
  return (
    <Svg
      testID="evolution-ink"
      width={size}
      height={size}
      viewBox={`0 0 ${GRID} ${GRID}`}
      style={StyleSheet.absoluteFill}
    >
      {inks.map((ink, index) => (
        <Ink key={index} ink={ink} position={position} />
      ))}
    </Svg>
  );
}
