import { useEffect, useState } from 'react';
import { useOnScreen } from '../useOnScreen';
import { brushTimeOf } from './BrushStroke';

export const LEAD_IN = -1;
const LEAD_IN_MS = 1800;
const SYLLABLE_MS = 420;

const timeFor = (stroke) => Math.max(brushTimeOf(stroke), SYLLABLE_MS * stroke.name.length);

/** Steps through the strokes, with time to name each. `shown` is the one being written, or null when none is. */
export function useDemonstration(strokes, atOnce) {
  const onScreen = useOnScreen();
  const [shown, setShown] = useState(atOnce ? LEAD_IN : null);
  useEffect(() => {
    if (shown === null || !onScreen) return;
    const timer = setTimeout(
      () => setShown(shown + 1 < strokes.length ? shown + 1 : null),
      shown === LEAD_IN ? LEAD_IN_MS : timeFor(strokes[shown]),
    );
    return () => clearTimeout(timer);
  }, [onScreen, shown, strokes]);
  return { shown, play: () => setShown(0), stop: () => setShown(null) };
}
