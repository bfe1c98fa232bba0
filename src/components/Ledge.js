import { StyleSheet, View } from 'react-native';
import { colors, outline, spacing } from '../theme';

/** Holds the prompt under a list, which is then seen to scroll behind it. */
export function Ledge({ color = colors.cream, children }) {
  return <View style={[styles.ledge, { backgroundColor: color }]}>{children}</View>;
}

const styles = StyleSheet.create({
  ledge: { paddingTop: spacing.xs, borderTopWidth: outline.borderWidth, borderColor: colors.ink },
});
