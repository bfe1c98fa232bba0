import { useEffect, useRef } from 'react';

/** Calls `then` once, `delay` ms after `started` turns true, unless the component has gone by then. */
export function useAfterPause(started, delay, then) {
  const latest = useRef(then);
  latest.current = then;
  useEffect(() => {
    if (!started) return;
    const timer = setTimeout(() => latest.current(), delay);
    return () => clearTimeout(timer);
  }, [delay, started]);
}
