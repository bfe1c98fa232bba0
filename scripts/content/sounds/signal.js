export const median = (values) => [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
export const peakOf = (samples) => samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);

function dot(samples, first, second, length) {
  let sum = 0;
  for (let index = 0; index < length; index++) sum += samples[first + index] * samples[second + index];
  return sum;
}

export const loudness = (samples, start, length) => Math.sqrt(dot(samples, start, start, length) / length);

// How alike two stretches of a sound are, from -1 to 1.
export function likeness(samples, first, second, length) {
  if (Math.min(first, second) < 0 || Math.max(first, second) + length > samples.length) return 0;
  const scale = Math.sqrt(dot(samples, first, first, length) * dot(samples, second, second, length));
  return scale && dot(samples, first, second, length) / scale;
}
