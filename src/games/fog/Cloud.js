import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { Ellipse, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { colors } from '../../theme';
import { airfieldTints } from '../../theme/games.js';
import { At, Box, Drawing, Glide } from '../kit';

const PUFF = 70;
const STEP = { x: 42, y: 37 };
const PUFFS_A_ROW = [3, 4, 5, 4, 3];
const OUTLINE = 3;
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
  const pose = rubbed || blown ? { x: dx * 0.6, y: dy * 0.6 - 14, scale: 0 } : {};
  // All the ink lies under all the white, so only the edge of what is left has an outline.
  return [styles.ink, styles.vapour].map((style, layer) => (
    <At key={layer} x={x} y={y} w={size} z={2 + layer}>
      <Glide to={pose} ms={340}>
        <Box w={size - 2 * OUTLINE * layer} style={style} />
      </Glide>
    </At>
  ));
}

export function SleepyFace({ zoom }) {
  return (
    <Drawing w={120 * zoom} h={44 * zoom} viewBox="0 0 120 44">
      <Path d="M22 10q10 12 20 0M78 10q10 12 20 0M52 28q8 9 16 0" fill="none" />
      {[16, 104].map((x) => (
        <Ellipse key={x} cx={x} cy={29} rx={12} ry={8} fill={colors.blush} stroke="none" />
      ))}
    </Drawing>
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
  ink: { borderRadius: '50%', backgroundColor: colors.ink },
  vapour: { borderRadius: '50%', backgroundColor: airfieldTints.cloud },
});
