import { loudness, median, peakOf } from './signal.js';

const FRAME_SECONDS = 0.01;
const QUIETEST_FRAMES = 9;
const ABOVE_NOISE = 1.6;
// Shares of the loudest frame: anything above the first is speech, and a vowel has died away below the second.
const SURELY_SPEECH = 0.08;
const DIED_AWAY = 0.14;
const LONGEST_GAP_FRAMES = 6;
const MARGIN_FRAMES = 2;
const TARGET_LEVEL = 0.3;
const HIGHEST_PEAK = 0.9;

const levelsOf = (samples, frame) =>
  Array.from({ length: Math.floor(samples.length / frame) }, (_, index) => loudness(samples, index * frame, frame));

// Walks out from the loudest frame, so that a click in the silence is left behind.
function edgeOf(levels, threshold, direction) {
  let edge = levels.indexOf(Math.max(...levels));
  for (let at = edge; Math.abs(at - edge) <= LONGEST_GAP_FRAMES; at += direction) {
    if (levels[at] >= threshold) edge = at;
  }
  return edge;
}

// A soft f or h stands out from the room's noise only in the treble.
function firstFrame(samples, frame) {
  const changes = samples.slice(1);
  for (let at = 0; at < changes.length; at++) changes[at] -= samples[at];
  const treble = levelsOf(changes, frame);
  const noise = median([...treble].sort((a, b) => a - b).slice(0, QUIETEST_FRAMES));
  return edgeOf(treble, Math.min(noise * ABOVE_NOISE, Math.max(...treble) * SURELY_SPEECH + noise), -1);
}

// Cuts the silence at both ends and evens the loudness, so that clips can be joined into a sentence.
export function trim({ samples, rate }) {
  const frame = Math.round(rate * FRAME_SECONDS);
  const levels = levelsOf(samples, frame);
  const loudest = Math.max(...levels);
  const first = Math.max(0, firstFrame(samples, frame) - MARGIN_FRAMES);
  const last = edgeOf(levels, loudest * DIED_AWAY, 1) + MARGIN_FRAMES;
  const kept = samples.slice(first * frame, (last + 1) * frame);

  const gain = Math.min(TARGET_LEVEL / loudest, HIGHEST_PEAK / peakOf(kept));
  const fade = (at) => Math.min(1, at / frame, (kept.length - 1 - at) / (2 * MARGIN_FRAMES * frame));
  for (let at = 0; at < kept.length; at++) kept[at] = kept[at] * gain * fade(at);
  return { samples: kept, rate };
}
