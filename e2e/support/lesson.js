import { expect } from '@playwright/test';
import { openCourse } from '../../scripts/content/openCourse.js';
import { GRID } from '../../src/learning/polyline.js';
import { placeAt } from '../../src/learning/testing/places.js';
import { childFolder, copiesOf } from '../../src/stores/savedFormat.js';
import { shown, SLOWLY } from './family.js';
import { playSegment } from './games.js';

export const course = openCourse();
const startingWith = (page, prefix) => page.locator(`[data-testid^="${prefix}"]`).filter({ visible: true });
const nameAfter = async (page, prefix) =>
  (await startingWith(page, prefix).first().getAttribute('data-testid')).slice(prefix.length);

/** Call before the page loads. The scripted recogniser then stands in for the browser's. */
export const scriptSpeech = (page, script = {}) =>
  page.addInitScript((given) => (window.speechScript = { replies: [], ...given }), script);

/** Call before signing in. The device then holds a place in the lesson, as `placeAt` describes it. */
export async function savePlace(page, { uid, childId }, lessonId, where) {
  const place = placeAt(await course.loadLessonPack(lessonId), where);
  const entry = JSON.stringify({ events: [], places: [{ lessonId, place }], recentAnswers: [] });
  await page.addInitScript(
    ([key, value]) => localStorage.length === 0 && localStorage.setItem(key, value),
    [copiesOf(`${childFolder(uid, childId)}queue/00000000`)[0], entry],
  );
}

/** Where the lesson stands. `kind` is an item's kind, 'break' or 'results'. */
export async function positionOf(page) {
  const name = await nameAfter(page, 'lesson ');
  const [lessonId, step, item, kind] = name.split(' ');
  return { lessonId, step, item: Number(item), kind, testID: `lesson ${name}` };
}

/** Where points of the writing square's grid are on the page. */
export async function onPad(page, points) {
  const pad = shown(page, 'ink-pad');
  await pad.hover();
  const { x, y, width } = await pad.boundingBox();
  return points.map(([across, down]) => [x + (across * width) / GRID, y + (down * width) / GRID]);
}

export async function drawLine(page, points) {
  const [start, ...rest] = await onPad(page, points);
  await page.mouse.move(...start);
  await page.mouse.down();
  for (const point of rest) await page.mouse.move(...point);
  await page.mouse.up();
}

export async function mediansOnScreen(page) {
  const [card] = await course.loadCards([await nameAfter(page, 'square-')]);
  return card.strokes.map(({ median }) => median);
}

export const expectWritten = (page, count) =>
  expect(shown(page, 'ink-pad')).toHaveAccessibleName(new RegExp(`写好了 ${count} 笔`));

async function writeCharacter(page) {
  const task = shown(page, `writing-${await nameAfter(page, 'writing-')}`).getByTestId(
    `square-${await nameAfter(page, 'square-')}`,
  );
  for (const median of await mediansOnScreen(page)) await drawLine(page, median);
  await expect(task).toBeHidden();
}

const askedGlyph = (page) => nameAfter(page, 'find-');

const tapTile = (tile) => tile.click(SLOWLY);

export async function pickWrong(page) {
  const glyph = await askedGlyph(page);
  await tapTile(
    startingWith(page, 'option-')
      .and(page.locator(`:not([aria-disabled="true"], [aria-label="${glyph}"])`))
      .first(),
  );
}

async function pickRight(page) {
  const glyph = await askedGlyph(page);
  await tapTile(shown(page, `option-${glyph}`));
  await page.waitForFunction((selector) => !document.querySelector(selector), `[data-testid="find-${glyph}"]`);
}

/** Fills the open gaps of the question on screen. `miss(glyph)` says where the first try is wrong. */
export async function answerQuestion(page, miss = () => false) {
  for (let left = Number(await nameAfter(page, 'gaps-left-')); left > 0; left--) {
    if (await miss(await askedGlyph(page))) await pickWrong(page);
    await pickRight(page);
  }
}

/** Has the scripted recogniser hear `text`. */
export async function readAloud(page, text) {
  await page.evaluate((reply) => window.speechScript.replies.push([reply]), text);
  await shown(page, 'microphone').click(SLOWLY);
}

const next = (page) => shown(page, 'next').click();

const PLAYERS = {
  async teach(page, _options, { lessonId }) {
    if (course.getLesson(lessonId).mode === 'themed')
      await shown(page, `figure-${await nameAfter(page, 'scene-')}`).click();
    await shown(page, 'evolution-stop-modern').click();
    await shown(page, 'hear-character').click();
    await next(page);
  },
  refresh: next,
  reteach: next,
  words: next,
  laterReading: next,
  sentence: next,
  check: (page) => answerQuestion(page),
  test: (page, { missInTest }) => answerQuestion(page, missInTest),
  break: (page) => shown(page, 'begin-step').click(),
  async read(page) {
    await shown(page, 'skip').or(shown(page, 'microphone')).waitFor();
    if (await shown(page, 'skip').isVisible()) await shown(page, 'skip').click();
    else await readAloud(page, await nameAfter(page, 'read-'));
  },
  async write(page, _options, { testID }) {
    await writeCharacter(page);
    if (await shown(page, testID).isVisible()) await writeCharacter(page);
  },
  game: (page) => playSegment(page),
};

export async function playItem(page, options = {}) {
  const position = await positionOf(page);
  await PLAYERS[position.kind](page, options, position);
  await shown(page, position.testID).waitFor({ state: 'hidden' });
}

/**
 * Plays the open lesson by pointer, to its results or to the first position for which `until` is true.
 * `onItem(position)` runs before each item, and `missInTest(glyph)` says which test answers are wrong.
 */
export async function playLesson(page, { until, onItem, ...options } = {}) {
  for (;;) {
    const position = await positionOf(page);
    if (position.kind === 'results' || until?.(position)) return position;
    await onItem?.(position);
    await playItem(page, options);
  }
}
