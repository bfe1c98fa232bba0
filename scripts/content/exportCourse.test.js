import { exportCourse } from './exportCourse.js';
import { openCourse } from './openCourse.js';

const idsOf = (records) => new Set(records.map(({ id }) => id));

test('the export holds the whole course, and every id in it leads somewhere', async () => {
  const { characters, words, lessons, segments, library } = await exportCourse(openCourse());
  const shelfSizes = ['book', 'story', 'poem'].map((kind) => library.filter((item) => item.kind === kind).length);
  expect([characters, lessons, segments].map((records) => idsOf(records).size)).toEqual([1440, 240, 720]);
  expect(shelfSizes).toEqual([59, 48, 100]);
  expect(lessons.map(({ number }) => number)).toEqual(lessons.map((_, index) => index + 1));

  const known = { characterIds: idsOf(characters), wordIds: idsOf(words), segmentIds: idsOf(segments) };
  for (const [field, ids] of Object.entries(known)) {
    const named = [...characters, ...lessons, ...segments].flatMap((record) => record[field] ?? []);
    expect(new Set(named.sort())).toEqual(new Set([...ids].sort()));
  }
  for (const { glyph, evolution } of characters) expect(evolution.at(-1)).toEqual({ era: 'modern', of: glyph });
});
