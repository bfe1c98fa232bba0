// What a child who knows the answers is taken to need: to hear a round's prompt and see it end, and for each move.
const SECONDS = { round: 4, right: 4, step: 2, finale: 3 };

/** An estimate of a segment's length from the moves `made` in perfect play. A kind may state its own `seconds`. */
export function secondsOf(kind, rounds, made) {
  const seconds = { ...SECONDS, ...kind.seconds };
  return made.reduce((sum, { result }) => sum + seconds[result], rounds.length * seconds.round + seconds.finale);
}
