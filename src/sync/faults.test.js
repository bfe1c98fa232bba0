import { scores } from '../../functions/core/testing/events.js';
import { inUploads, longHistory } from '../../functions/core/testing/longHistory.js';
import { planOf, replayPlan } from '../../functions/core/testing/replayPlan.js';
import { LESSONS, offline, online, signedInDevice } from './testing/device';
import { memoryServer } from './testing/memoryServer';

const DAY = 86_400_000;

let server;
let device;

const storedAttempts = () => Object.values(server.records.duoduo.tables.attempts);
const storedGlyphs = () =>
  storedAttempts()
    .map(({ characterId }) => characterId)
    .join('');

function restartWith(entry, damage) {
  const key = [...device.disk.entries.keys()].find((each) => each.endsWith(entry));
  device.disk.entries.set(key, damage);
  return device.restart();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 1, 12) });
  server = memoryServer();
  device = await signedInDevice(server);
});

afterEach(() => jest.clearAllTimers());

test('an answer and its place are one write and its spare, and both survive a restart', async () => {
  device.disk.written = [];
  await device.answer('山', false, { place: { step: 'test', item: 3 } });
  expect(device.disk.written.map((key) => key.split('duoduo/')[1])).toEqual(['queue/00000000', 'queue/00000000.spare']);
  await device.restart();
  await device.syncNow();
  expect(device.getPlace('c1')).toEqual({ step: 'test', item: 3 });
  expect(device.getRecentAccuracy()).toBe(0);
  expect(storedGlyphs()).toBe('山');
});

test('answers upload by themselves, and the next lessons and due reviews are kept downloaded', async () => {
  device.showChildScreen();
  await jest.advanceTimersByTimeAsync(0);
  await device.answer('山', false);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(storedGlyphs()).toBe('山');
  jest.setSystemTime(Date.now() + DAY);
  await device.finishLesson({ lessonId: 'c1', stepScores: scores(80) });
  expect(device.downloaded).toEqual({ lessonIds: ['c2', 'c3'], characterIds: ['山'] });
});

test('thirty days offline upload in time order and give the plan that the device showed', async () => {
  device.network = offline;
  for (const { id, characterIds } of LESSONS.slice(0, 30)) {
    for (const { characterId } of device.getDueReviews()) await device.answer(characterId, true, { source: 'review' });
    for (let count = 0; count < 60; count += 1) await device.answer(characterIds[count % 6], count % 25 > 0);
    await device.finishLesson({ lessonId: id, stepScores: scores(80) });
    await device.syncNow();
    jest.advanceTimersByTime(DAY);
  }
  await device.restart();
  const queued = device.queuedEvents('duoduo');
  const shown = planOf(device.getReviewItems());
  expect(queued.length).toBeGreaterThan(2000);
  expect(device.diskBytes()).toBeLessThan(1_000_000);

  device.network = online;
  expect(await device.syncNow()).toBe(true);
  expect(storedAttempts().map(({ id }) => id)).toEqual(
    queued.filter(({ type }) => type === 'attempt').map(({ id }) => id),
  );
  expect(shown).toEqual(replayPlan(queued));
  expect(planOf(device.getReviewItems())).toEqual(shown);
  expect(device.diskBytes()).toBeLessThan(100_000);
});

test('a new phone gets the whole course and 50,000 attempts back in under 1 MB', async () => {
  const history = longHistory({ lessons: LESSONS, lastDay: '2027-02-28' });
  for (const events of inUploads(history)) await server.records.duoduo.upload(events);
  await device.syncNow();
  expect(storedAttempts()).toHaveLength(50_000);
  expect(Object.keys(device.getReviewItems())).toHaveLength(1440);
  expect(planOf(device.getReviewItems())).toEqual(replayPlan(history));
  expect(device.diskBytes()).toBeLessThan(1_000_000);
});

test('with a hanging network the app opens and saves answers', async () => {
  device.network = () => new Promise(() => {});
  await device.restart();
  device.showChildScreen();
  await device.answer('山', false);
  await device.restart();
  expect(device.getLearner().nickname).toBe('朵朵');
  expect(device.getReviewItems().山.box).toBe(1);
});

test.each([
  ['a captive portal', 200, '<html>请登录 Wi-Fi</html>', ['unreachable']],
  ["a proxy's 410", 410, '<html>Gone</html>', ['unreachable']],
  ['an outage', 503, '', ['unreachable']],
  ['too many calls', 429, { error: { code: 'tooManyCalls' } }, []],
])('%s keeps everything for the next try', async (_fault, status, data, troubles) => {
  await device.answer('山', false);
  device.network = async () => ({ status, data });
  expect([await device.uploadQueues(), await device.poll()]).toEqual([false, false]);
  expect(device.troubles()).toEqual(troubles);
  device.network = online;
  await device.poll();
  expect(storedGlyphs()).toBe('山');
  expect(device.troubles()).toEqual([]);
});

