import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { HintHand } from '../../../components/HintHand';
import { Panel } from '../../../components/Panel';
import { colors, radii } from '../../../theme';

const SIDE = 76;
// prettier-ignore
const CONTOURS = {
  1: { points: [[12, 24], [62, 24]], head: 'm-10 -9l10 9l-10 9' },
  2: { points: [[14, 58], [60, 16]], head: 'm-14 0h14v14' },
  3: { points: [[11, 30], [33, 60], [61, 18]], head: 'm-13 3l13 -3l3 13' },
  4: { points: [[16, 14], [60, 60]], head: 'm-14 0h14v-14' },
};

/** The shape of a tone, with a hand that draws it in the air as a teacher's does. A neutral tone has none. */
export function ToneSlide({ tone }) {
  const { t } = useTranslation('read');
  if (!CONTOURS[tone]) return null;
  const { points, head } = CONTOURS[tone];
  const route = points.map(([x, y]) => ({ x, y }));
  return (
    <Panel accessible role="img" aria-label={t(`tone.${tone}`)} style={styles.card}>
      <Svg width={SIDE} height={SIDE}>
        <Path
          d={`M${points.join('L')}${head}`}
          fill="none"
          stroke={colors.coral}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <HintHand from={route[0]} via={route.slice(1, -1)} to={route.at(-1)} size={32} />
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radii.medium, boxShadow: 'none' } });
