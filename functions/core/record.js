import { withBookmarks, withControls, withMode, withPlacement, withUnlock } from './child.js';
import { addFinish, addStart, passes } from './progress.js';
import { addAttempt, addCompletion } from './reviewPlan.js';
import { addGrant, addUsage } from './usage.js';

// A child's record is `{ child, ...tables }`. The device and the server both change it only through applyEvents.
export const EMPTY_TABLES = { reviewItems: {}, progress: {}, usageDays: {} };
export const TABLES = Object.keys(EMPTY_TABLES);
export const MAX_EVENTS_PER_UPLOAD = 100;

const CHILD_CHANGES = {
  lessonStart: (child, { mode, lessonId, at }) => withBookmarks(child, { [mode]: lessonId }, at),
  mode: withMode,
  placement: withPlacement,
  controls: withControls,
  unlock: withUnlock,
};

const ROW_CHANGES = {
  attempt: ({ characterId }) => [['reviewItems', characterId, addAttempt]],
  lessonStart: ({ lessonId }) => [['progress', lessonId, addStart]],
  lessonFinish: ({ lessonId, characterIds, stepScores }) => [
    ['progress', lessonId, addFinish],
    ...(passes(stepScores) ? characterIds.map((id) => ['reviewItems', id, addCompletion]) : []),
  ],
  usage: ({ day }) => [['usageDays', day, addUsage]],
  grant: ({ day }) => [['usageDays', day, addGrant]],
};

/** The rows that an event touches, each as `[table, id, update]`. */
export const rowChangesOf = (event) => ROW_CHANGES[event.type]?.(event) ?? [];

/** Tables that no event touches keep their identity, so screens that show them do not redraw. */
export function applyEvents(record, events) {
  const next = { ...record };
  for (const event of events) {
    next.child = CHILD_CHANGES[event.type]?.(next.child, event) ?? next.child;
    for (const [table, id, update] of rowChangesOf(event)) {
      if (next[table] === record[table]) next[table] = { ...record[table] };
      next[table][id] = update(next[table][id], event);
    }
  }
  return next;
}
