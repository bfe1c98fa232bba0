import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { useMessage } from '../stores/message';

/** Whether this component's screen is showing, with no message over it. True outside the navigator, as in a dialog. */
export function useOnScreen() {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange) => {
      const stops = ['focus', 'blur'].map((event) => navigation?.addListener(event, onChange));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  const covered = useMessage((message) => Boolean(navigation && message));
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true) && !covered;
}
