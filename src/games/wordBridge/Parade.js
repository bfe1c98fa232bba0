import { Path } from 'react-native-svg';
import { gorgeTints } from '../../theme/games.js';
import { At, Drawing, Enter, Loop, Sprite } from '../kit';

const CHICKS = [0, 1, 2];
const BOW = { w: 300, h: 150 };
const BAND = 11;

/** The finale: a rainbow rises over the `first` deck, and chicks run after 芽芽 along the `last`. */
export function Parade({ first, last }) {
  return (
    <>
      <At x={180} y={first - BOW.h / 2} {...BOW}>
        <Enter from={{ y: BOW.h / 2, scale: 0 }} ms={700}>
          <Drawing {...BOW}>
            {gorgeTints.rainbow.map((color, band) => {
              const radius = BOW.h - (band + 0.5) * BAND;
              const arch = `M${BOW.w / 2 - radius} ${BOW.h}a${radius} ${radius} 0 0 1 ${2 * radius} 0`;
              return <Path key={color} d={arch} fill="none" stroke={color} strokeWidth={BAND + 0.5} />;
            })}
          </Drawing>
        </Enter>
      </At>
      {CHICKS.map((chick) => (
        <At key={chick} x={228 - chick * 52} y={last - 22} w={40} z={3}>
          <Enter from={{ x: -420 }} ms={1400} delay={chick * 140}>
            <Loop from={{ scaleX: -1 }} to={{ scaleX: -1, y: -12 }} ms={190} delay={chick * 60}>
              <Sprite name="baby-chick" size={40} />
            </Loop>
          </Enter>
        </At>
      ))}
    </>
  );
}
