import { course } from '../../learning/testing/course.js';
import { dealRounds } from '../testing/players.js';
import { roped } from './lasso.js';
import { oddSheep } from './rounds.js';

const PLACES = [
  { x: 0, y: 0 },
  { x: 110, y: 0 },
];
const arc = (x, radius, turns) =>
  Array.from({ length: 31 }, (_, step) => (2 * Math.PI * turns * step) / 30).map((angle) => ({
    x: x + radius * Math.cos(angle),
    y: radius * Math.sin(angle),
  }));

test.each([
  ['a loop', arc(110, 50, 1), 1],
  ['an unclosed loop the other way round', arc(5, 45, -0.8), 0],
  ['half a loop', arc(0, 50, 0.5), undefined],
  ['a loop round two sheep', arc(55, 110, 1), undefined],
])('what %s catches', (name, points, caught) => {
  expect(roped(points, PLACES)).toBe(caught);
});

test('one sheep has the character, among its look-alikes, and is never the only one that differs', async () => {
  const pack = await course.loadLessonPack('1a-01');
  const kindsOfSheep = dealRounds(oddSheep, pack, { age: 4 }).map(({ target, flock }) => {
    const wearing = ({ glyph }) => flock.filter((sheep) => sheep.glyph === glyph).length;
    expect(wearing(target)).toBe(1);
    expect(Math.max(...pack.cards.find(({ id }) => id === target.glyph).alike.map(wearing))).toBeGreaterThanOrEqual(4);
    return new Set(flock.map(({ glyph }) => glyph)).size;
  });
  expect(kindsOfSheep).toEqual([3, 3, 3, 3, 3, 3]);
});
