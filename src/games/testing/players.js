import { spareOf } from '../../learning/distractors.js';
import { course } from '../../learning/testing/course.js';
import { applyMove, beginRound, bestMove, nextRound, scoreOf, ANSWER_AT_MISSES } from '../rules/play.js';
import { levelFor, roundsFor } from '../rules/setUp.js';

const MOST_MOVES = 2000;

/** The rounds that a child gets; without a `segment`, for the first characters that the kind can practise. */
export function dealRounds(kind, pack, { age = 6, seed = 1, segment, learned = [], revisit = [] } = {}) {
  const own = { id: pack.lesson.id, kind: kind.id, characterIds: kind.practises(pack).slice(0, kind.capacity) };
  const level = levelFor({ age, showPinyin: age >= 5 });
  const spare = spareOf(course.characters);
  return roundsFor({ kind, segment: segment ?? own, pack, level, learned, revisit, spare, seed });
}

/** Plays to the end as the kit does. `choose(moves, best)` picks each move. */
export function playRounds(kind, rounds, choose = (moves, best) => best) {
  const tries = [];
  const made = [];
  let play = beginRound();
  for (const round of rounds) {
    for (;;) {
      const moves = kind.moves(round, play.made);
      const best = bestMove(moves, play);
      if (!best) break;
      if (made.length > MOST_MOVES) throw new Error(`${kind.id} never ends`);
      const prompt = kind.prompt(round, play.made);
      const move = play.missed.length >= ANSWER_AT_MISSES ? best : choose(moves, best, prompt);
      const outcome = applyMove(play, move, moves);
      made.push(move);
      tries.push(...outcome.tries);
      play = outcome.play;
    }
    if (play.made.length === 0) throw new Error(`${kind.id} has a round with nothing to do`);
    play = nextRound(play);
  }
  return { score: scoreOf(play.tally), asked: play.tally.asked, tries, made };
}

/** A player for `playRounds` whose only miss is its second move. */
export function missingSecond() {
  let count = 0;
  return (moves, best) => (++count === 2 ? moves.find(({ result }) => result === 'wrong') : best);
}
