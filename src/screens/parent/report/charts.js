import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Text } from 'react-native-svg';
import { Label } from '../../../components/Label';
import { useBox } from '../../../components/useBox';
import { colors, fonts, spacing } from '../../../theme';
import { dayName } from '../dates';

/** In the order that they are drawn: mastered characters lie on top of the learned ones. */
export const SERIES = [
  { name: 'learned', color: colors.mustard },
  { name: 'mastered', color: colors.teal },
];

const AXIS_HEIGHT = 24;

/** The days from `since` to `today` along a `base` line. `children(width)` draws above it; `label` says it in words. */
export function Chart({ label, base, since, today, children }) {
  const [box, onLayout] = useBox();
  const height = base + AXIS_HEIGHT;
  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout} style={{ height }}>
      {box && (
        <Svg aria-hidden width={box.width} height={height}>
          <Line x1={0} x2={box.width} y1={base} y2={base} stroke={colors.ink} strokeWidth={1.5} />
          <ChartText x={0} y={height - 4} textAnchor="start">
            {dayName(since, today)}
          </ChartText>
          <ChartText x={box.width} y={height - 4} textAnchor="end">
            {dayName(today, today)}
          </ChartText>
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
