import { useState } from 'react';
import { Hills } from '../../components/Hills';
import { ProgressTrack } from '../../components/ProgressTrack';
import { Screen } from '../../components/Screen';
import { colors } from '../../theme';
import { TaskHeader } from '../lesson/TaskHeader';
import { useAskToLeave } from '../lesson/useAskToLeave';
import { ReviewTask } from './ReviewTask';
import { Watered } from './Watered';

export function Sitting({ tasks, navigation, onAnother }) {
  const [index, setIndex] = useState(0);
  const task = tasks[index];
  const leave = useAskToLeave(navigation, Boolean(task));
  return (
    <Screen color={colors.mist} backdrop={<Hills top={task ? '52%' : '20%'} color={colors.meadow} />}>
      <TaskHeader onClose={leave}>
        <ProgressTrack share={task ? index / tasks.length : 1} height={22} color={colors.sky} marker="watering-can" />
      </TaskHeader>
      {task ? (
        <ReviewTask key={index} task={task} onDone={() => setIndex(index + 1)} />
      ) : (
        <Watered cards={tasks.map(({ card }) => card)} onAnother={onAnother} onDone={leave} />
      )}
    </Screen>
  );
}
