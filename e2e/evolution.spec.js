import { expect, test } from '@playwright/test';
import { openCourse } from '../scripts/content/openCourse.js';
import { formsOnStage, grabTimeline, movingInk, strokePathsOf } from './support/evolution.js';

test.use({ reducedMotion: 'no-preference' });

test('a new story cannot be skipped, and plays to the glyph that Write uses', async ({ page }) => {
  const [card] = await openCourse().loadCards(['火']);
  const title = page.getByTestId('evolution-title');
  await page.goto('/?stage=evolution&glyphs=火');
  await expect(title).toBeVisible();
  await expect(page.getByTestId('evolution-skip')).toHaveCount(0);
  await expect(title).toHaveText('今天的字');
  await expect.poll(() => formsOnStage(page)).toEqual(strokePathsOf(card));
});

test('the timeline is tapped and dragged, and the story replayed', async ({ page }) => {
  const title = page.getByTestId('evolution-title');
  await page.goto('/?stage=evolution&glyphs=火&skippable=1');
  await page.getByTestId('evolution-skip').click();
  await expect(page.getByTestId('done-1')).toBeVisible();
  await page.getByTestId('evolution-stop-seal').click();
  await expect(title).toHaveText('小篆 · 秦');

  const dragTo = await grabTimeline(page);
  await dragTo(1.4);
  await expect(title).toHaveText('甲骨文 · 商');
  await expect.poll(() => formsOnStage(page)).toEqual([]);
  const early = await movingInk(page);
  expect(early).not.toEqual([]);
  await dragTo(1.6);
  await expect.poll(() => movingInk(page)).not.toEqual(early);
  await page.mouse.up();
  await expect.poll(() => movingInk(page)).toEqual([]);
  await expect(title).toHaveText('小篆 · 秦');

  await Promise.all([title.getByText('图画').waitFor(), page.getByTestId('evolution-replay').click()]);
});

test('under reduced motion a story is stills, and one already seen can be skipped', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/?stage=evolution&glyphs=妈&skippable=1');
  await page.getByTestId('evolution-skip').click();
  await expect(page.getByTestId('done-1')).toBeVisible();
  await expect(page.getByTestId('evolution-kind')).toHaveText('形声字');

  const dragTo = await grabTimeline(page);
  await dragTo(1.4);
  await expect(page.getByTestId('evolution-title')).toHaveText('“女”的甲骨文');
  await expect.poll(() => formsOnStage(page)).toHaveLength(1);
  expect(await movingInk(page)).toEqual([]);
});
