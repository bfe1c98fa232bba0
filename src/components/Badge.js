import { StyleSheet, View } from 'react-native';
import { colors, outline, radii, spacing } from '../theme';
import { Label } from './Label';

/** A count or mark on its parent's top right corner. */
export function Badge({ text }) {
  return (
    <View style={styles.badge}>
      <Label size={15} allowFontScaling={false}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...outline,
    position: 'absolute',
    top: -12,
    right: -10,
    minWidth: 30,
    height: 30,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.coral,
  },
});
