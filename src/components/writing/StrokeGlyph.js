import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';
import { VIEW_BOX } from './paths';

/** A character drawn from its strokes, each in the colour that `colorOf(index)` gives. */
export function StrokeGlyph({ strokes, size, colorOf = () => colors.ink }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      {strokes.map(({ path }, index) => (
        <Path key={index} d={path} fill={colorOf(index)} />
      ))}
    </Svg>
  );
}
