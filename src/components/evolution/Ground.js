import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { GRID } from '../../learning/polyline';
import { arrivalAt } from './frames';
import { GROUNDS } from './grounds';

export function Ground({ era, index, position, box, size }) {
  const { color, paths } = GROUNDS[era];
  const [width, height] = [(box.width * GRID) / size, (box.height * GRID) / size];
  const shown = useAnimatedStyle(() => ({
    opacity: position.get() < index + 1 ? arrivalAt(index, position.get()) : 0,
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: color }, shown]}>
      <Svg {...box} viewBox={`${(GRID - width) / 2} ${(GRID - height) / 2} ${width} ${height}`}>
        {paths.map((path) => (
          <Path key={path.d} strokeLinecap="round" strokeLinejoin="round" {...path} />
        ))}
      </Svg>
    </Animated.View>
  );
}
