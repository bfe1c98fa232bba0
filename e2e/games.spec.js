import { expect, test } from '@playwright/test';
import * as kinds from '../src/games/kinds.js';
import { findLayoutFaults, gameOnScreen, makeMove, nextTurn, playSegment } from './support/games.js';

const outcomeOf = async (page) => JSON.parse(await page.getByTestId('outcome').textContent());

/** Opens a game, and returns a function that taps its 'best' or 'wrong' move and gives the turn that follows. */
async function openGame(page, kind, age) {
  await page.goto(`/?stage=game&kind=${kind}&age=${age}`);
  const gameId = await gameOnScreen(page);
  let state = await nextTurn(page, gameId);
  return async (which) => {
    await makeMove(page, state[which], 'tap');
    state = await nextTurn(page, gameId, state.turn);
    return state;
  };
}

for (const kind of Object.values(kinds)) {
  const plays = [
    { gesture: 'drag', age: kind.age, viewport: { width: 390, height: 844 } },
    { gesture: 'tap', age: 8, viewport: { width: 320, height: 568 } },
  ];
  for (const { gesture, age, viewport } of plays) {
    test(`${kind.id} is played to its end by ${gesture} at age ${age}, with a miss`, async ({ page }) => {
      const errors = [];
      page.on('pageerror', (error) => errors.push(error.message));
      await page.setViewportSize(viewport);
      await openGame(page, kind.id, age);
      await expect.poll(() => findLayoutFaults(page)).toEqual([]);

      expect(await playSegment(page, { miss: true, gesture })).toEqual({ missed: true });
      const { score, attempts } = await outcomeOf(page);
      expect(score).toBeLessThan(100);
      expect(attempts).toContainEqual(expect.objectContaining({ step: 'practise', skill: kind.skill, correct: true }));
      expect(errors).toEqual([]);
    });
  }
}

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
      const { x, y, width, height } = await page.getByTestId(`spot-${spot}`).boundingBox();
      return { x: x + width / 2, y: y + height / 2, id };
    };
    const [palm, from, to] = [await centreOf('piece-0', 0), await centreOf('piece-1', 1), await centreOf('gap-1', 1)];
    const screen = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });

    await touch('touchStart', palm);
    await touch('touchStart', palm, from);
    await touch('touchMove', palm, { ...from, y: from.y - 40 });
    await touch('touchMove', palm, to);
    await touch('touchEnd', to);
    expect((await nextTurn(page, await gameOnScreen(page), '0.0.0')).turn).toBe('0.1.0');
  });
});
