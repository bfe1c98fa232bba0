import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { beachTints } from '../../theme/games.js';
import { At, Backdrop, Drawing, Glide, Loop, Prop, groundPath, scatter, useBoard } from '../kit';

export const WAVE_MS = 650;
const SCALLOP = 60;
const GRAINS = 70;
const STARFISH = 'M0 -17L5 -6L17 -5L8 4L11 16L0 9L-11 16L-8 4L-17 -5L-5 -6Z';

/** Sand, wet down to a little below `shore`, and smoothed around `y` for a character `side` wide. */
export const Beach = memo(function Beach({ shore, y, side }) {
  const { edges, width } = useBoard();
  return (
    <>
      <Backdrop color={beachTints.wetSand}>
        <G stroke="none">
          <Path d={groundPath(edges, shore + 26, { rise: 6, length: 90 })} fill={colors.sand} />
          {scatter(GRAINS, { ...edges, top: shore }).map(({ x, y }) => (
            <Circle key={x} cx={x} cy={y} r={1.6} fill={colors.wood} />
          ))}
          <Rect
            x={(width - side) / 2 - 10}
            y={y - side / 2}
            width={side + 20}
            height={side}
            rx={56}
            fill={beachTints.smoothSand}
          />
        </G>
        <Path d={STARFISH} fill={colors.peach} strokeWidth={2.5} transform={`translate(337 ${y + 96}) rotate(18)`} />
      </Backdrop>
      <Prop name="spiral-shell" x={22} y={y - 84} size={36} />
    </>
  );
});

/** The sea, whose edge lies at `shore` and, when `high`, runs up the beach by `reach`. */
export const Sea = memo(function Sea({ shore, reach, high }) {
  const { edges, width } = useBoard();
  const scallops = Math.ceil((edges.right - edges.left) / SCALLOP) + 2;
  const [w, h] = [scallops * SCALLOP, shore - edges.top + reach + 30];
  const water = (depth, shift) =>
    `M${-shift} -9V${h - depth}${`q${SCALLOP / 2} 26 ${SCALLOP} 0`.repeat(scallops + 1)}V-9Z`;
  return (
    <>
      <At x={width / 2} y={shore - h / 2} w={w} h={h} z={4}>
        <Glide to={{ y: high ? reach : 0 }} ms={WAVE_MS}>
          <Loop from={{ x: -14, y: -3 }} to={{ x: 14, y: 3 }} ms={2400}>
            <Drawing w={w} h={h}>
              <Path d={water(16, 0)} fill={colors.white} />
              <Path d={water(26, 0)} fill={beachTints.shallows} stroke="none" />
              <Path d={water(54, SCALLOP / 2)} fill={beachTints.sea} stroke="none" />
            </Drawing>
          </Loop>
        </Glide>
      </At>
      <Prop
        name="sailboat"
        x={312}
        y={Math.max(edges.top + 60, shore - 84)}
        size={48}
        z={4}
        from={{ x: -8, turn: -6 }}
        to={{ x: 8, turn: 6 }}
        ms={2100}
      />
    </>
  );
});

export const CASTLE = { w: 108, h: 128 };

export function Sandcastle() {
  return (
    <Drawing {...CASTLE}>
      <Path d="M54 36V3L80 12L54 21" fill={colors.coral} strokeWidth={2.5} />
      <Path d="M4 124L12 32H29V44H45V32H63V44H79V32H96L104 124Z" fill={colors.wood} />
      <Rect x={21} y={53} width={66} height={64} rx={14} fill={beachTints.smoothSand} strokeWidth={2.5} />
    </Drawing>
  );
}
