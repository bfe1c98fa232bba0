import * as z from 'zod/mini';
import { packEvents, unpackEvents } from './packedEvents.js';

// Everything on the device is saved under one format version. docs/data.md lists the entries.
const KEY_PREFIX = 'ziya/1/';
const SPARE = '.spare';

export const CLOCK_KEY = 'device/clock';
export const deviceNoteKey = (name) => `device/notes/${name}`;
export const familyFolder = (uid) => `family/${uid}/`;
export const childrenFolder = (uid) => `${familyFolder(uid)}children/`;
export const childFolder = (uid, childId) => `${childrenFolder(uid)}${childId}/`;
export const accountKey = (uid) => `${familyFolder(uid)}account`;
export const ACCOUNT_KEY = /^family\/[^/]+\/account$/;
export const QUEUE_KEY = /\/queue\/\d+$/;
export const uidsIn = (keys) => [...new Set(keys.flatMap((key) => /^family\/([^/]+)/.exec(key)?.[1] ?? []))];

/** The account opens the app offline and the server lacks the queue, so each has a spare in case it is damaged. */
export const copiesOf = (key) =>
  (ACCOUNT_KEY.test(key) || QUEUE_KEY.test(key) ? [key, key + SPARE] : [key]).map((copy) => KEY_PREFIX + copy);

export function entryKeysIn(storageKeys) {
  const ours = storageKeys.filter((key) => key.startsWith(KEY_PREFIX));
  return [...new Set(ours.map((key) => key.slice(KEY_PREFIX.length).replace(SPARE, '')))];
}

const anyObject = z.object({});
const day = z.object({ day: z.iso.date(), beganAt: z.number(), endsAt: z.number() });
const child = z.object({ id: z.string(), controls: anyObject, bookmarks: anyObject, changedAt: anyObject });

const SHAPES = [
  [/^device\/clock$/, z.object({ time: z.number(), offset: z.number(), today: day, confirmed: z.nullable(day) })],
  [/\/notes\/[^/]+$/, z.unknown()],
  [
    ACCOUNT_KEY,
    z.object({ parent: z.object({ uid: z.string() }), children: z.array(child), entitlements: z.array(anyObject) }),
  ],
  [
    /\/snapshot$/,
    z.object({ revision: z.number(), reviewItems: anyObject, progress: anyObject, usageDays: anyObject }),
  ],
  [
    QUEUE_KEY,
    z.object({
      events: z.array(z.object({ type: z.string(), day: z.iso.date() })),
      places: z.array(anyObject),
      recentAnswers: z.array(z.boolean()),
    }),
  ],
];

const withEvents = (convert, key, value) => (QUEUE_KEY.test(key) ? { ...value, events: convert(value.events) } : value);

export const entryText = (key, value) => JSON.stringify(withEvents(packEvents, key, value));

/** Throws if the entry is damaged. */
export function parseEntry(key, text) {
  const value = withEvents(unpackEvents, key, JSON.parse(text));
  const [, shape] = SHAPES.find(([pattern]) => pattern.test(key));
  shape.parse(value);
  return value;
}
