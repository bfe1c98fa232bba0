import { expect, test } from '@playwright/test';
import * as kinds from '../src/games/kinds.js';
import { seededApp, shown, SLOWLY } from './support/family.js';
import { boxOf, gameOnScreen, makeMove, nextTurn, playSegment } from './support/games.js';
import { findLayoutFaults } from './support/layout.js';
import { listenToVoice } from './support/voice.js';

const outcomeOf = async (page) => JSON.parse(await page.getByTestId('outcome').textContent());

/** Opens a game, and returns a function that taps its 'best' or 'wrong' move and gives the turn that follows. */
async function openGame(page, kind, age, more) {
  await page.goto(`/?${new URLSearchParams({ stage: 'game', kind, age, ...more })}`);
  const gameId = await gameOnScreen(page);
  let state = await nextTurn(page, gameId);
  return async (which) => {
    await makeMove(page, state[which], 'tap');
    state = await nextTurn(page, gameId, state.turn);
    return state;
  };
}

async function playWithAMiss(page, kind, gesture, age) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  await listenToVoice(page);
  await openGame(page, kind.id, age);
  await expect.poll(() => findLayoutFaults(page)).toEqual([]);

  expect(await playSegment(page, { miss: true, gesture })).toEqual({ missed: true });
  const { score, attempts } = await outcomeOf(page);
  expect(score).toBeLessThan(100);
  expect(attempts).toContainEqual(expect.objectContaining({ step: 'practise', skill: kind.skill, correct: true }));
  expect(errors).toEqual([]);
}

for (const kind of Object.values(kinds)) {
  // A game is mostly pauses, so its two plays run side by side.
  test(`${kind.id} is played to its end with a miss, by dragging and by tapping`, async ({ page, browser }) => {
    const small = await browser.newPage({ viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' });
    await Promise.all([playWithAMiss(page, kind, 'drag', kind.age), playWithAMiss(small, kind, 'tap', 8)]);
    await small.close();
  });
}

test('the torchlight goes where it is dragged', async ({ page }) => {
  await openGame(page, 'torch', 3);
  await makeMove(page, { from: 'light', to: 'bush-0' });
  const middleOf = ({ y, height }) => Math.round(y + height / 2);
  const bush = middleOf(await boxOf(page, 'bush-0'));
  await expect.poll(async () => middleOf(await page.getByTestId('torchlight').boundingBox())).toBeCloseTo(bush, -1);
});

test("a finished lesson's game is replayed from the map, and brings back a character missed elsewhere", async ({
  page,
}) => {
  const gamesLoaded = page.waitForResponse(/SegmentPlayer/);
  await page.goto(seededApp({ age: 6, completed: 1, due: ['鸟'] }));
  await (await gamesLoaded).finished();
  await shown(page, 'open-map').click();
  await shown(page, 'lesson-1a-01').click(SLOWLY);
  await shown(page, 'replay-game-1').click();

  const game = page.getByTestId(await gameOnScreen(page));
  const seen = [];
  await playSegment(page, { onTurn: async () => seen.push(await game.textContent()) });
  expect(seen.join()).toContain('鸟');
  await page.getByLabel('回去', { exact: true }).click();
  await expect(shown(page, 'lesson-1a-01')).toBeVisible();
});

test('the hand demonstrates first; misses bring encouragement, the hand, then the answer', async ({ page }) => {
  const tap = await openGame(page, 'fishing', 3);
  const hand = page.getByTestId('game-hand');
  await expect(hand).toBeVisible();
  await tap('best');
  await tap('wrong');
  await expect(hand).toBeHidden();
  await tap('wrong');
  await expect(hand).toBeVisible();
  expect((await tap('wrong')).turn).toBe('2.0.0');
});

test('a game reopens on its round, with no attempt lost or doubled', async ({ page }) => {
  const tap = await openGame(page, 'fishing', 5);
  const fish = () => page.getByTestId(/^spot-fish/).allTextContents();
  await tap('best');
  await tap('wrong');
  const before = await fish();
  await page.getByLabel('重新打开').click();
  await expect.poll(fish).toEqual(before);

  await playSegment(page);
  const { attempts } = await outcomeOf(page);
  expect(attempts.map(({ correct }) => correct)).toEqual([false, true, true, true, true]);
  expect(before).toContain(attempts[0].picked);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a palm resting on one piece does not stop a finger dragging another', async ({ page }) => {
    await openGame(page, 'jigsaw', 3);
    const centreOf = async (spot, id) => {
      const { x, y, width, height } = await boxOf(page, spot);
      return { x: x + width / 2, y: y + height / 2, id };
    };
    const [palm, from, to] = [await centreOf('piece-0', 0), await centreOf('piece-1', 1), await centreOf('gap-1', 1)];
    const screen = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });

    await touch('touchStart', palm);
    await touch('touchStart', palm, from);
    await touch('touchMove', palm, { ...from, y: from.y - 40 });
    for (const short of [6, 3, 0]) await touch('touchMove', palm, { ...to, y: to.y + short });
    await touch('touchEnd', to);
    expect((await nextTurn(page, await gameOnScreen(page), '0.0.0')).turn).toBe('0.1.0');
  });
});
