import { folderOf } from './family';
import { readSaved, save, savedKeys } from './saved';

// The queue is saved in pages, so an answer rewrites one small entry however long the device has been offline.
// The newest page also holds the child's places, which makes an answer and its place a single write.
const PAGE_SIZE = 50;
const EMPTY_PAGE = { events: [], places: [], recentAnswers: [] };

const queueFolder = (childId) => `${folderOf(childId)}queue/`;
const pageKeys = (childId) => savedKeys(queueFolder(childId));

function nextPageKey(childId, lastKey) {
  const number = lastKey ? Number(lastKey.split('/').at(-1)) + 1 : 0;
  return queueFolder(childId) + String(number).padStart(8, '0');
}

export const newestPage = (childId) => readSaved(pageKeys(childId).at(-1)) ?? EMPTY_PAGE;
export const queuedEvents = (childId) => pageKeys(childId).flatMap((key) => readSaved(key).events);

const supersedes = (event, older) =>
  event.type === 'usage' && older.type === 'usage' && event.sessionId === older.sessionId;

export function appendEvents(childId, events, pageFields) {
  const lastKey = pageKeys(childId).at(-1);
  const page = newestPage(childId);
  const hasRoom = lastKey && page.events.length < PAGE_SIZE;
  const kept = hasRoom ? page.events.filter((older) => !events.some((event) => supersedes(event, older))) : [];
  return save({
    [hasRoom ? lastKey : nextPageKey(childId, lastKey)]: { ...page, ...pageFields, events: [...kept, ...events] },
  });
}

export function removeEvents(childId, sentEvents) {
  const sentIds = new Set(sentEvents.map(({ id }) => id));
  const keys = pageKeys(childId);
  const entries = {};
  for (const key of keys) {
    const page = readSaved(key);
    const events = page.events.filter(({ id }) => !sentIds.has(id));
    if (events.length === page.events.length) continue;
    entries[key] = events.length > 0 || key === keys.at(-1) ? { ...page, events } : undefined;
  }
  return save(entries);
}
