import { setImmediate as settle } from 'node:timers/promises';
import { scores } from '../../../functions/core/testing/events.js';
import { planOf, replayPlan } from '../../../functions/core/testing/replayPlan.js';
import { createRandom, pick } from '../../utils/random.js';
import { LESSONS, offline, online } from './device';

const MOVES = 60;
const HOUR_MS = 3_600_000;

/**
 * Two devices share one child while requests are dropped, doubled, delayed and reordered, replies are lost and apps
 * restart. Then the network mends and both sync. Returns every event that was made.
 */
export async function playSchedule({ seed, devices, passTime }) {
  const random = createRandom(seed);
  const lessons = LESSONS.slice(0, 3);
  const glyphs = lessons.map(({ characterIds }) => characterIds[0]);
  const take = (list) => list.splice(Math.floor(random() * list.length), 1)[0];
  const made = [];
  const inFlight = [];
  const delayed = [];
  const unreliable = (device) => (deliver) =>
    new Promise((reply, fail) => inFlight.push({ device, deliver, reply, fail }));
  const stops = devices.map((device) => device.onEventsAdded((events) => made.push(...events)));

  async function cutOff(device) {
    device.network = offline;
    for (const request of inFlight.filter((each) => each.device === device)) {
      inFlight.splice(inFlight.indexOf(request), 1);
      delayed.push(request.deliver);
      request.fail();
    }
    await settle();
  }

  async function carryRequest() {
    const request = take(inFlight);
    if (!request) return;
    const reply = random() < 0.7 && (await request.deliver());
    if (random() < 0.4) delayed.push(request.deliver);
    if (reply && random() < 0.7) request.reply(reply);
    else request.fail();
  }

  const review = (device) => device.answer(pick(glyphs, random), random() < 0.9, { source: 'review' });
  const moves = [
    (device) => device.answer(pick(glyphs, random), random() < 0.6),
    review,
    review,
    (device) => device.startLesson(pick(lessons, random).id),
    (device) =>
      device.finishLesson({ lessonId: pick(lessons, random).id, stepScores: scores(pick([40, 60, 100], random)) }),
    (device) =>
      device.setControls(
        device.getActiveChildId(),
        pick([{ pace: pick([1, 2, 3], random) }, { dailyMinutes: pick([10, 45, null], random) }], random),
      ),
    (device) => device.recordUse(device.getActiveChildId(), 30),
    (device) => void pick([device.poll, device.syncNow], random)(),
    (device) => void device.uploadQueues(),
    carryRequest,
    carryRequest,
    carryRequest,
    () => take(delayed)?.(),
    () => passTime(pick([1, 24, 48, 100], random) * HOUR_MS),
    async (device) => {
      await cutOff(device);
      device.endSession();
      await device.openSavedData();
      device.network = unreliable(device);
    },
  ];

  for (const device of devices) device.network = unreliable(device);
  for (let count = 0; count < MOVES; count += 1) {
    passTime(1000);
    await pick(moves, random)(pick(devices, random));
    await settle();
  }
  for (const device of devices) {
    await cutOff(device);
    device.network = online;
    await device.syncNow();
  }
  while (delayed.length > 0) await take(delayed)();
  for (const device of devices) await device.poll();
  stops.forEach((stop) => stop());
  return made;
}

/** `stored` is the server's `{ child, attempts, reviewItems, progress, usageDays }`. */
export function expectAgreement({ made, devices, stored }) {
  const ofType = (wanted) => made.filter(({ type }) => type === wanted);
  const passed = ofType('lessonFinish').filter(({ stepScores }) => stepScores.test >= 60);
  const progress = Object.fromEntries(Object.entries(stored.progress).map(([id, { revision, ...row }]) => [id, row]));
  const seconds = Object.values(stored.usageDays).flatMap(({ deviceSeconds }) => Object.values(deviceSeconds));
  const plan = replayPlan(made);

  expect(Object.keys(stored.attempts).sort()).toEqual(
    ofType('attempt')
      .map(({ id }) => id)
      .sort(),
  );
  expect(planOf(stored.reviewItems)).toEqual(plan);
  expect(new Set(Object.keys(progress).filter((id) => progress[id].state === 'complete'))).toEqual(
    new Set(passed.map(({ lessonId }) => lessonId)),
  );
  expect(seconds.reduce((sum, each) => sum + each, 0)).toBe(ofType('usage').length * 30);
  for (const device of devices) {
    expect(device.queuedEvents(stored.child.id)).toEqual([]);
    expect(planOf(device.getReviewItems())).toEqual(plan);
    expect(device.getRecord().progress).toEqual(progress);
    expect(device.getRecord().child.controls).toEqual(stored.child.controls);
  }
}
