import { randomUUID } from 'node:crypto';
import { FAMILY_COLLECTIONS } from '../../functions/api/families.js';
import { auth, db, parentRef } from '../../functions/api/firebase.js';
import { childProfile, PASSWORD, scanDatabase } from '../../functions/api/testing/emulators.js';
import { scores } from '../../functions/core/testing/events.js';
import { createDevice, offline, online, signedInDevice } from './testing/device';
import { emulatorServer } from './testing/emulatorServer';
import { expectAgreement, playSchedule } from './testing/schedule';

afterAll(() => db.terminate());

async function familyOnTwoDevices() {
  const account = { email: `${randomUUID()}@example.com`, password: PASSWORD };
  const phone = await createDevice(emulatorServer);
  await phone.signUp({ ...account, speech: 'device' });
  const nickname = randomUUID().slice(-12);
  const { id: childId } = await phone.createChild(childProfile({ nickname }));
  await phone.selectChild(childId);
  const tablet = await signedInDevice(emulatorServer, { ...account, childId });
  return { phone, tablet, childId, nickname, email: account.email, uid: phone.getUid() };
}

async function takeLesson(device) {
  await device.savePlacement(device.getActiveChildId(), {
    correctCount: 15,
    startLessonId: 'c1',
    startLessonIds: { curriculum: 'c1' },
  });
  await device.startLesson('c1');
  await device.answer('日', false, { picked: '目', place: { item: 1 } });
  await device.finishLesson({ lessonId: 'c1', stepScores: scores(80) });
  await device.recordUse(device.getActiveChildId(), 120);
  await device.childNote('pages', {}).set({ book1: 2 });
}

test('a lesson done offline reaches a second device, the report and the export, each attempt once', async () => {
  const { phone, tablet, childId, email } = await familyOnTwoDevices();
  phone.network = offline;
  await takeLesson(phone);
  phone.network = (deliver) => deliver().then(offline);
  await phone.uploadQueues();
  phone.network = online;
  await phone.syncNow();
  await tablet.poll();

  expect(tablet.getRecord()).toEqual(phone.getRecord());
  expect(tablet.getCurrentLesson().id).toBe('c2');
  expect(await tablet.fetchReport(childId)).toMatchObject({
    learned: 6,
    steps: { test: { asked: 1, accuracy: 0 }, read: { accuracy: null } },
    hard: [{ characterId: '日', wrongCount: 1, miss: { picked: '目' } }],
    lastSeenAt: expect.any(Number),
  });
  const { parent, children } = await tablet.exportFamily();
  const [exported] = children;
  expect(parent.email).toBe(email);
  expect(exported.placement.correctCount).toBe(15);
  expect(Object.values(exported.attempts)).toMatchObject([{ characterId: '日', childId, synced: true }]);
});

test('saving a child again after a lost reply makes no twin', async () => {
  const { phone } = await familyOnTwoDevices();
  phone.network = (deliver) => deliver().then(offline);
  await expect(phone.createChild(childProfile())).rejects.toMatchObject({ code: 'offline' });
  phone.network = online;
  await phone.createChild(childProfile());
  await phone.syncNow();
  expect(phone.useFamily.getState().children).toHaveLength(2);
});

test.each([1, 2, 3])('faulty schedule %i loses and doubles nothing on the emulators', async (seed) => {
  const { phone, tablet } = await familyOnTwoDevices();
  const made = await playSchedule({ seed, devices: [phone, tablet], passTime() {} });
  const [child] = (await phone.exportFamily()).children;
  expectAgreement({ made, devices: [phone, tablet], stored: { child, ...child } });
});

test('a deleted child leaves no trace on the server or either device, and a late upload brings none back', async () => {
  const { phone, tablet, childId, nickname } = await familyOnTwoDevices();
  const sibling = await phone.createChild(childProfile());
  await takeLesson(phone);
  await phone.syncNow();
  await takeLesson(tablet);
  expect((await scanDatabase(childId)).length).toBeGreaterThan(10);

  phone.disk.entries.set('sharedFile', JSON.stringify(await phone.exportFamily()));
  await phone.deleteChild(childId);
  await tablet.uploadQueues();
  expect(await scanDatabase(childId, nickname)).toEqual([]);
  expect(phone.diskText() + tablet.diskText()).not.toMatch(new RegExp(`${childId}|${nickname}|日|book1`));
  await tablet.syncNow();
  expect(tablet.useFamily.getState().children).toMatchObject([{ id: sibling.id }]);
});

test('a deleted account leaves no trace, and its unexpired token can save nothing', async () => {
  const { phone, tablet, uid, childId, email } = await familyOnTwoDevices();
  const { token } = phone.user;
  await takeLesson(phone);
  await phone.syncNow();
  await takeLesson(tablet);
  await parentRef(uid).collection('entitlements').doc('lifetime').set({ active: true, expiresAt: null });
  for (const collection of FAMILY_COLLECTIONS) await db.collection(collection).add({ uid });
  phone.disk.entries.set('sharedFile', JSON.stringify(await phone.exportFamily()));
  await phone.deviceNote('buyer').set(uid);

  await phone.deleteAccount();
  await tablet.uploadQueues();
  expect((await emulatorServer.post('saveParent', { consent: true }, token)).data.error.code).toBe('familyDeleted');
  expect(await scanDatabase(uid, childId, email)).toEqual([]);
  await expect(auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  for (const device of [phone, tablet]) expect([...device.disk.entries.keys()]).toEqual(['ziya/1/device/clock']);
});

test('a device whose sign-in has lapsed, or that signed out with unsynced work, wipes an account once it is deleted', async () => {
  const { phone, tablet, email, childId } = await familyOnTwoDevices();
  const borrowed = await signedInDevice(emulatorServer, { email, password: PASSWORD, childId });
  borrowed.network = offline;
  for (const device of [tablet, borrowed]) await takeLesson(device);
  await borrowed.signOut();
  borrowed.network = online;
  tablet.user = null;

  for (const device of [tablet, borrowed]) {
    await device.syncNow().then(device.wipeDeletedFamilies);
    expect(device.diskText()).toContain('日');
  }
  await phone.deleteAccount();
  for (const device of [tablet, borrowed]) {
    await device.syncNow().then(device.wipeDeletedFamilies);
    expect([...device.disk.entries.keys()]).toEqual(['ziya/1/device/clock']);
  }
});
