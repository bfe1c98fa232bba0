import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { voice } from '../../services/voice';
import { colors, spacing } from '../../theme';
import { Glyph } from '../Glyph';
import { Picture } from '../Picture';
import { Pinyin } from '../Pinyin';
import { RoundButton } from '../RoundButton';
import { Tap } from '../Tap';

/** Which character to write. From memory it is named by its sound and a word with a gap, and never shown. */
export function WritingCue({ card, fromMemory, showPinyin, onDemonstrate }) {
  const { t } = useTranslation('write');
  const [word] = card.words;
  return (
    <View style={styles.row}>
      <Tap quiet label={t('hear')} onPress={() => voice.say([card, word])} style={styles.cue}>
        {card.picture && <Picture name={card.picture} size={40} />}
        <Glyph
          glyph={fromMemory ? word.text.replaceAll(card.glyph, t('gap')) : card.glyph}
          size={fromMemory ? 26 : 36}
        />
        {showPinyin && <Pinyin size={24}>{card.pinyin}</Pinyin>}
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
