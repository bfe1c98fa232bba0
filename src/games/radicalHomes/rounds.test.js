import { course, loadPacks } from '../../learning/testing/course.js';
import { dealRounds } from '../testing/players.js';
import { FAMILIES, confusable, familyOf, shows } from './families.js';
import { radicalHomes } from './rounds.js';

let cards;
beforeAll(async () => {
  cards = new Map((await course.loadCards(course.characters.map(({ id }) => id))).map((card) => [card.glyph, card]));
});

/** A character's parts, their parts and so on, as far as the course takes them apart. */
const partsWithin = (glyph) =>
  (cards.get(glyph)?.parts ?? []).flatMap((part) => [part.glyph, ...partsWithin(part.glyph)]);

test("each family's name and relatives agree with the course, and a relative shows no neighbour's radical", () => {
  for (const family of FAMILIES) {
    for (const { glyph, sound } of family.kin) {
      const card = cards.get(glyph);
      const alsoShown = FAMILIES.filter(
        (other) => !confusable(family, other) && other !== family && shows(card, other),
      );
      expect([glyph, familyOf(card), card.pinyin, alsoShown]).toEqual([glyph, family, sound.pinyin, []]);
      expect(card.parts.map(({ name }) => name)).toContain(family.name);
    }
  }
});

test('a character with two radicals never meets both houses, and no house is overfull', async () => {
  const lanes = (await loadPacks())
    .filter((pack) => radicalHomes.practises(pack).length > 0)
    .flatMap((pack) => [1, 2, 3].flatMap((seed) => dealRounds(radicalHomes, pack, { age: 8, seed })));
  const faults = lanes.flatMap(({ houses, balloons }) => [
    ...balloons.filter(
      ({ glyph }) => houses.filter(({ radical }) => partsWithin(glyph).includes(radical)).length !== 1,
    ),
    ...houses.filter(
      (house) => houses.length !== 3 || balloons.filter(({ radical }) => radical === house.radical).length > 2,
    ),
  ]);
  expect(lanes.length).toBeGreaterThan(600);
  expect(faults).toEqual([]);
});

test('a character lives with the part that gives its meaning, and 问 does not live with 口', () => {
  expect([...'吐进想问'].map((glyph) => familyOf(cards.get(glyph))?.radical)).toEqual(['口', '辶', '心', undefined]);
});

test('a character that school files under another radical has no house', () => {
  expect([...'和知条去'].filter((glyph) => familyOf(cards.get(glyph)))).toEqual([]);
});

test('no character is taken home twice in a game', async () => {
  const games = (await loadPacks())
    .filter((pack) => radicalHomes.practises(pack).length > 0)
    .map((pack) => dealRounds(radicalHomes, pack).flatMap(({ balloons }) => balloons.map(({ glyph }) => glyph)));
  expect(games.filter((glyphs) => new Set(glyphs).size < glyphs.length)).toEqual([]);
});
