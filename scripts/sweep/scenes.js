import { SLOWLY } from '../../e2e/support/family.js';
import { MOST_DRAW_CALLS, watchGl, withGlPage } from '../../e2e/support/gl.js';
import { openCourse } from '../content/openCourse.js';

async function openEach(page, version) {
  const glUse = await watchGl(page);
  const problems = [];
  let opened = 0;
  let current;
  const report = (cause) => problems.push(`${current} (${version}): ${cause}`);
  page.on('pageerror', (error) => report(error.message));
  page.on('console', (message) => message.type() === 'error' && report(message.text()));

  await page.goto('/?stage=scene');
  for (const { id, characterIds } of openCourse().lessonsOf('themed')) {
    current = id;
    const island = page.getByTestId(`scene-${characterIds[0]}`).getByTestId(`island-${version}`);
    try {
      for (const glyph of characterIds) await island.getByTestId(`figure-${glyph}`).click({ trial: true });
      opened++;
    } catch (error) {
      report(error.message);
    }
    const { drawCalls, contexts } = await glUse();
    if (drawCalls > MOST_DRAW_CALLS) report(`${drawCalls} draw calls`);
    if (contexts > 1) report('the scene before it was not freed');
    await page.getByTestId('leave').click(SLOWLY);
  }
  await page.close();
  return { opened, problems };
}

export default async function sweepScenes({ browser, baseUrl }) {
  const solid = await withGlPage(baseUrl, (page) => openEach(page, '3d'));
  const flat = await openEach(
    await browser.newPage({ baseURL: baseUrl, viewport: { width: 320, height: 568 } }),
    'flat',
  );
  return { opened: solid.opened + flat.opened, problems: [...solid.problems, ...flat.problems] };
}
