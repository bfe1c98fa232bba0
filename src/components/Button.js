import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../theme';
import { Icon } from './Icon';
import { Label } from './Label';
import { Tap } from './Tap';

/** A worded button, for parents. A `link` has no outline. */
export function Button({ title, icon, busy, disabled, link, style, ...rest }) {
  return (
    <Tap
      forParent
      label={title}
      bare={link}
      disabled={busy || disabled}
      aria-busy={busy}
      style={[styles.button, disabled && styles.disabled, style]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors.ink} /> : icon && <Icon name={icon} size={20} />}
      <Label center color={link ? colors.link : colors.ink} style={styles.title}>
        {title}
      </Label>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  title: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
});
