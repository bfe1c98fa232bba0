import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AVATAR_IDS } from '../../../functions/core/forms';
import { Label } from '../../components/Label';
import { Picture } from '../../components/Picture';
import { Tap } from '../../components/Tap';
import { colors, spacing } from '../../theme';

export function AvatarField({ control }) {
  const { t } = useTranslation('account');
  const { field } = useController({ control, name: 'avatarId' });
  return (
    <View style={styles.field}>
      <Label size={16} color={colors.muted}>
        {t('child.avatar')}
      </Label>
      <View style={styles.grid}>
        {AVATAR_IDS.map((id) => (
          <Tap
            key={id}
            label={t(`avatars.${id}`)}
            bare={id !== field.value}
            selected={id === field.value}
            color={colors.lavender}
            onPress={() => field.onChange(id)}
            style={styles.avatar}
          >
            <Picture name={id} size={50} />
          </Tap>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  avatar: { width: '25%', height: 72 },
});
