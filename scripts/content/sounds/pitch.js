import { loudness } from './trim.js';

const HOP_SECONDS = 0.01;
const WINDOW_SECONDS = 0.02;
const LOWEST_HZ = 110;
const HIGHEST_HZ = 480;
const VOICED_LIKENESS = 0.7;
const VOICED_LOUDNESS = 0.01;
// Two periods match as well as one, so the shortest lag that is nearly the best is the period.
const NEARLY_BEST = 0.93;

export function likeness(samples, first, second, length) {
  let product = 0;
  let firstEnergy = 0;
  let secondEnergy = 0;
  for (let index = 0; index < length; index++) {
    const [a, b] = [samples[first + index] ?? 0, samples[second + index] ?? 0];
    product += a * b;
    firstEnergy += a * a;
    secondEnergy += b * b;
  }
  return product / (Math.sqrt(firstEnergy * secondEnergy) || 1);
}

function periodAt({ samples, rate }, start, window) {
  const shortest = Math.floor(rate / HIGHEST_HZ);
  const scores = Array.from({ length: Math.ceil(rate / LOWEST_HZ) - shortest }, (_, step) =>
    likeness(samples, start, start + shortest + step, window),
  );
  const enough = Math.max(VOICED_LIKENESS, Math.max(...scores) * NEARLY_BEST);
  const step = scores.findIndex((score, at) => score >= enough && score >= scores[at - 1] && score >= scores[at + 1]);
  return step < 0 ? null : shortest + step;
}

// The voice's pitch every 10 ms where it has one: [{ at (a sample), hertz }].
export function trackPitch(clip) {
  const { samples, rate } = clip;
  const window = Math.round(rate * WINDOW_SECONDS);
  const track = [];
  for (let start = 0; start + window < samples.length; start += Math.round(rate * HOP_SECONDS)) {
    const period = loudness(samples.subarray(start, start + window)) > VOICED_LOUDNESS && periodAt(clip, start, window);
    if (period) track.push({ at: start + Math.round(window / 2), hertz: rate / period });
  }
  return track.map(({ at }, index) => {
    const near = track.slice(Math.max(0, index - 2), index + 3).map(({ hertz }) => hertz);
    return { at, hertz: near.sort((a, b) => a - b)[Math.floor(near.length / 2)] };
  });
}
