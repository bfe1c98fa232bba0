import { starsFor, stickerFor } from './rewards.js';

test('a step that was not assessed costs no star', () => {
  expect(starsFor({ recognise: 100, read: null, write: 90, practise: 90, test: 100 })).toBe(3);
  expect(starsFor({ recognise: 100, read: 0, write: 90, practise: 90, test: 100 })).toBe(2);
  expect(starsFor({ recognise: 20, read: 0, write: 30, practise: 40, test: 60 })).toBe(1);
});

test('the lessons of a volume each have their own sticker', () => {
  const stickers = Array.from({ length: 51 }, (_, index) =>
    stickerFor({ id: `1b-${String(index + 1).padStart(2, '0')}` }),
  );
  expect(new Set(stickers).size).toBe(51);
});
