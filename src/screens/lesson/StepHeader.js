import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STEPS } from '../../../functions/core/progress.js';
import { Glyph } from '../../components/Glyph';
import { Icon } from '../../components/Icon';
import { ProgressTrack } from '../../components/ProgressTrack';
import { useTabletScale } from '../../components/useTabletScale';
import { colors, hardShadow, outline, radii } from '../../theme';
import { TaskHeader } from './TaskHeader';

function StepBadge({ step, state, size }) {
  const { t } = useTranslation('lesson');
  return (
    <View
      accessible
      role="img"
      testID={`step-${step}-${state}`}
      aria-label={t(`stepState.${state}`, { name: t(`step.${step}.name`) })}
      style={[styles.badge, styles[state], { width: size, height: size }]}
    >
      <Glyph glyph={t(`step.${step}.glyph`)} size={size * 0.55} color={state === 'ahead' ? colors.muted : colors.ink} />
      {state === 'done' && (
        <View style={styles.tick}>
          <Icon name="check" size={size * 0.28} />
        </View>
      )}
    </View>
  );
}

/** 认 读 写 练 测, and how far through the present step the child is. */
export function StepHeader({ step, shareDone, onClose }) {
  const scale = useTabletScale();
  const current = STEPS.indexOf(step);
  return (
    <TaskHeader onClose={onClose}>
      <View style={styles.steps}>
        {STEPS.map((each, index) => (
          <StepBadge
            key={each}
            step={each}
            size={40 * scale}
            state={['done', 'current', 'ahead'][Math.sign(index - current) + 1]}
          />
        ))}
      </View>
      <ProgressTrack share={shareDone} height={9 * scale} />
    </TaskHeader>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', justifyContent: 'space-between' },
  badge: {
    ...outline,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  done: { backgroundColor: colors.grass },
  current: { ...hardShadow(2), backgroundColor: colors.mustard },
  ahead: { backgroundColor: colors.white },
  tick: {
    ...outline,
    position: 'absolute',
    top: -6,
    right: -6,
    borderWidth: 2,
    borderRadius: radii.round,
    backgroundColor: colors.white,
  },
});
