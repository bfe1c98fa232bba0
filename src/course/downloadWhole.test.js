import { createMediaStore } from '../services/media/createMediaStore';
import { openMediaFiles } from '../services/media/testing/diskFiles';
import { downloadWhole } from './downloadWhole.js';
import { cardKey, packKey } from './keys.js';

const PACK = packKey('1a-01');

test('an interrupted lesson leaves neither its pack nor a card counting as downloaded, and the next try finishes', async () => {
  const media = createMediaStore(openMediaFiles());
  media.failDownloads((key) => key === 'sounds/ta1.mp3');
  await expect(downloadWhole(media, PACK)).rejects.toThrow('ta1');
  expect(await media.isDownloaded(PACK)).toBe(false);
  expect(await media.isDownloaded(cardKey('他'))).toBe(false);

  media.failDownloads(() => false);
  await downloadWhole(media, PACK);
  expect(await media.isDownloaded((await media.readJson(PACK)).lesson.mediaKeys)).toBe(true);
});

test('a downloaded lesson is confirmed by looking at one file', async () => {
  const files = openMediaFiles();
  await downloadWhole(createMediaStore(files), PACK);
  const isSaved = jest.spyOn(files, 'isSaved');
  await downloadWhole(createMediaStore(files), PACK);
  expect(isSaved.mock.calls).toEqual([[PACK]]);
});
