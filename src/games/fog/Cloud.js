import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors } from '../../theme';
import { skyTints } from '../../theme/characterGames.js';
import { At, Box, Glide } from '../kit';

const PUFF = 66;
const STEP = { x: 42, y: 37 };
const PUFFS_A_ROW = [4, 5, 6, 5, 4];
const REACH = 34;
const TAPS_TO_CLEAR = 2;

const PUFFS = PUFFS_A_ROW.flatMap((count, row) =>
  Array.from({ length: count }, (_, column) => ({
    dx: (column - (count - 1) / 2) * STEP.x,
    dy: (row - (PUFFS_A_ROW.length - 1) / 2) * STEP.y,
  })),
);

function Puff({ x, y, dx, dy, size, finger, rubbing, blown }) {
  const [rubbed, setRubbed] = useState(false);
  const reach = (REACH * size) / PUFF;
  useAnimatedReaction(
    () => rubbing.get() && Math.hypot(finger.get().x - x, finger.get().y - y) < reach,
    (touched, before) => {
      if (touched && !before) scheduleOnRN(setRubbed, true);
    },
  );
  return (
    <At x={x} y={y} w={size} z={3}>
      <Glide to={rubbed || blown ? { x: dx * 0.6, y: dy * 0.6 - 14, scale: 0.2, opacity: 0 } : {}} ms={340}>
        <Box w={size} style={styles.puff} />
      </Glide>
    </At>
  );
}

/** Puffs around `x, y` that drift off under a `finger` while it is `rubbing`. A tap blows away a share of them. */
export const Cloud = memo(function Cloud({ x, y, zoom, taps, cleared, ...touch }) {
  return PUFFS.map(({ dx, dy }, index) => (
    <Puff
      key={index}
      x={x + dx * zoom}
      y={y + dy * zoom}
      dx={dx}
      dy={dy}
      size={(PUFF + ((index * 5) % 3) * 6) * zoom}
      blown={cleared || index < (PUFFS.length * taps) / TAPS_TO_CLEAR}
      {...touch}
    />
  ));
});

const styles = StyleSheet.create({
  puff: { borderRadius: '50%', backgroundColor: colors.white, boxShadow: `0 -2px 0 1px ${skyTints.cloudEdge}` },
});
