import { course, loadPacks } from '../../learning/testing/course.js';
import { soundKey } from '../../utils/pinyin.js';
import { dealRounds } from '../testing/players.js';
import { fog } from './rounds.js';

test('nothing is guessed before a rub, rubbing on is free, and every choice is spoken alike', async () => {
  const [round] = dealRounds(fog, await course.loadLessonPack('nature-1'), { age: 3 });
  const rubbed = fog.moves(round, []);
  expect(rubbed).toMatchObject([{ result: 'step' }]);
  expect(
    fog
      .moves(round, rubbed)
      .map(({ result }) => result)
      .sort(),
  ).toEqual(['explore', 'right', 'wrong', 'wrong']);
  expect(fog.prompt(round, rubbed)).toEqual({
    line: 'askPicture',
    audition: ['passenger-0', 'passenger-1', 'passenger-2'],
  });
});

test('every picture and sound on offer is downloaded with its lesson', async () => {
  for (const pack of await loadPacks()) {
    const keys = dealRounds(fog, pack, { age: 8 }).flatMap(({ target, options }) =>
      options.map(({ picture, pinyin }) => (target.picture ? `pictures/${picture}.svg` : soundKey(pinyin))),
    );
    expect(keys.filter((key) => !pack.lesson.mediaKeys.includes(key))).toEqual([]);
  }
});
