import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Beckon } from '../../components/Beckon';
import { Host } from '../../components/Host';
import { Meadow } from '../../components/Meadow';
import { PromptBar } from '../../components/PromptBar';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { useLoaded } from '../../components/useLoaded';
import { loadLessonPack } from '../../course';
import { GameSegment } from '../../games/GameSegment';
import { recordItem } from '../../stores/learnerActions';
import { colors, sizes, spacing } from '../../theme';
import { Preparing } from './Preparing';
import { TaskHeader } from './TaskHeader';

export function GameReplayScreen({ navigation, route }) {
  const { lessonId, segmentId } = route.params;
  const { t } = useTranslation('games');
  const { value: pack, failed, retry } = useLoaded(() => loadLessonPack(lessonId), lessonId);
  const [finished, setFinished] = useState(false);
  const leave = () => navigation.goBack();

  if (!pack) return <Preparing failed={failed} onRetry={retry} onClose={leave} />;

  if (finished) {
    return (
      <Screen color={colors.mist} backdrop={<Meadow />}>
        <View style={styles.middle}>
          <Host size={180} mood="cheer" />
          <View style={styles.choices}>
            <RoundButton
              icon="rotate-ccw"
              size={sizes.tile}
              color={colors.mustard}
              label={t('again')}
              onPress={() => setFinished(false)}
            />
            <Beckon>
              <RoundButton icon="check" size={sizes.tile} color={colors.teal} label={t('back')} onPress={leave} />
            </Beckon>
          </View>
        </View>
        <PromptBar hideHost text={t('say.replayDone')} />
      </Screen>
    );
  }

  return (
    <GameSegment
      pack={pack}
      segment={pack.segments.find(({ id }) => id === segmentId)}
      header={<TaskHeader onClose={leave} />}
      onItem={({ attempts }) => recordItem({ lessonId, source: 'lesson', attempts })}
      onDone={() => setFinished(true)}
    />
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  choices: { flexDirection: 'row', gap: spacing.xl },
});
