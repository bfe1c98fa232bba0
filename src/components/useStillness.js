import { useEffect, useState } from 'react';

const STILLNESS_MS = 7000;
const watchers = new Set();

/** The app's frame reports every touch here. */
export const noteTouch = () => watchers.forEach((restart) => restart());

/** True once nothing has been touched for a while; a new `resetKey` starts the wait again. */
export function useStillness(resetKey) {
  const [still, setStill] = useState(false);
  useEffect(() => {
    let timer;
    const restart = () => {
      setStill(false);
      clearTimeout(timer);
      timer = setTimeout(() => setStill(true), STILLNESS_MS);
    };
    restart();
    watchers.add(restart);
    return () => {
      clearTimeout(timer);
      watchers.delete(restart);
    };
  }, [resetKey]);
  return still;
}
