import { generateKeyPairSync, randomUUID, verify } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import { error as logError } from 'firebase-functions/logger';
import { Pool } from 'undici';
import { setForceClose } from '../api/children.js';
import { documentsOf } from '../api/families.js';
import { childRef, db } from '../api/firebase.js';
import { newFamily } from '../api/testing/emulators.js';
import { attempt, event } from '../core/testing/events.js';
import { apnsClient, createCouriers } from './couriers.js';
import { wakeDevices } from './wakeDevices.js';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const APNS = {
  APNS_KEY: keys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  APNS_KEY_ID: 'KEY',
  APNS_TEAM_ID: 'TEAM',
  APNS_BUNDLE_ID: 'app.ziya.shizi',
};

// Neither service has an emulator. Their real clients are pointed at this stand-in, which answers by the token's first word.
const fcmError = (errorCode) => ({
  error: { details: [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }] },
});
const ANSWERS = {
  android: {
    live: [200, { name: 'sent' }],
    dead: [404, fcmError('UNREGISTERED')],
    busy: [429, fcmError('QUOTA_EXCEEDED')],
  },
  ios: { live: [200, {}], dead: [410, { reason: 'Unregistered' }], busy: [429, { reason: 'TooManyRequests' }] },
};
const received = new Map();
const standIn = createServer(async (request, response) => {
  const body = await json(request);
  const token = body.message?.token ?? request.url.split('/').at(-1);
  received.set(token, { headers: request.headers, body });
  const [status, answer] = ANSWERS[body.message ? 'android' : 'ios'][token.split('-')[0]];
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(answer));
});

let clients;

beforeAll(async () => {
  await once(standIn.listen(0, '127.0.0.1'), 'listening');
  const { port } = standIn.address();
  const httpAgent = Object.assign(new Agent(), { createConnection: () => connect(port, '127.0.0.1') });
  const credential = { getAccessToken: async () => ({ access_token: 'test', expires_in: 3600 }) };
  const fcm = getMessaging(initializeApp({ projectId: 'demo-ziya', credential, httpAgent }, 'push'));
  const apns = Object.assign(apnsClient(APNS), { client: new Pool(`http://127.0.0.1:${port}`) });
  clients = { fcm: () => fcm, apns: () => apns };
});

afterAll(async () => {
  await Promise.all([clients.apns().destroy(), db.terminate()]);
  standIn.close().closeAllConnections();
});

async function addDevice(family, platform, state, token = `${state}-${randomUUID()}`) {
  await family.call('savePushToken', { platform, token });
  return token;
}

const tokensOf = async ({ uid }) =>
  new Set((await documentsOf(uid, 'pushTokens')).docs.map((device) => device.get('token')));

test("an empty, silent push goes to each of the family's devices and to nobody else's", async () => {
  const [family, neighbours] = [await newFamily(), await newFamily()];
  const [android, iphone] = [await addDevice(family, 'android', 'live'), await addDevice(family, 'ios', 'live')];
  const givenAway = await addDevice(neighbours, 'ios', 'live', await addDevice(family, 'ios', 'live'));
  await wakeDevices(family.uid, createCouriers(clients));

  expect(received.has(givenAway)).toBe(false);
  expect(received.get(android).body.message).toEqual({
    token: android,
    data: { fetch: 'controls' },
    android: { priority: 'high', ttl: '60s', collapse_key: 'controls' },
  });
  const { headers, body } = received.get(iphone);
  expect(body).toEqual({ aps: { 'content-available': 1 } });
  expect(headers).toMatchObject({
    'apns-push-type': 'background',
    'apns-priority': '5',
    'apns-topic': APNS.APNS_BUNDLE_ID,
  });
  const [, signed, signature] = /^bearer (.+)\.(.+)$/.exec(headers.authorization);
  const key = { key: keys.publicKey, dsaEncoding: 'ieee-p1363' };
  expect(verify('sha256', Buffer.from(signed), key, Buffer.from(signature, 'base64url'))).toBe(true);
});

test('dead tokens are dropped, and those that only failed are kept', async () => {
  const family = await newFamily();
  const kept = new Set();
  for (const platform of ['android', 'ios']) {
    await addDevice(family, platform, 'dead');
    kept.add(await addDevice(family, platform, 'busy')).add(await addDevice(family, platform, 'live'));
  }
  await wakeDevices(family.uid, createCouriers(clients));
  expect(await tokensOf(family)).toEqual(kept);
});

test('without the APNs key iPhones are refused by name and Android is still reached', async () => {
  const family = await newFamily();
  const tokens = [await addDevice(family, 'android', 'live'), await addDevice(family, 'ios', 'live')];
  await wakeDevices(family.uid, createCouriers({ ...clients, apns: () => apnsClient({ ...APNS, APNS_KEY: '' }) }));
  expect(tokens.map((token) => received.has(token))).toEqual([true, false]);
  expect(logError).toHaveBeenLastCalledWith(expect.stringContaining('need APNS_KEY'));
  expect(await tokensOf(family)).toEqual(new Set(tokens));
});

test('a family keeps its ten newest devices', async () => {
  const family = await newFamily();
  const tokens = [];
  for (let count = 0; count < 11; count += 1) tokens.push(await addDevice(family, 'android', 'live'));
  expect(await tokensOf(family)).toEqual(new Set(tokens.slice(1)));
});

test('the document that triggers a push changes with forceClosedAt, from either side, and with nothing else', async () => {
  const { uid, childId, upload } = await newFamily();
  const signal = async () => (await childRef(uid, childId).collection('signals').doc('lock').get()).data();
  await upload([attempt('2026-03-02', '山', true), event('controls', '2026-03-02', { fields: { pace: 1 } })]);
  expect(await signal()).toBeUndefined();
  await setForceClose(uid, childId, true, 1000);
  expect(await signal()).toEqual({ forceClosedAt: 1000 });
  await upload([event('unlock', '2026-03-02', { forceClosedAt: 1000 })]);
  expect(await signal()).toEqual({ forceClosedAt: null });
});
