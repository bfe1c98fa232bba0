import { deviceNote } from './notes';
import { DISMISSIBLE, hasTrouble, setTrouble, useTroubles } from './trouble';

// A parent may not look until many launches later.
const unread = deviceNote('unreadTroubles', []);

export const openUnreadTroubles = () => unread.get().forEach((kind) => setTrouble(kind, true));

useTroubles.subscribe(() => {
  const kinds = DISMISSIBLE.filter(hasTrouble);
  if (kinds.join() !== unread.get().join()) unread.set(kinds.length > 0 ? kinds : undefined);
});
