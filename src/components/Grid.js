import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { FrozenWhileHidden } from './FrozenWhileHidden';
import { useAfterPause } from './useAfterPause';

const OPENING_MS = 400;
const DRAWN_AHEAD_DP = 250;

/** Opens with only the cells in view, so that a long list opens as fast as a short one. */
export function Grid(props) {
  const [opening, setOpening] = useState(true);
  useAfterPause(opening, OPENING_MS, () => setOpening(false));
  return (
    <FrozenWhileHidden>
      <FlashList drawDistance={opening ? 0 : DRAWN_AHEAD_DP} {...props} />
    </FrozenWhileHidden>
  );
}
