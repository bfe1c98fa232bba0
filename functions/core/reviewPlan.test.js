import { createRandom, shuffle } from '../../src/utils/random.js';
import { applyEvents, EMPTY_TABLES } from './record.js';
import { dueReviews } from './reviewPlan.js';
import { attempt, finish, review } from './testing/events.js';
import { longHistory, madeUpLessons } from './testing/longHistory.js';
import { memoryRecords } from './testing/memoryRecords.js';
import { planOf, replayPlan } from './testing/replayPlan.js';

const itemsAfter = (events) => applyEvents({ child: memoryRecords().child, ...EMPTY_TABLES }, events).reviewItems;
const march = (date) => `2026-03-${String(date).padStart(2, '0')}`;
const rightOn = (...dates) => dates.map((date) => review(march(date), '山', true));
const missed = attempt(march(1), '山', false);
const learned = finish(march(1), 'c1', '山');

test.each([
  ['a miss is box 1, tomorrow', [missed, learned], 1, march(2)],
  ['a right review then is box 2, in two days', [missed, ...rightOn(2)], 2, march(4)],
  ['a late review counts from its own day', [missed, ...rightOn(9)], 2, march(11)],
  ['a box rises only when due, once a day', [missed, ...rightOn(1, 2, 2, 3)], 2, march(4)],
  ['a right answer in a lesson raises nothing', [missed, attempt(march(2), '山', true)], 1, march(2)],
  ['a character never missed enters at box 3', [learned], 3, march(5)],
  ['box 5 waits fifteen days', [missed, ...rightOn(2, 4, 8, 15)], 5, march(30)],
  ['box 5 and a right answer is mastery', [missed, ...rightOn(2, 4, 8, 15, 30)], 5, null],
  ['a later miss clears mastery', [learned, ...rightOn(5, 12, 27), attempt(march(28), '山', false)], 1, march(29)],
])('%s', (_rule, events, box, dueAt) => {
  expect(itemsAfter(events).山).toMatchObject({ box, dueAt, mastered: dueAt === null });
});

test('the weakest due characters come first', () => {
  const items = itemsAfter([
    finish(march(1), 'c1', '日月'),
    finish(march(1), 'c2', '木', 50),
    ...[...'月水水'].map((glyph) => attempt(march(2), glyph, false)),
    attempt(march(5), '火', false),
  ]);
  expect(dueReviews(items, march(5)).map(({ characterId }) => characterId)).toEqual([...'水月日']);
});

test('any order of arrival gives the plan of the history played in time order', () => {
  const history = longHistory({ lessons: madeUpLessons(50), lastDay: march(1), attempts: 3000 });
  const expected = replayPlan(history);
  expect(Object.values(expected).some(({ mastered }) => mastered)).toBe(true);
  for (const seed of [1, 2, 3]) expect(planOf(itemsAfter(shuffle(history, createRandom(seed))))).toEqual(expected);
});
