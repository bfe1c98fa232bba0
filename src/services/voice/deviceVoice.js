import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

const MANDARIN = /^(zh[-_](CN|Hans)|cmn[-_](CN|Hans))/i;
const START_LIMIT_MS = 2500;
const MS_PER_CHARACTER = 600;

let mandarin;

// Network voices fall silent offline and send the text away. Apple's Eloquence voices sound like robots.
const isFitToTeach = ({ language, identifier, localService }) =>
  MANDARIN.test(language) && localService !== false && !/network|eloquence/i.test(identifier);

export async function findDeviceVoice() {
  mandarin = (await getAvailableVoicesAsync()).find(isFitToTeach);
}

export const hasDeviceVoice = () => Boolean(mandarin);

/**
 * Like a clip, except that `play` resolves false when the device could not say it. `onWord(start, end)` follows the
 * voice through the text, on devices that report it.
 */
export function openSentence(text, onWord) {
  let finish;
  return {
    play: () =>
      new Promise((resolve) => {
        const giveUp = () => {
          if (!finish) return;
          mandarin = undefined;
          finish(false);
          stop();
        };
        let watchdog = setTimeout(giveUp, START_LIMIT_MS);
        finish = (said) => {
          clearTimeout(watchdog);
          finish = undefined;
          resolve(said);
        };
        const done = () => finish?.(true);
        speak(text, {
          language: 'zh-CN',
          voice: mandarin.identifier,
          rate: 0.9,
          onStart() {
            clearTimeout(watchdog);
            watchdog = setTimeout(done, START_LIMIT_MS + text.length * MS_PER_CHARACTER);
          },
          onBoundary: ({ charIndex, charLength }) => finish && onWord(charIndex, charIndex + (charLength || 1)),
          onDone: done,
          onStopped: done,
          onError: giveUp,
        });
      }),
    close() {
      if (!finish) return;
      finish(true);
      stop();
    },
  };
}
