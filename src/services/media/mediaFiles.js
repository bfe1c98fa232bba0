import { Directory, File, Paths } from 'expo-file-system';
import { readBundled } from './readBundled';
import { sharedRuns } from './sharedRuns';

function openFolder(root, version) {
  const folder = new Directory(root, 'media', version);
  const fileOf = (key) => new File(folder, key.replaceAll('/', '_'));
  let copies = 0;

  function replaceOlderVersions() {
    const versions = new Directory(root, 'media');
    if (versions.exists) versions.delete();
    folder.create({ intermediates: true });
  }

  // A file gets its name only once it is whole, so an interrupted copy never counts.
  async function copyIn(key) {
    const bytes = await readBundled(key);
    if (!folder.exists) replaceOlderVersions();
    const partial = new File(folder, `${copies++}.partial`);
    partial.write(bytes);
    await partial.move(fileOf(key), { overwrite: true });
  }

  return { fileOf, copyIn };
}

export function openMediaFiles(version) {
  const downloads = openFolder(Paths.document, version);
  const temporary = openFolder(Paths.cache, version);
  const unpack = sharedRuns(temporary.copyIn);

  async function find(key) {
    const downloaded = downloads.fileOf(key);
    if (downloaded.exists) return downloaded;
    const unpacked = temporary.fileOf(key);
    if (!unpacked.exists) await unpack(key);
    return unpacked;
  }

  return {
    isSaved: async (key) => downloads.fileOf(key).exists,
    locate: async (key) => (await find(key)).uri,
    readText: async (key) => (await find(key)).text(),
    save: downloads.copyIn,
  };
}
