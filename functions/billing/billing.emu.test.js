import { execFile } from 'node:child_process';
import { newFamily, scanDatabase } from '../api/testing/emulators.js';
import { db } from '../api/firebase.js';
import { serveApi } from '../api/testing/serveApi.js';
import { DAY_MS, MINUTE_MS } from '../core/days.js';
import { ADDRESSES } from './addresses.js';
import { recheckDue } from './purchases.js';
import { newSigner, startFakeStores } from './testing/fakeStores.js';
import { simulatedProof } from './testing/simulatedProof.js';

jest.mock('./addresses.js', () => ({ ADDRESSES: {} }));
jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

const SOON = Date.now() + 30 * MINUTE_MS;
const NEXT_MONTH = SOON + 30 * DAY_MS;
const YESTERDAY = Date.now() - DAY_MS;
const aDayLater = () => recheckDue(Date.now() + DAY_MS);

const subscription = (state, expiresAt, productId = 'ziya.monthly') => ({
  subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  lineItems: [
    {
      productId,
      expiryTime: new Date(expiresAt).toISOString(),
      autoRenewingPlan: { autoRenewEnabled: state === 'ACTIVE' },
    },
  ],
});

// The API runs in this process, which is not the Functions emulator, so it behaves as a deployment does.
let api, stores, apple, google, mum;

beforeAll(async () => {
  [api, stores] = await Promise.all([serveApi(), startFakeStores()]);
  ({ apple, google } = stores);
  Object.assign(ADDRESSES, stores.addresses);
});

beforeEach(async () => {
  Object.assign(process.env, apple.env, google.env, { APP_STORE_SANDBOX: '' });
  stores.isDown = () => false;
  mum = await newFamily(api.url);
});

// Otherwise each scheduled check would also go through every earlier test's purchases.
afterEach(async () => {
  const { docs } = await db.collection('purchases').where('store', 'in', ['apple', 'google']).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
});

afterAll(() => Promise.all([api.close(), stores.close(), db.terminate()]));

async function redeem({ body }, changes, family = mum) {
  const { data } = await family.post('redeemPurchase', { ...body, ...changes });
  return data.state ?? data.error.code;
}

const membership = async ({ call, childId } = mum) => (await call('poll', { childId })).entitlements[0];

test('a forged receipt grants nothing', async () => {
  const real = apple.sell('lifetime');
  const [head, , signature] = real.body.proof.split('.');
  const forgeries = [
    real.sale.transactionId,
    [head, apple.sell('lifetime').body.proof.split('.')[1], signature].join('.'),
    (await newSigner(apple.signer.subject, await newSigner(apple.authority.subject))).sign(real.sale),
    (await newSigner('CN=A developer', apple.authority)).sign(real.sale),
    apple.signer.sign({ ...real.sale, transactionId: '1' }),
    apple.sell('lifetime', { bundleId: 'another.app' }).body.proof,
    apple.sell('monthly', { expiresDate: SOON }).body.proof,
  ];
  for (const proof of forgeries) expect(await redeem(real, { proof })).toBe('proofInvalid');

  const [lifetime, monthly] = [
    google.sell('lifetime', { purchaseState: 0 }),
    google.sell('monthly', subscription('ACTIVE', SOON)),
  ];
  for (const proof of ['made-up', `${lifetime.body.proof}?`, `x/../${lifetime.body.proof}`, monthly.body.proof])
    expect(await redeem(lifetime, { proof, state: 'active' })).toBe('proofInvalid');
  expect(await redeem(google.sell('monthly', subscription('ACTIVE', SOON, 'another.product')))).toBe('proofInvalid');
  expect(await redeem(lifetime, { store: 'operator' })).toBe('invalid');
  expect(await membership()).toBeUndefined();

  const renewedSigner = await newSigner(apple.signer.subject, apple.authority);
  expect(await redeem(real, { proof: renewedSigner.sign(real.sale) })).toBe('active');
});

test('an expired or refunded receipt grants nothing', async () => {
  const refundedSince = apple.sell('lifetime');
  refundedSince.sale.revocationDate = Date.now();
  const outcomes = [
    [refundedSince, 'refunded'],
    [apple.sell('monthly', { expiresDate: SOON, status: 5, revocationDate: YESTERDAY }), 'refunded'],
    [apple.sell('monthly', { expiresDate: YESTERDAY, status: 2 }), 'expired'],
    [google.sell('lifetime', { purchaseState: 1 }), 'refunded'],
    [google.sell('monthly', subscription('CANCELED', YESTERDAY)), 'expired'],
    [google.sell('monthly', subscription('EXPIRED', SOON)), 'expired'],
  ];
  for (const [purchase, state] of outcomes) expect(await redeem(purchase)).toBe(state);
  expect(await membership()).toBeUndefined();
});

test('a reused receipt grants nothing, even at the same moment or as a later renewal', async () => {
  const neighbour = await newFamily(api.url);
  const first = apple.sell('monthly', { expiresDate: SOON });
  const renewal = apple.sell('monthly', { expiresDate: NEXT_MONTH, originalTransactionId: first.sale.transactionId });
  expect([await redeem(first), await redeem(first)]).toEqual(['active', 'active']);
  for (const purchase of [first, renewal]) expect(await redeem(purchase, {}, neighbour)).toBe('purchaseTaken');
  expect(await membership(neighbour)).toBeUndefined();

  const shared = google.sell('lifetime', { purchaseState: 0 });
  const race = await Promise.all([mum, neighbour].map((family) => redeem(shared, {}, family)));
  expect(race.sort()).toEqual(['active', 'purchaseTaken']);
});

