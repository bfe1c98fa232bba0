import { createPalmWatch, isRuledOut, readTap } from './touches.js';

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
  watch.up('b');
  expect(watch.isPalm('a', 3000)).toBe(true);
});

test('a slow tap that wobbles into a drag is no palm', () => {
  const watch = createPalmWatch();
  watch.down('a', 0);
  watch.up('a');
  expect(watch.isPalm('a', 2000)).toBe(false);
});

test('a miss rules out the wrong fish, and not the hook that caught it', () => {
  const casts = ['fish-0', 'fish-1'].map((to) => ({ from: 'hook', to }));
  expect(['hook', 'fish-0', 'fish-1', 'boat'].filter((id) => isRuledOut(id, casts, [casts[0]]))).toEqual(['fish-0']);
});
