import Svg, { Path } from 'react-native-svg';
import { Scatter } from '../../components/Scatter';
import { colors } from '../../theme';
import { MIDDLE, STOP_HEIGHT, stopX } from './mapLayout';

const MARK_PITCH = 90;

const patchUnder = ({ x, foot, size }) =>
  `M${x - size * 0.7} ${foot - 4}a${size * 0.7} ${size * 0.2} 0 1 0 ${size * 1.4} 0a${size * 0.7} ${size * 0.2} 0 1 0 ${-size * 1.4} 0`;

function furnish(spots, { index, scenery, hasRiver }) {
  if (hasRiver) return [{ name: scenery.swimmer, x: spots[0].x, size: 56, foot: MIDDLE + (index % 2 ? 2 : 34) }];
  return spots.map((spot, place) => {
    const names = spot.large ? scenery.landmarks : scenery.trifles;
    return {
      ...spot,
      name: names[(index + 3 * place) % names.length],
      foot: spot.large ? 108 : 70 + 22 * ((index + place) % 3),
    };
  });
}

/** One stop's stretch of the path, with scenery on the free `spots`. */
export function MapGround({ index, width, scenery, spots, hasRiver }) {
  const [below, here, above] = [index - 1, index, index + 1].map((stop) => stopX(stop, width));
  const path = `M${below} ${MIDDLE + STOP_HEIGHT}C${below} ${STOP_HEIGHT} ${here} ${STOP_HEIGHT} ${here} ${MIDDLE}C${here} 0 ${above} 0 ${above} ${-MIDDLE}`;
  const river = `M-20 ${MIDDLE}Q${width / 4} ${MIDDLE - 36} ${width / 2} ${MIDDLE}T${width + 20} ${MIDDLE}`;
  const things = furnish(spots, { index, scenery, hasRiver });
  const marks = Array.from(
    { length: Math.ceil(width / MARK_PITCH) },
    (_, place) =>
      `M${place * MARK_PITCH + ((index * 37) % 60)} ${18 + (((index + 2) * (place + 3) * 29) % 104)}${scenery.mark}`,
  );
  return (
    <>
      <Svg aria-hidden width={width} height={STOP_HEIGHT} fill="none">
        <Path d={marks.join('')} stroke={scenery.markColor} strokeWidth={2.5} strokeLinecap="round" />
        {!hasRiver && <Path d={things.map(patchUnder).join('')} fill={scenery.patch} />}
        {hasRiver && <Path d={river} stroke={colors.ink} strokeWidth={66} />}
        {hasRiver && <Path d={river} stroke={colors.water} strokeWidth={60} />}
        <Path d={path} stroke={colors.ink} strokeWidth={38} />
        <Path d={path} stroke={scenery.path} strokeWidth={32} />
      </Svg>
      <Scatter
        pictures={things.map(({ name, size, x, foot }) => ({ name, size, left: x - size / 2, top: foot - size }))}
      />
    </>
  );
}
