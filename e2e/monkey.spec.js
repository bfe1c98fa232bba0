import { expect, test } from '@playwright/test';
import { createRandom, pick } from '../src/utils/random.js';
import { seededApp, shown } from './support/family.js';
import { listenToVoice } from './support/voice.js';

const MOVES = 2000;
const MOVES_BETWEEN_CHECKS = 125;
const LEARNERS = [
  { age: 3 },
  { age: 5, placed: false },
  { age: 6, completed: 11, due: '目禾川' },
  { age: 8, completed: 20, due: '火', minutesUsed: 29.5 },
];
const byTestIDs = (ids) => ids.map((id) => `[data-testid="${id}"]`).join();
const FORBIDDEN = byTestIDs(['crashed', 'load-failed', 'parent', 'paywall', 'nickname', 'grant-10']);
const WAYS_OUT = byTestIDs([
  'gate-close',
  'message-confirm',
  'replay-close',
  'leave',
  'close-reader',
  'back',
  'finish',
  'child',
  'tab-Learn',
]);
const STARTING_POINTS = byTestIDs(['go', 'unlock', 'start-placement', 'unknown', 'finish-placement']);

/** The centres of the matching controls that a finger can reach. */
const reachable = (page, selector) =>
  page.locator(selector).evaluateAll((controls) =>
    controls.flatMap((control) => {
      const { x, y, width, height } = control.getBoundingClientRect();
      const centre = [x + width / 2, y + height / 2];
      return control.contains(document.elementFromPoint(...centre)) ? [centre] : [];
    }),
  );

async function makeMove(page, random) {
  const { width, height } = page.viewportSize();
  const anywhere = () => [random() * width, random() * height];
  const roll = random();
  if (roll < 0.25) return page.mouse.click(...anywhere());
  if (roll < 0.8) return page.mouse.click(...(pick(await reachable(page, '[role="button"]'), random) ?? anywhere()));
  await page.mouse.move(...anywhere());
  await page.mouse.down();
  await page.mouse.move(...anywhere(), { steps: 3 });
  await page.mouse.up();
}

/** Not stuck: close and back buttons alone lead to where the app starts. */
async function findWayBack(page) {
  if ((await reachable(page, STARTING_POINTS)).length > 0) return true;
  const [wayOut] = await reachable(page, WAYS_OUT);
  if (wayOut) await page.mouse.click(...wayOut);
  return false;
}

test.use({ viewport: { width: 360, height: 640 } });

test('acceptance child: 2,000 random taps and swipes never crash, stick, or reach a purchase or the parent area', async ({
  page,
}) => {
  const random = createRandom('monkey');
  const mishaps = new Set();
  page.on('pageerror', (error) => mishaps.add(error.stack));
  await page.exposeFunction('reportMishap', (testID) => void mishaps.add(testID));
  await listenToVoice(page);
  await page.addInitScript((forbidden) => {
    new MutationObserver(() => {
      const reached = document.querySelector(forbidden);
      if (reached) window.reportMishap(reached.dataset.testid);
    }).observe(document, { childList: true, subtree: true });
  }, FORBIDDEN);

  for (const [turn, learner] of LEARNERS.entries()) {
    await page.emulateMedia({ reducedMotion: turn % 2 ? 'reduce' : 'no-preference' });
    await page.goto(seededApp(learner));
    await expect(shown(page, 'prompt')).toBeVisible();
    for (let move = 1; move <= MOVES / LEARNERS.length; move++) {
      await makeMove(page, random);
      if (move % MOVES_BETWEEN_CHECKS > 0) continue;
      expect([...mishaps]).toEqual([]);
      await expect.poll(() => findWayBack(page), { intervals: [500] }).toBe(true);
    }
  }
});
