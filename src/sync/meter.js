import { tickClock } from '../stores/clock';
import { getActiveChildId } from '../stores/family';
import { getRestLock, getSecondsLeft, useCounting } from '../stores/limits';
import { recordUse } from '../stores/session';

const SAVE_EVERY_SECONDS = 5;
// A device can sleep without telling the app, and some monotonic clocks run on meanwhile.
const SLEPT_SECONDS = 180;

/** Counts use on the monotonic clock. Call the result every second, and whenever who or what is on screen changes. */
export function createMeter() {
  let childId = null;
  let countedUpTo = 0;

  return function measure(inForeground) {
    tickClock();
    const onScreen = inForeground && useCounting.getState() ? getActiveChildId() : null;
    const seconds = Math.round((performance.now() - countedUpTo) / 1000);
    if (seconds > SLEPT_SECONDS) childId = null;
    if (childId && seconds > 0) {
      const stops = onScreen !== childId || getRestLock() !== null;
      if (stops || seconds >= Math.min(SAVE_EVERY_SECONDS, getSecondsLeft(childId) ?? Infinity)) {
        countedUpTo += seconds * 1000;
        recordUse(childId, seconds);
      }
    }
    const nextChildId = getRestLock() === null ? onScreen : null;
    if (nextChildId !== childId) countedUpTo = performance.now();
    childId = nextChildId;
  };
}
