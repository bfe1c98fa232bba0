import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { learnerOf } from '../../functions/core/child.js';
import { yearOf } from '../../functions/core/days.js';
import { accessTo, currentLesson, lessonStates } from '../../functions/core/progress.js';
import { dueReviews } from '../../functions/core/reviewPlan.js';
import { getLesson, lessonsOf } from '../course';
import { readClock, useClock } from './clock';
import { getActiveChildId, hasMembership } from './family';
import { getRestLock } from './limits';
import { newestPage } from './queue';
import { getRecord, useActiveRecord } from './records';

const selectLearner = ({ child }) => child && learnerOf(child, yearOf(useClock.getState().learningDay));

export const currentLessonOf = ({ child, progress }, mode = child?.mode) =>
  child && currentLesson(lessonsOf(mode), progress, child.bookmarks[mode]);

const plannedItems = new WeakMap();

// A character that was only answered rightly, in a lesson not yet complete, is not in the plan.
function selectReviewItems({ reviewItems }) {
  if (!plannedItems.has(reviewItems)) {
    plannedItems.set(
      reviewItems,
      Object.fromEntries(Object.entries(reviewItems).filter(([, { box }]) => box !== null)),
    );
  }
  return plannedItems.get(reviewItems);
}

/** Null while no child is chosen. */
export const useLearner = () => useActiveRecord(useShallow(selectLearner));
export const getLearner = () => selectLearner(getRecord());

export const useProgress = () => useActiveRecord(({ progress }) => progress);

export function useLessonStates(mode) {
  const progress = useProgress();
  const placedLessonIds = useActiveRecord(useShallow(({ child }) => child?.placedLessonIds ?? []));
  return useMemo(() => lessonStates(lessonsOf(mode), progress, placedLessonIds), [mode, progress, placedLessonIds]);
}

export const useCurrentLesson = () => useActiveRecord(currentLessonOf);
export const getCurrentLesson = () => currentLessonOf(getRecord());

export const useReviewItems = () => useActiveRecord(selectReviewItems);
export const getReviewItems = () => selectReviewItems(getRecord());

export const useToday = () => useClock(({ learningDay }) => learningDay);

export function useDueReviews() {
  const reviewItems = useActiveRecord((record) => record.reviewItems);
  const today = useToday();
  return useMemo(() => dueReviews(reviewItems, today), [reviewItems, today]);
}

export const getDueReviews = () => dueReviews(getRecord().reviewItems, readClock().learningDay);

export function getRecentAccuracy() {
  const { recentAnswers } = newestPage(getActiveChildId());
  return recentAnswers.length > 0 ? recentAnswers.filter(Boolean).length / recentAnswers.length : null;
}

export const getPlace = (lessonId) =>
  newestPage(getActiveChildId()).places.find((entry) => entry.lessonId === lessonId)?.place ?? null;

export function lessonAccessOf(childId, lessonId) {
  const { child, progress } = getRecord(childId);
  const lesson = getLesson(lessonId);
  return accessTo({
    lesson,
    progress,
    state: lessonStates(lessonsOf(lesson.mode), progress, child.placedLessonIds)[lessonId],
    resting: getRestLock(childId) !== null,
    member: hasMembership(),
    pace: child.controls.pace,
    today: readClock().allowanceDay,
  });
}

export const lessonAccess = (lessonId) => lessonAccessOf(getActiveChildId(), lessonId);
