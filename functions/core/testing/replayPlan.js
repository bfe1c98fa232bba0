const WAIT = { 1: 1, 2: 2, 3: 4, 4: 7, 5: 15 };
const after = (day, days) => new Date(new Date(day).getTime() + days * 864e5).toISOString().slice(0, 10);

/** The review rules played over a whole history in time order. It shares no code with the plan that it checks. */
export function replayPlan(events) {
  const plan = {};
  const put = (id, box, day) =>
    (plan[id] = { wrongCount: 0, learnedOn: null, ...plan[id], box, dueAt: after(day, WAIT[box]), mastered: false });
  for (const { type, day, characterId: id, ...rest } of [...events].sort((a, b) => a.at - b.at)) {
    if (type === 'lessonFinish' && rest.stepScores.test >= 60) {
      for (const learned of rest.characterIds) (plan[learned] ?? put(learned, 3, day)).learnedOn ??= day;
    } else if (type === 'attempt' && !rest.correct) {
      put(id, 1, day).wrongCount += 1;
    } else if (type === 'attempt' && rest.source === 'review' && plan[id]?.dueAt && plan[id].dueAt <= day) {
      if (plan[id].box === 5) Object.assign(plan[id], { mastered: true, dueAt: null });
      else put(id, plan[id].box + 1, day);
    }
  }
  return plan;
}

export const planOf = (reviewItems) =>
  Object.fromEntries(
    Object.entries(reviewItems)
      .filter(([, { box }]) => box)
      .map(([id, { box, dueAt, wrongCount, mastered, learnedOn }]) => [
        id,
        { box, dueAt, wrongCount, mastered, learnedOn },
      ]),
  );
