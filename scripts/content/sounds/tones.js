import { NEUTRAL_TONE } from '../../../src/utils/pinyin.js';
import { trackPitch } from './pitch.js';
import { median } from './signal.js';

// The speaker's usual pitch through each tone, in hertz, and how long she holds it. The neutral tone is short and light.
export const TONES = {
  1: { contour: [360, 364, 364, 364, 368], seconds: 0.5, volume: 1 },
  2: { contour: [236, 232, 241, 272, 340], seconds: 0.44, volume: 1 },
  3: { contour: [235, 205, 170, 185, 270], seconds: 0.6, volume: 1 },
  4: { contour: [395, 385, 320, 230, 190], seconds: 0.36, volume: 1 },
  5: { contour: [295, 285, 270, 250, 235], seconds: 0.17, volume: 0.7 },
};

const LONGEST_NEUTRAL_FRAMES = 24;
const CHECKPOINTS = [0.15, 0.25, 0.35, 0.45, 0.55, 0.65, 0.75, 0.85, 0.95];
// One stray measurement must not outweigh the rest.
const LARGEST_MISS_OCTAVES = 0.4;

export function pitchOfTone(tone, progress) {
  const { contour } = TONES[tone];
  const place = progress * (contour.length - 1);
  const [before, after] = [contour[Math.floor(place)], contour[Math.ceil(place)]];
  return before + (after - before) * (place % 1);
}

// The tone whose contour is nearest to the clip's. Its shape counts for much more than its height.
export function measureTone(clip) {
  const track = trackPitch(clip);
  function distance(tone) {
    const misses = CHECKPOINTS.map((progress) =>
      Math.log2(track[Math.floor(track.length * progress)].hertz / pitchOfTone(tone, progress)),
    );
    const shift = median(misses);
    const shapeMiss = misses.reduce((sum, miss) => sum + Math.min(LARGEST_MISS_OCTAVES, Math.abs(miss - shift)), 0);
    return shapeMiss + Math.abs(shift);
  }
  return Object.keys(TONES)
    .map(Number)
    .filter((tone) => tone !== NEUTRAL_TONE || track.length <= LONGEST_NEUTRAL_FRAMES)
    .sort((a, b) => distance(a) - distance(b))[0];
}
