import { addDays, daysBetween } from '../days.js';
import { SKILLS, STEPS } from '../progress.js';
import { minutesShown } from '../usage.js';
import { describeHardCharacter } from './hardCharacters.js';
import { EMPTY_SUMMARY } from './summary.js';

const ABILITIES = [...SKILLS, 'remember'];
const DAYS_SHOWN = 14;
const MOST_GROWTH_POINTS = 30;

const total = (counts) => counts.reduce((sum, count) => sum + count, 0);
const daysEnding = (lastDay, count, stride = 1) =>
  Array.from({ length: count }, (_, index) => addDays(lastDay, (index + 1 - count) * stride));

const figuresOf = ({ asked = 0, right = 0 } = {}) => ({
  asked,
  right,
  accuracy: asked > 0 ? Math.round((100 * right) / asked) : null,
});
const accuracies = (names, tallies) => Object.fromEntries(names.map((name) => [name, figuresOf(tallies[name])]));

function recentReviewsOf({ reviewsByDay = {} }, today) {
  const tallies = daysEnding(today, DAYS_SHOWN).flatMap((day) => reviewsByDay[day] ?? []);
  return figuresOf({
    asked: total(tallies.map(({ asked }) => asked)),
    right: total(tallies.map(({ right }) => right)),
  });
}

/** The minutes are the sum of each day's, so that they agree with the chart. */
function weekOf({ learnedByDay, secondsByDay }, today) {
  const week = daysEnding(today, 7);
  return {
    learned: total(week.map((day) => learnedByDay[day] ?? 0)),
    minutes: total(week.map((day) => minutesShown(secondsByDay[day]))),
    daysUsed: week.filter((day) => secondsByDay[day] > 0).length,
  };
}

/** The count so far on each of `days`, which are in order. */
function runningTotals(countByDay, days) {
  const latestFirst = Object.keys(countByDay).sort().reverse();
  let sum = 0;
  return days.map((day) => {
    while (latestFirst.at(-1) <= day) sum += countByDay[latestFirst.pop()];
    return sum;
  });
}

/** Evenly spaced points, from before the first character up to today. */
function growthOf({ learnedByDay, masteredByDay }, today) {
  const [firstDay] = [...Object.keys(learnedByDay), ...Object.keys(masteredByDay)].sort();
  if (!firstDay) return [];
  const span = Math.max(1, daysBetween(firstDay, today) + 1);
  const stride = Math.ceil(span / (MOST_GROWTH_POINTS - 1));
  const days = daysEnding(today, Math.ceil(span / stride) + 1, stride);
  const [learned, mastered] = [learnedByDay, masteredByDay].map((counts) => runningTotals(counts, days));
  return days.map((day, index) => ({ day, learned: learned[index], mastered: mastered[index] }));
}

function sessionLog(sessions) {
  return Object.entries(sessions)
    .map(([id, { day, startedAt, seconds, asked, right, lessonIds, reviewed }]) => ({
      id,
      day,
      startedAt,
      minutes: minutesShown(seconds || 1),
      asked,
      right,
      lessonIds,
      reviewed,
    }))
    .sort((a, b) => b.startedAt - a.startedAt);
}

/** An accuracy is null where nothing was assessed. `hardItems` are review items by character, hardest first. */
export function buildReport({ summary = EMPTY_SUMMARY, hardItems, today }) {
  return {
    today,
    learned: total(Object.values(summary.learnedByDay)),
    mastered: total(Object.values(summary.masteredByDay)),
    lessonsCompleted: summary.lessonsCompleted,
    steps: accuracies(STEPS, summary.steps),
    abilities: accuracies(ABILITIES, summary.abilities),
    recentReviews: recentReviewsOf(summary, today),
    week: weekOf(summary, today),
    growth: growthOf(summary, today),
    days: daysEnding(today, DAYS_SHOWN).map((day) => ({ day, minutes: minutesShown(summary.secondsByDay[day]) })),
    sessions: sessionLog(summary.sessions),
    hard: Object.entries(hardItems).map(describeHardCharacter),
  };
}
