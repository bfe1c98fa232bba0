import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useOnScreen } from './useOnScreen';

/** A shared value that runs from 0 to 1 over and over. It rests at 0 off screen and under reduced motion. */
export function useLoop(duration, running = true) {
  const phase = useSharedValue(0);
  const reduced = useReducedMotion();
  const moving = useOnScreen() && running && !reduced;

  useEffect(() => {
    if (!moving) return;
    phase.set(withRepeat(withTiming(1, { duration, easing: Easing.linear }), -1));
    return () => {
      cancelAnimation(phase);
      phase.set(0);
    };
  }, [duration, moving, phase]);

  return phase;
}
