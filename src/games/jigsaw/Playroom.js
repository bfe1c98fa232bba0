import { memo } from 'react';
import { Path } from 'react-native-svg';
import { colors } from '../../theme';
import { playroomTints } from '../../theme/games.js';
import { Backdrop, groundPath, stepsAcross, useBoard } from '../kit';

const STRIPE = 56;

/** A papered wall, and an easel that stands on a table at `tableTop`. */
export const Playroom = memo(function Playroom({ tableTop, easelTop }) {
  const { edges } = useBoard();
  const stripes = stepsAcross(edges, STRIPE).map((x) => `M${x} ${edges.top}V${tableTop}`);
  const leg = (top, foot) => `M${top - 7} ${easelTop}h14L${foot + 8} ${tableTop + 6}h-16Z`;
  return (
    <Backdrop color={colors.apricot}>
      <Path d={stripes.join('')} stroke={playroomTints.stripe} strokeWidth={STRIPE / 2} />
      <Path d={groundPath(edges, tableTop)} fill={colors.wood} />
      <Path d={leg(160, 92) + leg(200, 268)} fill={playroomTints.easel} />
    </Backdrop>
  );
});
