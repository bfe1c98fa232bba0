import { listPolyphones } from './library/polyphones.js';
import { openCourse } from './openCourse.js';

const { library, getCharacter } = openCourse();
const wanted = process.argv.slice(2);
const shelves = await library.loadShelves();

const unknown = wanted.find((word) => !shelves.some(({ id, kind }) => word === id || word === kind));
if (unknown) {
  console.error(
    `No library item has the id "${unknown}".\nUsage: npm run content:polyphones [-- ID|book|story|poem …]`,
  );
  process.exit(2);
}

const chosen = shelves.filter(({ id, kind }) => wanted.length === 0 || wanted.includes(id) || wanted.includes(kind));
const items = await Promise.all(chosen.map(({ id }) => library.loadItem(id)));
const passages = items.flatMap(({ title, byline, pages }) => [title, ...byline, ...pages]);
console.log(listPolyphones(passages, getCharacter).join('\n'));
