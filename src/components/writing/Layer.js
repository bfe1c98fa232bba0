import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { VIEW_BOX } from './paths';

export const AnimatedPath = Animated.createAnimatedComponent(Path);

/** One sheet of the writing square. What moves has its own, since a phone redraws a whole SVG for any change. */
export function Layer({ testID, children }) {
  return (
    <View aria-hidden testID={testID} style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
