import { useLoaded } from '../../components/useLoaded';
import { loadLessonPack } from '../../course';
import { LessonPlayer } from './LessonPlayer';
import { Preparing } from './Preparing';

export function LessonScreen({ navigation, route }) {
  const { lessonId } = route.params;
  const { value: pack, failed, retry } = useLoaded(() => loadLessonPack(lessonId), lessonId);
  if (!pack) return <Preparing failed={failed} onRetry={retry} onClose={navigation.goBack} />;
  return <LessonPlayer key={lessonId} pack={pack} navigation={navigation} />;
}
