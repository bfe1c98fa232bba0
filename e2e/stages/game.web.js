import { useState } from 'react';
import { flushSync } from 'react-dom';
import { Text, View } from 'react-native';
import { RoundButton } from '../../src/components/RoundButton';
import { useLoaded } from '../../src/components/useLoaded';
import { lessonsOf, loadLessonPack } from '../../src/course';
import { GameSegment } from '../../src/games/GameSegment';
import * as kinds from '../../src/games/kinds';
import { prepareSegment } from '../../src/games/kit/prepareSegment';
import { beginRound } from '../../src/games/rules/play';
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

async function openAt({ round = 0, ...wanted }) {
  const found = await findSegment(wanted);
  const { dealt, rounds } = await prepareSegment(found);
  return { ...found, place: { ...dealt, tally: { ...beginRound().tally, round: [...rounds.keys()].at(round) } } };
}

function Game({ wanted }) {
  const { value, error } = useLoaded(() => openAt(wanted), 'segment');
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
      place={saved.place ?? value.place}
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

/**
 * `?kind=fishing[&lesson=1a-04]` or `?segment=1a-04-2`, with `&age=`, `&round=` (-1 is the last) and `&due=` (characters
 * missed earlier). The header's button reopens at the saved place, and `showGame` changes the game without a reload.
 */
export default function GameStage({ age = 6, due, ...first }) {
  useState(() => seedLearner({ age, due }));
  const [wanted, setWanted] = useState(first);
  window.showGame = (next) => flushSync(() => setWanted(next));
  return <Game key={JSON.stringify(wanted)} wanted={wanted} />;
}
