import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, radii, spacing } from '../theme';
import { useLoop } from './useLoop';

/** A skeleton of a card and a row, the shape that most screens take. */
export function Loading() {
  const { t } = useTranslation();
  const phase = useLoop(1400);
  const pulse = useAnimatedStyle(() => ({ opacity: 0.3 + 0.5 * Math.sin(phase.get() * Math.PI) }));
  return (
    <Animated.View testID="loading" role="progressbar" aria-label={t('loading')} style={[styles.skeleton, pulse]}>
      <View style={[styles.block, styles.card]} />
      <View style={[styles.block, styles.row]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, alignSelf: 'stretch', minHeight: 160, gap: spacing.lg, padding: spacing.lg },
  block: { borderRadius: radii.large, backgroundColor: colors.faint },
  card: { flex: 5 },
  row: { flex: 1 },
});
