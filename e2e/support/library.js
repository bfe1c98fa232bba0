import { expect } from '@playwright/test';
import { shown } from './family.js';

export const FREE_BOOK = 'seesaw';

/** From any Home tab to the 'book', 'story' or 'poem' shelf. */
export async function openShelf(page, kind = 'book') {
  await shown(page, 'tab-Library').click();
  await shown(page, `switch-${kind}`).click();
  await expect(shown(page, `shelf-${kind}`)).toBeVisible();
}

/** `mark` is absent, downloading, downloaded, failed, unavailable or premium. */
export const expectMark = (page, itemId, mark) =>
  expect(shown(page, `item-${itemId}`).getByTestId(`mark-${mark}`)).toBeVisible();

/** Waits for that page of the open item, with every picture of its scene drawn. */
export async function expectPage(page, number) {
  await expect(shown(page, `page-${number}`)).toBeVisible();
  await page.waitForFunction(() => {
    const layers = [...document.querySelectorAll('[data-testid=reader] [data-testid=illustration] > *')];
    return layers.length > 0 && layers.every((layer) => layer.querySelector('img')?.naturalWidth > 0);
  });
}

export async function openItem(page, itemId = FREE_BOOK, atPage = 1) {
  await shown(page, `item-${itemId}`).click();
  await expectPage(page, atPage);
}

export const turnPage = (page) => shown(page, 'next-page').click();

export async function closeReader(page) {
  await shown(page, 'close-reader').click();
  await expect(page.getByTestId('reader')).toHaveCount(0);
}

/** Opening a book downloads it. Starts on any Home tab and ends on the shelf of books. */
export async function downloadBook(page, itemId = FREE_BOOK) {
  await openShelf(page);
  await openItem(page, itemId);
  await closeReader(page);
  await expectMark(page, itemId, 'downloaded');
}
