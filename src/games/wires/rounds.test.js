import { course } from '../../learning/testing/course.js';
import { dealRounds } from '../testing/players.js';
import { wires } from './rounds.js';

test('homophones are both asked, on different robots', async () => {
  const rounds = dealRounds(wires, await course.loadLessonPack('1a-01'), { revisit: await course.loadCards(['她']) });
  const robots = rounds.map(({ questions }) => questions.map(({ target }) => target.glyph));
  expect(robots.flat()).toEqual(expect.arrayContaining(['他', '她']));
  expect(robots.filter((glyphs) => glyphs.includes('他') && glyphs.includes('她'))).toEqual([]);
});

test('pictures are joined from either end, but a tap on a sound is never an answer', async () => {
  const endsOnPlug = async (lessonId) => {
    const round = dealRounds(wires, await course.loadLessonPack(lessonId))[1];
    return wires.moves(round, []).some(({ to }) => to.startsWith('plug'));
  };
  expect([await endsOnPlug('nature-1'), await endsOnPlug('1a-01')]).toEqual([true, false]);
});