test('a subscription that had ended goes to the parent who pays for it again', async () => {
  const dad = await newFamily(api.url);
  const lapsed = apple.sell('monthly', { expiresDate: YESTERDAY, status: 2 });
  await redeem(lapsed);
  Object.assign(lapsed.sale, { expiresDate: SOON, status: 1 });
  expect([await redeem(lapsed, {}, dad), await redeem(lapsed)]).toEqual(['active', 'purchaseTaken']);
  expect(await membership()).toBeUndefined();
});

test('a simulated receipt counts under the emulator alone', async () => {
  const purchase = { body: simulatedProof('lifetime') };
  expect(await redeem(purchase)).toBe('storeNotSetUp');
  expect(await membership()).toBeUndefined();
  expect(await redeem(purchase, {}, await newFamily())).toBe('active');
});

test('an unset secret refuses, and only the operator opens the sandbox', async () => {
  const trial = apple.sell('lifetime', { environment: 'Sandbox' });
  expect(await redeem(trial, { environment: 'Sandbox' })).toBe('proofInvalid');
  Object.assign(process.env, { APP_STORE_KEY: '', PLAY_SERVICE_ACCOUNT: '' });
  for (const purchase of [apple.sell('lifetime'), google.sell('lifetime', { purchaseState: 0 })])
    expect(await redeem(purchase)).toBe('storeNotSetUp');
  expect(await membership()).toBeUndefined();
  Object.assign(process.env, apple.env, { APP_STORE_SANDBOX: 'true' });
  expect([await redeem(trial), await redeem(apple.sell('lifetime'))]).toEqual(['active', 'active']);
});

test("Apple's grace period, renewal and refund are picked up without the app", async () => {
  const { sale, body } = apple.sell('monthly', { expiresDate: SOON });
  await redeem({ body });
  expect(await membership()).toMatchObject({ expiresAt: SOON, renews: true, source: 'apple' });
  Object.assign(sale, { status: 4, renewal: { autoRenewStatus: 1, gracePeriodExpiresDate: SOON + 1 } });
  await recheckDue(SOON);
  expect(await membership()).toMatchObject({ expiresAt: SOON + 1 });
  Object.assign(sale, { status: 1, expiresDate: NEXT_MONTH, renewal: { autoRenewStatus: 0 } });
  await recheckDue(SOON + 1);
  expect(await membership()).toMatchObject({ expiresAt: NEXT_MONTH, renews: false });
  Object.assign(sale, { status: 5, revocationDate: SOON });
  await recheckDue(SOON + 1 + DAY_MS);
  expect(await membership()).toBeUndefined();
});

test("Google's renewal and refund are picked up, and the family's other purchase stands", async () => {
  const [monthly, lifetime] = [
    google.sell('monthly', subscription('ACTIVE', SOON)),
    google.sell('lifetime', { purchaseState: 0 }),
  ];
  for (const purchase of [monthly, lifetime]) await redeem(purchase);
  expect(monthly.sale.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  expect(await membership()).toMatchObject({ productId: 'lifetime', expiresAt: null, source: 'google' });
  Object.assign(monthly.sale, subscription('CANCELED', NEXT_MONTH));
  lifetime.sale.purchaseState = 1;
  await aDayLater();
  expect(await membership()).toMatchObject({ productId: 'monthly', expiresAt: NEXT_MONTH });
});

test('a pending purchase counts once paid, and a failed acknowledgement is repeated', async () => {
  const { sale, body } = google.sell('lifetime', { purchaseState: 2, acknowledgementState: 0 });
  expect([await redeem({ body }), await membership(), sale.acknowledgementState]).toEqual(['pending', undefined, 0]);
  sale.purchaseState = 0;
  stores.isDown = ({ path }) => path.endsWith(':acknowledge');
  expect((await mum.call('refreshMembership')).entitlements).toMatchObject([{ productId: 'lifetime' }]);
  stores.isDown = () => false;
  await recheckDue(Date.now() + 30 * MINUTE_MS);
  expect(sale.acknowledgementState).toBe(1);
});

test("a store's outage neither grants nor takes away", async () => {
  await redeem(apple.sell('monthly', { expiresDate: NEXT_MONTH }));
  stores.isDown = () => true;
  expect(await redeem(apple.sell('lifetime'))).toBe('storeUnreachable');
  await aDayLater();
  expect(await membership()).toMatchObject({ productId: 'monthly', active: true });
});

test('a purchase is exported, deleted with its account, and can then be restored to a new one', async () => {
  const purchase = google.sell('lifetime', { purchaseState: 0 });
  await redeem(purchase);
  const { family } = await mum.call('exportFamily');
  expect(Object.values(family.purchases)).toMatchObject([{ store: 'google', productId: 'lifetime' }]);
  await mum.call('deleteAccount', { confirm: true });
  expect(await scanDatabase(mum.uid, purchase.body.proof)).toEqual([]);
  expect(await redeem(purchase, {}, await newFamily(api.url))).toBe('active');
});

test("the operator's script grants and revokes, and leaves a store's purchase alone", async () => {
  const operate = (...words) =>
    new Promise((resolve) =>
      execFile('node', ['scripts/membership.js', '--local', ...words], { env: process.env }, (_error, said, refused) =>
        resolve(said + refused),
      ),
    );
  await redeem(apple.sell('monthly', { expiresDate: SOON }));
  expect(await operate('grant', mum.email, '0')).toContain('Usage');
  expect(await operate('grant', mum.email.toUpperCase().replace('@', '＠'), 'lifetime')).toContain(
    'lifetime member (operator)',
  );
  expect(await membership()).toMatchObject({ productId: 'lifetime', source: 'operator' });
  expect(await operate('revoke', mum.email)).toContain('monthly member (apple)');
});
