import { useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GRID } from '../../learning/polyline';
import { colors } from '../../theme';
import { isWriting, lift, penOf, press, slide } from './fingers';
import { AnimatedPath, Layer } from './Layer';
import { pathThrough, PEN } from './paths';

const FADE_MS = 260;

/** Ink that follows the finger on the UI thread. React hears that a line has begun or ended; a cancelled one just goes. */
export function InkPad({ size, label, enabled, onBegin, onLine }) {
  const trails = useSharedValue([]);
  const lifted = useSharedValue([]);
  const wetness = useSharedValue(0);

  const handlers = useRef(null);
  handlers.current = { onBegin, onLine };
  const reportBegin = useCallback(() => handlers.current.onBegin(), []);
  const reportLine = useCallback((line) => handlers.current.onLine(line), []);

  const gesture = useMemo(() => {
    const follow = (touches, change) => {
      'worklet';
      const wasWriting = isWriting(trails.get());
      for (const { id, x, y } of touches) {
        trails.set(change(trails.get(), id, [Math.round((x * GRID) / size), Math.round((y * GRID) / size)]));
      }
      if (!wasWriting && isWriting(trails.get())) scheduleOnRN(reportBegin);
    };
    return Gesture.Pan()
      .withTestId('ink')
      .enabled(enabled)
      .minDistance(0)
      .onTouchesDown(({ changedTouches }) => follow(changedTouches, press))
      .onTouchesMove(({ changedTouches }) => follow(changedTouches, slide))
      .onTouchesUp(({ changedTouches }) => {
        follow(changedTouches, slide);
        for (const { id } of changedTouches) {
          const after = lift(trails.get(), id);
          trails.set(after.trails);
          if (!after.line) continue;
          lifted.set(after.line);
          wetness.set(1);
          wetness.set(withTiming(0, { duration: FADE_MS }));
          scheduleOnRN(reportLine, after.line);
        }
      })
      .onTouchesCancelled(({ changedTouches }) => {
        trails.set(trails.get().filter((trail) => !changedTouches.some(({ id }) => id === trail.id)));
      });
  }, [enabled, lifted, reportBegin, reportLine, size, trails, wetness]);

  const ink = useAnimatedProps(() => {
    const pen = penOf(trails.get());
    return { d: pathThrough(pen ? pen.points : lifted.get()), strokeOpacity: pen ? 1 : wetness.get() };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        testID="ink-pad"
        role="img"
        aria-label={label}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <Layer>
          <AnimatedPath {...PEN} stroke={colors.host} animatedProps={ink} />
        </Layer>
      </View>
    </GestureDetector>
  );
}
