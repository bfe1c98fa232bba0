import { arrange, boxUnder, fitBoard, spread } from './geometry.js';

test('a 64-unit control is at least 56 dp on the smallest phone, and the board stays in its area', () => {
  const board = fitBoard({ width: 320, height: 568 }, 116, 80);
  expect(64 * board.unit).toBeGreaterThanOrEqual(56);
  expect(board.frame.width).toBeLessThanOrEqual(320);
  expect(board.frame.height).toBeCloseTo(372);
});

test('rows are even and centred', () => {
  expect(arrange(5, { y: 100, stepX: 80, columns: 4 }).map(({ x, y }) => `${x},${y}`)).toEqual([
    '100,60',
    '180,60',
    '260,60',
    '140,140',
    '220,140',
  ]);
});

test('a drop snaps to the nearest box that it is on or beside, and to none from afar', () => {
  const boxes = [0, 70].map((x) => ({ id: x, x, y: 0, w: 64, h: 64 }));
  expect(boxUnder({ x: 40, y: 45 }, boxes).id).toBe(70);
  expect(boxUnder({ x: 40, y: 90 }, boxes)).toBeUndefined();
});

test.each([1, 4, 7, 12])('%i things are spread inside their room', (count) => {
  const { zoom, places } = spread(count, { w: 100, h: 120 }, { top: 40, bottom: 400 }, 1.5);
  for (const { x, y } of places) {
    expect(Math.abs(x - 180) + 50 * zoom).toBeLessThanOrEqual(180);
    expect(Math.abs(y - 220) + 60 * zoom).toBeLessThanOrEqual(180);
  }
});
