import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, fonts } from '../../theme';
import { At, Box, Drawing, Letters, ToneMark, Wisp } from '../kit';

export const ENGINE = { w: 118, h: 124 };
export const WAGON = { w: 78, h: 76 };
const STEAM = { from: { scale: 0.4 }, to: { x: 12, y: -52, scale: 1.6 } };

function Wheels({ xs, y, r }) {
  return xs.map((x) => (
    <G key={x}>
      <Circle cx={x} cy={y} r={r} fill={colors.host} />
      <Circle cx={x} cy={y} r={r / 3} fill={colors.white} stroke="none" />
    </G>
  ));
}

export function Engine({ glyph, steaming }) {
  const ms = steaming ? 500 : 2000;
  return (
    <Box {...ENGINE}>
      {[0, 1].map((puff) => (
        <Wisp key={puff} x={24} y={26} size={20} {...STEAM} ms={ms} delay={(puff * ms) / 2} />
      ))}
      <Drawing {...ENGINE}>
        <Path d="M17 62L12 36H34L29 62Z" fill={colors.mustard} />
        <Rect x={4} y={58} width={60} height={46} rx={18} fill={colors.teal} />
        <Rect x={38} y={18} width={76} height={88} rx={8} fill={colors.coral} />
        <Rect x={33} y={9} width={83} height={12} rx={6} fill={colors.host} />
        <Rect x={44} y={27} width={64} height={66} rx={10} fill={colors.white} />
        <Path d="M14 102L2 118H22V102Z" fill={colors.mustard} />
        <Wheels xs={[36, 66, 96]} y={110} r={12} />
      </Drawing>
      <At x={76} y={59} w={66}>
        <Letters text={glyph} size={53} />
      </At>
    </Box>
  );
}

export function Wagon({ text, tone, color, font = fonts.pinyin }) {
  return (
    <Box {...WAGON}>
      <Drawing {...WAGON}>
        <Path d="M0 52H78" strokeWidth={5} />
        <Rect x={4} y={3} width={70} height={58} rx={10} fill={color} />
        <Rect x={9} y={8} width={60} height={44} rx={7} fill={colors.white} stroke="none" />
        <Wheels xs={[22, 56]} y={65} r={9} />
      </Drawing>
      <At x={WAGON.w / 2} y={29} w={WAGON.w}>
        {tone ? (
          <ToneMark tone={tone} size={44} />
        ) : (
          <Letters text={text} size={Math.min(34, 100 / text.length)} font={font} />
        )}
      </At>
    </Box>
  );
}

export function MissingWagon({ color, wanted }) {
  return (
    <Box {...WAGON}>
      <Drawing {...WAGON}>
        <Rect
          x={4}
          y={3}
          width={70}
          height={58}
          rx={10}
          fill={color}
          fillOpacity={wanted ? 0.9 : 0.3}
          strokeDasharray="6 8"
          strokeWidth={2.5}
        />
      </Drawing>
      <At x={WAGON.w / 2} y={31} w={WAGON.w}>
        {wanted && <Letters text="?" size={36} font={fonts.pinyin} />}
      </At>
    </Box>
  );
}
