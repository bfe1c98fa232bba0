import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { useBox } from '../../components/useBox';
import { colors, hardShadow, outline, spacing } from '../../theme';

/** The lesson's characters in a row, with the one in hand raised. `conceal` hides it while it is asked from memory. */
export function CharacterStrip({ cards, current, conceal }) {
  const [box, onLayout] = useBox();
  const side = box && Math.min(box.width / 9, 56, (box.width - 2 * spacing.md) / cards.length - spacing.xs);
  const reached = cards.indexOf(current);
  return (
    <View aria-hidden onLayout={onLayout} style={styles.strip}>
      {box &&
        cards.map((card, index) => (
          <View
            key={card.id}
            style={[
              styles.cell,
              { width: side, height: side },
              index < reached && styles.done,
              card === current && styles.current,
            ]}
          >
            <Glyph glyph={conceal && card === current ? '?' : card.glyph} size={side * 0.6} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    minHeight: 40,
    paddingVertical: spacing.xs / 2,
    gap: spacing.xs,
  },
  cell: {
    ...outline,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 9,
    backgroundColor: colors.white,
  },
  done: { backgroundColor: colors.meadow },
  current: { ...hardShadow(2), backgroundColor: colors.mustard, transform: [{ translateY: -3 }] },
});
