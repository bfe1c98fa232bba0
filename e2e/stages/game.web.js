import { useState } from 'react';
import { Text, View } from 'react-native';
import { RoundButton } from '../../src/components/RoundButton';
import { useLoaded } from '../../src/components/useLoaded';
import { lessonsOf, loadLessonPack } from '../../src/course';
import { GameSegment } from '../../src/games/GameSegment';
import * as kinds from '../../src/games/kinds';
import { seedLearner } from '../support/seedLearner';

async function findSegment({ segment: segmentId, kind: kindId, lesson: lessonId }) {
  if (segmentId) {
    const pack = await loadLessonPack(segmentId.replace(/-\d$/, ''));
    return { pack, segment: pack.segments.find(({ id }) => id === segmentId) };
  }
  for (const id of lessonId ? [lessonId] : lessonsOf('curriculum').map((lesson) => lesson.id)) {
    const pack = await loadLessonPack(id);
    const characterIds = kinds[kindId].practises(pack).slice(0, kinds[kindId].capacity);
    if (characterIds.length > 0) return { pack, segment: { id: `${id}-0`, kind: kindId, characterIds } };
  }
  throw new Error(`No lesson suits ${kindId}`);
}

/** `?kind=fishing[&lesson=1a-04]` or `?segment=1a-04-2`, and `&age=`. The header's button reopens at the saved place. */
export default function GameStage({ age = 6, ...wanted }) {
  useState(() => seedLearner({ age }));
  const { value, error } = useLoaded(() => findSegment(wanted), 'segment');
  const [saved, setSaved] = useState({ attempts: [] });
  const [openings, setOpenings] = useState(0);
  const [score, setScore] = useState(null);

  if (error) throw error;
  if (!value) return null;
  if (score !== null) return <Text testID="outcome">{JSON.stringify({ score, attempts: saved.attempts })}</Text>;
  return (
    <GameSegment
      key={openings}
      {...value}
      place={saved.place}
      header={
        <View style={{ flexDirection: 'row', padding: 8 }}>
          <RoundButton icon="x" label="重新打开" onPress={() => setOpenings(openings + 1)} />
        </View>
      }
      onItem={({ attempts, place }) => setSaved((last) => ({ place, attempts: [...last.attempts, ...attempts] }))}
      onDone={(outcome) => setScore(outcome.score)}
    />
  );
}
