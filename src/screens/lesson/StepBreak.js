import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Beckon } from '../../components/Beckon';
import { Confetti } from '../../components/Confetti';
import { Glyph } from '../../components/Glyph';
import { Host } from '../../components/Host';
import { Icon } from '../../components/Icon';
import { Meadow } from '../../components/Meadow';
import { Picture } from '../../components/Picture';
import { PromptBar } from '../../components/PromptBar';
import { Screen } from '../../components/Screen';
import { Tap } from '../../components/Tap';
import { useBox } from '../../components/useBox';
import { useLine } from '../../components/useLine';
import { feedback } from '../../services/feedback';
import { useLearner } from '../../stores/learner';
import { colors, radii, spacing } from '../../theme';
import { STEP_PICTURES, StepTrail } from './StepTrail';
import { TaskArea } from './TaskArea';

/** The pause between two steps: a place to stop, or to start the next. */
export function StepBreak({ header, nextStep, onContinue }) {
  const { t } = useTranslation('lesson');
  const { band } = useLearner();
  const [box, onLayout] = useBox();
  const praise = useLine('lesson:say.stepDone');
  const invitation = t(`say.begin.${nextStep}`);
  const name = t(`step.${nextStep}.name`);
  const size = box && Math.min(box.width * 0.62, box.height * 0.4, 400);
  useEffect(() => {
    feedback('sparkle');
  }, []);

  return (
    <Screen color={colors.mist} backdrop={<Meadow />}>
      {header}
      <TaskArea testID="step-break" onLayout={onLayout} style={styles.area}>
        {box && (
          <>
            <Host size={size} mood="cheer" />
            <Beckon>
              <Tap testID="begin-step" label={name} color={colors.mustard} onPress={onContinue} style={styles.begin}>
                <Picture name={STEP_PICTURES[nextStep]} size={size * 0.34} />
                <Glyph glyph={name} size={size * 0.18} />
                <Icon name="arrow-right-circle" size={size * 0.22} />
              </Tap>
            </Beckon>
            <StepTrail nextStep={nextStep} size={Math.min(box.width / 7.4, 76)} />
          </>
        )}
        <Confetti />
      </TaskArea>
      <PromptBar hideHost text={invitation} speech={[band !== 'older' && praise, invitation]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'space-evenly' },
  begin: { flexDirection: 'row', gap: spacing.md, padding: spacing.xl, borderRadius: radii.large },
});
