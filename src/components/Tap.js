import { Pressable, StyleSheet } from 'react-native';
import { feedback } from '../services/feedback';
import { colors, hardShadow, outline, radii, sizes } from '../theme';
import { useHammerGuard } from './useHammerGuard';

/** The outlined button. `bare` leaves the drawing to its children; `quiet` leaves the sound to its handler. */
export function Tap({ label, onPress, color = colors.white, round, bare, quiet, selected, forParent, style, ...rest }) {
  const isHammering = useHammerGuard({ forParent });

  function press(event) {
    if (isHammering(event?.nativeEvent)) return;
    if (!quiet) feedback('tap');
    onPress?.();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        !bare && [styles.outlined, { backgroundColor: color }],
        round && styles.round,
        style,
        pressed && (bare ? styles.squeezed : styles.pushedIn),
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.childTarget, minHeight: sizes.childTarget, alignItems: 'center', justifyContent: 'center' },
  outlined: { ...outline, ...hardShadow(), borderRadius: radii.medium },
  round: { borderRadius: radii.round },
  pushedIn: { ...hardShadow(1), transform: [{ translateX: 3 }, { translateY: 3 }] },
  squeezed: { transform: [{ scale: 0.94 }] },
});
