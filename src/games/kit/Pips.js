import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { kitTints } from '../../theme/games.js';

export function Pips({ done, total }) {
  const { t } = useTranslation('games');
  return (
    <View accessible role="img" aria-label={t('progress', { done, total })} style={styles.row}>
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.pip, index < done && styles.done, index === done && styles.current]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: 6,
    margin: -4,
    padding: 4,
    borderRadius: radii.round,
    backgroundColor: kitTints.pipsGround,
  },
  pip: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.ink,
    backgroundColor: colors.white,
  },
  done: { backgroundColor: colors.teal },
  current: { width: 28, backgroundColor: colors.mustard },
});
