import { StyleSheet, View } from 'react-native';
import { colors, outline, radii } from '../../theme';
import { Glyph } from '../Glyph';
import { PopIn } from '../PopIn';
import { StrokeGlyph } from '../writing/StrokeGlyph';

/** The place where an answer goes. `state` is waiting, open, hinted (its first strokes show) or filled. */
export function Gap({ card, state, size }) {
  const firstStrokes = card.strokes.slice(0, Math.ceil(card.strokes.length / 2));
  return (
    <View style={[styles.gap, styles[state], { width: size, height: size }]}>
      {state === 'open' && <Glyph glyph="?" size={size * 0.5} color={colors.highlight} />}
      {state === 'hinted' && <StrokeGlyph strokes={firstStrokes} size={size * 0.8} colorOf={() => colors.coral} />}
      {state === 'filled' && (
        <PopIn>
          <Glyph glyph={card.glyph} size={size * 0.7} />
        </PopIn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gap: {
    ...outline,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderStyle: 'dashed',
    borderColor: colors.coral,
    backgroundColor: colors.white,
  },
  waiting: { borderColor: colors.muted, opacity: 0.5 },
  filled: { borderStyle: 'solid', borderColor: colors.ink, backgroundColor: colors.meadow },
});
