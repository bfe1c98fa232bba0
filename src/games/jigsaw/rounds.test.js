import { course } from '../../learning/testing/course.js';
import { createRandom } from '../../utils/random.js';
import { dealRounds, playRounds } from '../testing/players.js';
import { cutPieces } from './cut.js';
import { jigsaw } from './rounds.js';

test('the middle piece locks into all four of its neighbours', () => {
  const sides = cutPieces(2, createRandom(1)).map((piece) => piece.sides);
  expect(sides[4]).toEqual([-sides[1][2], -sides[5][3], -sides[7][0], -sides[3][1]]);
  expect(sides[4]).not.toContain(0);
});

test('fitting pieces is not scored: each puzzle ends on one question that is', async () => {
  const rounds = dealRounds(jigsaw, await course.loadLessonPack('1a-01'), { age: 8 });
  expect(rounds.map(({ pieces }) => pieces.length)).toEqual([4, 6, 9]);
  expect(playRounds(jigsaw, rounds).tries.map(({ characterId }) => characterId)).toEqual(
    rounds.map(({ question }) => question.target.glyph),
  );
});
