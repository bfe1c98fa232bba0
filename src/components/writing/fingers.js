import { SLIP_REACH } from '../../learning/writing';

// Every touch leaves a trail. A palm comes down before the finger and mostly stays put, so the pen is the newest
// touch that has travelled.

function hasTravelled(trail) {
  'worklet';
  return trail.reach > SLIP_REACH;
}

export function isWriting(trails) {
  'worklet';
  return trails.some(hasTravelled);
}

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
  return (isWriting(trails) ? trails.filter(hasTravelled) : trails).at(-1);
}

/** The trails that remain, and the finished `line` if it was the pen that lifted. What rested meanwhile is forgotten. */
export function lift(trails, id) {
  'worklet';
  const pen = penOf(trails);
  if (pen?.id === id && (trails.length === 1 || hasTravelled(pen))) return { trails: [], line: pen.points };
  return { trails: trails.filter((trail) => trail.id !== id), line: null };
}
