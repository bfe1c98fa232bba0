import { recentLoads } from './recentLoads';
import { sharedRuns } from './sharedRuns';

const PARSED_FILES_KEPT = 64;
// Fewer than a browser's six connections, so that what is on screen never queues behind a download.
const PARALLEL_DOWNLOADS = 4;

export function createMediaStore(files) {
  let shouldFail = () => false;

  const save = sharedRuns(async (key) => {
    if (await files.isSaved(key)) return;
    if (shouldFail(key)) throw new Error(`Download of ${key} failed on demand`);
    await files.save(key);
  });

  return {
    getUrl: (key) => files.locate(key),

    readJson: recentLoads({ limit: PARSED_FILES_KEPT, load: async (key) => JSON.parse(await files.readText(key)) }),

    async download(keyOrKeys) {
      const waiting = [keyOrKeys].flat();
      const work = async () => {
        while (waiting.length > 0) await save(waiting.shift());
      };
      await Promise.all(Array.from({ length: PARALLEL_DOWNLOADS }, work));
    },

    async isDownloaded(keyOrKeys) {
      for (const key of [keyOrKeys].flat()) {
        if (!(await files.isSaved(key))) return false;
      }
      return true;
    },

    failDownloads(when) {
      shouldFail = when;
    },
  };
}
