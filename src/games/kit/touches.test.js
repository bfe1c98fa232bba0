import { createPalmWatch, readTap } from './touches.js';

const drags = [
  { from: 'a', to: 'x' },
  { from: 'b', to: 'x' },
];

test('a drag is also a tap on the piece, then on its place', () => {
  expect(readTap('x', null, drags)).toEqual({ select: null });
  expect(readTap('b', 'a', drags)).toEqual({ select: 'b' });
  expect(readTap('x', 'b', drags)).toEqual({ move: drags[1] });
});

test('a lone piece needs only the tap on its place', () => {
  expect(readTap('x', null, [drags[0]])).toEqual({ move: drags[0] });
});

test('a slow tap counts, but not a touch that rested while another played', () => {
  const watch = createPalmWatch();
  watch.down('a', 0);
  expect(watch.isPalm('a', 2000)).toBe(false);
  watch.down('b', 2100);
  expect(watch.isPalm('b', 2200)).toBe(false);
  watch.up();
  expect(watch.isPalm('a', 3000)).toBe(true);
});
