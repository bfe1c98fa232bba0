import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { desertTints } from '../../theme/games.js';
import { Backdrop, Prop, Sun, groundPath, useBoard } from '../kit';

export const ROAD = 16;

export function Road({ d }) {
  return (
    <G fill="none">
      <Path d={d} strokeWidth={ROAD} />
      <Path d={d} stroke={desertTints.road} strokeWidth={ROAD - 6} />
      <Path d={d} stroke={colors.white} strokeWidth={2} strokeDasharray="9 10" />
    </G>
  );
}

export const Desert = memo(function Desert({ ground }) {
  const { edges } = useBoard();
  const mesa = (x, w, h) => `M${x} ${ground}l18 ${-h * 0.45}l6 ${-h * 0.55}h${w}l8 ${h * 0.6}l22 ${h * 0.4}Z`;
  return (
    <>
      <Backdrop color={desertTints.sky}>
        <Path d={mesa(-70, 70, 120) + mesa(96, 36, 70) + mesa(250, 90, 104)} fill={desertTints.mesa} stroke="none" />
        <Path d={groundPath(edges, ground - 6, { rise: 4, length: 130 })} fill={colors.sand} />
      </Backdrop>
      <Sun />
      <Prop name="eagle" x={44} y={44} size={44} from={{ y: -5, turn: -6 }} to={{ y: 7, turn: 4 }} ms={2200} />
      <Prop name="cactus" x={262} y={ground - 20} size={42} />
    </>
  );
});
