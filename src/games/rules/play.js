export const HINT_AT_MISSES = 2;
export const ANSWER_AT_MISSES = 3;

export const advances = (move) => move.result === 'right' || move.result === 'step';

/** A round about to begin. `tally` is the part that is saved, so a resumed round never asks a question afresh. */
export function beginRound(tally = { round: 0, tried: [], recorded: [], asked: 0, right: 0 }) {
  return { tally, made: [], missed: [] };
}

export const nextRound = ({ tally }) => beginRound({ ...tally, round: tally.round + 1, tried: [], recorded: [] });

export const scoreOf = ({ asked, right }) => (asked === 0 ? 100 : Math.round((100 * right) / asked));

/** The move that a hint shows: the answer to what was just missed, else the first that gets on. None ends the round. */
export function bestMove(moves, { missed }) {
  const useful = moves.filter(advances);
  return useful.find((move) => move.result === 'right' && move.question === missed.at(-1)?.question) ?? useful[0];
}

/**
 * The play after `move`, and its first tries. A move with no wrong rival proves nothing, and nor does one that the
 * hand `demonstrated`, so neither is scored. A kind that opens one answer at a time marks it `rivalsHidden`.
 * A right move that is only `partial`, such as a first stroke, leaves the character's Attempt to the moves after it.
 */
export function applyMove(play, move, moves, { demonstrated = false } = {}) {
  const { tally } = play;
  const correct = move.result === 'right';
  const isFirstTry = (correct || move.result === 'wrong') && !tally.tried.includes(move.question);
  const hasRival =
    move.rivalsHidden || moves.some((other) => other.result === 'wrong' && other.question === move.question);
  const scored = isFirstTry && hasRival && !demonstrated;
  const settles = scored && !(correct && move.partial);
  const about = settles ? [...new Set(move.about)].filter((id) => !tally.recorded.includes(id)) : [];

  return {
    tries: about.map((characterId) => ({ characterId, correct, ...(move.picked && { picked: move.picked }) })),
    play: {
      made: move.result === 'wrong' ? play.made : [...play.made, move],
      missed: advances(move) ? [] : play.missed.concat(move.result === 'wrong' ? [move] : []),
      tally: {
        round: tally.round,
        tried: isFirstTry ? [...tally.tried, move.question] : tally.tried,
        recorded: [...tally.recorded, ...about],
        asked: tally.asked + Number(scored),
        right: tally.right + Number(scored && correct),
      },
    },
  };
}
