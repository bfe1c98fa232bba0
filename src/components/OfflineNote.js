import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../context/online';
import { colors, spacing } from '../theme';
import { Icon } from './Icon';
import { Label } from './Label';

export function OfflineNote() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View testID="offline" role="status" style={styles.banner}>
      <Icon name="wifi-off" size={14} />
      <Label size={14}>{t('offline')}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: 2,
    backgroundColor: colors.sand,
  },
});
