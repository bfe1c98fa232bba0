import { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { kitTints } from '../../theme/games.js';
import { useBoard } from './boardContext.js';
import { scatter } from './geometry.js';

const ROOM_FOR_A_PLANT = 5200;
const PETALS = 'M-3 -4a4 4 0 1 1 6 0a4 4 0 1 1 2 5.5a4 4 0 1 1 -5 3.5a4 4 0 1 1 -5 -3.5a4 4 0 1 1 2 -5.5Z';

/** Tufts and flowers for a Backdrop's grass, from `top` to the foot of the screen. */
export function Wildflowers({ top }) {
  const { edges } = useBoard();
  const count = Math.round(((edges.right - edges.left) * (edges.bottom - top)) / ROOM_FOR_A_PLANT);
  const plants = scatter(count, { ...edges, top });
  const flowers = plants.slice(0, count / 3);
  const tufts = plants.slice(flowers.length).map(({ x, y }) => `M${x} ${y}l-3 -6m7 6v-9m4 9l3 -6`);
  return (
    <>
      <Path d={tufts.join('')} stroke={colors.leaf} strokeWidth={2.5} />
      {flowers.map(({ x, y }, index) => (
        <G key={x} transform={`translate(${x} ${y})`} stroke="none">
          <Path d={PETALS} fill={kitTints.petals[index % kitTints.petals.length]} />
          <Circle r={3} fill={colors.mustard} />
        </G>
      ))}
    </>
  );
}
