const LONGEST_LISTEN_MS = 6000;
const STATUS_BY_ERROR = {
  'not-allowed': 'denied',
  'no-speech': 'silent',
  'speech-timeout': 'silent',
  aborted: 'stopped',
  interrupted: 'stopped',
};

export function createSpeechService({ recogniser, takeAudio, returnAudio, watchInterruptions, isInBackground }) {
  let stopCurrent = null;

  /** Audio may leave the device only where the parent's `choice` is 'any'. */
  async function planFor(choice) {
    if (!recogniser.isAvailable()) return null;
    const onDevice = await recogniser.runsOnDevice().catch(() => false);
    return onDevice || choice === 'any' ? { onDevice } : null;
  }

  /** 'ready', 'denied' or 'unavailable', without asking for anything or opening the microphone. */
  async function check(choice) {
    if (!(await planFor(choice))) return 'unavailable';
    return (await recogniser.isDenied().catch(() => false)) ? 'denied' : 'ready';
  }

  function stop() {
    stopCurrent?.();
  }

  /**
   * Listens once, until `isEnough(heard)` or the speaker stops. Never rejects: `status` is heard, silent, denied,
   * unavailable or stopped. Only text comes back; no audio is kept.
   */
  function listen({ choice, isEnough }) {
    stop();
    return new Promise((resolve) => {
      const heard = [];
      const cleanUps = [];
      let over = false;

      async function finish(status) {
        if (over) return;
        over = true;
        await Promise.allSettled(cleanUps.reverse().map(async (cleanUp) => cleanUp()));
        resolve(heard.length > 0 && status !== 'stopped' ? { status: 'heard', heard } : { status, heard: [] });
      }

      function onHeard(transcripts) {
        heard.push(...transcripts.filter((text) => text.trim() && !heard.includes(text)));
        if (isEnough(heard)) finish('heard');
      }

      async function begin() {
        const plan = await planFor(choice);
        if (!plan) return finish('unavailable');
        if (!over && !(await recogniser.askPermission(plan))) return finish('denied');
        if (over || isInBackground()) return finish('stopped');

        takeAudio();
        const timer = setTimeout(() => finish('silent'), LONGEST_LISTEN_MS);
        const stopWatching = watchInterruptions(() => finish('stopped'));
        cleanUps.push(returnAudio, () => clearTimeout(timer), stopWatching);
        const onEnd = (error) => finish(error ? (STATUS_BY_ERROR[error] ?? 'unavailable') : 'silent');
        cleanUps.push(recogniser.start({ ...plan, onHeard, onEnd }));
      }

      stopCurrent = () => finish('stopped');
      begin().catch(() => finish('unavailable'));
    });
  }

  return { check, listen, stop };
}
