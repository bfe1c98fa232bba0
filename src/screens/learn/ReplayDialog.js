import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Label } from '../../components/Label';
import { Picture } from '../../components/Picture';
import { RoundButton } from '../../components/RoundButton';
import { Tap } from '../../components/Tap';
import { useLoaded } from '../../components/useLoaded';
import { usePrompt } from '../../components/usePrompt';
import { loadLessonPack } from '../../course';
import { loadGames } from '../../games/loadGames';
import { colors, spacing } from '../../theme';

async function loadKinds(lessonId) {
  const [{ segments }, { kindPlayed }] = await Promise.all([loadLessonPack(lessonId), loadGames()]);
  return segments.map(kindPlayed);
}

export function ReplayDialog({ lesson, onChoose, onClose }) {
  const { t } = useTranslation('home');
  const title = t('common:lesson', { ordinal: lesson.ordinal });
  const { value: kinds = [], failed } = useLoaded(() => loadKinds(lesson.id), lesson.id);
  usePrompt(t('say.replay'));
  return (
    <Dialog testID="replay" label={title} color={colors.cream} onDismiss={onClose}>
      <View style={styles.row}>
        <Label role="heading" size={24} style={styles.fill}>
          {title}
        </Label>
        <RoundButton testID="replay-close" icon="x" label={t('common:close')} onPress={onClose} />
      </View>
      <Label center size={28}>
        {lesson.characterIds.join(' ')}
      </Label>
      <View style={[styles.row, !failed && styles.games]}>
        {kinds.map(({ id, texts, picture }, index) => (
          <Tap
            key={id}
            testID={`replay-game-${index + 1}`}
            label={t(`${texts}:name.${id}`)}
            onPress={() => onChoose(lesson.segmentIds[index])}
            style={styles.game}
          >
            <Picture name={picture} size={52} />
          </Tap>
        ))}
      </View>
      <Button
        testID="replay-lesson"
        icon="rotate-cw"
        title={t('replay.lesson')}
        color={colors.teal}
        onPress={() => onChoose()}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  games: { height: 88 },
  game: { flex: 1, height: '100%' },
});
