import { expect, test } from '@playwright/test';
import { event } from '../functions/core/testing/events.js';
import { openCourse } from '../scripts/content/openCourse.js';
import { withoutDownloads } from './support/downloads.js';
import { openParentArea, passGate, shown, SLOWLY } from './support/family.js';
import { AT_NOON, familyWith, openAs, TODAY } from './support/history.js';

test.use(AT_NOON);
test.beforeEach(withoutDownloads);

const [opened, placed, beyond] = openCourse().lessonsOf('curriculum').slice(19);
const placement = () =>
  event('placement', TODAY, { correctCount: 15, startLessonId: placed.id, startLessonIds: { curriculum: placed.id } });

async function tapPremium(page, lesson) {
  await shown(page, `lesson-${lesson.id}`).click(SLOWLY);
  await passGate(page);
  await expect(shown(page, 'membership-status')).toContainText('还不是会员');
}

async function expectUnlocked(page) {
  await expect(shown(page, 'membership-status')).toContainText('月度会员');
  await shown(page, 'carry-on').click();
  await shown(page, `lesson-${opened.id}`).click(SLOWLY);
  await expect(shown(page, new RegExp(`^lesson ${opened.id} `))).toBeVisible();
}

test('acceptance 11: buying monthly unlocks a premium lesson, and Restore unlocks it on a second device', async ({
  page,
  browser,
}) => {
  const family = await familyWith([placement()]);
  const second = await browser.newPage();
  await Promise.all(
    [page, second].map(async (device) => {
      await openAs(device, family);
      await shown(device, 'open-map').click();
      await tapPremium(device, opened);
    }),
  );
  // A poll would bring the membership by itself.
  await second.route(/api\/(poll|family)$/, (route) => route.abort());

  await expect(shown(page, 'not-reached')).toHaveCount(0);
  await shown(page, 'plan-monthly').click();
  await shown(page, 'buy').click();
  await expectUnlocked(page);
  await page.close();

  await expect(shown(second, 'membership-status')).toContainText('还不是会员');
  await shown(second, 'restore').click();
  await expectUnlocked(second);
  await second.close();
});

test('a cancelled, failed or pending purchase unlocks nothing, and an approval after a restart does', async ({
  page,
}) => {
  const family = await familyWith([placement()]);
  await page.setViewportSize({ width: 320, height: 568 });
  await openAs(page, family);
  await shown(page, 'open-map').click();
  await tapPremium(page, beyond);
  await expect(shown(page, 'not-reached')).toContainText(`第 ${beyond.ordinal} 课`);

  await shown(page, 'plan-lifetime').click();
  const outcomes = { cancelled: '已取消购买', error: '付款方式被拒绝', pending: '等待付款或批准' };
  for (const [outcome, words] of Object.entries(outcomes)) {
    await shown(page, `switch-${outcome}`).click();
    await shown(page, 'buy').evaluate((button) => button.scrollIntoView({ block: 'end' }));
    await shown(page, 'buy').click(SLOWLY);
    await expect(shown(page, 'paywall').getByRole('alert')).toContainText(words);
    await expect(shown(page, 'paywall').getByRole('alert')).toBeInViewport();
  }
  expect((await family.call('family')).entitlements).toEqual([]);

  await page.reload();
  await openParentArea(page);
  await shown(page, 'open-membership').click();
  await expect(shown(page, 'outcome')).toContainText(outcomes.pending);
  await shown(page, 'approve').click();
  await expect(shown(page, 'membership-status')).toContainText('终身会员');
  await expect(shown(page, 'buy')).toHaveCount(0);
});
