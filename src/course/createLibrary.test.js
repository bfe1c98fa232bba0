import { createMediaStore } from '../services/media/createMediaStore';
import { openMediaFiles } from '../services/media/testing/diskFiles';
import { createLibrary } from './createLibrary.js';
import { libraryKey } from './keys.js';

test('a download that loses any one file does not count, and the next try finishes it', async () => {
  const { mediaKeys } = await createMediaStore(openMediaFiles()).readJson(libraryKey('seesaw'));
  expect(mediaKeys).toEqual(expect.arrayContaining(['sounds/zuo4.mp3', 'pictures/ant.svg', libraryKey('seesaw/7')]));

  for (const lost of mediaKeys) {
    const media = createMediaStore(openMediaFiles());
    const library = createLibrary(media);
    media.failDownloads((key) => key === lost);
    await expect(library.download('seesaw')).rejects.toThrow(lost);
    expect(await library.isDownloaded('seesaw')).toBe(false);

    media.failDownloads(() => false);
    await library.download('seesaw');
    expect(await library.isDownloaded('seesaw')).toBe(true);
    expect(await media.isDownloaded(mediaKeys)).toBe(true);
  }
});
