import { keepDownloaded, lessonsOf } from '../course';
import { getCurrentLesson, getDueReviews } from '../stores/learner';

let kept = null;

/** Keeps the current and next lessons and the due reviews playable offline. A failure is tried again next time. */
export async function keepLessonsReady() {
  const current = getCurrentLesson();
  if (!current) return;
  const wanted = {
    lessonIds: lessonsOf(current.mode)
      .slice(current.ordinal - 1, current.ordinal + 1)
      .map(({ id }) => id),
    characterIds: getDueReviews().map(({ characterId }) => characterId),
  };
  if (kept === JSON.stringify(wanted)) return;
  kept = JSON.stringify(wanted);
  try {
    await keepDownloaded(wanted);
  } catch {
    kept = null;
  }
}
