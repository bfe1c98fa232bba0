import { libraryKey, pictureKey, SHELVES_KEY } from '../../../src/course/keys.js';
import { checkShelves } from './checks.js';
import { readShelves } from './items.js';

const FREE_ON_A_SHELF = 5;

const picturesOf = (layers) => layers.map(([name]) => pictureKey(name));

function emitItem(build, item) {
  const { id, title, byline, cover } = item;
  const keys = [...picturesOf(cover), ...[title, ...byline].flatMap((name) => build.useSpeech(name, build.at(item)))];
  let imageKey;
  const pages = item.pages.map(({ at, layers, ...passage }, index) => {
    const audioKey = `recordings/${id}-${index + 1}`;
    keys.push(...build.useSpeech({ ...passage, audioKey }, at));
    // A poem's explanation has no scene of its own, and keeps the poem's.
    if (layers) {
      imageKey = build.emit(libraryKey(`${id}/${index + 1}`), layers);
      keys.push(imageKey, ...picturesOf(layers));
    }
    return { ...passage, audioKey, imageKey };
  });
  build.emit(libraryKey(id), { pages, mediaKeys: [...new Set(keys)] });
}

export function buildLibrary(build) {
  const shelves = readShelves(build);
  checkShelves(build, shelves);
  for (const item of Object.values(shelves).flat()) emitItem(build, item);

  const index = Object.values(shelves).flatMap((items) =>
    items.map(({ pages: _inItsOwnFile, ...item }, place) => ({ ...item, premium: place >= FREE_ON_A_SHELF })),
  );
  build.sharedKeys.push(build.emit(SHELVES_KEY, index));
}
