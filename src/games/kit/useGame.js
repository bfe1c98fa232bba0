import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAfterPause } from '../../components/useAfterPause';
import { useStopwatch } from '../../components/useStopwatch';
import { line } from '../../locales';
import { feedback } from '../../services/feedback';
import { voice } from '../../services/voice';
import {
  ANSWER_AT_MISSES,
  HINT_AT_MISSES,
  advances,
  applyMove,
  beginRound,
  bestMove,
  nextRound,
  scoreOf,
} from '../rules/play.js';
import { useSound } from './useSound.js';

const SHORTEST_PAUSE_MS = 1100;
const LONGEST_PAUSE_MS = 1700;
const PAUSE_PER_CHARACTER_MS = 350;
const ANSWER_AFTER_MS = 700;
const FINALE_MS = 3000;
const EFFECTS = { right: 'right', wrong: 'wrong', step: 'snap', explore: 'pop' };

const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
const charactersIn = (speech) => [speech || []].flat().reduce((sum, { text }) => sum + text.length, 0);
const say = (...parts) => {
  const utterances = parts.flat().filter(Boolean);
  return utterances.length > 0 ? voice.say(utterances) : Promise.resolve();
};

function answerMiss(move, misses, cue) {
  if (misses >= ANSWER_AT_MISSES) return;
  const help = line(misses >= HINT_AT_MISSES ? 'games:say.hint' : 'games:say.encourage');
  say(move.say && line('games:say.thatWas'), move.say, help, cue);
}

/** Plays a kind's rounds: the miss ladder, praise, saving, the pause between rounds and the finale. */
export function useGame({ kind, rounds, level, savedTally, firstTime, onSave, onDone }) {
  const [play, setPlay] = useState(() => beginRound(savedTally));
  const [finale, setFinale] = useState(false);
  const [held, setHeld] = useState(null);
  const latest = useRef({ answered: null, pause: null });
  const lap = useStopwatch();

  const { tally, made, missed } = play;
  const round = rounds[tally.round];
  const isLast = tally.round === rounds.length - 1;
  const open = kind.moves(round, made);
  const best = bestMove(open, play);
  const solved = !best;
  const givingAnswer = missed.length >= ANSWER_AT_MISSES;
  const waiting = solved || givingAnswer;
  const demonstrating = firstTime && tally.round === 0 && made.filter(advances).length < (kind.movesShown ?? 1);
  const prompt = kind.prompt(round, solved ? made.slice(0, -1) : made);

  // A new prompt is spoken as soon as it shows, which would cut off the word that the child has just laid.
  function holdPromptUntil(echo) {
    setHeld({ prompt: held?.prompt ?? prompt, echo });
    echo.then(() => setHeld((last) => (last?.echo === echo ? null : last)));
  }

  function makeMove(move) {
    // Two touches in one frame make one move.
    if (latest.current.answered === play) return;
    latest.current.answered = play;

    const { play: next, tries } = applyMove(play, move, open, { demonstrated: demonstrating });
    const ends = !bestMove(kind.moves(round, next.made), next);
    const resumeAt = ends && !isLast ? nextRound(next) : next;
    const durationMs = lap();
    const saved = (ends || next.tally.asked > tally.asked) && onSave({ tries, durationMs, tally: resumeAt.tally });
    setPlay(next);
    feedback(move.effect ?? EFFECTS[move.result]);
    if (move.result === 'wrong') return answerMiss(move, next.missed.length, move.cue ?? prompt.cue);

    const recap = ends && kind.recap?.(round, next.made);
    const praised = ends && !isLast && !givingAnswer && level.age < 7 && tally.round % 2 === 0;
    const heard = say(givingAnswer && line('games:say.answer'), recap || move.say, praised && line('games:say.praise'));
    const longest = LONGEST_PAUSE_MS * (givingAnswer ? 2 : 1) + PAUSE_PER_CHARACTER_MS * charactersIn(recap);
    const echo = Promise.race([heard, wait(longest)]);
    if (ends) latest.current.pause = Promise.all([saved, wait(kind.pauseMs ?? SHORTEST_PAUSE_MS), echo]);
    else if (move.say || givingAnswer) holdPromptUntil(echo);
  }

  const goOn = useEffectEvent(() => {
    lap();
    if (isLast) setFinale(true);
    else setPlay(nextRound(play));
  });

  useAfterPause(givingAnswer, ANSWER_AFTER_MS, () => makeMove(best));

  useEffect(() => {
    let showing = true;
    if (solved) latest.current.pause.then(() => showing && goOn());
    return () => {
      showing = false;
    };
  }, [solved]);

  useSound('win', finale);
  useAfterPause(finale, FINALE_MS, () => onDone({ score: scoreOf(tally) }));

  return {
    rounds,
    round,
    roundIndex: tally.round,
    made,
    missed,
    solved,
    finale,
    prompt: held?.prompt ?? prompt,
    demonstrating,
    moves: waiting ? [] : open,
    best: waiting ? undefined : best,
    turn: `${tally.round}.${made.length}.${missed.length}`,
    makeMove,
  };
}
