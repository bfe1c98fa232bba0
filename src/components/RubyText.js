import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useBeingSaid, voice } from '../services/voice';
import { colors, radii } from '../theme';
import { clustersOf } from '../utils/clusters';
import { Glyph } from './Glyph';
import { Pinyin } from './Pinyin';

export const pinyinSizeFor = (size) => Math.max(11, size * 0.4);

function ReadingLight({ passage, place }) {
  return useBeingSaid(passage, place) && <View testID="being-read" style={styles.light} />;
}

/**
 * Running text whose characters speak when tapped and light up as they are read aloud. `highlight` holds the characters
 * to colour, `pitch` is the least width of one in sizes, and `isCovered` and `onTap` are given a character's place in
 * the text. A line that is read as part of a longer passage gives that one's pinyin, and its own `start` in it.
 */
export function RubyText({
  text,
  pinyin,
  passage = pinyin,
  start = 0,
  showPinyin = false,
  highlight = '',
  size = 32,
  pitch,
  align = 'center',
  isCovered,
  onTap,
}) {
  const { t } = useTranslation();
  const syllables = pinyin.split(' ').filter(Boolean);
  const shows = typeof showPinyin === 'function' ? showPinyin : () => showPinyin;
  const clusters = clustersOf(text);
  const annotated = clusters.some(({ glyph }) => shows(glyph));

  return (
    <View style={[styles.text, { justifyContent: align }]}>
      {clusters.map(({ before, glyph, after }, index) => (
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
            <ReadingLight passage={passage} place={start + index} />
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
  light: { position: 'absolute', inset: 0, borderRadius: radii.small, backgroundColor: colors.glow },
  pressed: { backgroundColor: colors.mustard },
});
