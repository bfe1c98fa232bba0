import { digest } from './files.js';

const ARCHIVE_BYTES = 1_000_000;

// Phones get the media joined into a few assets, because each asset adds a module to the JavaScript bundle.
// Expo bundles any `.db` file as it is.
export function buildArchives(build) {
  const archives = [[]];
  const contents = {};
  let offset = 0;
  for (const key of [...build.media.keys()].sort()) {
    if (offset >= ARCHIVE_BYTES) {
      archives.push([]);
      offset = 0;
    }
    const bytes = build.media.get(key);
    archives.at(-1).push(bytes);
    contents[key] = [archives.length - 1, offset, bytes.length];
    offset += bytes.length;
  }

  archives.forEach((files, number) => build.generate(`archives/media${number}.db`, Buffer.concat(files)));
  build.generate('archives/contents.db', contents);
  const modules = archives.map((_, number) => `require('./media${number}.db')`).join(', ');
  build.generate(
    'archives/index.js',
    `export const contents = require('./contents.db');\nexport const archives = [${modules}];\n`,
  );
  build.generate('version.json', { version: digest([JSON.stringify(contents), ...archives.flat()]) });
}
