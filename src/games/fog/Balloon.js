import { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { airfieldTints } from '../../theme/games.js';
import { At, Box, Drawing, Letters, Sprite } from '../kit';

/** `glyphY` and `basketY` are measured down from its middle. */
export const BALLOON = { w: 200, h: 270, glyphY: -43, basketY: 106 };
const ENVELOPE = 'M78 196C60 166 4 150 4 92A96 89 0 0 1 196 92C196 150 140 166 122 196Z';

export function Balloon({ glyph, number, passenger }) {
  const { w, h, glyphY } = BALLOON;
  const color = airfieldTints.balloons[number % airfieldTints.balloons.length];
  return (
    <Box w={w} h={h}>
      <Drawing w={w} h={h}>
        <Path d="M80 196L68 238M120 196L132 238" strokeWidth={2.5} />
        <Path d={ENVELOPE} fill={color} />
        <Path d="M86 196C20 130 12 10 100 3C188 10 180 130 114 196Z" fill={colors.cream} />
        <Path d="M95 196C64 130 62 20 100 3C138 20 136 130 105 196Z" fill={color} />
        <Rect x={74} y={190} width={52} height={10} rx={5} fill={colors.mustard} />
        <Circle cx={w / 2} cy={h / 2 + glyphY} r={66} fill={colors.white} />
      </Drawing>
      <At x={w / 2} y={h / 2 + glyphY - 2} w={132}>
        <Letters text={glyph} size={98} />
      </At>
      <At x={w / 2} y={222} w={46}>
        {passenger && <Sprite name={passenger} size={46} />}
      </At>
      <At x={w / 2} y={252} w={84} h={38}>
        <Drawing w={84} h={38}>
          <Path d="M8 8H76L70 36H14Z" fill={colors.wood} />
          <Path d="M12 23H72M28 10V36M42 10V36M56 10V36" strokeWidth={1.5} />
          <Rect x={3} y={2} width={78} height={10} rx={5} fill={colors.peach} />
        </Drawing>
      </At>
    </Box>
  );
}
