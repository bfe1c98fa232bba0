import { expect, test } from '@playwright/test';
import { childProfile } from '../functions/api/testing/emulators.js';
import { DAY_MS } from '../functions/core/days.js';
import { usage } from '../functions/core/testing/events.js';
import { linkedGuardian, wechatUser } from '../functions/wechat/testing/wechatUser.js';
import { withoutDownloads } from './support/downloads.js';
import { chooseChild, openParentArea, passGate, shown, SLOWLY } from './support/family.js';
import { AT_NOON, controls, familyWith, goOffline, openAs, TODAY } from './support/history.js';
import { playItem, positionOf } from './support/lesson.js';

test.use(AT_NOON);
test.beforeEach(withoutDownloads);

test('acceptance 8: the last of ten minutes ends in "Time to rest", which only the gate lifts', async ({ page }) => {
  await page.clock.install();
  await openAs(page, await familyWith([controls({ dailyMinutes: 10 }), usage(TODAY, 'another-device', 9 * 60)]));
  await expect(page.getByText('还有 1 分钟，就要休息啦。')).toBeVisible();
  await expect(shown(page, 'time-left')).toContainText('1 分钟');
  await shown(page, 'go').click({ force: true });
  await playItem(page);
  const place = await positionOf(page);
  expect(place.item).toBe(1);

  await page.clock.fastForward('01:00');
  await expect(shown(page, 'rest')).toContainText('该休息啦');
  await page.reload();
  await shown(page, 'unlock').click();
  await shown(page, 'gate-answer').fill('1');
  await shown(page, 'gate-answer').press('Enter');
  await expect(shown(page, 'gate')).toContainText('不对');
  await expect(shown(page, 'grant-10')).toHaveCount(0);
  await passGate(page);
  await shown(page, 'grant-10').click();
  await expect(shown(page, 'time-left')).toContainText('10 分钟');
  await shown(page, 'go').click({ force: true });
  expect(await positionOf(page)).toEqual(place);
});

test('acceptance 9: a force close sent through WeChat shows the rest screen within 60 s', async ({ page }) => {
  await page.clock.install();
  await openAs(page, await familyWith());
  await openParentArea(page);
  await shown(page, 'open-wechat').click();
  await shown(page, 'get-link-code').click();
  const mum = wechatUser();
  await mum.say((await shown(page, 'link-code').textContent()).toLowerCase());
  await expect(shown(page, 'guardian')).toBeVisible();
  await shown(page, 'wechat').getByTestId('back').click();
  await shown(page, 'parent').getByTestId('back').click();
  await expect(shown(page, 'home')).toBeVisible();

  // From here the app's time moves only when the test moves it.
  await page.clock.pauseAt(Date.now() + 30_000);
  expect(await mum.say('朵朵 休息。')).toContain('已发送');
  await page.clock.fastForward('00:59');
  await expect(shown(page, 'rest')).toContainText('爸爸妈妈请你休息一下');
  await mum.say('解锁');
  await page.clock.fastForward('00:59');
  await expect(shown(page, 'home')).toBeVisible();
});

test('acceptance 10: at the slow pace a second new lesson says "Review to keep going"', async ({ page }) => {
  await openAs(page, await familyWith());
  await goOffline(page);
  await openParentArea(page);
  await shown(page, 'open-controls').click();
  await shown(page, 'pace-slow').click();
  await page.reload();
  await shown(page, 'go').click({ force: true });
  await expect(shown(page, 'leave')).toBeVisible();
  await page.reload();

  await shown(page, 'open-map').click();
  await shown(page, 'lesson-1a-02').click(SLOWLY);
  await expect(shown(page, 'message')).toContainText('复习一下，再继续');
  await shown(page, 'message-confirm').click();
  await expect(shown(page, 'tab-Review')).toHaveAttribute('aria-pressed', 'true');
});

test('a force close holds through a restart, no network, Back, a turned clock and switching child', async ({
  page,
}) => {
  const family = await familyWith();
  await family.call('createChild', childProfile({ nickname: '乐乐' }));
  await (await linkedGuardian(family)).say('朵朵休息');
  await openAs(page, family);
  await goOffline(page);

  async function switchTo(nickname) {
    await shown(page, 'switch-child').click();
    await passGate(page);
    await chooseChild(page, nickname);
  }
  const restartAt = (time) => page.clock.setSystemTime(time).then(() => page.reload());
  const escapes = {
    'a restart offline': () => page.reload(),
    Back: () => page.goBack().then(() => page.goForward()),
    'a clock turned back': () => restartAt(Date.now() - DAY_MS),
    'the next day': () => restartAt(Date.now() + DAY_MS),
    'switching child without a parent': async () => {
      await shown(page, 'switch-child').click();
      await shown(page, 'gate-close').click();
    },
    "a sibling's turn": async () => {
      await switchTo('乐乐');
      await expect(shown(page, 'placement')).toBeVisible();
      await switchTo('朵朵');
    },
  };
  for (const [name, escape] of Object.entries(escapes)) {
    await test.step(name, async () => {
      await escape();
      await expect(shown(page, 'rest')).toBeVisible();
      await expect(page.getByTestId('home')).toHaveCount(0);
    });
  }

  await openParentArea(page);
  await shown(page, 'clear-force-close').click();
  await shown(page, 'back').click();
  await expect(shown(page, 'home')).toBeVisible();
});
