import { useEffect } from 'react';
import { useOnline } from '../context/online';

/** On the web every game is in one chunk, apart from the app's first JavaScript. */
export const loadGames = () => import('./kit/SegmentPlayer.js');

/** Fetches the games ahead of need, so that a downloaded lesson plays offline. A game that finds them missing asks again. */
export function useGamesReady() {
  const online = useOnline();
  useEffect(() => {
    if (online) loadGames().catch(() => {});
  }, [online]);
}
