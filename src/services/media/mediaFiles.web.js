import { recentLoads } from './recentLoads';

const CACHE_PREFIX = 'media-';
const OBJECT_URLS_KEPT = 600;
const FETCH_TIMEOUT_MS = 20_000;

export function openMediaFiles(version) {
  const cacheName = CACHE_PREFIX + version;
  const addressOf = (key) => `/media/${key}?v=${version}`;

  const openCache = recentLoads({
    limit: 1,
    async load() {
      const outdated = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX) && name !== cacheName);
      await Promise.all(outdated.map((name) => caches.delete(name)));
      return caches.open(cacheName);
    },
  });

  // A browser that refuses storage has no downloads, and still plays online.
  const findSaved = (key) =>
    openCache()
      .then((cache) => cache.match(addressOf(key)))
      .catch(() => undefined);
  const isSaved = async (key) => Boolean(await findSaved(key));

  async function fetchFile(key) {
    const response = await fetch(addressOf(key), { signal: AbortSignal.timeout(FETCH_TIMEOUT_MS) });
    // Captive portals and single-page hosts answer any address with a page.
    const isPage = response.headers.get('content-type')?.includes('text/html');
    if (!response.ok || isPage) throw new Error(`The server did not send ${key}`);
    return response;
  }

  const objectUrlOf = recentLoads({
    limit: OBJECT_URLS_KEPT,
    load: async (key) => URL.createObjectURL(await (await findSaved(key)).blob()),
    release: (url) => URL.revokeObjectURL(url),
  });

  return {
    isSaved,
    locate: async (key) => ((await isSaved(key)) ? objectUrlOf(key) : addressOf(key)),
    readText: async (key) => ((await findSaved(key)) ?? (await fetchFile(key))).text(),

    async save(key) {
      const cache = await openCache();
      const whole = await (await fetchFile(key)).blob();
      await cache.put(addressOf(key), new Response(whole));
    },
  };
}
