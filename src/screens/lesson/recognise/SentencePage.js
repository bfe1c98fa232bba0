import { StyleSheet, View } from 'react-native';
import { Panel } from '../../../components/Panel';
import { Picture } from '../../../components/Picture';
import { PopIn } from '../../../components/PopIn';
import { PromptBar } from '../../../components/PromptBar';
import { fittingGlyphSize } from '../../../components/questions/fittingGlyphSize';
import { RubyText } from '../../../components/RubyText';
import { useBox } from '../../../components/useBox';
import { useLine } from '../../../components/useLine';
import { useLearner } from '../../../stores/learner';
import { colors, outline, spacing } from '../../../theme';
import { NextButton } from '../NextButton';
import { TaskArea } from '../TaskArea';

const PICTURES_SHOWN = 4;

/** The lesson's sentence, under the pictures of its new characters. */
export function SentencePage({ pack: { cards, sentence }, onDone }) {
  const { band, showPinyin } = useLearner();
  const [box, onLayout] = useBox();
  const text = useLine('lesson:say.sentence');
  const used = cards.filter(({ glyph }) => sentence.text.includes(glyph));
  const pictureOf = (card) =>
    card.words.find((word) => word.picture && sentence.text.includes(word.text))?.picture ?? card.picture;
  const pictures = [...new Set(used.map(pictureOf).filter(Boolean))].slice(0, PICTURES_SHOWN);

  return (
    <>
      <TaskArea testID="sentence" onLayout={onLayout}>
        {box && (
          <Panel style={styles.page}>
            {pictures.length > 0 && (
              <View style={styles.pictures}>
                {pictures.map((name, index) => (
                  <PopIn key={name} delay={index * 140}>
                    <Picture
                      name={name}
                      size={Math.min(box.height * 0.24, (box.width - 48) / pictures.length - spacing.sm)}
                    />
                  </PopIn>
                ))}
              </View>
            )}
            <RubyText
              text={sentence.text}
              pinyin={sentence.pinyin}
              highlight={used.map(({ glyph }) => glyph)}
              showPinyin={(glyph) => showPinyin || (band !== 'young' && sentence.untaught.includes(glyph))}
              size={fittingGlyphSize(
                sentence.text,
                { width: box.width - 2 * spacing.lg, height: box.height * 0.72 - 80 },
                true,
              )}
              style={styles.words}
            />
          </Panel>
        )}
      </TaskArea>
      <PromptBar text={text} speech={[text, sentence]} mood="point" action={<NextButton onPress={onDone} />} />
    </>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  pictures: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    borderBottomWidth: outline.borderWidth,
    borderColor: colors.ink,
    backgroundColor: colors.mist,
  },
  words: { paddingHorizontal: spacing.md, paddingVertical: spacing.xl },
});
