import { course } from '../../learning/testing/course.js';
import { dealRounds } from '../testing/players.js';
import { toneCar } from './rounds.js';
import { toneDrawn } from './toneShapes.js';

const swipe = (text) =>
  text
    .split(' ')
    .map((pair) => pair.split(',').map(Number))
    .map(([x, y]) => ({ x, y }));

test.each([
  ['a wobbly level line', '0,0 60,12 120,-6 180,20', 1],
  ['a rise that sags at first', '0,100 60,108 160,10', 2],
  ['a rise drawn from its top', '160,10 0,100', 2],
  ['a lopsided tick', '0,60 40,110 150,0', 3],
  ['a steep fall', '0,0 60,150', 4],
  ['a hill', '0,100 80,0 160,100', undefined],
  ['an upright line', '0,0 10,150', undefined],
  ['a stub', '0,0 30,0', undefined],
])('the tone of %s', (name, points, tone) => {
  expect(toneDrawn(swipe(points))).toBe(tone);
});

test('an older child reads most characters unaided, but hears one with two readings; a neutral tone is left out', async () => {
  const revisit = await course.loadCards(['吗', '好']);
  const rounds = dealRounds(toneCar, await course.loadLessonPack('1a-01'), { age: 8, revisit });
  const glyphsOf = (some) => some.map(({ target }) => target.glyph);
  const unaided = glyphsOf(rounds.filter((round) => !toneCar.prompt(round).cue));
  expect(glyphsOf(rounds).filter((glyph) => '吗好'.includes(glyph))).toEqual(['好']);
  expect(unaided.length).toBeGreaterThanOrEqual(3);
  expect(unaided).not.toContain('好');
});
