import { memo } from 'react';
import { Path } from 'react-native-svg';
import { colors } from '../../theme';
import { airfieldTints } from '../../theme/games.js';
import { Backdrop, Prop, Wildflowers, groundPath, useBoard } from '../kit';

export const Airfield = memo(function Airfield({ ground }) {
  const { edges } = useBoard();
  return (
    <>
      <Backdrop color={airfieldTints.sky}>
        <Path d={groundPath(edges, ground - 62, { rise: 16, length: 150, shift: 40 })} fill={colors.sage} />
        <Path d={groundPath(edges, ground - 34, { rise: 9, length: 230, shift: 190 })} fill={colors.grass} />
        <Path d={groundPath(edges, ground + 18, { rise: 4, length: 260 })} fill={colors.meadow} stroke="none" />
        <Path d={`M110 ${ground}a70 12 0 0 0 140 0a70 12 0 0 0 -140 0`} fill={colors.sand} />
        <Wildflowers top={ground + 34} />
      </Backdrop>
      <Prop name="circus-tent" x={46} y={ground - 46} size={66} />
      <Prop name="sunflower" x={316} y={ground - 32} size={46} from={{ turn: -7 }} to={{ turn: 7 }} ms={1700} />
    </>
  );
});