test('an expired sign-in keeps the child learning, tells the parent, and uploads after the next sign-in', async () => {
  device.user.token = 'expired';
  await device.answer('山', false);
  await device.syncNow();
  expect(device.troubles()).toEqual(['signInAgain']);
  await device.signIn({ email: 'mum@example.com' });
  await jest.advanceTimersByTimeAsync(0);
  expect(device.getLearner().id).toBe('duoduo');
  expect(storedGlyphs()).toBe('山');
  expect(device.troubles()).toEqual([]);
});

test('with storage full the parent is told, answers still upload, and saving resumes when there is room', async () => {
  device.disk.full = true;
  await device.answer('山', false);
  await device.syncNow();
  await device.answer('水', false);
  expect(device.troubles()).toEqual(['storageFull']);
  expect(storedGlyphs()).toBe('山');
  device.disk.full = false;
  await device.answer('火', false);
  expect(device.troubles()).toEqual([]);
  await device.restart();
  expect(Object.keys(device.getReviewItems())).toEqual(['山', '水', '火']);
});

describe.each(['{"trunc', 'null', '{"events":7}'])('a saved entry reading %s', (damage) => {
  test.each([
    ['account', '山水', '山水'],
    ['clock', '山水', '山水'],
    ['duoduo/snapshot', '水', '山水'],
    ['duoduo/queue/00000000', '山水', '山水'],
  ])('in place of %s loses nothing else', async (entry, keptOffline, keptAfterSync) => {
    await device.answer('山', false);
    await device.syncNow();
    await device.answer('水', false);
    await restartWith(entry, damage);
    expect(device.troubles()).toEqual(['damaged']);
    expect(Object.keys(device.getReviewItems()).join('')).toBe(keptOffline);
    await device.syncNow();
    expect(Object.keys(device.getReviewItems()).join('')).toBe(keptAfterSync);
  });
});

test('a damaged queue page loses no answer, place, limit or time used, and is whole again afterwards', async () => {
  device.network = offline;
  await device.answer('山', false, { picked: '出' });
  await device.answer('山', true);
  await device.answer('水', true, { place: { item: 2 } });
  await device.setControls('duoduo', { dailyMinutes: 10 });
  await device.setControls('duoduo', { pace: 1 });
  await device.recordUse('duoduo', 600);
  const queued = device.queuedEvents('duoduo');
  for (const copy of ['queue/00000000', 'queue/00000000.spare']) {
    await restartWith(copy, '{"events":[{"id');
    expect(device.queuedEvents('duoduo')).toEqual(queued);
    expect([device.getPlace('c1'), device.getRestLock()]).toEqual([{ item: 2 }, 'time']);
  }
});

test('one refused attempt never blocks the queue, and its notice waits for the parent', async () => {
  await device.answer('山', true);
  await device.answer('水', true, { score: 9000 });
  await device.answer('火', true);
  await device.syncNow();
  expect(storedGlyphs()).toBe('山火');
  expect(device.queuedEvents('duoduo')).toEqual([]);
  await device.restart();
  expect(device.troubles()).toEqual(['refused']);
  device.dismissTrouble('refused');
  await jest.advanceTimersByTimeAsync(0);
  await device.restart();
  expect(device.troubles()).toEqual([]);
});

test('work unsynced at sign-out waits for its own parent, and the next parent sees none of it', async () => {
  device.network = offline;
  await device.answer('山', false, { place: { item: 2 } });
  await device.signOut();
  expect(device.diskText()).not.toMatch(/朵朵|mum@/);

  device.network = online;
  await device.restart();
  expect(device.getUid()).toBeUndefined();
  await device.signIn({ email: 'neighbour@example.com' });
  await device.selectChild('lele');
  await device.syncNow();
  expect([device.getReviewItems(), device.getPlace('c1'), storedGlyphs()]).toEqual([{}, null, '']);

  await device.signOut();
  await device.signIn({ email: 'mum@example.com' });
  await jest.advanceTimersByTimeAsync(0);
  expect(storedGlyphs()).toBe('山');
});

test("a child's notes are that child's alone and go with the child; the device's stay", async () => {
  await device.childNote('pages', {}).set((pages) => ({ ...pages, book1: 4 }));
  await device.deviceNote('wait', 0).set(30);
  await device.restart();
  expect(device.childNote('pages', {}).get()).toEqual({ book1: 4 });
  await device.selectChild('doudou');
  expect(device.childNote('pages', {}).get()).toEqual({});
  delete server.records.duoduo;
  await device.poll();
  expect(device.diskText()).not.toMatch(/duoduo|book1/);
  expect(device.deviceNote('wait', 0).get()).toBe(30);
});
