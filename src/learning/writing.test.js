import { mediansOf } from './testing/medians.js';
import { addLine, BLANK_PAGE, resultOf } from './writing.js';

const medians = mediansOf('三');
const [first, second, third] = medians;
const backwards = (count) => Array(count).fill([...second].reverse());
const write = (...lines) => lines.reduce((page, points) => addLine(page, points, medians), BLANK_PAGE);

test('a stroke that passes before the hint counts', () => {
  expect(resultOf(write(first, ...backwards(2), second, third))).toMatchObject({ score: 100, correct: true });
});

test('a stroke that passes after the hint does not, and the result says which and why', () => {
  expect(resultOf(write(first, ...backwards(3), second, third))).toMatchObject({
    score: 67,
    reason: 'backwards',
    strokeIndex: 1,
  });
});

test('two misses after the hint, the stroke is drawn for the child and is not shown as theirs', () => {
  expect(write(first, ...backwards(4)).ink).toHaveLength(1);
  const page = write(first, ...backwards(5), third);
  expect(page.ink).toHaveLength(3);
  expect(resultOf(page).ink).toHaveLength(2);
});

test('a touch is no miss', () => {
  expect(write([first[0]], [first[0]], [first[0]]).misses).toBe(0);
});

test('a palm that lands alone and smears a little changes nothing', () => {
  const smear = [900, 915, 940].map((x) => [x, 950]);
  expect(write(smear)).toBe(BLANK_PAGE);
});
