import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { now } from '../stores/clock';

const ABSENCE_MS = 2 * 60_000;

/** Calls back when the app returns after long enough for the phone to have changed hands. */
export function useLongAbsence(callback) {
  const onReturn = useEffectEvent(callback);
  useEffect(() => {
    let leftAt = null;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return (leftAt ??= now());
      if (leftAt !== null && now() - leftAt >= ABSENCE_MS) onReturn();
      leftAt = null;
    });
    return () => subscription.remove();
  }, []);
}
