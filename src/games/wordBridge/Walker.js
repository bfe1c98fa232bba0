import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Host } from '../../components/Host';
import { useBoard } from '../kit';

const WALK = { duration: 1000, easing: Easing.inOut(Easing.sin) };
const HOP = { length: 56, height: 12 };

/** 芽芽 hops to `x` on the given `span`, leaving each earlier span to the right and joining the next from the left. */
export function Walker({ decks, span, x, size, mood }) {
  const { edges, unit } = useBoard();
  const offstage = edges.left - size / 2;
  const lap = edges.right - edges.left + size;
  const goal = span * lap + Math.min(x - offstage, lap - 1);
  const walked = useSharedValue(0);
  useEffect(() => {
    walked.set(withTiming(goal, WALK));
  }, [goal, walked]);

  const hopping = useAnimatedStyle(() => {
    const lift = HOP.height * Math.abs(Math.sin((Math.PI * (goal - walked.get())) / HOP.length));
    return {
      transform: [
        { translateX: (offstage + (walked.get() % lap) - size / 2) * unit },
        { translateY: (decks[Math.floor(walked.get() / lap)] - size * 0.96 - lift) * unit },
      ],
    };
  });
  return (
    <Animated.View style={[styles.walker, hopping]}>
      <Host size={size * unit} mood={mood} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  walker: { position: 'absolute', left: 0, top: 0, zIndex: 3, pointerEvents: 'none' },
});
