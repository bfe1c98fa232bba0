import { useId } from 'react';

const HAMMER_MS = 350;
const FINGER_DP = 32;

let latest = { time: -Infinity };

/**
 * Returns a function that says whether a press only repeats the one just before: on the same button, or on one that has
 * taken its place under the finger. A parent who presses on quickly from one page to the next means it.
 */
export function useHammerGuard({ forParent }) {
  const button = useId();
  return ({ pageX: x, pageY: y } = {}) => {
    const before = latest;
    latest = { time: performance.now(), button, x, y };
    const sameSpot = !forParent && Math.hypot(x - before.x, y - before.y) < FINGER_DP;
    return latest.time - before.time < HAMMER_MS && (button === before.button || sameSpot);
  };
}
