import { likeness, loudness, median } from './signal.js';

// Pitch shows as well at a quarter of the sample rate, for a sixteenth of the work.
const THINNING = 4;
const HOP_SECONDS = 0.01;
const WINDOW_SECONDS = 0.02;
const LOWEST_HZ = 130;
const HIGHEST_HZ = 480;
const VOICED_LIKENESS = 0.7;
const VOICED_LOUDNESS = 0.05;
// Two periods match as well as one, so the shortest lag that is nearly the best is the period.
const NEARLY_BEST = 0.9;

function thin(samples) {
  const thinned = new Float32Array(Math.floor(samples.length / THINNING));
  for (let index = 0; index < thinned.length; index++) {
    let sum = 0;
    for (let at = index * THINNING; at < (index + 1) * THINNING; at++) sum += samples[at];
    thinned[index] = sum / THINNING;
  }
  return thinned;
}

function pitchAt(samples, rate, start, window) {
  const shortest = Math.floor(rate / HIGHEST_HZ);
  const scores = Array.from({ length: Math.ceil(rate / LOWEST_HZ) - shortest }, (_, step) =>
    likeness(samples, start, start + shortest + step, window),
  );
  const enough = Math.max(VOICED_LIKENESS, Math.max(...scores) * NEARLY_BEST);
  const step = scores.findIndex((score, at) => score >= enough && score > scores[at - 1] && score >= scores[at + 1]);
  if (step < 0) return null;
  const [before, best, after] = scores.slice(step - 1);
  return rate / (shortest + step + (before - after) / (2 * (before - 2 * best + after)));
}

// The pitch of a trimmed clip every 10 ms where it has one: [{ at (a sample), hertz }].
export function trackPitch(clip) {
  const samples = thin(clip.samples);
  const rate = clip.rate / THINNING;
  const window = Math.round(rate * WINDOW_SECONDS);
  const track = [];
  for (let start = 0; start + window < samples.length; start += Math.round(rate * HOP_SECONDS)) {
    const hertz = loudness(samples, start, window) > VOICED_LOUDNESS && pitchAt(samples, rate, start, window);
    if (hertz) track.push({ at: Math.round(start + window / 2) * THINNING, hertz });
  }
  return track.map(({ at }, index) => ({
    at,
    hertz: median(track.slice(Math.max(0, index - 2), index + 3).map(({ hertz }) => hertz)),
  }));
}
