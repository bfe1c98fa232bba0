import { judgeStroke, MAX_START_GAP } from './judgeStroke.js';
import { distance, spaceEvenly } from './polyline.js';
import { PASS_SCORE } from '../../functions/core/progress.js';

export const MISSES_BEFORE_HINT = 3;
const MISSES_BEFORE_HELP = MISSES_BEFORE_HINT + 2;
const KEPT_POINTS = 16;
/** A touch that gets no further than this from where it landed, in grid units, is a slip or a resting palm. */
export const SLIP_REACH = 50;

/** `ink` has an entry for each finished stroke: the child's line, or null where it was drawn for them. */
export const BLANK_PAGE = { ink: [], accepted: 0, misses: 0, tries: 0, reason: null, worst: null };

const keep = (points) => spaceEvenly(points, KEPT_POINTS).map((point) => point.map(Math.round));

/** The page after one more line. A slip is no miss, and gets a word of advice only if it is on the stroke's start. */
export function addLine(page, points, medians) {
  const strokeIndex = page.ink.length;
  const { accepted, reason } = judgeStroke({ points, medians, index: strokeIndex });
  const tried = { ...page, tries: page.tries + 1, reason };
  if (accepted) {
    const unaided = page.misses < MISSES_BEFORE_HINT;
    return { ...tried, ink: [...page.ink, keep(points)], accepted: page.accepted + Number(unaided), misses: 0 };
  }
  if (reason === 'tap' || points.every((point) => distance(point, points[0]) <= SLIP_REACH)) {
    return distance(points[0], medians[strokeIndex][0]) <= MAX_START_GAP ? { ...tried, reason: 'tap' } : page;
  }
  const misses = page.misses + 1;
  const worst = misses > (page.worst?.misses ?? 0) ? { misses, reason, strokeIndex } : page.worst;
  if (misses < MISSES_BEFORE_HELP) return { ...tried, misses, worst };
  return { ...tried, ink: [...page.ink, null], misses: 0, worst, reason: 'helped' };
}

export function resultOf({ ink, accepted, worst }) {
  const score = Math.round((100 * accepted) / ink.length);
  return {
    score,
    correct: score >= PASS_SCORE,
    ink: ink.filter(Boolean),
    ...(worst && { reason: worst.reason, strokeIndex: worst.strokeIndex }),
  };
}

export const tracingGuideFor = (band) => (band === 'young' ? 'guided' : 'outline');

/** Only the oldest children write from memory, and only what the textbook asks them to write. */
export const writesFromMemory = (card, band) => band === 'older' && card.write;

export const writingAttempt = (card, { score, correct, reason, strokeIndex, durationMs }) => ({
  characterId: card.id,
  skill: 'write',
  score,
  correct,
  reason,
  strokeIndex,
  durationMs,
});
