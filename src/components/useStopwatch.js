import { useRef } from 'react';

// A child who walked away from a task did not spend that time on it.
const LONGEST_LAP_MS = 5 * 60_000;

/** Returns a function that gives the milliseconds since it was last called, or since the component appeared. */
export function useStopwatch() {
  const since = useRef(performance.now());
  return () => {
    const lap = performance.now() - since.current;
    since.current += lap;
    return Math.min(LONGEST_LAP_MS, Math.round(lap));
  };
}
