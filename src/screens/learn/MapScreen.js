import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { PromptBar } from '../../components/PromptBar';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { Switcher } from '../../components/Switcher';
import { useBox } from '../../components/useBox';
import { lessonsOf } from '../../course';
import { starsFor } from '../../learning/rewards';
import { useMembership } from '../../stores/family';
import { lessonAccess, useCurrentLesson, useLessonStates, useProgress } from '../../stores/learner';
import { colors, outline, spacing, wideColumn } from '../../theme';
import { STOP_HEIGHT } from './mapLayout';
import { STAGE_SCENERY } from './mapScenery';
import { MapStop } from './MapStop';
import { ReplayDialog } from './ReplayDialog';
import { useOpenLesson } from './useOpenLesson';

const sectionOf = (lesson) => lesson && (lesson.mode === 'themed' ? lesson.topic : `${lesson.volume}-${lesson.unit}`);
const stopLayout = (_stops, index) => ({ index, length: STOP_HEIGHT, offset: STOP_HEIGHT * index });

function StagePath({ stage, current, box, onPress }) {
  const states = useLessonStates(current.mode);
  const progress = useProgress();
  const member = useMembership();
  // The path climbs, so the first lesson is the last row.
  const stops = useMemo(
    () =>
      lessonsOf(current.mode)
        .filter((lesson) => lesson.stage === stage)
        .reverse(),
    [current.mode, stage],
  );

  const rowsInView = box.height / STOP_HEIGHT;
  const lastTopRow = Math.ceil(stops.length - rowsInView);
  const centredRow = stage === current.stage ? Math.round(stops.indexOf(current) - (rowsInView - 1) / 2) : lastTopRow;

  return (
    <FlatList
      testID="map-path"
      data={stops}
      getItemLayout={stopLayout}
      initialScrollIndex={Math.max(0, Math.min(centredRow, lastTopRow))}
      initialNumToRender={Math.ceil(rowsInView)}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      renderItem={({ item: lesson, index: row }) => (
        <MapStop
          lesson={lesson}
          index={stops.length - 1 - row}
          width={box.width}
          state={states[lesson.id]}
          stars={states[lesson.id] === 'complete' ? starsFor(progress[lesson.id].stepScores) : 0}
          current={lesson === current}
          signed={sectionOf(lesson) !== sectionOf(stops[row + 1])}
          needsMembership={lesson.premium && !member}
          onPress={onPress}
        />
      )}
    />
  );
}

export function MapScreen({ navigation }) {
  const { t } = useTranslation('home');
  const current = useCurrentLesson();
  const progress = useProgress();
  const openLesson = useOpenLesson();
  const [stage, setStage] = useState(current.stage);
  const [replaying, setReplaying] = useState(null);
  const [box, onLayout] = useBox();

  // The gate never follows the replay dialog: iOS can lose a modal that opens while another closes.
  const mayReplay = ({ id }) => progress[id]?.state === 'complete' && lessonAccess(id) === 'open';
  const press = (lesson) => (mayReplay(lesson) ? setReplaying(lesson) : openLesson(lesson.id));

  return (
    <Screen testID="map" color={STAGE_SCENERY[stage].ground}>
      <View style={styles.header}>
        <RoundButton testID="back" icon="arrow-left" label={t('common:back')} onPress={navigation.goBack} />
        <Switcher
          stacked
          choices={Object.entries(STAGE_SCENERY).map(([id, { emblem }]) => ({
            id,
            picture: emblem,
            title: t(`common:stage.${id}`),
          }))}
          chosen={stage}
          onChoose={setStage}
          color={colors.mustard}
          style={styles.fill}
        />
      </View>
      <View onLayout={onLayout} style={styles.land}>
        {box && <StagePath key={`${stage} ${box.width}`} stage={stage} current={current} box={box} onPress={press} />}
      </View>
      <PromptBar text={t(stage === current.stage ? 'say.map' : 'say.otherStage')} hideHost style={styles.prompt} />
      {replaying && <ReplayDialog lesson={replaying} onClose={() => setReplaying(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { ...wideColumn, flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  fill: { flex: 1 },
  land: { ...outline, flex: 1, borderLeftWidth: 0, borderRightWidth: 0 },
  prompt: { paddingBottom: spacing.xs },
});
