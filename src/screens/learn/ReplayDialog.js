import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Label } from '../../components/Label';
import { Picture } from '../../components/Picture';
import { RoundButton } from '../../components/RoundButton';
import { Tap } from '../../components/Tap';
import { usePrompt } from '../../components/usePrompt';
import { colors, spacing } from '../../theme';

const GAME_PICTURES = ['fishing-pole', 'puzzle-piece', 'speech-balloon'];

export function ReplayDialog({ lesson, onChoose, onClose }) {
  const { t } = useTranslation('home');
  const title = t('common:lesson', { ordinal: lesson.ordinal });
  usePrompt(t('say.replay'));
  return (
    <Dialog testID="replay" label={title} color={colors.cream} onDismiss={onClose}>
      <View style={styles.row}>
        <Label role="heading" size={24} style={styles.fill}>
          {title}
        </Label>
        <RoundButton icon="x" label={t('common:close')} onPress={onClose} />
      </View>
      <Label center size={28}>
        {lesson.characterIds.join(' ')}
      </Label>
      <View style={styles.row}>
        {lesson.segmentIds.map((segmentId, index) => (
          <Tap
            key={segmentId}
            testID={`replay-game-${index + 1}`}
            label={t(`replay.games.${index}`)}
            onPress={() => onChoose(segmentId)}
            style={styles.game}
          >
            <Picture name={GAME_PICTURES[index]} size={52} />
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
  game: { flex: 1, height: 88 },
});
