import { course, loadPacks } from '../../learning/testing/course.js';
import { dealRounds } from '../testing/players.js';
import { makeComb } from './comb.js';
import { wordMaze } from './rounds.js';

test("every lesson's sentence has a maze whose path spells it", async () => {
  for (const pack of await loadPacks()) {
    const { path, faces } = dealRounds(wordMaze, pack, { age: 4 }).at(-1);
    expect(path.slice(1).map((cell) => faces[cell].glyph)).toEqual(pack.sentence.text.match(/\p{Script=Han}/gu));
  }
});

test('the bee may go to exactly the unwalked neighbours that no wall shuts off', async () => {
  for (const { rows, path, steps, walls } of dealRounds(wordMaze, await course.loadLessonPack('1b-19'))) {
    steps.forEach(({ ways }, step) => {
      const isOpen = (cell) =>
        !path.slice(0, step).includes(cell) && !walls.some((wall) => wall.includes(cell) && wall.includes(path[step]));
      expect(ways).toEqual(makeComb(rows)[path[step]].around.filter(isOpen));
    });
  }
});

test('halfway through 火车, no open way makes another word such as 火山', async () => {
  const pack = await course.loadLessonPack('1a-04');
  const { joins } = pack.cards.find(({ id }) => id === '火');
  const segment = { id: 'test', kind: wordMaze.id, characterIds: ['火'] };
  const rivals = [1, 2, 3, 4, 5, 6, 7, 8]
    .flatMap((seed) => dealRounds(wordMaze, pack, { age: 8, seed, segment }))
    .flatMap(({ steps, tokens }) =>
      steps
        .filter(({ place, target }) => tokens[place].text === `火${target.glyph}`)
        .flatMap(({ options }) => options.slice(1)),
    );
  expect(joins).toContain('山');
  expect(rivals.length).toBeGreaterThan(15);
  expect(rivals.filter(({ glyph }) => joins.includes(glyph))).toEqual([]);
});
