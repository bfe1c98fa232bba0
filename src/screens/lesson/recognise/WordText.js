import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../../components/Glyph';
import { Pinyin } from '../../../components/Pinyin';
import { colors } from '../../../theme';

/** A word as the face of one button. `highlight` holds the characters to colour. */
export function WordText({ word, highlight, size, showPinyin }) {
  const syllables = word.pinyin.split(' ');
  return (
    <View style={styles.word}>
      {[...word.text].map((glyph, index) => (
        <View key={index} style={styles.character}>
          {showPinyin && (
            <Pinyin size={Math.max(10, size * 0.38)} color={colors.muted} style={styles.reading}>
              {syllables[index]}
            </Pinyin>
          )}
          <Glyph glyph={glyph} size={size} color={highlight.includes(glyph) ? colors.highlight : colors.ink} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  word: { flexDirection: 'row' },
  character: { alignItems: 'center' },
  reading: { paddingHorizontal: 1 },
});
