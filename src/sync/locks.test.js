import { scores } from '../../functions/core/testing/events.js';
import { offline, online, signedInDevice } from './testing/device';
import { memoryServer } from './testing/memoryServer';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const EVENING = Date.parse('2027-03-01T20:00:00+08:00');

const wait = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const turnClock = (milliseconds) => jest.setSystemTime(Date.now() + milliseconds);
const setZone = (hours) => jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-hours * 60);

let server;
let device;

async function openApp() {
  const opened = await signedInDevice(server);
  opened.showChildScreen();
  await wait();
  return opened;
}

async function reopen({ after = 0 } = {}) {
  await device.restart();
  jest.advanceTimersByTime(after);
  await device.restart();
  device.showChildScreen();
  await wait();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: EVENING });
  setZone(8);
  server = memoryServer();
  server.now = () => EVENING + performance.now();
  server.changeControls('duoduo', { dailyMinutes: 10 });
  device = await openApp();
});

afterEach(() => jest.clearAllTimers());

/** In steps, with the network given its turn after each. */
async function play(minutes) {
  for (let step = 0; step < minutes * 4; step += 1) {
    jest.advanceTimersByTime(MINUTE / 4);
    await wait();
  }
}

async function forceClose() {
  server.changeControls('duoduo', { forceClosedAt: server.now() });
  await play(1);
}

describe.each([
  ['time', () => play(10)],
  ['forced', forceClose],
])('the %s lock holds through', (lock, reachLock) => {
  beforeEach(reachLock);

  const escapes = {
    'a restart in airplane mode': () => (device.network = offline),
    'a clock turned back offline': () => {
      device.network = offline;
      turnClock(-30 * HOUR);
    },
    'a clock turned back online': () => turnClock(-30 * HOUR),
    'a clock turned forward online': () => turnClock(24 * HOUR),
    'a zone where it is tomorrow': () => {
      device.network = offline;
      setZone(14);
    },
    'a zone far to the west': () => setZone(-12),
    'a zone and a clock changed together': () => {
      setZone(14);
      turnClock(24 * HOUR);
    },
    'switching child and back': async () => {
      await device.selectChild('doudou');
      await device.selectChild('duoduo');
    },
  };

  test.each(Object.keys(escapes))('%s', async (escape) => {
    await escapes[escape]();
    await wait(2000);
    expect(device.getRestLock()).toBe(lock);
    await reopen();
    expect(device.getRestLock()).toBe(lock);
    expect(device.lessonAccess('c1')).toBe('rest');
  });
});

test('the lock falls on the second that the time runs out, and the server hears of it', async () => {
  await play(9.75);
  await wait(14_000);
  expect(device.getRestLock()).toBeNull();
  await wait(1000);
  expect(device.getRestLock()).toBe('time');
  await play(3);
  expect(server.records.duoduo.tables.usageDays['2027-03-01'].minutesUsed).toBe(10);
  expect(server.records.duoduo.child.zone).toBe(480);
});

test('parent screens and the background are not counted, and a long pause begins a new session', async () => {
  await play(1);
  device.setCounting(false);
  await play(2);
  device.setCounting(true);
  await play(1);
  device.setAppState('background');
  await play(20);
  device.setAppState('active');
  await play(1);
  await device.syncNow();
  expect(device.getSecondsLeft()).toBe(7 * 60);
  expect(server.records.duoduo.report('2027-03-01').sessions.map(({ minutes }) => minutes)).toEqual([1, 2]);
});

test('a device that slept with the app in front is not charged for the sleep', async () => {
  await play(1);
  const readTicks = performance.now.bind(performance);
  const slept = jest.spyOn(performance, 'now').mockImplementation(() => readTicks() + HOUR);
  await play(1);
  const secondsLeft = device.getSecondsLeft();
  slept.mockRestore();
  expect(Math.round(secondsLeft / 60)).toBe(8);
});

test('turning the clock while playing neither wins nor loses seconds', async () => {
  device.network = offline;
  await play(2);
  turnClock(-HOUR);
  await play(2);
  turnClock(2 * HOUR);
  await play(2);
  expect(device.getSecondsLeft()).toBe(4 * 60);
});

test('a day won offline by turning the clock forward is taken back on reconnecting', async () => {
  await play(10);
  device.network = offline;
  device.setConnected(false);
  turnClock(24 * HOUR);
  await wait(2000);
  device.network = online;
  device.setConnected(true);
  await wait();
  expect(device.getRestLock()).toBe('time');
});

