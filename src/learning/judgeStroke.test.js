import { judgeStroke } from './judgeStroke.js';
import { spaceEvenly } from './polyline.js';
import { mediansOf } from './testing/medians.js';

const moved = (line, dx, dy) => line.map(([x, y]) => [x + dx, y + dy]);
const reasonFor = (points, medians, index = 0) => judgeStroke({ points, medians, index }).reason;
const bar = spaceEvenly(
  [
    [200, 500],
    [800, 500],
  ],
  31,
);

test.each([...'一三人口水火心我谢鼻乃飞'])(
  'each stroke of %s passes a little off its place, and never backwards',
  (glyph) => {
    const medians = mediansOf(glyph);
    medians.forEach((median, index) => {
      expect(judgeStroke({ points: moved(median, 20, -15), medians, index })).toEqual({ accepted: true, reason: null });
      expect(judgeStroke({ points: [...median].reverse(), medians, index }).accepted).toBe(false);
    });
  },
);

test('the start may be 15% of the grid away, and no more', () => {
  expect(reasonFor(moved(bar, 150, 0), [bar])).toBeNull();
  expect(reasonFor(moved(bar, 157, 0), [bar])).toBe('start');
});

test('the mean distance may be 12% of the grid, and no more', () => {
  expect(reasonFor(moved(bar, 0, 120), [bar])).toBeNull();
  expect(reasonFor(moved(bar, 0, 126), [bar])).toBe('astray');
});

test.each([
  ['backwards', [...bar].reverse()],
  ['short', bar.slice(0, 13)],
  ['scribble', bar.map(([x, y], i) => [x, y + (i % 2 ? 60 : -60)])],
  ['tap', [bar[0], bar[0]]],
  ['tap', [bar[0]]],
  ['tap', []],
])('names the fault: %s', (reason, points) => {
  expect(reasonFor(points, [bar])).toBe(reason);
});

test('the lower of two close parallel strokes is not taken for the upper', () => {
  const medians = [bar, moved(bar, 0, 100)];
  expect(reasonFor(moved(bar, 0, 90), medians)).toBe('order');
  expect(reasonFor(moved(bar, 0, 45), medians)).toBeNull();
});

test('a slow, trembling finger is no scribble', () => {
  const trembling = spaceEvenly(bar, 600).map(([x, y], i) => [x, y + (i % 2 ? 3 : -3)]);
  expect(reasonFor(trembling, [bar])).toBeNull();
});
