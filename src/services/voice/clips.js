import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { mediaStore } from '../media';

// A player that reports nothing for this long has failed, and must not hold up a lesson.
const STALL_MS = 2000;

/** Also called after the microphone was used, which changes the phone's audio mode. */
export const enablePlayback = () =>
  setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false, interruptionMode: 'doNotMix' });

const SILENCE = { play: async () => {}, close() {} };

/** Loads a sound so that it can start without a gap. `play` resolves when it ends, fails or is closed. */
export async function openClip(key) {
  try {
    return playableOnce(createAudioPlayer({ uri: await mediaStore.getUrl(key) }, { keepAudioSessionActive: true }));
  } catch {
    return SILENCE;
  }
}

function playableOnce(player) {
  let watchdog;
  let onEnd;
  let reached = 0;
  let closed = false;

  const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error, currentTime }) => {
    if (didJustFinish || error) close();
    else if (currentTime > reached) {
      reached = currentTime;
      watch();
    }
  });

  function watch() {
    clearTimeout(watchdog);
    watchdog = setTimeout(close, STALL_MS);
  }

  function close() {
    if (closed) return;
    closed = true;
    clearTimeout(watchdog);
    onEnd?.();
    subscription.remove();
    player.pause();
    // Android keeps a released player in its list until it is removed too.
    player.remove();
    player.release();
  }

  const play = () =>
    new Promise((resolve) => {
      if (closed) return resolve();
      onEnd = resolve;
      watch();
      player.play();
    }).catch(close);

  return { play, close };
}
