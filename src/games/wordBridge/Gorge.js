import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { gorgeTints } from '../../theme/games.js';
import { At, Backdrop, Drawing, Loop, Prop, groundPath, useBoard } from '../kit';

const BRINK = 40;
const SPRAY = [13, 18, 14, 19, 13];
const WOODS = [
  { name: 'evergreen-tree', x: 34, size: 46 },
  { name: 'deciduous-tree', x: 84, size: 56 },
  { name: 'evergreen-tree', x: 286, size: 56 },
  { name: 'evergreen-tree', x: 326, size: 42 },
];
const STREAKS = [
  { x: 152, ms: 1900 },
  { x: 182, ms: 1400 },
  { x: 208, ms: 2300 },
];

/** A grassy shelf of rock from the screen's `edge` to the `tip` where a span begins, standing in the river. */
function Ledge({ edge, tip, deck, river }) {
  const inward = Math.sign(tip - edge);
  const back = edge - inward * 10;
  const face = `H${tip}v52l${-inward * 14} 20l${inward * 4} 30L${tip - inward * 8} ${river + 40}`;
  return (
    <G>
      <Path d={`M${back} ${deck}${face}H${back}Z`} fill={gorgeTints.rock} />
      <Path
        d={`M${tip - inward * 14} ${deck + 38}h${-inward * 26}m${-inward * 4} 44h${-inward * 30}`}
        stroke={gorgeTints.crack}
      />
      <Path d={`M${back} ${deck}H${tip}v10q${-inward * 12} 14 ${-inward * 24} 4H${back}Z`} fill={colors.leaf} />
    </G>
  );
}

export const Gorge = memo(function Gorge({ spans, river }) {
  const { edges } = useBoard();
  return (
    <>
      <Backdrop color={colors.cream}>
        <Path d={groundPath(edges, BRINK - 8, { rise: 10, length: 130 })} fill={gorgeTints.farRock} stroke="none" />
        <Path d={`M138 ${BRINK + 14}q42 -22 84 0L234 ${river + 9}H126Z`} fill={gorgeTints.fall} stroke={colors.white} />
        {spans.map(({ left, right, deck }) => (
          <G key={deck}>
            <Path d={`M${left} ${deck + 12}H${right}M${left} ${deck + 42}H${right}`} stroke={colors.soil} />
            <Ledge edge={edges.left} tip={left} deck={deck} river={river} />
            <Ledge edge={edges.right} tip={right} deck={deck} river={river} />
          </G>
        ))}
        {SPRAY.map((r, puff) => (
          <Circle key={puff} cx={128 + puff * 26} cy={river - 2} r={r} fill={colors.white} stroke="none" />
        ))}
        <Path d={groundPath(edges, river, { rise: 4, length: 44 })} fill={gorgeTints.river} />
        {[26, 78, 130, 182].map((down) => (
          <Path
            key={down}
            d={`M${edges.left - down * 2} ${river + down}H${edges.right}`}
            stroke={gorgeTints.ripple}
            strokeDasharray="34 10 8 96"
          />
        ))}
      </Backdrop>
      {STREAKS.map(({ x, ms }) => (
        <At key={x} x={x} y={BRINK + 30} w={6} h={30}>
          <Loop oneWay to={{ y: river - BRINK - 50, opacity: 0.2 }} ms={ms}>
            <Drawing w={6} h={30}>
              <Path d="M3 3V27" stroke={colors.white} strokeWidth={4} />
            </Drawing>
          </Loop>
        </At>
      ))}
      {spans[0].deck > BRINK + 80 &&
        WOODS.map(({ name, x, size }) => <Prop key={x} name={name} x={x} y={BRINK + 8 - size / 2} size={size} />)}
    </>
  );
});
