/** Counts characters, not lessons, so what a child learned in themed mode shows in its textbook unit too. */
export function unitProgress({ units, characters, reviewItems }) {
  const rows = new Map(
    units.map(({ id, volume, unit }) => [id, { id, volume, unit, total: 0, learned: 0, mastered: 0 }]),
  );
  for (const { id, gradeUnit } of characters) {
    const row = rows.get(gradeUnit);
    row.total += 1;
    if (reviewItems[id]?.learnedOn) row.learned += 1;
    if (reviewItems[id]?.mastered) row.mastered += 1;
  }
  return [...rows.values()];
}
