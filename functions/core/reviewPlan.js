import { addDays, least } from './days.js';

const INTERVAL_DAYS = [1, 2, 4, 7, 15];
const TOP_BOX = INTERVAL_DAYS.length;
const NEVER_MISSED_BOX = 3;

// A miss sends a character to box 1, so its plan depends only on the newest miss, the day its lesson was completed
// and the days of the right reviews since. A review item keeps those, and so takes attempts in any order.
const UNSEEN = { wrongCount: 0, lastMiss: null, learnedOn: null, reviewDays: [] };

/** The box is null until the character has been missed or learned. A mastered character has no due date. */
function schedule({ lastMiss, learnedOn, reviewDays }) {
  if (!lastMiss && !learnedOn) return { box: null, dueAt: null, mastered: false, masteredOn: null };
  let box = lastMiss ? 1 : NEVER_MISSED_BOX;
  let dueAt = addDays(lastMiss?.day ?? learnedOn, INTERVAL_DAYS[box - 1]);
  for (const day of reviewDays) {
    if (day < dueAt) continue;
    if (box === TOP_BOX) return { box, dueAt: null, mastered: true, masteredOn: day };
    box += 1;
    dueAt = addDays(day, INTERVAL_DAYS[box - 1]);
  }
  return { box, dueAt, mastered: false, masteredOn: null };
}

function replan(item, facts) {
  const changed = { ...item, ...facts };
  return Object.assign(changed, schedule(changed));
}

export const describeMiss = ({ step, skill, picked = null, reason = null, strokeIndex = null }) => ({
  step,
  skill,
  picked,
  reason,
  strokeIndex,
});

const isNewer = (attempt, miss) => !miss || (attempt.day === miss.day ? attempt.at >= miss.at : attempt.day > miss.day);

export function addAttempt(item = UNSEEN, attempt) {
  const { at, day, correct, source } = attempt;
  const lastMiss = !correct && isNewer(attempt, item.lastMiss) ? { at, day, ...describeMiss(attempt) } : item.lastMiss;
  const reviewDays = correct && source === 'review' ? [...new Set([...item.reviewDays, day])].sort() : item.reviewDays;
  return replan(item, {
    lastMiss,
    wrongCount: item.wrongCount + Number(!correct),
    reviewDays: reviewDays.filter((reviewDay) => !lastMiss || reviewDay > lastMiss.day),
  });
}

export const addCompletion = (item = UNSEEN, { day }) => replan(item, { learnedOn: least(item.learnedOn, day) });

const compareDays = (a, b) => Number(a > b) - Number(a < b);
const weakestFirst = (a, b) => a.box - b.box || b.wrongCount - a.wrongCount || compareDays(a.dueAt, b.dueAt);

export function dueReviews(reviewItems, today) {
  return Object.keys(reviewItems)
    .filter((characterId) => reviewItems[characterId].dueAt && reviewItems[characterId].dueAt <= today)
    .map((characterId) => ({ characterId, ...reviewItems[characterId] }))
    .sort(weakestFirst);
}
