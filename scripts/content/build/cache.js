import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { digest, filesBelow, writeIfChanged } from './files.js';

const PROJECT_IMPORT = /(?<=from ')\.[^']+/g;

// A shelf is named after the folder whose code fills it (`fonts`, `fonts/kai`). It empties when that code,
// anything that it imports or a package changes.
function makerOf(shelfName) {
  const folder = `scripts/content/${shelfName.split('/')[0]}`;
  const code = new Set(filesBelow(folder).flatMap((path) => (path.endsWith('.test.js') ? [] : join(folder, path))));
  for (const file of code) {
    for (const path of readFileSync(file, 'utf8').match(PROJECT_IMPORT) ?? []) code.add(join(dirname(file), path));
  }
  return digest([...code, 'package-lock.json'].map((file) => readFileSync(file)));
}

function readShelf(path) {
  try {
    return deserialize(readFileSync(path));
  } catch {
    return new Map();
  }
}

export function openCache(folder) {
  const shelves = new Map();

  function shelfOf(name) {
    if (!shelves.has(name)) {
      const path = `${folder}/${name}.bin`;
      shelves.set(name, { path, maker: makerOf(name), stored: readShelf(path), used: new Map() });
    }
    return shelves.get(name);
  }

  // Values are kept serialised, so a caller may change what it gets. Await the result where `make` is async.
  function cached(name, inputs, make) {
    const { maker, stored, used } = shelfOf(name);
    const key = digest([maker, JSON.stringify(inputs)]);
    const bytes = used.get(key) ?? stored.get(key);
    if (bytes) {
      used.set(key, bytes);
      return deserialize(bytes);
    }
    const keep = (value) => {
      used.set(key, serialize(value));
      return value;
    };
    const made = make();
    return made instanceof Promise ? made.then(keep) : keep(made);
  }

  function save() {
    for (const { path, stored, used } of shelves.values()) {
      if ([...used.keys()].some((key) => !stored.has(key))) writeIfChanged(path, serialize(used));
    }
  }

  return { cached, save };
}
