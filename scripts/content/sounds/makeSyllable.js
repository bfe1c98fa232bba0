import { readFileSync } from 'node:fs';
import { NEUTRAL_TONE, toneOf } from '../../../src/utils/pinyin.js';
import { removeHum } from './hum.js';
import { openMp3Codec } from './mp3.js';
import { retone } from './retone.js';
import { sourcesOf } from './sources.js';
import { measureTone, TONES } from './tones.js';
import { trim } from './trim.js';

const codec = await openMp3Codec();

// A syllable's clip, whose measured pitch is that of its tone, or null where none can be made.
export default async function makeSyllable(syllable) {
  const tone = toneOf(syllable);
  for (const source of sourcesOf(syllable)) {
    const { samples, rate } = trim(removeHum(await codec.decode(readFileSync(source.path))));
    let clip = { samples: samples.subarray(0, samples.length * source.share), rate };
    // The package's neutral tones are high and level, like a first tone.
    const isUsable = source.tone === tone && source.share === 1 && tone !== NEUTRAL_TONE && measureTone(clip) === tone;
    if (!isUsable) clip = trim(retone(clip, tone));
    if (isUsable || measureTone(clip) === tone) {
      for (let at = 0; at < clip.samples.length; at++) clip.samples[at] *= TONES[tone].volume;
      return codec.encode(clip);
    }
  }
  return null;
}
