import { randomUUID } from 'node:crypto';

export const noonOf = (day) => Date.parse(`${day}T12:00:00+08:00`);
export const event = (type, day, fields) => ({ type, id: randomUUID(), at: noonOf(day), day, ...fields });
export const scores = (test) => ({ recognise: 100, read: null, write: 80, practise: 90, test });

export const attempt = (day, characterId, correct, fields) =>
  event('attempt', day, {
    sessionId: `session-${day}`,
    source: 'lesson',
    lessonId: 'c1',
    characterId,
    step: 'test',
    skill: 'recognise',
    correct,
    score: correct ? 100 : 0,
    durationMs: 1500,
    ...fields,
  });

export const review = (day, characterId, correct, fields) =>
  attempt(day, characterId, correct, { source: 'review', lessonId: null, ...fields });

export const finish = (day, lessonId, characterIds, test = 80) =>
  event('lessonFinish', day, { lessonId, characterIds: [...characterIds], stepScores: scores(test) });

export const usage = (day, deviceId, seconds, fields) =>
  event('usage', day, {
    deviceId,
    daySeconds: seconds,
    sessionId: `session-${day}`,
    startedAt: noonOf(day),
    sessionSeconds: seconds,
    ...fields,
  });
