import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tap } from '../../components/Tap';
import { colors, radii, spacing } from '../../theme';
import { PottedPlant } from './PottedPlant';

/** A plant to tap, on its plot of the garden. */
export const Plant = memo(function Plant({ characterId, box, mastered, thirsty, onPress }) {
  const { t } = useTranslation('garden');
  const label = [characterId, mastered ? t('mastered') : t('box', { box }), thirsty && t('thirsty')];
  return (
    <View style={styles.plot}>
      <View style={styles.turf} />
      <Tap
        bare
        testID={`plant-${characterId}`}
        label={label.filter(Boolean).join('，')}
        onPress={() => onPress(characterId)}
      >
        <PottedPlant characterId={characterId} box={box} mastered={mastered} thirsty={thirsty} size={84} />
      </Tap>
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { height: 150, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: spacing.sm },
  turf: {
    position: 'absolute',
    bottom: 0,
    width: 98,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: colors.grass,
  },
});
