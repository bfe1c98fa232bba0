import { soundAlike } from '../../learning/distractors.js';
import { course, loadPacks } from '../../learning/testing/course.js';
import { dealRounds, playRounds } from '../testing/players.js';
import { memory } from './rounds.js';

test('no card on any table could be taken for the partner of another', async () => {
  const tables = (await loadPacks())
    .flatMap((pack) => dealRounds(memory, pack, { age: 8 }))
    .filter(({ cards }) => cards);
  const clashes = tables.flatMap(({ cards }) =>
    cards.flatMap((a) =>
      cards
        .filter((b) => a.pair < b.pair && (soundAlike(a, b) || (a.picture && a.picture === b.picture)))
        .map((b) => a.glyph + b.glyph),
    ),
  );
  expect(tables).toHaveLength(480);
  expect(clashes).toEqual([]);
});

test('a character is silent until it is paired, and two unlike cards go back into play', async () => {
  const [table] = dealRounds(memory, await course.loadLessonPack('1a-04'), { age: 3 });
  const first = memory.moves(table, []).find(({ card }) => !table.cards[card].isCue);
  const seconds = memory.moves(table, [first]);
  const [match, mismatch] = ['step', 'explore'].map((result) => seconds.find((move) => move.result === result));

  expect(first.say).toBeUndefined();
  expect(match.say.text).toBe(table.cards[first.card].glyph);
  expect(memory.moves(table, [first, match])).toHaveLength(2);
  expect(memory.moves(table, [first, mismatch])).toHaveLength(4);
});

test("only the hat's questions are scored, and a character missed earlier is among them", async () => {
  const rounds = dealRounds(memory, await course.loadLessonPack('1a-04'), { revisit: await course.loadCards(['耳']) });
  const asked = playRounds(memory, rounds).tries.map(({ characterId }) => characterId);
  expect(asked.sort()).toEqual([...'日月山川耳'].sort());
});
