import { useRef, useState } from 'react';
import { attemptAt, helpAfter } from '../../learning/questions';
import { feedback } from '../../services/feedback';
import { useAfterPause } from '../useAfterPause';
import { useStopwatch } from '../useStopwatch';

const ENJOY_MS = 900;
/** A tap this soon after the tiles appear was aimed at whatever was there before. */
const STRAY_TAP_MS = 400;

const openGap = (index) => ({ index, wrong: [], solved: false, since: performance.now() });

/** Fills a question's gaps in turn. Only the first try at each is reported, counting those in `earlierAnswers`. */
export function useAnswering({ question, earlierAnswers, onFirstTry, onDone }) {
  const { gaps } = question;
  const answers = useRef(earlierAnswers ?? []);
  const [turn, setTurn] = useState(() => {
    const stillOpen = answers.current.at(-1) === false || answers.current.length === gaps.length;
    return openGap(answers.current.length - Number(stillOpen));
  });
  const lap = useStopwatch();
  const { index, wrong, solved } = turn;
  const gap = gaps[index];
  const help = helpAfter(wrong.length, gap.options.length);

  useAfterPause(solved, ENJOY_MS, () =>
    index + 1 < gaps.length ? setTurn(openGap(index + 1)) : onDone(answers.current),
  );

  function pick(option) {
    if (solved || performance.now() - turn.since < STRAY_TAP_MS) return;
    const attempt = attemptAt(question, index, option);
    if (answers.current.length === index) {
      answers.current = [...answers.current, attempt.correct];
      onFirstTry({ ...attempt, durationMs: lap() }, answers.current);
    }
    feedback(attempt.correct ? 'right' : 'wrong');
    setTurn((now) => (attempt.correct ? { ...now, solved: true } : { ...now, wrong: [...now.wrong, option] }));
  }

  function stateOfOption(option) {
    if (option.glyph !== gap.card.glyph) return wrong.includes(option) ? 'wrong' : null;
    if (solved) return 'right';
    return help === 'answer' ? 'shown' : null;
  }

  function stateOfGap(other) {
    if (other !== gap) return gaps.indexOf(other) < index ? 'filled' : 'waiting';
    if (solved) return 'filled';
    return help === 'hint' || help === 'answer' ? 'hinted' : 'open';
  }

  return { gap, moment: solved ? 'right' : (help ?? 'ask'), pick, stateOfOption, stateOfGap };
}
