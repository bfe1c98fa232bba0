import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { At, Box, Drawing, Letters } from '../kit';

export const SEAT = { w: 76, h: 84 };
const SEATS_A_DECK = 4;
const STEP = { x: 79, y: 89 };
const NOSE = 26;
const ROOF = 10;
const CHASSIS = 42;

/** A bus for `count` seats, with a second deck past four. Seats run as text does, in the bus's own coordinates. */
export function planBus(count) {
  const decks = Math.ceil(count / SEATS_A_DECK);
  const columns = Math.ceil(count / decks);
  const seats = Array.from({ length: count }, (_, seat) => ({
    x: NOSE + ((seat % columns) + 0.5) * STEP.x,
    y: ROOF + (Math.floor(seat / columns) + 0.5) * STEP.y,
  }));
  return { seats, w: NOSE + columns * STEP.x + 10, h: ROOF + decks * STEP.y + CHASSIS };
}

export function Bus({ plan: { seats, w, h }, color, children }) {
  const floor = h - 16;
  return (
    <Box w={w} h={h}>
      <Drawing w={w} h={h}>
        <Path d={`M40 2H${w - 20}q18 0 18 18V${floor - 8}q0 8 -8 8H10q-8 0 -8 -8V48Q2 2 40 2Z`} fill={color} />
        <Path d={`M2 ${floor - 76}h12q7 0 7 7v32q0 7 -7 7H2Z`} fill={colors.mist} />
        <Path d={`M30 ${floor - 16}H${w - 12}`} stroke={colors.white} strokeWidth={5} />
        <Circle cx={13} cy={floor - 15} r={6} fill={colors.cream} strokeWidth={2.5} />
        {seats.map(({ x, y }, seat) => (
          <Rect key={seat} x={x - 36} y={y - 41} width={72} height={82} rx={14} fill={colors.mist} />
        ))}
        {[52, w - 44].map((x) => (
          <G key={x}>
            <Circle cx={x} cy={floor - 2} r={16} fill={colors.ink} />
            <Circle cx={x} cy={floor - 2} r={8} fill={colors.faint} />
          </G>
        ))}
      </Drawing>
      {seats.map((place, seat) => (
        <At key={seat} {...place} w={40}>
          <Letters text={String(seat + 1)} size={30} color={colors.muted} />
        </At>
      ))}
      {children}
    </Box>
  );
}
