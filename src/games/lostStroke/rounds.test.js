import { course, loadPacks } from '../../learning/testing/course.js';
import { apart } from '../rules/strokes.js';
import { dealRounds } from '../testing/players.js';
import { PLACES_APART, looksDifferent, pickDecoys } from './decoys.js';
import { lostStroke } from './rounds.js';

test.each([
  ['天', 0, '太', 3],
  ['目', 2, '白', 0],
  ['目', 2, '田', 3],
  ['本', 4, '禾', 0],
])('%s less stroke %i is never offered the stroke that makes %s', async (glyph, lost, other, added) => {
  const [card, otherCard, stranger] = await course.loadCards([glyph, other, '女']);
  const pool = [otherCard.strokes[added], stranger.strokes[0]];
  expect(card.strokeSwaps[lost]).toContain(pool[0].name);
  expect(pickDecoys(card, card.strokes[lost], pool, 2)).toEqual([pool[1]]);
});

test('strokes with different names but one look are not told apart', async () => {
  const [river, look, one] = await course.loadCards(['川', '看', '一']);
  expect(looksDifferent(river.strokes[0], river.strokes[2])).toBe(false);
  expect(looksDifferent(look.strokes[0], one.strokes[0])).toBe(false);
  expect(looksDifferent(river.strokes[2], one.strokes[0])).toBe(true);
});

test('every wave leaves one way to mend the character, among strokes and places that stand apart', async () => {
  const waves = (await loadPacks()).flatMap((pack) => dealRounds(lostStroke, pack, { age: 8 }));
  const unfair = waves.filter((wave) => {
    const count = (result) => lostStroke.moves(wave, []).filter((move) => move.result === result).length;
    const crowded = wave.places.some((a) => wave.places.some((b) => a !== b && apart(a.at, b.at) < PLACES_APART));
    return crowded || wave.offers.length < 3 || count('right') !== 1 || count('explore') !== wave.places.length - 1;
  });
  expect(waves.length).toBeGreaterThan(1000);
  expect(unfair.map(({ glyph }) => glyph)).toEqual([]);
});
