import { useEffect, useState } from 'react';
import { useStillness } from '../useStillness';

const HAND_VISIT_MS = 1100;

/** A still child sees the hand visit every tile, which shows what to do without giving the answer away. */
export function useVisitedTile(options) {
  const still = useStillness(options);
  const [visits, setVisits] = useState(0);
  useEffect(() => {
    if (!still) return;
    const timer = setInterval(() => setVisits((count) => count + 1), HAND_VISIT_MS);
    return () => clearInterval(timer);
  }, [still]);
  return still ? options[visits % options.length] : null;
}
