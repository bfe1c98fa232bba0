import { memo } from 'react';
import { Path } from 'react-native-svg';
import { colors } from '../../theme';
import { streetTints } from '../../theme/games.js';
import { Backdrop, Prop, Sun, Wildflowers, groundPath, useBoard } from '../kit';

const ROAD = 52;
const ROADSIDE = [
  { name: 'deciduous-tree', x: 30, size: 66 },
  { name: 'house-with-garden', x: 150, size: 70 },
  { name: 'evergreen-tree', x: 332, size: 60 },
];

export const Street = memo(function Street({ kerb }) {
  const { edges } = useBoard();
  const verge = kerb - ROAD;
  return (
    <>
      <Backdrop color={colors.mist}>
        <Path d={groundPath(edges, verge - 56, { rise: 22, length: 200, shift: 30 })} fill={colors.grass} />
        <Path d={groundPath(edges, verge)} fill={streetTints.road} />
        <Path d={`M${edges.left} ${kerb - ROAD / 2}H${edges.right}`} stroke={colors.white} strokeDasharray="22 20" />
        <Path d={groundPath(edges, kerb)} fill={colors.faint} />
        <Path d={groundPath(edges, kerb + 10)} fill={colors.meadow} />
        <Wildflowers top={kerb + 26} />
      </Backdrop>
      <Sun />
      <Prop name="cloud" x={64} y={36} size={60} from={{ x: -14 }} to={{ x: 18 }} ms={6000} />
      {ROADSIDE.map(({ name, x, size }) => (
        <Prop key={name} name={name} x={x} y={verge - size / 2 - 6} size={size} />
      ))}
    </>
  );
});
