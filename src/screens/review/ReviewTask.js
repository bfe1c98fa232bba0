import { useRef, useState } from 'react';
import { Question } from '../../components/questions/Question';
import { WritingTask } from '../../components/writing/WritingTask';
import { writingAttempt } from '../../learning/writing';
import { getReviewItems } from '../../stores/learner';
import { recordItem } from '../../stores/learnerActions';
import { ReadTask } from '../lesson/read/ReadTask';
import { MeetByEvolution } from '../lesson/recognise/MeetByEvolution';
import { Watering } from './Watering';

/** One due character: asked once, and then watered, or shown its evolution after a miss. */
export function ReviewTask({ task: { kind, card, guide, question }, onDone }) {
  const [showing, setShowing] = useState(kind);
  const [boxBefore] = useState(() => getReviewItems()[card.id].box);
  const answer = useRef(null);

  function record(step, attempt) {
    answer.current ??= recordItem({ source: 'review', attempts: [{ ...attempt, step }] }).then(() => attempt);
  }

  async function conclude() {
    setShowing((await answer.current).correct ? 'watering' : 'evolution');
  }

  function concludeReading(best) {
    if (!best) return setShowing('choose');
    record('read', best);
    conclude();
  }

  if (showing === 'watering') return <Watering card={card} boxBefore={boxBefore} onDone={onDone} />;
  if (showing === 'evolution') return <MeetByEvolution seen card={card} onDone={onDone} />;
  if (showing === 'write') {
    return (
      <WritingTask
        card={card}
        guide={guide}
        demonstrate={guide === 'guided'}
        onWritten={(result) => record('write', writingAttempt(card, result))}
        onDone={conclude}
      />
    );
  }
  const byEar = (
    <Question question={question} onFirstTry={(attempt) => record('recognise', attempt)} onDone={conclude} />
  );
  return showing === 'read' ? <ReadTask unaided card={card} fallback={byEar} onDone={concludeReading} /> : byEar;
}
