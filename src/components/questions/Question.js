import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { voice } from '../../services/voice';
import { useLearner } from '../../stores/learner';
import { colors, radii, sizes, spacing } from '../../theme';
import { PromptBar } from '../PromptBar';
import { Tap } from '../Tap';
import { useBox } from '../useBox';
import { useLine } from '../useLine';
import { AnswerTiles, tileSizeIn } from './AnswerTiles';
import { CUES, Speaker } from './cues';
import { useAnswering } from './useAnswering';

function lineFor({ kind }, moment) {
  if (moment === 'ask') return `ask.${kind}`;
  return moment === 'hint' && kind === 'meaning' ? 'hintBySound' : moment;
}

/** What is heard of the question itself. A character that is there to be read is not spoken until the hint. */
function cueSpeech({ kind, phrase, gaps }, gap, moment) {
  if (kind === 'meaning') return moment === 'ask' || moment === 'encourage' ? [] : [gap.sound];
  const withPhrase =
    kind === 'word' ? gap.sound !== phrase : kind === 'sentence' && gap === gaps[0] && moment === 'ask';
  return withPhrase ? [phrase, gap.sound] : [gap.sound];
}

function promptSpeech({ question, gap, moment, text, terse }) {
  if (moment === 'right') return question.kind === 'word' ? question.phrase : gap.sound;
  const cue = cueSpeech(question, gap, moment);
  const goesWithoutSaying = moment === 'ask' && cue.length > 0 && (terse || gap !== question.gaps[0]);
  return goesWithoutSaying ? cue : [text, ...cue];
}

function layOut(box) {
  const tile = tileSizeIn(box);
  const width = Math.min(box.width - 2 * spacing.lg, sizes.column + 2 * spacing.xl);
  const height = Math.min(box.height - 2 * tile - 3.5 * spacing.lg, width * 0.72);
  return { tile, cue: { width, height }, room: { width: width - spacing.xl, height: height - spacing.xl } };
}

/** A question with its tiles and its help after a miss. `onFirstTry(attempt, answers)`, then `onDone(answers)`. */
export function Question({ question, earlierAnswers, onFirstTry, onDone }) {
  const { t } = useTranslation('lesson');
  const { band, showPinyin } = useLearner();
  const [box, onLayout] = useBox();
  const { gap, moment, pick, stateOfOption, stateOfGap } = useAnswering({
    question,
    earlierAnswers,
    onFirstTry,
    onDone,
  });
  const text = useLine(`lesson:say.question.${lineFor(question, moment)}`);
  const speech = promptSpeech({ question, gap, moment, text, terse: band === 'older' });
  const hearCue = () => voice.say(question.phrase ?? (question.kind === 'meaning' ? speech : gap.sound));
  const Cue = CUES[question.kind];
  const layout = box && layOut(box);

  return (
    <View testID={`gaps-left-${question.gaps.length - question.gaps.indexOf(gap)}`} style={styles.fill}>
      <View
        testID={`${moment === 'right' ? 'found' : 'find'}-${gap.card.glyph}`}
        onLayout={onLayout}
        style={styles.board}
      >
        {layout && (
          <>
            <Tap
              quiet
              label={t('hearQuestion')}
              color={colors.cream}
              onPress={hearCue}
              style={[styles.cue, layout.cue]}
            >
              <Cue question={question} stateOf={stateOfGap} room={layout.room} showPinyin={showPinyin} />
              {(question.phrase || gap.picture) && (
                <View style={styles.hear}>
                  <Speaker size={38} />
                </View>
              )}
            </Tap>
            <AnswerTiles
              key={gap.card.id}
              options={gap.options}
              pictures={question.kind === 'meaning'}
              size={layout.tile}
              stateOf={stateOfOption}
              onPick={pick}
            />
          </>
        )}
      </View>
      <PromptBar text={text} speech={speech} mood={{ ask: 'point', right: 'cheer' }[moment] ?? 'encourage'} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  board: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
  cue: { borderRadius: radii.large, paddingHorizontal: spacing.sm },
  hear: { position: 'absolute', top: -14, right: -10 },
});
