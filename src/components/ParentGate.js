import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gateQuestion, typedNumber } from '../learning/gateQuestion';
import { leaveGate, missGate, passGate, serveGateSecond, useGateAsked, useGateWait } from '../stores/gate';
import { colors, spacing } from '../theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Label } from './Label';
import { Problem } from './Problem';
import { RoundButton } from './RoundButton';
import { TextBox } from './TextBox';
import { usePrompt } from './usePrompt';

function Wait({ seconds }) {
  const { t } = useTranslation();
  useEffect(() => {
    const timer = setInterval(serveGateSecond, 1000);
    return () => clearInterval(timer);
  }, []);
  return <Problem text={t('gate.wait', { seconds })} />;
}

function Sum() {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(() => gateQuestion(Math.random));
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState(null);

  function submit() {
    const answer = typedNumber(typed);
    if (answer === null) return setProblem(t('gate.notANumber'));
    if (answer === question.answer) return passGate();
    missGate();
    setQuestion(gateQuestion(Math.random));
    setTyped('');
    setProblem(t('gate.wrong'));
  }

  return (
    <>
      <Label center size={32} testID="gate-question">
        {question.text}
      </Label>
      <TextBox
        testID="gate-answer"
        label={t('gate.answer')}
        inputMode="numeric"
        maxLength={6}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        problem={problem}
      />
      <Button testID="gate-submit" title={t('gate.submit')} color={colors.mustard} onPress={submit} />
    </>
  );
}

function GateDialog() {
  const { t } = useTranslation();
  const wait = useGateWait();
  const prompt = t('say.gate');
  const replay = usePrompt(prompt);
  return (
    <Dialog testID="gate" label={t('gate.title')} color={colors.paper} onDismiss={leaveGate}>
      <View style={styles.heading}>
        <RoundButton quiet testID="prompt" icon="volume-2" label={t('replay', { text: prompt })} onPress={replay} />
        <Label role="heading" size={20} style={styles.title}>
          {t('gate.title')}
        </Label>
        <RoundButton testID="gate-close" icon="x" label={t('close')} onPress={leaveGate} />
      </View>
      {wait > 0 ? <Wait seconds={wait} /> : <Sum />}
    </Dialog>
  );
}

export function ParentGate() {
  return useGateAsked() ? <GateDialog /> : null;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
