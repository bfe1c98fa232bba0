import { useEffect, useState } from 'react';
import { brushTimeOf } from './BrushStroke';

/** Steps through the strokes. `shown` is the one being written, or null when no demonstration runs. */
export function useDemonstration(strokes, atOnce) {
  const [shown, setShown] = useState(atOnce ? 0 : null);
  useEffect(() => {
    if (shown === null) return;
    const timer = setTimeout(
      () => setShown(shown + 1 < strokes.length ? shown + 1 : null),
      brushTimeOf(strokes[shown]),
    );
    return () => clearTimeout(timer);
  }, [shown, strokes]);
  return { shown, play: () => setShown(0), stop: () => setShown(null) };
}