test('midnight resets the time and not a force close, offline too', async () => {
  await play(10);
  await forceClose();
  device.network = offline;
  await reopen({ after: 4 * HOUR });
  expect(device.getRestLock()).toBe('forced');
  await device.clearForceClose();
  expect(device.getRestLock()).toBeNull();
  expect(device.getSecondsLeft()).toBe(600);
});

test('a day begun offline does not end early when the zone changes and the network returns', async () => {
  device.network = offline;
  await reopen({ after: 24 * HOUR });
  await play(10);
  setZone(14);
  device.network = online;
  await reopen();
  expect(device.getRestLock()).toBe('time');
});

test('two devices share one allowance and one grant', async () => {
  await play(6);
  device.setAppState('background');
  await wait();
  const tablet = await openApp();
  await play(4);
  expect(tablet.getRestLock()).toBe('time');
  tablet.setCounting(false);
  await tablet.grantMinutes(10);
  await wait();
  device.setAppState('active');
  await wait();
  expect(device.getSecondsLeft()).toBe(600);
});

test("a parent who takes over sees a sibling's limit as it is now", async () => {
  server.changeControls('doudou', { dailyMinutes: 15 });
  await play(1);
  device.setCounting(false);
  await wait();
  expect(device.getRecord('doudou').child.controls.dailyMinutes).toBe(15);
});

test('a grant gives its full minutes even after the limit was lowered below the time used', async () => {
  await device.setControls('duoduo', { dailyMinutes: 30 });
  await play(25);
  await device.setControls('duoduo', { dailyMinutes: 10 });
  expect(device.getRestLock()).toBe('time');
  await device.grantMinutes(10);
  expect(device.getSecondsLeft()).toBe(600);
});

test('a late offline unlock does not clear a newer force close, and a remote unlock does', async () => {
  await forceClose();
  device.network = offline;
  await device.clearForceClose();
  await forceClose();
  device.network = online;
  await play(1);
  expect(device.getRestLock()).toBe('forced');
  server.changeControls('duoduo', { forceClosedAt: null });
  await play(1);
  expect(device.getRestLock()).toBeNull();
});

test('a push brings a force close at once, and the token is sent again only after a failure', async () => {
  device.pushAddress = { platform: 'android', token: 'from-fcm' };
  device.network = (deliver) => (device.calls.at(-1) === 'savePushToken' ? offline() : deliver());
  await reopen();
  device.network = online;
  for (const state of ['background', 'active', 'background', 'active']) {
    device.setAppState(state);
    await wait();
  }
  expect(server.pushTokens).toEqual(['from-fcm']);

  server.changeControls('duoduo', { forceClosedAt: server.now() });
  await device.receivePush();
  expect(device.getRestLock()).toBe('forced');
});

test('pace counts only new lessons, outranks sequence, and resets at midnight', async () => {
  device.network = offline;
  await device.setControls('duoduo', { pace: 1 });
  expect(device.lessonAccess('c2')).toBe('sequence');
  await device.startLesson('c1');
  expect(['c1', 'c2', 'c12'].map(device.lessonAccess)).toEqual(['open', 'pace', 'membership']);
  await device.finishLesson({ lessonId: 'c1', stepScores: scores(60) });
  await reopen({ after: 4 * HOUR });
  await device.startLesson('c1');
  expect(['c2', 'c3'].map(device.lessonAccess)).toEqual(['open', 'sequence']);
});

test('a membership expires offline, keeps progress, and a turned-back clock does not revive it', async () => {
  server.entitlements = [{ productId: 'monthly', active: true, expiresAt: EVENING + HOUR }];
  await device.syncNow();
  await device.startLesson('c12');
  expect(device.lessonAccess('c12')).toBe('open');
  device.network = offline;
  await reopen({ after: 2 * HOUR });
  await play(0.25);
  turnClock(-2 * HOUR);
  await reopen();
  expect(device.lessonAccess('c12')).toBe('membership');
  expect(device.getRecord().progress.c12.state).toBe('inProgress');
});

test('a renewing membership outlasts its stated end by an hour', async () => {
  server.entitlements = [{ productId: 'monthly', active: true, expiresAt: EVENING, renews: true }];
  await device.syncNow();
  device.network = offline;
  await reopen({ after: 59 * MINUTE });
  expect(device.hasMembership()).toBe(true);
  await play(1.25);
  expect(device.hasMembership()).toBe(false);
});
