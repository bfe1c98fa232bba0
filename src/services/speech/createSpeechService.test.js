import { createSpeechService } from './createSpeechService';
import { createScriptedRecogniser } from './scriptedRecogniser';

function setUp(script) {
  const scripted = createScriptedRecogniser({ replies: [['山']], delayMs: 100, ...script });
  const phone = { starts: [], open: false, playback: true };
  const recogniser = {
    ...scripted,
    start(options) {
      phone.starts.push(options.onDevice);
      phone.open = true;
      const close = scripted.start(options);
      return () => {
        phone.open = false;
        close();
      };
    },
  };
  const service = createSpeechService({
    recogniser,
    takeAudio: () => (phone.playback = false),
    returnAudio: () => (phone.playback = true),
    isInBackground: () => false,
    watchInterruptions(onLeave) {
      phone.leave = onLeave;
      return () => {};
    },
  });
  async function listen(choice, meanwhile) {
    const outcome = service.listen({ choice, isEnough: () => false });
    await jest.advanceTimersByTimeAsync(1);
    meanwhile?.();
    await jest.runAllTimersAsync();
    return outcome;
  }
  return { service, recogniser, phone, listen };
}

jest.useFakeTimers();

test.each(['device', null])(
  'with the choice %s, a recogniser that may send audio away never starts',
  async (choice) => {
    const { service, phone, listen } = setUp({ onDevice: false });
    expect(await service.check(choice)).toBe('unavailable');
    expect((await listen(choice)).status).toBe('unavailable');
    expect(phone.starts).toEqual([]);
  },
);

test('a recogniser that cannot say where it runs never starts', async () => {
  const { recogniser, phone, listen } = setUp();
  recogniser.runsOnDevice = () => Promise.reject(new Error('no answer'));
  await listen('device');
  expect(phone.starts).toEqual([]);
});

test.each([true, false])('with the parent’s leave it starts, on the device where it can (%s)', async (onDevice) => {
  const { phone, listen } = setUp({ onDevice });
  expect(await listen('any')).toEqual({ status: 'heard', heard: ['山'] });
  expect(phone).toMatchObject({ starts: [onDevice], open: false, playback: true });
});

test.each([
  [{ denied: true }, 'denied'],
  [{ replies: ['not-allowed'] }, 'denied'],
  [{ replies: ['network'] }, 'unavailable'],
  [{ replies: [['']] }, 'silent'],
  [{ delayMs: 60_000 }, 'silent'],
])('%j ends as %s with the microphone closed', async (script, status) => {
  const { phone, listen } = setUp(script);
  expect(await listen('device')).toEqual({ status, heard: [] });
  expect(phone.open).toBe(false);
});

test('going to the background closes the microphone', async () => {
  const { phone, listen } = setUp();
  expect((await listen('device', () => phone.leave())).status).toBe('stopped');
  expect(phone).toMatchObject({ open: false, playback: true });
});

test('leaving while permission is being asked never opens the microphone', async () => {
  const { service, recogniser, phone, listen } = setUp();
  recogniser.askPermission = () => new Promise((resolve) => setTimeout(resolve, 500, true));
  expect((await listen('device', service.stop)).status).toBe('stopped');
  expect(phone.starts).toEqual([]);
});
