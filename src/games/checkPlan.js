import * as kinds from './kinds.js';
import { LEARNERS } from './planSegments.js';
import { kindFor } from './rules/setUp.js';

const FEWEST_SEGMENTS = 10;
const MOST_SEGMENTS = 72;

/** Where planned packs, in lesson order, lack variety: `{ lesson, message }`, with no lesson for the whole course. */
export function checkPlan(packs) {
  const repeats = packs.flatMap(({ lesson, segments }, index) => {
    const before = packs.findLast((pack, at) => at < index && pack.lesson.mode === lesson.mode)?.segments ?? [];
    const repeated = LEARNERS.flatMap((learner) => {
      const played = (segment) => kindFor(segment, learner, kinds).id;
      return segments.map(played).filter((id) => before.map(played).includes(id));
    });
    return [...new Set(repeated)].map((id) => ({ lesson, message: `the game ${id} is in the lesson before too` }));
  });

  const planned = packs.flatMap(({ segments }) => segments);
  const shares = Object.keys(kinds).flatMap((id) => {
    const { length } = planned.filter(({ kind }) => kind === id);
    const message = `the game ${id} has ${length} segments and needs ${FEWEST_SEGMENTS} to ${MOST_SEGMENTS}`;
    return length < FEWEST_SEGMENTS || length > MOST_SEGMENTS ? [{ message }] : [];
  });
  return [...repeats, ...shares];
}
