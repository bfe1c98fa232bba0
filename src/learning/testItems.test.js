import { SHARED_MEDIA_KEY } from '../course/keys.js';
import { createRandom, sample } from '../utils/random.js';
import { quickCheck } from './questions.js';
import { course, loadPacks } from './testing/course.js';
import { poolFor } from './testing/pools.js';
import { buildTest } from './testItems.js';

const SEEDS = [1, 2, 3, 4];
let sittings;

/** Every lesson's test and quick checks. The first seed is a child who has learned nothing yet. */
beforeAll(async () => {
  sittings = (await loadPacks()).flatMap((pack) =>
    SEEDS.map((seed) => {
      const learned = seed === 1 ? undefined : sample(course.characters, 60, createRandom(pack.lesson.id + seed));
      const pool = poolFor(pack.cards, seed, learned);
      const items = buildTest(pack, pool);
      return {
        name: `${pack.lesson.id}/${seed}`,
        pack,
        items,
        checks: pack.cards.map((card) => quickCheck(card, pool)),
      };
    }),
  );
});

const testsWhere = (isFaulty) => sittings.filter(isFaulty).map(({ name }) => name);

const gapsWhere = (isFaulty) =>
  sittings.flatMap(({ name, items, checks }) =>
    [...items, ...checks].flatMap((question) =>
      question.gaps
        .map((gap) => ({ ...question, ...gap, wrong: gap.options.filter((option) => option !== gap.card) }))
        .filter(isFaulty)
        .map(({ kind, card }) => `${name} ${kind} ${card.glyph}`),
    ),
  );

test('all 240 lessons have five items that ask every character', () => {
  expect(sittings).toHaveLength(240 * SEEDS.length);
  const askedIn = (items) => new Set(items.flatMap(({ gaps }) => gaps.map(({ card }) => card)));
  expect(testsWhere(({ pack, items }) => items.length !== 5 || askedIn(items).size !== pack.cards.length)).toEqual([]);
});

test('an item holds one to three characters, and one holds two, so that 50 is a possible score', () => {
  expect(testsWhere(({ items }) => items.some(({ gaps }) => gaps.length < 1 || gaps.length > 3))).toEqual([]);
  expect(testsWhere(({ items }) => !items.some(({ gaps }) => gaps.length === 2))).toEqual([]);
});

test('every gap has four different options, of which one is right', () => {
  const glyphCount = (options) => new Set(options.map(({ glyph }) => glyph)).size;
  expect(gapsWhere(({ options, wrong }) => glyphCount(options) !== 4 || wrong.length !== 3)).toEqual([]);
});

test('no wrong option can be read as the answer is, or is heard in the question', () => {
  expect(
    gapsWhere(({ card, sound, wrong }) =>
      wrong.some(({ glyph, readings }) => readings.includes(card.pinyin) || sound.text.includes(glyph)),
    ),
  ).toEqual([]);
});

test('a neutral tone is heard in a word', () => {
  expect(gapsWhere(({ card, sound }) => card.tone === 5 && sound.text.length < 2)).toEqual([]);
});

test('a picture belongs to the answer alone', () => {
  expect(gapsWhere(({ picture, wrong }) => picture && wrong.some((other) => other.picture === picture))).toEqual([]);
  const couldBeIt = (card, other) =>
    !other.picture || other.picture === card.picture || other.themeTag === card.themeTag;
  expect(
    gapsWhere(({ kind, card, wrong }) => kind === 'meaning' && wrong.some((other) => couldBeIt(card, other))),
  ).toEqual([]);
});

test('every picture to choose from is downloaded with the lesson', async () => {
  const shared = await course.readJson(SHARED_MEDIA_KEY);
  const isMissing = (lesson, { picture }) =>
    ![lesson, shared].some(({ mediaKeys }) => mediaKeys.includes(`pictures/${picture}.svg`));
  expect(
    testsWhere(({ pack, items }) =>
      items.some(
        ({ kind, gaps }) => kind === 'meaning' && gaps[0].options.some((option) => isMissing(pack.lesson, option)),
      ),
    ),
  ).toEqual([]);
});

test('a word or sentence holds its answer and none of the wrong options', () => {
  expect(
    gapsWhere(
      ({ phrase, card, options }) =>
        phrase && options.some((option) => phrase.text.includes(option.glyph) !== (option === card)),
    ),
  ).toEqual([]);
});

test('the same seed gives the same test, for resuming, and the next seed a new one', () => {
  const [{ pack, items }] = sittings;
  expect(buildTest(pack, poolFor(pack.cards, 1))).toEqual(items);
  expect(buildTest(pack, poolFor(pack.cards, 2))).not.toEqual(items);
});
