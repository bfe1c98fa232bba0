import { greatest, least } from './days.js';

export const STEPS = ['recognise', 'read', 'write', 'practise', 'test'];
export const SKILLS = ['recognise', 'pronounce', 'write', 'use'];
export const MODES = ['themed', 'curriculum'];
export const PASS_SCORE = 60;

const bestScores = (a, b) => Object.fromEntries(STEPS.map((step) => [step, greatest(a[step], b[step])]));
const UNSTARTED = { state: 'inProgress', stepScores: bestScores({}, {}), startedOn: null, completedAt: null };

export const passes = (stepScores) => stepScores.test >= PASS_SCORE;

export const addStart = (progress = UNSTARTED, { day }) => ({ ...progress, startedOn: least(progress.startedOn, day) });

/** Progress only moves forward: the best score of each step, and the first completion. */
export function addFinish(progress = UNSTARTED, { at, stepScores }) {
  const completedAt = least(progress.completedAt, passes(stepScores) ? at : null);
  return {
    ...progress,
    state: completedAt === null ? 'inProgress' : 'complete',
    stepScores: bestScores(progress.stepScores, stepScores),
    completedAt,
  };
}

/** `lessons` is one mode, in order. Every lesson up to the furthest placement is available. */
export function lessonStates(lessons, progress, placedLessonIds) {
  const placedIndex = Math.max(0, ...placedLessonIds.map((id) => lessons.findIndex((lesson) => lesson.id === id)));
  const isReached = (index) => index <= placedIndex || progress[lessons[index - 1].id]?.state === 'complete';
  return Object.fromEntries(
    lessons.map(({ id }, index) => [id, progress[id]?.state ?? (isReached(index) ? 'available' : 'locked')]),
  );
}

/** The first unfinished lesson from where the child last started or was placed; the last one when all are done. */
export function currentLesson(lessons, progress, bookmarkId) {
  const isUnfinished = ({ id }) => progress[id]?.state !== 'complete';
  const from = Math.max(
    0,
    lessons.findIndex(({ id }) => id === bookmarkId),
  );
  return lessons.slice(from).find(isUnfinished) ?? lessons.find(isUnfinished) ?? lessons.at(-1);
}

export function accessTo({ lesson, state, progress, resting, member, pace, today }) {
  if (resting) return 'rest';
  if (lesson.premium && !member) return 'membership';
  if (progress[lesson.id]) return 'open';
  if (Object.values(progress).filter(({ startedOn }) => startedOn === today).length >= pace) return 'pace';
  return state === 'locked' ? 'sequence' : 'open';
}
