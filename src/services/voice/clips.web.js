import { mediaStore } from '../media';

// Web Audio joins syllables without the start-up gap of an audio element.
let context;
const audio = () => (context ??= new AudioContext());

/** Browsers keep a page mute until it has been touched. */
export async function enablePlayback() {
  document.addEventListener('pointerup', () => audio().resume(), { once: true, capture: true });
}

export async function openClip(key) {
  try {
    const response = await fetch(await mediaStore.getUrl(key));
    return playableOnce(await audio().decodeAudioData(await response.arrayBuffer()));
  } catch {
    return { play: async () => {}, close() {} };
  }
}

function playableOnce(buffer) {
  const source = new AudioBufferSourceNode(audio(), { buffer });
  let onEnd;
  return {
    play: () =>
      new Promise((resolve) => {
        onEnd = resolve;
        if (audio().state === 'running') {
          source.connect(audio().destination);
          source.start();
        }
        setTimeout(resolve, buffer.duration * 1000);
      }),
    close() {
      source.disconnect();
      onEnd?.();
    },
  };
}
