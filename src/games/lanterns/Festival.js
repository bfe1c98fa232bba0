import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { festivalTints } from '../../theme/games.js';
import { At, Backdrop, Drawing, Loop, Prop, groundPath, scatter, stepsAcross, useBoard } from '../kit';

const HOUSE = 130;
const STARS = 40;
const RAYS = 14;
const BODY = 'M130 50H230Q352 56 352 200T230 350H130Q8 344 8 200T130 50Z';
const RIBS = 'M140 52Q52 70 52 200T140 348M160 52Q116 90 116 200T160 348';

/** A paper lantern `w` wide, centred on the middle of its paper. */
export function Lantern({ w, bright }) {
  const rib = bright ? festivalTints.brightRib : festivalTints.darkRib;
  return (
    <Drawing w={w} h={(w * 400) / 360} viewBox="0 0 360 400">
      <G strokeWidth={Math.max(3, 720 / w)}>
        <Path d="M180 0V40M156 360V392M168 360V398M180 360V392M192 360V398M204 360V392" stroke={colors.mustard} />
        <Path d={BODY} fill={bright ? festivalTints.bright : festivalTints.dark} />
        <Path d={RIBS} fill="none" stroke={rib} />
        <Path d={RIBS} fill="none" stroke={rib} transform="translate(360 0) scale(-1 1)" />
        <Rect x={122} y={34} width={116} height={20} rx={6} fill={colors.mustard} />
        <Rect x={122} y={346} width={116} height={20} rx={6} fill={colors.mustard} />
      </G>
    </Drawing>
  );
}

export function Firework({ x, y, color, delay }) {
  const rays = Array.from({ length: RAYS }, (_, index) => {
    const [across, down] = [Math.cos, Math.sin].map((part) => part((2 * Math.PI * index) / RAYS));
    return `M${80 + 36 * across} ${80 + 36 * down}L${80 + 74 * across} ${80 + 74 * down}`;
  });
  return (
    <At x={x} y={y} w={160}>
      <Loop oneWay from={{ scale: 0 }} to={{ scale: 1.15, opacity: 0.15 }} ms={850} delay={delay}>
        <Drawing w={160}>
          <Path d={rays.join('')} stroke={color} strokeWidth={6} strokeDasharray={[22, 12, 1, 12]} />
        </Drawing>
      </Loop>
    </At>
  );
}

/** A starry night over tiled roofs, with a rope across it at `rope` and a cord that hangs down to `cordTo`. */
export const Festival = memo(function Festival({ rope, cordTo }) {
  const { edges, height } = useBoard();
  const houses = stepsAcross(edges, HOUSE).map((x, index) => ({ x, y: height - 42 + (index % 2) * 18 }));
  return (
    <>
      <Backdrop color={colors.night}>
        <G stroke="none">
          {scatter(STARS, { ...edges, bottom: height }).map(({ x, y }, index) => (
            <Circle key={x} cx={x} cy={y} r={1 + (index % 3) * 0.5} fill={colors.cream} />
          ))}
          {houses.map(({ x, y }) => (
            <G key={x} transform={`translate(${x} ${y})`}>
              <Path
                d={`M-4 -8Q22 -4 32 -34H98Q108 -4 134 -8L130 6V${edges.bottom - y}H0V6Z`}
                fill={festivalTints.roofs}
              />
              <Path d="M38 10h16v16h-16ZM76 10h16v16h-16Z" fill={colors.mustard} />
            </G>
          ))}
        </G>
        <Path d={groundPath(edges, height + 8)} fill={festivalTints.street} stroke="none" />
        <Path d={`M${edges.left} ${rope}H${edges.right}`} stroke={colors.wood} />
        <Path d={`M180 ${rope}V${cordTo}`} stroke={colors.mustard} />
      </Backdrop>
      <Prop name="full-moon" x={318} y={rope - 28} size={40} />
    </>
  );
});
