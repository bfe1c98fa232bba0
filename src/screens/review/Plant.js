import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Picture } from '../../components/Picture';
import { Tap } from '../../components/Tap';
import { colors, radii, spacing } from '../../theme';

const GROWTH = ['chestnut', 'seedling', 'herb', 'tulip', 'sunflower'];
const TREE_SIZE = 68;

/** A character in its pot. The plant grows with the box, and dots count the box too. */
export const Plant = memo(function Plant({ characterId, box, mastered, thirsty, onPress }) {
  const { t } = useTranslation('garden');
  const label = [characterId, mastered ? t('mastered') : t('box', { box }), thirsty && t('thirsty')];
  return (
    <View style={styles.plot}>
      <Picture
        name={mastered ? 'deciduous-tree' : GROWTH[box - 1]}
        size={mastered ? TREE_SIZE : 28 + 7 * box}
        style={styles.plant}
      />
      <Tap
        testID={`plant-${characterId}`}
        label={label.filter(Boolean).join('，')}
        color={thirsty ? colors.white : colors.sand}
        onPress={() => onPress(characterId)}
        style={styles.pot}
      >
        <Glyph glyph={characterId} size={46} />
        <View style={styles.dots}>
          {GROWTH.map((name, index) => (
            <View key={name} style={[styles.dot, index < box && styles.reached]} />
          ))}
        </View>
        {thirsty && <Picture name="droplet" size={32} style={styles.drop} />}
      </Tap>
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { height: 150, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: spacing.sm },
  plant: { marginBottom: -6 },
  pot: {
    width: 84,
    height: 78,
    borderRadius: radii.small,
    borderBottomLeftRadius: radii.large,
    borderBottomRightRadius: radii.large,
  },
  dots: { flexDirection: 'row', gap: 2 },
  dot: { width: 7, height: 7, borderRadius: radii.round, borderWidth: 1, borderColor: colors.soil },
  reached: { backgroundColor: colors.soil },
  drop: { position: 'absolute', top: -16, right: -14 },
});
