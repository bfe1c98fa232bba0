import { useEffect } from 'react';
import { feedback } from '../../services/feedback';

/** Plays a scene's own sound each time `when` becomes true. */
export function useSound(effect, when) {
  useEffect(() => {
    if (when) feedback(effect);
  }, [effect, when]);
}
