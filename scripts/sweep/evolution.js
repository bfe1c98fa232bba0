import { expect } from '@playwright/test';
import { formsOnStage, grabTimeline, strokePathsOf } from '../../e2e/support/evolution.js';
import { openCourse } from '../content/openCourse.js';

const PER_PAGE = 120;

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
  const page = await browser.newPage({ baseURL: baseUrl, viewport: { width: 320, height: 568 } });
  const problems = [];
  let opened = 0;
  let current;
  const report = (cause) => problems.push(`${current}: ${cause.split('\n')[0]}`);
  page.on('pageerror', (error) => report(error.message));
  page.on('console', (message) => message.type() === 'error' && report(message.text()));

  for (const [index, card] of cards.entries()) {
    current = card.glyph;
    const glyphs = cards.slice(index, index + PER_PAGE).map(({ glyph }) => glyph);
    if (index % PER_PAGE === 0) await page.goto(`/?stage=evolution&glyphs=${glyphs.join('')}`);
    else await page.getByTestId('next').click();
    await checkStory(page, card, await course.loadEvolution(card.id)).then(
      () => opened++,
      (error) => report(error.message),
    );
  }
  await page.close();
  return { opened, problems };
}
