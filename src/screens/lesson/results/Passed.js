import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Confetti } from '../../../components/Confetti';
import { PopIn } from '../../../components/PopIn';
import { PromptBar } from '../../../components/PromptBar';
import { Stars } from '../../../components/Stars';
import { useBox } from '../../../components/useBox';
import { useLine } from '../../../components/useLine';
import { starsFor, stickerFor } from '../../../learning/rewards';
import { feedback } from '../../../services/feedback';
import { spacing } from '../../../theme';
import { useNewBook } from '../../library/useNewBook';
import { NextButton } from '../NextButton';
import { TaskArea } from '../TaskArea';
import { Gift } from './Gift';
import { NewBook } from './NewBook';
import { OwnWriting } from './OwnWriting';

export function Passed({ pack, stepScores, samples, onRead, onDone }) {
  const { t } = useTranslation('lesson');
  const [box, onLayout] = useBox();
  const text = useLine('lesson:say.passed');
  const book = useNewBook(pack.lesson);
  const unit = box && Math.min(box.width / 4.9, box.height / 7);
  useEffect(() => {
    feedback('win');
  }, []);

  return (
    <>
      <TaskArea testID="results-passed" onLayout={onLayout} style={styles.area}>
        {box && (
          <>
            <PopIn>
              <Stars count={starsFor(stepScores)} size={unit * 1.15} />
            </PopIn>
            <View style={styles.rewards}>
              <PopIn delay={350}>
                <Gift sticker={stickerFor(pack.lesson)} size={Math.min(box.height * 0.31, box.width * 0.52)} />
              </PopIn>
              {book && (
                <PopIn delay={1000}>
                  <NewBook book={book} size={Math.min(box.height * 0.22, box.width * 0.33)} onOpen={onRead} />
                </PopIn>
              )}
            </View>
            {samples.length > 0 && (
              <PopIn delay={700}>
                <OwnWriting samples={samples} cards={pack.cards} size={unit} />
              </PopIn>
            )}
          </>
        )}
        <Confetti />
      </TaskArea>
      <PromptBar
        text={text}
        speech={[text, t('say.sticker'), samples.length > 0 && t('say.ownWriting'), book && t('say.newBook')]}
        mood="cheer"
        action={<NextButton testID="finish" icon="check" label={t('finish')} onPress={onDone} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'space-evenly', gap: 0 },
  rewards: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
