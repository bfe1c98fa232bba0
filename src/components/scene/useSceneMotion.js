import { useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useDerivedValue, useSharedValue, withDecay, withDelay, withTiming } from 'react-native-reanimated';
import { useLoop } from '../useLoop';

const FULL_TURN = 2 * Math.PI;
const HOP_MS = 650;
const GLIDE = { duration: 700, easing: Easing.inOut(Easing.cubic) };
// A small child's tap slides this far, in dp.
const TAP_SLIP = 16;
// The front row keeps pace with the finger.
const GRIP_RADIUS = 8;
// A browser also reports a click where a drag ends.
const CLICK_AFTER_DRAG_MS = 150;

/** Everything that moves in a scene, as the one value that `poseOf` reads, and the ways to move it. */
export function useSceneMotion({ wanted, unit, turnable }) {
  const idle = useLoop(3200);
  const turn = useSharedValue(0);
  const hop = useSharedValue(0);
  const hopping = useSharedValue(-1);
  const reveal = useSharedValue(0);
  const draggedAt = useRef(-Infinity);

  const motion = useDerivedValue(() => ({
    wanted,
    turn: turnable ? turn.get() : 0,
    idle: idle.get(),
    hop: hop.get(),
    hopping: hopping.get(),
    reveal: reveal.get(),
  }));

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .enabled(turnable)
        .minDistance(TAP_SLIP)
        .onChange(({ changeX }) => turn.set(turn.get() + changeX / (unit * GRIP_RADIUS)))
        .onEnd(({ velocityX }) => {
          draggedAt.current = performance.now();
          turn.set(withDecay({ velocity: velocityX / (unit * GRIP_RADIUS), deceleration: 0.994 }));
        }),
    [turn, turnable, unit],
  );

  return {
    motion,
    drag,
    justDragged: () => performance.now() - draggedAt.current < CLICK_AFTER_DRAG_MS,
    turnOn: () => turn.set(withTiming(turn.get() + FULL_TURN / 4, GLIDE)),
    reveal: () => reveal.set(withDelay(HOP_MS, withTiming(1, { duration: 450 }))),
    hop(index) {
      hopping.set(index);
      hop.set(0);
      hop.set(withTiming(1, { duration: HOP_MS, easing: Easing.linear }));
    },
  };
}
