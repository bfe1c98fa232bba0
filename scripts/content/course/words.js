import { numberedSyllable } from '../../../src/utils/pinyin.js';
import { hanOf, syllablesOf } from '../han.js';

// Reads `小马 xiǎo mǎ @horse`.
export function parseWord(line) {
  const [spoken, picture = null] = line.split(/\s*[@＠]\s*/);
  const [text = '', ...syllables] = syllablesOf(spoken);
  return { id: `${text}-${syllables.map(numberedSyllable).join('')}`, text, pinyin: syllables.join(' '), picture };
}

export function readingsIn({ text, pinyin }, glyph) {
  const glyphs = hanOf(text);
  return syllablesOf(pinyin).filter((_, index) => glyphs[index] === glyph);
}
