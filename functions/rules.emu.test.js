import { readFileSync } from 'node:fs';
import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { RECORD_TABLES } from './api/calls/exportRecords.js';
import { FAMILY_COLLECTIONS } from './api/families.js';
import { CHINA_ZONE, dayOf, yearOf } from './core/days.js';
import { AVATAR_IDS } from './core/forms.js';

const YEAR = yearOf(dayOf(Date.now(), CHINA_ZONE));
const CHILD = 'parents/mum/children/duoduo';
const FAMILY_PATHS = [
  'parents/mum',
  'parents/mum/entitlements/monthly',
  CHILD,
  ...[...RECORD_TABLES, 'summaries', 'signals'].map((table) => `${CHILD}/${table}/one`),
];
const SERVER_PATHS = [...FAMILY_COLLECTIONS, 'anyOtherCollection'].map((collection) => `${collection}/mum`);
const SAVED = { uid: 'mum', nickname: '朵朵', birthYear: YEAR - 9, avatarId: 'panda', controls: { dailyMinutes: 20 } };

let environment;
let as;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-ziya-rules',
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.withSecurityRulesDisabled((context) => {
    const server = context.firestore();
    return Promise.all([...FAMILY_PATHS, ...SERVER_PATHS].map((path) => server.doc(path).set(SAVED)));
  });
  as = {
    owner: environment.authenticatedContext('mum').firestore(),
    anotherParent: environment.authenticatedContext('neighbour').firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

async function assertNoWrite(document, fields) {
  await assertFails(document.update(fields));
  await assertFails(document.parent.doc('new').set(SAVED));
  await assertFails(document.delete());
}

async function assertNoAccess(document) {
  await assertFails(document.get());
  await assertFails(document.parent.get());
  await assertNoWrite(document, { nickname: '别人' });
}

test.each(FAMILY_PATHS)('%s is read by its owner alone, and created or deleted by nobody', async (path) => {
  await assertSucceeds(as.owner.doc(path).get());
  await assertNoWrite(as.owner.doc(path), { revision: 7 });
  await assertNoAccess(as.anotherParent.doc(path));
  await assertNoAccess(as.signedOut.doc(path));
});

test.each(SERVER_PATHS)('%s is closed to everyone', async (path) => {
  for (const firestore of Object.values(as)) await assertNoAccess(firestore.doc(path));
});

test('an owner cannot write an entitlement or a role', async () => {
  await assertFails(as.owner.doc('parents/mum/entitlements/lifetime').set({ active: true, expiresAt: null }));
  await assertFails(as.owner.doc('parents/mum/entitlements/monthly').update({ active: true }));
  await assertFails(as.owner.doc('parents/mum').update({ role: 'admin' }));
  await assertFails(as.anotherParent.doc('parents/neighbour').set({ role: 'admin' }));
});

test.each([
  { role: 'admin' },
  { 'controls.dailyMinutes': null },
  { nickname: '果果', parentId: 'neighbour' },
  { nickname: '' },
  { nickname: '  ' },
  { nickname: '一二三四五六七八九十一二三' },
  { nickname: 7 },
  { birthYear: 2010 },
  { birthYear: YEAR - 2 },
  { avatarId: 'dragon' },
])("an owner cannot put %j in their child's profile", (fields) => assertFails(as.owner.doc(CHILD).update(fields)));

test('an owner edits the profile, even of a child who has turned nine', async () => {
  const edits = [
    { nickname: '一二三四五六七八九十一🐼' },
    ...AVATAR_IDS.map((avatarId) => ({ avatarId })).reverse(),
    { birthYear: YEAR - 3 },
  ];
  for (const fields of edits) await assertSucceeds(as.owner.doc(CHILD).update(fields));
});
