import { course } from '../../learning/testing/course.js';
import { dealRounds, playRounds } from '../testing/players.js';
import { torch } from './rounds.js';

const playing =
  (...results) =>
  (moves, best) => {
    const wanted = results.shift();
    return moves.find(({ result }) => result === wanted) ?? best;
  };

test('looking into a wrong bush costs nothing, and choosing it is a miss', async () => {
  const [round] = dealRounds(torch, await course.loadLessonPack('1a-01'));
  expect(playRounds(torch, [round], playing('explore', 'explore'))).toMatchObject({ score: 100, asked: 1 });
  expect(playRounds(torch, [round], playing('explore', 'wrong')).tries).toEqual([
    { characterId: round.target.glyph, correct: false, picked: expect.any(String) },
  ]);
});
