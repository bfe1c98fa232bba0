import { applyMove, beginRound, bestMove, scoreOf } from './play.js';
import { levelFor } from './setUp.js';

const right = { result: 'right', from: 'a', question: '日', about: ['日'] };
const wrong = { result: 'wrong', from: 'b', question: '日', about: ['日'], picked: '目' };
const moves = [{ result: 'right', from: 'c', question: '山', about: ['山'] }, right, wrong];

test('only the first try is an attempt, and it says what was picked', () => {
  const miss = applyMove(beginRound(), wrong, moves);
  const hit = applyMove(miss.play, right, moves);
  expect(miss.tries).toEqual([{ characterId: '日', correct: false, picked: '目' }]);
  expect(hit.tries).toEqual([]);
  expect(scoreOf(hit.play.tally)).toBe(0);
});

test('a round resumed from its saved tally does not record a question twice', () => {
  const { tally } = applyMove(beginRound(), wrong, moves).play;
  expect(applyMove(beginRound(JSON.parse(JSON.stringify(tally))), right, moves).tries).toEqual([]);
});

test('exploring, a forced move and a demonstrated one are not scored', () => {
  expect(applyMove(beginRound(), { result: 'explore', from: 'd' }, moves).play.tally.asked).toBe(0);
  expect(applyMove(beginRound(), right, [right]).play.tally.asked).toBe(0);
  expect(applyMove(beginRound(), right, moves, { demonstrated: true }).play.tally.asked).toBe(0);
});

test('the hint answers the question that was missed', () => {
  expect(bestMove(moves, applyMove(beginRound(), wrong, moves).play)).toBe(right);
});

test.each([
  [3, 1, 3],
  [5, null, 4],
  [5, 0.4, 3],
  [5, 0.95, 5],
  [8, 1, 5],
])('age %i with accuracy %s has %i options', (age, accuracy, options) => {
  expect(levelFor({ age, accuracy }).options).toBe(options);
});
