import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';
import { archives, contents } from '../../../generated/archives';
import { recentLoads } from './recentLoads';

async function openAsset(module) {
  const { localUri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri);
}

const readContents = recentLoads({ limit: 1, load: async () => JSON.parse(await (await openAsset(contents)).text()) });

export async function readBundled(key) {
  const place = (await readContents())[key];
  if (!place) throw new Error(`The app holds no ${key}`);
  const [archive, offset, length] = place;
  const handle = (await openAsset(archives[archive])).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}
