import { loadPacks } from '../learning/testing/course.js';
import { checkPlan } from './checkPlan.js';
import * as kinds from './kinds.js';
import { GROUPS, LEARNERS, planSegments } from './planSegments.js';
import { kindFor, suits } from './rules/setUp.js';

let packs;
beforeAll(async () => {
  packs = await loadPacks();
});

test('there are twenty kinds, seven of them puzzles', () => {
  const groups = Object.values(kinds).map(({ group }) => group);
  expect(GROUPS.map((group) => groups.filter((each) => each === group).length)).toEqual([7, 7, 6]);
});

test("a lesson has one segment of each group, named by the lesson's id", () => {
  for (const { lesson, segments } of packs) {
    expect(segments.map(({ id, kind }) => [id, kinds[kind].group])).toEqual(
      GROUPS.map((group, index) => [`${lesson.id}-${index + 1}`, group]),
    );
  }
});

test('themed lessons keep to kinds for ages 3 and 4, and every segment has a game for every child', () => {
  for (const { lesson, segments } of packs) {
    const oldest = Math.max(...segments.map(({ kind }) => kinds[kind].age));
    const leftOut = (learner) => segments.some((segment) => !suits(kindFor(segment, learner, kinds), learner));
    expect(oldest).toBeLessThanOrEqual(lesson.mode === 'themed' ? 4 : 6);
    expect(LEARNERS.filter(leftOut)).toEqual([]);
  }
});

test('each kind has 10 to 72 segments, and no child meets one in two lessons running', () => {
  expect(checkPlan(packs).map(({ lesson, message }) => `${lesson?.id}: ${message}`)).toEqual([]);
});

test('the check names a repeated kind, and one with too many segments or too few', () => {
  const [{ segments }] = packs;
  const messages = checkPlan(packs.slice(0, 73).map((pack) => ({ ...pack, segments }))).map(({ message }) => message);
  expect(messages).toEqual(
    expect.arrayContaining([
      `the game ${segments[0].kind} is in the lesson before too`,
      `the game ${segments[0].kind} has 73 segments and needs 10 to 72`,
      'the game sudoku has 0 segments and needs 10 to 72',
    ]),
  );
});

test('planning again gives the segments that were built', () => {
  const first = packs.slice(0, 80);
  expect(planSegments(first)).toEqual(first.flatMap(({ segments }) => segments));
});
