import { memo } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { villageTints } from '../../theme/games.js';
import { At, Backdrop, Box, Drawing, Enter, Letters, Prop, Wisp, groundPath, useBoard } from '../kit';

export const HOUSE = { w: 118, h: 190 };
export const WINDOWS = [34, 84].map((x) => ({ x, y: 114 }));
const PANE = 46;
const SMOKE = { from: { scale: 0.2 }, to: { x: 12, y: -56 }, ms: 1200 };

function Smoke() {
  return [0, 600].map((delay) => <Wisp key={delay} x={97} y={8} size={26} edge="none" {...SMOKE} delay={delay} />);
}

/** A radical's house: its sign on the roof, its meaning on the door, and a lit window for each character of `guests`. */
export const House = memo(function House({ radical, picture, color, guests }) {
  return (
    <Box {...HOUSE}>
      {guests.length > 0 && <Smoke />}
      <Drawing {...HOUSE}>
        <Rect x={88} y={16} width={17} height={44} fill={colors.wood} />
        <Rect x={6} y={78} width={106} height={109} fill={colors.cream} />
        <Path d="M2 82Q6 26 59 3Q112 26 116 82Z" fill={color} />
        <Circle cx={59} cy={47} r={30} fill={colors.white} />
        <Path d="M35 187V166A24 22 0 0 1 83 166V187Z" fill={colors.white} />
        {WINDOWS.map(({ x, y }, index) => (
          <Rect
            key={x}
            x={x - PANE / 2}
            y={y - PANE / 2}
            width={PANE}
            height={PANE}
            rx={8}
            strokeWidth={2.5}
            fill={guests[index] ? villageTints.litWindow : villageTints.darkWindow}
          />
        ))}
        {WINDOWS.slice(guests.length).map(({ x, y }) => (
          <Path key={x} d={`M${x - PANE / 2} ${y}h${PANE}M${x} ${y - PANE / 2}v${PANE}`} strokeWidth={2} />
        ))}
      </Drawing>
      <At x={59} y={46} w={60}>
        <Letters text={radical} size={46} color={colors.highlight} />
      </At>
      <Prop name={picture} x={59} y={167} size={32} />
      {[...guests].map((glyph, index) => (
        <At key={glyph} {...WINDOWS[index]} w={PANE}>
          <Enter delay={180}>
            <Letters text={glyph} size={37} />
          </Enter>
        </At>
      ))}
    </Box>
  );
});

/** Hills at sunset, and a lane that the houses stand on at `lane`. At `night` the moon is up. */
export const Village = memo(function Village({ lane, night }) {
  const { edges } = useBoard();
  return (
    <>
      <Backdrop color={night ? colors.night : villageTints.sky}>
        <Path
          d={groundPath(edges, lane - 280, { rise: 10, length: 260 })}
          fill={night ? colors.host : villageTints.sunset}
          stroke="none"
        />
        {!night && <Circle cx={240} cy={lane - 160} r={46} fill={colors.cheek} stroke="none" />}
        <Path d={groundPath(edges, lane - 150, { rise: 22, length: 170 })} fill={villageTints.farHills} stroke="none" />
        <Path d={groundPath(edges, lane - 84, { rise: 14, length: 240, shift: 130 })} fill={colors.grass} />
        <Path d={groundPath(edges, lane - 2)} fill={colors.sand} />
      </Backdrop>
      <Prop
        name={night ? 'full-moon' : 'cloud'}
        x={306}
        y={Math.max(edges.top + 44, -24)}
        size={60}
        from={{ x: -10 }}
        to={{ x: 10 }}
        ms={5200}
      />
    </>
  );
});
