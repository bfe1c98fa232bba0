import { useEffect } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

/** Grows into view with a small overshoot. */
export function PopIn({ delay = 0, style, ...rest }) {
  const scale = useSharedValue(0.01);
  useEffect(() => {
    scale.set(withDelay(delay, withTiming(1, { duration: 320, easing: Easing.out(Easing.back(1.8)) })));
  }, [delay, scale]);
  const growth = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, growth]} {...rest} />;
}
