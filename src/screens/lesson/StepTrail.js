import { StyleSheet, View } from 'react-native';
import { STEPS } from '../../../functions/core/progress.js';
import { Picture } from '../../components/Picture';
import { PopIn } from '../../components/PopIn';
import { colors, outline, radii } from '../../theme';

export const STEP_PICTURES = {
  recognise: 'magnifying-glass-tilted-left',
  read: 'microphone',
  write: 'pencil',
  practise: 'puzzle-piece',
  test: 'trophy',
};

/** Stepping stones, each `size` wide, that show how far it still is to the lesson's gift. */
export function StepTrail({ nextStep, size }) {
  const reached = STEPS.indexOf(nextStep);
  return (
    <View aria-hidden style={[styles.trail, { gap: size * 0.2 }]}>
      <View style={[styles.path, { left: size / 2, right: size / 2, height: size * 0.34 }]} />
      {STEPS.map((step, index) => (
        <View
          key={step}
          style={[
            styles.stone,
            { width: size, height: size },
            index < reached && styles.done,
            index === reached && styles.next,
          ]}
        >
          <Picture name={STEP_PICTURES[step]} size={size * 0.6} style={index > reached && styles.ahead} />
          {index < reached && (
            <PopIn delay={index === reached - 1 ? 500 : 0} style={[styles.star, { top: -size * 0.42 }]}>
              <Picture name="star" size={size * 0.56} />
            </PopIn>
          )}
        </View>
      ))}
      <Picture name="wrapped-gift" size={size * 1.15} />
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { flexDirection: 'row', alignItems: 'center' },
  path: { ...outline, position: 'absolute', borderWidth: 2, backgroundColor: colors.sand },
  stone: {
    ...outline,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.round,
    backgroundColor: colors.sand,
  },
  done: { backgroundColor: colors.white },
  next: { backgroundColor: colors.mustard, transform: [{ scale: 1.15 }] },
  ahead: { opacity: 0.45 },
  star: { position: 'absolute' },
});
