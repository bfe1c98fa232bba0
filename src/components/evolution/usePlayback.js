import { useCallback, useEffect, useRef, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  cancelAnimation,
  useAnimatedReaction,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { line } from '../../locales';
import { useOnScreen } from '../useOnScreen';
import { OPENING_MS, moveMsOf } from './frames';
import { useNarration } from './useNarration';

const LINGER_MS = 1200;
const GLIDE_MS = 1100;

// Under reduced motion the clock still runs; it is the stage that jumps from still to still.
const steadily = (to, duration) =>
  withTiming(to, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never });
// A timing to the value already held ends at once, so a pause creeps by an amount that nothing shows.
const pauseAt = (stop, duration) => steadily(stop + 0.001, duration);

/** Plays a story through once, then leaves it to the child. `onDone` fires once, when it was seen and heard, or skipped. */
export function usePlayback(story, card, onDone) {
  const last = story.stops.length - 1;
  const moveMs = moveMsOf(story);
  const onScreen = useOnScreen();
  const showsStills = useReducedMotion();
  const clock = useSharedValue(0);
  const position = useDerivedValue(() => (showsStills ? Math.round(clock.get()) : clock.get()));
  const [current, setCurrent] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const [isDone, setIsDone] = useState(false);
  const { isTold, begin, hush, interject } = useNarration(story, card, current);

  useAnimatedReaction(
    () => Math.round(clock.get()),
    (stop, before) => stop !== before && scheduleOnRN(setCurrent, stop),
  );
  useAnimatedReaction(
    () => clock.get() >= last,
    (ended, before) => ended !== before && scheduleOnRN(setIsAtEnd, ended),
  );

  const replay = useCallback(() => {
    setCurrent(0);
    setIsAtEnd(false);
    begin();
    clock.set(withSequence(ReduceMotion.Never, steadily(0, 0), pauseAt(0, OPENING_MS), steadily(last, last * moveMs)));
  }, [begin, clock, last, moveMs]);

  const choose = useCallback(
    (stop) => {
      const glide = steadily(stop, showsStills ? 0 : GLIDE_MS * Math.sqrt(Math.abs(stop - clock.get())));
      const playOn = isDone ? [] : [pauseAt(stop, LINGER_MS), steadily(last, (last - stop) * moveMs)];
      clock.set(withSequence(ReduceMotion.Never, glide, ...playOn));
      if (isDone) interject(line(`evolution:say.${story.stops[stop].era}`));
    },
    [clock, interject, isDone, last, moveMs, showsStills, story],
  );

  const skip = useCallback(() => {
    hush();
    clock.set(last);
  }, [clock, hush, last]);

  const latest = useRef();
  latest.current = { isDone, onDone };

  useEffect(() => {
    if (!onScreen) return;
    if (latest.current.isDone) skip();
    else replay();
    return () => cancelAnimation(clock);
  }, [clock, onScreen, replay, skip]);

  useEffect(() => {
    if (isDone || !isAtEnd || !isTold) return;
    setIsDone(true);
    latest.current.onDone?.();
  }, [isAtEnd, isDone, isTold]);

  return { clock, position, current, isDone, replay, choose, skip };
}
