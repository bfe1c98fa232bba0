import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { Label } from '../../../components/Label';
import { useBox } from '../../../components/useBox';
import { colors, fonts, spacing } from '../../../theme';

/** In the order that they are drawn: mastered characters lie on top of the learned ones. */
export const SERIES = [
  { name: 'learned', color: colors.mustard },
  { name: 'mastered', color: colors.teal },
];

/** As wide as its parent; `children(width)` draws it, and `label` says it in words. */
export function Chart({ label, height, children }) {
  const [box, onLayout] = useBox();
  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout} style={{ height }}>
      {box && (
        <Svg aria-hidden width={box.width} height={height}>
          {children(box.width)}
        </Svg>
      )}
    </View>
  );
}

export const ChartText = ({ children, ...rest }) => (
  <Text fontFamily={fonts.text} fontSize={13} fill={colors.muted} textAnchor="middle" {...rest}>
    {String(children)}
  </Text>
);

export function Legend() {
  const { t } = useTranslation('parent');
  return (
    <View style={styles.legend}>
      {SERIES.map(({ name, color }) => (
        <View key={name} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Label size={14}>{t(`report.${name}`)}</Label>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: spacing.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 14, height: 14, borderRadius: 7, borderWidth: 2, borderColor: colors.ink },
});
