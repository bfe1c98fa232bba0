import { StyleSheet } from 'react-native';
import { Label } from '../../components/Label';
import { Tap } from '../../components/Tap';
import { colors, sizes, spacing } from '../../theme';

/** One of many choices that wrap onto several lines. */
export function Chip({ title, chosen, style, children, ...rest }) {
  return (
    <Tap
      label={title}
      selected={chosen}
      color={chosen ? colors.mustard : colors.white}
      style={[styles.chip, !chosen && styles.flat, style]}
      {...rest}
    >
      {children}
      <Label size={17} numberOfLines={1} style={styles.title}>
        {title}
      </Label>
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.parentTarget,
    paddingHorizontal: spacing.md,
  },
  flat: { boxShadow: 'none' },
  title: { flexShrink: 1 },
});
