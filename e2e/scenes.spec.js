import { expect, test } from '@playwright/test';
import { launchOptions } from '../scripts/run/browser.js';
import { shown, SLOWLY } from './support/family.js';
import { MOST_DRAW_CALLS, watchGl } from './support/gl.js';
import { playItem } from './support/lesson.js';

test.use({
  reducedMotion: 'no-preference',
  launchOptions: launchOptions({ gl: true }),
  viewport: { width: 320, height: 568 },
});

test('a themed character is met on a 3D island that turns, and is freed afterwards', async ({ page }) => {
  const glUse = await watchGl(page);
  await page.goto('/?stage=lesson&lesson=nature-1&item=5&age=3');
  await shown(page, 'find-山').waitFor();
  expect(await glUse()).toMatchObject({ threeLoaded: false, frames: 0 });
  await playItem(page);

  await shown(page, 'island-3d').waitFor();
  await expect.poll(glUse).toMatchObject({ threeLoaded: true, contexts: 1 });
  const { drawCalls, buffers } = await glUse();
  expect(buffers).toBeGreaterThan(0);
  expect(drawCalls).toBeGreaterThan(5);
  expect(drawCalls).toBeLessThanOrEqual(MOST_DRAW_CALLS);

  const water = shown(page, 'figure-水');
  const { x, y, width, height } = await water.boundingBox();
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(56);
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 90, y + height / 2, { steps: 5 });
  await expect.poll(async () => (await water.boundingBox()).x).toBeGreaterThan(x + 50);
  await page.mouse.up();
  await expect(water).toHaveAccessibleName('水，在星星下面');

  await water.click(SLOWLY);
  await shown(page, 'meet-水').waitFor();
  const freed = await glUse();
  expect(freed).toMatchObject({ buffers: 0, programs: 0, contexts: 0 });
  await shown(page, 'evolution-stop-modern').click();
  expect(await glUse()).toEqual(freed);
});

test('the island stays flat and playable when three cannot be fetched', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.route(/createDiorama/, (route) => route.abort('internetdisconnected'));
  const refused = page.waitForEvent('requestfailed', (request) => request.url().includes('createDiorama'));
  await page.goto('/?stage=lesson&lesson=nature-1&age=3');
  await refused;
  await shown(page, 'island-flat').getByTestId('figure-日').click();
  await expect(shown(page, 'meet-日')).toBeVisible();
});
