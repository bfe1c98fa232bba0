import { Firestore, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';
import { attempt, finish, usage } from '../core/testing/events.js';
import { inUploads, longHistory, madeUpLessons } from '../core/testing/longHistory.js';
import * as calls from './calls/index.js';
import { removeChild } from './children.js';
import { childRef, db, parentRef } from './firebase.js';
import { newFamily, scanDatabase } from './testing/emulators.js';
import { serveApi } from './testing/serveApi.js';

const DAY = '2026-03-02';

let api;

beforeAll(async () => (api = await serveApi()));
afterAll(() => Promise.all([api.close(), db.terminate()]));

/** Counts as Firestore bills: a read for each document asked for or found, and one for a query that finds none. */
async function costOf(action) {
  const readers = [
    [Firestore, 'getAll'],
    [Query, 'get'],
    [Transaction, 'get'],
    [Transaction, 'getAll'],
  ].map(([type, name]) => jest.spyOn(type.prototype, name));
  const writers = ['create', 'set', 'update', 'delete'].map((name) => jest.spyOn(WriteBatch.prototype, name));
  await action();
  const results = await Promise.all(readers.flatMap(({ mock }) => mock.results.map(({ value }) => value)));
  const cost = {
    reads: results.reduce((sum, result) => sum + (result.length || result.size || 1), 0),
    writes: writers.reduce((sum, { mock }) => sum + mock.calls.length, 0),
  };
  jest.restoreAllMocks();
  return cost;
}

test.each([
  ['a new child', [], 4],
  ['a child with a history', longHistory({ lessons: madeUpLessons(12), lastDay: '2026-03-01', attempts: 500 }), 12],
])('a poll, an upload and a report have a fixed cost for %s', async (_child, history, reportReads) => {
  const { call, upload, childId } = await newFamily(api.url);
  let since = 0;
  for (const events of inUploads(history)) since = (await upload(events, since)).child.revision;
  const threeAnswers = [
    attempt(DAY, '一', false),
    attempt(DAY, '一', true),
    attempt(DAY, '丁', false),
    usage(DAY, 'phone', 20),
  ];

  expect(await costOf(() => call('poll', { childId }))).toEqual({ reads: 3, writes: 0 });
  expect(await costOf(() => upload(threeAnswers, since))).toEqual({ reads: 9, writes: 9 });
  expect(await costOf(() => upload([usage(DAY, 'phone', 75)], since + 1))).toEqual({ reads: 4, writes: 4 });
  expect(await costOf(() => call('report', { childId, today: DAY }))).toEqual({ reads: reportReads, writes: 0 });
});

test('every call has a limit a minute, and one family reaching it leaves others alone', async () => {
  const [busy, calm] = [await newFamily(api.url), await newFamily(api.url)];
  for (const [name, { perMinute = 30 }] of Object.entries(calls)) {
    await Promise.all(Array.from({ length: perMinute }, () => busy.post(name, [])));
    const { status, data } = await busy.post(name, { childId: busy.childId, confirm: true });
    expect([name, status, data.error]).toEqual([
      name,
      429,
      { code: 'tooManyCalls', retryAfterSeconds: expect.any(Number) },
    ]);
  }
  expect((await childRef(busy.uid, busy.childId).get()).exists).toBe(true);
  expect((await calm.post('family')).status).toBe(200);
});

test('the same upload sent twice at once counts once', async () => {
  const { call, upload, childId } = await newFamily(api.url);
  const events = [attempt(DAY, '山', false)];
  await Promise.all([upload(events), upload(events)]);
  expect((await call('report', { childId, today: DAY })).report.hard).toMatchObject([
    { characterId: '山', wrongCount: 1 },
  ]);
});

test('an erasure that is cut short is finished when the app next opens', async () => {
  const { call, upload, uid, childId } = await newFamily(api.url);
  await upload([attempt(DAY, '山', false)]);
  jest.spyOn(db, 'recursiveDelete').mockRejectedValueOnce(new Error('cut short'));
  await expect(removeChild(uid, childId)).rejects.toThrow('cut short');
  await call('family');
  expect(await scanDatabase(childId)).toEqual([]);

  await parentRef(uid).update({ deleting: true });
  await expect(call('family')).rejects.toThrow('familyDeleted');
  expect(await scanDatabase(uid)).toEqual([]);
});

test('100 families syncing at once lose nothing', async () => {
  const families = await Promise.all(Array.from({ length: 100 }, () => newFamily(api.url)));
  const lessons = madeUpLessons(100, 3);
  await Promise.all(
    families.map(async ({ call, upload, childId }, index) => {
      const { id, characterIds } = lessons[index];
      const attempts = characterIds.flatMap((glyph) => [attempt(DAY, glyph, false), attempt(DAY, glyph, true)]);
      await upload(attempts.slice(0, 4));
      const { changes } = await upload([...attempts.slice(2), finish(DAY, id, characterIds)]);
      const { rows } = await call('exportRecords', { childId, table: 'attempts' });

      expect(Object.keys(rows).sort()).toEqual(attempts.map((each) => each.id).sort());
      expect(
        Object.entries(changes.reviewItems)
          .map(([glyph, { wrongCount }]) => [glyph, wrongCount])
          .sort(),
      ).toEqual(characterIds.map((glyph) => [glyph, 1]));
      expect(changes.progress[id].state).toBe('complete');
    }),
  );
});
