import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../../components/Glyph';
import { Host } from '../../../components/Host';
import { PromptBar } from '../../../components/PromptBar';
import { Tap } from '../../../components/Tap';
import { useBox } from '../../../components/useBox';
import { voice } from '../../../services/voice';
import { sizes, spacing } from '../../../theme';
import { NextButton } from '../NextButton';
import { TaskArea } from '../TaskArea';

/** A test under the pass mark: the characters that will be taught again. */
export function NotYet({ missedCards, onRetest }) {
  const { t } = useTranslation('lesson');
  const [box, onLayout] = useBox();
  const side = box && Math.max(sizes.childTarget, Math.min(box.width / 4 - spacing.md, box.height / 7));
  return (
    <>
      <TaskArea testID="results-not-yet" onLayout={onLayout} style={styles.area}>
        {box && (
          <>
            <Host size={box.height * 0.34} mood="encourage" />
            <View style={styles.tiles}>
              {missedCards.map((card) => (
                <Tap
                  key={card.id}
                  quiet
                  label={card.glyph}
                  onPress={() => voice.say(card)}
                  style={{ width: side, height: side }}
                >
                  <Glyph glyph={card.glyph} size={side * 0.6} />
                </Tap>
              ))}
            </View>
          </>
        )}
      </TaskArea>
      <PromptBar
        hideHost
        text={t('say.notYet')}
        action={<NextButton testID="retest" label={t('retest')} onPress={onRetest} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', gap: spacing.xl },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', alignSelf: 'stretch', gap: spacing.md },
});
