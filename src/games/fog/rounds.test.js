import { course, dealRounds } from '../testing/players.js';
import { fog } from './rounds.js';

test('nothing is guessed before a rub, rubbing on is free, and the character is never spoken', async () => {
  const [round] = dealRounds(fog, await course.loadLessonPack('nature-1'), { age: 3 });
  const rubbed = fog.moves(round, []);
  expect(rubbed).toMatchObject([{ result: 'step' }]);
  expect(
    fog
      .moves(round, rubbed)
      .map(({ result }) => result)
      .sort(),
  ).toEqual(['explore', 'right', 'wrong', 'wrong']);
  expect(fog.prompt(round, rubbed)).toEqual({ line: 'askPicture' });
});
