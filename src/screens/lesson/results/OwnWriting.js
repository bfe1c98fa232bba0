import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Host } from '../../../components/Host';
import { Panel } from '../../../components/Panel';
import { Picture } from '../../../components/Picture';
import { GridLines } from '../../../components/writing/GridLines';
import { Handwriting } from '../../../components/writing/Handwriting';
import { StrokeGlyph } from '../../../components/writing/StrokeGlyph';
import { useLearner } from '../../../stores/learner';
import { colors, radii, spacing } from '../../../theme';

function Square({ children }) {
  return (
    <View style={styles.square}>
      <GridLines weight={12} />
      <View>{children}</View>
    </View>
  );
}

/** A copybook: 芽芽's row of models, and under it the child's own handwriting. */
export function OwnWriting({ samples, cards, size }) {
  const { t } = useTranslation('lesson');
  const { avatarId } = useLearner();
  return (
    <Panel
      accessible
      role="img"
      aria-label={t('ownWriting', { glyphs: samples.map(({ glyph }) => glyph).join('') })}
      style={styles.book}
    >
      <View style={styles.row}>
        <Host size={size * 0.6} />
        {samples.map(({ glyph }) => (
          <Square key={glyph}>
            <StrokeGlyph strokes={cards.find((card) => card.glyph === glyph).strokes} size={size} />
          </Square>
        ))}
      </View>
      <View style={styles.row}>
        <Picture name={avatarId} size={size * 0.6} />
        {samples.map(({ glyph, ink }) => (
          <Square key={glyph}>
            <Handwriting ink={ink} size={size} />
          </Square>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  book: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  square: { borderWidth: 2, borderColor: colors.peach, borderRadius: radii.small },
});
