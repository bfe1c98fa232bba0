import { pinyin } from 'pinyin-pro';
import { NEUTRAL_TONE, stripTone, toneOf, withTone } from '../../../src/utils/pinyin.js';
import { remember } from '../remember.js';
import { sourcesOf } from '../sounds/sources.js';

// Their tone follows the next syllable's.
export const TONE_SHIFTERS = '一不';

export const listedReadings = remember((glyph) => [...new Set(pinyin(glyph, { multiple: true, type: 'array' }))]);

export function isListedReading(glyph, syllable) {
  if (listedReadings(glyph).includes(syllable)) return true;
  const isToneFree = toneOf(syllable) === NEUTRAL_TONE || TONE_SHIFTERS.includes(glyph);
  return isToneFree && listedReadings(glyph).map(stripTone).includes(stripTone(syllable));
}

export const faultOfSyllable = remember((syllable) => {
  const spelling = withTone(stripTone(syllable).toLowerCase().replace('v', 'ü'), toneOf(syllable));
  if (sourcesOf(spelling).length === 0) {
    return `no sound clip for "${syllable}"; write one pinyin syllable with its tone mark`;
  }
  return spelling === syllable ? null : `"${syllable}" is spelt "${spelling}"`;
});
