import { create } from 'zustand';
import { library } from '../course';
import { childNote } from './notes';

/** The page at which the child left each unfinished item. */
export const bookmarks = childNote('libraryPages', {});
/** Null until the reader's own switch is used. */
export const pinyinChoice = childNote('libraryPinyin', null);

export const setBookmark = (itemId, page) =>
  bookmarks.set(({ [itemId]: _last, ...others }) => (page > 0 ? { ...others, [itemId]: page } : others));

/** By item id: 'downloading', 'downloaded', 'failed' or nothing. */
export const useDownloads = create(() => ({}));

export async function loadShelf(kind) {
  const items = (await library.loadShelves()).filter((item) => item.kind === kind);
  const saved = await Promise.all(items.map(({ id }) => library.isDownloaded(id)));
  useDownloads.setState(
    Object.fromEntries(items.flatMap(({ id }, place) => (saved[place] ? [[id, 'downloaded']] : []))),
  );
  return items;
}

/** Downloads the items one by one. Stops at the first that fails, and then resolves false. */
export async function downloadItems(itemIds) {
  for (const id of itemIds) {
    if (useDownloads.getState()[id] === 'downloaded') continue;
    useDownloads.setState({ [id]: 'downloading' });
    try {
      await library.download(id);
      useDownloads.setState({ [id]: 'downloaded' });
    } catch {
      useDownloads.setState({ [id]: 'failed' });
      return false;
    }
  }
  return true;
}
