import { expect, test } from '@playwright/test';
import { shown, startFamily } from './support/family.js';
import { BACKEND } from './support/history.js';

const headers = { 'Access-Control-Allow-Origin': '*' };

const FAULTS = {
  'a hanging network': () => {},
  'a captive portal': (route) => route.fulfill({ headers, contentType: 'text/html', body: '<h1>请登录 Wi-Fi</h1>' }),
  'an outage': (route) => route.fulfill({ headers, status: 503, json: { error: { message: 'UNAVAILABLE' } } }),
};

test('the app opens on Home whatever the network answers, and with a damaged entry', async ({ page }) => {
  await startFamily(page);
  for (const [fault, answer] of Object.entries(FAULTS)) {
    await test.step(fault, async () => {
      await page.route(BACKEND, answer);
      await Promise.all([page.waitForRequest(BACKEND), page.reload()]);
      await expect(shown(page, 'home')).toBeVisible();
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
