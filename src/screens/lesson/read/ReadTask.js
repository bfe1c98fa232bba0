import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PASS_SCORE } from '../../../../functions/core/progress.js';
import { Confetti } from '../../../components/Confetti';
import { PromptBar } from '../../../components/PromptBar';
import { useAfterPause } from '../../../components/useAfterPause';
import { useLine } from '../../../components/useLine';
import { useStopwatch } from '../../../components/useStopwatch';
import { spokenForm } from '../../../learning/distractors';
import { MATCH, WRONG_TONE } from '../../../learning/scoreReading';
import { bestTry } from '../../../learning/scores';
import { feedback } from '../../../services/feedback';
import { voice } from '../../../services/voice';
import { useLearner } from '../../../stores/learner';
import { sizes, spacing } from '../../../theme';
import { CharacterFace } from '../CharacterFace';
import { NextButton } from '../NextButton';
import { TaskArea } from '../TaskArea';
import { Assessed, NotAssessed } from './ReadControls';
import { useListening } from './useListening';

const ENJOY_MS = 1400;
const VERDICTS = { [MATCH]: 'match', [WRONG_TONE]: 'wrongTone', 0: 'other' };
const MOODS = { match: 'cheer', ready: 'point', listening: 'idle', unavailable: 'point' };

/**
 * Reading one character aloud. `onTry` and `onDone` get the best attempt so far, or null where nothing was assessed.
 * An `unaided` reading has no model or clue before its first try. `fallback` shows instead when nothing can listen.
 */
export function ReadTask({ card, earlierBest = null, unaided, fallback, footer, onTry, onDone, onSkip }) {
  const { band, showPinyin } = useLearner();
  const [best, setBest] = useState(earlierBest);
  const lap = useStopwatch();
  const { status, score, listen } = useListening(card, (heardScore) => {
    const correct = heardScore >= PASS_SCORE;
    const attempt = bestTry(best, {
      characterId: card.id,
      skill: 'pronounce',
      correct,
      score: heardScore,
      durationMs: lap(),
    });
    feedback(correct ? 'right' : 'wrong');
    setBest(attempt);
    onTry?.(attempt);
  });
  const matched = score === MATCH;
  useAfterPause(matched, ENJOY_MS, () => onDone(best));

  const checking = status === 'checking';
  const listening = status === 'listening';
  const deaf = status === 'denied' || status === 'unavailable';
  const helped = !unaided || best !== null;
  const moment = VERDICTS[score] ?? (checking ? 'ready' : status);
  const text = useLine(`read:say.${moment === 'ready' && !helped ? 'unaided' : moment}`);
  const model = helped && moment !== 'denied' && !matched && spokenForm(card);
  const mayGoOn = !matched && !listening && (best || status === 'silent' || status === 'unavailable');
  const hear = () => voice.say(helped ? spokenForm(card) : text);
  if (fallback && (checking || deaf)) return deaf && fallback;

  return (
    <>
      <TaskArea testID={`read-${card.glyph}`}>
        <CharacterFace card={card} showPinyin={showPinyin} bare={!helped} onPress={hear} />
        <View style={styles.controls}>
          {deaf && <NotAssessed reason={status} onHear={hear} onSkip={() => onSkip(best)} />}
          {!deaf && !checking && (
            <Assessed listening={listening} score={score} tone={card.tone} onListen={matched ? null : listen} />
          )}
        </View>
        {matched && <Confetti />}
      </TaskArea>
      {footer}
      <PromptBar
        quiet={checking || listening}
        text={text}
        speech={band === 'older' && moment === 'ready' && model ? model : [text, model]}
        mood={MOODS[moment] ?? 'encourage'}
        action={mayGoOn && <NextButton onPress={() => onDone(best)} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'center', height: '26%', minHeight: sizes.tile + 2 * spacing.lg, gap: spacing.sm },
});
