import { GRID, spaceEvenly } from '../../learning/polyline.js';
import { course, loadPacks } from '../../learning/testing/course.js';
import { apart } from '../rules/strokes.js';
import { dealRounds, missingSecond, playRounds } from '../testing/players.js';
import { SIDE, WICK, lanterns } from './rounds.js';
import { moveTouched } from './wicks.js';

test('a touch anywhere on the next stroke, or a swipe either way along it, lights it', async () => {
  const faults = [];
  for (const round of (await loadPacks()).flatMap((pack) => dealRounds(lanterns, pack, { age: 8 }))) {
    const medians = round.strokes.map((stroke) => stroke.median);
    round.steps.forEach((wicks, step) => {
      const next = round.lit + step;
      const moves = lanterns.moves(round, Array(step));
      const along = spaceEvenly(medians[next], 12);
      const touches = [along, [...along].reverse(), ...along.map((point) => [point])];
      const covers = ({ at }) => along.some((point) => (apart(point, at) * SIDE) / GRID < WICK / 2);
      if (touches.some((points) => moveTouched(points, medians, moves)?.result !== 'right')) faults.push(round.glyph);
      if (wicks.some((wick) => wick.stroke !== next && covers(wick))) faults.push(`${round.glyph} under a wick`);
    });
  }
  expect(faults).toEqual([]);
});

test('a later stroke is a miss, and bare paper is nothing', async () => {
  const round = dealRounds(lanterns, await course.loadLessonPack('1a-02')).find(({ glyph }) => glyph === '三');
  const medians = round.strokes.map((stroke) => stroke.median);
  const moves = lanterns.moves(round, []);
  expect(moveTouched(medians[2], medians, moves)).toMatchObject({ result: 'wrong', stroke: 2 });
  expect(moveTouched([[20, 20]], medians, moves)).toBeUndefined();
});

test('a three-year-old lights only the last four strokes of a long character', async () => {
  const rounds = dealRounds(lanterns, await course.loadLessonPack('2b-41'), { age: 3 });
  expect(rounds.map(({ steps }) => steps.length)).toEqual([4, 4, 4]);
  expect(rounds.map(({ steps }) => steps[3][0].stroke)).toEqual(rounds.map(({ strokes }) => strokes.length - 1));
});

test('a right first stroke does not hide a wrong second', async () => {
  const round = dealRounds(lanterns, await course.loadLessonPack('1a-02')).find(({ glyph }) => glyph === '三');
  expect(playRounds(lanterns, [round], missingSecond()).tries).toEqual([{ characterId: '三', correct: false }]);
});
