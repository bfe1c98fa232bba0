import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Picture } from '../../components/Picture';
import { colors, outline, radii } from '../../theme';

// The plants of each box, and then the trees. A character keeps to one kind, so that a garden is a mixed one.
const GROWTH = [
  ['chestnut'],
  ['seedling'],
  ['herb', 'four-leaf-clover', 'cactus'],
  ['tulip', 'rose'],
  ['sunflower', 'blossom'],
];
const TREES = ['deciduous-tree', 'peach-tree', 'evergreen-tree', 'maple-tree'];

export const PLANT_HEIGHT_IN_WIDTHS = 1.65;

/** A character in a pot `size` wide. The plant grows with the box, which the dots also count, and droops if thirsty. */
export function PottedPlant({ characterId, box, mastered, thirsty, size }) {
  const kinds = mastered ? TREES : GROWTH[box - 1];
  const dot = { width: size * 0.08, height: size * 0.08 };
  const pot = {
    width: size * 0.88,
    height: size * 0.7,
    borderBottomLeftRadius: size * 0.28,
    borderBottomRightRadius: size * 0.28,
    backgroundColor: thirsty ? colors.white : colors.apricot,
  };
  return (
    <View style={[styles.whole, { width: size, height: size * PLANT_HEIGHT_IN_WIDTHS }]}>
      <Picture
        name={kinds[characterId.codePointAt(0) % kinds.length]}
        size={size * (mastered ? 0.84 : 0.36 + 0.08 * box)}
        style={[{ marginBottom: -size * 0.08 }, thirsty && styles.drooping]}
      />
      <View style={[styles.rim, { height: size * 0.2, gap: size * 0.04 }, thirsty && styles.dry]}>
        {GROWTH.slice(0, box).map((_, index) => (
          <View key={index} style={[styles.dot, dot]} />
        ))}
      </View>
      <View style={[styles.pot, pot]}>
        <Glyph glyph={characterId} size={size * 0.54} />
      </View>
      {thirsty && <Picture name="droplet" size={size * 0.36} style={styles.drop} />}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { alignItems: 'center', justifyContent: 'flex-end' },
  drooping: { transformOrigin: 'bottom', transform: [{ rotate: '-16deg' }] },
  rim: {
    ...outline,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'stretch',
    borderRadius: radii.small / 2,
    backgroundColor: colors.peach,
  },
  dry: { backgroundColor: colors.sky },
  pot: { ...outline, alignItems: 'center', justifyContent: 'center', borderTopWidth: 0 },
  dot: { borderRadius: radii.round, backgroundColor: colors.white },
  drop: { position: 'absolute', top: '22%', right: '-6%' },
});
