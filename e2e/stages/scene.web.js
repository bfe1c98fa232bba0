import { useState } from 'react';
import { Screen } from '../../src/components/Screen';
import { useLoaded } from '../../src/components/useLoaded';
import { lessonsOf, loadLessonPack } from '../../src/course';
import { MeetInScene } from '../../src/screens/lesson/recognise/MeetInScene';
import { StepHeader } from '../../src/screens/lesson/StepHeader';
import { seedLearner } from '../support/seedLearner';

seedLearner({ age: 3 });

/** `?lessons=farm-1,body-1&card=2`, or every themed lesson. The close button goes on to the next one. */
export default function SceneStage({ lessons, card = 0 }) {
  const ids = lessons?.split(',') ?? lessonsOf('themed').map(({ id }) => id);
  const [visits, setVisits] = useState(0);
  const id = ids[visits % ids.length];
  const { value: pack } = useLoaded(() => loadLessonPack(id), id);
  const next = () => setVisits(visits + 1);
  return (
    <Screen key={visits}>
      <StepHeader step="recognise" shareDone={0} onClose={next} />
      {pack && <MeetInScene pack={pack} card={pack.cards[card]} known={[]} onDone={next} />}
    </Screen>
  );
}
