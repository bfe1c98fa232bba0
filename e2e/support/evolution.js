/** The paths of the forms that are fully on stage. */
export const formsOnStage = (page) =>
  page.getByTestId('evolution-actor').evaluateAll((actors) =>
    actors
      .filter((actor) => getComputedStyle(actor).opacity === '1')
      .flatMap((actor) => [...actor.querySelectorAll('path')].map((path) => path.getAttribute('d')))
      .sort(),
  );

/** The paths of the ink that is on its way between two forms. */
export const movingInk = (page) =>
  page
    .getByTestId('evolution-ink')
    .locator('path')
    .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')).filter((d) => d?.includes('L')));

export const strokePathsOf = (card) => card.strokes.map(({ path }) => path).sort();

/** Presses the timeline's first stop, and returns a function that drags to a position: 1.5 is between the second and third. */
export async function grabTimeline(page) {
  const timeline = page.getByTestId('evolution-timeline');
  const { x, y, width, height } = await timeline.boundingBox();
  const step = width / (await timeline.getByTestId(/^evolution-stop-/).count());
  const dragTo = (position, steps = 4) => page.mouse.move(x + (position + 0.5) * step, y + height / 3, { steps });
  await dragTo(0, 1);
  await page.mouse.down();
  return dragTo;
}
