import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Label } from '../../components/Label';
import { OfflineNote } from '../../components/OfflineNote';
import { Picture } from '../../components/Picture';
import { Screen } from '../../components/Screen';
import { Switcher } from '../../components/Switcher';
import { Tap } from '../../components/Tap';
import { useTabletScale } from '../../components/useTabletScale';
import { useGamesReady } from '../../games/loadGames';
import { nextStep } from '../../learning/nextStep';
import { voice } from '../../services/voice';
import { useMembership } from '../../stores/family';
import {
  lessonAccess,
  useCurrentLesson,
  useDueReviews,
  useLearner,
  useProgress,
  useReviewItems,
  useToday,
} from '../../stores/learner';
import { setMode } from '../../stores/learnerActions';
import { useControls } from '../../stores/limits';
import { spacing, wideColumn } from '../../theme';
import { HomeHeader } from './HomeHeader';
import { LessonCard } from './LessonCard';
import { useOpenLesson } from './useOpenLesson';

const MODE_PICTURES = { themed: 'national-park', curriculum: 'open-book' };

function useLessonAccess(childId, lessonId) {
  // Subscribed to because access follows the pace and the membership.
  useControls(childId);
  useMembership();
  return lessonAccess(lessonId);
}

function Door({ picture, title, short, children, ...rest }) {
  const scale = useTabletScale();
  return (
    <Tap label={title} style={[styles.door, { height: short ? 60 : 88 * scale }]} {...rest}>
      <Picture name={picture} size={44 * scale} />
      <Label size={20 * scale}>{title}</Label>
      {children}
    </Tap>
  );
}

export function LearnScreen({ navigation }) {
  const { t } = useTranslation('home');
  const short = useWindowDimensions().height < 700;
  const learner = useLearner();
  const lesson = useCurrentLesson();
  const access = useLessonAccess(learner.id, lesson.id);
  const due = useDueReviews();
  const dueCount = due.length;
  const today = useToday();
  const reviewedToday = Object.values(useReviewItems()).some(({ reviewDays }) => reviewDays.at(-1) === today);
  const step = nextStep({ state: useProgress()[lesson.id]?.state, access, dueCount, reviewedToday });
  const openLesson = useOpenLesson();
  useGamesReady();

  function go() {
    if (step === 'review') navigation.navigate('ReviewSitting');
    else if (step === 'read') navigation.navigate('Library');
    else openLesson(lesson.id);
  }

  function switchMode(mode) {
    voice.say(t(`say.mode.${mode}`));
    setMode(mode);
  }

  return (
    <Screen inTabs testID="home">
      <OfflineNote />
      <View style={[styles.page, short && styles.tight]}>
        <HomeHeader learner={learner} />
        <Switcher
          choices={Object.entries(MODE_PICTURES).map(([id, picture]) => ({
            id,
            picture,
            title: t(`common:mode.${id}`),
          }))}
          chosen={learner.mode}
          onChoose={switchMode}
        />
        <LessonCard lesson={lesson} step={step} due={due} needsMembership={access === 'membership'} onGo={go} />
        <View style={styles.doors}>
          <Door
            testID="open-map"
            picture="world-map"
            title={t('map')}
            short={short}
            onPress={() => navigation.navigate('Map')}
          />
          <Door
            testID="open-garden"
            picture="watering-can"
            title={t('water')}
            short={short}
            label={t('waterCount', { count: dueCount })}
            onPress={() => navigation.navigate('Review')}
          >
            {dueCount > 0 && <Badge text={dueCount} />}
          </Door>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { ...wideColumn, flex: 1, gap: spacing.lg, padding: spacing.lg },
  tight: { gap: 10, padding: spacing.md },
  doors: { flexDirection: 'row', gap: spacing.md },
  door: { flex: 1, flexDirection: 'row', gap: spacing.sm },
});
