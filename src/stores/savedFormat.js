import * as z from 'zod/mini';

// Everything on the device is saved under one format version. docs/data.md lists the entries.
export const KEY_PREFIX = 'ziya/1/';

export const CLOCK_KEY = 'device/clock';
export const deviceNoteKey = (name) => `device/notes/${name}`;
export const familyFolder = (uid) => `family/${uid}/`;
export const childrenFolder = (uid) => `${familyFolder(uid)}children/`;
export const childFolder = (uid, childId) => `${childrenFolder(uid)}${childId}/`;

// The account is what opens the app offline, so it is saved twice and survives one damaged entry.
export const accountKeys = (uid) => [`${familyFolder(uid)}account`, `${familyFolder(uid)}accountSpare`];
export const ACCOUNT_KEY = /^family\/[^/]+\/account(Spare)?$/;
export const QUEUE_KEY = /\/queue\/\d+$/;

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

/** Throws if the entry is damaged. */
export function parseEntry(key, text) {
  const value = JSON.parse(text);
  const [, shape] = SHAPES.find(([pattern]) => pattern.test(key));
  shape.parse(value);
  return value;
}
