import { useLoaded } from '../../src/components/useLoaded';
import { loadLessonPack } from '../../src/course';
import { placeAt } from '../../src/learning/testing/places';
import { LessonScreen } from '../../src/screens/lesson/LessonScreen';
import { recordItem } from '../../src/stores/learnerActions';
import { seedLearner } from '../support/seedLearner';

/** `?lesson=1a-04&step=write&item=2&age=3`; `score` is for all that came before, and `known` lists glyphs. */
export default function LessonStage({ lesson: lessonId = '1a-04', age, step = 'recognise', item, score, known = '' }) {
  const { value: ready, retry } = useLoaded(async () => {
    seedLearner({ age });
    const wanted = { step, item: Number(item ?? 0), score: Number(score ?? 100), known: [...known] };
    await recordItem({ lessonId, place: placeAt(await loadLessonPack(lessonId), wanted) });
    return true;
  }, lessonId);
  return ready && <LessonScreen route={{ params: { lessonId } }} navigation={{ goBack: retry }} />;
}
