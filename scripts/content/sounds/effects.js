import { createRandom } from '../../../src/utils/random.js';
import { peakOf } from './signal.js';

const RATE = 32000;
const ATTACK_SECONDS = 0.004;
const RELEASE_SECONDS = 0.03;
const TURN = 2 * Math.PI;
const NOTES = {
  A3: 220,
  C4: 261.63,
  C5: 523.25,
  E5: 659.26,
  G5: 783.99,
  A5: 880,
  C6: 1046.5,
  E6: 1318.51,
  G6: 1567.98,
  C7: 2093,
};

// A voice gives its sample at a time in seconds. A marimba bar's overtone lies two octaves up and dies first.
const bar =
  (pitch, ring, brightness = 1) =>
  (time) =>
    Math.sin(TURN * pitch * time) * Math.exp(-time / ring) +
    0.3 * brightness * Math.sin(TURN * pitch * 4 * time) * Math.exp((-4 * time) / ring);

const bubble = (pitch, ring) => (time) =>
  Math.sin(TURN * pitch * time * (1 + time / (3 * ring))) * Math.exp(-time / ring);

function breath(seconds, softness) {
  const random = createRandom('breath');
  let rough = 0;
  let smooth = 0;
  return (time) => {
    const swell = Math.sin(Math.PI * Math.min(1, time / seconds)) ** 2;
    const follow = (0.4 + swell) / softness;
    rough += (random() * 2 - 1 - rough) * follow;
    smooth += (rough - smooth) * follow;
    return smooth * swell * 2;
  };
}

// A wobbling pitch: slow and deep it is a spring, and with overtones a bee.
const warble = (pitch, ring, rate, overtones) => (time) => {
  const phase = TURN * pitch * time + 3 * Math.sin(TURN * rate * time);
  return overtones.reduce((sum, overtone) => sum + Math.sin(overtone * phase) / overtone, 0) * Math.exp(-time / ring);
};

const run = (names, gap, ring, brightness) =>
  names.map((name, index) => [index * gap, bar(NOTES[name], ring, brightness)]);

// Each effect lists its voices as [start, voice].
const EFFECTS = {
  tap: { seconds: 0.1, peak: 0.25, voices: () => run(['G5'], 0, 0.02) },
  right: { seconds: 0.6, peak: 0.5, voices: () => run(['E5', 'G5', 'C6'], 0.08, 0.12) },
  wrong: { seconds: 0.35, peak: 0.25, voices: () => run(['C4', 'A3'], 0.12, 0.06, 0.3) },
  pop: { seconds: 0.14, peak: 0.4, voices: () => [[0, bubble(420, 0.025)]] },
  snap: { seconds: 0.16, peak: 0.4, voices: () => run(['C5', 'C6'], 0.035, 0.02, 2) },
  whoosh: { seconds: 0.35, peak: 0.25, voices: () => [[0, breath(0.35, 6)]] },
  splash: {
    seconds: 0.45,
    peak: 0.35,
    voices: () => [
      [0, bubble(240, 0.04)],
      [0, breath(0.25, 2.5)],
      [0.14, bubble(620, 0.02)],
      [0.24, bubble(840, 0.02)],
    ],
  },
  sparkle: { seconds: 0.55, peak: 0.3, voices: () => run(['C6', 'E6', 'G6', 'C7'], 0.055, 0.09, 0.4) },
  ...Object.fromEntries(
    ['C5', 'E5', 'G5', 'A5', 'C6'].map((note, step) => [
      `stroke${step}`,
      { seconds: 0.3, peak: 0.35, voices: () => run([note], 0, 0.08) },
    ]),
  ),
  flip: { seconds: 0.14, peak: 0.25, voices: () => [[0, breath(0.12, 1.8)]] },
  flame: { seconds: 0.6, peak: 0.35, voices: () => [[0, breath(0.3, 9)], ...run(['G5', 'E6'], 0.16, 0.12, 0.3)] },
  hammer: { seconds: 0.5, peak: 0.4, voices: () => run(['C5', 'C5', 'G5'], 0.14, 0.025, 5) },
  doorbell: { seconds: 0.8, peak: 0.4, voices: () => run(['E5', 'C5'], 0.2, 0.2, 0.5) },
  surf: { seconds: 1.3, peak: 0.2, voices: () => [[0, breath(1.3, 4)]] },
  sow: { seconds: 0.3, peak: 0.4, voices: () => [180, 360].map((pitch, beat) => [beat * 0.1, bubble(pitch, 0.04)]) },
  boing: { seconds: 0.5, peak: 0.45, voices: () => [[0, warble(NOTES.C5, 0.14, 14, [1])]] },
  buzz: {
    seconds: 0.3,
    peak: 0.3,
    voices: () => [[0, warble(NOTES.C4, 0.2, 7, [1, 2, 3, 4])], ...run(['E6'], 0, 0.08)],
  },
  knock: { seconds: 0.5, peak: 0.5, voices: () => run(['C4', 'C5', 'G5', 'C6'], 0.07, 0.04, 3) },
  chop: {
    seconds: 0.3,
    peak: 0.45,
    voices: () => [
      [0, breath(0.07, 1.5)],
      [0.06, bar(NOTES.E5, 0.03, 4)],
    ],
  },
  hoot: {
    seconds: 0.7,
    peak: 0.35,
    voices: () => [392, 330].map((pitch, beat) => [beat * 0.24, warble(pitch, 0.12, 4, [1])]),
  },
  zap: {
    seconds: 0.5,
    peak: 0.35,
    voices: () => [[0, warble(NOTES.A3, 0.05, 60, [1, 3, 5])], ...run(['G5', 'C6', 'G6'], 0.07, 0.08)],
  },
  bleat: { seconds: 0.6, peak: 0.3, voices: () => [[0, warble(440, 0.3, 11, [1, 2, 3, 4, 5])]] },
  horn: {
    seconds: 0.45,
    peak: 0.3,
    voices: () =>
      [0, 0.16].flatMap((start) => [415, NOTES.C5].map((pitch) => [start, warble(pitch, 0.06, 0, [1, 2, 3])])),
  },
  whistle: {
    seconds: 0.9,
    peak: 0.3,
    voices: () => [[0, breath(0.6, 2)], ...['C5', 'E5', 'A5'].map((note) => [0, warble(NOTES[note], 0.35, 1, [1])])],
  },
  win: { seconds: 1.4, peak: 0.55, voices: () => run(['C5', 'E5', 'G5', 'C6', 'G5', 'C6', 'E6'], 0.11, 0.18) },
};

export const EFFECT_NAMES = Object.keys(EFFECTS);

export function synthesiseEffect(name) {
  const { seconds, peak, voices } = EFFECTS[name];
  const samples = new Float32Array(Math.round(seconds * RATE));
  for (const [start, voice] of voices()) {
    for (let index = Math.ceil(start * RATE); index < samples.length; index++) {
      const time = index / RATE - start;
      samples[index] += voice(time) * Math.min(1, time / ATTACK_SECONDS, (seconds - start - time) / RELEASE_SECONDS);
    }
  }
  const highest = peakOf(samples);
  return { samples: samples.map((sample) => (sample * peak) / highest), rate: RATE };
}
