import { expect } from '@playwright/test';
import { formsOnStage, grabTimeline, strokePathsOf } from '../../e2e/support/evolution.js';
import { SLOWLY } from '../../e2e/support/family.js';
import { openCourse } from '../content/openCourse.js';

// A page mostly waits for frames, so several run side by side.
const PAGES = 4;

// Drags through the middle of every morph to the end.
async function checkStory(page, card, { stops }) {
  const last = stops.length - 1;
  await page.getByTestId(`story-${card.glyph}`).getByTestId('evolution-ink').waitFor();
  const dragTo = await grabTimeline(page);
  await dragTo(last, 2 * last);
  await page.mouse.up();
  await expect.poll(() => formsOnStage(page), 'ends on its own strokes').toEqual(strokePathsOf(card));
}

export default async function sweepEvolution({ browser, baseUrl }) {
  const course = openCourse();
  const cards = await course.loadCards(course.characters.map(({ id }) => id));
  const problems = [];
  let opened = 0;

  async function sweepShare(share) {
    const page = await browser.newPage({ baseURL: baseUrl, viewport: { width: 320, height: 568 } });
    let current;
    const report = (cause) => problems.push(`${current}: ${cause.split('\n')[0]}`);
    page.on('pageerror', (error) => report(error.message));
    page.on('console', (message) => message.type() === 'error' && report(message.text()));
    await page.goto(`/?stage=evolution&glyphs=${share.map(({ glyph }) => glyph).join('')}`);
    for (const card of share) {
      current = card.glyph;
      await checkStory(page, card, await course.loadEvolution(card.id)).then(
        () => opened++,
        (error) => report(error.message),
      );
      await page.getByTestId('next').click(SLOWLY);
    }
    await page.close();
  }

  await Promise.all(
    Array.from({ length: PAGES }, (_, page) => sweepShare(cards.filter((_card, index) => index % PAGES === page))),
  );
  return { opened, problems };
}
