import { Pressable, StyleSheet, View } from 'react-native';
import { colors, outline, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Label } from './Label';

/** A checkbox or radio row, for parents. */
export function Choice({ role = 'radio', checked, title, detail, ...rest }) {
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...rest}
    >
      <View style={[styles.mark, role === 'radio' && styles.round, checked && styles.checked]}>
        {checked && <Icon name="check" size={18} />}
      </View>
      <View style={styles.words}>
        <Label size={17}>{title}</Label>
        {detail && (
          <Label size={14} color={colors.muted}>
            {detail}
          </Label>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.parentTarget },
  pressed: { opacity: 0.6 },
  mark: {
    ...outline,
    width: 28,
    height: 28,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.white,
  },
  round: { borderRadius: radii.round },
  checked: { backgroundColor: colors.mustard },
  words: { flex: 1 },
});
