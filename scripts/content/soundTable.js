import { writeIfChanged } from './build/files.js';
import { hanOf } from './han.js';
import { listedReadings } from './speech/dictionary.js';

// Kept with the code, so that the read score loads before any content is built.
const TABLE_FILE = 'src/learning/soundTable.js';

/** The 6,763 characters of GB 2312: all that a recogniser is likely to write for a syllable. */
function commonGlyphs() {
  const bytes = [];
  for (let row = 0xb0; row <= 0xf7; row++) {
    for (let cell = 0xa1; cell <= 0xfe; cell++) bytes.push(row, cell);
  }
  return hanOf(new TextDecoder('gb2312').decode(Uint8Array.from(bytes)));
}

export function writeSoundTable() {
  const glyphsBySound = new Map();
  for (const glyph of commonGlyphs()) {
    for (const sound of listedReadings(glyph)) {
      glyphsBySound.set(sound, (glyphsBySound.get(sound) ?? '') + glyph);
    }
  }
  const rows = [...glyphsBySound].map(([sound, glyphs]) => `${sound} ${glyphs}`).sort();
  const code = `// Written by scripts/content/soundTable.js from pinyin-pro (MIT): each syllable, then the common characters that can be read so.
export const SOUND_TABLE = \`${rows.join('\n')}\`;
`;
  writeIfChanged(TABLE_FILE, Buffer.from(code));
}
