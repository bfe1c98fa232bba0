import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { Panel } from '../../components/Panel';
import { Picture } from '../../components/Picture';
import { Tap } from '../../components/Tap';
import { colors, outline, radii, spacing } from '../../theme';

const SHORT_NAME = 4;

/** A child's face, `size` across, over their name. The parent's pencil is kept small and out of the way. */
export function ChildBadge({ child: { nickname, avatarId }, size, color, onChoose, onEdit }) {
  const { t } = useTranslation('account');
  return (
    <View style={{ width: size }}>
      <Tap bare testID="child" label={nickname} onPress={onChoose}>
        <Panel color={color} style={[styles.disc, { width: size, height: size }]}>
          <Picture name={avatarId} size={size * 0.66} />
        </Panel>
        <Panel style={styles.plate}>
          <Label center size={Math.max(15, size * (nickname.length > SHORT_NAME ? 0.1 : 0.15))}>
            {nickname}
          </Label>
        </Panel>
      </Tap>
      <Tap bare testID="edit-child" label={t('children.edit', { nickname })} onPress={onEdit} style={styles.corner}>
        <View style={styles.pencil}>
          <Icon name="edit-2" size={16} />
        </View>
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  plate: {
    minWidth: '64%',
    marginTop: -spacing.lg,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.medium,
  },
  corner: { position: 'absolute', top: -spacing.md, right: -spacing.md },
  pencil: { ...outline, borderWidth: 2, padding: spacing.sm, borderRadius: radii.round, backgroundColor: colors.white },
});
