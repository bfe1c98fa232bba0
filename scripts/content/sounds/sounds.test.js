import { existsSync, readFileSync } from 'node:fs';
import { soundKey, toneOf } from '../../../src/utils/pinyin.js';
import { openCourse } from '../openCourse.js';
import { MEDIA } from '../paths.js';
import { openMp3Codec } from './mp3.js';
import { trackPitch } from './pitch.js';
import { sourcesOf } from './sources.js';
import { measureTone } from './tones.js';

const RATE = 44100;

/** Half a second of a voice-like sound that glides through these pitches. */
function glide(pitches) {
  let phase = 0;
  const samples = Float32Array.from({ length: RATE / 2 }, (_, at) => {
    const place = (at / (RATE / 2)) * (pitches.length - 1);
    const [before, after] = pitches.slice(Math.floor(place));
    phase += (2 * Math.PI * (before + (after - before) * (place % 1))) / RATE;
    return 0.5 * Math.sin(phase) + 0.3 * Math.sin(2 * phase);
  });
  return { samples, rate: RATE };
}

test('pitch and tone are measured rightly on made-up sounds', () => {
  for (const { hertz } of trackPitch(glide([300, 300]))) expect(Math.abs(hertz - 300)).toBeLessThan(3);
  const contours = [
    [340, 340],
    [220, 240, 330],
    [230, 165, 260],
    [400, 340, 190],
  ];
  expect(contours.map(glide).map(measureTone)).toEqual([1, 2, 3, 4]);
});

test.each(['liàn', 'xiáng', 'xiū', 'ào', 'diāo'])('%s has no recording, and ships in its tone', async (syllable) => {
  expect(sourcesOf(syllable).map(({ tone }) => tone)).not.toContain(toneOf(syllable));
  const codec = await openMp3Codec();
  expect(measureTone(await codec.decode(readFileSync(`${MEDIA}/${soundKey(syllable)}`)))).toBe(toneOf(syllable));
});

test("every lesson's media exist, with a clip for each of its readings", async () => {
  const course = openCourse();
  for (const { id } of course.lessons) {
    const { lesson, cards, sentence } = await course.loadLessonPack(id);
    const spoken = [sentence, ...cards, ...cards.flatMap(({ words }) => words)];
    const clips = spoken.flatMap(({ pinyin }) => pinyin.split(' ')).map(soundKey);
    expect(clips.filter((key) => !lesson.mediaKeys.includes(key))).toEqual([]);
    expect(lesson.mediaKeys.filter((key) => !existsSync(`${MEDIA}/${key}`))).toEqual([]);
  }
});
