import { HintHand } from './HintHand';
import { useStillness } from './useStillness';

/** After a spell of stillness a hand taps at `x`, `y` in the parent. */
export function IdleHand({ x, y, resetKey }) {
  return useStillness(resetKey) && <HintHand from={{ x, y }} />;
}
