import { passes } from '../../../../functions/core/progress.js';
import { Meadow } from '../../../components/Meadow';
import { Screen } from '../../../components/Screen';
import { stepScoresAt } from '../../../learning/lessonFlow';
import { colors } from '../../../theme';
import { TaskHeader } from '../TaskHeader';
import { NotYet } from './NotYet';
import { Passed } from './Passed';
import { StepScores } from './StepScores';
import { Sunburst } from './Sunburst';

export function Results({ pack, place, onRetest, onRead, onLeave }) {
  const stepScores = stepScoresAt(place);
  const passed = passes(stepScores);
  return (
    <Screen testID="results" color={passed ? colors.cream : colors.mist} backdrop={passed ? <Sunburst /> : <Meadow />}>
      <TaskHeader onClose={onLeave}>
        <StepScores stepScores={stepScores} />
      </TaskHeader>
      {passed ? (
        <Passed pack={pack} stepScores={stepScores} samples={place.samples} onRead={onRead} onDone={onLeave} />
      ) : (
        <NotYet missedCards={pack.cards.filter(({ id }) => place.missed.includes(id))} onRetest={onRetest} />
      )}
    </Screen>
  );
}
