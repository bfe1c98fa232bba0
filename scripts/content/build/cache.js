import { readFileSync } from 'node:fs';
import { deserialize, serialize } from 'node:v8';
import { packageFile } from '../paths.js';
import { digest, filesBelow, writeIfChanged } from './files.js';

const DATA_PACKAGES = [
  '@expo-google-fonts/andika',
  '@iconify-json/fluent-emoji-flat',
  'chinese-lexicon',
  'cnchar-data',
  'cnchar-order',
  'hanzi-writer-data',
  'lxgw-wenkai-screen-web',
  'pinyin-pro',
];

// A shelf is named after the folder whose code fills it (`fonts`, `fonts/shards`), and empties when that code changes.
function makerOf(shelfName) {
  const folder = `scripts/content/${shelfName.split('/')[0]}`;
  const code = filesBelow(folder)
    .filter((path) => !path.endsWith('.test.js'))
    .map((path) => `${folder}/${path}`);
  const manifests = DATA_PACKAGES.map((name) => packageFile(`${name}/package.json`));
  return digest([...code, ...manifests].map((path) => readFileSync(path)));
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
