import { expect, test } from '@playwright/test';
import { gameOnScreen, makeMove, nextTurn } from './support/games.js';

test.use({ reducedMotion: 'no-preference' });

test("a lantern's stroke lights when it is tapped away from its flame", async ({ page }) => {
  await page.goto('/?stage=game&kind=lanterns&lesson=1a-02&age=3');
  const gameId = await gameOnScreen(page);
  const { best, turn } = await nextTurn(page, gameId);
  const wick = page.getByTestId(`spot-${best.from}`);
  await wick.hover();
  const { x, y, width, height } = await wick.boundingBox();
  const [across, down] = best.trace.points.find(([share]) => share < 0 || share > 1);

  await page.mouse.click(x + across * width, y + down * height);
  expect((await nextTurn(page, gameId, turn)).turn).toBe('0.1.0');
});

test('two memory cards that are no pair turn back by themselves', async ({ page }) => {
  await page.goto('/?stage=game&kind=memory&age=3');
  const gameId = await gameOnScreen(page);
  const faceDown = page.getByLabel(/第 \d 张牌/);
  const first = await nextTurn(page, gameId);
  await makeMove(page, first.best, 'tap');
  const partner = (await nextTurn(page, gameId, first.turn)).best.from;

  await makeMove(page, { from: partner === 'card-1' ? 'card-2' : 'card-1' }, 'tap');
  await expect(faceDown).toHaveCount(4);
  expect((await nextTurn(page, gameId)).turn).toBe('0.2.0');
});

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
