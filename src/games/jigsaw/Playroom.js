import { memo } from 'react';
import { Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { playroomTints } from '../../theme/games.js';
import { Backdrop, groundPath, stepsAcross, useBoard } from '../kit';

const STRIPE = 56;

/** A papered wall, and an easel that stands on a table at `tableTop`, behind a felt mat. */
export const Playroom = memo(function Playroom({ tableTop, easelTop }) {
  const { edges, width, height } = useBoard();
  const stripes = stepsAcross(edges, STRIPE).map((x) => `M${x} ${edges.top}V${tableTop}`);
  const leg = (top, foot) => `M${top - 7} ${easelTop}h14L${foot + 8} ${tableTop + 6}h-16Z`;
  const mat = (inset) => ({
    x: 3 + inset,
    y: tableTop + 12 + inset,
    width: width - 6 - 2 * inset,
    height: height - tableTop - 16 - 2 * inset,
    rx: 22 - inset,
  });
  return (
    <Backdrop color={colors.apricot}>
      <Path d={stripes.join('')} stroke={playroomTints.stripe} strokeWidth={STRIPE / 2} />
      <Path d={groundPath(edges, tableTop)} fill={colors.wood} />
      <Path d={leg(160, 92) + leg(200, 268)} fill={playroomTints.easel} />
      <Rect {...mat(0)} fill={playroomTints.mat} />
      <Rect {...mat(6)} fill="none" stroke={colors.white} strokeWidth={2} strokeDasharray="7 8" />
    </Backdrop>
  );
});
