const CUTOFF_HZ = 125;
// The three sections of a sixth-order Butterworth filter.
const RESONANCES = [0.518, 0.707, 1.932];
const SETTLING_SECONDS = 0.02;

function highPass(samples, rate, resonance) {
  const angle = (2 * Math.PI * CUTOFF_HZ) / rate;
  const cosine = Math.cos(angle);
  const damping = Math.sin(angle) / (2 * resonance);
  const out = new Float32Array(samples.length);
  for (let at = 2; at < samples.length; at++) {
    const fed = ((1 + cosine) / 2) * (samples[at] - 2 * samples[at - 1] + samples[at - 2]);
    out[at] = (fed + 2 * cosine * out[at - 1] - (1 - damping) * out[at - 2]) / (1 + damping);
  }
  return out;
}

// The recordings carry a loud 50 Hz mains hum, well below the speaker's voice.
export function removeHum({ samples, rate }) {
  const eased = samples.slice();
  const settled = rate * SETTLING_SECONDS;
  for (let at = 0; at < settled; at++) eased[at] *= at / settled;
  return { samples: RESONANCES.reduce((sound, resonance) => highPass(sound, rate, resonance), eased), rate };
}
