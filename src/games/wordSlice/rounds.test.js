import { course, loadPacks } from '../../learning/testing/course.js';
import { dealRounds, missingSecond, playRounds } from '../testing/players.js';
import { seamSwiped } from './pieces.js';
import { wordSlice } from './rounds.js';

const SIGNS = { right: '|', explore: '·', wrong: '' };

test('a cut between words is right, one through a word is wrong, and a finer one is no miss', async () => {
  const { strips } = dealRounds(wordSlice, await course.loadLessonPack('1a-13')).at(-1);
  const drawn = strips.map((cells) =>
    cells.map(({ glyph, seam }, cut) => (cut > 0 && seam ? SIGNS[seam] : '') + glyph),
  );
  expect(drawn.map((cells) => cells.join(''))).toEqual(['小·鸭子|从', '桥·下|游·过。']);
});

test('every sentence fits the board in three strips', async () => {
  const packs = (await loadPacks()).filter((pack) => wordSlice.practises(pack).length > 0);
  const strips = packs.map((pack) => dealRounds(wordSlice, pack).at(-1).strips.length);
  expect(Math.max(...strips)).toBeLessThanOrEqual(3);
});

test.each([
  ['straight down', [104, 140], [104, 260], 100],
  ['upwards and aslant', [190, 270], [130, 130], 160],
  ['through a character', [130, 140], [130, 260], undefined],
  ['along the strip', [90, 195], [170, 205], undefined],
  ['short of the strip', [100, 100], [100, 150], undefined],
])('a swipe %s', (name, from, to, expected) => {
  const points = [from, to].map(([x, y]) => ({ x, y }));
  expect(seamSwiped(points, [{ left: 100 }, { left: 160 }], { y: 200, size: 60 })?.left).toBe(expected);
});

test('a right first cut does not hide a wrong second', async () => {
  const round = dealRounds(wordSlice, await course.loadLessonPack('1a-13')).find(({ needsTwoCuts }) => needsTwoCuts);
  const { tries } = playRounds(wordSlice, [round], missingSecond());
  expect(tries).toEqual(round.about.map((characterId) => ({ characterId, correct: false })));
});
