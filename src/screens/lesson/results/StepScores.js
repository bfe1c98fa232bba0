import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../../components/Glyph';
import { useTabletScale } from '../../../components/useTabletScale';
import { colors, outline, radii, spacing } from '../../../theme';

export function StepScores({ stepScores }) {
  const { t } = useTranslation('lesson');
  const scale = useTabletScale();
  return (
    <View style={styles.row}>
      {Object.entries(stepScores).map(([step, score]) => (
        <View key={step} testID={`score-${step}`} style={styles.score}>
          <Glyph glyph={t(`step.${step}.glyph`)} size={18 * scale} />
          <Glyph glyph={score ?? t('notAssessed')} size={14 * scale} color={colors.muted} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  score: {
    ...outline,
    flex: 1,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.small,
    backgroundColor: colors.white,
  },
});
