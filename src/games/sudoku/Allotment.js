import { memo } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { allotmentTints } from '../../theme/games.js';
import { At, Backdrop, Box, Drawing, Letters, Wildflowers, groundPath, stepsAcross, useBoard } from '../kit';

const PICKET = 30;
export const PACKET = { w: 66, h: 76 };

/** Every radish is the same shape and colour, so only its character tells it from the others. */
export const Radish = memo(function Radish({ glyph, size, fresh = false }) {
  return (
    <Box w={size}>
      <Drawing w={size} viewBox="0 0 72 72">
        <Path d="M36 18Q18 16 19 3Q32 2 36 14Q40 2 53 3Q54 16 36 18Z" fill={colors.leaf} strokeWidth={2.2} />
        <Path
          d="M36 14C54 14 65 23 65 39S50 64 42 66L36 70L30 66C22 64 7 55 7 39S18 14 36 14Z"
          fill={fresh ? colors.blush : colors.white}
          strokeWidth={2.5}
        />
      </Drawing>
      <At x={size / 2} y={size * 0.54} w={size}>
        <Letters text={glyph} size={size * 0.55} />
      </At>
    </Box>
  );
});

export function Hole({ size }) {
  return (
    <Drawing w={size} viewBox="0 0 72 72">
      <Ellipse cx={36} cy={40} rx={24} ry={17} fill={allotmentTints.hole} stroke={colors.wood} />
    </Drawing>
  );
}

export const Packet = memo(function Packet({ glyph }) {
  return (
    <Box {...PACKET}>
      <Drawing {...PACKET}>
        <Path d={`M3 8${'l5 -6l5 6'.repeat(6)}V68q0 6 -6 6H9q-6 0 -6 -6Z`} fill={colors.mustard} />
        <Rect x={8} y={17} width={50} height={51} rx={9} fill={colors.white} strokeWidth={2} />
      </Drawing>
      <At x={33} y={42} w={54}>
        <Letters text={glyph} size={42} />
      </At>
    </Box>
  );
});

/** A lawn behind a fence, and four beds in a square `side` wide whose top is at `top`. */
export const Allotment = memo(function Allotment({ top, side }) {
  const { edges, width } = useBoard();
  const left = (width - side) / 2;
  const fence = top + 14;
  const pickets = stepsAcross(edges, PICKET).map((x) => `M${x + 5} ${fence}v-42l10 -11l10 11v42Z`);
  return (
    <Backdrop color={colors.mist}>
      <Path d={`M${edges.left} ${fence - 26}H${edges.right}`} stroke={colors.wood} strokeWidth={9} />
      <Path d={pickets.join('')} fill={colors.white} strokeWidth={2.5} />
      <Path d={groundPath(edges, fence, { rise: 3, length: 70 })} fill={colors.meadow} />
      <Wildflowers top={fence + 20} />
      <Rect x={left - 7} y={top - 7} width={side + 14} height={side + 14} rx={18} fill={colors.wood} />
      {[0, 1].flatMap((row) =>
        [0, 1].map((column) => (
          <Rect
            key={`${row} ${column}`}
            x={left + (column * side) / 2}
            y={top + (row * side) / 2}
            width={side / 2}
            height={side / 2}
            rx={12}
            fill={allotmentTints.beds[(row + column) % 2]}
          />
        )),
      )}
    </Backdrop>
  );
});
