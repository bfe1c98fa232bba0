import { deviceNote } from './notes';
import { DISMISSIBLE, hasTrouble, setTrouble, useTroubles } from './trouble';

// A parent may not look until many launches later.
const unread = deviceNote('unreadTroubles', []);

function keepUnread() {
  const kinds = DISMISSIBLE.filter(hasTrouble);
  if (kinds.join() !== unread.get().join()) unread.set(kinds.length > 0 ? kinds : undefined);
}

export function openUnreadTroubles() {
  unread.get().forEach((kind) => setTrouble(kind, true));
  keepUnread();
  useTroubles.subscribe(keepUnread);
}
