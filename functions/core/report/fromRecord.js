import { EMPTY_TABLES } from '../record.js';
import { difficultyOf, HARD_CHARACTERS_SHOWN, withDifficulty } from './hardCharacters.js';
import { buildReport } from './index.js';
import { addToSummary } from './summary.js';

// Ties fall as in Firestore, so that the list keeps its order when the server's report arrives.
const hardestFirst = ([a, itemA], [b, itemB]) => difficultyOf(itemB) - difficultyOf(itemA) || (a < b ? 1 : -1);

/** What a device can tell alone. It keeps no history, so it has no accuracies or minutes, and only the newest miss. */
export function reportFromRecord(record, today) {
  const hardest = Object.entries(record.reviewItems)
    .filter(([, item]) => difficultyOf(item) > 0)
    .sort(hardestFirst)
    .slice(0, HARD_CHARACTERS_SHOWN)
    .map(([id, item]) => [id, withDifficulty(item, item.lastMiss)]);
  const { learned, mastered, lessonsCompleted, growth, hard } = buildReport({
    summary: addToSummary(undefined, { before: EMPTY_TABLES, after: record, attempts: [] }),
    hardItems: Object.fromEntries(hardest),
    today,
  });
  return { today, learned, mastered, lessonsCompleted, growth, hard };
}
