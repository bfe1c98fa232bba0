import { LoadFailed } from '../components/LoadFailed';
import { Loading } from '../components/Loading';
import { Screen } from '../components/Screen';
import { useLoaded } from '../components/useLoaded';
import { loadGames } from './loadGames.js';

async function openSegment(request) {
  const { SegmentPlayer, prepareSegment } = await loadGames();
  return { SegmentPlayer, prepared: await prepareSegment(request) };
}

/** Plays one segment over the whole screen. `place` is read once, and one saved by another segment is ignored. */
export function GameSegment({ pack, segment, header, place, onItem, onDone }) {
  const { value, failed, retry } = useLoaded(() => openSegment({ pack, segment, place }), segment.id);
  if (!value) {
    return (
      <Screen>
        {header}
        {failed ? <LoadFailed onRetry={retry} /> : <Loading />}
      </Screen>
    );
  }
  return <value.SegmentPlayer {...value.prepared} header={header} onItem={onItem} onDone={onDone} />;
}
