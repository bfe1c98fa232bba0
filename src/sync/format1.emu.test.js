import { db } from '../../functions/api/firebase.js';
import { authenticate } from '../../functions/api/testing/emulators.js';
import { createDevice } from './testing/device';
import { emulatorServer } from './testing/emulatorServer';
// What format 1 really saved, with work still queued. Every later version must open it, so it is never regenerated.
import sample from './testing/format1.json';

afterAll(() => db.terminate());

test('device and server data saved in format 1 open offline, then sync and report', async () => {
  const user = await authenticate('signUp');
  const saved = JSON.parse(JSON.stringify(sample).replaceAll('sample-parent', user.uid));
  await Promise.all(Object.entries(saved.server).map(([path, fields]) => db.doc(path).set(fields)));
  const device = await createDevice(
    emulatorServer,
    Object.entries(saved.device).map(([key, value]) => [key, JSON.stringify(value)]),
  );

  function expectTheSample() {
    expect(device.troubles()).toEqual([]);
    expect(device.getLearner()).toMatchObject({ nickname: '朵朵', mode: 'curriculum', placed: true });
    expect(device.getRecord()).toMatchObject({
      child: { controls: { dailyMinutes: 45, pace: 1 } },
      progress: { c1: { state: 'complete' }, c2: { state: 'inProgress' } },
      reviewItems: { 一: { box: 3 }, 丁: { box: 1, wrongCount: 1 }, 七: { box: 1, wrongCount: 1 } },
    });
    expect([device.getPlace('c1'), device.childNote('pages').get(), device.hasMembership()]).toEqual([
      { item: 2 },
      { book1: 4 },
      true,
    ]);
  }

  expectTheSample();
  device.user = user;
  expect(await device.syncNow()).toBe(true);
  expectTheSample();
  expect(await device.fetchReport('sample-child')).toMatchObject({
    learned: 6,
    sessions: [{ minutes: 6, asked: 3, right: 1 }],
  });
});
