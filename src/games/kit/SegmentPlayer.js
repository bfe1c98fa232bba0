import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Confetti } from '../../components/Confetti';
import { PromptBar } from '../../components/PromptBar';
import { useBox } from '../../components/useBox';
import { useLine } from '../../components/useLine';
import { childNote } from '../../stores/notes';
import { colors } from '../../theme';
import { Board } from './Board.js';
import { Pips } from './Pips.js';
import { useGame } from './useGame.js';

export { kindPlayed, prepareSegment } from './prepareSegment.js';

const playedKinds = childNote('playedKinds', []);

function Prompt({ kind, game: { prompt, roundIndex, missed, solved, finale } }) {
  const key = `games:say.${kind.id}.${finale ? 'finale' : prompt.line}`;
  // The round is among the values so that each round picks its own variant.
  const text = useLine(key, { ...prompt.values, roundIndex });
  const speech = finale || !prompt.cue ? text : [text, prompt.cue].flat();
  const waitingMood = missed.length > 0 ? 'encourage' : 'idle';
  return (
    <PromptBar
      text={text}
      speech={speech}
      mood={solved ? 'cheer' : waitingMood}
      hideHost={kind.hostInScene}
      quiet={solved && !finale}
    />
  );
}

export function SegmentPlayer({ kind, rounds, dealt, savedTally, practisedIds, header, onItem, onDone }) {
  const insets = useSafeAreaInsets();
  const [screen, onScreenLayout] = useBox();
  const [head, onHeadLayout] = useBox();
  const [foot, onFootLayout] = useBox();
  const [firstTime] = useState(() => !playedKinds.get().includes(kind.id));
  const { level } = dealt;

  function onSave({ tries, durationMs, tally }) {
    if (!playedKinds.get().includes(kind.id)) playedKinds.set((ids) => [...ids, kind.id]);
    const attempts = tries
      .filter(({ characterId }) => practisedIds.includes(characterId))
      .map((each) => ({ ...each, step: 'practise', skill: kind.skill, score: each.correct ? 100 : 0, durationMs }));
    return onItem({ attempts, place: { ...dealt, tally } });
  }

  const game = useGame({ kind, rounds, level, savedTally, firstTime, onSave, onDone });
  const Scene = kind.view();

  return (
    <View testID={`game ${dealt.segmentId} ${kind.id}`} style={styles.screen} onLayout={onScreenLayout}>
      <View style={[styles.above, { paddingTop: insets.top }]} onLayout={onHeadLayout}>
        {header}
        <Pips done={game.roundIndex + Number(game.solved)} total={rounds.length} />
      </View>
      {screen && head && foot && (
        <Board screen={screen} above={head.height} below={foot.height} game={game}>
          <Scene {...game} level={level} />
        </Board>
      )}
      <View style={[styles.above, { paddingBottom: insets.bottom }]} onLayout={onFootLayout}>
        <Prompt kind={kind} game={game} />
      </View>
      {game.finale && <Confetti />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', overflow: 'hidden', backgroundColor: colors.paper },
  above: { zIndex: 1 },
});
