import { memo } from 'react';
import { Path } from 'react-native-svg';
import { colors } from '../../theme';
import { pondTints } from '../../theme/games.js';
import { Backdrop, Prop, Wisp, groundPath, useBoard } from '../kit';

const BUBBLES = [
  { x: 22, size: 16, ms: 5200 },
  { x: 44, size: 10, ms: 3900 },
  { x: 186, size: 12, ms: 6100 },
  { x: 338, size: 18, ms: 4600 },
];
const WEEDS = [
  { x: 14, tall: 3 },
  { x: 104, tall: 2 },
  { x: 280, tall: 2 },
  { x: 350, tall: 4 },
];

export const Pond = memo(function Pond({ surface }) {
  const { edges, height } = useBoard();
  const bed = height - 12;
  const rise = { x: 8, y: surface - bed + 50 };
  const weeds = WEEDS.map(({ x, tall }) => `M${x} ${bed + 12}q-12 -14 0 -28${'t0 -28'.repeat(tall - 1)}`).join('');
  return (
    <>
      <Backdrop color={colors.mist}>
        <Path d={groundPath(edges, surface - 16, { rise: 18, length: 210, shift: 170 })} fill={colors.meadow} />
        <Path d={groundPath(edges, surface, { rise: 6, length: 64 })} fill={colors.water} />
        <Path d={groundPath(edges, height * 0.68, { rise: 12, length: 150 })} fill={pondTints.deep} stroke="none" />
        <Path d={weeds} fill="none" strokeWidth={13} />
        <Path d={weeds} fill="none" stroke={colors.leaf} strokeWidth={8} />
        <Path d={groundPath(edges, bed, { rise: 9, length: 220 })} fill={colors.sand} />
      </Backdrop>
      <Prop name="cloud" x={304} y={surface - 76} size={64} from={{ x: -12 }} to={{ x: 10 }} ms={5000} />
      {BUBBLES.map(({ x, size, ms }) => (
        <Wisp key={x} x={x} y={bed - 30} size={size} fill="none" edge={colors.white} to={rise} ms={ms} />
      ))}
      <Prop name="coral" x={326} y={bed - 12} size={54} />
      <Prop name="crab" x={44} y={bed - 10} size={38} from={{ x: -14, turn: -5 }} to={{ x: 22, turn: 5 }} ms={2800} />
    </>
  );
});
