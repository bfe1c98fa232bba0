import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Beckon } from '../../components/Beckon';
import { EvolutionPlayer } from '../../components/evolution/EvolutionPlayer';
import { Glyph } from '../../components/Glyph';
import { LoadFailed } from '../../components/LoadFailed';
import { Loading } from '../../components/Loading';
import { Pinyin } from '../../components/Pinyin';
import { PromptBar } from '../../components/PromptBar';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { Tap } from '../../components/Tap';
import { useLoaded } from '../../components/useLoaded';
import { useTabletScale } from '../../components/useTabletScale';
import { WritingTask } from '../../components/writing/WritingTask';
import { loadCards } from '../../course';
import { tracingGuideFor } from '../../learning/writing';
import { voice } from '../../services/voice';
import { useLearner } from '../../stores/learner';
import { colors, sizes, spacing, wideColumn } from '../../theme';
import { WordText } from '../lesson/recognise/WordText';
import { STEP_PLACES } from '../lesson/stepPlaces';

export function CharacterCardScreen({
  navigation,
  route: {
    params: { characterId },
  },
}) {
  const { t } = useTranslation('me');
  const { band, showPinyin } = useLearner();
  const { value: [card] = [], failed, retry } = useLoaded(() => loadCards([characterId]), characterId);
  const [writing, setWriting] = useState(false);
  const scale = useTabletScale();
  const tile = [styles.tile, { minHeight: sizes.childTarget * scale }];

  return (
    <Screen testID="character-card" {...STEP_PLACES[writing ? 'write' : 'recognise']} style={wideColumn}>
      <View style={styles.row}>
        <RoundButton
          testID="back"
          icon="arrow-left"
          label={t('common:back')}
          onPress={writing ? () => setWriting(false) : navigation.goBack}
        />
        {card && !writing && (
          <Tap
            quiet
            label={t('hear', { text: card.glyph })}
            onPress={() => voice.say([card, card.meaning])}
            style={tile}
          >
            <Glyph glyph={card.glyph} size={38 * scale} />
            {showPinyin && <Pinyin size={24 * scale}>{card.pinyin}</Pinyin>}
          </Tap>
        )}
      </View>
      {!card && (failed ? <LoadFailed onRetry={retry} /> : <Loading />)}
      {card && writing && (
        <WritingTask card={card} guide={tracingGuideFor(band)} demonstrate onDone={() => setWriting(false)} />
      )}
      {card && !writing && (
        <>
          <View style={styles.story}>
            <EvolutionPlayer card={card} skippable />
          </View>
          <View style={styles.row}>
            {card.words.map((word) => (
              <Tap
                key={word.id}
                quiet
                label={t('hear', { text: word.text })}
                onPress={() => voice.say(word)}
                style={tile}
              >
                <WordText word={word} highlight={card.glyph} size={26 * scale} showPinyin={showPinyin} />
              </Tap>
            ))}
          </View>
          <PromptBar
            text={card.meaning}
            speech={[card, card.meaning]}
            action={
              <Beckon>
                <RoundButton
                  testID="write-again"
                  picture="pencil"
                  label={t('write')}
                  color={colors.mustard}
                  onPress={() => setWriting(true)}
                />
              </Beckon>
            }
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  tile: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  story: { flex: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
