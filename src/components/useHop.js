import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const HOP_MS = 420;

/** An animated style, and the function that makes its view jump `height` dp. */
export function useHop(height) {
  const flight = useSharedValue(0);
  const style = useAnimatedStyle(() => {
    const lift = Math.sin(flight.get() * Math.PI);
    return { transform: [{ translateY: -height * lift }, { scale: 1 + 0.12 * lift }] };
  });
  function hop() {
    flight.set(0);
    flight.set(withTiming(1, { duration: HOP_MS }));
  }
  return [style, hop];
}
