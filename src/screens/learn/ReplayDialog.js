import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { Label } from '../../components/Label';
import { Picture } from '../../components/Picture';
import { PopIn } from '../../components/PopIn';
import { RoundButton } from '../../components/RoundButton';
import { Stars } from '../../components/Stars';
import { Tap } from '../../components/Tap';
import { useLoaded } from '../../components/useLoaded';
import { usePrompt } from '../../components/usePrompt';
import { loadLessonPack } from '../../course';
import { loadGames } from '../../games/loadGames';
import { starsFor, stickerFor } from '../../learning/rewards';
import { useProgress } from '../../stores/learner';
import { colors, spacing } from '../../theme';
import { useOpenLesson } from './useOpenLesson';

async function loadKinds(lessonId) {
  const [{ segments }, { kindPlayed }] = await Promise.all([loadLessonPack(lessonId), loadGames()]);
  return segments.map(kindPlayed);
}

/** A complete lesson's sticker and stars, with its games and the lesson itself to play again. */
export function ReplayDialog({ lesson, onClose }) {
  const { t } = useTranslation('home');
  const title = t('common:lesson', { ordinal: lesson.ordinal });
  const { value: kinds = [], failed } = useLoaded(() => loadKinds(lesson.id), lesson.id);
  const { stepScores } = useProgress()[lesson.id];
  const openLesson = useOpenLesson();
  const prompt = t('say.replay');
  const sayAgain = usePrompt(prompt);

  function play(segmentId) {
    onClose();
    openLesson(lesson.id, segmentId);
  }

  return (
    <Dialog testID="replay" label={title} color={colors.cream} onDismiss={onClose}>
      <View style={styles.top}>
        <RoundButton quiet icon="volume-2" label={t('common:replay', { text: prompt })} onPress={sayAgain} />
        <PopIn style={styles.reward}>
          <Picture name={stickerFor(lesson)} size={96} />
          <Stars count={starsFor(stepScores)} size={30} />
        </PopIn>
        <RoundButton testID="replay-close" icon="x" label={t('common:close')} onPress={onClose} />
      </View>
      <Label center role="heading" color={colors.muted}>
        {title}
      </Label>
      <Label center size={28}>
        {lesson.characterIds.join(' ')}
      </Label>
      <View style={[styles.row, !failed && styles.games]}>
        {kinds.map(({ id, picture }, index) => (
          <Tap
            key={id}
            testID={`replay-game-${index + 1}`}
            label={t(`games:name.${id}`)}
            onPress={() => play(lesson.segmentIds[index])}
            style={styles.game}
          >
            <Picture name={picture} size={52} />
          </Tap>
        ))}
      </View>
      <Tap
        testID="replay-lesson"
        label={t('replay.lesson')}
        color={colors.coral}
        onPress={() => play()}
        style={styles.again}
      >
        <Picture name="play-triangle" size={36} />
        <Label size={20}>{t('replay.lesson')}</Label>
      </Tap>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  top: { flexDirection: 'row' },
  reward: { flex: 1, alignItems: 'center' },
  again: { flexDirection: 'row', height: 68, gap: spacing.sm },
  games: { height: 88 },
  game: { flex: 1, height: '100%' },
});
