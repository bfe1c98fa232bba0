import { attempt, event, noonOf } from './testing/events.js';
import { memoryRecords } from './testing/memoryRecords.js';

const controls = (day, fields) => event('controls', day, { fields });

test('controls merge field by field, and the newest change wins however late the older arrives', async () => {
  const records = memoryRecords();
  await records.upload([controls('2026-03-03', { dailyMinutes: 45 })]);
  const { child } = await records.upload([controls('2026-03-02', { dailyMinutes: null, pace: 3 })]);
  expect(child.controls).toMatchObject({ dailyMinutes: 45, pace: 3 });
});

test('a clock years ahead neither outranks later changes nor puts a review off', async () => {
  const records = memoryRecords();
  await records.upload(
    [controls('2036-01-01', { pace: 3 }), attempt('2036-01-01', '山', false)],
    0,
    noonOf('2026-03-02'),
  );
  const { child, changes } = await records.upload([controls('2026-03-03', { pace: 1 })], 0, noonOf('2026-03-03'));
  expect(child.controls.pace).toBe(1);
  expect(changes.reviewItems.山.dueAt).toBe('2026-03-03');
});

test('a grant repeated within an upload and across uploads counts once', async () => {
  const records = memoryRecords();
  const grant = event('grant', '2026-03-02', { seconds: 600 });
  await records.upload([grant, grant]);
  const { child, changes } = await records.upload([grant]);
  expect([changes.usageDays['2026-03-02'].grantedSeconds, child.revision]).toEqual([600, 1]);
});

test('malformed events are named one by one and store nothing', async () => {
  const records = memoryRecords();
  const { refused, child } = await records.upload([
    null,
    attempt('2026-02-30', '山', true),
    attempt('2026-03-02', '../x', true),
    attempt('2026-03-02', '山', true, { sessionId: 'constructor' }),
  ]);
  expect(refused.map(({ field }) => field)).toEqual(['', 'day', 'characterId', 'sessionId']);
  expect(child.revision).toBe(0);
});
