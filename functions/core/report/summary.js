import { secondsUsed } from '../usage.js';

const DAYS_KEPT = 30;
const SESSIONS_KEPT = 20;

/** Running totals that each upload adjusts, so that a report never reads the history. */
export const EMPTY_SUMMARY = {
  steps: {},
  abilities: {},
  learnedByDay: {},
  masteredByDay: {},
  lessonsCompleted: 0,
  secondsByDay: {},
  reviewsByDay: {},
  sessions: {},
};

function tally(tallies, attempts, namesOf) {
  const next = { ...tallies };
  for (const attempt of attempts) {
    for (const name of namesOf(attempt)) {
      const { asked = 0, right = 0 } = next[name] ?? {};
      next[name] = { asked: asked + 1, right: right + Number(attempt.correct) };
    }
  }
  return next;
}

/** A late upload or a new mistake can move a character to another day, or out of the count. */
function recount(countByDay, field, before, after) {
  const next = { ...countByDay };
  for (const [id, item] of Object.entries(after.reviewItems)) {
    const [from, to] = [before.reviewItems[id]?.[field], item[field]];
    if (to) next[to] = (next[to] ?? 0) + 1;
    if (from) next[from] -= 1;
    if (next[from] === 0) delete next[from];
  }
  return next;
}

const completedIn = ({ progress }) => Object.values(progress).filter(({ state }) => state === 'complete').length;
const newest = (rows, count, timeOf) =>
  Object.fromEntries(
    Object.entries(rows)
      .sort((a, b) => timeOf(b) - timeOf(a))
      .slice(0, count),
  );

const newestDays = (byDay) => newest(byDay, DAYS_KEPT, ([day]) => Date.parse(day));

/** `before` and `after` hold only the rows that the upload touched. */
export function addToSummary(summary = EMPTY_SUMMARY, { before, after, attempts }) {
  const seconds = Object.fromEntries(
    Object.entries(after.usageDays).map(([day, usageDay]) => [day, secondsUsed(usageDay)]),
  );
  return {
    steps: tally(summary.steps, attempts, ({ step }) => [step]),
    abilities: tally(summary.abilities, attempts, ({ skill, source }) =>
      source === 'review' ? [skill, 'remember'] : [skill],
    ),
    learnedByDay: recount(summary.learnedByDay, 'learnedOn', before, after),
    masteredByDay: recount(summary.masteredByDay, 'masteredOn', before, after),
    lessonsCompleted: summary.lessonsCompleted + completedIn(after) - completedIn(before),
    secondsByDay: newestDays({ ...summary.secondsByDay, ...seconds }),
    reviewsByDay: newestDays(
      tally(summary.reviewsByDay, attempts, ({ day, source }) => (source === 'review' ? [day] : [])),
    ),
    sessions: newest({ ...summary.sessions, ...after.sessions }, SESSIONS_KEPT, ([, { startedAt }]) => startedAt),
  };
}
