const GAME = '[data-testid^="game "]';
const BOARD = '[data-testid^="game-board "]';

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
export const boxOf = (page, id) =>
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
  // On the web the gesture library skips a move that crosses a spot's edge, so the pointer settles as a finger does.
  const [x, y] = rest.at(-1);
  await page.mouse.move(x + 2, y, { steps: 2 });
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
 * Plays the game on screen to its end by pointer. `gesture` is 'drag' or 'tap'. With `miss`, the first answer
 * that counts is wrong. `onTurn` runs before each move.
 */
export async function playSegment(page, { miss = false, gesture = 'tap', onTurn } = {}) {
  const gameId = await gameOnScreen(page);
  let missed = false;
  let state = await nextTurn(page, gameId);
  for (let count = 0; state; count += 1) {
    await onTurn?.(state, count);
    // Where the wrong answers are hidden, exploring finds one.
    const stray = miss && !missed && !state.demonstrating && (state.wrong ?? state.explore);
    missed ||= Boolean(stray && state.wrong);
    await makeMove(page, stray || state.best, gesture);
    state = await nextTurn(page, gameId, state.turn);
  }
  return { missed };
}
