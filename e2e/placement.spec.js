import { expect, test } from '@playwright/test';
import { newFamily } from '../functions/api/testing/emulators.js';
import { openCourse } from '../scripts/content/openCourse.js';
import { SHARED_MEDIA_KEY } from '../src/course/keys.js';
import { chooseChild, seededApp, shown, signIn, SLOWLY } from './support/family.js';
import { familyWith, openAs } from './support/history.js';

const course = openCourse();

test('acceptance 3: placement with 15 of 20 right is stored, and Home offers the matched lesson', async ({ page }) => {
  const { email, call, childId } = await newFamily();
  await signIn(page, email);
  await chooseChild(page);
  await shown(page, 'start-placement').click();
  for (let number = 1; number <= 20; number++) {
    await expect(page.getByRole('progressbar', { name: new RegExp(`^\\D*${number}\\D`) })).toBeVisible();
    const glyph = await shown(page, 'placement-glyph').textContent();
    if (number % 4 === 0) {
      await shown(page, 'unknown').click();
    } else {
      await shown(page, `option-${glyph}`).click();
      await shown(page, 'confirm').click();
    }
  }
  await shown(page, 'finish-placement').click(SLOWLY);

  const stored = async () => (await call('poll', { childId })).child.placement;
  await expect.poll(stored).toMatchObject({ correctCount: 15 });
  const start = course.getLesson((await stored()).startLessonId);
  expect(start).toMatchObject({ mode: 'curriculum', premium: false });
  expect(start.ordinal).toBeGreaterThan(1);
  await expect(shown(page, 'lesson-card')).toContainText(`第 ${start.ordinal} 课`);

  await shown(page, 'open-map').click();
  const [before, , after] = course.lessonsOf('curriculum').slice(start.ordinal - 2);
  await expect(shown(page, `lesson-${start.id}`)).toHaveAccessibleName(/可以学/);
  await expect(shown(page, `lesson-${before.id}`)).toHaveAccessibleName(/可以学/);
  await expect(shown(page, `lesson-${after.id}`)).not.toHaveAccessibleName(/可以学/);
});

test("opening the app fetches no lesson's media but the two that it keeps ready for offline use", async ({ page }) => {
  const fetched = [];
  page.on('request', (request) => fetched.push(...(request.url().match(/(?<=\/media\/)[^?]+/) ?? [])));
  const packs = await Promise.all(
    course
      .lessonsOf('curriculum')
      .slice(0, 2)
      .map(({ id }) => course.loadLessonPack(id)),
  );
  const { mediaKeys: shared } = await course.readJson(SHARED_MEDIA_KEY);
  const kept = [...packs.flatMap(({ lesson }) => lesson.mediaKeys), SHARED_MEDIA_KEY, ...shared];

  await openAs(page, await familyWith());
  await expect.poll(() => kept.filter((key) => !fetched.includes(key))).toEqual([]);
  expect(fetched.filter((key) => !kept.includes(key))).toEqual([]);
});

test('hammering 不认识 answers one question', async ({ page }) => {
  await page.clock.install();
  await page.goto(seededApp({ placed: false }));
  await shown(page, 'start-placement').click();
  await shown(page, 'unknown').hover();
  await page.clock.pauseAt(Date.now() + 60_000);
  for (let press = 0; press < 8; press++) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(200);
    await expect(shown(page, 'placement-glyph')).toBeVisible();
  }
  await expect(page.getByRole('progressbar')).toHaveAccessibleName(/^\D*2\D/);
});
