import { soundKey, stripTone, toneOf, withTone } from '../../../src/utils/pinyin.js';
import { hanOf, hanRunsOf, syllablesOf } from '../han.js';
import { remember } from '../remember.js';
import { faultOfSyllable, isListedReading } from './dictionary.js';
import { CORRECTIONS, createReader } from './reader.js';
import { openRecordings } from './recordings.js';

const keyOfSound = remember(soundKey);

// The voice says a third tone as a second before another third, which may be a value filled into the line.
function changedThirdTones(syllables, isTemplate) {
  const mayPrecedeThird = (index) => isTemplate || index === syllables.length - 1 || toneOf(syllables[index + 1]) === 3;
  return syllables
    .filter((syllable, index) => toneOf(syllable) === 3 && mayPrecedeThird(index))
    .map((syllable) => withTone(stripTone(syllable), 2));
}

// Collects everything that the app says: the syllables to ship, and how to read lines that carry no pinyin.
export function openSpeech(build) {
  const { readAlone, readText } = createReader(build);
  const syllables = new Map();
  const readings = { chars: {}, phrases: {}, recordings: {} };
  const recordings = openRecordings(build, readings.recordings);

  function keysOfSyllable(syllable, at) {
    const fault = faultOfSyllable(syllable);
    if (fault) build.report(at, fault);
    else if (!syllables.has(syllable)) syllables.set(syllable, at);
    return fault ? [] : [keyOfSound(syllable)];
  }

  function noteReadings(text) {
    return hanRunsOf(text).flatMap((run) => {
      const alone = [...run].map((glyph) => (readings.chars[glyph] ??= readAlone(glyph)));
      const together = readText(run);
      if (together.join() !== alone.join()) readings.phrases[run] = together.join(' ');
      // A value filled into a line makes a new phrase, which the app reads character by character.
      return text.includes('{{') ? [...together, ...alone] : together;
    });
  }

  // Catches pinyin that an edit of its text left behind, or that was put after the wrong character.
  function checkReadings(text, written, at) {
    hanOf(text).forEach((glyph, place) => {
      const syllable = written[place];
      if (faultOfSyllable(syllable) || isListedReading(glyph, syllable) || readText(text)[place] === syllable) return;
      build.report(at, `${glyph} is not read "${syllable}"; if it is here, add the phrase to ${CORRECTIONS}`);
    });
  }

  function writtenSyllables({ text, pinyin }, at) {
    const written = syllablesOf(pinyin);
    const { length } = hanOf(text);
    if (written.length !== length) build.report(at, `${text} has ${length} characters but ${written.length} syllables`);
    else checkReadings(text, written, at);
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

  return { ...recordings, useSpeech, readAlone, readText, syllables, readings };
}
