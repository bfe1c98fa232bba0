import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../../components/Glyph';
import { Pinyin } from '../../../components/Pinyin';
import { Tap } from '../../../components/Tap';
import { useBox } from '../../../components/useBox';
import { voice } from '../../../services/voice';
import { useLearner } from '../../../stores/learner';
import { colors, spacing } from '../../../theme';
import { WordText } from './WordText';

/** A character and its words, each of which speaks when tapped. */
export function WordRow({ card }) {
  const { showPinyin } = useLearner();
  const [box, onLayout] = useBox();
  const glyphCount = card.words.reduce((count, { text }) => count + text.length, 0);
  const size = box && box.width / (glyphCount * 1.2 + 7);
  return (
    <View onLayout={onLayout} style={styles.row}>
      {box && (
        <>
          <Tap
            quiet
            testID="hear-character"
            label={card.glyph}
            color={colors.cream}
            onPress={() => voice.say(card)}
            style={styles.tile}
          >
            {showPinyin && <Pinyin size={size * 0.55}>{card.pinyin}</Pinyin>}
            <Glyph glyph={card.glyph} size={size * (showPinyin ? 1.3 : 1.7)} />
          </Tap>
          {card.words.map((word) => (
            <Tap key={word.id} quiet label={word.text} onPress={() => voice.say(word)} style={styles.tile}>
              <WordText word={word} highlight={card.glyph} size={size} showPinyin={showPinyin} />
            </Tap>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 620,
    aspectRatio: 4.3,
    gap: spacing.sm + 2,
  },
  tile: { flexGrow: 1 },
});
