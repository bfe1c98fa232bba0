import { memo } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { theatreTints } from '../../theme/games.js';
import { At, Backdrop, Box, Drawing, Glide, Loop, Sprite, groundPath, useBoard } from '../kit';

export const HAT = { w: 150, h: 124 };
const SWAG = 72;
const PLANK = 34;

function Curtain({ edges, floor }) {
  const outer = edges.left - 10;
  const drape = (inset) => `M${52 - inset} ${edges.top}Q${44 - inset} ${floor * 0.4} ${4 - inset / 2} ${floor * 0.66}`;
  return (
    <>
      <Path d={`${drape(0)}Q20 ${floor * 0.85} 20 ${floor + 8}H${outer}V${edges.top}Z`} fill={theatreTints.curtain} />
      <Path d={drape(24) + drape(48)} fill="none" stroke={theatreTints.fold} />
      <Path d={`M${outer} ${floor * 0.66}H4`} stroke={colors.mustard} strokeWidth={9} />
    </>
  );
}

/** A conjuror's stage, with its boards at `floor`. */
export const Theatre = memo(function Theatre({ floor }) {
  const { edges, width } = useBoard();
  const swags = Math.ceil((edges.right - edges.left) / SWAG);
  const valance = `M${(width - swags * SWAG) / 2} ${edges.top - 4}v30${`q${SWAG / 2} 34 ${SWAG} 0`.repeat(swags)}v-30Z`;
  const planks = Array.from(
    { length: Math.ceil((edges.bottom - floor) / PLANK) },
    (_, index) => `M${edges.left} ${floor + (index + 1) * PLANK}H${edges.right}`,
  );
  return (
    <Backdrop color={theatreTints.wall}>
      <Path d={`M140 ${edges.top}h80L350 ${floor}H10Z`} fill={theatreTints.beam} stroke="none" />
      <Path d={groundPath(edges, floor)} fill={colors.wood} />
      <Path d={planks.join('')} stroke={theatreTints.boards} strokeWidth={2} />
      <Ellipse cx={width / 2} cy={floor + 46} rx={126} ry={26} fill={colors.cream} opacity={0.6} stroke="none" />
      <Curtain edges={edges} floor={floor} />
      <G transform={`translate(${width} 0) scale(-1 1)`}>
        <Curtain edges={edges} floor={floor} />
      </G>
      <Path d={valance} fill={theatreTints.curtain} />
    </Backdrop>
  );
});

/** The rabbit shows only its ears until it is `awake`, and dances when `cheering`. */
export function Hat({ awake, cheering }) {
  return (
    <Box {...HAT}>
      <At x={HAT.w / 2} y={60} w={68}>
        <Glide to={{ y: awake ? -28 : 0 }} ms={260}>
          <Loop
            from={{ turn: -5 }}
            to={cheering ? { turn: 14, scale: 1.15, y: -4 } : { turn: 5 }}
            ms={cheering ? 240 : 1300}
          >
            <Sprite name="rabbit-face" size={68} />
          </Loop>
        </Glide>
      </At>
      <At x={HAT.w / 2} y={HAT.h / 2} {...HAT}>
        <Drawing {...HAT}>
          <Path d="M32 62L27 112Q75 128 123 112L118 62Z" fill={colors.night} />
          <Path d="M31 68L29.5 86Q75 100 120.5 86L119 68Z" fill={colors.coral} />
          <Path d="M4 50Q75 66 146 50Q140 78 75 78Q10 78 4 50Z" fill={colors.host} />
        </Drawing>
      </At>
    </Box>
  );
}
