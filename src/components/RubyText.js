import { Pressable, StyleSheet, View } from 'react-native';
import { voice } from '../services/voice';
import { colors, radii } from '../theme';
import { Glyph } from './Glyph';
import { Pinyin } from './Pinyin';

// Punctuation stays with its character, so that no line starts with a comma or ends on an opening quote.
const CLUSTER = /([“‘《（]*)([\u3400-\u9fff])([^\u3400-\u9fff“‘《（]*)/g;

/** Running text whose characters speak when tapped. `highlight` holds the characters to colour. */
export function RubyText({ text, pinyin, showPinyin = false, highlight = '', size = 32, align = 'center', style }) {
  const syllables = pinyin.split(' ').filter(Boolean);
  const shows = typeof showPinyin === 'function' ? showPinyin : () => showPinyin;
  const clusters = [...text.matchAll(CLUSTER)];
  const annotated = clusters.some(([, , glyph]) => shows(glyph));

  return (
    <View style={[styles.text, { justifyContent: align }, style]}>
      {clusters.map(([, before, glyph, after], index) => (
        <View key={index} style={styles.cluster}>
          {before !== '' && <Glyph glyph={before} size={size} />}
          <Pressable
            role="button"
            testID="running-glyph"
            aria-label={glyph}
            onPress={() => voice.say({ text: glyph, pinyin: syllables[index] })}
            style={({ pressed }) => [
              styles.character,
              { minWidth: size * (annotated ? 1.25 : 1.05) },
              pressed && styles.pressed,
            ]}
          >
            {annotated && (
              <Pinyin size={Math.max(11, size * 0.4)} color={colors.muted} style={styles.reading}>
                {shows(glyph) ? syllables[index] : '\u00a0'}
              </Pinyin>
            )}
            <Glyph glyph={glyph} size={size} color={highlight.includes(glyph) ? colors.highlight : colors.ink} />
          </Pressable>
          {after.trim() !== '' && <Glyph glyph={after.trim()} size={size} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  cluster: { flexDirection: 'row', alignItems: 'flex-end' },
  character: { alignItems: 'center', borderRadius: radii.small },
  reading: { paddingHorizontal: 2 },
  pressed: { backgroundColor: colors.mustard },
});
