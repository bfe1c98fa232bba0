import { EMPTY_TABLES } from '../record.js';
import { HARD_CHARACTERS_SHOWN, withDifficulty } from './hardCharacters.js';
import { buildReport } from './index.js';
import { addToSummary } from './summary.js';

// Ties fall as in Firestore, so that the list keeps its order when the server's report arrives.
const hardestFirst = ([a, itemA], [b, itemB]) => itemB.difficulty - itemA.difficulty || (a < b ? 1 : -1);

/** What a device can tell alone. It keeps no history, so it has no accuracies or minutes, and only the newest miss. */
export function reportFromRecord(record, today) {
  const hardest = Object.entries(record.reviewItems)
    .filter(([, { lastMiss }]) => lastMiss)
    .map(([id, item]) => [id, withDifficulty(item, item.lastMiss)])
    .filter(([, { difficulty }]) => difficulty > 0)
    .sort(hardestFirst)
    .slice(0, HARD_CHARACTERS_SHOWN);
  const { learned, mastered, lessonsCompleted, growth, hard } = buildReport({
    summary: addToSummary(undefined, { before: EMPTY_TABLES, after: record, attempts: [] }),
    hardItems: Object.fromEntries(hardest),
    today,
  });
  return { today, learned, mastered, lessonsCompleted, growth, hard };
}
