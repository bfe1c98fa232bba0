import { signedInDevice } from './testing/device';
import { memoryServer } from './testing/memoryServer';
import { expectAgreement, playSchedule } from './testing/schedule';

const START = Date.parse('2027-03-01T09:00:00+08:00');
const SEEDS_PER_TEST = 100;

let devices;

beforeAll(async () => {
  jest.useFakeTimers({ now: START, doNotFake: ['setImmediate', 'nextTick'] });
  devices = [await signedInDevice(memoryServer()), await signedInDevice(memoryServer())];
});

async function reinstall(device, server) {
  device.server = server;
  device.disk.entries.clear();
  device.endSession();
  await device.openSavedData();
  await device.signIn({ email: 'mum@example.com' });
  await device.selectChild('duoduo');
  await device.syncNow();
}

test.each(Array.from({ length: 10 }, (_, index) => index * SEEDS_PER_TEST))(
  'two devices lose and double nothing in a hundred faulty schedules from seed %i',
  async (firstSeed) => {
    for (let seed = firstSeed; seed < firstSeed + SEEDS_PER_TEST; seed += 1) {
      jest.setSystemTime(START);
      const server = memoryServer();
      for (const device of devices) await reinstall(device, server);
      const made = await playSchedule({ seed, devices, passTime: jest.advanceTimersByTime });
      const { child, tables, report } = server.records.duoduo;

      expectAgreement({ made, devices, stored: { child, ...tables } });
      expect(child.controls).toMatchObject(Object.assign({}, ...made.map(({ fields }) => fields)));
      expect(report('2027-03-01').steps.test.asked).toBe(Object.keys(tables.attempts).length);
    }
  },
);
