import { expect, test } from '@playwright/test';
import { addDays, DAY_MS } from '../functions/core/days.js';
import { withoutDownloads } from './support/downloads.js';
import { shown, SLOWLY } from './support/family.js';
import { AT_NOON, familyWith, openAs, serverRows, started, TODAY } from './support/history.js';
import {
  answerQuestion,
  drawLine,
  expectWritten,
  mediansOnScreen,
  onPad,
  pickWrong,
  playLesson,
  positionOf,
  savePlace,
} from './support/lesson.js';

test.use({ ...AT_NOON, reducedMotion: 'no-preference' });
test.beforeEach(withoutDownloads);

async function resumeAt(page, lessonId, where, speech = 'device') {
  const family = await familyWith([started(lessonId)]);
  await family.call('saveParent', { speech });
  await savePlace(page, family, lessonId, where);
  await openAs(page, family);
  await shown(page, 'go').click({ force: true });
  return family;
}

test('acceptance 4: a test score of 50 leaves lesson 1 in progress and lesson 2 locked', async ({ page }) => {
  const family = await resumeAt(page, '1a-01', { step: 'test' });
  // Two whole items are missed, and one of the sentence's two gaps.
  const misses = [true, true, false, false, true, false];
  await playLesson(page, { missInTest: () => misses.shift() });
  await expect(shown(page, 'score-test')).toHaveText('测50');
  await expect
    .poll(() => serverRows(family, 'progress'))
    .toMatchObject({ '1a-01': { state: 'inProgress', stepScores: { test: 50 } } });

  await shown(page, 'leave').click();
  await shown(page, 'open-map').click();
  await expect(shown(page, 'lesson-1a-01')).toHaveAccessibleName(/正在学/);
  await expect(shown(page, 'lesson-1a-02')).toHaveAccessibleName(/还没解锁/);
  await shown(page, 'lesson-1a-01').click(SLOWLY);
  expect(await positionOf(page)).toMatchObject({ step: 'test', kind: 'reteach' });
});

test('acceptance 5: a second stroke drawn backwards three times is refused and a hint plays', async ({ page }) => {
  await resumeAt(page, '1a-04', { step: 'write', item: 2 });
  const medians = await mediansOnScreen(page);
  expect(medians).toHaveLength(3);
  const hint = shown(page, 'stroke-hint');
  await drawLine(page, medians[0]);
  for (let miss = 0; miss < 2; miss++) {
    await drawLine(page, medians[1].toReversed());
    await expect(shown(page, 'prompt')).toContainText('方向反啦');
    await expect(hint).toBeHidden();
  }
  await drawLine(page, medians[1].toReversed());
  await expect(hint).toBeVisible();
  const firstFrame = await hint.innerHTML();
  await expect.poll(() => hint.innerHTML()).not.toBe(firstFrame);
  await expectWritten(page, 1);

  await drawLine(page, medians[1]);
  await expectWritten(page, 2);
  await expect(hint).toBeHidden();
});

test('acceptance 6: with the microphone denied, Read offers Skip and the lesson completes', async ({ page }) => {
  test.slow();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  // Granting nothing makes the browser deny everything.
  await page.context().grantPermissions([]);
  const family = await resumeAt(page, '1a-05', { step: 'read' }, 'any');
  await expect(page.getByText('请家长允许使用麦克风')).toBeVisible();
  await expect(shown(page, 'skip')).toContainText('跳过');
  await playLesson(page);
  await expect(shown(page, 'score-read')).toHaveText('读未评');
  await expect
    .poll(() => serverRows(family, 'progress'))
    .toMatchObject({ '1a-05': { state: 'complete', stepScores: { read: null, test: 100 } } });
});

test('acceptance 7: a miss today is in box 1 tomorrow, and a right answer makes it due in two days', async ({
  page,
}) => {
  const family = await resumeAt(page, '1a-01', { step: 'recognise', item: 3 });
  await expect(shown(page, 'find-天')).toBeVisible();
  await pickWrong(page);
  await shown(page, 'leave').click();
  await shown(page, 'message-confirm').click();
  await shown(page, 'tab-Review').click();
  await expect(page.getByText('都复习完啦')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.reload();
  await shown(page, 'tab-Review').click();
  await expect(shown(page, 'plant-天')).toHaveAccessibleName('天，第 1 盒，该复习了');
  await shown(page, 'start-review').click();
  await answerQuestion(page);
  await shown(page, 'finish').click();
  await expect(shown(page, 'garden').getByTestId('plant-天')).toHaveAccessibleName('天，第 2 盒');
  await page.reload();
  await expect
    .poll(() => serverRows(family, 'reviewItems'))
    .toMatchObject({ 天: { box: 2, dueAt: addDays(TODAY, 3) } });
});

test.describe('small hands', () => {
  test.use({ hasTouch: true });

  test('a finger writes while a palm rests on the square', async ({ page }) => {
    await page.goto('/?stage=lesson&step=write&item=2&age=3');
    const [stroke] = await mediansOnScreen(page);
    const [palm, ...line] = (await onPad(page, [[900, 930], ...stroke])).map(([x, y], at) => ({
      x,
      y,
      id: Math.sign(at),
    }));
    const screen = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });

    await touch('touchStart', palm);
    await touch('touchStart', palm, line[0]);
    for (const point of line) await touch('touchMove', { ...palm, x: palm.x + 5 }, point);
    await touch('touchEnd', line.at(-1));
    await expectWritten(page, 1);
    await touch('touchEnd');
    await expect(shown(page, 'prompt')).toContainText('写竖折');
  });
});
