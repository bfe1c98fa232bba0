import { StyleSheet, View } from 'react-native';
import { colors, outline, radii } from '../theme';
import { Picture } from './Picture';

export function Avatar({ avatarId, size = 56 }) {
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Picture name={avatarId} size={size * 0.7} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    ...outline,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.lavender,
  },
});
