import { hanOf } from '../han.js';
import { openPassages } from './passages.js';
import { openScenes } from './scenes.js';
import { bookSchema, poemSchema, storySchema } from './schemas.js';

// What fits the smallest phone beside a picture, with pinyin showing.
const LONGEST = { title: 16, bookPage: 48, page: 66 };
const LEGEND = /传说|相传/;

// Reads the three shelves into items that have a title, a cover and pages, each page with its scene.
export function readShelves(build) {
  const readPassage = openPassages(build);
  const readScene = openScenes(build);
  const name = (entry, field) => readPassage(entry[field], build.at(entry, field), LONGEST.title);
  const scene = (entry, field) => readScene(entry[field], build.at(entry, field));
  const page = (written, at, layers, longest = LONGEST.page) => ({ ...readPassage(written, at, longest), at, layers });

  function illustrated(entry, longest) {
    const pages = entry.pages.map((leaf) => page(leaf.text, build.at(leaf, 'text'), scene(leaf, 'scene'), longest));
    return { pages, cover: entry.cover ? scene(entry, 'cover') : pages[0].layers };
  }

  function book(entry) {
    const { pages, cover } = illustrated(entry, LONGEST.bookPage);
    const glyphs = pages.flatMap(({ text }) => hanOf(text)).join('');
    return { pages, cover, byline: [], lessonId: entry.lesson, glyphs };
  }

  function story(entry) {
    const { pages, cover } = illustrated(entry);
    if (entry.legend && !pages.some(({ text }) => LEGEND.test(text))) {
      build.report(build.at(entry, 'legend'), 'a legend must say so: use 传说 or 相传 on one of its pages');
    }
    return { pages, cover, byline: [name(entry, 'dynasty'), name(entry, 'figure')], legend: entry.legend };
  }

  function poem(entry) {
    const cover = scene(entry, 'scene');
    const pages = [
      page(entry.text, build.at(entry, 'text'), cover),
      ...entry.meaning.map((text, index) => page(text, build.at(entry, 'meaning', index))),
    ];
    return { pages, cover, byline: [name(entry, 'dynasty'), name(entry, 'author')], national: entry.national };
  }

  const shelf = (kind, folder, schema, read) =>
    build
      .list(`content/library/${folder}`)
      .flatMap((file) => build.readEntries(file, schema))
      .map((entry) => build.madeFrom(entry, { id: entry.id, kind, title: name(entry, 'title'), ...read(entry) }));

  const lessonIds = build.lessons.map(({ id }) => id);
  const byLesson = (first, second) => lessonIds.indexOf(first.lessonId) - lessonIds.indexOf(second.lessonId);
  return {
    books: shelf('book', 'books', bookSchema, book).sort(byLesson),
    stories: shelf('story', 'stories', storySchema, story),
    poems: shelf('poem', 'poems', poemSchema, poem),
  };
}
