import { expect, test } from '@playwright/test';
import { seededApp, shown } from './support/family.js';
import { familyWith, openAs } from './support/history.js';
import {
  closeReader,
  downloadBook,
  expectMark,
  expectPage,
  FREE_BOOK,
  openItem,
  openShelf,
  turnPage,
} from './support/library.js';

test('an interrupted download never counts, and offline only what is downloaded opens', async ({ page, context }) => {
  await page.goto(seededApp({}));
  await downloadBook(page);

  await page.route('**/pictures/stitched-book.svg*', (route) => route.abort());
  await openShelf(page, 'story');
  await openItem(page, 'sima-guang');
  await closeReader(page);
  await expectMark(page, 'sima-guang', 'failed');

  await page.reload();
  await expect(shown(page, 'home')).toBeVisible();
  await context.setOffline(true);
  await openShelf(page, 'story');
  await expectMark(page, 'sima-guang', 'unavailable');
  await shown(page, 'item-sima-guang').click();
  await expect(page.getByText('这本还没下载')).toBeVisible();
  await expect(page.getByTestId('reader')).toHaveCount(0);

  await openShelf(page);
  await openItem(page);
  await turnPage(page);
  await expectPage(page, 2);
});

test('a book reopens at its page after a restart', async ({ page }) => {
  await openAs(page, await familyWith());
  await openShelf(page);
  await openItem(page);
  await turnPage(page);
  await expectPage(page, 2);

  await page.reload();
  await openShelf(page);
  await openItem(page, FREE_BOOK, 2);
  await shown(page, 'previous-page').click();
  await expectPage(page, 1);
});

test('reciting hides more each round, and a tap uncovers one character', async ({ page }) => {
  await page.goto('/?stage=reader&item=jing-ye-si');
  await shown(page, 'recite').click();
  for (const hidden of [4, 12, 16, 20]) {
    await expect(shown(page, 'covered')).toHaveCount(hidden);
    await shown(page, 'covered').first().click();
    await expect(shown(page, 'covered')).toHaveCount(hidden - 1);
    await turnPage(page);
  }
  await expect(shown(page, 'prompt')).toContainText('背完啦');
});

test('a swipe turns the page either way, and stops at the first', async ({ page }) => {
  await page.goto('/?stage=reader&item=seesaw');
  for (const [from, to, reached] of [
    [80, 300, 1],
    [300, 80, 2],
    [80, 300, 1],
  ]) {
    await shown(page, 'illustration').hover();
    await page.mouse.move(from, 250);
    await page.mouse.down();
    await page.mouse.move(to, 260, { steps: 6 });
    await page.mouse.up();
    await expectPage(page, reached);
  }
});

test('with no device voice, each character of a poem lights up as its recording plays', async ({ page }) => {
  await page.goto('/?stage=reader&item=jing-ye-si');
  await shown(page, 'prompt').click();
  await page.evaluate(() => {
    window.lit = '';
    new MutationObserver((changes) => {
      for (const { target, addedNodes } of changes)
        if (addedNodes[0]?.dataset?.testid === 'being-read') window.lit += target.ariaLabel;
    }).observe(document, { childList: true, subtree: true });
  });
  await expect.poll(() => page.evaluate(() => window.lit)).toContain('疑是地上霜');
  await shown(page, 'recite').click();
  await expect(shown(page, 'being-read')).toHaveCount(0);
});
