import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, outline, radii } from '../../theme';
import { StrokeGlyph } from './StrokeGlyph';

/** The character built up stroke by stroke, as a textbook prints it. A long one slides to keep `current` in view. */
export const StrokeOrder = memo(function StrokeOrder({ strokes, current, width, size }) {
  const fitting = Math.floor((width - 2 * outline.borderWidth) / size);
  const first = Math.max(0, Math.min(current - Math.floor(fitting / 2), strokes.length - fitting));
  const numbers = strokes.map((_, number) => number).slice(first, first + fitting);
  return (
    <View aria-hidden testID="stroke-order" style={styles.row}>
      {numbers.map((number) => (
        <View key={number} style={[number === current && styles.current, number > current && styles.ahead]}>
          <StrokeGlyph
            strokes={strokes.slice(0, number + 1)}
            size={size}
            colorOf={(index) => (index === number ? colors.highlight : colors.ink)}
          />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    ...outline,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.medium,
    backgroundColor: colors.white,
  },
  current: { backgroundColor: colors.glow },
  ahead: { opacity: 0.35 },
});
