import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Confetti } from '../../components/Confetti';
import { PopIn } from '../../components/PopIn';
import { PromptBar } from '../../components/PromptBar';
import { useBox } from '../../components/useBox';
import { useLine } from '../../components/useLine';
import { feedback } from '../../services/feedback';
import { voice } from '../../services/voice';
import { useDueReviews, useReviewItems } from '../../stores/learner';
import { spacing } from '../../theme';
import { NextButton } from '../lesson/NextButton';
import { TaskArea } from '../lesson/TaskArea';
import { Plant } from './Plant';

const PLOT = { width: 100, height: 150 };

function bedIn(box, count) {
  const columns = Math.max(2, Math.ceil(Math.sqrt(count)));
  const width = columns * PLOT.width;
  const height = Math.ceil(count / columns) * PLOT.height;
  return { width, transform: [{ scale: Math.min(box.width / width, box.height / height, 2) }] };
}

/** The end of a sitting: its plants as they now stand. */
export function Watered({ cards, onAnother, onDone }) {
  const { t } = useTranslation('review');
  const [box, onLayout] = useBox();
  const reviewItems = useReviewItems();
  const moreDue = useDueReviews().length > 0;
  const watered = useLine('review:say.watered');
  useEffect(() => {
    feedback('win');
  }, []);

  return (
    <>
      <TaskArea testID="watered" onLayout={onLayout} style={styles.area}>
        {box && (
          <View style={[styles.bed, bedIn(box, cards.length)]}>
            {cards.map((card, index) => (
              <PopIn key={card.id} delay={index * 120}>
                <Plant {...reviewItems[card.id]} characterId={card.id} onPress={() => voice.say(card)} />
              </PopIn>
            ))}
          </View>
        )}
        <Confetti />
      </TaskArea>
      <PromptBar
        text={moreDue ? t('say.more') : watered}
        mood="cheer"
        action={
          moreDue ? (
            <NextButton testID="another-sitting" icon="droplet" label={t('another')} onPress={onAnother} />
          ) : (
            <NextButton testID="finish" icon="check" label={t('finish')} onPress={onDone} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center' },
  bed: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
});
