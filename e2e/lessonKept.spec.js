import { expect, test } from '@playwright/test';
import { SHARED_MEDIA_KEY } from '../src/course/keys.js';
import { parseEntry, QUEUE_KEY } from '../src/stores/savedFormat.js';
import { shown } from './support/family.js';
import { AT_NOON, familyWith, openAs, serverRows, started } from './support/history.js';
import { course, pickWrong, playLesson, positionOf, readAloud, scriptSpeech } from './support/lesson.js';
import { downloadBook, expectPage, openItem, openShelf, turnPage } from './support/library.js';

test.use(AT_NOON);
test.slow();

const LESSON = course.getLesson('1a-05');

const attemptsOf = async (family) => Object.values(await serverRows(family, 'attempts'));
const idsOf = (events) => events.map(({ id }) => id).sort();
const goOn = (page) => shown(page, 'go').click({ force: true });

async function openHome(page) {
  const family = await familyWith([started(LESSON.id)]);
  await scriptSpeech(page);
  await openAs(page, family);
  return family;
}

async function expectLessonDownloaded(page) {
  const listings = [(await course.loadLessonPack(LESSON.id)).lesson, await course.readJson(SHARED_MEDIA_KEY)];
  const savedPaths = () =>
    page.evaluate(async () => {
      const [name] = await caches.keys();
      return (await (await caches.open(name)).keys()).map(({ url }) => new URL(url).pathname);
    });
  const paths = listings.flatMap(({ mediaKeys }) => mediaKeys.map((key) => `/media/${key}`));
  await expect.poll(savedPaths).toEqual(expect.arrayContaining(paths));
}

async function queuedAttempts(page) {
  const entries = await page.evaluate(() => Object.entries(localStorage));
  return entries
    .flatMap(([key, text]) => (QUEUE_KEY.test(key) ? parseEntry(key, text).events : []))
    .filter(({ type }) => type === 'attempt');
}

test('acceptance child: closing the app at any item reopens on it, with no attempt lost or doubled', async ({
  page,
}) => {
  const family = await openHome(page);
  await goOn(page);
  // The first of each of these is closed half done, straight after a miss.
  const misses = { check: () => pickWrong(page), test: () => pickWrong(page), read: misread };
  async function misread() {
    await readAloud(page, '猫');
    await expect(shown(page, 'read-score')).toHaveText('0 分');
  }
  await playLesson(page, {
    async onItem(position) {
      if (position.kind === 'break') return;
      await misses[position.kind]?.();
      delete misses[position.kind];
      await page.reload();
      await goOn(page);
      expect(await positionOf(page)).toEqual(position);
    },
  });
  await page.reload();

  const stepScores = { recognise: 80, read: 100, write: 100, practise: 100, test: 80 };
  await expect
    .poll(() => serverRows(family, 'progress'))
    .toMatchObject({ [LESSON.id]: { state: 'complete', stepScores } });
  const attempts = await attemptsOf(family);
  const askedIn = (name) => attempts.flatMap(({ step, characterId }) => (step === name ? characterId : [])).sort();
  for (const step of ['recognise', 'read', 'write']) expect(askedIn(step)).toEqual(LESSON.characterIds.toSorted());
  // Four single questions and a sentence with two gaps.
  expect(askedIn('test')).toHaveLength(6);
  expect(attempts.flatMap(({ step, correct }) => (correct ? [] : step)).sort()).toEqual(['recognise', 'test']);
});

test('acceptance 12: in airplane mode a lesson and a book work, and a second device then has each attempt once', async ({
  page,
  browser,
}) => {
  const family = await openHome(page);
  await downloadBook(page);
  await expectLessonDownloaded(page);

  await page.context().setOffline(true);
  await shown(page, 'tab-Learn').click();
  await goOn(page);
  await playLesson(page);
  await shown(page, 'finish').click();
  await openShelf(page);
  await openItem(page);
  await turnPage(page);
  await expectPage(page, 2);
  const queued = await queuedAttempts(page);
  expect(new Set(queued.map(({ step }) => step)).size).toBe(5);
  expect(await attemptsOf(family)).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(async () => idsOf(await attemptsOf(family))).toEqual(idsOf(queued));
  const other = await browser.newPage();
  await openAs(other, family);
  await shown(other, 'open-map').click();
  await expect(shown(other, `lesson-${LESSON.id}`)).toHaveAccessibleName(/学完了/);
  await expect(shown(other, 'lesson-1a-06')).toHaveAccessibleName(/可以学/);
  await other.close();
});
