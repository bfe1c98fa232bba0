import { statSync } from 'node:fs';
import { numberedSyllable, toneOf } from '../../../src/utils/pinyin.js';
import { packageFile } from '../paths.js';

// Some of the package's files are a short error page and not audio.
const SMALLEST_CLIP_BYTES = 500;
// A level or rising voice is the cleanest to give another tone.
const DONOR_TONES = [1, 2, 4, 3];

// The recording that a syllable is made from: its own, or else the same syllable in another tone.
export function sourceOf(syllable) {
  const base = numberedSyllable(syllable).slice(0, -1);
  if (!/^[a-z]{1,6}$/.test(base)) return undefined;
  return [toneOf(syllable), ...DONOR_TONES]
    .map((tone) => ({ tone, path: packageFile(`cnchar-data/voice/${base}${tone}.mp3`) }))
    .find(({ path }) => statSync(path, { throwIfNoEntry: false })?.size >= SMALLEST_CLIP_BYTES);
}
