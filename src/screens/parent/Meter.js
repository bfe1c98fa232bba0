import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

/** A bar of `{ share, color }` fills, later ones on top. The figure beside it carries the meaning. */
export function Meter({ fills }) {
  return (
    <View aria-hidden style={[styles.track, fills.length === 0 && styles.unmeasured]}>
      {fills.map(({ share, color }) => (
        <View key={color} style={[styles.fill, { width: `${100 * Math.min(1, share)}%`, backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 16,
    borderWidth: 2,
    borderColor: colors.ink,
    borderRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: colors.white,
  },
  unmeasured: { borderColor: colors.faint, backgroundColor: colors.paper },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
