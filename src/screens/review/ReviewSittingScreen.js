import { useLoaded } from '../../components/useLoaded';
import { getCharacter, loadCards } from '../../course';
import { planSitting, SITTING_LENGTH } from '../../learning/reviewSitting';
import { getDueReviews, getLearner } from '../../stores/learner';
import { optionCountFor, optionPool } from '../lesson/optionPool';
import { Preparing } from '../lesson/Preparing';
import { Sitting } from './Sitting';

async function loadTasks() {
  const due = getDueReviews()
    .filter(({ characterId }) => getCharacter(characterId))
    .slice(0, SITTING_LENGTH);
  const cards = await loadCards(due.map(({ characterId }) => characterId));
  const { band } = getLearner();
  return planSitting({
    due,
    cards,
    band,
    pool: optionPool(cards, Date.now(), optionCountFor(band)),
    findCharacter: getCharacter,
  });
}

export function ReviewSittingScreen({ navigation }) {
  const { value: tasks, failed, retry } = useLoaded(loadTasks, 'sitting');
  if (!tasks) return <Preparing failed={failed} onRetry={retry} onClose={navigation.goBack} />;
  return <Sitting tasks={tasks} navigation={navigation} onAnother={retry} />;
}
