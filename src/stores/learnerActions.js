import { passes, STEPS } from '../../functions/core/progress.js';
import { getLesson } from '../course';
import { readClock } from './clock';
import { getActiveChildId } from './family';
import { newestPage } from './queue';
import { addEvents, getRecord } from './records';
import { currentSession } from './session';

const PLACES_KEPT = 20;
const RECENT_ANSWERS_KEPT = 20;
const MAX_NOTE_LENGTH = 24;

const wholeScore = (score) => (Number.isFinite(score) ? Math.round(score) : null);
const shortText = (text) => (text ? [...String(text)].slice(0, MAX_NOTE_LENGTH).join('') : undefined);

/** An undefined place keeps the saved one, and null forgets it. */
function placesWith(childId, lessonId, place) {
  const { places } = newestPage(childId);
  if (place === undefined) return places;
  const others = places.filter((entry) => entry.lessonId !== lessonId);
  return place === null ? others : [...others, { lessonId, place }].slice(-PLACES_KEPT);
}

export async function startLesson(lessonId) {
  const { child, progress } = getRecord();
  const { mode } = getLesson(lessonId);
  const state = progress[lessonId]?.state;
  if (state === 'complete' || (state === 'inProgress' && child.bookmarks[mode] === lessonId)) return;
  await addEvents(getActiveChildId(), [{ type: 'lessonStart', day: readClock().allowanceDay, lessonId, mode }]);
}

export function recordItem({ lessonId = null, source, attempts = [], place }) {
  const childId = getActiveChildId();
  const events = attempts.map(
    ({ characterId, step, skill, correct, score, durationMs, picked, reason, strokeIndex }) => ({
      type: 'attempt',
      sessionId: currentSession().id,
      source,
      lessonId,
      characterId,
      step,
      skill,
      correct,
      score: wholeScore(score) ?? (correct ? 100 : 0),
      durationMs: Math.max(0, Math.round(durationMs || 0)),
      picked: shortText(picked),
      reason: shortText(reason),
      strokeIndex: strokeIndex ?? undefined,
    }),
  );
  const answers = [...newestPage(childId).recentAnswers, ...attempts.map(({ correct }) => Boolean(correct))];
  return addEvents(childId, events, {
    places: placesWith(childId, lessonId, place),
    recentAnswers: answers.slice(-RECENT_ANSWERS_KEPT),
  });
}

/** Passing forgets the lesson's place, unless a new one is given. */
export function finishLesson({ lessonId, stepScores: scores, place }) {
  const childId = getActiveChildId();
  const stepScores = Object.fromEntries(STEPS.map((step) => [step, wholeScore(scores[step])]));
  const { characterIds } = getLesson(lessonId);
  return addEvents(childId, [{ type: 'lessonFinish', lessonId, characterIds, stepScores }], {
    places: placesWith(childId, lessonId, passes(stepScores) ? (place ?? null) : place),
  });
}

export const setMode = (mode) => addEvents(getActiveChildId(), [{ type: 'mode', mode }]);

export const savePlacement = (childId, { correctCount = null, startLessonId, startLessonIds }) =>
  addEvents(childId, [{ type: 'placement', correctCount, startLessonId, startLessonIds }]);

/** A parent's choice of where to go on from. Like a placement it opens the earlier lessons and lowers nothing. */
export const startFrom = (childId, { id, mode }) =>
  addEvents(childId, [
    { type: 'mode', mode },
    { type: 'placement', correctCount: null, startLessonId: id, startLessonIds: { [mode]: id } },
  ]);
