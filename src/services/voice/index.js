import { AppState } from 'react-native';
import { create } from 'zustand';
import { hanOf } from '../../utils/han';
import { soundKey } from '../../utils/pinyin';
import { mediaStore } from '../media';
import { enablePlayback, openClip } from './clips';
import { findDeviceVoice, hasDeviceVoice, openSentence } from './deviceVoice';
import { spokenClauses } from './syllables';

export { enablePlayback };

const BREATH_MS = 220;
// The device's voice guesses readings, so characters and words always come from the recordings.
const LONGEST_WORD = 4;
// Each open clip holds a player and a decoder, and a phone has few.
const CLIPS_AHEAD = 3;
const NO_READINGS = { chars: {}, phrases: {}, recordings: {} };

export const useSpeaking = create(() => false);

// Which characters, counted from 0, are being said of the passage that has this pinyin.
const useSpokenSpan = create(() => null);

export const useBeingSaid = (pinyin, place) =>
  useSpokenSpan((span) => span !== null && span.pinyin === pinyin && span.from <= place && place < span.to);

let readings;
let turn = null;

async function loadReadings() {
  readings ??= await mediaStore.readJson('voice/readings.json').catch(() => undefined);
  return readings ?? NO_READINGS;
}

const breathe = () => new Promise((resolve) => setTimeout(resolve, BREATH_MS));

async function playJoined(keys, mine, onClip) {
  const waiting = [...keys];
  const opened = await Promise.all(waiting.splice(0, CLIPS_AHEAD).map(openClip));
  while (opened.length > 0) {
    const clip = await opened.shift();
    if (turn === mine) {
      if (waiting.length > 0) opened.push(openClip(waiting.shift()));
      mine.sound = clip;
      onClip?.();
      await clip.play();
    } else clip.close();
  }
}

async function sayPart(part, mine) {
  const { glyph, text = glyph, pinyin, audioKey } = typeof part === 'string' ? { text: part } : part;
  const table = await loadReadings();
  if (turn !== mine) return;

  const recording = table.recordings[audioKey] ?? table.recordings[text];
  if (recording) return playJoined([recording], mine);

  const pointAt = (from, to) => turn === mine && useSpokenSpan.setState({ pinyin, from, to }, true);
  if (hasDeviceVoice() && (!pinyin || text.length > LONGEST_WORD)) {
    const sentence = openSentence(text, (start, end) =>
      pointAt(hanOf(text.slice(0, start)).length, hanOf(text.slice(0, end)).length),
    );
    mine.sound = sentence;
    if (await sentence.play()) return;
  }
  let said = 0;
  for (const [index, clause] of spokenClauses({ text, pinyin }, table).entries()) {
    if (index > 0) await breathe();
    if (turn !== mine) return;
    await playJoined(clause.map(soundKey), mine, () => pointAt(said, ++said));
  }
}

function stop() {
  const stopped = turn;
  turn = null;
  stopped?.sound?.close();
  useSpokenSpan.setState(null, true);
  useSpeaking.setState(false, true);
}

/** Replaces whatever is being said. Never rejects; resolves true if it was heard to the end. */
async function say(utterance) {
  stop();
  if (AppState.currentState === 'background') return false;
  const mine = (turn = { sound: null });
  useSpeaking.setState(true, true);
  for (const [index, part] of [utterance].flat(Infinity).filter(Boolean).entries()) {
    if (index > 0 && turn === mine) await breathe();
    await sayPart(part, mine).catch(() => {});
    if (turn === mine) useSpokenSpan.setState(null, true);
  }
  if (turn !== mine) return false;
  turn = null;
  useSpeaking.setState(false, true);
  return true;
}

/** Says it now, and returns a function that stops it unless something else has taken over. */
function announce(utterance) {
  say(utterance);
  const mine = turn;
  return () => turn === mine && stop();
}

export const voice = { say, stop, announce };

export function startVoice() {
  enablePlayback().catch(() => {});
  findDeviceVoice().catch(() => {});
  const subscription = AppState.addEventListener('change', (state) => {
    // A voice may have been installed meanwhile, and one that was slow to start deserves another try.
    if (state === 'active') findDeviceVoice().catch(() => {});
    else stop();
  });
  return () => subscription.remove();
}
