import { expectPage } from '../../e2e/support/library.js';
import { hanOf } from '../content/han.js';
import { openCourse } from '../content/openCourse.js';

const showsText = (glyphs) =>
  [...document.querySelectorAll('[data-testid=running-glyph]')].map((cell) => cell.ariaLabel).join('') === glyphs;

function overflows() {
  const words = document.querySelector('[data-testid=page-text]');
  return words.scrollHeight > words.clientHeight + 1 || words.scrollWidth > words.clientWidth + 1;
}

/** Every page, with pinyin, on the smallest phone: its whole text fits and every picture is drawn. */
export default async function sweepLibrary({ browser, baseUrl }) {
  const page = await browser.newPage({ viewport: { width: 320, height: 568 } });
  const problems = [];
  let opened = 0;
  let place = 'the reader';
  page.on('pageerror', (error) => problems.push(`${place}: ${error.message}`));
  page.on('response', (reply) => reply.status() >= 400 && problems.push(`${place}: no ${reply.url()}`));
  await page.goto(`${baseUrl}/?stage=reader`);
  await page.getByTestId('page-text').waitFor();

  for (const { id, kind, pages } of await openCourse().library.loadExtraItems()) {
    for (const [index, { text }] of pages.entries()) {
      place = `${id}, page ${index + 1}`;
      try {
        await page.evaluate((wanted) => window.openPage(...wanted), [id, index + 1]);
        await page.waitForFunction(showsText, hanOf(text).join(''));
        // A long poem may leave no room for its picture, which its explanation then shows.
        if (kind !== 'poem' || index > 0) await expectPage(page, index + 1);
        if (await page.evaluate(overflows)) problems.push(`${place}: the text does not fit`);
        opened += 1;
      } catch (error) {
        problems.push(`${place}: ${error.message}`);
      }
    }
  }
  await page.close();
  return { opened, problems };
}
