import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { FrozenWhileHidden } from './FrozenWhileHidden';
import { useAfterPause } from './useAfterPause';

const OPENING_MS = 400;
const CELLS_TO_FILL_A_TABLET = 80;
const DRAWN_AHEAD_DP = 250;

/** Opens with only the cells in view, so that a long list opens as fast as a short one. */
export function Grid({ data, ...props }) {
  const [opening, setOpening] = useState(true);
  useAfterPause(opening, OPENING_MS, () => setOpening(false));
  const laidOut = useMemo(() => (opening ? data.slice(0, CELLS_TO_FILL_A_TABLET) : data), [data, opening]);
  return (
    <FrozenWhileHidden>
      <FlashList data={laidOut} drawDistance={opening ? 0 : DRAWN_AHEAD_DP} {...props} />
    </FrozenWhileHidden>
  );
}
