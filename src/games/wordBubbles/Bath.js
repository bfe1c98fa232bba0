import { memo } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { Host } from '../../components/Host';
import { colors } from '../../theme';
import { bathTints } from '../../theme/games.js';
import { At, Backdrop, Drawing, Prop, Wisp, groundPath, useBoard } from '../kit';

export const TUB_HEIGHT = 62;
const TILE = 60;
const FOAM = [20, 26, 19, 24, 17, 15, 18, 25, 20, 24];
const FIZZ = [
  { x: 20, size: 18, ms: 6200 },
  { x: 140, size: 12, ms: 7400 },
  { x: 342, size: 22, ms: 5400 },
];

function groutOf({ left, top, right, bottom }) {
  const lines = (from, to) =>
    Array.from({ length: Math.ceil((to - from) / TILE) }, (_, line) => from + (line + 0.5) * TILE);
  const [across, down] = [lines(left, right), lines(top, bottom)];
  return [...across.map((x) => `M${x} ${top}V${bottom}`), ...down.map((y) => `M${left} ${y}H${right}`)].join('');
}

export const Bath = memo(function Bath({ cheering }) {
  const { edges, height, unit } = useBoard();
  const rim = height - TUB_HEIGHT;
  return (
    <>
      <Backdrop color={bathTints.wall}>
        <Path d={groutOf(edges)} stroke={bathTints.grout} strokeWidth={2} />
        <Path d={groundPath(edges, height - 22)} fill={colors.sky} />
      </Backdrop>
      {FIZZ.map(({ x, size, ms }) => (
        <Wisp key={x} x={x} y={rim} size={size} to={{ y: -rim, x: 10 }} ms={ms} />
      ))}
      <At x={180} y={rim - 48} w={84}>
        <Host size={84 * unit} mood={cheering ? 'cheer' : 'idle'} />
      </At>
      <At x={180} y={rim + 14} w={344} h={92}>
        <Drawing w={344} h={92}>
          {FOAM.map((r, index) => (
            <Circle key={index} cx={32 + index * 31} cy={32} r={r} fill={colors.white} strokeWidth={2.5} />
          ))}
          <Path d="M76 76l-8 14h20l10 -14M268 76l8 14h-20l-10 -14" fill={colors.mustard} />
          <Path d="M14 38H330Q324 80 280 80H64Q20 80 14 38Z" fill={colors.coral} />
          <Path d="M44 56Q50 68 70 68H110" fill="none" stroke={colors.blush} strokeWidth={4} />
          <Rect x={2} y={30} width={340} height={15} rx={7.5} fill={colors.white} />
        </Drawing>
      </At>
      <Prop
        name="duck"
        x={304}
        y={rim - 24}
        size={50}
        from={{ turn: -8 }}
        to={{ turn: 8, y: cheering ? -14 : -2 }}
        ms={cheering ? 260 : 1300}
      />
      <Prop name="lotion-bottle" x={40} y={rim - 20} size={42} />
    </>
  );
});
