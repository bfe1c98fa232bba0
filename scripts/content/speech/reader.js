import { pinyin } from 'pinyin-pro';
import { hanOf, syllablesOf } from '../han.js';

const CORRECTIONS = 'content/readings.yaml';
const LONGEST_WORD = 8;

// Later matches start where the last one ended, and the longest wins.
function overlay(syllables, glyphs, words) {
  for (let start = 0; start < glyphs.length; start++) {
    for (let length = Math.min(LONGEST_WORD, glyphs.length - start); length >= 1; length--) {
      const word = words.get(glyphs.slice(start, start + length).join(''));
      if (!word) continue;
      syllables.splice(start, length, ...word);
      start += length - 1;
      break;
    }
  }
  return syllables;
}

// The draft takes the second 一 of 一片一片 for the unstressed one of 看一看.
function stressCounting(syllables, glyphs) {
  const repeatsCount = (place) => glyphs[place - 2] === '一' && glyphs[place - 1] === glyphs[place + 1];
  return syllables.map((syllable, place) =>
    glyphs[place] === '一' && repeatsCount(place) ? syllables[place - 2] : syllable,
  );
}

function readCorrections(build) {
  const corrections = new Map();
  const lines = build.readList(CORRECTIONS);
  lines.forEach((line, index) => {
    const [text, ...syllables] = syllablesOf(String(line));
    if (hanOf(text).length === syllables.length && syllables.length <= LONGEST_WORD) corrections.set(text, syllables);
    else build.report(build.at(lines, index), `write up to ${LONGEST_WORD} characters, then a syllable for each`);
  });
  return corrections;
}

// Works out the pinyin of text that has none written beside it.
export function createReader(build) {
  const corrections = readCorrections(build);
  const draft = (run) => build.cached('speech', run, () => pinyin(run, { type: 'array' }));
  const readAlone = (glyph) => build.characters.get(glyph)?.pinyin ?? (corrections.get(glyph) ?? draft(glyph))[0];

  function readRun(run) {
    const glyphs = [...run];
    return glyphs.length === 1 ? [readAlone(run)] : overlay(stressCounting(draft(run), glyphs), glyphs, corrections);
  }

  return { readAlone, readRun };
}
