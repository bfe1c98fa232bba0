import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../../components/RoundButton';
import { spacing, wideColumn } from '../../theme';

export function TaskHeader({ onClose, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <RoundButton testID="leave" icon="x" label={t('close')} onPress={onClose} />
      <View style={styles.middle}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...wideColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  middle: { flex: 1, gap: spacing.xs + 1 },
});
