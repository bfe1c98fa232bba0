import { Circle, Ellipse, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { At, Box, Drawing, Letters } from '../kit';

export const FISH = { w: 150, h: 92 };

export function Fish({ glyph, color }) {
  return (
    <Box {...FISH}>
      <Drawing {...FISH}>
        <Path d="M116 48L146 22Q138 48 146 74Z" fill={color} />
        <Path d="M48 14Q72 -8 96 18Z" fill={color} />
        <Ellipse cx={64} cy={49} rx={61} ry={40} fill={color} />
        <Circle cx={72} cy={49} r={33} fill={colors.white} strokeWidth={2.5} />
        <Circle cx={23} cy={39} r={7.5} fill={colors.white} strokeWidth={2.5} />
        <Circle cx={21.5} cy={39} r={3.5} fill={colors.ink} stroke="none" />
        <Path d="M9 57Q16 63 24 58" fill="none" strokeWidth={2.5} />
      </Drawing>
      {glyph && (
        <At x={72} y={48} w={64}>
          <Letters text={glyph} size={47} />
        </At>
      )}
    </Box>
  );
}
