import * as registry from './kinds.js';
import { GROUPS, LEARNERS, planSegments } from './planSegments.js';
import { everyCharacter } from './rules/moves.js';
import { kindFor, suits } from './rules/setUp.js';
import { loadPacks } from './testing/players.js';

const withParts = (pack) => pack.cards.filter((card) => card.parts.length > 0).map((card) => card.id);

/** Twenty kinds with nothing but needs, so that the planner's rules are tested whatever the registry holds. */
const AGES_BY_GROUP = { characters: [3, 3, 3, 3, 4, 5, 6], puzzles: [3, 3, 3, 4, 5, 5, 6], words: [3, 3, 4, 4, 6, 6] };
const twenty = Object.fromEntries(
  GROUPS.flatMap((group) =>
    AGES_BY_GROUP[group].map((age, index) => {
      const id = `${group}${index}`;
      const practises = group === 'puzzles' && age === 4 ? withParts : everyCharacter;
      return [id, { id, group, age, needsPinyin: age === 5, capacity: group === 'characters' ? 6 : 3, practises }];
    }),
  ),
);

let packs;
beforeAll(async () => {
  packs = await loadPacks();
});

function planLessons(kinds) {
  const segments = planSegments(packs, kinds);
  return packs.map(({ lesson }, index) => ({ lesson, segments: segments.slice(3 * index, 3 * index + 3) }));
}

describe.each([
  ['the registered kinds', registry],
  ['twenty kinds', twenty],
])('a plan of %s', (name, kinds) => {
  test("has one segment of each group a lesson, named by the lesson's id", () => {
    for (const { lesson, segments } of planLessons(kinds)) {
      expect(segments.map(({ id, kind }) => [id, kinds[kind].group])).toEqual(
        GROUPS.map((group, index) => [`${lesson.id}-${index + 1}`, group]),
      );
    }
  });

  test('keeps themed lessons to ages 3 and 4, and has a game for every child', () => {
    for (const { lesson, segments } of planLessons(kinds)) {
      const oldest = Math.max(...segments.map(({ kind }) => kinds[kind].age));
      const leftOut = (learner) => segments.some((segment) => !suits(kindFor(segment, learner, kinds), learner));
      expect(oldest).toBeLessThanOrEqual(lesson.mode === 'themed' ? 4 : 6);
      expect(LEARNERS.filter(leftOut)).toEqual([]);
    }
  });
});

test('each of twenty kinds has 10 to 72 segments, and none is in two lessons running', () => {
  const plan = planLessons(twenty);
  for (const id of Object.keys(twenty)) {
    const lessons = plan.filter(({ segments }) => segments.some(({ kind }) => kind === id)).map(({ lesson }) => lesson);
    const follows = (one, other) => one.mode === other?.mode && one.ordinal === other.ordinal + 1;
    expect(lessons.filter((lesson, index) => follows(lesson, lessons[index - 1]))).toEqual([]);
    expect(lessons.length).toBeGreaterThanOrEqual(10);
    expect(lessons.length).toBeLessThanOrEqual(72);
  }
});

test('planning again gives the segments that were built', () => {
  expect(planSegments(packs)).toEqual(packs.flatMap(({ segments }) => segments));
});
