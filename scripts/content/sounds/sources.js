import { statSync } from 'node:fs';
import { numberedSyllable, toneOf } from '../../../src/utils/pinyin.js';
import { packageFile } from '../paths.js';

// Some of the package's files are a short error page and not audio.
const SMALLEST_CLIP_BYTES = 500;
const NEAREST_TONES = { 1: [1, 5, 2, 4, 3], 2: [2, 1, 3, 4], 3: [3, 2, 1, 4], 4: [4, 1, 2, 3], 5: [5, 2, 1, 4, 3] };
// 哦 and 哟 were recorded in no tone. They are the first half of ou and you, before the lips close.
const CUT_FROM = { o: 'ou', yo: 'you' };
const CUT_SHARE = 0.45;

// The recordings that a syllable can be made from: its own first, then the same syllable in other tones.
export function sourcesOf(syllable) {
  const base = numberedSyllable(syllable).slice(0, -1);
  if (!/^[a-z]{1,6}$/.test(base)) return [];
  return NEAREST_TONES[toneOf(syllable)]
    .map((tone) => ({
      tone,
      path: packageFile(`cnchar-data/voice/${CUT_FROM[base] ?? base}${tone}.mp3`),
      share: base in CUT_FROM ? CUT_SHARE : 1,
    }))
    .filter(({ path }) => statSync(path, { throwIfNoEntry: false })?.size >= SMALLEST_CLIP_BYTES);
}
