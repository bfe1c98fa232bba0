// Every touch leaves a trail, and the one that has travelled furthest is the pen. A resting palm travels nowhere.

/** How far, in grid units, a touch must reach to be writing while something else is also on the glass. */
const PALM_DRIFT = 45;

export function press(trails, id, point) {
  'worklet';
  return [...trails.filter((trail) => trail.id !== id), { id, points: [point], reach: 0 }];
}

export function slide(trails, id, point) {
  'worklet';
  return trails.map((trail) => {
    if (trail.id !== id) return trail;
    const start = trail.points[0];
    const reach = Math.max(trail.reach, Math.hypot(point[0] - start[0], point[1] - start[1]));
    return { id, points: [...trail.points, point], reach };
  });
}

export function penOf(trails) {
  'worklet';
  return trails.reduce((pen, trail) => (pen && pen.reach > trail.reach ? pen : trail), null);
}

/** The trails that remain, and the finished `line` if it was the pen that lifted. What rested meanwhile is forgotten. */
export function lift(trails, id) {
  'worklet';
  const pen = penOf(trails);
  if (pen?.id === id && (trails.length === 1 || pen.reach > PALM_DRIFT)) return { trails: [], line: pen.points };
  return { trails: trails.filter((trail) => trail.id !== id), line: null };
}
