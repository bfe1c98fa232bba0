/** Null where nothing was assessed. */
export function meanScore(scores) {
  return scores.length ? Math.round(scores.reduce((sum, score) => sum + score) / scores.length) : null;
}

/** Read and Write make one attempt a character: the best try, with the time of them all. */
export function bestTry(earlier, later) {
  if (!earlier) return later;
  return { ...(later.score > earlier.score ? later : earlier), durationMs: earlier.durationMs + later.durationMs };
}
