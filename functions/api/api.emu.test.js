import { randomUUID } from 'node:crypto';
import { attempt, event } from '../core/testing/events.js';
import * as calls from './calls/index.js';
import { changeControls, editChild, setForceClose } from './children.js';
import { db, parentRef } from './firebase.js';
import { apiUrl, authenticate, childProfile, newFamily, postJson, scanDatabase } from './testing/emulators.js';

const DAY = '2026-03-02';
const NAMES = Object.keys(calls);
const outcome = ({ status, data }) => [status, data.error?.code];

afterAll(() => db.terminate());

describe('a refusal changes nothing', () => {
  let family;
  let stranger;
  let before;

  beforeAll(async () => {
    family = await newFamily();
    stranger = await newFamily();
    await family.upload([attempt(DAY, '山', false)]);
    before = await scanDatabase(family.uid, stranger.uid);
  });

  afterEach(async () => expect(await scanDatabase(family.uid, stranger.uid)).toEqual(before));

  async function expectOfEveryCall(send, expected) {
    for (const name of NAMES) expect([name, ...outcome(await send(name))]).toEqual([name, ...expected]);
  }

  test.each([undefined, 'not-a-token'])('with the token %s', (token) =>
    expectOfEveryCall(
      (name) =>
        postJson(`${apiUrl()}/${name}`, { childId: family.childId, savedUid: family.uid, confirm: true }, token),
      [401, 'unauthenticated'],
    ),
  );

  test('with an expired token', () => {
    const [header, claims] = family.token.split('.');
    const expired = { ...JSON.parse(Buffer.from(claims, 'base64url')), iat: 1000, exp: 4600 };
    const token = `${header}.${Buffer.from(JSON.stringify(expired)).toString('base64url')}.`;
    return expectOfEveryCall((name) => postJson(`${apiUrl()}/${name}`, {}, token), [401, 'unauthenticated']);
  });

  test('with a body of the wrong shape', () => expectOfEveryCall((name) => family.post(name, [1]), [400, 'invalid']));

  test('with an oversized body', () =>
    expectOfEveryCall((name) => family.post(name, { padding: 'x'.repeat(140_000) }), [413, 'tooLarge']));

  test('with a body that is not JSON, another method or an unknown call', async () => {
    const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${family.token}` };
    expect((await fetch(`${apiUrl()}/sync`, { method: 'POST', headers, body: '{"childId":' })).status).toBe(400);
    expect((await fetch(`${apiUrl()}/deleteAccount`, { headers })).status).toBe(405);
    expect(outcome(await family.post('constructor'))).toEqual([404, 'unknownCall']);
  });

  test("with another family's ids", async () => {
    const body = {
      uid: family.uid,
      childId: family.childId,
      since: 0,
      events: [attempt(DAY, '水', false)],
      today: DAY,
      table: 'attempts',
      nickname: '别人',
    };
    for (const name of ['poll', 'sync', 'report', 'updateChild', 'exportRecords']) {
      expect(outcome(await stranger.post(name, body))).toEqual([410, 'childDeleted']);
      expect(
        outcome(await stranger.post(name, { ...body, childId: `../../${family.uid}/children/${family.childId}` })),
      ).toEqual([400, 'invalid']);
    }
    for (const name of ['family', 'exportFamily', 'deleteChild']) {
      expect(JSON.stringify(await stranger.call(name, body))).not.toContain(family.childId);
    }
  });

  test('with too many events, or a child of the wrong age', async () => {
    const events = Array.from({ length: 101 }, () => attempt(DAY, '山', true));
    expect(outcome(await family.post('sync', { childId: family.childId, since: 0, events }))).toEqual([400, 'invalid']);
    const { data } = await family.post('createChild', childProfile({ birthYear: 2010 }));
    expect(data.error.problems).toEqual([{ field: 'birthYear', message: 'age' }]);
  });
});

test('no child is saved before consent, a repeated request makes one child, and six is the most', async () => {
  const { token } = await authenticate('signUp');
  expect(outcome(await postJson(`${apiUrl()}/createChild`, childProfile(), token))).toEqual([400, 'consentNeeded']);

  const family = await newFamily();
  const repeated = childProfile();
  for (const profile of [repeated, repeated, ...Array.from({ length: 4 }, childProfile)])
    await family.call('createChild', profile);
  expect((await family.call('family')).children).toHaveLength(6);
  expect(outcome(await family.post('createChild', childProfile()))).toEqual([400, 'tooManyChildren']);
});

test('a parent cannot slip a role, an entitlement or controls into a profile', async () => {
  const { call, upload, childId, uid } = await newFamily();
  const extra = {
    role: 'admin',
    entitlements: [{ productId: 'lifetime' }],
    messagingLinked: true,
    controls: { dailyMinutes: null },
  };
  await call('saveParent', { speech: 'any', ...extra });
  await call('updateChild', { childId, nickname: ' 果果 ', ...extra });
  await call('createChild', childProfile(extra));
  const { refused } = await upload([
    event('controls', DAY, { fields: { dailyMinutes: 5 } }),
    { id: randomUUID(), type: 'entitlement' },
  ]);

  expect(refused).toEqual([
    { index: 0, field: 'fields.dailyMinutes' },
    { index: 1, field: 'type' },
  ]);
  expect(JSON.stringify(await scanDatabase(uid))).not.toMatch(/admin|lifetime/);
  expect(await call('poll', { childId })).toMatchObject({
    parent: { speech: 'any', messagingLinked: false },
    entitlements: [],
    child: { nickname: '果果', controls: { dailyMinutes: 30 } },
  });
});

test('remote changes and the best entitlement reach the next poll', async () => {
  const { call, uid, childId } = await newFamily();
  const now = Date.now();
  await changeControls(uid, childId, { pace: 1 }, now);
  await editChild(uid, childId, { nickname: '果果' }, now);
  await setForceClose(uid, childId, true, now);
  await parentRef(uid).collection('entitlements').doc('monthly').set({ active: true, expiresAt: now });
  await parentRef(uid).collection('entitlements').doc('lifetime').set({ active: true, expiresAt: null });

  await expect(changeControls(uid, childId, { dailyMinutes: 121 }, now)).rejects.toMatchObject({ code: 'invalid' });
  expect(await call('poll', { childId })).toMatchObject({
    entitlements: [{ productId: 'lifetime', active: true, expiresAt: null }],
    child: { nickname: '果果', controls: { dailyMinutes: 30, pace: 1, forceClosedAt: now } },
  });
});
