import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { laboratoryTints } from '../../theme/games.js';
import { Backdrop, Drawing, groundPath, useBoard } from '../kit';
import { WIRES } from './rounds.js';

const PAINTS = [colors.sky, colors.peach, colors.grass, colors.mustard];
export const paintOf = (number) => PAINTS[number % PAINTS.length];
export const HEAD = { w: 150, h: 76 };

/** Each wire wakes a little more of it: one eye, the other, then the smile and the lamp. */
export function Head({ number, power, zoom = 1 }) {
  const awake = power === WIRES;
  return (
    <Drawing w={HEAD.w * zoom} h={HEAD.h * zoom} viewBox={`0 0 ${HEAD.w} ${HEAD.h}`}>
      <Path d="M75 20V10" />
      <Circle cx={75} cy={8} r={6} fill={awake ? colors.coral : colors.faint} />
      <Rect x={8} y={34} width={134} height={24} rx={8} fill={laboratoryTints.steel} />
      <Rect x={20} y={18} width={110} height={56} rx={18} fill={paintOf(number)} />
      {[50, 100].map((x, eye) =>
        power > eye ? (
          <G key={x}>
            <Circle cx={x} cy={41} r={13} fill={colors.white} />
            <Circle cx={x} cy={43} r={5} fill={colors.ink} />
          </G>
        ) : (
          <Path key={x} d={`M${x - 11} 41q11 10 22 0`} fill="none" />
        ),
      )}
      <Path d={awake ? 'M63 56h24q-2 12 -12 12t-12 -12Z' : 'M68 61h14'} fill={colors.coral} />
    </Drawing>
  );
}

export const Laboratory = memo(function Laboratory() {
  const { edges, height } = useBoard();
  const pipes = `M${edges.left} 34H44q18 0 18 -18V${edges.top}M${edges.right} 6H320q-18 0 -18 18V${height}M${edges.left} ${height / 2}H${edges.right}`;
  return (
    <Backdrop color={laboratoryTints.wall}>
      <Path d={pipes} fill="none" stroke={laboratoryTints.pipe} strokeWidth={16} />
      <Path d={groundPath(edges, height - 30)} fill={colors.lavender} />
    </Backdrop>
  );
});

/** An arm that reaches up and out from the middle of its box; `side` is -1 for the left. */
export function Arm({ side, size }) {
  return (
    <Drawing w={size} viewBox="-50 -50 100 100">
      <G transform={`scale(${side} 1)`}>
        <Path d="M0 0Q22 0 26 -22" fill="none" strokeWidth={14} />
        <Path d="M0 0Q22 0 26 -22" fill="none" stroke={laboratoryTints.steel} strokeWidth={8} />
        <Path d="M22 -47A14 14 0 1 0 38 -44L29 -33Z" fill={colors.coral} />
      </G>
    </Drawing>
  );
}
