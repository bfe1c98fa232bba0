import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const WOBBLE = 24;
const SWIPE = 60;

/** `onTurn` is given 1 for a swipe to the left and -1 for one to the right. A wobbly tap is still a tap. */
export function Swipeable({ onTurn, children }) {
  const swipe = Gesture.Pan()
    .withTestId('swipe')
    .runOnJS(true)
    .activeOffsetX([-WOBBLE, WOBBLE])
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) > SWIPE) onTurn(-Math.sign(translationX));
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.fill}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
