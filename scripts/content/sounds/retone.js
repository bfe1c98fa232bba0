import { trackPitch } from './pitch.js';
import { likeness, peakOf } from './signal.js';
import { pitchOfTone, TONES } from './tones.js';

const PERIOD_LEEWAY = 0.1;
const LONGEST_BREAK_SECONDS = 0.035;

function longestVoicedStretch(clip) {
  const stretches = [];
  for (const point of trackPitch(clip)) {
    const continues = point.at - stretches.at(-1)?.at(-1).at < clip.rate * LONGEST_BREAK_SECONDS;
    if (continues) stretches.at(-1).push(point);
    else stretches.push([point]);
  }
  return stretches.sort((a, b) => b.length - a.length)[0];
}

// One mark for each beat of the voice, at the same point of every period.
function findBeats(clip) {
  const { samples, rate } = clip;
  const track = longestVoicedStretch(clip);
  const beatAt = (at) => ({
    at,
    period: Math.round(rate / (track.find((point) => point.at >= at) ?? track.at(-1)).hertz),
  });

  function neighbour({ at, period }, direction) {
    const leeway = Math.round(period * PERIOD_LEEWAY);
    const places = Array.from({ length: 2 * leeway + 1 }, (_, step) => at + direction * period + step - leeway);
    const scores = places.map((place) => likeness(samples, at, place, period));
    return beatAt(places[scores.indexOf(Math.max(...scores))]);
  }

  const middle = beatAt(track[Math.floor(track.length / 2)].at);
  const cycle = samples.subarray(middle.at, middle.at + middle.period);
  const beats = [beatAt(middle.at + cycle.map(Math.abs).indexOf(peakOf(cycle)))];
  while (beats[0].at > track[0].at) beats.unshift(neighbour(beats[0], -1));
  while (beats.at(-1).at < track.at(-1).at) beats.push(neighbour(beats.at(-1), 1));
  return beats;
}

// Gives a syllable another tone by laying its beats down again at the new spacing (TD-PSOLA). The consonant is kept.
export function retone(clip, tone) {
  const { samples, rate } = clip;
  const beats = findBeats(clip);
  const [first] = beats;
  const length = TONES[tone].seconds * rate;
  const out = new Float32Array(Math.ceil(first.at + length + beats.at(-1).period));
  const bell = (offset, period) => (Math.abs(offset) < period ? Math.cos((Math.PI * offset) / (2 * period)) ** 2 : 0);

  for (let at = 0; at < first.at; at++) out[at] = samples[at] * (1 - bell(at - first.at, first.period));
  for (let time = 0; time < length; time += rate / pitchOfTone(tone, time / length)) {
    const { at, period } = beats[Math.floor((time / length) * beats.length)];
    for (let offset = -period; offset <= period; offset++) {
      out[first.at + Math.round(time) + offset] += (samples[at + offset] ?? 0) * bell(offset, period);
    }
  }
  return { samples: out, rate };
}
