import { memo } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { kitchenTints } from '../../theme/games.js';
import { At, Backdrop, Box, Drawing, Loop, Prop, Wisp, groundPath, useBoard } from '../kit';

export const KNIFE = { w: 34, h: 120 };
const STEAM = [-18, 2, 20];

export const potAbove = (top) => ({ x: 180, y: top - 42 });

export function Knife() {
  return (
    <Drawing {...KNIFE}>
      <Path d="M17 42H32V84Q30 106 17 118Z" fill={kitchenTints.steel} />
      <Rect x={20} y={2} width={12} height={42} rx={5} fill={colors.teal} />
    </Drawing>
  );
}

function Cook() {
  return (
    <Box w={72} h={96}>
      <Prop name="panda" x={36} y={62} size={64} />
      <At x={36} y={48} w={72} h={96}>
        <Drawing w={72} h={96}>
          <Path
            d="M23 41V29C8 28 13 8 26 14C28 2 44 2 46 14C59 8 64 28 49 29V41Z"
            fill={colors.white}
            strokeWidth={2.5}
          />
          <Path d="M6 89h8M58 89h8" strokeWidth={12} />
        </Drawing>
      </At>
    </Box>
  );
}

/** A table with a chopping board from `top` down, and behind it the cook and the pot. */
export const Kitchen = memo(function Kitchen({ top, cheering }) {
  const { edges, width, height } = useBoard();
  const pot = potAbove(top);
  const table = top - 22;
  const checks = { stroke: kitchenTints.cloth, strokeDasharray: '26 26', strokeLinecap: 'butt', opacity: 0.6 };
  return (
    <>
      <Backdrop color={colors.cream}>
        <Rect x={262} y={table - 96} width={84} height={62} rx={12} fill={colors.mist} />
        <Path d={`M304 ${table - 96}v62M262 ${table - 65}h84`} />
        <Path d={groundPath(edges, table)} fill={colors.white} />
        <Path
          d={`M${edges.left} ${(table + edges.bottom) / 2}H${edges.right}`}
          strokeWidth={edges.bottom - table - 3}
          {...checks}
        />
        <Path d={`M${width / 2} ${table + 2}V${edges.bottom}`} strokeWidth={edges.right - edges.left} {...checks} />
        <Rect x={2} y={top + 6} width={width - 4} height={height - top - 10} rx={26} fill={kitchenTints.grain} />
        <Rect x={2} y={top} width={width - 4} height={height - top - 12} rx={26} fill={colors.wood} />
        <Path d={`M70 ${top + 16}h90m24 0h30M170 ${height - 28}h40m22 0h86`} stroke={kitchenTints.grain} />
        <Circle cx={26} cy={top + 22} r={7} fill={kitchenTints.cloth} />
      </Backdrop>
      <At x={66} y={table - 44} w={72} h={96}>
        <Loop from={{ turn: -4 }} to={{ turn: 4, y: cheering ? -10 : 0 }} ms={cheering ? 240 : 1400}>
          <Cook />
        </Loop>
      </At>
      {STEAM.map((offset, puff) => (
        <Wisp
          key={offset}
          x={pot.x + offset}
          y={pot.y - 24}
          size={16}
          edge={colors.faint}
          to={{ y: -26, scale: 1.5 }}
          ms={1500 + puff * 330}
        />
      ))}
      <Prop name="pot-of-food" {...pot} size={78} />
      <Prop name="tomato" x={272} y={table - 6} size={38} />
      <Prop name="carrot" x={318} y={table - 10} size={46} />
    </>
  );
});
