import { expect, test } from '@playwright/test';
import { json } from 'node:stream/consumers';
import { scanDatabase } from '../functions/api/testing/emulators.js';
import { addDays } from '../functions/core/days.js';
import { attempt, finish, review, usage } from '../functions/core/testing/events.js';
import { withoutDownloads } from './support/downloads.js';
import { openParentArea, shown, signIn } from './support/family.js';
import { AT_NOON, familyWith, goOffline, openAs, TODAY } from './support/history.js';

test.use(AT_NOON);
test.beforeEach(withoutDownloads);

const [FIRST, SECOND] = [addDays(TODAY, -2), addDays(TODAY, -1)];
const written = { step: 'write', skill: 'write' };
const history = () => [
  attempt(FIRST, '目', false, { picked: '日' }),
  attempt(FIRST, '日', true),
  attempt(FIRST, '火', false, { ...written, reason: 'backwards', strokeIndex: 1 }),
  finish(FIRST, '1a-04', '日目火'),
  usage(FIRST, 'phone', 600),
  review(SECOND, '目', false, { picked: '日' }),
  review(SECOND, '火', true, written),
  usage(SECOND, 'phone', 180),
];

/** With no child active. */
async function openFromPicker(page, { email }) {
  await signIn(page, email);
  await openParentArea(page);
}

test('the report shows the figures of a known history, prints its hard characters, and is partial offline', async ({
  page,
}) => {
  const family = await familyWith(history());
  await family.call('updateChild', { childId: family.childId, nickname: ']]><b>' });
  await page.addInitScript(() => (window.print = () => (window.parent.printed = true)));
  await openFromPicker(page, family);
  await shown(page, 'open-report').click();

  await expect(shown(page, 'verdict')).toContainText('近 7 天学了 2 天，新学 3 个字');
  await expect(shown(page, 'total-weekMinutes')).toContainText('13');
  await expect(shown(page, 'report')).toContainText('记录截至今天');
  await expect(shown(page, 'tonight')).toContainText('复习 1 个字');
  await expect(shown(page, 'growth').getByRole('img')).toHaveAccessibleName(/已学 3 个字，已掌握 0 个字/);
  await expect(shown(page, 'steps-test')).toHaveText('测答对 1 / 333%');
  await expect(shown(page, 'steps-read')).toHaveText('读未评');
  await expect(shown(page, 'abilities-remember')).toContainText('50%');
  await expect(shown(page, 'session')).toContainText(['3 分钟复习 · 答对 1 / 2', '10 分钟']);
  const hard = ['把“目”认成“日”答错 2 次 · 今天复习', '“火”的第 2 笔方向反了答错 1 次 · 明天复习'];
  await expect(shown(page, 'hard-character')).toContainText(hard);

  await shown(page, 'back').click();
  await goOffline(page);
  await shown(page, 'open-report').click();
  await expect(shown(page, 'no-verdict')).toContainText('连不上服务器');
  await expect(shown(page, 'hard-character')).toContainText(hard);
  await expect(shown(page, 'total-weekMinutes')).toContainText('–');

  await shown(page, 'print-hard').click();
  const sheet = page.frameLocator('iframe[srcdoc]');
  await expect(sheet.locator('h1')).toHaveText(']]><b>的字帖 · 难字');
  await expect(sheet.locator('svg[aria-label="火"] .step')).toHaveCount(4);
  await page.waitForFunction(() => window.printed);
});

test('a control set offline is marked pending, is named on signing out, and syncs later', async ({ page }) => {
  const family = await familyWith();
  await openFromPicker(page, family);
  const goOnline = await goOffline(page);
  await shown(page, 'open-controls').click();
  await page.getByRole('button', { name: '每天 15 分钟' }).click();
  await expect(shown(page, 'controls-status')).toContainText('等待同步');
  await shown(page, 'back').click();
  await shown(page, 'sign-out').click();
  await expect(shown(page, 'message')).toContainText('还有 1 条');
  await shown(page, 'message-cancel').click();

  await goOnline();
  await page.reload();
  await openParentArea(page);
  await shown(page, 'open-controls').click();
  await expect(shown(page, 'controls-status')).toContainText('已同步');
  expect((await family.call('family')).children[0].controls.dailyMinutes).toBe(15);
});

test('a parent jumps to a textbook unit, and handing over for a new test closes the gate', async ({ page }) => {
  await openFromPicker(page, await familyWith());
  await shown(page, 'open-start').click();
  await shown(page, 'switch-1b').click();
  await shown(page, 'unit-1b-2').click();
  await shown(page, 'message-confirm').click();
  await shown(page, 'open-start').click();
  await shown(page, 'take-placement').click();
  await shown(page, 'placement').getByRole('button', { name: '关闭' }).click();
  await expect(shown(page, 'lesson-card')).toContainText('一年级下 · 第 2 单元');
  await shown(page, 'parent-door').click();
  await expect(shown(page, 'gate')).toBeVisible();
});

test('the export holds every attempt, and deleting the account leaves nothing on the server or either device', async ({
  page,
  browser,
}) => {
  const family = await familyWith(history());
  const tablet = await browser.newPage();
  await openAs(tablet, family);
  await tablet.goto('about:blank');
  await openAs(page, family);
  await openParentArea(page);
  await shown(page, 'open-privacy').click();
  const [download] = await Promise.all([page.waitForEvent('download'), shown(page, 'export').click()]);
  const { children } = await json(await download.createReadStream());
  expect(Object.values(children[0].attempts)).toHaveLength(5);

  await shown(page, 'delete-account').click();
  await expect(shown(page, 'delete-confirm')).toBeDisabled();
  await shown(page, 'delete-word').fill('删除');
  await shown(page, 'delete-confirm').click();
  await expect(shown(page, 'welcome')).toBeVisible();
  const traces = [family.uid, family.childId, family.email];
  expect(await scanDatabase(...traces)).toEqual([]);
  await tablet.goto('/');
  await expect(shown(tablet, 'welcome')).toBeVisible();
  for (const device of [page, tablet]) {
    const saved = async () => JSON.stringify(await device.context().storageState({ indexedDB: true }));
    await expect.poll(saved).not.toMatch(new RegExp([...traces, '朵朵'].join('|')));
  }
  await tablet.close();
});
