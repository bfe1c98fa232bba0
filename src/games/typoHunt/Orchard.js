import { memo } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { orchardTints } from '../../theme/games.js';
import {
  At,
  Backdrop,
  Box,
  Drawing,
  Enter,
  Letters,
  Loop,
  Prop,
  Sprite,
  Wildflowers,
  groundPath,
  useBoard,
} from '../kit';

export const JAR = { w: 100, h: 104 };
const SCALLOP = 64;
const LEAVES_AT = [12, 44, 300, 332];

export const Apple = memo(function Apple({ glyph, size, color = orchardTints.apple }) {
  return (
    <Box w={size}>
      <Drawing w={size} h={size * 1.25} viewBox="0 -8 64 80">
        <Path d="M32 10V-5" stroke={colors.soil} strokeWidth={3.5} />
        <Path
          d="M32 8C50 -2 63 12 62 31C61 52 46 66 32 61C18 66 3 52 2 31C1 12 14 -2 32 8Z"
          fill={color}
          strokeWidth={2.5}
        />
        <Path d="M33 3Q38 -8 50 -5Q46 6 33 3Z" fill={colors.meadow} strokeWidth={2} />
        <Circle cx={32} cy={34} r={23} fill={colors.cream} stroke="none" />
      </Drawing>
      <At x={size / 2} y={size * 0.52} w={size}>
        <Letters text={glyph} size={size * 0.6} />
      </At>
    </Box>
  );
});

export function Jar({ grubs }) {
  return (
    <Box {...JAR}>
      <Drawing {...JAR}>
        <Path d="M24 14Q4 24 4 44V86q0 16 16 16H80q16 0 16 -16V44Q96 24 76 14Z" fill={orchardTints.glass} />
        <Path d="M14 94Q44 66 86 92Q50 102 14 94Z" fill={colors.leaf} strokeWidth={2} />
        <Path d="M15 44V66" stroke={colors.white} strokeWidth={5} />
        <Rect x={18} y={3} width={64} height={13} rx={6} fill={colors.mist} />
      </Drawing>
      {Array.from({ length: grubs }, (_, grub) => (
        <At key={grub} x={32 + (grub % 2) * 36} y={76 - grub * 10} w={38}>
          <Enter from={{ x: 80, y: -50, scale: 2, turn: -90 }} ms={700}>
            <Loop from={{ turn: -10 }} to={{ turn: 10 }} ms={500 + grub * 90}>
              <Sprite name="bug" size={38} />
            </Loop>
          </Enter>
        </At>
      ))}
    </Box>
  );
}

/** A tree whose crown fills the screen down to `hem`, with a bough at each of the heights `boughs`. */
export const Orchard = memo(function Orchard({ hem, boughs }) {
  const { edges, width } = useBoard();
  const scallops = Math.ceil((edges.right - edges.left) / SCALLOP) + 1;
  const crown = (y, shift) =>
    `M${edges.left - shift} ${edges.top - 9}V${y}${`q${SCALLOP / 2} 30 ${SCALLOP} 0`.repeat(scallops)}V${edges.top - 9}Z`;
  const wood = boughs.map((y) => `M8 ${y + 2}Q${width / 2} ${y - 6} ${width - 8} ${y + 2}`).join('');
  const leaves = boughs.flatMap((y) => LEAVES_AT.map((x) => `M${x} ${y}q-2 -20 20 -22q2 20 -20 22`)).join('');
  return (
    <>
      <Backdrop color={colors.mist}>
        <Path d={groundPath(edges, hem + 62, { rise: 8, length: 200 })} fill={colors.meadow} />
        <Wildflowers top={hem + 92} />
        <Path d={crown(hem - 6, 20)} fill={colors.grass} />
        <Path d={crown(-14, 44)} fill={colors.meadow} stroke="none" />
        <Path d={leaves} fill={colors.leaf} strokeWidth={2} />
        <Path d={wood} fill="none" strokeWidth={12} />
        <Path
          d={`M172 ${boughs[0]}L158 ${hem + 50}q-2 26 -22 36H224q-20 -10 -22 -36L188 ${boughs[0]}Z`}
          fill={orchardTints.bark}
        />
        <Path d={wood} fill="none" stroke={orchardTints.bark} strokeWidth={7} />
      </Backdrop>
      <Prop name="mushroom" x={236} y={hem + 76} size={30} />
    </>
  );
});
