export const median = (values) => [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];

// Samples are walked in plain loops here and beside: a typed array's map and reduce allocate a number for each.
export function peakOf(samples) {
  let highest = 0;
  for (let at = 0; at < samples.length; at++) highest = Math.max(highest, Math.abs(samples[at]));
  return highest;
}

export function loudness(samples, start, length) {
  let energy = 0;
  for (let at = start; at < start + length; at++) energy += samples[at] * samples[at];
  return Math.sqrt(energy / length);
}

// How alike two stretches of a sound are, from -1 to 1.
export function likeness(samples, first, second, length) {
  if (Math.min(first, second) < 0 || Math.max(first, second) + length > samples.length) return 0;
  let firstEnergy = 0;
  let secondEnergy = 0;
  let shared = 0;
  for (let index = 0; index < length; index++) {
    const one = samples[first + index];
    const other = samples[second + index];
    firstEnergy += one * one;
    secondEnergy += other * other;
    shared += one * other;
  }
  const scale = Math.sqrt(firstEnergy * secondEnergy);
  return scale && shared / scale;
}
