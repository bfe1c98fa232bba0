import { memo } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { ranchTints } from '../../theme/games.js';
import { At, Backdrop, Box, Drawing, Letters, Prop, Wildflowers, groundPath, stepsAcross, useBoard } from '../kit';

export const SHEEP = { w: 112, h: 84 };
const POST_STEP = 44;
const CURLS = 11;
const FLEECE = Array.from({ length: CURLS + 1 }, (_, curl) => {
  const angle = (2 * Math.PI * curl) / CURLS;
  return `${curl === 0 ? 'M' : 'A12 12 0 0 1'} ${66 + 37 * Math.cos(angle)} ${38 + 29 * Math.sin(angle)}`;
}).join('');

export const Sheep = memo(function Sheep({ glyph, found }) {
  const wool = found ? colors.mustard : colors.white;
  return (
    <Box {...SHEEP}>
      <Drawing {...SHEEP}>
        <Path d="M48 66V80M84 66V80" strokeWidth={6} />
        <Path d={FLEECE} fill={wool} />
        <Ellipse cx={20} cy={40} rx={15} ry={17} fill={ranchTints.face} />
        <Path d="M8 28a7 7 0 0 1 5 -10a8 8 0 0 1 14 0a7 7 0 0 1 5 10q-12 5 -24 0Z" fill={wool} strokeWidth={2.5} />
        <Circle cx={14} cy={39} r={1} />
        <Circle cx={25} cy={39} r={1} />
        <Path d="M15 47q4.5 4 9 0" fill="none" strokeWidth={2} />
      </Drawing>
      <At x={68} y={37} w={64}>
        <Letters text={glyph} size={47} />
      </At>
    </Box>
  );
});

export const Ranch = memo(function Ranch({ fence }) {
  const { edges } = useBoard();
  const posts = stepsAcross(edges, POST_STEP).map((x) => `M${x + 8} ${fence}v-26l6 -7l6 7v26Z`);
  return (
    <>
      <Backdrop color={ranchTints.sky}>
        <Path d={groundPath(edges, fence - 44, { rise: 12, length: 190 })} fill={colors.meadow} />
        <Path d={`M256 ${fence - 16}v-42l16 -20l24 -10l24 10l16 20v42Z`} fill={colors.coral} />
        <Path d={`M280 ${fence - 18}v-34h32v34l-32 -34m32 0l-32 34`} fill="none" stroke={colors.white} />
        <Path d={groundPath(edges, fence - 14)} fill={colors.grass} />
        <Path d={`M${edges.left - 4} ${fence - 21}H${edges.right + 4}v9H${edges.left - 4}Z`} fill={colors.wood} />
        <Path d={posts.join('')} fill={colors.cream} />
        <Wildflowers top={fence + 16} />
      </Backdrop>
      <Prop name="tractor" x={56} y={fence - 58} size={46} from={{ x: 26 }} to={{ x: -10 }} ms={5200} />
    </>
  );
});
