import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PASS_SCORE } from '../../../../functions/core/progress.js';
import { Beckon } from '../../../components/Beckon';
import { Button } from '../../../components/Button';
import { Confetti } from '../../../components/Confetti';
import { Icon } from '../../../components/Icon';
import { Label } from '../../../components/Label';
import { PopIn } from '../../../components/PopIn';
import { PromptBar } from '../../../components/PromptBar';
import { Stars } from '../../../components/Stars';
import { useAfterPause } from '../../../components/useAfterPause';
import { useLine } from '../../../components/useLine';
import { useStopwatch } from '../../../components/useStopwatch';
import { spokenForm } from '../../../learning/distractors';
import { MATCH, WRONG_TONE } from '../../../learning/scoreReading';
import { bestTry } from '../../../learning/scores';
import { feedback } from '../../../services/feedback';
import { voice } from '../../../services/voice';
import { useLearner } from '../../../stores/learner';
import { colors, sizes, spacing } from '../../../theme';
import { CharacterFace } from '../CharacterFace';
import { NextButton } from '../NextButton';
import { TaskArea } from '../TaskArea';
import { MicrophoneButton } from './MicrophoneButton';
import { useListening } from './useListening';

const ENJOY_MS = 1400;
const VERDICTS = {
  [MATCH]: { line: 'match', stars: 3 },
  [WRONG_TONE]: { line: 'wrongTone', stars: 2 },
  0: { line: 'other', stars: 0 },
};

function Score({ score }) {
  const { t } = useTranslation('read');
  return (
    <PopIn testID="read-score" style={styles.centred}>
      <Stars count={VERDICTS[score].stars} size={28} />
      <Label size={20}>{t('score', { score })}</Label>
    </PopIn>
  );
}

function NotAssessed({ reason, onSkip }) {
  const { t } = useTranslation('read');
  const denied = reason === 'denied';
  const skip = (
    <Button
      testID="skip"
      icon="skip-forward"
      title={t('skip')}
      color={denied ? colors.teal : colors.white}
      onPress={onSkip}
    />
  );
  return (
    <>
      <Icon name="mic-off" size={36} color={colors.muted} />
      <Label testID={`read-${reason}`} size={16} color={colors.muted} style={styles.notice}>
        {t(reason)}
      </Label>
      {denied ? <Beckon>{skip}</Beckon> : skip}
    </>
  );
}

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
  useAfterPause(score === MATCH, ENJOY_MS, () => onDone(best));

  const helped = !unaided || best !== null;
  const moment = VERDICTS[score]?.line ?? (status === 'checking' ? 'ready' : status);
  const text = useLine(`read:say.${moment === 'ready' && !helped ? 'unaided' : moment}`);
  const model = helped && moment !== 'denied' && moment !== 'match' && spokenForm(card);
  const deaf = status === 'denied' || status === 'unavailable';
  const mayGoOn =
    score !== MATCH && status !== 'listening' && (best || status === 'silent' || status === 'unavailable');
  if (deaf && fallback) return fallback;

  return (
    <>
      <TaskArea testID={`read-${card.glyph}`}>
        <CharacterFace
          card={card}
          showPinyin={showPinyin}
          bare={!helped}
          onPress={() => voice.say(helped ? spokenForm(card) : text)}
        />
        <View style={styles.controls}>
          {deaf && <NotAssessed reason={status} onSkip={() => onSkip(best)} />}
          {!deaf && status !== 'checking' && (
            <>
              <View style={styles.side} />
              <MicrophoneButton listening={status === 'listening'} onPress={listen} />
              <View style={styles.side}>{status === 'scored' && <Score score={score} />}</View>
            </>
          )}
        </View>
        {score === MATCH && <Confetti />}
      </TaskArea>
      {footer}
      <PromptBar
        quiet={status === 'checking' || status === 'listening'}
        text={text}
        speech={band === 'older' && moment === 'ready' && model ? model : [text, model]}
        mood={{ match: 'cheer', ready: 'point', listening: 'idle', unavailable: 'point' }[moment] ?? 'encourage'}
        action={mayGoOn && <NextButton onPress={() => onDone(best)} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    height: '24%',
    minHeight: sizes.tile + spacing.sm,
    gap: spacing.sm,
  },
  side: { flex: 1 },
  centred: { alignItems: 'center' },
  notice: { flexShrink: 1 },
});
