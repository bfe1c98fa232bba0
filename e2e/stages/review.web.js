import { useLoaded } from '../../src/components/useLoaded';
import { ReviewSittingScreen } from '../../src/screens/review/ReviewSittingScreen';
import { seedLearner } from '../support/seedLearner';

const missedIn = (step, skill, glyphs = '') => [...glyphs].map((characterId) => ({ characterId, step, skill }));

/** `?recognise=日月&use=山&read=水&write=火&age=3` lists the due characters by how each was missed. */
export default function ReviewStage({ age, recognise = '日', use, read, write }) {
  const due = [
    ...missedIn('test', 'recognise', recognise),
    ...missedIn('test', 'use', use),
    ...missedIn('read', 'pronounce', read),
    ...missedIn('write', 'write', write),
  ];
  const { value: ready, retry } = useLoaded(() => seedLearner({ age, due }), 'review');
  return ready && <ReviewSittingScreen navigation={{ goBack: retry }} />;
}
