import { StyleSheet, View } from 'react-native';
import { Hills } from '../../../components/Hills';
import { Host } from '../../../components/Host';
import { Panel } from '../../../components/Panel';
import { Picture } from '../../../components/Picture';
import { PopIn } from '../../../components/PopIn';
import { PromptBar } from '../../../components/PromptBar';
import { CELL_WIDTH, fitEvenly } from '../../../components/questions/fitEvenly';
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

  const { size, lines } = box
    ? fitEvenly(sentence, { width: box.width - 2 * spacing.lg, height: box.height * 0.68 - 80 }, true)
    : {};

  return (
    <>
      <TaskArea testID="sentence" onLayout={onLayout}>
        {box && (
          <Panel style={styles.page}>
            <View style={styles.pictures}>
              <Hills top="62%" />
              {pictures.length === 0 && <Host size={box.height * 0.24} />}
              {pictures.map((name, index) => (
                <PopIn key={name} delay={index * 140}>
                  <Picture
                    name={name}
                    size={Math.min(box.height * 0.26, (box.width - 48) / pictures.length - spacing.sm)}
                  />
                </PopIn>
              ))}
            </View>
            <View style={styles.lines}>
              {lines.map((line) => (
                <RubyText
                  key={line.start}
                  text={line.text}
                  pinyin={line.pinyin}
                  passage={sentence.pinyin}
                  start={line.start}
                  highlight={used.map(({ glyph }) => glyph)}
                  showPinyin={(glyph) => showPinyin || (band !== 'young' && sentence.untaught.includes(glyph))}
                  size={size}
                  pitch={CELL_WIDTH}
                />
              ))}
            </View>
          </Panel>
        )}
      </TaskArea>
      <PromptBar text={text} speech={[text, sentence]} mood="point" action={<NextButton onPress={onDone} />} />
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  pictures: {
    flex: 2,
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    borderBottomWidth: outline.borderWidth,
    borderColor: colors.ink,
    backgroundColor: colors.mist,
  },
  lines: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
});
