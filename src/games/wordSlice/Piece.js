import { Circle, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { At, Box, Drawing, Enter, Letters } from '../kit';

const PEEL = 14;
const LEAF_ROOM = 46;
const LEAVES = 'M20 10Q-6 -8 0 -34Q20 -22 20 10Q14 -26 34 -42Q42 -14 20 10Q34 -20 62 -20Q52 6 20 10Z';

/** A length of vegetable, round at an end that it grew with and flat where it was cut. */
function outlineOf(x, y, w, h, [left, right]) {
  const [near, far] = [left, right].map((uncut) => (uncut ? 24 : 5));
  const [nearY, farY] = [left, right].map((uncut) => (uncut ? h / 2 : 5));
  return [
    `M${x + near} ${y}H${x + w - far}q${far} 0 ${far} ${farY}V${y + h - farY}q0 ${farY} ${-far} ${farY}`,
    `H${x + near}q${-near} 0 ${-near} ${-nearY}V${y + nearY}q0 ${-nearY} ${near} ${-nearY}Z`,
  ].join('');
}

function Tick() {
  return (
    <Enter>
      <Drawing w={24}>
        <Circle cx={12} cy={12} r={11} fill={colors.white} strokeWidth={2} />
        <Path d="M7 12.5l3.5 3.5l6.5 -8" fill="none" stroke={colors.link} />
      </Drawing>
    </Enter>
  );
}

/** `ends` says whether the piece has the vegetable's top, and its tip. */
export function Piece({ cells, ends, w, size, food, done }) {
  const h = size * 0.9 + 2 * PEEL;
  const leftOf = (cell) => cell.left - cells[0].left;
  const seams = cells.slice(1).filter(({ seam }) => seam);
  const flecks = cells.filter(({ mark }) => !mark).map((cell) => `M${leftOf(cell) + size * 0.4} 8h9m-4 ${h - 16}h5`);
  const frame = { w: w + 2 * LEAF_ROOM, h: h + 2 * LEAF_ROOM };
  return (
    <Box w={w} h={h}>
      <At x={w / 2} y={h / 2} {...frame}>
        <Drawing {...frame} viewBox={`${-LEAF_ROOM} ${-LEAF_ROOM} ${frame.w} ${frame.h}`}>
          {ends[0] && <Path d={LEAVES} fill={colors.leaf} transform={`scale(${size / 68})`} />}
          <Path d={outlineOf(0, 0, w, h, ends)} fill={food.skin} />
          <Path d={outlineOf(4, PEEL, w - 8, h - 2 * PEEL, ends)} fill={food.flesh} stroke="none" />
          <Path d={flecks.join('')} stroke={food.flesh} opacity={0.6} />
          <Path
            d={seams.map((cell) => `M${leftOf(cell)} 5V${h - 3}`).join('')}
            strokeWidth={1.5}
            strokeDasharray="3 7"
            opacity={0.5}
          />
        </Drawing>
      </At>
      {cells.map((cell) => (
        <At key={cell.cut} x={leftOf(cell) + size * (cell.mark ? 0.2 : 0.5)} y={h / 2} w={size}>
          <Letters text={cell.glyph} size={size * 0.7} />
        </At>
      ))}
      {done && (
        <At x={w / 2} y={h} w={24}>
          <Tick />
        </At>
      )}
    </Box>
  );
}
