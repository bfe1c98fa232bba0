import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Beckon } from '../../components/Beckon';
import { Button } from '../../components/Button';
import { Confetti } from '../../components/Confetti';
import { Hills } from '../../components/Hills';
import { Host } from '../../components/Host';
import { Label } from '../../components/Label';
import { LoadFailed } from '../../components/LoadFailed';
import { Loading } from '../../components/Loading';
import { Meadow } from '../../components/Meadow';
import { ProgressTrack } from '../../components/ProgressTrack';
import { PromptBar } from '../../components/PromptBar';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { useLoaded } from '../../components/useLoaded';
import { characters, getLesson, lessonsOf, loadCards } from '../../course';
import { createPlacement, PLACEMENT_LENGTH } from '../../learning/placement';
import { askGate } from '../../stores/gate';
import { useLearner } from '../../stores/learner';
import { savePlacement } from '../../stores/learnerActions';
import { colors, sizes, spacing, wideColumn } from '../../theme';
import { SwitchChild } from '../account/SwitchChild';
import { PlacementQuestion } from './PlacementQuestion';

function Interlude({ title, detail, prompt, mood, button }) {
  return (
    <>
      <View style={styles.hilltop}>
        <Host size={useWindowDimensions().height * 0.26} mood={mood} />
      </View>
      <View style={styles.interlude}>
        <View>
          <Label center role="heading" size={26}>
            {title}
          </Label>
          {detail && (
            <Label center size={16}>
              {detail}
            </Label>
          )}
        </View>
        <Beckon>
          <RoundButton icon="arrow-right" size={sizes.tile} color={colors.coral} {...button} />
        </Beckon>
      </View>
      <PromptBar text={prompt} hideHost />
    </>
  );
}

function NextQuestion({ placement, answers, onAnswer }) {
  const {
    value: cards,
    failed,
    retry,
  } = useLoaded(() => loadCards([placement.nextCharacter(answers, Math.random).id]), answers.length);
  if (failed) return <LoadFailed onRetry={retry} />;
  if (!cards) return <Loading />;
  const [card] = cards;
  return (
    <PlacementQuestion
      card={card}
      explain={answers.length < 2}
      onAnswer={(correct) => onAnswer({ characterId: card.id, correct })}
    />
  );
}

export function PlacementScreen({ navigation }) {
  const { t } = useTranslation('placement');
  const learner = useLearner();
  const placement = useMemo(() => createPlacement({ characters, lessonsOf }, learner.age), [learner.age]);
  const [answers, setAnswers] = useState(null);
  const done = answers?.length ?? 0;
  const asking = answers && done < PLACEMENT_LENGTH;

  function finish(given) {
    const startLessonIds = placement.startLessonIds(given);
    const correctCount = given.length > 0 ? given.filter(({ correct }) => correct).length : null;
    savePlacement(learner.id, { correctCount, startLessonIds, startLessonId: startLessonIds[learner.mode] });
    if (learner.placed) navigation.goBack();
  }

  return (
    <Screen
      testID="placement"
      color={colors.mist}
      backdrop={asking ? <Hills top="24%" color={colors.meadow} /> : <Meadow />}
      style={wideColumn}
    >
      <View style={styles.header}>
        {learner.placed ? (
          <RoundButton icon="x" label={t('common:close')} onPress={navigation.goBack} />
        ) : (
          <SwitchChild learner={learner} />
        )}
        {answers && (
          <View style={styles.fill}>
            <ProgressTrack
              label={t('progress', { done: Math.min(done + 1, PLACEMENT_LENGTH), total: PLACEMENT_LENGTH })}
              share={done / PLACEMENT_LENGTH}
              height={22}
              color={colors.teal}
              marker="seedling"
            />
          </View>
        )}
        {!answers && !learner.placed && (
          <Button
            link
            testID="skip-placement"
            title={t('skip')}
            onPress={async () => (await askGate()) && finish([])}
          />
        )}
      </View>
      {!answers && (
        <Interlude
          title={t('title')}
          detail={t('detail')}
          prompt={t('say.intro')}
          mood="point"
          button={{ testID: 'start-placement', label: t('start'), onPress: () => setAnswers([]) }}
        />
      )}
      {asking && (
        <NextQuestion placement={placement} answers={answers} onAnswer={(answer) => setAnswers([...answers, answer])} />
      )}
      {done === PLACEMENT_LENGTH && (
        <>
          <Interlude
            title={t('result', { ordinal: getLesson(placement.startLessonIds(answers)[learner.mode]).ordinal })}
            prompt={t('say.done')}
            mood="cheer"
            button={{ testID: 'finish-placement', label: t('finish'), onPress: () => finish(answers) }}
          />
          <Confetti />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  fill: { flex: 1 },
  hilltop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  interlude: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.sm,
  },
});
