import { StyleSheet, Text } from 'react-native';
import { colors, fonts } from '../theme';

// Child screens do not scroll, so system text may grow only so far.
const LARGEST_TEXT_SCALE = 1.3;

export function Label({ size = 18, color = colors.ink, center, style, ...rest }) {
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[
        styles.text,
        { fontSize: size, lineHeight: Math.round(size * 1.35), color },
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fonts.text, includeFontPadding: false, userSelect: 'none' },
  center: { textAlign: 'center' },
});
