import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import * as kinds from '../src/games/kinds.js';
import { seededApp, shown } from './support/family.js';
import { findLayoutFaults } from './support/layout.js';
import { scriptSpeech } from './support/lesson.js';
import { listenToVoice, takeSpoken } from './support/voice.js';

const SIZES = [
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
];
// A timeline's stops and the characters of running text.
const MAY_BE_SMALL = '[data-testid^="evolution-stop-"], [data-testid^="spot-text-"], [data-testid="running-glyph"]';
// A raw key, an unfilled value or an error code. Pinyin has no capitals or dots.
const NOT_CHINESE = /[A-Z{}_]|[a-z][.:][a-z]|undefined|null/;

test.beforeEach(({ page }) => listenToVoice(page));

async function inspect(page) {
  await expect(shown(page, 'prompt').last()).toBeVisible();
  await expect.poll(() => takeSpoken(page), { message: 'a spoken prompt' }).toMatch(/\p{Script=Han}/u);

  const dialog = page.getByRole('dialog').last();
  const within = (await dialog.isVisible()) ? dialog : page.locator('body');
  for (const size of SIZES) {
    await page.setViewportSize(size);
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 100))));
    const faults = () => findLayoutFaults(page, { within, mayBeSmall: MAY_BE_SMALL });
    await expect
      .configure({ soft: true })
      .poll(faults, { message: `layout ${size.width} wide` })
      .toEqual([]);
  }
  expect.soft(await within.innerText()).not.toMatch(NOT_CHINESE);

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect.soft(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

/** Each move is an address, or the test ids to tap in turn, and ends on a screen to inspect. */
async function walk(page, moves) {
  for (const move of moves) {
    await test.step(move, async () => {
      if (move.startsWith('/')) await page.goto(move);
      for (const testID of move.startsWith('/') ? [] : move.split(' ')) {
        await takeSpoken(page);
        await shown(page, testID).click();
      }
      await inspect(page);
    });
  }
}

const lessonAt = (query) => `/?stage=lesson&${query}`;

const WELL_ALONG = seededApp({ age: 8, completed: 20, member: true, due: '目禾', controls: { dailyMinutes: null } });

const WALKS = {
  "a new child's placement, Home and empty collections": [
    seededApp({ age: 3, placed: false }),
    'start-placement',
    seededApp({ age: 3 }),
    'tab-Review',
    'tab-Me',
    'switch-stickers',
    seededApp({ minutesUsed: 30 }),
    'unlock',
  ],
  'Home, the map, the garden and the character book': [
    WELL_ALONG,
    'open-map',
    'lesson-1a-20',
    'replay-game-1',
    WELL_ALONG,
    'tab-Review',
    'plant-目',
    'write-again',
    'back',
    'back tab-Me',
    'switch-stickers',
    'sticker-1a-01',
    'replay-close switch-child',
  ],
  'the library': [
    seededApp({ age: 6 }),
    'tab-Library',
    'item-seesaw',
    'close-reader switch-story',
    'item-sima-guang',
    'close-reader switch-poem',
    'item-yong-e',
    'recite',
  ],
  'the Recognise step': [
    'age=3&lesson=nature-1',
    'age=6',
    'age=6&known=日',
    'age=3&item=3',
    'age=6&lesson=1a-01&item=12',
    'age=6&lesson=1a-01&item=13',
  ]
    .map(lessonAt)
    .concat('leave'),
  'the other steps and the results': [
    'age=6&step=read',
    'age=6&step=read&item=1',
    'age=3&step=write&item=1',
    'age=8&lesson=1a-19&step=write&item=1',
    ...[1, 2, 3, 4].map((item) => `age=6&lesson=1a-19&step=test&item=${item}`),
    'age=6&step=results',
    'age=6&lesson=1a-03&step=results',
    'age=6&step=results&score=40',
  ].map(lessonAt),
  'a review sitting': ['recognise=日', 'recognise=&use=山', 'recognise=&write=火&age=8'].map(
    (query) => `/?stage=review&${query}`,
  ),
  'the games': Object.keys(kinds).map((kind) => `/?stage=game&age=8&kind=${kind}`),
};

for (const [screens, moves] of Object.entries(WALKS)) {
  test(`acceptance child: spoken prompts, big labelled controls and nothing clipped in ${screens}`, async ({
    page,
  }) => {
    await scriptSpeech(page);
    await walk(page, moves);
  });
}
