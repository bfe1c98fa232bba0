const FRAME_SECONDS = 0.01;
// Shares of the loudest frame. The start is gentler, to keep a soft f, h or s.
const START_LEVEL = 0.012;
const END_LEVEL = 0.03;
const MARGIN_FRAMES = 1;
const TARGET_LEVEL = 0.25;
const HIGHEST_PEAK = 0.95;

export function loudness(samples) {
  let energy = 0;
  for (const sample of samples) energy += sample * sample;
  return Math.sqrt(energy / samples.length);
}

// Cuts the silence at both ends and evens the loudness, so that clips can be joined into a sentence.
export function trim({ samples, rate }) {
  const frame = Math.round(rate * FRAME_SECONDS);
  const levels = Array.from({ length: Math.floor(samples.length / frame) }, (_, index) =>
    loudness(samples.subarray(index * frame, (index + 1) * frame)),
  );
  const loudest = Math.max(...levels);
  const first = levels.findIndex((level) => level >= loudest * START_LEVEL) - MARGIN_FRAMES;
  const last = levels.findLastIndex((level) => level >= loudest * END_LEVEL) + MARGIN_FRAMES;
  const kept = samples.subarray(Math.max(0, first) * frame, (last + 1) * frame);

  const peak = kept.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  const gain = Math.min(TARGET_LEVEL / loudest, HIGHEST_PEAK / peak);
  const fade = (index) => Math.min(1, index / frame, (kept.length - 1 - index) / frame);
  return { samples: kept.map((sample, index) => sample * gain * fade(index)), rate };
}
