import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';

export function PageDots({ turn, count }) {
  const { t } = useTranslation('library');
  return (
    <View
      accessible
      testID={`page-${turn + 1}`}
      role="img"
      aria-label={t('place', { page: turn + 1, count })}
      style={styles.row}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.dot, index === turn && styles.current]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingBottom: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.wood },
  current: { width: 22, backgroundColor: colors.ink },
});
