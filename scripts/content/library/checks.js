import { knownShare, READABLE_SHARE } from '../../../src/learning/readability.js';
import { hanOf } from '../han.js';

const COUNTS = { books: 59, stories: 48, poems: 100 };
const NATIONAL_POEMS = 75;
// The first books have too few characters behind them to tell a story with, and are for listening.
const LISTENING_BOOKS = 10;
const MOST_LESSONS_BETWEEN_BOOKS = 5;

function checkCounts(build, shelves) {
  function expectCount(folder, items, count, what) {
    const at = items.length > 0 ? build.at(items.at(-1)) : { file: `content/library/${folder}`, line: 1 };
    if (items.length !== count) build.report(at, `the library has ${items.length} ${what} and needs ${count}`);
  }
  for (const [folder, count] of Object.entries(COUNTS)) expectCount(folder, shelves[folder], count, folder);
  const national = shelves.poems.filter((poem) => poem.national);
  expectCount('poems', national, NATIONAL_POEMS, 'poems of the national list');
}

function checkRepeats(build, items) {
  const seen = new Map();
  function expectNew(what, value, at) {
    const first = seen.get(what + value);
    if (first) build.report(at, `the same ${what} is already at ${first.file}:${first.line}`);
    else seen.set(what + value, at);
  }
  for (const item of items) {
    expectNew('id', item.id, build.at(item, 'id'));
    for (const { text, layers, at } of item.pages) {
      expectNew('text', hanOf(text).join(''), at);
      if (layers) expectNew('scene', layers.join(), at);
    }
  }
}

function checkBooks(build, books) {
  const lessons = build.lessons.filter(({ mode }) => mode === 'curriculum');
  let previous = 0;
  books.forEach((book, index) => {
    const at = build.at(book, 'lesson');
    const ordinal = lessons.findIndex(({ id }) => id === book.lessonId) + 1;
    if (ordinal === 0) return build.report(at, `no curriculum lesson has the id ${book.lessonId}`);
    if (ordinal - previous > MOST_LESSONS_BETWEEN_BOOKS) {
      build.report(
        at,
        `${ordinal - previous} lessons since the last book; at most ${MOST_LESSONS_BETWEEN_BOOKS} may pass`,
      );
    }
    previous = ordinal;

    const taught = new Set(lessons.slice(0, ordinal).flatMap((lesson) => lesson.characterIds));
    const share = knownShare(book.glyphs, taught);
    if (index >= LISTENING_BOOKS && share < READABLE_SHARE) {
      const untaught = [...new Set(book.glyphs)].filter((glyph) => !taught.has(glyph)).join('');
      build.report(
        at,
        `${Math.floor(share * 100)}% of the book is taught by ${book.lessonId} and ${READABLE_SHARE * 100}% must be; not yet taught: ${untaught}`,
      );
    }
  });
}

export function checkShelves(build, shelves) {
  checkCounts(build, shelves);
  checkRepeats(build, Object.values(shelves).flat());
  checkBooks(build, shelves.books);
}
