/** On the web every game is in one chunk. Call this while online, so that a downloaded lesson plays offline. */
export const loadGames = () => import('./kit/SegmentPlayer.js');
