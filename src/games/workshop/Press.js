import { Circle, Rect } from 'react-native-svg';
import { GRID } from '../../learning/polyline.js';
import { colors } from '../../theme';
import { factoryTints } from '../../theme/games.js';
import { At, Box, Drawing, Enter, Strokes, Tile } from '../kit';

export const CASING = 17;
const INSET = 22;

function Outline({ box: { x, y, w, h } }) {
  return (
    <Rect
      x={x - w / 2 + INSET}
      y={y - h / 2 + INSET}
      width={w - 2 * INSET}
      height={h - 2 * INSET}
      rx={60}
      fill={colors.cream}
      stroke={colors.coral}
      strokeWidth={13}
      strokeDasharray={[34, 34]}
    />
  );
}

/** The machine's window: dashed `slots` still to fill, and each of the `fitted` parts in its own colour. */
export function Press({ side, parts, fitted, slots = [] }) {
  const w = side + 2 * CASING;
  const middle = { x: w / 2, y: w / 2, w };
  const rivets = [12, w - 12].flatMap((cx) => [12, w - 12].map((cy) => ({ cx, cy })));
  return (
    <Box w={w}>
      <Tile w={w} color={colors.sky} radius={20} />
      <At {...middle}>
        <Drawing w={w}>
          <Rect x={CASING - 2} y={CASING - 2} width={side + 4} height={side + 4} rx={16} fill={colors.white} />
          {rivets.map((rivet, index) => (
            <Circle key={index} {...rivet} r={3} fill={colors.white} strokeWidth={2} />
          ))}
        </Drawing>
      </At>
      <At {...middle}>
        <Drawing w={side} viewBox={`0 0 ${GRID} ${GRID}`}>
          {slots
            .flatMap((slot) => (slot.inner ? [slot, slot.inner] : slot))
            .map((box, index) => (
              <Outline key={index} box={box} />
            ))}
        </Drawing>
      </At>
      {fitted.map((part) => (
        <At key={part} {...middle}>
          <Enter from={{ scale: 1.3, opacity: 0 }} ms={320}>
            <Strokes strokes={parts[part].strokes} side={side * 0.94} color={factoryTints.parts[part]} />
          </Enter>
        </At>
      ))}
    </Box>
  );
}
