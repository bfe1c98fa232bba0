import { isCardKey } from './keys.js';

/** Downloads a pack, card or library item. Its own file is saved last, so having it means having all that it names. */
export async function downloadWhole(media, key) {
  if (await media.isDownloaded(key)) return;
  const listing = await media.readJson(key);
  const named = (listing.lesson ?? listing).mediaKeys.filter((other) => other !== key);
  // A pack's cards name files of their own, so they too come after those.
  for (const keys of [named.filter((other) => !isCardKey(other)), named.filter(isCardKey), key])
    await media.download(keys);
}
