import { bookOpenedBy, canRead } from './readability.js';

const book = { lessonId: '1a-03', glyphs: '我坐我坐我坐我坐我站' };

test.each([
  ['complete', '', true],
  ['inProgress', '我站', false],
  ['locked', '我坐', true],
])('with its lesson %s and %j known, a book is readable: %s', (state, known, readable) => {
  expect(canRead(book, { progress: { '1a-03': { state } }, known: new Set(known) })).toBe(readable);
});

test('a lesson opens its own book, or one that was out of reach without its characters', () => {
  const books = [
    { lessonId: 'first', glyphs: '你我' },
    { lessonId: 'second', glyphs: '你上我下' },
    { lessonId: 'third', glyphs: '我的大马' },
  ];
  const known = new Set('你我');
  expect(bookOpenedBy({ id: 'third', characterIds: [...'上下'] }, books, known)).toBe(books[2]);
  expect(bookOpenedBy({ id: 'themed', characterIds: [...'上下'] }, books, known)).toBe(books[1]);
  expect(bookOpenedBy({ id: 'themed', characterIds: [...'上'] }, books, known)).toBeUndefined();
});
