const GAME = '[data-testid^="game "]';
const BOARD = '[data-testid^="game-board "]';
const SMALLEST_CONTROL = 56;

/** Waits for a turn other than `after`, and gives the moves that the board offers the hand; null once the game is over. */
export async function nextTurn(page, gameId, after) {
  const found = await page.waitForFunction(
    ([id, boardSelector, lastTurn]) => {
      const game = document.querySelector(`[data-testid="${id}"]`);
      if (!game) return { over: true };
      const board = game.querySelector(boardSelector);
      const state = board && JSON.parse(board.dataset.testid.replace('game-board ', ''));
      return state?.best && state.turn !== lastTurn && state;
    },
    [gameId, BOARD, after],
  );
  const state = await found.jsonValue();
  return state.over ? null : state;
}

export const gameOnScreen = (page) => page.locator(GAME).getAttribute('data-testid');

/** A spot's box once it has stopped moving. */
const boxOf = (page, id) =>
  page.getByTestId(`spot-${id}`).evaluate(async (spot) => {
    const measure = () => JSON.stringify(spot.getBoundingClientRect());
    let before;
    do {
      before = measure();
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    } while (before !== measure());
    return JSON.parse(before);
  });

const pointIn = (box, [across, down] = [0.5, 0.5]) => [box.x + box.width * across, box.y + box.height * down];

async function dragThrough(page, [start, ...rest]) {
  await page.mouse.move(...start);
  await page.mouse.down();
  for (const point of rest) await page.mouse.move(...point, { steps: 5 });
  await page.mouse.up();
}

export async function makeMove(page, { from, to, trace }, gesture = 'drag') {
  if (gesture === 'drag' && trace) {
    const box = await boxOf(page, trace.on);
    return dragThrough(
      page,
      trace.points.map((point) => pointIn(box, point)),
    );
  }
  const centres = await Promise.all([from, to].filter(Boolean).map(async (id) => pointIn(await boxOf(page, id))));
  if (gesture === 'drag' && to) return dragThrough(page, centres);
  for (const centre of centres) await page.mouse.click(...centre);
}

/**
 * Plays the game on screen to its end by pointer. `gesture` is 'drag' or 'tap'. With `miss`, one answer after the
 * first (which the hand may be demonstrating) is wrong. `onTurn` runs before each move.
 */
export async function playSegment(page, { miss = false, gesture = 'tap', onTurn } = {}) {
  const gameId = await gameOnScreen(page);
  let missed = false;
  let state = await nextTurn(page, gameId);
  for (let count = 0; state; count += 1) {
    await onTurn?.(state, count);
    const missing = miss && !missed && count > 0 && Boolean(state.wrong);
    missed ||= missing;
    await makeMove(page, missing ? state.wrong : state.best, gesture);
    state = await nextTurn(page, gameId, state.turn);
  }
  return { missed };
}

/** What is wrong with the spots now in play: off screen, too small, unlabelled, or with a centre that is covered. */
export const findLayoutFaults = (page) =>
  page.locator(`${BOARD} [data-testid^="spot-"][role="button"]`).evaluateAll(
    (spots, least) =>
      spots.flatMap((spot) => {
        const { left, top, right, bottom, width, height } = spot.getBoundingClientRect();
        const faults = {
          'off screen': left < -1 || top < -1 || right > innerWidth + 1 || bottom > innerHeight + 1,
          'too small': !spot.dataset.testid.startsWith('spot-text-') && Math.min(width, height) < least - 0.5,
          unlabelled: !spot.ariaLabel,
          covered: !spot.contains(document.elementFromPoint(left + width / 2, top + height / 2)),
        };
        return Object.keys(faults).flatMap((fault) => (faults[fault] ? `${spot.dataset.testid} is ${fault}` : []));
      }),
    SMALLEST_CONTROL,
  );
