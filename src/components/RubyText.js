import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { voice } from '../services/voice';
import { colors, radii } from '../theme';
import { Glyph } from './Glyph';
import { Pinyin } from './Pinyin';

// Punctuation stays with its character, so that no line starts with a comma or ends on an opening quote.
const CLUSTER = /([“‘《（]*)([\u3400-\u9fff])([^\u3400-\u9fff“‘《（]*)/g;

export const pinyinSizeFor = (size) => Math.max(11, size * 0.4);

/**
 * Running text whose characters speak when tapped. `highlight` holds the characters to colour, `pitch` is the least
 * width of one in sizes, and `isCovered` and `onTap` are given a character's place in the text.
 */
export function RubyText({
  text,
  pinyin,
  showPinyin = false,
  highlight = '',
  size = 32,
  pitch,
  align = 'center',
  isCovered,
  onTap,
  style,
}) {
  const { t } = useTranslation();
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
            aria-label={isCovered?.(index) ? t('coveredCharacter') : glyph}
            onPress={() => {
              voice.say({ text: glyph, pinyin: syllables[index] });
              onTap?.(index);
            }}
            style={({ pressed }) => [
              styles.character,
              { minWidth: size * (pitch ?? (annotated ? 1.25 : 1.05)) },
              pressed && styles.pressed,
            ]}
          >
            {annotated && (
              <Pinyin size={pinyinSizeFor(size)} color={colors.muted} style={styles.reading}>
                {shows(glyph) ? syllables[index] : '\u00a0'}
              </Pinyin>
            )}
            <Glyph glyph={glyph} size={size} color={highlight.includes(glyph) ? colors.highlight : colors.ink} />
            {isCovered?.(index) && <View testID="covered" style={[styles.cover, { borderRadius: size / 4 }]} />}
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
  cover: { position: 'absolute', inset: 1, borderWidth: 2, borderColor: colors.ink, backgroundColor: colors.meadow },
  pressed: { backgroundColor: colors.mustard },
});
