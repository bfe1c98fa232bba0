import { createRandom, shuffle } from '../../../src/utils/random.js';
import { applyEvents, EMPTY_TABLES } from '../record.js';
import { attempt, finish, noonOf, review, usage } from '../testing/events.js';
import { memoryRecords } from '../testing/memoryRecords.js';
import { reportFromRecord } from './fromRecord.js';
import { unitProgress } from './units.js';
import { verdictOf } from './verdict.js';

const [FIRST, SECOND] = ['2026-03-01', '2026-03-02'];
const seen = { step: 'recognise' };
const written = { step: 'write', skill: 'write' };
const played = { step: 'practise', skill: 'use', lessonId: 'c2' };

// The expected figures below are worked out from this list, not taken from the code's output.
const HISTORY = [
  attempt(FIRST, '日', false, { ...seen, picked: '目' }),
  attempt(FIRST, '月', true, seen),
  attempt(FIRST, '火', true, seen),
  attempt(FIRST, '日', true, written),
  attempt(FIRST, '月', true, written),
  attempt(FIRST, '火', false, { ...written, reason: 'backwards', strokeIndex: 1 }),
  attempt(FIRST, '日', false, { picked: '目' }),
  attempt(FIRST, '月', true, { skill: 'use' }),
  attempt(FIRST, '火', true, { skill: 'use' }),
  finish(FIRST, 'c1', '日月火', 60),
  usage(FIRST, 'phone', 240),
  usage(FIRST, 'phone', 600),
  review(SECOND, '日', false, { picked: '白' }),
  review(SECOND, '火', true, written),
  attempt(SECOND, '山', true, played),
  attempt(SECOND, '水', false, played),
  finish(SECOND, 'c2', '山水', 40),
  usage(SECOND, 'phone', 300),
  usage(SECOND, 'tablet', 200, { sessionId: 'evening', startedAt: noonOf(SECOND) + 1 }),
  ...['2026-03-05', '2026-03-12', '2026-03-27'].map((day) => review(day, '月', true)),
];

describe.each([
  ['in one upload', [HISTORY]],
  ['twice, one by one, in any order', shuffle([...HISTORY, ...HISTORY], createRandom(7)).map((event) => [event])],
])('a fixed history sent %s', (_how, uploads) => {
  const records = memoryRecords();
  const report = (today = '2026-03-28') => records.report(today);

  beforeAll(async () => {
    for (const events of uploads) await records.upload(events);
  });

  test('accuracy per step and ability, with nothing assessed shown as null', () => {
    const figures = (right, asked, accuracy) => ({ right, asked, accuracy });
    expect(report().steps).toEqual({
      recognise: figures(2, 3, 67),
      read: figures(0, 0, null),
      write: figures(3, 4, 75),
      practise: figures(1, 2, 50),
      test: figures(5, 7, 71),
    });
    expect(report().abilities).toEqual({
      recognise: figures(5, 8, 63),
      pronounce: figures(0, 0, null),
      write: figures(3, 4, 75),
      use: figures(3, 4, 75),
      remember: figures(4, 5, 80),
    });
  });

  test('learned and mastered over time', () => {
    const { growth, ...totals } = report();
    expect(totals).toMatchObject({ learned: 3, mastered: 1, lessonsCompleted: 1 });
    expect([...growth.slice(0, 2), ...growth.slice(-3)]).toEqual([
      { day: '2026-02-28', learned: 0, mastered: 0 },
      { day: '2026-03-01', learned: 3, mastered: 0 },
      { day: '2026-03-26', learned: 3, mastered: 0 },
      { day: '2026-03-27', learned: 3, mastered: 1 },
      { day: '2026-03-28', learned: 3, mastered: 1 },
    ]);
    expect(report('2028-01-01').growth.length).toBeLessThanOrEqual(30);
  });

  test('minutes a day and the session log', () => {
    expect(
      report('2026-03-03')
        .days.slice(-4)
        .map(({ minutes }) => minutes),
    ).toEqual([0, 10, 8, 0]);
    expect(report().sessions.slice(3)).toMatchObject([
      { day: SECOND, minutes: 3, asked: 0, right: 0, lessonIds: [], reviewed: false },
      { day: SECOND, minutes: 5, asked: 4, right: 2, lessonIds: ['c2'], reviewed: true },
      { day: FIRST, minutes: 10, asked: 9, right: 6, lessonIds: ['c1'], reviewed: false },
    ]);
  });

  test('the last seven days, and the reviews of the last fourteen', () => {
    expect(report('2026-03-07')).toMatchObject({
      week: { learned: 3, minutes: 18, daysUsed: 2 },
      recentReviews: { asked: 3, right: 2, accuracy: 67 },
    });
    expect(report('2026-03-08').week).toEqual({ learned: 0, minutes: 8, daysUsed: 1 });
    expect(report('2026-03-26').recentReviews.accuracy).toBeNull();
  });

  test("a device's own figures agree with the server's", () => {
    const { hard, ...figures } = reportFromRecord(
      applyEvents({ child: records.child, ...EMPTY_TABLES }, HISTORY),
      '2026-03-28',
    );
    expect(report()).toMatchObject({ ...figures, hard: hard.map(({ miss, ...character }) => character) });
  });

  test('hard characters with their commonest reason and next review', () => {
    expect(report().hard).toMatchObject([
      { characterId: '日', wrongCount: 3, box: 1, dueAt: '2026-03-03', miss: { picked: '目', count: 2 } },
      { characterId: '水', wrongCount: 1, box: 1, dueAt: '2026-03-03', miss: { skill: 'use', picked: null } },
      { characterId: '火', wrongCount: 1, box: 2, dueAt: '2026-03-04', miss: { reason: 'backwards', strokeIndex: 1 } },
    ]);
  });

  test('progress by textbook unit', () => {
    const inUnit = (gradeUnit, glyphs) => [...glyphs].map((id) => ({ id, gradeUnit }));
    const course = {
      units: [{ id: '1a-1' }, { id: '1a-2' }],
      characters: [...inUnit('1a-1', '日月山'), ...inUnit('1a-2', '火水')],
    };
    expect(unitProgress({ ...course, reviewItems: records.tables.reviewItems })).toEqual([
      { id: '1a-1', total: 3, learned: 2, mastered: 1 },
      { id: '1a-2', total: 2, learned: 1, mastered: 0 },
    ]);
  });
});

test('a later mistake takes a character out of the mastered count', async () => {
  const records = memoryRecords();
  await records.upload(HISTORY);
  await records.upload([attempt('2026-03-28', '月', false)]);
  expect(records.report('2026-03-28')).toMatchObject({ learned: 3, mastered: 0 });
});

test.each([
  ['notStarted', 0, 0, SECOND],
  ['tooEarly', 9, 0, SECOND],
  ['firm', 8, 2, SECOND],
  ['shaky', 6, 4, SECOND],
  ['struggling', 5, 5, SECOND],
  ['paused', 10, 0, '2026-03-08'],
])('the verdict is %s after %i right and %i wrong reviews, read on %s', async (verdict, right, wrong, today) => {
  const records = memoryRecords();
  const reviews = Array.from({ length: right + wrong }, (_, index) => review(FIRST, '日', index < right));
  await records.upload([...reviews, usage(FIRST, 'phone', 60)]);
  expect(verdictOf(records.report(today))).toBe(verdict);
});
