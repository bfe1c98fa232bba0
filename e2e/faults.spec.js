import { expect, test } from '@playwright/test';
import { withoutDownloads } from './support/downloads.js';
import { openParentArea, shown } from './support/family.js';
import { BACKEND, familyWith, goOffline, openAs } from './support/history.js';

const headers = { 'Access-Control-Allow-Origin': '*' };

const FAULTS = {
  'a hanging network': () => {},
  'a captive portal': (route) => route.fulfill({ headers, contentType: 'text/html', body: '<h1>请登录 Wi-Fi</h1>' }),
  'an outage': (route) => route.fulfill({ headers, status: 503, json: { error: { message: 'UNAVAILABLE' } } }),
};

test.beforeEach(withoutDownloads);

test('the app opens on Home whatever the network answers, and with a damaged entry', async ({ page }) => {
  await openAs(page, await familyWith());
  for (const [fault, answer] of Object.entries(FAULTS)) {
    await test.step(fault, async () => {
      await page.route(BACKEND, answer);
      await Promise.all([page.waitForRequest(BACKEND), page.reload()]);
      await expect(shown(page, 'home')).toContainText('朵朵');
    });
  }

  await page.evaluate(() =>
    localStorage.setItem(
      Object.keys(localStorage).find((key) => key.endsWith('/account')),
      '{"cut',
    ),
  );
  await page.reload();
  await expect(shown(page, 'home')).toBeVisible();
});

test("a second tab waits for the first to close, and then has the first one's unsynced work", async ({
  page,
  context,
}) => {
  await openAs(page, await familyWith());
  await goOffline(context);
  const second = await context.newPage();
  await second.goto('/');
  await expect(shown(second, 'other-tab')).toBeVisible();
  await openParentArea(page);
  await shown(page, 'open-controls').click();
  await page.getByRole('button', { name: '每天 15 分钟' }).click();
  await expect(shown(page, 'controls-status')).toContainText('等待同步');
  await page.close();
  await expect(shown(second, 'time-left')).toContainText(/1[45] 分钟/);
});
