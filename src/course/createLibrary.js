import { downloadWhole } from './downloadWhole.js';
import { libraryKey, pictureKey, SHELVES_KEY } from './keys.js';

export function createLibrary(media) {
  const loadShelves = () => media.readJson(SHELVES_KEY);
  const isDownloaded = (id) => media.isDownloaded(libraryKey(id));

  async function loadItem(id) {
    const [shelves, { pages }] = await Promise.all([loadShelves(), media.readJson(libraryKey(id))]);
    const withScene = async (page) => ({ ...page, layers: await media.readJson(page.imageKey) });
    return { ...shelves.find((item) => item.id === id), pages: await Promise.all(pages.map(withScene)) };
  }

  async function download(id) {
    await media.download(SHELVES_KEY);
    await downloadWhole(media, libraryKey(id));
  }

  const downloadCovers = (items) =>
    media.download([SHELVES_KEY, ...new Set(items.flatMap(({ cover }) => cover.map(([name]) => pictureKey(name))))]);

  async function loadExtraItem({ id, kind, title, premium }) {
    const { pages } = await media.readJson(libraryKey(id));
    return {
      id,
      kind,
      title: title.text,
      pages: pages.map(({ text, audioKey, imageKey }) => ({ text, audioKey, imageKey })),
      premium,
      downloaded: await isDownloaded(id),
    };
  }
  const loadExtraItems = async () => Promise.all((await loadShelves()).map(loadExtraItem));

  return { loadShelves, loadItem, loadExtraItems, isDownloaded, download, downloadCovers };
}
