import { expect, test } from '@playwright/test';
import { gameOnScreen, nextTurn } from './support/games.js';

test.use({ reducedMotion: 'no-preference' });

test('one drag leads the bee on until a wrong turn, which costs a single miss', async ({ page }) => {
  await page.goto('/?stage=game&kind=wordMaze&age=4');
  const gameId = await gameOnScreen(page);
  let state = await nextTurn(page, gameId);
  async function moveTo(spot) {
    const { x, y, width, height } = await page.getByTestId(`spot-${spot}`).boundingBox();
    await page.mouse.move(x + width / 2, y + height / 2, { steps: 5 });
  }

  await moveTo('bee');
  await page.mouse.down();
  for (const which of ['best', 'wrong']) {
    await moveTo(state[which].to);
    state = await nextTurn(page, gameId, state.turn);
  }
  expect(state.turn).toBe('0.1.1');

  await moveTo(state.best.to);
  await page.mouse.up();
  await page.getByTestId(`spot-${state.wrong.to}`).click();
  expect((await nextTurn(page, gameId, state.turn)).turn).toBe('0.1.2');
});
