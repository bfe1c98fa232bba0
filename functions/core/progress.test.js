import { currentLesson, lessonStates } from './progress.js';
import { applyEvents, EMPTY_TABLES } from './record.js';
import { event, finish, noonOf } from './testing/events.js';
import { madeUpLessons } from './testing/longHistory.js';
import { memoryRecords } from './testing/memoryRecords.js';

const LESSONS = madeUpLessons(4);
const [MONDAY, TUESDAY] = ['2026-03-02', '2026-03-03'];

const recordAfter = (events) => applyEvents({ child: memoryRecords().child, ...EMPTY_TABLES }, events);
const placedAt = (day, id) =>
  event('placement', day, { correctCount: 15, startLessonId: id, startLessonIds: { curriculum: id } });

test.each([
  ['a new child', [], 'available locked locked locked', 'c1'],
  ['a test of 50', [finish(MONDAY, 'c1', '', 50)], 'inProgress locked locked locked', 'c1'],
  ['a test of 60', [finish(MONDAY, 'c1', '', 60)], 'complete available locked locked', 'c2'],
  ['a placement', [placedAt(MONDAY, 'c3')], 'available available available locked', 'c3'],
  [
    'a lower placement later',
    [placedAt(TUESDAY, 'c2'), placedAt(MONDAY, 'c3')],
    'available available available locked',
    'c2',
  ],
  [
    'the last lesson',
    [placedAt(MONDAY, 'c4'), finish(MONDAY, 'c4', '')],
    'available available available complete',
    'c1',
  ],
])('the map after %s', (_story, events, states, currentId) => {
  const { child, progress } = recordAfter(events);
  expect(Object.values(lessonStates(LESSONS, progress, child.placedLessonIds)).join(' ')).toBe(states);
  expect(currentLesson(LESSONS, progress, child.bookmarks.curriculum).id).toBe(currentId);
});

test('a worse replay lowers nothing', () => {
  expect(recordAfter([finish(MONDAY, 'c1', '', 80), finish(TUESDAY, 'c1', '', 20)]).progress.c1).toMatchObject({
    state: 'complete',
    completedAt: noonOf(MONDAY),
    stepScores: { test: 80, read: null },
  });
});
