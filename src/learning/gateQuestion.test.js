import { createRandom } from '../utils/random.js';
import { gateQuestion, typedNumber } from './gateQuestion.js';

test("the sum is written in bankers' numerals and has the answer it shows", () => {
  expect(gateQuestion(() => 0)).toEqual({ text: '叁 × 叁 + 贰', answer: 11 });
  expect(gateQuestion(() => 0.99)).toEqual({ text: '玖 × 玖 + 玖', answer: 90 });
});

test('no one answer is worth guessing', () => {
  const random = createRandom('gate');
  const answers = Array.from({ length: 2000 }, () => gateQuestion(random).answer);
  const commonest = Math.max(
    ...[...new Set(answers)].map((answer) => answers.filter((other) => other === answer).length),
  );
  expect(commonest / answers.length).toBeLessThan(0.05);
});

test.each([
  ['62', 62],
  [' ６２ ', 62],
  ['6 2', 62],
  ['', null],
  ['六十二', null],
  ['6e1', null],
])('typing "%s" gives %s', (text, number) => {
  expect(typedNumber(text)).toBe(number);
});
