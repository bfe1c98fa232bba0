import { canRead } from './readability.js';

const book = { lessonId: '1a-03', glyphs: '我坐我坐我坐我坐我站' };

test.each([
  ['complete', '', true],
  ['inProgress', '我站', false],
  ['locked', '我坐', true],
])('with its lesson %s and %j known, a book is readable: %s', (state, known, readable) => {
  expect(canRead(book, { progress: { '1a-03': { state } }, known: new Set(known) })).toBe(readable);
});
