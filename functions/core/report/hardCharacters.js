import { describeMiss } from '../reviewPlan.js';

export const HARD_CHARACTERS_SHOWN = 10;
const KINDS_OF_MISS_KEPT = 6;
const RECOVERED_BOX = 4;

const explains = ({ picked, reason }) => Number(Boolean(picked || reason));
const sameKind = (a, b) => ['skill', 'picked', 'reason', 'strokeIndex'].every((field) => a[field] === b[field]);

function tallyMiss(misses, attempt) {
  const miss = describeMiss(attempt);
  const count = (misses.find((earlier) => sameKind(earlier, miss))?.count ?? 0) + 1;
  const others = misses.filter((earlier) => !sameKind(earlier, miss)).slice(0, KINDS_OF_MISS_KEPT - 1);
  return [{ ...miss, count }, ...others].sort((a, b) => explains(b) - explains(a) || b.count - a.count);
}

/** Each miss weighs less with every box climbed, and nothing once the character reaches box 4. */
export const difficultyOf = ({ wrongCount, box }) => wrongCount * Math.max(0, RECOVERED_BOX - box);

/** Adds what only the report needs to a review item: its kinds of miss, the most telling first, and its difficulty. */
export function withDifficulty({ misses = [], ...item }, attempt) {
  return {
    ...item,
    misses: attempt.correct ? misses : tallyMiss(misses, attempt),
    difficulty: difficultyOf(item),
  };
}

export const describeHardCharacter = ([characterId, { wrongCount, box, dueAt, misses }]) => ({
  characterId,
  wrongCount,
  box,
  dueAt,
  miss: misses[0],
});
