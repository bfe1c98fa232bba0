import { memo } from 'react';
import { Path } from 'react-native-svg';
import { forestTints } from '../../theme/games.js';
import { Backdrop, Wildflowers, groundPath, stepsAcross, useBoard } from '../kit';

const TREE_STEP = 58;

function treePath(x, foot, index) {
  const tall = 21 + ((index * 7) % 3) * 5;
  return `M${x - 34} ${foot}l20 ${-tall}h-11l17 ${-tall}h-9l17 ${-tall}l17 ${tall}h-9l17 ${tall}h-11l20 ${tall}Z`;
}

const bushPath = ({ x, y }) =>
  `M${x - 42} ${y + 44}a22 22 0 0 1 -3 -42a25 25 0 0 1 22 -32a25 25 0 0 1 46 0a25 25 0 0 1 22 32a22 22 0 0 1 -3 42Z`;

/** The same wood is drawn twice, in the night and `lit`, when its flowers show. */
export const Forest = memo(function Forest({ horizon, bushes, lit }) {
  const { edges } = useBoard();
  const tints = lit ? forestTints.lit : forestTints.dark;
  const trees = stepsAcross(edges, TREE_STEP).map((x, index) => treePath(x, horizon + 12, index));
  return (
    <Backdrop color={tints.sky}>
      {trees.map((tree) => (
        <Path key={tree} d={tree} fill={tints.trees} />
      ))}
      <Path d={groundPath(edges, horizon, { rise: 7, length: 170 })} fill={tints.ground} />
      {lit && <Wildflowers top={horizon + 24} />}
      <Path d={bushes.map(bushPath).join('')} fill={tints.bush} />
    </Backdrop>
  );
});
