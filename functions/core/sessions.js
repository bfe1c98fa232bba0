import { least } from './days.js';

const EMPTY_SESSION = { startedAt: null, day: null, seconds: 0, asked: 0, right: 0, lessonIds: [], reviewed: false };

/** Takes an attempt or a usage report. */
export function addToSession(session = EMPTY_SESSION, event) {
  const begun = {
    ...session,
    startedAt: least(session.startedAt, event.startedAt ?? event.at),
    day: least(session.day, event.day),
  };
  if (event.type === 'usage') return { ...begun, seconds: Math.max(session.seconds, event.sessionSeconds) };
  return {
    ...begun,
    asked: session.asked + 1,
    right: session.right + Number(event.correct),
    lessonIds: event.lessonId ? [...new Set([...session.lessonIds, event.lessonId])] : session.lessonIds,
    reviewed: session.reviewed || event.source === 'review',
  };
}
