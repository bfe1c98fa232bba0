import { soundKey, stripTone, toneOf, withTone } from '../../../src/utils/pinyin.js';
import { hanOf, hanRunsOf, syllablesOf } from '../han.js';
import { sourcesOf } from '../sounds/sources.js';
import { createReader } from './reader.js';
import { openRecordings } from './recordings.js';

// The voice says a third tone as a second before another third, which may be a value filled into the line.
function changedThirdTones(syllables, isTemplate) {
  const mayPrecedeThird = (index) => isTemplate || index === syllables.length - 1 || toneOf(syllables[index + 1]) === 3;
  return syllables
    .filter((syllable, index) => toneOf(syllable) === 3 && mayPrecedeThird(index))
    .map((syllable) => withTone(stripTone(syllable), 2));
}

// Collects everything that the app says: the syllables to ship, and how to read lines that carry no pinyin.
export function openSpeech(build) {
  const { readAlone, readRun } = createReader(build);
  const syllables = new Map();
  const readings = { chars: {}, phrases: {}, recordings: {} };
  const recordings = openRecordings(build, readings.recordings);

  function keysOfSyllable(syllable, at) {
    if (syllables.has(syllable)) return [soundKey(syllable)];
    const spelling = withTone(stripTone(syllable).toLowerCase().replace('v', 'ü'), toneOf(syllable));
    if (spelling !== syllable) build.report(at, `"${syllable}" is spelt "${spelling}"`);
    else if (sourcesOf(syllable).length === 0)
      build.report(at, `no sound clip for "${syllable}"; write one pinyin syllable with its tone mark`);
    else syllables.set(syllable, at);
    return syllables.has(syllable) ? [soundKey(syllable)] : [];
  }

  function noteReadings(text) {
    return hanRunsOf(text).flatMap((run) => {
      const alone = [...run].map((glyph) => (readings.chars[glyph] ??= readAlone(glyph)));
      const together = readRun(run);
      if (together.join() !== alone.join()) readings.phrases[run] = together.join(' ');
      // A value filled into a line makes a new phrase, which the app reads character by character.
      return text.includes('{{') ? [...together, ...alone] : together;
    });
  }

  function writtenSyllables({ text, pinyin }, at) {
    const written = syllablesOf(pinyin);
    const { length } = hanOf(text);
    if (written.length !== length) build.report(at, `${text} has ${length} characters but ${written.length} syllables`);
    return written;
  }

  function useSpeech(utterance, at) {
    const text = utterance.text ?? utterance;
    build.useText(text, at);
    const spoken = utterance.pinyin ? writtenSyllables(utterance, at) : noteReadings(text);
    const keys = spoken.flatMap((syllable) => keysOfSyllable(syllable, at));
    const changed = changedThirdTones(
      spoken.filter((syllable) => syllables.has(syllable)),
      text.includes('{{'),
    );
    keys.push(...changed.flatMap((syllable) => keysOfSyllable(syllable, at)));
    return [...keys, ...[text, utterance.audioKey ?? text].map(recordings.useRecording).filter(Boolean)];
  }

  const pinyinOf = (text) => hanRunsOf(text).flatMap(readRun).join(' ');

  return { ...recordings, useSpeech, pinyinOf, syllables, readings };
}
