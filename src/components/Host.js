import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useSpeaking } from '../services/voice';
import { BODY, EYES, MOUTHS, POSES } from './hostDrawing';
import { useLoop } from './useLoop';

const BREATH_MS = 3600;
const SYLLABLES_A_BREATH = 12;
const HOPS_A_BREATH = 6;

function Shapes({ shapes }) {
  return (
    <Svg viewBox="0 0 100 100" width="100%" height="100%">
      {shapes.map((shape) => (
        <Path key={shape.d} {...shape} />
      ))}
    </Svg>
  );
}

/** Shows `moving` in place of `resting` while the shared value `swapped` is true. */
function Feature({ resting, moving, swapped }) {
  const restingStyle = useAnimatedStyle(() => ({ opacity: swapped.get() ? 0 : 1 }));
  const movingStyle = useAnimatedStyle(() => ({ opacity: swapped.get() ? 1 : 0 }));
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, restingStyle]}>
        <Shapes shapes={resting} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, movingStyle]}>
        <Shapes shapes={moving} />
      </Animated.View>
    </>
  );
}

/** 芽芽: breathes, blinks, and moves its mouth whenever the voice speaks. */
export const Host = memo(function Host({ size = 80, mood = 'idle' }) {
  const pose = POSES[mood];
  const speaking = useSpeaking();
  const breath = useLoop(BREATH_MS);
  const blinking = useDerivedValue(() => pose.eyes === 'open' && breath.get() > 0.96);
  const mouthing = useDerivedValue(() => speaking && (breath.get() * SYLLABLES_A_BREATH) % 1 > 0.45);

  const bodyStyle = useAnimatedStyle(() => {
    const lift =
      mood === 'cheer'
        ? 0.1 * Math.abs(Math.sin(breath.get() * Math.PI * HOPS_A_BREATH))
        : 0.025 * Math.sin(breath.get() * Math.PI) ** 2;
    return { transform: [{ translateY: -lift * size }] };
  });

  return (
    <Animated.View aria-hidden style={[styles.host, { width: size, height: size }, bodyStyle]}>
      <Shapes shapes={[...pose.arms, ...BODY]} />
      <Feature resting={EYES[pose.eyes]} moving={EYES.shut} swapped={blinking} />
      <Feature
        resting={MOUTHS[pose.mouth]}
        moving={MOUTHS[pose.mouth === 'open' ? 'smile' : 'open']}
        swapped={mouthing}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({ host: { pointerEvents: 'none' } });
