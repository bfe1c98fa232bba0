import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** The part of a lesson's screen between the header and the prompt. */
export function TaskArea({ style, ...rest }) {
  return <View style={[styles.area, style]} {...rest} />;
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
  },
});
