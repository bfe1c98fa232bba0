import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { colors, radii } from '../../theme';

const ICONS = { absent: 'download', unavailable: 'wifi-off', failed: 'rotate-cw', downloaded: 'check' };
const GROUNDS = { failed: colors.blush, downloaded: colors.grass };

/** The lock or download state in a cover's corner. */
export function ItemMark({ mark }) {
  return (
    <View testID={`mark-${mark}`} style={[styles.disc, { backgroundColor: GROUNDS[mark] ?? colors.white }]}>
      {mark === 'premium' && <Picture name="locked" size={20} />}
      {mark === 'downloading' && <ActivityIndicator aria-hidden color={colors.ink} />}
      {ICONS[mark] && <Icon name={ICONS[mark]} size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    top: 5,
    right: 5,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.ink,
    borderRadius: radii.round,
  },
});
