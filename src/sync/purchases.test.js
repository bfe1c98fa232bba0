import { offline, online, signedInDevice } from './testing/device';
import { memoryServer } from './testing/memoryServer';

const wait = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

let server;
let device;
let held;

/** The network drops while the store's own sheet is up. */
beforeEach(async () => {
  jest.useFakeTimers();
  server = memoryServer();
  device = await signedInDevice(server);
  held = [];
  device.billingBinding = {
    store: 'google',
    async purchase(sku) {
      held.push({ sku, proof: 'token', pending: false, finished: false });
      device.network = offline;
      return 'purchased';
    },
    getPurchases: async () => held,
    finish: async () => (held[0].finished = true),
    addListener: () => ({ remove() {} }),
  };
  await reopen();
});

afterEach(() => jest.clearAllTimers());

async function reopen() {
  await device.restart();
  device.showChildScreen();
  await wait();
}

async function payAndLoseNetwork() {
  await expect(device.buy('lifetime')).rejects.toMatchObject({ code: 'offline' });
  expect([device.hasMembership(), held[0].finished]).toEqual([false, false]);
  device.network = online;
}

test('nobody is asked to pay while the server is out of reach', async () => {
  device.network = offline;
  await expect(device.buy('lifetime')).rejects.toMatchObject({ code: 'offline' });
  expect(held).toEqual([]);
});

test.each([
  ['within a minute', () => wait(60_000)],
  ['after a restart', reopen],
])('a proof that could not be sent is sent %s', async (_when, carryOn) => {
  await payAndLoseNetwork();
  await carryOn();
  expect([device.hasMembership(), held[0].finished]).toEqual([true, true]);
  expect(device.diskText()).not.toContain('notes/buyer');
});

test('an unsent proof waits for the parent who paid', async () => {
  await payAndLoseNetwork();
  for (const email of ['neighbour@example.com', 'mum@example.com']) {
    await device.signIn({ email });
    await reopen();
  }
  expect(server.buyers).toEqual(['mum']);
});
