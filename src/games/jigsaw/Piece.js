import { memo, useId } from 'react';
import { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';
import { GRID } from '../../learning/polyline.js';
import { colors } from '../../theme';
import { Drawing } from '../kit';
import { KNOB } from './cut.js';

const MARGIN = KNOB + 14;
const MIDDLE = GRID / 2;

/** The character on a round plate, whose rim tells apart pieces that hold no ink. */
export function Artwork({ strokes, tint }) {
  return (
    <G stroke="none">
      <Circle cx={MIDDLE} cy={MIDDLE} r={GRID} fill={tint} />
      <Circle cx={MIDDLE} cy={MIDDLE} r={478} fill={colors.white} />
      <G transform="translate(102 102) scale(0.8)">
        {strokes.map((path, index) => (
          <Path key={index} d={path} fill={colors.ink} />
        ))}
      </G>
    </G>
  );
}

/** One piece, at the size that it has in a puzzle `side` units wide. */
export const Piece = memo(function Piece({ piece, strokes, tint, side }) {
  const clipId = useId();
  const [w, h] = [piece.width + 2 * MARGIN, piece.height + 2 * MARGIN];
  return (
    <Drawing w={(w * side) / GRID} h={(h * side) / GRID} viewBox={`${piece.x - w / 2} ${piece.y - h / 2} ${w} ${h}`}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={piece.outline} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Artwork strokes={strokes} tint={tint} />
      </G>
      <Path d={piece.outline} fill="none" strokeWidth={14} />
    </Drawing>
  );
});
