import { gameOnScreen, nextTurn } from '../../e2e/support/games.js';
import { findLayoutFaults } from '../../e2e/support/layout.js';
import { openCourse } from '../content/openCourse.js';

/** Every segment's first and last round, for the age that has the most on screen. Without motion, all is in place at once. */
export default async function sweepGames({ browser, baseUrl }) {
  const course = openCourse();
  const packs = await Promise.all(course.lessons.map(({ id }) => course.loadLessonPack(id)));
  const segments = packs.flatMap((pack) => pack.segments);
  const page = await browser.newPage({ viewport: { width: 360, height: 640 }, reducedMotion: 'reduce' });
  const problems = [];
  let showing = 'the stage';
  const report = (problem) => problems.push(`${showing}: ${problem}`);
  page.on('pageerror', (error) => report(error.message));
  page.on('console', (message) => message.type() === 'error' && report(`${message.text()} ${message.location().url}`));

  async function openStage() {
    await page.goto(`${baseUrl}/?stage=game&kind=fishing&age=8`);
    // A game asked for before the stage's first one shows is lost.
    await nextTurn(page, await gameOnScreen(page));
  }

  await openStage();
  for (const { id, kind } of segments) {
    for (const round of [0, -1]) {
      showing = `${id} (${kind}, ${round === 0 ? 'first' : 'last'} round)`;
      try {
        await page.evaluate((wanted) => window.showGame(wanted), { segment: id, round });
        const gameId = `game ${id} ${kind}`;
        await page.waitForFunction((testId) => document.querySelector(`[data-testid="${testId}"]`) !== null, gameId);
        if (!(await nextTurn(page, gameId))) throw new Error('the game closed by itself');
        (await findLayoutFaults(page)).forEach(report);
      } catch (error) {
        report(error.message);
        await openStage();
      }
    }
  }
  await page.close();
  return { opened: segments.length, problems };
}
