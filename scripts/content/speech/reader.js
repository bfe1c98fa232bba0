import { pinyin } from 'pinyin-pro';
import { stripTone } from '../../../src/utils/pinyin.js';
import { hanOf, hanRunsOf, syllablesOf } from '../han.js';
import { faultOfSyllable } from './dictionary.js';

export const CORRECTIONS = 'content/readings.yaml';
const LONGEST_WORD = 8;

// Later matches start where the last one ended, and the longest wins.
function overlay(syllables, glyphs, words) {
  for (let start = 0; start < glyphs.length; start++) {
    for (let length = Math.min(LONGEST_WORD, glyphs.length - start); length >= 1; length--) {
      const word = words.get(glyphs.slice(start, start + length));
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

function lighten(syllables, glyphs, lightEndings) {
  return syllables.map((syllable, place) => {
    const light = lightEndings.get(glyphs[place - 1] + glyphs[place]);
    return light && light === stripTone(syllable) ? light : syllable;
  });
}

function faultOfCorrection(text, syllables, earlier) {
  if (!text || hanOf(text).join('') !== text || text.length !== syllables.length || text.length > LONGEST_WORD) {
    return `write up to ${LONGEST_WORD} characters, then a syllable for each`;
  }
  return earlier.has(text) ? `${text} is already corrected above` : syllables.map(faultOfSyllable).find(Boolean);
}

function readCorrections(build) {
  const corrections = new Map();
  const lines = build.readList(CORRECTIONS);
  lines.forEach((line, index) => {
    const [text, ...syllables] = syllablesOf(String(line));
    const fault = faultOfCorrection(text, syllables, corrections);
    if (fault) build.report(build.at(lines, index), fault);
    else corrections.set(text, syllables);
  });
  return corrections;
}

// Works out the pinyin of text that has none written beside it.
export function createReader(build) {
  const corrections = readCorrections(build);
  const draft = (run) => build.cached('speech', run, () => pinyin(run, { type: 'array' }));
  const readAlone = (glyph) => build.characters.get(glyph)?.pinyin ?? (corrections.get(glyph) ?? draft(glyph))[0];

  function readRun(run, lightEndings) {
    if (run.length === 1) return [readAlone(run)];
    return overlay(lighten(stressCounting(draft(run), run), run, lightEndings), run, corrections);
  }

  // `lightEndings` maps two characters to the unstressed syllable of the second. A correction has the last word.
  const readText = (text, lightEndings = new Map()) => hanRunsOf(text).flatMap((run) => readRun(run, lightEndings));

  return { readAlone, readText };
}
