import { createMediaStore } from './createMediaStore';

function openStore() {
  const saved = new Set();
  const files = {
    isSaved: async (key) => saved.has(key),
    save: jest.fn(async (key) => void saved.add(key)),
    readText: jest.fn(async () => '{"glyph":"天"}'),
  };
  return { files, store: createMediaStore(files) };
}

test('a download that fails part-way does not count, and the next one fetches only what is missing', async () => {
  const { files, store } = openStore();
  store.failDownloads((key) => key === 'b');
  await expect(store.download(['a', 'b', 'c'])).rejects.toThrow('b');
  expect(await store.isDownloaded(['a', 'b', 'c'])).toBe(false);

  store.failDownloads(() => false);
  await Promise.all([store.download(['a', 'b', 'c']), store.download('b')]);
  expect(await store.isDownloaded(['a', 'b', 'c'])).toBe(true);
  expect(files.save.mock.calls.flat().sort()).toEqual(['a', 'b', 'c']);
});

test('a file is parsed once, and a failed read is tried again', async () => {
  const { files, store } = openStore();
  files.readText.mockRejectedValueOnce(new Error('offline'));
  await expect(store.readJson('card')).rejects.toThrow('offline');
  expect(await store.readJson('card')).toBe(await store.readJson('card'));
  expect(files.readText).toHaveBeenCalledTimes(2);
});
