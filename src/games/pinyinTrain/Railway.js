import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { railwayTints } from '../../theme/games.js';
import { Backdrop, Prop, groundPath, useBoard } from '../kit';

const PEAKS = [
  { x: -30, tall: 130 },
  { x: 330, tall: 140 },
  { x: 190, tall: 176 },
];
const FLAKES = [
  { x: 140, ms: 6200 },
  { x: 262, ms: 4800 },
  { x: 334, ms: 7400 },
];

/** Where the rails lie: the main line, then the yard's two sidings. */
export function tracksOf({ height, slack }) {
  const main = 186 + slack * 0.5;
  return [main, main + (height - main) * 0.5, height - 14];
}

export const Railway = memo(function Railway() {
  const { edges, ...board } = useBoard();
  const tracks = tracksOf(board);
  const [main] = tracks;
  return (
    <>
      <Backdrop color={colors.mist}>
        {PEAKS.map(({ x, tall }) => (
          <G key={x}>
            <Path d={`M${x} ${main - tall}l${tall} ${tall}h${-2 * tall}Z`} fill={railwayTints.mountain} />
            <Path d={`M${x} ${main - tall}l44 44l-24 -6l-16 16l-18 -16l-30 6Z`} fill={colors.white} />
          </G>
        ))}
        <Path d={groundPath(edges, main - 88, { rise: 5, length: 170 })} fill={railwayTints.snow} />
        {tracks.map((y) => (
          <G key={y} strokeLinecap="butt">
            <Path
              d={`M${edges.left} ${y + 5}H${edges.right}`}
              stroke={colors.wood}
              strokeWidth={8}
              strokeDasharray="14 12"
            />
            <Path d={`M${edges.left} ${y}H${edges.right}`} strokeWidth={4} />
          </G>
        ))}
      </Backdrop>
      <Prop name="snowman-without-snow" x={268} y={main - 110} size={50} />
      {FLAKES.map(({ x, ms }) => (
        <Prop
          key={x}
          name="snowflake"
          x={x}
          y={8}
          size={18}
          oneWay
          to={{ x: -24, y: main - 100, turn: 180, opacity: 0 }}
          ms={ms}
        />
      ))}
    </>
  );
});
