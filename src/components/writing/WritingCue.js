import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { voice } from '../../services/voice';
import { useLearner } from '../../stores/learner';
import { colors, spacing } from '../../theme';
import { Glyph } from '../Glyph';
import { Picture } from '../Picture';
import { Pinyin } from '../Pinyin';
import { GappedText } from '../questions/cues';
import { RoundButton } from '../RoundButton';
import { Tap } from '../Tap';

/** Which character to write. From memory it is named by its sound and a word with a gap, and never shown. */
export function WritingCue({ card, fromMemory, height, onDemonstrate }) {
  const { t } = useTranslation('write');
  const { showPinyin } = useLearner();
  const [word] = card.words;
  return (
    <View style={styles.row}>
      <Tap
        quiet
        label={t('hear')}
        onPress={() => voice.say([card, word])}
        style={[styles.cue, { height, minWidth: height }]}
      >
        {card.picture && <Picture name={card.picture} size={height * 0.62} />}
        {fromMemory ? (
          <GappedText
            phrase={word}
            gaps={[{ card }]}
            stateOf={() => 'open'}
            size={height * 0.42}
            showPinyin={showPinyin}
          />
        ) : (
          <>
            <Glyph glyph={card.glyph} size={height * 0.58} />
            {showPinyin && <Pinyin size={12 + height * 0.17}>{card.pinyin}</Pinyin>}
          </>
        )}
      </Tap>
      {!fromMemory && (
        <RoundButton
          testID="demonstrate"
          icon="eye"
          color={colors.cream}
          label={t('demonstrate')}
          onPress={onDemonstrate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cue: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
});
